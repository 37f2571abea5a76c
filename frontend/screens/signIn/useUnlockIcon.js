import { useScreenLockMethod } from '../../hooks/useScreenLock';

const ICONS_BY_METHOD = { face: 'scan-outline', fingerprint: 'finger-print-outline' };

export function useUnlockIcon() {
  return ICONS_BY_METHOD[useScreenLockMethod()] ?? 'keypad-outline';
}
