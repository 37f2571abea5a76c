import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useActiveBooking } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useIsOnline } from '../../stores/connectivity';
import { useSession } from '../../stores/sessionStore';
import { isSameVehicle } from '../../utils/vehicles';
import { openAppointment, openBooking } from '../appointments/bookingNavigation';

/** @param {{ vehicle: import('../../utils/vehicles').Vehicle }} props */
export function InspectionFooter({ vehicle }) {
  const { t, formatWeekdayDateTime } = useLocale();
  const isOnline = useIsOnline();
  const session = useSession();
  const { activeBooking } = useActiveBooking('inspection');

  const openForm = () => openBooking({ ...vehicle, type: 'inspection' });

  function openFormBehindSignIn() {
    openForm();
    openScreen('SignIn', { mode: 'member' });
  }

  function getButtonProps() {
    if (activeBooking && isSameVehicle(activeBooking, vehicle)) {
      return {
        label: t('mileage.booked', { time: formatWeekdayDateTime(activeBooking.slotStart) }),
        variant: 'secondary',
        onPress: () => openAppointment(activeBooking),
      };
    }
    if (!isOnline) {
      return { label: t('appointments.booking.connectToBook'), isDisabled: true };
    }
    if (session?.mode !== 'member') {
      return { label: t('mileage.signInToBook'), onPress: openFormBehindSignIn };
    }
    return { label: t('appointments.inspection.title'), onPress: openForm };
  }

  return (
    <Footer>
      <Button {...getButtonProps()} />
    </Footer>
  );
}
