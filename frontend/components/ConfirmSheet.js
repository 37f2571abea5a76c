import { ScrollView } from 'react-native';
import { useLocale } from '../locales/useLocale';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Text } from './Text';

/**
 * Asks before an action. The caller closes it: at once, or when its request has succeeded.
 * The user cannot dismiss it while `isLoading`.
 */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onClose,
}) {
  const { t } = useLocale();
  return (
    <BottomSheet isVisible={isVisible} isBusy={isLoading} title={title} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-2" alwaysBounceVertical={false}>
        <Text color="muted" className="mb-3">
          {message}
        </Text>
        <ErrorBanner error={error} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          isDisabled={isLoading}
          onPress={onClose}
        />
      </ScrollView>
    </BottomSheet>
  );
}
