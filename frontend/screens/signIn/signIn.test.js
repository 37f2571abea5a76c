import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { authorityClient, getRelativeDate, insertPerson } from '../../tests/support/records';
import { renderApp, setDeviceTime } from '../../tests/support/renderApp';
import { enterText, pressButton, submitGuestForm, submitMemberForm } from '../../tests/support/userActions';

const MISMATCH_MESSAGE = /don't match our records/;

async function lockSignIn({ nationalId }) {
  const credentials = { mode: 'id_birthday', nationalId, birthDate: '1970-01-01' };
  await Promise.allSettled(Array.from({ length: 5 }, () => authorityClient.post('/session', credentials)));
}

describe('the guest form', () => {
  it('accepts an ID number in lower case and full-width digits', async () => {
    const person = await insertPerson();
    const fullWidthDigits = [...person.nationalId.slice(1)].map((digit) => '０１２３４５６７８９'[digit]).join('');
    await renderApp({ path: 'sign-in' });

    await submitGuestForm({ ...person, nationalId: ` b${fullWidthDigits} ` });

    expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
  });

  it('offers the ROC calendar first in Chinese and shows the parsed date', async () => {
    await renderApp({ path: 'sign-in', locale: 'zh' });

    await enterText('出生日期（民國）', '0780702');

    expect(screen.getByText('西元 1989 年 7 月 2 日')).toBeOnTheScreen();
  });

  it('converts the typed date when the calendar is switched', async () => {
    await renderApp({ path: 'sign-in' });
    await enterText('Date of birth', '19890702');

    await pressButton('Use ROC year');

    expect(screen.getByLabelText('Date of birth (ROC)')).toHaveDisplayValue('078 / 07 / 02');
  });

  it.each([
    ['1990-02-30', 'Enter a real date as year, month and day'],
    [getRelativeDate(2), 'Your date of birth must be in the past'],
    [getRelativeDate(-14 * 365), 'You must be at least 15 years old'],
    ['', 'Enter your date of birth'],
  ])('rejects the birth date "%s" inline', async (birthDate, expectedMessage) => {
    await renderApp({ path: 'sign-in' });

    await submitGuestForm({ nationalId: 'A123456789', birthDate });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leads a company number to the restriction notice', async () => {
    await renderApp({ path: 'sign-in' });

    await submitGuestForm({ nationalId: '12345675', birthDate: '' });

    expect(await screen.findByText('Some services are on the website')).toBeOnTheScreen();
  });
});

describe('the member form', () => {
  it('greets the member by name', async () => {
    const person = await insertPerson({ name: '陳怡君' });
    await renderApp({ path: 'sign-in' });

    await submitMemberForm(person);

    expect(await screen.findByRole('heading', { name: /, 怡君$/ })).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const person = await insertPerson();
    await renderApp({ path: 'sign-in' });

    await submitMemberForm({ ...person, password: 'wrong' });

    expect(await screen.findByText(MISMATCH_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  beforeEach(async () => {
    const person = await insertPerson();
    await lockSignIn(person);
    await renderApp({ path: 'sign-in' });
    await submitGuestForm(person);
    await screen.findByText(/Sign-in is locked/);
  });

  it('shows the remaining time on the disabled button', () => {
    expect(screen.getByRole('button', { name: /^Try again in 1[45]:\d\d$/ })).toBeDisabled();
  });

  it('enables the button after 15 minutes', async () => {
    setDeviceTime(Date.now() + 15 * 60 * 1000);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  it('enables the button for another ID number', async () => {
    await enterText('ID number', 'A123456789');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeEnabled();
  });
});

it('opens the website from the restriction notice', async () => {
  await renderApp({ path: 'sign-in' });

  await pressButton('Foreign national / company');
  await pressButton('Open the website');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.mvdis.gov.tw');
});

it('scrolls a refusal with the fields, so that large text cannot cover them', async () => {
  await renderApp({ path: 'sign-in' });

  await submitGuestForm({ ...(await insertPerson()), birthDate: '1970-01-01' });

  const errorText = await screen.findByText(MISMATCH_MESSAGE);
  let scrollView = screen.getByLabelText('ID number');
  while (scrollView.type !== 'RCTScrollView') {
    scrollView = scrollView.parent;
  }
  expect(scrollView).toContainElement(errorText);
});
