import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionStatus = 'online' | 'slow' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { status: 'online' as ConnectionStatus },
  reducers: {
    connectionChanged: (
      state,
      { payload }: PayloadAction<ConnectionStatus>,
    ) => {
      // A request that hangs while offline is no sign of a connection.
      if (payload !== 'slow' || state.status !== 'offline') {
        state.status = payload;
      }
    },
  },
  selectors: { selectConnectionStatus: state => state.status },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
