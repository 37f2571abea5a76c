# Vehicles, parts of the road and ways of driving.
vehicle: |
  車, 車子, 車輛, 汽車, 汽機車, 轎車, 小客車, 小型車, 自小客, 自小客車, 自用小客車, 自用車, 休旅車, 愛車, 四輪, 新車,
  老車, 舊車, 賣車, 買車, 領車, 扣車, 移車, 考汽車, 考汽車駕照, 汽車考試, 汽、機車, 機動車輛, 交通工具, 小車, 房車,
  私家車, car, vehicle, auto, van, suv, sedan, car test, automobile, motor vehicle, small vehicle
motorcycle: |
  機車, 摩托車, 速克達, 歐兜邁, 普重, 普通重型, 普通重型機車, 白牌, 騎士, 騎車, 電動機車, 考機車, 考普重, 考機車駕照,
  機車考試, 驗機車, 機車行, 機踏車, 二輪, 機慢車, 檔車, 小綿羊, scooter, motorcycle, motorbike, moped, gogoro,
  scooter test, motorcycle test, motorbike test, motorcycle exam, scooter exam
largeMotorcycle: |
  重機, 大型重機, 大型重型, 大型重型機車, 重型機車, 紅牌, 黃牌, 紅黃牌, 考重機, 考大型重機, large motorcycle,
  heavy motorcycle, big bike, red plate, yellow plate
lightMotorcycle: 輕型, 輕型機車, 輕機, 綠牌, 50cc, light scooter
truck: |
  貨車, 大貨車, 小貨車, 卡車, 聯結車, 砂石車, 客貨車, 客貨兩用車, 大車, 大型車, 曳引車, 水泥車, 大卡車, 貨車後面,
  貨車後斗, truck, lorry, trailer
taxi: 計程車, 小黃, taxi, cab
bicycle: 自行車, 腳踏車, 單車, 慢車, youbike, ubike, u bike, bicycle, bike, cyclist, cycling
miniElectric: |
  微型電動二輪車, 微型電動車, 電動二輪車, 微電車, 電動自行車, 電動腳踏車, 電動輔助自行車, 電輔車, e bike, ebike,
  electric bike, electric bicycle, electric two wheeler, mini electric two wheeler
standUpScooter: |
  電動滑板車, 滑板車, 平衡車, 賽格威, 電動獨輪車, 個人行動器具, e scooter, stand up e scooter, kick scooter, segway,
  hoverboard
driving: |
  開車, 騎車, 騎, 騎乘, 駕駛, 駕車, 駕駛人, 司機, 上路, 行車, 行駛, drive, drove, driven, driver, ride, rode, rider
owner: 車主, 所有人, 納稅義務人, owner
passenger: 乘客, 載人, 雙載, 三貼, 同車, 附載, 搭載, passenger, pillion
backSeat: 後座, back seat, rear seat
child: 兒童, 幼童, 小孩, 孩子, 小朋友, 嬰兒, 寶寶, 幼兒, child, children, kid, baby, toddler
minor: 未成年, 未滿18歲, 未滿十八歲, 高中生, 國中生, 16歲, 17歲, under age, underage, minor, teenager, under 18
road: 道路, 馬路, 路上, 路段, 路邊, 路旁, 平面道路, 一般道路, road, street, roadside
freeway: |
  國道, 高速公路, 快速道路, 快速公路, 交流道, 匝道, 高架橋, 高架道路, 高架, 雪隧, 雪山隧道, 國一, 國三, 國五, 中山高,
  highway, freeway, motorway, expressway
junction: 路口, 巷口, 轉角, 十字路口, 交岔路口, 交叉路口, junction, intersection, corner
lane: 車道, 線道, lane
innerLane: 內側車道, 內車道, 內線, 內線道, 快車道, 超車道, inner lane, fast lane, passing lane, inside lane
noScooterLane: 禁行機車, 禁行機車道, no scooter lane
shoulder: 路肩, shoulder, hard shoulder, emergency lane
sidewalk: 人行道, 騎樓, 紅磚道, 標線型人行道, 綠色人行道, sidewalk, pavement, footpath, arcade
crosswalk: 斑馬線, 行人穿越道, 行穿線, 枕木紋, crosswalk, zebra crossing, pedestrian crossing
levelCrossing: 平交道, 鐵路平交道, level crossing, railway crossing, railroad crossing
busStop: 公車站, 公車站牌, 站牌, 公車停靠區, 公車格, bus stop
hydrant: 消防栓, hydrant, fire hydrant
entrance: 門口, 家門口, 門前, 出入口, 車庫, 車道口, driveway, entrance, garage door, gate
marking: 標線, 畫線, 劃線, 劃設, 畫, 劃, 繪設, 補繪, 漆, marking, painted
redLine: 紅線, 紅黃線, 禁停, red line
yellowLine: 黃線, 紅黃線, yellow line
whiteLine: 白線, 白實線, 邊線, white line
doubleYellow: 雙黃線, double yellow, double yellow line
doubleWhite: 雙白線, double white, double white line, solid white line
chevron: 槽化線, chevron, gore area
stopLine: 停止線, 越線, 超線, stop line
scooterBox: 停等區, 機車停等區, waiting box, scooter box
crossing: 跨越, 跨, 壓到, 壓線, 壓, 超越, 穿越, cross, across
trafficLight: |
  紅燈, 紅綠燈, 號誌, 燈號, 等紅燈, 停紅燈, 停等紅燈, 闖紅燈, 交通號誌, 號誌燈, 綠燈, 箭頭燈, 箭頭綠燈, red light,
  traffic light, on red, ran a red, run a red, running a red, ran a red light, run a red light, jump a red light,
  green light, traffic signal
runningLight: 闖紅燈, 闖, 闖越, ran a red, run a red, running a red, ran a red light, run a red light, jump a red light
speeding: |
  超速, 超速單, 開太快, 騎太快, speeding ticket, speeding fine, for speeding, speeding, driving too fast,
  over the speed limit, over the limit
speedLimit: 速限, 限速, speed limit
tooSlow: 龜速, 太慢, 慢速, 最低速限, too slowly, too slow, minimum speed
parking: |
  停車, 停放, 停在, 停到, 停, 違停, 違停單, 亂停, 停車處, 停好, 停車場, 公有停車場, 路外停車場, 立體停車場, 地下停車場,
  平面停車場, 久停, 停置, 停靠, 長期停放, 停很久, 一直停, 免費停車, 閃黃燈停車, 閃燈停車, park, parking ticket,
  parking fine, car park, parking lot
briefStop: 臨停, 臨時停車, 暫停一下, 停一下, 暫停, 上下客, 上下車, brief stop, stop briefly, temporary stop
doubleParking: 併排, 並排, double park
bay: |
  停車格, 停車位, 停車格位, 車格, 車位, 格位, 格線, 汽車格, 機車格, 卸貨格, 格子, 停車格線, bay, parking bay,
  parking space, parking spot
loading: 卸貨, 卸貨格, 裝卸, 送貨, 上下貨, 裝卸貨, 裝卸貨物, 卸貨區, loading zone, loading bay, unloading
cargo: 貨物, 載貨, 載物, 裝載, 載東西, load, cargo
overload: 超載, 超重, 超過重量, overloaded, overweight
turning: 轉彎, 左轉, 右轉, turn, turn left, left turn, turn right, right turn
rightTurn: 右轉, turn right, right turn
twoStageTurn: |
  兩段式, 兩段式左轉, 二段式, 二段式左轉, 待轉, 待轉區, 待轉格, two stage turn, two stage left turn, hook turn
uTurn: 迴轉, 回轉, 迴車, 掉頭, u turn
turnSignal: |
  方向燈, 打方向燈, 打燈, 轉向燈, 左轉燈, 右轉燈, 打什麼燈, turn signal, indicator, indicating, blinker, signalling
laneChange: 變換車道, 換車道, 切換車道, 切車道, 變道, lane change, change lanes
overtaking: 超車, overtake
wrongWay: 逆向, 逆行, wrong way, against the traffic, against traffic
reversing: 倒車, reversing
following: 安全距離, 車距, 跟車, tailgating, following too closely, safe distance
yielding: |
  禮讓, 停讓, 不讓, 沒讓, 未讓, 避讓, 讓路, 讓道, 讓車, 讓行, 要讓, 讓行人, 禮讓行人, 未禮讓行人, yield, give way,
  make way
pedestrian: 行人, 路人, 讓行人, 禮讓行人, 未禮讓行人, pedestrian
emergencyVehicle: 救護車, 消防車, 警車, 鳴笛, 警笛, ambulance, fire engine, fire truck, emergency vehicle, siren
blocking: 擋, 擋住, 擋到, 擋道, 妨礙, 阻礙, 堵住, 堵塞, block, obstruct
occupying: 占用, 佔用, 霸占, 霸佔, 占, 佔, occupy, hogging
policeStop: 被攔, 攔停, 攔查, 攔檢, 攔下, 攔車, 臨檢, 攔, 盤查, 路檢, 稽查, 攔察, pulled over, checkpoint, police stop
drinkDriving: |
  酒駕, 酒後, 酒後駕車, 酒後駕駛, 酒後開車, 酒後騎車, 酒醉, 喝酒, 喝完酒, 飲酒, 喝酒開車, 喝酒騎車, 喝了酒, 喝醉,
  酒醉駕車, drink driving, drunk driving, drunk driver, drinking and driving, drink and drive, driving drunk, drunk,
  dui, under the influence
breathTest: 酒測, 酒測器, 酒測值, 酒精濃度, 拒測, breath test, breathalyser, breathalyzer, alcohol test, alcohol
drugs: 毒駕, 吸毒, 毒品, drug, drug driving
unlicensed: |
  無照, 無照駕駛, 沒駕照, 沒有駕照, 無駕照, 無駕駛執照, unlicensed, without a licence, without a license,
  without licence, without license, no licence, no license
helmet: 安全帽, 戴安全帽, 帶安全帽, 沒帶安全帽, 頭盔, 西瓜皮, 全罩, 半罩, helmet
seatBelt: 安全帶, seat belt, seatbelt
childSeat: 安全座椅, 安全椅, 汽座, 兒童座椅, child seat, car seat, booster seat
smoking: 抽菸, 抽煙, 吸菸, 吸煙, 叼菸, smoking, cigarette
headlights: 大燈, 頭燈, 遠光燈, 遠燈, 霧燈, 開燈, headlight, high beam, fog light
mirror: 後照鏡, 後視鏡, 照後鏡, mirror
horn: 喇叭, 按喇叭, horn, honk
exhaust: 排氣管, 消音器, 改管, exhaust, muffler
noise: 噪音, 太吵, 很吵, 大聲, 高噪, 聲音, 吵, 吵死, 吵死人, 擾人, 擾民, 妨害安寧, 炸街, 拉轉, noise, noisy, loud
idling: 怠速, 不熄火, 沒熄火, 未熄火, 惰轉, idling
breakdown: 故障, 拋錨, 爆胎, 沒油, 顧路, 道路救援, broke down, broken down, breakdown, flat tyre, flat tire, break down
tint: 隔熱紙, 透光率, tint, window film
leftTurn: 左轉, turn left, left turn
yellowLight: 黃燈, 闖黃燈, 搶黃燈, yellow light, amber light
flashingLight: 閃紅燈, 閃黃燈, 閃光紅燈, 閃光黃燈, flashing red, flashing yellow
slowLane: 慢車道, 機車道, 機車專用道, 機車優先道, 機慢車道, slow lane, scooter lane
cycleLane: 自行車道, 自行車專用道, 腳踏車道, cycle lane, bike lane
yellowBox: 網狀線, 黃網線, yellow box
tunnel: 隧道, 雪隧, 雪山隧道, 地下道, tunnel
oneWay: 單行道, one way
smoke: 黑煙, 白煙, 排煙, 烏賊車, 冒煙, 噴煙, 很臭, 烏賊, smoky, black smoke
racing: 飆車, 尬車, 競速, racing
forcingWay: 逼車, 急煞, road rage, brake check
weaving: 蛇行, 危險駕駛, 危險駕車, weaving, dangerous driving, reckless driving
engineSize: 排氣量, cc數, engine size
rightOfWay: 路權, 誰先走, 誰優先, right of way
alley: 巷子, 巷弄, 巷道, 小巷, 巷內, alley
pushing: 牽車, 用牽的, 牽機車, 牽行, 牽著, 牽引, 下車牽, push my scooter, walk my scooter
engineOff: 熄火, engine off
lamp: 車燈, 尾燈, 煞車燈, 燈光, 燈具, tail light, brake light
mobilityScooter: 代步車, 電動代步車, 電動輪椅, mobility scooter, powered wheelchair
roundabout: 圓環, roundabout
alarm: 警報器, 防盜器, car alarm
fleeing: 逃逸, 逃跑, 落跑, 跑掉, 拒檢, 跑走, 開走, 騎走, flee
alcoholicFood: |
  薑母鴨, 麻油雞, 燒酒雞, 羊肉爐, 花雕雞, 保力達, 啤酒, 含酒精, 漱口水, 提神飲料, 蠻牛, 維士比, 蛋黃派, 酒釀, 米酒
obstacle: |
  障礙物, 道路障礙, 道路障礙物, 路霸, 雜物, 花盆, 盆栽, 三角錐, 堆放, 堆置, 交通錐, 椅子, 斜坡道, 廣告看板, 請勿停車
travelPermit: 通行證, 臨時通行證
modification: |
  改裝, 改色, 顏色, 烤漆, 包膜, 改車, 加裝, 改裝車, 貼膜, 彩繪, 爆改, modification, repaint, colour, color, modified,
  modify, aftermarket
greenLight: 綠燈, 箭頭燈, 箭頭綠燈, 箭頭, green light, green arrow
pedestrianSignal: 小綠人, 行人號誌, 行人專用號誌, 行人燈, green man
trafficFacility: 反射鏡, 反光鏡, 凸面鏡, 減速丘, 減速墊, 減速坡, 跳動路面, 交通設施, 防撞桿, speed hump
hazardLights: 雙黃燈, 雙閃, 警示燈, 故障燈, 危險警告燈, 暫停燈, 閃黃燈停車, 閃燈停車, hazard lights
busLane: 公車專用道, 公車道, bus lane
greenWalkway: 標線型人行道, 綠色人行道, painted walkway
arcade: 騎樓, arcade
highOccupancy: 高乘載, high occupancy, hov, carpool
laneFiltering: 鑽車縫, 鑽縫, 鑽車陣, 鑽, 併行, 並行, 併駛, lane splitting, filter between
oncomingTraffic: 會車, 交會, 窄路
merging: 匯入, 車道縮減, 起步, 起駛, 切出來, merge, pulling out
cuttingIn: 插隊, 硬切, 硬插, cut in
dashedLine: 虛線, 實線, dashed line, solid line
congestion: 塞車, 堵車, 壅塞, 路況, traffic jam
pothole: 坑洞, 路不平, 人孔蓋, 凹洞, 天坑, pothole
roadRage: 行車糾紛, 恐嚇, 球棒, 路怒, threaten
machinery: 堆高機, 怪手, 挖土機, 動力機械, 農機, 農用車, 沙灘車, 卡丁車, 拼裝車, 拼裝, 鐵牛車, atv
trailer: 拖車, 露營車, 附掛
sunroof: 天窗, 探頭, 伸出車外, sunroof
driverAssistance: 自動駕駛, 輔助駕駛, 自駕車, autopilot, driver assistance
dashcam: 行車紀錄器, 行車記錄器, dashcam, tachograph
classicVehicle: 古董車, 骨董車, classic vehicle, classic car
tyre: 輪胎, 胎紋, 爆胎, 輪框, tyre, tire
chargingBay: 充電車位, 充電格, 充電樁, charging bay
averageSpeed: 區間測速, average speed
stopSign: 停車再開, 停字, stop sign
splashing: 濺, 濺到, 濺濕, 水窪, 積水, splash, puddle
frontSeat: 前座, 副駕, 副駕駛座, front seat
helmetType: 全罩, 半罩, 西瓜皮, 工地帽
weighing: 過磅, 地磅, 地磅站, weighbridge
truckBed: 後斗, 車斗, 貨斗, 貨車後面, 貨車後斗, truck bed
carDoor: 車門, 開車門, car door
fatigue: 疲勞駕駛, 疲勞, 打瞌睡, drowsy driving
warningTriangle: 三角架, 故障標誌, 三角警示牌, warning triangle
