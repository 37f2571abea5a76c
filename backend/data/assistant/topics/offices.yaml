- id: nearest-office
  screens: [Offices]
  isDefaultSuggestion: true
  question:
    zh: 附近有哪些監理站？
    en: Where is the closest vehicle office?
  answer:
    zh: 「監理站」會依距離列出全台的監理所和監理站，也能看地圖或搜尋。點開就有地址、電話和導航。
    en: Offices lists every office and station by distance, on a map too. Open one for its address, phone number and
      directions.
  examples: |
    監理站, 監理所在哪裡, 台中監理站地址, 監理站怎麼去, 監理站地圖, find an office near me,
    directions to the Taipei motor vehicle office, address of the station, 附近哪裡可以辦

- id: office-queue
  screens: [Offices]
  question:
    zh: 監理站現在要等多久？
    en: How busy is the office right now?
  answer:
    zh: 「監理站」會顯示各窗口的等候人數，每分鐘更新。出門前可以比一比，挑人少的去。
    en: Offices shows how many people are waiting at each counter, updated every minute. Compare a few before you set
      off.
  examples: |
    等候人數, 哪個監理所人比較少, 窗口排隊幾個人, 台北現在要排隊嗎, 叫號進度, waiting time at the counter,
    how many people are in line in Taipei, which office has the shortest queue, 櫃檯現在幾個人, 現場要等多久,
    how long is the wait, 台北要等嗎

- id: queue-unavailable
  screens: [Offices]
  question:
    zh: 為什麼看不到等候人數？
    en: Why is the queue count unavailable?
  answer:
    zh: 超過 5 分鐘沒有新資料時，路伴不顯示人數，以免誤導，下班時間也是如此。可以打電話問該站。
    en: Luban hides a count that is over 5 minutes old, as happens outside opening hours, so that it doesn't mislead
      you. You can call the office instead.
  examples: 排隊人數不準, 等候人數多久更新, is the waiting count accurate

- id: office-hours
  screens: [Offices]
  question:
    zh: 監理站幾點上班？
    en: What are the offices' opening hours?
  answer:
    zh: 各站的服務時間不一定相同。在「監理站」點開要去的那一站查看，假日或中午前往請先打電話確認。
    en: Hours vary by office. Open the one that you want in Offices, and call ahead for weekends, holidays or lunchtime.
  examples: |
    營業時間, 監理所假日有上班嗎, 監理站中午休息嗎, 高雄監理站開到幾點, is the DMV open on weekends,
    what time does the Taipei office close, 中午有上班嗎, are you open on holidays

- id: contact-person
  screens: [Offices]
  question:
    zh: 怎麼聯絡真人客服？
    en: How do I contact customer service?
  answer:
    zh: 請撥公路局免付費專線 0800-231-035。各監理站的電話在「監理站」，點一下就能撥。
    en: Call the Highway Bureau free on 0800-231-035. Each office's own number is in Offices, one tap from a call.
  examples: |
    轉專人, 客服電話, 監理所的電話號碼, 我要投訴, speak to a human, hotline number, phone number of the Taipei office

- id: announcements
  screens: [Home, Offices]
  question:
    zh: 監理站的公告在哪裡？
    en: Where are the office announcements?
  answer:
    zh: 首頁的「附近公告」會顯示 20 公里內監理站的公告，由近到遠最多 10 則。不想開定位，也可以自己選地區。
    en: '"News nearby" on Home shows up to 10 announcements from offices within 20 km, nearest first. You can choose an
      area instead of sharing your location.'
  examples: 公告, 附近監理所的最新消息, 監理站颱風停班嗎, any announcements near me

- id: sell-vehicle
  screens: [Offices, Checkout]
  source: Road Safety Rules 22; Penalty Act 9-1; Fuel Fee Regulations 7
  question:
    zh: 賣車怎麼辦過戶？
    en: How do I transfer a vehicle that I sold?
  answer:
    zh: 先繳清罰單和公路養管費。買賣雙方一起填過戶登記書，帶身分證件、行照和新領牌照登記書車主聯，到監理站辦理。
    en: Pay any tickets and fuel fees first. Seller and buyer then fill in the transfer form together at a vehicle
      office, with their IDs, the registration card and the owner's copy of the original registration.
  examples: |
    過戶, 機車過戶要帶什麼, 買二手車過戶手續, 車子過戶給家人, 有罰單沒繳可以過戶嗎, I am selling my scooter,
    documents for an ownership transfer, transfer my car to my son, 把機車送給家人,
    bought a used car and need to change ownership

- id: lost-licence
  screens: [Offices]
  source: Road Safety Rules 75
  question:
    zh: 駕照遺失怎麼補發？
    en: How do I replace a lost licence?
  answer:
    zh: 帶身分證件到監理站，填異動登記書申請補發。損壞的駕照也一樣可以換發。
    en: Take your ID to a vehicle office and fill in the form for a replacement. The same goes for a damaged licence.
  examples: |
    駕照不見了, 補駕照要帶什麼, 錢包掉了駕照要去哪補辦, my driving licence was stolen, damaged licence,
    駕照和行照都掉了

- id: lost-registration
  screens: [Offices]
  source: Road Safety Rules 13 and 14
  question:
    zh: 行照遺失怎麼辦？
    en: How do I replace a lost registration card?
  answer:
    zh: 由車主帶身分證件到監理站申請補發。一般自用汽車和機車的行照不必定期換發，過了上面的日期仍然有效。
    en: The owner applies at a vehicle office with their ID. Ordinary private cars and motorcycles no longer renew the
      card, so it stays valid past its printed date.
  examples: 行照, 補發機車行照, 行照過期要換嗎, renew my vehicle registration

- id: lost-plate
  screens: [Offices]
  source: Road Safety Rules 13
  question:
    zh: 車牌掉了或被偷怎麼辦？
    en: What if my number plate is lost or stolen?
  answer:
    zh: 先向警察機關報案，取得車牌遺失證明，再到監理站重新領牌。車牌損壞則直接到監理站辦理。
    en: Report it to the police for a loss certificate, then apply for new plates at a vehicle office. For a damaged
      plate, go straight to the office.
  examples: 大牌不見, 車牌損壞換新, 想換車牌, 新車領牌, replace a damaged licence plate

- id: stolen-vehicle
  screens: [Offices]
  source: Road Safety Rules 33; Fuel Fee Regulations 7
  question:
    zh: 車子被偷了怎麼辦？
    en: What if my vehicle is stolen?
  answer:
    zh: 先報警取得失竊證明，再到監理站註銷牌照。公路養管費只算到失竊前一天。
    en: Report it to the police for a theft certificate, then cancel the plates at a vehicle office. The fuel fee stops
      the day before the theft.
  examples: 機車失竊, someone stole my scooter

- id: scrap-vehicle
  screens: [Offices]
  source: Road Safety Rules 30; Fuel Fee Regulations 7
  question:
    zh: 車子怎麼報廢？
    en: How do I scrap a vehicle?
  answer:
    zh: 到監理站填異動登記書、繳回車牌，並繳清欠費。報廢後不能再領牌；多繳的公路養管費會按日退還。
    en: Fill in the form at a vehicle office, hand in the plates and pay any arrears. It can't be registered again.
      Overpaid fuel fee is refunded by the day.
  examples: 機車報廢要帶什麼, 舊車不要了想回收, get rid of my old scooter, deregister a car

- id: lay-up-vehicle
  screens: [Offices]
  source: Road Safety Rules 25 and 26; Fuel Fee Regulations 7
  question:
    zh: 車子很久不開，可以辦停駛嗎？
    en: Can I take my car off the road for a while?
  answer:
    zh: 到監理站辦停駛並繳存車牌和行照，期間不收公路養管費。最長 1 年，逾期牌照會被註銷。
    en: To take a vehicle off the road, register that at a vehicle office and deposit the plates and registration card.
      No fuel fee is charged meanwhile. After a year the plates are cancelled.
  examples: 停駛, 申請復駛, lay up a vehicle

- id: inherit-vehicle
  screens: [Offices]
  source: Road Safety Rules 33
  question:
    zh: 車主過世，車子怎麼處理？
    en: How do I inherit a vehicle?
  answer:
    zh: 繼承人要在 1 年內到監理站辦理異動登記，否則牌照會被註銷。來不及時，可在期限前書面申請延長 6 個月。
    en: The heir must register the change at a vehicle office within a year, or the plates are cancelled. You can ask in
      writing, before then, for 6 more months.
  examples: 爸爸往生車子要過戶, 繼承機車, my father died and left a car

- id: modify-vehicle
  screens: [Offices]
  source: Road Safety Rules 23
  question:
    zh: 車子改色或改裝要登記嗎？
    en: Must I register a car's new colour or modification?
  answer:
    zh: 顏色、引擎、車身、座位或頭燈等有變更，都要到監理站檢驗合格並辦理變更登記。
    en: A change of colour, engine, body, seats or headlights must pass an inspection and be registered at a vehicle
      office.
  examples: 變更車身顏色, 機車改裝, I repainted my car

- id: renew-licence
  screens: [Offices, Member]
  source: Road Safety Rules 52 and 54
  question:
    zh: 駕照需要換發嗎？
    en: Do I need to renew my licence?
  answer:
    zh: 本國人的普通駕照，70 歲前原則上不必換發。職業駕照每 3 年審驗；沒有永久居留證的外籍人士每 6 年換發，請到監理站辦理。
    en: A national's ordinary licence normally needs no renewal before 70. Professional licences are reviewed every 3
      years, and foreign residents without permanent residence renew every 6, at a vehicle office.
  examples: 換駕照要帶什麼, 駕照過期怎麼換新, 職業駕照審驗, where do I renew an expired driving licence

- id: senior-licence
  screens: [Offices, Member]
  source: Road Safety Rules 52-2
  question:
    zh: 高齡駕駛怎麼換照？
    en: How do older drivers renew a licence?
  answer:
    zh: 滿 70 歲要體檢合格並完成道安講習，換發到 75 歲的駕照。滿 75 歲後每 3 年換一次，除了體檢和講習，還要通過認知功能測驗。
    en: At 70 you need a medical check and a road safety course for a licence that lasts to 75. From 75 you renew every
      3 years, with the check, the course and a cognitive test.
  examples: 阿公75歲駕照要換嗎, 老人換照體檢, senior licence renewal

- id: change-name
  screens: [Offices]
  source: Road Safety Rules 23 and 75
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
  source: Road Safety Rules 55
  question:
    zh: 怎麼申請國際駕照？
    en: How do I get an international driving permit?
  answer:
    zh: 帶身分證件和有效的駕照到監理站申請，照片和規費請先向該站確認。持互惠國的國際駕照來台，停留超過 30 天要到監理站簽證。
    en: Apply at a vehicle office with your ID and a valid licence, and ask it about photos and the fee. A permit from a
      reciprocal country works in Taiwan for 30 days, then needs an office's endorsement.
  examples: 國際駕照, 要去日本自駕, 辦國際駕照要帶什麼, can I drive in Taiwan on an IDP

- id: convert-foreign-licence
  screens: [Offices]
  source: Road Safety Rules 50
  question:
    zh: 外國駕照可以換台灣駕照嗎？
    en: Can I exchange a foreign licence?
  answer:
    zh: 駕照有效，且獲准停留或居留 6 個月以上，可依互惠原則免考換照，但要先體檢，原駕照也要經過驗證。各國規定不同，請先洽監理站。
    en: With a valid licence and permission to stay 6 months or more, you can exchange it without a test where your
      country does the same. You need a medical check, and the licence must be authenticated. Ask a vehicle office about
      yours.
  examples: 國外駕照換照, convert my overseas licence to a Taiwanese licence
