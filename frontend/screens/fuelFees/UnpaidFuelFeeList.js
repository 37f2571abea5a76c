import { Fragment } from 'react';
import { View } from 'react-native';
import { Plate } from '../../components/Plate';
import { QueryList } from '../../components/query/QueryList';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { isPayable } from '../../utils/bills';
import { getVehicleKey } from '../../utils/vehicles';
import { BillBanner } from '../shared/bills/BillBanner';
import { BillSkeleton } from '../shared/bills/BillSkeleton';
import { SelectableBillCard } from '../shared/bills/SelectableBillCard';
import { SelectionFooter } from '../shared/bills/SelectionFooter';
import { StorePaymentLink } from './StorePaymentLink';

export function UnpaidFuelFeeList({ query, listId }) {
  const { t } = useLocale();
  const fuelFees = query.data?.items ?? [];

  return (
    <>
      <QueryList
        query={query}
        items={[...Map.groupBy(fuelFees, getVehicleKey).values()]}
        errorTitle={t('fuelFees.loadError')}
        skeleton={<BillSkeleton />}
        empty={<NoFuelFees />}
        ListFooterComponent={fuelFees.length > 0 ? StorePaymentNote : null}
        keyExtractor={([fuelFee]) => getVehicleKey(fuelFee)}
        renderItem={({ item }) => <VehicleFuelFees fuelFees={item} listId={listId} />}
      />
      <SelectionFooter bills={fuelFees} listId={listId} query={query} />
    </>
  );
}

export function NoFuelFees() {
  const { t } = useLocale();
  return (
    <StatusMessage
      icon="shield-checkmark-outline"
      tone="success"
      title={t('fuelFees.empty.title')}
      message={t('fuelFees.empty.message')}
    />
  );
}

function VehicleFuelFees({ fuelFees, listId }) {
  const { t } = useLocale();
  const [{ kind, plate }] = fuelFees;
  return (
    <View className="gap-3">
      <View className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Plate plate={plate} />
        {fuelFees.some(isPayable) && (
          <TextButton label={t('fuelFees.eslip.request')} onPress={() => openScreen('Eslip', { kind, plate })} />
        )}
      </View>
      {fuelFees.map((fuelFee) => (
        <Fragment key={fuelFee.id}>
          <SelectableBillCard
            bill={fuelFee}
            listId={listId}
            isPlateHidden
            footer={<StorePaymentLink fuelFee={fuelFee} />}
          />
          <BillBanner bill={fuelFee} />
        </Fragment>
      ))}
    </View>
  );
}

function StorePaymentNote() {
  const { t } = useLocale();
  return (
    <Text variant="small" color="muted" className="pt-1 text-center">
      {t('fuelFees.storePaymentNote')}
    </Text>
  );
}
