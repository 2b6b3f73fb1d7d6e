import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionEnded } from './sessionSlice';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  areNotificationsEnabled: z.boolean(),
  displayCurrency: z.string().length(3),
  isRecoveryPromptDismissed: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  appearance: 'system',
  areNotificationsEnabled: true,
  displayCurrency: 'USD',
  isRecoveryPromptDismissed: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.displayCurrency = initialState.displayCurrency;
      state.isRecoveryPromptDismissed = false;
    }),
  selectors: { selectPreferences: state => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
