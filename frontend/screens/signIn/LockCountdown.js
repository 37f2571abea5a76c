import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { formatCountdown } from '../../utils/formatters';

/** Replaces the submit button while the ID number or username is locked. */
export function LockCountdown({ durationSeconds, onEnd }) {
  const { t } = useLocale();
  const [endsAtMs] = useState(() => Date.now() + durationSeconds * 1000);
  const remainingMs = endsAtMs - useNow(1000);

  useEffect(() => {
    if (remainingMs <= 0) {
      onEnd();
    }
  }, [remainingMs, onEnd]);

  return <Button label={t('signIn.retryIn', { time: formatCountdown(remainingMs) })} isDisabled />;
}
