import { screen } from '@testing-library/react-native';
import { getRelativeDate, insertPerson, insertTicket, putRecords } from '../../tests/support/records';
import { renderApp, restartApp } from '../../tests/support/renderApp';
import { fileObjection } from '../../tests/support/ticketRequests';
import { pressButton } from '../../tests/support/userActions';

let member;
let ticket;
let request;
let device;

beforeEach(async () => {
  member = await insertPerson();
  ticket = await insertTicket(member);
  device = await renderApp({ member });
  request = await fileObjection(ticket);
});

const decideRequest = (decision) => putRecords('request-decisions', [{ requestId: request.id, ...decision }]);

const reopenApp = (path) => restartApp(device, { path, elapsedMs: 60_000 });

describe('an open request', () => {
  it("shows in its ticket's row", async () => {
    await reopenApp('tickets');

    expect(await screen.findByRole('button', { name: /^Illegal parking.*Objection sent/ })).toBeOnTheScreen();
  });

  it('replaces the action of its type on the ticket', async () => {
    await reopenApp(`tickets/${ticket.ticketNo}`);

    expect(await screen.findByRole('button', { name: /^Objection sent/ })).toBeOnTheScreen();
    expect(screen.queryByText('Object to this ticket')).toBeNull();
  });

  it('keeps its ticket unselected in Checkout', async () => {
    await insertTicket(member, { amount: 1600 });

    await reopenApp('checkout');

    expect(await screen.findByRole('button', { name: 'Pay 1 · NT$1,600' })).toBeOnTheScreen();
  });

  it('can be found from Me and withdrawn', async () => {
    await reopenApp('member');
    await pressButton(/^My requests/);
    await pressButton(/^Objection sent/);

    await pressButton('Withdraw this request');
    await pressButton('Yes, withdraw it');

    expect(await screen.findByText('Withdrawn by you')).toBeOnTheScreen();
  });
});

describe('a decision', () => {
  it('opens from its message after the ticket is withdrawn', async () => {
    await decideRequest({ status: 'accepted', replyEn: 'The sign was hidden.' });
    await insertTicket(member, { ...ticket, voidedAt: getRelativeDate(0) });
    await reopenApp('messages');

    await pressButton(/Your objection was accepted/);
    await pressButton('Read the decision');

    expect(await screen.findByText('The sign was hidden.')).toBeOnTheScreen();
  });

  it('says so when the ticket is reassigned', async () => {
    await decideRequest({ status: 'accepted' });
    await insertTicket(member, { ...ticket, ownerRef: (await insertPerson()).userRef });

    await reopenApp(`requests/${request.id}`);

    expect(await screen.findByText('No longer in your name')).toBeOnTheScreen();
  });

  it('names the next legal step after a rejection', async () => {
    await decideRequest({ status: 'rejected' });

    await reopenApp(`requests/${request.id}`);

    expect(await screen.findByText(/written ruling.*within 30 days/)).toBeOnTheScreen();
  });
});
