import { View } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { spellOut } from '../../utils/formatters';
import { describeInstalments } from './describeInstalments';

/** What the member wrote, before or after it is sent. `thumbnails` is an array of elements. */
export function RequestContent({ request: { type, reason, driver, instalmentCount, amount, statement }, thumbnails }) {
  const { t } = useLocale();
  const driverId = driver?.nationalId ?? driver?.maskedNationalId;
  return (
    <View className="gap-3.5">
      {driver && (
        <>
          <DetailRow label={t('requests.fields.driverName')} value={driver.name} />
          <DetailRow label={t('requests.fields.driverId')} value={driverId} spokenValue={spellOut(driverId)} />
        </>
      )}
      {Boolean(instalmentCount) && (
        <DetailRow
          label={t('requests.instalments.count', { monthCount: instalmentCount })}
          value={describeInstalments(amount, instalmentCount, t)}
        />
      )}
      {Boolean(reason) && (
        <DetailRow
          label={t('requests.fields.reason')}
          value={t([`requests.reasons.${reason}`, 'requests.reasons.other'])}
        />
      )}
      <View className="gap-1">
        <Text variant="small" color="muted">
          {t(`requests.types.${type}.statement`)}
        </Text>
        <Text selectable>{statement}</Text>
      </View>
      {thumbnails.length > 0 && <View className="flex-row flex-wrap gap-2.5">{thumbnails}</View>}
    </View>
  );
}
