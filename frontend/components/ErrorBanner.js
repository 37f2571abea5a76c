import { useLocale } from '../locales/useLocale';
import { Banner } from './Banner';
import { useScreenReaderMessage } from './useScreenReaderMessage';

/** Shows and announces why a write failed, or that its outcome is unknown. It renders nothing without an `error`. */
export function ErrorBanner({ error }) {
  const { describeError } = useLocale();
  const message = error ? describeError(error) : null;
  useScreenReaderMessage(message);
  return message && <Banner tone={error.isOutcomeUnknown ? 'warning' : 'danger'} message={message} />;
}
