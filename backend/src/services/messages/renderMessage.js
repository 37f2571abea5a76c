import { getTranslator } from '../../locales/i18n.js';

const translateToChinese = getTranslator('zh', 'messages');
const translateToEnglish = getTranslator('en', 'messages');

/** Chinese has one plural form, so i18next's `count` cannot select the text for a single item. */
function getTextKey(type, params) {
  const itemCount = type === 'ticket_new' ? params.ticketCount : params.itemCount;
  return itemCount > 1 ? `${type}_batch` : type;
}

/** Replaces each param that has an English version with it, as `offence` with `offenceEn`. */
function getEnglishParams(params) {
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name, params[`${name}En`] ?? value]));
}

/** Converts a row of `messages` to the API's message. A row that has a stored text keeps it. */
export function renderMessage({ type, params, ...message }) {
  if (message.title !== null) {
    return message;
  }
  const textKey = getTextKey(type, params);
  const englishParams = getEnglishParams(params);
  return {
    ...message,
    requestId: params.requestId,
    title: translateToChinese(`${textKey}.title`, params),
    titleEn: translateToEnglish(`${textKey}.title`, englishParams),
    body: translateToChinese(`${textKey}.body`, params),
    bodyEn: translateToEnglish(`${textKey}.body`, englishParams),
  };
}
