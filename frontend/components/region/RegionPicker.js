import { useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RegionSheet } from './RegionSheet';

const MIN_FIELD_WIDTHS = { zh: 110, en: 180 };

/**
 * A city field and a district field.
 *
 * @param {object} props
 * @param {import('../../utils/regions').Region} [props.value] From `findRegion`.
 * @param {(region: import('../../utils/regions').Region) => void} props.onChange
 * @param {boolean} [props.hasPostcodes] Shows each district's postcode.
 * @param {string} [props.errorMessage]
 */
export function RegionPicker({ value, onChange, hasPostcodes, errorMessage }) {
  const { t, localizeField } = useLocale();
  const [openField, setOpenField] = useState(null);

  function openSheet(field) {
    Keyboard.dismiss();
    setOpenField(field);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {['city', 'district'].map((field) => (
          <RegionField
            key={field}
            label={t(`location.${field}`)}
            value={value && localizeField(value, field)}
            hasError={Boolean(errorMessage)}
            onPress={() => openSheet(field)}
          />
        ))}
      </View>
      {Boolean(errorMessage) && <FieldError message={errorMessage} />}
      <RegionSheet
        isVisible={openField !== null}
        value={value}
        initialCity={openField === 'district' ? value?.city : undefined}
        hasPostcodes={hasPostcodes}
        onSelect={onChange}
        onClose={() => setOpenField(null)}
      />
    </View>
  );
}

function RegionField({ label, value, hasError, onPress }) {
  const { locale } = useLocale();
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(label, value)}
      onPress={onPress}
      className={`min-h-14 shrink grow flex-row items-center gap-1 rounded-2xl border bg-field px-3 py-2 active:opacity-70 ${hasError ? 'border-danger' : 'border-border'}`}
      style={{ flexBasis: MIN_FIELD_WIDTHS[locale] * fontScale }}
    >
      <View className="flex-1">
        <Text variant={value ? 'caption' : 'body'} color="muted">
          {label}
        </Text>
        {Boolean(value) && <Text>{value}</Text>}
      </View>
      <Icon name="chevron-down" size={18} color="muted" />
    </Pressable>
  );
}
