import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
      // A failure on the previous connection says nothing about this one.
      state.isServerReachable = true;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    /** Whether the device has a network connection. */
    selectIsOnline: state => state.isOnline,
    /** Whether the device has no connection or the latest request got no response. */
    selectIsOffline: state => !state.isOnline || !state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } =
  connectionSlice.actions;
export const { selectIsOnline, selectIsOffline } = connectionSlice.selectors;
