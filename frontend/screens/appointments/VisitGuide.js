import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { buildPhoneUrl } from '../../utils/contacts';
import { buildDirectionsUrl } from '../../utils/directions';
import { AddToCalendarButton } from '../shared/calendar/AddToCalendarButton';
import { buildAppointmentEvent, listRequiredItems } from './describeAppointment';

/** How to prepare for an upcoming `appointment`: the calendar event and what to bring. */
export function VisitPreparation({ appointment }) {
  const localizer = useLocale();
  const { t } = localizer;
  return (
    <>
      <AddToCalendarButton event={buildAppointmentEvent(appointment, localizer)} />
      <SectionHeader title={t('appointments.requiredItems')} />
      <Card className="gap-2.5">
        {listRequiredItems(appointment.type, localizer).map((item) => (
          <View key={item} className="flex-row gap-2.5">
            <Text aria-hidden color="muted">
              •
            </Text>
            <Text className="flex-1">{item}</Text>
          </View>
        ))}
        <Text variant="small" color="muted">
          {t('appointments.requiredItemsNote')}
        </Text>
      </Card>
    </>
  );
}

export function OfficeContacts({ office }) {
  const { t, localizeField } = useLocale();
  return (
    <>
      <SectionHeader title={t('appointments.fields.office')} />
      <ListCard>
        <ListRow
          icon="navigate-outline"
          title={t('appointments.directions')}
          subtitle={localizeField(office, 'address')}
          onPress={() => openExternalUrl(buildDirectionsUrl(office.address))}
        />
        <ListRow
          icon="call-outline"
          title={t('appointments.callOffice')}
          subtitle={office.phone}
          onPress={() => openExternalUrl(buildPhoneUrl(office.phone))}
        />
      </ListCard>
    </>
  );
}
