- id: lost-licence
  screens: [Offices]
  source: { safetyRules: [75] }
  question:
    zh: 駕照遺失怎麼補發？
    en: How do I replace a lost licence?
  answer:
    zh: 帶身分證件到監理站，填異動登記書申請補發。損壞的駕照也一樣可以換發。
    en: Take your ID to a vehicle office and fill in the form for a replacement. The same goes for a damaged licence.
  examples: |
    駕照不見了, 補駕照要帶什麼, 錢包掉了駕照要去哪補辦, my driving licence was stolen, damaged licence,
    駕照和行照都掉了, 駕照遺失如何申請補發, 駕照掉了怎麼辦, 補發駕照可以請人代辦嗎, 可以在外縣市補辦駕照嗎,
    how to apply for reissue of a damaged driving license

- id: renew-licence
  screens: [Offices, Member]
  source: { safetyRules: [52, 52-2, 52-4] }
  question:
    zh: 駕照需要換發嗎？
    en: Do I need to renew my licence?
  answer:
    zh: 本國人的普通駕照，70 歲前原則上不必換發。職業駕照、2024 年 10 月 31 日起被吊扣或吊銷過的人，以及沒有永久居留證的外籍人士要按期換照，請在到期前後 1 個月內，帶身分證件和駕照到監理站辦理。
    en: A national's ordinary licence normally needs no renewal before 70. Professional drivers, anyone suspended or
      revoked since 31 October 2024, and foreign residents without permanent residence do renew. Take your ID and
      licence to a vehicle office within a month either side of its expiry.
  examples: |
    換駕照要帶什麼, 駕照過期怎麼換新, where do I renew an expired driving licence, 駕照幾年要換一次, 駕照到期要換嗎,
    駕照上的有效日期到了要換嗎

- id: senior-licence
  screens: [Offices, Member]
  source: { safetyRules: [52-2] }
  question:
    zh: 高齡駕駛怎麼換照？
    en: How do older drivers renew a licence?
  answer:
    zh: 滿 70 歲要體檢合格並完成道安講習，換發到 75 歲的駕照。滿 75 歲後每 3 年換一次，除了體檢和講習，還要通過認知功能測驗；75 歲後曾違規肇事的，另要完成駕訓。
    en: At 70 you need a medical check and a road safety course for a licence that lasts to 75. From 75 you renew every
      3 years, with the check, the course and a cognitive test. An offence that causes a crash after 75 adds driving
      school training.
  examples: |
    阿公75歲駕照要換嗎, 老人換照體檢, senior licence renewal, 滿 75 歲換駕照要做什麼檢查, 高齡駕駛換照體檢去哪裡做,
    幾歲以上要換駕照, 收到高齡換照通知, do drivers over 75 have to renew their licence

- id: change-name
  screens: [Offices]
  source: { safetyRules: [23, 75] }
  question:
    zh: 改名字後，駕照和行照要換嗎？
    en: I changed my name. Do I need a new licence?
  answer:
    zh: 改名後，請帶身分證或戶口名簿到監理站辦理變更，換發新駕照，名下車輛也要辦變更登記。
    en: After a change of name, take your ID or household certificate to a vehicle office for a new licence, and update
      your vehicles' registration too.
  examples: 駕照姓名變更, 改名後駕照, update the name on my registration card

- id: international-licence
  screens: [Offices]
  source: { safetyRules: [55] }
  question:
    zh: 怎麼申請國際駕照？
    en: How do I get an international driving permit?
  answer:
    zh: 帶身分證件和有效的駕照到監理站申請，照片和規費請先向該站確認。持互惠國的國際駕照來台，停留超過 30 天要到監理站簽證。
    en: Apply at a vehicle office with your ID and a valid licence, and ask it about photos and the fee. A permit from a
      reciprocal country works in Taiwan for 30 days, then needs an office's endorsement.
  examples: 國際駕照, 辦國際駕照要帶什麼, 國際駕照去哪裡辦, 國際駕照可以代辦嗎, 國際駕照過期怎麼換

- id: convert-foreign-licence
  screens: [Offices]
  source: { safetyRules: [50] }
  question:
    zh: 外國駕照可以換台灣駕照嗎？
    en: Can I exchange a foreign licence?
  answer:
    zh: 駕照有效，且獲准停留或居留 6 個月以上，可依互惠原則免考換照，但要先體檢，原駕照也要經過驗證。各國規定不同，請先洽監理站。
    en: With a valid licence and permission to stay 6 months or more, you can exchange it without a test where your
      country does the same. You need a medical check, and the licence must be authenticated. Ask a vehicle office about
      yours.
  examples: |
    國外駕照換照, convert my overseas licence to a Taiwanese licence, how do I swap my US licence for a Taiwanese one,
    which countries have licence reciprocity with Taiwan

- id: licence-not-carried
  source: { penaltyAct: [14, 25] }
  question:
    zh: 忘了帶駕照或行照會被罰嗎？
    en: Will I be fined if I left my licence at home?
  answer:
    zh: 法規要求隨身帶駕照、隨車帶行照，但現行條文對沒帶沒有罰鍰，也不算無照駕駛。警察可以用你的身分證字號查證。
    en: The law tells you to carry your licence and the registration card, but it now sets no fine for not doing so, and
      it isn't unlicensed driving. The police can check with your ID number.
  examples: |
    沒帶駕照算無照嗎, 開車未攜帶行照, 駕照一定要隨身帶嗎, forgot to carry my licence,
    do I have to carry the registration card, I left my licence at home and got stopped, 忘記帶駕照被警察攔下,
    騎車沒帶行照

- id: licence-classes
  source: { safetyRules: [53, 61] }
  question:
    zh: 駕照有哪些種類？各能開什麼車？
    en: What does each class of licence let me drive?
  answer:
    zh: 汽車駕照分小型車、大貨車、大客車和聯結車，各有普通和職業；機車分輕型、普通重型和大型重型。高一級原則上可以開低一級的車。小型車駕照能開 9 人座以下的客車和小貨車，不能騎普通重型機車。
    en: Car licences are for small vehicles, trucks, buses or trailers, each ordinary or professional. Motorcycle
      licences are light, ordinary or large. A higher class generally covers lower ones. A small-vehicle licence covers
      up to 9 seats and light trucks, but no scooter over 50 cc.
  examples: |
    小客車駕照可以開貨車嗎, 普通駕照可以開幾人座, 駕照分級, can I drive a van on a car licence, 汽車駕照可以開什麼車,
    大貨車駕照可以開小客車嗎

- id: motorcycle-classes
  source: { safetyRules: [3] }
  question:
    zh: 機車的輕型、普通重型和大型重型怎麼分？
    en: How are motorcycles classed?
  answer:
    zh: 50 cc 以下是輕型（綠牌），超過 50 到 250 cc 是普通重型（白牌），超過 250 cc 是大型重型（黃牌和紅牌）。電動機車依馬力分級，一樣要駕照和車牌。
    en: Up to 50 cc is light (green plate), up to 250 cc is ordinary (white), and over 250 cc is large (yellow or red).
      Electric motorcycles are classed by power, and need a licence and plate too.
  examples: |
    白牌黃牌紅牌的差別, 125 機車要什麼駕照, 普通重型駕照可以騎幾 cc, which licence do I need for a 125cc scooter,
    電動機車為什麼掛白牌, 輕型和普通重型機車的差別, do I need a licence for 50cc, 騎 50cc 要駕照嗎

- id: large-motorcycle-licence
  screens: [Offices]
  source: { safetyRules: [60] }
  question:
    zh: 怎麼考大型重機駕照？
    en: How do I get a large motorcycle licence?
  answer:
    zh: 要滿 20 歲、持有普通重型機車駕照 1 年以上，並在立案的駕訓班結業，才能報考。
    en: You must be 20, have held an ordinary motorcycle licence for a year, and finish a course at a registered driving
      school.
  examples: 考重機的資格, 考紅牌要上駕訓班嗎, 重機駕照怎麼考, 幾歲可以考重機

- id: professional-licence
  screens: [Offices]
  source: { safetyRules: [5, 60, 65] }
  question:
    zh: 怎麼考職業駕照？
    en: How do I get a professional licence?
  answer:
    zh: 以開車為業要有職業駕照，報考年齡是 20 到 65 歲。持普通駕照滿 3 個月就能報考同級的職業駕照，筆試加考機械常識，60 分及格。開計程車還要向警察機關辦執業登記。
    en: Driving for a living needs one, and you can take the test from 20 to 65. After 3 months on an ordinary licence
      you may take it for that class, with a mechanics paper that needs 60. Taxi drivers also register with the police.
  examples: 考職業駕照的條件, 開計程車要什麼駕照, 職業駕照和普通駕照的差別, 普通駕照怎麼換職業駕照

- id: heavy-vehicle-licence
  screens: [Offices]
  source: { safetyRules: [60] }
  question:
    zh: 考大貨車或大客車駕照要什麼資格？
    en: What do I need for a truck or bus licence?
  answer:
    zh: 大貨車要先持小型車駕照 1 年。大客車要持大貨車駕照 1 年，或持小型車駕照 2 年並在駕訓班結業。聯結車要持大客車駕照 1 年或大貨車駕照 2 年。
    en: A truck needs a year on a car licence. A bus needs a year on a truck licence, or two on a car licence plus a
      course. A trailer needs a year on a bus licence or two on a truck licence.
  examples: 考聯結車駕照

- id: professional-review
  screens: [Offices]
  source: { safetyRules: [54, 64-1], penaltyAct: [26] }
  question:
    zh: 職業駕照多久要審驗？
    en: How often is a professional licence reviewed?
  answer:
    zh: 每 3 年審驗一次，在指定日前後 1 個月內帶體檢合格證明辦理。滿 60 歲改為每年一次，要到評鑑合格的醫院體檢，含心電圖和胸部 X 光。逾期罰 NT$300 到 600，逾期 1 年註銷。
    en: Every 3 years, within a month either side of the date, with a medical certificate. From 60 it is yearly, with an
      ECG and chest X-ray at an accredited hospital. Being late costs NT$300 to 600, and after a year the licence is
      cancelled.
  examples: 職業駕照審驗逾期, 60 歲職業駕駛審驗體檢

- id: manual-or-automatic
  source: { safetyRules: [61-1], penaltyAct: [21] }
  question:
    zh: 自排駕照可以開手排車嗎？
    en: Can I drive a manual car on an automatic licence?
  answer:
    zh: 用自排車考的駕照會註記持照條件，只能開自排；手排駕照兩種都能開。違反持照條件罰 NT$6,000 到 12,000，車輛當場移置。
    en: A licence gained in an automatic is limited to automatics, while a manual one covers both. Breaking a licence
      condition costs NT$6,000 to 12,000, and the vehicle is impounded.
  examples: 考手排和自排駕照的差別, 違反持照條件, 自排駕照想改考手排, 報考時選自排或手排駕照

- id: electric-two-wheelers
  source: { penaltyAct: [69, 69-1, 72-2, 73], safetyRules: [3] }
  question:
    zh: 騎電動車需要駕照和車牌嗎？
    en: Does an electric two-wheeler need a licence and a plate?
  answer:
    zh: 電動機車和一般機車一樣，要駕照和車牌。時速 25 公里以下的微型電動二輪車不用駕照，但要滿 14 歲、掛牌、保強制險並戴安全帽。有合格標章的電動輔助自行車不用駕照和車牌。
    en: An electric motorcycle needs both, like any other. A mini electric two-wheeler, limited to 25 km/h, needs no
      licence, but you must be 14 and have a plate, compulsory insurance and a helmet. An approved pedal-assist bicycle
      needs neither.
  examples: |
    電動機車要駕照嗎, 微型電動二輪車要駕照嗎, 電動自行車幾歲可以騎, 微電車要戴安全帽嗎, 電動輔助自行車要掛牌嗎,
    do I need a licence for an e-bike, do electric scooters need a licence, 電動自行車要掛牌和保險嗎,
    沒駕照可以騎電動車嗎, 外勞騎的電動車要駕照嗎

- id: bicycle-helmet
  source: { penaltyAct: [73] }
  question:
    zh: 騎腳踏車要戴安全帽嗎？
    en: Must cyclists wear a helmet?
  answer:
    zh: 腳踏車和電動輔助自行車沒有強制，但建議戴。騎微型電動二輪車沒戴，罰 NT$300。
    en: It is advised but not required on a bicycle or pedal-assist bicycle. On a mini electric two-wheeler, no helmet
      costs NT$300.
  examples: 自行車沒戴安全帽會被罰嗎

- id: give-up-licence
  screens: [Offices]
  source: { safetyRules: [76, 76-1] }
  question:
    zh: 不再開車了，可以繳回駕照嗎？
    en: Can I give up my licence?
  answer:
    zh: 可以帶駕照和身分證件，到監理站申請註銷或改領較低等級的駕照。之後想再開車，要重新考照。
    en: Take it with your ID to a vehicle office, to cancel it or step down a class. To drive again later you retake the
      test.
  examples: 長輩自願繳回駕照

- id: medical-conditions
  screens: [Offices]
  source: { safetyRules: [52-3, 64, 76] }
  question:
    zh: 有身心障礙或疾病，可以考照或開車嗎？
    en: Can I drive with a disability or a medical condition?
  answer:
    zh: 身心障礙者另有報考規定，請先洽監理站評估。癲癇要有醫師證明 2 年以上沒發作，駕照每 2 年換一次。因失智等狀況不再符合體檢標準時，就不能駕車，要繳回駕照。
    en: People with a disability have their own test rules, so ask a vehicle office. Epilepsy needs a doctor's proof of
      2 years without a seizure, and renewal every 2 years. Anyone who no longer meets the medical standard, as with
      dementia, must stop and return the licence.
  examples: 身障者怎麼考駕照, 癲癇可以考駕照嗎, 失智還能開車嗎

- id: new-driver
  screens: [Points]
  source: { penaltyStandards: [2] }
  question:
    zh: 剛拿到駕照有什麼限制？
    en: Are there special rules for new drivers?
  answer:
    zh: 領到駕照才能上路。初次領照未滿 1 年，原本記 1 點或 2 點的違規會多記 1 點。
    en: You may drive only once the licence is issued. In your first year, an offence that carries 1 or 2 points gets
      one more.
  examples: 新手駕駛記點比較重嗎, 剛考到駕照可以上國道嗎, 剛拿駕照多久可以上高速公路

- id: driving-abroad
  screens: [Offices]
  source: { safetyRules: [55] }
  question:
    zh: 台灣駕照可以在國外開車嗎？
    en: Can I drive abroad on a Taiwanese licence?
  answer:
    zh: 要看當地的規定，多數國家要同時帶國際駕照和台灣駕照正本，有些要換當地駕照。去日本要帶駕照的日文譯本。國際駕照和日文譯本都在監理站申請。
    en: It depends on the country. Most want an international permit with your Taiwanese licence, and some a local
      licence. Japan wants a Japanese translation. A vehicle office issues both.
  examples: 去日本自駕要申請什麼, 駕照日文譯本, 出國開車要換駕照嗎

- id: visitor-driving
  screens: [Offices]
  source: { safetyRules: [55, 55-1] }
  question:
    zh: 拿國際駕照或外國駕照可以在台灣開車嗎？
    en: Can I drive in Taiwan on an international or foreign licence?
  answer:
    zh: 互惠國的國際駕照可以直接用 30 天；停留更久要到監理站簽證，最長 1 年。外國駕照本身只有交通部依互惠原則公告的才能用，請先向監理站確認。
    en: An international permit from a reciprocal country works for 30 days. For longer, have a vehicle office endorse
      it, for up to a year. A foreign licence alone works only where the ministry has announced reciprocity, so ask an
      office.
  examples: |
    國際駕照簽證, 外國觀光客可以騎機車嗎, can I drive in Taiwan on an IDP, can a tourist ride a scooter,
    can I drive with my foreign licence, 持國際駕照在國內開車, can I ride a scooter on my foreign licence,
    can tourists rent a scooter without a local licence

- id: licence-address
  screens: [Addresses, Offices]
  source: { safetyRules: [23, 75], penaltyAct: [25] }
  question:
    zh: 戶籍遷移後，駕照和行照的地址要改嗎？
    en: Must I update my licence after moving my household registration?
  answer:
    zh: 住址依法變更後，要帶身分證件向監理站辦理駕照和車籍的變更登記；駕照沒辦可以罰 NT$300 到 600。只想改收信的地方，會員可以在「通訊地址」設定。
    en: After a legal change of address, take your ID to a vehicle office to update your licence and vehicles. Not
      updating the licence can cost NT$300 to 600. To change only where mail goes, members use Addresses.
  examples: 車籍地址變更, 行照地址變更, 駕照上的地址怎麼變更, change the address printed on my licence or registration

- id: military-licence
  screens: [Offices]
  source: { safetyRules: [50] }
  question:
    zh: 軍用駕照可以換民用駕照嗎？
    en: Can I exchange a military driving certificate?
  answer:
    zh: 退伍後 1 年內，憑軍方發的專業駕駛證明，可以到監理站換同等車類的普通或職業駕照。
    en: Within a year of discharge, a vehicle office exchanges it for an ordinary or professional licence of the same
      class.
  examples: 退伍換駕照

- id: licence-photo
  screens: [Offices]
  source: { safetyRules: [63, 75] }
  question:
    zh: 駕照的照片可以換嗎？有什麼規格？
    en: Can I change the photo on my licence?
  answer:
    zh: 考照要用 2 年內拍的 1 吋彩色照片：素色背景、脫帽、正面半身，不能合成。想換照片，請帶身分證件、駕照和新照片到監理站申請換發。
    en: It must be a 1-inch colour photo from the last 2 years, on a plain background, with no hat or retouching. To
      change it, take your ID, licence and a new photo to a vehicle office.
  examples: 駕照大頭照的規定
