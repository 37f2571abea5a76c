import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useLocale } from '../../locales/useLocale';
import { chooseLocale } from '../../stores/settingsStore';

export function LanguageSettings() {
  const { t, locale: currentLocale } = useLocale();
  return (
    <>
      <SectionHeader title={t('settings.language')} />
      <ListCard>
        {Object.entries(LANGUAGE_NAMES).map(([locale, name]) => (
          <OptionRow
            key={locale}
            title={name}
            isSelected={locale === currentLocale}
            onPress={() => chooseLocale(locale)}
          />
        ))}
      </ListCard>
    </>
  );
}
