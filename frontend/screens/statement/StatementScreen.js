import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { usePayments } from '../../hooks/usePayments';
import { useScreenState } from '../../hooks/useScreenState';
import { useLocale } from '../../locales/useLocale';
import { PeriodChips } from './PeriodChips';
import { StatementFooter } from './StatementFooter';
import { StatementRow } from './StatementRow';

/** The payments made in the app in a period, tickets and fuel fees together. */
export function StatementScreen() {
  const { t } = useLocale();
  const [period, setPeriod] = useScreenState('period', { name: 'all', range: {} });
  const query = usePayments(period.range);

  return (
    <Screen>
      <PeriodChips period={period} onChange={setPeriod} />
      <QueryList
        query={query}
        errorTitle={t('payment.statement.loadError')}
        empty={
          <StatusMessage
            icon="document-text-outline"
            title={t('payment.statement.empty.title')}
            message={t('payment.statement.empty.message')}
          />
        }
        keyExtractor={(payment) => payment.id}
        renderItem={({ item }) => <StatementRow payment={item} />}
      />
      {query.data?.items.length > 0 && <StatementFooter range={period.range} />}
    </Screen>
  );
}
