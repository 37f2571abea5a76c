import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FieldError } from '../../components/FieldError';
import { Footer } from '../../components/Footer';
import { LeaveGuard } from '../../components/LeaveGuard';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { clearAddressDraft } from '../../stores/addressDraftStore';
import { useIsOnline } from '../../stores/connectivity';
import { addressFormSchema, hasUsualPostcode } from '../../utils/addressSchema';
import { applyLeadingRegion } from '../../utils/regions';
import { AddressFields } from './AddressFields';
import { getFormValues, listEditedAddresses } from './addressValues';
import { PostcodeSheet } from './PostcodeSheet';
import { useAddressDraft } from './useAddressDraft';
import { useAddressSave } from './useAddressSave';
import { WorkAddressSection } from './WorkAddressSection';

const getPostcodeKey = ({ postcode, city, district }) => [postcode.slice(0, 3), city, district].join();

function getSubmitLabelKey({ isOnline, isDirty, hasStoredAddress }) {
  if (!isOnline) {
    return 'addresses.offline';
  }
  if (isDirty) {
    return 'addresses.save';
  }
  return hasStoredAddress ? 'addresses.unchanged' : 'addresses.enterAddress';
}

export function AddressForm({ profileQuery }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const storedValues = getFormValues(profileQuery.data);
  const form = useForm({
    resolver: yupResolver(addressFormSchema),
    values: storedValues,
    // A refetch of the profile must not overwrite what the user has typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, errors } = form.formState;
  const isDraftRestored = useAddressDraft(form);
  const { saveChanges, hasUnsentEdits, isPending, isSuccess, error } = useAddressSave(form);
  const [unconfirmedChanges, setUnconfirmedChanges] = useState({});
  const [confirmedAddresses, setConfirmedAddresses] = useState([]);
  const hasErrors = Object.keys(errors).length > 0;
  const hasDraftNote = isDraftRestored && isDirty && !isSuccess && !hasErrors && !error;
  const hasStoredAddress = Boolean(profileQuery.data.residenceAddress);

  function listUnconfirmedAddresses(changes) {
    const confirmedKeys = [...Object.values(storedValues), ...confirmedAddresses].map(getPostcodeKey);
    return Object.values(changes).filter(
      (address) => address && !hasUsualPostcode(address) && !confirmedKeys.includes(getPostcodeKey(address)),
    );
  }

  function confirmPostcodes() {
    setConfirmedAddresses([...confirmedAddresses, ...listUnconfirmedAddresses(unconfirmedChanges)]);
    setUnconfirmedChanges({});
    saveChanges(unconfirmedChanges);
  }

  // Only edited addresses are sent, because another phone may have changed the other one.
  function submitForm() {
    const editedEntries = listEditedAddresses(form.getValues(), storedValues);
    editedEntries.forEach(([name, address]) => form.setValue(name, applyLeadingRegion(address), { shouldDirty: true }));
    return form.handleSubmit((addresses) => {
      const changes = Object.fromEntries(editedEntries.map(([name]) => [name, addresses[name] ?? null]));
      Keyboard.dismiss();
      if (listUnconfirmedAddresses(changes).length > 0) {
        setUnconfirmedChanges(changes);
      } else {
        saveChanges(changes);
      }
    })();
  }

  return (
    <>
      <ScrollContent>
        <CachedDataBanner query={profileQuery} />
        <Banner title={t('addresses.legalNotice.title')} message={t('addresses.legalNotice.message')} />
        <SectionHeader title={t('addresses.residenceAddress')} />
        <AddressFields form={form} name="residenceAddress" />
        <WorkAddressSection form={form} />
      </ScrollContent>
      <Footer>
        <ErrorBanner error={error} />
        {hasErrors && <FieldError message={t('addresses.errors.summary')} />}
        {hasDraftNote && (
          <Text variant="small" color="muted" className="text-center">
            {t('addresses.draftRestored')}
          </Text>
        )}
        <Button
          label={t(getSubmitLabelKey({ isOnline, isDirty, hasStoredAddress }))}
          isDisabled={!isOnline || !isDirty}
          isLoading={isPending}
          onPress={submitForm}
        />
      </Footer>
      <PostcodeSheet
        addresses={listUnconfirmedAddresses(unconfirmedChanges)}
        onConfirm={confirmPostcodes}
        onClose={() => setUnconfirmedChanges({})}
      />
      <LeaveGuard
        isEnabled={hasUnsentEdits}
        title={t('addresses.discard.title')}
        message={t(isPending ? 'addresses.discard.laterEditsMessage' : 'addresses.discard.message')}
        confirmLabel={t('addresses.discard.confirm')}
        cancelLabel={t('addresses.discard.cancel')}
        isDestructive
        onLeave={clearAddressDraft}
      />
    </>
  );
}
