import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { useSummary } from '../../hooks/useSummary';
import { useLocale } from '../../locales/useLocale';
import { NoticeList } from '../shared/notices/NoticeList';

export function NoticesScreen() {
  const { t } = useLocale();
  return (
    <Screen>
      <QueryScrollView query={useSummary()} errorTitle={t('member.loadError')} skeleton={<SkeletonCards count={3} />}>
        {({ notices }) =>
          notices.length > 0 ? (
            <NoticeList notices={notices} />
          ) : (
            <StatusMessage
              icon="checkmark"
              tone="success"
              title={t('member.notices.empty')}
              message={t('member.notices.emptyDetail')}
            />
          )
        }
      </QueryScrollView>
    </Screen>
  );
}
