import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Plate } from '../../components/Plate';
import { useLocale } from '../../locales/useLocale';
import { formatRocDate } from '../../utils/dates';
import { spellOut } from '../../utils/formatters';

/** The fields of the paper ticket, under its labels. */
export function TicketFields({ ticket }) {
  const { t, locale, formatDate, formatDateTime, localizeField } = useLocale();
  const { ticketNo, plate, issuedAt, article, issuer, dueDate } = ticket;
  const getRocNote = (date) => locale === 'zh' && formatRocDate(date);

  return (
    <Card className="gap-3.5">
      <DetailRow label={t('tickets.detail.ticketNo')} value={ticketNo} spokenValue={spellOut(ticketNo)} />
      {Boolean(plate) && (
        <DetailRow label={t('common.plate')} spokenValue={spellOut(plate)}>
          <Plate plate={plate} />
        </DetailRow>
      )}
      <DetailRow label={t('tickets.detail.issuedAt')} value={formatDateTime(issuedAt)} note={getRocNote(issuedAt)} />
      <DetailRow label={t('tickets.detail.place')} value={localizeField(ticket, 'place')} />
      <DetailRow label={t('tickets.detail.offence')} value={localizeField(ticket, 'offence')} />
      {Boolean(article) && <DetailRow label={t('tickets.detail.article')} value={article} />}
      {Boolean(issuer) && <DetailRow label={t('tickets.detail.issuer')} value={issuer} />}
      <DetailRow label={t('tickets.detail.dueDate')} value={formatDate(dueDate)} note={getRocNote(dueDate)} />
    </Card>
  );
}
