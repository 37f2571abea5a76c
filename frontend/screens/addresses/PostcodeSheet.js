import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLocale } from '../../locales/useLocale';
import { findRegion } from '../../utils/regions';

/** Asks about `addresses` whose postcode is another district's. It is hidden while there are none. */
export function PostcodeSheet({ addresses, onConfirm, onClose }) {
  const { t, localizeField } = useLocale();
  const findings = addresses.map((address) => {
    const region = findRegion(address);
    return t('addresses.unusualPostcode.finding', {
      postcode: address.postcode,
      district: localizeField(region, 'district'),
      usualPostcode: region.postcode,
    });
  });

  return (
    <ConfirmSheet
      isVisible={addresses.length > 0}
      title={t('addresses.unusualPostcode.title')}
      message={[...findings, t('addresses.unusualPostcode.advice')].join('\n')}
      confirmLabel={t('addresses.unusualPostcode.confirm')}
      cancelLabel={t('addresses.discard.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
