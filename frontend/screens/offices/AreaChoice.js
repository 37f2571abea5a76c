import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';

/** Names the searched district that distances are measured from. Several cities can have a district of one name. */
export function AreaChoice({ areas, selectedArea, onSelect }) {
  const { t, localizeField } = useLocale();
  const names = { city: localizeField(selectedArea, 'city'), district: localizeField(selectedArea, 'district') };
  return (
    <>
      <Text role="heading" variant="small" weight="bold" className="py-3">
        {t('offices.nearArea', names)}
      </Text>
      {areas.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4 mb-2"
          contentContainerClassName="gap-2 px-4"
        >
          {areas.map((area) => (
            <Chip
              key={area.city + area.district}
              label={localizeField(area, 'city')}
              isSelected={area === selectedArea}
              onPress={() => onSelect(area)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}
