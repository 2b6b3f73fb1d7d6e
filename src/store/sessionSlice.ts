import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
});

export type Session = z.infer<typeof sessionSchema>;

interface SessionState {
  current: Session | null;
  /** Whether the server refused the previous session. */
  hasExpired: boolean;
}

export interface StateWithSession {
  session: SessionState;
}

const initialState: SessionState = { current: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, action: PayloadAction<Session>) => ({
      current: action.payload,
      hasExpired: false,
    }),
    /** Slices that hold user data reset on this action. */
    sessionEnded: (_, action: PayloadAction<{ hasExpired: boolean }>) => ({
      current: null,
      ...action.payload,
    }),
  },
  selectors: {
    selectSession: state => state.current,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSession, selectHasSessionExpired } =
  sessionSlice.selectors;
