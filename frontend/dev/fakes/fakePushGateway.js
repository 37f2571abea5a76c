import { createPushGateway } from '../../device/pushGateway';
import { api } from '../../services/api';
import { getMessage } from '../../services/messageService';
import { getSummary } from '../../services/summaryService';

const EVENT_DELAY_MS = 7 * 24 * 60 * 60 * 1000;

const SAMPLE_MESSAGES = {
  event: {
    title: '道路安全講習通知',
    titleEn: 'Road safety course',
    body: '請攜帶身分證與駕照，於開始前 20 分鐘報到。',
    bodyEn: 'Please check in 20 minutes early with your ID card and your licence.',
    eventStart: new Date(Date.now() + EVENT_DELAY_MS).toISOString(),
  },
  birthday: {
    title: '生日快樂',
    titleEn: 'Happy birthday',
    body: '祝你新的一歲，一路平安。',
    bodyEn: 'Wishing you a year of safe journeys.',
  },
};

/** A PushGateway without a socket. It delivers only what `emitMessage` sends. */
export function createFakePushGateway(adapters) {
  let connectionListeners = null;

  function openConnection(namespacePath, auth, listeners) {
    connectionListeners = listeners;
    getSummary().then(
      ({ unreadCount }) => listeners.unreadCount(unreadCount),
      () => {},
    );
    return () => (connectionListeners = null);
  }

  /**
   * Also stores the message on the development server, so that the inbox lists it.
   *
   * @param {keyof typeof SAMPLE_MESSAGES} sampleName
   */
  async function emitMessage(sampleName = 'event') {
    if (!connectionListeners) {
      throw new Error('The push gateway is not registered; sign in as a member first');
    }
    const record = { id: `fake-${Date.now()}`, ...SAMPLE_MESSAGES[sampleName] };
    await api.post('/dev/messages', record);
    connectionListeners.message(await getMessage(record.id));
  }

  return { ...createPushGateway({ ...adapters, openConnection }), emitMessage };
}
