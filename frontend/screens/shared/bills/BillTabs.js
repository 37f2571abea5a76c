import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { useLocale } from '../../../locales/useLocale';
import { formatNumber } from '../../../utils/formatters';

/** Switches between the 'unpaid' list and the 'paid' history. */
export function BillTabs({ value, unpaidCount, onChange }) {
  const { t } = useLocale();
  const options = [
    {
      value: 'unpaid',
      label: unpaidCount > 0 ? `${t('bills.unpaid')} ${formatNumber(unpaidCount)}` : t('bills.unpaid'),
    },
    { value: 'paid', label: t('bills.history') },
  ];
  return <SegmentedTabs options={options} value={value} onChange={onChange} className="px-4 py-1.5" />;
}
