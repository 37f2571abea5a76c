import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MapPin } from '../../components/MapPin';
import { useDevice } from '../../device/DeviceContext';
import { useLocale } from '../../locales/useLocale';
import { fitViewport, roundPosition } from '../../utils/geography';
import { useAnimatedPosition } from './useAnimatedPosition';

/** Follows the coach until the user touches the map. */
export function CoachMap({ coach, isLive }) {
  const { t } = useLocale();
  const { MapView } = useDevice().map;
  const [isFollowing, setIsFollowing] = useState(true);
  // Rounded, so that the marker moves across a still map, which recentres about once a kilometre.
  const viewport = fitViewport([roundPosition(coach)]);
  return (
    <View className="min-h-[30%] flex-1 overflow-hidden rounded-2xl border border-border mx-4 my-1.5">
      <MapView viewport={viewport} isFollowing={isFollowing} onTouch={() => setIsFollowing(false)}>
        <CoachMarker coach={coach} isLive={isLive} />
      </MapView>
      {!isFollowing && (
        <View className="absolute right-3 top-3">
          <IconButton icon="locate-outline" label={t('coaches.detail.follow')} onPress={() => setIsFollowing(true)} />
        </View>
      )}
    </View>
  );
}

function CoachMarker({ coach, isLive }) {
  const { t } = useLocale();
  const { Marker } = useDevice().map;
  return (
    <Marker position={useAnimatedPosition(coach)} label={t('coaches.detail.marker')}>
      <MapPin icon="bus" tone={isLive ? 'accent' : 'neutral'} />
    </Marker>
  );
}
