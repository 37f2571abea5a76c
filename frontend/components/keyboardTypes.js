import { Platform } from 'react-native';

/** Latin letters and digits without composition. Android has no `ascii-capable` type, and would open Zhuyin. */
export const ASCII_KEYBOARD = Platform.select({ android: 'visible-password', default: 'ascii-capable' });
