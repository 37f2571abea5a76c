- id: professional-to-ordinary
  source: { safetyRules: [54, 76], penaltyAct: [26] }
  question:
    zh: 職業駕照怎麼換成普通駕照？
    en: How do I change a professional licence to an ordinary one?
  answer:
    zh: 帶身分證件、駕照和照片，到監理站換發同車類的普通駕照，不必重考。因逾期審驗被註銷或超過年齡的也可以換，但換好之前不能開車。
    en: Take your ID, licence and photos to a vehicle office for an ordinary licence of the same class, with no test.
      That also works after cancellation for a missed review or age, but you can't drive until it is done.
  examples: 職業駕照逾期審驗被註銷怎麼辦, 不開計程車了想換回普通駕照

- id: professional-age
  source: { safetyRules: [52, 52-1, 76] }
  question:
    zh: 職業駕照可以用到幾歲？
    en: Until what age can I hold a professional licence?
  answer:
    zh: 原則上到 65 歲。每年體檢合格並符合條件的，小型車可以延到 70 歲，汽車運輸業的大型車到 68 歲。之後可以換成普通駕照。
    en: Normally 65. With a yearly medical and other conditions, it extends to 70 for cars and 68 for a transport firm's
      large vehicles. You can then change to an ordinary licence.
  examples: 計程車司機的年齡上限, 超過 65 歲還能開遊覽車嗎

- id: ordinary-licence-for-work
  source: { penaltyAct: [22], safetyRules: [5] }
  question:
    zh: 用普通駕照開營業車或當司機會被罰嗎？
    en: Can I drive for a living on an ordinary licence?
  answer:
    zh: 以開車為職業或駕駛營業車營業，要有職業駕照。只有普通駕照，罰 NT$1,800 到 3,600，並禁止駕駛。
    en: No. Driving as a job, or a commercial vehicle in service, needs a professional licence. Otherwise it is NT$1,800
      to 3,600, and you must stop driving.
  examples: 開貨車送貨需要職業駕照嗎, 沒有職業駕照開計程車

- id: heavy-vehicle-unlicensed
  source: { penaltyAct: [21-1] }
  question:
    zh: 拿小型車駕照開大貨車或大客車罰多少？
    en: What is the fine for driving a truck or bus on a car licence?
  answer:
    zh: 駕駛和車主各罰 NT$40,000 到 80,000，車輛當場移置，駕照吊扣 1 到 2 年，牌照吊扣 3 個月。完全沒有駕照，罰鍰也一樣。再犯或肇事致人傷亡罰得更重；車主已盡力查證駕照，可以免罰。
    en: Driver and owner each pay NT$40,000 to 80,000. The vehicle is impounded, the licence suspended for 1 to 2 years
      and the plates for 3 months. The fine is the same with no licence. A repeat or an injury brings more, and an owner
      who took care to check the licence is exempt.
  examples: 無照駕駛大貨車或聯結車, 越級開大客車

- id: licence-after-death
  source: { safetyRules: [76] }
  question:
    zh: 家人過世，駕照要註銷嗎？
    en: What happens to a licence when its holder dies?
  answer:
    zh: 請家屬把駕照繳回當地的監理站，並帶死亡或除戶證明。名下的車要另外辦繼承或報廢。
    en: The family returns it to a vehicle office, with the death certificate. Any vehicle is inherited or scrapped
      separately.
  examples: 駕駛人死亡駕照怎麼處理

- id: digital-licence
  source: { penaltyAct: [25] }
  question:
    zh: 駕照可以用影本或手機照片代替嗎？
    en: Can a copy or photo stand in for my licence?
  answer:
    zh: 法規要求隨身帶駕照，影本、照片和路伴的畫面都不是駕照。沒帶時，警察可以用身分證字號查證。
    en: The law says to carry the licence, and a copy, a photo or Luban's screen isn't one. Without it, the police can
      check by your ID number.
  examples: 有電子駕照嗎, 行照可以只帶影本嗎

- id: cognitive-test
  source: { safetyRules: [52-1, 52-2] }
  question:
    zh: 高齡換照的認知功能測驗去哪裡做？
    en: Where do seniors take the cognitive test?
  answer:
    zh: 在公立醫院、衛生機關或監理機關指定的院所做。普通駕照滿 75 歲換照或考照時需要，也可以改附沒有中度以上失智症的證明。職業駕照則是小型車超過 68 歲、大型車超過 65 歲就要做，或附沒有失智症的證明。
    en: At a public hospital, health centre or designated clinic. An ordinary licence needs it from 75, or else a
      certificate that you have no moderate or worse dementia. A professional one needs it, or proof of no dementia,
      after 68 for cars and 65 for large vehicles.
  examples: 高齡換照的認知功能測驗, 認知功能測驗沒過怎麼辦, what if I fail the cognitive function test

- id: foreigner-vehicle
  source: { safetyRules: [16] }
  question:
    zh: 外國人可以買車並登記在自己名下嗎？
    en: Can a foreigner register a vehicle?
  answer:
    zh: 可以，領牌或過戶時用居留證明代替身分證，其他手續和本國人相同，文件請先問監理站。離開台灣前請先過戶或報廢，否則稅費和罰單仍會算在你名下。
    en: Yes, with a resident certificate in place of a national ID and otherwise the same steps. Ask the vehicle office
      about papers. Transfer or scrap it before leaving Taiwan, or its taxes and tickets stay yours.
  examples: 移工可以買機車嗎, can I buy a scooter with an ARC, I am leaving Taiwan what do I do with my scooter

- id: owner-missing
  source: { safetyRules: [22] }
  question:
    zh: 找不到原車主，車還能過戶嗎？
    en: Can I transfer a vehicle if the registered owner is gone?
  answer:
    zh: 過戶要由買賣雙方共同申請，沒有車主的證件或委託就不能辦。車主在國外時，請先問監理站要哪些經過驗證的授權文件。
    en: No. Seller and buyer apply together, so you need the owner's ID or authority. If the owner is abroad, ask the
      vehicle office which certified papers it accepts.
  examples: |
    車主人在國外怎麼過戶, 買到沒辦法過戶的權利車, the previous owner left Taiwan without transferring the scooter

- id: imported-vehicle
  source: { safetyRules: [17, 39] }
  question:
    zh: 自己從國外帶車回來，可以領牌嗎？
    en: Can I register a vehicle that I import myself?
  answer:
    zh: 要有海關的進口與貨物稅證明和出廠證明，通過安全審驗及環保等檢測，再到監理站驗車領牌。方向盤必須在左側。
    en: You need the customs and commodity tax certificates, the maker's certificate, and safety and environmental
      approval, and then an inspection at a vehicle office. It must be left-hand drive.
  examples: 右駕車可以在台灣掛牌嗎, 進口車領牌的文件

- id: classic-vehicle
  source: { safetyRules: [2, 113-1] }
  question:
    zh: 古董車可以領牌上路嗎？
    en: Can a classic vehicle be registered?
  answer:
    zh: 車齡超過 35 年並通過審驗的小客車和機車，可以領古董車專用牌照。原則上只能在星期日和假日、在車籍所在的縣市行駛，不能上高速和快速公路。
    en: A car or motorcycle over 35 years old can get classic plates after approval. It is normally limited to Sundays
      and holidays in its own city, and barred from freeways and expressways.
  examples: 申請古董車專用牌照

- id: plate-colours
  source: { safetyRules: [9] }
  question:
    zh: 車牌的顏色和號碼代表什麼？
    en: What do plate colours and letters mean?
  answer:
    zh: 車牌的型式、顏色和編號由交通部依車種和用途訂定。機車是輕型綠牌、普通重型白牌、大型重型黃牌或紅牌；其他代碼請查公路局的網站。
    en: The ministry sets them by vehicle type and use. Light scooters are green, ordinary ones white, and large
      motorcycles yellow or red. The Highway Bureau's website lists the other codes.
  examples: 車牌英文字母開頭的意思, 車牌的編碼規則, 紅字或綠字的車牌是什麼車

- id: inspection-postponement
  source: { safetyRules: [25, 44] }
  question:
    zh: 人在國外或車在修理，不能按時驗車怎麼辦？
    en: What if I can't bring the car to its inspection in time?
  answer:
    zh: 驗車可以請別人帶行照代辦。車子暫時不能開，請在期限前到監理站辦停駛，復駛時再驗。沒收到通知，仍要照行照上的日期驗。
    en: Anyone can take it, with the registration card. If it can't be driven, lay it up at a vehicle office before the
      deadline. The date on the card applies even if no reminder came.
  examples: 驗車可以申請延期嗎, 沒收到驗車通知單也會被罰嗎

- id: vehicle-loan
  question:
    zh: 車貸繳清後，怎麼塗銷動產擔保？
    en: How do I clear the lien after paying off a vehicle loan?
  answer:
    zh: 向貸款公司拿清償證明和註銷申請文件，再向監理站辦理，有些公司會線上代辦。塗銷之前不能過戶。
    en: Get the discharge papers from the lender and file them with a vehicle office, unless the lender does it online.
      Until then the vehicle can't be transferred.
  examples: 動保設定怎麼解除, 查詢車輛有沒有貸款設定
