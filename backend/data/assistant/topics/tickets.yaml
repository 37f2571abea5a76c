- id: my-tickets
  screens: [Tickets]
  records: tickets
  question:
    zh: 我有未繳的罰單嗎？
    en: Do I have unpaid tickets?
  answer:
    zh: 用身分證字號和生日登入，就能看到每張未繳罰單的金額和期限，不必註冊。
    en: Sign in with your ID number and birth date to see each unpaid ticket with its amount and due date. You don't
      need an account.
  examples: |
    罰單, 查罰單, 幫我查一下違規紀錄, 我最近有被開單嗎, 我還有幾張紅單沒繳, 罰單要去哪裡查, 我的機車有沒有違規,
    我的罰單總共多少錢, 用車牌查罰單, check my fines, how much do I owe in fines, any tickets on my car,
    show outstanding violations, 我有沒有超速罰單, 查我有沒有違停, 用身分證查罰單, do I have any parking tickets,
    do I have a speeding ticket, 有沒繳的單子嗎, 我有超速或闖紅燈的欠款嗎, 怎麼查詢交通違規紀錄, 可以上網查罰單嗎,
    我還欠多少罰單, 如何查詢車輛有無違規未繳, 哪裡可以查違規罰鍰, 我有罰單嗎, 我的罰單, 我有沒有罰單, 我有違規嗎,
    有罰單嗎, 我有幾張罰單, 查違規, 我的車有罰單嗎, 看我的罰單, 未繳罰單, 我被罰了嗎, my tickets, do I have any tickets,
    unpaid fines, have I been fined, how many tickets do I have, 還有哪些罰單沒繳, 我有沒有違規, 機車有罰單嗎,
    如何查詢車輛有無交通違規

- id: new-ticket-delay
  screens: [Tickets]
  relatedRecords: tickets
  source: { penaltyAct: [90] }
  question:
    zh: 被拍之後多久查得到罰單？
    en: How soon does a new ticket show up?
  answer:
    zh: 違規後 2 個月內都可能被舉發，登錄常要幾週，所以現在查不到，不代表沒被拍到。在「設定」開啟「記住這支手機」，有新罰單就會通知你。
    en: A ticket can be issued up to 2 months after the offence and often takes weeks to appear, so an empty list
      doesn't mean that you weren't caught. Turn on "Remember this phone" in Settings to be notified.
  examples: |
    好像被拍了, 剛剛經過測速照相閃了一下, 昨天闖紅燈不知道有沒有被照到, 超速被拍多久會收到, 被警察開單了怎麼查不到,
    罰單幾天會出現, I think a speed camera caught me, my ticket is not showing yet, how long until a fine appears,
    can't find the ticket that I got, 超速要等多久才查得到, how long is the wait for a ticket to arrive, 罰單多久會寄到,
    罰單一直沒寄來, 看到閃光是不是超速被拍, 違規後多久會收到通知單, 騎車被測速閃到是超速嗎,
    被測速照相閃到一定會收到罰單嗎, 怎麼知道自己有沒有被拍, 被檢舉多久會收到罰單, 違規後幾天可以查到紀錄,
    怎麼查我有沒有被檢舉

- id: ticket-details
  screens: [Tickets]
  question:
    zh: 罰單的照片和地點在哪裡看？
    en: Where can I see a ticket's photo and details?
  answer:
    zh: 在「罰單」點開一張，就有違規時間、地點、事實、金額和期限。監理機關有提供採證照片時，也能放大查看；沒有的話，請看通知單或洽舉發單位。
    en: Open a ticket in Tickets for its time, place, offence, amount and due date. Its photos are there too where the
      authority supplies them. Otherwise see the posted notice, or ask the police unit.
  examples: |
    想看違規照片, 我是在哪裡被開單的, 為什麼被罰, 罰單單號, can I see the photo evidence of the violation,
    why was I fined, where did I get this ticket, 線上查違規的採證照片, see the photo of my speeding ticket,
    查看罰單照片, show the ticket photo, 被檢舉可以看影片嗎, 罰單的照片看不清楚可以調閱嗎, 申請看檢舉的影片,
    採證照片遺失可以補發嗎

- id: ticket-deadline
  screens: [Tickets]
  relatedRecords: tickets
  source: { penaltyAct: [9], penaltyStandards: [15] }
  question:
    zh: 罰單要在幾天內繳？
    en: How long do I have to pay a ticket?
  answer:
    zh: 請在罰單上的應到案日期前繳：當場開的單是開單後 30 天，郵寄的是 45 天。收到時剩不到 30 天或已經過期，可以在送達後 30 天內處理。
    en: 'Pay by the due date on the ticket: 30 days from issue for one handed to you, and 45 for a posted one. If it
      arrives with under 30 days left, or none, you have 30 days from being served.'
  examples: |
    罰單繳費期限, 紅單最晚什麼時候要繳, 我的罰單哪天到期, when is my fine due, ticket payment deadline,
    應到案日期是什麼, 罰單寄到時已超過應到案日期, 收到罰單後多久內要繳, how much time do I have to pay a fine

- id: late-ticket
  screens: [Tickets]
  relatedRecords: tickets
  source: { penaltyStandards: [41, 44, 59] }
  question:
    zh: 罰單逾期會怎樣？還能怎麼繳？
    en: What if my ticket is overdue?
  answer:
    zh: 過了期限，罰鍰可能依逾期 30 天內、60 天內和超過 60 天分三階段提高，之後會被直接裁決。逾期的罰單可以到應到案處所或監理服務網繳。
    en: 'After the due date the fine can rise in three steps: within 30 days, within 60, and later, when the office
      rules without you. You can still pay at the office on the ticket or on the vehicle-services website.'
  nationalSteps:
    zh: 多半也仍可在路伴繳，金額以監理機關的最新紀錄為準。
    en: Most overdue tickets can be paid here too, at the amount in the authority's latest record.
  examples: |
    紅單過期還能繳嗎, 罰單忘記繳會加罰多少, 超過期限的罰單可以線上繳嗎, 罰單金額為什麼變貴,
    I missed the due date of my fine, can I still pay an overdue ticket, is there a late fee on fines, 超速罰單逾期,
    overdue parking ticket, 過了期限會多收錢嗎, will a late payment cost more, 過期的罰單要去哪裡繳, 罰單逾期會加重嗎,
    超過應到案日期要怎麼繳納, 逾期未繳的罰鍰怎麼計算, 罰單過期了怎麼辦, my ticket is overdue,
    超過應到案日期還沒繳怎麼辦, 交通罰鍰逾期加重的標準

- id: ignored-ticket
  screens: [Tickets]
  source: { penaltyAct: [9-1, 65] }
  question:
    zh: 罰單一直不繳會怎樣？
    en: What if I never pay a fine?
  answer:
    zh: 處罰機關會直接裁決，仍不繳就移送強制執行。罰鍰沒繳清，也不能辦過戶、停駛或換發牌照和駕照。
    en: The authority rules on it without you, then sends it for compulsory collection. Until it's paid you can't
      transfer or lay up a vehicle, or renew plates or a licence.
  examples: |
    紅單不理它可以嗎, 罰單被強制執行, 罰單沒繳會有什麼後果, can I ignore a traffic fine, consequences of unpaid tickets,
    罰單欠了好幾年沒繳會怎樣, 交通罰鍰不繳會影響哪些權益, 罰單欠好幾年會怎樣

- id: object-to-ticket
  screens: [Tickets, Offices]
  source: { penaltyAct: [9], penaltyStandards: [59] }
  question:
    zh: 對罰單有異議怎麼辦？
    en: How do I object to a ticket?
  answer:
    zh: 收到通知單後 30 天內，向罰單上的應到案處所陳述意見，並附上照片等證據；已經繳了，也可以在 30 天內提出。會員可以在「罰單」點開那一張，按「申訴（陳述意見）」直接送出。
    en: Object to the office on the ticket within 30 days of receiving it, with photos or other evidence, or within 30
      days of paying it. Members can open it in Tickets and tap "Object to this ticket".
  examples: |
    罰單申訴, 我要申訴, 我明明沒有違規卻被開單, 被檢舉違停我不服, 申訴期限幾天, 不服舉發要怎麼陳述意見, 可以線上申訴嗎,
    超速罰單不合理, appeal a speeding fine, dispute a parking ticket, this ticket is a mistake,
    how long do I have to contest a fine, 闖紅燈的罰單有行車紀錄器可以申訴嗎, contest a red light fine,
    對罰單內容有疑義, 收到罰單覺得不合理要怎麼申訴, 怎麼申訴, 罰單怎麼申訴, how do I appeal, 被檢舉可以申訴嗎,
    被開單覺得不合理怎麼申訴, 交通違規陳述的方式, 可以線上申訴罰單嗎, 警察亂開單怎麼辦, 對舉發有疑義要向誰提出,
    違停罰單怎麼申訴, 超速罰單可以申訴嗎

- id: name-real-driver
  screens: [Tickets, Offices]
  source: { penaltyAct: [85], penaltyStandards: [36] }
  question:
    zh: 違規時不是我開的車，怎麼辦？
    en: Someone else was driving. What do I do?
  answer:
    zh: 在應到案日期前，附上證據和對方的身分證明文件，向處罰機關申請「歸責」實際駕駛人；過了期限，就仍由你受罰。會員可以在「罰單」點開那一張，按「當時不是我開車」送出。
    en: Name the real driver to the office on the ticket before its due date, with evidence and papers that identify
      them. After that the penalty stays with you. Members can open it in Tickets and tap "Someone else was driving".
  examples: |
    辦理歸責, 罰單轉給實際駕駛人, 家人開我的車違規, 紅單可以轉移給別人嗎, transfer a ticket to the actual driver,
    my friend borrowed my car and got a fine, my wife was driving when we got the speeding ticket,
    transfer the fine to someone, the speeding ticket is in my name but a relative drove, 歸責要準備哪些文件,
    把罰單移轉給駕駛人要帶什麼文件, 車借給朋友闖紅燈罰單可以轉給他嗎, 違規的不是車主要怎麼辦理歸責,
    超過期限還可以歸責嗎, 機車借給同學被拍超速要怎麼歸責, 怎麼歸責, I wasn't driving, 公司車的違規怎麼轉給員工,
    車借給朋友被開單要誰繳, 可以線上辦理歸責嗎, 超過期限還能辦歸責嗎, 申請歸責的期限

- id: ticket-instalments
  screens: [Tickets, Offices]
  source: { penaltyStandards: [60, 61] }
  question:
    zh: 罰單可以分期嗎？
    en: Can I pay a fine in instalments?
  answer:
    zh: 經濟困難或遭遇天災時，可以帶罰單和身分證件，向處罰機關說明理由申請分期。每月一期，最多 18 期，除最後一期外每期至少 NT$500。會員也可以點開那張罰單，按「申請分期繳納」。
    en: If hardship or a disaster stops you paying at once, ask the office on the ticket, with your ID and your reasons,
      for up to 18 monthly parts, each but the last of at least NT$500. Members can open the ticket and tap "Ask to pay
      in instalments".
  examples: |
    罰款太多繳不起, 沒錢繳紅單, 分期付款, I can't afford this ticket, payment plan for fines, 申請分期要帶什麼,
    最多可以分幾期, 酒駕罰單可以分期嗎, 罰鍰分期的條件, 無力一次繳清罰鍰怎麼辦, 怎麼申請分期, apply for instalments,
    辦理罰鍰分期的資格和條件, 罰單分期可以請人代辦嗎, 分期每期最少要繳多少

- id: lost-ticket
  screens: [Tickets]
  relatedRecords: tickets
  source: { penaltyStandards: [48] }
  question:
    zh: 罰單弄丟或破損了還能繳嗎？
    en: I lost or damaged the paper ticket. Can I still pay?
  answer:
    zh: 沒有紙本也能繳，可以帶身分證件到監理站或裁決處，或上監理服務網。
    en: "You don't need the paper: take your ID to a vehicle or adjudication office, or use the vehicle-services website."
  nationalSteps:
    zh: 在路伴登入後，到「罰單」就能找到它並直接繳費。
    en: Or sign in here, find it in Tickets and pay there.
  examples: |
    紅單不見了, 罰單遺失補單, misplaced my traffic ticket, 沒收到紅單要怎麼繳, 違規通知單遺失如何補發,
    罰單不見了要怎麼繳款, 沒收到罰單或罰單過期要怎麼繳

- id: ticket-after-sale
  screens: [Tickets, Offices]
  source: { penaltyAct: [85] }
  question:
    zh: 車賣掉了，為什麼還收到罰單？
    en: Why did I get a ticket for a car that I sold?
  answer:
    zh: 請先看違規日期：過戶前的違規，仍會通知當時的車主。如果不是你開的，請在應到案日期前，帶證明向處罰機關申請歸責。
    en: "Check its date: an offence from before the transfer still goes to the owner at the time. If you weren't
      driving, name the driver to the office on the ticket, with proof, before its due date."
  examples: |
    過戶後還被開單, 賣車前的紅單誰要繳, sold my scooter but still getting fines, 車子已經過戶還收到違規通知單,
    車已過戶為什麼收到停車費催繳

- id: ticket-amount
  screens: [Tickets]
  relatedRecords: tickets
  source: { penaltyStandards: [2, 41] }
  question:
    zh: 罰單金額是怎麼定的？
    en: How is the amount of a fine set?
  answer:
    zh: 法規訂的是範圍，實際金額依統一裁罰基準表，看違規項目、車種和是否逾期而定，期限內繳最低。路伴顯示監理機關的最新金額，逾期後可能比紙本高。
    en: The law sets a range, and a national table picks the amount by offence, vehicle and how late you pay. It is
      lowest on time. Luban shows the authority's latest amount, which can be higher than the paper's once it's overdue.
  examples: |
    紅單金額和紙本不同, 罰鍰有範圍時實際罰多少, 裁罰基準表, how much is a traffic fine, 同樣的違規為什麼罰的金額不一樣,
    罰單上沒寫金額要繳多少, 哪裡可以查各種違規的罰鍰標準

- id: scam-message
  screens: [Tickets, TicketCheck]
  question:
    zh: 催繳罰單的簡訊是詐騙嗎？
    en: Is this text about a fine a scam?
  answer:
    zh: 附繳費連結的就當作詐騙。真的簡訊來自 111，不會連到繳費頁面，罰單也不會用電子郵件寄。請直接在路伴查詢，並撥 165 通報。
    en: If it links to a payment page, treat it as a scam. Real texts come from 111 and never do, and fine notices
      aren't emailed. Check your tickets here, and call 165 to report it.
  examples: |
    詐騙, 詐騙簡訊, 簡訊說罰單未繳附了網址, 收到違規通知的email是真的假的, 監理站會傳簡訊叫人繳費嗎,
    簡訊說汽燃費逾期要點連結, 有人打電話說我有罰單, got an SMS with a link to pay an overdue fine,
    is this email about a traffic violation legit, suspicious message about an unpaid ticket, email says I have a fine,
    簡訊說不繳就要吊銷駕照, message says my licence will be suspended if I don't pay, 111簡訊,
    收到 email 說有違規要我輸入卡號

- id: scam-victim
  screens: [Tickets]
  question:
    zh: 我在假網站輸入了卡號，怎麼辦？
    en: I entered my card on a fake site. What now?
  answer:
    zh: 請立刻聯絡發卡銀行停卡，再撥反詐騙專線 165，並留下簡訊和截圖。真正的罰單可以在路伴查。
    en: Call your card issuer now to block the card, then call the anti-fraud line on 165. Keep the text and
      screenshots. Your real tickets are listed here.
  examples: 點了詐騙連結被盜刷, 被假罰單騙了錢, I clicked a phishing link and paid

- id: withdraw-request
  screens: [TicketRequests]
  question:
    zh: 送出的申訴或申請可以撤回嗎？
    en: Can I withdraw a request that I filed?
  answer:
    zh: 還沒有結果以前都可以。在「我的申請」點開那一筆，按「撤回申請」。
    en: You can until it is decided. Open it in "My requests" and tap "Withdraw this request".
  examples: 取消申訴, 取消分期申請, cancel my objection

- id: verify-ticket
  screens: [TicketCheck]
  question:
    zh: 怎麼確認一張罰單是真的？
    en: How can I check that a ticket is real?
  answer:
    zh: 登入後，在「這張罰單是真的嗎？」輸入單號，查得到就有這張罰單；但詐騙也可能引用真的單號，請勿從訊息的連結繳費。查不到可能還沒登錄，先不要點連結或付款，請向舉發單位或 165 查證。
    en: 'Sign in and enter its number under "Is this ticket real?". If it is on record the ticket is real, but a scam
      can quote it too, so never pay through a message. If it isn''t, it may be too new: don''t follow a link or pay, and
      check with the police unit or 165.'
  examples: |
    收到紙本罰單不知道真假, 用單號查罰單, 分辨假罰單, look up a ticket by its number, 這張罰單是真的嗎, is this ticket real

- id: search-tickets
  screens: [Tickets]
  question:
    zh: 罰單很多，可以搜尋或篩選嗎？
    en: Can I search or filter my tickets?
  answer:
    zh: 罰單較多時，「罰單」上方會出現搜尋和篩選。可以用單號、車牌、地點或違規事實搜尋，或只看逾期、即將到期、須臨櫃和某一輛車的罰單。
    en: With more than a few tickets, Tickets shows a search box and filters. Search by number, plate, place or offence,
      or show only those that are overdue, due soon, counter only or for one vehicle.
  examples: 篩選逾期的罰單, filter tickets by vehicle
