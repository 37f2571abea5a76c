import { useEffect, useState } from 'react';
import { useScreenLockMethod } from '../../hooks/useScreenLock';
import { resetToHome } from '../../navigation/navigationRef';
import { acknowledgeDeviceEnd, claimRememberOffer, useRememberedDevice } from '../../stores/rememberedDeviceStore';
import { acknowledgeExpiry, useSessionStore } from '../../stores/sessionStore';
import { CredentialForm } from './CredentialForm';
import { RememberOffer } from './RememberOffer';
import { UnlockView } from './UnlockView';

/** Its params are `mode`, which is 'member' where only a member may continue, and `shouldPrompt`: see UnlockView. */
export function SignInScreen({ navigation, route }) {
  const { mode: requiredMode, shouldPrompt } = route.params ?? {};
  const rememberedPerson = useRememberedDevice()?.person;
  const screenLockMethod = useScreenLockMethod();
  const [{ session: previousSession, cacheOwner: previousOwner }] = useState(useSessionStore.getState);
  const canUnlock = !previousSession && (requiredMode !== 'member' || rememberedPerson?.mode === 'member');
  const [step, setStep] = useState(canUnlock ? 'unlock' : 'form');
  const closeScreen = () => navigation.goBack();

  useEffect(() => navigation.addListener('beforeRemove', acknowledgeExpiry), [navigation]);
  useEffect(() => navigation.addListener('beforeRemove', acknowledgeDeviceEnd), [navigation]);

  function continueAfterSignIn(session) {
    if (previousOwner && previousOwner.userRef !== session.userRef) {
      resetToHome(route);
    }
    if (screenLockMethod && screenLockMethod !== 'none' && claimRememberOffer()) {
      setStep('offer');
    } else {
      closeScreen();
    }
  }

  if (step === 'offer') {
    return <RememberOffer onClose={closeScreen} />;
  }
  if (step === 'unlock' && rememberedPerson) {
    return (
      <UnlockView
        person={rememberedPerson}
        shouldPrompt={shouldPrompt}
        onSwitchPerson={() => setStep('form')}
        onClose={closeScreen}
      />
    );
  }
  return (
    <CredentialForm
      initialMode={requiredMode ?? previousOwner?.mode}
      onSignIn={continueAfterSignIn}
      onClose={closeScreen}
    />
  );
}
