import { View } from 'react-native';
import { Card } from '../../components/Card';
import { RoadCard } from '../../components/RoadCard';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useLocale } from '../../locales/useLocale';
import { updateMockOptions } from '../../stores/mockOptionsStore';
import { DEFAULT_QUESTION_COUNT, getPassMark, OFFICIAL_QUESTION_COUNT, TIME_LIMIT_MINUTES } from '../../utils/mockTest';

/** The rules of the next test, and the controls that change them. */
export function TestOptions({ options }) {
  const { t } = useLocale();
  const { questionCount } = options;
  const choicesByOption = {
    class: ['car', 'motorcycle'].map((value) => ({ value, label: t(`common.vehicleKinds.${value}`) })),
    locale: Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
    questionCount: [DEFAULT_QUESTION_COUNT, OFFICIAL_QUESTION_COUNT].map((value) => ({
      value,
      label: t('mockTest.questionCount', { count: value }),
    })),
  };

  return (
    <>
      <RoadCard accessible>
        <View className="gap-1 pr-12">
          <Text variant="small" color="onInverseMuted">
            {t(`mockTest.testNames.${options.class}`)}
          </Text>
          <Text variant="headline" color="onInverse">
            {t('mockTest.passMark', { passMark: getPassMark(questionCount) })}
          </Text>
          <Text variant="small" color="onInverseMuted">
            {t('mockTest.rules', { questionCount, minutes: TIME_LIMIT_MINUTES })}
          </Text>
        </View>
      </RoadCard>
      <Card className="gap-3">
        {Object.entries(choicesByOption).map(([name, choices]) => (
          <View key={name} className="gap-1.5">
            <Text variant="small" weight="bold">
              {t(`mockTest.options.${name}`)}
            </Text>
            <SegmentedTabs
              options={choices}
              value={options[name]}
              onChange={(value) => updateMockOptions({ [name]: value })}
            />
          </View>
        ))}
        <Text variant="caption" color="muted">
          {t('mockTest.options.officialLength', { questionCount: OFFICIAL_QUESTION_COUNT })}
        </Text>
      </Card>
    </>
  );
}
