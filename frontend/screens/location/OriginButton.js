import { useState } from 'react';
import { Pressable } from 'react-native';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RegionSheet } from '../../components/region/RegionSheet';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';

const SETTINGS_STATUSES = ['blocked', 'disabled'];

/**
 * Names the point that distances are measured from, and opens a sheet to change it.
 *
 * @param {{ origin: import('../../hooks/useOrigin').Origin }} props
 */
export function OriginButton({ origin }) {
  const { t, localizeField } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { position, region, locationStatus } = origin;
  const name = region ? localizeField(region, 'district') : t('location.currentPosition');

  function selectDevicePosition() {
    setIsSheetVisible(false);
    origin.selectDevicePosition();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={position ? t('location.changeOrigin', { name }) : t('location.chooseRegion')}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-70"
      >
        <Icon name={position && !region ? 'navigate' : 'location-outline'} size={16} color="link" />
        <Text variant="small" weight="bold" color="link" className="shrink">
          {position ? name : t('location.chooseRegion')}
        </Text>
        <Icon name="chevron-down" size={14} color="link" />
      </Pressable>
      <RegionSheet
        isVisible={isSheetVisible}
        value={region}
        onSelect={origin.selectRegion}
        onClose={() => setIsSheetVisible(false)}
        header={
          <>
            <ListRow
              icon="navigate-outline"
              tone="info"
              title={t('location.usePosition')}
              subtitle={SETTINGS_STATUSES.includes(locationStatus) ? t('location.needsSettings') : undefined}
              onPress={selectDevicePosition}
            />
            <Divider />
          </>
        }
      />
    </>
  );
}
