import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useIsMarkedAsPaid } from '../../stores/storePaymentStore';
import { listBarcodes } from '../../utils/barcodes';

/** The footer of a fuel fee's card, which opens its barcodes or its mark. */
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
      className="mx-3.5 border-t border-border py-1"
    />
  );
}
