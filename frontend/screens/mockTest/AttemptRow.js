import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { joinDetails, joinLabels, preventLineBreaks } from '../../utils/formatters';
import { formatScore, getPoints } from '../../utils/mockTest';
import { describeVerdict } from './describeVerdict';

export function AttemptRow({ attempt }) {
  const { t, formatShortDate } = useLocale();
  const verdict = describeVerdict(attempt, t);
  const date = preventLineBreaks(formatShortDate(attempt.startedAt));
  const title = t('mockTest.points', { points: getPoints(attempt) });
  const details = joinDetails(t(`common.vehicleKinds.${attempt.class}`), date);
  const spokenScore = t('mockTest.history.score', { score: attempt.score, questionCount: attempt.answers.length });
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatScore(attempt), details)}
      label={joinLabels(spokenScore, verdict.label, title, details)}
      trailing={<Pill label={verdict.label} tone={verdict.tone} />}
      onPress={() => openScreen('MockResult', { attemptId: attempt.id })}
    />
  );
}
