import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/query/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUpdatePreferences } from '../../hooks/useProfile';
import { useSummary } from '../../hooks/useSummary';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

export function NotificationSettings() {
  const { t } = useLocale();
  const isMember = useSession()?.mode === 'member';
  return (
    <>
      <SectionHeader title={t('settings.notifications.title')} />
      {isMember ? (
        <MemberNotificationSettings />
      ) : (
        <ListCard>
          <ListRow
            icon="notifications-outline"
            title={t('signIn.memberPrompt.action')}
            subtitle={t('settings.notifications.membersOnly')}
            onPress={() => openScreen('SignIn', { mode: 'member' })}
          />
        </ListCard>
      )}
    </>
  );
}

function MemberNotificationSettings() {
  const { t } = useLocale();
  const query = useSummary();
  return (
    <>
      <PermissionStatus />
      <QueryState
        query={query}
        errorTitle={t('settings.notifications.loadError')}
        skeleton={<SkeletonCards count={1} />}
      >
        {({ preferences }) => (
          <ListCard>
            <PreferenceRow name="reminderOptIn" savedValue={preferences.reminderOptIn} />
            <PreferenceRow name="pushOptIn" savedValue={preferences.pushOptIn} />
          </ListCard>
        )}
      </QueryState>
      <Text variant="small" color="muted" className="px-1">
        {t('settings.notifications.limitation')}
      </Text>
    </>
  );
}

function PermissionStatus() {
  const { t } = useLocale();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === 'granted') {
    return null;
  }
  const isBlocked = permission === 'blocked';
  return (
    <>
      <Banner
        tone={isBlocked ? 'warning' : 'info'}
        icon="notifications-off-outline"
        title={t(isBlocked ? 'notifications.blocked.title' : 'notifications.notAllowed')}
        message={t(isBlocked ? 'notifications.blocked.message' : 'notifications.prompt.reason')}
      />
      <Button
        label={t(isBlocked ? 'notifications.blocked.action' : 'notifications.allow')}
        variant="secondary"
        onPress={requestPermission}
      />
    </>
  );
}

/** The switch moves at once, and moves back if the save fails. */
function PreferenceRow({ name, savedValue }) {
  const { t, describeError } = useLocale();
  const { mutate: updatePreferences, isPending, variables } = useUpdatePreferences();
  const reportFailure = (error) => showToast(t('settings.notifications.saveError', { reason: describeError(error) }));
  return (
    <SwitchRow
      title={t(`settings.notifications.${name}.title`)}
      subtitle={t(`settings.notifications.${name}.detail`)}
      isOn={isPending ? variables[name] : savedValue}
      onChange={(isOn) => updatePreferences({ [name]: isOn }, { onError: reportFailure })}
    />
  );
}
