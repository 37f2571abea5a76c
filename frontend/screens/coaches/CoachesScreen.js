import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ASCII_KEYBOARD } from '../../components/keyboardTypes';
import { QueryState } from '../../components/query/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { cacheCoachReport, useCoachSearch } from '../../hooks/useCoaches';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { addRecentCoach, clearRecentCoaches, useRecentCoachStore } from '../../stores/recentCoachStore';
import { CoachList } from './CoachList';

function openCoach(coach) {
  Keyboard.dismiss();
  addRecentCoach(coach);
  openScreen('CoachDetail', { plate: coach.plate });
}

function openSuggestion(coach) {
  cacheCoachReport(coach.plate, coach);
  openCoach(coach);
}

export function CoachesScreen() {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const query = useCoachSearch(searchText);

  return (
    <Screen>
      <View className="px-4 py-1.5">
        <SearchField
          label={t('coaches.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="characters"
          keyboardType={ASCII_KEYBOARD}
        />
      </View>
      <ScrollContent keyboardDismissMode="on-drag">
        {searchText.trim() === '' ? <RecentCoaches /> : <Suggestions query={query} />}
      </ScrollContent>
    </Screen>
  );
}

function Suggestions({ query }) {
  const { t } = useLocale();
  return (
    <QueryState query={query} errorTitle={t('coaches.searchError')} skeleton={<SkeletonCards count={1} />}>
      {({ items }) =>
        items.length > 0 ? (
          <CoachList coaches={items} onPressCoach={openSuggestion} />
        ) : (
          <StatusMessage icon="search-outline" title={t('coaches.emptyTitle')} message={t('coaches.emptyMessage')} />
        )
      }
    </QueryState>
  );
}

function RecentCoaches() {
  const { t } = useLocale();
  const coaches = useRecentCoachStore((state) => state.coaches);
  if (coaches.length === 0) {
    return (
      <StatusMessage
        icon="bus-outline"
        tone="accent"
        title={t('coaches.introTitle')}
        message={t('coaches.introMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('coaches.recent')} actionLabel={t('coaches.clearRecent')} onAction={clearRecentCoaches} />
      <CoachList coaches={coaches} onPressCoach={openCoach} />
    </>
  );
}
