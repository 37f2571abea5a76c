import { Banner } from '../../components/Banner';
import { useLocale } from '../../locales/useLocale';
import { isOutstanding } from '../../utils/bills';

/** Warns that a request leaves the due date of an outstanding ticket as it is. */
export function DueDateBanner({ ticket }) {
  const { t, formatDate } = useLocale();
  const message = t('requests.dueDate.message', { date: formatDate(ticket.dueDate) });
  return isOutstanding(ticket) && <Banner tone="warning" title={t('requests.dueDate.title')} message={message} />;
}
