import { fireEvent, screen } from '@testing-library/react-native';
import { insertOffice } from '../../tests/support/offices';
import { authorityClient, getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { pressButton } from '../../tests/support/userActions';

const OBJECTION = 'Object to this ticket';
const TRANSFER = 'Someone else was driving';
const INSTALMENTS = 'Ask to pay in instalments';

async function openTicket(fields, options) {
  const guest = await insertPerson();
  const { ticketNo } = await insertTicket(guest, fields);
  await renderApp({ guest, path: `tickets/${ticketNo}`, ...options });
  await screen.findByText(ticketNo);
}

const getPhoto = () => screen.root.queryAll((element) => element.props.cachePolicy).at(-1);

it('shows the speeds and the points', async () => {
  await openTicket({ speedLimitKmh: 50, measuredSpeedKmh: 67, points: 0 });

  expect(screen.getByText('Limit 50 km/h · Measured 67 km/h · No points')).toBeOnTheScreen();
});

it('dates each late fine', async () => {
  await openTicket({
    dueDate: '2030-01-17',
    amountWithin30Days: 1000,
    amountWithin60Days: 1100,
    amountAfter60Days: 1200,
  });

  expect(screen.getAllByLabelText(/^From /).map((step) => step.props['aria-label'])).toEqual([
    'From 18 Jan 2030, NT$1,000',
    'From 17 Feb 2030, NT$1,100',
    'From 19 Mar 2030, NT$1,200',
  ]);
});

it('omits a future late fine that is below the amount on record', async () => {
  await openTicket({ amount: 1050, dueDate: '2030-01-17', amountWithin30Days: 1000, amountWithin60Days: 1100 });

  expect(screen.getByLabelText(/^From /)).toHaveAccessibleName('From 17 Feb 2030, NT$1,100');
});

it('charges the amount on record, not the late fine', async () => {
  await openTicket({ amount: 900, dueDate: getRelativeDate(-1), amountWithin30Days: 1000 });

  expect(screen.getByRole('button', { name: /^Pay.*NT\$900/ })).toBeEnabled();
});

it('has the ROC date in Chinese', async () => {
  await openTicket({ issuedAt: '2026-01-01T00:30:00+08:00' }, { locale: 'zh' });

  expect(screen.getByLabelText(/^違規時間.*2026\/1\/1 00:30, 民國 115 年 1 月 1 日$/)).toBeOnTheScreen();
});

it('opens the adjudication office of a counter-only ticket', async () => {
  const office = await insertOffice({ kind: 'adjudication' });
  await openTicket({ officeId: office.id, isPayableOnline: false });

  await pressButton(new RegExp(office.nameEn));

  expect(await screen.findByText(/^This adjudication office handles tickets/)).toBeOnTheScreen();
});

it.each([
  ['due today', { dueDate: getRelativeDate(0) }, [OBJECTION, TRANSFER, INSTALMENTS]],
  ['of NT$500', { amount: 500 }, [OBJECTION, TRANSFER]],
  ['that is overdue', { dueDate: getRelativeDate(-1) }, [OBJECTION, INSTALMENTS]],
  ['paid 30 days ago', { dueDate: getRelativeDate(-1), paidAt: getRelativeDate(-30) }, [OBJECTION]],
  ['paid 31 days ago', { dueDate: getRelativeDate(-1), paidAt: getRelativeDate(-31) }, []],
  ['that is withdrawn', { voidedAt: getRelativeDate(0) }, []],
])('offers the requests that fit a ticket %s', async (_case, fields, expectedActions) => {
  await openTicket({ issuedAt: getRelativeDate(-40), ...fields });

  expect([OBJECTION, TRANSFER, INSTALMENTS].filter((action) => screen.queryByText(action))).toEqual(expectedActions);
});

describe('the photo viewer', () => {
  beforeEach(async () => {
    await openTicket({ photoCount: 2 });
    await pressButton('Enlarge photo 1 of 2');
  });

  it('has a source for the next photo that the server accepts', async () => {
    await pressButton('Next photo');

    const [{ uri, headers }] = getPhoto().props.source;
    expect(uri).toMatch(/photos\/1$/);
    expect((await authorityClient.get(uri, { headers })).headers['content-type']).toBe('image/jpeg');
  });

  it('keeps no photo on disk', () => {
    expect(getPhoto().props.cachePolicy).toBe('memory');
  });

  it('loads again after an error', async () => {
    await fireEvent(getPhoto(), 'error', { nativeEvent: { error: 'status 502' } });

    await pressButton('Try again');

    expect(screen.getByLabelText('Photo 1 of 2')).toBeOnTheScreen();
  });
});
