import { Pressable } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';

const APPEARANCES = {
  selected: { surfaceClass: 'border-primary bg-primary', color: 'onPrimary', seatColor: 'onPrimary' },
  open: { surfaceClass: 'border-border bg-surface', color: 'primary', seatColor: 'success' },
  full: { surfaceClass: 'border-border bg-background', color: 'muted', seatColor: 'muted' },
};

/** A day or a time, with its seats left. `label` is what a screen reader says for `overline` and `title`. */
export function SlotOption({ overline, title, label = title, seatsLeft, isSelected, onPress }) {
  const { t } = useLocale();
  const isFull = seatsLeft === 0;
  const availability = isFull ? 'full' : 'open';
  const { surfaceClass, color, seatColor } = APPEARANCES[isSelected ? 'selected' : availability];
  const seats = isFull ? t('appointments.slots.full') : t('appointments.slots.seatsLeft', { seatsLeft });

  return (
    <Pressable
      role="radio"
      aria-label={joinLabels(label, seats)}
      aria-checked={isSelected}
      disabled={isFull}
      onPress={onPress}
      className={`min-h-14 grow items-center justify-center rounded-xl border px-1 py-2 active:opacity-70 ${surfaceClass}`}
    >
      {Boolean(overline) && (
        <Text variant="caption" color={color} className="mb-0.5">
          {overline}
        </Text>
      )}
      <Text variant="heading" weight={isFull ? 'normal' : 'bold'} color={color} className="text-center">
        {title}
      </Text>
      <Text variant="caption" color={seatColor} className="text-center">
        {seats}
      </Text>
    </Pressable>
  );
}
