import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { joinDetails, joinLabels } from '../../utils/formatters';
import { formatScore } from '../../utils/mockTest';
import { describeVerdict } from './describeVerdict';

export function AttemptRow({ attempt }) {
  const { t, formatShortDate, formatTime } = useLocale();
  const verdict = describeVerdict(attempt, t);
  const startTime = `${formatShortDate(attempt.startedAt)} ${formatTime(attempt.startedAt)}`;
  const subtitle = joinDetails(t(`common.vehicleKinds.${attempt.class}`), startTime);
  const spokenScore = t('mockTest.history.score', { score: attempt.score, questionCount: attempt.answers.length });
  return (
    <ListRow
      title={formatScore(attempt)}
      subtitle={subtitle}
      label={joinLabels(spokenScore, verdict.label, subtitle)}
      trailing={<Pill label={verdict.label} tone={verdict.tone} />}
      onPress={() => openScreen('MockResult', { attemptId: attempt.id })}
    />
  );
}
