import { getBankId } from '../utils/mockTest';

const getBankFileName = (bankKey) => `question-bank-${getBankId(bankKey)}.json`;
const getAttemptFileName = (attemptId) => `mock-attempt-${attemptId}.json`;

/**
 * The downloaded banks, and each attempt's own copy of its questions and images.
 *
 * @param {import('../device/createDevice').Device['fileStorage']} fileStorage
 */
export function createQuestionFiles(fileStorage) {
  /** Returns null for a missing or unreadable file. */
  const readJson = (fileName) =>
    fileStorage
      .readFile(fileName)
      .then(JSON.parse)
      .catch(() => null);

  async function writeJson(fileName, value) {
    try {
      await fileStorage.writeFile(fileName, JSON.stringify(value));
    } catch (cause) {
      throw Object.assign(new Error(`Cannot write file "${fileName}"`, { cause }), { code: 'storage_failed' });
    }
  }

  return {
    readBank: (bankKey) => readJson(getBankFileName(bankKey)),
    writeBank: (bankKey, bank) => writeJson(getBankFileName(bankKey), bank),
    readAttemptQuestions: (attemptId) => readJson(getAttemptFileName(attemptId)),
    writeAttemptQuestions: (attemptId, questionSet) => writeJson(getAttemptFileName(attemptId), questionSet),
    deleteAttemptQuestions: (attemptId) => fileStorage.deleteFile(getAttemptFileName(attemptId)),
  };
}
