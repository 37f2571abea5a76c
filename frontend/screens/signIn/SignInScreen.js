import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { TextButton } from '../../components/TextButton';
import { useSignIn } from '../../hooks/useAuthentication';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { acknowledgeExpiry, useSessionStore } from '../../stores/sessionStore';
import { isCompanyNumber } from '../../utils/nationalId';
import { buildGuestCredentials, GuestFields, useGuestForm } from './GuestFields';
import { LockCountdown } from './LockCountdown';
import { buildMemberCredentials, MemberFields, useMemberForm } from './MemberFields';
import { SignInHeader } from './SignInHeader';

export function SignInScreen({ navigation, route }) {
  const { t } = useLocale();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const previousMode = useSessionStore((state) => state.cacheOwner?.mode);
  const [mode, setMode] = useState((route.params?.mode ?? previousMode) === 'member' ? 'member' : 'id_birthday');
  const guestForm = useGuestForm();
  const memberForm = useMemberForm();
  const signIn = useSignIn();
  const isMemberMode = mode === 'member';

  useEffect(() => navigation.addListener('beforeRemove', acknowledgeExpiry), [navigation]);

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
    signIn.mutate(credentials, { onSuccess: () => navigation.goBack() });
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

  return (
    <Screen className="bg-surface">
      <ScrollContent>
        <SignInHeader onClose={() => navigation.goBack()} />
        {hasExpired && <Banner icon="time" message={t('signIn.sessionExpired')} />}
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
      </ScrollContent>
      <Footer>
        {signIn.error?.code === 'locked' ? (
          <LockCountdown durationSeconds={signIn.error.retryAfterSeconds} onEnd={clearError} />
        ) : (
          <>
            <ErrorBanner error={signIn.error} />
            <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
          </>
        )}
        <TextButton
          label={t('signIn.restriction.title')}
          className="-mb-2"
          onPress={() => openScreen('RestrictionNotice')}
        />
      </Footer>
    </Screen>
  );
}
