- id: my-licences
  screens: [Member]
  records: licences
  question:
    zh: 我的駕照什麼時候到期？
    en: When does my licence expire?
  answer:
    zh: 用會員帳號登入後，「我的」會顯示每張駕照的種類、有效日期和狀態。
    en: Sign in as a member, and Me shows each licence's class, expiry date and status.
  examples: |
    駕照, 查駕照狀態, 我的駕照還有效嗎, 我的駕照有被吊銷嗎, 我有哪些駕照, 駕照有沒有過期, 駕照吊扣到什麼時候,
    我的駕照資料, is my licence suspended, show my licence details, which licence class do I hold, licence expiry date,
    我有沒有汽車駕照, my motorcycle licence, 查詢我的駕照, 不記得駕照是否有效, 我的駕照被吊扣了嗎,
    is my licence still valid, 在哪裡看駕照資料, 駕照是不是被吊扣中, 我的駕照, my licence

- id: my-vehicles
  screens: [Member, Mileage]
  records: vehicles
  question:
    zh: 我名下有哪些車？
    en: Which vehicles are registered to me?
  answer:
    zh: 登入後，「我的」會列出你名下的汽機車。點一輛就能看它的罰單、公路養管費、驗車日和里程。
    en: Sign in, and Me lists your cars and motorcycles. Tap one for its tickets, fuel fees, inspection and mileage.
  examples: |
    查名下車輛, 我的車籍資料, 我有幾輛機車, 我的車牌號碼, list my vehicles, how many cars do I own, 我的車輛紀錄,
    我的車, 我有哪些車, what vehicles do I have, my cars

- id: member-page
  screens: [Member]
  question:
    zh: 會員頁面有什麼？
    en: What is on the member page?
  answer:
    zh: 會員登入後，「我的」會顯示駕照、車輛，和依急迫程度排列的「待辦提醒」，也能從這裡預約驗車、設定地址。
    en: For members, Me shows your licences, your vehicles and a "To do" list, most urgent first. It also leads to
      inspection booking and your addresses.
  examples: |
    我有什麼待辦事項, 個人頁面在哪, open my profile, does anything need my attention, 我有什麼快到期,
    what deadlines do I have, 查看會員資料, my member information

- id: birthday-greeting
  screens: [Member]
  question:
    zh: 生日祝福在哪裡看？
    en: Where is my birthday greeting?
  answer:
    zh: 會員生日當天打開「我的」，會看到一次生日祝福，訊息裡也會收到一則。2 月 29 日生日的人，平年在 28 日。
    en: Members see it once in Me on their birthday, and get a message too. A 29 February birthday falls on the 28th in
      other years.
  examples: 生日畫面, 為什麼沒有生日快樂, birthday screen, 生日會收到什麼訊息

- id: change-address
  screens: [Addresses]
  question:
    zh: 搬家了，怎麼改通訊地址？
    en: I moved. How do I change my address?
  answer:
    zh: 用會員帳號登入，在首頁按「通訊地址」，填好「住居所」後按「儲存地址」。之後的通知會寄到這裡；這不會變更戶籍地址。
    en: Sign in as a member, open "Addresses" on Home, fill in "Residence" and tap "Save addresses". Notices then go
      there. It doesn't change your household registration.
  examples: |
    地址, 變更住址, 設定住居所, 查我的地址, 地址填錯了, update my mailing address, set my residence address,
    change the address for my car, 我搬到台中了, 戶籍地址和住的地方不同, 監理站登記的地址怎麼改, 新增住居所地址, 改地址,
    我要改通訊地址, change my address

- id: redirect-mail
  screens: [Addresses]
  question:
    zh: 罰單可以不要寄到戶籍地嗎？
    en: Can tickets be posted to where I live now?
  answer:
    zh: 會員在「通訊地址」設定住居所或就業處所後，罰單和通知會優先寄到那裡，而不是戶籍地。
    en: Members can set a residence and a workplace in Addresses. Tickets and notices then go there ahead of your
      household address.
  examples: |
    信都寄到老家, 紅單改寄到租屋處, 通知單寄去爸媽家, 罰單會寄到哪裡, 燃料稅單寄到舊地址, letters go to my old address,
    send my notices somewhere else, where is my post sent, 通知寄到哪裡, 信寄錯地方, 搬家後罰單還是寄到舊地址,
    如何變更罰單的寄送地址

- id: workplace-address
  screens: [Addresses]
  question:
    zh: 通知可以寄到上班的地方嗎？
    en: Can I add my work address?
  answer:
    zh: 在「通訊地址」按「新增就業處所」，不需要時按「移除」，再儲存。住居所是你實際住的地方，一定要填；就業處所是上班的地方，可以不填。
    en: In Addresses, tap "Add a workplace", or "Remove" to delete it, then save. The residence is where you actually
      live, and is required. The workplace is optional.
  examples: |
    新增就業處所, 罰單寄到公司, 住居所和就業處所的差別, 刪除工作地址, send letters to my office,
    difference between residence and workplace address, remove my workplace, 怎麼填就業處所地址,
    mail notices to my workplace

- id: uncollected-mail
  screens: [Addresses, Tickets]
  source: { penaltyStandards: [5, 15] }
  question:
    zh: 沒收到罰單也要受罰嗎？
    en: Does a notice count if I never received it?
  answer:
    zh: 罰單以掛號寄到你登記的地址，沒人收會寄存在郵局，沒去領也算送達。送達時已過應到案日期，還有 30 天可以處理；認為沒有合法送達，可以向處罰機關申訴。請把地址改成收得到信的地方。
    en: A ticket goes by registered post to your recorded address, and counts as served even if it waits uncollected at
      the post office. If it was served after its due date you still have 30 days, and you can object if it wasn't
      properly served. Keep that address current.
  examples: |
    寄存送達, 掛號沒人收, 都收不到監理站的信, 罰單寄到舊家沒收到, I missed a registered letter,
    never got the letter in the mail, 為什麼我都沒收到罰單, 罰單寄存在郵局領到時已經過期, 沒收到通知單卻被加罰,
    罰單寄存送達是什麼意思, 罰單寄到戶籍地沒人收, 罰單寄到戶籍地但我沒住那裡, 沒收到通知單卻被加重罰鍰,
    查到有違規但沒收到紅單, 罰單招領逾期被退回

- id: postcode
  screens: [Addresses]
  question:
    zh: 郵遞區號要填幾碼？
    en: Which postcode do I enter?
  answer:
    zh: 選好縣市和鄉鎮市區，路伴會自動填前 3 碼。3 到 6 碼都可以，前 3 碼和所選地區不同時，會請你確認後再儲存。
    en: Choose the city and district, and Luban fills in the first 3 digits. You can enter up to 6. If the first 3
      aren't the district's, you are asked to confirm them.
  examples: 地址的郵遞區號錯誤, my address postcode is rejected

- id: messages
  screens: [Messages]
  question:
    zh: 監理訊息在哪裡看？
    en: Where do I read my messages?
  answer:
    zh: 會員按首頁右上角的鈴鐺就能看訊息，包括新罰單、繳費期限、驗車和預約提醒。鈴鐺上的數字是未讀則數。
    en: Members tap the bell at the top of Home for messages about new tickets, due dates, inspections and appointments.
      Its number is how many are unread.
  examples: |
    收件匣, 我有未讀訊息嗎, 之前的推播在哪裡, 查看通知, 通知紀錄, 監理站傳給我的訊息, 剛剛的通知不小心滑掉了,
    any new messages, see past notifications, find a notification that I dismissed, 訊息中心在哪裡,
    where are the notices that you sent me, 驗車的通知要去哪裡看, where can I reread the ticket notification, 我的訊息,
    看訊息, my messages

- id: add-to-calendar
  screens: [Messages, Appointments]
  question:
    zh: 怎麼把訊息加入行事曆？
    en: How do I add a message to my calendar?
  answer:
    zh: 打開有日期的訊息，按「加入行事曆」並允許權限。即將到來的預約也有同樣的按鈕。
    en: Open a message that has a date, tap "Add to calendar" and allow access. An upcoming appointment has the same
      button.
  examples: |
    行事曆, 提醒同步到手機日曆, 把驗車日期存到行事曆, put the reminder in my calendar,
    add the inspection date to my calendar, 預約加到行事曆

- id: calendar-permission
  screens: [Messages]
  question:
    zh: 為什麼無法加入行事曆？
    en: Why can't I add to my calendar?
  answer:
    zh: 請到手機設定，允許路伴完整取用行事曆，再回來按一次。沒有日期的訊息不會出現「加入行事曆」。
    en: Give Luban full access to your calendar in your phone's settings, then try again. A message without a date has
      no "Add to calendar" button.
  examples: 行事曆權限被拒絕, calendar permission denied
