import { screen } from '@testing-library/react-native';
import { insertLearnerPermit } from '../../tests/support/driverRecords';
import { getRelativeDate, insertPerson } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';

it("shows a permit's number, class, status and dates", async () => {
  const guest = await insertPerson();
  const { permitNo } = await insertLearnerPermit(guest, { issuedAt: '2026-03-01', expiresAt: '2100-03-01' });

  await renderApp({ guest, path: 'learner-permit' });

  expect(await screen.findByLabelText(/^Passenger car, Valid/)).toHaveTextContent(permitNo, { exact: false });
  expect(screen.getByLabelText('Issued on, 1 March 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Valid until, 1 March 2100')).toBeOnTheScreen();
});

it('shows the days left on a permit that expires soon', async () => {
  const guest = await insertPerson();
  await insertLearnerPermit(guest, { expiresAt: getRelativeDate(12) });

  await renderApp({ guest, path: 'learner-permit' });

  expect(await screen.findByText('12 days left')).toBeOnTheScreen();
  expect(screen.getByText('Expires soon')).toBeOnTheScreen();
});

it('lists an expired permit under the current one', async () => {
  const guest = await insertPerson();
  await insertLearnerPermit(guest);
  const { permitNo } = await insertLearnerPermit(guest, { issuedAt: '2020-05-01', expiresAt: '2021-05-01' });

  await renderApp({ guest, path: 'learner-permit' });

  expect(await screen.findByText(`${permitNo} · Expired 1 May 2021`)).toBeOnTheScreen();
});

it('points the holder of an expired permit to an office', async () => {
  const guest = await insertPerson();
  await insertLearnerPermit(guest, { expiresAt: getRelativeDate(-5) });

  await renderApp({ guest, path: 'learner-permit' });

  expect(await screen.findByRole('button', { name: /^Find an office, Apply again/ })).toBeOnTheScreen();
});

it('says that there is no permit', async () => {
  await renderApp({ guest: await insertPerson(), path: 'learner-permit' });

  expect(await screen.findByText('No learner permit')).toBeOnTheScreen();
});
