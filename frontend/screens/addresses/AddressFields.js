import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { RegionPicker } from '../../components/region/RegionPicker';
import { TextField } from '../../components/TextField';
import { useLocale } from '../../locales/useLocale';
import { maskPostcode } from '../../utils/addressSchema';
import { joinLabels } from '../../utils/formatters';
import { findRegion } from '../../utils/regions';

/** @param {{ form: import('react-hook-form').UseFormReturn, name: 'residenceAddress' | 'workAddress' }} props */
export function AddressFields({ form: { control, setValue }, name }) {
  const { t } = useLocale();
  const address = useWatch({ control, name });
  const { error: districtError } = useController({ control, name: `${name}.district` }).fieldState;

  function selectRegion({ city, district, postcode }) {
    // A longer postcode that already belongs to the district is kept.
    const changes = { city, district, postcode: address.postcode.startsWith(postcode) ? address.postcode : postcode };
    Object.entries(changes).forEach(([field, value]) =>
      setValue(`${name}.${field}`, value, { shouldDirty: true, shouldValidate: true }),
    );
  }

  const getFieldProps = (field) => ({
    control,
    name: `${name}.${field}`,
    label: t(`addresses.${field}`),
    'aria-label': joinLabels(t(`addresses.${name}`), t(`addresses.${field}`)),
    placeholder: t(`addresses.placeholders.${field}`),
  });

  return (
    <Card className="gap-1">
      <RegionPicker
        value={findRegion(address)}
        onChange={selectRegion}
        hasPostcodes
        errorMessage={districtError && t(districtError.message)}
      />
      <TextField {...getFieldProps('street')} autoComplete="street-address" returnKeyType="done" />
      <TextField {...getFieldProps('postcode')} autoComplete="postal-code" inputMode="numeric" mask={maskPostcode} />
    </Card>
  );
}
