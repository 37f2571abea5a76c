import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { isOutstanding } from '../../utils/bills';

/** @typedef {import('../../services/api-types').components['schemas']['Ticket']} Ticket */

/** @param {Ticket} ticket */
function getBannerContent(ticket) {
  if (!isOutstanding(ticket)) {
    return null;
  }
  if (!ticket.isPayableOnline) {
    return { tone: 'warning', textKey: 'counterOnly' };
  }
  return ticket.status === 'overdue' ? { tone: 'danger', textKey: 'overdue' } : null;
}

/** Explains a ticket that is overdue or needs a visit. */
export function TicketBanner({ ticket }) {
  const { t } = useLocale();
  const content = getBannerContent(ticket);
  if (!content) {
    return null;
  }

  return (
    <Banner
      tone={content.tone}
      title={t(`tickets.banners.${content.textKey}.title`)}
      message={t(`tickets.banners.${content.textKey}.message`)}
    />
  );
}

/** What a person can do about an outstanding ticket other than paying it here. */
export function TicketOptions({ ticket }) {
  const { t } = useLocale();
  if (!isOutstanding(ticket)) {
    return null;
  }

  const getTexts = (option) => ({
    title: t(`tickets.options.${option}.title`),
    subtitle: t(`tickets.options.${option}.message`),
  });
  return (
    <>
      <SectionHeader title={t('tickets.options.title')} />
      <ListCard>
        {!ticket.isPayableOnline && (
          <ListRow icon="location-outline" {...getTexts('findOffice')} onPress={() => openScreen('Offices')} />
        )}
        {ticket.isPayableOnline && <ListRow icon="storefront-outline" {...getTexts('paidAtStore')} />}
        <ListRow icon="chatbox-ellipses-outline" {...getTexts('objection')} />
        {ticket.status === 'unpaid' && <ListRow icon="people-outline" {...getTexts('otherDriver')} />}
      </ListCard>
    </>
  );
}
