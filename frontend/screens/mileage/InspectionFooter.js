import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useIsOnline } from '../../stores/connectivity';
import { useSession } from '../../stores/sessionStore';
import { openAppointment, openBooking } from '../appointments/bookingNavigation';

/** Opens `booking`, the active inspection booking of `vehicle`, or else the booking form. */
export function InspectionFooter({ vehicle, booking }) {
  const { t, formatWeekdayDateTime } = useLocale();
  const isOnline = useIsOnline();
  const session = useSession();

  const openForm = () => openBooking({ ...vehicle, type: 'inspection' });

  function openFormBehindSignIn() {
    openForm();
    openScreen('SignIn', { mode: 'member' });
  }

  function getButtonProps() {
    if (booking) {
      return {
        label: t('mileage.booked', { time: formatWeekdayDateTime(booking.slotStart) }),
        variant: 'secondary',
        onPress: () => openAppointment(booking),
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
