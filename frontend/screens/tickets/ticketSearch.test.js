import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryClient';
import { expireSession } from '../../stores/sessionStore';
import { getRelativeDate, insertForeignResident, insertPerson, insertTickets } from '../../tests/support/records';
import { renderApp, setServerFault } from '../../tests/support/renderApp';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressOption,
  pressTab,
  submitGuestForm,
} from '../../tests/support/userActions';

const SEARCH_LABEL = 'Number, plate or place';
const TICKETS = [
  { offenceEn: 'Offence A', amount: 100, dueDate: getRelativeDate(-2), plate: 'AAA-1111', kind: 'car' },
  { offenceEn: 'Offence B', amount: 200, dueDate: getRelativeDate(-1), plate: 'AAA-1111', kind: 'motorcycle' },
  { offenceEn: 'Offence C', amount: 400, dueDate: getRelativeDate(0), place: '臺中市西屯區' },
  { offenceEn: 'Offence D', amount: 800, dueDate: getRelativeDate(14) },
  { offenceEn: 'Offence E', amount: 1600, dueDate: getRelativeDate(15), plate: null },
  { offenceEn: 'Offence F', amount: 3200, dueDate: getRelativeDate(20), isPayableOnline: false },
];

const getListedLetters = () =>
  screen
    .queryAllByText(/^Offence /)
    .map((title) => title.props.children.at(-1))
    .join('');

let guest;

beforeEach(async () => {
  guest = await insertPerson();
});

describe('six tickets', () => {
  beforeEach(async () => {
    await insertTickets(guest, TICKETS);
    await renderApp({ guest, path: 'tickets' });
  });

  it.each([
    ['Overdue 2', 'AB'],
    ['Due soon 2', 'CD'],
    ['In person 1', 'F'],
  ])('are filtered by "%s"', async (chipLabel, expectedLetters) => {
    await pressOption(chipLabel);

    expect(getListedLetters()).toBe(expectedLetters);
  });

  it('are searched as the user types', async () => {
    await enterText(SEARCH_LABEL, '台中');

    expect(getListedLetters()).toBe('C');
  });

  it('are filtered by a motorcycle that shares its plate with a car', async () => {
    await pressButton('Filter by vehicle');
    await pressOption(/^Motorcycle, A A A 1 1 1 1, 1 ticket/);

    expect(getListedLetters()).toBe('B');
  });

  it('are all shown again after a search without a match', async () => {
    await enterText(SEARCH_LABEL, 'Kaohsiung');

    await pressButton('Show all tickets');

    expect(getListedLetters()).toBe('ABCDEF');
  });

  describe('with all overdue ones selected', () => {
    beforeEach(async () => {
      await pressOption('Overdue 2');
      await pressCheckbox('Select all');
    });

    it('total only those', () => {
      expect(screen.getByRole('button', { name: 'Pay 2 · NT$300' })).toBeEnabled();
    });

    it('say that a search hides part of the total', async () => {
      await enterText(SEARCH_LABEL, '台中');

      expect(screen.getByText("Includes 2 tickets that aren't shown.")).toBeOnTheScreen();
    });

    it('can leave the hidden ones out of the total', async () => {
      await pressOption('All');
      await enterText(SEARCH_LABEL, '台中');
      await pressCheckbox('Select all');

      await pressButton('Leave out');

      expect(screen.getByRole('button', { name: 'Pay 1 · NT$400' })).toBeEnabled();
    });

    it('keep the search, the filter and the selection through an expired session', async () => {
      await enterText(SEARCH_LABEL, 'offence');

      await act(expireSession);
      await submitGuestForm(guest);

      expect(await screen.findByRole('button', { name: 'Pay 2 · NT$300' })).toBeEnabled();
      expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('offence');
      expect(getListedLetters()).toBe('AB');
    });
  });
});

describe("Home's notice of overdue tickets", () => {
  it('starts their payment in two taps', async () => {
    await insertTickets(guest, TICKETS);
    await renderApp({ guest });

    await pressButton(/^2 tickets are overdue/);

    expect(await screen.findByRole('button', { name: 'Pay 2 · NT$300' })).toBeEnabled();
    expect(getListedLetters()).toBe('AB');
  });

  it('replaces an earlier search and selection', async () => {
    await insertTickets(guest, TICKETS);
    await renderApp({ guest });
    await pressButton(/^2 tickets are overdue/);
    await pressOption('All');
    await enterText(SEARCH_LABEL, '台中');
    await pressCheckbox('Select all');
    await pressTab('Home');

    await pressButton(/^2 tickets are overdue/);

    expect(await screen.findByRole('button', { name: 'Pay 2 · NT$300' })).toBeEnabled();
    expect(getListedLetters()).toBe('AB');
  });

  it('selects them among three tickets, without a search or a filter', async () => {
    await insertTickets(guest, TICKETS.slice(0, 3));
    await renderApp({ guest });

    await pressButton(/^2 tickets are overdue/);

    expect(await screen.findByRole('button', { name: 'Pay 2 · NT$300' })).toBeEnabled();
    expect(getListedLetters()).toBe('ABC');
    expect(screen.queryByRole(/searchbox|radio/)).toBeNull();
  });
});

it('lets a restricted session filter its tickets', async () => {
  const resident = await insertForeignResident();
  await insertTickets(resident, TICKETS);
  await renderApp({ guest: resident, path: 'tickets' });

  await pressOption('Overdue 2');

  expect(getListedLetters()).toBe('AB');
});

it('selects the 500 tickets that are due first, and says how many are left', async () => {
  const earlyTickets = Array(500).fill({ amount: 100, dueDate: getRelativeDate(1) });
  await insertTickets(guest, [...Array(2).fill({ amount: 900, dueDate: getRelativeDate(2) }), ...earlyTickets]);
  await renderApp({ guest, path: 'tickets' });

  await pressCheckbox('Select all');

  expect(screen.getByRole('button', { name: 'Pay 500 · NT$50,000' })).toBeEnabled();
  expect(screen.getByText('You can pay up to 500 at a time. Pay the other 2 after these.')).toBeOnTheScreen();
});

it('opens a list of 100 tickets from Home without waiting for the server', async () => {
  await insertTickets(guest, Array(100).fill({}));
  await renderApp({ guest });
  await screen.findByText('Total due');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await setServerFault({ mode: 'fail' });

  await pressTab('Tickets');

  expect(await screen.findByText('Unpaid 100')).toBeOnTheScreen();
});
