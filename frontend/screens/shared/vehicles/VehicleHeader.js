import { Plate } from '../../../components/Plate';
import { RoadCard } from '../../../components/RoadCard';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/useLocale';
import { joinDetails, joinLabels, spellOut } from '../../../utils/formatters';

/** @param {{ vehicle: Pick<import('../../../utils/vehicles').Vehicle, 'kind' | 'plate' | 'manufactureMonth'> }} props */
export function VehicleHeader({ vehicle: { kind, plate, manufactureMonth } }) {
  const { t, formatYearMonth } = useLocale();
  const details = joinDetails(
    t(`common.vehicleKinds.${kind}`),
    manufactureMonth && t('vehicles.manufactured', { month: formatYearMonth(`${manufactureMonth}-01`) }),
  );
  return (
    <RoadCard accessible aria-label={joinLabels(spellOut(plate), details)} className="items-start gap-4 pb-6">
      <Text variant="small" color="onInverseMuted">
        {details}
      </Text>
      <Plate plate={plate} size="large" />
    </RoadCard>
  );
}
