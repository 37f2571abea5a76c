import { useState } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';
import { describeInspection } from '../vehicles/describeInspection';
import { VehicleSheet } from '../vehicles/VehicleSheet';
import { describeNotice, isKnownNotice } from './describeNotice';
import { openNotice } from './openNotice';

/**
 * Each row leads to the screen that resolves the notice. It renders nothing without notices.
 * The notices that the filter `isShown` rejects are counted in a last row, which opens the full list.
 *
 * @param {{ notices: import('./describeNotice').Notice[], isShown?: (notice: object, index: number) => boolean }} props
 */
export function NoticeList({ notices, isShown = () => true }) {
  const { t } = useLocale();
  const knownNotices = notices.filter(isKnownNotice);
  if (knownNotices.length === 0) {
    return null;
  }

  const shownNotices = knownNotices.filter(isShown);
  const hiddenCount = knownNotices.length - shownNotices.length;
  return (
    <ListCard>
      {shownNotices.map((notice) =>
        notice.vehicles?.length > 1 ? (
          <VehicleGroupRow key={notice.id} notice={notice} />
        ) : (
          <NoticeRow key={notice.id} notice={notice} onPress={() => openNotice(notice)} />
        ),
      )}
      {hiddenCount > 0 && (
        <TextButton label={t('notices.more', { hiddenCount })} onPress={() => openScreen('Notices')} />
      )}
    </ListCard>
  );
}

function NoticeRow({ notice, onPress }) {
  return <ListRow {...describeNotice(notice, useLocale())} tone={notice.severity} onPress={onPress} />;
}

function VehicleGroupRow({ notice }) {
  const localizer = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <NoticeRow notice={notice} onPress={() => setIsSheetVisible(true)} />
      <VehicleSheet
        isVisible={isSheetVisible}
        vehicles={notice.vehicles}
        getDetail={(vehicle) => describeInspection(vehicle, localizer).label}
        onSelect={(vehicleKey) => openScreen('Vehicle', vehicleKey)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
