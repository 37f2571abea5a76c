- id: accident
  source: { penaltyAct: [62], accidentRules: [3] }
  question:
    zh: 發生車禍怎麼辦？
    en: What do I do after a traffic accident?
  answer:
    zh: 先在後方放警告標誌。有人受傷就撥 119 和 110 並救護傷者，不要離開，也不要任意移車。沒人受傷且車還能開，先標記位置或拍照，再盡快移到路邊並報警。記得留下影像、證人和警察給的登記聯單。
    en: Put a warning sign behind the scene. If anyone is hurt, call 119 and 110, help them, and neither leave nor move
      the vehicles. Otherwise mark or photograph the positions, pull over and call the police. Keep footage, witnesses'
      details and the police slip.
  examples: |
    跟別人擦撞, 車禍有人受傷怎麼處理, 交通事故處理流程, I had a car crash, 目擊車禍怎麼辦, 出車禍第一時間要做什麼,
    發生交通事故要怎麼處理, 國道上發生車禍, 交通事故後要如何處理, 車禍要先報警嗎, 騎車被撞怎麼辦,
    I was hit by a car on my scooter, 被車撞了怎麼辦, 撞到別人的車怎麼辦, 騎車撞到人該怎麼處理, 被後車追撞怎麼處理,
    車禍現場要注意哪些事項, 車禍要打哪支電話報案, 車禍現場怎麼蒐證拍照, 交通事故的處理步驟, 遇到假車禍碰瓷,
    someone crashed into me, 開車撞到人怎麼辦, 不小心追撞前車怎麼辦, 撞到名車怎麼辦

- id: moving-after-accident
  source: { penaltyAct: [62] }
  question:
    zh: 車禍後可以先移車嗎？
    en: Should I move my vehicle after a crash?
  answer:
    zh: 沒人受傷且車還能開，要先標記車輛位置再盡快移到路邊，否則妨礙交通罰 NT$600 到 1,800。有人受傷時，要當事人都同意並標記後才能移，任意移動罰 NT$3,000 到 9,000。
    en: With nobody hurt, mark the positions and move aside promptly, or blocking traffic costs NT$600 to 1,800. With an
      injury, move only after marking and if all agree. Otherwise the fine is NT$3,000 to 9,000.
  examples: 事故現場移動車輛前要做什麼, 車禍要保留現場嗎, 車禍移置車輛前要先標記嗎

- id: hit-and-run
  source: { penaltyAct: [62], criminalCode: [185-4] }
  question:
    zh: 什麼算肇事逃逸？會怎麼罰？
    en: What counts as a hit and run?
  answer:
    zh: 發生事故卻沒處理就離開，就可能算肇逃，即使你認為錯不在你，也請留下來報警。沒人受傷罰 NT$1,000 到 3,000，吊扣駕照 1 到 3 個月。有人受傷會吊銷駕照，並處 6 個月到 5 年徒刑；重傷或死亡是 1 到 7 年，且不得再考照。
    en: Leaving a crash without dealing with it can count even if you think it wasn't your fault, so stay and call the
      police. With no injury it is NT$1,000 to 3,000 and 1 to 3 months' suspension. An injury brings revocation and 6
      months to 5 years in prison. Serious injury or death brings 1 to 7 years and a ban on retesting.
  examples: |
    肇逃的罰則, 擦撞後不知情離開算肇逃嗎, 撞到停著的車就離開現場, penalty for leaving the scene of an accident,
    what is the penalty for a hit and run, 被撞的人先離開算肇逃嗎, 肇事逃逸的定義, 對方跑掉算肇逃嗎,
    擦撞路邊的車沒留資料就走, 沒有碰撞就離開算肇逃嗎, 肇事逃逸會被關嗎, 擦撞路邊的車留紙條可以走嗎,
    對方說沒事我就走了算肇逃嗎, I left the scene of a small accident, 撞到別人的車就跑會怎樣, 車禍沒報警就離開

- id: accident-records
  source: { accidentRules: [13] }
  question:
    zh: 怎麼申請車禍的現場圖和初判表？
    en: How do I get the police records of an accident?
  answer:
    zh: 當事人或利害關係人在現場可以拿登記聯單，事故 7 天後可以申請現場圖和照片，30 天後可以申請初步分析研判表。請帶身分證件向處理的警察機關申請，或用警政署的網站；委託別人要附委託書。
    en: Those involved get a registration slip at the scene, the diagram and photos after 7 days, and the preliminary
      analysis after 30. Apply with ID to the police who handled it, or on the National Police Agency's website. An
      agent needs your authorisation.
  examples: |
    申請交通事故證明, 交通事故資料怎麼申請, 初步分析研判表, 車禍現場照片多久可以申請, 登記聯單遺失, 初判表多久可以申請,
    車禍資料可以線上申請嗎, 可以請別人代領車禍資料嗎, 查詢交通事故處理進度, 保險公司要的事故證明去哪裡申請,
    怎麼知道車禍的肇事原因分析結果, how do I get the police accident report

- id: accident-late-report
  source: { penaltyAct: [62], accidentRules: [3] }
  question:
    zh: 車禍一定要報警嗎？可以私下和解或事後補報嗎？
    en: Must I report a crash, or can we settle or report it later?
  answer:
    zh: 有人受傷就必須報警。沒人受傷可以當場和解，請寫下雙方資料和條件並簽名；沒談妥就離開，可能算肇事逃逸。事後仍可向發生地的警察機關報案，但現場已變動，責任會較難認定。
    en: An injury must be reported. Otherwise you may settle on the spot, best in a signed note with both parties'
      details. Leaving without that can be a hit and run. You can still report it later to the police where it happened,
      but fault is then harder to establish.
  examples: |
    車禍過後才補報案, 小車禍不報警自己和解, 沒人受傷的車禍需要報警嗎, 小擦撞要報警嗎, 車禍隔天才報案可以嗎,
    當場和解後還能報案嗎, 車禍當時沒報警回家才發現受傷

- id: other-party-details
  question:
    zh: 車禍後可以拿到對方的聯絡資料嗎？
    en: Can I get the other party's details after a crash?
  answer:
    zh: 警察給的當事人登記聯單上有對方的姓名、車號和電話。為了調解或訴訟需要住址時，請向處理的警察機關申請。
    en: The police slip has their name, plate and phone. If you need their address for mediation or a lawsuit, apply to
      the unit that handled it.
  examples: 申請事故對方的住址等個人資料, 聯絡不到肇事者

- id: accident-police-steps
  source: { penaltyAct: [35, 62], accidentRules: [10, 12] }
  question:
    zh: 車禍後警察會做什麼？車會被扣嗎？
    en: What do the police do after a crash?
  answer:
    zh: 警察會測繪現場、拍照、詢問當事人和證人，並可能要求酒測，再發給登記聯單。車輛需要檢驗或鑑定時可以暫時扣留，最長 3 個月。有違規會另外開單。當場不能做筆錄，要在事故或原因消失後 7 天內聯絡處理單位補做。
    en: They measure and photograph the scene, take statements, may test for alcohol, and give you a slip. A vehicle
      needed for examination can be held for up to 3 months. Any offence is ticketed separately. If you can't give a
      statement then, contact them within 7 days of being able to.
  examples: |
    車禍要做筆錄嗎, 肇事車輛被扣留, 車禍後為什麼收到罰單, 車禍受傷送醫沒做筆錄, 車禍雙方都要酒測嗎,
    警察處理交通事故的程序, 事故被扣的車什麼時候可以領回

- id: hitting-animal
  source: { penaltyAct: [62] }
  question:
    zh: 撞到動物或撞壞東西，要報警嗎？
    en: Must I report hitting an animal or damaging property?
  answer:
    zh: 請停車並撥 110。撞到別人的寵物、車輛或護欄也是交通事故，沒處理就離開，可能罰 NT$1,000 到 3,000 並吊扣駕照 1 到 3 個月。要不要賠償，看雙方各有沒有過失。
    en: Stop and call 110. Hitting someone's pet, vehicle or a barrier is an accident too, and leaving can cost NT$1,000
      to 3,000 and the licence for 1 to 3 months. Whether you owe damages depends on each side's fault.
  examples: |
    撞到狗或貓算肇逃嗎, 自撞護欄要報案嗎, 弄倒別人的機車, 撞到野生動物怎麼辦, 撞死別人的狗要賠嗎,
    撞壞電線桿或號誌要賠嗎, 自撞需要報警嗎

- id: after-major-repair
  source: { safetyRules: [45], penaltyAct: [18] }
  question:
    zh: 車禍大修之後要驗車嗎？
    en: Does a car need an inspection after major crash repairs?
  answer:
    zh: 因事故重大損壞的車，修好後要先到監理站做臨時檢驗。沒驗就上路，罰 NT$2,400 到 9,600。
    en: Yes. A badly damaged vehicle needs a special inspection at a vehicle office once repaired. Driving without it
      costs NT$2,400 to 9,600.
  examples: 事故車修復後的臨時檢驗

- id: hit-and-run-owner
  source: { penaltyAct: [62] }
  question:
    zh: 警察通知我的車涉及肇逃，不去說明會怎樣？
    en: What if the police summon me as the owner in a hit-and-run?
  answer:
    zh: 車主無故不到場說明，或不提供駕駛人的資料，會被吊扣牌照 1 到 3 個月。請照通知到場，並帶行車影像等資料。
    en: An owner who stays away without reason, or won't name the driver, loses the plates for 1 to 3 months. Attend,
      and bring any footage.
  examples: 收到肇事逃逸的到案說明通知

- id: accident-footage
  source: { accidentRules: [10] }
  question:
    zh: 車禍後怎麼調監視器？沒有影像怎麼辦？
    en: How do I get CCTV footage of a crash?
  answer:
    zh: 請盡快請處理的警察機關調閱，錄影過一陣子就會被覆蓋。沒有影像時，警察會依現場痕跡、車損、雙方和證人的陳述研判；你也可以自己找目擊者或行車紀錄器交給警察。
    en: Ask the police handling it soon, as recordings get overwritten. Without footage they work from marks, damage and
      statements, and you can bring them witnesses or dashcam video.
  examples: 車禍調閱監視器, 申請調閱路口監視器畫面, 車禍沒有行車紀錄器也沒監視器, 車禍找目擊證人

- id: accident-definition
  source: { accidentRules: [2], penaltyAct: [3] }
  question:
    zh: 道路交通事故的定義是什麼？
    en: What counts as a road traffic accident?
  answer:
    zh: 車輛在道路上行駛，造成傷亡或財物損壞就算，自行車和自己摔車也包括在內。道路是指供公眾通行的地方；在不對外開放的停車場等處發生的不算，但仍可報警留下紀錄並求償。
    en: Any injury or damage caused by a vehicle moving on a road, including bicycles and solo falls. A road is a place
      open to public passage. A crash in a car park closed to the public isn't one, but you can still call the police
      and claim damages.
  examples: 自行車相撞算車禍嗎, 在停車場或社區裡擦撞警察會處理嗎, 自摔算交通事故嗎

- id: accident-warning-sign
  source: { accidentRules: [3, 4] }
  question:
    zh: 車禍時，警告標誌要放多遠？
    en: How far behind a crash does the warning triangle go?
  answer:
    zh: 高速公路放在後方 100 公尺；快速道路或速限超過 60 的路段 80 公尺；速限超過 50 到 60 是 50 公尺；速限 50 以下 30 公尺；塞車時 5 公尺。雨霧中要再放遠一點。
    en: 100 m on a freeway, 80 m on an expressway or where the limit is over 60, 50 m where it is over 50, 30 m on
      slower roads, and 5 m in a jam. Go further in rain or fog.
  examples: 事故現場三角架的距離, 發生事故要放故障標誌嗎
