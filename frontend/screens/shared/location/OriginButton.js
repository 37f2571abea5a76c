import { useState } from 'react';
import { Pressable } from 'react-native';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RegionSheet } from '../../../components/region/RegionSheet';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/useLocale';

const STATUS_HINT_KEYS = {
  blocked: 'location.needsSettings',
  disabled: 'location.needsSettings',
  unavailable: 'location.states.unavailable.title',
};

function getOriginName({ position, region, locationStatus }, { t, localizeField }) {
  if (region) {
    return localizeField(region, 'district');
  }
  if (position) {
    return t('location.currentPosition');
  }
  return locationStatus === 'locating' ? t('location.locating') : undefined;
}

/**
 * Names the point that distances are measured from, and opens a sheet to change it.
 *
 * @param {{ origin: import('../../../hooks/useOrigin').Origin }} props
 */
export function OriginButton({ origin }) {
  const localizer = useLocale();
  const { t } = localizer;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { position, region, locationStatus } = origin;
  const name = getOriginName(origin, localizer);
  const hintKey = STATUS_HINT_KEYS[locationStatus];

  function selectDevicePosition() {
    setIsSheetVisible(false);
    origin.selectDevicePosition();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={name ? t('location.changeOrigin', { name }) : t('location.chooseRegion')}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-70"
      >
        <Icon name={position && !region ? 'navigate' : 'location-outline'} size={16} color="link" />
        <Text variant="small" weight="bold" color="link" className="shrink">
          {name ?? t('location.chooseRegion')}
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
              subtitle={hintKey && t(hintKey)}
              onPress={selectDevicePosition}
            />
            <Divider />
          </>
        }
      />
    </>
  );
}
