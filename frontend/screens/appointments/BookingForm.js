import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { useOrigin } from '../../hooks/useOrigin';
import { useLocale } from '../../locales/useLocale';
import { joinDetails, joinLabels } from '../../utils/formatters';
import { formatDistance } from '../../utils/geography';
import { sortByEarliestSlot } from '../../utils/slots';
import { isLicenceTest } from '../../utils/testEligibility';
import { BookingFooter } from './BookingFooter';
import { BookingNotes } from './BookingNotes';
import { OfficePrompt } from './OfficePrompt';
import { OfficeSheet } from './OfficeSheet';
import { SlotPicker, SlotPickerSkeleton } from './SlotPicker';
import { TestRequirements } from './TestRequirements';
import { useBookingOffices } from './useBookingOffices';
import { useSlotSelection } from './useSlotSelection';

/** Chooses an office, a day and a time. By default it starts at the nearest office with an open slot. */
export function BookingForm({ type, vehicle, vehicleRow, replacedAppointment }) {
  const { t, formatWeekdayDateTime } = useLocale();
  const [openSheet, setOpenSheet] = useState(null);
  const origin = useOrigin();
  const { query: officesQuery, offices } = useBookingOffices(type, origin.position);
  const firstOpenOffice = offices.find((office) => office.earliestSlot);
  const selection = useSlotSelection(type, origin.position && firstOpenOffice?.id);
  const { slot, setSelection } = selection;
  const office = offices.find(({ id }) => id === selection.officeId);
  const query = office ? selection.query : officesQuery;
  const hasNoOpenSlots = Boolean(query.data) && !(office ? selection.day : firstOpenOffice);

  const openEarliestSlots = () => setOpenSheet('earliest');
  const sheetProps = { query: officesQuery, origin, onClose: () => setOpenSheet(null) };
  const header = (
    <>
      {replacedAppointment && (
        <Banner
          icon="swap-horizontal"
          message={t('appointments.booking.replacing', { time: formatWeekdayDateTime(replacedAppointment.slotStart) })}
        />
      )}
      <ListCard>
        {vehicleRow}
        <SelectedOfficeRow office={office} onPress={() => setOpenSheet('offices')} />
      </ListCard>
      {isLicenceTest(type) && <TestRequirements type={type} date={selection.date} />}
    </>
  );

  return (
    <>
      <QueryScrollView
        isSection
        query={query}
        header={header}
        errorTitle={t('appointments.slots.loadError')}
        skeleton={<SlotPickerSkeleton />}
      >
        {() =>
          office ? (
            <>
              <SlotPicker selection={selection} onFindEarliest={openEarliestSlots} />
              {slot && <BookingNotes slot={slot} vehicle={vehicle} />}
            </>
          ) : (
            <OfficePrompt hasOpenSlots={Boolean(firstOpenOffice)} origin={origin} onFindEarliest={openEarliestSlots} />
          )
        }
      </QueryScrollView>
      <BookingFooter
        draft={{ slot, office, vehicle, replacedAppointment }}
        query={query}
        hasNoOpenSlots={hasNoOpenSlots}
      />
      <OfficeSheet
        {...sheetProps}
        isVisible={openSheet === 'offices'}
        title={t('appointments.offices.choose')}
        offices={offices.filter(({ earliestSlot, isFull }) => earliestSlot || isFull)}
        onSelect={({ id }) => setSelection({ officeId: id })}
      />
      <OfficeSheet
        {...sheetProps}
        isVisible={openSheet === 'earliest'}
        title={t('appointments.offices.earliest')}
        offices={sortByEarliestSlot(offices)}
        onSelect={({ id, earliestSlot }) =>
          setSelection({ officeId: id, date: earliestSlot.date, slotId: earliestSlot.id })
        }
      />
    </>
  );
}

function SelectedOfficeRow({ office, onPress }) {
  const { t, localizeField } = useLocale();
  const prompt = t('appointments.offices.choose');
  const name = office && localizeField(office, 'name');
  const subtitle = office && joinDetails(localizeField(office, 'city'), formatDistance(office.distanceKm, t));
  return (
    <ListRow
      icon="location-outline"
      title={name ?? prompt}
      subtitle={subtitle}
      label={joinLabels(prompt, name, subtitle)}
      onPress={onPress}
    />
  );
}
