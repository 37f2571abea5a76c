import { getTaipeiDate } from '../../utils/time.js';
import { PERSONAL_ANSWERS } from './personalAnswers.js';
import { en } from './replies/en.js';
import { zh } from './replies/zh.js';
import { matchTopic, topics } from './topicMatcher.js';

const REPLIES = { zh, en };

// By the code of the error that an access rule throws.
const DENIAL_SCREENS = { restricted: ['RestrictionNotice'], member_required: ['Member'] };

const defaultSuggestions = topics.filter((topic) => topic.isDefaultSuggestion);

function createAnswer(text, screens) {
  return { text, links: screens.map((screen) => ({ screen })), isFallback: false, suggestions: [] };
}

function createFallback(nearestTopics, locale) {
  const suggestedTopics = nearestTopics.length > 0 ? nearestTopics : defaultSuggestions;
  const suggestions = suggestedTopics.map((topic) => topic.question[locale]);
  return { text: REPLIES[locale].fallback, links: [], isFallback: true, suggestions };
}

export function createAssistantService({ clock, ...services }) {
  async function getPersonalAnswer(recordType, session, locale) {
    const replies = REPLIES[locale];
    try {
      return await PERSONAL_ANSWERS[recordType]({ session, replies, today: getTaipeiDate(clock.now()) }, services);
    } catch (error) {
      if (!DENIAL_SCREENS[error.apiCode]) {
        throw error;
      }
      return { text: replies.denials[error.apiCode], screens: DENIAL_SCREENS[error.apiCode] };
    }
  }

  return {
    /** @param {object | null} session */
    async answerQuestion({ text, locale }, session) {
      const { topic, isPersonal, nearestTopics } = matchTopic(text);
      if (!topic) {
        return createFallback(nearestTopics, locale);
      }
      const recordType = topic.records ?? (isPersonal ? topic.relatedRecords : undefined);
      if (!session || !recordType) {
        return createAnswer(topic.answer[locale], topic.screens);
      }
      const personalAnswer = await getPersonalAnswer(recordType, session, locale);
      const paragraphs = topic.records ? [personalAnswer.text] : [topic.answer[locale], personalAnswer.text];
      return createAnswer(paragraphs.join('\n'), personalAnswer.screens ?? topic.screens);
    },
  };
}
