- id: plate-tax
  screens: [FuelFees]
  source: { plateTaxAct: [3, 10] }
  question:
    zh: 牌照稅是什麼？誰要繳、何時繳？
    en: What is licence tax, and who pays it when?
  answer:
    zh: 使用公共道路的汽機車都在使用牌照稅的課徵範圍，由車籍地的稅捐機關向車主或使用人徵收，和公路養管費是兩筆。小排氣量的機車不用繳。自用車每年 4 月繳，營業車分 4 月和 10 月兩期。路伴不能代收。
    en: The local tax office charges it to the owner or user of a vehicle that uses public roads, apart from the fuel
      fee. Small scooters pay none. Private vehicles pay each April, and commercial ones in April and October. Luban
      can't collect it.
  examples: |
    牌照稅, 牌照稅什麼時候繳, 牌照稅和燃料稅差在哪, 牌照稅是誰要繳, is plate tax the same as the fuel fee,
    when is the licence tax due, 牌照稅的課徵對象和範圍, 營業車的牌照稅何時開徵, 牌照稅幾月開徵, 牌照稅的繳納期間,
    營業車的牌照稅分幾期, 牌照稅向誰課徵, 哪些交通工具要課牌照稅, 牌照稅一年繳幾次, 牌照稅繳費期限到哪天

- id: plate-tax-amount
  source: { plateTaxAct: [5, 6, 11, 13, 16] }
  question:
    zh: 牌照稅怎麼算？
    en: How is the licence tax calculated?
  answer:
    zh: 牌照稅每年徵收，依車種和排氣量分級，電動車依馬力。新車第一年從領牌日按日算到年底，隔年起繳全年；臨時牌照和中途停駛、復駛也按日計算。稅額請看稅單，或洽稅捐機關。
    en: It is yearly, by vehicle type and engine size, or power for electric vehicles. A new vehicle pays by the day
      until the year ends, as do temporary plates and a year with a lay-up. The bill or the tax office gives the amount.
  examples: |
    牌照稅多少錢, 新車領牌繳過牌照稅隔年還要繳嗎, 機車要繳牌照稅嗎, 牌照稅是按日算的嗎, 牌照稅的稅額,
    2000cc 的車牌照稅多少, 臨時牌照或試車牌照的牌照稅怎麼算, 年中買新車牌照稅怎麼計算, 牌照稅的課徵標準, 重機的牌照稅,
    老車的牌照稅會比較便宜嗎, 幾 cc 的機車要繳牌照稅

- id: late-plate-tax
  source: { plateTaxAct: [25, 28], taxCollectionAct: [20] }
  question:
    zh: 牌照稅逾期沒繳怎麼辦？
    en: What if my licence tax is overdue?
  answer:
    zh: 每逾 3 天加徵 1% 滯納金，超過 30 天就移送強制執行；之後車子上路或停在路邊被查到，還要補稅並處稅額 1 倍以下的罰鍰。請拿原稅單到代收的銀行繳，或向稅捐機關補單。
    en: A surcharge of 1% is added every 3 days, and after 30 days it goes to enforcement. A vehicle then found on a
      road is also fined up to the amount of the tax. Pay the bill at a collecting bank, or ask the tax office for
      another.
  examples: |
    牌照稅過期怎麼補繳, 牌照稅滯納金, 欠牌照稅會被罰嗎, I forgot to pay the licence tax, 牌照稅沒繳會怎樣, 忘記繳牌照稅,
    牌照稅過期還能在超商繳嗎, 牌照稅滯納金怎麼算, 牌照稅欠繳被移送強制執行, I forgot to pay my licence tax

- id: plate-tax-bill
  question:
    zh: 沒收到牌照稅單或稅單遺失怎麼辦？
    en: What if my licence tax bill is missing?
  answer:
    zh: 請向車籍地的稅捐機關或地方稅網站申請補發。開徵期間也可以在超商的多媒體機補單，或線上查繳。
    en: Ask the tax office where the vehicle is registered, or its website, for another. While the tax is being
      collected, you can also print one at a convenience store kiosk or pay online.
  examples: 牌照稅單遺失補單, 超商可以補印牌照稅單嗎, 沒收到牌照稅繳款書, 補發牌照稅繳款書, 牌照稅單不見了怎麼繳

- id: plate-tax-refund
  screens: [Offices]
  source: { plateTaxAct: [13] }
  question:
    zh: 報廢或停駛後，牌照稅怎麼算、怎麼退？
    en: What happens to licence tax after scrapping or a lay-up?
  answer:
    zh: 在監理站辦妥報廢、停駛、繳銷或註銷後，牌照稅只按實際使用的日數計算，多繳的向車籍地的稅捐機關申請退還。只是沒在開、壞掉或交給回收商而沒辦登記，仍要照繳。
    en: Once a vehicle office records the scrapping, lay-up or cancellation, you owe only the days of use, and the tax
      office refunds the rest. A vehicle that is merely unused, broken or recycled is still taxed.
  examples: |
    報廢後多繳的牌照稅可以退嗎, 註銷牌照後還要繳牌照稅嗎, 車子暫時不開還要繳牌照稅嗎, 停駛期間的牌照稅,
    車壞了不能開還要繳牌照稅嗎, 車已回收為什麼還收到牌照稅單, 長期出國沒開車可以免繳牌照稅嗎,
    車已報廢還收到牌照稅繳款書

- id: plate-tax-exemption
  source: { plateTaxAct: [7] }
  question:
    zh: 身心障礙者可以免牌照稅嗎？
    en: Are disabled people exempt from the licence tax?
  answer:
    zh: 可以，每位身障者限一輛。有駕照的，車要在本人名下。因身障而沒有駕照的，可以用本人或配偶的車，配偶不必同戶籍；二親等內親屬的車，要同戶籍，或車籍地和身障者的戶籍地相同。要先申請，超過 2,400 cc 的車仍要繳差額。
    en: Yes, for one vehicle each. A licence holder must own it. Someone whose disability rules out a licence can use
      their own or a spouse's, or that of a relative within the second degree if the relative or the vehicle is
      registered at their address. You must apply, and a car over 2,400 cc pays the difference.
  examples: |
    身障免徵牌照稅的條件, 家人的車可以申請身障免牌照稅嗎, 身障者沒有駕照可以免牌照稅嗎, 配偶的車可以辦身障免稅嗎,
    身障免稅的車主要同戶籍嗎, 一戶有兩位身障者可以免稅幾輛, 身障者有駕照但車是家人的能免稅嗎,
    公司的車可以申請身障免牌照稅嗎, 身障免稅的二親等親屬, disabled exemption from vehicle licence tax

- id: plate-tax-receipt
  question:
    zh: 怎麼取得牌照稅的繳納證明？
    en: How do I get proof that I paid the licence tax?
  answer:
    zh: 繳納證明、有沒有欠稅和重複繳納的退稅，都請洽車籍地的稅捐機關，或到地方稅網站查詢申請。路伴沒有牌照稅的資料。
    en: Ask the local tax office, or use the local tax website, for proof of payment, any arrears, or the refund of a
      double payment. Luban holds no licence tax records.
  examples: 牌照稅收據遺失, 轉帳繳牌照稅的證明, 查牌照稅繳了沒, 申請牌照稅繳納證明, 怎麼查有沒有欠牌照稅

- id: plate-tax-transfer
  screens: [Offices]
  source: { plateTaxAct: [12, 16] }
  question:
    zh: 車子過戶，當年的牌照稅由誰繳？
    en: Who pays the licence tax when a vehicle is sold?
  answer:
    zh: 過戶前要繳清當期的牌照稅、欠稅和罰鍰。原車主已繳全期的，新車主當期不必再繳，之後的稅單寄給新車主。雙方怎麼分攤，請自行約定。
    en: The current tax, arrears and tax fines must be paid before a transfer. If the seller paid the whole period, the
      buyer owes nothing for it, and gets the later bills. Agree between you how to share it.
  examples: |
    買中古車牌照稅怎麼算, 車賣了還收到牌照稅單, 牌照稅沒繳可以過戶嗎, 年中過戶可以退牌照稅嗎,
    前車主繳過牌照稅新車主還要繳嗎, 車賣了沒過戶牌照稅誰繳, 法拍車的牌照稅由誰負擔

- id: plate-tax-theft
  screens: [Offices]
  question:
    zh: 車子失竊、被扣牌或因災害停用，還要繳牌照稅嗎？
    en: Do I owe licence tax on a stolen, suspended or wrecked vehicle?
  answer:
    zh: 不能使用的期間可以不繳。失竊請先報案，再到監理站辦註銷；受災請辦停駛或報廢。之後向車籍地的稅捐機關申請按日退還多繳的稅。
    en: You don't owe it for the time that it can't be used. Report a theft and cancel the plates, or lay up or scrap a
      wreck, at a vehicle office. Then ask the local tax office to refund the rest by the day.
  examples: |
    車被偷牌照稅怎麼辦, 吊扣牌照期間要繳牌照稅嗎, 泡水車可以退牌照稅嗎, 車被法院查封或警察扣押期間的牌照稅,
    颱風淹水車輛受損可以減免牌照稅嗎, 車輛失竊可以退牌照稅嗎

- id: plate-tax-penalty
  source: { plateTaxAct: [28, 30, 31] }
  question:
    zh: 欠稅或牌照已註銷的車上路，牌照稅怎麼罰？
    en: What is the tax penalty for using an untaxed or deregistered vehicle?
  answer:
    zh: 行駛或停在公共道路被查到，都要補稅。過了滯納期還欠稅，或新車沒領牌，另罰稅額 1 倍以下；已停駛、繳銷或註銷牌照，罰 2 倍以下。轉賣或移用車牌罰 2 倍以下，最高 NT$150,000。交通罰單另計。
    en: 'Found driving or parked on a public road, it owes the tax and a fine: up to the tax for arrears or a new
      vehicle without plates, and up to double if laid up or deregistered. Moving plates to another vehicle costs up to
      double, at most NT$150,000. Traffic fines are extra.'
  examples: |
    牌照註銷後上路要補牌照稅嗎, 違反使用牌照稅法的處罰, 欠稅的車停路邊被罰, 停駛或註銷的車上路被查獲會怎麼罰,
    逾檢註銷的車被補牌照稅, 為什麼收到牌照稅的罰鍰, 車牌移給別輛車用牌照稅怎麼罰, 沒繳牌照稅上路被查獲,
    新車還沒領牌就上路要補稅嗎, 已繳交通罰單為什麼稅捐處又罰一次

- id: plate-tax-other-exemptions
  source: { plateTaxAct: [5, 7] }
  question:
    zh: 哪些車可以免牌照稅？
    en: Which vehicles are exempt from the licence tax?
  answer:
    zh: 身障者用車、救護和消防等專用車、公車，以及在離島領照使用的車可以免稅，離島的小客車限 2,400cc 以下。立案的社福團體憑社政機關的證明，原則上限 3 輛。電動車由各縣市決定免徵，最長到 2030 年底。請先向稅捐機關申請。
    en: Disabled people's vehicles, emergency vehicles, scheduled buses, and vehicles registered and used on outlying
      islands (cars up to 2,400 cc). A welfare body certified by the social affairs office normally gets 3. Cities may
      exempt electric vehicles until the end of 2030. Apply to the tax office first.
  examples: |
    電動車要繳牌照稅嗎, 社福機構的車申請免牌照稅, 牌照稅減免, 離島的車免牌照稅嗎, 電動機車免牌照稅到什麼時候,
    社會福利團體的車免稅有幾輛

- id: plate-tax-instalments
  question:
    zh: 牌照稅可以分期或延期嗎？
    en: Can I pay the licence tax late or in instalments?
  answer:
    zh: 因天災、重大變故或經濟弱勢而繳不出來時，可以在繳納期限內，向車籍地的稅捐機關申請延期或分期，由它審核。
    en: If a disaster or hardship stops you paying, apply to the local tax office before the due date. It decides on a
      delay or instalments.
  examples: 牌照稅繳不出來

- id: plate-tax-payment
  question:
    zh: 牌照稅可以怎麼繳？
    en: How can I pay licence tax?
  answer:
    zh: 拿稅單到超商或代收稅款的銀行繳，也可以在地方稅網站用信用卡、金融卡、帳戶轉帳或行動支付繳，或用 ATM 和電話語音。各管道的金額上限和手續費請看稅單。路伴不能代收。
    en: Take the bill to a convenience store or a collecting bank, or pay on the local tax website by card, transfer or
      mobile payment. ATMs and phone payment work too. The bill lists limits and fees. Luban can't collect it.
  examples: |
    牌照稅的繳納方式, 牌照稅可以刷卡嗎, 牌照稅去哪裡繳, 牌照稅能在超商繳嗎, 線上繳牌照稅, 用手機行動支付繳牌照稅,
    人在外縣市怎麼繳牌照稅, 信用卡繳牌照稅有手續費嗎, pay my vehicle tax online, 可以在路伴繳牌照稅嗎,
    can I pay the licence tax here

- id: plate-tax-direct-debit
  question:
    zh: 牌照稅怎麼申請或取消自動扣繳？
    en: How do I start or stop a direct debit for licence tax?
  answer:
    zh: 向稅捐機關、地方稅網站或存款的銀行申請約定轉帳，變更帳戶或終止也一樣，請在開徵前提早辦。賣車或換車後要另外終止或重新申請。餘額不足沒扣成，就要自己拿稅單繳。
    en: Apply to the tax office, its website or your bank well before the tax is due, and likewise to change or end it.
      Do so again when you sell or replace the vehicle. If a debit fails, pay the bill yourself.
  examples: |
    牌照稅自動轉帳扣款, 車過戶後怎麼取消牌照稅轉帳, 牌照稅約定轉帳怎麼辦理, 更換牌照稅的扣款帳戶, 存款不足牌照稅沒扣到,
    可以用別人的帳戶扣繳牌照稅嗎, 牌照稅哪一天扣款

- id: plate-tax-address
  question:
    zh: 牌照稅單可以改寄別的地址嗎？
    en: Can my licence tax bill go to another address?
  answer:
    zh: 稅單寄到監理機關登記的地址。請向監理站增設住居所或就業處所，或向稅捐機關申請改寄，也可以申請用電子郵件收稅單。
    en: The bill goes to the address that the vehicle office holds. Add a home or work address there, or ask the tax
      office to send it elsewhere or by email.
  examples: 牌照稅單改寄別的地址, 變更牌照稅繳款書的投遞地址, 搬家後牌照稅單寄到哪裡, 牌照稅單可以用電子郵件寄嗎

- id: plate-tax-change-of-use
  source: { plateTaxAct: [14, 15] }
  question:
    zh: 車輛變更用途或引擎後，牌照稅怎麼算？
    en: How does a change of use or engine affect licence tax?
  answer:
    zh: 先到監理站辦變更。稅額變高或不再免稅，就按日補繳差額；變低則按日退還。沒辦變更又沒補稅，會被當成移用牌照處罰。
    en: Register the change at a vehicle office first. A higher rate, or a lost exemption, is charged by the day, and a
      lower one refunded. Doing neither is penalised as misuse of the plates.
  examples: 營業車改自用車的牌照稅, 免稅車過戶給一般人要補稅嗎, 換引擎排氣量變大要補牌照稅嗎, 貨車改裝座位要補稅嗎

- id: plate-tax-overpaid
  source: { taxCollectionAct: [28] }
  question:
    zh: 牌照稅重複繳或多繳，怎麼退？
    en: How do I reclaim licence tax that I overpaid?
  answer:
    zh: 在繳納後 10 年內，帶身分證件、收據和存摺，向車籍地的稅捐機關或在地方稅網站申請退稅；是政府機關的錯，期限是 15 年。車已過戶時退給誰，由該機關依繳納的情形認定。
    en: Apply to the tax office or its website within 10 years of paying, or 15 if the error was the government's, with
      your ID, receipts and bank details. If the vehicle has changed hands, that office decides who gets the refund.
  examples: |
    牌照稅重複繳怎麼退, 牌照稅退稅, 牌照稅繳了兩次, 牌照稅退稅可以直接匯入帳戶嗎, 過戶後牌照稅退給誰,
    牌照稅退稅的申請期限

- id: plate-tax-exemption-application
  source: { plateTaxAct: [7] }
  question:
    zh: 身障免牌照稅要去哪裡申請？帶什麼？
    en: How do I apply for the disability exemption from licence tax?
  answer:
    zh: 向車籍地的稅捐機關臨櫃、郵寄或線上申請，準備身心障礙證明、行照、車主的身分證件和戶口資料。免稅要先辦手續，之前的稅仍按日計收，所以請盡早申請。
    en: Apply to the tax office where the vehicle is registered, in person, by post or online, with the disability
      certificate, registration card, owner's ID and household record. Tax is due by the day until then, so apply early.
  examples: |
    身障免牌照稅要帶什麼文件, 免牌照稅要向哪個縣市申請, 身障免稅可以線上申請嗎, 身障免牌照稅從哪一天開始算,
    已繳的牌照稅辦身障免稅後可以退嗎, 辦理身障車輛免稅的手續

- id: plate-tax-exemption-cap
  source: { plateTaxAct: [7] }
  question:
    zh: 身障免牌照稅有排氣量上限嗎？
    en: Is the disability exemption from licence tax capped?
  answer:
    zh: 免稅額以 2,400cc 車輛的稅額為限，電動車以 262 英制馬力為限。更大的車仍可申請，但要繳超過的差額。
    en: It is capped at the tax on 2,400 cc, or 262 hp for an electric vehicle. A larger vehicle qualifies, but pays the
      difference.
  examples: |
    身障免牌照稅有排氣量限制嗎, 超過 2400cc 的車可以辦身障免稅嗎, 已經辦身障免稅為什麼還收到稅單, 身障免稅的金額上限

- id: plate-tax-exemption-changes
  source: { plateTaxAct: [7, 14, 15] }
  question:
    zh: 身障免牌照稅什麼時候要重新申請或會被取消？
    en: When does the disability exemption from licence tax end?
  answer:
    zh: 條件沒變就繼續免稅。換車或過戶要重新申請。身障者過世、證明失效，或戶籍遷出而不再符合條件時，會按日恢復課稅，請通知車籍地的稅捐機關。
    en: It lasts while the conditions hold. Apply again for another vehicle or owner. If the person dies, the
      certificate lapses or a move breaks the conditions, tax resumes by the day, so tell the tax office.
  examples: |
    身障免稅的車換車或遷戶籍要重新申請嗎, 身障免牌照稅每年都要申請嗎, 戶籍遷出被補徵牌照稅,
    身障證明到期重新鑑定後還能免稅嗎, 身障免稅被恢復課稅, 身障者過世後還能免牌照稅嗎, 免稅的車為什麼又收到牌照稅單

- id: plate-tax-review
  source: { taxCollectionAct: [35] }
  question:
    zh: 對牌照稅或它的罰鍰不服怎麼辦？
    en: How do I contest licence tax or a tax fine?
  answer:
    zh: 在繳納期間屆滿的隔天起 30 天內，寫明理由並附證據，向稅捐機關申請復查，它要在 2 個月內決定。仍不服可以提起訴願。
    en: Ask the tax office for a review, with reasons and evidence, within 30 days after the payment period ends. It has
      2 months to decide, and you can appeal its decision.
  examples: 牌照稅申請復查, 牌照稅罰鍰可以申訴嗎, 牌照稅的稅額算錯了
