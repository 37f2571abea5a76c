import { Banner } from '../../components/Banner';
import { useLocale } from '../../locales/useLocale';
import { useIsMarkedAsPaid } from '../../stores/storePaymentStore';
import { isOutstanding } from '../../utils/bills';
import { listLateFines } from '../../utils/lateFines';

function getBannerContent(ticket, isMarkedAsPaid) {
  if (!isOutstanding(ticket)) {
    return null;
  }
  if (isMarkedAsPaid) {
    return { tone: 'success', textKey: 'storePayment.marked' };
  }
  if (!ticket.isPayableOnline) {
    return { tone: 'warning', textKey: 'tickets.banners.counterOnly' };
  }
  // The timeline of late fines says the same, with amounts.
  const needsWarning = ticket.status === 'overdue' && listLateFines(ticket).length === 0;
  return needsWarning ? { tone: 'danger', textKey: 'tickets.banners.overdue' } : null;
}

/** Explains a ticket that is marked as paid at a store, needs a visit or is overdue. */
export function TicketBanner({ ticket }) {
  const { t } = useLocale();
  const content = getBannerContent(ticket, useIsMarkedAsPaid(ticket));
  if (!content) {
    return null;
  }
  return <Banner tone={content.tone} title={t(`${content.textKey}.title`)} message={t(`${content.textKey}.message`)} />;
}
