import { ListRow } from '../../components/ListRow';
import { useActiveBooking } from '../../hooks/useAppointments';
import { useMileage } from '../../hooks/useVehicles';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { filterBills } from '../../utils/billFilters';
import { sumBalances } from '../../utils/bills';
import { formatMoney, formatNumber, joinDetails, joinLines } from '../../utils/formatters';
import { compareReadings } from '../../utils/mileage';
import { isSameVehicle } from '../../utils/vehicles';
import { openAppointment, openBooking } from '../appointments/bookingNavigation';
import { getBillStatus } from '../shared/bills/describeBill';
import { describeInspection } from '../shared/vehicles/describeInspection';

const BILL_ICONS = { ticket: SCREEN_ICONS.Tickets, fuel_fee: SCREEN_ICONS.FuelFees };

/** `bills` are the vehicle's unpaid bills of `billType`. */
export function BillRow({ billType, bills, vehicle: { kind, plate } }) {
  const localizer = useLocale();
  const { t } = localizer;
  const rowProps = { icon: BILL_ICONS[billType], title: t(`vehicles.rows.${billType}`) };
  if (bills.length === 0) {
    return <ListRow {...rowProps} subtitle={t('vehicles.rows.noneUnpaid')} />;
  }

  const amount = formatMoney(sumBalances(bills));
  const overdueCount = filterBills(bills, 'overdue').length;
  const total =
    bills.length === 1
      ? joinDetails(amount, getBillStatus(bills[0], localizer).label)
      : joinDetails(t('vehicles.rows.unpaidCount', { billCount: bills.length, context: billType }), amount);
  const overdueNote =
    bills.length > 1 && overdueCount > 0 && t('vehicles.rows.overdueCount', { overdueCount, context: billType });
  return (
    <ListRow
      {...rowProps}
      tone={overdueCount > 0 ? 'danger' : 'warning'}
      subtitle={joinLines(total, overdueNote)}
      onPress={() => openScreen('Checkout', { kind, plate, billType })}
    />
  );
}

export function InspectionRow({ vehicle }) {
  const localizer = useLocale();
  const { t, formatShortDate, formatWeekdayDateTime } = localizer;
  const { activeBooking } = useActiveBooking('inspection');
  const status = describeInspection(vehicle, localizer);
  const rowProps = { icon: SCREEN_ICONS.InspectionBooking, title: t('vehicles.rows.inspection') };

  if (activeBooking && isSameVehicle(activeBooking, vehicle)) {
    const subtitle = t('mileage.booked', { time: formatWeekdayDateTime(activeBooking.slotStart) });
    return <ListRow {...rowProps} tone="success" subtitle={subtitle} onPress={() => openAppointment(activeBooking)} />;
  }
  if (!status) {
    return <ListRow {...rowProps} subtitle={t('vehicles.inspection.noDate')} />;
  }
  return (
    <ListRow
      {...rowProps}
      tone={status.tone}
      subtitle={joinDetails(formatShortDate(vehicle.nextInspection), status.label)}
      onPress={() => openBooking({ ...vehicle, type: 'inspection' })}
    />
  );
}

function describeMileage(query, { t, formatDate }) {
  if (!query.data) {
    return { subtitle: t(query.isError ? 'mileage.loadError' : 'common.loading') };
  }
  const [latestReading, previousReading] = query.data.readings;
  if (!latestReading) {
    return { subtitle: t('mileage.empty.title') };
  }
  const reading = joinDetails(`${formatNumber(latestReading.km)} ${t('mileage.km')}`, formatDate(latestReading.readAt));
  const isAbnormal = previousReading && compareReadings(previousReading, latestReading).anomaly;
  return isAbnormal ? { tone: 'danger', subtitle: joinLines(reading, t('mileage.abnormal')) } : { subtitle: reading };
}

export function MileageRow({ vehicle: { kind, plate } }) {
  const localizer = useLocale();
  const query = useMileage({ kind, plate });
  return (
    <ListRow
      icon={SCREEN_ICONS.Mileage}
      title={localizer.t('vehicles.rows.mileage')}
      {...describeMileage(query, localizer)}
      onPress={() => openScreen('Mileage', { kind, plate })}
    />
  );
}
