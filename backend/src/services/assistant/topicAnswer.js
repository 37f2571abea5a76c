import { PERSONAL_ANSWERS } from './personalAnswers.js';

// By the code of the error that an access rule throws.
const DENIAL_SCREENS = { restricted: ['RestrictionNotice'], member_required: ['Member'] };

const NATIONAL_SCREENS = new Set([
  'Appointments',
  'Checkout',
  'FuelFees',
  'InspectionBooking',
  'LearnerPermit',
  'Mileage',
  'MileageLookup',
  'Points',
  'Statement',
]);

function formatSource(source, t) {
  const citations = Object.entries(source).map(([law, articles]) =>
    t('source.citation', {
      law: t(`source.laws.${law}`),
      articles: articles.join(t('source.articleSeparator')),
      count: articles.length,
    }),
  );
  return citations.join(t('source.citationSeparator'));
}

/** A restricted session is neither told of steps that it cannot take nor linked to their screens. */
function getGeneralAnswer({ answer, nationalSteps, screens }, { session, t, locale }) {
  if (!session?.isForeignOrEntity) {
    return { paragraphs: [answer?.[locale], nationalSteps?.[locale]], screens };
  }
  const openScreens = screens.filter((screen) => !NATIONAL_SCREENS.has(screen));
  return nationalSteps
    ? { paragraphs: [answer?.[locale], t('restrictedSteps')], screens: ['RestrictionNotice', ...openScreens] }
    : { paragraphs: [answer[locale]], screens: openScreens };
}

async function getPersonalAnswer(recordType, context, services) {
  try {
    return await PERSONAL_ANSWERS[recordType](context, services);
  } catch (error) {
    if (!DENIAL_SCREENS[error.apiCode]) {
      throw error;
    }
    return { text: context.t(`denials.${error.apiCode}`), screens: DENIAL_SCREENS[error.apiCode] };
  }
}

/** Returns the `question`, `text`, `source` and `links` of the topic that `matchTopic` is certain of. */
export async function answerTopic({ topic, isPersonal }, context, services) {
  const recordType = topic.records ?? (isPersonal ? topic.relatedRecords : undefined);
  const personalAnswer = context.session && recordType ? await getPersonalAnswer(recordType, context, services) : null;
  const generalAnswer = getGeneralAnswer(topic, context);
  const generalParagraphs = personalAnswer && topic.records ? [] : generalAnswer.paragraphs;
  return {
    question: topic.isGreeting ? undefined : topic.question[context.locale],
    text: [...generalParagraphs, personalAnswer?.text].filter(Boolean).join('\n'),
    source: topic.source && formatSource(topic.source, context.t),
    links: (personalAnswer?.screens ?? generalAnswer.screens).map((screen) => ({ screen })),
  };
}
