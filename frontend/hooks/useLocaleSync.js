import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../stores/connectivity';
import { adoptProfileLocale, useSettingsStore } from '../stores/settingsStore';
import { useUpdatePreferences } from './useProfile';

/**
 * Saves the language that the member chose on this phone to their profile. Without such a choice, the phone adopts the
 * profile's. A failed save is repeated at the next launch, sign-in or reconnection.
 */
export function useLocaleSync(preferences) {
  const chosenLocale = useSettingsStore((state) => (state.isLocaleChosen ? state.locale : null));
  const { mutate: updatePreferences, isPending: isSaving } = useUpdatePreferences();
  const isOnline = useIsOnline();
  const canSync = isOnline && preferences !== undefined;

  // The profile's language is no dependency: two phones with different choices would keep overwriting each other.
  const syncLocale = useEffectEvent((locale) => {
    if (!locale && preferences.locale) {
      adoptProfileLocale(preferences.locale);
    } else if (locale && (isSaving || locale !== preferences.locale)) {
      updatePreferences({ locale });
    }
  });

  useEffect(() => {
    if (canSync) {
      syncLocale(chosenLocale);
    }
  }, [canSync, chosenLocale]);
}
