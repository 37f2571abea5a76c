import { screen } from '@testing-library/react-native';
import { insertLicence, insertPointEntry } from '../../tests/support/driverRecords';
import { getRelativeDate, insertPerson } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { pressButton } from '../../tests/support/userActions';

const REMINDER = /^12 points in a year suspend a licence/;

async function insertDriver(entryFields) {
  const guest = await insertPerson();
  await insertPointEntry(await insertLicence(guest), entryFields);
  return guest;
}

it.each([
  [5, REMINDER],
  [6, /^Car licence: 6 points in a year, At 12 points it is suspended/],
  [12, /^Car licence: 12 points in a year, This means a 2-month suspension/],
])('shows the banner for %i points', async (points, expectedName) => {
  await renderApp({ guest: await insertDriver({ points }), path: 'points' });

  expect(await screen.findByRole('alert')).toHaveAccessibleName(expectedName);
});

it('never adds car and motorcycle points together', async () => {
  const guest = await insertDriver({ points: 4 });
  await insertPointEntry(await insertLicence(guest, { kind: 'motorcycle', classEn: 'Scooter' }), { points: 3 });

  await renderApp({ guest, path: 'points' });

  expect(await screen.findByLabelText('Passenger car, 4 of 12 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scooter, 3 of 12 points')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveAccessibleName(REMINDER);
});

it.each([
  ['its expiry', { points: 3 }, /^Running a red light, 3 points, .* · Expires /],
  ['that it has expired', { expiresAt: getRelativeDate(-2) }, /No longer counted$/],
  ["a course's deduction", { points: -2 }, /2 points removed/],
])('shows on an entry %s', async (_case, entryFields, expectedLabel) => {
  await renderApp({ guest: await insertDriver(entryFields), path: 'points' });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('says that a licence has no points', async () => {
  const guest = await insertPerson();
  await insertLicence(guest);

  await renderApp({ guest, path: 'points' });

  expect(await screen.findByText('No violation points')).toBeOnTheScreen();
});

it('leads a suspended driver to the offices', async () => {
  const guest = await insertPerson();
  await insertLicence(guest, { status: 'suspended' });
  await renderApp({ guest, path: 'points' });

  await pressButton('Find an office');

  expect(await screen.findByLabelText('Search by name or area')).toBeOnTheScreen();
});

it.each(['suspended', 'revoked'])('says that a licence is %s, instead of praising its record', async (status) => {
  const guest = await insertPerson();
  await insertLicence(guest, { status });

  await renderApp({ guest, path: 'points' });

  expect(await screen.findByText(`Car licence is ${status}`)).toBeOnTheScreen();
  expect(screen.queryByText('No violation points')).not.toBeOnTheScreen();
});

it('says how many points a course still takes off', async () => {
  const guest = await insertDriver({ points: 1 });
  await insertPointEntry({ ownerRef: guest.userRef, kind: 'car' }, { points: -2 });

  await renderApp({ guest, path: 'points' });

  expect(await screen.findByText(/Takes 1 off earlier points$/)).toBeOnTheScreen();
});

it('says that there is no licence', async () => {
  await renderApp({ guest: await insertPerson(), path: 'points' });

  expect(await screen.findByText('No licence on record')).toBeOnTheScreen();
});

it('opens from the warning on Home', async () => {
  await renderApp({ guest: await insertDriver({ points: 7 }) });

  await pressButton(/^Car licence has 7 points/);

  expect(await screen.findByLabelText('Passenger car, 7 of 12 points')).toBeOnTheScreen();
});
