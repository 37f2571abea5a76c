# Names of subjects that other fields use too ("concert ticket"). The rest of the question decides what they mean.
ticket: |
  罰款, 罰金, 罰錢, 違規, 開單, 這張單, 那張單, 被罰, 一張單, 有單, 貼單, ticket, fine, fines, fined, citation,
  violation, offence, offense, penalty, tickets, violations
camera: 照相, 拍到, 閃光, 相機, 攝影機, 監視器, camera, flash
points: |
  點數, 扣點, 扣分, 幾個點, 積分, 銷點, 消點, 有幾點, 滿幾點, 累積幾點, 多少點, 差幾點, 6點, 12點, 六點, 十二點,
  points, point
suspension: 註銷, 停權, suspend, suspension, revoke, revocation, disqualified, ban
fuelFee: 燃料, 稅單, fuel
eslip: 電子帳單, 電子單, 電子檔, 無紙化, e bill, ebill, electronic bill, paperless, digital bill, electronic copy
mileage: 公里, 里程, 幾公里, 多少公里, 哩程, mileage, kilometres, kilometers, km, kms, reading, readings
inspection: 檢驗, 驗, 檢查, inspection, inspect
learnerPermit: learner, learners, permit
licenceTest: 考試, 考, 報考, 應考, 考場, 術科, test, exam, examination, practical test
writtenTest: 筆試, 學科, written test, written exam, written, theory, theory test, theory exam, knowledge test
mockTest: |
  模擬考, 模擬測驗, 模擬試題, 模擬題, 模擬, 模考, 題庫, 考古題, 考題, 試題, 題目, 刷題, 練習題, 做題, 測驗, 錯題,
  幾題, 題, 線上練習, 題型, 模擬筆試, 試考, 自我測驗, mock, mock test, mock exam, practice test, practice exam,
  practice questions, sample questions, question bank, past papers, quiz, test questions, exam questions,
  practise questions, practice quiz, sample exam, sample test, trial test, trial exam, practise test, practise exam,
  simulated test, simulator
training: 訓練, 受訓, 複訓, 培訓, training, refresher, retraining, refresher course
licence: 執照, licence, license
registrationCard: registration
plate: plate
ownership: |
  賣, 賣掉, 賣給, 轉讓, 轉手, 出售, 送給, 過給, 贈與, 轉名, 換車主, 改車主, 過戶, 買我的, sell, sold, ownership,
  new owner, buyer, put it in my name, into my name, buy my, buying my
scrapping: 回收, scrap, junk, dispose, deregister, write off
office: 服務站, 據點, 分站, 站, office, offices, station, branch, service centre, service center
coach: 巴士, 客運, 客運公司, coach, bus, buses
bus: |
  大客車, 職業駕駛, 職業司機, 客運司機, 公車司機, 遊覽車司機, 遊覽車駕駛, 開遊覽車, 開公車, 開客運, bus driver,
  coach driver, professional driver, drive a bus, drive a coach, drive buses
accident: 事故, 撞到, accident, collision
address: |
  地址, 住址, 住居所, 居住地, 通訊地址, 通訊處, 戶籍, 戶籍地, 就業處所, 搬家, 搬到, 搬了, 搬, 新家, 老家, 舊家,
  租屋處, 現居地, 住的地方, 舊地址, 套房, 宿舍, 搬走, 搬出, 搬去, 遷居, 換地方住, 不住, 人住, 住在, 租房子, 租屋,
  收件地, 住處, 住家, 住所, 居所, 現住, address, addresses, residence, moved, moving, move house, relocate, household,
  where i live, old place, new place, flat, apartment, registered address, mailing address, postal address,
  home address, i live, no longer live, dont live
postcode: 郵遞區號, 郵編, postcode, post code, postal code, zip, zip code
inbox: |
  訊息, 消息, 收件匣, 收件箱, 訊息匣, 通知中心, 小鈴鐺, 鈴鐺, 未讀, 已讀, 站內信, 收件夾, 訊息夾, 訊息中心, 站內訊息,
  inbox, message, unread, bell, mailbox, message centre, message center
notification: |
  通知, 推播, 推送, 提醒, 不要通知, 不要提醒, 不用提醒, notification, notify, push, alert, reminder, remind,
  dont notify, dont remind, ping
calendar: |
  行事曆, 日曆, 月曆, 日程, google日曆, google行事曆, calendar, google calendar, outlook calendar, apple calendar
announcement: 公告, 最新消息, 布告, announcement, announce, bulletin, news from, office news, dmv news, station news
queue: |
  排隊, 等候, 等待, 人多, 人很多, 人少, 人比較少, 多少人, 幾個人, 人數, 人潮, 等很久, 在等, 叫號, 號碼牌, 擁擠, 幾人,
  排多久, 排很久, 人山人海, 很多人, 最少人, 不用等, 多不多, 人最少, 排幾號, 排到幾號, 排多少, queue, line, waiting,
  wait time, waiting time, busy, crowded, crowd, how many people, people waiting, packed, quiet
openingHours: |
  營業, 營業時間, 上班時間, 服務時間, 辦公時間, 開放時間, 有開, 有沒有開, 有上班, 開門, 關門, 下班, 幾點開, 幾點關,
  幾點上班, 午休, 休息, 辦公, 幾點到幾點, 開不開, 有營業, 放假, 上班嗎, 上班到, 開到幾點, opening hours, office hours,
  business hours, opening time, closing time, hours, close, closed, lunch break, shut, what days, at lunch,
  during lunch, over lunch, lunch hour, lunch time
agent: |
  真人, 客服, 專人, 人工, 服務人員, 專線, 承辦人, 投訴, 客訴, 跟人講, 找人問, 問人, 找人, 跟人說, real person, human,
  agent, customer service, customer support, hotline, helpline, staff, representative, support, talk to, speak to,
  speak with, complaint, live chat, talk with
signIn: |
  登入, 登錄, 登陸, 登不, 登進, 登不進去, 登不進, 登不上, 登不了, log in, login, logging in, log into, log on,
  sign in, signin, signing in, sign into
signOut: |
  登出, 退出, 踢出, 被踢, 被登出, log out, logout, logged out, logging out, log me out, logs me out, logging me out,
  log off, sign out, signed out, sign me out, signs me out, signing me out, kicked out, kicks me out, kicking me out,
  sign me off, sign off
password: 密碼, 帳密, 賬密, password, passcode, pwd, credentials
member: 會員, 辦會員, 當會員, 申請會員, member, membership
language: |
  語言, 語系, 英文, 英語, 中文, 繁體, 簡體, 國語, 英語版, 英文版, language, english, chinese, mandarin,
  traditional chinese
birthday: |
  生日, 出生日期, 出生年月日, 出生年, 民國, 西元, birthday, birth date, birthdate, date of birth, birth year, dob,
  roc year, minguo
appearance: |
  深色, 暗色, 夜間模式, 暗黑, 字體, 字型, 字太小, 字變大, 字級, dark mode, dark theme, night mode, light mode, font,
  text size, larger text, bigger text, text bigger
location: 定位, gps, location
scam: |
  詐騙, 騙人, 被騙, 受騙, 釣魚, 假的, 真的假的, 是真的, 真假, 可疑, 盜刷, 詐欺, 可信, 能信, 相信, 騙, 假冒, 冒充,
  怪怪的, 奇怪, scam, fraud, fraudulent, phishing, fake, legit, legitimate, genuine, suspicious, is it real,
  is this real, is that real, trust, dodgy, hoax, spoof, for real
booking: |
  預約, 約, 報名, 預訂, 預定, 登記, 排時間, 報, 安排, 改期, 改約, 約好, 約到, 訂, 約了, 已預約, 已報名, 報名成功,
  預約成功, 我的預約, 我約的, 報名結果, book, booking, reserve, reservation, appointment, schedule, sign up,
  signed up, signup, enrol, enroll, register for, arrange, reschedule, rebook, sign me up, booked, my booking,
  my bookings, my appointment, my appointments, my reservation, did i book
