import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useScreenState } from '../../hooks/useScreenState';
import { useLocale } from '../../locales/useLocale';
import { getPresetRanges } from '../../utils/statementPeriods';
import { DateRangeSheet } from './DateRangeSheet';
import { describeRange } from './describeStatement';

/** @param {{ period: { name: string, range: import('../../utils/statementPeriods').DateRange } }} props */
export function PeriodChips({ period, onChange }) {
  const localizer = useLocale();
  const { t } = localizer;
  const [isSheetVisible, setIsSheetVisible] = useScreenState('isDateRangeSheetVisible', false);
  const isCustom = period.name === 'custom';

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('payment.statement.period')}
        className="flex-row flex-wrap gap-2 px-4 py-1.5"
      >
        {Object.entries(getPresetRanges()).map(([name, range]) => (
          <Chip
            key={name}
            label={t(`payment.statement.periods.${name}`)}
            isSelected={name === period.name}
            onPress={() => onChange({ name, range })}
          />
        ))}
        <Chip
          label={isCustom ? describeRange(period.range, localizer) : t('payment.statement.periods.custom')}
          isSelected={isCustom}
          hasMenu
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <DateRangeSheet
        isVisible={isSheetVisible}
        onSelect={(range) => onChange({ name: 'custom', range })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
