import { getTranslator } from '../../locales/i18n.js';
import { getTaipeiDate } from '../../utils/time.js';
import { detectLocale, findIdentifiers, removeIdentifiers } from './questionText.js';
import { lookUpRecord } from './recordLookup.js';
import { answerTopic } from './topicAnswer.js';
import { matchTopic } from './topicMatcher.js';

export function createAssistantService({ clock, ...services }) {
  /** Answers about the ticket number or plate in `text`. Returns null if there is none to look up. */
  async function answerIdentifier(text, hasGeneralTopic, context) {
    const { session, t } = context;
    const identifiers = findIdentifiers(text);
    const recordAnswer = session && (await lookUpRecord(identifiers, context, services));
    if (recordAnswer) {
      return recordAnswer;
    }
    // The plate in a general question can be anyone's, such as a tour coach's.
    const { ticketNo, plate } = identifiers;
    if (!ticketNo && (!plate || hasGeneralTopic)) {
      return null;
    }
    if (!session) {
      return { text: t('lookup.signIn'), links: [{ screen: 'SignIn' }] };
    }
    const textKey = ticketNo ? 'lookup.unknownTicket' : 'lookup.unknownPlate';
    return { text: t(textKey, { ticketNo, plate }), links: [{ screen: 'Tickets' }] };
  }

  return {
    /** @param {object | null} session */
    async answerQuestion(question, session) {
      const locale = detectLocale(question.text) ?? question.locale;
      const t = getTranslator(locale, 'assistant');
      const context = { session, locale, t, today: getTaipeiDate(clock.now()) };

      const match = matchTopic(removeIdentifiers(question.text));
      const nearestQuestions = match.nearestTopics.map((topic) => topic.question[locale]);
      const hasGeneralTopic = Boolean(match.topic && !match.topic.records);
      const identifierAnswer = await answerIdentifier(question.text, hasGeneralTopic, context);
      if (!identifierAnswer && !match.topic) {
        const text = t(nearestQuestions.length > 0 ? 'didYouMean' : 'declined');
        return { text, links: [], isFallback: true, suggestions: nearestQuestions };
      }

      // One named record replaces a topic that sums up all of the person's records.
      const topicAnswer = hasGeneralTopic || !identifierAnswer ? await answerTopic(match, context, services) : null;
      return {
        ...topicAnswer,
        text: [identifierAnswer?.text, topicAnswer?.text].filter(Boolean).join('\n'),
        links: (identifierAnswer ?? topicAnswer).links,
        isFallback: false,
        suggestions: [],
        otherMatches: nearestQuestions,
      };
    },
  };
}
