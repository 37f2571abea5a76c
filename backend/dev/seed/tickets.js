import { createBarcodes } from './barcodes.js';
import { BIG_FLEET_VEHICLES } from './bigFleet.js';
import { COMPANY_PLATE, FLEET_PLATES, RESIDENT_PLATE, YIJUN_CAR_PLATE, YIJUN_MOTORCYCLE_PLATE } from './plates.js';

const PAYMENT_PERIOD_DAYS = 30;
const ISSUE_TIMES = ['14:32', '08:47', '21:05', '17:18', '10:26', '07:53', '19:41'];

const createLateFines = (amountWithin30Days, amountWithin60Days, amountAfter60Days) => ({
  amountWithin30Days,
  amountWithin60Days,
  amountAfter60Days,
});

export const PARKING = {
  offence: '違規停車',
  offenceEn: 'Illegal parking',
  place: '臺北市大安區復興南路一段',
  placeEn: "Sec. 1, Fuxing S. Rd., Da'an District, Taipei",
  amount: 900,
  ...createLateFines(1000, 1100, 1200),
  article: '第 56 條第 1 項第 1 款',
  issuer: '臺北市政府警察局大安分局',
  officeId: 'TPE-ADJ',
  photoCount: 1,
};
export const SPEEDING = {
  offence: '超速 20 公里以內',
  offenceEn: 'Speeding by up to 20 km/h',
  place: '新北市板橋區縣民大道二段',
  placeEn: 'Sec. 2, Xianmin Blvd., Banqiao District, New Taipei',
  amount: 1600,
  ...createLateFines(1700, 1900, 2000),
  article: '第 40 條',
  issuer: '新北市政府警察局海山分局',
  officeId: 'NTP-ADJ',
  points: 0,
  speedLimitKmh: 50,
  measuredSpeedKmh: 67,
  photoCount: 2,
};
export const RED_LIGHT = {
  offence: '闖紅燈',
  offenceEn: 'Running a red light',
  place: '新北市中和區中正路與景平路口',
  placeEn: 'Zhongzheng Rd. at Jingping Rd., Zhonghe District, New Taipei',
  amount: 2700,
  article: '第 53 條第 1 項',
  issuer: '新北市政府警察局中和分局',
  officeId: 'NTP-ADJ',
  points: 3,
};
export const LEFT_TURN = {
  offence: '機車未依規定兩段式左轉',
  offenceEn: 'Failing to make a two-stage left turn',
  place: '臺北市中正區羅斯福路三段',
  placeEn: 'Sec. 3, Roosevelt Rd., Zhongzheng District, Taipei',
  amount: 600,
};
const TAILGATING = {
  offence: '大型車行駛高速公路未依規定與前車保持安全距離，且於變換車道時未依規定使用方向燈',
  offenceEn: 'Heavy vehicle failing to keep a safe distance on a freeway, and changing lanes without signalling',
  place: '國道一號南向 62.4 公里（桃園市中壢區內壢交流道至中壢交流道之間外側車道）',
  placeEn: 'Freeway 1 southbound at 62.4 km (outer lane between the Neili and Zhongli interchanges, Taoyuan)',
  amount: 4500,
};
const UNSECURED_LOAD = {
  offence: '汽車裝載貨物未依規定覆蓋、捆紮，致所載貨物滲漏、飛散或掉落於車道',
  offenceEn: 'Carrying a load that was not covered or secured, so that it leaked, scattered or fell onto the road',
  place: '臺中市梧棲區臺灣大道十段與臨港路四段交岔路口（往臺中港北堤方向）',
  placeEn: 'Sec. 10, Taiwan Blvd. at Sec. 4, Lingang Rd., Wuqi District, Taichung (towards the north breakwater)',
  amount: 9000,
};
const OVERLOADING = {
  offence: '裝載貨物超過核定之總重量，經地磅站過磅屬實，並責令當場分裝改正',
  offenceEn: 'Exceeding the approved gross weight, as confirmed at a weigh station, with an order to unload',
  place: '國道一號北向 293 公里新市地磅站',
  placeEn: 'Xinshi weigh station, Freeway 1 northbound at 293 km',
  amount: 180_000,
};

const YIJUN_CAR = { ownerRef: 'yijun', plate: YIJUN_CAR_PLATE };
const YIJUN_MOTORCYCLE = { ownerRef: 'yijun', plate: YIJUN_MOTORCYCLE_PLATE };
const RESIDENT_CAR = { ownerRef: 'resident', plate: RESIDENT_PLATE };
const COMPANY_TRUCK = { ownerRef: 'company', plate: COMPANY_PLATE };

function createFleetTickets(ticketNoPrefix, ticketCount, getFields) {
  const violations = [TAILGATING, UNSECURED_LOAD, SPEEDING];
  return Array.from({ length: ticketCount }, (_, index) => ({
    ticketNo: `${ticketNoPrefix}${410_001 + index}`,
    ownerRef: 'fleet',
    plate: FLEET_PLATES[index % FLEET_PLATES.length],
    ...violations[index % violations.length],
    ...getFields(index),
  }));
}

const TICKETS = [
  { ticketNo: 'A01K7M302', ...YIJUN_CAR, ...PARKING, dueInDays: -3 },
  { ticketNo: 'C17P4R518', ...YIJUN_CAR, ...SPEEDING, dueInDays: 8 },
  { ticketNo: 'C20T9B774', ...YIJUN_CAR, ...RED_LIGHT, dueInDays: 21, isPayableOnline: false },
  { ticketNo: 'C17M2Q406', ...YIJUN_CAR, ...SPEEDING, dueInDays: -35, isVoided: true },
  { ticketNo: 'A02H5D196', ...YIJUN_MOTORCYCLE, ...LEFT_TURN, dueInDays: -64, isPaid: true },
  { ticketNo: 'A01F2W845', ...YIJUN_CAR, ...PARKING, dueInDays: -171, isPaid: true },
  { ticketNo: 'C16N8E027', ...YIJUN_CAR, ...SPEEDING, dueInDays: -402, isPaid: true },
  { ticketNo: 'A03R6J451', ...RESIDENT_CAR, ...PARKING, dueInDays: 12 },
  { ticketNo: 'C18V3L690', ...RESIDENT_CAR, ...SPEEDING, dueInDays: -6 },
  { ticketNo: 'A03B1S238', ...RESIDENT_CAR, ...PARKING, dueInDays: -90, isPaid: true },
  { ticketNo: 'ZAB204871', ...COMPANY_TRUCK, ...TAILGATING, dueInDays: 17 },
  { ticketNo: 'A04C9X563', ...COMPANY_TRUCK, ...PARKING, dueInDays: 5 },
  { ticketNo: 'ZDC300918', ownerRef: 'fleet', plate: FLEET_PLATES[0], ...OVERLOADING, dueInDays: -21 },
  ...createFleetTickets('ZFA', 199, (index) => ({
    dueInDays: Math.floor(index / 4) - 20,
    isPayableOnline: index < 195,
  })),
  ...createFleetTickets('ZFB', 60, (index) => ({ dueInDays: -30 - index * 6, isPaid: true })),
  ...createFleetTickets('ZGA', 2000, (index) => ({
    ...BIG_FLEET_VEHICLES[index % BIG_FLEET_VEHICLES.length],
    dueInDays: Math.floor(index / 40) - 20,
    isPayableOnline: index < 1960,
  })),
];

/** @type {import('./index.js').Seed} */
export const ticketSeed = {
  recordType: 'tickets',
  createItems: ({ getDate, getTimestamp }) =>
    TICKETS.map(({ dueInDays, isPaid, isVoided, ...ticket }, index) => ({
      ...ticket,
      issuedAt: getTimestamp(dueInDays - PAYMENT_PERIOD_DAYS, ISSUE_TIMES[index % ISSUE_TIMES.length]),
      dueDate: getDate(dueInDays),
      ...(ticket.isPayableOnline !== false && createBarcodes(index, ticket.amount, getDate(dueInDays))),
      ...(isVoided && { voidedAt: getTimestamp(dueInDays - 4) }),
      ...(isPaid && { paidAt: getTimestamp(dueInDays - 9, '12:20'), receiptNo: `S${73_050_100 + index}` }),
    })),
};
