import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Barcode } from '../../components/Barcode';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { Footer } from '../../components/Footer';
import { Plate } from '../../components/Plate';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { ResultScreen } from '../../components/ResultScreen';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useTicket, useUnpaidBills } from '../../hooks/useBills';
import { useFullBrightness } from '../../hooks/useFullBrightness';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { isMarkedAsPaid, setPaidAtStore, useStorePaymentStore } from '../../stores/storePaymentStore';
import { listBarcodes } from '../../utils/barcodes';
import { formatMoney } from '../../utils/formatters';
import { getBillTitle } from '../shared/bills/describeBill';

const DATE_CHECK_INTERVAL_MS = 5000;

/** The barcodes of the bill in the route parameter `ticketNo` or `fuelFeeId`. */
export function StorePaymentScreen({ navigation, route }) {
  const { ticketNo, fuelFeeId } = route.params;
  const closeScreen = () => navigation.goBack();
  return ticketNo ? (
    <TicketPayment ticketNo={ticketNo} onDone={closeScreen} />
  ) : (
    <FuelFeePayment fuelFeeId={fuelFeeId} onDone={closeScreen} />
  );
}

function TicketPayment({ ticketNo, onDone }) {
  const query = useTicket(ticketNo);
  return <StorePayment query={query} bill={query.data} onDone={onDone} />;
}

function FuelFeePayment({ fuelFeeId, onDone }) {
  const query = useUnpaidBills('fuel_fee');
  return <StorePayment query={query} bill={query.data?.items.find(({ id }) => id === fuelFeeId)} onDone={onDone} />;
}

function StorePayment({ query, bill, onDone }) {
  const { t } = useLocale();
  const markTimes = useStorePaymentStore((state) => state.markTimes);
  const nowMs = useNow(DATE_CHECK_INTERVAL_MS);
  if (bill && isMarkedAsPaid(bill, markTimes)) {
    return <MarkedBill bill={bill} onDone={onDone} />;
  }

  const hasBarcodes = Boolean(bill) && listBarcodes(bill, nowMs).length > 0;
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('storePayment.loadError')}>
        {() => (hasBarcodes ? <BarcodeSlip bill={bill} /> : <NoBarcodes onDone={onDone} />)}
      </QueryScrollView>
      {hasBarcodes && (
        <Footer>
          <Button label={t('storePayment.mark')} variant="secondary" onPress={() => setPaidAtStore(bill, true)} />
        </Footer>
      )}
    </Screen>
  );
}

function MarkedBill({ bill, onDone }) {
  const { t } = useLocale();

  function unmarkBill() {
    setPaidAtStore(bill, false);
    // A bill that was paid with its paper has no barcodes to return to.
    if (listBarcodes(bill).length === 0) {
      onDone();
    }
  }

  return (
    <ResultScreen
      icon="storefront-outline"
      tone="success"
      title={t('storePayment.marked.title')}
      message={t('storePayment.marked.message')}
      actions={
        <>
          <Button label={t('storePayment.unmark')} variant="secondary" onPress={unmarkBill} />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      }
    />
  );
}

function NoBarcodes({ onDone }) {
  const { t } = useLocale();
  return (
    <StatusMessage
      icon="barcode-outline"
      title={t('storePayment.unavailable.title')}
      message={t('storePayment.unavailable.message')}
    >
      <Button label={t('storePayment.unavailable.action')} onPress={onDone} />
    </StatusMessage>
  );
}

function BarcodeSlip({ bill }) {
  const localizer = useLocale();
  const { t, formatMonthDay } = localizer;
  useFullBrightness();

  return (
    <>
      <View className="items-center gap-1">
        <View className="max-w-full flex-row items-center gap-2">
          {Boolean(bill.plate) && <Plate plate={bill.plate} />}
          <Text variant="small" color="muted" numberOfLines={2} className="shrink">
            {getBillTitle(bill, localizer)}
          </Text>
        </View>
        <Figure value={formatMoney(bill.balance)} />
      </View>
      <View className="gap-5 rounded-2xl border border-border bg-imageBackground py-6">
        {listBarcodes(bill).map((value, index) => (
          <Barcode key={index} value={value} label={t('storePayment.barcode', { number: index + 1 })} />
        ))}
      </View>
      <Banner
        title={t('storePayment.validUntil', { date: formatMonthDay(bill.dueDate) })}
        message={t('storePayment.instructions')}
      />
    </>
  );
}
