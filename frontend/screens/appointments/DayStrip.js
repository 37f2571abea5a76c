import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocale } from '../../locales/useLocale';
import { SlotOption } from './SlotOption';

const DAY_WIDTHS = { zh: 70, en: 80 };
const MAX_FONT_SCALE = 2;

/** @param {{ days: import('../../utils/slots').SlotDay[], selectedDate: string, onSelect: (date: string) => void }} props */
export function DayStrip({ days, selectedDate, onSelect }) {
  const { locale, formatWeekday, formatDayLabel, formatWeekdayDate } = useLocale();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const dayWidth = DAY_WIDTHS[locale] * Math.min(fontScale, MAX_FONT_SCALE);
  // Leaves the day before the selected one in view.
  const scrollOffset = Math.max(days.findIndex(({ date }) => date === selectedDate) - 1, 0) * dayWidth;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      // Android ignores scrollTo until the content has a size.
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })}
      className="-mx-4 grow-0"
      contentContainerClassName="px-3"
    >
      {days.map(({ date, seatsLeft }) => (
        <View key={date} className="px-1" style={{ width: dayWidth }}>
          <SlotOption
            overline={formatWeekday(date)}
            title={formatDayLabel(date)}
            label={formatWeekdayDate(date)}
            seatsLeft={seatsLeft}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
