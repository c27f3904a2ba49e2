import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../api/apiError';
import { sendRequest } from './sendRequest';
import type { AppThunk } from './types';

interface LocalLike {
  reviewId: string;
  isLiked: boolean;
  isSending: boolean;
}

/** The likes changed since launch, by review id. They override every list that shows the review. */
export const likesSlice = createSlice({
  name: 'likes',
  initialState: {} as Record<string, LocalLike>,
  reducers: {
    likeChanged: (state, { payload }: PayloadAction<LocalLike>) => {
      state[payload.reviewId] = payload;
    },
  },
});

const { likeChanged } = likesSlice.actions;

const sendLike =
  (
    reviewId: string,
    isLiked: boolean,
  ): AppThunk<Promise<ApiError | undefined>> =>
  async (dispatch, getState, { apiClient }) => {
    const { error } = await sendRequest(apiClient, dispatch, {
      method: isLiked ? 'PUT' : 'DELETE',
      url: `/reviews/${reviewId}/like`,
    });
    const latestLike = getState().likes[reviewId];
    // The entry is absent after an account switch.
    if (!latestLike) {
      return undefined;
    }
    if (!error && latestLike.isLiked !== isLiked) {
      return dispatch(sendLike(reviewId, latestLike.isLiked));
    }
    dispatch(
      likeChanged({
        reviewId,
        isLiked: error ? !isLiked : isLiked,
        isSending: false,
      }),
    );
    return error;
  };

/** Shows the change at once and reverts it on failure. A review has one request in flight, so the last tap wins. */
export const setLike =
  (
    reviewId: string,
    isLiked: boolean,
  ): AppThunk<Promise<ApiError | undefined>> =>
  async (dispatch, getState) => {
    const wasSending = getState().likes[reviewId]?.isSending;
    dispatch(likeChanged({ reviewId, isLiked, isSending: true }));
    return wasSending ? undefined : dispatch(sendLike(reviewId, isLiked));
  };
