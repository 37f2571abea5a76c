- id: surrender-licence
  screens: [Offices]
  source: { penaltyAct: [65], penaltyStandards: [67, 69] }
  question:
    zh: 駕照或牌照被吊扣，要怎麼繳送？
    en: How do I hand in a suspended licence or plates?
  answer:
    zh: 在裁決書的期限內，把駕照交給處罰機關；吊扣牌照則交車牌和行照。可以委託別人代辦，能否郵寄請先問該機關。請保管好拿到的執行單，期滿領回時要用。
    en: Hand the licence, or the plates and registration card, to the office by the date in the ruling. Someone can go
      for you, and ask the office before posting it. Keep the execution slip for when you collect.
  examples: |
    吊扣駕照要去哪裡辦, 吊扣駕照要本人親自送去嗎, 吊扣的駕照可以郵寄嗎, 扣牌要把車牌交到哪裡, 如何辦理吊扣駕照或牌照,
    辦理吊扣要帶哪些證件, 吊扣駕照可以請人代辦嗎, where do I hand in my licence, 駕照遺失了怎麼辦理吊扣, 吊扣牌照的手續,
    吊扣可以請人代辦嗎, 吊銷駕照要去哪裡繳回

- id: collect-licence
  screens: [Offices]
  source: { penaltyStandards: [69], safetyRules: [52-4] }
  question:
    zh: 吊扣期滿，怎麼領回駕照或牌照？
    en: How do I get my licence or plates back after a suspension?
  answer:
    zh: 期滿後帶執行單和身分證件，向原處罰機關領回，也可以委託別人；執行單遺失可以切結。2024 年 10 月 31 日起被吊扣的駕照，要上完講習、繳清罰鍰，再到監理站換發新照。
    en: Take the execution slip and your ID to the office that holds them, or send someone. A lost slip can be declared.
      A licence suspended since 31 October 2024 is instead reissued at a vehicle office, after the course and with all
      fines paid.
  examples: |
    領回被吊扣的駕照要帶什麼, 吊扣執行單不見了, 扣牌期滿領牌, collect my suspended licence, 吊扣期滿駕照怎麼領,
    可以請人代領吊扣的駕照嗎, 吊扣期滿的駕照可以郵寄領回嗎

- id: not-surrendering
  screens: [Offices]
  source: { penaltyAct: [65], penaltyStandards: [67] }
  question:
    zh: 被吊扣卻不交出駕照或牌照會怎樣？
    en: What if I don't hand in a suspended licence?
  answer:
    zh: 裁決確定後仍不繳送，吊扣期間會加倍；再過 15 天的期限還不交，就會吊銷。
    en: Once the ruling is final, the suspension is doubled. If you still don't hand it in within 15 days, it is revoked.
  examples: 逾期沒繳送駕照, 吊扣不去辦會加倍嗎

- id: suspension-or-revocation
  source: { penaltyAct: [66, 67, 68] }
  question:
    zh: 吊扣、吊銷和註銷有什麼不同？
    en: What is the difference between suspension and revocation?
  answer:
    zh: 吊扣是暫時不能用，期滿可以恢復。吊銷是取消資格，各級駕照一併失效，禁考期滿才能重考。註銷是監理機關把證照登記為無效，例如被吊銷卻沒繳回。
    en: A suspension is temporary. A revocation cancels the licence in every class, and you retake the test after a ban.
      Cancellation is the office recording a licence or plates as void, as when revoked ones aren't handed in.
  examples: 吊扣是什麼意思, 駕照被註銷是什麼意思

- id: after-revocation
  screens: [Appointments, Offices]
  source: { penaltyAct: [67, 67-1], safetyRules: [52-4, 60] }
  question:
    zh: 駕照被吊銷，多久可以重考？
    en: When can I retake the test after a revocation?
  answer:
    zh: 最短 1 年，情節較重的 2 到 5 年，例如酒駕再犯、拒測或肇事致傷逃逸是 3 年，最重終身不能考，以裁決書為準。重考前要上講習並繳清罰鍰；禁考 3 年以上要先上駕訓班，酒駕還要完成防制教育或治療。
    en: After 1 year at the soonest, 2 to 5 for graver offences, and at worst never. It is 3 for repeat drink-driving,
      refusing a test or fleeing an injury. The ruling says which. You need the course and all fines paid, a driving
      school after a ban of 3 years or more, and alcohol education or treatment after drink-driving.
  examples: |
    酒駕吊銷後怎麼重新考照, 駕照被註銷怎麼恢復, 駕照吊銷後何時可以重新考領, 吊銷駕照後怎麼重考, my licence was revoked

- id: plates-after-cancellation
  screens: [Offices]
  source: { penaltyAct: [66], safetyRules: [8, 33] }
  question:
    zh: 牌照被吊銷或註銷，怎麼重新領牌？
    en: How do I get plates again after they were cancelled?
  answer:
    zh: 因違規被吊銷或註銷的，要滿 6 個月才能重領。繳清罰鍰和欠費，帶註銷處分書和原領牌照登記書，到監理站驗車合格後領牌。
    en: After a revocation or cancellation for an offence you wait 6 months. Pay all fines and fees, take the
      cancellation notice and the original registration to a vehicle office, and pass an inspection.
  examples: 逾檢註銷重領牌照, 車牌被註銷怎麼辦

- id: held-items
  screens: [Offices]
  source: { penaltyStandards: [16, 42, 68] }
  question:
    zh: 被警察代保管的證件或車牌怎麼領回？
    en: How do I get back papers or plates that the police kept?
  answer:
    zh: 代保管的物件會隨罰單送到應到案處所。帶罰單和身分證件去結案，依法可以發還的會當場發還，也可以委託別人領。這類罰單不能線上繳。
    en: They go with the ticket to the office named on it. Settle it there with the ticket and your ID, or send someone,
      and whatever may be returned is handed back. Such a ticket can't be paid online.
  examples: |
    駕照被警察扣走, 代保管物件, 行照被警察收走, 被扣的牌照或駕照要去哪裡領, 車牌被警察拆走怎麼拿回來,
    逾期檢驗被扣的牌照怎麼領回

- id: suspension-scope
  source: { penaltyAct: [68], penaltyStandards: [70] }
  question:
    zh: 機車駕照被吊扣，還能開汽車嗎？
    en: Can I drive a car while my motorcycle licence is suspended?
  answer:
    zh: 記點造成的吊扣，汽車和機車分開執行。吊銷則及於你持有的各級駕照。實際範圍以裁決書為準，開車前請先向處罰機關確認。
    en: A suspension for points applies to the car or the motorcycle licence alone. A revocation takes every class that
      you hold. The ruling decides, so check with its office before you drive.
  examples: |
    吊銷會連汽車機車駕照一起嗎, 酒駕吊銷的是汽車還是機車駕照, 騎機車違規會吊扣汽車駕照嗎, 汽車駕照吊扣期間可以騎機車嗎

- id: suspension-to-fine
  screens: [Offices]
  source: { penaltyAct: [65], penaltyStandards: [67] }
  question:
    zh: 吊扣可以改成繳罰款或延後執行嗎？
    en: Can I pay a fine in place of a suspension?
  answer:
    zh: 吊扣和罰鍰是不同的處分，不能互相折抵。請在裁決書的期限內繳送，否則吊扣期間會加倍；不服只能在 30 天內起訴。
    en: A suspension and a fine are separate penalties, and neither replaces the other. Hand it in by the ruling's date
      or the period doubles. To contest it, sue within 30 days.
  examples: 繳不出罰單可以用吊扣抵嗎, 需要開車工作可以不吊扣嗎

- id: plates-suspended-owner
  screens: [Offices]
  source: { penaltyAct: [21, 35, 43, 85] }
  question:
    zh: 別人開我的車違規，為什麼扣我的牌照？
    en: Why are my plates suspended for someone else's offence?
  answer:
    zh: 酒駕、無照、危險駕駛和嚴重超速會連帶吊扣那輛車的牌照，法規推定車主有過失。能證明已盡力查證或防止，可以附證據申訴。處分不會因為過戶而免除。
    en: Drink-driving, unlicensed or dangerous driving and extreme speeding suspend the vehicle's plates too, and the
      owner is presumed at fault. You can object with proof that you took care. A sale doesn't lift it.
  examples: 借車給朋友酒駕車主會被罰嗎, 哪些違規會吊扣牌照

- id: suspension-offences
  screens: [Points]
  source: { penaltyAct: [21, 35, 43, 44, 45, 54, 60, 62, 63] }
  question:
    zh: 哪些違規會被吊扣或吊銷駕照？
    en: Which offences suspend or revoke a licence?
  answer:
    zh: 常見的吊扣原因有一年記滿 12 點、酒駕、闖平交道、拒檢逃逸和不停讓而撞傷行人。拒絕酒測、酒駕再犯、毒駕、飆車、不讓救護車和肇事致傷逃逸則會吊銷。
    en: Suspension follows 12 points in a year, drink-driving, running a level crossing, fleeing a stop or injuring a
      pedestrian at a crossing. Refusing a breath test, repeat drink-driving, drugs, racing, blocking an ambulance and
      fleeing an injury revoke it.
  examples: 什麼情況會被吊照

- id: suspension-period
  screens: [Offices]
  source: { penaltyStandards: [69, 72] }
  question:
    zh: 吊扣的期間從哪一天開始算？
    en: When does a suspension start and end?
  answer:
    zh: 從把駕照或牌照繳送給處罰機關執行的那天起算，不是違規當天。起訖日期請看執行單，或向該機關查詢。
    en: It runs from the day that you hand the licence or plates to the office, not from the offence. The execution slip
      or that office has the dates.
  examples: 吊扣駕照的起迄日怎麼計算, 還沒交駕照可以開車嗎, 怎麼查駕照吊扣到哪一天

- id: points-suspension
  screens: [Points, Offices]
  source: { penaltyAct: [63], penaltyStandards: [57, 69], safetyRules: [52-4] }
  question:
    zh: 記點滿了被通知吊扣，要怎麼辦理？
    en: My points reached the limit. What do I do?
  answer:
    zh: 一年內滿 12 點，處罰機關會寄裁決書。請在上面的期限內帶駕照和身分證件去繳送，吊扣 2 個月。期滿後上完講習、繳清罰鍰，再到監理站換發駕照。
    en: At 12 points in a year the office posts a ruling. Hand in your licence, with your ID, by its date, for a 2-month
      suspension. Afterwards take the course, pay all fines and have the licence reissued at a vehicle office.
  examples: 違規記點被吊扣駕照怎麼處理, 因為記點要被吊扣駕照該怎麼辦
