import { Pressable, View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Plate } from '../../../components/Plate';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/useLocale';
import { getDisplayAmount, isTicket } from '../../../utils/bills';
import { formatMoney, joinLabels, spellOut } from '../../../utils/formatters';
import { AmountHeading } from './AmountHeading';
import { getBillDetails, getBillStatus, getBillTitle } from './describeBill';
import { useBillNotes } from './useBillNotes';

/**
 * A ticket or a fuel fee in a list. `leading` fills the left column, with a checkbox or an icon.
 * `displayAmount` and `displayStatus` replace the bill's own figure and pill. `footer` is a last, full-width row.
 *
 * @param {{ bill: import('../../../utils/bills').Bill, onPress: (bill: object) => void }} props
 */
export function BillCard({
  bill,
  displayAmount,
  displayStatus,
  leading,
  footer,
  isSelected = false,
  isPlateHidden = false,
  onPress,
}) {
  const localizer = useLocale();
  const title = getBillTitle(bill, localizer);
  const amount = formatMoney(displayAmount ?? getDisplayAmount(bill));
  const status = displayStatus ?? getBillStatus(bill, localizer);
  const notes = useBillNotes(bill);
  const spokenDetails = getBillDetails(bill, localizer, spellOut);
  // A ticket's own screen shows a long place in full.
  const maxDetailLineCount = isTicket(bill) ? 2 : undefined;

  return (
    <View
      className={`rounded-2xl bg-surface ${isSelected ? 'border-2 border-primary p-0' : 'border border-border p-px'}`}
    >
      <View className="flex-row">
        {leading}
        <Pressable
          role="button"
          aria-label={joinLabels(
            title,
            amount,
            status.label,
            ...notes.map((note) => note.label),
            bill.plate && spellOut(bill.plate),
            ...spokenDetails,
          )}
          onPress={() => onPress(bill)}
          className={`flex-1 py-3.5 pr-3.5 active:opacity-70 ${leading ? 'pl-0' : 'pl-3.5'}`}
        >
          <AmountHeading title={title} amount={amount} />
          {getBillDetails(bill, localizer).map((line) => (
            <Text key={line} variant="small" color="muted" numberOfLines={maxDetailLineCount}>
              {line}
            </Text>
          ))}
          <View className="mt-2 flex-row flex-wrap items-center justify-between gap-2">
            {Boolean(bill.plate) && !isPlateHidden && <Plate plate={bill.plate} />}
            <View className="shrink flex-row flex-wrap gap-1.5">
              {[...notes, status].map((pill) => (
                <Pill key={pill.label} {...pill} />
              ))}
            </View>
          </View>
        </Pressable>
      </View>
      {footer}
    </View>
  );
}
