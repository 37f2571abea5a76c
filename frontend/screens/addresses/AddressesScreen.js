import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { useProfile } from '../../hooks/useProfile';
import { useLocale } from '../../locales/useLocale';
import { AddressForm } from './AddressForm';

export function AddressesScreen() {
  const { t } = useLocale();
  const query = useProfile();
  return (
    <Screen>
      {query.data ? (
        <AddressForm profileQuery={query} />
      ) : (
        <QueryScrollView query={query} errorTitle={t('addresses.loadError')} skeleton={<AddressSkeleton />} />
      )}
    </Screen>
  );
}

function AddressSkeleton() {
  return (
    <SkeletonCards count={2}>
      <SkeletonBlock className="h-5 w-2/5" />
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-14" />
    </SkeletonCards>
  );
}
