import http from 'node:http';
import { screen } from '@testing-library/react-native';
import { setPaymentOutcome } from '../support/paymentPage';
import { insertPerson, insertTicket } from '../support/records';
import { renderApp } from '../support/renderApp';
import { pressButton, pressCheckbox, pressSegment, pressTab, submitGuestForm } from '../support/userActions';

it('acceptance 1: an ID with a bad checksum gets an inline error and sends no request', async () => {
  await renderApp();
  await pressButton('Sign in to check');
  const requestSpy = jest.spyOn(http, 'request');

  await submitGuestForm({ nationalId: 'A123456788', birthDate: '1989-07-02' });

  expect(await screen.findByText("That ID number isn't valid. Please check it.")).toBeOnTheScreen();
  expect(requestSpy.mock.calls.map(([options]) => options.path)).not.toContain('/session');
});

it('acceptance 2: a guest sees both unpaid tickets with the correct total', async () => {
  const person = await insertPerson();
  await insertTicket(person, { offenceEn: 'Illegal parking', amount: 900 });
  await insertTicket(person, { offenceEn: 'Speeding', amount: 1600 });
  await renderApp();

  await pressTab('Tickets');
  await submitGuestForm(person);
  await pressCheckbox('Select all');

  expect(screen.getByRole('button', { name: /^Illegal parking, NT\$900/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Speeding, NT\$1,600/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay 2 · NT$2,500' })).toBeEnabled();
});

it('acceptance 3: a paid ticket moves to the history with a receipt number', async () => {
  const guest = await insertPerson();
  await insertTicket(guest, { offenceEn: 'Illegal parking', amount: 900 });
  setPaymentOutcome(await renderApp({ guest, path: 'tickets' }), 'succeeded');

  await pressCheckbox('Select all');
  await pressButton('Pay 1 · NT$900');
  await pressButton('Done');
  await screen.findByText('No outstanding tickets');
  await pressSegment('History');
  await pressButton(/^Illegal parking, NT\$900, Paid/);

  expect(await screen.findByLabelText(/^Paid in Luban · NT\$900, .+, Receipt number, R( \d)+$/)).toBeOnTheScreen();
});

it('acceptance 4: a cancelled payment returns the ticket to unpaid with a toast', async () => {
  const guest = await insertPerson();
  await insertTicket(guest, { offenceEn: 'Illegal parking', amount: 900 });
  setPaymentOutcome(await renderApp({ guest, path: 'tickets' }), 'cancelled');

  await pressCheckbox('Select all');
  await pressButton('Pay 1 · NT$900');

  expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Illegal parking, NT\$900, Due/ })).toBeOnTheScreen();
});
