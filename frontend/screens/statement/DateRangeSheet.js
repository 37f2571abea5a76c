import { yupResolver } from '@hookform/resolvers/yup';
import { ScrollView } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useScreenForm } from '../../hooks/useScreenState';
import { useLocale } from '../../locales/useLocale';
import { getTaipeiDate } from '../../utils/dates';
import { dateRangeSchema, maskTypedDate, parseTypedDate } from '../../utils/statementPeriods';

export function DateRangeSheet({ isVisible, onSelect, onClose }) {
  const { t } = useLocale();
  const form = useScreenForm('dateRange', {
    resolver: yupResolver(dateRangeSchema),
    defaultValues: { fromText: '', toText: maskTypedDate(getTaipeiDate()) },
  });
  const submitRange = form.handleSubmit(({ fromText, toText }) => {
    onSelect({ from: parseTypedDate(fromText), to: parseTypedDate(toText) });
    onClose();
  });
  const fieldProps = {
    control: form.control,
    placeholder: t('payment.statement.datePlaceholder'),
    mask: maskTypedDate,
    keyboardType: 'number-pad',
    autoComplete: 'off',
  };

  return (
    <BottomSheet isVisible={isVisible} title={t('payment.statement.periods.custom')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-1">
        <TextField {...fieldProps} name="fromText" label={t('payment.statement.from')} />
        <TextField {...fieldProps} name="toText" label={t('payment.statement.to')} onSubmitEditing={submitRange} />
        <Button label={t('payment.statement.showPayments')} onPress={submitRange} className="mt-4" />
      </ScrollView>
    </BottomSheet>
  );
}
