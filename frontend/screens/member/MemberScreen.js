import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';
import { SignInCard } from '../signIn/SignInCard';
import { TabHeader } from '../TabHeader';
import { ContactList } from './ContactList';
import { IdentityCard } from './IdentityCard';

export function MemberScreen() {
  const { t } = useLocale();
  const session = useSession();
  return (
    <Screen>
      <TabHeader title={t('member.title')}>
        <IconButton icon="settings-outline" label={t('settings.title')} onPress={() => openScreen('Settings')} />
      </TabHeader>
      <ScrollContent>
        {session ? <IdentityCard session={session} /> : <SignInCard />}
        {session?.mode !== 'member' && (
          <ListCard>
            <ListRow
              icon="person-outline"
              tone="accent"
              title={t('signIn.memberPrompt.action')}
              subtitle={t('member.benefits')}
              onPress={() => openScreen('SignIn', { mode: 'member' })}
            />
          </ListCard>
        )}
        <ContactList />
      </ScrollContent>
    </Screen>
  );
}
