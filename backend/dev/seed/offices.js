import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

const SAMPLE_HOURS = { hours: '週一至週五 08:00–17:00', hoursEn: 'Mon–Fri 08:00–17:00' };

export const OFFICES = parse(readFileSync(new URL('../../data/offices.csv', import.meta.url)), { columns: true });

// Samples: the addresses and positions are approximate, and the phone numbers are not in service.
const ADJUDICATION_OFFICES = [
  {
    id: 'TPE-ADJ',
    name: '臺北市交通事件裁決所',
    nameEn: 'Taipei City Traffic Adjudication Office',
    address: '臺北市中正區羅斯福路4段92號',
    addressEn: 'No. 92, Sec. 4, Roosevelt Rd., Zhongzheng Dist., Taipei City',
    city: '臺北市',
    cityEn: 'Taipei City',
    phone: '02-0000-0001',
    lat: 25.0134,
    lng: 121.535,
  },
  {
    id: 'NTP-ADJ',
    name: '新北市政府交通事件裁決處',
    nameEn: 'New Taipei City Traffic Adjudication Office',
    address: '新北市板橋區中山路1段143號',
    addressEn: 'No. 143, Sec. 1, Zhongshan Rd., Banqiao Dist., New Taipei City',
    city: '新北市',
    cityEn: 'New Taipei City',
    phone: '02-0000-0002',
    lat: 25.0106,
    lng: 121.4643,
  },
].map((office) => ({ ...office, kind: 'adjudication' }));

/** @type {import('./index.js').Seed} */
export const officeSeed = {
  recordType: 'offices',
  isIncremental: true,
  createItems: () => [...OFFICES, ...ADJUDICATION_OFFICES].map((office) => ({ ...office, ...SAMPLE_HOURS })),
};
