import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';

const TILE_SCREENS = [
  'Points',
  'FuelFees',
  'Mileage',
  'InspectionBooking',
  'Appointments',
  'LearnerPermit',
  'MockTest',
  'Coaches',
  'Addresses',
  'Assistant',
];

// The width of the longest word of a label at the normal text size.
const MIN_TILE_WIDTHS = { zh: 52, en: 66 };
const MAX_COLUMN_COUNT = 5;
const HORIZONTAL_INSETS = 50;

export function FunctionGrid() {
  const { t, locale } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - HORIZONTAL_INSETS) / (MIN_TILE_WIDTHS[locale] * Math.min(fontScale, 2)));
  const columnCount = Math.min(fittingCount, MAX_COLUMN_COUNT);

  return (
    <View className="flex-row flex-wrap rounded-2xl border border-border bg-surface p-2">
      {TILE_SCREENS.map((screenName) => (
        <Pressable
          key={screenName}
          role="button"
          aria-label={t(`home.tiles.${screenName}`)}
          onPress={() => openScreen(screenName)}
          className="items-center gap-1.5 py-2 active:opacity-70"
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
        >
          <View className="h-12 w-12 items-center justify-center rounded-2xl bg-surfaceSubtle">
            <Icon name={SCREEN_ICONS[screenName]} size={24} />
          </View>
          <Text variant="caption" className="text-center">
            {t(`home.tiles.${screenName}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
