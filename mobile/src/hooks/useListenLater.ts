import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import { skipToken } from '@reduxjs/toolkit/query/react';

import { getListenLater } from '../redux/api/listenLater';
import { selectListenLaterItems } from '../redux/listenLater';
import { selectIsMember } from '../redux/session';
import { useAppSelector } from './useAppStore';
import { useFocusedSelector } from './useFocusedSelector';
import { type Resource, useResource } from './useResource';

export interface ListenLaterResource extends Resource<unknown> {
  /** The whole list with the user's unsent changes, newest first. */
  items: ListenLaterItem[];
}

export const useListenLater = (): ListenLaterResource => {
  const isMember = useAppSelector(selectIsMember);
  const resource = useResource(
    getListenLater,
    isMember ? undefined : skipToken,
    // `useListenLaterSync` keeps the list current.
    { refetchOnMount: false, refetchOnFocus: false },
  );
  return { ...resource, items: useFocusedSelector(selectListenLaterItems) };
};
