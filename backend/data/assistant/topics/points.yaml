- id: my-points
  screens: [Points]
  records: points
  question:
    zh: 我現在有幾點違規點數？
    en: How many points do I have?
  answer:
    zh: 登入後可以看到每張駕照近 12 個月的點數，以及每筆記點的日期和到期日。
    en: Sign in to see each licence's total for the last 12 months, with the date and expiry of every entry.
  examples: |
    記點, 查記點, 我有沒有被記點, 我的駕照被扣幾分, 點數在哪裡看, 記點紀錄, 我的點數還剩多少, check my demerit points,
    points on my licence, points balance, 闖紅燈後我的點數有多少, 我的機車駕照被記幾點, 我的點數, 查我的記點, my points,
    my points total, 怎麼查詢違規記點

- id: points-threshold
  screens: [Points]
  relatedRecords: points
  source: { penaltyAct: [63] }
  question:
    zh: 記多少點會吊扣駕照？
    en: How many points lead to a suspension?
  answer:
    zh: 一年內記滿 12 點，吊扣駕照 2 個月。兩年內被吊扣 2 次後再被記點，就會吊銷。路伴從 6 點開始提醒你。
    en: 12 points in a year suspend the licence for 2 months. After two suspensions in two years, another point revokes
      it. Luban warns you from 6 points.
  examples: |
    違規點數上限, 記點累積太多會怎樣, 幾點會被吊照, 我是不是快被吊扣了, 點數出現警告, what happens at 12 points,
    am I close to losing my licence, points limit, why is there a points warning, 違規記點制度,
    違規記點的規定和計算方式

- id: points-expiry
  screens: [Points]
  relatedRecords: points
  source: { penaltyAct: [63] }
  question:
    zh: 記點什麼時候歸零？
    en: How long do points stay on my licence?
  answer:
    zh: 點數以一年為計算期間，每一筆各有到期日，不會在年底一起歸零。到期日列在每筆記點旁。
    en: Points count for a year. Each entry expires on its own date, shown beside it, so they don't all reset at once.
  examples: |
    記點多久消失, 點數有效期限, 點數會過期嗎, 記點會重新計算嗎, do demerit points reset, when will the points drop off,
    points expiry date

- id: points-course
  screens: [Points, Offices]
  source: { penaltyAct: [63] }
  question:
    zh: 違規點數可以消除嗎？
    en: How can I reduce my points?
  answer:
    zh: 一年內達 6 點，可以申請自費參加道路交通安全講習，完成後扣抵 2 點，一年最多 2 次。請向監理站報名。
    en: From 6 points in a year you may take a road safety course at your own cost. It removes 2 points, at most twice a
      year. Apply at a vehicle office.
  examples: 上課抵記點, 怎麼銷點, 報名道安講習, road safety class to clear points, 道安講習可以消點嗎

- id: points-after-payment
  screens: [Points]
  relatedRecords: points
  source: { penaltyAct: [63], penaltyStandards: [48] }
  question:
    zh: 繳完罰單，點數會消掉嗎？
    en: Do points go away once I pay the fine?
  answer:
    zh: 罰鍰和記點是分開的，繳了罰鍰，點數仍會留到它的到期日。
    en: The fine and the points are separate, and the points stay until their own expiry date.
  examples: 繳了罰款還會記點嗎, I paid the ticket but still have the points

- id: points-per-licence
  screens: [Points]
  source: { penaltyStandards: [70] }
  question:
    zh: 汽車和機車的點數分開算嗎？
    en: Are car and motorcycle points separate?
  answer:
    zh: 汽車和機車的點數分開算，吊扣也分開執行。路伴會分別列出每張駕照的點數。
    en: Car and motorcycle points are counted, and lead to suspension, separately. Luban shows a total for each licence.
  examples: 記點會合併嗎, 汽車和機車會加起來算嗎, 機車記點會影響汽車駕照嗎, do scooter points affect a car licence

- id: points-per-ticket
  screens: [Points]
  source: { penaltyAct: [63] }
  question:
    zh: 哪些違規會被記點？
    en: Which tickets carry points?
  answer:
    zh: 只有當場舉發的違規才可能記點，每次 1 到 3 點。照相或民眾檢舉的罰單不記點。
    en: Only tickets issued on the spot can carry points, 1 to 3 each. Tickets from cameras or public reports carry none.
  examples: |
    被拍超速會記點嗎, 違停會扣點嗎, 為什麼被記點, do speed camera tickets add points, 被檢舉會記點嗎,
    違規記點的項目有哪些, 照相的罰單會記點嗎
