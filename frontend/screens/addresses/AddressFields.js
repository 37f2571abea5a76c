import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { RegionPicker } from '../../components/region/RegionPicker';
import { TextField } from '../../components/TextField';
import { useLocale } from '../../locales/useLocale';
import { maskPostcode } from '../../utils/addressSchema';
import { joinLabels } from '../../utils/formatters';
import { applyLeadingRegion, findRegion } from '../../utils/regions';

// Rewriting a field breaks Zhuyin composition on iOS, so typed text is split only when its editing ends.
const MIN_PASTED_LENGTH = 6;

/** @param {{ form: import('react-hook-form').UseFormReturn, name: 'residenceAddress' | 'workAddress' }} props */
export function AddressFields({ form: { control, setValue, trigger, formState }, name }) {
  const { t } = useLocale();
  const address = useWatch({ control, name });
  const { error: districtError } = useController({ control, name: `${name}.district` }).fieldState;
  const { isSubmitted } = formState;
  const region = findRegion(address);
  const [pastedRegion, setPastedRegion] = useState(null);

  // The fields are validated together, because a street's error depends on the district.
  function updateAddress(changes) {
    Object.entries(changes).forEach(([field, value]) => setValue(`${name}.${field}`, value, { shouldDirty: true }));
    if (isSubmitted) {
      trigger(name);
    }
  }

  function selectRegion({ city, district, postcode }) {
    // A postcode is kept if it is a longer form of the district's, or was entered for this district.
    const isSameDistrict = city === address.city && district === address.district && address.postcode !== '';
    const shouldKeepPostcode = isSameDistrict || address.postcode.startsWith(postcode);
    updateAddress({ city, district, postcode: shouldKeepPostcode ? address.postcode : postcode });
  }

  function splitStreet(street) {
    const splitAddress = applyLeadingRegion({ ...address, street });
    updateAddress(splitAddress);
    if (findRegion(splitAddress) !== region) {
      setPastedRegion(findRegion(splitAddress));
    }
  }

  function changeStreet(street) {
    if (street.length - address.street.length >= MIN_PASTED_LENGTH) {
      splitStreet(street);
    } else {
      updateAddress({ street });
    }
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
        value={region}
        onChange={selectRegion}
        hasPostcodes
        errorMessage={districtError && t(districtError.message)}
      />
      <TextField
        {...getFieldProps('street')}
        hint={region === pastedRegion && t('addresses.regionChanged')}
        onChangeText={changeStreet}
        onEndEditing={() => splitStreet(address.street)}
        autoComplete="street-address"
        returnKeyType="done"
      />
      <TextField {...getFieldProps('postcode')} autoComplete="postal-code" inputMode="numeric" mask={maskPostcode} />
    </Card>
  );
}
