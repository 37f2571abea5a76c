- id: parking-fees
  screens: [Tickets]
  question:
    zh: 路邊停車費怎麼繳？
    en: How do I pay for street parking?
  answer:
    zh: 請在繳費單的期限內到超商繳，或用各縣市停車管理單位的網站、行動支付和自動扣繳。能不能跨縣市代收，請看繳費單。路伴不能代收。
    en: Pay by the date on the slip at a convenience store, or through the city parking office's website, mobile payment
      or direct debit. The slip says whether other cities collect it. Luban can't.
  examples: |
    可以繳停車費嗎, 停車費去哪裡繳, 停車費可以用行動支付或自動扣繳嗎, 超商繳停車費, how do I pay for street parking,
    停車費有哪些繳費管道, 停車費可以用信用卡或行動支付嗎, 停車單可以在超商繳嗎, 停車費的繳費期限,
    外縣市的停車費去哪裡繳, 線上繳停車費, 可以用悠遊卡繳停車費嗎

- id: parking-concessions
  question:
    zh: 身障者停車有優惠嗎？怎麼銷單？
    en: Do disabled people get cheaper parking?
  answer:
    zh: 多數縣市有優惠，但資格、免費時數和月票各不相同。通常要憑專用停車位識別證或專用牌照，並帶身障證明、行照、駕照和繳費單，向停車管理單位登記或銷單；沒辦或超過優惠的部分仍要繳。
    en: Most cities offer it, each with its own rules, free hours and passes. You usually need the permit or special
      plates, and must register or void each slip at the parking office with your certificate and vehicle papers.
      Anything else is still due.
  examples: |
    身障停車免費怎麼銷單, 身障者停車月票優惠, 身障者路邊停車可以免費幾小時, 身障停車優惠要帶哪些證件,
    有身障停車證為什麼還被收停車費, 外縣市的身障者有停車優惠嗎, 載身障家人停公有停車場有優惠嗎, 身障機車停車免費嗎,
    身障停車優惠的資格, 身障者停公有停車格的優惠

- id: parking-fee-dispute
  source: { penaltyAct: [56] }
  question:
    zh: 停車費開錯了，怎麼申訴？
    en: How do I dispute a parking fee?
  answer:
    zh: 車號、時間或金額有誤，或繳了還被催繳，請附繳費單和收據等證明，向開單的縣市停車管理單位申訴，並問清楚處理期間要不要先繳。
    en: If the plate, time or amount is wrong, or you are chased after paying, send the slip and your proof to the
      city's parking office. Ask whether you must pay in the meantime.
  examples: |
    停車費申訴, 停車費繳了還被催繳, 停車單的車號或時間開錯, 沒停車卻收到停車費, 停車單的時間或金額不對,
    沒停過那裡卻收到停車費催繳, 停車單的車號開錯, 同一時段被重複開停車單, 申請撤銷停車繳費單, 對停車費有疑問要找誰

- id: parking-reminder
  screens: [Addresses]
  source: { penaltyAct: [56] }
  question:
    zh: 停車費的催繳單會寄到哪裡？
    en: Where is a parking fee reminder sent?
  answer:
    zh: 催繳單由停車管理單位寄到車主在監理機關登記的地址，有設住居所就寄那裡；7 天內仍沒補繳才會開罰單。會員可以在「通訊地址」設定，寄送的細節請洽該單位。
    en: The parking office posts it to the owner's address on the vehicle record, or to a residence if one is set. A
      ticket follows only if it isn't paid in 7 days. Members can set one in Addresses, and that office has the details.
  examples: 變更停車費催繳通知的寄送地址, 沒收到停車費催繳單就被罰, 停車費催繳單為什麼沒寄給我

- id: parking-rates
  question:
    zh: 路邊停車怎麼收費？
    en: What does street parking cost?
  answer:
    zh: 費率、計時方式和收費時段由各縣市依路段訂定，假日、夜間和颱風天是否收費也不同。請看車格旁的告示牌，或查當地停車管理單位的網站。
    en: Each city sets rates, units and hours by street, including holidays, nights and typhoon days. Read the sign by
      the bay, or the local parking office's website.
  examples: |
    停車格的收費時間, 停車費率, 假日停車要收費嗎, 機車停車要收費嗎, 路邊停車一小時多少錢, 停幾分鐘也要收停車費嗎,
    過年或颱風天路邊停車收費嗎, 晚上停車格要收費嗎, 停車費以半小時計費嗎, 哪些路段機車停車要收費, 公有停車場的收費標準,
    重機的停車費怎麼算, 計次和計時停車的差別, 停車費怎麼計算, 新畫的停車格要收費嗎, 怎麼知道這個路段停車要不要收費

- id: late-parking-fee
  source: { penaltyAct: [56] }
  question:
    zh: 停車費逾期沒繳會怎樣？怎麼補繳？
    en: What if a parking fee is overdue?
  answer:
    zh: 停車管理單位會寄催繳通知，要在 7 天內把停車費和工本費都繳清，否則罰 NT$300，欠費仍要追繳。還沒收到催繳前，可以先到超商的多媒體機或該單位的網站查詢補繳。
    en: The parking office sends a demand. Pay both the fee and the handling cost within 7 days, or be fined NT$300 and
      still owe them. Before the demand arrives, try a convenience store kiosk or the office's website.
  examples: |
    路邊停車費忘記繳, 停車費催繳的工本費, 停車費沒繳會收到罰單嗎, 一直不繳停車費會怎樣, 停車單過期還能繳嗎,
    收到停車費催繳單怎麼繳, 為什麼要收工本費, 催繳單也過期了, 繳了罰單還要補繳停車費嗎, 停車費沒繳罰多少,
    停車欠費被移送強制執行, I forgot to pay a parking fee, unpaid parking fee, 停車費逾期, 停收費車格沒繳費,
    停車繳費單過期了怎麼補繳, 收到停車欠費的催收信, 停車費逾期多久會開罰單

- id: lost-parking-slip
  question:
    zh: 停車單不見或沒拿到，怎麼查詢和補單？
    en: How do I look up a parking fee without the slip?
  answer:
    zh: 用車號在該縣市停車管理單位的網站、App 或超商的多媒體機查詢，就能補單繳費，也能確認是否入帳。單子遺失、破損或沒夾在車上，仍要在期限內繳。
    en: Search by plate on the city parking office's website or app, or at a convenience store kiosk, to reprint it,
      pay, or see whether a payment arrived. The fee is due even if the slip is lost, damaged or was never left.
  examples: |
    停車單不見了, 查詢停車費, 停車繳費單遺失怎麼繳, 車上沒有停車單要繳費嗎, 停車單淋濕條碼刷不出來, 停車費多久入帳,
    離開時還沒被開停車單, 查有沒有停車費沒繳, 停車單遺失要怎麼補繳, I lost my parking slip

- id: parking-fee-refund
  question:
    zh: 停車費重複繳或繳錯，怎麼退費？
    en: How do I reclaim a parking fee paid twice?
  answer:
    zh: 帶收據、行照和帳戶資料，向開單的縣市停車管理單位申請退費，多數縣市也能線上申請。
    en: Apply to the city's parking office with the receipts, registration card and bank details. Most cities take
      applications online.
  examples: 停車費重複繳怎麼退, 溢繳停車費, 繳到別人的停車單, 停車費自動扣款後又去超商繳了

- id: parking-fee-receipt
  question:
    zh: 停車費的收據怎麼補發或打統編？
    en: How do I get a receipt for a parking fee?
  answer:
    zh: 繳費證明、補發收據和統一編號，請向該縣市的停車管理單位或在它的網站申請。收據請保留一段時間，沒入帳而被催繳時才能證明。
    en: Ask the city's parking office, or use its website, for proof of payment, a copy or a company tax number. Keep
      receipts for a while, in case a payment goes astray and you are chased.
  examples: 停車費的收據, 停車費收據要留多久, 申請停車費繳費證明, 停車費可以開發票報帳嗎, 停車費收據要打統編

- id: parking-direct-debit
  question:
    zh: 停車費怎麼設定自動扣繳或簡訊通知？
    en: How do I set up direct debit or alerts for parking fees?
  answer:
    zh: 向和該縣市合作的銀行、電信或行動支付業者登記車號，就能代扣；未繳提醒在停車管理單位的網站申請。扣款失敗要自己補繳，賣車後記得終止。
    en: Register your plate with a bank, phone company or payment app that the city works with, and ask for alerts on
      its parking website. Pay a failed debit yourself, and cancel when you sell the vehicle.
  examples: |
    申請停車費代扣, 取消停車費自動扣款, 停車費扣款失敗, 停車費未繳的簡訊或電子郵件通知, 用 etag 扣停車費,
    用電信帳單或銀行帳戶代繳停車費, 登記停車繳費的提醒通知

- id: parking-pass
  question:
    zh: 停車月票怎麼買或退？
    en: How do I buy or return a monthly parking pass?
  answer:
    zh: 公有停車場和路邊月票的資格、價格、抽籤、里民優惠、換車和退費，由各縣市或停車場訂定。請帶行照和身分證件洽該停車場，或查當地停車管理單位的網站。
    en: Each city or car park sets eligibility, prices, ballots, residents' discounts, vehicle changes and refunds. Take
      your registration card and ID to the car park, or see the local parking office's website.
  examples: |
    停車場月票, 公有停車場月租怎麼申請, 停車月票遺失或換車, 里民停車優惠, 停車月票退費, 路邊停車有月票嗎,
    買月票要帶什麼證件, 身障者買停車月票有優惠嗎

- id: finding-parking
  question:
    zh: 哪裡可以查停車場和空車位？
    en: Where can I find car parks and free bays?
  answer:
    zh: 停車場的位置、剩餘車位、充電設備和開放時間，請查各縣市停車管理單位的網站或 App。路伴沒有這項資料。
    en: Each city's parking website or app shows car parks, free spaces, chargers and hours. Luban doesn't have them.
  examples: 附近哪裡有停車位, 查詢停車場剩餘車位, 大客車或遊覽車可以停哪裡, 路邊都找不到車位

- id: electric-parking
  source: { parkingLotAct: [32, 40-1] }
  question:
    zh: 電動車停車有優惠嗎？充電車位誰能停？
    en: What are the parking rules for electric vehicles?
  answer:
    zh: 電動汽機車是否免費、怎麼銷單，由各縣市的停車管理單位訂定。公共停車場的充電專用車位，不符規定的車占用會罰 NT$600 到 1,200。
    en: Each city's parking office decides whether they park free, and how to claim it. Misusing a charging bay in a
      public car park costs NT$600 to 1,200.
  examples: 電動機車停車免費嗎, 油車占用充電車位, 電動車的停車費優惠

- id: disabled-permit
  source: { disabledParkingRules: [6, 7, 8] }
  question:
    zh: 怎麼申請身心障礙停車識別證？
    en: How do I apply for a disabled parking permit?
  answer:
    zh: 經評估為行動不便的身障者本人、配偶、一親等或同戶籍的親屬，可以申請一張。帶身障證明、駕照和行照影本，親屬另附戶口名簿，向戶籍地的社會局處申請，可以郵寄或委託。識別證和專用牌照只能擇一。
    en: One permit goes to a person assessed as mobility-impaired, or a spouse, parent, child or relative in the
      household. Apply to the social affairs office of the registered home, also by post or agent, with copies of the
      certificate, licence, registration card and, for a relative, household record. You can't also hold special plates.
  examples: |
    申請身心障礙停車識別證, 身障停車證的申請資格, 辦身障停車證要帶什麼, 家人的車可以申請身障停車證嗎,
    有身障證明為什麼不能辦停車證, 申請身障專用車牌, 公司車或計程車可以辦身障停車證嗎,
    apply for a disabled parking permit

- id: disabled-permit-renewal
  source: { disabledParkingRules: [10, 11, 12] }
  question:
    zh: 身障停車識別證到期、遺失或換車怎麼辦？
    en: How do I renew or replace a disabled parking permit?
  answer:
    zh: 到期前 1 個月內重新申請；遺失或毀損，帶證明文件或原證申請補換發，都向原發證的社會局處辦理。識別證只能用在註記的車，換車要換證；不再符合資格時要繳還。
    en: Reapply in the month before it expires, or ask for a replacement, at the social affairs office that issued it.
      It is valid only for the plate on it, so change it with the vehicle, and return it when you no longer qualify.
  examples: 身障停車證遺失補發或換發, 身障停車證過期, 身障停車證變更車號, 身障者過世後停車證要繳回嗎

- id: disabled-permit-use
  source: { disabledParkingRules: [9, 12, 13] }
  question:
    zh: 身障停車識別證要怎麼使用？可以借人嗎？
    en: How must a disabled parking permit be used?
  answer:
    zh: 放在註記車輛的前擋風玻璃明顯處，而且身障者本人要駕駛或搭乘。轉借、冒用或沒載身障者卻使用，會被註銷，3 年內不能再申請。身障機車位只限檢驗合格的特製機車。
    en: Show it in the windscreen of the vehicle it names, with the disabled person driving or aboard. Lending or
      misusing it cancels it for 3 years. Disabled motorcycle bays are only for approved adapted motorcycles.
  examples: |
    身障停車證可以用在別台車嗎, 冒用或影印身障停車證, 身障停車證要放哪裡, 一般機車可以停身障機車位嗎,
    身障停車證在外縣市可以用嗎

- id: family-bay
  source: { familyParkingRules: [5, 6], parkingLotAct: [40-1] }
  question:
    zh: 誰可以停孕婦和親子停車位？
    en: Who may use a bay for pregnant women and young children?
  answer:
    zh: 載著孕婦或 6 歲以下兒童，並把識別證或孕婦、兒童健康手冊放在前擋風玻璃才能停。識別證附在手冊裡，也可以向縣市政府領。占用罰 NT$600 到 1,200。
    en: A vehicle carrying a pregnant woman or a child up to 6, with the permit or health handbook in the windscreen.
      The permit comes in the handbook or from the city. Misuse costs NT$600 to 1,200.
  examples: 孕婦停車證, 占用婦幼車位罰多少, 親子車位識別證怎麼領

- id: long-term-parking
  source: { penaltyAct: [56, 82-1] }
  question:
    zh: 車可以一直停在路邊停車格嗎？
    en: Can I leave a vehicle in a street bay indefinitely?
  answer:
    zh: 牌照有效、照規定繳費，而且現場沒有限時，交通法規沒有另訂天數上限。欠費會被催繳和開罰，有些縣市也會移置；外觀明顯不能使用的車，會被當成廢棄車處理。可以向停車管理單位反映。
    en: Traffic law sets no limit if the plates are valid, fees are paid and no sign limits the time. Arrears are chased
      and fined, some cities tow, and an evident wreck is treated as abandoned. Tell the parking office about one.
  examples: 有車長期占用停車格, 路邊停車格最多可以停幾天, 久停不繳費的車怎麼處理

- id: request-parking-bay
  question:
    zh: 怎麼申請增設或取消路邊停車格？
    en: How do I ask for a parking bay to be added or removed?
  answer:
    zh: 汽機車格、卸貨格、身障車位和自行車架，都請向當地的停車管理單位、交通局或 1999 提出地點和理由，由它會勘決定。施工或搬家要暫用車格，也向該單位申請。
    en: Give the place and reason to the local parking or transport office, or call 1999, and it decides after a site
      visit. That covers loading and disabled bays, cycle racks, and borrowing a bay for works or a move.
  examples: |
    申請劃設停車格, 家門口的停車格可以塗銷嗎, 申請設置身障專用停車位, 申請卸貨停車格, 汽車格改成機車格,
    施工或搬家要租用路邊停車格, 建議增設機車停車位

- id: car-park-damage
  question:
    zh: 車在停車場受損或有收費糾紛，找誰處理？
    en: Who handles damage or a dispute in a car park?
  answer:
    zh: 先拍照並通知管理員，被撞或失竊請報警並請求保留監視器畫面。和業者談不攏，可以向當地的停車管理單位或消費者服務中心申訴。
    en: Take photos and tell the attendant. For a crash or theft, call the police and ask for the footage to be kept. If
      the operator won't settle, complain to the local parking office or consumer service centre.
  examples: 車停在停車場被刮傷業者要賠嗎, 私人停車場收費太高, 停車場的票卡或代幣遺失, 檢舉違法經營的停車場

- id: car-park-licence
  question:
    zh: 想用空地經營收費停車場，要怎麼申請？
    en: How do I open a paid car park on my land?
  answer:
    zh: 對外收費前，要先向當地的停車管理單位申請設置，並領取停車場登記證。土地條件、文件和費率的報備，請洽該單位。
    en: Before charging the public, get the local parking office's approval and a car park registration certificate. It
      explains the land rules, papers and how to file rates.
  examples: 申請停車場登記證, 私有土地設置臨時路外停車場

- id: parking-fee-instalments
  question:
    zh: 停車欠費太多繳不起，可以分期嗎？
    en: Can I pay parking arrears by instalments?
  answer:
    zh: 停車費能不能分期，由開單的縣市停車管理單位決定，請帶身分證件和催繳通知洽詢；已移送強制執行的，向執行分署申請。因欠費而開的罰單，另向處罰機關申請分期。
    en: The city's parking office decides, so take it your ID and the demand, or ask the enforcement branch if the debt
      is there. For the resulting fines, apply to the office on the ticket.
  examples: 停車費可以分期付款嗎
