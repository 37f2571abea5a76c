import addresses from './addresses.json';
import announcements from './announcements.json';
import appointments from './appointments.json';
import assistant from './assistant.json';
import bills from './bills.json';
import calendar from './calendar.json';
import coaches from './coaches.json';
import common from './common.json';
import errors from './errors.json';
import fuelFees from './fuelFees.json';
import home from './home.json';
import learnerPermit from './learnerPermit.json';
import location from './location.json';
import member from './member.json';
import messages from './messages.json';
import mileage from './mileage.json';
import mockTest from './mockTest.json';
import notices from './notices.json';
import notifications from './notifications.json';
import offices from './offices.json';
import payment from './payment.json';
import photos from './photos.json';
import points from './points.json';
import requests from './requests.json';
import settings from './settings.json';
import signIn from './signIn.json';
import storePayment from './storePayment.json';
import tickets from './tickets.json';
import ticketSearch from './ticketSearch.json';
import vehicles from './vehicles.json';

export const en = {
  addresses,
  announcements,
  appointments,
  assistant,
  bills,
  calendar,
  coaches,
  common,
  errors,
  fuelFees,
  home,
  learnerPermit,
  location,
  member,
  messages,
  mileage,
  mockTest,
  notices,
  notifications,
  offices,
  payment,
  photos,
  points,
  requests,
  settings,
  signIn,
  storePayment,
  tickets,
  ticketSearch,
  vehicles,
};
