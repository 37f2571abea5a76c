import { api } from './api';
import { getQuestionBank } from './questionService';

const BANK = { version: 'v1' };

/** Starts a download of 100 characters, whose chunks and end the test sends. */
function startDownload() {
  const response = Promise.withResolvers();
  const getSpy = jest.spyOn(api, 'get').mockReturnValue(response.promise);
  const onProgress = jest.fn();
  const result = getQuestionBank({}, { signal: new AbortController().signal, onProgress });
  const [, { signal, onDownloadProgress }] = getSpy.mock.lastCall;
  signal.addEventListener('abort', () => response.reject(new Error('The request was aborted')));

  function receiveText(length) {
    onDownloadProgress({ event: { target: { responseText: 'x'.repeat(length), getResponseHeader: () => '100' } } });
  }
  return { result, onProgress, receiveText, finishDownload: () => response.resolve(BANK) };
}

beforeEach(() => jest.useFakeTimers());

it('outlasts the request timeout while data keeps arriving', async () => {
  const { result, receiveText, finishDownload } = startDownload();

  for (const length of [25, 50, 75, 100]) {
    jest.advanceTimersByTime(14_000);
    receiveText(length);
  }
  finishDownload();

  await expect(result).resolves.toBe(BANK);
});

it('times out when no data has arrived for 15 seconds', async () => {
  const { result, receiveText } = startDownload();

  receiveText(25);
  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

it('reports the fraction of the decoded text that has arrived', () => {
  const { onProgress, receiveText } = startDownload();

  receiveText(25);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});
