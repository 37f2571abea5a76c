- id: sell-vehicle
  screens: [Offices, Member]
  source: { safetyRules: [22], penaltyAct: [9-1], fuelFeeRules: [7] }
  question:
    zh: 賣車怎麼辦過戶？
    en: How do I transfer a vehicle that I sold?
  answer:
    zh: 先繳清罰單和公路養管費。買賣雙方一起填過戶登記書，帶身分證件、行照和新領牌照登記書車主聯，到監理站辦理。
    en: Pay any tickets and fuel fees first. Seller and buyer then fill in the transfer form together at a vehicle
      office, with their IDs, the registration card and the owner's copy of the original registration.
  nationalSteps:
    zh: 在「我的」點那輛車，可以看過戶前還要繳什麼。
    en: Tap the vehicle in Me to see what is left to pay.
  examples: |
    過戶, 買二手車過戶手續, 車子過戶給家人, 機車怎麼過戶, I am selling my scooter, transfer my car to my son,
    把機車送給家人, bought a used car and need to change ownership, 辦理車輛過戶登記的流程, 私下買賣二手機車要注意什麼,
    可以在外縣市的監理站過戶嗎, how to apply for a vehicle ownership transfer

- id: lost-registration
  screens: [Offices]
  source: { safetyRules: [13, 14] }
  question:
    zh: 行照遺失怎麼辦？
    en: How do I replace a lost registration card?
  answer:
    zh: 由車主帶身分證件到監理站申請補發。一般自用汽車和機車的行照不必定期換發，過了上面的日期仍然有效。
    en: The owner applies at a vehicle office with their ID. Ordinary private cars and motorcycles no longer renew the
      card, so it stays valid past its printed date.
  examples: |
    行照, 補發機車行照, 行照過期要換嗎, renew my vehicle registration, 行照過期會被罰嗎, 行照破損怎麼換發,
    補發行照要帶什麼

- id: lost-plate
  screens: [Offices]
  source: { safetyRules: [13] }
  question:
    zh: 車牌掉了或被偷怎麼辦？
    en: What if my number plate is lost or stolen?
  answer:
    zh: 先向警察機關報案，取得車牌遺失證明，再到監理站重新領牌。車牌損壞則直接到監理站辦理。
    en: Report it to the police for a loss certificate, then apply for new plates at a vehicle office. For a damaged
      plate, go straight to the office.
  examples: |
    大牌不見, 車牌損壞換新, replace a damaged licence plate, 車牌撞凹了, 車牌褪色掉漆, 車牌被撞掉了, 車牌被人拔走,
    車禍車牌損壞, 車牌不見要報警嗎, 車牌遺失補發, 車牌遺失一面要重新領牌嗎, 車牌掉了還可以上路嗎, 撿到車牌怎麼辦

- id: stolen-vehicle
  screens: [Offices]
  source: { safetyRules: [33], fuelFeeRules: [7] }
  question:
    zh: 車子被偷了怎麼辦？
    en: What if my vehicle is stolen?
  answer:
    zh: 先報警取得失竊證明，再到監理站註銷牌照。公路養管費只算到失竊前一天。
    en: Report it to the police for a theft certificate, then cancel the plates at a vehicle office. The fuel fee stops
      the day before the theft.
  examples: |
    機車失竊, someone stole my scooter, 機車被偷要怎麼報案, 汽機車失竊要辦哪些手續, 汽車被偷要註銷牌照嗎,
    發現機車不見該怎麼處理

- id: scrap-vehicle
  screens: [Offices]
  source: { safetyRules: [30], fuelFeeRules: [7] }
  question:
    zh: 車子怎麼報廢？
    en: How do I scrap a vehicle?
  answer:
    zh: 到監理站填異動登記書、繳回車牌，並繳清欠費。報廢後不能再領牌；多繳的公路養管費會按日退還。
    en: Fill in the form at a vehicle office, hand in the plates and pay any arrears. It can't be registered again.
      Overpaid fuel fee is refunded by the day.
  examples: |
    機車報廢要帶什麼, get rid of my old scooter, deregister a car, 車壞了不能開要辦什麼手續, 汽車報廢流程,
    機車報廢可以請車行代辦嗎, 機車想報廢, 廢棄不用的車要怎麼回收報廢, 報廢要繳回車牌嗎, how do I scrap my scooter,
    車輛報廢登記的應備證件, 有罰單沒繳可以報廢嗎, 車主不在可以代辦報廢嗎

- id: lay-up-vehicle
  screens: [Offices]
  source: { safetyRules: [25, 26, 28], penaltyAct: [9-1], fuelFeeRules: [7] }
  question:
    zh: 車子很久不開，可以辦停駛嗎？
    en: Can I take my car off the road for a while?
  answer:
    zh: 先繳清罰單，再到監理站辦停駛並繳存車牌和行照，期間不收公路養管費。停滿 3 個月，復駛前要驗車。最長 1 年，逾期牌照會被註銷。
    en: To take a vehicle off the road, pay any fines, register that at a vehicle office and deposit the plates and
      registration card. No fuel fee is charged meanwhile. After 3 months it needs an inspection to return, and after a
      year the plates are cancelled.
  examples: 停駛, 申請復駛, lay up a vehicle, 停駛要帶什麼

- id: inherit-vehicle
  screens: [Offices]
  source: { safetyRules: [33] }
  question:
    zh: 車主過世，車子怎麼處理？
    en: How do I inherit a vehicle?
  answer:
    zh: 繼承人要在 1 年內到監理站辦理異動登記，否則牌照會被註銷。來不及時，可在期限前書面申請延長 6 個月。
    en: The heir must register the change at a vehicle office within a year, or the plates are cancelled. You can ask in
      writing, before then, for 6 more months.
  examples: |
    爸爸往生車子要過戶, 繼承機車, my father died and left a car, 車主死亡車輛如何辦理繼承過戶, 家人過世後的車要怎麼報廢

- id: modify-vehicle
  screens: [Offices]
  source: { safetyRules: [23, 23-1, 24] }
  question:
    zh: 車子改色或改裝要登記嗎？
    en: Must I register a car's new colour or modification?
  answer:
    zh: 顏色、引擎、車身、座位或頭燈等有變更，都要帶行照和新領牌照登記書，到監理站檢驗合格並辦理變更登記。引擎只能換同型式、同燃料的；加裝增壓器或把車燈噴色則不允許。
    en: A change of colour, engine, body, seats or headlights must pass an inspection and be registered at a vehicle
      office, with the vehicle's papers. A new engine must be of the same type and fuel. Adding a turbo or tinting the
      lights isn't allowed.
  examples: |
    變更車身顏色, 機車改裝, I repainted my car, 可以更換引擎嗎, 哪些改裝是合法的, 改 led 大燈,
    車身貼膜或彩繪要變更登記嗎, 改輪框或避震器合法嗎, 大燈太亮的改裝違法嗎, 機車加裝後箱或貨架, 拆掉後座座椅,
    廂型車改成露營車

- id: new-plates
  screens: [Offices]
  source: { safetyRules: [8, 16, 17] }
  question:
    zh: 新車怎麼領牌？
    en: How do I register a new vehicle and get plates?
  answer:
    zh: 帶身分證件、出廠或進口證明、貨物稅完稅證明和發票，投保強制險後到監理站申請，檢驗合格並繳清稅費就能領牌。通常可以請車商代辦。
    en: Take your ID, the factory or import certificate, the commodity tax certificate and the invoice to a vehicle
      office, with compulsory insurance. Plates are issued once it passes inspection and taxes are paid. Dealers usually
      do it for you.
  examples: 買車領牌要帶什麼, 新機車掛牌流程, 請領牌照, plates for a new car, 領牌要準備哪些文件

- id: choose-plate
  screens: [Offices]
  source: { safetyRules: [32] }
  question:
    zh: 車牌可以選號或換號碼嗎？
    en: Can I choose or change my plate number?
  answer:
    zh: 選號和競標在監理服務網或監理站辦理，費用依號碼而定。已經有車牌的車要換號，得繳回舊牌再重新領牌。
    en: Numbers are chosen or auctioned on the vehicle-services website or at a vehicle office, at a price that depends
      on the number. To change one, you hand in the old plates and register again.
  examples: |
    想換車牌, 車牌標售, personalised plate, 車牌號碼可以自己選嗎, 選車牌號碼要多少錢, 車牌怎麼選號,
    車牌號碼不吉利可以換嗎, 舊式車牌換新式車牌, 舊車的車牌號碼可以留給新車嗎

- id: temporary-plates
  screens: [Offices]
  source: { safetyRules: [18, 19] }
  question:
    zh: 什麼時候要用臨時車牌？
    en: When do I need temporary plates?
  answer:
    zh: 還沒領正式牌照的車，要開去驗車、試車或交車時，向監理站申請臨時牌照。多半以 5 天為限，期滿要繳回，也不能載客貨營業。
    en: A vehicle without plates needs them to go to an inspection, a test drive or a delivery. A vehicle office issues
      them, mostly for up to 5 days. Return them afterwards, and carry nothing for hire.
  examples: 申請臨時牌照, 臨時車牌可以上路嗎

- id: transfer-documents
  screens: [Offices]
  source: { safetyRules: [16, 22] }
  question:
    zh: 過戶要帶什麼？可以代辦嗎？
    en: Which documents does a transfer need?
  answer:
    zh: 帶雙方的身分證件、行照和新領牌照登記書車主聯，強制險也要有效。請人代辦，另帶代辦人的身分證和車主的第二證件。公司或營業車要附登記證明和統一編號，其他文件請先問監理站。
    en: Bring both parties' IDs, the registration card and the owner's copy of the original registration, with valid
      compulsory insurance. An agent brings their own ID and a second ID of the owner. A company adds its registration
      and tax number.
  examples: |
    機車過戶要帶什麼, 過戶一定要本人到場嗎, 公司車過戶的文件, 過戶需要強制險嗎, 過戶費用,
    documents for an ownership transfer, 汽車過戶應備哪些證件, 機車過戶要本人去嗎, 過戶可以請別人代辦嗎

- id: transfer-inspection
  screens: [Offices]
  source: { safetyRules: [45] }
  question:
    zh: 過戶前要先驗車嗎？
    en: Does a vehicle need an inspection before a transfer?
  answer:
    zh: 出廠 10 年以上的汽車，和出廠 5 年以上的機車，過戶時要先通過臨時檢驗。
    en: A car from 10 years old, or a motorcycle from 5, must pass an extra inspection when it is transferred.
  examples: 老機車過戶要驗車嗎

- id: buyer-wont-transfer
  screens: [Offices, Tickets]
  source: { penaltyAct: [85], safetyRules: [22] }
  question:
    zh: 車賣了，買方卻不過戶怎麼辦？
    en: What if the buyer won't register the transfer?
  answer:
    zh: 過戶前，罰單和稅費仍會寄給你。請用存證信函催告買方，再帶買賣證明問監理站怎麼辦「拒不過戶註銷」。已收到的罰單，要在應到案日期前附買賣合約辦理歸責。
    en: Until it is transferred, tickets and taxes come to you. Send the buyer a legal notice, then take proof of the
      sale to a vehicle office and ask to cancel the plates. For each ticket, name the buyer before its due date, with
      the contract.
  examples: 對方拒絕過戶, 買家一直不辦過戶罰單都寄給我, the buyer hasn't transferred the car that I sold

- id: previous-owners-fines
  screens: [Tickets, Offices]
  source: { penaltyAct: [9-1, 85] }
  question:
    zh: 買二手車，前車主的罰單要我繳嗎？
    en: Do I owe the previous owner's fines on a used car?
  answer:
    zh: 過戶前必須繳清罰鍰，過戶前的違規也是通知當時的車主。但吊扣或吊銷牌照的處分跟著車走，不因過戶而免除。收到不屬於你的罰單，請附過戶資料申訴。
    en: Fines must be paid before a transfer, and an earlier offence goes to the owner at the time. A suspension or
      revocation of the plates does follow the vehicle. If you get a ticket that isn't yours, object with the transfer
      papers.
  examples: 中古車有前一手的違規

- id: transfer-blocked
  screens: [Offices, Tickets]
  source: { penaltyAct: [9-1], fuelFeeRules: [7] }
  question:
    zh: 車子為什麼不能過戶或被禁止異動？
    en: Why is my vehicle blocked from a transfer?
  answer:
    zh: 常見原因是罰單、公路養管費或牌照稅沒繳清，還有車貸設定，或被法院、執行署、環保局禁止異動。請向監理站查是哪個機關限制的，向該機關結清並解除後再辦。
    en: Usually a fine, fuel fee or licence tax is unpaid, a loan is registered on it, or a court, enforcement agency or
      environmental bureau has frozen it. Ask a vehicle office who did, and clear it with them first.
  examples: |
    車輛被禁動怎麼解除, 有罰單沒繳可以過戶嗎, 有貸款的車可以過戶嗎, can I sell a car with unpaid fines,
    欠燃料費可以過戶嗎, 罰單沒繳可以辦車輛異動嗎

- id: scrapping-reward
  screens: [Offices]
  source: { safetyRules: [30] }
  question:
    zh: 報廢舊車或換電動車有獎勵金或補助嗎？
    en: Is there a reward for scrapping a vehicle or going electric?
  answer:
    zh: 車體回收獎勵、汰舊換新和電動機車的補助，由環境部和各縣市環保局辦理，每年的金額、資格和申請方式請向它們查詢。車體交給合法回收商後，還要到監理站繳回車牌辦報廢，稅費才會停。
    en: The Ministry of Environment and local environmental bureaus run recycling rewards and trade-in and electric
      scooter subsidies, so ask them for this year's terms. After a licensed recycler takes it, you must still hand in
      the plates at a vehicle office to stop the taxes.
  examples: |
    機車報廢可以領多少錢, 汰舊換新補助, 淘汰二行程或老舊機車的補助, 買電動機車的補助怎麼申請, 廢車回收獎勵金,
    補助款多久會撥下來, 電動自行車有補助嗎, 申請汰換老舊機車補助要什麼文件, 舊車換新車減徵貨物稅, 老舊柴油車汰換補助,
    購買電動機車補助的資格和金額, 報廢機車的回收獎勵金怎麼申請

- id: main-driver
  screens: [Offices]
  source: { penaltyAct: [7-2], safetyRules: [15, 16] }
  question:
    zh: 車都是家人在開，罰單可以直接寄給他嗎？
    en: Can tickets go straight to the person who usually drives?
  answer:
    zh: 可以到監理站登記「主要駕駛人」，要帶對方有效的駕照正本。之後照相等逕行舉發的罰單，就會以他為被通知人。
    en: Register them as the main driver at a vehicle office, with their valid licence. Camera and other posted tickets
      are then addressed to them.
  examples: 登記主要駕駛人, register a main driver

- id: rental-ticket
  source: { penaltyAct: [7-2, 85] }
  question:
    zh: 租車時違規，罰單怎麼處理？
    en: What happens to a ticket in a rental vehicle?
  answer:
    zh: 罰單會先寄給租車公司，由它憑租約向處罰機關指明你是駕駛，再另行通知你。轉到你名下後，就能在路伴查到。
    en: It goes to the rental company, which names you with the contract, and the office then notifies you. Once it is
      in your name it shows in Luban.
  examples: 共享機車被開單, 租賃車的罰單誰繳, 租賃車違規歸責承租人

- id: window-tint
  source: { safetyRules: [39, 39-1] }
  question:
    zh: 隔熱紙有透光率規定嗎？
    en: Are there rules on window tint?
  answer:
    zh: 2026 年 2 月 28 日起新領牌的車，如果貼隔熱紙，就要用有合格標識的：前擋透光率 70% 以上，前側窗 40% 以上。所有車都不能貼不透明的反光紙。
    en: On a vehicle first registered from 28 February 2026, any film must be approved and pass at least 70% of light on
      the windscreen and 40% on the front side windows. No vehicle may have opaque reflective film.
  examples: 隔熱紙太黑驗車會過嗎

- id: plate-mounting
  source: { safetyRules: [9, 11] }
  question:
    zh: 車牌要怎麼掛？機車前面要掛牌嗎？
    en: How must plates be mounted?
  answer:
    zh: 汽車前後各掛一面。機車只掛後面，550 cc 以上的大型重機前後都要。車牌要正面朝外，不能塗抹、裁剪、扭曲、遮蔽或裝旋轉架。
    en: A car has one at each end. A motorcycle has one at the rear, and from 550 cc one in front too. They face
      outwards, and may not be painted, cut, bent, covered or put on a hinge.
  examples: 車牌懸掛的位置, 車牌可以加框嗎, 紅牌為什麼有前車牌, 機車前面為什麼沒掛車牌

- id: cancel-plates
  screens: [Offices]
  source: { safetyRules: [25, 30, 32] }
  question:
    zh: 繳銷、停駛和報廢有什麼不同？
    en: What is the difference between cancelling plates, laying up and scrapping?
  answer:
    zh: 停駛是把牌照暫存監理站，1 年內可以復駛。繳銷是交回不用的牌照，以後要驗車重領。報廢後則永遠不能再領牌。三種都在監理站辦。
    en: Laying up deposits the plates for up to a year. Cancelling gives them up, and new ones need an inspection. A
      scrapped vehicle can never be registered again. A vehicle office does all three.
  examples: 繳銷牌照, 繳銷重領

- id: vehicle-gone
  screens: [Offices]
  source: { safetyRules: [30, 33] }
  question:
    zh: 車早就不在了，卻一直收到稅費單怎麼辦？
    en: My vehicle is long gone, but its bills keep coming. What do I do?
  answer:
    zh: 車籍還在，稅費就會繼續算。請帶身分證件到監理站辦報廢或註銷：失竊要附警察的證明，已回收附回收證明，夠老的車可以切結報廢。
    en: Bills go on while it is registered. Take your ID to a vehicle office to scrap or cancel it, with the police's
      theft certificate or the recycler's receipt. An old enough vehicle can be scrapped on your declaration.
  examples: 車和車牌都不見了怎麼報廢, 切結報廢

- id: recovered-vehicle
  screens: [Offices]
  source: { safetyRules: [33] }
  question:
    zh: 失竊的車找回來了，怎麼重新領牌？
    en: My stolen vehicle was found. How do I get plates again?
  answer:
    zh: 帶警察或司法機關發還車輛的證明、註銷時的異動登記書和原領牌照登記書，到監理站重新領牌。
    en: Take the police's or court's release certificate, the cancellation form and the original registration to a
      vehicle office.
  examples: 失竊車尋獲

- id: stolen-bicycle
  question:
    zh: 自行車被偷了怎麼辦？
    en: What if my bicycle is stolen?
  answer:
    zh: 帶身分證件，以及照片、車架號碼或購買證明，到派出所報案。也請先問當地的停車管理單位，確認是不是被移置了。
    en: Report it at a police station with your ID and a photo, frame number or receipt. Also ask the city's parking
      office whether it was removed.
  examples: 腳踏車失竊報案

- id: lost-original-registration
  screens: [Offices]
  source: { safetyRules: [34] }
  question:
    zh: 新領牌照登記書不見了怎麼辦？
    en: I lost the original registration form. What now?
  answer:
    zh: 車主帶身分證件和行照，到監理站申請補發。
    en: The owner applies for a replacement at a vehicle office, with their ID and the registration card.
  examples: 牌照登記書車主聯遺失補發
