import { Button } from '../../components/Button';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { ResultScreen } from '../../components/ResultScreen';
import { useLocale } from '../../locales/useLocale';
import { listRemainingBills } from '../../utils/payments';
import { PayButton } from '../shared/bills/PayButton';
import { PaymentCard } from './PaymentCard';

function getStage(payment, remainingBills) {
  if (payment.status === 'processing') {
    return 'cancelling';
  }
  return remainingBills.length > 0 ? 'payable' : 'nothingLeft';
}

/** A payment whose bills changed before it was paid. It stays open only until the gateway confirms its cancellation. */
export function OutdatedPayment({ query, onDone }) {
  const { t } = useLocale();
  const remainingBills = listRemainingBills(query.data);
  const stage = getStage(query.data, remainingBills);
  return (
    <ResultScreen
      icon="refresh"
      tone="warning"
      title={t('payment.outdated.title')}
      message={t(`payment.outdated.${stage}`)}
      actions={
        stage === 'payable' ? (
          <PayButton bills={remainingBills} query={query} />
        ) : (
          <Button label={t('common.done')} onPress={onDone} />
        )
      }
    >
      <CachedDataBanner query={query} />
      <PaymentCard payment={query.data} />
    </ResultScreen>
  );
}
