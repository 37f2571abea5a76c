import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { StatusMessage } from '../../components/StatusMessage';
import { useActiveBooking } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { AppointmentCard } from './AppointmentCard';
import { BookingForm } from './BookingForm';
import { openAppointment } from './bookingNavigation';

/**
 * The booking form for `type`, or the active booking that blocks it.
 * It reads the optional route parameter `replacesId`. Other props go to BookingForm.
 */
export function BookingFlow({ type, ...formProps }) {
  const { replacesId } = useRoute().params ?? {};
  const { query, activeBooking, canChange } = useActiveBooking(type);

  if (activeBooking && (activeBooking.id !== replacesId || !canChange)) {
    return <BlockedBooking appointment={activeBooking} query={query} canChange={canChange} />;
  }
  return <BookingForm {...formProps} type={type} replacedAppointment={activeBooking} />;
}

function BlockedBooking({ appointment, query, canChange }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id, type, officeId, plate, kind } = appointment;
  return (
    <>
      <QueryScrollView query={query}>
        {() => (
          <>
            <StatusMessage
              icon="calendar-outline"
              title={t(`appointments.types.${type}.alreadyBooked`)}
              message={t(canChange ? 'appointments.booking.blocked' : 'appointments.booking.blockedUntilStart')}
              className="pt-2"
            />
            <AppointmentCard appointment={appointment} />
          </>
        )}
      </QueryScrollView>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          {canChange && (
            <Button
              label={t('appointments.changeTime')}
              variant="secondary"
              onPress={() => navigation.setParams({ replacesId: id, officeId, plate, kind })}
              className="grow"
            />
          )}
          <Button
            label={t('appointments.booking.viewBooking')}
            onPress={() => openAppointment(appointment)}
            className="grow"
          />
        </View>
      </Footer>
    </>
  );
}
