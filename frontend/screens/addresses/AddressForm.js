import { yupResolver } from '@hookform/resolvers/yup';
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
import { useSaveAddresses } from '../../hooks/useProfile';
import { useLocale } from '../../locales/useLocale';
import { clearAddressDraft } from '../../stores/addressDraftStore';
import { useIsOnline } from '../../stores/connectivity';
import { showToast } from '../../stores/toastStore';
import { addressFormSchema, BLANK_ADDRESS } from '../../utils/addressSchema';
import { AddressFields } from './AddressFields';
import { useAddressDraft } from './useAddressDraft';
import { WorkAddressSection } from './WorkAddressSection';

const getFormValues = ({ residenceAddress = BLANK_ADDRESS, workAddress = BLANK_ADDRESS }) => ({
  residenceAddress,
  workAddress,
});

function getSubmitLabelKey({ isOnline, isDirty }) {
  if (!isOnline) {
    return 'addresses.offline';
  }
  return isDirty ? 'addresses.save' : 'addresses.unchanged';
}

export function AddressForm({ profileQuery }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { mutate: saveAddresses, isPending, isSuccess, error } = useSaveAddresses();
  const form = useForm({
    resolver: yupResolver(addressFormSchema),
    values: getFormValues(profileQuery.data),
    // A refetch of the profile must not overwrite what the user has typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, errors } = form.formState;
  const isDraftRestored = useAddressDraft(form);

  function handleSaved(profile) {
    form.reset(getFormValues(profile), { keepDirtyValues: false });
    showToast(t('addresses.saved'));
  }

  const submitForm = form.handleSubmit((addresses) => {
    Keyboard.dismiss();
    saveAddresses(addresses, { onSuccess: handleSaved });
  });

  return (
    <>
      <ScrollContent>
        <CachedDataBanner query={profileQuery} />
        {isDraftRestored && isDirty && !isSuccess && <Banner tone="warning" message={t('addresses.draftRestored')} />}
        <Banner title={t('addresses.legalNotice.title')} message={t('addresses.legalNotice.message')} />
        <SectionHeader title={t('addresses.residenceAddress')} />
        <AddressFields form={form} name="residenceAddress" />
        <WorkAddressSection form={form} />
      </ScrollContent>
      <Footer>
        <ErrorBanner error={error} />
        {Object.keys(errors).length > 0 && <FieldError message={t('addresses.errors.summary')} />}
        <Button
          label={t(getSubmitLabelKey({ isOnline, isDirty }))}
          isDisabled={!isOnline || !isDirty}
          isLoading={isPending}
          onPress={submitForm}
        />
      </Footer>
      <LeaveGuard
        isEnabled={isDirty}
        title={t('addresses.discard.title')}
        message={t('addresses.discard.message')}
        confirmLabel={t('addresses.discard.confirm')}
        cancelLabel={t('addresses.discard.cancel')}
        isDestructive
        onLeave={clearAddressDraft}
      />
    </>
  );
}
