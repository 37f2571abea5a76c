import { findAreas, searchOffices, sortByRegion } from './officeSearch';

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
  ['Taichung motor vehicle office', ['臺中區監理所']],
  ['taichung DMV', ['臺中區監理所']],
  ['花ㄌㄧㄢˊ', ['花蓮監理站']],
  ['jian', ['花蓮監理站']],
  ['null', []],
  ['', ['臺中區監理所', '花蓮監理站']],
])('finds for %j the offices %j', (searchText, expectedNames) => {
  expect(searchOffices(OFFICES, searchText).map((office) => office.name)).toEqual(expectedNames);
});

describe('findAreas', () => {
  const listAreaNames = (...args) => findAreas(...args).map(({ city, district }) => city + district);

  it.each([
    ['內湖', ['臺北市內湖區']],
    ['Neihu District, Taipei', ['臺北市內湖區']],
    ['新北市板橋區', ['新北市板橋區']],
    ['Banqiao motor vehicle office', ['新北市板橋區']],
    ['大安區', ['臺北市大安區', '臺中市大安區']],
    ['台中 大安', ['臺中市大安區']],
    ['桃園區', ['桃園市桃園區']],
    ['桃園', []],
    ['監理站', []],
  ])('finds for %j the districts %j', (searchText, expectedNames) => {
    expect(listAreaNames(searchText)).toEqual(expectedNames);
  });

  it('puts the nearest of two districts with one name first', () => {
    expect(listAreaNames('Daan', { lat: 24.15, lng: 120.67 })).toEqual(['臺中市大安區', '臺北市大安區']);
  });
});

it("lists the office that is named for an area before the area's nearest", () => {
  const [area] = findAreas('板橋');
  const offices = [
    { name: '蘆洲監理站', city: '新北市', lat: 25.09, lng: 121.47 },
    { name: '板橋監理站', city: '新北市', lat: 25.01, lng: 121.49 },
    { name: '臺北區監理所', city: '新北市', lat: 25.01, lng: 121.45 },
  ];

  const names = searchOffices(offices, '板橋', { area }).map(({ name }) => name);

  expect(names).toEqual(['板橋監理站', '臺北區監理所', '蘆洲監理站']);
});

it('orders offices from north to south, with the islands last', () => {
  const offices = ['連江縣', '高雄市', '台中市', '基隆市'].map((city) => ({ city }));

  expect(sortByRegion(offices).map(({ city }) => city)).toEqual(['基隆市', '台中市', '高雄市', '連江縣']);
});
