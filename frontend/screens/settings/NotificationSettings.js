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
import { updateGuestPreferences, useAlertStore } from '../../stores/alertStore';
import { useIsLive } from '../../stores/connectivity';
import { useRememberedDevice } from '../../stores/rememberedDeviceStore';
import { useSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

const PREFERENCE_NAMES = ['reminderOptIn', 'pushOptIn'];

export function NotificationSettings() {
  const { t } = useLocale();
  const session = useSession();
  const isRemembered = useRememberedDevice() !== null;
  return (
    <>
      <SectionHeader title={t('settings.notifications.title')} />
      {session ? (
        <>
          <PermissionStatus />
          {session.mode === 'member' ? <MemberSwitches /> : <GuestSwitches />}
          {!isRemembered && (
            <Text variant="small" color="muted" className="px-1">
              {t('settings.notifications.limitation')}
            </Text>
          )}
        </>
      ) : (
        <ListCard>
          <ListRow
            icon="notifications-outline"
            title={t('signIn.prompt.action')}
            subtitle={t('settings.notifications.signedOut')}
            onPress={() => openScreen('SignIn')}
          />
        </ListCard>
      )}
    </>
  );
}

function GuestSwitches() {
  const { t } = useLocale();
  const preferences = useAlertStore((state) => state.guestPreferences);
  return (
    <ListCard>
      {PREFERENCE_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`settings.notifications.guest.${name}.title`)}
          subtitle={t(`settings.notifications.guest.${name}.detail`)}
          isOn={preferences[name]}
          onChange={(isOn) => updateGuestPreferences({ [name]: isOn })}
        />
      ))}
    </ListCard>
  );
}

function MemberSwitches() {
  const { t } = useLocale();
  const query = useSummary();
  const isLive = useIsLive(query);
  return (
    <QueryState
      query={query}
      isSection
      errorTitle={t('settings.notifications.loadError')}
      skeleton={<SkeletonCards count={1} />}
    >
      {({ preferences }) => (
        <ListCard>
          {PREFERENCE_NAMES.map((name) => (
            <PreferenceRow key={name} name={name} savedValue={preferences[name]} isDisabled={!isLive} />
          ))}
        </ListCard>
      )}
    </QueryState>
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
function PreferenceRow({ name, savedValue, isDisabled }) {
  const { t, describeError } = useLocale();
  const { mutate: updatePreferences, isPending, variables } = useUpdatePreferences();
  const reportFailure = (error) => showToast(t('settings.notifications.saveError', { reason: describeError(error) }));
  return (
    <SwitchRow
      title={t(`settings.notifications.${name}.title`)}
      subtitle={t(`settings.notifications.${name}.detail`)}
      isOn={isPending ? variables[name] : savedValue}
      isDisabled={isDisabled}
      onChange={(isOn) => updatePreferences({ [name]: isOn }, { onError: reportFailure })}
    />
  );
}
