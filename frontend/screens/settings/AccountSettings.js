import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useSignOut } from '../../hooks/useAuthentication';
import { useClearLocalData } from '../../hooks/useClearLocalData';
import { useLocale } from '../../locales/useLocale';
import { resetToHome } from '../../navigation/navigationRef';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

export function AccountSettings() {
  const { t } = useLocale();
  // After an idle timeout the person's data is still on the phone, so they can still sign out.
  const hasPersonalData = useSessionStore((state) => state.cacheOwner !== null);
  const signOut = useSignOut();
  const clearLocalData = useClearLocalData();

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <ListCard>
        {hasPersonalData && <ConfirmedActionRow icon="log-out-outline" textKey="settings.signOut" action={signOut} />}
        <ConfirmedActionRow icon="trash-outline" textKey="settings.clearData" action={clearLocalData} isDestructive />
      </ListCard>
    </>
  );
}

function ConfirmedActionRow({ icon, textKey, action, isDestructive = false }) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({ mutationFn: () => action(), onSuccess: finishAction });

  function finishAction() {
    setIsConfirming(false);
    showToast(t(`${textKey}.done`));
    resetToHome();
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={isDestructive ? 'danger' : 'plain'}
        title={t(`${textKey}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${textKey}.question`)}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        isDestructive={isDestructive}
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
