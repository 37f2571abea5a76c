- id: speeding-fine
  screens: [Tickets]
  source: Penalty Act 33, 40 and 43
  question:
    zh: 超速罰多少？
    en: How much is a speeding fine?
  answer:
    zh: 一般道路 NT$1,200 到 2,400，高速和快速公路 NT$3,000 到 6,000。超過速限 40 公里以上是 NT$6,000 到 36,000，並吊扣牌照 6 個月。
    en: NT$1,200 to 2,400 on ordinary roads, and NT$3,000 to 6,000 on freeways and expressways. More than 40 km/h over
      costs NT$6,000 to 36,000 and the plates for 6 months.
  examples: 超速, 國道超速罰單多少錢, 嚴重超速會扣牌嗎, penalty for going over the speed limit

- id: red-light-fine
  screens: [Tickets]
  source: Penalty Act 53
  question:
    zh: 闖紅燈罰多少？
    en: How much is the fine for running a red light?
  answer:
    zh: 闖紅燈 NT$1,800 到 5,400，紅燈右轉 NT$600 到 1,800。實際金額以罰單為準。
    en: NT$1,800 to 5,400, or NT$600 to 1,800 for turning right on red. The ticket has the exact amount.
  examples: 紅燈右轉, 機車闖紅燈罰單多少錢, I ran a red light

- id: parking-fine
  screens: [Tickets]
  source: Penalty Act 56
  question:
    zh: 違規停車罰多少？
    en: How much is a parking fine?
  answer:
    zh: 違規停車 NT$600 到 1,200，併排停車 NT$1,800 到 3,000。實際金額以罰單為準。
    en: Illegal parking costs NT$600 to 1,200, and double parking NT$1,800 to 3,000. The ticket has the exact amount.
  examples: 停紅線被開單, 併排罰款多少錢, penalty for double parking, 違停一張多少

- id: drink-driving-fine
  screens: [Tickets]
  source: Penalty Act 35
  question:
    zh: 酒駕會怎麼罰？
    en: What is the penalty for drink-driving?
  answer:
    zh: 初犯機車 NT$18,000 到 120,000，汽車 NT$36,000 到 150,000，車輛當場移置，並吊扣駕照 1 到 2 年。再犯或肇事罰得更重。
    en: A first offence costs NT$18,000 to 120,000 on a motorcycle and NT$36,000 to 150,000 in a car. The vehicle is
      impounded and the licence suspended for 1 to 2 years. A repeat or a crash costs more.
  examples: 酒駕罰多少, 酒測超標會吊照嗎, how much is a DUI fine

- id: unlicensed-fine
  screens: [Tickets, Appointments]
  source: Penalty Act 21
  question:
    zh: 無照駕駛罰多少？
    en: What is the fine for driving without a licence?
  answer:
    zh: 機車 NT$18,000 到 36,000，汽車 NT$36,000 到 60,000，車輛當場移置。駕照吊扣期間開車也一樣。
    en: NT$18,000 to 36,000 on a motorcycle and NT$36,000 to 60,000 in a car, and the vehicle is impounded. The same
      goes for driving while suspended.
  examples: 沒駕照騎車會怎樣, 吊扣期間開車被抓, caught riding unlicensed

- id: helmet-and-belt-fine
  screens: [Tickets]
  source: Penalty Act 31
  question:
    zh: 沒戴安全帽或沒繫安全帶罰多少？
    en: What is the fine for no helmet or seat belt?
  answer:
    zh: 沒戴安全帽 NT$500。沒繫安全帶 NT$1,500，在高速和快速公路是 NT$3,000 到 6,000。幼童沒坐安全椅 NT$1,500 到 3,000。
    en: No helmet costs NT$500. No seat belt costs NT$1,500, or NT$3,000 to 6,000 on freeways and expressways. A young
      child without a child seat costs NT$1,500 to 3,000.
  examples: 後座安全帶, 安全帽罰單, is a child seat required

- id: phone-use-fine
  screens: [Tickets]
  source: Penalty Act 31-1
  question:
    zh: 開車滑手機罰多少？
    en: What is the fine for using a phone while driving?
  answer:
    zh: 行駛中手持使用手機，汽車罰 NT$3,000，機車罰 NT$1,200。
    en: Using a handheld phone on the road costs NT$3,000 in a car and NT$1,200 on a motorcycle.
  examples: 騎車看手機被開單, texting while driving

- id: pedestrian-fine
  screens: [Tickets]
  source: Penalty Act 44
  question:
    zh: 沒禮讓行人罰多少？
    en: What is the fine for not yielding to pedestrians?
  answer:
    zh: 在行人穿越道不暫停讓行人，罰 NT$1,200 到 6,000；造成傷亡罰得更重。
    en: Not stopping for a pedestrian at a crossing costs NT$1,200 to 6,000, and much more if someone is hurt.
  examples: 斑馬線沒停被檢舉, didn't stop at a crosswalk

- id: wrong-turn-fine
  screens: [Tickets]
  source: Penalty Act 48
  question:
    zh: 違規轉彎罰多少？
    en: What is the fine for an illegal turn?
  answer:
    zh: 轉彎不依標誌、標線或號誌，罰 NT$600 到 1,800。實際金額以罰單為準。
    en: Turning against a sign, marking or signal costs NT$600 to 1,800. The ticket has the exact amount.
  examples: 機車沒有兩段式左轉, skipped the two-stage turn

- id: towed-vehicle
  screens: [Tickets]
  source: Penalty Act 85-3
  question:
    zh: 車被拖吊了怎麼辦？
    en: My car was towed. What do I do?
  answer:
    zh: 請向當地警察機關查詢保管場，領車時要付移置費和保管費。路伴查不到車在哪裡，但罰單登錄後可以在這裡繳。
    en: Ask the local police which pound has it. You pay towing and storage fees there. Luban can't locate the vehicle,
      but you can pay the ticket here once it's recorded.
  examples: 機車被拖走去哪領, 拖吊費用, get my scooter back from the impound

- id: report-violation
  screens: [Tickets]
  source: Penalty Act 7-1
  question:
    zh: 怎麼檢舉別人違規？
    en: How do I report a traffic violation?
  answer:
    zh: 在違規後 7 天內，把影像和事實交給警察機關；只有法規列出的項目可以檢舉。路伴不受理檢舉，只能查自己的罰單。
    en: Send the video and the facts to the police within 7 days. Only the offences that the law lists can be reported.
      Luban takes no reports and shows only your own tickets.
  examples: 我要檢舉違停, 行車紀錄器檢舉期限, report a driver with dashcam footage

- id: tolls-and-parking-fees
  screens: [Tickets]
  source: Penalty Act 27 and 56
  question:
    zh: 可以繳停車費或通行費嗎？
    en: Can I pay tolls or parking fees here?
  answer:
    zh: 停車費和通行費不能在路伴繳，請向收費單位繳納。經催繳仍不繳會被罰 NT$300，那張罰單才會出現在路伴。
    en: Luban doesn't take tolls or parking fees, so pay whoever charges them. If you ignore their reminder you are
      fined NT$300, and that ticket does appear here.
  examples: etag欠費, 路邊停車費忘記繳, unpaid freeway toll

- id: accident
  screens: [Offices]
  source: Penalty Act 62
  question:
    zh: 發生車禍怎麼辦？
    en: What do I do after a traffic accident?
  answer:
    zh: 有人受傷時先撥 119 和 110，不要離開，也不要任意移動車輛。沒人受傷且車還能開，先標記位置，再盡快移到路邊。路伴不處理事故案件。
    en: If anyone is hurt, call 119 and 110, stay there and leave the vehicles where they are. If not, mark their
      positions and move them to the roadside. Luban doesn't handle accident cases.
  examples: 跟別人擦撞, I had a car crash
