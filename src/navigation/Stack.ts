import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './types';

export const Stack = createNativeStackNavigator<RootRoutes>();

/**
 * Options of a screen that slides up. A native modal presentation would cover
 * the toasts and dialogs, which the root view renders.
 */
export const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;
