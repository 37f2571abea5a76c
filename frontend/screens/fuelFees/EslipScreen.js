import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footer } from '../../components/Footer';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { ResultScreen } from '../../components/ResultScreen';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useUnpaidBills } from '../../hooks/useBills';
import { useCreateEslip } from '../../hooks/useEslip';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { setEslipDraft, useEslipDraftStore } from '../../stores/eslipDraftStore';
import { isPayable } from '../../utils/bills';
import { ANTI_FRAUD_NUMBER } from '../../utils/contacts';
import { eslipFormSchema } from '../../utils/eslipSchema';
import { isSameVehicle } from '../../utils/vehicles';
import { EslipPreview } from './EslipPreview';
import { NoFuelFees } from './UnpaidFuelFeeList';

const getDeliveryError = ({ failureReason }) => ({
  code: failureReason === 'recipient_rejected' ? 'mail_failed' : 'mail_unavailable',
});

/** Saves the address as it is typed, since a session timeout unmounts the form. */
function useEslipForm() {
  const form = useForm({ resolver: yupResolver(eslipFormSchema), defaultValues: useEslipDraftStore.getState() });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setEslipDraft(values.email) }),
    [subscribe],
  );
  return form;
}

/** Emails the slip for the vehicle in the route parameters `kind` and `plate`. */
export function EslipScreen({ navigation, route }) {
  const { kind, plate } = route.params;
  const { t, locale } = useLocale();
  const isOnline = useIsOnline();
  const query = useUnpaidBills('fuel_fee');
  const form = useEslipForm();
  const createEslip = useCreateEslip();
  const fuelFees = query.data?.items.filter((fee) => isSameVehicle(fee, route.params) && isPayable(fee)) ?? [];
  const error = createEslip.data?.status === 'failed' ? getDeliveryError(createEslip.data) : createEslip.error;

  const submitForm = form.handleSubmit(({ email }) => {
    if (!createEslip.isPending) {
      Keyboard.dismiss();
      createEslip.mutate({ kind, plate, email, locale });
    }
  });

  if (createEslip.data?.status === 'sent') {
    return <SentEslip email={createEslip.data.email} onEdit={createEslip.reset} onDone={() => navigation.goBack()} />;
  }
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('fuelFees.loadError')}>
        {() =>
          fuelFees.length === 0 ? (
            <NoFuelFees />
          ) : (
            <>
              <EmailField control={form.control} onSubmit={submitForm} />
              <EslipPreview fuelFees={fuelFees} />
              <ScamWarning />
            </>
          )
        }
      </QueryScrollView>
      {fuelFees.length > 0 && (
        <Footer>
          <ErrorBanner error={error} />
          <Button
            label={isOnline ? t(error ? 'common.retry' : 'fuelFees.eslip.send') : t('fuelFees.eslip.connectToSend')}
            isDisabled={!isOnline}
            isLoading={createEslip.isPending}
            onPress={submitForm}
          />
        </Footer>
      )}
    </Screen>
  );
}

function EmailField({ control, onSubmit }) {
  const { t } = useLocale();
  return (
    <TextField
      control={control}
      name="email"
      label={t('fuelFees.eslip.email')}
      placeholder="name@example.com"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      onSubmitEditing={onSubmit}
    />
  );
}

function ScamWarning() {
  const { t } = useLocale();
  return <Banner icon="shield-checkmark" message={t('fuelFees.eslip.scamWarning', { hotline: ANTI_FRAUD_NUMBER })} />;
}

function SentEslip({ email, onEdit, onDone }) {
  const { t } = useLocale();
  return (
    <ResultScreen
      icon="mail-outline"
      tone="success"
      title={t('fuelFees.eslip.sent.title')}
      message={t('fuelFees.eslip.sent.message', { email })}
      actions={
        <>
          <Button label={t('fuelFees.eslip.sent.changeEmail')} variant="secondary" onPress={onEdit} />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <ScamWarning />
    </ResultScreen>
  );
}
