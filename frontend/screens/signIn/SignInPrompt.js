import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useRememberedDevice } from '../../stores/rememberedDeviceStore';
import { TabHeader } from '../shared/header/TabHeader';

/** What a protected screen shows without the session that it needs. `mode` is 'member' for a members' screen. */
export function SignInPrompt({ mode, tabTitleKey }) {
  const { t } = useLocale();
  const defaultTextKey = useRememberedDevice() ? 'signIn.unlockPrompt' : 'signIn.prompt';
  const textKey = mode === 'member' ? 'signIn.memberPrompt' : defaultTextKey;
  return (
    <Screen>
      {tabTitleKey && <TabHeader title={t(tabTitleKey)} />}
      <ScrollContent>
        <StatusMessage
          icon="lock-closed-outline"
          tone="accent"
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
        >
          <Button label={t(`${textKey}.action`)} className="min-w-40" onPress={() => openScreen('SignIn', { mode })} />
        </StatusMessage>
      </ScrollContent>
    </Screen>
  );
}
