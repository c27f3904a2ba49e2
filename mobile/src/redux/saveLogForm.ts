import { type Action, SHOULD_AUTOBATCH } from '@reduxjs/toolkit';
import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

import type { LogFormValues, LogSubject } from '../utils/logForm';
import { type AlbumHistory, selectAlbumHistory } from './albumHistory';
import { type Draft, draftCleared, getDraftKey } from './drafts';
import {
  buildCreateLog,
  buildOverwriteLog,
  buildUpdateLog,
  buildUpdateReview,
} from './outbox/operationBuilders';
import type { Operation } from './outbox/operations';
import { writeDiscarded, writeQueued } from './outbox/outboxSlice';
import type { AppThunk } from './types';

/** A version 7 UUID starts with the time, so new logs share a few pages of the database's indexes. */
const createLogId = (): string =>
  createUuidV7({ random: getRandomValues(new Uint8Array(16)) });

const buildOperations = (
  history: AlbumHistory,
  subject: LogSubject,
  values: LogFormValues,
  draft: Draft | undefined,
): (Operation | null)[] => {
  switch (subject.type) {
    case 'newLog': {
      const { album, rejectedLogId } = subject;
      const creation = buildCreateLog(
        history,
        album,
        rejectedLogId ?? createLogId(),
        values,
      );
      const isRelistenUnknown =
        !values.isRelisten && draft?.isRelisten === undefined;
      // An attempt before the rejection may have been stored. The server then ignores the creation.
      return rejectedLogId
        ? [creation, buildOverwriteLog(creation.log)]
        : [{ ...creation, isRelistenUnknown }];
    }
    case 'log':
      return [buildUpdateLog(history, subject.log, values)];
    case 'review':
      return [buildUpdateReview(subject.album, subject.review, values)];
  }
};

/** The state changes and is stored at once, but the screens under the sheet render after it starts to close. */
const toLowPriority = <Input extends Action>(action: Input): Input => ({
  ...action,
  meta: { [SHOULD_AUTOBATCH]: true },
});

/**
 * Queues the form's write, then clears its draft and the rejected write that it replaces.
 * Returns the new write's id, or undefined if `values` changes nothing.
 */
export const saveLogForm =
  (
    subject: LogSubject,
    values: LogFormValues,
    rejectedWriteId?: string,
  ): AppThunk<string | undefined> =>
  (dispatch, getState) => {
    const history = selectAlbumHistory(getState(), subject.album.id);
    const draftKey = getDraftKey(subject);
    const draft = getState().drafts[draftKey];
    const [writeId] = buildOperations(history, subject, values, draft)
      .filter(operation => operation !== null)
      .map(
        operation => dispatch(toLowPriority(writeQueued(operation))).payload.id,
      );
    dispatch(toLowPriority(draftCleared(draftKey)));
    if (rejectedWriteId) {
      dispatch(writeDiscarded(rejectedWriteId));
    }
    return writeId;
  };
