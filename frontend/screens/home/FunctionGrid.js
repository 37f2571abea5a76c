import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useGetScreenDenial } from '../../hooks/useGetScreenDenial';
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

// A tile that only needs a sign-in has no badge.
const DENIAL_ICONS = { restricted: 'globe-outline', member_required: 'lock-closed-outline' };

// The width of the longest word of a label at the normal text size, with a gap between labels.
const MIN_TILE_WIDTHS = { zh: 58, en: 66 };
const MAX_COLUMN_COUNT = 5;
const HORIZONTAL_INSETS = 50;

export function FunctionGrid() {
  const { locale } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const getScreenDenial = useGetScreenDenial();
  const badgedDenials = [...new Set(TILE_SCREENS.map(getScreenDenial))].filter((denial) => denial in DENIAL_ICONS);
  const fittingCount = Math.floor((width - HORIZONTAL_INSETS) / (MIN_TILE_WIDTHS[locale] * Math.min(fontScale, 2)));
  const columnCount = Math.min(fittingCount, MAX_COLUMN_COUNT);

  return (
    <View className="rounded-2xl border border-border bg-surface p-2">
      <View className="flex-row flex-wrap">
        {TILE_SCREENS.map((screenName) => (
          <Tile
            key={screenName}
            screenName={screenName}
            denial={getScreenDenial(screenName)}
            width={`${Math.floor(1000 / columnCount) / 10}%`}
          />
        ))}
      </View>
      {badgedDenials.length > 0 && <BadgeLegend denials={badgedDenials} />}
    </View>
  );
}

/** A denied tile still opens its screen, which explains what to do instead. */
function Tile({ screenName, denial, width }) {
  const { t } = useLocale();
  const label = t(`home.tiles.${screenName}`);
  const hasBadge = denial in DENIAL_ICONS;
  const color = hasBadge ? 'muted' : 'primary';
  const surfaceClass = hasBadge ? 'border-border bg-surface' : 'border-transparent bg-surfaceSubtle';

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hasBadge ? t(`home.denials.${denial}`) : undefined}
      onPress={() => openScreen(screenName)}
      className="items-center gap-1.5 py-2 active:opacity-70"
      style={{ width }}
    >
      <View className={`h-12 w-12 items-center justify-center rounded-2xl border ${surfaceClass}`}>
        <Icon name={SCREEN_ICONS[screenName]} size={24} color={color} />
        {hasBadge && (
          <View className="absolute -right-1.5 -top-1.5 h-5 w-5 items-center justify-center rounded-full bg-surface">
            <Icon name={DENIAL_ICONS[denial]} size={14} color="muted" />
          </View>
        )}
      </View>
      <Text variant="caption" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Screen readers get the same texts as the tiles' hints. */
function BadgeLegend({ denials }) {
  const { t } = useLocale();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 px-2 py-1">
      {denials.map((denial) => (
        <View key={denial} className="shrink flex-row items-center gap-1">
          <Icon name={DENIAL_ICONS[denial]} size={14} color="muted" />
          <Text variant="caption" color="muted" className="shrink">
            {t(`home.denials.${denial}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
