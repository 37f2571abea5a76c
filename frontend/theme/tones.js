/** @typedef {keyof typeof TONES} Tone */

/** Each tone pairs a tinted background class with the palette color that is readable on it. */
export const TONES = {
  plain: { background: 'bg-surfaceSubtle', color: 'primary' },
  neutral: { background: 'bg-surfaceSubtle', color: 'muted' },
  danger: { background: 'bg-dangerTint', color: 'danger' },
  warning: { background: 'bg-warningTint', color: 'warning' },
  success: { background: 'bg-successTint', color: 'success' },
  info: { background: 'bg-infoTint', color: 'info' },
  accent: { background: 'bg-accent', color: 'onAccent' },
};

/** The neutral tint is close to the screen's background, so only that tone has a visible border. */
export const getBorderClass = (tone) => (tone === 'neutral' ? 'border-border' : 'border-transparent');
