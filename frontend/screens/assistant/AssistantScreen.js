import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useAssistant } from '../../hooks/useAssistant';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { clearChat, useVisibleTurns } from '../../stores/chatStore';
import { useIsOnline } from '../../stores/connectivity';
import { ChatComposer } from './ChatComposer';
import { ChatList } from './ChatList';
import { ChatWelcome } from './ChatWelcome';

export function AssistantScreen({ navigation }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { turns, hasHiddenTurns } = useVisibleTurns();
  const { sendQuestion, isSending, error } = useAssistant();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasTurns = turns.length > 0;

  useEffect(() => {
    const renderClearButton = () => (
      <TextButton label={t('assistant.clear.label')} onPress={() => setIsConfirmingClear(true)} className="px-3" />
    );
    navigation.setOptions({ headerRight: hasTurns ? renderClearButton : undefined });
  }, [navigation, hasTurns, t]);

  function confirmClear() {
    clearChat();
    setIsConfirmingClear(false);
  }

  const hiddenHistoryBanner = hasHiddenTurns ? (
    <Banner tone="neutral" icon="lock-closed-outline" message={t('assistant.hiddenHistory')}>
      <TextButton label={t('signIn.submit')} onPress={() => openScreen('SignIn')} />
    </Banner>
  ) : null;

  return (
    <Screen>
      {hasTurns ? (
        <ChatList
          turns={turns}
          banner={hiddenHistoryBanner}
          isSending={isSending}
          error={error}
          onSend={sendQuestion}
        />
      ) : (
        <ChatWelcome banner={hiddenHistoryBanner} onSend={sendQuestion} />
      )}
      <Footer>
        {!isOnline && <Banner tone="neutral" icon="cloud-offline-outline" message={t('assistant.offline')} />}
        <ChatComposer isDisabled={isSending || !isOnline} onSend={sendQuestion} />
      </Footer>
      <ConfirmSheet
        isVisible={isConfirmingClear}
        title={t('assistant.clear.question')}
        message={t('assistant.clear.message')}
        confirmLabel={t('assistant.clear.confirm')}
        isDestructive
        onConfirm={confirmClear}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
