# What a question is about. A phrase that is listed under several concepts stands for all of them.
ticket: |
  罰單, 紅單, 罰鍰, 罰款, 罰金, 交通罰款, 交通罰單, 違規單, 告發單, 舉發單, 舉發通知單, 違規通知單, 違規通知, 通知單,
  違規紀錄, 違規記錄, 違規案件, 違規罰單, 違規罰鍰, 違章, 被開單, 開單, 開罰單, 開罰, 吃單, 被開了, 被開, 舉發, 告發,
  取締, 這張單, 那張單, 一張單, 有單, 超速單, 違停單, 罰鍰金額, 開立罰單, 製單, 交通罰鍰, 違規罰款, 交通違規罰鍰,
  交通違規罰單, 交通違規案件, 違規舉發, 舉發違規, 吃紅單, 違反道路交通管理事件通知單, 再被開單, 再開單, 重複開單,
  ticket, fine, fined, citation, traffic ticket, traffic fine, traffic penalty, driving fine, penalty notice, red slip,
  parking ticket, parking fine, pink slip, violation notice
camera: |
  被拍, 被照, 拍到, 照到, 照相, 被閃, 閃了一下, 閃光, 相機, 照相機, 攝影機, 科技執法, 測速照相, 測速相機, 測速照相機,
  被照相, camera, flash, speed camera, traffic camera, caught on camera
towing: |
  拖吊, 被拖, 拖走, 拖到, 吊走, 拖吊車, 移置, 拖吊場, 保管場, 拖吊費, 移置費, 被拖吊, 托吊, 拖車場, 被吊車, 拖離,
  拖吊移置, 拖吊保管, 拖, towed, tow, impound, pound
ruling: 裁決書, 裁決, 交通裁決, 處分書, 裁決通知, ruling, adjudication, adjudication decision, written decision
realDriver: |
  歸責, 轉歸責, 實際駕駛, 不是我開, 不是我騎, 別人開的, 別人騎的, 實際駕駛人, 不是我駕駛, 不是本人駕駛, 非本人駕駛,
  real driver, actual driver, wasnt driving, was not driving, wasnt the driver, not the driver, else was driving,
  who was driving, name the driver, nominate the driver, nominate a driver, wasnt the one driving, not the one driving,
  was not the one driving, wasnt me driving
points: |
  記點, 記幾點, 記了幾點, 記多少點, 被記, 違規點數, 駕照點數, 駕照扣分, 違規扣分, 剩幾點, 扣幾點, 扣了幾點, 計點,
  違規計點, 駕照積分, 違規積分, 點數, 扣點, 扣分, 幾個點, 積分, 銷點, 消點, 有幾點, 滿幾點, 累積幾點, 多少點, 差幾點,
  6點, 12點, 六點, 十二點, demerit, demerit points, violation points, penalty points, licence points, license points,
  driving points, driver points, points, point
suspension: |
  吊扣, 吊照, 扣照, 扣牌, 吊牌, 被吊, 停權, 被吊扣, 掉扣, suspend, suspension, disqualified, ban, driving ban,
  banned from driving, lose my licence, lose my license, losing my licence, losing my license, lose your licence
fuelFee: |
  汽燃費, 汽燃稅, 燃料費, 燃料稅, 燃油稅, 燃油費, 燃費, 燃料使用費, 養管費, 養護費, 養路費, 公路養管費, 公路使用費,
  公路使用養護安全管理費, 養護安全管理費, 燃料, 燃料稅單, 汽車燃料使用費, 汽車燃料費, 汽然費, 氣燃費, 然料稅, 然料費,
  fuel fee, fuel tax, fuel bill, fuel charge, fuel levy, fuel usage fee, fuel use fee, road fee, road tax,
  road maintenance fee, highway maintenance fee, highway fee, road usage fee, gas tax, gasoline tax, petrol tax,
  gas fee, fuel
eslip: |
  電子繳款單, 電子繳費單, 電子繳納單, 電子繳納通知, 電子帳單, 電子單, 電子檔, 無紙化, eslip, e slip, electronic slip,
  electronic payment slip, e bill, ebill, electronic bill, paperless, digital bill, electronic copy
plateTax: |
  牌照稅, 使用牌照稅, 牌照稅單, 排照稅, plate tax, licence tax, license tax, licence plate tax, license plate tax,
  vehicle tax
toll: etc費用, 遠通, 通行費, 過路費, etag, e tag, toll
mileage: |
  里程數, 里程表, 公里數, 調表, 調錶, 碼表, 碼錶, 里程異常, 里程紀錄, 里程, 哩程, odometer, odo, been clocked,
  been driven, distance driven, how far my car, mileage, reading, readings
tampering: |
  調表, 調錶, 里程異常, 異常, 竄改, 動過, 調過, 倒退, 變少, 不正常, 造假, 灌水, 警示, been clocked, abnormal, anomaly,
  tamper, rolled back, rollback, wound back, wind back, went down, unusual, flagged, mileage warning
inspection: |
  驗車, 定檢, 定期檢驗, 車檢, 車輛檢驗, 汽車檢驗, 年檢, 檢驗站, 代檢, 代檢廠, 覆驗, 複驗, 審車, 驗機車, 驗汽車, 檢車,
  年審, 車輛檢查, 檢驗, 驗, vehicle inspection, car inspection, periodic inspection, mot, roadworthy, roadworthiness,
  car checked, vehicle check, safety inspection, annual inspection, roadworthiness test, yearly check, annual check,
  periodic check, regular check, safety check, inspection, inspect
learnerPermit: |
  學習駕照, 學習駕駛證, 學習駕駛執照, 學照, 學習證, 學習照, 學習駕駛, 學開車, 學車, 練車, learner permit,
  learners permit, learning permit, learner licence, learner license, learners licence, learners license,
  provisional licence, provisional license, learner driving permit, learners driving permit, student permit,
  learner driver, learner, learners, permit, learn to drive
licenceTest: |
  考照, 考駕照, 駕照考試, 考機車, 考汽車, 考重機, 考普重, 機車考試, 汽車考試, 駕考, 考機車駕照, 考汽車駕照, 拿駕照,
  考大型重機, 考試, 考, 報考, 應考, 考場, 考領, 考到, 考過, 考上, 考驗, 重考, 補考, 再考, driving test, driving exam,
  drivers test, riding test, licence test, license test, licence exam, license exam, scooter test, motorcycle test,
  motorbike test, car test, motorcycle exam, scooter exam, get a licence, get a license, get my licence, get my license,
  get a driving licence, get a drivers license, get a scooter licence, get a scooter license, get a motorcycle licence,
  get a motorcycle license, get a car licence, get a car license, test, exam, examination
training: |
  定期訓練, 回訓, 定訓, 駕駛訓練, 駕駛人訓練, 訓練, 受訓, 複訓, 培訓, periodic training, driver training,
  refresher training, training, refresher, retraining, refresher course
drivingSchool: 駕訓班, 駕校, 駕駛訓練班, driving school, driving lesson
licence: |
  駕照, 駕駛執照, 駕駛證, 換照, 補照, 執照, 考照, 考駕照, 駕照考試, 考機車駕照, 考汽車駕照, 拿駕照, 架照,
  driving licence, driving license, drivers licence, drivers license, driver licence, driver license, licence, license
internationalLicence: |
  國際駕照, 國際駕駛執照, international licence, international license, international driving permit,
  international driving licence, international driving license, international drivers license,
  international drivers licence, international permit, idp
foreignLicence: |
  外國駕照, 國外駕照, 國外的駕照, 美國駕照, 日本駕照, 香港駕照, 大陸駕照, foreign licence, foreign license,
  foreign driving licence, foreign drivers license, overseas licence, overseas license, us license, uk licence
registrationCard: |
  行照, 行車執照, 行駛證, vehicle registration, car registration, scooter registration, registration card,
  registration certificate, registration papers, registration document, logbook, registration
plate: |
  車牌, 牌照, 號牌, 大牌, 車號, 扣牌, 吊牌, 假牌, 掛牌, 無牌, 沒掛牌, 未掛牌, 沒牌, 領牌, 換牌, 選號, 假車牌,
  number plate, licence plate, license plate, plate number, plate, fake plates
ownership: |
  過戶, 轉讓, 轉手, 送給, 過給, 贈與, 轉名, 換車主, 改車主, ownership, transfer ownership, ownership transfer,
  change of owner, change ownership, title transfer, put it in my name, into my name
usedCar: |
  二手車, 中古車, 二手機車, 中古機車, used car, second hand car, secondhand car, used scooter, second hand scooter
scrapping: 報廢, 繳銷, 回收, scrap, junk, dispose, deregister, write off, recycle
layUp: 停駛, 復駛, 報停, 停止使用, 停用, off the road, lay up
office: |
  監理站, 監理所, 監理處, 監理機關, 監理單位, 車管所, 公路局, 公路總局, 監理中心, 車監所, 服務站, 據點, 分站, 監理,
  監裡站, 監裡所, 兼理站, dmv, mvo, vehicle office, motor vehicle office, motor vehicles office, motor vehicle station,
  supervision station, licensing office, highway bureau, dmv office, vehicle registration office, vehicle station, mvd,
  office, offices, branch, service centre, service center
website: 監理服務網, 網站, 官網, mvdis, website, site
coach: |
  遊覽車, 旅遊巴士, 觀光巴士, 旅遊大巴, 大巴, 包車, 包的車, 旅行團的車, 畢旅的車, 校外教學的車, 遊覽巴士, 旅遊車,
  觀光車, 團車, 進香團, 遊覽車公司, 巴士, 客運, 客運公司, tour bus, tour coach, tourist bus, tourist coach, charter bus,
  chartered bus, sightseeing bus, trip bus, coach bus, coach company, bus company, coach operator, coach trip,
  coach tour, excursion bus, coach, bus, buses
accident: |
  車禍, 肇事, 擦撞, 事故, 交通事故, 道路交通事故, 行車事故, 被撞, 追撞, 撞到, 撞, 撞傷, 撞死, 相撞, a車, 碰撞, 出車禍,
  肇事原因, 肇事者, 肇事鑑定, 事故鑑定, 行車事故鑑定, 撞車, 互撞, 對撞, 撞上, 撞人, 撞壞, 自撞, 自摔, 摔車, 犁田, 雷殘,
  假車禍, 碰瓷, 事故證明, 事故資料, 肇事責任, accident, collision, crash, car accident, traffic accident, car crash,
  fender bender, crashed into, rear ended
roadSign: 標誌, 交通標誌, 標誌牌, 告示牌, 警示牌, 警告標誌, 牌子, road sign, traffic sign, warning sign, signs
writtenTest: 筆試, 學科, written test, written exam, written, theory, theory test, theory exam, knowledge test
mockTest: |
  模擬考, 模擬測驗, 模擬試題, 模擬題, 模擬, 模考, 題庫, 考古題, 考題, 試題, 題目, 刷題, 練習題, 做題, 測驗, 錯題, 幾題,
  題, 線上練習, 題型, 模擬筆試, 試考, 自我測驗, mock, mock test, mock exam, practice test, practice exam,
  practice questions, sample questions, question bank, past papers, quiz, test questions, exam questions,
  practise questions, practice quiz, sample exam, sample test, trial test, trial exam, practise test, practise exam,
  simulated test, simulator
bus: |
  大客車, 職業駕駛, 職業司機, 客運司機, 公車司機, 遊覽車司機, 遊覽車駕駛, 開遊覽車, 開公車, 開客運, bus driver,
  coach driver, professional driver, drive a bus, drive a coach, drive buses
address: |
  地址, 住址, 住居所, 居住地, 通訊地址, 通訊處, 戶籍地, 就業處所, 搬家, 搬到, 搬了, 搬, 新家, 老家, 舊家, 租屋處,
  現居地, 住的地方, 舊地址, 套房, 宿舍, 搬走, 搬出, 搬去, 遷居, 換地方住, 不住, 住在, 租房子, 租屋, 收件地, 住處, 住家,
  住所, 居所, 現住, 戶籍地址, address, addresses, residence, moved, moving, move house, relocate, household,
  where i live, old place, new place, flat, apartment, registered address, mailing address, postal address,
  home address, i live, no longer live, dont live
postcode: 郵遞區號, 郵編, postcode, post code, postal code, zip, zip code
inbox: |
  訊息, 消息, 收件匣, 收件箱, 訊息匣, 通知中心, 小鈴鐺, 鈴鐺, 未讀, 已讀, 站內信, 收件夾, 訊息夾, 訊息中心, 站內訊息,
  inbox, message, unread, bell, mailbox, message centre, message center
notification: |
  通知, 推播, 推送, 提醒, 不要通知, 不要提醒, 不用提醒, 停止通知, notification, notify, push, alert, reminder, remind,
  dont notify, dont remind, ping, disable push, disable notifications, disable alerts
calendar: |
  行事曆, 日曆, 月曆, 日程, google日曆, google行事曆, calendar, google calendar, outlook calendar, apple calendar
announcement: 公告, 最新消息, 布告, announcement, announce, bulletin, news from, office news, dmv news, station news
queue: |
  排隊, 等候, 等待, 人多, 人很多, 人少, 人比較少, 多少人, 幾個人, 人潮, 等很久, 在等, 叫號, 號碼牌, 擁擠, 幾人, 排多久,
  排很久, 人山人海, 很多人, 最少人, 不用等, 多不多, 人最少, 排幾號, 排到幾號, 排多少, 等候人數, 排隊人數, queue,
  waiting, wait time, waiting time, busy, crowded, crowd, how many people, people waiting, packed, quiet, in line,
  the line
openingHours: |
  營業時間, 上班時間, 服務時間, 辦公時間, 開放時間, 有開, 有沒有開, 有上班, 開門, 關門, 下班, 幾點開, 幾點關, 幾點上班,
  午休, 辦公, 幾點到幾點, 開不開, 有營業, 放假, 上班嗎, 上班到, 開到幾點, 有休息, 休息嗎, opening hours, office hours,
  business hours, opening time, closing time, closed, lunch break, shut, what days, at lunch, during lunch, over lunch,
  lunch hour, lunch time, open, close at, closes, what hours
agent: |
  真人, 客服, 專人, 人工, 服務人員, 專線, 承辦人, 跟人講, 找人問, 問人, 找人, 跟人說, real person, human, agent,
  customer service, customer support, hotline, helpline, staff, representative, support, talk to, speak to, speak with,
  live chat, talk with
signIn: |
  登入, 登錄, 登陸, 登不, 登進, 登不進去, 登不進, 登不上, 登不了, log in, login, logging in, log into, log on, sign in,
  signin, signing in, sign into
signOut: |
  登出, 踢出, 被踢, 被登出, 退出帳號, 退出登入, log out, logout, logged out, logging out, log me out, logs me out,
  logging me out, log off, sign out, signed out, sign me out, signs me out, signing me out, kicked out, kicks me out,
  kicking me out, sign me off, sign off
password: 密碼, 帳密, 賬密, password, passcode, pwd, credentials
member: 會員, 辦會員, 當會員, 申請會員, member, membership
language: |
  語言, 語系, 英文, 英語, 中文, 繁體, 簡體, 英語版, 英文版, language, english, chinese, mandarin, traditional chinese
birthday: |
  生日, 出生日期, 出生年月日, 出生年, 民國, 西元, birthday, birth date, birthdate, date of birth, birth year, dob,
  roc year, minguo
appearance: |
  深色, 暗色, 夜間模式, 暗黑, 字體, 字型, 字太小, 字變大, 字級, dark mode, dark theme, night mode, light mode, font,
  text size, larger text, bigger text, text bigger
location: 定位, gps, location
scam: |
  詐騙, 騙人, 被騙, 受騙, 釣魚, 假的, 真的假的, 是真的, 真假, 可疑, 盜刷, 詐欺, 可信, 能信, 騙, 假冒, 冒充, 怪怪的,
  scam, fraud, fraudulent, phishing, fake, legit, legitimate, genuine, suspicious, is it real, is this real,
  is that real, trust, dodgy, hoax, spoof, for real
booking: |
  預約, 約, 報名, 預訂, 預定, 排時間, 安排, 改期, 改約, 約好, 約到, 約了, 已預約, 已報名, 報名成功, 預約成功, 我的預約,
  我約的, 報名結果, book, booking, reserve, reservation, appointment, schedule, sign up, signed up, signup, enrol,
  enroll, register for, arrange, reschedule, rebook, sign me up, booked, my booking, my bookings, my appointment,
  my appointments, my reservation, did i book
foreigner: |
  外國人, 外籍, 外籍人士, 居留證, 移工, 外勞, 新住民, 外配, 陸配, 僑生, 留學生, 統一證號, 不是台灣人, 老外, 越南人,
  印尼人, 菲律賓人, 泰國人, 日本人, 韓國人, 美國人, 馬來西亞人, 香港人, 大陸人, 陸生, 外僑, 非本國, 沒有身分證, 外國籍,
  外國朋友, 外國學生, 國際學生, foreigner, foreign, foreign national, foreign resident, expat, arc, aprc,
  resident certificate, residence permit, resident card, alien, migrant, non citizen, not a citizen, not taiwanese,
  international student, im american, i am american, im british, i am british, im canadian, im australian, im japanese,
  im korean, im filipino, im indonesian, im vietnamese, non national, non taiwanese, immigrant, overseas student,
  resident id, gold card
company: |
  法人, 公司車, 公司的車, 公司名下, 公司行號, 公司帳號, 公司戶, 行號, 統編, 統一編號, 企業, 車隊, 公司, 商號, 工作室,
  機關團體, 事業單位, 營利事業, 有限公司, 股份有限公司, 協會, 基金會, 公司登記, company, business, corporate,
  corporation, legal entity, firm, fleet, tax id, organisation, organization, llc, ltd, enterprise,
  unified business number
violation: |
  違規, 交通違規, 違法, 違反, 犯法, 犯規, 不依規定, 未依規定, 違停, 違停單, 亂停, 違不違法, 違不違規, violation,
  offence, offense, infraction, traffic violation, traffic offence, traffic offense, illegal, illegally, improper,
  parking ticket, parking fine
penalty: |
  罰, 被罰, 處罰, 受罰, 罰則, 罰責, 裁罰, 處分, 懲罰, 罰錢, 罰多少, 罰多少錢, 罰多重, 被抓, 抓到, 會怎樣, 會怎麼樣,
  會如何, 後果, 下場, 查獲, 查處, 裁處, 論罰, 犯罪, 罰鍰金額, 法律效果, 法律責任, 制裁, 罰不罰, penalty, punishment,
  punished, fined, caught, what happens, consequence
speedCheck: |
  測速, 測速照相, 測速相機, 測速照相機, 測速器, 區間測速, 雷達, 雷射槍, 測速槍, 測速儀, 測速儀器, speed camera,
  speed trap, speed check, radar
postedTicket: 逕行舉發, 逕舉
windscreenSlip: |
  白單, 貼單, 被貼單, 夾單, 標示單, 雨刷上, 擋風玻璃上, on the windscreen, on my windscreen, on the windshield,
  on my windshield
custody: |
  保管, 代保管, 保管場, 拖吊場, 保管費, 扣車, 扣留, 查扣, 扣走, 被扣, 收走, 沒收, impound, impounded, pound,
  confiscated, seized
adjudicationOffice: |
  裁決所, 裁決處, 裁罰中心, 交通事件裁決所, 應到案處所, 交通事件裁決處, 裁決中心, 裁決機關, 處罰機關, 裁罰機關, 交裁所,
  adjudication office
lawsuit: |
  行政訴訟, 訴訟, 起訴, 起訴狀, 提告, 打官司, 交通法庭, 行政法院, 官司, 告人, 訴狀, 被告, lawsuit, sue, litigation,
  traffic court
court: 法院, 法官, 判決, 判刑, 緩起訴, 地檢署, 易科罰金, 刑事, court, judge, prosecutor, criminal
prison: |
  坐牢, 被關, 關多久, 刑期, 刑責, 徒刑, 入獄, 判幾年, 判多久, 刑事責任, 公共危險, 公共危險罪, 移送法辦, 法辦, 刑法,
  怎麼判, jail, prison, crime
revocation: 吊銷, 註銷, 撤照, 被吊銷, 掉銷, revoke, revocation
plateIssue: 領牌, 請領, 新領, 申領牌照, 上牌, get plates, get a plate
unplated: |
  無牌, 沒掛牌, 未掛牌, 沒牌, 沒掛, 不掛, 未掛, 未懸掛, 沒有車牌, 沒車牌, unplated, without plates, no plates,
  without a plate
parkingFee: |
  停車費, 停車單, 停車繳費單, 停車欠費, 停車收費, 路邊停車費, 停車費用, 停車補繳費單, 停車繳費通知單, 停車收費單,
  補繳費單, 路邊收費, parking fee, parking bill, parking charge, parking slip
emissions: |
  排氣, 廢氣, 排氣檢驗, 排氣定檢, 排氣定期檢驗, 排氣檢查, 排氣檢測, 驗排氣, 驗廢氣, 排氣檢驗站, 排放, 排放標準, 空污,
  空氣污染, 空汙, 排氣檢測站, 定檢站, emissions, emissions test, emissions check, emissions inspection, exhaust test,
  smog check, smog test
insurance: |
  保險, 投保, 強制險, 保單, 保險證, 保險卡, 強制保險, 強制汽車責任保險, 強制責任險, 續保, 車險, insurance, insured,
  uninsured, compulsory insurance
roadTest: 路考, 場考, 術科, 道路駕駛, road test, practical test, behind the wheel test
sale: 賣, 賣車, 賣掉, 賣給, 出售, 售出, 轉賣, 買我的, sell, sold, sale, buy my
buyer: 買方, 買家, 買主, 新車主, buyer, new owner
formerOwner: 前車主, 原車主, 前一手, previous owner, former owner
abandoned: 廢棄, 廢棄車, 廢棄車輛, 廢車, 棄置, 殭屍車, abandoned, wreck, derelict
hitAndRun: 肇逃, 肇事逃逸, hit and run, leaving the scene
injury: 受傷, 撞傷, 傷亡, 重傷, 撞死, 致死, 傷者, 摔傷, 死傷, injury, injured, hurt, killed
fault: |
  責任, 肇責, 誰的錯, 過失, 初判表, 肇因, 肇事原因, 肇事責任, 誰錯, 誰對誰錯, 對錯, 主因, 次因, 要負責, 誰負責, fault,
  liable, liability, blame
compensation: |
  賠, 賠償, 求償, 索賠, 理賠, 賠錢, 賠償金, 和解金, 補償, 國賠, 國家賠償, 損害賠償, 民事, 賠不起, 精神賠償, 慰撫金,
  compensation, claim, damages
appraisal: |
  鑑定, 覆議, 鑑定會, 肇事鑑定, 事故鑑定, 行車事故鑑定, 車鑑會, 鑑定委員會, 鑑定會議, 鑑定意見書, 鑑定報告, 覆議會,
  複議, 重新鑑定, appraisal, appraised
trafficRules: 交通規則, 交通法規, 交規, traffic rules, road rules, highway code, rules of the road
disability: |
  身心障礙, 身心障礙者, 身障, 身障者, 殘障, 肢障, 聽障, 行動不便, 肢體障礙, 視障, 身心障礙人士, 身心障礙手冊,
  身心障礙證明, 身障手冊, 殘障手冊, 殘障人士, 身障人士, 特製機車, 特製車, disabled, disability, handicapped
police: 警察, 員警, 交警, 警方, 警員, 義交, 警察局, 派出所, 報警, 報案, police, cop, officer
barcode: 條碼, 繳費條碼, barcode, bar code
biometrics: |
  臉部, 指紋, 人臉, 刷臉, 生物辨識, 臉部辨識, 指紋辨識, face id, faceid, touch id, fingerprint, biometric, face
statement: 繳費明細, 對帳單, 報表, csv, statement
household: 戶籍, 戶籍地, 戶籍地址, 戶口, 遷戶籍, 同戶, 同戶籍, 同一戶籍, 設籍, 一戶, household
kilometres: 公里, 幾公里, 多少公里, km, kms, kilometres, kilometers, km h, kmh, kph
environmentBureau: 環保局, 環保單位, 環保署, 環境部, environmental bureau
tax: |
  稅, 繳稅, 欠稅, 退稅, 免稅, 補稅, 稅款, 稅額, 稅金, 納稅, 稅單, 稅捐, 稅捐處, 稅捐稽徵處, 稅務局, 稽徵機關, 牌照稅,
  使用牌照稅, 牌照稅單, 課稅, 稅捐機關, 稅處, 地方稅, 補徵, 完稅, tax, plate tax, licence tax, license tax,
  licence plate tax, license plate tax, vehicle tax
taxiRegistration: |
  執業登記, 執業登記證, 執登, 職業登記證, 營業登記證, 登記證, practice registration, taxi drivers certificate
drivingAbroad: |
  日文譯本, 國外開車, 出國開車, 自駕, 日本開車, 美國開車, 大陸開車, drive abroad, drive overseas, drive in japan
parkingOffice: 停管處, 停車管理, 停車管理工程處, 停車管理處, 停管, 收費員, 開單員, parking office
preliminaryAnalysis: 初判表, 初步分析研判表, 研判表, 初步分析, preliminary analysis
executionSlip: 執行單, execution slip
dementia: 失智, 失智症, dementia
licenceCondition: 持照條件, licence condition
dispute: |
  申訴, 異議, 不服, 陳述, 申覆, 開錯, 冤枉, 不合理, 上訴, 救濟, 誤開, 沒有違規, 沒違規, 抗議, 不公平, 有意見, 申辯,
  不該罰, 冤, 不是我的, 不在那裡, 少罰, 減輕, 不認, 不承認, 誤判, 陳述意見, 疑義, 誣賴, 陳情, 申訴書, 陳述書, 陳述單,
  訴願, 聲明異議, 復查, 申復, 行政救濟, 亂開單, 亂開, 申訴結果, dispute, appeal, contest, object, objection, challenge,
  fight, unfair, disagree, wrongly, overturn, protest, waive, unjust, innocent, wasnt me, isnt mine, not mine,
  never there, arent mine, light was green
instalment: |
  分期, 繳不起, 繳不出, 沒錢, 付不起, 付不出, instalment, cant afford, cannot afford, payment plan, monthly, split,
  in installment, installment plan, in installments, by installments
report: |
  檢舉, 舉報, 通報, 被檢舉, 民眾檢舉, 反映, 查報, 檢舉人, 檢舉獎金, 告發人, 被民眾檢舉, 被人檢舉, 遭檢舉, 遭民眾檢舉,
  檢舉我, report, reported me, reports me
refund: 退, 退款, 退費, 退錢, 退回, 退還, 退稅, refund, money back, reimburse
ignore: |
  不繳, 不理, 不付, 不去繳, 強制執行, 扣薪, 查封, 行政執行, 行政執行署, 執行署, 執行分署, 移送執行, 移送, 執行命令,
  扣存款, 扣押, 凍結, ignore, never pay, dont pay, not pay, refuse to pay, enforcement
course: 講習, 上課, 課程, 道安, 道路交通安全講習, 交通安全講習, 安全講習, 道安講習, course, class, lecture, seminar
medical: 體檢, 體格, 視力, 色盲, 體能, medical, physical, eyesight, eye test, health check
receipt: 收據, 繳費證明, 繳納證明, 證明, 憑證, 報帳, 核銷, receipt, proof, proof of payment, pdf, prove
negligence: 過失傷害, 過失致死, 過失致人於死, 過失殺人, 業務過失, 刑事告訴, 提出告訴, negligent
courtFee: 裁判費, 訴訟費, 訴訟費用, court fee
compensationFund: 特別補償基金, 補償基金, 特補基金, compensation fund
soloCrash: 自撞, 自摔, 摔車, 犁田, 雷殘, 滑倒, 摔倒
appraisalReview: 覆議, 覆議會, 複議, 重新鑑定
accidentRecords: 現場圖, 登記聯單, 聯單, 事故證明, 事故資料, 現場照片
parkingPass: 月票, 月租, 季票, 定期票, monthly pass, parking pass
carPark: 停車場, 公有停車場, 路外停車場, 立體停車場, 地下停車場, 平面停車場, car park, parking lot
longStay: 久停, 長期停放, 長期占用, 長期佔用, 停很久, 放很久, 一直停
transportOffice: 交通局, 交工處, 交通處, transport office
diesel: 柴油車, 柴油大貨車, diesel vehicle
twoStroke: 二行程, 兩行程, 2行程, two stroke
cleanAirZone: 空氣品質維護區, 空品維護區, 空維區, 空品區, 低污染排放示範區, clean air zone
taxiBusiness: 個人車行, 個人計程車, 靠行, 白牌車, 多元化計程車, 多元計程車
cognitiveTest: 認知功能, 認知功能測驗, 認知測驗, cognitive test, cognitive function, cognitive function test
trafficWarden: 義交
courtComplaint: 起訴狀, 訴狀
