- id: objection-too-late
  source: { penaltyAct: [9, 87] }
  question:
    zh: 超過申訴期限了，還能救濟嗎？
    en: Can I still contest a ticket after the objection deadline?
  answer:
    zh: 還沒裁決的，仍可向處罰機關說明或申請裁決書，但罰鍰可能已因逾期提高。收到裁決書後，一定要在 30 天內起訴，過了就確定了。
    en: Before a ruling you can still explain to the office or ask for one, though the fine may have risen. Once a
      ruling is served you have 30 days to sue, and then it is final.
  examples: 罰單過期了還可以申訴嗎, 超過 30 天才想申訴, 錯過起訴期限怎麼辦

- id: received-ticket
  screens: [Tickets]
  source: { penaltyAct: [9, 85] }
  question:
    zh: 收到罰單後的處理流程是什麼？
    en: What are the steps after getting a ticket?
  answer:
    zh: 先核對車號、時間和違規事實。沒有意見，就在應到案日期前繳納；不服，在收到後 30 天內申訴；不是你開的車，在應到案日期前辦理歸責。
    en: Check the plate, time and offence. If you accept it, pay by the due date. If not, object within 30 days of
      receiving it. If someone else was driving, name them by the due date.
  examples: 交通違規案件的處理流程, 違規被警察攔下開單之後要做什麼, 被警察開單了怎麼辦

- id: being-reported
  screens: [Tickets]
  source: { penaltyStandards: [22], penaltyAct: [7-1, 9, 63] }
  question:
    zh: 被民眾檢舉了怎麼辦？
    en: What happens if someone reports me?
  answer:
    zh: 警察查證屬實才會開單，並寄給車主，必要時會通知你到場說明。沒有意見就在期限內繳；認為沒有違規、不是可檢舉的項目或檢舉超過 7 天，請在 30 天內申訴。這類罰單不記點。
    en: The police verify it, may ask you to explain, and post the ticket to the owner. Pay it, or object within 30 days
      if there was no offence, it isn't reportable, or the report came after 7 days. It carries no points.
  examples: |
    收到被檢舉的罰單, 被檢舉一定會被開單嗎, 被惡意檢舉怎麼辦, 一直被鄰居檢舉,
    someone filmed me and reported me to the police

- id: look-up-elsewhere
  question:
    zh: 除了路伴，還能在哪裡查罰單？
    en: Can I look up tickets at a kiosk or by telephone?
  answer:
    zh: 可以用監理服務網、超商的多媒體機，或帶身分證件到監理站和裁決處，也可以打電話問。公司的車用統一編號查。
    en: Use the vehicle-services website or a convenience store kiosk, or call or visit a vehicle or adjudication office
      with your ID. Companies search by their tax number.
  examples: 可以在超商查罰單嗎, 打電話查詢交通違規, 查詢違規有哪些管道

- id: kiosk-payment
  source: { penaltyStandards: [48, 59] }
  question:
    zh: 哪些罰單不能在超商繳？
    en: Which tickets can't be paid at a convenience store?
  answer:
    zh: 須到案、有代保管物件或吊扣處分的罰單不能代收。過期或條碼刷不過的，可以試試用超商的多媒體機查詢列印；還沒入案或已移送強制執行而查不到，請洽應到案處所。
    en: Those that need a hearing, or involve held items or a suspension. If yours is overdue or won't scan, try
      printing a slip at the store's kiosk. If it isn't there, being too new or in enforcement, ask the office on the
      ticket.
  examples: 罰單過期可以在超商繳嗎, 超商不收我的罰單, 罰單條碼超商刷不過, 用超商機台補單繳罰單

- id: pay-other-city
  source: { penaltyStandards: [25, 48] }
  question:
    zh: 外縣市的罰單可以在本地繳嗎？
    en: Can I pay a ticket from another city here?
  answer:
    zh: 只有罰鍰的罰單，全台的超商、郵局和線上都能繳。申訴、歸責或有吊扣等處分的，要找罰單上的應到案處所，可以先問它能否郵寄或線上辦理。
    en: A ticket with only a fine can be paid online, or at any convenience store or post office. Objections, naming a
      driver and suspensions go to the office on the ticket, which may accept post or online forms.
  examples: |
    外縣市的罰單可以在本地處理嗎, 在外縣市被開單要去哪裡處理, 可以跨區繳交通罰鍰嗎,
    其他縣市的違規可以到這裡的裁決所繳嗎

- id: paid-but-ruling
  source: { penaltyStandards: [48] }
  question:
    zh: 罰單已經繳了，為什麼還收到裁決書或催繳？
    en: Why did I get a ruling or demand after paying?
  answer:
    zh: 違規另有吊扣、吊銷或講習時，繳完罰鍰後仍會就這些處分寄裁決書。也可能是逾期少繳，或那是另一張單。請核對單號，帶收據向處罰機關查詢。
    en: If the offence also carries a suspension, revocation or course, a ruling on that follows payment. You may also
      have paid too little, or it may be another ticket. Compare the numbers, and take your receipt to the office.
  examples: 繳完罰單又收到通知, 罰鍰繳清了為什麼還要吊扣駕照, 已繳款卻被移送強制執行, 繳過的罰單又寄來一次

- id: instalment-effects
  source: { penaltyStandards: [64] }
  question:
    zh: 罰單分期期間，可以換照、領車或過戶嗎？
    en: Can I renew or transfer while paying by instalments?
  answer:
    zh: 繳了第一期，就能辦停駛、復駛、繳銷和換發牌照或駕照，但過戶要全部繳清。酒駕被扣的車，初犯且沒肇事才能在繳第一期後領回。
    en: After the first payment you can lay up, restore or cancel a vehicle and renew plates or a licence, but a
      transfer needs it all paid. A vehicle held for drink-driving is released then only for a first offence without a
      crash.
  examples: 分期還沒繳完可以過戶嗎, 罰單分期中可以換駕照嗎

- id: lawsuit-fee
  source: { administrativeLitigationAct: [237-4, 237-5] }
  question:
    zh: 交通行政訴訟的裁判費是多少？
    en: What is the court fee for a traffic lawsuit?
  answer:
    zh: 起訴每件 NT$300，上訴 NT$750，抗告 NT$300。裁決機關重新審查後完全照你的請求處理，法院會退還裁判費。
    en: NT$300 to sue, NT$750 to appeal a judgment, and NT$300 to appeal an order. It is refunded if the office grants
      your whole claim on re-examination.
  examples: 行政訴訟裁判費多少, 打交通官司要花多少錢, 裁判費可以退嗎, court fee for a traffic case

- id: lawsuit-court
  source: { administrativeLitigationAct: [237-2, 237-4, 237-7] }
  question:
    zh: 交通訴訟要向哪個法院提？需要出庭嗎？
    en: Which court hears a traffic case, and must I attend?
  answer:
    zh: 可以向你的住居所、所在地或違規地的地方行政訴訟庭起訴。法院會先請裁決機關在 20 天內重新審查，之後可以不開庭就判決；收到開庭通知才需要到場。
    en: The district administrative division where you live or are, or where it happened. The office first has 20 days
      to re-examine it. The court may then decide without a hearing, so attend only if summoned.
  examples: 交通裁決的管轄法院, 行政訴訟要開庭嗎, 起訴狀要送到哪裡, 起訴之後的程序

- id: enforcement-objection
  source: { administrativeExecutionAct: [8, 9] }
  question:
    zh: 對強制執行有異議怎麼辦？
    en: How do I object to enforcement?
  answer:
    zh: 對執行命令或方法不服，在執行終結前向該執行分署聲明異議，但執行不會因此自動暫停。已經繳清或處分已被撤銷，請附證明申請終止執行。對罰單本身有意見，要找原處罰機關。
    en: Object to the enforcement branch before it ends, though objecting doesn't pause it by itself. If you have paid,
      or the penalty was cancelled, ask it to stop, with proof. Questions about the ticket itself go to the office that
      ruled.
  examples: 不服行政執行署扣款, 被強制執行還可以申訴嗎

- id: fines-and-travel
  source: { administrativeExecutionAct: [17] }
  question:
    zh: 罰單沒繳會被限制出境或被關嗎？
    en: Can unpaid fines stop me leaving Taiwan?
  answer:
    zh: 罰鍰不是刑罰，不會留前科。移送強制執行後，有能力卻不繳、隱匿財產或通知不到場等，才可能被限制住居和出境，欠款未達 NT$100,000 原則上不會，但已出境 2 次的除外。情節嚴重的，法院可以裁定管收。
    en: A fine isn't a criminal record. Travel can be restricted only in enforcement, for example if you can pay but
      won't, hide assets or ignore a summons, and not for debts under NT$100,000 unless you have already left twice. In
      serious cases a court can order custody.
  examples: |
    欠罰單可以出國嗎, 不繳罰單會坐牢嗎, 交通罰單會留下前科嗎, will I be stopped at the airport for an unpaid ticket

- id: service-by-others
  source: { administrativeProcedureAct: [73, 74, 78, 81] }
  question:
    zh: 罰單由管理員或家人代收，算送達嗎？
    en: Is a ticket served if someone else signs for it?
  answer:
    zh: 同住的人、受雇人或管理員簽收就算送達。沒人收時會寄存在郵局並貼通知，保存 3 個月；沒去領也算送達，期限照算。住址不明時可以公示送達，公告 20 天後生效。
    en: Yes, if a housemate, employee or doorman takes it. Otherwise it is left at the post office for 3 months, with a
      notice on your door, and is served even if you never collect it. If your address is unknown it can be served by
      public notice, effective after 20 days.
  examples: 什麼是公示送達, 大樓管理員收了罰單沒轉交, 罰單怎樣才算合法送達

- id: several-offences
  source: { penaltyStandards: [3, 14], penaltyAct: [9] }
  question:
    zh: 一次被開好幾項違規，可以只罰一項嗎？
    en: Can I be fined for several offences at once?
  answer:
    zh: 不同的違規行為要分別舉發和處罰，例如闖紅燈又沒戴安全帽。認為同一個行為被重複處罰，可以在 30 天內申訴。
    en: Yes. Separate offences, such as a red light and no helmet, are each fined. If you think one act was punished
      twice, object within 30 days.
  examples: 同時違反兩個規定會開兩張單嗎, 同一個行為被重複處罰, 一事不二罰, 一罪不二罰

- id: minor-ticket
  source: { penaltyAct: [85-4], penaltyStandards: [11] }
  question:
    zh: 小孩交通違規，是罰誰？
    en: Who is fined when a child breaks a traffic rule?
  answer:
    zh: 未滿 14 歲的違規，處罰法定代理人或監護人，罰單也寄給他們。滿 14 歲就處罰本人。
    en: Under 14, the parent or guardian gets the ticket and the penalty. From 14, the child does.
  examples: 未滿 14 歲違規要罰家長嗎

- id: course-offences
  source: { courseRules: [4, 9, 12] }
  question:
    zh: 哪些違規要上道安講習？
    en: Which offences require a road safety course?
  answer:
    zh: 例如酒駕、危險駕駛、不停讓行人、闖平交道、拒檢逃逸、未成年無照、1 年內闖紅燈 3 次，以及被吊扣或吊銷駕照。每次原則上不超過 3 天，時數和費用請看通知單。
    en: 'Among others: drink-driving, dangerous driving, not yielding to pedestrians, level-crossing offences, fleeing
      the police, under-age driving, 3 red lights in a year, and any suspension or revocation. It normally lasts up to 3
      days. The notice gives the hours and fee.'
  examples: 為什麼繳了罰單還要上講習, 道安講習要上幾小時, 道安講習要錢嗎, 道安講習的對象

- id: lifetime-ban
  source: { penaltyAct: [67, 67-1] }
  question:
    zh: 被終身吊銷駕照，還有機會重考嗎？
    en: Can I ever retest after a lifetime ban?
  answer:
    zh: 符合特定條件可以向監理站申請：肇事致死要滿 12 年，致重傷 10 年，致傷 8 年，其他 6 年，考過先發短期駕照。酒駕、毒駕或拒測造成的終身吊銷不適用。
    en: On certain conditions you can apply after 12 years for a death, 10 for serious injury, 8 for injury and 6
      otherwise, and get a short-term licence first. That excludes bans for drink, drugs or refusing a test.
  examples: 終身吊銷還能考駕照嗎, 終身不得考領駕照的申請條件

- id: cancelled-without-notice
  source: { penaltyAct: [65], penaltyStandards: [46] }
  question:
    zh: 駕照或牌照被註銷了，我卻不知道，怎麼辦？
    en: What if my licence or plates were cancelled without my knowing?
  answer:
    zh: 常見原因是裁決後沒繳送證照，或驗車、審驗逾期太久。請向處罰機關查裁決書的送達紀錄；沒有合法送達，可以請它撤銷。恢復之前請不要開車。
    en: The usual causes are not handing them in after a ruling, or a long-overdue inspection or review. Ask the office
      how the ruling was served, and to undo it if it wasn't. Don't drive until then.
  examples: 沒收到裁決書駕照就被註銷, 為什麼我的駕照被逕行註銷, 什麼是易處吊銷

- id: plates-suspended-use
  source: { penaltyAct: [12] }
  question:
    zh: 牌照吊扣期間，車可以開或停在路邊嗎？
    en: Can I drive or park on the street while my plates are suspended?
  answer:
    zh: 都不行。吊扣期間上路，車主罰 NT$36,000，駕駛是別人時也罰同額，車輛當場移置，牌照還會被吊銷。沒掛牌停在道路上也會被處罰和移置，請停在私人場地。
    en: No. Driving costs the owner NT$36,000, and any other driver the same. The vehicle is impounded and the plates
      are revoked. Parking on a road without plates is fined and towed too, so keep it on private land.
  examples: 牌照吊扣期間開車, 被扣牌的車要停哪裡

- id: hidden-enforcement
  source: { penaltyAct: [7-2] }
  question:
    zh: 警察躲起來或穿便服拍照取締，合法嗎？
    en: May the police enforce from hiding or in plain clothes?
  answer:
    zh: 處罰條例要求測速前方要有警告標誌，但沒有規定警察必須站在明顯處。不能或不宜當場攔停時，可以憑照片逕行舉發。認為程序不當，可以申訴或向該警察局反映。
    en: The Act requires a warning sign before a speed check, but not that officers be visible. Where a stop isn't
      practical they can ticket from photos. If you think it was improper, object or complain to that police department.
  examples: 警察躲在暗處偷拍違規, 便衣警察可以開單嗎, 警察躲在路口抓違規

- id: camera-types
  source: { penaltyAct: [7-2] }
  question:
    zh: 科技執法和區間測速會取締什麼？
    en: What do enforcement cameras and average-speed checks catch?
  answer:
    zh: 區間測速用通過兩點的時間算平均速度。路口的科技執法會拍闖紅燈、不停讓行人、違規轉彎、跨越標線和違停等，經警察審核後寄單給車主。各處的項目由當地警察局公告。
    en: An average-speed check times you between two points. Junction cameras catch red lights, not yielding, illegal
      turns, crossing lines and parking. The police review each case and post it to the owner, and publish what each
      site covers.
  examples: |
    科技執法是什麼, 區間測速怎麼計算, 闖紅燈照相機怎麼拍, 路口監視器可以用來開罰單嗎, 測速照相會拍機車或對向車道嗎

- id: littering-from-vehicle
  question:
    zh: 從車上亂丟菸蒂或垃圾，怎麼檢舉？
    en: How do I report litter thrown from a vehicle?
  answer:
    zh: 一般道路由環保局依廢棄物清理法處罰，請附看得清車牌和丟棄過程的影片，向當地環保局檢舉，獎金也請洽該局。在國道上則向國道警察檢舉。
    en: On ordinary roads, send video showing the plate and the act to the local environmental bureau, and ask it about
      rewards. On freeways, report it to the highway police.
  examples: 檢舉騎士亂丟菸蒂, 前車往窗外丟垃圾

- id: road-rage
  question:
    zh: 遇到行車糾紛被攔車或恐嚇怎麼辦？
    en: What should I do if another driver threatens me?
  answer:
    zh: 留在車內並鎖門，撥 110，或開到派出所等人多的地方。保留行車影像：逼車和擋車可以檢舉，恐嚇、毀損或傷害可以報案提告。
    en: 'Stay in the locked car and call 110, or drive to a police station. Keep your footage: forcing and blocking can
      be reported, and threats, damage or assault are crimes.'
  examples: 行車糾紛對方下車敲車窗, 被人拿球棒攔車

- id: traffic-law-text
  question:
    zh: 哪裡可以查交通法規的條文？
    en: Where can I read the traffic laws?
  answer:
    zh: 請到全國法規資料庫 law.moj.gov.tw，查道路交通管理處罰條例和道路交通安全規則。罰單上的「舉發違反法條」就是處罰條例的條號。
    en: At law.moj.gov.tw, which has the Road Traffic Management and Penalty Act in English too. The article on your
      ticket is from that Act.
  examples: 道路交通管理處罰條例全文, 最新的交通新制, 罰單上的法條是什麼意思

- id: company-ticket
  source: { penaltyAct: [63-2, 85] }
  question:
    zh: 公司車違規要吊扣駕照或上講習時，是罰誰？
    en: Who takes a suspension or course for a company vehicle?
  answer:
    zh: 公司要在應到案日期前歸責實際駕駛人。沒有歸責時，該上講習的改記車輛違規紀錄，該吊扣或吊銷駕照的，改為吊扣或吊銷那輛車的牌照。車是公司租來的，則改罰 2 倍或 3 倍的罰鍰。
    en: The company must name the driver by the due date. Otherwise a course becomes a strike against the vehicle, and a
      suspension or revocation falls on its plates. A company using a leased vehicle pays double or triple the fine
      instead.
  examples: 公司車被拍沒辦歸責會怎樣, 車主沒有駕照違規要吊扣誰的

- id: rental-impounded
  source: { penaltyAct: [35, 85-2] }
  question:
    zh: 租賃車因承租人酒駕被扣，業者怎麼領回？
    en: How does a rental firm recover a car held for drink-driving?
  answer:
    zh: 業者帶租賃契約、違規駕駛的姓名和住址，具結後就能領回。業者已告知酒駕的罰則時，駕駛的罰鍰加重二分之一。
    en: With the rental contract, the driver's name and address, and a signed undertaking. If the firm had explained the
      penalties, the driver's fine rises by half.
  examples: 租車酒駕會加重處罰嗎

- id: suspended-before-transfer
  source: { penaltyAct: [85] }
  question:
    zh: 牌照被吊扣的車，過戶後還要執行嗎？
    en: Does a plate suspension survive a sale?
  answer:
    zh: 要。吊扣或吊銷牌照的處分跟著車走，不會因為過戶、質押或出租而免除，買車前請先向監理站查詢。
    en: Yes. It follows the vehicle through a sale, pledge or lease, so check with a vehicle office before buying.
  examples: 被扣牌的車可以賣掉重新領牌嗎
