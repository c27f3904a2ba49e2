import { useCallback, useEffect, useState } from 'react';

import { type ApiError, toApiError } from '../../api/apiError';
import { downloadStoryCovers, type StoryCovers } from '../../api/storyCovers';
import { useDevice } from '../../hooks/useDevice';
import type { Resource } from '../../hooks/useResource';
import type { StorySubject } from '../../types/story';
import type { StoryAssets } from '../../utils/story/types';

interface AssetResource extends Omit<
  Resource<StoryAssets & StoryCovers>,
  'queryKey'
> {
  isFetching: boolean;
}

/** Loads the fonts and covers of a story. Skia objects are not serializable, so they stay out of the store. */
export const useStoryAssets = (subject: StorySubject): AssetResource => {
  const { apiUrl, loadStoryFonts } = useDevice();
  const [data, setData] = useState<StoryAssets & StoryCovers>();
  const [error, setError] = useState<ApiError>();
  const [isFetching, setIsFetching] = useState(true);

  const refetch = useCallback(async () => {
    setError(undefined);
    setIsFetching(true);
    try {
      const fonts = await loadStoryFonts?.();
      setData({ fonts, ...(await downloadStoryCovers(apiUrl, subject)) });
    } catch (loadError) {
      setError(toApiError(loadError));
    }
    setIsFetching(false);
  }, [apiUrl, loadStoryFonts, subject]);

  useEffect(() => {
    void refetch();
  }, [refetch]);

  return { data, error, isFetching, refetch };
};
