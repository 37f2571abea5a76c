import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Plate } from '../../components/Plate';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { spellOut } from '../../utils/formatters';

export function BookingDetails({ referenceNo, type, slotStart, office, plate, replacedSlotStart }) {
  const { t, localizeField, formatWeekdayDateTime } = useLocale();
  const officeName = localizeField(office, 'name');
  return (
    <Card className="gap-3.5">
      {Boolean(referenceNo) && <ReferenceRow referenceNo={referenceNo} />}
      <DetailRow label={t('appointments.fields.type')} value={t(`appointments.types.${type}.title`)} />
      <DetailRow label={t('appointments.fields.time')} value={formatWeekdayDateTime(slotStart)} />
      <DetailRow label={t('appointments.fields.office')} spokenValue={officeName}>
        <Text variant="small" weight="bold" className="flex-1 text-right">
          {officeName}
        </Text>
      </DetailRow>
      {Boolean(plate) && (
        <DetailRow label={t('common.plate')} spokenValue={spellOut(plate)}>
          <Plate plate={plate} />
        </DetailRow>
      )}
      {Boolean(replacedSlotStart) && (
        <DetailRow label={t('appointments.fields.replaces')} value={formatWeekdayDateTime(replacedSlotStart)} />
      )}
    </Card>
  );
}

export function ReferenceRow({ referenceNo }) {
  const { t } = useLocale();
  return (
    <DetailRow label={t('appointments.fields.referenceNo')} spokenValue={spellOut(referenceNo)}>
      <Text variant="title" isTabular selectable>
        {referenceNo}
      </Text>
    </DetailRow>
  );
}
