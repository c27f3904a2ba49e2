import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useHasPainted } from '../../hooks/useHasPainted';
import { refetchTags } from '../../redux/api/refetchTags';

/** Refetches a preloaded Diary when it is first shown, because the preload may be old or may have failed. */
const FirstVisitRefetch = (): null => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [wasPreloaded] = useState(!isFocused);
  const isDue = useHasPainted(wasPreloaded && isFocused);

  useEffect(() => {
    if (isDue) {
      void dispatch(refetchTags(['Logs']));
    }
  }, [dispatch, isDue]);

  return null;
};

export default FirstVisitRefetch;
