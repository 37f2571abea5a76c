import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useOfficeQueues } from '../../hooks/useOffices';
import { useOrigin } from '../../hooks/useOrigin';
import { useLocale } from '../../locales/useLocale';
import { joinDetails } from '../../utils/formatters';
import { findAreas, searchOffices } from '../../utils/officeSearch';
import { TabHeader } from '../shared/header/TabHeader';
import { OriginButton } from '../shared/location/OriginButton';
import { AreaChoice } from './AreaChoice';
import { OfficeCard, OfficeSkeleton } from './OfficeCard';
import { OfficeMap } from './OfficeMap';

const VIEWS = ['list', 'map'];

export function OfficesScreen() {
  const { t, formatTime } = useLocale();
  const [view, setView] = useState('list');
  const [searchText, setSearchText] = useState('');
  const filterText = useDeferredValue(searchText.trim());
  const origin = useOrigin();
  const { query, nowMs } = useOfficeQueues();
  const [chosenArea, setChosenArea] = useState(null);
  const areas = useMemo(() => findAreas(filterText, origin.position), [filterText, origin.position]);
  const area = areas.includes(chosenArea) ? chosenArea : areas[0];
  const offices = useMemo(
    () => searchOffices(query.data?.items ?? [], filterText, { area, position: origin.position }),
    [query.data, filterText, area, origin.position],
  );

  return (
    <Screen>
      <TabHeader title={t('offices.title')} />
      <View className="px-4">
        <SearchField label={t('offices.search')} value={searchText} onChangeText={setSearchText} />
        <SegmentedTabs
          options={VIEWS.map((value) => ({ value, label: t(`offices.views.${value}`) }))}
          value={view}
          onChange={setView}
          className="mt-3"
        />
        {area ? (
          <AreaChoice areas={areas} selectedArea={area} onSelect={setChosenArea} />
        ) : (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption" color="muted" className="shrink py-1">
              {joinDetails(t(`offices.captions.${view}`), query.data && formatTime(query.dataUpdatedAt))}
            </Text>
            <OriginButton origin={origin} />
          </View>
        )}
      </View>
      {view === 'map' && offices.length > 0 ? (
        <OfficeMap query={query} offices={offices} origin={origin} isFiltered={filterText !== ''} nowMs={nowMs} />
      ) : (
        <QueryList
          query={query}
          items={offices}
          renderItem={({ item }) => <OfficeCard office={item} nowMs={nowMs} />}
          initialNumToRender={5}
          windowSize={5}
          keyboardDismissMode="on-drag"
          errorTitle={t('offices.loadError')}
          skeleton={<OfficeSkeleton />}
          empty={
            <StatusMessage icon="search-outline" title={t('offices.emptyTitle')} message={t('offices.emptyMessage')} />
          }
        />
      )}
    </Screen>
  );
}
