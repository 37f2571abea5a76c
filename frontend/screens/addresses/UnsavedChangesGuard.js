import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLocale } from '../../locales/useLocale';

/** Asks before the back button, the back gesture or a link closes the screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));

  function discardChanges() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('addresses.discard.title')}
      message={t('addresses.discard.message')}
      confirmLabel={t('addresses.discard.confirm')}
      cancelLabel={t('addresses.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
