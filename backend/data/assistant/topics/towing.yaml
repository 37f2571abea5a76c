- id: towed-vehicle
  screens: [Tickets]
  source: { penaltyAct: [85-2, 85-3] }
  question:
    zh: 車被拖吊了，怎麼查詢和領車？
    en: My car was towed. How do I get it back?
  answer:
    zh: 先看地上留的字，或向當地警察機關查詢保管場。帶身分證件和行照去領車，並付移置費和保管費；委託別人領，對方也要帶證件。違停的罰鍰另外計算。
    en: Look for a note chalked on the ground, or ask the local police which pound has it. Take your ID and the
      registration card, and pay the towing and storage fees. The parking fine is separate.
  examples: |
    機車被拖走去哪領, 車被拖吊了怎麼辦, 拖吊場領車要帶什麼證件, 被拖吊可以請別人代領嗎, 查車被拖到哪個保管場,
    get my scooter back from the impound, 違停被拖吊怎麼領回, 保管場的領車時間, where is my towed car,
    如何知道車子是不是被拖吊, 機車被拖吊怎麼辦, 車不見了是不是被拖吊, what do I bring to the pound,
    拖吊保管場的電話和地址, 車不見了怎麼知道是不是被拖吊, 不是車主可以領車嗎, 公司車或租來的車被拖吊怎麼領,
    領回被拖吊車輛的手續, 機車被拖吊到哪裡怎麼查

- id: towing-fees
  source: { penaltyAct: [85-3], penaltyStandards: [48] }
  question:
    zh: 拖吊費和保管費怎麼算？
    en: How much are towing and storage fees?
  answer:
    zh: 車主要付一次移置費，再加上依保管時間計算的保管費，和罰鍰分開。金額由各縣市依車種訂定，請洽保管場。沒有異議的話，罰鍰可以在領車時一起繳。
    en: The owner pays a towing fee, plus storage for the time held, apart from the fine. Each city or county sets the
      amounts by vehicle type, so ask the pound. If you accept the ticket, you can pay it when you collect the vehicle.
  examples: |
    被拖吊要多少錢, 機車拖吊費用, 移置費, 違規拖吊的移置保管費收費標準, 違停被拖吊要花多少錢,
    how much to get a towed car back, 繳了拖吊費還要繳罰單嗎, 保管費一天多少, 領車時可以一起繳罰鍰嗎, 拖吊費可以刷卡嗎,
    車被拖吊要準備多少錢領車, how much to get my scooter back from the pound

- id: towing-rules
  source: { penaltyAct: [56, 85-3] }
  question:
    zh: 什麼情況車會被拖吊？
    en: When can a vehicle be towed?
  answer:
    zh: 違規停車時，駕駛不在車上或不肯移車，警察或交通助理就可以拖吊，也可以用民間拖吊車；處罰條例沒有要求先廣播或通知，但各縣市另有自己的作業規定。沒掛牌、無照駕駛和酒駕的車也會被移置。
    en: Police or traffic assistants can tow an illegally parked vehicle whose driver is away or won't move it, also
      with a private truck. The Act requires no warning first, but each city has its own procedure. Vehicles without
      plates, or with unlicensed or drunk drivers, are removed too.
  examples: |
    違停一定會被拖吊嗎, 拖吊的規定和程序, 拖吊前會先通知車主嗎, 為什麼我的車被拖吊, 拖吊的法律依據,
    拖吊違規車輛的法令依據, 拖吊前要先廣播或鳴笛嗎, 民間拖吊車可以拖違停嗎, 車上有留電話為什麼還被拖吊,
    為什麼只拖我的車沒拖別人, 為什麼有的違停只開單不拖吊

- id: unclaimed-vehicle
  source: { penaltyAct: [85-3] }
  question:
    zh: 被拖吊的車一直不領會怎樣？
    en: What if I never collect a towed vehicle?
  answer:
    zh: 通知後沒在期限內領回，再公告 1 個月仍沒人認領，車就會被拍賣，價款先扣罰鍰、移置費和保管費。
    en: After a notice and a month's public announcement, it is auctioned. Fines, towing and storage come out of the
      proceeds.
  examples: 保管場的車會被拍賣嗎, 逾期未領的車怎麼處理, 保管場的車多久會拍賣, 車被拍賣後的錢可以領嗎

- id: impounded-vehicle
  screens: [Tickets]
  source: { penaltyAct: [85-2], penaltyStandards: [64] }
  question:
    zh: 酒駕或無照被扣的車怎麼領回？
    en: How do I get back a vehicle impounded for drink or unlicensed driving?
  answer:
    zh: 保管原因消失後，車主或受託人帶保管收據和行照去領。酒駕原則上還要附罰鍰收據；初犯且沒肇事，辦分期並繳第一期就能領。
    en: Once the reason for holding it has ended, the owner or an agent takes the custody receipt and registration card.
      Drink-driving normally needs the fine's receipt too, or the first instalment's for a first offence with no crash.
  examples: 酒駕扣車怎麼領車, 車被警察扣走, 酒駕被移置的車怎麼領回

- id: unplated-vehicle-pound
  screens: [Offices]
  source: { penaltyAct: [12, 85-2, 85-3] }
  question:
    zh: 沒掛牌的車被拖走，怎麼領回？
    en: How do I get back a vehicle towed for having no plates?
  answer:
    zh: 還能用的無牌車由警察移到當地的保管場，廢棄車則由環保局移置，請先向兩者查詢。領車要帶身分證件和行照、來歷證明等車主證明，並付移置費和保管費。
    en: The police take a usable one to the local pound, and the environmental bureau takes a wreck, so ask both. Bring
      your ID and proof of ownership, and pay for towing and storage.
  examples: |
    無牌車被拖到哪裡, 無牌車領車要帶什麼, 無牌車被移置到保管場怎麼領, 無牌車的移置費和保管費, 未懸掛號牌車輛的處理程序

- id: abandoned-vehicle
  source: { penaltyAct: [12, 82-1], abandonedVehicleRules: [2, 4] }
  question:
    zh: 路邊的廢棄車或無牌車怎麼檢舉？
    en: How do I report an abandoned or unplated vehicle?
  answer:
    zh: 向當地警察機關或環保局通報。髒污鏽蝕而明顯不能用的車、事故車、解體車，或車主書面放棄的車算廢棄車：張貼通知 7 天沒人清理就移置，公告 1 個月沒人認領就清除。還能用的無牌車由警察開單並移置。
    en: Tell the local police or environmental bureau. A vehicle is abandoned if it is evidently unusable, wrecked,
      stripped or given up in writing. It is removed 7 days after a notice is posted, and disposed of after 1 month
      unclaimed. The police ticket and tow usable vehicles without plates.
  examples: |
    報廢車占用道路, 沒有車牌的車長期停在路邊找誰處理, 檢舉沒掛牌的車, 檢舉廢棄車, 路邊有車停很久都沒動, 怎樣算廢棄車,
    廢棄車輛的認定標準和查報流程, 廢棄機車占用騎樓或車格, 路邊沒牌的機車可以檢舉嗎, 廢棄車占用道路怎麼處理,
    廢棄機車占用騎樓或巷道, 廢棄車的認定標準, 廢棄車查報後多久會拖走, 有牌的廢棄車由哪個單位處理

- id: marked-as-abandoned
  source: { penaltyAct: [82-1] }
  question:
    zh: 我的車被當成廢棄車貼了通知，怎麼辦？
    en: My vehicle was tagged as abandoned. What do I do?
  answer:
    zh: 在通知的期限內把車移走，並帶行照和身分證件聯絡張貼的警察機關或環保局撤案。已被移置的，要在 1 個月的公告期內認領，並付移置費和保管費。
    en: Move it before the notice's deadline, and contact the police unit or environmental bureau on it with your ID and
      registration card. If it has been removed, claim it within the month's announcement and pay for towing and
      storage.
  examples: |
    車被查報成廢棄車要怎麼撤銷, 車被環保局當成廢棄車要怎麼撤案, 車被環保局拖走怎麼領回, 車上被貼廢棄車輛清理通知,
    車還要用卻被貼移車通知, 被警察或環保局查報為廢棄車要怎麼申請撤案

- id: towed-bicycle
  source: { penaltyAct: [74], safetyRules: [131] }
  question:
    zh: 自行車被拖吊，去哪裡領？
    en: My bicycle was removed. Where do I get it back?
  answer:
    zh: 沒停在規定位置的自行車，可能被縣市政府依當地的規定移置。請向當地的停車管理單位或 1999 查詢保管場，帶身分證件認領。
    en: A bicycle parked outside the marked places can be removed under local rules. Ask the city's parking office, or
      call 1999, for the pound, and take your ID.
  examples: |
    腳踏車被拖走怎麼領車, 自行車違停會被拖吊嗎, 被移置的自行車怎麼領回, 自行車被移置要繳費嗎, 廢棄腳踏車找誰清除,
    被拖的自行車沒人領怎麼處理

- id: towed-belongings
  source: { penaltyAct: [85-3] }
  question:
    zh: 車被拖吊，證件還在車上怎麼辦？
    en: My papers are inside the towed vehicle. What do I do?
  answer:
    zh: 請直接到保管場說明，工作人員核對身分後，通常會陪你取出證件再辦領車。不是車主本人時要帶什麼，請先電話問保管場。
    en: Go to the pound and explain. After checking who you are, staff usually take you to fetch them. If you aren't the
      owner, phone first to ask what to bring.
  examples: 沒帶行照可以領被拖吊的車嗎

- id: pound-hours
  question:
    zh: 拖吊保管場晚上或假日可以領車嗎？
    en: When is the tow pound open?
  answer:
    zh: 保管場的領車時間和拖吊的執勤時段由各縣市訂定，請先打地上留的電話，或查當地交通警察大隊的網站。保管費按時間累計，越早領越省。
    en: Each city sets its pound's hours and when it tows. Call the number chalked on the road, or see the local traffic
      police's website. Storage fees add up, so go early.
  examples: 拖吊場的營業時間, 半夜可以去保管場領車嗎, 拖吊車幾點開始拖, 下雨天或晚上也會拖吊嗎

- id: towing-owner-arrives
  source: { penaltyAct: [56] }
  question:
    zh: 拖吊時車主趕到，可以把車放下來嗎？
    en: Will they release my vehicle if I arrive during the tow?
  answer:
    zh: 各縣市的作業規定不同，通常車還沒被拖離原位就會放行，已經拖離就要到保管場領。不論有沒有拖走，違規停車的罰單都照開。
    en: It depends on the city's rules. It is usually released if it hasn't left the spot, and otherwise you collect it
      at the pound. The parking ticket stands either way.
  examples: 車主到場還能拖吊嗎, 車已經上架人到了還要拖走嗎, 駕駛趕回現場可以停止拖吊嗎

- id: towing-dispute
  source: { penaltyAct: [9] }
  question:
    zh: 被拖吊不服，或車被拖壞了怎麼辦？
    en: What if the tow was wrong or damaged my vehicle?
  answer:
    zh: 領車時先檢查，有損壞請當場拍照並請保管場登記，再向執行拖吊的機關求償。認為不該拖，先繳費領車，並在 30 天內對罰單申訴；撤銷後可以憑收據申請退還移置費和保管費。
    en: Check it at the pound, photograph any damage and have it recorded, then claim from the agency that towed it. To
      contest the tow, collect the vehicle and object to the ticket within 30 days. If it is cancelled, reclaim the fees
      with your receipt.
  examples: |
    拖吊把車弄壞可以求償嗎, 對拖吊不服, 被拖吊怎麼申訴, 申訴成功拖吊費會退嗎, 拖吊後車內物品不見,
    拖吊造成車輛損傷的賠償, my car was damaged by towing

- id: give-up-vehicle
  source: { abandonedVehicleRules: [2], safetyRules: [30] }
  question:
    zh: 不要的舊車，可以請回收商或環保局收走嗎？
    en: Who recycles an unwanted vehicle?
  answer:
    zh: 帶身分證件和行照，交給環境部登記的回收商並拿回收證明；停在路邊的車也可以書面放棄，由環保局移置。車牌要自己繳回監理站辦報廢，稅費才會停。
    en: Give it to a registered recycler, with your ID and registration card, and keep the certificate. One on the
      street can be given up in writing for the environmental bureau to remove. Return the plates to a vehicle office,
      or taxes go on.
  examples: 舊車不要了想回收, 廢機車回收找誰, 車主想放棄車輛請環保局拖走, 合法的廢車回收商
