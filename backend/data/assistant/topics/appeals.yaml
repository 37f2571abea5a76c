- id: objection-wait
  screens: [TicketRequests, Tickets]
  source: { penaltyStandards: [33, 40] }
  question:
    zh: 申訴要等多久才有回覆？
    en: How long does an objection take?
  answer:
    zh: 法規沒有訂天數。處罰機關通常要先請舉發單位查證再回覆，進度請洽應到案處所。在路伴提出的申訴，罰單上會顯示狀態，有結果時會收到訊息。
    en: The law sets no time. The office usually checks with the police unit before it replies, so ask it for progress.
      An objection filed in Luban shows its status on the ticket, and you get a message when it is decided.
  examples: |
    查申訴進度, 我的申請, my requests, 申訴還沒有回覆, status of my appeal, 陳述後多久會回覆, 申訴要多久,
    怎麼查詢交通違規申訴的結果

- id: objection-and-payment
  screens: [Tickets]
  source: { penaltyAct: [9], penaltyStandards: [59] }
  question:
    zh: 申訴期間要先繳罰單嗎？罰鍰會變多嗎？
    en: Do I have to pay while I object?
  answer:
    zh: 提出申訴不會自動延後期限，請向應到案處所確認；它回覆時若另訂期限，就照新期限繳。想避免逾期加重，可以先繳，繳後 30 天內仍能申訴，成立會退款。
    en: Objecting doesn't itself move the due date, so ask the office, and follow any new date in its reply. To avoid a
      late fine you can pay first and still object within 30 days. You are refunded if you win.
  examples: |
    申訴中罰單過期會加罰嗎, 繳完罰單還能申訴嗎, can I appeal after paying, will the fine go up during my appeal,
    申訴期間罰單會加重嗎, 申訴時罰單要先繳嗎, 已經繳納罰鍰還可以提出陳述嗎, can I contest a ticket after paying it

- id: objection-rejected
  screens: [Tickets, Offices]
  source: { penaltyAct: [87], penaltyStandards: [41] }
  question:
    zh: 申訴被駁回怎麼辦？
    en: My objection was rejected. What next?
  answer:
    zh: 接受結果，就在回函的期限內照一般方式繳納。仍然不服，請向處罰機關申請裁決書，並在送達後 30 天內向行政法院起訴。
    en: If you accept it, pay in the usual ways by the date in the reply. If not, ask the office for a written ruling,
      and sue in the administrative court within 30 days of being served it.
  examples: |
    申訴失敗還能怎麼救濟, 對申訴結果不服, 收到申訴回函後怎麼繳, my appeal was denied, 申訴後維持原處分仍不服,
    申訴沒過罰鍰要在何時繳

- id: wrong-ticket-details
  screens: [Tickets]
  source: { penaltyStandards: [30, 33] }
  question:
    zh: 罰單上的資料寫錯，可以撤銷嗎？
    en: Is a ticket void if its details are wrong?
  answer:
    zh: 寫錯不一定會撤銷。地點、車號等能更正的錯誤，會退回舉發單位更正後照常處理；查明確實開錯又無法補正，才會結案。請在 30 天內附證據申訴。
    en: A mistake doesn't always void it. One that can be corrected goes back to the police and the ticket stands. Only
      a real error that can't be mended closes it. Object within 30 days, with evidence.
  examples: |
    罰單上的車牌不對, 紅單的時間地點寫錯, the ticket has the wrong plate, 罰單上的車種或姓名有誤, 罰單的法條寫錯,
    警察開單寫錯可以事後更正嗎, 罰單沒蓋章有效嗎, 罰單上車子的顏色不符

- id: cloned-plate
  screens: [Tickets, Offices]
  source: { penaltyAct: [9], safetyRules: [13] }
  question:
    zh: 罰單上的車不是我的，車牌被冒用怎麼辦？
    en: The vehicle on the ticket isn't mine. Was my plate cloned?
  answer:
    zh: 先向警察報案，再在 30 天內附上報案證明、你的車輛照片和不在場的證據提出申訴。也可以問監理站能否換牌。
    en: Report it to the police, then object within 30 days with that report, photos of your vehicle and proof of where
      it was. You can also ask a vehicle office about new plates.
  examples: |
    照片裡不是我的車, the ticket is for a car that is not my car, 身分被冒用收到罰單, 有人掛和我一樣的車牌,
    沒去過那個地方卻收到罰單, 別人偽造我的車牌害我收到罰單

- id: ticket-after-theft
  screens: [Tickets, Offices]
  source: { penaltyAct: [9, 85], safetyRules: [33] }
  question:
    zh: 車子失竊後還收到罰單怎麼辦？
    en: I got a ticket after my vehicle was stolen. What do I do?
  answer:
    zh: 在應到案日期前，附上警察機關的失竊證明提出申訴；停車費等催繳單，則把證明交給開單的單位。也請到監理站辦失竊註銷牌照。
    en: Object before the due date, with the police's theft certificate. For parking or other bills, send it to whoever
      issued them. Cancel the plates at a vehicle office too.
  examples: 機車被偷期間的違規要繳嗎, 車不見了卻收到催繳單, 車被偷期間的停車費

- id: emergency-offence
  screens: [Tickets]
  source: { penaltyStandards: [12], penaltyAct: [9] }
  question:
    zh: 為了讓救護車或緊急送醫而違規，可以撤單嗎？
    en: Can a ticket be cancelled if I was making way for an ambulance?
  answer:
    zh: 緊急救護、閃避意外等不得已的違規，可以免予舉發。收到罰單後 30 天內提出申訴，附上行車影像或就醫證明，由處罰機關查證。
    en: An offence forced on you, as by a medical emergency or a sudden hazard, can be excused. Object within 30 days
      with dashcam video or a medical record, and the office will check.
  examples: |
    讓救護車而闖紅燈被拍, 送急診超速被開單, 讓消防車越線被照相, ran a red light to let an ambulance pass,
    因為生病就醫等急事違規可以撤銷嗎, 禮讓救護車被開罰單可以撤銷嗎

- id: get-ruling
  screens: [Tickets, Offices]
  source: { penaltyStandards: [41, 44, 46] }
  question:
    zh: 什麼是裁決書？怎麼申請？
    en: What is a ruling, and how do I get one?
  answer:
    zh: 裁決書是處罰機關的正式處分，有它才能向法院起訴。不服舉發時，帶罰單和身分證件向應到案處所申請。逾期 60 天都沒處理，機關也會直接裁決並寄給你。
    en: A ruling is the office's formal decision, and you need one to go to court. Ask the office on the ticket, with
      the ticket and your ID. If you do nothing for 60 days past the due date, it rules without you and posts it.
  examples: |
    申請開立裁決書, 裁決書和罰單有什麼不同, 逕行裁決, 臨櫃領裁決書要帶什麼, 可以請人代領裁決書嗎, 如何申請裁決書,
    可以線上或郵寄申請裁決書嗎, 裁決書遺失怎麼補發, 繳完罰單還能申請裁決書嗎, 公司車申請裁決書要什麼文件

- id: pay-ruling
  screens: [Tickets, Offices]
  source: { penaltyAct: [65], penaltyStandards: [67] }
  question:
    zh: 收到裁決書後要怎麼繳？
    en: How do I pay after a ruling?
  answer:
    zh: 照裁決書主文的金額和期限，向開立的機關或它列出的管道繳納；另有吊扣等處分時要臨櫃辦理。30 天內沒起訴又不繳，會移送強制執行。
    en: Pay the amount by the date in the ruling, to its office or by the ways that it lists. One with a suspension must
      be settled at the counter. If you neither sue within 30 days nor pay, it goes to compulsory collection.
  examples: 裁決書的罰鍰去哪裡繳, 收到裁決書怎麼辦, 裁決書過期了還能繳嗎

- id: appeal-ruling
  screens: [Offices]
  source: { penaltyAct: [87], penaltyStandards: [65] }
  question:
    zh: 不服裁決書怎麼辦？
    en: Can I take a ruling to court?
  answer:
    zh: 在裁決書送達後 30 天內，以裁決機關為被告，向高等行政法院的地方行政訴訟庭起訴，期限不能延長。機關收到起訴狀後，要在 20 天內重新審查。
    en: Sue the office that made it, in the district division of the High Administrative Court, within 30 days of being
      served. That limit can't be extended. The office must then review its ruling within 20 days.
  examples: |
    罰單要打行政訴訟, 交通裁決的救濟方式, 行政訴訟的期限, go to traffic court, 對裁決不服怎麼救濟, 收到裁決書還能申訴嗎,
    提起訴訟有沒有期間限制, 行政訴訟要向哪個法院提, 沒申訴可以直接提行政訴訟嗎, 對裁決聲明異議, 怎麼向法院提起交通訴訟

- id: lawsuit-documents
  screens: [Offices]
  source: { penaltyAct: [87], administrativeLitigationAct: [237-2, 237-3, 237-5] }
  question:
    zh: 打交通行政訴訟要準備什麼？
    en: What do I need to file a traffic lawsuit?
  answer:
    zh: 準備起訴狀和繕本、裁決書影本和證據，以裁決機關為被告，在裁決書送達後 30 天內遞給高等行政法院的地方行政訴訟庭，並繳裁判費 NT$300。書狀範例請洽該法院。
    en: File a complaint and a copy, the ruling and your evidence with the High Administrative Court's district division
      within 30 days of service, naming the office as defendant, and pay the NT$300 fee. The court has sample forms.
  examples: 行政訴訟起訴狀怎麼寫, 向法院起訴要帶哪些文件, 行政訴訟要準備哪些資料

- id: during-lawsuit
  source: { penaltyStandards: [66, 71] }
  question:
    zh: 訴訟期間，處罰會暫停嗎？
    en: Does a lawsuit pause the penalty?
  answer:
    zh: 除非法院裁定停止執行，吊扣照常進行；已繳的罰鍰先登記，講習暫緩。判決確定後，機關再依判決處理。
    en: Unless the court orders a stay, a suspension runs on. A fine that you paid is held on record and a course waits.
      The office then follows the final judgment.
  examples: 行政訴訟中駕照還會被吊扣嗎, 聲請停止執行

- id: compulsory-collection
  screens: [Tickets, Offices]
  source: { penaltyAct: [65], penaltyStandards: [64, 67] }
  question:
    zh: 罰單被移送強制執行怎麼辦？
    en: My fine went to compulsory collection. What now?
  answer:
    zh: 請照通知聯絡法務部行政執行署的分署，繳清或申請分期；不處理，存款、薪水或財產可能被扣押。獲准分期並繳第一期後，可以辦過戶以外的監理登記。
    en: Contact the branch of the Administrative Enforcement Agency on the notice, to pay or ask for instalments.
      Otherwise savings, wages or property can be seized. After a first instalment you can make registrations other than
      a transfer.
  examples: |
    收到行政執行署的通知, 欠罰單帳戶被扣款凍結, 罰單沒繳被扣薪, my bank account was seized for fines,
    罰單移送執行後怎麼繳, 強制執行可以分期嗎, my fine was sent to the enforcement agency, 收到執行命令,
    罰鍰被移送行政執行要去哪裡繳, 罰鍰什麼時候會被移送行政執行, 收到執行署的傳繳通知怎麼繳, 帳戶被扣押繳清後怎麼解除

- id: old-fines
  screens: [Tickets, Offices]
  source: { penaltyAct: [9-1, 65], administrativeExecutionAct: [7], administrativePenaltyAct: [27] }
  question:
    zh: 罰單放很多年會自動消失嗎？
    en: Do old fines expire?
  answer:
    zh: 不要等它消失：沒繳的罰單會被裁決、加重並移送強制執行，結案前也不能過戶或換照。裁決要在違規後 3 年內作成；確定後 5 年內沒執行就不再執行，已開始的可以再執行 5 年。個案請向應到案處所查詢。
    en: "Don't wait for that: it is ruled on, raised and enforced, and blocks transfers and renewals. A ruling must come
      within 3 years. Enforcement must start within 5 years of it becoming final, and can then run 5 more. Ask the
      office about your case."
  examples: |
    罰單有追繳時效嗎, 很久以前的舊罰單會失效嗎, statute of limitations on fines, 罰單可以放多久不繳,
    很多年以前的舊罰單還要繳嗎, 交通違規的裁處權時效, 違規好幾年後才收到裁決書還有效嗎

- id: missed-instalment
  screens: [Offices]
  source: { penaltyStandards: [61, 63] }
  question:
    zh: 分期有一期沒繳會怎樣？
    en: What if I miss an instalment?
  answer:
    zh: 只要一期沒按時繳，剩下的就全部到期，並移送強制執行。來不及時，可以在當期到期前申請延期，以一次、1 個月為限。
    en: Miss one and all the rest falls due and goes to compulsory collection. Before a part is due you can ask, once,
      for up to a month's delay.
  examples: 罰單分期可以延期嗎

- id: which-office
  screens: [Tickets, Offices]
  source: { penaltyAct: [8], penaltyStandards: [25] }
  question:
    zh: 罰單要找哪個機關處理？
    en: Which office handles my ticket?
  answer:
    zh: 找罰單上的「應到案處所」，通常是車籍地或駕籍地的監理站，直轄市多半是交通事件裁決處。酒駕和有傷亡的事故由發生地處理，自行車和行人違規則找警察機關。
    en: Go to the office named on the ticket. It is usually the vehicle office where the vehicle or licence is
      registered, or a large city's adjudication office. Drink-driving and injury cases stay where they happened, and
      the police handle cyclists and pedestrians.
  examples: |
    應到案處所是什麼, 裁決所和監理站有什麼不同, 罰單可以移轉管轄嗎, 裁決所受理哪些業務, 罰單的管轄機關怎麼決定,
    交通違規要到哪裡到案, 舉發單位和裁決機關的分工, 為什麼應到案處所不在違規地

- id: agent-for-ticket
  screens: [Offices]
  source: { penaltyStandards: [41, 48] }
  question:
    zh: 可以請別人代辦罰單嗎？
    en: Can someone settle a ticket for me at the office?
  answer:
    zh: 可以委託別人帶罰單到案或繳納。代辦人請帶自己和你的身分證件；需不需要委託書，請先問應到案處所。
    en: Someone else can take the ticket in and pay it for you. They should bring their ID and yours. Ask the office
      whether it needs a letter of authority.
  examples: 委託家人到裁決所辦理, 罰單一定要本人到案嗎, 本人無法到案可以委託嗎, 代辦交通違規需要委託書嗎

- id: police-complaint
  source: { penaltyAct: [9] }
  question:
    zh: 對警察執法不滿，要向誰反映？
    en: How do I complain about a police officer's conduct?
  answer:
    zh: 態度或執法方式的問題，請向那位警察所屬的警察局反映。認為罰單本身有錯，則要另外在 30 天內向處罰機關申訴。
    en: Take a complaint about conduct to the officer's own police department. If the ticket itself is wrong, object
      separately to its office within 30 days.
  examples: 投訴員警態度, 警察取締不當

- id: ruling-without-ticket
  screens: [Tickets, Offices]
  source: { penaltyAct: [87], penaltyStandards: [5, 44] }
  question:
    zh: 沒收過罰單，卻收到裁決書怎麼辦？
    en: I got a ruling but never the ticket. What do I do?
  answer:
    zh: 請向裁決機關查罰單的送達紀錄。寄到登記地址或寄存郵局都算送達；沒有合法送達，可以請它更正。不服裁決，仍要在裁決書送達後 30 天內起訴。
    en: Ask the office for the ticket's record of service. Delivery to your recorded address, or to the post office for
      it, counts. If it wasn't properly served, ask for a correction. To contest the ruling you must still sue within 30
      days.
  examples: 沒收到通知單就被裁決, 沒收到罰單就被強制執行, 為什麼會收到裁決書

- id: due-on-holiday
  screens: [Tickets]
  source: { administrativeProcedureAct: [48] }
  question:
    zh: 罰單的期限剛好是假日怎麼辦？
    en: What if a ticket's due date is a holiday?
  answer:
    zh: 期限的最後一天是週末或國定假日時，依行政程序法順延到下一個上班日，但星期六到期的只延到星期一上午。超商可能不收過了單上日期的罰單，提早繳最保險。
    en: When the last day is a weekend or public holiday, the Administrative Procedure Act moves it to the next working
      day, but a Saturday only to Monday morning. A store may refuse a ticket past its printed date, so pay early if you
      can.
  examples: 應到案日遇到週末可以順延嗎, 繳款期限遇到颱風假或連假

- id: objection-documents
  screens: [Tickets, Offices]
  source: { penaltyAct: [9], penaltyStandards: [40] }
  question:
    zh: 申訴要準備什麼？有哪些管道？
    en: What do I need for an objection, and where do I send it?
  answer:
    zh: 寫明單號、車號、理由和聯絡方式，附上罰單和照片等證據。可以到應到案處所填陳述單、郵寄，或用它的網站；會員也可以在路伴的罰單頁面送出。
    en: Give the ticket number, plate, your reasons and your contact, with the ticket and your evidence. Fill in the
      form at the office on the ticket, post it or use that office's website. Members can also file from the ticket in
      Luban.
  examples: |
    申訴書怎麼寫, 陳述單要附哪些資料, 申訴要去哪個單位, 申訴要附罰單正本還是影本, 申訴需要提供哪些資料,
    可以打電話或傳真申訴嗎

- id: counter-documents
  screens: [Tickets, Offices]
  source: { penaltyStandards: [41, 42, 48] }
  question:
    zh: 到裁決處或監理站處理罰單，要帶什麼？
    en: What do I bring to settle a ticket at the office?
  answer:
    zh: 帶罰單和身分證件；涉及駕照或車輛的，一併帶駕照和行照。罰單遺失可以切結。委託別人時，對方也要帶自己的證件。
    en: Bring the ticket and your ID, with your licence and registration card if they are involved. A lost ticket can be
      declared. Anyone who goes for you brings their own ID too.
  examples: 臨櫃繳罰單要帶的證件, 到案要帶什麼

- id: payment-by-post
  screens: [Tickets]
  source: { penaltyStandards: [48, 49, 51, 59] }
  question:
    zh: 可以用郵局、轉帳或語音繳罰單嗎？
    en: Can I pay a ticket at a post office or by transfer?
  answer:
    zh: 沒有代保管物件或吊扣處分的罰單，可以到郵局或代收銀行繳，或用金融卡、信用卡和電話語音轉帳。也可以買郵政匯票，連同罰單掛號寄到應到案處所。代收可能另收手續費，過了期限也不一定收。
    en: A ticket with no held item or suspension can be paid at a post office or collecting bank, or by card or phone
      transfer. You can also send a postal money order with the ticket, by registered mail, to its office. A handling
      fee may apply, and some of these won't take an overdue ticket.
  examples: |
    郵寄匯票繳罰鍰, 郵局繳罰單, atm 轉帳繳罰單, 人在外縣市或國外怎麼繳罰單, 電話語音繳交通罰鍰怎麼操作,
    用郵政劃撥繳罰單, 罰鍰收不收支票, 到銀行繳交通罰單, pay a fine at the post office

- id: deceased-fines
  screens: [Offices]
  question:
    zh: 違規人過世了，罰單怎麼處理？
    en: What happens to the tickets of someone who has died?
  answer:
    zh: 請家屬帶死亡證明或除戶謄本，向罰單上的應到案處所申請處理。是否還要從遺產繳納，依案件的進度由該機關認定。
    en: The family takes the death certificate or household record to the office on the ticket. It decides, by how far
      the case has gone, whether the estate must pay.
  examples: 車主死亡後的罰單要繳嗎, 車主過世名下的罰單誰要繳

- id: driving-record
  screens: [Offices, Points]
  question:
    zh: 怎麼申請無違規或無肇事證明？
    en: How do I get a certificate of my driving record?
  answer:
    zh: 駕駛經歷和違規紀錄的證明，請帶身分證件和駕照向監理站申請；無肇事證明請先問監理站或當地警察機關。路伴的畫面不能當作證明。
    en: Apply at a vehicle office with your ID and licence. For proof of no accidents, ask it or the local police.
      Luban's screens aren't a certificate.
  examples: 申請駕照經歷證明, 駕駛紀錄證明, 申請交通違規紀錄證明, 求職要無肇事紀錄證明

- id: counter-only-ticket
  screens: [Tickets, Offices]
  source: { penaltyStandards: [41, 48] }
  question:
    zh: 哪些罰單要臨櫃處理？
    en: Why can't I pay a ticket online?
  answer:
    zh: 須到案說明、有代保管物件，或另有吊扣、吊銷等處分的罰單，例如酒駕和無照，不能線上或在超商繳。請帶罰單、身分證和駕照，到罰單上的應到案處所辦理。
    en: A ticket that needs a hearing, involves a held item, or carries a suspension or revocation, as drink and
      unlicensed driving do, can't be paid online or at a store. Take it with your ID and licence to the office named on
      it.
  examples: |
    罰單無法線上繳納, 紅單不能勾選, 罰單寫要到案, 罰單繳不了, the ticket says pay at the counter, can't select a ticket,
    do I have to pay this fine in person, a ticket that can't be paid online, 什麼情況一定要去裁決所,
    酒駕罰單要去哪裡繳, 到案聽候裁決是什麼意思

- id: counter-payment
  screens: [Offices]
  source: { penaltyStandards: [48] }
  question:
    zh: 臨櫃繳罰單可以刷卡或用行動支付嗎？
    en: Can I pay by card or phone at the counter?
  answer:
    zh: 各監理站和裁決處都收現金；信用卡和行動支付各處不同，也可能有手續費，請先打電話確認。
    en: Every vehicle and adjudication office takes cash. Cards and mobile payments differ by office and may carry a
      fee, so call first.
  examples: 到裁決所繳罰鍰的付款方式, 監理站可以刷卡嗎, 監理站可以繳罰單嗎

- id: handling-fee
  screens: [Tickets]
  source: { penaltyStandards: [51, 52] }
  question:
    zh: 繳罰單要手續費嗎？
    en: Is there a handling fee for paying a ticket?
  answer:
    zh: 在超商、郵局、銀行或線上繳，代收的機構可能另收手續費，金額以罰單背面或繳費頁面為準。
    en: A store, post office, bank or online service may add its own fee. The back of the ticket or the payment page
      shows it.
  examples: 超商繳罰單的手續費, 刷卡有手續費嗎

- id: pay-before-recorded
  screens: [Tickets, Offices]
  source: { penaltyStandards: [35, 58] }
  question:
    zh: 剛被開單，系統還查不到，可以先繳嗎？
    en: Can I pay a ticket that hasn't been recorded yet?
  answer:
    zh: 罰單要由舉發單位移送並登錄後才查得到。想先繳，可以帶罰單到應到案處所，它會先收款並給收據，等案件送到再結案。
    en: A ticket shows only once the police have passed it on. To pay sooner, take it to the office named on it, which
      gives a receipt and closes the case when it arrives.
  examples: 罰單還沒入案, 紅單在手上但網路查無資料, 罰單多久會入案

- id: underpaid
  screens: [Tickets, Offices]
  source: { penaltyStandards: [55] }
  question:
    zh: 罰單繳錯金額或少繳了怎麼辦？
    en: What if I paid the wrong amount?
  answer:
    zh: 少繳時，處罰機關會通知你限期補足，沒補就直接裁決。多繳或繳到別張單，請帶收據向應到案處所申請退款或更正。
    en: If it was too little, the office gives you a date to make it up, and rules on the ticket if you don't. If it was
      too much or for the wrong ticket, take the receipt to that office.
  examples: 罰單繳了還要補差額

- id: cyclist-ticket
  source: { penaltyAct: [8], penaltyStandards: [26, 50] }
  question:
    zh: 自行車或行人的罰單要去哪裡繳？
    en: Where does a cyclist or pedestrian pay a ticket?
  answer:
    zh: 自行車、微型電動二輪車、行人和道路障礙的罰單，由違規地的警察機關處理，不在監理站。請照罰單到該分局繳納或申訴，也可以用郵政劃撥。
    en: Tickets for bicycles, mini electric two-wheelers, pedestrians and obstructions belong to the police where it
      happened, not to a vehicle office. Pay or object at the precinct on the ticket, or pay by postal giro.
  examples: 慢車或攤販的罰單怎麼申訴, 道路障礙的罰單去哪裡繳, 行人被開罰單怎麼繳

- id: fines-abroad
  screens: [Tickets]
  source: { penaltyAct: [9, 65], penaltyStandards: [48] }
  question:
    zh: 人在國外、當兵或服刑，罰單怎麼處理？
    en: How do I deal with a ticket while I am abroad?
  answer:
    zh: 期限不會自動延後。可以線上繳，或委託家人帶罰單和雙方證件代辦。因此沒收到通知單的，請附出入境、服役或在監證明，向應到案處所申訴。
    en: The due date doesn't move by itself. Pay online, or have a relative go with the ticket and both IDs. If being
      away kept the notice from you, object to its office with proof.
  examples: 出國期間罰單逾期, 入監服刑沒收到罰單

- id: ticket-after-scrapping
  screens: [Tickets, Offices]
  source: { penaltyAct: [85] }
  question:
    zh: 車已經報廢、被拍賣或典當，為什麼還收到罰單？
    en: Why did I get a ticket for a vehicle that was scrapped, auctioned or pawned?
  answer:
    zh: 車籍還在你名下，罰單就會寄給你。交車之後的違規，請在應到案日期前，附回收、拍賣點交或典當的證明申訴或辦理歸責；交車前的仍由你負責。也請到監理站辦妥異動。
    en: Tickets come to you while it is in your name. For an offence after you handed it over, object or name the holder
      before the due date, with the receipt. Earlier ones stay yours. Update the registration at a vehicle office too.
  examples: 法拍車點交前後的違規由誰負責, 權利車的罰單, 車被當鋪或銀行拖走後的違規

- id: court-appeal
  screens: [Offices]
  source: { penaltyStandards: [66, 71], administrativeLitigationAct: [237-5, 241, 242] }
  question:
    zh: 行政訴訟敗訴或勝訴之後呢？
    en: What happens after the court decides?
  answer:
    zh: 敗訴而認為判決違法，可以在送達後 20 天內上訴，裁判費 NT$750。除非法院裁定停止，吊扣不會因上訴而暫停；判決確定後，就照原裁決執行。勝訴確定時，處罰機關會撤銷或變更處分，並退還已繳的罰鍰。
    en: If you lose, you can appeal on a point of law within 20 days of service, for NT$750. A suspension goes ahead
      meanwhile unless the court stays it. Once the judgment is final, the ruling is carried out. If you win, the office
      cancels or changes the penalty and refunds the fine.
  examples: 不服法院判決可以上訴嗎, 行政訴訟輸了, 法院駁回後罰鍰怎麼繳, 收到行政法院的判決後罰單怎麼繳

- id: objection-upheld
  screens: [Tickets]
  source: { penaltyStandards: [33] }
  question:
    zh: 申訴成功後會怎樣？
    en: What happens if my objection succeeds?
  answer:
    zh: 處罰機關會撤銷或更正罰單並通知你，連帶的記點也會取消。已經繳的罰鍰會退還，手續請洽應到案處所。
    en: The office withdraws or corrects the ticket and tells you, and its points go with it. What you paid is refunded,
      and that office explains how.
  examples: 罰單撤銷後記點會取消嗎

- id: ticket-reduction
  screens: [Tickets]
  source: { penaltyStandards: [43, 60] }
  question:
    zh: 低收入戶或經濟困難，罰單可以減免嗎？
    en: Can a fine be reduced for hardship?
  answer:
    zh: 罰鍰依統一的基準表裁處，交通法規沒有因收入而減免的規定。無法一次繳清，可以向處罰機關申請分期。
    en: Fines follow one national table, and traffic law has no reduction for low income. If you can't pay at once, ask
      the office for instalments.
  examples: 罰單可以打折嗎, 罰鍰可以用勞動服務抵嗎
