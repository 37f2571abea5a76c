import { getTranslator } from '../../locales/i18n.js';
import { formatMoney } from '../../utils/money.js';
import { joinSentences } from './joinSentences.js';

const MONTHS_PER_YEAR = 12;
// The article of the Penalty Standards that lists the points of every offence.
const POINTS_ARTICLE = 2;

/** @param {number | [number, number]} range */
function parseRange(range) {
  const [min, max = min] = [range].flat();
  return { min, max };
}

function formatAmount(amountRange, t) {
  const { min, max } = parseRange(amountRange);
  return min === max ? formatMoney(min) : t('offence.amountRange', { min, max });
}

function formatDuration(monthRange, t) {
  const months = parseRange(monthRange);
  const [unit, monthsPerUnit] = months.min < MONTHS_PER_YEAR ? ['months', 1] : ['years', MONTHS_PER_YEAR];
  const min = months.min / monthsPerUnit;
  const max = months.max / monthsPerUnit;
  return t(`offence.${unit}`, { count: max, length: min === max ? max : t('offence.durationRange', { min, max }) });
}

function describeFine(name, fine, t) {
  if (!fine.car) {
    return t('offence.fine', { name, amount: formatAmount(fine, t) });
  }
  const motorcycleAmount = formatAmount(fine.motorcycle, t);
  return t('offence.fineByVehicle', { name, motorcycleAmount, carAmount: formatAmount(fine.car, t) });
}

function describeLicencePenalty(licence, t) {
  return licence === 'revoked'
    ? t('offence.licenceRevoked')
    : t('offence.licenceSuspended', { duration: formatDuration(licence, t) });
}

function describeOffence({ name, fine, points, suspension = {}, isReportable, note }, locale) {
  const t = getTranslator(locale, 'assistant');
  const penalties = [
    fine && describeFine(name[locale], fine, t),
    points === 0 && t('offence.noPoints'),
    points > 0 && t('offence.points', { count: points }),
    suspension.licence && describeLicencePenalty(suspension.licence, t),
    suspension.plates && t('offence.platesSuspended', { duration: formatDuration(suspension.plates, t) }),
  ];
  const remarks = [note?.[locale], isReportable && t('offence.reportable')];
  const paragraphs = [penalties, remarks].map((sentences) => joinSentences(sentences, locale));
  return paragraphs.filter(Boolean).join('\n');
}

function addPointsArticle(source) {
  return { ...source, penaltyStandards: [POINTS_ARTICLE, ...(source.penaltyStandards ?? [])] };
}

/** Returns the topic for a row of offences.yaml. */
export function createOffenceTopic(offence) {
  const { id, name, points, source, examples } = offence;
  const formatQuestion = (locale) => getTranslator(locale, 'assistant')('offence.question', { name: name[locale] });
  return {
    id,
    source: points === undefined ? source : addPointsArticle(source),
    examples,
    screens: ['Tickets'],
    question: { zh: formatQuestion('zh'), en: formatQuestion('en') },
    answer: { zh: describeOffence(offence, 'zh'), en: describeOffence(offence, 'en') },
  };
}
