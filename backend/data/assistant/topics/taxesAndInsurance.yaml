- id: plate-tax
  screens: [FuelFees]
  question:
    zh: 牌照稅是什麼？怎麼繳？
    en: What is the vehicle licence tax, and how do I pay it?
  answer:
    zh: 使用公共道路的汽機車都在使用牌照稅的課徵範圍，由車籍地的稅捐機關向車主或使用人徵收，和公路養管費是兩筆。每年開徵，期限以稅單為準。請憑稅單到超商、銀行或地方稅網站繳，路伴不能代收；其他問題請洽稅捐機關。
    en: It is a tax on vehicles that use public roads. The local tax office collects it each year from the owner or
      user, apart from the fuel fee. Pay its bill by the date on it, at a store, a bank or the local tax website. Luban
      can't take it.
  examples: |
    牌照稅, 牌照稅什麼時候繳, 牌照稅和燃料稅差在哪, 牌照稅是誰要繳, is plate tax the same as the fuel fee,
    when is the licence tax due, 牌照稅的繳納方式, 牌照稅可以刷卡嗎, 牌照稅幾月開徵, 可以在路伴繳牌照稅嗎,
    牌照稅的課徵對象和範圍, 營業車的牌照稅何時開徵, can I pay the licence tax here

- id: plate-tax-amount
  question:
    zh: 牌照稅怎麼算？
    en: How is the licence tax calculated?
  answer:
    zh: 牌照稅每年徵收，依車種和排氣量而定；新車第一年從領牌日按日算到年底，隔年起繳全年。稅額請看稅單，或洽車籍地的稅捐機關。
    en: It is yearly, by vehicle type and engine size. A new vehicle pays by the day from registration to the year's
      end, and in full from the next year. Your bill or the local tax office has the amount.
  examples: 牌照稅多少錢, 新車領牌繳過牌照稅隔年還要繳嗎, 機車要繳牌照稅嗎, 牌照稅是按日算的嗎, 牌照稅的稅額

- id: late-plate-tax
  question:
    zh: 牌照稅逾期沒繳怎麼辦？
    en: What if my licence tax is overdue?
  answer:
    zh: 逾期會加徵滯納金，再不繳會移送強制執行；欠稅的車上路或停在路邊被查到，還會另外處罰。請拿原稅單到代收的銀行繳，或向車籍地的稅捐機關補單並確認金額。
    en: A late surcharge is added, and it then goes to compulsory collection. Using or parking the vehicle on the road
      with tax owing is fined too. Pay the bill at a collecting bank, or ask the local tax office for a new one.
  examples: 牌照稅過期怎麼補繳, 牌照稅滯納金, 欠牌照稅會被罰嗎, I forgot to pay the licence tax, 牌照稅沒繳會怎樣

- id: plate-tax-bill
  question:
    zh: 沒收到牌照稅單，或想改繳稅方式怎麼辦？
    en: How do I replace a licence tax bill or change how I pay it?
  answer:
    zh: 補發稅單、改寄送地址，以及申請或取消轉帳扣繳，都請洽車籍地的稅捐機關或地方稅網站。開徵期間也可以在超商的多媒體機補單繳納。
    en: For a new bill, another address, or starting or ending a direct debit, go to the local tax office or the local
      tax website. While it is being collected, store kiosks can print the bill too.
  examples: |
    牌照稅單遺失補單, 超商可以補印牌照稅單嗎, 牌照稅自動轉帳扣款, 牌照稅單改寄別的地址, 車過戶後怎麼取消牌照稅轉帳,
    沒收到牌照稅繳款書

- id: plate-tax-refund
  screens: [Offices]
  question:
    zh: 牌照稅可以退嗎？報廢或停駛後怎麼算？
    en: When is licence tax refunded?
  answer:
    zh: 在監理站辦妥報廢、停駛、繳銷或註銷後，牌照稅只按實際使用的日數計算；只是沒在開，仍要照繳。多繳或重複繳的，請帶收據向車籍地的稅捐機關申請退還，過戶後退給誰也請洽該機關。
    en: Once a vehicle office records a scrapping, lay-up or cancellation, you owe only for the days used. Just not
      driving it changes nothing. The local tax office refunds what you overpaid or paid twice, and says who gets it
      after a transfer.
  examples: |
    牌照稅退稅, 報廢後多繳的牌照稅可以退嗎, 註銷牌照後還要繳牌照稅嗎, 牌照稅重複繳怎麼退, 車子暫時不開還要繳牌照稅嗎,
    停駛期間的牌照稅

- id: plate-tax-exemption
  question:
    zh: 身心障礙者可以免牌照稅嗎？
    en: Are disabled people exempt from the licence tax?
  answer:
    zh: 供身心障礙者使用的車可以免稅，但有輛數限制。有駕照的，車要登記在本人名下；沒有駕照的，可以用配偶或同戶籍近親的車。請帶身障證明、行照和戶口資料，向車籍地的稅捐機關申請；免稅上限，以及換車、遷戶籍或過世後的處理也請洽該機關。
    en: A vehicle for a disabled person can be exempt. With a licence it must be their own, and without one it can be a
      spouse's or that of a close relative in the household. Apply to the tax office where the vehicle is registered,
      which also has the cap and the rules for later changes.
  examples: |
    身障免徵牌照稅的條件, 家人的車可以申請身障免牌照稅嗎, 身障免牌照稅要帶什麼文件,
    身障免稅的車換車或遷戶籍要重新申請嗎, 身障免牌照稅有排氣量限制嗎, 免牌照稅要向哪個縣市申請,
    身障者過世後還能免牌照稅嗎, 身障免牌照稅每年都要申請嗎, 免稅的車為什麼又收到牌照稅單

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
    強制險去哪裡保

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
  question:
    zh: 沒保強制險或過期會怎樣？
    en: What if I have no compulsory insurance?
  answer:
    zh: 被攔檢或舉發時查到沒保，車主會依強制汽車責任保險法受罰，肇事罰得更重，長期沒保還可能被註銷牌照。金額以通知單為準，請盡快向產險公司投保。
    en: If it is found at a stop or with another offence, the owner is fined under the compulsory insurance act, and
      more after a crash. A long lapse can cancel the plates. The notice has the amount. Insure it at once.
  examples: 強制險過期罰多少, fine for driving uninsured, 機車沒有強制險會被罰嗎

- id: insurance-claim
  question:
    zh: 強制險賠什麼？怎麼申請理賠？
    en: What does compulsory insurance cover?
  answer:
    zh: 強制險賠車禍中乘客和車外的人的傷亡，不賠車輛和財物，也不賠自撞的駕駛。理賠請向保險公司申請；對方沒保或逃逸時，找汽車交通事故特別補償基金。
    en: It covers injury and death of passengers and people outside the vehicle, but no property, and no driver in a
      single-vehicle crash. Claim from the insurer, or from the Motor Vehicle Accident Compensation Fund if the other
      side fled or was uninsured.
  examples: 強制險理賠範圍, 強制險和第三人責任險的差別, make an insurance claim

- id: emissions-test
  question:
    zh: 機車要做排氣檢驗嗎？
    en: Does a scooter need an emissions test?
  answer:
    zh: 出廠滿 5 年的燃油機車，每年要做一次排氣定檢，期間請看檢驗通知或問環保局。這由環境部和各縣市環保局主管，和監理站的驗車不同；電動機車不用。
    en: A petrol scooter needs one every year from 5 years old. The Ministry of Environment and local bureaus run it,
      apart from vehicle inspections, and can tell you when yours is due. Electric scooters need none.
  examples: |
    機車幾年要驗排氣, 排氣定檢多久一次, 什麼時候要驗排氣, when is my emissions test due, 機車排氣檢驗的規定,
    新機車要驗排氣嗎, 電動機車要排氣檢驗嗎, 機車排氣檢驗是什麼, 幾年的機車要排氣檢驗

- id: emissions-test-place
  question:
    zh: 機車排氣檢驗去哪裡做？要帶什麼？
    en: Where do I get a scooter's emissions test?
  answer:
    zh: 騎車並帶行照，到任何一家有環保局「排氣檢驗站」標示的機車行就能驗，不限車籍地。檢驗站和紀錄可以在環境部的機車排氣定檢網站查，路伴不能預約。
    en: Ride it, with the registration card, to any scooter shop signed as an emissions testing station, in any city.
      The Ministry of Environment's website lists stations and results. Luban can't book it.
  examples: |
    排氣檢驗站在哪, 驗排氣要帶行照嗎, 排氣檢驗要錢嗎, what do I bring to an emissions test, 可以在外縣市驗排氣嗎,
    查排氣檢驗紀錄, 怎麼查機車驗過排氣沒, 哪裡可以驗排氣

- id: late-emissions-test
  question:
    zh: 排氣檢驗逾期或沒過會怎樣？
    en: What if I miss or fail the emissions test?
  answer:
    zh: 環保局會依空氣污染防制法處罰，一直不驗還可能被註銷牌照。請盡快補驗；不合格要修好並在期限內複驗。對通知或罰單有疑問，請洽上面的環保局。
    en: The environmental bureau fines it under the air pollution act, and a long delay can cancel the plates. Get
      tested soon, and after a failure repair it and retest in time. Ask the bureau on the notice about it.
  examples: |
    忘記驗排氣罰多少, 收到排氣檢驗通知單, 機車沒定檢收到環保局的通知, 排氣檢驗不合格, 機車沒做排氣檢驗會被罰嗎,
    機車沒在騎也要驗排氣嗎, 機車未定檢的通知, 機車定檢的催檢通知, 未依規定做排氣檢驗的處罰, 排氣檢驗過期了,
    I missed my emissions test

- id: idling-and-smoke
  question:
    zh: 怠速或排黑煙會被罰嗎？怎麼檢舉？
    en: Is idling or a smoky exhaust fined?
  answer:
    zh: 停車怠速過久和排放黑煙，由環保局依空氣污染防制法處理；行駛中等紅燈不算停車怠速。檢舉方式和有沒有獎勵，請洽當地環保局或環境部的烏賊車檢舉網站。
    en: The environmental bureau handles long idling while parked, and smoke, under the air pollution act. Waiting at a
      red light isn't idling. Ask the local bureau how to report one and about any reward.
  examples: |
    檢舉烏賊車, 停車不熄火怠速, 檢舉怠速, 機車排白煙, 檢舉排黑煙的車, 柴油車排煙檢驗, how do I report a smoky vehicle

- id: plate-tax-receipt
  question:
    zh: 怎麼取得牌照稅的繳納證明？
    en: How do I get proof that I paid the licence tax?
  answer:
    zh: 繳納證明、有沒有欠稅和重複繳納的退稅，都請洽車籍地的稅捐機關，或到地方稅網站查詢申請。路伴沒有牌照稅的資料。
    en: Ask the local tax office, or use the local tax website, for proof of payment, any arrears, or the refund of a
      double payment. Luban holds no licence tax records.
  examples: 牌照稅收據遺失, 轉帳繳牌照稅的證明, 查牌照稅繳了沒

- id: plate-tax-transfer
  screens: [Offices]
  question:
    zh: 車子過戶，當年的牌照稅由誰繳？
    en: Who pays the licence tax when a vehicle is sold?
  answer:
    zh: 過戶前要先繳清已開徵的牌照稅和欠稅，之後的稅單會寄給新車主。買賣雙方怎麼分攤，請自行約定；細節請洽車籍地的稅捐機關。
    en: Tax that has been billed, and any arrears, must be paid before the transfer, and later bills go to the new
      owner. How you split it is up to you both. The local tax office has the details.
  examples: 買中古車牌照稅怎麼算, 車賣了還收到牌照稅單, 牌照稅沒繳可以過戶嗎

- id: plate-tax-theft
  screens: [Offices]
  question:
    zh: 車子失竊、被扣牌或因災害停用，還要繳牌照稅嗎？
    en: Do I owe licence tax on a stolen, suspended or wrecked vehicle?
  answer:
    zh: 不能使用的期間可以不繳。失竊請先報案，再到監理站辦註銷；受災請辦停駛或報廢。之後向車籍地的稅捐機關申請按日退還多繳的稅。
    en: You don't owe it for the time that it can't be used. Report a theft and cancel the plates, or lay up or scrap a
      wreck, at a vehicle office. Then ask the local tax office to refund the rest by the day.
  examples: 車被偷牌照稅怎麼辦, 吊扣牌照期間要繳牌照稅嗎, 泡水車可以退牌照稅嗎

- id: plate-tax-penalty
  question:
    zh: 為什麼收到牌照稅的罰鍰？不服怎麼辦？
    en: Why was I fined over the licence tax?
  answer:
    zh: 欠稅的車，或已停駛、繳銷、註銷牌照的車，被查到行駛或停在道路上，要補稅並受罰；把車牌移給別輛車也會受罰。這和交通罰單是兩件事，不服請依處分書向稅捐機關申請復查。
    en: A vehicle found on the road with tax owing, or with its plates deposited or cancelled, owes the tax and a fine.
      So does one that uses another's plates. It is separate from a traffic ticket, and the tax office's notice says how
      to ask for a review.
  examples: |
    牌照註銷後上路要補牌照稅嗎, 違反使用牌照稅法的處罰, 欠稅的車停路邊被罰, 停駛或註銷的車上路被查獲會怎麼罰,
    逾檢註銷的車被補牌照稅

- id: plate-tax-other-exemptions
  question:
    zh: 哪些車可以免牌照稅？
    en: Which vehicles are exempt from the licence tax?
  answer:
    zh: 供身心障礙者使用的車、社會福利團體的專用車、救護和消防等公務用車，以及縣市政府公告免稅的電動車等。條件和文件請洽車籍地的稅捐機關，多數要先申請。
    en: Those used by disabled people or welfare groups, emergency and other official vehicles, and electric vehicles
      where the local government exempts them. The local tax office has the conditions, and most need an application.
  examples: 電動車要繳牌照稅嗎, 社福機構的車申請免牌照稅, 牌照稅減免

- id: plate-tax-instalments
  question:
    zh: 牌照稅可以分期或延期嗎？
    en: Can I pay the licence tax late or in instalments?
  answer:
    zh: 因天災、重大變故或經濟弱勢而繳不出來時，可以在繳納期限內，向車籍地的稅捐機關申請延期或分期，由它審核。
    en: If a disaster or hardship stops you paying, apply to the local tax office before the due date. It decides on a
      delay or instalments.
  examples: 牌照稅繳不出來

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

- id: emissions-notice
  question:
    zh: 收到排氣檢驗通知，但車不在或沒辦法驗怎麼辦？
    en: I got an emissions notice but can't have the scooter tested. What now?
  answer:
    zh: 請在期限前聯絡通知單上的環保局。車已報廢、失竊或過戶的，附上證明就能銷案；人在國外或車在修理，可以問能否展延。沒收到通知也仍要按時檢驗。
    en: Contact the bureau on the notice before its date. Proof of scrapping, theft or a sale closes the case, and you
      can ask for more time if you are abroad or it is under repair. The test is due even if no notice came.
  examples: 機車已報廢還收到排氣定檢通知, 排氣檢驗可以延期嗎, 沒收到排氣檢驗通知單

- id: roadside-emissions
  question:
    zh: 被環保局攔檢或通知驗排煙、噪音怎麼辦？
    en: The environmental bureau stopped me or called my vehicle in. What now?
  answer:
    zh: 路邊攔檢或被檢舉後，環保局可以要求檢驗，即使你已經做過定檢。請在通知的期限內到指定地點受檢，不去或不合格都可能受罰。罰單和申訴都由該環保局處理。
    en: After a roadside check or a report, the bureau can require a test even if you passed the yearly one. Go where
      and when its notice says, since missing or failing it can be fined. That bureau handles the fine and any appeal.
  examples: 機車排氣路邊攔檢, 收到噪音檢驗通知, 環保局的罰單怎麼繳, 被檢舉排黑煙收到檢驗通知
