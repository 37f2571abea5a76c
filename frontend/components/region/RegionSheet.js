import { useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../locales/useLocale';
import { CITIES, findCity } from '../../utils/regions';
import { BottomSheet } from '../BottomSheet';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

const OPTION_WIDTH_CLASSES = { zh: { normal: 'w-1/3', large: 'w-1/2' }, en: { normal: 'w-1/2', large: 'w-full' } };
const LARGE_FONT_SCALE = 1.5;

/**
 * Asks for a city and then a district, and closes after the district.
 *
 * @param {object} props
 * @param {import('../../utils/regions').Region} [props.value]
 * @param {string} [props.initialCity] Opens on this city's districts.
 * @param {import('react').ReactNode} [props.header] Shows above the cities.
 * @param {(region: import('../../utils/regions').Region) => void} props.onSelect
 */
export function RegionSheet({ isVisible, initialCity, onSelect, onClose, ...stepProps }) {
  const { t } = useLocale();
  const [cityName, setCityName] = useState(initialCity);
  const [wasVisible, setWasVisible] = useState(isVisible);
  const city = findCity(cityName);

  // The step is reset on opening, not on closing, when the sheet is still fading out.
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    setCityName(isVisible ? initialCity : cityName);
  }

  function selectRegion(region) {
    onClose();
    onSelect(region);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('location.chooseRegion')}
      onClose={onClose}
      onBack={city && (() => setCityName(null))}
    >
      <RegionSteps {...stepProps} city={city} onChangeCity={setCityName} onSelect={selectRegion} />
    </BottomSheet>
  );
}

function RegionSteps({ value, city, header, hasPostcodes = false, onChangeCity, onSelect }) {
  const { t, localizeField } = useLocale();

  if (!city) {
    return (
      <ScrollView key="cities">
        {header}
        <SectionHeader title={t('location.city')} />
        <OptionGrid>
          {CITIES.map((option) => (
            <GridOption
              key={option.city}
              label={localizeField(option, 'city')}
              isSelected={option.city === value?.city}
              onPress={() => onChangeCity(option.city)}
            />
          ))}
        </OptionGrid>
      </ScrollView>
    );
  }
  return (
    <ScrollView key="districts">
      <SectionHeader
        title={localizeField(city, 'city')}
        actionLabel={t('location.changeCity')}
        onAction={() => onChangeCity(null)}
      />
      <OptionGrid>
        {city.regions.map((region) => (
          <GridOption
            key={region.district}
            label={localizeField(region, 'district')}
            caption={hasPostcodes ? region.postcode : undefined}
            isSelected={region === value}
            onPress={() => onSelect(region)}
          />
        ))}
      </OptionGrid>
    </ScrollView>
  );
}

function OptionGrid({ children }) {
  return (
    <View role="radiogroup" className="-mx-1 mt-1 flex-row flex-wrap">
      {children}
    </View>
  );
}

function GridOption({ label, caption, isSelected, onPress }) {
  const { locale } = useLocale();
  const textSize = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 'large' : 'normal';
  return (
    <View className={`p-1 ${OPTION_WIDTH_CLASSES[locale][textSize]}`}>
      <Pressable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={caption}
        onPress={onPress}
        className={`min-h-12 grow items-center justify-center rounded-xl px-2 py-1 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surfaceSubtle'}`}
      >
        <Text variant="small" weight="bold" color={isSelected ? 'onPrimary' : 'primary'} className="text-center">
          {label}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color={isSelected ? 'onPrimary' : 'muted'} isTabular>
            {caption}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
