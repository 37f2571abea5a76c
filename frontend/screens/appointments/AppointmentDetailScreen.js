import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { RoadCard } from '../../components/RoadCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppointment } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { DEADLINE_CHECK_INTERVAL_MS } from '../../utils/appointments';
import { SignInPrompt } from '../signIn/SignInPrompt';
import { AppointmentFooter } from './AppointmentFooter';
import { ReferenceRow } from './BookingDetails';
import { BookingNotes } from './BookingNotes';
import { describeState } from './describeAppointment';
import { OfficeContacts, VisitPreparation } from './VisitGuide';

export function AppointmentDetailScreen({ route }) {
  const { t } = useLocale();
  const nowMs = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const query = useAppointment(route.params.appointmentId);

  if (query.error?.code === 'member_required') {
    return <SignInPrompt mode="member" />;
  }
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('appointments.detail.loadError')}>
        {(appointment) => <AppointmentContent appointment={appointment} nowMs={nowMs} />}
      </QueryScrollView>
      {query.data && <AppointmentFooter appointment={query.data} nowMs={nowMs} />}
    </Screen>
  );
}

function AppointmentContent({ appointment, nowMs }) {
  const localizer = useLocale();
  const { t, formatTime, formatWeekdayDate, localizeField } = localizer;
  const { referenceNo, type, slotStart, plate, office } = appointment;
  const { state, tone, label } = describeState(appointment, nowMs, localizer);
  const isUpcoming = state === 'booked';

  return (
    <>
      <RoadCard accessible>
        <View className="pr-16">
          <Text variant="small" color="onInverseMuted">
            {t(`appointments.types.${type}.title`)}
          </Text>
          <Text variant="title" color="onInverse">
            {formatWeekdayDate(slotStart)}
          </Text>
          <Text variant="display" color="onInverse" isTabular>
            {formatTime(slotStart)}
          </Text>
          <Text variant="small" color="onInverseMuted">
            {localizeField(office, 'name')}
          </Text>
        </View>
        <View className="mt-3 flex-row flex-wrap items-center gap-2">
          <Pill tone={isUpcoming ? 'accent' : tone} label={label} />
          {Boolean(plate) && <Plate plate={plate} />}
        </View>
      </RoadCard>
      {Boolean(referenceNo) && (
        <Card>
          <ReferenceRow referenceNo={referenceNo} />
        </Card>
      )}
      {isUpcoming ? (
        <>
          <BookingNotes slot={appointment} />
          <VisitPreparation appointment={appointment} />
        </>
      ) : (
        <Banner tone={tone} message={t(`appointments.states.${state}.explanation`)} />
      )}
      <OfficeContacts office={office} />
    </>
  );
}
