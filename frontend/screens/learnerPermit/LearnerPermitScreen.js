import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { useLearnerPermits } from '../../hooks/useLicences';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { getPermitStatus, partitionPermits } from '../../utils/learnerPermits';
import { EarlierPermitRow, PermitDetails, PermitSkeleton } from './PermitDetails';

export function LearnerPermitScreen() {
  const { t } = useLocale();
  const query = useLearnerPermits();
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('learnerPermit.loadError')} skeleton={<PermitSkeleton />}>
        {({ items }) => (items.length > 0 ? <PermitList permits={items} /> : <NoPermit />)}
      </QueryScrollView>
    </Screen>
  );
}

function NoPermit() {
  const { t } = useLocale();
  return (
    <StatusMessage
      icon={SCREEN_ICONS.LearnerPermit}
      title={t('learnerPermit.empty.title')}
      message={t('learnerPermit.empty.message')}
    >
      <Button label={t('learnerPermit.links.Offices.title')} onPress={() => openScreen('Offices')} />
    </StatusMessage>
  );
}

function PermitList({ permits }) {
  const { t } = useLocale();
  const { currentPermits, earlierPermits } = partitionPermits(permits);
  const linkedScreens = getPermitStatus(permits[0]) === 'expired' ? ['Offices'] : ['MockTest', 'Appointments'];

  return (
    <>
      {currentPermits.map((permit) => (
        <PermitDetails key={permit.permitNo} permit={permit} />
      ))}
      <SectionHeader title={t('learnerPermit.nextSteps')} />
      <ListCard>
        {linkedScreens.map((screenName) => (
          <ListRow
            key={screenName}
            icon={SCREEN_ICONS[screenName]}
            title={t(`learnerPermit.links.${screenName}.title`)}
            subtitle={t(`learnerPermit.links.${screenName}.message`)}
            onPress={() => openScreen(screenName)}
          />
        ))}
      </ListCard>
      {earlierPermits.length > 0 && (
        <>
          <SectionHeader title={t('learnerPermit.earlier')} />
          <ListCard>
            {earlierPermits.map((permit) => (
              <EarlierPermitRow key={permit.permitNo} permit={permit} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
