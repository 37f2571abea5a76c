import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';
import { useIsMarkedAsPaid } from '../../stores/storePaymentStore';
import { listBarcodes } from '../../utils/barcodes';
import { isPayable } from '../../utils/bills';
import { PayButton } from '../shared/bills/PayButton';
import { RestrictedPaymentFooter } from './RestrictedPaymentFooter';

export function TicketFooter({ ticket, query }) {
  const { t } = useLocale();
  const { isForeignOrEntity } = useSession();
  const isMarkedAsPaid = useIsMarkedAsPaid(ticket);
  const { ticketNo, paymentId } = ticket;
  const hasBarcodes = listBarcodes(ticket).length > 0;

  if (isForeignOrEntity) {
    return isPayable(ticket) && <RestrictedPaymentFooter />;
  }
  if (isPayable(ticket) || hasBarcodes) {
    return (
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          {hasBarcodes && (
            <Button
              label={t('storePayment.shortTitle')}
              variant="secondary"
              icon="barcode-outline"
              onPress={() => openScreen('StorePayment', { ticketNo })}
              className="grow"
            />
          )}
          {isPayable(ticket) && (
            <PayButton
              bills={[ticket]}
              query={query}
              labelKey="tickets.detail.pay"
              variant={isMarkedAsPaid ? 'secondary' : 'primary'}
              className="shrink grow-[6]"
            />
          )}
        </View>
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
