import type { List, ListState } from '@fullspin/contract/lists';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type Form, useForm } from '../../hooks/useForm';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { type SaveListInput, useSaveListMutation } from '../../redux/api/lists';

interface ListFormOptions<Values> {
  /** Undefined for a new list. */
  list: List | undefined;
  schema: z.ZodType<SaveListInput>;
  initialValues: Values;
  /** Called on a submission with an invalid title, so that the editor can reveal its field. */
  onInvalidTitle(): void;
}

export interface ListSubmission {
  isPublished: boolean;
  /** The state that the request in flight saves. */
  pendingState: ListState | undefined;
  errorMessage: string | undefined;
  submitList(state: ListState): void;
}

/** The form of a list editor. Saving a draft stays in the editor; publishing leads to the list. */
export const useListForm = <Values extends { title: string }>({
  list,
  schema,
  initialValues,
  onInvalidTitle,
}: ListFormOptions<Values>): {
  form: Form<Values>;
  submission: ListSubmission;
} => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const showToast = useToast();
  const [saveList] = useSaveListMutation();
  const [id] = useState(() => list?.id ?? randomUUID());
  const requestedState = useRef<ListState>('draft');
  const isPublished = list?.state === 'published';

  const openSavedList = ({ type }: List): void => {
    allowLeaving();
    if (list) {
      navigation.goBack();
    } else if (type === 'tierlist') {
      navigation.replace('TierList', { tierListId: id });
    } else {
      navigation.replace('Ranking', { rankingId: id });
    }
  };

  const [savedValues, setSavedValues] = useState(initialValues);
  const form: Form<Values> = useForm({
    schema,
    initialValues,
    onSubmit: async input => {
      const state = requestedState.current;
      const savedList = await saveList({ ...input, id, state }).unwrap();
      // Resetting the form instead would drop edits made during the request.
      setSavedValues(form.values);
      if (state === 'draft') {
        showToast(t('lists.draftSaved'));
        return;
      }
      showToast(t(isPublished ? 'lists.changesSaved' : 'lists.published'));
      if (navigation.isFocused()) {
        openSavedList(savedList);
      }
    },
  });
  const allowLeaving = useUnsavedChangesGuard(
    JSON.stringify(form.values) !== JSON.stringify(savedValues),
  );

  const isInvalid = form.submitCount > 0 && !form.isValid;
  return {
    form,
    submission: {
      isPublished,
      pendingState: form.isSubmitting ? requestedState.current : undefined,
      // The invalid field may be scrolled out of view.
      errorMessage: isInvalid
        ? t(form.errors.title ? 'lists.checkName' : 'lists.checkTiers')
        : form.submitError,
      submitList: state =>
        requireMember(async () => {
          Keyboard.dismiss();
          requestedState.current = state;
          void form.submitForm();
          if ((await form.validateForm()).title) {
            onInvalidTitle();
          }
        }),
    },
  };
};
