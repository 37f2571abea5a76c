import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Figure } from '../../components/Figure';
import { Footer } from '../../components/Footer';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTicket } from '../../hooks/useBills';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';
import { getDisplayAmount, isPayable } from '../../utils/bills';
import { formatMoney, spellOut } from '../../utils/formatters';
import { BillBanner } from '../shared/bills/BillBanner';
import { BillReceipts } from '../shared/bills/BillReceipts';
import { getBillStatus, getBillTitle } from '../shared/bills/describeBill';
import { PayButton } from '../shared/bills/PayButton';
import { RestrictedPaymentFooter } from './RestrictedPaymentFooter';
import { TicketBanner, TicketOptions } from './TicketGuidance';

export function TicketDetailScreen({ route }) {
  const { t } = useLocale();
  const query = useTicket(route.params.ticketNo);
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('tickets.detail.loadError')}>
        {(ticket) => (
          <>
            <TicketHeadline ticket={ticket} />
            <BillBanner bill={ticket} />
            <TicketBanner ticket={ticket} />
            <TicketFields ticket={ticket} />
            <BillReceipts bill={ticket} />
            <TicketOptions ticket={ticket} />
          </>
        )}
      </QueryScrollView>
      {query.data && <TicketFooter ticket={query.data} query={query} />}
    </Screen>
  );
}

function TicketHeadline({ ticket }) {
  const localizer = useLocale();
  return (
    <View className="items-center gap-2 py-4">
      <Text role="heading" variant="heading" className="text-center">
        {getBillTitle(ticket, localizer)}
      </Text>
      <Figure value={formatMoney(getDisplayAmount(ticket))} />
      <Pill {...getBillStatus(ticket, localizer)} />
    </View>
  );
}

function TicketFields({ ticket }) {
  const { t, formatDate, formatDateTime, localizeField } = useLocale();
  return (
    <Card className="gap-3.5">
      <DetailRow label={t('tickets.detail.ticketNo')} value={ticket.ticketNo} spokenValue={spellOut(ticket.ticketNo)} />
      {Boolean(ticket.plate) && (
        <DetailRow label={t('common.plate')} spokenValue={spellOut(ticket.plate)}>
          <Plate plate={ticket.plate} />
        </DetailRow>
      )}
      <DetailRow label={t('tickets.detail.issuedAt')} value={formatDateTime(ticket.issuedAt)} />
      <DetailRow label={t('tickets.detail.place')} value={localizeField(ticket, 'place')} />
      <DetailRow label={t('tickets.detail.dueDate')} value={formatDate(ticket.dueDate)} />
    </Card>
  );
}

function TicketFooter({ ticket, query }) {
  const { t } = useLocale();
  const { isForeignOrEntity } = useSession();
  const { paymentId } = ticket;

  if (isForeignOrEntity) {
    return isPayable(ticket) && <RestrictedPaymentFooter />;
  }
  if (isPayable(ticket)) {
    return (
      <Footer>
        <PayButton bills={[ticket]} query={query} />
      </Footer>
    );
  }
  if (!paymentId) {
    return null;
  }
  return (
    <Footer>
      {ticket.status === 'processing' ? (
        <Button label={t('tickets.detail.viewPayment')} onPress={() => openScreen('Payment', { paymentId })} />
      ) : (
        <Button
          label={t('tickets.detail.viewReceipt')}
          icon="receipt-outline"
          onPress={() => openScreen('Receipt', { paymentId })}
        />
      )}
    </Footer>
  );
}
