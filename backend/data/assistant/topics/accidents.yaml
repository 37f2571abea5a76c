- id: accident
  source: { penaltyAct: [62] }
  question:
    zh: 發生車禍怎麼辦？
    en: What do I do after a traffic accident?
  answer:
    zh: 有人受傷時先撥 119 和 110 並救護傷者，不要離開，也不要任意移動車輛。沒人受傷且車還能開，先標記位置並拍照，再盡快移到路邊，然後報警。
    en: If anyone is hurt, call 119 and 110, help them, stay there and leave the vehicles where they are. If not, mark
      and photograph their positions, move them to the roadside and call the police.
  examples: |
    跟別人擦撞, 車禍有人受傷怎麼處理, 交通事故處理流程, 小擦撞要報警嗎, I had a car crash, 目擊車禍怎麼辦,
    出車禍第一時間要做什麼, 發生交通事故要怎麼處理, 國道上發生車禍, 交通事故後要如何處理, 車禍要先報警嗎,
    騎車被撞怎麼辦, 撞到別人的車怎麼辦, I was hit by a car on my scooter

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
  source: { penaltyAct: [62] }
  question:
    zh: 什麼算肇事逃逸？會怎麼罰？
    en: What counts as a hit and run?
  answer:
    zh: 發生事故卻沒處理就離開，就可能算肇逃，即使你認為錯不在你，也請留下來報警。沒人受傷罰 NT$1,000 到 3,000，吊扣駕照 1 到 3 個月。有人受傷會吊銷駕照，重傷或死亡終身不能再考，另有刑事責任。
    en: Leaving a crash without dealing with it can count, so stay and call the police even if you think it wasn't your
      fault. With nobody hurt it costs NT$1,000 to 3,000 and the licence for 1 to 3 months. An injury revokes it, for
      life if serious or fatal, and is a crime.
  examples: |
    肇逃的罰則, 擦撞後不知情離開算肇逃嗎, 撞到停著的車就離開現場, penalty for leaving the scene of an accident,
    what is the penalty for a hit and run, 被撞的人先離開算肇逃嗎, 肇事逃逸的定義, 對方跑掉算肇逃嗎,
    擦撞路邊的車沒留資料就走

- id: accident-fault
  question:
    zh: 車禍的責任怎麼認定？
    en: Who decides fault after a crash?
  answer:
    zh: 責任要看個案的路權和雙方的違規，路伴無法判斷。可以向處理的警察機關申請初步分析研判表；它只供參考，有異議可以申請行車事故鑑定，最後由法院認定。賠償請找保險公司或調解委員會。
    en: "It depends on right of way and what each side did, and Luban can't judge it. Ask the police unit for its
      preliminary analysis. That is only a guide: if you disagree, apply for an appraisal, and a court has the last
      word. Compensation goes through insurers or mediation."
  examples: |
    肇事責任比例, 撞到違停的車是誰的責任, 車禍算誰的錯, 對方無照出車禍責任怎麼算, 對初判表有異議,
    撞到闖紅燈的行人有責任嗎, 違停被撞要負責嗎, who is at fault in an accident, 車禍肇責怎麼判, 追撞是誰的責任

- id: accident-appraisal
  question:
    zh: 怎麼申請車禍鑑定或覆議？
    en: How do I get an accident appraised or reviewed?
  answer:
    zh: 當事人帶身分證件和警方的登記聯單，向事故發生地的車輛行車事故鑑定會申請；申請期限、費用和所需時間請洽鑑定會。不服結果，可以在意見書所載的期限內申請覆議。已進入司法程序的，請向法院或檢察官聲請。
    en: Apply, with your ID and the police slip, to the accident appraisal committee where it happened, which has the
      deadline, fee and timing. To dispute its opinion, apply for a review by the date that it gives. Once a case has
      begun, go through the court or prosecutor.
  examples: |
    不服肇事鑑定, 行車事故鑑定費用, 申請事故鑑定的期限, 鑑定要準備什麼文件, 鑑定多久有結果, 誰可以申請鑑定,
    鑑定會議一定要出席嗎, 肇事責任鑑定要多少錢

- id: accident-records
  question:
    zh: 怎麼申請車禍的現場圖和初判表？
    en: How do I get the police records of an accident?
  answer:
    zh: 當事人或利害關係人可以向處理的警察機關，或在警政署的網站，申請登記聯單、現場圖、照片和初步分析研判表。各項資料何時可領，請看登記聯單或問該機關。
    en: Those involved apply to the police unit that handled it, or on the National Police Agency's website, for the
      report slip, sketch, photos and preliminary analysis. The slip or the unit says when each is ready.
  examples: |
    申請交通事故證明, 交通事故資料怎麼申請, 初步分析研判表, 車禍調閱監視器, 車禍現場照片多久可以申請, 登記聯單遺失

- id: accident-late-report
  source: { penaltyAct: [62] }
  question:
    zh: 車禍當下沒報警，可以事後補報或私下和解嗎？
    en: Can I report an accident later, or settle it privately?
  answer:
    zh: 有人受傷就必須報警。沒人受傷可以當場和解，請寫下雙方資料和條件並簽名；沒談妥就離開，可能算肇事逃逸。事後仍可向發生地的警察機關報案，但現場已變動，責任會較難認定。
    en: An injury must be reported. Otherwise you may settle on the spot, best in a signed note with both parties'
      details. Leaving without that can be a hit and run. You can still report it later to the police where it happened,
      but fault is then harder to establish.
  examples: 車禍事後報案, 小車禍不報警自己和解

- id: accident-compensation
  question:
    zh: 車禍後怎麼求償？對方不賠怎麼辦？
    en: How do I claim compensation after a crash?
  answer:
    zh: 先通知保險公司，並留好醫療、修車單據和警方資料。談不攏可以向區公所的調解委員會申請調解，或向法院起訴；有人受傷也能提出刑事告訴。這些都有期限，請盡早諮詢律師或法律扶助基金會。警察不處理賠償。
    en: Tell your insurer, and keep the medical and repair bills and police records. If you can't agree, apply to the
      district's mediation committee or sue. An injury also allows a criminal complaint. Each has a time limit, so ask a
      lawyer or the Legal Aid Foundation soon.
  examples: |
    車禍和解, 申請車禍調解, 肇事者不肯理賠, 對方要求的賠償不合理, 車禍後怎麼保障自己的權益, 車禍要賠多少,
    車禍提告的期限, 車禍的民事和刑事責任, 車禍可以求償哪些, 對方不賠錢

- id: appraisal-effect
  question:
    zh: 鑑定意見書有法律效力嗎？
    en: Is an appraisal binding?
  answer:
    zh: 鑑定意見書分析事故經過和各方的肇事原因，供當事人、保險公司和法院參考。它不決定賠償金額，也不拘束法院。
    en: It analyses how the crash happened and who caused it, as a guide for the parties, insurers and courts. It sets
      no compensation and doesn't bind a court.
  examples: 鑑定意見書的內容, 鑑定和初判表有什麼不同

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
  source: { penaltyAct: [35, 62] }
  question:
    zh: 車禍後警察會做什麼？車會被扣嗎？
    en: What do the police do after a crash?
  answer:
    zh: 警察會測繪現場、拍照、詢問當事人和證人，並可能要求酒測，再發給登記聯單。車輛需要檢驗或鑑定時可以暫時扣留，最長 3 個月。有違規會另外開單。
    en: They measure and photograph the scene, take statements, may test for alcohol, and give you a slip. A vehicle
      needed for examination can be held for up to 3 months. Any offence is ticketed separately.
  examples: 車禍要做筆錄嗎, 肇事車輛被扣留, 車禍後為什麼收到罰單

- id: hitting-animal
  source: { penaltyAct: [62] }
  question:
    zh: 撞到動物或撞壞東西，要報警嗎？
    en: Must I report hitting an animal or damaging property?
  answer:
    zh: 請停車並撥 110。撞到別人的寵物、車輛或護欄也是交通事故，沒處理就離開，可能罰 NT$1,000 到 3,000 並吊扣駕照 1 到 3 個月。
    en: Stop and call 110. Hitting someone's pet, vehicle or a barrier is an accident too, and leaving can cost NT$1,000
      to 3,000 and the licence for 1 to 3 months.
  examples: 撞到狗或貓算肇逃嗎, 自撞護欄要報案嗎, 弄倒別人的機車

- id: road-defect
  question:
    zh: 因為路面坑洞摔車，可以求償嗎？
    en: Can I claim for a crash caused by a pothole?
  answer:
    zh: 請當場報警並拍下路況，留好醫療和修車單據，再以書面向那條路的管理機關請求國家賠償。不知道是哪個機關，可以問 1999。
    en: Call the police and photograph the road. Keep your bills, then claim state compensation in writing from the
      authority that maintains it. Call 1999 to find out which.
  examples: 道路設施造成車禍申請國賠
