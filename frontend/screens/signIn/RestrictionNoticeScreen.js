import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ResultScreen } from '../../components/ResultScreen';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { useSession } from '../../stores/sessionStore';
import { WEBSITE_URL } from '../../utils/contacts';

const OFFICE_ROW = { name: 'office', icon: SCREEN_ICONS.Offices, onPress: () => openScreen('Offices') };

const ROWS_BY_TOPIC = {
  signIn: [
    { name: 'resident', icon: 'id-card-outline' },
    { name: 'company', icon: 'business-outline' },
    { name: 'anyone', icon: 'apps-outline' },
  ],
  services: [OFFICE_ROW, { name: 'tickets', icon: SCREEN_ICONS.Tickets, onPress: () => openScreen('Tickets') }],
  payment: [{ name: 'website', icon: 'globe-outline' }, { name: 'store', icon: 'storefront-outline' }, OFFICE_ROW],
};

/** The route parameter `topic: 'payment'` lists the ways to pay. */
export function RestrictionNoticeScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { params } = useRoute();
  const session = useSession();
  const topic = params?.topic === 'payment' ? 'payment' : getDefaultTopic(session);

  useLayoutEffect(() => {
    if (topic === 'payment') {
      navigation.setOptions({ title: t('tickets.howToPay') });
    }
  }, [navigation, t, topic]);

  return (
    <ResultScreen
      icon={topic === 'payment' ? SCREEN_ICONS.Checkout : SCREEN_ICONS.RestrictionNotice}
      tone="info"
      title={t('signIn.restriction.heading', { context: topic })}
      message={t('signIn.restriction.message', { context: topic })}
      actions={
        <Button
          label={t('signIn.restriction.openWebsite')}
          icon="open-outline"
          onPress={() => openExternalUrl(WEBSITE_URL)}
        />
      }
    >
      <ListCard>
        {ROWS_BY_TOPIC[topic].map(({ name, ...rowProps }) => (
          <ListRow
            key={name}
            {...rowProps}
            title={t(`signIn.restriction.${name}.title`)}
            subtitle={t(`signIn.restriction.${name}.message`)}
          />
        ))}
      </ListCard>
    </ResultScreen>
  );
}

function getDefaultTopic(session) {
  return session?.isForeignOrEntity ? 'services' : 'signIn';
}
