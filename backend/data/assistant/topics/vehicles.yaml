- id: mileage
  screens: [Mileage]
  question:
    zh: 怎麼查車子的里程？
    en: How do I check my mileage?
  nationalSteps:
    zh: 在「里程查詢」選一個你的車牌，就有最近兩次的里程和日期，以及下次驗車日。
    en: Choose one of your plates in Mileage for its last two odometer readings and its next inspection date.
  examples: |
    里程, 我的車跑了幾公里, 上次驗車的里程數, 里程紀錄, last odometer reading, how many km on my car,
    mileage recorded at the last inspection, 查里程, 我的里程, 查車子的里程

- id: abnormal-mileage
  screens: [Mileage]
  question:
    zh: 為什麼出現里程異常警告？
    en: What does the mileage warning mean?
  answer:
    zh: 最新里程比上一次少，或兩次之間平均每天超過 1,000 公里，就會警告。可能是登錄錯誤、換過里程表或被調表，請帶保養紀錄向監理站確認。
    en: It shows when the latest reading is lower than the one before, or rose by over 1,000 km a day. That can be a
      recording error, a replaced odometer or tampering. Ask a vehicle office, with your service records.
  examples: |
    調表, 里程數變少, 懷疑車子里程被動過, 公里數登記錯誤, odometer tampering, my mileage reading is wrong,
    reading went down

- id: missing-mileage
  screens: [Mileage]
  question:
    zh: 為什麼我的車沒有里程資料？
    en: Why does my car have no mileage readings?
  answer:
    zh: 里程是驗車時登錄的。還沒驗過的新車和一般機車沒有紀錄，只驗過一次就只有一筆，都是正常的。
    en: Mileage is recorded at inspections. A newer car or an ordinary scooter has none, and a car inspected once has
      one. Both are normal.
  examples: 里程是空的, 機車看不到里程, 里程多久更新, can't see any odometer record

- id: used-car-mileage
  screens: [MileageLookup]
  question:
    zh: 可以查二手車的里程嗎？
    en: Can I check a used car's mileage?
  nationalSteps:
    zh: 登入後在「里程查詢」按「查其他汽車」，輸入車牌和行照上的出廠年月，就能看到最近兩次驗車的里程和有沒有異常。不會顯示車主資料，每天最多查 30 次。
    en: Sign in, tap "Check another car" in Mileage, and enter its plate and the month of manufacture on its
      registration card. You see its last two readings and any warning, and nothing about the owner. You can check 30 a
      day.
  examples: 買中古車怕被調表, 查別人的車里程, 二手車, has this second-hand car been clocked, 出廠年月在哪裡看

- id: my-inspection
  screens: [Mileage, InspectionBooking]
  records: inspections
  question:
    zh: 我的車什麼時候要驗車？
    en: When is my inspection due?
  answer:
    zh: 登入後，「里程查詢」會顯示每輛車的下次驗車日，並從 30 天前開始提醒。
    en: Sign in and Mileage shows each vehicle's next inspection date, with a warning from 30 days before.
  examples: |
    下次定檢日期, 查驗車時間, 我的車該驗了嗎, 驗車到期日, next inspection date for my car,
    does my car need an inspection soon, 驗車日期是不是快到了, 什麼時候要驗車, 驗車日期, 我的驗車期限, next inspection

- id: inspection-frequency
  screens: [Mileage, InspectionBooking]
  relatedRecords: inspections
  source: { safetyRules: [44] }
  question:
    zh: 車子多久要驗一次？
    en: How often must a car be inspected?
  answer:
    zh: 自用小客車未滿 5 年免驗，5 年以上每年 1 次，10 年以上每年 2 次，大型重機相同。一般機車不用到監理站定檢，但滿 5 年要每年做排氣檢驗。
    en: A private car needs none under 5 years old, one a year from 5, and two a year from 10. The same goes for large
      motorcycles. Ordinary scooters have no such inspection, but need a yearly emissions test from 5 years old.
  examples: |
    新車幾年要驗車, 機車要定檢嗎, 十年老車一年驗幾次, do scooters need an inspection, does a new car need inspecting,
    幾年的車要驗車, 重機要驗車嗎, 營業車或貨車多久驗一次, 汽車定期檢驗的規定

- id: inspection-window
  screens: [Mileage, InspectionBooking]
  relatedRecords: inspections
  source: { safetyRules: [44] }
  question:
    zh: 可以提早多久驗車？
    en: How early can I have the inspection?
  answer:
    zh: 指定日期的前後 1 個月內都可以。車齡超過 10 年的營業大客車，只能在前 1 個月內。
    en: Any time from a month before the date to a month after it. Commercial buses over 10 years old have only the
      month before.
  examples: 驗車有寬限期嗎, inspection grace period

- id: late-inspection
  screens: [InspectionBooking, Mileage]
  relatedRecords: inspections
  source: { penaltyAct: [17] }
  question:
    zh: 驗車逾期會怎樣？
    en: What if I miss my inspection?
  answer:
    zh: 罰 NT$900 到 1,800。逾期 1 個月以上會吊扣牌照，6 個月以上註銷牌照，請盡快去驗。
    en: The fine is NT$900 to 1,800. After a month overdue the plates are suspended, and after 6 months cancelled, so go
      as soon as you can.
  examples: |
    忘記驗車罰多少, 定檢過期會被罰嗎, fine for an overdue vehicle inspection, 逾期檢驗的罰單怎麼處理,
    車輛逾檢被註銷牌照, 沒去驗車被開單怎麼辦, 驗車逾期多久會被罰, 沒驗車會怎樣, I forgot my car inspection

- id: book-inspection
  screens: [InspectionBooking]
  question:
    zh: 怎麼預約驗車？
    en: How do I book an inspection?
  nationalSteps:
    zh: 用會員帳號登入，選車輛、監理站、日期和時段，確認就完成。也可以直接找最早的時段。
    en: Sign in as a member, choose the vehicle, station, date and time, then confirm. You can also search for the
      earliest slot.
  examples: |
    驗車, 我要約定檢, 去哪裡驗車, 驗車還有時段嗎, 線上預約汽車檢驗, 週六可以驗車嗎, 驗車預約要會員嗎,
    到監理站驗車要先預約嗎, schedule my car's inspection, where can I get my car inspected,
    inspection slots at a station, 想先約驗車時間, 預約我的車的檢驗, an inspection booking for my car, 幫我的車預約驗車,
    想約下週早上驗車, 週六有沒有驗車時段, 預約驗車, book an inspection

- id: inspection-documents
  screens: [InspectionBooking]
  source: { safetyRules: [44] }
  question:
    zh: 驗車要帶什麼？
    en: Which documents does an inspection need?
  answer:
    zh: 請帶行車執照、有效的強制險保險證和檢驗費，金額請洽監理站。個人計程車還要帶執業登記證。
    en: Bring the registration card, a valid compulsory insurance certificate and the fee, which the station can tell
      you. An owner-driver taxi also needs its practice certificate.
  examples: |
    定檢需要準備的證件, 驗車要帶行照和保險卡嗎, 驗車多少錢, 驗車可以請人代辦嗎, how much does the inspection cost

- id: change-inspection
  screens: [InspectionBooking, Appointments]
  question:
    zh: 驗車預約可以取消或改期嗎？
    en: Can I cancel or move my inspection booking?
  nationalSteps:
    zh: 最晚在開始前 24 小時，打開那筆預約就能取消或更改時間。同時只能有一筆驗車預約。
    en: Until 24 hours before it starts, you can open the booking to cancel it or change its time. You can hold one
      inspection booking at a time.
  examples: |
    取消驗車, 驗車改天, 更改驗車預約的日期, 兩台車可以同時預約驗車嗎, 為什麼不能再約驗車,
    reschedule my vehicle inspection, cancel the inspection, book a second inspection

- id: failed-inspection
  screens: [InspectionBooking]
  source: { safetyRules: [46], penaltyAct: [17] }
  question:
    zh: 驗車沒過怎麼辦？
    en: What if my car fails its inspection?
  answer:
    zh: 請在 1 個月內修好並申請覆驗。沒去覆驗或仍不合格，牌照會被吊扣。
    en: Repair it and have it inspected again within a month. If you don't, or it fails again, the plates are suspended.
  examples: 定檢不合格, 覆驗期限, failed the vehicle inspection

- id: fines-and-inspection
  screens: [Tickets, InspectionBooking]
  source: { penaltyAct: [9-1, 17], insuranceAct: [16, 51] }
  question:
    zh: 有罰單沒繳，還能驗車嗎？
    en: Can I get an inspection with unpaid fines?
  answer:
    zh: 法規要求先繳清罰鍰的是過戶、停駛、復駛、繳銷和換發牌照或駕照，定期檢驗不在其中。請按時驗車，以免另外被罰；有疑問可以先問檢驗站。但強制險的罰鍰沒繳，或保期剩不到 30 天，就不受理驗車。
    en: The law requires fines to be paid before a transfer, a lay-up, or cancelling or renewing plates or a licence. A
      periodic inspection isn't on that list. Go on time to avoid another fine, and ask the station if in doubt. An
      unpaid compulsory insurance fine does block it, as does having under 30 days of cover left.
  examples: 驗車前要先繳清罰單嗎, do I have to pay my tickets before the inspection, 欠罰單可以驗車嗎

- id: inspection-items
  screens: [InspectionBooking]
  source: { safetyRules: [39-1] }
  question:
    zh: 驗車會檢查哪些項目？
    en: What does an inspection check?
  answer:
    zh: 會核對引擎或車身號碼、車牌、顏色和座位數，並檢查煞車、前輪側滑、燈光、喇叭、排氣管、雨刷、後照鏡、安全帶、隔熱紙和胎紋。
    en: It checks the engine or body number, plates, colour and seats against the record, then the brakes, wheel slip,
      lights, horn, exhaust, wipers, mirrors, belts, window film and tyre tread.
  examples: 驗車都驗什麼, 定檢項目

- id: inspection-place
  screens: [InspectionBooking, Offices]
  source: { safetyRules: [36, 47] }
  question:
    zh: 可以到民間代檢廠驗車嗎？
    en: Can a private garage do the inspection?
  answer:
    zh: 除了監理站，也可以到受委託的修理廠或加油站等代檢廠做定期檢驗。路伴只能預約監理站的時段。
    en: Besides vehicle offices, contracted garages and filling stations do periodic inspections. Luban books only the
      offices' slots.
  examples: 驗車一定要去監理站嗎, 可以在外縣市驗車嗎
