import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { TimelineStep } from '../../components/TimelineStep';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useLocale } from '../../locales/useLocale';
import { spellOut } from '../../utils/formatters';
import { isOpenRequest } from '../../utils/ticketRequests';
import { STATUS_APPEARANCES } from '../shared/ticketRequests/describeRequest';

const OPEN_CASE_STEPS = ['createdAt', 'reviewStartedAt', 'decidedAt'];

/** Each step is named after its timestamp. An open case also has the steps that are still to come. */
function listSteps(request) {
  return isOpenRequest(request) ? OPEN_CASE_STEPS : [...OPEN_CASE_STEPS, 'withdrawnAt'].filter((step) => request[step]);
}

/** A request's status and case number, its timeline, and the office's reply. */
export function RequestProgress({ request }) {
  const { t, formatDate, formatDateTime, localizeField } = useLocale();
  const { status, caseNo } = request;
  const title = t(`requests.statuses.${status}.title`);
  const reply = localizeField(request, 'reply') ?? request.replyEn;
  useScreenReaderMessage(title);

  function describeStep(step) {
    if (!request[step]) {
      return step === 'decidedAt' && t('requests.detail.decisionHint');
    }
    // The office may report a date without a time.
    return step === 'createdAt' ? formatDateTime(request[step]) : formatDate(request[step]);
  }

  return (
    <>
      <StatusMessage {...STATUS_APPEARANCES[status]} title={title} className="pb-2 pt-4">
        <Text selectable color="muted" aria-label={t('requests.caseNo', { caseNo: spellOut(caseNo) })}>
          {t('requests.caseNo', { caseNo })}
        </Text>
      </StatusMessage>
      <Card className="gap-4">
        {listSteps(request).map((step) => (
          <TimelineStep
            key={step}
            title={t(`requests.steps.${step}`)}
            subtitle={describeStep(step)}
            isActive={Boolean(request[step])}
          />
        ))}
      </Card>
      {Boolean(reply) && (
        <Card className="gap-1">
          <Text variant="small" color="muted">
            {t('requests.detail.reply')}
          </Text>
          <Text selectable>{reply}</Text>
        </Card>
      )}
    </>
  );
}
