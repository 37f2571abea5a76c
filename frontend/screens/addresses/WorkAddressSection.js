import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { BLANK_ADDRESS, isBlankAddress } from '../../utils/addressSchema';
import { AddressFields } from './AddressFields';

/** The workplace is optional, so its fields stay collapsed while it is blank. */
export function WorkAddressSection({ form }) {
  const { t } = useLocale();
  const [isAdding, setIsAdding] = useState(false);
  const address = useWatch({ control: form.control, name: 'workAddress' });
  const isExpanded = isAdding || !isBlankAddress(address);

  function removeAddress() {
    setIsAdding(false);
    form.setValue('workAddress', BLANK_ADDRESS, { shouldDirty: true });
    form.clearErrors('workAddress');
  }

  return (
    <>
      <SectionHeader
        title={t('addresses.optional', { name: t('addresses.workAddress') })}
        actionLabel={isExpanded && t('addresses.removeWorkAddress')}
        onAction={removeAddress}
      />
      {isExpanded ? (
        <AddressFields form={form} name="workAddress" />
      ) : (
        <Button
          label={t('addresses.addWorkAddress')}
          icon="add"
          variant="secondary"
          onPress={() => setIsAdding(true)}
        />
      )}
    </>
  );
}
