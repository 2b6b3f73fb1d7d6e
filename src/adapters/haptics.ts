import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services/device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
