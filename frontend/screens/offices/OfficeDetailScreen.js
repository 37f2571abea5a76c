import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { MapPin } from '../../components/MapPin';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { useOfficeQueues } from '../../hooks/useOffices';
import { useOrigin } from '../../hooks/useOrigin';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { buildPhoneUrl } from '../../utils/contacts';
import { buildDirectionsUrl } from '../../utils/directions';
import { joinDetails } from '../../utils/formatters';
import { computeDistanceKm, fitViewport, formatDistance } from '../../utils/geography';
import { OfficeQueues } from './OfficeQueues';

export function OfficeDetailScreen({ route }) {
  const { t } = useLocale();
  const { query, nowMs } = useOfficeQueues();
  const office = query.data?.items.find(({ id }) => id === route.params.officeId);

  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('offices.loadError')}>
        {() =>
          office ? (
            <>
              <OfficeHeadline office={office} />
              {office.kind === 'adjudication' && <Banner message={t('offices.adjudication.message')} />}
              {office.counters.length > 0 && <OfficeQueues counters={office.counters} nowMs={nowMs} />}
              <SectionHeader title={t('offices.detail.visiting')} />
              <OfficeContacts office={office} />
            </>
          ) : (
            <StatusMessage
              icon="business-outline"
              title={t('offices.detail.notFound')}
              message={t('offices.detail.notFoundMessage')}
            >
              <Button label={t('offices.detail.viewAll')} onPress={() => openScreen('Offices')} />
            </StatusMessage>
          )
        }
      </QueryScrollView>
      {office && <OfficeFooter office={office} />}
    </Screen>
  );
}

function OfficeHeadline({ office }) {
  const { t, localizeField } = useLocale();
  const { MapView, Marker } = useDevice().map;
  const { position } = useOrigin();
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-surface">
      <View aria-hidden pointerEvents="none" className="h-32">
        <MapView viewport={fitViewport([office])}>
          <Marker position={office}>
            <MapPin icon="business" />
          </Marker>
        </MapView>
      </View>
      <View className="p-4">
        <Text role="heading" variant="title">
          {localizeField(office, 'name')}
        </Text>
        <Text variant="small" color="muted">
          {joinDetails(
            localizeField(office, 'city'),
            position && formatDistance(computeDistanceKm(position, office), t),
          )}
        </Text>
      </View>
    </View>
  );
}

function OfficeContacts({ office }) {
  const { t, localizeField } = useLocale();
  const address = localizeField(office, 'address');
  return (
    <ListCard>
      {Boolean(office.hours) && (
        <ListRow icon="time-outline" title={localizeField(office, 'hours')} subtitle={t('offices.detail.hours')} />
      )}
      <ListRow icon="call-outline" title={office.phone} subtitle={t('offices.detail.phone')} />
      {/* An English address is followed by the Chinese one, which a taxi driver can read. */}
      <ListRow
        icon="location-outline"
        title={address}
        subtitle={address === office.address ? t('offices.detail.address') : office.address}
      />
    </ListCard>
  );
}

function OfficeFooter({ office }) {
  const { t } = useLocale();
  return (
    <Footer>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('offices.detail.call')}
          icon="call-outline"
          onPress={() => openExternalUrl(buildPhoneUrl(office.phone))}
          className="grow"
        />
        <Button
          label={t('offices.detail.directions')}
          icon="navigate-outline"
          onPress={() => openExternalUrl(buildDirectionsUrl(office.address))}
          className="grow-[4]"
        />
      </View>
    </Footer>
  );
}
