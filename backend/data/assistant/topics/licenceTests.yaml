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
    is my permit still valid, learner permit status, 學習駕照的車種, 駕訓班要學照編號

- id: learner-permit-validity
  screens: [LearnerPermit]
  relatedRecords: learnerPermits
  source: Road Safety Rules 59
  question:
    zh: 學習駕照可以用多久？
    en: How long does a learner permit last?
  answer:
    zh: 從領證那天起 1 年。過期後要繼續學車，請向監理站重新申請。
    en: One year from the day it's issued. To keep learning after that, apply for a new one at a vehicle office.
  examples: 學照效期幾年, 學照過期可以延長嗎, learner permit validity period, renew an expired learner's permit

- id: apply-for-learner-permit
  screens: [LearnerPermit, Offices]
  source: Road Safety Rules 56, 57 and 60
  question:
    zh: 怎麼申請學習駕照？
    en: How do I apply for a learner permit?
  answer:
    zh: 年滿 18 歲，通過體格檢查和體能測驗，就能向監理站申請。學習滿 3 個月才能考小型車普通駕照。
    en: Apply at a vehicle office once you are 18 and have passed the medical and fitness checks. You need 3 months as a
      learner before the car test.
  examples: |
    辦學照要帶什麼, 學照拿多久才能考駕照, 幾歲可以辦學習駕照, 想學開車,
    how long must I hold a learner permit before the driving test

- id: learner-driving
  screens: [LearnerPermit]
  source: Road Safety Rules 58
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
    zh: 登入後，首頁的「考照預約」會列出即將到來和過去的預約，包含時間、地點和狀態。驗車預約要以會員身分登入才看得到。
    en: Sign in and open "Licence booking" on Home for your upcoming and past appointments. Inspection bookings show
      only when you sign in as a member.
  examples: |
    查預約, 我有報名成功嗎, 我的路考是哪一天, 我約幾點, 預約紀錄, show my bookings, when is my driving test,
    where is my appointment, 查我的驗車預約是哪天, have I booked a driving test, did my booking go through,
    do I have an appointment

- id: book-licence-test
  screens: [Appointments]
  question:
    zh: 怎麼報名考照？
    en: How do I book a driving test?
  answer:
    zh: 在首頁按「考照預約」，選「汽車考照」或「機車考照」，再挑監理站和還有名額的時段，確認就完成。用身分證字號和生日登入即可報名。
    en: Open "Licence booking" on Home, choose the car or motorcycle test, pick an office and an open slot, and confirm.
      Your ID number and birth date are enough to sign up.
  examples: |
    考駕照, 預約, 我要考機車駕照, 汽車路考線上預約, 報名筆試, 在監理站預約考試, 考照費用,
    sign up for the scooter licence exam, book the written test, make an appointment, 我想報考,
    I want to take the driving test, take the riding exam, schedule my driving test

- id: earliest-slot
  screens: [Appointments]
  question:
    zh: 考照名額都滿了怎麼辦？
    en: How do I find the earliest test slot?
  answer:
    zh: 選好要預約的項目後按「找最早時段」，就會列出各監理站最快的名額。有人取消時名額會馬上釋出，可以常回來看。
    en: Choose what to book, then tap "Find the earliest slot" for each office's first open slot. A cancelled seat opens
      again at once, so check back.
  examples: |
    哪裡還有路考名額, 最快什麼時候能考機車駕照, 都約不到, 台北監理站考試還有位子嗎, 可以候補嗎,
    everything is fully booked, driving test availability in Taipei, which office has open slots,
    any test dates available

- id: cancel-appointment
  screens: [Appointments]
  question:
    zh: 怎麼取消預約？
    en: How do I cancel an appointment?
  answer:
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
  answer:
    zh: 在「考照預約」打開那筆預約，按「更改時間」，最晚在開始前 24 小時。新時段確認前，原本的名額會保留。
    en: Open it in "Licence booking" and tap "Change time", until 24 hours before it starts. You keep your old seat
      until the new one is confirmed.
  examples: |
    路考改期, 考試想換一天, 預約換別的監理站, move my driving test to another date, reschedule, 更換時段,
    switch to a different slot, 約好的考試想延後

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
  source: Road Safety Rules 63
  question:
    zh: 考駕照要準備哪些證件？
    en: Which documents do I need for the licence test?
  answer:
    zh: 身分證、體檢合格的駕駛執照登記書、3 張兩年內的 1 吋彩色照片，以及報名費和規費。考汽車還要帶學習駕照，考機車請帶安全帽。
    en: Your ID card, the application form with a passed medical check, three 1-inch colour photos from the last two
      years, and the fees. Bring your learner permit for a car test, or a helmet for a motorcycle test.
  examples: |
    路考要帶身分證嗎, 考機車要帶幾張照片, 筆試要帶什麼, what to bring to the scooter test,
    what do I bring to my appointment, what do I need for the test

- id: test-eligibility
  screens: [Appointments]
  source: Road Safety Rules 60
  question:
    zh: 幾歲可以考駕照？
    en: How old must I be to take the driving test?
  answer:
    zh: 汽車和一般機車要滿 18 歲，考汽車還要先學習 3 個月。大型重機和職業駕照要滿 20 歲，並另有經歷要求。
    en: 18 for a car or an ordinary motorcycle, and for a car you need 3 months as a learner. Large motorcycles and
      professional licences need age 20 and further experience.
  examples: 考重機的資格, 考職業駕照的條件, minimum age for a scooter licence

- id: medical-check
  screens: [Appointments, Offices]
  source: Road Safety Rules 63 and 64
  question:
    zh: 考照前要體檢嗎？
    en: Do I need a medical check before the test?
  answer:
    zh: 考照前要先到公立醫院、衛生機關或監理機關指定的診所體檢。申請學習駕照時已合格的，1 年內不用再檢查。
    en: You need a medical check before the test, at a public hospital, a health centre or a clinic that the authority
      names. One passed for your learner permit counts for a year.
  examples: 駕照體檢去哪裡做, 考駕照視力標準, eyesight requirements for a driving licence

- id: retake-test
  screens: [Appointments, MockTest]
  source: Road Safety Rules 67
  question:
    zh: 考照沒過，多久可以重考？
    en: I failed the test. When can I retake it?
  answer:
    zh: 至少要隔 7 天。筆試過了但路考沒過，1 年內重考可以免筆試。
    en: After at least 7 days. If you passed the written test but failed the road test, you skip the written one for a
      year.
  examples: 路考不及格, 筆試沒過要再報名嗎, failed my driving test and want to book again

- id: road-test
  screens: [Appointments]
  source: Road Safety Rules 65
  question:
    zh: 路考幾分及格？
    en: What is the pass mark of the road test?
  answer:
    zh: 路考 70 分及格，而且要先通過筆試。
    en: 70 out of 100, and you must pass the written test first.
  examples: 路考扣分標準, how is the road test scored

- id: bus-driver-training
  screens: [Appointments]
  question:
    zh: 職業大客車駕駛怎麼預約回訓？
    en: How do bus drivers book periodic training?
  answer:
    zh: 在「考照預約」選「大客車駕駛定期訓練」，再選監理站、日期和時段。要取消或改時間，最晚在開始前 24 小時。
    en: Choose "Bus driver training" in "Licence booking", then an office, date and slot. You can cancel or change it
      until 24 hours before.
  examples: |
    定期訓練, 回訓還有名額嗎, 客運司機受訓, 遊覽車駕駛要上的課程, 取消回訓, 大客車講習,
    professional driver training dates, refresher course for coach drivers, 遊覽車司機報名訓練
