import appointments from './appointments.json';
import assistant from './assistant.json';
import bills from './bills.json';
import calendar from './calendar.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import location from './location.json';
import member from './member.json';
import mockTest from './mockTest.json';
import notices from './notices.json';
import payment from './payment.json';
import settings from './settings.json';
import signIn from './signIn.json';
import tickets from './tickets.json';
import vehicles from './vehicles.json';

export const zh = {
  appointments,
  assistant,
  bills,
  calendar,
  common,
  errors,
  home,
  location,
  member,
  mockTest,
  notices,
  payment,
  settings,
  signIn,
  tickets,
  vehicles,
};
