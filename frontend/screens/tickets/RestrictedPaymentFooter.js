import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';

/** Replaces the pay button for a foreign national or a company. */
export function RestrictedPaymentFooter() {
  const { t } = useLocale();
  return (
    <Footer>
      <Button
        label={t('tickets.howToPay')}
        variant="secondary"
        icon="card-outline"
        onPress={() => openScreen('RestrictionNotice', { topic: 'payment' })}
      />
    </Footer>
  );
}
