import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { useLocale } from '../../locales/useLocale';
import { BILL_FILTERS, filterBills, listBilledVehicles } from '../../utils/billFilters';
import { formatNumber, joinLabels, spellOut } from '../../utils/formatters';
import { VehicleSheet } from '../shared/vehicles/VehicleSheet';

/** The search field and the filter chips. Each chip counts its `matchingTickets`, and is left out if it has none. */
export function TicketFilters({ tickets, matchingTickets, criteria, onChange }) {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const vehicles = useMemo(() => listBilledVehicles(tickets), [tickets]);
  const { searchText, vehicle } = criteria;
  const filterOptions = BILL_FILTERS.map((filter) => ({
    filter,
    ticketCount: filterBills(matchingTickets, filter).length,
  })).filter(({ filter, ticketCount }) => ticketCount > 0 || filter === criteria.filter);
  const openSheet = () => setIsSheetVisible(true);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={t('ticketSearch.search')}
            value={searchText}
            onChangeText={(text) => onChange({ searchText: text })}
          />
        </View>
        {vehicles.length > 1 && (
          <IconButton icon="car-outline" label={t('ticketSearch.filterByVehicle')} onPress={openSheet} />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 grow-0"
      >
        <View role="radiogroup" className="flex-row gap-2 px-4">
          {vehicle && (
            <Chip
              label={vehicle.plate}
              spokenLabel={joinLabels(t('common.plate'), spellOut(vehicle.plate))}
              isSelected
              hasMenu
              onPress={openSheet}
            />
          )}
          <Chip
            label={t('ticketSearch.filters.all')}
            isSelected={!criteria.filter}
            onPress={() => onChange({ filter: null })}
          />
          {filterOptions.map(({ filter, ticketCount }) => (
            <Chip
              key={filter}
              label={t(`ticketSearch.filters.${filter}`, { ticketCount: formatNumber(ticketCount) })}
              isSelected={filter === criteria.filter}
              onPress={() => onChange({ filter })}
            />
          ))}
        </View>
      </ScrollView>
      <VehicleSheet
        isVisible={isSheetVisible}
        vehicles={vehicles}
        vehicle={vehicle}
        allVehiclesLabel={t('ticketSearch.allVehicles')}
        getDetail={({ billCount }) => t('home.summary.ticketCount', { count: billCount })}
        onSelect={(selectedVehicle) => onChange({ vehicle: selectedVehicle })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
