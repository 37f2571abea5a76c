import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryClient';
import { buildBank, startTest, stubBankResponse } from '../../tests/support/mockTests';
import { readAsyncStorage, renderApp, restartApp } from '../../tests/support/renderApp';
import { pressButton, pressOption, pressSegment } from '../../tests/support/userActions';

const SVG_IMAGE = `data:image/svg+xml;base64,${btoa('<svg viewBox="0 0 8 8"><circle cx="4" cy="4" r="4"/></svg>')}`;

async function renderWithBank() {
  const device = await renderApp({ path: 'mock-test' });
  await screen.findByRole('button', { name: 'Start the test' });
  return device;
}

it('says that the built-in questions are practice questions', async () => {
  await renderWithBank();

  expect(screen.getByText(/^\d+ practice questions$/)).toBeOnTheScreen();
});

it('draws from the bank of the chosen class and language', async () => {
  const device = await renderWithBank();

  await pressSegment('Motorcycle');
  await pressButton('Question language, English');
  await pressOption('繁體中文');
  await startTest();

  expect(device.fileStorage.files.has('question-bank-motorcycle-zh.json')).toBe(true);
  expect(screen.getByRole('heading', { name: /\p{Script=Han}/u })).toBeOnTheScreen();
});

it('starts a test offline, with images, after one download', async () => {
  stubBankResponse(buildBank({ imageIds: ['sign'] }, { images: { sign: SVG_IMAGE } }));
  const device = await renderWithBank();
  stubBankResponse(null);
  await restartApp(device, { path: 'mock-test' });
  await screen.findByText(/^Last updated/);

  await startTest();

  expect(screen.getByRole('img', { name: 'Picture' })).not.toBeEmptyElement();
});

it('does not download a current bank again', async () => {
  const device = await renderWithBank();

  await restartApp(device, { path: 'mock-test' });
  await screen.findByRole('button', { name: 'Start the test' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(device.fileStorage.writeFile).toHaveBeenCalledTimes(1);
});

it('keeps questions out of AsyncStorage', async () => {
  stubBankResponse(buildBank({ text: 'Marker text' }));
  const device = await renderWithBank();
  await startTest();

  await restartApp(device);

  expect(await readAsyncStorage()).not.toContain('Marker text');
});

it('offers a retry when the first download fails', async () => {
  stubBankResponse(null);
  await renderApp({ path: 'mock-test' });
  await screen.findByText('Questions not downloaded');

  stubBankResponse(buildBank());
  await pressButton('Download again');

  expect(await screen.findByText('50 official questions')).toBeOnTheScreen();
});

it('says why a test cannot start when the phone is full', async () => {
  const device = await renderWithBank();
  device.fileStorage.writeFile.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Start the test');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});
