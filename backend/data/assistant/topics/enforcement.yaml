- id: warning-instead
  source: { penaltyStandards: [12] }
  question:
    zh: 哪些違規可以只勸導、不開單？
    en: Which offences can get a warning in place of a fine?
  answer:
    zh: 情節輕微又沒有嚴重危害時，警察可以只勸導，例如超速 10 公里以內、上下客貨而不妨礙通行的臨停、深夜違停，或標誌被遮住。這由警察判斷，不是你的權利。
    en: 'For a minor, harmless offence the police may only warn you: up to 10 km/h over, a brief stop that blocks
      nobody, night-time parking, or a hidden sign. It is their choice, not your right.'
  examples: |
    輕微違規可以勸導嗎, 初犯可以不要罰嗎, 勸導單要繳錢嗎, 警察為什麼不先勸導就開單,
    can I get a warning for a first offence, 哪些情形可以勸導免予舉發, 標誌被樹擋住看不到也要罰嗎, 勸導的條件,
    違規停車可以先勸導嗎, 不知道規定或路不熟可以免罰嗎, 跟在大車後面看不到號誌被拍

- id: speed-tolerance
  source: { penaltyStandards: [12] }
  question:
    zh: 超速幾公里以內不會被開單？
    en: Is there a tolerance on speed limits?
  answer:
    zh: 超過速限 10 公里以內且情節輕微，警察可以只勸導，但它仍是超速，不保證不開單。速度以檢定合格的測速儀器為準，不是你的時速表。
    en: Up to 10 km/h over the limit can be a warning in place of a ticket, but it is still speeding and the police
      decide. The certified instrument's reading decides, not your speedometer.
  examples: |
    測速照相的寬限值, 超速 10 公里會被拍嗎, 測速有誤差嗎, 超速是看時速表嗎,
    how far over the speed limit before a camera tickets me, 超速多少才會被取締, 國道開 120 會被拍嗎,
    速限 50 騎 60 會被開單嗎, 超速的取締標準

- id: speed-camera-sign
  screens: [Tickets]
  source: { penaltyAct: [7-2] }
  question:
    zh: 測速照相前面一定要有警告標誌嗎？
    en: Must a speed camera have a warning sign?
  answer:
    zh: 取締超速時，一般道路要在前方 100 到 300 公尺設測速標誌，高速和快速公路是 300 到 1,000 公尺，移動式測速也一樣。沒有依規定設置，可以提出申訴。
    en: A sign must stand 100 to 300 m before the check on ordinary roads, and 300 to 1,000 m before it on freeways and
      expressways, for mobile cameras too. If it didn't, you can object.
  examples: |
    測速告示牌要距離多遠, 警察躲起來測速合法嗎, 移動式測速沒有警示牌, hidden speed camera with no sign,
    測速前面設提醒的原因, 測速照相沒有標示可以申訴嗎, 警察用雷射槍測速需要放告示牌嗎, 闖紅燈照相需要警告標誌嗎

- id: default-speed-limit
  source: { safetyRules: [93] }
  question:
    zh: 沒有速限標誌的路，速限是多少？
    en: What is the speed limit where there is no sign?
  answer:
    zh: 沒有標誌時速限是 50 公里；慢車道 40 公里；沒畫車道線或分向線的道路 30 公里。
    en: Without a sign it is 50 km/h, 40 in a slow lane, and 30 on a road with no lane or centre lines.
  examples: 市區速限多少, 巷子的速限, speed limit in the city, 一般道路的速限規定, 機車的速限是多少

- id: repeated-parking-tickets
  screens: [Tickets]
  source: { penaltyAct: [85-1] }
  question:
    zh: 同一次違停可以連續開單嗎？
    en: Can I get several tickets for parking once?
  answer:
    zh: 駕駛不在場或車沒移走時，每超過 2 小時可以再開一張。兩張單相隔不到 2 小時，可以提出申訴。
    en: While the driver is away or the vehicle stays, a new ticket can be issued after every 2 hours. If two are closer
      than that, you can object.
  examples: |
    違停一天被開兩張, 違規停車多久可以再開一張, 停同一個地方收到好幾張罰單, two parking tickets on the same day,
    違規停車被連續舉發, 違停幾小時可以再開單, 違停被開過一張還會再被開單嗎, two parking tickets for the same stop

- id: repeated-speeding-tickets
  screens: [Tickets]
  source: { penaltyAct: [7-1, 85-1] }
  question:
    zh: 同一段路被連續開好幾張單，合理嗎？
    en: Can I be ticketed twice on one stretch of road?
  answer:
    zh: 超速被拍，要相距 6 公里以上、相隔 6 分鐘以上或經過一個路口，才能再開一張，隧道內除外。民眾檢舉同一種違規，6 分鐘內且沒過路口只罰一次。不同的違規則分別處罰。
    en: A second speeding ticket needs 6 km, 6 minutes or a junction in between, except in tunnels. Public reports of
      one offence within 6 minutes and with no junction between count once. Different offences are fined separately.
  examples: |
    連續被拍兩張超速, 同一個違規被重複檢舉, 連續舉發的規定, 被跟拍檢舉好幾張, two speeding tickets minutes apart,
    同一地點短時間內被連開兩張罰單

- id: no-photo
  screens: [Tickets]
  source: { penaltyAct: [7-2] }
  question:
    zh: 沒有照片的罰單有效嗎？
    en: Is a ticket valid without a photo?
  answer:
    zh: 當場攔停的違規不一定要有照片。闖紅燈、闖平交道、不讓行人或拒檢逃逸等，警察親眼看到而無法攔下，也能直接舉發；其他多半要有儀器證據。有疑問可以申訴，請舉發單位提出證據。
    en: An on-the-spot ticket needs no photo. An officer who sees you run a red light or level crossing, cut off a
      pedestrian or flee can also post one. Most others need recorded evidence. You can object and ask for it.
  examples: |
    警察目睹就能開單嗎, 警察沒有證據可以開單嗎, 闖紅燈罰單沒附照片, 被攔下可以要求看證據嗎,
    can the police fine me without evidence, 罰單沒有採證照片可以申訴嗎, 警察說我闖紅燈要拿出證據嗎, 警察只憑目擊就舉發

- id: posted-ticket
  screens: [Tickets]
  source: { penaltyAct: [7-2, 85] }
  question:
    zh: 什麼是逕行舉發？
    en: Why was a ticket posted to me when nobody stopped me?
  answer:
    zh: 無法當場攔停時，警察可以憑照相等證據直接對車主開單，再郵寄通知單。不是車主開的車，要在應到案日期前辦理歸責。
    en: When a stop isn't practical, the police ticket the owner from a camera or other evidence and post the notice. If
      someone else drove, name them before the due date.
  examples: |
    逕行舉發和當場舉發的差別, 罰單是罰車主還是駕駛, is the owner or the driver fined, 沒被攔下為什麼收到罰單,
    哪些違規可以逕行舉發, 被檢舉沒有當場攔停也能開單嗎

- id: refusing-to-sign
  screens: [Tickets]
  source: { penaltyStandards: [11] }
  question:
    zh: 罰單不簽名會怎樣？
    en: What if I refuse to sign a ticket?
  answer:
    zh: 你可以不簽，但罰單仍然有效：警察記明拒簽或拒收後，就視為已經收到。簽名只表示收到，不影響你申訴。
    en: 'You may refuse, but the ticket stands: once the officer notes it, the ticket counts as received. Signing only
      confirms receipt, and you can still object.'
  examples: 拒簽紅單, 拒收罰單, 簽了罰單就是認罪嗎, 罰單一定要簽名嗎, do I have to sign the ticket

- id: windscreen-slip
  screens: [Tickets]
  source: { penaltyAct: [90], penaltyStandards: [11, 15] }
  question:
    zh: 車上被夾了違停白單，接下來呢？
    en: I found a slip on my windscreen. What next?
  answer:
    zh: 白單只是告知，正式罰單會另外寄給車主，最晚在違規後 2 個月內舉發。登錄後就能在路伴查到，期限以正式罰單為準。
    en: The slip only tells you. The ticket itself is posted to the owner and is issued within 2 months. It shows here
      once recorded, with its due date.
  examples: |
    違停被貼單多久會收到罰單, 白單可以直接繳嗎, 逕行舉發標示單, 白單和紅單的差別, 違規停車被開單後幾天會寄罰單,
    違停被告發後多久收到罰單, 機車被貼白單, 違停沒有被貼單為什麼收到罰單, 白單不見了怎麼辦,
    there is a white slip on my scooter

- id: issue-time-limit
  screens: [Tickets]
  source: { penaltyAct: [90] }
  question:
    zh: 違規很久才收到罰單，還有效嗎？
    en: Is a ticket valid if it came months after the offence?
  answer:
    zh: 違規超過 2 個月就不能舉發，有傷亡的事故另有規定。看的是舉發日期，不是你收到的那天；超過期限可以提出申訴。
    en: A ticket can't be issued more than 2 months after the offence, with exceptions for crashes with casualties. The
      day of issue counts, not the day it reached you. If it was late, you can object.
  examples: |
    違規後多久內要舉發, 超過兩個月才開單, 半年前的違規現在才寄來, time limit for issuing a ticket, 舉發交通違規的期限,
    違規三個月後才收到紅單

- id: report-violation
  source: { penaltyAct: [7-1], penaltyStandards: [20, 22] }
  question:
    zh: 怎麼檢舉別人違規？
    en: How do I report a traffic violation?
  answer:
    zh: 在違規結束後 7 天內，向發生地的警察機關檢舉，附上看得清車牌的影像、時間、地點，以及你的真實姓名和聯絡方式。只有法規列出的項目可以檢舉。路伴不受理檢舉。
    en: Report it to the local police within 7 days, with footage that shows the plate, the time and place, and your
      real name and contact. Only the offences that the law lists can be reported. Luban takes no reports.
  examples: |
    檢舉交通違規的方法, 用行車紀錄器檢舉, 檢舉期限幾天, 檢舉違規要準備什麼, report a driver with dashcam footage,
    deadline to report a violation, 檢舉違規的管道, 檢舉交通違規的時效, 去哪裡檢舉違規, 發現別人違規要向哪個單位檢舉,
    檢舉違規有沒有 app 或網站, 民眾檢舉交通違規要提供哪些資料, 我想檢舉違規, 檢舉交通違規有時間限制嗎,
    交通違規檢舉的網站或信箱, 看到別人違規要向哪個單位檢舉, 外國人可以檢舉交通違規嗎, 在國道看到違規怎麼檢舉,
    民眾檢舉交通違規的要件和規定, how do I report a bad driver with dashcam video

- id: reportable-offences
  source: { penaltyAct: [7-1] }
  question:
    zh: 哪些違規可以由民眾檢舉？
    en: Which offences can the public report?
  answer:
    zh: 可以檢舉闖紅燈、不讓行人、沒打方向燈、違規轉彎或迴轉、逆向、逼車、沒戴安全帽、汽車駕駛滑手機和多數國道違規。超速、抽菸、機車騎士滑手機和一般紅線違停不在其中。
    en: The list has red lights, not yielding to pedestrians, no signal, illegal turns, wrong-way and aggressive
      driving, no helmet, a car driver's phone and most freeway offences. Speeding, smoking, a rider's phone and
      ordinary red-line parking aren't on it.
  examples: 檢舉項目有哪些, 超速可以檢舉嗎, 騎車抽菸可以檢舉嗎, 騎士滑手機能檢舉嗎, 哪些違規不能檢舉了

- id: report-parking
  source: { penaltyAct: [7-1, 56] }
  question:
    zh: 違規停車可以檢舉嗎？
    en: Can I report illegal parking?
  answer:
    zh: 可以在 7 天內附影像向警察檢舉的有：併排停車、占用身障車位、逆向臨停，以及汽車停在人行道或斑馬線。紅線等其他違停，請撥 110 由警察到場處理。
    en: Within 7 days you can send the police footage of double parking, a misused disabled bay, a stop against the
      traffic, or a car on a sidewalk or crosswalk. For red lines and the rest, call 110 for an officer.
  examples: |
    我要檢舉違停, 紅線違停怎麼檢舉, 檢舉併排停車, 有人違停可以報警嗎, 有人違停怎麼辦, 違停要打哪支電話,
    違停怎麼檢舉才會成功, how do I report a car parked illegally, 鄰居亂停車怎麼處理, 巷口常有車違停向誰反映,
    怎麼請警察來拖吊違停的車, 怎麼對付亂停的車

- id: report-reward
  source: { penaltyAct: [91] }
  question:
    zh: 檢舉違規有獎金嗎？
    en: Is there a reward for reporting a violation?
  answer:
    zh: 檢舉一般交通違規沒有獎金。法規只對檢舉肇事，以及蛇行、逼車等危險駕駛並查證屬實的人給予獎勵。
    en: Ordinary traffic reports earn nothing. The law rewards only those who report a crash's culprit, or dangerous
      driving that is then confirmed.
  examples: 檢舉違停可以領錢嗎, 檢舉獎金多少, do I get paid for reporting, 哪些檢舉有獎金可以領

- id: report-anonymity
  source: { penaltyStandards: [23, 24] }
  question:
    zh: 檢舉要實名嗎？對方會知道是誰嗎？
    en: Can I report anonymously?
  answer:
    zh: 檢舉必須實名，匿名不會舉發。受理機關不能洩漏檢舉人的個人資料，所以被檢舉的人查不到是誰。
    en: A report needs your real name, or no ticket is issued. The police may not disclose who reported, so the driver
      can't find out.
  examples: 可以匿名檢舉嗎, 可以查是誰檢舉我嗎, 檢舉人個資會外洩嗎, can I find out who reported me, 檢舉人的身分會保密嗎

- id: safety-course
  screens: [Offices]
  source: { penaltyAct: [24], courseRules: [14] }
  question:
    zh: 被通知上道安講習，不去會怎樣？
    en: What if I miss a required road safety course?
  answer:
    zh: 沒有正當理由不參加，罰 NT$1,800；再通知後逾期 6 個月仍不去，吊扣駕照 6 個月。請本人帶通知單和身分證件，照指定的時間地點報到。因病、服役等不能去，請附證明向辦理講習的單位申請延期。
    en: Missing it without good reason costs NT$1,800, and 6 months after a second notice, the licence for 6 months. Go
      in person, with the notice and your ID. If illness, service or the like prevents it, ask the organiser to
      postpone, with proof.
  examples: |
    道安講習可以改期嗎, 違規講習沒去, 酒駕講習要帶什麼, 收到講習通知單, 講習可以請人代上嗎, 道安講習的注意事項,
    沒參加道安講習會被罰嗎, 道安講習在哪裡上, 無法參加道安講習怎麼辦, 道安講習可以換地點上嗎, 講習通知單不見了,
    道安講習在哪裡上課

- id: yellow-light
  source: { penaltyAct: [53], markingRules: [206] }
  question:
    zh: 闖黃燈會被罰嗎？怎樣算闖紅燈？
    en: Can I be fined for going through a yellow light?
  answer:
    zh: 黃燈是警告即將變紅燈，這時通過停止線不算闖紅燈。紅燈亮起後才越過停止線並進入路口，就算闖紅燈，罰 NT$1,800 到 5,400。
    en: Yellow warns that red is coming, and passing the line then isn't running the light. Crossing the line and
      entering the junction on red is, at NT$1,800 to 5,400.
  examples: |
    搶黃燈, 闖紅燈的認定標準, 過路口到一半變紅燈, what counts as running a red light, 黃燈過停止線會被拍嗎,
    闖紅燈的定義, 闖紅燈和紅燈越線怎麼區分

- id: camera-locations
  source: { penaltyAct: [7-2] }
  question:
    zh: 哪裡可以查測速照相的地點？
    en: Where are the speed cameras?
  answer:
    zh: 固定式測速和科技執法的地點，請到各縣市警察局或國道公路警察局的網站查詢。路伴沒有這項資料。
    en: Local police departments and the freeway police list their fixed cameras on their websites. Luban doesn't have
      them.
  examples: 科技執法設在哪些路口, 哪裡有測速照相

- id: camera-accuracy
  screens: [Tickets]
  source: { penaltyAct: [7-2, 9] }
  question:
    zh: 懷疑測速儀器不準，怎麼辦？
    en: What if I think the speed camera was wrong?
  answer:
    zh: 測速儀器必須定期檢定合格。請在收到罰單後 30 天內申訴，要求舉發單位提供檢定合格證書，並附上你的行車紀錄。
    en: Speed instruments must pass periodic verification. Object within 30 days, ask the police unit for the
      certificate, and attach your own dashcam record.
  examples: |
    測速器有沒有校正, 我沒有超速卻被拍, 測速照相的儀器有定期檢驗合格嗎, 雷達測速的準確度, 照片裡有兩台車怎麼認定誰超速

- id: report-result
  source: { penaltyStandards: [22, 23] }
  question:
    zh: 檢舉後多久有結果？為什麼沒有開單？
    en: Why did my report not lead to a ticket?
  answer:
    zh: 受理的警察機關查證後會回覆你，進度請向它查詢。超過 7 天、匿名、重複檢舉、證據不清楚，或不是可檢舉的項目，都不會舉發。
    en: The police reply once they have checked, so ask them for progress. No ticket follows a report that is made over
      7 days after the offence, anonymous, repeated or unclear, or about an offence that isn't listed.
  examples: 查檢舉進度, 檢舉不成立的原因, 檢舉失敗被退件, 檢舉了警察卻不開單, 可以撤回檢舉嗎

- id: who-may-ticket
  source: { penaltyAct: [7], penaltyStandards: [6] }
  question:
    zh: 除了警察，還有誰有權開罰單？
    en: Who besides the police has the power to issue tickets?
  answer:
    zh: 交通勤務警察，以及依法執行交通稽查的人員，例如監理機關的稽查員。交通助理人員可以自行舉發違規停車。一般民眾只能檢舉。
    en: Traffic police and other officials with a legal duty to check traffic, such as the vehicle offices' inspectors.
      Traffic assistants can ticket illegal parking. The public can only report.
  examples: |
    義交可以開單嗎, 交通助理有權舉發嗎, 停車收費員可以開罰單嗎, 警察可以跨轄區或下班時開單嗎, 保全可以在路上指揮交通嗎

- id: bicycle-rules
  source: { safetyRules: [124, 125, 128] }
  question:
    zh: 騎自行車要走哪裡？有哪些規定？
    en: Where and how must a bicycle be ridden?
  answer:
    zh: 自行車要走慢車道並靠右，沒有慢車道就靠右側路邊，不能騎快車道；人行道要有標示開放才能騎。依標誌兩段式左轉，夜間要開燈，並讓行人先走。
    en: Keep right in the slow lane, or at the right edge if there is none, and stay out of fast lanes. Use a sidewalk
      only where signed. Turn left in two stages where signed, use lights at night and give way to pedestrians.
  examples: |
    腳踏車要騎哪個車道, 自行車要兩段式左轉嗎, 自行車的交通規則, 腳踏車可以騎機車道嗎, 自行車可以騎快車道嗎,
    騎單車的注意事項

- id: report-evidence
  source: { penaltyStandards: [20, 22, 23] }
  question:
    zh: 用手機或行車紀錄器拍的影像，可以當檢舉證據嗎？
    en: Does phone or dashcam footage count as evidence for a report?
  answer:
    zh: 可以用來檢舉，器材不必經過檢定。影像要看得出車牌、日期、時間、地點和完整的違規經過，警察查證屬實才會舉發；資料不夠清楚就不舉發。
    en: It does, and the device needs no certification. It must show the plate, date, time, place and the whole offence.
      The police ticket only what they can confirm from it.
  examples: |
    民眾拍的照片影片有證據力嗎, 檢舉的照片影片有什麼要求, 檢舉影片要有時間日期嗎, 民眾的行車紀錄器沒經過認證可以開單嗎

- id: police-stop
  source: { penaltyAct: [35, 60], policePowersAct: [6, 7, 8, 29] }
  question:
    zh: 遇到警察攔查或臨檢，該怎麼做？
    en: What do I do at a police stop?
  answer:
    zh: 警察可以在臨檢點攔車查身分，也可以攔下已經或很可能造成危害的車，要求出示證件和酒測；有事實顯示可能犯罪才能檢查車內。請停車配合，不服可以當場表示異議並要求紀錄。違規後拒檢逃逸罰 NT$10,000 到 30,000 並吊扣駕照 6 個月；闖過酒測站罰 NT$180,000，吊銷駕照並吊扣牌照。
    en: The police can check your ID at a checkpoint. They can also stop a vehicle that has caused or is likely to cause
      danger, and ask for ID and a breath test. They can search it only on facts suggesting a crime. Stop and comply,
      and have any objection recorded. Fleeing after an offence costs NT$10,000 to 30,000 and the licence for 6 months.
      Running a sobriety checkpoint costs NT$180,000, revokes the licence and suspends the plates.
  examples: |
    被臨檢怎麼辦, 臨檢可以拒絕嗎, 警察可以隨便攔車嗎, 被攔下一定要給證件嗎, 警察臨檢的規定,
    what if the police pull me over, 警察臨檢可以搜車或開後車廂嗎, 沒違規為什麼被警察攔下盤查, 臨檢時乘客也要給身分證嗎,
    警察可以叫我下車嗎, can the police pull me over for no reason

- id: use-of-fines
  source: { penaltyAct: [9] }
  question:
    zh: 交通罰鍰都用到哪裡去？
    en: What is the money from fines used for?
  answer:
    zh: 罰鍰是政府的收入，法規要求提撥一定比例，專門用來改善道路交通。分配方式由交通部會同內政部和財政部訂定。
    en: Fines are public revenue, and the law sets a share aside for improving road traffic. The transport, interior and
      finance ministries decide how it is divided.
  examples: 罰單收入的用途, 罰款的錢去哪了, 罰鍰怎麼分配運用

- id: look-up-owner
  question:
    zh: 可以用車牌查到車主是誰嗎？
    en: Can I find out who owns a plate?
  answer:
    zh: 車主的姓名、電話和地址是個人資料，一般人不能查。車擋住出入口或發生事故時，請撥 110，由警察聯絡車主。
    en: An owner's name, phone and address are personal data that the public can't look up. If a vehicle blocks you or
      was in a crash, call 110 and the police will contact the owner.
  examples: 用車號查別人的資料, 查車主電話

- id: walking-a-scooter
  source: { penaltyAct: [53, 60, 78] }
  question:
    zh: 紅燈時下車牽機車過路口，算違規嗎？
    en: Can I push my scooter through a red light?
  answer:
    zh: 法規沒有專門的條文，由警察依個案認定。引擎沒熄火、人還坐在車上，或只是為了閃過紅燈，仍可能以闖紅燈或不遵守號誌舉發。熄火步行也要遵守行人號誌。
    en: No article covers it, so the police judge each case. With the engine on, while seated, or just to dodge the
      light, it can still be ticketed. On foot with the engine off, you must follow the pedestrian signal.
  examples: 牽車走斑馬線, 熄火牽車紅燈右轉, 機車用牽的上人行道, 紅燈時牽著機車右轉或迴轉

- id: two-stage-signal
  source: { safetyRules: [99, 109], markingRules: [65] }
  question:
    zh: 兩段式左轉要打方向燈嗎？
    en: Do I signal for a two-stage turn?
  answer:
    zh: 法規沒有為待轉另訂方向燈規定。兩段式左轉是先直行到待轉區，不是直接左轉，所以不要打左轉燈；途中要變換車道時，就要打那一側的方向燈。
    en: The rules have no special signal for it. You ride straight to the waiting box and don't turn left, so don't
      signal left. If you change lanes on the way, signal to that side.
  examples: 待轉要打什麼燈, 騎去待轉區時該打哪一邊的燈

- id: riding-habits
  source: { penaltyAct: [31-1], safetyRules: [88, 90, 94] }
  question:
    zh: 騎車或開車戴耳機、穿拖鞋、吃東西會被罰嗎？
    en: Is it illegal to drive with headphones or in flip-flops?
  answer:
    zh: 交通法規沒有專門處罰這些行為。但駕駛仍要注意車前狀況，因此肇事要負責；行駛中手持手機或看影片則是違規。
    en: No traffic article fines these as such. You must still watch the road, and you answer for a crash that they
      cause. Holding a phone or watching video while driving is an offence.
  examples: |
    騎車可以聽音樂嗎, 穿拖鞋騎車, 開車吃東西喝飲料, can I wear earphones on a scooter, 赤腳不穿鞋騎車, 騎車撐傘或單手騎,
    穿高跟鞋開車

- id: phone-mount
  source: { penaltyAct: [31-1], safetyRules: [90] }
  question:
    zh: 把手機放在手機架上看導航，會被罰嗎？
    en: Can I use a phone in a mount for navigation?
  answer:
    zh: 罰的是行駛中「手持」使用手機。放在架上看導航不在其中，但行駛中不能操作它，也不能看影片；要設定請先靠邊停好。
    en: The fine is for holding it. A mounted phone may show directions, but you may not operate it or watch video while
      driving, so pull over first.
  examples: 騎車看導航, 用藍牙或免持講電話

- id: pets-on-board
  source: { penaltyAct: [30, 31], safetyRules: [77, 88] }
  question:
    zh: 騎車或開車可以載寵物嗎？
    en: Can I carry a pet on a scooter or in a car?
  answer:
    zh: 法規要求載的人和東西必須穩妥，請把寵物放進籠子或固定好。機車沒依規定附載罰 NT$300 到 600；不穩妥而明顯危險罰 NT$3,000 到 18,000。
    en: Whatever you carry must be secure, so use a carrier or restraint. An improper load on a scooter costs NT$300 to
      600, and a clearly dangerous one NT$3,000 to 18,000.
  examples: 機車踏板載狗, 騎車遛狗, dog on a scooter

- id: mobility-scooter
  source: { penaltyAct: [78], safetyRules: [133, 134] }
  question:
    zh: 電動代步車或電動輪椅要走哪裡？
    en: Where do mobility scooters and powered wheelchairs go?
  answer:
    zh: 醫療用的電動代步車和電動輪椅視為行人的輔具，不用駕照和車牌。請走人行道和斑馬線，沒有人行道就靠邊，不能騎在車道上。
    en: Medical mobility scooters and powered wheelchairs count as aids for pedestrians, and need no licence or plate.
      Use sidewalks and crosswalks, or the road's edge where there is none.
  examples: 老人代步車可以上路嗎

- id: emergency-vehicle-rights
  source: { safetyRules: [93, 113] }
  question:
    zh: 警車和救護車可以闖紅燈或違停嗎？
    en: May police cars and ambulances run red lights or park anywhere?
  answer:
    zh: 執行任務時可以不受速限和停車地點的限制；開著警示燈和警笛執行緊急任務時，也不受號誌限制。沒在執行任務，就和一般車輛一樣。
    en: On duty they are free of speed and parking limits, and with lights and siren in an emergency also of signals.
      Otherwise they follow the same rules as anyone.
  examples: 哪些車可以闖紅燈, 警車停紅線, 垃圾車和郵務車可以臨停嗎, 什麼車闖紅燈不會被罰

- id: order-to-fix
  screens: [Offices]
  source: { penaltyAct: [16, 18], penaltyStandards: [13, 56] }
  question:
    zh: 罰單上寫「責令改正」或「責令檢驗」要怎麼辦？
    en: My ticket orders a repair or an inspection. What do I do?
  answer:
    zh: 除了繳罰鍰，還要在罰單寫的期限內把車修好或恢復原狀；要求檢驗的，帶罰單和行照到監理站驗車。沒登記的改裝排氣管要在 15 天內檢驗。
    en: Besides paying, put the vehicle right by the date on the ticket. If it orders an inspection, take the vehicle,
      the ticket and the registration card to a vehicle office. An unregistered exhaust has 15 days.
  examples: 被開單要驗車, 改裝被通知臨時檢驗

- id: vehicle-record
  screens: [Offices]
  source: { penaltyAct: [63-1, 63-2] }
  question:
    zh: 什麼是「記汽車違規紀錄」？
    en: What is an offence recorded against a vehicle?
  answer:
    zh: 記點記在駕駛人，違規紀錄則記在車輛，多半是超載等違規。3 個月內記滿 3 次，吊扣牌照 1 個月。要上講習的逕行舉發沒有歸責駕駛，而車主是公司或沒有駕照時，也記在車輛；這種紀錄 1 年滿 3 次，吊扣牌照 2 個月。
    en: Points go on a driver, and these records on a vehicle, mostly for loading offences. Three in 3 months suspend
      its plates for a month. A posted ticket that calls for a course is recorded too, if a company or unlicensed owner
      names no driver. Three of those in a year suspend the plates for 2 months.
  examples: 車輛被記次, 記次和記點的差別

- id: truck-permit
  source: { penaltyAct: [5, 60] }
  question:
    zh: 大貨車要進入禁行路段，怎麼申請通行證？
    en: How does a truck get a permit for a restricted road?
  answer:
    zh: 禁行路段和時間由各縣市公告，通行證請向當地警察局申請。沒有通行證而進入，罰 NT$900 到 1,800。
    en: Each city announces its restricted roads and hours, and its police issue permits. Entering without one costs
      NT$900 to 1,800.
  examples: 大貨車禁行區域, 申請大貨車通行證, 大貨車可以開進市區嗎, 砂石車或聯結車的行駛路線管制, 哪些車需要申請通行證

- id: pedestrian-rules
  source: { safetyRules: [133, 134] }
  question:
    zh: 行人走路和過馬路有什麼規定？
    en: What are the rules for pedestrians?
  answer:
    zh: 有人行道要走人行道，沒有就靠邊走。100 公尺內有斑馬線、天橋或地下道就要使用，並遵守號誌；有雙黃線、分隔島或護欄的路段不能穿越。
    en: Use the sidewalk, or keep to the edge. Cross at a crosswalk, footbridge or underpass if one is within 100 m, and
      follow the signal. Never cross a double yellow line, an island or a barrier.
  examples: 沒有斑馬線可以過馬路嗎, 邊走路邊滑手機過馬路會被罰嗎, 沒有人行道行人要走哪裡, 行人的路權
