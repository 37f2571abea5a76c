- id: my-fuel-fees
  screens: [FuelFees]
  records: fuelFees
  question:
    zh: 我有未繳的公路養管費嗎？
    en: Do I owe any fuel fees?
  answer:
    zh: 登入後可以看到每輛車各年度的公路養管費（原汽燃費），並直接繳費。
    en: Sign in to see each vehicle's fuel fees by year, and to pay them.
  examples: |
    汽燃費, 查燃料稅, 我的機車燃料費繳了嗎, 我的燃料稅要繳多少錢, 有沒有欠汽燃費, check my fuel tax,
    have I paid the fuel fee for my car, outstanding road fee, 我的燃料費, 我有燃料費要繳嗎, my fuel fees,
    do I need to pay fuel tax this year

- id: pay-fuel-fee
  screens: [FuelFees, Checkout]
  question:
    zh: 公路養管費怎麼繳？
    en: How do I pay the fuel fee?
  nationalSteps:
    zh: 在「養管費」勾選要繳的項目，按下方的「繳納」，再到監理機關的繳費頁面完成。不需要紙本繳費單。
    en: Select the fees in Fuel fees, tap Pay, and finish on the authority's payment page. You don't need the paper slip.
  examples: |
    我要繳機車燃料稅, 汽燃費可以線上刷卡嗎, 燃料費去哪裡繳, pay my scooter's fuel tax online, 兩台車的燃料費一起繳,
    我要繳燃料稅, pay the fuel fee

- id: fuel-fee-season
  screens: [FuelFees]
  relatedRecords: fuelFees
  source: { fuelFeeRules: [6] }
  question:
    zh: 公路養管費幾月開徵？
    en: When is the fuel fee due?
  answer:
    zh: 自用車和機車每年 7 月繳一次。營業車分四季，在 3、6、9、12 月繳。
    en: Private cars and motorcycles pay once a year, in July. Commercial vehicles pay quarterly, in March, June,
      September and December.
  examples: |
    汽燃費繳費期限, 燃料費何時繳, 營業車燃料費每季繳嗎, 汽燃費多久繳一次, how often do I pay fuel tax,
    do commercial vehicles pay quarterly

- id: fuel-fee-amount
  screens: [FuelFees]
  relatedRecords: fuelFees
  source: { fuelFeeRules: [3] }
  question:
    zh: 公路養管費怎麼算？
    en: How much is the fuel fee?
  answer:
    zh: 金額依車種、排氣量和燃料而定，跟你實際開多少無關。登入後可以看到每輛車的確切金額。
    en: It depends on the vehicle's type, engine size and fuel, not on how far you drive. Sign in for each vehicle's
      exact amount.
  examples: 機車燃料稅多少錢, 1800cc汽車燃料費多少, how is fuel tax calculated, annual fuel fee for a scooter

- id: fuel-fee-name
  screens: [FuelFees]
  source: { fuelFeeRules: [2, 9] }
  question:
    zh: 公路養管費是什麼？
    en: What does the term fuel fee mean?
  answer:
    zh: 就是以前的汽燃費，也常叫燃料稅。2026 年改名為「公路使用養護安全管理費」，用於道路養護、修建和安全管理。
    en: It funds road maintenance, building and safety. People also call it fuel tax, and in 2026 it was renamed the
      highway maintenance and safety management fee.
  examples: |
    養管費跟汽燃費一樣嗎, 燃料稅改名了嗎, 為什麼要繳養管費, is the highway maintenance fee the same as fuel tax,
    why do I have to pay a fuel fee

- id: late-fuel-fee
  screens: [FuelFees]
  relatedRecords: fuelFees
  source: { fuelFeeRules: [7, 13], highwayAct: [75] }
  question:
    zh: 公路養管費過期沒繳會怎樣？
    en: What if my fuel fee is overdue?
  answer:
    zh: 監理機關會寄催繳通知，請盡快補繳。過了催繳期限，欠費累計達 NT$900 會罰 NT$300 到 3,000。不論欠多少，都要繳清才能辦過戶等異動或換發牌照。
    en: The authority sends a reminder, so pay soon. After its deadline, arrears of NT$900 or more are fined NT$300 to
      3,000. Arrears of any size block transfers, other changes and new plates.
  nationalSteps:
    zh: 逾期的費用仍可在路伴繳。
    en: You can still pay it here.
  examples: |
    燃料稅忘記繳, 去年的汽燃費逾期還能補繳嗎, 燃料費不繳會被罰嗎, penalty for late fuel tax, 汽燃費逾期罰多少,
    忘了繳燃料費怎麼辦, 燃料稅沒繳會怎樣

- id: fuel-fee-exemption
  screens: [FuelFees]
  source: { fuelFeeRules: [4] }
  question:
    zh: 電動車要繳公路養管費嗎？
    en: Do electric vehicles pay the fuel fee?
  answer:
    zh: 電動車免徵公路養管費。計程車和公共汽車等也免徵；設籍並只在離島使用的車輛按七成計收。
    en: Electric vehicles are exempt, as are taxis and public buses. Vehicles registered and used only on the outlying
      islands pay 70%.
  examples: 哪些車免繳燃料稅, 電動機車有汽燃費嗎, fuel tax exemption

- id: eslip
  screens: [FuelFees]
  question:
    zh: 怎麼把繳款單寄到電子信箱？
    en: How do I get the payment slip by email?
  nationalSteps:
    zh: 有未繳的養管費時，在「養管費」按車牌旁的「申請電子繳款單」，填電子郵件就會寄出一封。信裡有單號、金額、期限，以及監理機關提供的超商條碼，不含任何連結；沒收到請查看垃圾郵件。
    en: In Fuel fees, tap "Request e-slip" beside a plate that has a fee to pay. You get one email with the bill
      numbers, amounts, due dates and any store barcodes, and no links. Check your spam folder if it doesn't arrive.
  examples: |
    電子繳費單, 汽燃費改用電子帳單, 燃料稅單寄email, 不想收紙本繳費單, 電子繳款單沒收到, request an electronic slip,
    send the fuel fee bill to my email, go paperless

- id: lost-fuel-slip
  screens: [FuelFees]
  question:
    zh: 沒收到養管費繳費單怎麼辦？
    en: What if my fuel fee slip never arrived?
  nationalSteps:
    zh: 沒有單子也能繳。登入後在「養管費」直接繳費，或申請電子繳款單寄到你的信箱。
    en: You don't need the slip. Sign in and pay in Fuel fees, or request an e-slip by email there.
  examples: |
    燃料稅單遺失, 汽燃費補單, 繳費單不見, replace a missing fuel tax slip, the fuel bill never arrived in the post,
    I did not receive the fuel charge notice

- id: fuel-fee-history
  screens: [FuelFees]
  question:
    zh: 養管費的繳費紀錄在哪裡？
    en: Where is my fuel fee history?
  nationalSteps:
    zh: 在「養管費」切到「繳納紀錄」，就有各年度的紀錄，點開可以看收據號碼。在超商繳的要 1 到 3 天才會入帳。
    en: Switch to "History" in Fuel fees, and open a payment for its receipt number. A store payment takes 1 to 3 days
      to show.
  examples: |
    燃料稅收據, 汽燃費在超商繳了還顯示未繳, 燃料費扣款了還在處理中, receipt for last year's fuel tax,
    paid the fuel fee but it still shows, I paid the fuel fee but got another payment notice

- id: fuel-fee-refund
  screens: [FuelFees, Offices]
  source: { fuelFeeRules: [7] }
  question:
    zh: 車報廢或賣掉後，養管費怎麼算？
    en: Do I pay the fuel fee after scrapping or selling?
  answer:
    zh: 算到在監理站辦報廢、停駛的前一天，或失竊的前一天，多繳的按日退還。過戶前則要先繳清當期費用和欠費。
    en: You pay up to the day before a theft, or before you register a scrapping or lay-up at a vehicle office, and the
      rest is refunded by the day. Before a sale, the current period and any arrears must be paid.
  examples: |
    燃料稅退費, 車已經報廢還收到汽燃費, 車賣了燃料費誰繳, 汽燃費重複繳, fuel tax refund,
    sold my car but still got a fuel bill, 燃料費多繳可以退嗎

- id: fuel-fee-who-pays
  screens: [FuelFees]
  source: { fuelFeeRules: [2, 3, 7] }
  question:
    zh: 車很少開，也要繳公路養管費嗎？
    en: Do I owe the fuel fee on a vehicle that I hardly use?
  answer:
    zh: 公路養管費按車輛徵收，不是隨油徵收，只要牌照還在就要繳。長期不用，可以到監理站辦停駛，期間就不計費。
    en: It is charged on the vehicle, not on fuel, for as long as it has plates. If you won't use it for a while, lay it
      up at a vehicle office and the fee stops.
  examples: 車沒在開要繳燃料稅嗎, 燃料稅為什麼不是看開多少算

- id: fuel-fee-after-death
  source: { fuelFeeRules: [7] }
  question:
    zh: 車主過世後，公路養管費還要繳嗎？
    en: Is the fuel fee due after the owner dies?
  answer:
    zh: 從過世那天起停徵，繼承人從繼承那天起繳。辦繼承過戶前有人開上路，使用人要補繳到最後一次使用那天。
    en: It stops on the day of death, and the heir pays from the day of inheritance. Anyone who drives it before the
      transfer owes the fee up to the last day of use.
  examples: 車主死亡燃料費誰繳

- id: fuel-fee-direct-debit
  question:
    zh: 公路養管費可以約定自動扣繳嗎？
    en: Can I pay the fuel fee by direct debit?
  answer:
    zh: 路伴不提供自動扣繳。約定帳戶扣款的申請、變更和終止，請洽監理站或監理服務網。
    en: Not in Luban. Ask a vehicle office, or use the vehicle-services website, to start, change or end a direct debit.
  examples: 燃料稅自動轉帳, automatic deduction of the fuel fee from my bank account
