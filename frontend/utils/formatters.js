const numberFormat = new Intl.NumberFormat('en-US');

/** 49,000 */
export const formatNumber = (value) => numberFormat.format(value);

/** NT$2,500 */
export const formatMoney = (amount) => `NT$${formatNumber(amount)}`;

/** 14:05 */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Puts each part that is present on its own line. */
export const joinLines = (...parts) => parts.filter(Boolean).join('\n');

/** Replaces spaces with no-break spaces, for a short date or distance. */
export const preventLineBreaks = (text) => text.replaceAll(' ', '\u00A0');

/** Joins the parts that are present into one screen-reader label. */
export const joinLabels = (...parts) => parts.filter(Boolean).join(', ');

/** Separates the characters of a plate or a ticket number, so that a screen reader spells it out. */
export const spellOut = (identifier) => [...identifier.replaceAll('-', '')].join(' ');
