import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { ASCII_KEYBOARD } from '../../components/keyboardTypes';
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

/** @param {{ options: { value: string | number, label: string, spokenLabel?: string }[] }} props */
function ChipField({ control, name, label, options }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  return (
    <View className="gap-2">
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...chipProps }) => (
          <Chip key={value} {...chipProps} isSelected={value === field.value} onPress={() => field.onChange(value)} />
        ))}
      </View>
      {fieldState.error && <FieldError message={t(fieldState.error.message)} />}
    </View>
  );
}

export function ReasonField({ control, type }) {
  const { t } = useLocale();
  const options = REASONS_BY_TYPE[type].map((value) => ({ value, label: t(`requests.reasons.${value}`) }));
  return <ChipField control={control} name="reason" label={t('requests.fields.reason')} options={options} />;
}

export function InstalmentField({ control, balance }) {
  const { t } = useLocale();
  const selectedCount = useWatch({ control, name: 'instalmentCount' });
  const counts = listInstalmentCounts(balance);
  const options = counts.map((value) => ({
    value,
    label: t('requests.instalments.option', { monthCount: value }),
    spokenLabel: t('requests.instalments.count', { monthCount: value }),
  }));
  return (
    <>
      <ChipField control={control} name="instalmentCount" label={t('requests.fields.instalments')} options={options} />
      {counts.includes(selectedCount) && (
        <Banner
          icon="calendar-number"
          title={describeInstalments(balance, selectedCount, t)}
          message={t('requests.instalments.hint')}
        />
      )}
    </>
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
        <Text variant="caption" color={length > MAX_STATEMENT_LENGTH ? 'danger' : 'muted'} isTabular>
          {`${formatNumber(length)} / ${formatNumber(MAX_STATEMENT_LENGTH)}`}
        </Text>
      }
      multiline
      textAlignVertical="top"
      style={STATEMENT_STYLE}
    />
  );
}
