import { type FormikErrors, useFormik } from 'formik';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useAlbumHistory } from '../../hooks/useAlbumHistory';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useFormValidator } from '../../hooks/useFormValidator';
import type { LogSheetRequest } from '../../hooks/useLogSheet';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { AlbumHistory } from '../../redux/albumHistory';
import {
  type Draft,
  draftChanged,
  draftCleared,
  getDraftKey,
} from '../../redux/drafts';
import { saveLogForm } from '../../redux/saveLogForm';
import {
  logFormSchema,
  type LogFormValues,
  type LogSubject,
  toLogFormValues,
} from '../../utils/logForm';
import { useToday } from './useToday';

interface LogForm {
  subject: LogSubject;
  history: AlbumHistory;
  today: string;
  values: LogFormValues;
  errors: FormikErrors<LogFormValues>;
  isValid: boolean;
  hasDraft: boolean;
  changeValues(changes: Draft): void;
  discardDraft(): void;
  submitForm(): void;
}

/** The row that opened the sheet may hold an older copy of the log than `history` does. */
const refreshSubject = (
  subject: LogSubject,
  { logs }: AlbumHistory,
): LogSubject =>
  subject.type === 'log'
    ? {
        ...subject,
        log: logs.find(({ id }) => id === subject.log.id) ?? subject.log,
      }
    : subject;

const getBaseValues = (
  subject: LogSubject,
  { logs, rating }: AlbumHistory,
  openedOn: string,
): LogFormValues => {
  if (subject.type === 'log') {
    return toLogFormValues(subject.log);
  }
  const review = subject.type === 'review' ? subject.review : null;
  return {
    listenedOn: openedOn,
    stars: null,
    isRelisten: rating !== null || logs.length > 0,
    body: review?.body ?? '',
    hasSpoilers: review?.hasSpoilers ?? false,
  };
};

/** The Log sheet's form. Every change is stored as a draft; untouched fields follow the album's history. */
export const useLogForm = (
  { subject: requestedSubject, rejection }: LogSheetRequest,
  onSaved: (writeId: string | undefined) => void,
): LogForm => {
  const { dispatch, getState } = useAppStore();
  const history = useAlbumHistory(requestedSubject.album.id);
  const subject = useMemo(
    () => refreshSubject(requestedSubject, history),
    [requestedSubject, history],
  );
  const draftKey = getDraftKey(subject);
  const hasDraft = useDeferredValue(
    useAppSelector(state => draftKey in state.drafts),
  );
  // A new day renders the form, and so validates its date again.
  const today = useToday();
  const [openedOn] = useState(today);
  // Set synchronously, so that a second tap on Save or a late keystroke does nothing.
  const savedValues = useRef<LogFormValues>(null);

  const initialValues = useMemo(
    () =>
      savedValues.current ?? {
        ...getBaseValues(subject, history, openedOn),
        ...rejection?.values,
        ...getState().drafts[draftKey],
      },
    [subject, history, openedOn, rejection, getState, draftKey],
  );

  const saveValues = (submittedValues: LogFormValues): void => {
    if (!savedValues.current) {
      savedValues.current = submittedValues;
      onSaved(
        dispatch(saveLogForm(subject, submittedValues, rejection?.write.id)),
      );
    }
  };
  const { values, setValues } = useFormik({
    initialValues,
    enableReinitialize: true,
    validateOnChange: false,
    onSubmit: saveValues,
  });
  // Formik's own validation and `submitForm` are asynchronous, and render the form several times before the next frame.
  const validate = useFormValidator(logFormSchema);
  const errors = validate(values);
  const isValid = Object.keys(errors).length === 0;
  const submitForm = useStableCallback(() => {
    if (isValid) {
      saveValues(values);
    }
  });

  // A new log's draft keeps its date, so that finishing it tomorrow does not move the listen.
  const draftDate = subject.type === 'newLog' && initialValues.listenedOn;
  const changeValues = useCallback(
    (changes: Draft) => {
      if (savedValues.current) {
        return;
      }
      void setValues(current => ({ ...current, ...changes }));
      const draft =
        getState().drafts[draftKey] ??
        (draftDate ? { listenedOn: draftDate } : {});
      dispatch(draftChanged({ draftKey, changes: { ...draft, ...changes } }));
    },
    [dispatch, draftDate, draftKey, getState, setValues],
  );

  return {
    subject,
    history,
    today,
    values,
    errors,
    isValid,
    hasDraft,
    changeValues,
    discardDraft: useCallback(
      () => dispatch(draftCleared(draftKey)),
      [dispatch, draftKey],
    ),
    submitForm,
  };
};
