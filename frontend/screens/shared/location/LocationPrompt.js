import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RegionPicker } from '../../../components/region/RegionPicker';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../locales/useLocale';

/**
 * Gives the reason before the system's permission prompt. Once that has failed, it says why and offers the region picker.
 *
 * @param {{ origin: import('../../../hooks/useOrigin').Origin }} props
 */
export function LocationPrompt({ origin: { locationStatus, selectRegion, selectDevicePosition } }) {
  const { t } = useLocale();
  const getText = (name) => t(`location.states.${locationStatus}.${name}`);
  return (
    <Card className="gap-1 pt-1">
      <ListRow icon="location-outline" tone="info" title={getText('title')} subtitle={getText('message')} />
      {locationStatus === 'undecided' ? (
        <Button variant="secondary" icon="navigate-outline" label={getText('action')} onPress={selectDevicePosition} />
      ) : (
        <>
          <RegionPicker onChange={selectRegion} />
          <TextButton label={getText('action')} onPress={selectDevicePosition} className="-mb-3" />
        </>
      )}
    </Card>
  );
}
