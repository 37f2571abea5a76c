import { useLocale } from '../../locales/useLocale';
import { Button } from '../Button';
import { StatusMessage } from '../StatusMessage';

export function ErrorState({ title, error, onRetry }) {
  const { t, describeError } = useLocale();
  const icon = error?.code === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <StatusMessage icon={icon} tone="danger" title={title} message={describeError(error)}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </StatusMessage>
  );
}
