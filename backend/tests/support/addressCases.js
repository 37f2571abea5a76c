// The app's tests import these cases too. Each changes some fields of an address in 臺北市大安區, postcode 106.

/** `[fields, the street that is stored]`. Without the latter, the street is stored as given. */
export const VALID_ADDRESS_CASES = [
  [{ postcode: '248020', city: '新北市', district: '新莊區', street: '五工一路1號' }],
  [{ postcode: '300095', city: '新竹縣', district: '寶山鄉', street: '大崎一路1號' }],
  [{ street: '106 台北市大安區復興南路一段 1 號' }, '復興南路一段 1 號'],
  [{ street: '１０６４１台灣台北市大安區復興南路一段１號' }, '復興南路一段１號'],
  [{ street: '臺北市(106)大安區，復興南路一段1號' }, '復興南路一段1號'],
  [{ street: '台北市復興南路一段1號' }, '復興南路一段1號'],
  [{ street: '大安區大安路一段1號' }, '大安路一段1號'],
  [{ postcode: '220', city: '新北市', district: '板橋區', street: '台北縣板橋市文化路1號' }, '文化路1號'],
  [{ postcode: '880', city: '澎湖縣', district: '馬公市', street: '光華里121號' }],
  [{ street: '忠孝東路四段二十五之一號五樓' }],
  [{ street: '忠孝東路4段25' }],
  [{ street: '市民大道三段8號 高雄市政府臺北辦事處' }],
  [{ street: "5F., No. 1, Sec. 1, Fuxing S. Rd., Da'an Dist., Taipei City" }],
];

/** `[fields, the invalid field, the app's error]`. */
export const INVALID_ADDRESS_CASES = [
  [{ postcode: '999' }, 'postcode', 'postcodeUnknown'],
  [{ postcode: '10' }, 'postcode', 'postcodeUnknown'],
  [{ street: '高雄市苓雅區四維三路2號' }, 'street', 'otherRegion'],
  [{ street: '高雄苓雅區四維三路2號' }, 'street', 'otherRegion'],
  [{ street: '新竹市自由路10號' }, 'street', 'otherRegion'],
  [{ street: '信義區市府路1號' }, 'street', 'otherRegion'],
  [{ street: '臺中市大安區中山南路356號' }, 'street', 'otherRegion'],
  [{ street: '四維三路2號 高雄市苓雅區' }, 'street', 'otherRegion'],
  [{ street: 'No. 7, Sec. 2, Xianmin Blvd., New Taipei City' }, 'street', 'otherRegion'],
  [{ street: 'No. 1, Shifu Rd., Xinyi District' }, 'street', 'otherRegion'],
  [{ street: '忠孝東路4段' }, 'street', 'houseNumberRequired'],
  [{ street: '忠孝東路4段216巷 5樓' }, 'street', 'houseNumberRequired'],
  [{ street: 'Sec. 4, Zhongxiao E. Rd.' }, 'street', 'houseNumberRequired'],
  [{ street: '5' }, 'street', 'houseNumberRequired'],
  [{ street: '106臺北市大安區復興南路一段' }, 'street', 'houseNumberRequired'],
  [{ street: '5號3樓' }, 'street', 'streetRequired'],
  [{ street: '   ' }, 'street', 'streetRequired'],
];
