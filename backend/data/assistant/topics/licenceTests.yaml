- id: my-learner-permit
  screens: [LearnerPermit]
  records: learnerPermits
  question:
    zh: 我的學習駕照到哪一天？
    en: When does my learner permit expire?
  answer:
    zh: 登入後可以看到學習駕照的號碼、車種、發照日、到期日和剩餘天數。
    en: Sign in to see your learner permit's number, class, dates and days left.
  examples: |
    學照, 查學習駕照, 我的學照過期了嗎, 學習駕駛證的號碼, 學照狀態, 學照發照日期, find my learner's permit number,
    is my permit still valid, learner permit status, 學習駕照的車種, 駕訓班要學照編號, 我的學習駕照, my learner permit

- id: learner-permit-validity
  screens: [LearnerPermit]
  relatedRecords: learnerPermits
  source: { safetyRules: [59] }
  question:
    zh: 學習駕照可以用多久？
    en: How long does a learner permit last?
  answer:
    zh: 從領證那天起 1 年。過期後要繼續學車，請向監理站重新申請。
    en: One year from the day it's issued. To keep learning after that, apply for a new one at a vehicle office.
  examples: 學照效期幾年, 學照過期可以延長嗎, learner permit validity period, renew an expired learner's permit

- id: apply-for-learner-permit
  screens: [LearnerPermit, Offices]
  source: { safetyRules: [56, 57, 60] }
  question:
    zh: 怎麼申請學習駕照？
    en: How do I apply for a learner permit?
  answer:
    zh: 年滿 18 歲，通過體格檢查和體能測驗，就能向監理站申請。學習滿 3 個月才能考小型車普通駕照，駕訓班結業則不必等滿。
    en: Apply at a vehicle office once you are 18 and have passed the medical and fitness checks. You need 3 months as a
      learner before the car test, unless you finish a driving school.
  examples: |
    辦學照要帶什麼, 學照拿多久才能考駕照, 幾歲可以辦學習駕照, 想學開車,
    how long must I hold a learner permit before the driving test

- id: learner-driving
  screens: [LearnerPermit]
  source: { safetyRules: [58] }
  question:
    zh: 有學習駕照可以上路嗎？
    en: Can I drive on the road with a learner permit?
  answer:
    zh: 只能在指定的道路和時間練習，而且要有持該車種駕照的人在旁指導。
    en: A learner may drive only on the designated roads at the designated times, with someone beside you who is
      licensed for that class.
  examples: 拿學照可以自己開車嗎, 路上練車, can a learner drive alone

- id: my-appointments
  screens: [Appointments]
  records: appointments
  question:
    zh: 我的預約是什麼時候？
    en: When is my appointment?
  answer:
    zh: 登入後，在「我的」按「我的預約」，就有每筆預約的時間、地點和到櫃檯要報的預約編號。驗車預約要以會員身分登入才看得到。
    en: Sign in and open "My appointments" in Me for each one's time, place and the reference number to quote at the
      counter. Inspection bookings show only when you sign in as a member.
  examples: |
    查預約, 我有報名成功嗎, 我的路考是哪一天, 我約幾點, 預約紀錄, show my bookings, when is my driving test,
    where is my appointment, 查我的驗車預約是哪天, have I booked a driving test, did my booking go through,
    do I have an appointment, 我的預約編號, 我的預約, my appointments

- id: book-licence-test
  screens: [Appointments]
  question:
    zh: 怎麼報名考照？
    en: How do I book a driving test?
  nationalSteps:
    zh: 在首頁按「考照預約」，選「汽車考照」或「機車考照」，再挑監理站和還有名額的時段，確認就完成。用身分證字號和生日登入即可報名。
    en: Open "Licence booking" on Home, choose the car or motorcycle test, pick an office and an open slot, and confirm.
      Your ID number and birth date are enough to sign up.
  examples: |
    考駕照, 預約, 我要考機車駕照, 汽車路考線上預約, 報名筆試, 在監理站預約考試, sign up for the scooter licence exam,
    book the written test, make an appointment, 我想報考, I want to take the driving test, take the riding exam,
    schedule my driving test, 預約考照, 預約路考, book a test

- id: earliest-slot
  screens: [Appointments]
  question:
    zh: 考照名額都滿了怎麼辦？
    en: How do I find the earliest test slot?
  nationalSteps:
    zh: 選好要預約的項目後按「找最早時段」，就會列出各監理站最快的名額。有人取消時名額會馬上釋出，可以常回來看。
    en: Choose what to book, then tap "Find the earliest slot" for each office's first open slot. A cancelled seat opens
      again at once, so check back.
  examples: |
    哪裡還有路考名額, 最快什麼時候能考機車駕照, 都約不到, 台北監理站考試還有位子嗎, 可以候補嗎,
    everything is fully booked, driving test availability in Taipei, which office has open slots,
    any test dates available, earliest road test slot

- id: cancel-appointment
  screens: [Appointments]
  question:
    zh: 怎麼取消預約？
    en: How do I cancel an appointment?
  nationalSteps:
    zh: 在「考照預約」打開那筆預約，按「取消預約」，最晚在開始前 24 小時。之後就不能線上取消，請直接聯絡監理站。
    en: Open it in "Licence booking" and tap "Cancel booking", until 24 hours before it starts. After that it can't be
      cancelled here, so call the office.
  examples: |
    取消考照報名, 路考那天不能去, 最晚何時可以取消, 為什麼不能取消預約, cancel my driving test,
    how late can I cancel a booking, 取消我的預約, 可以取消嗎

- id: change-appointment
  screens: [Appointments]
  question:
    zh: 預約可以改時間嗎？
    en: Can I change my appointment time?
  nationalSteps:
    zh: 在「考照預約」打開那筆預約，按「更改時間」，最晚在開始前 24 小時。新時段確認前，原本的名額會保留。
    en: Open it in "Licence booking" and tap "Change time", until 24 hours before it starts. You keep your old seat
      until the new one is confirmed.
  examples: |
    路考改期, 考試想換一天, 預約換別的監理站, move my driving test to another date, reschedule, 更換時段,
    switch to a different slot, 約好的考試想延後, 考照想改時間

- id: second-appointment
  screens: [Appointments]
  question:
    zh: 可以同時預約兩個時段嗎？
    en: Can I hold two bookings at once?
  answer:
    zh: 同一種預約，每人同時只能有一筆。想換時段請用更改時間，或先取消原本的預約。
    en: You can hold one active booking of each type. To get another slot, change its time or cancel it first.
  examples: 為什麼不能再約, 重複報名考照, 無法預約, why can't I book a second test

- id: missed-appointment
  screens: [Appointments]
  question:
    zh: 預約了沒去會怎樣？
    en: What if I miss my appointment?
  answer:
    zh: 監理站登錄後，那筆預約會在「過去紀錄」顯示「未報到」。預約的時間一過，就可以重新預約。
    en: It shows as "Missed" under "Past" once the office records it. You can book again as soon as its time has passed.
  examples: 考照遲到, 錯過路考, I didn't show up for my driving test

- id: withdrawn-slot
  screens: [Appointments, Home]
  question:
    zh: 颱風天預約會取消嗎？
    en: Is my appointment cancelled in a typhoon?
  answer:
    zh: 監理機關停辦那個時段時，預約會自動取消並註明原因，你可以馬上重新預約。也請留意首頁的公告。
    en: If the authority withdraws the slot, your booking is cancelled and says why, and you can book again at once.
      Watch the announcements on Home too.
  examples: 颱風假還要考照嗎, 我的預約為什麼被取消, why was my booking cancelled

- id: test-documents
  screens: [Appointments]
  source: { safetyRules: [63] }
  question:
    zh: 考駕照要準備哪些證件？
    en: Which documents do I need for the licence test?
  answer:
    zh: 身分證、體檢合格的駕駛執照登記書、3 張兩年內的 1 吋彩色照片，以及報名費和規費。考汽車還要帶學習駕照，考機車請帶安全帽。
    en: Your ID card, the application form with a passed medical check, three 1-inch colour photos from the last two
      years, and the fees. Bring your learner permit for a car test, or a helmet for a motorcycle test.
  examples: |
    路考要帶身分證嗎, 考機車要帶幾張照片, 筆試要帶什麼, what to bring to the scooter test,
    what do I bring to my appointment, what do I need for the test, what should I bring to my driving test

- id: test-eligibility
  screens: [Appointments]
  source: { safetyRules: [60] }
  question:
    zh: 幾歲可以考駕照？
    en: How old must I be to take the driving test?
  answer:
    zh: 汽車和一般機車要滿 18 歲，考汽車還要先學習 3 個月或在駕訓班結業。大型重機和職業駕照要滿 20 歲，並另有經歷要求。
    en: 18 for a car or an ordinary motorcycle, and for a car you need 3 months as a learner or a driving school course.
      Large motorcycles and professional licences need age 20 and further experience.
  examples: minimum age for a scooter licence, 考機車駕照的年齡, 考駕照的資格, 滿 18 歲就可以考駕照嗎

- id: medical-check
  screens: [Appointments, Offices]
  source: { safetyRules: [63, 64] }
  question:
    zh: 考照或換照的體檢去哪裡做？
    en: Where do I get the medical check for a licence?
  answer:
    zh: 考照前要先到公立醫院、衛生所，或監理機關指定的醫院和診所體檢，有些監理站也能做。請帶身分證件和照片，時間和費用請洽該院所。申請學習駕照時已合格的，1 年內不用再檢查。
    en: You need one before the test, at a public hospital, a health centre or a clinic that the authority names, or at
      some vehicle offices. Bring your ID and photos, and ask it for hours and fees. One passed for a learner permit
      counts for a year.
  examples: |
    駕照體檢去哪裡做, 監理站可以體檢嗎, 體檢表的有效期限, where do I get the medical check, 考汽車或機車駕照的體檢,
    考照前要體檢嗎, 駕照體檢要帶什麼, 駕照體檢多少錢, 醫院有辦駕照體檢嗎, do I need a medical check before the test

- id: retake-test
  screens: [Appointments, MockTest]
  source: { safetyRules: [67] }
  question:
    zh: 考照沒過，多久可以重考？
    en: I failed the test. When can I retake it?
  answer:
    zh: 至少要隔 7 天。筆試過了但路考沒過，1 年內重考可以免筆試。
    en: After at least 7 days. If you passed the written test but failed the road test, you skip the written one for a
      year.
  examples: |
    路考不及格, 筆試沒過要再報名嗎, failed my driving test and want to book again, 駕照沒考過, 筆試成績可以保留多久,
    路考沒過要重考筆試嗎, 重考駕照要等幾天, 駕照考了好幾次都沒過, 筆試沒過多久可以再考, 機車的路考不及格了

- id: road-test
  screens: [Appointments]
  source: { safetyRules: [65] }
  question:
    zh: 路考幾分及格？
    en: What is the pass mark of the road test?
  answer:
    zh: 路考 70 分及格，而且要先通過筆試。
    en: 70 out of 100, and you must pass the written test first.
  examples: 路考扣分標準, how is the road test scored, 路考壓線扣幾分, 路考哪些項目扣分

- id: bus-driver-training
  screens: [Appointments]
  question:
    zh: 職業大客車駕駛怎麼預約回訓？
    en: How do bus drivers book periodic training?
  nationalSteps:
    zh: 在「考照預約」選「大客車駕駛定期訓練」，再選監理站、日期和時段。要取消或改時間，最晚在開始前 24 小時。
    en: Choose "Bus driver training" in "Licence booking", then an office, date and slot. You can cancel or change it
      until 24 hours before.
  examples: |
    定期訓練, 回訓還有名額嗎, 客運司機受訓, 遊覽車駕駛要上的課程, 取消回訓, 大客車講習,
    professional driver training dates, refresher course for coach drivers, 遊覽車司機報名訓練

- id: test-steps
  screens: [Appointments, MockTest]
  source: { safetyRules: [60, 63, 65] }
  question:
    zh: 考駕照的流程是什麼？要考哪些？
    en: What are the steps to get a licence?
  answer:
    zh: 滿 18 歲先體檢，考汽車還要領學習駕照並學習 3 個月，或上駕訓班。報名後先考筆試，85 分及格，再考路考，70 分及格；汽車路考分場考和道路駕駛。
    en: From 18, pass a medical check, and for a car spend 3 months on a learner permit or attend a driving school. Then
      pass the written test with 85 and the road test with 70. A car's road test has a course part and an on-road part.
  examples: |
    駕照怎麼考, 考駕照有哪些科目, 第一次考機車駕照的步驟, 汽車考照的注意事項, how do I get a driving licence in Taiwan,
    how do I get a scooter licence, 明天要考駕照要注意什麼, 考機車駕照的流程, 考汽車駕照的流程, 考駕照有什麼訣竅,
    想考汽車駕照要怎麼開始, what is the procedure for getting a licence, 報考機車駕照的注意事項

- id: written-test-content
  screens: [MockTest]
  source: { safetyRules: [65] }
  question:
    zh: 筆試考什麼？
    en: What is in the written test?
  answer:
    zh: 普通駕照考交通規則，包括法規、標誌標線和安全駕駛，85 分及格；職業駕照加考機械常識。筆試過了才能路考，需要時可以申請改用口試。
    en: An ordinary licence tests the traffic rules, signs and safe driving, and needs 85. A professional one adds
      mechanics. You must pass it before the road test, and can ask to take it orally.
  examples: 駕照筆試的範圍, 考筆試要注意什麼, 不識字可以口試嗎, 機車筆試考什麼, what is on the written test

- id: car-road-test
  screens: [Appointments]
  source: { safetyRules: [65, 65-1] }
  question:
    zh: 汽車路考考哪些項目？
    en: What is in the car road test?
  answer:
    zh: 先在場內考倒車入庫、路邊停車、曲線進退和上下坡等，通過後再到實際道路考駕駛，70 分及格。各項扣分以監理站的評分表為準。
    en: First comes a closed course, with reversing into a bay, parallel parking, an S-bend and a slope. Pass that and
      you drive on real roads. The pass mark is 70, and the office has the scoring sheet.
  examples: |
    路考要考倒車入庫和 S 型嗎, 道路駕駛考試, 路考內容, what does the driving test include, 汽車考照要考路邊停車嗎,
    汽車路考有哪些關卡, 倒車入庫和路邊停車的考試技巧, 汽車路考 S 型怎麼過, 汽車路考的注意事項

- id: motorcycle-road-test
  screens: [Appointments]
  source: { safetyRules: [65] }
  question:
    zh: 機車路考考哪些項目？
    en: What is in the motorcycle road test?
  answer:
    zh: 在場內考直線平衡、兩段式左轉、變換車道、直角轉彎、停車再開和平交道等，70 分及格。各項扣分以監理站的評分表為準。
    en: It is a closed course, with a slow straight line, a two-stage turn, a lane change, right-angle turns, a stop and
      a level crossing. The pass mark is 70, and the office has the scoring sheet.
  examples: |
    直線七秒, 機車駕照要路考嗎, 機車路考有哪些關卡, 機車路考的技巧, what is on the scooter test, 怎麼練才能通過直線七秒,
    機車路考腳可以落地嗎, 機車路考的注意事項

- id: test-fees
  screens: [Offices]
  source: { safetyRules: [66] }
  question:
    zh: 考駕照要多少錢？
    en: How much does the licence test cost?
  answer:
    zh: 要付體檢費、報名費和駕照規費；用監理站的車應考，另收依油價計算的使用費。金額依車種而不同，請洽要報考的監理站。駕訓班學費由各班訂定。
    en: You pay for the medical check, the test and the licence, plus a charge tied to fuel prices if you use the
      office's vehicle. Amounts depend on the class, so ask the office. Driving schools set their own fees.
  examples: |
    考照費用, 機車考照報名費, 駕訓班學費多少, how much is a scooter licence, 上駕訓班要多少錢, 考重機駕照的費用,
    駕訓班的價錢

- id: test-vehicle
  screens: [Appointments]
  source: { safetyRules: [66] }
  question:
    zh: 路考可以用自己的車嗎？
    en: Can I use my own vehicle for the road test?
  answer:
    zh: 考機車和普通小型車的場考可以自備車輛，其餘由監理站提供。用監理站的車要付使用費。
    en: You may bring your own for a motorcycle test and for the closed course of an ordinary car test. Otherwise the
      office provides one, for a charge.
  examples: 考機車要自己準備車嗎, 監理站有提供考試用車嗎, 可以租車或借車考駕照嗎

- id: driving-school
  screens: [LearnerPermit]
  source: { safetyRules: [60, 69] }
  question:
    zh: 考駕照可以不上駕訓班嗎？
    en: Do I have to attend a driving school?
  answer:
    zh: 一般機車和小型車都可以自己報考；考汽車要先持學習駕照 3 個月，駕訓班結業則不受這個限制，還能在原場地考。大型重機一定要上駕訓班。課程和請假規定請問各班。
    en: You can take the test for a car or an ordinary motorcycle on your own. A car needs 3 months on a learner permit,
      which a school's graduates skip. Large motorcycles always need a school. Ask the school about its lessons.
  examples: |
    自學考汽車駕照, 機車要上駕訓班嗎, 駕訓班要上多久, 駕訓班可以請假嗎, 駕訓班的學科一定要上嗎,
    可以自己去監理站考汽車駕照嗎, 不上駕訓班可以考駕照嗎, can I take the test without driving school,
    不去駕訓班自己考駕照, 駕訓班都在教什麼

- id: foreigner-test
  screens: [RestrictionNotice, MockTest]
  source: { safetyRules: [63] }
  question:
    zh: 外國人可以在台灣考駕照嗎？
    en: Can a foreigner take the licence test in Taiwan?
  answer:
    zh: 外國人、陸港澳居民和無戶籍國民，有獲准停留或居留 6 個月以上的證明就能報考，其他條件和本國人相同。請到監理服務網或監理站報名。
    en: With permission to stay for 6 months or more, you can take it on the same terms as a national. Book on the
      vehicle-services website or at a vehicle office.
  examples: 移工考機車駕照, 拿居留證考駕照, 外國人可以預約考照嗎, can a foreigner book a driving test

- id: medical-standards
  screens: [Offices]
  source: { safetyRules: [64] }
  question:
    zh: 駕照體檢的標準是什麼？
    en: What are the medical standards for a licence?
  answer:
    zh: 兩眼裸視 0.6 以上且每眼 0.5 以上，或矯正後兩眼 0.8 以上且每眼 0.6 以上；能分辨紅、黃、綠色，聽力和四肢活動正常。考汽車還要測視野和夜視。沒通過請洽監理站。
    en: Eyesight must be 0.6 with both eyes and 0.5 in each, or 0.8 and 0.6 with correction. You must tell red, yellow
      and green apart, and hear and move normally. A car also needs field and night vision tests. If you fail, ask a
      vehicle office.
  examples: |
    考駕照視力標準, 色盲可以考駕照嗎, 近視可以考駕照嗎, 駕照體檢沒過, eyesight requirements for a driving licence

- id: fines-and-test
  screens: [Tickets, Offices]
  source: { penaltyAct: [9-1], safetyRules: [52-4, 62] }
  question:
    zh: 有罰單沒繳，可以考照或換駕照嗎？
    en: Can I take the test or renew my licence with unpaid fines?
  answer:
    zh: 換發駕照前要先繳清尚未結案的罰鍰，被吊銷後重考也一樣。第一次考照的人有欠繳時，請先繳清或問監理站；還在禁考期間則不能報考。
    en: Open fines must be paid before a licence is renewed, or reissued after a revocation. If it is your first test,
      pay them or ask the office first. You can't take it during a ban.
  examples: 罰單沒繳可以考駕照嗎, 欠罰單能換駕照嗎, 無照被抓過還能考駕照嗎, 罰單要繳清才能考照嗎

- id: test-cheating
  source: { safetyRules: [70] }
  question:
    zh: 找人代考駕照會怎樣？
    en: What happens if someone takes the test for me?
  answer:
    zh: 考試資格會被取消，兩人已有的駕照都會吊銷，而且 5 年內不能報考。
    en: The test is void, any licence that either of you holds is revoked, and neither may take a test for 5 years.
  examples: 考照作弊

- id: scooter-practice
  screens: [LearnerPermit]
  source: { safetyRules: [57, 58], penaltyAct: [21] }
  question:
    zh: 還沒有機車駕照，要去哪裡練車？
    en: Where can I practise riding before I have a licence?
  answer:
    zh: 只能在駕訓班或練習場練，有些監理站會開放考場，請先詢問。參加駕訓班的道路訓練可以申請機車學習駕照；自己上路練習就是無照駕駛。
    en: Only at a driving school or a practice ground, and some vehicle offices open their course, so ask. A school's
      on-road training comes with a motorcycle learner permit. Practising on the road by yourself is unlicensed driving.
  examples: 考機車前怎麼練騎, 監理站的考場可以練習嗎

- id: test-anywhere
  screens: [Appointments]
  source: { safetyRules: [63, 65] }
  question:
    zh: 考駕照一定要在戶籍地嗎？
    en: Must I take the test where I am registered?
  answer:
    zh: 可以選任何有辦理該車種考試的監理站，考試科目和及格標準全國相同。
    en: You can choose any vehicle office that holds that test. The subjects and pass marks are the same everywhere.
  examples: 可以跨縣市考照嗎, 每個監理站考的都一樣嗎

- id: after-passing
  screens: [Offices]
  source: { safetyRules: [50] }
  question:
    zh: 考過之後，多久可以拿到駕照？
    en: When do I get my licence after passing?
  answer:
    zh: 考驗合格後，向考試的監理站繳規費領照，通常當天就能拿到；駕訓班的學員由班上代領。領到駕照之前還不能開車上路。
    en: Pay the fee at the office where you passed, and you normally get it that day. A driving school collects for its
      students. You may not drive until you have it.
  examples: 考上駕照當天可以騎車嗎, 領駕照

- id: test-in-rain
  screens: [Appointments]
  question:
    zh: 下雨天還會路考嗎？
    en: Is the road test held in the rain?
  answer:
    zh: 一般下雨照常舉行，考機車請自備雨具。因颱風等停辦時，預約會自動取消；不確定請打電話問監理站。
    en: It normally is, so bring rain gear for a motorcycle test. If the office calls it off, as in a typhoon, your
      booking is cancelled. Phone it if in doubt.
  examples: 考照遇到下雨
