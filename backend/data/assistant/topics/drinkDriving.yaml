- id: breath-test-limit
  source: { safetyRules: [114], penaltyAct: [35] }
  question:
    zh: 酒測值多少算酒駕？
    en: What is the alcohol limit for driving?
  answer:
    zh: 吐氣酒精達每公升 0.15 毫克，或血液酒精達 0.03%，就不能駕車，初犯機車罰 NT$18,000 到 120,000，汽車 NT$36,000 到 150,000。數值更高還有刑事責任。含酒的料理和隔夜的酒也算。
    en: The limit is 0.15 mg per litre of breath, or 0.03% in blood. A first offence costs NT$18,000 to 120,000 on a
      motorcycle and NT$36,000 to 150,000 in a car, and higher readings are a crime. Alcohol in food or from last night
      counts too.
  examples: |
    酒測標準, 酒精濃度多少會被罰, 吃燒酒雞或薑母鴨會酒駕嗎, 喝一罐啤酒酒測會超標嗎, 宿醉開車算酒駕嗎,
    legal blood alcohol level, 酒駕的標準是多少, 酒測超過多少會被開單, how much can I drink and drive,
    喝多少酒會超過酒測值, 吃了含酒精的食物被酒測, 用漱口水或吃檳榔酒測會超標嗎, 喝提神飲料騎車算酒駕嗎, 酒駕的取締標準,
    酒測 0.15 以下會被罰嗎

- id: breath-test-procedure
  source: { penaltyStandards: [19-2] }
  question:
    zh: 酒測的程序是什麼？可以先漱口嗎？
    en: How is a breath test carried out?
  answer:
    zh: 酒測要全程錄影。喝完酒不到 15 分鐘，可以要求漱口或等滿 15 分鐘再測。測成功後不能重測，除非結果明顯異常。
    en: It is filmed throughout. If your last drink was under 15 minutes ago, you may rinse your mouth or wait that
      long. A successful test isn't repeated unless the result is clearly abnormal.
  examples: |
    酒測可以要求重測嗎, 酒測前可以喝水嗎, 酒測臨檢流程, 酒測器不準, 警察酒測要錄影嗎, 酒測可以要求抽血嗎,
    酒測吹不出來怎麼辦, 酒測前可以先休息 15 分鐘嗎, 對酒測結果有異議, 警察取締酒駕的作業程序, 沒喝酒卻被測出酒精

- id: drink-driving-court
  screens: [Tickets]
  source: { penaltyAct: [35], penaltyStandards: [3], administrativePenaltyAct: [26] }
  question:
    zh: 酒駕被法院判刑後，罰單還要繳嗎？
    en: Do I still pay the ticket after a court fines me for drink-driving?
  answer:
    zh: 同一件事先依刑法處理。法院的罰金低於最低罰鍰時，要補繳差額；緩起訴或緩刑所付的金額和義務勞務，可以扣抵罰鍰。吊扣、吊銷和講習照樣執行。請帶判決書或處分書和收據，到應到案處所核算。
    en: The criminal case comes first. If the court's fine is below the minimum traffic fine, you pay the difference,
      and money or service under a deferred prosecution or suspended sentence is deducted. Suspension and courses still
      apply. Take the decision and receipts to the office on the ticket.
  examples: |
    酒駕緩起訴金可以抵罰鍰嗎, 酒駕刑事罰金和行政罰鍰都要繳嗎, 酒駕易科罰金後的紅單, 酒駕已繳法院罰金可以抵罰單嗎,
    酒駕被移送法院又收到罰單是一罪兩罰嗎, 酒駕不起訴還要繳罰鍰嗎, 義務勞務可以抵酒駕罰鍰嗎

- id: drink-driving-crash
  source: { penaltyAct: [35, 86], criminalCode: [185-3] }
  question:
    zh: 酒駕肇事會怎樣？
    en: What happens after a drink-driving crash?
  answer:
    zh: 除了酒駕的罰鍰和吊扣牌照，致人受傷吊扣駕照 2 到 4 年；致人重傷或死亡則吊銷駕照，終身不能再考，車輛也會被沒入。致重傷處 1 到 7 年徒刑，致死 3 到 10 年，10 年內再犯更重。
    en: Beyond the fine and plate suspension, an injury suspends the licence for 2 to 4 years. Serious injury or death
      revokes it for life, and the vehicle is confiscated. Prison is 1 to 7 years for serious injury and 3 to 10 for a
      death, and more for a repeat within 10 years.
  examples: 酒駕撞傷人的處罰, 酒駕致死的刑責, 酒駕撞到人會怎麼罰, 酒駕撞死人判幾年, 酒駕肇事致人重傷

- id: sober-time
  source: { safetyRules: [114] }
  question:
    zh: 飲酒後要隔多久才能駕車？
    en: How long after drinking can I drive?
  answer:
    zh: 法規不看時間，只看濃度：吐氣酒精達每公升 0.15 毫克就不能駕車。代謝速度因人而異，隔天仍可能超標，喝了酒請改搭車。
    en: 'The law sets a level, not a time: 0.15 mg per litre of breath. People differ, and you can still be over it the
      next day, so take other transport.'
  examples: 酒後隔天可以騎車嗎

- id: drunk-not-driving
  source: { penaltyAct: [35] }
  question:
    zh: 喝了酒坐在車上或牽車，算酒駕嗎？
    en: Is it drink-driving to sit in a parked car or push a scooter?
  answer:
    zh: 處罰的是酒後「駕駛」。有沒有駕駛由警察和法院依個案認定，只要操控車輛移動，即使距離很短或開著輔助駕駛，都可能成立。喝了酒請不要發動或移動車輛。
    en: The offence is driving. The police and courts judge each case, and moving the vehicle under your control can
      count, even briefly or with driver assistance on. After drinking, don't start or move it.
  examples: 酒後在車上睡覺, 酒後移車算酒駕嗎, 喝酒開自動駕駛, 車沒發動算酒駕嗎

- id: drink-driving-crime
  source: { criminalCode: [185-3] }
  question:
    zh: 酒駕到什麼程度會被移送法辦？
    en: When is drink-driving a crime?
  answer:
    zh: 吐氣酒精達每公升 0.25 毫克或血液達 0.05%，就是公共危險罪，最重 3 年徒刑，可併科 NT$300,000 以下罰金；沒達到但已不能安全駕駛也算。吊扣駕照和牌照照樣執行。
    en: From 0.25 mg per litre of breath or 0.05% in blood, or less if you can't drive safely. It carries up to 3 years
      in prison and up to NT$300,000. The licence and plates are suspended as well.
  examples: |
    酒駕會被關嗎, 酒駕公共危險罪的刑責, 酒駕會有前科嗎, 酒測超過 0.25 會怎樣, 酒駕初犯會判多久,
    will I go to jail for drunk driving

- id: breath-test-grounds
  source: { policePowersAct: [8, 29], penaltyAct: [35] }
  question:
    zh: 警察可以隨便要求酒測或強制抽血嗎？
    en: When can the police demand a breath or blood test?
  answer:
    zh: 在設有告示的酒測站，或車輛已發生危害、客觀上容易發生危害時，警察可以要求酒測。肇事而涉嫌酒駕又拒測或無法吹氣，可以報請檢察官許可強制抽血，急迫時可以先抽再報。有異議可以當場提出並要求紀錄，但拒測罰 NT$180,000，還會吊銷駕照、吊扣牌照 2 年。
    en: At a signed checkpoint, or when a vehicle has caused or is objectively likely to cause danger. After a crash, a
      suspect who won't or can't blow can be blood-tested with a prosecutor's leave, which can come afterwards if it is
      urgent. You can object and have it recorded, but refusing costs NT$180,000, your licence, and the plates for 2
      years.
  examples: 沒喝酒也一定要配合酒測嗎, 拒測會被強制抽血嗎, 沒違規警察可以攔下來酒測嗎

- id: report-drunk-driver
  source: { penaltyAct: [35] }
  question:
    zh: 看到有人酒駕或危險駕駛，該怎麼辦？
    en: What should I do about someone who is driving drunk?
  answer:
    zh: 請保持距離，撥 110 告知車號、地點和方向，由警察攔查。是親友就請勸阻並幫他叫車；車主明知卻不阻止，會被處同樣的罰鍰。
    en: Keep your distance and call 110 with the plate, place and direction. If you know them, stop them and call a
      taxi. An owner who knowingly allows it gets the same fine.
  examples: 怎麼檢舉酒駕, 朋友喝了酒要開車怎麼阻止, 檢舉酒駕有獎金嗎

- id: drink-driving-steps
  source: { penaltyStandards: [25, 64], penaltyAct: [35, 85-2], courseRules: [4] }
  question:
    zh: 酒駕被開單後的處理流程是什麼？
    en: What are the steps after a drink-driving ticket?
  answer:
    zh: 在期限內帶罰單、身分證件和駕照，到違規地的處罰機關繳罰鍰或辦分期，並繳送駕照，再憑收據領車，之後依通知上道安講習。牌照會吊扣 2 年，領回的車不能上路。被移送法辦的，罰鍰等刑事結果確定再核算。
    en: By the due date, take the ticket, your ID and licence to the office where it happened, pay or arrange
      instalments, and hand in the licence. Collect the vehicle with the receipt, and attend the course. The plates are
      suspended for 2 years, so the vehicle can't be driven. In a criminal case the fine is settled after its outcome.
  examples: 酒駕罰單怎麼處理, 酒駕被抓之後的流程, 酒駕到裁決所要帶什麼

- id: vehicle-confiscation
  source: { penaltyAct: [12, 21, 35, 43, 85-3] }
  question:
    zh: 什麼情況車子會被沒入？
    en: When is a vehicle confiscated for good?
  answer:
    zh: 例如酒駕或拒測而致人重傷或死亡、毒駕、無照累犯致人重傷或死亡、報廢車或拼裝車上路，以及被扣過牌的車再用來危險駕駛。裁決確定後，車會被拍賣或銷毀。
    en: For example drink-driving or repeat unlicensed driving that kills or seriously injures, drug-driving, using a
      scrapped or home-built vehicle, or dangerous driving again after a plate suspension. It is then auctioned or
      destroyed.
  examples: 酒駕的車會被沒收嗎, 車輛被沒入還能領回嗎
