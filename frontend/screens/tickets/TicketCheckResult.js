import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/query/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useTicketCheck } from '../../hooks/useTicketCheck';
import { useLocale } from '../../locales/useLocale';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { ANTI_FRAUD_NUMBER, buildPhoneUrl } from '../../utils/contacts';
import { BillCard } from '../shared/bills/BillCard';
import { openTicket } from './openTicket';

const SCAM_SIGN_ICONS = { sender: 'chatbubble-outline', link: 'link-outline', email: 'mail-outline' };

/** Says whether one of `ticketNos` is on the person's record. */
export function TicketCheckResult({ ticketNos }) {
  const { t } = useLocale();
  const query = useTicketCheck(ticketNos);
  return (
    <QueryState query={query} errorTitle={t('ticketSearch.check.loadError')} skeleton={<SkeletonCards count={1} />}>
      {(ticket) => (ticket ? <FoundTicket ticket={ticket} /> : <UnknownTicket ticketNo={ticketNos[0]} />)}
    </QueryState>
  );
}

function FoundTicket({ ticket }) {
  const { t } = useLocale();
  const title = t('ticketSearch.check.found.title');
  useScreenReaderMessage(title);
  return (
    <>
      <Banner tone="success" title={title} message={t('ticketSearch.check.found.message')} />
      <BillCard bill={ticket} onPress={openTicket} />
    </>
  );
}

function UnknownTicket({ ticketNo }) {
  const { t } = useLocale();
  const title = t('ticketSearch.check.notFound.title', { ticketNo });
  useScreenReaderMessage(title);
  return (
    <>
      <Banner tone="warning" title={title} message={t('ticketSearch.check.notFound.message')} />
      <ScamSigns />
    </>
  );
}

export function ScamSigns() {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('ticketSearch.scam.title')} />
      <ListCard>
        {Object.entries(SCAM_SIGN_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`ticketSearch.scam.${name}.title`)}
            subtitle={t(`ticketSearch.scam.${name}.message`)}
          />
        ))}
        <ListRow
          icon="call-outline"
          tone="info"
          title={t('ticketSearch.scam.call.title', { hotline: ANTI_FRAUD_NUMBER })}
          subtitle={t('ticketSearch.scam.call.message')}
          onPress={() => openExternalUrl(buildPhoneUrl(ANTI_FRAUD_NUMBER))}
        />
      </ListCard>
    </>
  );
}
