- id: road-use-permit
  source: { safetyRules: [137, 141, 142, 143] }
  question:
    zh: 辦活動、搭棚或施工要用到馬路，怎麼申請？
    en: How do I get permission to use a road for an event or works?
  answer:
    zh: 在道路辦活動、宴席、婚喪搭棚或拍片，要先向當地警察機關申請。施工或挖路則向道路主管機關申請。文件和提前的天數由各縣市規定。
    en: An event, banquet, marquee or film shoot on a road needs the local police's permission first. Building or
      digging needs the road authority's. Each city sets the papers and notice.
  examples: |
    借用道路舉辦活動, 申請路權, 臨時使用道路, 搬家吊車要占用車道, 辦喪事在門口搭棚要申請嗎, 廟會遶境封路合法嗎,
    路跑或遊行要申請交通管制嗎, 在馬路上辦桌請客, 申請使用道路要幾天前提出, 道路施工的交通維持申請, 拍片要封街,
    舉辦活動要使用道路向哪個單位申請, 申請借用道路的文件和程序, 占用馬路辦活動需要許可嗎

- id: reserving-bay
  source: { penaltyAct: [78, 82] }
  question:
    zh: 可以用人站著占停車位嗎？
    en: Can I stand in a parking bay to hold it?
  answer:
    zh: 路邊車格不能預留。站在路上阻礙交通，可能罰 NT$500；攔阻人車通行或放東西占位，罰 NT$1,200 到 2,400。遇到時請撥 110，不要硬擠。
    en: Street bays can't be reserved. Standing in the way of traffic can cost NT$500, and blocking vehicles or placing
      objects NT$1,200 to 2,400. Call 110 instead of forcing your way in.
  examples: 人肉占車位違法嗎, 有人站在停車格不讓我停

- id: street-stall
  source: { penaltyAct: [56, 82, 83] }
  question:
    zh: 在路邊、騎樓或停車格擺攤會被罰嗎？
    en: Can I trade from the roadside or a parking bay?
  answer:
    zh: 沒經許可在道路或騎樓擺攤，罰 NT$1,200 到 2,400，攤架可能被沒入。在停車格停車營業罰 NT$600 到 1,200。在車道上發傳單或賣東西不聽勸，罰 NT$300 到 600。可以向警察檢舉。
    en: A stall on a road or arcade without a permit costs NT$1,200 to 2,400, and can be confiscated. Trading from a
      vehicle in a bay costs NT$600 to 1,200. Leafleting or selling in traffic after a warning costs NT$300 to 600. The
      police take reports.
  examples: |
    路邊擺攤, 餐車停在停車格做生意, 檢舉流動攤販占用道路, 在路口發傳單或賣玉蘭花, 在停車格擺攤,
    攤販占用騎樓或巷道違規嗎

- id: arcade-use
  source: { penaltyAct: [3, 82, 90-3] }
  question:
    zh: 騎樓是私人的，可以自己使用嗎？
    en: Can I use the arcade in front of my building as I like?
  answer:
    zh: 騎樓即使是私有的，法律上仍是道路和人行道，要供公眾通行。堆東西或圍起來妨礙通行，罰 NT$1,200 到 2,400；停車要看當地政府有沒有開放。
    en: Even when privately owned, an arcade is legally a road and a sidewalk. Blocking it costs NT$1,200 to 2,400, and
      parking depends on whether the city allows it.
  examples: 騎樓堆放雜物, 騎樓算私人土地還是道路, 店家把騎樓圍起來, 騎樓被占用怎麼檢舉, 騎樓被堵住可以檢舉嗎

- id: what-is-a-road
  source: { penaltyAct: [3] }
  question:
    zh: 交通法規管哪些地方？什麼算道路？
    en: Where does traffic law apply?
  answer:
    zh: 公路、街道、巷弄、廣場、騎樓、走廊和其他供公眾通行的地方都是道路，不論土地是誰的。有門禁的校園、社區和停車場通常不算，由管理單位處理。
    en: On highways, streets, alleys, squares, arcades and anywhere else open to public passage, whoever owns the land.
      Gated campuses, estates and car parks usually aren't roads, and their managers set the rules.
  examples: 道路的定義, 校園或社區裡的路適用交通規則嗎, 私人土地上無照開車會被罰嗎, 既成道路或私設巷道警察可以取締嗎

- id: burning-by-road
  source: { penaltyAct: [82] }
  question:
    zh: 在路邊燒東西或施工作業會被罰嗎？
    en: Can I burn things or work on the roadside?
  answer:
    zh: 在路旁燃燒物品，濃煙妨礙行車視線，或把道路當工作場所，罰 NT$1,200 到 2,400。可以撥 110 反映。
    en: Smoke that obscures drivers' view, or using the road as a workplace, costs NT$1,200 to 2,400. Call 110 about it.
  examples: 馬路邊燒金紙, 占用道路洗車或修車

- id: loose-animal
  source: { penaltyAct: [84] }
  question:
    zh: 放任寵物在馬路上跑會被罰嗎？
    en: Can I be fined for letting a pet run in the road?
  answer:
    zh: 放任或牽著動物在道路奔走而妨害交通，飼主罰 NT$300 到 600；造成車禍還可能要賠償。
    en: Letting or leading an animal so that it hinders traffic costs the keeper NT$300 to 600, and you may owe damages
      for a crash.
  examples: 狗衝出來害我摔車飼主有責任嗎, 遛狗沒牽繩跑到路上

- id: report-signal-fault
  source: { safetyRules: [102] }
  question:
    zh: 紅綠燈故障或標誌損壞，要怎麼通報？
    en: How do I report a broken traffic light or sign?
  answer:
    zh: 請撥 1999 或通知當地交通局，影響安全時撥 110。號誌故障又沒人指揮時，當成無號誌路口：減速，支線讓幹線，車道少的讓車道多的，轉彎讓直行，條件相同時左方車讓右方車。
    en: 'Call 1999 or the local transport office, or 110 if it is dangerous. With the lights out and nobody directing,
      slow down: side roads yield to main roads, fewer lanes to more, turning traffic to through traffic, and otherwise
      the vehicle on the left yields.'
  examples: 號誌不亮要找誰修, 紅綠燈壞了可以直接過嗎, 反射鏡或交通標誌歪掉, 路面有坑洞向誰通報, 交通號誌故障通報專線

- id: request-traffic-facility
  question:
    zh: 怎麼建議增設紅綠燈、標誌或測速照相？
    en: How do I ask for a traffic light, sign or camera?
  answer:
    zh: 號誌和秒數、標誌標線、反射鏡、減速設施和單行道，請向當地交通局或 1999 提出，由它會勘決定。測速和違規照相設備，或加強取締，請向當地警察局建議。
    en: Ask the local transport office, or call 1999, about signals and their timing, signs, markings, mirrors, humps
      and one-way streets. It decides after a site visit. Ask the local police about cameras or more enforcement.
  examples: |
    申請設置反射鏡, 紅燈秒數太長向誰反映, 申請在路口裝設號誌, 巷子想設減速丘, 申請改成單行道,
    申請劃設斑馬線或標線型人行道, 建議裝測速照相機, 設置交通號誌的條件, 申請設置交通標誌或標線,
    建議調整路口號誌或增設左轉燈

- id: traffic-information
  question:
    zh: 哪裡可以查路況和交通管制？
    en: Where can I check traffic and road closures?
  answer:
    zh: 國道請查高速公路 1968，省道查公路局的網站，市區的活動和施工管制查當地交通局或警察局。路伴沒有即時路況。
    en: Use the 1968 service for freeways, the Highway Bureau's website for provincial roads, and the local transport
      office or police for events and works. Luban has no live traffic.
  examples: 國道現在塞車嗎, 連假的高乘載管制時間, 哪些路段封閉施工

- id: volunteer-warden
  question:
    zh: 怎麼申請義交協助，或加入義交？
    en: How do I request or become a volunteer traffic warden?
  answer:
    zh: 義交由各縣市警察局的交通單位管理。活動或施工要請義交協勤，或想報名加入，資格和費用請洽當地的交通警察大隊。
    en: Each city's traffic police run the volunteers. Ask them about wardens for an event or works, the cost, and how
      to join.
  examples: 辦活動想請義交來指揮, 當義交的資格
