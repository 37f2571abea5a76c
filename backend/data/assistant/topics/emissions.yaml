- id: emissions-test
  question:
    zh: 機車要做排氣檢驗嗎？
    en: Does a scooter need an emissions test?
  answer:
    zh: 出廠滿 5 年的燃油機車，每年要做一次排氣定檢，期間請看檢驗通知或問環保局。這由環境部和各縣市環保局主管，和監理站的驗車不同；電動機車不用。
    en: A petrol scooter needs one every year from 5 years old. The Ministry of Environment and local bureaus run it,
      apart from vehicle inspections, and can tell you when yours is due. Electric scooters need none.
  examples: |
    機車幾年要驗排氣, 排氣定檢多久一次, 什麼時候要驗排氣, when is my emissions test due, 機車排氣檢驗的規定,
    新機車要驗排氣嗎, 電動機車要排氣檢驗嗎, 機車排氣檢驗是什麼, 幾年的機車要排氣檢驗, 機車定期排氣檢驗的對象,
    機車為什麼要做排氣定檢, 二行程機車要驗排氣嗎, 重機要做排氣檢驗嗎, 機車需要做排氣定檢嗎, 機車排氣定檢的檢驗期間

- id: emissions-test-place
  question:
    zh: 機車排氣檢驗去哪裡做？要帶什麼？
    en: Where do I get a scooter's emissions test?
  answer:
    zh: 騎車並帶行照，到任何一家有環保局「排氣檢驗站」標示的機車行就能驗，不限車籍地。檢驗站和紀錄可以在環境部的機車排氣定檢網站查，路伴不能預約。
    en: Ride it, with the registration card, to any scooter shop signed as an emissions testing station, in any city.
      The Ministry of Environment's website lists stations and results. Luban can't book it.
  examples: |
    排氣檢驗站在哪, 驗排氣要帶行照嗎, 排氣檢驗要錢嗎, what do I bring to an emissions test, 可以在外縣市驗排氣嗎,
    查排氣檢驗紀錄, 哪裡可以驗排氣, 行照不見可以驗排氣嗎, 機車排氣檢驗結果怎麼查詢, 機車排氣檢驗的費用,
    排氣定檢站的地點

- id: late-emissions-test
  source: { airPollutionAct: [80] }
  question:
    zh: 排氣檢驗逾期會怎樣？
    en: What if my emissions test is overdue?
  answer:
    zh: 沒按時做排氣定檢，環保局可以罰 NT$500 到 15,000。逾期 6 個月又不理會通知，罰 NT$3,000 到 60,000，還可能被註銷牌照。請盡快補驗；對通知或罰單有疑問，請洽上面的環保局。
    en: The environmental bureau can fine you NT$500 to 15,000. After 6 months and an ignored notice it is NT$3,000 to
      60,000, and the plates can be cancelled. Take the test soon, and ask the bureau on the notice about it.
  examples: |
    忘記驗排氣罰多少, 收到排氣檢驗通知單, 機車沒定檢收到環保局的通知, 機車沒做排氣檢驗會被罰嗎, 機車沒在騎也要驗排氣嗎,
    機車未定檢的通知, 機車定檢的催檢通知, 未依規定做排氣檢驗的處罰, 排氣檢驗過期了, I missed my emissions test,
    排氣定檢過期還可以補驗嗎, 機車逾期未定檢的罰鍰, 補驗排氣後還會被罰嗎

- id: smoky-vehicle
  source: { airPollutionAct: [46, 79] }
  question:
    zh: 怎麼檢舉排黑煙的烏賊車？
    en: How do I report a smoky vehicle?
  answer:
    zh: 記下車號、時間和地點，附照片或影片，向當地環保局或環境部的烏賊車檢舉網站檢舉，有沒有獎勵請洽環保局。被通知的車不去檢驗或不合格，罰 NT$1,500 到 60,000。
    en: Send the plate, time, place and pictures to the local environmental bureau or the ministry's reporting site, and
      ask the bureau about rewards. A vehicle that skips or fails the test it is called to is fined NT$1,500 to 60,000.
  examples: |
    遇到烏賊車想檢舉, 機車排白煙, 檢舉排黑煙的車, how do I report a smoky vehicle, 檢舉烏賊車有獎金嗎,
    前面的車廢氣很臭可以檢舉嗎, 公車排放黑煙向誰反映, 車子冒黑煙會被罰嗎, 檢舉車輛排放廢氣的方式

- id: emissions-notice
  question:
    zh: 收到排氣檢驗通知，但車不在或沒辦法驗怎麼辦？
    en: I got an emissions notice but can't have the scooter tested. What now?
  answer:
    zh: 請在期限前聯絡通知單上的環保局。車已報廢、失竊或過戶的，附上證明就能銷案；人在國外或車在修理，可以問能否展延。沒收到通知也仍要按時檢驗。
    en: Contact the bureau on the notice before its date. Proof of scrapping, theft or a sale closes the case, and you
      can ask for more time if you are abroad or it is under repair. The test is due even if no notice came.
  examples: |
    機車已報廢還收到排氣定檢通知, 排氣檢驗可以延期嗎, 沒收到排氣檢驗通知單, 機車失竊或過戶了還收到排氣檢驗通知,
    人在國外無法做排氣定檢, 機車壞了不能去驗排氣, 申請展延機車定檢

- id: roadside-emissions
  question:
    zh: 被環保局攔檢或通知驗排煙、噪音怎麼辦？
    en: The environmental bureau stopped me or called my vehicle in. What now?
  answer:
    zh: 路邊攔檢或被檢舉後，環保局可以要求檢驗，即使你已經做過定檢。請在通知的期限內到指定地點受檢，不去或不合格都可能受罰。罰單和申訴都由該環保局處理。
    en: After a roadside check or a report, the bureau can require a test even if you passed the yearly one. Go where
      and when its notice says, since missing or failing it can be fined. That bureau handles the fine and any appeal.
  examples: 機車排氣路邊攔檢, 收到噪音檢驗通知, 環保局的罰單怎麼繳, 被檢舉排黑煙收到檢驗通知

- id: failed-emissions-test
  source: { airPollutionAct: [44, 80] }
  question:
    zh: 排氣檢驗不合格怎麼辦？
    en: What if my scooter fails the emissions test?
  answer:
    zh: 要在檢驗後 1 個月內修好並複驗，可以自己選車行修理。沒複驗或逾期複驗仍不合格，罰 NT$1,500 到 30,000。
    en: Repair it, at any shop, and retest within 1 month. Missing that, or failing a later retest, costs NT$1,500 to
      30,000.
  examples: 排氣檢驗不合格, 機車驗排氣沒過會被罰嗎, 排氣複驗的期限, 排氣沒過一定要在那家車行修嗎

- id: emissions-standards
  question:
    zh: 排氣檢驗驗什麼？標準是多少？
    en: What does the emissions test measure?
  answer:
    zh: 機車驗怠速時的一氧化碳和碳氫化合物，柴油車驗黑煙。標準由環境部依車種和出廠年份訂定，檢驗單上會列出你的數值和上限。
    en: Scooters are tested for carbon monoxide and hydrocarbons at idle, and diesels for smoke. The Ministry of
      Environment sets limits by type and year, and your test report lists them.
  examples: 機車排氣的排放標準, 排氣檢驗的項目, 汽車廢氣排放標準

- id: idling
  source: { idlingRules: [3, 4], airPollutionAct: [76] }
  question:
    zh: 停車怠速不熄火會被罰嗎？
    en: Can I be fined for idling?
  answer:
    zh: 在道路或停車場怠速超過 3 分鐘要熄火，否則罰 NT$1,500 到 60,000，可以向環保局檢舉。等紅燈、塞車、下雨、預報超過 30 度、正在上下客和排班的計程車等不受限制。
    en: Switch off after 3 minutes on a road or in a car park, or be fined NT$1,500 to 60,000 by the environmental
      bureau, which takes reports. Signals, jams, rain, forecasts over 30°C, boarding and taxi ranks are among the
      exceptions.
  examples: |
    停車不熄火怠速, 檢舉怠速, 怠速可以幾分鐘, 在車上吹冷氣不熄火違法嗎, 哪些情況怠速不罰, 等紅燈要熄火嗎,
    遊覽車怠速的規定, 反怠速管制的場所和車種

- id: diesel-smoke-test
  source: { airPollutionAct: [45, 46, 79] }
  question:
    zh: 柴油車的排煙檢驗怎麼辦理？
    en: How is a diesel's smoke tested?
  answer:
    zh: 向各縣市環保局的柴油車排煙檢測站預約，帶行照和通知單受檢。被通知後沒在期限內檢驗或不合格，罰 NT$1,500 到 60,000。改期、跨縣市檢驗和自主管理標章請洽環保局。
    en: Book at an environmental bureau's diesel testing station, and bring the registration card and notice. Skipping
      or failing a test you were called to costs NT$1,500 to 60,000. Ask the bureau about other dates, places and its
      clean-vehicle label.
  examples: 柴油車排煙檢驗, 收到柴油車檢測通知, 柴油車排煙檢測站在哪裡, 申請柴油車自主管理標章, 柴油車無法如期到檢

- id: low-emission-zone
  source: { airPollutionAct: [76] }
  question:
    zh: 二行程機車或老車還能上路嗎？
    en: Can I still use a two-stroke or an old vehicle?
  answer:
    zh: 牌照有效、檢驗合格就能上路。但縣市可以公告空氣品質維護區，限制二行程機車、沒定檢的機車或老舊柴油車進入，違反罰 NT$500 到 60,000。範圍請查當地環保局。
    en: Yes, with valid plates and tests. Cities can declare clean-air zones that bar two-strokes, untested scooters or
      old diesels, with fines of NT$500 to 60,000. The local environmental bureau lists them.
  examples: 二行程機車會被禁止嗎, 空氣品質維護區的管制, 老舊機車會被強制淘汰嗎, 老車有使用年限嗎

- id: report-noise
  source: { noiseAct: [13, 26, 28] }
  question:
    zh: 車子太吵，要怎麼檢舉？
    en: How do I report a noisy vehicle?
  answer:
    zh: 記下車號、時間和地點，向當地環保局或環境部的噪音車檢舉網站檢舉；正在擾人可以撥 110。環保局會通知檢驗，也用聲音照相取締，超標或不到檢罰 NT$3,600 到 36,000，1 年內再度超標還可能吊扣牌照。
    en: Give the plate, time and place to the local environmental bureau or the ministry's reporting site, or call 110
      while it lasts. The bureau calls it in for a test and also runs noise cameras. Failing or skipping costs NT$3,600
      to 36,000, and failing again within a year can suspend the plates.
  examples: |
    排氣管太吵, 檢舉噪音車, 聲音照相, 鄰居的機車很吵, 汽機車噪音擾人, 改裝排氣管怎麼檢舉, 半夜改管車很吵怎麼辦,
    車輛噪音超標罰多少, 改裝車的噪音誰來管, 機動車輛噪音的管制, 改管噪音怎麼檢舉, 半夜改裝車很吵,
    how do I report a noisy scooter, loud exhaust
