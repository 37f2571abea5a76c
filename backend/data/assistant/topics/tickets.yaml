- id: my-tickets
  screens: [Tickets]
  isDefaultSuggestion: true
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
    do I have a speeding ticket, 有沒繳的單子嗎, 我有超速或闖紅燈的欠款嗎

- id: new-ticket-delay
  screens: [Tickets]
  relatedRecords: tickets
  source: Penalty Act 90
  question:
    zh: 被拍之後多久查得到罰單？
    en: How soon does a new ticket show up?
  answer:
    zh: 違規後 2 個月內都可能被舉發，所以現在查不到，不代表沒被拍到。路伴關著時不會通知新罰單，建議每隔一兩週登入看看。
    en: A ticket can be issued up to 2 months after the offence, so an empty list doesn't mean that you weren't caught.
      Luban can't alert you to a new ticket while it's closed, so sign in every week or two.
  examples: |
    好像被拍了, 剛剛經過測速照相閃了一下, 昨天闖紅燈不知道有沒有被照到, 超速被拍多久會收到, 被警察開單了怎麼查不到,
    罰單幾天會出現, 我是不是被檢舉了, I think a speed camera caught me, my ticket is not showing yet,
    how long until a fine appears, can't find the ticket that I got, 超速要等多久才查得到,
    how long is the wait for a ticket to arrive

- id: ticket-details
  screens: [Tickets]
  question:
    zh: 罰單的時間和地點在哪裡看？
    en: Where can I see a ticket's details?
  answer:
    zh: 在「罰單」點開一張，就有單號、日期、地點、違規事實、金額和期限。路伴沒有採證照片，請看寄給你的通知單，或洽舉發單位。
    en: "Open a ticket in Tickets for its number, date, place, offence, amount and due date. Luban doesn't hold the
      photos: see the posted notice, or ask the police unit that issued it."
  examples: |
    想看違規照片, 我是在哪裡被開單的, 為什麼被罰, 罰單單號, can I see the photo evidence of the violation,
    why was I fined, where did I get this ticket

- id: ticket-deadline
  screens: [Tickets]
  relatedRecords: tickets
  source: Penalty Act 9
  question:
    zh: 罰單要在幾天內繳？
    en: How long do I have to pay a ticket?
  answer:
    zh: 收到通知單後 30 天內繳納。每張罰單都標有期限，請以那一天為準。
    en: Pay within 30 days of receiving the notice. Each ticket shows its own due date, and that date decides.
  examples: 罰單繳費期限, 紅單最晚什麼時候要繳, 我的罰單哪天到期, when is my fine due, ticket payment deadline

- id: late-ticket
  screens: [Tickets]
  relatedRecords: tickets
  source: Penalty Standards 41 and 44
  question:
    zh: 罰單逾期會怎樣？
    en: What if my ticket is overdue?
  answer:
    zh: 過了期限，罰鍰可能分階段提高，越晚越貴。逾期罰單多半仍可在路伴繳，金額以監理機關的最新紀錄為準。
    en: After the due date the fine can rise in steps, so sooner is cheaper. Most overdue tickets can still be paid
      here, at the amount in the authority's latest record.
  examples: |
    紅單過期還能繳嗎, 罰單忘記繳會加罰多少, 超過期限的罰單可以線上繳嗎, 罰單金額為什麼變貴,
    I missed the due date of my fine, can I still pay an overdue ticket, is there a late fee on fines, 超速罰單逾期,
    overdue parking ticket, 過了期限會多收錢嗎, will a late payment cost more

- id: ignored-ticket
  screens: [Tickets]
  source: Penalty Act 9-1 and 65
  question:
    zh: 罰單一直不繳會怎樣？
    en: What if I never pay a fine?
  answer:
    zh: 處罰機關會直接裁決，仍不繳就移送強制執行。罰鍰沒繳清，也不能辦過戶、停駛或換發牌照和駕照。
    en: The authority rules on it without you, then sends it for compulsory collection. Until it's paid you can't
      transfer or lay up a vehicle, or renew plates or a licence.
  examples: |
    紅單不理它可以嗎, 罰單被強制執行, 罰單沒繳會有什麼後果, can I ignore a traffic fine,
    consequences of unpaid tickets

- id: object-to-ticket
  screens: [Tickets, Offices]
  source: Penalty Act 9; Penalty Standards 59
  question:
    zh: 對罰單有異議怎麼辦？
    en: How do I object to a ticket?
  answer:
    zh: 收到通知單後 30 天內，向罰單上的處罰機關陳述意見，並附上照片或行車影像。已經繳了，也可以在 30 天內提出。
    en: State your case to the office named on the ticket within 30 days of receiving it, with any photos or dashcam
      video. You can also object within 30 days if you have already paid.
  examples: |
    罰單申訴, 我要申訴, 我明明沒有違規卻被開單, 被檢舉違停我不服, 繳完罰單還能申訴嗎, 罰單上的車牌不對, 申訴期限幾天,
    超速罰單不合理, appeal a speeding fine, this ticket is a mistake, the ticket is for a car that is not my car,
    how long do I have to contest a fine, 闖紅燈的罰單有行車紀錄器可以申訴嗎, contest a red light fine

- id: appeal-ruling
  screens: [Tickets, Offices]
  source: Penalty Act 87
  question:
    zh: 不服裁決書怎麼辦？
    en: Can I take a ruling to court?
  answer:
    zh: 可以在裁決書送達後 30 天內，向高等行政法院的地方行政訴訟庭起訴。這個期限不能延長。
    en: To take a ruling to court, file with the district division of the High Administrative Court within 30 days of
      being served the ruling. That limit can't be extended.
  examples: 申訴被駁回, 收到裁決書, 罰單要打行政訴訟, my ticket objection was rejected, go to traffic court

- id: name-real-driver
  screens: [Tickets, Offices]
  source: Penalty Act 85
  question:
    zh: 違規時不是我開的車，怎麼辦？
    en: Someone else was driving. What do I do?
  answer:
    zh: 在罰單的應到案日期前，帶證據和對方的證明文件，向處罰機關申請「歸責」實際駕駛人。過了期限，就仍由你受罰。
    en: Name the real driver to the office on the ticket before its due date, with evidence and that person's details.
      After that date the penalty stays with you.
  examples: |
    辦理歸責, 罰單轉給實際駕駛人, 機車借同學騎被拍超速, 家人開我的車違規, 紅單可以轉移給別人嗎, 借車給人闖紅燈,
    transfer a ticket to the actual driver, my friend borrowed my car and got a fine,
    my wife was driving when we got the speeding ticket, transfer the fine to someone,
    the speeding ticket is in my name but a relative drove

- id: counter-only-ticket
  screens: [Tickets, Offices]
  source: Penalty Standards 48
  question:
    zh: 哪些罰單要臨櫃處理？
    en: Why can't I pay a ticket online?
  answer:
    zh: 須到案說明，或另有吊扣等處分的罰單，不能線上繳。請帶罰單、身分證和駕照，到罰單上的應到案處所辦理。
    en: A ticket that needs a hearing, or carries another penalty such as a suspension, can't be paid online. Take it
      with your ID and licence to the office named on it.
  examples: |
    罰單無法線上繳納, 紅單不能勾選, 罰單寫要到案, 罰單繳不了, the ticket says pay at the counter,
    can't select a ticket, do I have to pay this fine in person, a ticket that can't be paid online

- id: ticket-instalments
  screens: [Tickets, Offices]
  source: Penalty Standards 60 and 61
  question:
    zh: 罰單可以分期嗎？
    en: Can I pay a fine in instalments?
  answer:
    zh: 經濟困難或遭遇天災時，可向處罰機關申請分期，最多 18 期，除最後一期外每期至少 NT$500。路伴只能一次繳清一張罰單。
    en: If you can't afford it, ask the office on the ticket for up to 18 monthly instalments, each but the last of at
      least NT$500. Luban only takes a ticket's full amount.
  examples: 罰款太多繳不起, 沒錢繳紅單, 分期付款, I can't afford this ticket, payment plan for fines

- id: lost-ticket
  screens: [Tickets]
  relatedRecords: tickets
  question:
    zh: 罰單弄丟了還能繳嗎？
    en: I lost the paper ticket. Can I still pay?
  answer:
    zh: 繳費不需要紙本。登入後在「罰單」就能找到它並直接繳費。
    en: You don't need the paper. Sign in, find it in Tickets and pay there.
  examples: 紅單不見了, 罰單遺失補單, misplaced my traffic ticket

- id: ticket-after-sale
  screens: [Tickets, Offices]
  source: Penalty Act 85
  question:
    zh: 車賣掉了，為什麼還收到罰單？
    en: Why did I get a ticket for a car that I sold?
  answer:
    zh: 請先看違規日期：過戶前的違規，仍會通知當時的車主。如果不是你開的，請在應到案日期前，帶證明向處罰機關申請歸責。
    en: "Check its date: an offence from before the transfer still goes to the owner at the time. If you weren't
      driving, name the driver to the office on the ticket, with proof, before its due date."
  examples: 過戶後還被開單, 賣車前的紅單誰要繳, sold my scooter but still getting fines

- id: ticket-amount
  screens: [Tickets]
  relatedRecords: tickets
  source: Penalty Standards 41
  question:
    zh: 罰單金額是怎麼定的？
    en: How is the amount of a fine set?
  answer:
    zh: 依違規項目、車種和是否逾期而定。路伴顯示監理機關的最新金額，逾期後可能比紙本高。
    en: It depends on the offence, the vehicle and whether you pay on time. Luban shows the authority's latest amount,
      which can be higher than the paper's once it's overdue.
  examples: 紅單金額和紙本不同, how much is a traffic fine, 逆向違規罰多少

- id: scam-message
  screens: [Tickets]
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
    is this email about a traffic violation legit, suspicious message about an unpaid ticket,
    email says I have a fine, 簡訊說不繳就要吊銷駕照, message says my licence will be suspended if I don't pay,
    111簡訊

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
