import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ResultScreen } from '../../components/ResultScreen';
import { useLocale } from '../../locales/useLocale';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { WEBSITE_URL } from '../../utils/contacts';

const AUDIENCE_ICONS = { resident: 'id-card-outline', company: 'business-outline', anyone: 'apps-outline' };

export function RestrictionNoticeScreen() {
  const { t } = useLocale();
  return (
    <ResultScreen
      icon="globe-outline"
      tone="info"
      title={t('signIn.restriction.heading')}
      message={t('signIn.restriction.message')}
      actions={
        <Button
          label={t('signIn.restriction.openWebsite')}
          icon="open-outline"
          onPress={() => openExternalUrl(WEBSITE_URL)}
        />
      }
    >
      <ListCard>
        {Object.entries(AUDIENCE_ICONS).map(([audience, icon]) => (
          <ListRow
            key={audience}
            icon={icon}
            title={t(`signIn.restriction.${audience}.title`)}
            subtitle={t(`signIn.restriction.${audience}.message`)}
          />
        ))}
      </ListCard>
    </ResultScreen>
  );
}
