import { Text as NativeText } from 'react-native';
import { useColors } from '../theme/useColors';

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'extrabold', maxScale: 1.3 },
  headline: { sizeClass: 'text-headline', weight: 'extrabold', maxScale: 1.6 },
  title: { sizeClass: 'text-title', weight: 'extrabold', maxScale: 2 },
  heading: { sizeClass: 'text-heading', weight: 'bold', maxScale: 2 },
  body: { sizeClass: 'text-body', weight: 'normal', maxScale: 2 },
  small: { sizeClass: 'text-small', weight: 'normal', maxScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'normal', maxScale: 2 },
};

const WEIGHT_CLASSES = { normal: 'font-normal', bold: 'font-bold', extrabold: 'font-extrabold' };

/**
 * @param {object} props
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {keyof typeof WEIGHT_CLASSES} [props.weight]
 * @param {string} [props.color] A palette color name.
 * @param {boolean} [props.isTabular] Fixed-width figures, for amounts and timers.
 * @param {string} [props.className] Layout only: margins, alignment and flex.
 */
export function Text({ variant = 'body', weight, color = 'primary', isTabular = false, className = '', ...props }) {
  const colors = useColors();
  const { sizeClass, weight: defaultWeight, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      className={`${sizeClass} ${WEIGHT_CLASSES[weight ?? defaultWeight]} ${className}`}
      style={{ color: colors[color], fontVariant: isTabular ? ['tabular-nums'] : undefined }}
      maxFontSizeMultiplier={maxScale}
      {...props}
    />
  );
}
