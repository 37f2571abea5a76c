import { OFFICES } from './offices.js';

const SAMPLES = [
  {
    title: '中午時段照常受理換照',
    titleEn: 'Licence renewals stay open over lunch',
    body: '12:00 至 13:00 保留兩個窗口，受理駕照與行照的換發及補發。\n\n請攜帶身分證正本；換發駕照另需最近兩年內拍攝的一吋照片。其他業務請於 13:00 後抽號辦理。',
    bodyEn:
      'Two counters stay open from 12:00 to 13:00 to renew or replace driving licences and vehicle registrations.\n\nBring your ID card. A driving licence also needs a photo taken in the last two years. For anything else, take a number after 13:00.',
  },
  {
    title: '機車路考場地整修',
    titleEn: 'Motorcycle test course being resurfaced',
    body: '機車路考場地正在重新鋪設，施工期間暫停開放練習。\n\n已預約的考試照常舉行，請依現場指示前往臨時考場。',
    bodyEn:
      'The motorcycle test course is closed for practice while it is resurfaced.\n\nBooked tests go ahead. Follow the signs to the temporary course.',
  },
  {
    title: '小心假冒監理站的催繳簡訊',
    titleEn: 'Beware of texts that demand payment',
    body: '監理站不會用簡訊傳送繳費連結。\n\n收到可疑訊息時，請勿點擊或輸入信用卡資料，並撥打 165 反詐騙專線查證。',
    bodyEn:
      'We never send a payment link by text.\n\nIf a message looks suspicious, do not open its link or enter card details. Call the anti-fraud line on 165.',
  },
  {
    title: '第二檢驗車道設備更新，施工期間大型車請改由側門進場並預留等候時間',
    titleEn:
      'Inspection lane 2 is closed for new equipment; large vehicles should use the side gate and allow extra time',
    body: '第二檢驗車道正在更換煞車試驗設備，尖峰時段等候時間可能較長。\n\n建議先預約驗車，或就近前往代檢廠。',
    bodyEn:
      'The brake tester in lane 2 is being replaced, so waits may be longer at busy times.\n\nBook your inspection ahead, or use an approved garage nearby.',
  },
  {
    title: '高齡駕駛換照設有專屬窗口',
    titleEn: 'A priority counter for senior drivers',
    body: '一樓服務臺旁設有高齡換照窗口，免抽號碼牌，並有志工協助填寫表單。',
    bodyEn:
      'Senior drivers can renew at the counter beside the ground-floor help desk without taking a number. Volunteers help with the forms.',
  },
  {
    title: '洽公停車場部分封閉',
    titleEn: 'Visitor car park partly closed',
    body: '停車場正在進行排水工程，車位減少約一半，請多利用大眾運輸。',
    bodyEn: 'About half of the car park is closed for drainage work. Please use public transport if you can.',
  },
  {
    title: '機車安全駕駛講習開放報名',
    titleEn: 'Sign up for a safe riding class',
    body: '講習免費，內容包含路口防禦駕駛與大型車視線死角體驗。請至服務臺報名。',
    bodyEn: 'This free class covers junctions and the blind spots of large vehicles. Sign up at the help desk.',
  },
];

/** @type {import('./index.js').Seed} */
export const announcementSeed = {
  recordType: 'announcements',
  createItems: ({ getTimestamp }) =>
    // From north to south, so that neighbouring offices get different samples.
    OFFICES.toSorted((left, right) => right.lat - left.lat).map((office, index) => ({
      id: `sample-${office.id}`,
      officeId: office.id,
      ...SAMPLES[index % SAMPLES.length],
      publishedAt: getTimestamp(-1 - (index % 5)),
    })),
};
