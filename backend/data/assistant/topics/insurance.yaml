- id: compulsory-insurance
  question:
    zh: 強制險一定要保嗎？去哪裡保？
    en: Is compulsory insurance required, and where do I buy it?
  answer:
    zh: 汽車、機車和微型電動二輪車都要保強制險，向任何一家產險公司、它的網站或代辦的車行投保都可以。領牌、驗車和過戶時都會查。路伴沒有你的保險資料。
    en: Every car, motorcycle and mini electric two-wheeler needs it. Buy it from any property insurer, online or
      through a dealer. It is checked at registration, inspection and transfer. Luban doesn't hold your policy.
  examples: |
    機車強制險怎麼買, 強制險可以線上投保嗎, 強制險多少錢, do I need insurance for my scooter, 強制險的保費怎麼算,
    強制險去哪裡保, 為什麼一定要保強制險

- id: insurance-expiry
  question:
    zh: 怎麼查強制險的到期日？
    en: When does my compulsory insurance expire?
  answer:
    zh: 路伴沒有你的保險資料。到期日請看保險證，或問你的保險公司，也可以到保險事業發展中心的強制險網站查詢。請在到期前續保。
    en: Luban doesn't hold your policy. See the insurance certificate, ask your insurer, or use the Taiwan Insurance
      Institute's compulsory insurance website. Renew before it ends.
  examples: 我的強制險還有效嗎, 強制險續保, 強制險保險證不見了

- id: uninsured
  screens: [Tickets]
  source: { insuranceAct: [49, 51-1] }
  question:
    zh: 沒保強制險或過期會怎樣？
    en: What if I have no compulsory insurance?
  answer:
    zh: 被攔檢或因違規被舉發時查到沒保，汽車罰 NT$3,000 到 15,000，機車罰 NT$1,500 到 3,000；沒保又肇事罰 NT$9,000 到 32,000。過期超過 6 個月，牌照可能被註銷。
    en: If a check or a ticket reveals it, a car is fined NT$3,000 to 15,000 and a motorcycle NT$1,500 to 3,000. After a
      crash it is NT$9,000 to 32,000. Over 6 months uninsured, the plates can be cancelled.
  examples: |
    強制險過期罰多少, fine for driving uninsured, 機車沒有強制險會被罰嗎, 沒保強制險出車禍罰多少, 強制險忘記續保,
    車沒在騎也要保強制險嗎, fine for riding without insurance, 未投保強制險的罰鍰

- id: insurance-claim
  source: { insuranceAct: [7, 13, 14, 27], insuranceBenefits: [2, 6, 7, 9] }
  question:
    zh: 強制險賠什麼？怎麼申請理賠？
    en: What does compulsory insurance cover?
  answer:
    zh: 不論誰有過失，強制險都賠乘客和車外的人：醫療最高 NT$200,000，死亡 NT$3,000,000，連同失能合計最高 NT$3,200,000。死亡和失能的額度適用 2026 年 7 月起的事故，更早的照修正前的額度。不賠車輛、財物和自撞的駕駛。請在 2 年內，帶事故資料、診斷書和收據向保險公司申請。
    en: 'Whoever is at fault, it pays passengers and people outside the vehicle: up to NT$200,000 for treatment,
      NT$3,000,000 for a death, and NT$3,200,000 in all with disability. Crashes before July 2026 have the earlier death
      and disability limits. It excludes property and a driver who crashes alone. Claim from the insurer within 2
      years.'
  examples: |
    強制險理賠範圍, 強制險和第三人責任險的差別, make an insurance claim, 強制險最多賠多少, 強制險有賠修車費嗎,
    自摔強制險會賠嗎, 申請強制險理賠要什麼文件, 強制險理賠的期限, 車禍受傷怎麼申請保險理賠

- id: insurance-ticket
  screens: [Tickets, Offices]
  question:
    zh: 收到強制險的罰單，怎麼繳或申訴？
    en: How do I pay or dispute a compulsory insurance ticket?
  answer:
    zh: 這是依強制汽車責任保險法開的單，和同一次的交通違規分開處罰。請照通知單，向上面的監理站或裁決處繳納或申請分期；當時其實有保險，請附保險證明申訴。
    en: It is issued under the compulsory insurance act, apart from any traffic ticket from the same stop. Pay, or ask
      for instalments, at the office on the notice. If you were insured, object with proof.
  examples: 收到強制險罰單, 有保強制險卻被舉發, 為什麼違規後又多一張強制險罰單

- id: insurance-transfer
  question:
    zh: 車過戶或報廢後，強制險怎麼處理？
    en: What happens to compulsory insurance after a sale or scrapping?
  answer:
    zh: 過戶時請向保險公司辦理變更，或由新車主重新投保。報廢、繳銷或重複投保時，可以帶證明向保險公司申請終止並退還剩餘的保費。
    en: On a sale, have the insurer transfer it or let the buyer take out their own. After scrapping or cancelling the
      plates, or if you insured twice, ask the insurer to end it and refund the rest.
  examples: 強制險退費, 強制險重複投保

- id: compensation-fund
  source: { insuranceAct: [40] }
  question:
    zh: 肇事的車逃逸或沒保強制險，傷者能找誰賠？
    en: Who pays if the vehicle that hurt me fled or was uninsured?
  answer:
    zh: 可以向汽車交通事故特別補償基金申請，額度和強制險相同，只補償傷亡。請先報警，再帶事故資料和醫療單據洽該基金或產險公司。
    en: Claim from the Motor Vehicle Accident Compensation Fund, which covers injury and death up to the compulsory
      insurance limits. Report it to the police, then take the records and medical bills to the fund or an insurer.
  examples: 特別補償基金怎麼申請, 對方沒有強制險怎麼理賠, 被肇逃受傷找不到人可以申請補償嗎

- id: insurance-recourse
  source: { insuranceAct: [29] }
  question:
    zh: 酒駕或無照肇事，強制險會賠嗎？
    en: Does compulsory insurance pay for a drunk or unlicensed driver's crash?
  answer:
    zh: 保險公司仍會賠給受害人，但之後可以在賠付的金額內，向酒駕、毒駕或無照的被保險人求償。
    en: The insurer still pays the victim, and can then recover that amount from an insured person who was drunk,
      drugged or unlicensed.
  examples: 無照駕駛出車禍保險會理賠嗎, 保險公司向我代位求償
