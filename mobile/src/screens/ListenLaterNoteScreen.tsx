import { LIMITS } from '@fullspin/contract/limits';
import { listenLaterNoteSchema } from '@fullspin/contract/listenLater';
import type { ReactElement } from 'react';

import Button from '../components/Button';
import AlbumSummary from '../components/listenLater/AlbumSummary';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TextField from '../components/TextField';
import { useAppDispatch } from '../hooks/useAppStore';
import { useForm } from '../hooks/useForm';
import { useTranslation } from '../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { writeQueued } from '../redux/outbox/outboxSlice';
import type { StackScreenProps } from '../types/navigation';

const ListenLaterNoteScreen = ({
  navigation,
  route,
}: StackScreenProps<'ListenLaterNote'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { item } = route.params;

  const form = useForm({
    schema: listenLaterNoteSchema,
    initialValues: { note: item.note ?? '' },
    onSubmit: async ({ note }) => {
      dispatch(
        writeQueued({ type: 'setListenLaterNote', item: { ...item, note } }),
      );
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  return (
    <Screen title={t('listenLater.note')}>
      <ScrollContent>
        <AlbumSummary album={item.album} />
        <TextField
          label={t('listenLater.note')}
          isLabelHidden
          placeholder={t('listenLater.notePlaceholder')}
          hint={t('listenLater.noteHint')}
          characterLimit={LIMITS.listenLaterNoteMaxLength}
          multiline
          autoFocus
          {...form.getTextFieldProps('note')}
        />
        <Button label={t('common.save')} onPress={form.submitForm} />
      </ScrollContent>
    </Screen>
  );
};

export default ListenLaterNoteScreen;
