import { act } from '@testing-library/react-native';
import { openScreen } from '../../navigation/navigationRef';
import { listTicketPhotoPaths } from '../../services/photoSources';
import { insertBooking } from './appointments';
import { insertVehicle } from './driverRecords';
import { insertMessage, requestAsMember } from './members';
import { fillAnswers, startTest, submitTest } from './mockTests';
import { insertAnnouncement, insertOffice, insertCoach } from './offices';
import { submitPaymentPage } from './paymentPage';
import { insertFuelFee, insertTicket } from './records';
import { fileObjection } from './ticketRequests';
import { pressButton } from './userActions';

async function payNewTicket(member) {
  const { ticketNo, amount } = await insertTicket(member);
  const data = { ticketNos: [ticketNo], expectedAmount: amount, returnUrl: 'luban://payment' };
  const payment = await requestAsMember('/payments', { method: 'post', data });
  await submitPaymentPage(payment.paymentUrl, 'succeeded');
  return { paymentId: payment.id };
}

async function bookAppointment(member) {
  const { appointment } = await insertBooking(member);
  return { appointmentId: appointment.id };
}

async function publishAnnouncement() {
  const office = await insertOffice();
  const announcement = await insertAnnouncement(office);
  return { announcement: { ...announcement, officeName: office.name, officeNameEn: office.nameEn, distanceKm: 2 } };
}

const PARAM_FACTORIES = {
  Announcement: publishAnnouncement,
  AppointmentDetail: bookAppointment,
  Booking: () => ({ type: 'licence_car' }),
  BookingConfirmation: bookAppointment,
  CoachDetail: async () => ({ plate: (await insertCoach()).plate }),
  Eslip: async (member) => ({ kind: 'car', plate: (await insertFuelFee(member)).plate }),
  MessageDetail: async (member) => ({ messageId: (await insertMessage(member)).id }),
  // In English this screen also shows the record's own `address`, for a taxi driver to read.
  OfficeDetail: async () => ({ officeId: (await insertOffice({ address: '80 Chengde Road' })).id }),
  Payment: payNewTicket,
  PhotoViewer: async (member) => ({
    paths: listTicketPhotoPaths(await insertTicket(member, { photoCount: 2 })),
    index: 0,
  }),
  Receipt: payNewTicket,
  RequestForm: async (member) => ({ ticketNo: (await insertTicket(member)).ticketNo, type: 'instalments' }),
  StorePayment: async (member) => ({ ticketNo: (await insertTicket(member, { barcode1: '160202K6A' })).ticketNo }),
  TicketDetail: async (member) => ({ ticketNo: (await insertTicket(member)).ticketNo }),
  TicketRequest: async (member) => ({ requestId: (await fileObjection(await insertTicket(member))).id }),
  Vehicle: async (member) => ({ plate: (await insertVehicle(member)).plate }),
};

async function openAttempt() {
  await pressButton('Mock test');
  await startTest();
}

async function openResult() {
  await openAttempt();
  await fillAnswers(Array(40).fill(0));
  await submitTest();
}

async function openReview() {
  await openResult();
  await pressButton('Review answers');
}

async function openPractice() {
  await openReview();
  await pressButton(/^Practise/);
}

const MOCK_TEST_OPENERS = {
  MockAttempt: openAttempt,
  MockResult: openResult,
  MockReview: openReview,
  MockPractice: openPractice,
};

/** Opens any route from Home, after creating the record that its parameters refer to. */
export async function openRoute(routeName, member) {
  if (routeName in MOCK_TEST_OPENERS) {
    await MOCK_TEST_OPENERS[routeName]();
  } else {
    const params = await PARAM_FACTORIES[routeName]?.(member);
    await act(() => openScreen(routeName, params));
  }
}
