import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { TextButton } from '../../components/TextButton';
import { useSignIn } from '../../hooks/useAuthentication';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useRememberedDeviceStore } from '../../stores/rememberedDeviceStore';
import { useSessionStore } from '../../stores/sessionStore';
import { isCompanyNumber } from '../../utils/nationalId';
import { buildGuestCredentials, GuestFields, useGuestForm } from './GuestFields';
import { LockCountdown } from './LockCountdown';
import { buildMemberCredentials, MemberFields, useMemberForm } from './MemberFields';
import { SignInHeader } from './SignInHeader';
import { SignInStep } from './SignInStep';

export function CredentialForm({ initialMode, onSignIn, onClose }) {
  const { t } = useLocale();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const deviceEndReason = useRememberedDeviceStore((state) => state.endReason);
  const [mode, setMode] = useState(initialMode === 'member' ? 'member' : 'id_birthday');
  const guestForm = useGuestForm();
  const memberForm = useMemberForm();
  const signIn = useSignIn();
  const isMemberMode = mode === 'member';

  // The server's refusal applies only to the values that were sent, so any edit clears it.
  const { subscribe } = isMemberMode ? memberForm : guestForm;
  const { isError, reset: clearError } = signIn;
  useEffect(
    () => (isError ? subscribe({ formState: { values: true }, callback: clearError }) : undefined),
    [isError, subscribe, clearError],
  );

  function changeMode(nextMode) {
    if (isError) {
      clearError();
    }
    setMode(nextMode);
  }

  function sendCredentials(credentials) {
    Keyboard.dismiss();
    signIn.mutate(credentials, { onSuccess: onSignIn });
  }

  function submitForm() {
    if (signIn.isPending) {
      return;
    }
    if (isMemberMode) {
      memberForm.handleSubmit((values) => sendCredentials(buildMemberCredentials(values)))();
    } else if (isCompanyNumber(guestForm.getValues('nationalId'))) {
      openScreen('RestrictionNotice');
    } else {
      guestForm.handleSubmit((values) => sendCredentials(buildGuestCredentials(values)))();
    }
  }

  const footer = (
    <>
      {signIn.error?.code === 'locked' ? (
        <LockCountdown durationSeconds={signIn.error.retryAfterSeconds} onEnd={clearError} />
      ) : (
        <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
      )}
      <TextButton
        label={t('signIn.restriction.link')}
        className="-mb-2"
        onPress={() => openScreen('RestrictionNotice')}
      />
    </>
  );

  return (
    <SignInStep error={signIn.error} footer={footer}>
      <SignInHeader onClose={onClose} />
      {deviceEndReason !== null && <Banner tone="warning" message={t(`signIn.deviceEnded.${deviceEndReason}`)} />}
      {deviceEndReason === null && hasExpired && <Banner icon="time" message={t('signIn.sessionExpired')} />}
      <SegmentedTabs
        value={mode}
        onChange={changeMode}
        options={[
          { value: 'id_birthday', label: t('signIn.guestTab') },
          { value: 'member', label: t('signIn.memberTab') },
        ]}
      />
      {isMemberMode ? (
        <MemberFields form={memberForm} onSubmit={submitForm} />
      ) : (
        <GuestFields form={guestForm} onSubmit={submitForm} />
      )}
    </SignInStep>
  );
}
