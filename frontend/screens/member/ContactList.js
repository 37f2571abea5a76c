import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { ANTI_FRAUD_NUMBER, buildPhoneUrl, HOTLINE_NUMBER, WEBSITE_URL } from '../../utils/contacts';

const CONTACTS = [
  { name: 'hotline', icon: 'call-outline', address: HOTLINE_NUMBER, url: buildPhoneUrl(HOTLINE_NUMBER) },
  { name: 'antiFraud', icon: 'shield-outline', address: ANTI_FRAUD_NUMBER, url: buildPhoneUrl(ANTI_FRAUD_NUMBER) },
  { name: 'website', icon: 'globe-outline', address: WEBSITE_URL.replace('https://', ''), url: WEBSITE_URL },
];

export function ContactList() {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('member.contacts.title')} />
      <ListCard>
        {CONTACTS.map(({ name, icon, address, url }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`member.contacts.${name}`)}
            subtitle={address}
            onPress={() => openExternalUrl(url)}
          />
        ))}
      </ListCard>
    </>
  );
}
