import { ListRow } from '../../../components/ListRow';
import { useOffices } from '../../../hooks/useOffices';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';

/** Opens the office that handles a ticket, or the list of offices if the ticket names none. */
export function OfficeRow({ officeId }) {
  const { t, localizeField } = useLocale();
  const office = useOffices().data?.items.find(({ id }) => id === officeId);

  if (!officeId) {
    return (
      <ListRow
        icon="location-outline"
        title={t('tickets.office.find')}
        subtitle={t('tickets.office.findHint')}
        onPress={() => openScreen('Offices')}
      />
    );
  }
  return (
    <ListRow
      icon="business-outline"
      title={office ? localizeField(office, 'name') : t('tickets.office.label')}
      subtitle={t('tickets.office.hint')}
      onPress={() => openScreen('OfficeDetail', { officeId })}
    />
  );
}
