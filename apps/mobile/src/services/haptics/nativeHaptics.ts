import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './haptics';

export const nativeHaptics: Haptics = {
  tap: () => trigger('impactLight'),
  success: () => trigger('notificationSuccess'),
};
