# Each row becomes a topic. A pair of numbers is a range.
#   fine          In NT$, or by kind of vehicle.
#   points        For an on-the-spot ticket. Absent where it depends on the case, or where a suspension replaces it.
#   suspension    Months without the licence or the plates, or "revoked".
#   isReportable  Whether Article 7-1 of the Penalty Act lets the public report every case of it.

# Speed

- id: speeding
  name:
    zh: 超速
    en: speeding
  fine: [1200, 2400]
  points: 1
  source: { penaltyAct: [33, 40, 43] }
  note:
    zh: 在高速或快速公路是 NT$3,000 到 6,000，記 2 點。超過速限逾 40 公里是 NT$6,000 到 36,000，並吊扣牌照 6 個月。
    en: On a freeway or expressway it is NT$3,000 to 6,000 and 2 points. More than 40 km/h over costs NT$6,000 to 36,000
      and the plates for 6 months.
  examples: |
    一般道路超速罰單多少錢, 超速 20 公里罰多少, 超速 30 公里, how many points for speeding,
    fine for speeding by 20 km/h, 超速記幾點, penalty for going over the speed limit, will I get points for speeding,
    how much is a speeding ticket, 超速的罰則, 被測速照相拍到要罰多少, 騎車超速被抓會怎樣, I got caught speeding,
    行車速度超過最高速限的處罰

- id: freeway-speeding
  name:
    zh: 在國道或快速公路超速
    en: speeding on a freeway or expressway
  fine: [3000, 6000]
  points: 2
  source: { penaltyAct: [33, 43] }
  note:
    zh: 超過速限逾 40 公里是 NT$6,000 到 36,000，並吊扣牌照 6 個月。
    en: More than 40 km/h over costs NT$6,000 to 36,000 and the plates for 6 months.
  examples: 高速公路超速罰單多少錢, speeding on the highway

- id: extreme-speeding
  name:
    zh: 超速逾 40 公里
    en: speeding by more than 40 km/h
  fine: [6000, 36000]
  points: 3
  suspension: { plates: 6 }
  source: { penaltyAct: [43] }
  note:
    zh: 因此肇事會吊銷駕照。超速在 40 公里以內，一般道路罰 NT$1,200 到 2,400，高速和快速公路罰 NT$3,000 到 6,000。
    en: If it causes a crash, the licence is revoked. Up to 40 km/h over costs NT$1,200 to 2,400 on ordinary roads, and
      NT$3,000 to 6,000 on freeways and expressways.
  examples: 嚴重超速, 超速多少會扣牌, 超速 50 公里以上, 超速會吊扣牌照嗎, will I lose my plates for speeding

- id: driving-too-slowly
  name:
    zh: 低於最低速限
    en: driving below the minimum speed
  fine: [1200, 2400]
  points: 1
  source: { penaltyAct: [33, 40] }
  note:
    zh: 在高速或快速公路是 NT$3,000 到 6,000，記 2 點。
    en: On a freeway or expressway it is NT$3,000 to 6,000 and 2 points.
  examples: 開太慢會被罰嗎, 國道龜速車, driving too slowly, 前車開得很慢可以檢舉嗎

- id: not-slowing-down
  name:
    zh: 該減速的路段不減速
    en: not slowing down where required
  fine: [600, 1800]
  source: { penaltyAct: [44] }
  note:
    zh: 學校、醫院、彎道、施工路段和視線不清時都要減速；壓過積水濺濕別人也算。
    en: That covers schools, hospitals, bends, roadworks and poor visibility, and splashing someone with a puddle.
  examples: 經過學校沒減速, 開車濺起積水噴到路人, 被車子濺到水, splashing a pedestrian, 被路過的車濺了一身水窪的水

- id: racing
  name:
    zh: 在道路上飆車競速
    en: street racing
  fine: [30000, 90000]
  suspension: { licence: revoked, plates: 6 }
  isReportable: true
  source: { penaltyAct: [7-1, 43] }
  examples: 飆車, 尬車, 看到飆車族怎麼檢舉, 飆車族的處罰

# Signals and signs

- id: red-light
  name:
    zh: 闖紅燈
    en: running a red light
  fine: [1800, 5400]
  points: 3
  isReportable: true
  source: { penaltyAct: [7-1, 53] }
  examples: |
    機車闖紅燈罰單多少錢, 闖紅燈記幾點, I ran a red light, how many points for a red light, 闖紅燈會怎樣,
    被人檢舉闖紅燈要罰多少, 闖紅燈可以檢舉嗎, 不小心闖紅燈被拍要罰多少, penalty for running a red light on a scooter,
    闖紅燈的罰鍰和記點, 半夜沒車闖紅燈也會被罰嗎, 騎車闖紅燈被警察攔下

- id: right-on-red
  name:
    zh: 紅燈右轉
    en: turning right on red
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 53] }
  note:
    zh: 紅燈時，只有右轉箭頭綠燈亮起才能右轉。
    en: At a red light you may turn right only on a green arrow.
  examples: 紅燈可以右轉嗎, can I turn right at a red light, 紅燈右轉會被開單嗎, is right on red legal

- id: left-on-red
  name:
    zh: 紅燈左轉或迴轉
    en: turning left or making a U-turn on red
  fine: [1800, 5400]
  points: 3
  isReportable: true
  source: { penaltyAct: [7-1, 53], markingRules: [206] }
  note:
    zh: 這算闖紅燈。
    en: It counts as running the light.
  examples: 紅燈左轉, 紅燈可以迴轉嗎

- id: stop-line
  name:
    zh: 紅燈超越停止線
    en: stopping past the stop line at a red light
  fine: [900, 1800]
  points: 0
  isReportable: true
  source: { penaltyAct: [7-1, 60], penaltyStandards: [12], markingRules: [170] }
  note:
    zh: 變燈時煞不住，只有車頭超線而前輪沒過，可以只勸導。繼續進入路口則可能算闖紅燈。
    en: If the light was changing and your front wheels are still behind the line, it can be a warning. Going on into
      the junction can count as running the light.
  examples: |
    紅燈越線, 等紅燈壓到停止線算闖紅燈嗎, 等紅燈停在斑馬線上, 機車等紅燈超過停止線,
    stopped over the line at a red light, 停等紅燈時前輪超線被拍, 越線受罰

- id: scooter-box
  name:
    zh: 汽車占用機車停等區
    en: stopping a car in the scooter waiting box
  fine: [900, 1800]
  points: 0
  isReportable: true
  source: { penaltyAct: [7-1, 60], markingRules: [174-2] }
  note:
    zh: 大型重機也不能停在停等區。
    en: Large motorcycles may not wait there either.
  examples: 大型重機能不能用機車停等區, 汽車停在機車停等區可以檢舉嗎

- id: ignoring-signs
  name:
    zh: 不遵守標誌、標線或號誌
    en: disobeying a sign, marking or signal
  fine: [900, 1800]
  points: 0
  isReportable: true
  source: { penaltyAct: [7-1, 60] }
  note:
    zh: 闖紅燈、違規轉彎等另有規定的行為，依各自的條文處罰。
    en: Offences with an article of their own, such as running a red light, are fined under that one.
  examples: 不依標線指示行駛, 開進禁止進入的路, ignoring a no entry sign

- id: chevron-markings
  name:
    zh: 跨越槽化線
    en: driving over chevron markings
  fine: [900, 1800]
  isReportable: true
  source: { penaltyAct: [7-1, 33, 60], markingRules: [171] }
  note:
    zh: 在高速或快速公路是 NT$3,000 到 6,000。
    en: On a freeway or expressway it is NT$3,000 to 6,000.
  examples: 壓到槽化線

- id: stop-sign
  name:
    zh: 遇「停」標誌或閃光紅燈不停車
    en: not stopping at a stop sign or flashing red light
  fine: [600, 1800]
  points: 1
  source: { penaltyAct: [45], markingRules: [211] }
  note:
    zh: 閃光紅燈要完全停下，讓幹道車先走；閃光黃燈要減速通過。
    en: At a flashing red, stop fully and let the main road go first. At a flashing yellow, slow down.
  examples: 閃紅燈要停嗎, 閃黃燈和閃紅燈的差別, 停車再開

- id: blocking-junction
  name:
    zh: 塞車時駛入路口堵住交通
    en: blocking a junction in a traffic jam
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [58] }
  examples: 路口未淨空, 綠燈卡在路口中間, 車停在路口中間擋住橫向車流

- id: yellow-box
  name:
    zh: 在黃色網狀線上停車
    en: parking on a yellow box marking
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [55, 56, 60], markingRules: [173] }
  note:
    zh: 臨停罰 NT$300 到 600。等紅燈或塞車時也不能停在上面，否則可能以不遵守標線罰 NT$900 到 1,800。
    en: A brief stop costs NT$300 to 600. Even queuing on the box can cost NT$900 to 1,800, for disobeying a marking.
  examples: 網狀線可以停車嗎

- id: level-crossing
  name:
    zh: 闖平交道
    en: running a railway crossing
  fine: [15000, 90000]
  suspension: { licence: 12 }
  isReportable: true
  source: { penaltyAct: [7-1, 54, 67] }
  note:
    zh: 在平交道上停車、迴轉或超車也一樣。因此肇事會吊銷駕照，原則上終身不能再考。
    en: The same goes for stopping, turning or overtaking on one. If it causes a crash, the licence is revoked, normally
      for life.
  examples: 平交道警鈴響了還通過, level crossing violation, 闖越平交道的處罰, 車卡在平交道上

# Turns and lanes

- id: illegal-turn
  name:
    zh: 違規轉彎
    en: an illegal turn
  fine: [600, 1800]
  points: 1
  source: { penaltyAct: [48] }
  note:
    zh: 包括不照標誌、標線或號誌轉彎、搶先左轉，以及沒先換到內側或外側車道。紅燈時穿越路口或左轉則算闖紅燈，罰 NT$1,800 到 5,400。
    en: That covers turning against a sign, marking or signal, cutting the corner, and turning from the wrong lane.
      Crossing or turning left on red is running the light, at NT$1,800 to 5,400.
  examples: |
    禁止左轉的路口左轉, 違規右轉, 轉彎沒照號誌, 左轉燈還沒亮就左轉, 內側車道右轉, turning left from the wrong lane,
    違規轉彎和闖紅燈的差別

- id: two-stage-turn
  name:
    zh: 機車沒有兩段式左轉
    en: skipping the two-stage left turn on a scooter
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 48], safetyRules: [99], markingRules: [65] }
  note:
    zh: 有兩段式左轉標誌，或內側車道禁行機車時要待轉：綠燈先直行到待轉區，等那個方向變綠燈再走。大型重機不用。
    en: It is required where a sign says so or the inner lane bans scooters. Ride straight to the waiting box on green,
      then go when that direction turns green. Large motorcycles turn like cars.
  examples: |
    沒待轉, 機車什麼時候要待轉, 機車可以直接左轉嗎, 兩段式左轉怎麼騎, 路口沒有待轉區要待轉嗎,
    when must a scooter make a hook turn, 兩段式左轉的規定, 哪些路口不用待轉, can a scooter turn left directly,
    機車要怎麼左轉, 沒待轉被警察抓, 哪些路口不用兩段式左轉, 為什麼機車要待轉,
    ticket for turning left directly on my scooter

- id: not-yielding-when-turning
  name:
    zh: 轉彎車不讓直行車
    en: not yielding to straight-on traffic when turning
  fine: [600, 1800]
  points: 1
  source: { penaltyAct: [48] }
  examples: 左轉車和直行車誰先走

- id: straight-from-turn-lane
  name:
    zh: 直行車占用轉彎專用道
    en: going straight from a turn-only lane
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 48] }
  examples: 左轉專用道直行, 占用右轉車道, 直行車停在右轉道要讓後車嗎

- id: illegal-u-turn
  name:
    zh: 違規迴轉
    en: an illegal U-turn
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 49] }
  note:
    zh: 有禁止迴轉或禁止左轉標誌，以及雙黃線、雙白線的路段都不能迴轉。
    en: U-turns are banned where a sign bans them or left turns, and across double yellow or white lines.
  examples: |
    雙黃線迴轉, 哪裡不能迴轉, 禁止左轉可以迴轉嗎, can I make a U-turn over a double yellow line, 機車可以直接迴轉嗎,
    迴轉的規定

- id: turn-signal
  name:
    zh: 沒打方向燈
    en: not using a turn signal
  fine: [1200, 3600]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 33, 42], safetyRules: [102, 109] }
  note:
    zh: 起步、轉彎和變換車道都要打燈。轉彎要在路口前 30 公尺打，並打到動作完成。在高速或快速公路是 NT$3,000 到 6,000。
    en: Signal when you pull out, turn or change lanes, from 30 m before a junction until you have finished. On a
      freeway or expressway it is NT$3,000 to 6,000.
  examples: |
    轉彎沒打方向燈, 變換車道未打方向燈, 方向燈要提前多少公尺打, 什麼時候要打方向燈, changing lanes without indicating,
    方向燈的使用時機, 切換車道沒打燈, 方向燈怎麼打才對, 方向燈太早關, 迴轉沒打方向燈, 被檢舉沒打方向燈罰多少,
    不打方向燈會被罰嗎, 沒打方向燈可以檢舉嗎, 起步要打方向燈嗎, forgot to signal a turn, 沒打方向燈被檢舉,
    方向燈打太晚或打錯邊, 靠邊停車或起步要打方向燈嗎, 轉彎專用道也要打方向燈嗎

- id: double-white-line
  name:
    zh: 跨越雙白線變換車道
    en: changing lanes across a double white line
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 48], markingRules: [167] }
  note:
    zh: 在高速或快速公路是 NT$3,000 到 6,000。
    en: On a freeway or expressway it is NT$3,000 to 6,000.
  examples: 壓雙白線, 違規變換車道, 隧道內變換車道, 雙白線可以變換車道嗎, 跨越禁止變換車道線

- id: double-yellow-line
  name:
    zh: 跨越雙黃線
    en: crossing a double yellow line
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 45], markingRules: [165] }
  examples: 壓到雙黃線, 雙黃線可以左轉嗎, 開到對向車道, 跨雙黃線超車, 閃違停車壓到雙黃線

- id: wrong-way
  name:
    zh: 逆向行駛
    en: driving the wrong way
  fine: [600, 1800]
  points: 1
  source: { penaltyAct: [43, 45] }
  note:
    zh: 在高速或快速公路是 NT$6,000 到 36,000，並吊扣牌照 6 個月。
    en: On a freeway or expressway it is NT$6,000 to 36,000 and the plates for 6 months.
  examples: |
    機車逆向, 逆向開進單行道, wrong way on a one-way street, 騎車逆向被開單, 逆向騎一小段會被罰嗎, 看到逆向的車怎麼辦

- id: sidewalk-driving
  name:
    zh: 在人行道騎車或開車
    en: riding or driving on the sidewalk
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 45] }
  note:
    zh: 騎樓也是人行道。
    en: Covered arcades count as sidewalks.
  examples: |
    機車騎上人行道, 騎車經過騎樓, can I ride a scooter on the sidewalk, 機車可以行駛人行道嗎,
    riding a scooter on the sidewalk

- id: scooter-banned-lane
  name:
    zh: 機車騎禁行機車道
    en: riding a scooter in a no-scooter lane
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 45], safetyRules: [99] }
  note:
    zh: 沒有標誌或標線時，機車要走最外側兩個車道。大型重機比照汽車。
    en: Without signs or markings, scooters keep to the two outer lanes. Large motorcycles follow the rules for cars.
  examples: |
    機車可以騎內側車道嗎, 機車騎快車道, 騎到禁行機車道, can scooters use the inner lane, 外側車道被擋住可以騎內線嗎,
    機車應該騎哪個車道, 沒寫禁行機車的內側車道可以騎嗎, ticket for riding in the car lane

- id: lane-straddling
  name:
    zh: 跨兩個車道行駛或插隊
    en: straddling lanes or cutting into a line of traffic
  fine: [600, 1800]
  points: 1
  source: { penaltyAct: [45] }
  examples: 開車插隊, 駛出路面邊線

- id: cycle-lane
  name:
    zh: 汽機車占用自行車專用道
    en: driving in a cycle lane
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 45] }
  examples: 機車騎自行車道

- id: slow-lane
  name:
    zh: 汽車或大型重機行駛慢車道
    en: driving a car or large motorcycle in the slow lane
  fine: [600, 1800]
  points: 1
  source: { penaltyAct: [45, 92], safetyRules: [95] }
  note:
    zh: 只有起步、準備轉彎或停車時可以進入；用分隔島分開快慢車道的道路不受限制。
    en: They may enter it only to pull out, turn or park, unless an island divides the fast and slow lanes.
  examples: 慢車道開放重機騎嗎, 汽車開機車道

- id: wrong-lane
  name:
    zh: 在多車道不依規定行駛
    en: using the wrong lane on a multi-lane road
  fine: [600, 1800]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 45] }
  examples: 大型車走內側車道, 未依規定車道行駛

- id: right-of-way
  name:
    zh: 在無號誌路口或圓環不讓車
    en: not giving way at a roundabout or a junction without signals
  fine: [600, 1800]
  points: 1
  source: { penaltyAct: [45], safetyRules: [102] }
  note:
    zh: 支線讓幹線，車道少的讓車道多的，轉彎讓直行，條件相同時左方車讓右方車。進圓環要讓環內的車。
    en: Minor roads yield to main roads, fewer lanes to more, turning to straight on, and otherwise left to right.
      Traffic in a roundabout goes first.
  examples: |
    沒有紅綠燈的路口誰先走, 路權怎麼判斷, 支線道不讓幹線道, 圓環怎麼讓車, who has right of way, 路權的優先順序,
    巷子出來的車要讓大馬路的車嗎, 圓環要怎麼走

- id: illegal-overtaking
  name:
    zh: 違規超車
    en: illegal overtaking
  fine: [1200, 2400]
  isReportable: true
  source: { penaltyAct: [7-1, 33, 47], safetyRules: [101] }
  note:
    zh: 超車要等前車允讓，打左方向燈，從左側保持半公尺以上通過。彎道、隧道、路口和禁止超車的路段不能超車。在高速或快速公路是 NT$3,000 到 6,000。
    en: Wait for the vehicle ahead to let you by, signal, and pass on its left with half a metre to spare. Never
      overtake at signed bends, tunnels or junctions, or where it is banned. On a freeway or expressway it is NT$3,000
      to 6,000.
  examples: |
    右側超車, 超車的規定, 超車要注意什麼, overtaking on the right, 超車和讓車的規定, 可以從右邊超車嗎, 被超車時要讓嗎

- id: tailgating
  name:
    zh: 未保持安全距離
    en: tailgating
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [33, 58] }
  note:
    zh: 在高速或快速公路是 NT$3,000 到 6,000，當場舉發記 2 點。
    en: On a freeway or expressway it is NT$3,000 to 6,000, and 2 points if you are stopped.
  examples: 跟車太近, following too closely on the freeway, 後車貼很近違規嗎, 行車要保持多少安全距離

- id: unsafe-reversing
  name:
    zh: 違規倒車
    en: unsafe reversing
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [50] }
  examples: 單行道可以倒車嗎

- id: coasting
  name:
    zh: 下坡熄火或空檔滑行
    en: coasting downhill in neutral
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [51] }
  examples: 下坡打空檔

# Yielding and dangerous driving

- id: pedestrian-crossing
  name:
    zh: 沒禮讓行人
    en: not yielding to pedestrians
  fine: [1200, 6000]
  points: 3
  isReportable: true
  source: { penaltyAct: [7-1, 44] }
  note:
    zh: 行人正在過斑馬線或路口時，不論號誌都要停下來讓。
    en: Stop for anyone who is on a crossing or crossing at a junction, whatever the signal.
  examples: |
    斑馬線沒停讓行人, 轉彎不讓行人, 行人闖紅燈也要禮讓嗎, didn't stop at a crosswalk, 禮讓行人的規定, 沒讓行人會記點嗎,
    do I have to stop for pedestrians, 車不讓行人可以檢舉嗎, 右轉時斑馬線有人要停嗎

- id: injuring-pedestrian
  name:
    zh: 不停讓而撞傷行人
    en: injuring a pedestrian by not yielding
  fine: [18000, 36000]
  suspension: { licence: [12, 24] }
  source: { penaltyAct: [44] }
  note:
    zh: 造成重傷或死亡罰 NT$36,000 並吊銷駕照，另有刑事和民事責任。
    en: Serious injury or death costs NT$36,000 and the licence, besides criminal and civil liability.
  examples: 在斑馬線撞到行人, I hit a pedestrian on a crossing

- id: emergency-vehicle
  name:
    zh: 不讓救護車或消防車
    en: not giving way to an ambulance or fire engine
  fine: [6000, 30000]
  suspension: { licence: revoked, plates: 6 }
  isReportable: true
  source: { penaltyAct: [7-1, 45], safetyRules: [101] }
  note:
    zh: 聽到警笛就要立刻靠邊或換道避讓，也不能跟在後面急駛。
    en: Move aside as soon as you hear the siren, and don't follow it at speed.
  examples: |
    擋到救護車, 遇到救護車要怎麼讓, blocking an ambulance, 聽到救護車不讓會怎樣, 等紅燈時後面有救護車怎麼辦,
    塞車時怎麼讓消防車

- id: dangerous-driving
  name:
    zh: 蛇行或危險駕駛
    en: weaving or dangerous driving
  fine: [6000, 36000]
  points: 3
  suspension: { plates: 6 }
  isReportable: true
  source: { penaltyAct: [7-1, 43] }
  note:
    zh: 因此肇事會吊銷駕照。
    en: If it causes a crash, the licence is revoked.
  examples: 危險駕駛, 蛇行, 翹孤輪, reckless driving, 危險駕駛會扣牌嗎

- id: forcing-way
  name:
    zh: 逼車或無故急煞
    en: forcing another vehicle aside or brake-checking
  fine: [6000, 36000]
  points: 3
  suspension: { plates: 6 }
  isReportable: true
  source: { penaltyAct: [7-1, 43] }
  note:
    zh: 因此肇事會吊銷駕照。
    en: If it causes a crash, the licence is revoked.
  examples: 惡意逼車, 在車道中突然煞車擋車, road rage, 被逼車怎麼辦, 逼車可以檢舉嗎, 被人惡意擋車或切車

- id: dooring
  name:
    zh: 開車門不當而肇事
    en: causing a crash by opening a door
  fine: [2400, 4800]
  points: 1
  source: { penaltyAct: [56-1] }
  note:
    zh: 乘客開的門也是罰駕駛；計程車司機已經提醒過，則罰乘客。有人受傷改記 3 點。
    en: The driver is fined even if a passenger opened it, unless a taxi driver had warned them. An injury makes it 3
      points.
  examples: 開車門撞到機車, 撞到突然打開的車門, 開車門沒注意後方來車

- id: fleeing-police
  name:
    zh: 違規後拒絕攔查逃逸
    en: fleeing a police stop after an offence
  fine: [10000, 30000]
  suspension: { licence: 6 }
  source: { penaltyAct: [60] }
  note:
    zh: 原本的違規另外處罰。
    en: The original offence is fined too.
  examples: 警察攔車不停, 拒檢逃逸, not stopping for the police, 看到警察攔檢就跑會怎樣, 闖臨檢的處罰

- id: disobeying-officer
  name:
    zh: 不服從交通指揮
    en: disobeying an officer who is directing traffic
  fine: [900, 1800]
  points: 1
  source: { penaltyAct: [60], safetyRules: [102] }
  note:
    zh: 警察或義交的指揮和號誌不同時，以指揮為準。
    en: When an officer's directions and the lights differ, follow the officer.
  examples: 警察指揮和紅綠燈不一樣要聽誰的, 義交指揮我過紅燈, 警察叫我闖紅燈, 不聽義交指揮會被罰嗎

- id: fatigue
  name:
    zh: 連續開車超過 8 小時
    en: driving for more than 8 hours at a stretch
  fine: [1200, 2400]
  points: 2
  source: { penaltyAct: [34] }
  note:
    zh: 生病到影響安全還開車也一樣。
    en: The same goes for driving while too ill to do so safely.
  examples: 疲勞駕駛, driving while tired, 開車連續幾小時算疲勞駕駛

# Alcohol and drugs

- id: drink-driving
  name:
    zh: 酒駕
    en: drink-driving
  fine: { motorcycle: [18000, 120000], car: [36000, 150000] }
  suspension: { licence: [12, 24], plates: 24 }
  source: { penaltyAct: [35], safetyRules: [114] }
  note:
    zh: 吐氣酒精達每公升 0.15 毫克就算，車輛當場移置。再犯、載兒童或肇事罰得更重，也可能有刑事責任。
    en: The limit is 0.15 mg per litre of breath, and the vehicle is impounded. A repeat, a child on board or a crash
      costs more, and it can be a crime too.
  examples: |
    酒駕會怎麼罰, 酒駕初犯的罰則, 酒測超標會吊照嗎, 機車酒駕罰多少, 酒駕會扣牌嗎, how much is a DUI fine,
    what happens if I am caught drunk driving, 酒駕的處罰規定, 酒後駕車違規怎麼罰, 喝酒開車被抓會怎樣, 酒駕吊扣駕照多久,
    酒駕第一次被抓, 酒駕罰鍰多少, 騎機車酒駕, drunk driving on a scooter, 酒駕的罰鍰和吊扣規定, 酒後騎車被警察抓到,
    酒駕新法的罰則

- id: repeat-drink-driving
  name:
    zh: 10 年內第二次酒駕
    en: a second drink-driving offence in 10 years
  fine: { motorcycle: 120000, car: 150000 }
  suspension: { licence: revoked, plates: 24 }
  source: { penaltyAct: [35] }
  note:
    zh: 第三次起，每次比上一次再加 NT$90,000。姓名和照片可能被公布。
    en: Each further one adds NT$90,000 to the last fine. Your name and photo can be published.
  examples: 酒駕累犯, 酒駕再犯會公布姓名嗎, repeat DUI, 第二次酒駕會吊銷駕照嗎

- id: refusing-breath-test
  name:
    zh: 拒絕酒測
    en: refusing a breath test
  fine: 180000
  suspension: { licence: revoked, plates: 24 }
  source: { penaltyAct: [35] }
  note:
    zh: 車輛當場移置，闖過酒測攔檢點也一樣。10 年內第二次罰 NT$360,000。
    en: The vehicle is impounded, and driving through a checkpoint counts too. A second time in 10 years costs NT$360,000.
  examples: |
    拒測, 可以拒絕酒測嗎, 酒測臨檢不停車, can I refuse a breathalyser, 拒絕酒測的後果, 不配合酒測的處罰, 酒測不吹會怎樣

- id: drunk-drivers-passenger
  name:
    zh: 搭酒駕者的車
    en: riding as a drunk driver's passenger
  fine: [6000, 15000]
  source: { penaltyAct: [35] }
  note:
    zh: 駕駛吐氣酒精達每公升 0.25 毫克時，滿 18 歲的乘客要受罰。滿 70 歲、心智障礙，以及計程車和客運的乘客除外。
    en: It applies to passengers from 18 when the driver has 0.25 mg per litre of breath or more. People from 70, those
      with a mental disability, and taxi and bus passengers are exempt.
  examples: 酒駕同車乘客會被罰嗎, 酒駕連坐, is a drunk driver's passenger fined, 坐喝酒的朋友開的車會被罰嗎

- id: drug-driving
  name:
    zh: 毒駕
    en: drug-driving
  fine: { motorcycle: 120000, car: 150000 }
  suspension: { licence: revoked, plates: 24 }
  source: { penaltyAct: [35] }
  note:
    zh: 車輛會被沒入，另有刑事責任。拒絕毒品檢測罰 NT$270,000。
    en: The vehicle is confiscated, and it is a crime too. Refusing a drug test costs NT$270,000.
  examples: 吸毒後開車, 拒絕毒品唾液快篩, driving on drugs

- id: ignition-interlock
  name:
    zh: 該裝酒精鎖卻開沒裝的車
    en: driving without a required alcohol interlock
  fine: [60000, 120000]
  points: 2
  source: { penaltyAct: [35-1] }
  note:
    zh: 因酒駕吊銷後重新考照的人，要登記並駕駛裝有酒精鎖的車。
    en: Anyone relicensed after a drink-driving revocation must register and drive a vehicle that has one.
  examples: 誰要裝酒精鎖

# Licences

- id: unlicensed
  name:
    zh: 無照駕駛
    en: driving without a licence
  fine: { motorcycle: [18000, 36000], car: [36000, 60000] }
  suspension: { plates: 3 }
  source: { penaltyAct: [21, 67] }
  note:
    zh: 車輛當場移置，也會有一段期間不能考照。10 年內再犯罰最高額，第三次起每次再加 NT$12,000。
    en: The vehicle is impounded, and you are barred from the test for a time. A second offence in 10 years gets the
      maximum, and each further one adds NT$12,000.
  examples: |
    沒駕照騎車會怎樣, 無照被抓, 只有機車駕照開汽車, 無照駕駛累犯, caught riding unlicensed, 無照駕駛的罰則,
    沒有駕照可以騎車嗎, 無照駕駛多久不能考照, 無照騎車被開單, 沒有駕照開車會被罰嗎, riding a scooter without a licence,
    沒駕照開車被警察攔到, 無照駕駛的罰單怎麼處理, 無照駕駛會被扣車嗎, caught riding a scooter without a licence

- id: underage-driving
  name:
    zh: 未成年無照駕駛
    en: driving under age
  fine: { motorcycle: [18000, 36000], car: [36000, 60000] }
  suspension: { plates: 3 }
  source: { penaltyAct: [21, 24, 85-4] }
  note:
    zh: 警察會通知家長，本人和家長可能都要上道安講習；未滿 14 歲則處罰家長。請到罰單上的應到案處所辦理。
    en: The police tell the parents, and both can be ordered to a road safety course. Under 14, the parents are fined.
      Settle it at the office named on the ticket.
  examples: |
    未成年騎機車被抓怎麼處理, 小孩未滿 18 歲偷開車, my teenager was caught riding a scooter, 未成年無照家長要上課嗎,
    高中生無照騎車被抓, 未滿 18 歲無照駕駛的講習

- id: driving-while-suspended
  name:
    zh: 駕照吊扣或吊銷期間駕車
    en: driving while suspended or revoked
  fine: { motorcycle: [18000, 36000], car: [36000, 60000] }
  suspension: { licence: revoked, plates: 3 }
  source: { penaltyAct: [21] }
  note:
    zh: 車輛當場移置。因酒駕吊扣或吊銷的，再加罰 NT$12,000。
    en: The vehicle is impounded. If the ban was for drink-driving, NT$12,000 is added.
  examples: 吊扣期間開車被抓, 駕照被註銷還騎車

- id: lending-to-unlicensed
  name:
    zh: 把車借給無照的人
    en: lending your vehicle to an unlicensed driver
  fine: { motorcycle: [18000, 36000], car: [36000, 60000] }
  suspension: { licence: 3, plates: 3 }
  source: { penaltyAct: [21, 23] }
  note:
    zh: 車主已經盡力查證對方的駕照，可以免罰。
    en: An owner who took proper care to check the licence isn't fined.
  examples: |
    無照駕駛車主會被罰嗎, 朋友沒駕照騎我的車, my friend without a licence drove my car,
    車借給沒駕照的人出事車主有責任嗎

- id: lending-licence
  name:
    zh: 把駕照借給別人
    en: lending your licence to someone
  suspension: { licence: 3 }
  source: { penaltyAct: [23] }
  examples: 駕照借人用

- id: expired-licence
  name:
    zh: 駕照過期還開車
    en: driving on an expired licence
  fine: [1800, 3600]
  points: 0
  source: { penaltyAct: [22], safetyRules: [52, 52-2, 52-4] }
  note:
    zh: 本國人的普通駕照自 2013 年 7 月起原則上不必定期換發，過了上面的日期仍有效。職業駕照、70 歲以上、沒有永久居留證的外籍人士，和 2024 年 10 月 31 日起被吊扣或吊銷過的人，仍要按期換照。
    en: Since July 2013 a national's ordinary licence normally stays valid past its printed date. Professional drivers,
      those aged 70 or more, foreigners without permanent residence and anyone suspended or revoked since 31 October
      2024 must still renew.
  examples: 駕照逾期騎車會被罰嗎, 駕照過期算無照嗎, my licence expired and I kept driving

- id: wrong-licence-class
  name:
    zh: 用汽車駕照或輕型駕照騎普通重型機車
    en: riding a scooter over 50 cc on a car or light scooter licence
  fine: [1800, 3600]
  points: 0
  source: { penaltyAct: [22], safetyRules: [61] }
  note:
    zh: 2023 年 6 月 30 日起考到的汽車駕照，連 50 cc 以下的輕型機車也不能騎；更早考到的可以。
    en: A car licence gained before 30 June 2023 covers light scooters up to 50 cc. A later one doesn't.
  examples: |
    汽車駕照可以騎機車嗎, 汽車駕照可以騎 125 嗎, 汽車駕照可以騎 50cc 輕型機車嗎, 越級駕駛,
    can I ride a scooter with a car licence, 只有汽車駕照騎機車算無照嗎,
    I only have a light scooter licence and was caught on a 125

- id: large-motorcycle-unlicensed
  name:
    zh: 沒有大型重機駕照卻騎紅黃牌
    en: riding a large motorcycle on a lower class of licence
  fine: 6000
  points: 0
  source: { penaltyAct: [22] }
  note:
    zh: 完全沒有駕照則以無照駕駛處罰。
    en: With no licence at all, it is unlicensed driving.
  examples: 普通機車駕照騎重機, 越級騎黃牌

- id: taxi-registration
  name:
    zh: 計程車沒辦執業登記就營業
    en: driving a taxi without practice registration
  fine: [1500, 3600]
  points: 0
  source: { penaltyAct: [36] }
  note:
    zh: 執業登記向警察機關辦理。沒按期申報異動或參加年度查驗罰 NT$1,200，逾期 6 個月廢止登記；登記證沒放在指定位置罰 NT$1,500。
    en: Register with the police. Missing a change report or the yearly check costs NT$1,200, and the registration after
      6 months. Not displaying the certificate costs NT$1,500.
  examples: 計程車執業登記證的規定

- id: taxi-refusal
  name:
    zh: 計程車拒載或故意繞路
    en: a taxi refusing a fare or taking a detour
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [38] }
  note:
    zh: 可以記下車號、時間和地點，向警察機關反映。
    en: Note the plate, time and place, and tell the police.
  examples: 檢舉計程車拒載, 計程車司機繞路怎麼申訴, 計程車可以拒載短程嗎

# Freeways and expressways

- id: shoulder
  name:
    zh: 違規行駛路肩
    en: driving on the shoulder
  fine: [3000, 6000]
  points: 2
  isReportable: true
  source: { penaltyAct: [7-1, 33] }
  note:
    zh: 只有標誌標示開放的路段和時段，才能走高速或快速公路的路肩。
    en: A freeway or expressway shoulder is open only where and when signs say so.
  examples: |
    國道走路肩, 塞車可以開路肩嗎, using the freeway hard shoulder, can I drive on the shoulder in a traffic jam,
    路肩開放的時段, 看到有人走路肩怎麼檢舉

- id: blocking-passing-lane
  name:
    zh: 占用國道內側車道而堵塞超車
    en: blocking the freeway's passing lane
  fine: [6000, 12000]
  points: 1
  source: { penaltyAct: [33] }
  note:
    zh: 內側車道是超車道，超車後有安全距離就要回原車道。
    en: The inner lane is for overtaking, so move back once it is safe.
  examples: 高速公路內線龜速, hogging the fast lane

- id: freeway-lane-change
  name:
    zh: 在國道違規變換車道
    en: an improper lane change on a freeway
  fine: [3000, 6000]
  points: 2
  isReportable: true
  source: { penaltyAct: [7-1, 33] }
  examples: 高速公路變換車道沒打方向燈, 國道任意切換車道, 交流道插隊

- id: freeway-wrong-lane
  name:
    zh: 在國道不依規定車道行駛
    en: using the wrong lane on a freeway
  fine: [3000, 6000]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 33] }
  examples: 大貨車走國道內側車道

- id: freeway-stopping
  name:
    zh: 在國道違規停車
    en: stopping on a freeway
  fine: [3000, 6000]
  points: 1
  source: { penaltyAct: [33] }
  examples: 停在路肩休息

- id: freeway-reversing
  name:
    zh: 在國道倒車、迴轉或逆向
    en: reversing, turning round or going the wrong way on a freeway
  fine: [6000, 36000]
  points: 3
  suspension: { plates: 6 }
  source: { penaltyAct: [43] }
  examples: 錯過交流道倒車, 高速公路逆向

- id: scooter-on-freeway
  name:
    zh: 機車騎上國道
    en: riding a motorcycle on a freeway
  fine: [3000, 6000]
  isReportable: true
  source: { penaltyAct: [7-1, 33, 92] }
  note:
    zh: 550 cc 以上的大型重機，也只能走交通部公告開放的路段和時段。
    en: Even motorcycles of 550 cc or more may use only the sections and hours that the ministry has opened.
  examples: |
    機車誤闖高速公路, 重機可以上國道嗎, 白牌機車上快速道路, 機車可以騎快速道路嗎, 不小心騎上國道怎麼辦,
    機車跟著導航誤上快速道路

- id: freeway-littering
  name:
    zh: 在國道往車外丟東西
    en: throwing things from a vehicle on a freeway
  fine: [3000, 6000]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 33] }
  examples: 高速公路丟菸蒂

- id: worn-tyres
  name:
    zh: 胎紋不足上國道
    en: worn tyres on a freeway
  fine: [3000, 6000]
  points: 1
  source: { penaltyAct: [33] }
  examples: 輪胎胎紋太淺, tyre tread too low

# Occupants and loads

- id: helmet
  name:
    zh: 沒戴安全帽
    en: not wearing a helmet
  fine: 500
  points: 0
  isReportable: true
  source: { penaltyAct: [7-1, 31], safetyRules: [88] }
  note:
    zh: 乘客沒戴也是罰騎士。安全帽要有商品檢驗標識並扣緊帽帶，沒扣好也算。
    en: The rider is fined for a passenger too. The helmet must carry the inspection mark and be fastened.
  examples: |
    騎機車一定要戴安全帽嗎, 後座乘客沒戴安全帽罰誰, 安全帽沒扣, 安全帽有什麼規定, 不戴安全帽會怎樣, 載小孩沒戴安全帽,
    does my passenger need a helmet, 小孩坐機車要戴安全帽嗎, 安全帽遭竊還能騎車回去嗎, 沒戴安全帽可以檢舉嗎

- id: seat-belt
  name:
    zh: 沒繫安全帶
    en: not wearing a seat belt
  fine: 1500
  points: 0
  source: { penaltyAct: [31] }
  note:
    zh: 前後座都要繫，受罰的是駕駛；在高速或快速公路是 NT$3,000 到 6,000。大客車的乘客上高速或快速公路時要繫。計程車和客運已經提醒過，則罰乘客。
    en: It applies in the back too, and the driver is fined. On a freeway or expressway it is NT$3,000 to 6,000. Bus
      passengers need one on those roads. In a taxi or bus, a passenger who was told is fined instead.
  examples: |
    後座要繫安全帶嗎, 乘客沒繫安全帶罰誰, 搭計程車或客運要繫安全帶嗎, 國道沒繫安全帶,
    do back seat passengers need a seat belt, 安全帶的規定, 搭遊覽車或公車要繫安全帶嗎, 副駕沒繫安全帶,
    後座乘客未繫安全帶的處罰, 計程車乘客不繫安全帶罰誰

- id: child-seat
  name:
    zh: 幼童沒坐安全座椅
    en: carrying a young child without a child seat
  fine: [1500, 3000]
  points: 0
  source: { penaltyAct: [31, 31-2], safetyRules: [89], childSeatRules: [2, 4], seatBeltRules: [3] }
  note:
    zh: 2 歲以下要用後座的後向式座椅；4 歲以下且 18 公斤以下要坐後座的幼童座椅；到 12 歲都要坐後座並繫安全帶，體型不夠要加增高墊。計程車不強制用安全座椅。
    en: Up to 2, use a rear-facing seat in the back. Up to 4 and 18 kg, use a child seat there. Up to 12, children sit
      in the back, belted, with a booster if needed. Taxis need no child seat.
  examples: |
    小孩幾歲要坐安全座椅, 兒童可以坐前座嗎, is a child seat required, 搭計程車要用安全座椅嗎, 可以抱著嬰兒坐車嗎,
    兒童要用增高墊嗎, can a child sit in the front seat, child seat rules

- id: child-left-in-car
  name:
    zh: 把 6 歲以下兒童單獨留在車內
    en: leaving a child of 6 or under alone in a car
  fine: 3000
  points: 0
  source: { penaltyAct: [31] }
  examples: 小孩留在車上, 把孩子獨留車內的處罰

- id: phone-use
  name:
    zh: 開車或騎車滑手機
    en: using a phone while driving
  fine: { motorcycle: 1200, car: 3000 }
  source: { penaltyAct: [31-1], penaltyStandards: [2] }
  note:
    zh: 罰的是行駛中手持使用。汽車駕駛被當場舉發另記 1 點。
    en: The offence is holding it while on the road. A car driver who is stopped also gets 1 point.
  examples: |
    騎車看手機被開單, 開車講電話, texting while driving, 駕駛使用手機的處罰, 行車中使用手機的罰則, 邊騎車邊拿手機,
    開車手持手機通話罰多少, 駕駛時低頭玩手機

- id: smoking
  name:
    zh: 開車或騎車抽菸影響他人
    en: smoking while driving or riding, where it affects others
  fine: 1200
  points: 0
  source: { penaltyAct: [31-1] }
  examples: |
    騎車抽菸, 開車可以抽菸嗎, smoking on a scooter, can I smoke while riding, 邊騎車邊抽菸違法嗎, 前面的騎士抽菸怎麼辦

- id: scooter-load
  name:
    zh: 機車違規載人或載物
    en: carrying too many people or too much on a scooter
  fine: [300, 600]
  points: 0
  source: { penaltyAct: [31], safetyRules: [88] }
  note:
    zh: 機車只能在後座載 1 人，不能側坐。載物不能高過肩膀，或超出把手 10 公分。
    en: A scooter takes one passenger, astride the rear seat. A load may not rise above your shoulders or pass the
      handlebars by over 10 cm.
  examples: |
    機車三貼, 小孩站機車踏板, 機車可以載幾個人, 機車載貨的規定, three people on a scooter, 機車可以載小孩嗎,
    can I carry two passengers on a scooter, 機車載超長或很大的東西, 機車前面載小孩, 機車後座側坐, 外送箱的尺寸規定,
    一家四口擠一台機車

- id: too-many-passengers
  name:
    zh: 汽車載人超過核定人數
    en: carrying more passengers than the car is registered for
  fine: [3000, 18000]
  points: 0
  source: { penaltyAct: [30] }
  note:
    zh: 讓人坐在貨車車斗等車廂以外的地方也一樣。
    en: The same goes for carrying people outside the cabin, as on a truck bed.
  examples: |
    五人座坐六個人, 汽車超載乘客, 貨車後斗載人, 貨車後面可以載人嗎, 人站在貨車車斗上, 小客車最多可以坐幾個人,
    後座擠四個人

- id: insecure-load
  name:
    zh: 貨物掉落或沒綁好
    en: a falling or insecure load
  fine: [3000, 18000]
  points: 2
  isReportable: true
  source: { penaltyAct: [7-1, 30] }
  examples: 車上東西掉到路上, 貨物滲漏飛散, 前車掉東西砸到我的車, 砂石車沒蓋好掉砂石

- id: oversized-load
  name:
    zh: 貨物超長、超寬或超高
    en: an oversized load
  fine: [3000, 18000]
  points: 2
  source: { penaltyAct: [29] }
  note:
    zh: 無法拆開的大型物品，要先向監理站申請臨時通行證。
    en: An indivisible load needs a temporary permit from a vehicle office first.
  examples: 載貨超出車身, 申請臨時通行證

- id: overweight
  name:
    zh: 貨車超重
    en: an overweight truck
  fine: 10000
  points: 2
  source: { penaltyAct: [29-2] }
  note:
    zh: 另外依超載程度，每公噸加罰 NT$1,000 到 5,000。拒絕過磅罰 NT$90,000。
    en: Each excess tonne adds NT$1,000 to 5,000. Refusing to be weighed costs NT$90,000.
  examples: 貨車超載, 拒絕過磅, 貨車一定要進地磅站過磅嗎, 砂石車超載的處罰

# Lights, noise and equipment

- id: headlights
  name:
    zh: 沒開大燈或亂用遠光燈
    en: driving without headlights or misusing high beams
  fine: [1200, 3600]
  points: 1
  isReportable: true
  source: { penaltyAct: [7-1, 42], safetyRules: [109] }
  note:
    zh: 夜間、雨霧中、天色昏暗或視線不清時，以及隧道、調撥車道和有標誌的路段要開大燈，其餘的白天不必。會車或前方 100 公尺內有車要用近光燈，沒有雨霧不能開霧燈。
    en: Use headlights at night, in rain, fog or other poor visibility, in tunnels and reversible lanes, and where
      signed. Otherwise they are optional by day. Dip them for oncoming traffic or a vehicle within 100 m ahead, and use
      fog lights only in rain or fog.
  examples: |
    晚上忘記開大燈, 白天要開大燈嗎, 隧道沒開頭燈, 開遠光燈, 亂開霧燈, 亂開遠光燈可以檢舉嗎,
    driving at night without lights, 被後車遠光燈照, 機車白天要開頭燈嗎, 下雨沒開大燈

- id: horn
  name:
    zh: 亂按喇叭
    en: misusing the horn
  fine: [300, 600]
  points: 0
  source: { penaltyAct: [41], safetyRules: [92] }
  note:
    zh: 只有視線不良的急彎或坡頂、郊外超車和緊急時才能按，不能連按 3 次。
    en: Use it only at blind bends and crests, to overtake outside town, or in danger, and never three times in a row.
  examples: 長按喇叭, 什麼時候可以按喇叭, honking, 按喇叭違法嗎, 被後車一直按喇叭可以檢舉嗎, 半夜按喇叭

- id: broken-equipment
  name:
    zh: 車燈、後照鏡等設備損壞或擅自改裝
    en: broken or altered lights, mirrors or other equipment
  fine: [900, 1800]
  points: 0
  source: { penaltyAct: [16], safetyRules: [23] }
  note:
    zh: 還會被要求改正。頭燈不適用這一條：變更頭燈要先通過檢驗並登記。
    en: You must also put it right. Headlights aren't covered by this fine, and a change to them must be inspected and
      registered.
  examples: |
    沒裝後照鏡, 煞車燈壞掉, 改方向燈顏色, 尾燈不亮, 改裝喇叭, broken tail light, 機車沒有後照鏡會被罰嗎, 車燈不亮被開單,
    車燈改成藍色或會閃的合法嗎, 後照鏡改小或收起來, 拆掉擋泥板或改尾燈, 機車加裝燈條

- id: modified-exhaust
  name:
    zh: 改裝排氣管沒登記
    en: an unregistered aftermarket exhaust
  fine: 3600
  points: 0
  source: { penaltyAct: [16] }
  note:
    zh: 非原廠型式的排氣管要到監理站登記。被舉發後要在 15 天內檢驗，拖延會被吊扣牌照。噪音超標另由環保局處罰。
    en: Register a non-original exhaust at a vehicle office. Once ticketed you have 15 days to have it inspected, or the
      plates can be suspended. The environmental bureau fines excess noise separately.
  examples: |
    機車改排氣管合法嗎, 改管, 改裝排氣管驗車會過嗎, 排氣管改裝要登記嗎, is an aftermarket exhaust legal,
    換非原廠排氣管會被開單嗎, 排氣管沒裝防燙蓋

- id: noisy-vehicle
  name:
    zh: 拆消音器或製造噪音
    en: removing the muffler or making noise with a vehicle
  fine: [6000, 36000]
  points: 3
  suspension: { plates: 6 }
  source: { penaltyAct: [43] }
  note:
    zh: 太吵的車可以向環保局或警察反映，環保局也用聲音照相取締。
    en: Report a loud vehicle to the environmental bureau or the police. The bureau also runs noise cameras.
  examples: 拆掉消音器會被扣牌嗎, 騎車炸街製造噪音的罰則

- id: major-modification
  name:
    zh: 改車身、引擎或底盤卻沒檢驗
    en: changing the body, engine or chassis without an inspection
  fine: [2400, 9600]
  points: 0
  source: { penaltyAct: [18] }
  examples: 違法改裝被抓, illegal modification

- id: faulty-brakes
  name:
    zh: 煞車或方向盤失靈仍上路
    en: driving with faulty brakes or steering
  fine: [1800, 3600]
  points: 0
  source: { penaltyAct: [19] }
  examples: 煞車不靈

- id: breakdown-warning
  name:
    zh: 車輛故障沒移開或沒放警告標誌
    en: not moving a broken-down vehicle or not setting a warning triangle
  fine: [1500, 3000]
  points: 0
  source: { penaltyAct: [59], safetyRules: [112], freewayRules: [15] }
  note:
    zh: 先把車移到不妨礙交通的地方再叫道路救援。速限 40 以下的路段，三角架放車後 5 到 30 公尺；更快的一般道路放 30 到 100 公尺。高速和快速公路的路肩放 50 到 100 公尺，車道上要 100 公尺以上。
    en: Move it out of the way, then call for a tow. Set the triangle 5 to 30 m behind on roads up to 40 km/h, and 30 to
      100 m on faster ordinary roads. On a freeway or expressway it is 50 to 100 m on the shoulder, and 100 m or more
      in a lane.
  examples: 開到一半拋錨該怎麼處理, 三角架要放多遠, my car broke down on the road, 爆胎停在路上

# Plates

- id: no-plates
  name:
    zh: 沒掛車牌上路
    en: driving without plates
  fine: 36000
  points: 0
  source: { penaltyAct: [12] }
  note:
    zh: 車輛當場移置；有牌不掛還會吊銷牌照。無牌車停在路邊也一樣處罰。
    en: The vehicle is impounded, and plates that you had but didn't fit are revoked. Parking on the road without plates
      counts too.
  examples: |
    未懸掛號牌, 無牌車停路邊, 報廢車上路, 沒掛車牌可以上路嗎, 沒掛牌的車停路邊為什麼被拖吊, 沒有車牌的車停在停車格,
    牌照被註銷的車停在路邊, 新車還沒領牌可以上路嗎, 沒有車牌的車可以停在停車格嗎

- id: fake-plates
  name:
    zh: 使用偽造或變造的車牌
    en: using forged plates
  fine: 72000
  points: 0
  source: { penaltyAct: [12] }
  note:
    zh: 車輛當場移置，還可能被沒入。
    en: The vehicle is impounded and can be confiscated.
  examples: 掛假車牌, fake plates, 假牌被抓會怎樣

- id: borrowed-plates
  name:
    zh: 掛別輛車或已註銷的車牌
    en: using another vehicle's plates or cancelled ones
  fine: [3600, 36000]
  points: 0
  source: { penaltyAct: [12] }
  note:
    zh: 車輛當場移置，車牌會被吊銷或扣繳。
    en: The vehicle is impounded and the plates are taken.
  examples: 車牌借給別台車, 牌照被註銷還上路

- id: altered-plate
  name:
    zh: 塗抹或加裝器具遮住車牌
    en: defacing a plate or fitting something to hide it
  fine: [2400, 4800]
  points: 0
  source: { penaltyAct: [13, 14] }
  note:
    zh: 車牌只是太髒、被東西擋住，或破損沒換，罰 NT$300 到 600。
    en: A plate that is only dirty, covered by a load or damaged costs NT$300 to 600.
  examples: |
    遮車牌, 車牌太髒看不清楚, 車牌裝翹牌器, dirty or covered plate, 用東西遮住車牌, 車牌貼貼紙或反光,
    故意把車牌折彎或翹起來, 號牌污損不能辨識的處罰

# Parking

- id: illegal-parking
  name:
    zh: 違規停車
    en: illegal parking
  fine: [600, 1200]
  source: { penaltyAct: [55, 56] }
  note:
    zh: 車可能被拖吊。違規臨時停車是 NT$300 到 600，併排停車是 NT$1,800 到 3,000。
    en: The vehicle can be towed. An illegal brief stop costs NT$300 to 600, and double parking NT$1,800 to 3,000.
  examples: |
    違停一張多少, 機車違停罰單多少錢, how much is a parking ticket, 違規停車的罰則, 違停被開單要繳多少,
    penalty for parking illegally, 違規停車的罰鍰標準

- id: red-line
  name:
    zh: 停紅線
    en: parking on a red line
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [55, 56], markingRules: [169] }
  note:
    zh: 除非另有標示，紅線 24 小時都不能停，也不必另外立牌，車可能被拖吊。人在車上臨停也罰 NT$300 到 600。
    en: Unless a sign says otherwise, a red line bans stopping at all hours, and the vehicle can be towed. Even a brief
      stop costs NT$300 to 600.
  examples: |
    紅線可以停車嗎, 在紅線臨停一下, 機車放在紅線上收到罰單, 車子壓到一點紅線, 紅線停車會被拖吊嗎, 紅線是什麼意思,
    紅線內側可以停嗎, what does a red line mean, 紅線停車罰多少, 紅線禁止停車的時間, 車放在紅線上會不會被開單,
    停紅線被拖吊, can I stop on a red line, 紅線的禁停時間, 只有車頭或車尾超到紅線, 停在自家門口的紅線

- id: yellow-line
  name:
    zh: 停黃線
    en: parking on a yellow line
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [3, 56], markingRules: [168] }
  note:
    zh: 除非另有標示，黃線每天早上 7 點到晚上 8 點禁止停車，假日也一樣。3 分鐘內的臨時停車可以。
    en: Unless a sign says otherwise, a yellow line bans parking from 7:00 to 20:00 every day. A stop of under 3 minutes
      is allowed.
  examples: |
    黃線幾點可以停車, 黃線可以臨停嗎, 假日黃線可以停嗎, 紅線和黃線的差別, when can I park on a yellow line,
    黃線禁停時段, 晚上黃線可以停車嗎, can I park on a yellow line on Sunday, 黃線可以停多久

- id: illegal-stopping
  name:
    zh: 違規臨時停車
    en: an illegal brief stop
  fine: [300, 600]
  source: { penaltyAct: [3, 55] }
  note:
    zh: 臨時停車是為了上下人或裝卸貨，停不到 3 分鐘且隨時能開走；否則就算停車。接送未滿 7 歲或行動不便的人可以久一點。紅線、人行道、路口和公車站 10 公尺內不能臨停，也不能併排。
    en: A brief stop is under 3 minutes, for people or goods, ready to move off. Anything more is parking, but a child
      under 7 or a person with limited mobility may take longer. It is banned on red lines and sidewalks, within 10 m of
      a junction or bus stop, and alongside another vehicle.
  examples: |
    臨停可以停多久, 臨時停車和停車的差別, 路邊臨停卸貨, 臨停接送小孩, how long can I stop to drop someone off,
    臨時停車的定義, 哪些地方禁止臨時停車, 計程車在紅線上下客, 貨車送貨可以臨停嗎

- id: double-parking
  name:
    zh: 併排停車
    en: double parking
  fine: [1800, 3000]
  points: 1
  source: { penaltyAct: [55, 56] }
  note:
    zh: 把車停在已靠路邊停放的車輛外側就算。併排臨時停車是 NT$300 到 600。
    en: It means parking alongside a vehicle that is at the kerb. A brief stop there costs NT$300 to 600.
  examples: |
    併排臨停, 怎樣算併排停車, is double parking illegal, 停在機車格外側算併排嗎, 併排停車的認定標準,
    人在車上併排也會罰嗎

- id: sidewalk-parking
  name:
    zh: 在人行道、騎樓或斑馬線停車
    en: parking on a sidewalk, arcade or crosswalk
  fine: [600, 1200]
  source: { penaltyAct: [3, 56, 90-3], penaltyStandards: [2] }
  note:
    zh: 機車只能停在當地政府劃設或標示可停的地方。汽車停人行道或斑馬線，當場舉發另記 1 點。
    en: Scooters may park there only where the local government marks or signs it. A car on a sidewalk or crosswalk also
      gets 1 point if ticketed on the spot.
  examples: |
    機車可以停騎樓嗎, 人行道停車, 自家騎樓停車, can I park my scooter on the sidewalk, 騎樓是私有地也不能停車嗎,
    機車停人行道被開單, 汽車停騎樓, 哪些人行道可以停機車, 騎樓停車會被拖吊嗎, 停在斑馬線上

- id: junction-parking
  name:
    zh: 在路口 10 公尺內停車
    en: parking within 10 m of a junction
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [55, 56], safetyRules: [111] }
  note:
    zh: 就算沒畫紅線也不能停，巷口和轉角都算，車可能被拖吊。臨停罰 NT$300 到 600。
    en: It is banned even without a red line, at lane entrances too, and the vehicle can be towed. A brief stop costs
      NT$300 to 600.
  examples: |
    轉角沒畫紅線可以停車嗎, 停巷口被開單, parking near a corner, 離路口多遠才能停車, 路口 10 公尺從哪裡開始算,
    T 字路口可以停車嗎

- id: bus-stop-parking
  name:
    zh: 在公車站 10 公尺內停車
    en: parking within 10 m of a bus stop
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [55, 56], safetyRules: [111] }
  note:
    zh: 就算沒畫紅線也不能停，車可能被拖吊。臨停罰 NT$300 到 600。
    en: It is banned even without a red line, and the vehicle can be towed. A brief stop costs NT$300 to 600.
  examples: 公車站旁沒畫線可以停嗎, 公車停靠區臨停, 停公車站被拖吊, 公車站牌前後多遠不能停車

- id: hydrant-parking
  name:
    zh: 在消防栓前停車
    en: parking at a fire hydrant
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [56], safetyRules: [111, 112] }
  note:
    zh: 消防栓和消防車出入口 5 公尺內，連臨時停車都不行，沒畫紅線也一樣。
    en: Within 5 m of a hydrant or a fire station's exit even a brief stop is banned, with or without a red line.
  examples: 消防栓旁邊可以臨停嗎

- id: venue-entrance-parking
  name:
    zh: 在學校、車站或市場的出入口停車
    en: parking at the entrance of a school, station or market
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [56] }
  examples: 校門口可以停車嗎

- id: disabled-bay
  name:
    zh: 占用身心障礙專用停車位
    en: misusing a disabled parking bay
  fine: 1200
  points: 0
  isReportable: true
  source: { penaltyAct: [7-1, 56], safetyRules: [112] }
  note:
    zh: 要掛身障專用車牌，或把專用停車位識別證放在明顯處，並由身障者本人駕駛或乘坐。識別證向縣市社會局申請。
    en: The vehicle needs disabled plates or a displayed permit, with the holder driving or on board. The city's social
      welfare bureau issues permits.
  examples: |
    停身障車格被開單, 有身障證明可以停身障車位嗎, 忘記放身障停車證, parking in a handicapped space, 身障車位誰可以停,
    身障車位被占用, 沒載身障者可以停身障車位嗎, 一般車停殘障車位罰多少

- id: wrong-bay
  name:
    zh: 不照停車格的車種或時段停車
    en: parking in a bay for another kind of vehicle or time
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [56], safetyRules: [112] }
  note:
    zh: 卸貨格等專用車格只限告示牌上的車種、用途和時段，違規可能被拖吊。停出格線也算。
    en: Loading and other reserved bays are only for the vehicles, uses and hours on their sign, and others can be
      towed. Parking outside the lines counts too.
  examples: |
    汽車格裡停機車, 自用車停卸貨格被開單, 停卸貨車位被拖吊, 停車超出格線, parking in a loading zone,
    客貨車或貨車可以停一般車格嗎, 汽車停機車格, 卸貨車格誰可以停, 停警車或計程車專用格, 卸貨車位的使用規定,
    停在計程車招呼站或警車專用格, 限時停車格超過時間, 一台車占兩格

- id: wrong-side-parking
  name:
    zh: 逆向停車或沒緊靠路邊
    en: parking against the traffic or away from the kerb
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [56], safetyRules: [112] }
  note:
    zh: 要順著行車方向停，汽車輪胎離路緣不能超過 40 公分。
    en: Park in the direction of travel, with a car's tyres within 40 cm of the kerb.
  examples: 逆向停車, 停車離路邊太遠, parking facing the wrong way, 車頭朝反方向停車, 單行道可以停左邊嗎

- id: obstructive-parking
  name:
    zh: 停車擋住別人通行
    en: parking where it blocks others
  fine: [600, 1200]
  points: 0
  source: { penaltyAct: [56] }
  note:
    zh: 就算沒畫線，明顯妨礙通行也能開單和拖吊。出入口被車擋住時，請撥 110 請警察處理。
    en: Even with no line, a clear obstruction can be ticketed and towed. If a vehicle blocks your entrance, call the
      police on 110.
  examples: |
    有車擋住我家門口怎麼辦, 車庫被別人的車擋住, 停在別人家門口, a car is blocking my driveway, 車庫門口被停車,
    車被別的車擋住出不去, 車停在消防通道, 沒畫紅線但車擋到出入口可以拖吊嗎

- id: vehicle-for-sale
  name:
    zh: 把待售或待修的車停在路上
    en: leaving a vehicle for sale or repair on the road
  fine: [2400, 4800]
  points: 0
  source: { penaltyAct: [57] }
  examples: 車行把待修車停路邊, 中古車行把車停在路邊賣, 機車行的車占滿停車格

- id: road-obstruction
  name:
    zh: 在道路堆放物品或占位
    en: obstructing a road with objects
  fine: [1200, 2400]
  source: { penaltyAct: [82], safetyRules: [140] }
  note:
    zh: 足以妨礙交通的東西都算道路障礙，可以向警察反映。
    en: Anything that hinders traffic counts, and you can report it to the police.
  examples: |
    用花盆或三角錐占車位, 什麼算道路障礙, reserving a parking space with cones, 停車格被東西占用, 檢舉路霸,
    用東西佔停車位違法嗎, 店家用椅子或盆栽占用馬路, 門口放請勿停車的牌子合法嗎, 在路邊設斜坡道或廣告看板,
    路霸要向哪個單位檢舉, 建材或貨櫃堆在路上

# Bicycles, electric two-wheelers and pedestrians

- id: drunk-cycling
  name:
    zh: 騎自行車或微型電動二輪車酒駕
    en: drink-riding a bicycle or mini electric two-wheeler
  fine: [2400, 12000]
  source: { penaltyAct: [73] }
  note:
    zh: 拒絕酒測罰 NT$24,000。
    en: Refusing the test costs NT$24,000.
  examples: |
    喝酒騎腳踏車算酒駕嗎, 電動自行車酒駕, drunk cycling, 自行車酒駕有處罰嗎, 酒後騎 youbike,
    can I ride a bicycle after drinking, 騎腳踏車也要酒測嗎

- id: cycling-offences
  name:
    zh: 自行車闖紅燈、逆向或騎人行道
    en: cycling through a red light, the wrong way or on the sidewalk
  fine: [300, 1200]
  source: { penaltyAct: [73, 74] }
  note:
    zh: 夜間不開燈、邊騎邊拿手機和亂停也一樣。有標示開放的人行道可以騎，但要讓行人。
    en: The same goes for no lights at night, holding a phone and bad parking. You may ride on a sidewalk that is signed
      for it, giving way to pedestrians.
  examples: |
    腳踏車闖紅燈, 腳踏車可以騎人行道嗎, 自行車違規停車, 腳踏車違規會被罰嗎, can I ride a bicycle on the sidewalk,
    騎腳踏車可以用手機嗎, 腳踏車逆向會被開單嗎, 自行車違規的罰則, 可以檢舉腳踏車違規嗎

- id: cycling-load
  name:
    zh: 自行車違規載人或載貨
    en: carrying a passenger or too much on a bicycle
  fine: [300, 600]
  source: { penaltyAct: [76], safetyRules: [122, 127] }
  note:
    zh: 只有成年人用合格的車和兒童座椅，才能載 1 名幼童；微型電動二輪車不能載人。載物以 20 公斤為限，也不能牽引或攀附別的車。
    en: Only an adult with an approved bicycle and child seat may carry one young child, and a mini electric two-wheeler
      takes no passenger. Loads are limited to 20 kg, with no towing.
  examples: 腳踏車可以載人嗎, 微型電動二輪車可以雙載嗎, 慢車載貨的規定, 自行車載兒童的規定, 腳踏車雙載或站火箭筒

- id: mini-electric-no-plate
  name:
    zh: 微型電動二輪車沒掛牌
    en: riding a mini electric two-wheeler without a plate
  fine: [1200, 3600]
  source: { penaltyAct: [69-1, 71-1] }
  note:
    zh: 要先投保強制險，再到監理站登記領牌。
    en: Buy compulsory insurance, then register it at a vehicle office.
  examples: 電動自行車沒有車牌

- id: mini-electric-modified
  name:
    zh: 改裝微型電動二輪車
    en: modifying a mini electric two-wheeler
  fine: [3600, 7200]
  source: { penaltyAct: [72, 72-1] }
  note:
    zh: 時速超過 25 公里另罰 NT$900 到 1,800。
    en: Riding it over 25 km/h costs NT$900 to 1,800.
  examples: 電動自行車解速限, 微電車超速, 電動自行車騎很快違法嗎

- id: stand-up-scooter
  name:
    zh: 電動滑板車違規上路
    en: riding a stand-up e-scooter on the road
  fine: [1200, 3600]
  source: { penaltyAct: [69] }
  note:
    zh: 電動滑板車和平衡車，只能在縣市政府公告開放的路段和時段使用，人行道也一樣。
    en: Stand-up scooters and self-balancing boards are allowed only where and when the local government says so, on
      sidewalks too.
  examples: 電動滑板車可以上路嗎, 平衡車可以騎人行道嗎, is a segway legal, 電動獨輪車合法嗎

- id: jaywalking
  name:
    zh: 行人闖紅燈或任意穿越馬路
    en: jaywalking
  fine: 500
  source: { penaltyAct: [78], safetyRules: [134] }
  note:
    zh: 100 公尺內有斑馬線、天橋或地下道，就要走那裡。
    en: Use a crossing, footbridge or underpass if there is one within 100 m.
  examples: |
    行人闖紅燈, 過馬路不走斑馬線, pedestrian crossing on a red light, 行人不走行人穿越道會被罰嗎, is jaywalking illegal,
    行人違規會被開單嗎, 行人跨越分隔島或雙黃線
