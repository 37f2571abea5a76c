import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Plate } from '../../components/Plate';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { sumBalances } from '../../utils/bills';
import { formatMoney, spellOut } from '../../utils/formatters';
import { getBillTitle } from '../shared/bills/describeBill';

/** @param {{ fuelFees: import('../../utils/fuelFees').FuelFee[] }} props The fees of one vehicle. */
export function EslipPreview({ fuelFees }) {
  const localizer = useLocale();
  const { t } = localizer;
  const [{ kind, plate }] = fuelFees;
  return (
    <>
      <SectionHeader title={t('fuelFees.eslip.contents')} />
      <Card className="gap-3.5">
        <DetailRow label={t(`common.vehicleKinds.${kind}`)} spokenValue={spellOut(plate)}>
          <Plate plate={plate} />
        </DetailRow>
        {fuelFees.map((fuelFee) => (
          <DetailRow key={fuelFee.id} label={getBillTitle(fuelFee, localizer)} value={formatMoney(fuelFee.balance)} />
        ))}
        <Divider />
        <DetailRow label={t('payment.receipt.total')} value={formatMoney(sumBalances(fuelFees))} />
      </Card>
    </>
  );
}
