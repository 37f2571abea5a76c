import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useIsForeground } from './useIsForeground';

/** Keeps the screen at full brightness while the calling component is visible. */
export function useFullBrightness() {
  const { brightness } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    const restorePromise = brightness.maximizeBrightness();
    return () => {
      restorePromise.then((restoreBrightness) => restoreBrightness());
    };
  }, [brightness, isFocused, isForeground]);
}
