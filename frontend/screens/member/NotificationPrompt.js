import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useLocale } from '../../locales/useLocale';
import { dismissNotificationPrompt, usePromptStore } from '../../stores/promptStore';

// Android reports a permission that was never requested as denied.
const PROMPTABLE_PERMISSIONS = ['undecided', 'denied'];

/** Gives the reason for notifications before the system's prompt. It asks once; Settings keeps the offer. */
export function NotificationPrompt() {
  const { t } = useLocale();
  const { permission, requestPermission } = useNotificationPermission();
  const isDismissed = usePromptStore((state) => state.isNotificationPromptDismissed);
  if (isDismissed || !PROMPTABLE_PERMISSIONS.includes(permission)) {
    return null;
  }

  async function acceptPrompt() {
    await requestPermission();
    dismissNotificationPrompt();
  }

  return (
    <Card className="gap-1 py-1">
      <ListRow
        icon="notifications-outline"
        tone="accent"
        title={t('notifications.prompt.title')}
        subtitle={t('notifications.prompt.reason')}
      />
      <Button label={t('notifications.allow')} onPress={acceptPrompt} />
      <TextButton label={t('notifications.prompt.dismiss')} onPress={dismissNotificationPrompt} />
    </Card>
  );
}
