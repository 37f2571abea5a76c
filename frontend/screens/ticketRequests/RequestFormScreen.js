import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { ResultScreen } from '../../components/ResultScreen';
import { Screen } from '../../components/Screen';
import { useTicket } from '../../hooks/useBills';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';
import { canFileRequest } from '../../utils/ticketRequests';
import { REQUEST_ICONS } from '../shared/ticketRequests/describeRequest';
import { OfficeRow } from '../shared/ticketRequests/OfficeRow';
import { RequestForm } from './RequestForm';
import { useRequestTitle } from './useRequestTitle';

/** Files a request of the route parameter `type` about the ticket `ticketNo`. */
export function RequestFormScreen({ route }) {
  const { ticketNo, type } = route.params;
  const { t } = useLocale();
  const { mode } = useSession();
  const query = useTicket(ticketNo);
  const ticket = query.data;
  useRequestTitle(type);

  if (!ticket) {
    return (
      <Screen>
        <QueryScrollView query={query} errorTitle={t('tickets.detail.loadError')} />
      </Screen>
    );
  }
  if (!canFileRequest(ticket, type)) {
    return <OfficeReferral ticket={ticket} type={type} textKey="requests.closed" />;
  }
  if (mode !== 'member') {
    const signInButton = (
      <Button label={t('signIn.memberPrompt.action')} onPress={() => openScreen('SignIn', { mode: 'member' })} />
    );
    return <OfficeReferral ticket={ticket} type={type} textKey="requests.guest" actions={signInButton} />;
  }
  return <RequestForm ticket={ticket} type={type} />;
}

function OfficeReferral({ ticket, type, textKey, actions }) {
  const { t } = useLocale();
  return (
    <ResultScreen
      icon={REQUEST_ICONS[type]}
      tone="accent"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      actions={actions}
    >
      <ListCard>
        <OfficeRow officeId={ticket.officeId} />
      </ListCard>
    </ResultScreen>
  );
}
