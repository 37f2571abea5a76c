import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import {
  useDeleteDevice,
  useForgetDevice,
  useIsBackgroundTaskAvailable,
  useRememberDevice,
} from '../../hooks/useRememberedDevices';
import { useScreenLockMethod } from '../../hooks/useScreenLock';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { useRememberedDevice, useRememberedDeviceStore } from '../../stores/rememberedDeviceStore';
import { useSession } from '../../stores/sessionStore';

/** Returns why the switch cannot be changed now, or null. */
function useDisabledReason() {
  const session = useSession();
  const rememberedDevice = useRememberedDevice();
  const isOnline = useIsOnline();
  if (useScreenLockMethod() === 'none') {
    return 'needsScreenLock';
  }
  if (!session) {
    return rememberedDevice ? null : 'needsSignIn';
  }
  return isOnline ? null : 'needsConnection';
}

export function RememberSettings() {
  const { t } = useLocale();
  const session = useSession();
  const rememberedDevice = useRememberedDevice();
  const disabledReason = useDisabledReason();
  const creation = useRememberDevice();
  const deletion = useDeleteDevice();
  const forgetDevice = useForgetDevice();
  const { error, isPending } = rememberedDevice ? deletion : creation;
  const isRemembered = rememberedDevice !== null;

  function setRemembered(isOn) {
    if (isOn) {
      creation.mutate();
    } else if (session) {
      deletion.mutate(rememberedDevice.id);
    } else {
      forgetDevice();
    }
  }

  return (
    <>
      <SectionHeader title={t('settings.remember.section')} />
      <ListCard>
        <SwitchRow
          title={t('settings.remember.title')}
          subtitle={t(`settings.remember.${disabledReason ?? 'detail'}`)}
          isOn={isPending ? !isRemembered : isRemembered}
          isDisabled={disabledReason !== null || isPending}
          onChange={setRemembered}
        />
        {isRemembered && <BackgroundCheckRow />}
      </ListCard>
      {error?.code !== 'unlock_cancelled' && <ErrorBanner error={error} />}
    </>
  );
}

function BackgroundCheckRow() {
  const { t, formatDateTime } = useLocale();
  const lastCheckAtMs = useRememberedDeviceStore((state) => state.lastCheckAtMs);
  const title = t('settings.backgroundCheck.title');
  if (useIsBackgroundTaskAvailable() === false) {
    return <ListRow title={title} subtitle={t('settings.backgroundCheck.unavailable')} />;
  }
  const status = lastCheckAtMs
    ? t('settings.backgroundCheck.lastRun', { time: formatDateTime(lastCheckAtMs) })
    : t('settings.backgroundCheck.notRun');
  return <ListRow title={title} subtitle={`${status}\n${t('settings.backgroundCheck.schedule')}`} />;
}
