import { View } from 'react-native';
import { PickerChip } from '../../components/PickerChip';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useLocale } from '../../locales/useLocale';
import { updateMockOptions } from '../../stores/mockOptionsStore';
import { DEFAULT_QUESTION_COUNT, OFFICIAL_QUESTION_COUNT } from '../../utils/mockTest';

/** Chooses the bank to study, and the length of the next test. */
export function TestOptions({ options }) {
  const { t } = useLocale();
  const choicesByOption = {
    locale: Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title })),
    questionCount: [DEFAULT_QUESTION_COUNT, OFFICIAL_QUESTION_COUNT].map((value) => ({
      value,
      title: t('mockTest.questionCount', { count: value }),
      subtitle: value === OFFICIAL_QUESTION_COUNT ? t('mockTest.options.officialLength') : undefined,
    })),
  };

  return (
    <View className="gap-2">
      <SegmentedTabs
        options={['car', 'motorcycle'].map((value) => ({ value, label: t(`common.vehicleKinds.${value}`) }))}
        value={options.class}
        onChange={(value) => updateMockOptions({ class: value })}
      />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(choicesByOption).map(([name, choices]) => (
          <PickerChip
            key={name}
            title={t(`mockTest.options.${name}`)}
            options={choices}
            value={options[name]}
            onSelect={(value) => updateMockOptions({ [name]: value })}
          />
        ))}
      </View>
    </View>
  );
}
