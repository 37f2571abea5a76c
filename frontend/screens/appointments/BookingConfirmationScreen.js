import { Button } from '../../components/Button';
import { ResultScreen } from '../../components/ResultScreen';
import { useAppointment } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { BookingDetails } from './BookingDetails';
import { BookingNotes } from './BookingNotes';
import { OfficeContacts, VisitPreparation } from './VisitGuide';

export function BookingConfirmationScreen({ navigation, route }) {
  const { t } = useLocale();
  const { data: appointment } = useAppointment(route.params.appointmentId);

  // While this screen is open, the office can withdraw the slot or another person can sign in.
  if (appointment?.status !== 'booked') {
    return <AppointmentDetailScreen route={route} />;
  }
  return (
    <ResultScreen
      icon="checkmark"
      tone="success"
      title={t('appointments.booking.confirmed')}
      actions={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <BookingDetails {...appointment} />
      <VisitPreparation appointment={appointment} />
      <OfficeContacts office={appointment.office} />
      <BookingNotes slot={appointment} />
    </ResultScreen>
  );
}
