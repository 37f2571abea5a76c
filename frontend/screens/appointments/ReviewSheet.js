import { ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useCreateAppointment } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { getTaipeiDate } from '../../utils/dates';
import { isLicenceTest } from '../../utils/testEligibility';
import { isSameVehicle } from '../../utils/vehicles';
import { BookingDetails } from './BookingDetails';
import { openConfirmation } from './bookingNavigation';
import { BookingNotes } from './BookingNotes';
import { TestRequirements } from './TestRequirements';

/**
 * @typedef {object} BookingDraft
 * @property {import('../../utils/slots').Slot} slot
 * @property {import('../../services/api-types').components['schemas']['Office']} office
 * @property {import('../../utils/vehicles').Vehicle} [vehicle]
 * @property {import('../../utils/appointments').Appointment} [replacedAppointment]
 */

const SLOT_ERROR_CODES = ['slot_full', 'slot_unavailable', 'time_conflict'];

/** @param {{ draft: BookingDraft, onClose: () => void }} props */
export function ReviewSheet({ draft: { slot, office, vehicle, replacedAppointment }, onClose }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const creation = useCreateAppointment({ onCreated: finishBooking });
  const isSlotRefused = SLOT_ERROR_CODES.includes(creation.error?.code);
  const isVehicleChanged = Boolean(vehicle && replacedAppointment) && !isSameVehicle(vehicle, replacedAppointment);

  function finishBooking(appointment) {
    haptics.notifySuccess();
    onClose();
    openConfirmation(appointment);
  }

  function submitBooking() {
    creation.mutate({
      slotId: slot.id,
      plate: vehicle?.plate,
      kind: vehicle?.kind,
      replacesId: replacedAppointment?.id,
    });
  }

  return (
    <BottomSheet isVisible isBusy={creation.isPending} title={t('appointments.booking.review')} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3" alwaysBounceVertical={false}>
        {isVehicleChanged && (
          <Banner
            tone="warning"
            title={t('appointments.inspection.vehicleChange.title', { plate: replacedAppointment.plate })}
            message={t('appointments.inspection.vehicleChange.message')}
          />
        )}
        {isLicenceTest(slot.type) && (
          <TestRequirements type={slot.type} date={getTaipeiDate(slot.slotStart)} isWarningOnly />
        )}
        <BookingDetails
          {...slot}
          office={office}
          plate={vehicle?.plate}
          replacedSlotStart={replacedAppointment?.slotStart}
        />
        {!isSlotRefused && <BookingNotes slot={slot} vehicle={vehicle} />}
      </ScrollView>
      <View className="mt-3 gap-3">
        <ErrorBanner error={creation.error} />
        {isSlotRefused ? (
          <Button label={t('appointments.booking.chooseAnother')} onPress={onClose} />
        ) : (
          <Button
            label={t(isOnline ? 'appointments.booking.confirm' : 'appointments.booking.connectToBook')}
            isDisabled={!isOnline}
            isLoading={creation.isPending}
            onPress={submitBooking}
          />
        )}
        {/* It has the position of the button that opens the sheet, so a double tap there books nothing. */}
        {!creation.error && (
          <Button
            label={t('appointments.booking.goBack')}
            variant="secondary"
            isDisabled={creation.isPending}
            onPress={onClose}
          />
        )}
      </View>
    </BottomSheet>
  );
}
