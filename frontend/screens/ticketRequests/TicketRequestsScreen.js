import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useTicketRequests } from '../../hooks/useTicketRequests';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { joinDetails, joinLabels, spellOut } from '../../utils/formatters';
import { getRequestStatus } from '../shared/ticketRequests/describeRequest';

export function TicketRequestsScreen() {
  const { t } = useLocale();
  const query = useTicketRequests();
  return (
    <Screen>
      <QueryList
        query={query}
        errorTitle={t('requests.list.loadError')}
        renderItem={({ item }) => <RequestCard request={item} />}
        empty={
          <StatusMessage
            icon={SCREEN_ICONS.TicketRequests}
            title={t('requests.list.emptyTitle')}
            message={t('requests.list.emptyMessage')}
          >
            <Button label={t('requests.list.viewTickets')} onPress={() => openScreen('Tickets')} />
          </StatusMessage>
        }
      />
    </Screen>
  );
}

function RequestCard({ request }) {
  const { t, formatDate, localizeField } = useLocale();
  const offence = localizeField(request, 'offence');
  const status = getRequestStatus(request, t);
  const date = formatDate(request.createdAt);
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(status.label, offence, date, t('requests.caseNo', { caseNo: spellOut(request.caseNo) }))}
      onPress={() => openScreen('TicketRequest', { requestId: request.id })}
      className="active:opacity-70"
    >
      <Card>
        <Text weight="bold">{offence}</Text>
        <Text variant="small" color="muted">
          {joinDetails(date, t('requests.caseNo', { caseNo: request.caseNo }))}
        </Text>
        <View className="mt-2 flex-row flex-wrap items-center justify-between gap-2">
          {Boolean(request.plate) && <Plate plate={request.plate} />}
          <Pill {...status} />
        </View>
      </Card>
    </Pressable>
  );
}
