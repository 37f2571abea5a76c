import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../locales/useLocale';
import { describeNotice, isKnownNotice } from './describeNotice';
import { openNotice } from './openNotice';

/**
 * Each row leads to the screen that resolves the notice. It renders nothing without notices.
 *
 * @param {{ notices: import('./describeNotice').Notice[] }} props
 */
export function NoticeList({ notices }) {
  const localizer = useLocale();
  const knownNotices = notices.filter(isKnownNotice);
  if (knownNotices.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {knownNotices.map((notice) => (
        <ListRow
          key={notice.id}
          {...describeNotice(notice, localizer)}
          tone={notice.severity}
          onPress={() => openNotice(notice)}
        />
      ))}
    </ListCard>
  );
}
