import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { listTicketPhotoPaths } from '../../services/photoSources';
import { getDisplayAmount } from '../../utils/bills';
import { formatMoney, joinDetails } from '../../utils/formatters';
import { getBillStatus, getBillTitle } from '../shared/bills/describeBill';
import { RemotePhoto } from '../shared/photos/RemotePhoto';

// The screen's margins and the card's borders.
const PHOTO_INSETS = 34;

export function TicketHeadline({ ticket }) {
  const localizer = useLocale();
  const { t } = localizer;
  const { speedLimitKmh, measuredSpeedKmh, points } = ticket;
  const details = joinDetails(
    speedLimitKmh && t('tickets.detail.speedLimit', { speed: speedLimitKmh }),
    measuredSpeedKmh && t('tickets.detail.measuredSpeed', { speed: measuredSpeedKmh }),
    points === 0 && t('tickets.detail.noPoints'),
    points && t('tickets.detail.points', { count: points }),
  );

  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-surface">
      {ticket.canViewPhotos && <PhotoPager paths={listTicketPhotoPaths(ticket)} />}
      <View className="p-4">
        <Text role="heading" variant="heading">
          {getBillTitle(ticket, localizer)}
        </Text>
        {Boolean(details) && (
          <Text variant="small" color="muted">
            {details}
          </Text>
        )}
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <Figure value={formatMoney(getDisplayAmount(ticket))} />
          <Pill {...getBillStatus(ticket, localizer)} />
        </View>
      </View>
    </View>
  );
}

function PhotoPager({ paths }) {
  const { t } = useLocale();
  const width = useWindowDimensions().width - PHOTO_INSETS;
  const [visibleIndex, setVisibleIndex] = useState(0);

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={paths}
        keyExtractor={(path) => path}
        renderItem={({ index }) => <RemotePhoto paths={paths} index={index} style={{ width, aspectRatio: 2 }} />}
        onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
      />
      {paths.length > 1 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute bottom-2.5 right-2.5 rounded-full bg-surfaceInverse px-3 py-1"
        >
          <Text variant="caption" weight="bold" color="onInverse" isTabular>
            {t('photos.position', { number: visibleIndex + 1, total: paths.length })}
          </Text>
        </View>
      )}
    </View>
  );
}
