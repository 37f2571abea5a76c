import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useDeleteDevice, useDeviceList } from '../../hooks/useRememberedDevices';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { useRememberedDevice } from '../../stores/rememberedDeviceStore';
import { showToast } from '../../stores/toastStore';

/** The signed-in person's remembered phones. Most people have none, so the section appears only with its content. */
export function DeviceList() {
  const { t } = useLocale();
  const query = useDeviceList();
  const isOnline = useIsOnline();
  const [selectedDevice, setSelectedDevice] = useState(null);
  const devices = query.data?.items ?? [];
  const hasFailed = isOnline && query.isError;

  return (
    <>
      {(devices.length > 0 || hasFailed) && (
        <>
          <SectionHeader title={t('settings.devices.title')} />
          <ListCard>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onPress={isOnline ? () => setSelectedDevice(device) : undefined}
              />
            ))}
            {hasFailed && (
              <ListRow
                icon="refresh"
                tone="danger"
                title={t('settings.devices.loadError')}
                subtitle={t('common.retry')}
                onPress={() => query.refetch()}
              />
            )}
          </ListCard>
        </>
      )}
      {selectedDevice && <RemovalSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />}
    </>
  );
}

function DeviceRow({ device, onPress }) {
  const { t, formatDate } = useLocale();
  const isThisPhone = useRememberedDevice()?.id === device.id;
  const usage = isThisPhone
    ? t('settings.devices.thisPhone')
    : t('settings.devices.lastUsed', { date: formatDate(device.lastUsedAt) });
  return (
    <ListRow
      icon="phone-portrait-outline"
      tone={isThisPhone ? 'accent' : 'plain'}
      title={device.name}
      subtitle={`${usage} · ${t(`settings.devices.modes.${device.mode}`)}`}
      onPress={onPress}
    />
  );
}

function RemovalSheet({ device, onClose }) {
  const { t } = useLocale();
  const { mutate: deleteDevice, error, isPending } = useDeleteDevice();

  function confirmRemoved() {
    onClose();
    showToast(t('settings.devices.remove.done'));
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('settings.devices.remove.question', { name: device.name })}
      message={t('settings.devices.remove.message')}
      confirmLabel={t('settings.devices.remove.confirm')}
      isDestructive
      isLoading={isPending}
      error={error}
      onConfirm={() => deleteDevice(device.id, { onSuccess: confirmRemoved })}
      onClose={onClose}
    />
  );
}
