import { useState } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { DetailRow } from '../../components/DetailRow';
import { Figure } from '../../components/Figure';
import { Plate } from '../../components/Plate';
import { useLocale } from '../../locales/useLocale';
import { formatMoney, spellOut } from '../../utils/formatters';
import { BillBanner } from '../shared/bills/BillBanner';
import { BillHistoryList } from '../shared/bills/BillHistoryList';
import { BillReceipts } from '../shared/bills/BillReceipts';
import { getBillTitle } from '../shared/bills/describeBill';

export function FuelFeeHistory() {
  // The sheet keeps its fee after closing, so that its content stays while it fades out.
  const [sheet, setSheet] = useState(null);
  return (
    <>
      <BillHistoryList billType="fuel_fee" onPressBill={(fuelFee) => setSheet({ fuelFee, isVisible: true })} />
      {sheet && <FuelFeeSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />}
    </>
  );
}

function FuelFeeSheet({ fuelFee, isVisible, onClose }) {
  const localizer = useLocale();
  const { t } = localizer;
  const { id, plate, amount } = fuelFee;

  return (
    <BottomSheet isVisible={isVisible} title={getBillTitle(fuelFee, localizer)} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3">
        <Figure value={formatMoney(amount)} />
        <BillBanner bill={fuelFee} />
        {Boolean(plate) && (
          <DetailRow label={t('common.plate')} spokenValue={spellOut(plate)}>
            <Plate plate={plate} />
          </DetailRow>
        )}
        <DetailRow label={t('fuelFees.billNo')} value={id} spokenValue={spellOut(id)} />
        <BillReceipts bill={fuelFee} />
      </ScrollView>
    </BottomSheet>
  );
}
