import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinDetails, joinLabels, preventLineBreaks } from '../../utils/formatters';

/** @param {{ licence: import('../../services/api-types').components['schemas']['LicencePoints'] }} props */
export function PointEntryList({ licence }) {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('points.entries', { kind: t(`common.vehicleKinds.${licence.kind}`) })} />
      <ListCard>
        {licence.entries.map((entry) => (
          <PointEntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}

/** An entry that release 1.0 cached has no `lastCountedDate`. */
function describeEffect({ isCounted, deductedPoints, expiresAt, lastCountedDate = expiresAt }, { t, formatDate }) {
  if (!isCounted) {
    return t('points.notCounted');
  }
  return deductedPoints
    ? t('points.deducted', { deductedPoints })
    : t('points.expiresOn', { date: preventLineBreaks(formatDate(lastCountedDate)) });
}

function PointEntryRow({ entry }) {
  const localizer = useLocale();
  const { t, formatDate, localizeField } = localizer;
  const { date, points, isCounted } = entry;
  const isDeduction = points < 0;
  const count = Math.abs(points);
  const title = localizeField(entry, 'reason');
  const subtitle = joinDetails(formatDate(date), describeEffect(entry, localizer));

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinLabels(title, t(isDeduction ? 'points.removed' : 'points.added', { count }), subtitle)}
      trailing={
        <Text
          variant="heading"
          color={isCounted ? 'primary' : 'muted'}
          isTabular
          className={isCounted ? 'no-underline' : 'line-through'}
        >
          {`${isDeduction ? '−' : '+'}${count}`}
        </Text>
      }
    />
  );
}
