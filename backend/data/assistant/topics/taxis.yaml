- id: taxi-practice
  screens: [Offices]
  source: { penaltyAct: [36, 37], taxiRules: [3, 4, 5, 7] }
  question:
    zh: 怎麼成為計程車駕駛？
    en: How do I become a taxi driver?
  answer:
    zh: 先取得職業駕照，再帶申請書、身分證、駕照和照片，向執業地的警察局申請執業登記。測驗考法令和地理環境，各 70 分及格；上完講習後，6 個月內附執業事實證明領登記證。有特定前科的人不能登記。
    en: Get a professional licence, then apply to the police where you will work, with your ID, licence and photos.
      Score 70 in both law and geography, take the course, and collect the certificate within 6 months with proof of
      work. Certain convictions bar you.
  examples: 申請計程車執業登記證, 計程車執業登記要考什麼, 報考執業登記證要帶什麼, 執業登記的測驗和講習

- id: taxi-certificate-check
  source: { taxiRules: [12, 13], penaltyAct: [36] }
  question:
    zh: 計程車執業登記證多久查驗一次？
    en: How often is a taxi driver's certificate checked?
  answer:
    zh: 每年在出生月份的前後 1 個月內，帶身分證、職業駕照、執業事實證明和登記證，到原發證的警察局查驗。逾期罰 NT$1,200，逾期 6 個月廢止登記，1 年內不能再辦。有正當理由可以在原因消失後 3 個月內補辦。
    en: Yearly, within 1 month of your birth month, at the issuing police department, with your ID, licence, proof of
      work and certificate. Lateness costs NT$1,200, and after 6 months the registration, for 1 year. With good reason
      you have 3 months after it ends.
  examples: 執業登記年度查驗逾期, 執業登記證查驗要帶什麼, 執業登記被廢止多久可以重辦

- id: taxi-certificate-changes
  source: { taxiRules: [9, 10, 11] }
  question:
    zh: 計程車執業登記證遺失、異動或停業怎麼辦？
    en: How do I replace, change or suspend a taxi driver's certificate?
  answer:
    zh: 都向發證的警察局辦理。遺失或毀損要立即申請補發；住址或車行變更要在 15 天內申報。停業時繳回，資格保留 2 年。換到別的縣市執業，原則上要再考當地的地理環境。
    en: Go to the issuing police department. Replace a lost one at once, and report a new address or firm within 15
      days. Hand it in when you stop, and you stay qualified for 2 years. Another city normally requires its geography
      test.
  examples: |
    執業登記證遺失補發, 計程車換車行要辦異動嗎, 計程車轉到其他縣市執業, 暫時不開計程車登記證要繳回嗎,
    計程車駕駛的執業登記證不見了怎麼申請補發, 到別的縣市執業要重考地理環境測驗嗎

- id: taxi-convictions
  source: { penaltyAct: [37] }
  question:
    zh: 有前科可以開計程車嗎？
    en: Can I drive a taxi with a criminal record?
  answer:
    zh: 曾因故意殺人、強盜、妨害性自主、酒駕、槍砲或毒品等罪判決確定，不能辦執業登記。性犯罪以外的，緩刑期滿或服刑完畢，且申請前 12 年內沒再被判刑或服刑，就不受限制。
    en: Convictions such as murder, robbery, sex offences, drink-driving, guns or drugs bar registration. Except for sex
      offences, the bar lifts once the sentence is over and you have had 12 years without another.
  examples: 哪些罪不能辦計程車執業登記, 計程車司機犯罪會被廢止登記嗎

- id: taxi-business
  question:
    zh: 個人計程車牌照、靠行或載客營業要找誰？
    en: Who licenses owner-operated taxis and paid rides?
  answer:
    zh: 個人車行、合作社和多元化計程車的資格與牌照，請向縣市的公路主管機關申請。收費載客要有營業牌照、職業駕照和執業登記；用自用車載客收費，會依公路法受罰。
    en: The city's highway authority licenses owner-operators, cooperatives and app-based taxis. Paid rides need
      commercial plates, a professional licence and registration. Using a private car is penalised under the Highway
      Act.
  examples: 白牌車載客違法嗎, 開 uber 需要什麼資格, 個人計程車牌照的申請條件, 想自己開個人車行

- id: taxi-lost-property
  question:
    zh: 東西掉在計程車上怎麼辦？
    en: What if I left something in a taxi?
  answer:
    zh: 請先聯絡車隊，或帶著上下車的時間、地點和車號向派出所報案，也可以請警察廣播電臺協尋。
    en: Call the taxi firm, or give a police station the times, places and plate. The Police Broadcasting Service also
      traces lost property.
  examples: 計程車遺失物協尋
