import { FlatList, ScrollView } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/query/QueryState';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../locales/useLocale';
import { joinDetails, joinLabels, joinLines } from '../../utils/formatters';
import { formatDistance } from '../../utils/geography';

/**
 * Lists `offices` from `useBookingOffices`, each with its distance and its earliest open slot.
 *
 * @param {{ origin: import('../../hooks/useOrigin').Origin }} props
 */
export function OfficeSheet({ isVisible, title, query, offices, origin, onSelect, onClose }) {
  const { t } = useLocale();

  function selectOffice(office) {
    onSelect(office);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {offices.length > 0 ? (
        <FlatList
          data={offices}
          initialNumToRender={12}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            origin.position ? null : (
              <TextButton
                label={t('appointments.offices.showDistances')}
                onPress={origin.selectDevicePosition}
                className="self-start"
              />
            )
          }
          renderItem={({ item }) => <OfficeRow office={item} onPress={() => selectOffice(item)} />}
        />
      ) : (
        <ScrollView>
          <QueryState query={query} errorTitle={t('appointments.slots.loadError')}>
            {() => <NoSlotsMessage />}
          </QueryState>
        </ScrollView>
      )}
    </BottomSheet>
  );
}

export function NoSlotsMessage() {
  const { t } = useLocale();
  return (
    <StatusMessage
      icon="calendar-clear-outline"
      tone="warning"
      title={t('appointments.offices.empty.title')}
      message={t('appointments.offices.empty.message')}
    />
  );
}

function OfficeRow({ office, onPress }) {
  const { t, localizeField, formatWeekdayDateTime } = useLocale();
  const { earliestSlot } = office;
  const name = localizeField(office, 'name');
  const distance = formatDistance(office.distanceKm, t);
  const city = !distance && localizeField(office, 'city');
  const availability = earliestSlot
    ? joinDetails(
        formatWeekdayDateTime(earliestSlot.slotStart),
        t('appointments.slots.seatsLeft', { seatsLeft: earliestSlot.seatsLeft }),
      )
    : t('appointments.offices.full');

  return (
    <ListRow
      title={name}
      subtitle={joinLines(city, availability)}
      trailing={
        distance && (
          <Text variant="small" color="muted" isTabular className="max-w-[30%] text-right">
            {distance}
          </Text>
        )
      }
      label={joinLabels(name, distance, city, availability)}
      onPress={onPress}
    />
  );
}
