import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { DetailRow } from '../../components/DetailRow';
import { Figure } from '../../components/Figure';
import { Plate } from '../../components/Plate';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { formatMoney, spellOut } from '../../utils/formatters';
import { BillHistoryList } from '../shared/bills/BillHistoryList';
import { getBillTitle } from '../shared/bills/describeBill';

/** A fee that was paid in the app opens its receipt. One that was paid elsewhere opens the authority's record. */
export function FuelFeeHistory() {
  // The sheet keeps its fee after closing, so that its content stays while it fades out.
  const [sheet, setSheet] = useState(null);

  function openFuelFee(fuelFee) {
    if (fuelFee.paymentId) {
      openScreen('Receipt', { paymentId: fuelFee.paymentId });
    } else {
      setSheet({ fuelFee, isVisible: true });
    }
  }

  return (
    <>
      <BillHistoryList billType="fuel_fee" onPressBill={openFuelFee} />
      {sheet && <ExternalPaymentSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />}
    </>
  );
}

function ExternalPaymentSheet({ fuelFee, isVisible, onClose }) {
  const localizer = useLocale();
  const { t, formatDate } = localizer;
  const { id, plate, amount, paidAt, receiptNo } = fuelFee;

  return (
    <BottomSheet isVisible={isVisible} title={getBillTitle(fuelFee, localizer)} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3.5">
        <Figure value={formatMoney(amount)} />
        <DetailRow label={t('common.plate')} spokenValue={spellOut(plate)}>
          <Plate plate={plate} />
        </DetailRow>
        <DetailRow label={t('fuelFees.billNo')} value={id} spokenValue={spellOut(id)} />
        {Boolean(paidAt) && <DetailRow label={t('payment.receipt.paidAt')} value={formatDate(paidAt)} />}
        {Boolean(receiptNo) && (
          <DetailRow label={t('payment.receipt.receiptNo')} value={receiptNo} spokenValue={spellOut(receiptNo)} />
        )}
        <Banner tone="success" message={t('fuelFees.paidElsewhere')} />
      </ScrollView>
    </BottomSheet>
  );
}
