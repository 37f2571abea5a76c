import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocale } from '../../locales/useLocale';
import { getSlotHalfDay } from '../../utils/slots';
import { DayStrip } from './DayStrip';
import { SlotOption } from './SlotOption';

const MAX_THREE_COLUMN_FONT_SCALE = 1.4;

/** @param {{ selection: ReturnType<typeof import('./useSlotSelection').useSlotSelection> }} props */
export function SlotPicker({ selection, onFindEarliest }) {
  const { t } = useLocale();
  const { days, day, slot, setSelection } = selection;
  const findEarliestLabel = t('appointments.offices.findEarliest');

  if (!day) {
    return (
      <StatusMessage
        icon="calendar-clear-outline"
        tone="warning"
        title={t(days.length > 0 ? 'appointments.slots.allFull' : 'appointments.slots.none')}
        message={t('appointments.slots.tryOtherOffice')}
      >
        <Button label={findEarliestLabel} icon="flash-outline" onPress={onFindEarliest} />
      </StatusMessage>
    );
  }
  return (
    <>
      <SectionHeader title={t('appointments.slots.date')} actionLabel={findEarliestLabel} onAction={onFindEarliest} />
      <DayStrip days={days} selectedDate={day.date} onSelect={(date) => setSelection({ date })} />
      {['morning', 'afternoon'].map((period) => (
        <TimeGrid
          key={period}
          title={t(`appointments.slots.${period}`)}
          slots={day.slots.filter((daySlot) => getSlotHalfDay(daySlot) === period)}
          selectedSlotId={slot?.id}
          onSelect={(slotId) => setSelection({ date: day.date, slotId })}
        />
      ))}
    </>
  );
}

function TimeGrid({ title, slots, selectedSlotId, onSelect }) {
  const { formatTime } = useLocale();
  const { fontScale } = useWindowDimensions();
  if (slots.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" className="-m-1 flex-row flex-wrap">
        {slots.map(({ id, slotStart, seatsLeft }) => (
          <View key={id} className={`p-1 ${fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 'w-1/2' : 'w-1/3'}`}>
            <SlotOption
              title={formatTime(slotStart)}
              seatsLeft={seatsLeft}
              isSelected={id === selectedSlotId}
              onPress={() => onSelect(id)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

export function SlotPickerSkeleton() {
  return (
    <Skeleton>
      {[4, 3, 3].map((columnCount, rowIndex) => (
        <View key={rowIndex} className="mt-3 gap-4">
          <SkeletonBlock className="h-5 w-16" />
          <View className="flex-row gap-2">
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <SkeletonBlock key={columnIndex} className={rowIndex === 0 ? 'h-20 flex-1' : 'h-14 flex-1'} />
            ))}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
