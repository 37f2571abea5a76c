import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { MapDot, MapPin } from '../../components/MapPin';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { useDevice } from '../../device/DeviceContext';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { fitViewport } from '../../utils/geography';
import { getMaxLiveCount, getQueueLevel, QUEUE_TONES } from '../../utils/queues';
import { describeQueue } from './describeQueue';
import { OfficeCard } from './OfficeCard';

const NEARBY_OFFICE_COUNT = 4;
const MAX_PIN_SPAN_DEGREES = 1.2;
const MAIN_ISLAND_VIEWPORT = { lat: 23.6, lng: 121, latSpan: 3.7, lngSpan: 2.2 };

function getViewport(offices, position, isFiltered) {
  if (isFiltered) {
    return fitViewport(offices);
  }
  return position ? fitViewport([position, ...offices.slice(0, NEARBY_OFFICE_COUNT)]) : MAIN_ISLAND_VIEWPORT;
}

/** `offices` is not empty, and is sorted nearest first. The card shows the first one until a marker is pressed. */
export function OfficeMap({ query, offices, origin, isFiltered, nowMs }) {
  const { t, localizeField } = useLocale();
  const { MapView, Marker } = useDevice().map;
  const [selectedId, setSelectedId] = useState(null);
  const viewport = getViewport(offices, origin.position, isFiltered);
  const [isZoomedOut, setIsZoomedOut] = useState(viewport.latSpan > MAX_PIN_SPAN_DEGREES);
  const selectedOffice = offices.find((office) => office.id === selectedId) ?? offices[0];

  function renderMarker(office) {
    const count = getMaxLiveCount(office.counters, nowMs);
    const tone = QUEUE_TONES[getQueueLevel(count)];
    const isSelected = office === selectedOffice;
    return (
      <Marker
        key={office.id}
        position={office}
        label={joinLabels(localizeField(office, 'name'), describeQueue(count, t))}
        zIndex={isSelected ? 2 : 1}
        onPress={() => setSelectedId(office.id)}
      >
        {isZoomedOut && !isSelected ? (
          <MapDot tone={tone} />
        ) : (
          <MapPin icon="business" count={count} tone={tone} isSelected={isSelected} />
        )}
      </Marker>
    );
  }

  return (
    <View className="flex-1 gap-3 px-4 pb-3">
      <CachedDataBanner query={query} />
      <View className="flex-1 overflow-hidden rounded-2xl border border-border">
        <MapView
          viewport={viewport}
          onTouch={Keyboard.dismiss}
          onZoom={(latSpan) => setIsZoomedOut(latSpan > MAX_PIN_SPAN_DEGREES)}
        >
          {offices.map(renderMarker)}
          {origin.position && !origin.region && (
            <Marker position={origin.position} label={t('location.currentPosition')} zIndex={0}>
              <View className="h-5 w-5 rounded-full border-[3px] border-onInverse bg-link" />
            </Marker>
          )}
        </MapView>
      </View>
      <View className="max-h-[50%]">
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <OfficeCard office={selectedOffice} nowMs={nowMs} />
        </ScrollView>
      </View>
    </View>
  );
}
