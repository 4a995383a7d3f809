import { Platform, type KeyboardTypeOptions } from 'react-native';

/** For a number that may be negative. An iPhone's number pads have no minus sign. */
export const SIGNED_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
