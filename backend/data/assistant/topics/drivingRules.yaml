- id: freeway-distance
  source: { freewayRules: [6, 16], penaltyAct: [33] }
  question:
    zh: 國道上要保持多少安全距離？
    en: What is the safe distance on a freeway?
  answer:
    zh: 小型車是時速除以 2 的公尺數，時速 100 就是 50 公尺；大型車是時速減 20。雨霧和夜間要再加長，長隧道內小型車至少 50 公尺。違反罰 NT$3,000 到 6,000。
    en: Half your speed in metres for a car, so 50 m at 100 km/h, and speed minus 20 for a large vehicle. Leave more in
      rain, fog or darkness, and at least 50 m in a long tunnel. The fine is NT$3,000 to 6,000.
  examples: 國道沒保持車距, 高速公路的車距怎麼算, 雪山隧道的安全距離

- id: freeway-inner-lane
  source: { freewayRules: [8], penaltyAct: [33] }
  question:
    zh: 國道的內側車道可以一直開嗎？
    en: Can I stay in a freeway's inner lane?
  answer:
    zh: 內側是超車道，小型車只有在不堵塞車流時，才能以最高速限持續行駛，塞車時除外。大型車和慢速車要走外側。沒照規定罰 NT$3,000 到 6,000，堵塞超車道罰 NT$6,000 到 12,000。
    en: It is for passing. A car may stay in it only at the speed limit and without holding up traffic, except in a jam.
      Large and slow vehicles keep to the outer lane. The fine is NT$3,000 to 6,000, or NT$6,000 to 12,000 for blocking
      it.
  examples: 內側車道要讓後車嗎, 開到最高速限可以占用內線嗎, 國道內線要開多快, 內線被後車閃燈要讓嗎

- id: freeway-speed-limit
  source: { freewayRules: [5, 8] }
  question:
    zh: 國道的速限是多少？
    en: What is the speed limit on freeways?
  answer:
    zh: 各路段依速限標誌而定。在速限 90 以上的路段，時速低於 80 的小型車要走外側車道。濃霧或大雨看不清楚時，要降到 40 以下或暫停路肩，並開危險警告燈。
    en: It is signed for each section. Where it is 90 or more, a car doing under 80 keeps to the outer lane. In thick
      fog or heavy rain, slow to under 40 or stop on the shoulder, with hazard lights.
  examples: 高速公路最快可以開多少, 國道有最低速限嗎

- id: freeway-breakdown
  source: { freewayRules: [15, 25] }
  question:
    zh: 車在國道或快速道路故障怎麼辦？
    en: What if I break down on a freeway?
  answer:
    zh: 打方向燈滑到路肩，開危險警告燈，在車後 50 到 100 公尺放故障標誌，人到護欄外等候，並撥 1968 求援。停在車道上時，標誌要放 100 公尺以上並立刻報警。停超過 1 小時會被開單和拖吊，費用自付。
    en: Signal onto the shoulder, put on the hazard lights, set the triangle 50 to 100 m back, wait behind the barrier
      and call 1968. If stuck in a lane, set it over 100 m back and call the police. After 1 hour it is ticketed, and
      towed at your cost.
  examples: 在國道或高架道路故障怎麼辦, 高速公路上爆胎, 國道拋錨叫拖吊, 在高速公路開到沒油, 國道上三角架要放多遠

- id: freeway-emergency-stop
  source: { freewayRules: [12, 15] }
  question:
    zh: 什麼情況可以停在國道路肩？
    en: When may I stop on a freeway's shoulder?
  answer:
    zh: 只有車輛故障等無法繼續行駛的緊急情況，或濃霧、大雨嚴重影響安全時才可以，並要開危險警告燈。想睡、講電話或上廁所，請到服務區或下交流道。
    en: Only in a breakdown or another emergency that stops you driving on, or in dangerous fog or rain, with hazard
      lights. To rest, phone or use a toilet, go to a service area or exit.
  examples: 國道上尿急可以停路肩嗎, 開高速公路想睡覺可以停路邊嗎

- id: high-occupancy
  source: { freewayRules: [9, 19] }
  question:
    zh: 高乘載管制是什麼？
    en: What is a high-occupancy restriction?
  answer:
    zh: 高速公路管理機關可以公告在特定的時段、匝道或車道，只讓達到規定人數的車通行。人數、時段和例外請查高速公路 1968；不符規定而駛入會被開單。
    en: The freeway authority can reserve certain times, ramps or lanes for vehicles with enough people aboard. The 1968
      service lists the numbers, times and exceptions. Entering without them is ticketed.
  examples: 高乘載車道要幾個人, 違反高乘載會被罰嗎, 小孩算高乘載人數嗎

- id: large-motorcycle-rules
  source: { penaltyAct: [92], safetyRules: [99-1], freewayRules: [20] }
  question:
    zh: 大型重機可以走哪些路？
    en: Where may large motorcycles ride?
  answer:
    zh: 除非另有標示，紅牌和黃牌比照小型汽車：可以走內側車道和快速公路，不必兩段式左轉，但不能走機車專用道，也不能在快速公路同車道併行或超車。國道原則上禁行；交通部公告開放的路段和時段，也只限 550 cc 以上，且騎士持該級駕照滿 1 年並有汽車駕照。
    en: 'Unless signed otherwise, red and yellow plates follow car rules: inner lanes and expressways are open and there
      is no two-stage turn, but scooter lanes are closed, as is sharing a lane on an expressway. Freeways are closed,
      apart from sections and hours that the ministry opens to 550 cc and over. There the rider needs 1 year on that
      licence, and a car licence.'
  examples: 重機可以騎快速道路嗎, 重機要待轉嗎, 重機可以騎禁行機車道嗎, 大型重機的行駛規定, 重機可以鑽車縫嗎

- id: bus-lane
  source: { markingRules: [174], penaltyAct: [45, 60] }
  question:
    zh: 一般車輛可以走公車專用道嗎？
    en: May I use a bus lane?
  answer:
    zh: 專用車道只限標示的車種，其他車輛和行人不能進入，另有標示時段的依標示。汽機車違規依情形罰 NT$600 到 1,800。
    en: A reserved lane is only for the vehicles marked on it, during any hours shown. Other motor vehicles are fined
      NT$600 to 1,800, depending on the case.
  examples: 機車騎公車專用道罰多少, 計程車或遊覽車可以行駛公車專用道嗎, 公車專用道的管制時間

- id: lane-filtering
  source: { safetyRules: [94, 101], penaltyAct: [45, 47, 58] }
  question:
    zh: 機車可以鑽車縫或和汽車併行嗎？
    en: May scooters filter between cars?
  answer:
    zh: 法規沒有「鑽車縫」的專門條文，但併行要保持間隔。只有一個車道時，從右側超車或間隔不足罰 NT$1,200 到 2,400；在多車道任意跨線或插隊，罰 NT$600 到 1,800；紅燈時插進車道間而造成壅塞，罰 NT$600 到 1,200。
    en: No rule names filtering, but you must keep a safe gap. With a single lane, passing on the right or too close
      costs NT$1,200 to 2,400. With more, straddling lanes or cutting in costs NT$600 to 1,800, and squeezing between
      lanes at a red light so as to block traffic NT$600 to 1,200.
  examples: 機車鑽車縫, 等紅燈時機車鑽到最前面違規嗎, 同車道併行違法嗎, is lane splitting legal

- id: line-meanings
  source: { markingRules: [149] }
  question:
    zh: 路上的白線、黃線各代表什麼？
    en: What do the white and yellow lines mean?
  answer:
    zh: 白線分隔同向車道，黃線分隔對向車道。虛線可以跨越；雙白實線不能變換車道，雙黃實線不能跨越、超車或迴轉；一虛一實時，只有虛線那側可以跨。路邊的黃線禁止停車，紅線連臨停都不行。
    en: White separates lanes going the same way, and yellow opposing ones. Dashes can be crossed and double solid lines
      can't. With one of each, cross only from the dashed side. At the kerb, yellow bans parking and red bans stopping.
  examples: 實線和虛線的差別, 單白實線可以跨越嗎, 道路標線的種類和意義

- id: green-walkway
  source: { markingRules: [174-3], penaltyAct: [45, 56] }
  question:
    zh: 綠色的標線型人行道可以停車或騎車嗎？
    en: Can I park or ride on a green painted walkway?
  answer:
    zh: 不行，它就是人行道，只供行人通行。在上面行駛罰 NT$600 到 1,800，停車罰 NT$600 到 1,200。
    en: No. It is a sidewalk, for pedestrians only. Driving on it costs NT$600 to 1,800, and parking NT$600 to 1,200.
  examples: 什麼是標線型人行道, 停在綠色人行道被開單

- id: arrow-signal
  source: { markingRules: [206] }
  question:
    zh: 圓形綠燈和箭頭綠燈可以怎麼走？
    en: What do round and arrow green lights allow?
  answer:
    zh: 圓形綠燈在沒有其他禁止時，可以直行和左右轉，轉彎要讓直行車和行人。箭頭綠燈只能往箭頭的方向走，和紅燈同時亮也一樣。
    en: A round green allows straight on and both turns unless signed otherwise, yielding to through traffic and
      pedestrians. A green arrow allows only its direction, even beside a red.
  examples: 綠燈可以直接左轉嗎, 直行箭頭燈亮可以右轉嗎, 沒有左轉燈的路口怎麼左轉, 紅綠燈各種燈號的意思

- id: pedestrian-signal
  source: { markingRules: [207] }
  question:
    zh: 小綠人在閃，還可以過馬路嗎？
    en: Can I cross while the green man flashes?
  answer:
    zh: 閃爍表示時間不多：還沒踏上馬路就不要進入，已經在路上的請盡快通過或停在安全島。紅燈時不能進入。
    en: Flashing means time is short. Don't start, and if you have, finish quickly or wait on the island. Never start on
      red.
  examples: 行人號誌閃爍的意思, 過馬路走到一半變紅燈

- id: yielding-distance
  source: { safetyRules: [103], penaltyAct: [44] }
  question:
    zh: 禮讓行人要距離多遠才不會被罰？
    en: How much room must I give a pedestrian?
  answer:
    zh: 法規要求有行人穿越時就要暫停讓他先過，沒畫斑馬線的路口也一樣，條文沒有訂距離；取締的認定原則請洽警察機關。沒停讓罰 NT$1,200 到 6,000。
    en: The law says to stop whenever someone is crossing, even at a junction without a crosswalk, and names no
      distance. The police set their own enforcement guide. Not stopping costs NT$1,200 to 6,000.
  examples: 不禮讓行人的取締標準, 離行人三個枕木紋可以過嗎, 行人揮手叫我先走還會被罰嗎, 行人站在路邊還沒過要讓嗎

- id: narrow-road
  source: { safetyRules: [100], penaltyAct: [46] }
  question:
    zh: 窄路或山路會車，誰要先讓？
    en: Who yields on a narrow or mountain road?
  answer:
    zh: 窄坡上，下坡車讓上坡車；下坡車已到半途而上坡車還在坡下，則由上坡車讓。山路靠山壁的車讓外側的車。會車間隔至少半公尺，違反罰 NT$600 到 1,800。
    en: Downhill yields to uphill, unless it is already midway and the other is still at the bottom. The vehicle by the
      cliff wall yields to the outer one. Keep half a metre apart. The fine is NT$600 to 1,800.
  examples: 上坡車和下坡車誰先走, 巷子會車的規定

- id: merging
  source: { safetyRules: [89, 98], penaltyAct: [45] }
  question:
    zh: 車道縮減、變換車道或起步時，誰要讓？
    en: Who yields when merging, changing lanes or pulling out?
  answer:
    zh: 變換車道要讓直行車。兩線併成一線時讓直行車道，沒有直行車道就外側讓內側，塞車時一輛一輛輪流。從路邊起步要打方向燈，並讓行進中的人車，不讓罰 NT$600 到 1,800。
    en: A lane-changer yields to through traffic. Where two lanes become one, the through lane goes first, or else the
      inner one, and in a jam you take turns. When pulling out, signal and yield, or be fined NT$600 to 1,800.
  examples: 打了方向燈後車就要讓嗎, 匯入車道誰有路權, 路邊起步沒讓後方來車, 要禮讓公車切出來嗎

- id: hazard-lights
  source: { freewayRules: [5, 15], penaltyAct: [33, 42] }
  question:
    zh: 什麼時候可以開雙黃燈？
    en: When should I use hazard lights?
  answer:
    zh: 危險警告燈用在故障、事故，或在國道遇到濃霧大雨而慢行、暫停時。它不能代替方向燈，也不會讓違規停車變合法。不依規定使用燈光罰 NT$1,200 到 3,600，在高速或快速公路是 NT$3,000 到 6,000。
    en: For a breakdown or crash, or when fog or rain forces you to crawl or stop on a freeway. They neither replace
      indicators nor excuse illegal parking. Misusing lights costs NT$1,200 to 3,600, or NT$3,000 to 6,000 on a freeway
      or expressway.
  examples: 下大雨可以閃雙黃燈嗎, 危險警告燈的使用時機

- id: phone-at-red-light
  source: { phoneRules: [2, 4], penaltyAct: [31-1] }
  question:
    zh: 等紅燈時可以滑手機嗎？
    en: Can I use my phone at a red light?
  answer:
    zh: 法規只排除已經停車或臨時停車而穩妥靜止的情形，等紅燈不在其中，手持使用仍可能被罰：汽車 NT$3,000，機車 NT$1,200。請先靠邊停好。
    en: The rule exempts only a vehicle that is parked or pulled over, not one waiting at a light. Holding a phone can
      cost NT$3,000 in a car and NT$1,200 on a motorcycle, so pull over first.
  examples: 等紅燈可以滑手機嗎, 停紅燈看手機被開單, can I use my phone at a red light

- id: red-light-shortcut
  source: { penaltyAct: [45, 53] }
  question:
    zh: 紅燈時可以先騎到待轉區，或繞騎樓過去嗎？
    en: On red, may I ride to the turn box or cut through the sidewalk?
  answer:
    zh: 不行。紅燈時越過停止線進入路口，包括騎進待轉區，可能算闖紅燈，罰 NT$1,800 到 5,400。騎上人行道或騎樓另罰 NT$600 到 1,800。
    en: No. Passing the stop line into the junction on red, even to the turn box, can count as running it, at NT$1,800
      to 5,400. Riding on a sidewalk or arcade costs another NT$600 to 1,800.
  examples: 紅燈直接騎進待轉格, T 字路口紅燈機車可以直行嗎

- id: waiting-in-shade
  source: { penaltyAct: [55, 60], safetyRules: [102] }
  question:
    zh: 等紅燈時可以停在樹蔭或橋下嗎？
    en: Can I wait for a red light in the shade?
  answer:
    zh: 紅燈時要在車道上依序停等。為了遮陽躲雨而停在斑馬線、人行道、網狀線或其他禁止臨停的地方，仍可能被開單。
    en: Queue in your lane. Sheltering from sun or rain on a crosswalk, sidewalk, yellow box or anywhere stopping is
      banned can still be ticketed.
  examples: 騎士躲太陽停在陰涼處等紅燈, 在高架橋下停車躲雨穿雨衣

- id: seat-belt-use
  source: { seatBeltRules: [3, 4, 5] }
  question:
    zh: 安全帶要怎麼繫才合格？誰可以不繫？
    en: How must a seat belt be worn, and who is exempt?
  answer:
    zh: 一人一條，扣緊且不扭曲，腰帶在腰部以下，肩帶在手臂上端以上並避開頸部。孕婦也要繫。有醫療機構證明無法繫的人，以及出廠時後座就沒有安全帶的老車後座乘客，可以不繫。
    en: One person to a belt, fastened and untwisted, low on the hips and over the shoulder. Pregnant women wear one
      too. Exempt are people with a medical certificate, and rear passengers in old cars built without belts.
  examples: |
    孕婦可以不繫安全帶嗎, 因病或受傷無法繫安全帶, 老車後座沒有安全帶會被罰嗎, 安全帶繫在腋下算違規嗎, 安全帶的正確繫法

- id: helmet-standard
  source: { safetyRules: [88], freewayRules: [20] }
  question:
    zh: 什麼樣的安全帽才合格？
    en: What standard must a helmet meet?
  answer:
    zh: 要是機車用、貼有商品檢驗標識，而且沒有破損或改造的安全帽，半罩式也可以，但大型重機上快速公路要戴全罩或露臉式。要正面戴好並在下巴扣緊；工地帽和自行車帽不算。
    en: A motorcycle helmet with the inspection mark, undamaged and unaltered. Half helmets qualify, except on a large
      motorcycle on an expressway. Wear it facing forward and fastened under the chin. Hard hats and cycle helmets don't
      count.
  examples: 戴工地帽騎車, 半罩安全帽合法嗎, 安全帽沒有合格標章會被罰嗎, 安全帽可以裝行車紀錄器嗎

- id: dashcam
  source: { penaltyAct: [18-1], safetyRules: [39] }
  question:
    zh: 車上一定要裝行車紀錄器嗎？
    en: Must my vehicle have a dashcam or tachograph?
  answer:
    zh: 一般汽機車沒有強制。8 公噸以上的車和營業大客車要裝記錄速度和時間的行車紀錄器，大客車和大貨車還要有視野輔助系統，沒裝罰 NT$12,000 到 24,000。
    en: Not ordinary cars or motorcycles. Vehicles of 8 tonnes or more and commercial buses need a tachograph, and buses
      and heavy trucks a vision-assist system. Lacking one costs NT$12,000 to 24,000.
  examples: 沒裝行車紀錄器會被罰嗎, 大型車的視野輔助系統

- id: roof-rack
  source: { safetyRules: [38, 77] }
  question:
    zh: 汽車可以裝車頂架、攜車架或拖露營車嗎？
    en: Can I fit a roof rack, bike rack or trailer?
  answer:
    zh: 置放架和物品要固定好，不能超出車身兩側或遮住車牌和車燈，裝在車後不能超出 50 公分。裝在車頂時，總高度以車寬的 1.5 倍為限，最高 2.85 公尺。附掛拖車要先經監理站核定，行駛中拖車內不能載人。
    en: Racks and loads must be secure, no wider than the car, clear of plates and lights, and at most 50 cm behind it.
      The total height is limited to 1.5 times the car's width, and to 2.85 m. A trailer needs the vehicle office's
      approval, and nobody may ride in it.
  examples: 車後掛腳踏車合法嗎, 車頂放行李箱的規定, 小客車附掛拖車

- id: leaning-out
  source: { safetyRules: [77, 136], penaltyAct: [30] }
  question:
    zh: 乘客可以把頭手伸出車外或天窗嗎？
    en: May passengers lean out of a window or sunroof?
  answer:
    zh: 不行，乘車時頭手不能伸出車外，車廂以外也不能載人。載人不穩妥而明顯危險，駕駛罰 NT$3,000 到 18,000。
    en: No, and nobody may ride outside the cabin. Carrying people in a plainly dangerous way costs the driver NT$3,000
      to 18,000.
  examples: 小孩站在天窗探頭, 坐在車頂上違法嗎

- id: driver-assistance
  source: { safetyRules: [90, 94] }
  question:
    zh: 開輔助駕駛時，可以放手或看影片嗎？
    en: Can I let go or watch video with driver assistance on?
  answer:
    zh: 不行。開著輔助駕駛，你仍是駕駛人，要注意車前狀況，不能看娛樂影片或手持手機；違規和肇事都由你負責。
    en: No. You are still the driver, must watch the road, and can't watch entertainment or hold a phone. Offences and
      crashes are yours.
  examples: 自動駕駛出車禍誰負責, 開車看電視或追劇會被罰嗎

- id: other-powered-devices
  source: { penaltyAct: [12, 32, 32-1, 69] }
  question:
    zh: 沙灘車、農機或拼裝車可以上路嗎？
    en: Can ATVs, machinery or home-built vehicles use the road?
  answer:
    zh: 不屬於汽車的動力載具和休閒器材不能上路，罰 NT$1,200 到 3,600；電動滑板車和平衡車則看縣市有沒有開放。堆高機等動力機械要有臨時通行證和駕照，否則罰 NT$3,000 到 9,000。沒經核准的拼裝車會被處罰並沒入。
    en: Powered leisure devices that aren't motor vehicles are banned, at NT$1,200 to 3,600, though a city can allow
      stand-up e-scooters. Machinery such as forklifts needs a temporary permit and a licence, or it is NT$3,000 to
      9,000. An unapproved home-built vehicle is fined and confiscated.
  examples: 堆高機或怪手可以開在馬路上嗎, 卡丁車可以上路嗎, 拼裝三輪車合法嗎, 腳踏車自己加裝馬達

- id: skating-on-road
  source: { safetyRules: [133], penaltyAct: [78] }
  question:
    zh: 可以在馬路上溜滑板、直排輪或跑步嗎？
    en: Can I skate or run in the road?
  answer:
    zh: 行人要走人行道，沒有就靠邊。在交通頻繁的道路奔跑、嬉戲或坐臥而阻礙交通，罰 NT$500。
    en: Pedestrians keep to the sidewalk, or else the edge. Running, playing or sitting in a busy road so as to hinder
      traffic costs NT$500.
  examples: 路上玩滑板違法嗎, 行人走在車道上會被罰嗎, 在馬路中間拍照

- id: bicycle-equipment
  source: { safetyRules: [119, 128], penaltyAct: [71-1, 72] }
  question:
    zh: 自行車要有哪些配備？要掛牌或駕照嗎？
    en: What must a bicycle have?
  answer:
    zh: 腳踏車不用車牌和駕照，但煞車、鈴、燈光和反光裝置要完好，夜間要開燈。設備不全或擅自改裝，罰 NT$300 到 1,200。微型電動二輪車則要掛牌；改裝它或電動輔助自行車的規格，罰 NT$3,600 到 7,200。
    en: A pedal bike needs no plate or licence, but working brakes, a bell, lights and reflectors, with lights on at
      night. Missing or altered equipment costs NT$300 to 1,200. A mini electric two-wheeler does need a plate, and
      modifying one or a pedal-assist bike costs NT$3,600 to 7,200.
  examples: 腳踏車一定要裝車燈嗎, 自行車沒有煞車可以上路嗎, 騎腳踏車需要駕照嗎

- id: slow-vehicle-types
  source: { penaltyAct: [69] }
  question:
    zh: 什麼是慢車？電動自行車怎麼分類？
    en: What is a slow vehicle, and how are e-bikes classed?
  answer:
    zh: 慢車包括腳踏車、電動輔助自行車、微型電動二輪車、人力和獸力車，以及電動滑板車等個人行動器具。以人力為主的是電動輔助自行車，以電力為主的是微型電動二輪車，時速都限 25 公里以下。
    en: Bicycles, pedal-assist bikes, mini electric two-wheelers, carts, and devices such as stand-up e-scooters.
      Pedal-assist bikes run mainly on your effort and mini two-wheelers on the motor. Both are limited to 25 km/h.
  examples: 慢車的種類, 電動輔助自行車和微型電動二輪車的差別, 三輪車算慢車嗎

- id: bicycle-crosswalk
  source: { safetyRules: [124, 125], penaltyAct: [74] }
  question:
    zh: 自行車可以騎斑馬線或騎樓嗎？
    en: May I cycle on a crosswalk or through an arcade?
  answer:
    zh: 斑馬線和騎樓是給行人的，請下車用牽的，或走自行車穿越道和標示開放的人行道。違規罰 NT$300 到 1,200。
    en: They are for pedestrians, so walk the bike, or use a cycle crossing or a sidewalk signed for cycling. The fine
      is NT$300 to 1,200.
  examples: 腳踏車過斑馬線要下來牽嗎, youbike 可以騎在騎樓嗎

- id: loose-parts
  source: { penaltyAct: [30-1] }
  question:
    zh: 車上的零件或輪胎脫落會被罰嗎？
    en: What is the fine for loose or detached vehicle parts?
  answer:
    zh: 機件、設備或附著物不穩妥或脫落，駕駛罰 NT$1,000 到 6,000。因此使人受傷吊扣駕照 1 年，重傷或死亡則吊銷。
    en: A loose or fallen part or attachment costs the driver NT$1,000 to 6,000. An injury suspends the licence for 1
      year, and serious injury or death revokes it.
  examples: 行駛中輪胎掉落, 車外黏公仔或插旗子合法嗎

- id: dangerous-goods
  source: { safetyRules: [84], penaltyAct: [29] }
  question:
    zh: 載運危險物品有什麼規定？
    en: What are the rules for carrying dangerous goods?
  answer:
    zh: 要備妥運送計畫書和安全資料表，向監理站申請臨時通行證，懸掛標誌，由受過訓練的人照指定的路線和時間運送。少量的可以免申請。違反罰 NT$3,000 到 18,000。
    en: Get a temporary permit from a vehicle office with a transport plan and safety data sheet, show the placards, and
      have a trained driver keep to the set route and times. Small amounts are exempt. The fine is NT$3,000 to 18,000.
  examples: 申請危險物品臨時通行證, 機車可以載瓦斯桶嗎
