import { Banner } from '../../components/Banner';
import { useLocale } from '../../locales/useLocale';
import { sumBalances } from '../../utils/bills';
import { formatMoney, formatNumber, joinLines } from '../../utils/formatters';

/**
 * Says what must be paid before a transfer. The law requires all of the owner's fines to be paid, not only the
 * vehicle's (Road Traffic Management and Penalty Act, article 9-1), so it also mentions `otherTicketCount`.
 */
export function TransferBanner({ tickets, fuelFees, otherTicketCount, updatedAt }) {
  const { t, formatDateTime } = useLocale();
  const billCounts = [
    tickets.length > 0 && t('home.summary.ticketCount', { count: tickets.length }),
    fuelFees.length > 0 && t('home.summary.fuelFeeCount', { count: fuelFees.length }),
  ].filter(Boolean);
  const otherTicketsNote =
    otherTicketCount > 0 &&
    t('vehicles.transfer.otherTickets', { count: otherTicketCount, ticketCount: formatNumber(otherTicketCount) });

  if (billCounts.length === 0) {
    return (
      <>
        <Banner
          tone="success"
          title={t('vehicles.transfer.clear.title')}
          message={t('vehicles.transfer.clear.message', { time: formatDateTime(updatedAt) })}
        />
        {otherTicketsNote && <Banner tone="warning" message={otherTicketsNote} />}
      </>
    );
  }

  const owedNote = t('vehicles.transfer.owed.message', {
    bills: billCounts.join(t('vehicles.transfer.conjunction')),
    amount: formatMoney(sumBalances([...tickets, ...fuelFees])),
  });
  return (
    <Banner tone="warning" title={t('vehicles.transfer.owed.title')} message={joinLines(owedNote, otherTicketsNote)} />
  );
}
