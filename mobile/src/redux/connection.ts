import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ConnectionStatus = 'online' | 'slow' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, slowReadCount: 0 },
  reducers: {
    connectionChanged: (
      state,
      { payload }: PayloadAction<'online' | 'offline'>,
    ) => {
      state.isOffline = payload === 'offline';
    },
    slowReadDetected: state => {
      state.slowReadCount += 1;
    },
    slowReadSettled: state => {
      state.slowReadCount -= 1;
    },
  },
  selectors: {
    selectConnectionStatus: ({
      isOffline,
      slowReadCount,
    }): ConnectionStatus => {
      if (isOffline) {
        return 'offline';
      }
      return slowReadCount > 0 ? 'slow' : 'online';
    },
  },
});

export const { connectionChanged, slowReadDetected, slowReadSettled } =
  connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
