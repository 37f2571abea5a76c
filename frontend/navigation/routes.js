import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { AnnouncementScreen } from '../screens/announcements/AnnouncementScreen';
import { AppointmentDetailScreen } from '../screens/appointments/AppointmentDetailScreen';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { BookingConfirmationScreen } from '../screens/appointments/BookingConfirmationScreen';
import { BookingScreen } from '../screens/appointments/BookingScreen';
import { InspectionBookingScreen } from '../screens/appointments/InspectionBookingScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CoachDetailScreen } from '../screens/coaches/CoachDetailScreen';
import { CoachesScreen } from '../screens/coaches/CoachesScreen';
import { EslipScreen } from '../screens/fuelFees/EslipScreen';
import { FuelFeesScreen } from '../screens/fuelFees/FuelFeesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NoticesScreen } from '../screens/home/NoticesScreen';
import { LearnerPermitScreen } from '../screens/learnerPermit/LearnerPermitScreen';
import { BirthdayScreen } from '../screens/member/BirthdayScreen';
import { MemberScreen } from '../screens/member/MemberScreen';
import { MessageDetailScreen } from '../screens/messages/MessageDetailScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { MileageLookupScreen } from '../screens/mileage/MileageLookupScreen';
import { MileageScreen } from '../screens/mileage/MileageScreen';
import { MockAttemptScreen } from '../screens/mockTest/MockAttemptScreen';
import { MockHistoryScreen } from '../screens/mockTest/MockHistoryScreen';
import { MockPracticeScreen } from '../screens/mockTest/MockPracticeScreen';
import { MockQuestionsScreen } from '../screens/mockTest/MockQuestionsScreen';
import { MockResultScreen } from '../screens/mockTest/MockResultScreen';
import { MockReviewScreen } from '../screens/mockTest/MockReviewScreen';
import { MockTestScreen } from '../screens/mockTest/MockTestScreen';
import { OfficeDetailScreen } from '../screens/offices/OfficeDetailScreen';
import { OfficesScreen } from '../screens/offices/OfficesScreen';
import { CheckoutScreen } from '../screens/payment/CheckoutScreen';
import { PaymentScreen } from '../screens/payment/PaymentScreen';
import { ReceiptScreen } from '../screens/payment/ReceiptScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { PointsScreen } from '../screens/points/PointsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RestrictionNoticeScreen } from '../screens/signIn/RestrictionNoticeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StatementScreen } from '../screens/statement/StatementScreen';
import { StorePaymentScreen } from '../screens/storePayment/StorePaymentScreen';
import { RequestFormScreen } from '../screens/ticketRequests/RequestFormScreen';
import { TicketRequestScreen } from '../screens/ticketRequests/TicketRequestScreen';
import { TicketRequestsScreen } from '../screens/ticketRequests/TicketRequestsScreen';
import { TicketCheckScreen } from '../screens/tickets/TicketCheckScreen';
import { TicketDetailScreen } from '../screens/tickets/TicketDetailScreen';
import { TicketsScreen } from '../screens/tickets/TicketsScreen';
import { VehicleScreen } from '../screens/vehicles/VehicleScreen';

/**
 * @typedef {object} Route
 * @property {import('react').ComponentType} component
 * @property {import('../utils/access').AccessLevel} access
 * @property {string} titleKey The translation key of the header's or the tab's title.
 * @property {string} [path] The deep link, after `luban://`.
 * @property {string} [icon] A tab's Ionicons name, without `-outline`.
 * @property {object} [options] React Navigation screen options.
 */

const NO_HEADER = { headerShown: false };

/** @type {Record<string, Route>} */
export const TAB_ROUTES = {
  Home: { component: HomeScreen, access: 'optional', titleKey: 'home.title', path: '', icon: 'home' },
  Tickets: { component: TicketsScreen, access: 'session', titleKey: 'tickets.title', path: 'tickets', icon: 'receipt' },
  Offices: { component: OfficesScreen, access: 'public', titleKey: 'offices.title', path: 'offices', icon: 'location' },
  Member: { component: MemberScreen, access: 'optional', titleKey: 'member.title', path: 'member', icon: 'person' },
};

/** @type {Record<string, Route>} */
export const STACK_ROUTES = {
  SignIn: {
    component: SignInScreen,
    access: 'public',
    titleKey: 'signIn.title',
    path: 'sign-in',
    options: { ...NO_HEADER, animation: 'slide_from_bottom' },
  },
  RestrictionNotice: {
    component: RestrictionNoticeScreen,
    access: 'public',
    titleKey: 'signIn.restriction.title',
    path: 'restriction-notice',
  },
  Notices: { component: NoticesScreen, access: 'session', titleKey: 'member.notices.title', path: 'notices' },
  TicketDetail: {
    component: TicketDetailScreen,
    access: 'session',
    titleKey: 'tickets.detail.title',
    path: 'tickets/:ticketNo',
  },
  TicketCheck: {
    component: TicketCheckScreen,
    access: 'session',
    titleKey: 'ticketSearch.check.title',
    path: 'ticket-check',
  },
  PhotoViewer: {
    component: PhotoViewerScreen,
    access: 'session',
    titleKey: 'photos.title',
    // A back gesture from anywhere on the screen would take over a swipe or a pan of the photo.
    options: { fullScreenGestureEnabled: false },
  },
  RequestForm: { component: RequestFormScreen, access: 'session', titleKey: 'requests.title' },
  TicketRequests: {
    component: TicketRequestsScreen,
    access: 'member',
    titleKey: 'requests.list.title',
    path: 'requests',
  },
  TicketRequest: {
    component: TicketRequestScreen,
    access: 'member',
    titleKey: 'requests.title',
    path: 'requests/:requestId',
  },
  StorePayment: { component: StorePaymentScreen, access: 'session', titleKey: 'storePayment.title' },
  Points: { component: PointsScreen, access: 'national', titleKey: 'points.title', path: 'points' },
  FuelFees: { component: FuelFeesScreen, access: 'national', titleKey: 'fuelFees.title', path: 'fuel-fees' },
  Eslip: { component: EslipScreen, access: 'national', titleKey: 'fuelFees.eslip.title' },
  Mileage: { component: MileageScreen, access: 'national', titleKey: 'mileage.title', path: 'mileage' },
  MileageLookup: {
    component: MileageLookupScreen,
    access: 'national',
    titleKey: 'mileage.lookup.title',
    path: 'mileage-lookup',
  },
  Vehicle: { component: VehicleScreen, access: 'national', titleKey: 'vehicles.title', path: 'vehicles/:plate' },
  LearnerPermit: {
    component: LearnerPermitScreen,
    access: 'national',
    titleKey: 'learnerPermit.title',
    path: 'learner-permit',
  },
  Announcement: { component: AnnouncementScreen, access: 'public', titleKey: 'announcements.title' },
  OfficeDetail: {
    component: OfficeDetailScreen,
    access: 'public',
    titleKey: 'offices.detail.title',
    path: 'offices/:officeId',
  },
  Coaches: { component: CoachesScreen, access: 'public', titleKey: 'coaches.title', path: 'coaches' },
  CoachDetail: {
    component: CoachDetailScreen,
    access: 'public',
    titleKey: 'coaches.detail.title',
    path: 'coaches/:plate',
  },
  Checkout: { component: CheckoutScreen, access: 'national', titleKey: 'payment.checkout.title', path: 'checkout' },
  Payment: { component: PaymentScreen, access: 'national', titleKey: 'payment.title', path: 'payments/:paymentId' },
  Receipt: { component: ReceiptScreen, access: 'national', titleKey: 'payment.receipt.title' },
  Statement: { component: StatementScreen, access: 'national', titleKey: 'payment.statement.title', path: 'statement' },
  MockTest: { component: MockTestScreen, access: 'public', titleKey: 'mockTest.title', path: 'mock-test' },
  MockAttempt: { component: MockAttemptScreen, access: 'public', titleKey: 'mockTest.title', options: NO_HEADER },
  MockResult: { component: MockResultScreen, access: 'public', titleKey: 'mockTest.result.title' },
  MockReview: { component: MockReviewScreen, access: 'public', titleKey: 'mockTest.review.title' },
  MockPractice: { component: MockPracticeScreen, access: 'public', titleKey: 'mockTest.practice.title' },
  MockQuestions: { component: MockQuestionsScreen, access: 'public', titleKey: 'mockTest.browse.title' },
  MockHistory: { component: MockHistoryScreen, access: 'public', titleKey: 'mockTest.history.title' },
  Appointments: {
    component: AppointmentsScreen,
    access: 'optional_national',
    titleKey: 'appointments.title',
    path: 'appointments',
  },
  AppointmentDetail: {
    component: AppointmentDetailScreen,
    access: 'national',
    titleKey: 'appointments.detail.title',
    path: 'appointments/:appointmentId',
  },
  Booking: { component: BookingScreen, access: 'optional_national', titleKey: 'appointments.newBooking' },
  InspectionBooking: {
    component: InspectionBookingScreen,
    access: 'national_member',
    titleKey: 'appointments.inspection.title',
    path: 'inspection-booking',
  },
  BookingConfirmation: {
    component: BookingConfirmationScreen,
    access: 'national',
    titleKey: 'appointments.detail.title',
  },
  Assistant: { component: AssistantScreen, access: 'optional', titleKey: 'assistant.title', path: 'assistant' },
  Birthday: {
    component: BirthdayScreen,
    // It closes itself when the session ends. Behind the guard it would stay, and greet whoever signs in next.
    access: 'public',
    titleKey: 'member.birthday.title',
    options: { ...NO_HEADER, animation: 'fade' },
  },
  Addresses: {
    component: AddressesScreen,
    access: 'member',
    titleKey: 'addresses.title',
    path: 'addresses',
    // The back button's menu on iOS would bypass the guard for unsaved changes.
    options: { headerBackButtonMenuEnabled: false },
  },
  Messages: { component: MessagesScreen, access: 'member', titleKey: 'messages.title', path: 'messages' },
  MessageDetail: {
    component: MessageDetailScreen,
    access: 'member',
    titleKey: 'messages.detail.title',
    path: 'messages/:messageId',
  },
  Settings: { component: SettingsScreen, access: 'public', titleKey: 'settings.title', path: 'settings' },
};
