import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLocale } from '../../locales/useLocale';

/** While mounted, asks before the screen closes: by its button, Android back, the iOS back gesture or a link. */
export function LeaveGuard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));

  function leaveScreen() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('mockTest.leave.title')}
      message={t('mockTest.active.hint')}
      confirmLabel={t('mockTest.leave.confirm')}
      cancelLabel={t('mockTest.attempt.keepAnswering')}
      onConfirm={leaveScreen}
      onClose={() => setPendingAction(null)}
    />
  );
}
