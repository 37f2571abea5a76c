import { getTaipeiDate } from '../src/utils/time.js';

export const TEST_PASSWORD = 'luban-dev';

/** The seed's people, by userRef. Those with a `birthDate` sign in as guests, those with a `username` as members. */
export const TEST_LOGINS = {
  yijun: {
    name: '陳怡君',
    nationalId: 'A223456781',
    birthDate: '1989-07-02',
    username: 'yijun',
    description: 'A typical driver: three tickets, a fuel fee and a history',
  },
  zhiming: {
    name: '林志明',
    nationalId: 'A123456789',
    birthDate: '1975-03-15',
    description: 'Nothing on record: every empty state',
  },
  fleet: {
    name: '瓦歷斯‧尤幹‧馬賴‧達袞‧巴萬',
    nationalId: 'F131104093',
    birthDate: '1968-11-23',
    username: 'fleet',
    description: 'A fleet owner: 200 tickets, long texts and large amounts',
  },
  bigfleet: {
    name: '王建國',
    nationalId: 'H122578309',
    birthDate: '1971-09-08',
    username: 'bigfleet',
    description: 'Ten times the fleet: 2,000 tickets and 200 vehicles',
  },
  payer: {
    name: '蔡宗翰',
    nationalId: 'H124590376',
    birthDate: '1983-10-26',
    username: 'payer',
    description: 'Receipts and refunds: bills that were raised, withdrawn, reassigned or charged wrongly',
  },
  learner: {
    name: '張家豪',
    nationalId: 'B120863514',
    birthDate: '2005-04-12',
    username: 'learner',
    description: 'A learner: no points, and a permit and a licence that expire soon',
  },
  beginner: {
    name: '李欣妤',
    nationalId: 'D225819378',
    birthDate: '2007-10-05',
    description: 'A guest whose car permit is one month old: too new for the test',
  },
  birthday: {
    name: '黃雅婷',
    nationalId: 'E224680132',
    // 1992 is a leap year, so every day of the year exists in it.
    birthDate: `1992-${getTaipeiDate(new Date()).slice(5)}`,
    username: 'birthday',
    description: 'A member with no records, whose birthday is today',
  },
  resident: {
    name: 'Daniel Miller',
    nationalId: 'A800000014',
    birthDate: '1990-05-20',
    username: 'resident',
    description: 'A foreign resident: tickets are read-only',
  },
  company: {
    name: '順行物流股份有限公司',
    nationalId: '12345675',
    username: 'company',
    description: 'A company: tickets are read-only',
  },
};
