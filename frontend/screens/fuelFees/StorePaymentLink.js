import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useIsMarkedAsPaid } from '../../stores/storePaymentStore';
import { listBarcodes } from '../../utils/barcodes';

/** Follows a fuel fee's card, and opens its barcodes or its mark. */
export function StorePaymentLink({ fuelFee }) {
  const { t } = useLocale();
  const isMarkedAsPaid = useIsMarkedAsPaid(fuelFee);
  if (!isMarkedAsPaid && listBarcodes(fuelFee).length === 0) {
    return null;
  }
  return (
    <TextButton
      label={t(isMarkedAsPaid ? 'storePayment.viewMark' : 'storePayment.viewBarcodes')}
      onPress={() => openScreen('StorePayment', { fuelFeeId: fuelFee.id })}
      className="-mb-2 -mt-3 self-end"
    />
  );
}
