import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Figure } from '../../components/Figure';
import { Plate } from '../../components/Plate';
import { QueryList } from '../../components/query/QueryList';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { useSession } from '../../stores/sessionStore';
import { formatMoney } from '../../utils/formatters';
import { groupItemsByPlate, listCharges, sumAmounts, sumRefunds } from '../../utils/payments';
import { RefundBanner } from '../shared/bills/RefundBanner';
import { getPaidItemStatus, listReceiptFields } from './describeReceipt';
import { PaymentItemRow } from './PaymentItemRow';

/** A screen body with the receipt of a succeeded payment. Other props go to the QueryList. */
export function ReceiptList({ query, icon, title, ...listProps }) {
  const { t } = useLocale();
  const payment = query.data;
  const groups = groupItemsByPlate(payment?.items ?? []);
  return (
    <QueryList
      query={query}
      items={groups}
      errorTitle={t('payment.receipt.loadError')}
      header={payment && <ReceiptHeader payment={payment} icon={icon} title={title} />}
      initialNumToRender={2}
      keyExtractor={({ plate }) => `plate:${plate}`}
      renderItem={({ item: group }) => (
        <PlateCard {...group} hasSubtotal={groups.length > 1 && group.items.length > 1} />
      )}
      {...listProps}
    />
  );
}

function ReceiptHeader({ payment, icon, title }) {
  const localizer = useLocale();
  const session = useSession();
  return (
    <>
      <StatusMessage icon={icon} tone="success" title={title} className="pb-2 pt-4">
        <Figure value={formatMoney(payment.amount)} />
      </StatusMessage>
      <Card className="gap-3.5">
        {listReceiptFields(payment, session, localizer).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </Card>
      {payment.unmatchedAmount > 0 && (
        <Banner
          tone="neutral"
          message={localizer.t('payment.receipt.chargedAgain', { amount: formatMoney(payment.unmatchedAmount) })}
        />
      )}
      <RefundBanner refund={sumRefunds(listCharges(payment))} />
    </>
  );
}

function PlateCard({ plate, items, hasSubtotal }) {
  const localizer = useLocale();
  return (
    <Card className="gap-3.5">
      {Boolean(plate) && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Plate plate={plate} />
          {hasSubtotal && (
            <Text variant="small" color="muted" isTabular>
              {localizer.t('payment.receipt.subtotal', { amount: formatMoney(sumAmounts(items)) })}
            </Text>
          )}
        </View>
      )}
      {items.map((item) => (
        <PaymentItemRow key={`${item.type}:${item.key}`} item={item} status={getPaidItemStatus(item, localizer)} />
      ))}
    </Card>
  );
}
