import { Screen } from '../../components/Screen';
import { useUnpaidBills } from '../../hooks/useBills';
import { useScreenState } from '../../hooks/useScreenState';
import { BillTabs } from '../shared/bills/BillTabs';
import { useBillSelection } from '../shared/bills/useBillSelection';
import { FuelFeeHistory } from './FuelFeeHistory';
import { UnpaidFuelFeeList } from './UnpaidFuelFeeList';

export function FuelFeesScreen() {
  const [tab, setTab] = useScreenState('tab', 'unpaid');
  const unpaidQuery = useUnpaidBills('fuel_fee');
  const listId = useBillSelection({ query: unpaidQuery, isSelectedByDefault: true });

  return (
    <Screen>
      <BillTabs value={tab} unpaidCount={unpaidQuery.data?.items.length} onChange={setTab} />
      {tab === 'unpaid' ? <UnpaidFuelFeeList query={unpaidQuery} listId={listId} /> : <FuelFeeHistory />}
    </Screen>
  );
}
