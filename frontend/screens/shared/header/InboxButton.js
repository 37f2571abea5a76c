import { IconButton } from '../../../components/IconButton';
import { useUnreadCount } from '../../../hooks/useMessages';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';
import { joinLabels } from '../../../utils/formatters';

export function InboxButton() {
  const { t } = useLocale();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={joinLabels(t('messages.title'), unreadCount > 0 && t('messages.unreadCount', { unreadCount }))}
      badgeCount={unreadCount}
      onPress={() => openScreen('Messages')}
    />
  );
}
