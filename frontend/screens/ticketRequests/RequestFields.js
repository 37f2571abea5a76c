import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { ASCII_KEYBOARD } from '../../components/keyboardTypes';
import { PickerChip } from '../../components/PickerChip';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useLocale } from '../../locales/useLocale';
import { formatNumber } from '../../utils/formatters';
import { maskNationalId } from '../../utils/nationalId';
import { MAX_STATEMENT_LENGTH } from '../../utils/requestSchemas';
import { listInstalmentCounts, REASONS_BY_TYPE } from '../../utils/ticketRequests';
import { describeInstalments } from './describeInstalments';

const STATEMENT_STYLE = { minHeight: 128, maxHeight: 240, paddingTop: 14, paddingBottom: 14 };

export function FieldLabel({ label }) {
  return (
    <Text role="heading" variant="small" weight="bold" className="pt-3">
      {label}
    </Text>
  );
}

export function ReasonField({ control, type }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'reason' });
  const label = t('requests.fields.reason');
  return (
    <View className="gap-2">
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {REASONS_BY_TYPE[type].map((reason) => (
          <Chip
            key={reason}
            label={t(`requests.reasons.${reason}`)}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      {fieldState.error && <FieldError message={t(fieldState.error.message)} />}
    </View>
  );
}

export function InstalmentField({ control, balance }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'instalmentCount' });
  const label = t('requests.fields.instalments');
  const options = listInstalmentCounts(balance).map((monthCount) => ({
    value: String(monthCount),
    title: t('requests.instalments.count', { monthCount }),
    subtitle: describeInstalments(balance, monthCount, t),
  }));
  const selectedOption = options.find((option) => option.value === String(field.value));
  return (
    <View className="gap-2">
      <FieldLabel label={label} />
      <View className="flex-row">
        <PickerChip
          title={label}
          options={options}
          value={selectedOption?.value}
          isSelected={Boolean(selectedOption)}
          onSelect={(value) => field.onChange(Number(value))}
        />
      </View>
      {fieldState.error && <FieldError message={t(fieldState.error.message)} />}
      {selectedOption && (
        <Banner icon="calendar-number" title={selectedOption.subtitle} message={t('requests.instalments.hint')} />
      )}
    </View>
  );
}

export function DriverFields({ control }) {
  const { t } = useLocale();
  return (
    <>
      <TextField control={control} name="driver.name" label={t('requests.fields.driverName')} autoComplete="off" />
      <TextField
        control={control}
        name="driver.nationalId"
        label={t('requests.fields.driverId')}
        hint={t('requests.fields.driverIdHint')}
        mask={maskNationalId}
        keyboardType={ASCII_KEYBOARD}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

// It has no `maxLength`, which breaks Zhuyin composition on iOS and cuts pasted text without a word.
export function StatementField({ control, type }) {
  const { t } = useLocale();
  const { length } = useWatch({ control, name: 'statement' });
  return (
    <TextField
      control={control}
      name="statement"
      label={t(`requests.types.${type}.statement`)}
      placeholder={t(`requests.types.${type}.placeholder`)}
      labelAction={
        <Text variant="caption" color={length > MAX_STATEMENT_LENGTH ? 'danger' : 'muted'} isTabular className="py-2">
          {`${formatNumber(length)} / ${formatNumber(MAX_STATEMENT_LENGTH)}`}
        </Text>
      }
      multiline
      textAlignVertical="top"
      style={STATEMENT_STYLE}
    />
  );
}
