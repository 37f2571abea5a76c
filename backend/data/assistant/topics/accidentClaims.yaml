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
    肇事責任比例, 撞到違停的車是誰的責任, 車禍算誰的錯, 對方無照出車禍責任怎麼算, 撞到闖紅燈的行人有責任嗎,
    違停被撞要負責嗎, who is at fault in an accident, 車禍肇責怎麼判, 追撞是誰的責任, 追撞前車是誰的責任,
    轉彎車和直行車相撞誰的錯, 違停害人出車禍要負責嗎, 行人亂穿越被撞駕駛有責任嗎, 沒駕照被撞也要負肇事責任嗎,
    沒有碰撞對方自己摔倒我有責任嗎, 警察會當場判定誰對誰錯嗎, 沒注意車前狀況要負肇責嗎

- id: accident-appraisal
  source: { appraisalRules: [3, 9], appraisalFees: [4, 5] }
  question:
    zh: 怎麼申請車禍鑑定？
    en: How do I apply for an accident appraisal?
  answer:
    zh: 當事人、繼承人、法定代理人或車主，在事故後 6 個月內，帶申請表、身分證件和警方資料，向發生地的行車事故鑑定會申請，也可以郵寄。公路局的鑑定會每案收 NT$3,000，直轄市另訂。原則上 2 個月內完成。已在偵查或審判中，要請檢察官或法院囑託。
    en: A party, heir, guardian or owner applies to the appraisal committee where it happened within 6 months, with the
      form, ID and police records. The Highway Bureau's committees charge NT$3,000, and large cities set their own fee.
      It normally takes 2 months. Once in court, ask the prosecutor or judge.
  examples: |
    行車事故鑑定費用, 申請事故鑑定的期限, 鑑定要準備什麼文件, 鑑定多久有結果, 誰可以申請鑑定, 肇事責任鑑定要多少錢,
    車禍鑑定要去哪裡申請, 車禍超過半年還能申請鑑定嗎, 鑑定規費怎麼繳, 可以郵寄或線上申請鑑定嗎, 肇事責任鑑定的流程,
    可以委託別人申請鑑定嗎, 多久會收到鑑定意見書, cost and deadline of an accident appraisal

- id: accident-compensation
  source: { civilCode: [197], criminalProcedureCode: [237] }
  question:
    zh: 車禍後怎麼求償？對方不賠怎麼辦？
    en: How do I claim compensation after a crash?
  answer:
    zh: 先通知保險公司，並留好醫療、修車單據和警方資料。談不攏可以向區公所的調解委員會申請調解，或向法院起訴，要在知道損害和對方是誰起 2 年內請求。傷者也能提出刑事告訴，但期限只有 6 個月。警察不處理賠償。
    en: Tell your insurer, and keep medical and repair bills and the police records. If you can't agree, ask the
      district office for mediation or sue, within 2 years of knowing the loss and who caused it. An injury also allows
      a criminal complaint, but only within 6 months. The police don't handle damages.
  examples: |
    肇事者不肯理賠, 車禍後怎麼保障自己的權益, 對方不賠錢, 車禍民事求償的時效, 車禍對方避不見面不處理,
    警察會幫忙談賠償嗎, 車禍只有車損怎麼求償, 車禍對方沒錢賠, 車禍之後的理賠和法律問題,
    the other driver wants money after an accident

- id: appraisal-effect
  source: { appraisalRules: [8] }
  question:
    zh: 鑑定意見書有法律效力嗎？
    en: Is an appraisal binding?
  answer:
    zh: 鑑定意見書記載事故經過、路權和法規依據，並指出誰是肇事主因、次因或沒有肇事因素，供當事人、保險公司和法院參考。它不決定責任的百分比或賠償金額，也不拘束法院。
    en: It sets out what happened, the right of way and the law, and names the main and lesser causes, for the parties,
      insurers and courts to consider. It fixes no percentages or damages, and doesn't bind a court.
  examples: 鑑定意見書的內容, 鑑定和初判表有什麼不同, 肇事主因和次因是什麼意思, 鑑定會會決定賠償金額嗎

- id: road-defect
  source: { stateCompensationAct: [3, 8, 10] }
  question:
    zh: 因為路面坑洞摔車，可以求償嗎？
    en: Can I claim for a crash caused by a pothole?
  answer:
    zh: 請當場報警並拍下路況，留好醫療和修車單據，再以書面向那條路的管理機關請求國家賠償。不知道是哪個機關，可以問 1999。要在知道損害起 2 年內提出。
    en: Call the police and photograph the road. Keep your bills, then claim state compensation in writing from the
      authority that maintains it. Call 1999 to find out which. Claim within 2 years of learning of the loss.
  examples: 道路設施造成車禍申請國賠, 騎車壓到人孔蓋或標線滑倒, 路樹倒下壓到車可以國賠嗎

- id: dispute-analysis
  source: { appraisalRules: [3] }
  question:
    zh: 不同意警方的初判表或現場圖怎麼辦？
    en: What if I disagree with the police's preliminary analysis?
  answer:
    zh: 初步分析研判表只供參考。記載有錯，可以附證據請處理的警察機關更正；不同意肇事原因，請在事故後 6 個月內申請行車事故鑑定。
    en: It is only for reference. Ask the police to correct a factual error, with evidence. To contest the cause, apply
      for an appraisal within 6 months of the crash.
  examples: 對初判表有異議, 不服警察的肇因研判, 車禍現場圖畫錯了, 筆錄內容有誤可以更正嗎

- id: appraisal-review
  source: { appraisalRules: [10, 11, 13, 16], appraisalFees: [5] }
  question:
    zh: 不服車禍鑑定結果，怎麼申請覆議？
    en: How do I contest an accident appraisal?
  answer:
    zh: 收到鑑定意見書的隔天起 30 天內，寫明理由向該區的覆議會申請，以一次為限；已進入司法程序則向法院或檢察官聲請。覆議以書面審查為主，原則上 2 個月內完成。公路局每案收 NT$2,000，直轄市另訂。
    en: Apply once to the review committee, with reasons, within 30 days of receiving the opinion, or through the court
      or prosecutor if the case is there. It is mostly on paper and normally takes 2 months. The Highway Bureau charges
      NT$2,000, and large cities set their own fee.
  examples: 不服肇事鑑定, 覆議的期限和費用, 對鑑定意見有異議, 覆議後還是不服, 可以重新鑑定嗎, 覆議要多久

- id: appraisal-refused
  source: { appraisalRules: [3], appraisalFees: [6] }
  question:
    zh: 哪些車禍不受理鑑定？可以退費嗎？
    en: Which crashes can't be appraised, and is the fee refunded?
  answer:
    zh: 沒經警察處理、不在道路上、已超過 6 個月、已經鑑定過，或已在偵查審判中而不是司法機關囑託的，都不受理。不受理，或跡證不足而連分析意見都沒有時，會退費；想撤回請洽鑑定會。
    en: Those not handled by the police, off the road, over 6 months old, already appraised, or in court without its
      referral. The fee is refunded if the case is refused, or has too little evidence for even an analysis. Ask the
      committee about withdrawing.
  examples: 沒報警的車禍可以申請鑑定嗎, 已經提告還能申請鑑定嗎, 撤回鑑定申請可以退費嗎, 鑑定會不予受理的情形

- id: appraisal-hearing
  source: { appraisalRules: [6, 7] }
  question:
    zh: 車禍鑑定會議一定要出席嗎？
    en: Must I attend the appraisal meeting?
  answer:
    zh: 鑑定會會書面通知你列席說明經過，可以帶影像等證據。不能到場，可以由家屬或持委託書的代理人列席；都沒人到，鑑定會可以依現有資料直接鑑定。
    en: You are invited in writing to give your account, and can bring evidence. A relative or an authorised agent can
      go instead. If nobody does, the committee can decide on the records.
  examples: |
    鑑定會當天無法到場, 可以委託別人出席鑑定會嗎, 鑑定會議怎麼進行, 家人或律師可以陪同參加鑑定會嗎,
    鑑定會議一定要出席嗎

- id: compensation-items
  source: { civilCode: [193, 194, 195, 196, 217] }
  question:
    zh: 車禍可以請求哪些賠償項目？
    en: Which losses can I claim after a crash?
  answer:
    zh: 受傷可以請求醫療、看護和交通費、不能工作的損失，以及精神慰撫金；車輛可以請求修理費或減少的價值。金額沒有公定價，要看單據和個案，自己也有過失時法院可以減少。
    en: 'For an injury: treatment, care, travel, lost earnings and pain and suffering. For a vehicle: repairs or lost
      value. There is no tariff, so it depends on your evidence, and a court can reduce it for your own fault.'
  examples: |
    車禍的賠償金額, 車禍的精神賠償怎麼算, 車禍受傷不能工作可以求償嗎, 修車費要算折舊嗎, 車禍和解金多少才合理,
    撞到名車賠不起, 對方要求的賠償不合理, 車禍可以求償哪些

- id: accident-mediation
  question:
    zh: 車禍怎麼和解或申請調解？
    en: How do I settle a crash or get mediation?
  answer:
    zh: 和解書請寫明雙方資料、事故經過、金額、是否包含強制險，以及是否放棄告訴，簽名前先通知保險公司。也可以帶身分證件和登記聯單，向鄉鎮市區公所的調解委員會申請調解。
    en: Write down the parties, what happened, the amount, whether it includes compulsory insurance and whether
      complaints are waived, and tell your insurer before signing. Or take your ID and the police slip to a district
      office's mediation committee.
  examples: 車禍和解, 申請車禍調解, 車禍和解書怎麼寫, 車禍調解要帶什麼, 談車禍和解的注意事項, 去哪裡調解車禍

- id: accident-criminal-liability
  source: { criminalCode: [276, 284, 287], criminalProcedureCode: [237], penaltyAct: [61, 86] }
  question:
    zh: 車禍撞傷或撞死人，有什麼刑事責任？
    en: What is the criminal liability for injuring or killing someone in a crash?
  answer:
    zh: 有過失才有刑責。過失傷害最重 1 年，致重傷 3 年，傷者要在知道對方是誰起 6 個月內提告。過失致死最重 5 年，不必提告也會偵辦；違規肇事致死還會吊銷駕照。酒駕、毒駕、無照或不讓行人等，刑度可能更高。個案請洽律師。
    en: 'Only if you were negligent: up to 1 year for injury and 3 for serious injury, if the victim complains within 6
      months of knowing who did it. A death carries up to 5 years without a complaint, and revocation if you broke a
      traffic rule. Drink, drugs, having no licence or not yielding to a pedestrian can raise these terms. Ask a
      lawyer.'
  examples: |
    開車撞死人要坐牢嗎, 車禍過失傷害的提告期限, 車禍被告過失傷害, 車禍過失致死判多久, 車禍受傷怎麼提出刑事告訴,
    肇事要負哪些法律責任, 撞到行人會有前科嗎, 車禍提告的期限, 車禍的民事和刑事責任,
    can I be sued for injuring someone in an accident

- id: injured-passenger
  source: { insuranceAct: [7] }
  question:
    zh: 搭車時出車禍受傷，乘客可以找誰賠？
    en: Who pays a passenger who is hurt in a crash?
  answer:
    zh: 不論哪一方有過失，乘客都可以申請強制險的給付，不足的部分再向有過失的駕駛或業者求償。請讓警察把你登記為當事人，並留好診斷書和收據。
    en: A passenger can claim compulsory insurance whoever was at fault, and the rest from the driver or operator at
      fault. Have the police record you as a party, and keep your medical papers.
  examples: 搭計程車發生車禍, 坐公車摔傷怎麼求償
