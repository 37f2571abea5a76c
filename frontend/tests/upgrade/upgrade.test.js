import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { useMockOptionsStore } from '../../stores/mockOptionsStore';
import { usePromptStore } from '../../stores/promptStore';
import { getSessionToken } from '../../stores/sessionStore';
import { pressButton, pressSegment } from '../support/userActions';
import { renderUpgradedApp, restartUpgradedApp } from './upgradedApp';

const OPEN_PAYMENT = { paymentId: '198349cd-7603-4ed7-baaa-9312320b3f7e' };
const SUCCEEDED_PAYMENT = { paymentId: '569f9484-e833-4a62-9d95-b88650c086b8' };
const APPOINTMENT = { appointmentId: '2e3b67ba-22b4-4109-95e2-0dc56cca590a' };
const ACTIVE_ATTEMPT = { attemptId: '1799469645616' };
const GRADED_ATTEMPT = { attemptId: '1799469644641' };

/** Returns once the screen's requests have failed, so that it shows only what is stored. */
async function showScreen(routeName, params) {
  await act(() => openScreen(routeName, params));
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(routeName));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

const findFirstText = async (text) => (await screen.findAllByText(text, { exact: false }))[0];

describe('the query cache of the first release', () => {
  it.each([
    { routeName: 'Home', text: '8,880' },
    { routeName: 'Tickets', text: 'Illegal parking' },
    { routeName: 'Tickets', params: { tab: 'paid' }, text: 'Speeding' },
    { routeName: 'TicketDetail', params: { ticketNo: 'AB0000001' }, text: 'Fuxing South Road' },
    { routeName: 'TicketDetail', params: { ticketNo: 'AB0000002' }, text: 'Running a red light' },
    { routeName: 'TicketDetail', params: { ticketNo: 'AB0000003' }, text: 'R20270109262972' },
    { routeName: 'RequestForm', params: { ticketNo: 'AB0000001', type: 'objection' }, text: 'Unclear sign' },
    { routeName: 'StorePayment', params: { ticketNo: 'AB0000001' }, text: 'no longer valid' },
    { routeName: 'FuelFees', text: '6,180' },
    { routeName: 'Eslip', params: { kind: 'car', plate: 'BKR-2368' }, text: '6,180' },
    { routeName: 'Checkout', text: 'Illegal parking' },
    { routeName: 'Checkout', text: '6,180' },
    { routeName: 'Payment', params: OPEN_PAYMENT, text: '1,800' },
    { routeName: 'Payment', params: SUCCEEDED_PAYMENT, text: '1,600' },
    { routeName: 'Receipt', params: SUCCEEDED_PAYMENT, text: 'R20270109262972' },
    { routeName: 'Points', text: 'Running a red light' },
    { routeName: 'Mileage', text: '52,000' },
    { routeName: 'Vehicle', params: { plate: 'BKR-2368' }, text: '6,180' },
    { routeName: 'TicketCheck', params: { text: 'AB0000001' }, text: 'Illegal parking' },
    { routeName: 'LearnerPermit', text: 'LP0000001' },
    { routeName: 'Offices', text: 'Shilin Station' },
    { routeName: 'OfficeDetail', params: { officeId: 'shilin' }, text: 'Chengde Rd.' },
    { routeName: 'CoachDetail', params: { plate: 'KAA-6001' }, text: 'Shanhai Coach Lines' },
    { routeName: 'Appointments', text: 'Shilin Station' },
    { routeName: 'Appointments', params: { tab: 'past' }, text: 'Shilin Station' },
    { routeName: 'AppointmentDetail', params: APPOINTMENT, text: 'Shilin Station' },
    { routeName: 'BookingConfirmation', params: APPOINTMENT, text: 'Shilin Station' },
    { routeName: 'Booking', params: { type: 'licence_car' }, text: 'Shilin Station' },
    { routeName: 'InspectionBooking', text: 'BKR-2368' },
    { routeName: 'Member', text: 'BKR-2368' },
    { routeName: 'Member', text: 'Passenger car' },
    { routeName: 'Birthday', text: '怡君' },
    { routeName: 'Messages', text: 'Road safety course' },
    { routeName: 'MessageDetail', params: { messageId: 'M001' }, text: 'Bring your licence.' },
    {
      routeName: 'MessageDetail',
      params: { messageId: 'ticket_new-8be90d45d536f0a0c4f50b52909df3c1' },
      text: 'AB0000001',
    },
    {
      routeName: 'MessageDetail',
      params: { messageId: 'ticket_new-8be90d45d536f0a0c4f50b52909df3c1' },
      text: 'Add to calendar',
    },
  ])('shows "$text" on $routeName', async ({ routeName, params, text }) => {
    await renderUpgradedApp();

    await showScreen(routeName, params);

    expect(await findFirstText(text)).toBeOnTheScreen();
  });

  it.each(['Settings', 'RestrictionNotice', 'SignIn'])('renders %s without an error', async (routeName) => {
    const device = await renderUpgradedApp();

    await showScreen(routeName);

    expect(device.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('shows the paid fuel fee', async () => {
    await renderUpgradedApp();
    await showScreen('FuelFees');

    await pressSegment('History');

    expect(await findFirstText('4,800')).toBeOnTheScreen();
  });

  it('shows the announcement of the stored region', async () => {
    await renderUpgradedApp();

    await pressButton(/System maintenance/);

    expect(await screen.findByText('Closed for maintenance.')).toBeOnTheScreen();
  });

  it('is still there at the second launch', async () => {
    const device = await renderUpgradedApp();

    await restartUpgradedApp(device);
    await showScreen('Tickets');

    expect(await findFirstText('Illegal parking')).toBeOnTheScreen();
  });
});

describe('mock tests of the first release', () => {
  it('resumes the attempt at its current question and answer', async () => {
    await renderUpgradedApp();

    await showScreen('MockAttempt', ACTIVE_ATTEMPT);

    expect(await screen.findByRole('radio', { name: /Leave them until the insurers arrive/ })).toBeChecked();
  });

  it.each([
    { routeName: 'MockTest' },
    { routeName: 'MockHistory' },
    { routeName: 'MockResult', params: GRADED_ATTEMPT },
  ])('shows the score on $routeName', async ({ routeName, params }) => {
    await renderUpgradedApp();

    await showScreen(routeName, params);

    expect(await findFirstText('2 / 3')).toBeOnTheScreen();
  });

  it('shows the chosen answer in the review', async () => {
    await renderUpgradedApp();

    await showScreen('MockReview', GRADED_ATTEMPT);

    expect(await screen.findByRole('radio', { name: /Large vehicles only/ })).toBeChecked();
  });

  it("shows the question's image in the review", async () => {
    await renderUpgradedApp();

    await showScreen('MockReview', GRADED_ATTEMPT);

    expect(await screen.findByRole('img')).toBeOnTheScreen();
  });

  it('practises the stored mistake from the downloaded bank', async () => {
    await renderUpgradedApp();

    await showScreen('MockPractice', { class: 'motorcycle', locale: 'en' });

    expect(await findFirstText('Which vehicles must keep out?')).toBeOnTheScreen();
  });

  it("counts the attempt's right answers in their topic's progress", async () => {
    await renderUpgradedApp();
    await showScreen('MockTest');

    await pressButton('Discard this test');
    await pressButton('Yes, discard it');

    expect(await screen.findByRole('button', { name: /^Accidents, 2 of/ })).toBeOnTheScreen();
  });

  it('keeps the options of the next test', async () => {
    await renderUpgradedApp();

    expect(useMockOptionsStore.getState()).toMatchObject({ class: 'motorcycle', locale: 'en', questionCount: 50 });
  });
});

describe('the other stores of the first release', () => {
  it('restores the session', async () => {
    await renderUpgradedApp();

    expect(getSessionToken()).toBe('first-release-token');
  });

  it('reopens the pending payment', async () => {
    await renderUpgradedApp({ hasPendingPayment: true });

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Payment', params: OPEN_PAYMENT }),
    );
  });

  it('keeps the chat', async () => {
    await renderUpgradedApp();

    await showScreen('Assistant');

    expect(await findFirstText('Do I have any tickets?')).toBeOnTheScreen();
    expect(await findFirstText('You have 2 unpaid tickets')).toBeOnTheScreen();
  });

  it('keeps the address draft', async () => {
    await renderUpgradedApp();

    await showScreen('Addresses');

    expect(await screen.findByDisplayValue('和平東路 2 號')).toBeOnTheScreen();
  });

  it('keeps the recent coaches', async () => {
    await renderUpgradedApp();

    await showScreen('Coaches');

    expect(await findFirstText('Shanhai Coach Lines')).toBeOnTheScreen();
  });

  it('keeps the chosen language', async () => {
    await renderUpgradedApp();

    await showScreen('Settings');

    expect(await screen.findByRole('radio', { name: 'English' })).toBeChecked();
  });

  it('remembers the prompts that were already shown', async () => {
    await renderUpgradedApp();

    expect(usePromptStore.getState()).toMatchObject({
      greetingDate: '2027-01-09',
      greetedUserRefs: ['P001'],
      isNotificationPromptDismissed: true,
    });
  });
});
