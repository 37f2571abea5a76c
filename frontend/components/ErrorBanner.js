import { useLocale } from '../locales/useLocale';
import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

/** Shows and announces why a write failed. It renders nothing without an `error`. */
export function ErrorBanner({ error }) {
  const { describeError } = useLocale();
  const message = error ? describeError(error) : null;
  useAnnouncement(message);
  return message && <Banner tone="danger" message={message} />;
}
