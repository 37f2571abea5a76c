import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TimelineStep } from '../../components/TimelineStep';
import { useLocale } from '../../locales/useLocale';
import { isOutstanding } from '../../utils/bills';
import { countDaysUntil } from '../../utils/dates';
import { formatMoney, joinDetails } from '../../utils/formatters';
import { listLateFines } from '../../utils/lateFines';

/** How the fine of an outstanding ticket rises after its due date. */
export function FineTimeline({ ticket }) {
  const { t, formatShortDate } = useLocale();
  const lateFines = listLateFines(ticket);
  if (!isOutstanding(ticket) || lateFines.length === 0) {
    return null;
  }

  const dayCount = countDaysUntil(ticket.dueDate);
  const dueTitle = t('tickets.fines.until', { date: formatShortDate(ticket.dueDate) });
  const currentFine = lateFines.findLast(({ startDate }) => countDaysUntil(startDate) <= 0);
  return (
    <Card className="gap-2.5">
      {/* After the due date `amount` may have been raised, so it is no longer the first step's amount. */}
      {dayCount < 0 ? (
        <TimelineStep title={dueTitle} value={t('tickets.fines.passed')} />
      ) : (
        <TimelineStep
          title={joinDetails(
            dueTitle,
            t(dayCount === 0 ? 'tickets.fines.lastDay' : 'tickets.fines.daysLeft', { count: dayCount }),
          )}
          value={formatMoney(ticket.amount)}
          isActive
        />
      )}
      {lateFines.map((fine) => (
        <TimelineStep
          key={fine.startDate}
          title={t('tickets.fines.from', { date: formatShortDate(fine.startDate) })}
          value={formatMoney(fine.amount)}
          isActive={fine === currentFine}
        />
      ))}
      {currentFine && currentFine.amount !== ticket.amount && (
        <Text variant="small" color="muted">
          {t('tickets.fines.amountOnRecord', { amount: formatMoney(ticket.amount) })}
        </Text>
      )}
    </Card>
  );
}
