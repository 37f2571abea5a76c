import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { api } from '../../services/api';
import { expireSession } from '../../stores/sessionStore';
import { insertPerson, insertTicket, putRecords } from '../../tests/support/records';
import { readAsyncStorage, renderApp, restartApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { enterText, pressButton, submitGuestForm } from '../../tests/support/userActions';

const INPUT_LABEL = 'Ask a question';
const TICKETS_QUESTION = 'Do I have unpaid tickets?';
const TICKETS_ANSWER = /You have 1 unpaid ticket, for NT\$900/;

async function askQuestion(text) {
  await enterText(INPUT_LABEL, text);
  await pressButton('Send');
}

async function openChatAsGuest() {
  const guest = await insertPerson();
  await insertTicket(guest, { amount: 900, offenceEn: 'Illegal parking' });
  return { guest, device: await renderApp({ guest, path: 'assistant' }) };
}

async function askAboutTickets() {
  await pressButton(TICKETS_QUESTION);
  await screen.findByText(TICKETS_ANSWER);
}

describe('asking', () => {
  it('answers a typed question without a session', async () => {
    await renderApp({ path: 'assistant', locale: 'zh' });

    await enterText('輸入你的問題', '燃料稅幾月繳');
    await pressButton('送出');

    expect(await screen.findByText(/每年 7 月繳一次/)).toBeOnTheScreen();
    expect(screen.getByLabelText('輸入你的問題')).toHaveDisplayValue('');
  });

  it('opens the screen that an answer links to', async () => {
    await openChatAsGuest();
    await askAboutTickets();

    await pressButton('Open Tickets');

    expect(await screen.findByText('Illegal parking')).toBeOnTheScreen();
  });

  it('opens the ticket whose number was typed', async () => {
    const guest = await insertPerson();
    const { ticketNo } = await insertTicket(guest);
    await renderApp({ guest, path: 'assistant' });
    await askQuestion(ticketNo);

    await pressButton(`Open ${ticketNo}`);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketNo } });
  });

  it('opens the vehicle whose plate was typed', async () => {
    const guest = await insertPerson();
    const plate = 'AST-1017';
    await putRecords('vehicles', [{ kind: 'car', plate, ownerRef: guest.userRef }]);
    await renderApp({ guest, path: 'assistant' });
    await askQuestion(plate);

    await pressButton(`Open car ${plate}`);

    expect(await screen.findByText('Nothing unpaid on record')).toBeOnTheScreen();
  });

  it('shows the question that an answer is for, and its article', async () => {
    await renderApp({ path: 'assistant' });

    await askQuestion('I ran a red light');

    expect(await screen.findByText('What is the fine for running a red light?')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'Road Traffic Management and Penalty Act, Articles 7-1, 53; Uniform Penalty Standards, Article 2',
      ),
    ).toBeOnTheScreen();
  });

  it('offers other matches for an answer on request', async () => {
    await renderApp({ path: 'assistant' });
    await askQuestion('How do I object to a ticket?');

    await pressButton('Not what you meant?');

    expect(screen.getAllByRole('button', { name: /object/ })).not.toHaveLength(0);
  });

  it('answers a suggestion that it made when unsure', async () => {
    await renderApp({ path: 'assistant' });
    await askQuestion('is it fair to be fined for no helmet');

    await pressButton('What is the fine for not wearing a helmet?');

    expect(await screen.findByText(/is NT\$500/)).toBeOnTheScreen();
  });

  it('calls the hotline from a declining answer', async () => {
    await renderApp({ path: 'assistant' });
    await askQuestion('will it rain');

    await pressButton('Call the hotline');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0800231035');
  });

  it('holds the next question while an answer is pending', async () => {
    await renderApp({ path: 'assistant' });
    jest.spyOn(api, 'post').mockReturnValueOnce(new Promise(() => {}));
    await pressButton(TICKETS_QUESTION);

    await enterText(INPUT_LABEL, 'thanks');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('retries a failed question without repeating it', async () => {
    await openChatAsGuest();
    await setServerFault({ mode: 'fail' });
    await pressButton(TICKETS_QUESTION);
    await screen.findByText(/Something went wrong/);
    await setServerFault({ mode: 'none' });

    await pressButton('Try again');

    expect(await screen.findByText(TICKETS_ANSWER)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(`You asked: ${TICKETS_QUESTION}`)).toHaveLength(1);
  });

  it('says why it cannot send offline', async () => {
    const device = await renderApp({ path: 'assistant' });
    await enterText(INPUT_LABEL, 'hello');

    await setOnline(device, false);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('says why it cannot send more than 500 characters', async () => {
    await renderApp({ path: 'assistant' });

    await enterText(INPUT_LABEL, 'a'.repeat(501));

    expect(screen.getByText(/500 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the history', () => {
  it('survives a restart', async () => {
    const { device } = await openChatAsGuest();
    await askAboutTickets();

    await restartApp(device, { path: 'assistant' });

    expect(await screen.findByText(TICKETS_ANSWER)).toBeOnTheScreen();
  });

  it("survives following an answer's link to Sign in", async () => {
    const guest = await insertPerson();
    await renderApp({ path: 'assistant' });
    await askQuestion('how do I log in');
    await pressButton('Go to sign-in');

    await submitGuestForm(guest);

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Assistant'));
    expect(screen.getByText('how do I log in')).toBeOnTheScreen();
  });

  it('never holds a typed ID number', async () => {
    const { guest } = await openChatAsGuest();

    await askQuestion(`any tickets for ${guest.nationalId}`);

    await screen.findByText(TICKETS_ANSWER);
    expect(await readAsyncStorage()).toContain('any tickets for B•••••••••');
    expect(await readAsyncStorage()).not.toContain(guest.nationalId);
  });

  it('is erased by "Clear"', async () => {
    await openChatAsGuest();
    await askAboutTickets();

    await pressButton('Clear');
    await pressButton('Yes, clear it');

    expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
    expect(await readAsyncStorage()).not.toMatch(TICKETS_ANSWER);
  });

  it('is erased by sign-out', async () => {
    await openChatAsGuest();
    await askAboutTickets();
    await act(() => openScreen('Settings'));

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Sign in to check' });
    expect(await readAsyncStorage()).not.toMatch(TICKETS_ANSWER);
  });

  it('is hidden after the session expires, while new questions show', async () => {
    const { device } = await openChatAsGuest();
    await askAboutTickets();
    await act(expireSession);
    await restartApp(device, { path: 'assistant' });

    await askQuestion('thanks');

    expect(await screen.findByText(/You're welcome/)).toBeOnTheScreen();
    expect(screen.queryByText(TICKETS_ANSWER, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('keeps showing what was asked after the session expired', async () => {
    const { device } = await openChatAsGuest();
    await act(expireSession);
    await restartApp(device, { path: 'assistant' });
    await askQuestion('thanks');
    await screen.findByText(/You're welcome/);

    await restartApp(device, { path: 'assistant' });

    expect(await screen.findByText(/You're welcome/)).toBeOnTheScreen();
  });

  it('returns when the same person signs in again', async () => {
    const { guest } = await openChatAsGuest();
    await askAboutTickets();
    await act(expireSession);
    expect(screen.queryByText(TICKETS_ANSWER, { includeHiddenElements: true })).not.toBeOnTheScreen();

    await submitGuestForm(guest);

    expect(await screen.findByText(TICKETS_ANSWER)).toBeOnTheScreen();
  });
});
