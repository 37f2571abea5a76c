import { searchTickets } from './ticketSearch';

const PARKING = {
  ticketNo: 'A01K7M302',
  plate: 'BKR-2368',
  place: '臺北市大安區',
  placeEn: 'Da’an District, Taipei',
  offence: '違規停車',
  offenceEn: 'Illegal parking',
};
const SPEEDING = {
  ticketNo: 'C17P4R518',
  plate: null,
  place: '新北市板橋區',
  placeEn: null,
  offence: '超速',
  offenceEn: null,
};

it.each(['m302', 'bkr2368', 'BKR 2368', 'ＢＫＲ－２３６８', '台北 停車', 'daan', 'PARKING', '違規ㄊㄧㄥˊ'])(
  'finds a ticket by "%s"',
  (searchText) => {
    expect(searchTickets([PARKING, SPEEDING], searchText)).toEqual([PARKING]);
  },
);

it('requires every word', () => {
  expect(searchTickets([PARKING, SPEEDING], '板橋 停車')).toEqual([]);
});
