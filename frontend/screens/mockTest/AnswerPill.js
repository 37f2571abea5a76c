import { Pill } from '../../components/Pill';
import { useLocale } from '../../locales/useLocale';

export function AnswerPill({ question, answer }) {
  const { t } = useLocale();
  if (answer === null) {
    return <Pill label={t('mockTest.statuses.blank')} tone="warning" />;
  }
  return answer === question.answerIndex ? (
    <Pill label={t('mockTest.statuses.correct')} tone="success" />
  ) : (
    <Pill label={t('mockTest.statuses.wrong')} tone="danger" />
  );
}
