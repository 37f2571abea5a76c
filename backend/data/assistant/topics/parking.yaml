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
    where can I park on the street, 禁止停車的地點有哪些, 停車的規定, 沒畫停車格的路邊能停嗎, 沒有紅黃線為什麼被拖吊,
    橋下或彎道可以停車嗎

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
  examples: |
    過年違停會拖吊嗎, 颱風天停紅線, 補班日的停車管制算平日嗎, 假日哪些路段開放停車, 颱風天開放紅黃線停車嗎,
    連假期間會拖吊嗎, 週末黃線停車會被開單嗎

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
  examples: |
    我家巷子想劃紅線, 可以自己畫紅線嗎, 紅黃線劃設的標準, 申請塗銷紅線, 門口想申請禁停標線, 紅線可以申請改成黃線嗎,
    車庫出入口申請劃紅線或網狀線, 有人私自畫紅線, 紅線是哪個單位畫的, 紅線畫得不合理向誰反映,
    申請劃設禁止停車標線的程序

- id: tolls
  screens: [Tickets]
  source: { penaltyAct: [27] }
  question:
    zh: 國道通行費怎麼繳？沒繳會怎樣？
    en: How do I pay freeway tolls, and what if I don't?
  answer:
    zh: 通行費要向遠通電收繳，不能在路伴繳。收到書面催繳後仍沒在期限內補繳，會罰 NT$300，那張罰單才會出現在路伴。費率和試算請查遠通電收的網站。
    en: Tolls are paid to the toll operator, FETC, and not in Luban. If you miss the written reminder's deadline you are
      fined NT$300, and that ticket does appear here. Its website has the rates and a calculator.
  examples: |
    etag 欠費, 可以繳通行費嗎, 過路費逾期, can I pay tolls here, 沒裝 etag 可以上國道嗎, 國道通行費怎麼繳,
    通行費沒繳的罰單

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
  examples: 車被人移出停車格被拖吊, 機車被移車, 可以移動別人的機車嗎, 機車被人搬到格子外面

- id: vehicle-damaged
  source: { penaltyAct: [62] }
  question:
    zh: 車被撞或被刮，對方跑了怎麼辦？
    en: What if someone hit or scratched my vehicle and left?
  answer:
    zh: 先不要移車，拍照後撥 110 報案，請警察調閱監視器，並保留行車影像。肇事後沒處理就離開的駕駛，會被罰鍰並吊扣駕照。
    en: Leave it where it is, take photos and call 110. Ask the police for camera footage, and keep your own. A driver
      who leaves without dealing with it is fined and suspended.
  examples: |
    我的車被撞但對方肇逃, 路邊停車被擦撞找不到人, 被撞之後對方逃逸怎麼報案, 後照鏡被撞壞對方開走了,
    遇到肇事逃逸該怎麼處理, someone hit my parked car and left

- id: alley-parking
  source: { penaltyAct: [3, 56], safetyRules: [111, 112] }
  question:
    zh: 巷子裡或自家門口可以停車嗎？
    en: Can I park in an alley or outside my own door?
  answer:
    zh: 巷弄和自家門前也是道路，沒有專用權。沒畫禁停標線、離路口 10 公尺以上、緊靠路邊而且不妨礙通行才能停，否則一樣會被開單或拖吊。
    en: Alleys and the street outside your door are public roads that nobody can reserve. You may park only with no ban
      marked, over 10 m from a junction, close in and blocking nobody. Otherwise it can be ticketed or towed.
  examples: 巷弄違停也會取締嗎, 停在自己家門口被開單, 狹小巷道停車, 無尾巷或死巷可以停車嗎, 巷道要多寬才能停車

- id: private-land-parking
  source: { penaltyAct: [3] }
  question:
    zh: 私人土地、社區或公園裡亂停車，誰來管？
    en: Who deals with parking on private land or in a park?
  answer:
    zh: 交通法規只管供公眾通行的道路；私有地如果供公眾通行，也算道路。社區內部和私人車位請找管委會或循民事途徑。公園和河濱依各縣市的自治條例處罰，金額請洽管理單位。
    en: Traffic law covers roads that are open to the public, privately owned ones included. Inside a complex or a
      private bay, go to its management or a civil court. Parks and riversides have local bylaws, so ask their office.
  examples: |
    私人車位被占用可以拖吊嗎, 私有地停車被開單, 在公園或河濱停車的罰則, 地下停車場違停, 我的車位被別人停了怎麼辦,
    大樓或公寓裡面停機車, 法定空地或防火巷停車, 車停在堤防外或公園被開單

- id: scooter-parking
  source: { penaltyAct: [56, 90-3], safetyRules: [112, 131] }
  question:
    zh: 機車可以停在哪裡？
    en: Where may I park a scooter?
  answer:
    zh: 請停在機車格，或沒有禁停標線且不妨礙通行的路邊。人行道和騎樓只有當地政府劃設或公告開放的地方能停。沒有自行車架的地方，自行車可以比照機車停放。
    en: In a scooter bay, or at a kerb with no ban where it blocks nobody. Sidewalks and arcades are open only where the
      local government says so. A bicycle may park like a scooter where there is no rack.
  examples: |
    機車沒停在格子裡會被開單嗎, 機車退出騎樓的路段, 腳踏車可以停機車格嗎, 微型電動二輪車要停哪裡,
    機車停車格滿了可以停旁邊嗎, 機車停放的規定, 機車退出人行道後要停哪裡

- id: car-alarm
  question:
    zh: 汽車防盜器一直響，可以找誰處理？
    en: Who deals with a car alarm that won't stop?
  answer:
    zh: 請撥 110，由警察聯絡車主或到場處理。持續的噪音也可以向當地環保局反映。
    en: Call 110, and the police will contact the owner or attend. You can also report lasting noise to the
      environmental bureau.
  examples: 車子警報器很吵

- id: breakdown-parking
  source: { penaltyAct: [9, 59], penaltyStandards: [12] }
  question:
    zh: 車故障停在路邊，被開單或拖吊怎麼辦？
    en: What if I am ticketed or towed after a breakdown?
  answer:
    zh: 故障車要盡快移到不妨礙交通的地方，並放故障標誌，不能久放。確實是不得已的，請在 30 天內附道路救援或修車單據申訴，由處罰機關認定。
    en: A broken-down vehicle must be moved out of the way soon, with a warning triangle. If you really had no choice,
      object within 30 days with the recovery or repair bill.
  examples: 車子拋錨停紅線被開單可以撤銷嗎, 故障車被拖吊

- id: occupied-stop
  source: { penaltyAct: [3, 55] }
  question:
    zh: 人在車上或打雙黃燈，還算違規停車嗎？
    en: Is it illegal parking if I stay in the car or use the hazard lights?
  answer:
    zh: 為了上下人或裝卸貨、停不到 3 分鐘且隨時能開走，才算臨時停車；否則人在車上或沒熄火也算停車。接送未滿 7 歲或行動不便的人可以久一點。紅線等禁止臨停的地方，停一下就違規，打雙黃燈也一樣。
    en: A stop is brief only if it is for people or goods, under 3 minutes, and you can drive off at once. Anything else
      is parking, even with you inside, though a child under 7 or a person with limited mobility may take longer. Where
      stopping is banned, as on a red line, hazard lights change nothing.
  examples: |
    人在車上沒熄火算違停嗎, 打雙黃燈暫停一下, 下車買個東西一下子就被開單, 違停不到三分鐘也會被罰嗎,
    閃雙黃燈就可以停路邊嗎

- id: inside-red-line
  source: { markingRules: [169], penaltyAct: [3] }
  question:
    zh: 停在紅線內側或水溝蓋上算違規嗎？
    en: Can I park on the inner side of a red line?
  answer:
    zh: 紅線管制的是那個路段，法規沒有把內側排除在外。水溝蓋、退縮地或私有地只要供公眾通行，就算道路，仍可能被開單和拖吊。
    en: A red line covers that stretch of road, and the rules make no exception for its inner side. Drain covers,
      setbacks and private land count as road if open to public passage, so you can be ticketed and towed.
  examples: 紅線裡面的空地可以停車嗎, 停在水溝蓋上, 紅線右側停車被拖吊

- id: parking-new-line
  source: { penaltyStandards: [12] }
  question:
    zh: 停車後才畫紅線，或標線不清楚，也會被罰嗎？
    en: What if the line was painted after I parked, or is worn away?
  answer:
    zh: 標線不明確或被遮住時，警察可以只勸導。已被開單或拖吊，請拍下現場，向交通局查劃設日期，再附證據申訴，由處罰機關認定。
    en: Where a marking is unclear or hidden, the police may just warn you. If you were ticketed or towed, photograph
      the spot, ask the transport office when it was painted, and object with that evidence.
  examples: 紅線模糊斑駁還被開單, 停好車之後才劃紅線被拖吊, 停在別人私畫的紅線上, 標線脫落看不清楚被舉發
