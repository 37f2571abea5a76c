import { filterOffices } from './officeSearch';

const OFFICES = [
  { name: '臺中區監理所', nameEn: 'Taichung Region Motor Vehicles Office', address: '臺中市大肚區遊園路1段2號' },
  { name: '花蓮監理站', nameEn: null, addressEn: "No. 152, Sec. 2, Zhongzheng Rd., Ji'an Township" },
];

it.each([
  ['台中', ['臺中區監理所']],
  ['台中監理站', ['臺中區監理所']],
  ['大肚', ['臺中區監理所']],
  ['office ＴＡＩＣＨＵＮＧ', ['臺中區監理所']],
  ['Taichung station', ['臺中區監理所']],
  ['taichung DMV', ['臺中區監理所']],
  ['花ㄌㄧㄢˊ', ['花蓮監理站']],
  ['jian', ['花蓮監理站']],
  ['null', []],
  ['', ['臺中區監理所', '花蓮監理站']],
])('finds for %j the offices %j', (searchText, expectedNames) => {
  expect(filterOffices(OFFICES, searchText).map((office) => office.name)).toEqual(expectedNames);
});
