import { useLocale } from '../../locales/useLocale';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';

/** The error state of one section, on a screen whose other sections stay usable. */
export function RetryBanner({ title, error, onRetry }) {
  const { t, describeError } = useLocale();
  return (
    <Banner tone="danger" title={title} message={describeError(error)}>
      <IconButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Banner>
  );
}
