- id: where-not-to-park
  source: { penaltyAct: [55, 56], safetyRules: [111, 112] }
  question:
    zh: 哪些地方不能停車？
    en: Where is parking not allowed?
  answer:
    zh: 紅線、黃線管制時段、人行道、斑馬線、橋樑、隧道、快車道、路口和公車站 10 公尺內、消防栓 5 公尺內，以及會妨礙通行的地方都不能停。標線本身就有效，不必另外立牌；法規列出的地點沒畫線也不能停。
    en: Not on red lines, yellow lines in their hours, sidewalks, crosswalks, bridges, tunnels or fast lanes, within 10
      m of a junction or bus stop or 5 m of a hydrant, or where you block others. A line needs no sign, and the listed
      places need no line.
  examples: |
    沒畫紅線為什麼被開違停, 沒有禁止停車標誌也會被開單嗎, 路邊沒畫線可以停車嗎, 怎樣算違規停車, parking rules,
    where can I park on the street, 禁止停車的地點有哪些, 停車的規定

- id: white-line-parking
  source: { safetyRules: [111, 112], markingRules: [183, 183-1] }
  question:
    zh: 路邊白線可以停車嗎？
    en: Can I park on a white line?
  answer:
    zh: 15 公分寬的白實線是路面邊線，本身不禁止停車，但要順向緊靠路邊、不妨礙通行，並避開路口、公車站和消防栓。較細的白線是車道分隔線，不能停在車道上。
    en: A solid white line 15 cm wide marks the road's edge and doesn't itself ban parking. Park close in, with the
      traffic, blocking nobody, and clear of junctions, bus stops and hydrants. A thinner line divides lanes, where you
      can't park.
  examples: 停白線被開單

- id: night-parking
  source: { penaltyStandards: [12], markingRules: [169] }
  question:
    zh: 半夜可以停紅線嗎？
    en: Can I park on a red line at night?
  answer:
    zh: 紅線全天都禁止停車。凌晨 0 到 6 點情節輕微時，警察可以只勸導，但仍然可以開單；占用身障車位、妨礙消防，或妨礙通行被檢舉的都不適用。
    en: A red line applies all day. From midnight to 6:00 the police may only warn you, but they can still ticket. That
      never covers disabled bays, fire access, or an obstruction that someone reports.
  examples: 深夜違停會被開單嗎, 凌晨停紅線, 晚上紅線可以停車嗎

- id: holiday-parking
  source: { markingRules: [168, 169], safetyRules: [112] }
  question:
    zh: 假日或颱風天，紅黃線可以停車嗎？
    en: Do parking lines apply on holidays or in a typhoon?
  answer:
    zh: 紅線和黃線每天都有效，假日也會取締和拖吊。只有現場標誌另有註明，或縣市政府因颱風等公告開放時才能停；補班日怎麼算，也以當地公告為準。
    en: Red and yellow lines apply every day, holidays included. You may park only where a sign says so, or when the
      local government opens them, as in a typhoon. It also announces how make-up workdays count.
  examples: 過年違停會拖吊嗎, 颱風天停紅線, 補班日的停車管制算平日嗎, 假日哪些路段開放停車

- id: large-motorcycle-parking
  source: { penaltyAct: [92], safetyRules: [99-1, 112] }
  question:
    zh: 大型重機要停汽車格還是機車格？
    en: Where does a large motorcycle park?
  answer:
    zh: 紅牌和黃牌重機比照小型汽車，停汽車格，一格可以停不只一輛。能不能停機車格，要看縣市政府的公告和現場標示。
    en: Red- and yellow-plate motorcycles count as cars and use car bays, several to a bay. Scooter bays are open to
      them only where the local government says so.
  examples: 重機可以停汽車停車格嗎, 黃牌停機車格

- id: request-parking-line
  source: { penaltyAct: [5, 82] }
  question:
    zh: 怎麼申請畫紅線或塗掉紅線？
    en: How do I get a red line painted or removed?
  answer:
    zh: 紅黃線由縣市政府的交通單位依路寬和現場狀況決定，請向當地交通局或 1999 申請會勘。自己畫線或塗掉，罰 NT$1,200 到 2,400。
    en: The local transport bureau decides by the road's width and use, so ask it, or call 1999, for a site visit.
      Painting or removing a line yourself costs NT$1,200 to 2,400.
  examples: 我家巷子想劃紅線, 可以自己畫紅線嗎, 紅黃線劃設的標準, 申請塗銷紅線, 門口想申請禁停標線, 申請劃設停車格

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
    如何知道車子是不是被拖吊, 不是車主可以領車嗎, 機車被拖吊怎麼辦, 車不見了是不是被拖吊, what do I bring to the pound

- id: towing-fees
  source: { penaltyAct: [85-3] }
  question:
    zh: 拖吊費和保管費怎麼算？
    en: How much are towing and storage fees?
  answer:
    zh: 車主要付一次移置費，再加上依保管時間計算的保管費，和罰鍰分開。金額由各縣市依車種訂定，請洽保管場。
    en: The owner pays a towing fee, plus storage for the time held, apart from the fine. Each city or county sets the
      amounts by vehicle type, so ask the pound.
  examples: |
    被拖吊要多少錢, 機車拖吊費用, 移置費, 違規拖吊的移置保管費收費標準, 違停被拖吊要花多少錢,
    how much to get a towed car back

- id: towing-rules
  source: { penaltyAct: [56, 85-3] }
  question:
    zh: 什麼情況車會被拖吊？
    en: When can a vehicle be towed?
  answer:
    zh: 違規停車時，駕駛不在車上或不肯移車，就可以拖吊。沒掛牌、無照駕駛和酒駕的車也會被移置。認為拖錯或車被拖壞，請當場拍照，向執行的警察機關申訴。
    en: An illegally parked vehicle can be towed if the driver is away or won't move it. So can one without plates, or
      driven unlicensed or drunk. If it was wrongly towed or damaged, take photos and complain to the police unit.
  examples: |
    違停一定會被拖吊嗎, 車主到場還能拖吊嗎, 拖吊把車弄壞可以求償嗎, 對拖吊不服, my car was damaged by towing,
    拖吊的規定和程序, 拖吊前會先通知車主嗎, 車上有人可以拖吊嗎, 為什麼我的車被拖吊, 拖吊的法律依據,
    下雨天或晚上也會拖吊嗎

- id: unclaimed-vehicle
  source: { penaltyAct: [85-3] }
  question:
    zh: 被拖吊的車一直不領會怎樣？
    en: What if I never collect a towed vehicle?
  answer:
    zh: 通知後沒在期限內領回，再公告 1 個月仍沒人認領，車就會被拍賣，價款先扣罰鍰、移置費和保管費。
    en: After a notice and a month's public announcement, it is auctioned. Fines, towing and storage come out of the
      proceeds.
  examples: 保管場的車會被拍賣嗎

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
  examples: 無牌車被拖到哪裡, 無牌車領車要帶什麼, 無牌車被移置到保管場怎麼領

- id: abandoned-vehicle
  source: { penaltyAct: [12, 82-1] }
  question:
    zh: 路邊的廢棄車或無牌車怎麼檢舉？
    en: How do I report an abandoned or unplated vehicle?
  answer:
    zh: 向當地警察機關或環保局通報。廢棄車經通知仍不清理，會由環保局移置，公告 1 個月沒人認領就當廢棄物清除。還能用的無牌車由警察開單並移置。
    en: Tell the local police or environmental bureau. A wreck that its owner doesn't clear is removed, and scrapped
      after a month's notice. A usable vehicle without plates is ticketed and towed by the police.
  examples: |
    報廢車占用道路, 沒有車牌的車長期停在路邊找誰處理, 檢舉沒掛牌的車, 檢舉廢棄車, 路邊有車停很久都沒動, 怎樣算廢棄車,
    廢棄車輛的認定標準和查報流程, 廢棄機車占用騎樓或車格, 路邊沒牌的機車可以檢舉嗎, 廢棄車占用道路怎麼處理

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
  examples: 車被查報成廢棄車要怎麼撤銷, 車被環保局當成廢棄車要怎麼撤案

- id: parking-fees
  screens: [Tickets]
  source: { penaltyAct: [56] }
  question:
    zh: 路邊停車費怎麼繳？忘了繳會怎樣？
    en: How do I pay a roadside parking fee, and what if I forget?
  answer:
    zh: 停車費由各縣市的停車管理單位收取，請在繳費單的期限內到超商或它的網站繳，單子不見也能查詢補單；路伴不能代收。逾期會收到催繳通知，要在 7 天內連同工本費繳清，否則罰 NT$300。其他問題請洽該單位。
    en: The city's parking office collects it, by the date on the slip, at stores or on its website, where a lost slip
      can be looked up too. Luban can't take it. If you are late you get a reminder, with 7 days to pay it and a
      handling charge. After that the fine is NT$300.
  examples: |
    可以繳停車費嗎, 路邊停車費忘記繳, 停車單不見了, 停車費催繳的工本費, 停車費沒繳會收到罰單嗎, unpaid parking fee,
    一直不繳停車費會怎樣, 停車費逾期, 停車費去哪裡繳, 停收費車格沒繳費, 停車費的繳費期限,
    停車費可以用行動支付或自動扣繳嗎, 超商繳停車費, 查有沒有停車費沒繳, 停車繳費單過期了怎麼補繳,
    how do I pay for street parking

- id: parking-concessions
  question:
    zh: 身障者或電動車停車有優惠嗎？
    en: Are there parking concessions for disabled people or electric vehicles?
  answer:
    zh: 路邊停車的優惠、免費時數和銷單方式由各縣市訂定，請洽當地的停車管理單位。身心障礙者專用停車位識別證則向社會局申請。
    en: Each city or county sets its own concessions and how to claim them, so ask its parking office. The social
      welfare bureau issues disabled parking permits.
  examples: |
    身障停車免費怎麼銷單, 申請身心障礙停車識別證, 電動機車停車免費嗎, apply for a disabled parking permit,
    身障者停車月票優惠, 身障停車證遺失補發或換發, 孕婦停車證

- id: tolls
  screens: [Tickets]
  source: { penaltyAct: [27] }
  question:
    zh: 國道通行費沒繳會怎樣？
    en: What if I don't pay a freeway toll?
  answer:
    zh: 通行費要向遠通電收繳，不能在路伴繳。收到書面催繳後仍沒在期限內補繳，會罰 NT$300，那張罰單才會出現在路伴。
    en: Tolls are paid to the toll operator, FETC, and not in Luban. If you miss the written reminder's deadline you are
      fined NT$300, and that ticket does appear here.
  examples: etag 欠費, 可以繳通行費嗎, 過路費逾期, can I pay tolls here

- id: towed-bicycle
  source: { penaltyAct: [74], safetyRules: [131] }
  question:
    zh: 自行車被拖吊，去哪裡領？
    en: My bicycle was removed. Where do I get it back?
  answer:
    zh: 沒停在規定位置的自行車，可能被縣市政府依當地的規定移置。請向當地的停車管理單位或 1999 查詢保管場，帶身分證件認領。
    en: A bicycle parked outside the marked places can be removed under local rules. Ask the city's parking office, or
      call 1999, for the pound, and take your ID.
  examples: 腳踏車被拖走怎麼領車, 自行車違停會被拖吊嗎, 被移置的自行車怎麼領回

- id: moved-scooter
  screens: [Tickets]
  source: { penaltyAct: [9, 85] }
  question:
    zh: 機車被別人移到紅線而被開單，怎麼辦？
    en: Someone moved my scooter and it got a ticket. What can I do?
  answer:
    zh: 法規推定車主有過失，所以要由你舉證。請盡快向派出所報案並請求調閱監視器，在 30 天內附上證據申訴。
    en: The owner is presumed at fault, so you need proof. Report it to the police at once and ask for camera footage,
      then object within 30 days with that evidence.
  examples: 車被人移出停車格被拖吊, 機車被移車

- id: parking-fee-dispute
  source: { penaltyAct: [56] }
  question:
    zh: 對停車費或催繳單有疑問怎麼辦？
    en: How do I query or dispute a parking fee?
  answer:
    zh: 停車費的申訴、撤銷、入帳查詢、重複繳費退費，以及收據和統一編號，都請洽開單的縣市停車管理單位，並問清楚處理期間要不要先繳。請留著收據，被催繳時才能證明。
    en: Take disputes, missing payments, refunds and receipts to the city parking office that issued the bill, and ask
      whether to pay meanwhile. Keep your receipt, in case a reminder comes.
  examples: |
    停車費申訴, 停車費重複繳怎麼退, 停車費繳了還被催繳, 停車費的收據, 停車費多久入帳, 查詢停車費, 停車費怎麼計算,
    停車費收據要打統編, 停車單的車號或時間開錯, 沒停車卻收到停車費

- id: vehicle-damaged
  source: { penaltyAct: [62] }
  question:
    zh: 車停著被撞或被刮，對方跑了怎麼辦？
    en: My parked vehicle was hit and the driver left. What do I do?
  answer:
    zh: 先不要移車，拍照後撥 110 報案，請警察調閱監視器，並保留行車影像。肇事後沒處理就離開的駕駛，會被罰鍰並吊扣駕照。
    en: Leave it where it is, take photos and call 110. Ask the police for camera footage, and keep your own. A driver
      who leaves without dealing with it is fined and suspended.
  examples: 我的車被撞但對方肇逃, 路邊停車被擦撞找不到人

- id: alley-parking
  source: { penaltyAct: [3, 56], safetyRules: [111, 112] }
  question:
    zh: 巷子裡或自家門口可以停車嗎？
    en: Can I park in an alley or outside my own door?
  answer:
    zh: 巷弄和自家門前也是道路，沒有專用權。沒畫禁停標線、離路口 10 公尺以上、緊靠路邊而且不妨礙通行才能停，否則一樣會被開單或拖吊。
    en: Alleys and the street outside your door are public roads that nobody can reserve. You may park only with no ban
      marked, over 10 m from a junction, close in and blocking nobody. Otherwise it can be ticketed or towed.
  examples: 巷弄違停也會取締嗎, 停在自己家門口被開單, 停在水溝蓋上, 狹小巷道停車

- id: private-land-parking
  source: { penaltyAct: [3] }
  question:
    zh: 私人土地、社區或公園裡亂停車，誰來管？
    en: Who deals with parking on private land or in a park?
  answer:
    zh: 交通法規只管供公眾通行的道路；私有地如果供公眾通行，也算道路。社區內部和私人車位請找管委會或循民事途徑。公園和河濱依各縣市的自治條例處罰，金額請洽管理單位。
    en: Traffic law covers roads that are open to the public, privately owned ones included. Inside a complex or a
      private bay, go to its management or a civil court. Parks and riversides have local bylaws, so ask their office.
  examples: 私人車位被占用可以拖吊嗎, 私有地停車被開單, 在公園或河濱停車的罰則, 地下停車場違停

- id: scooter-parking
  source: { penaltyAct: [56, 90-3], safetyRules: [112, 131] }
  question:
    zh: 機車可以停在哪裡？
    en: Where may I park a scooter?
  answer:
    zh: 請停在機車格，或沒有禁停標線且不妨礙通行的路邊。人行道和騎樓只有當地政府劃設或公告開放的地方能停。沒有自行車架的地方，自行車可以比照機車停放。
    en: In a scooter bay, or at a kerb with no ban where it blocks nobody. Sidewalks and arcades are open only where the
      local government says so. A bicycle may park like a scooter where there is no rack.
  examples: 機車沒停在格子裡會被開單嗎, 機車退出騎樓的路段, 腳踏車可以停機車格嗎, 微型電動二輪車要停哪裡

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
  examples: 變更停車費催繳通知的寄送地址, 沒收到停車費催繳單就被罰

- id: parking-rates
  question:
    zh: 路邊停車怎麼收費？有月票嗎？
    en: What does roadside parking cost, and are there passes?
  answer:
    zh: 費率、收費時段、月票和公有停車場的規定由各縣市訂定，請看車格旁的告示牌，或洽當地的停車管理單位。
    en: Each city or county sets its rates, hours, passes and car park rules. See the sign by the bay, or ask its
      parking office.
  examples: 停車格的收費時間, 停車費率, 假日停車要收費嗎, 停車場月票, 機車停車要收費嗎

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

- id: car-alarm
  question:
    zh: 汽車防盜器一直響，可以找誰處理？
    en: Who deals with a car alarm that won't stop?
  answer:
    zh: 請撥 110，由警察聯絡車主或到場處理。持續的噪音也可以向當地環保局反映。
    en: Call 110, and the police will contact the owner or attend. You can also report lasting noise to the
      environmental bureau.
  examples: 車子警報器很吵
