# What a person wants to do with a subject, or what happened to it.
pay: |
  繳, 繳費, 繳款, 繳納, 繳清, 繳交, 繳錢, 繳掉, 補繳, 付, 付款, 付錢, 付費, 支付, 交錢, 交費, 結帳, 交, 一次繳,
  一次付, pay, payment, settle, checkout, pay everything, pay all
paid: 繳了, 繳完, 繳過, 已繳, 付了, 付完, 付過, 已付, 繳好, paid
unpaid: |
  未繳, 沒繳, 欠, 欠費, 欠繳, 欠款, 待繳, 應繳, 沒付, 繳了沒, 繳了嗎, 繳過了嗎, unpaid, outstanding, owe, owed, owing,
  havent paid, not paid, arrears, balance
method: |
  方式, 方法, 管道, 信用卡, 刷卡, 轉帳, 金融卡, 行動支付, 現金, 銀行轉帳, 銀行帳戶, 街口, 台灣pay, method, ways, card,
  credit card, debit card, apple pay, line pay, google pay, bank transfer, cash, atm, visa card, bank account,
  bank card
charged: |
  扣款, 扣錢, 扣了錢, 錢扣了, 被扣款, 刷了, 刷過, 扣走, 被扣錢, 已扣, 請款, 銀行扣款, 銀行已經扣款, 銀行顯示, 銀行通知, charged,
  debited, deducted, money was taken, took my money, money left, went through on, bank shows, bank says,
  bank statement, taken from, came out of
processing: |
  處理中, 確認中, 繳費中, 付款中, 卡住, 卡在, 轉圈, 等待中, processing, pending, confirming, stuck, in progress,
  taking forever, taking so long, taking too long, hanging
store: |
  超商, 便利商店, 便利店, 小七, 全家, 萊爾富, 郵局繳, 在郵局, 7 11, 711, 7 eleven, seven eleven, convenience store,
  familymart, family mart, hi life, ibon, at the post office, at a post office
still: |
  還在, 還是, 還顯示, 仍然, 還出現, 還看得到, 沒消, 沒更新, 銷帳, 銷案, 入帳, 沒變, 還沒消, 還沒更新, 依舊, still,
  not updated, hasnt changed, not changed, didnt change, no change, hasnt updated
twice: 兩次, 二次, 重複, 重覆, 兩遍, 多繳, 溢繳, twice, double, duplicate, two times, overpaid
refund: 退, 退款, 退費, 退錢, 退回, 退還, refund, money back, reimburse
receipt: 收據, 繳費證明, 繳納證明, 證明, 憑證, 報帳, 核銷, receipt, proof, proof of payment, pdf, prove
history: 紀錄, 記錄, 歷史, 以前, 之前, 過去, 歷次, history, record, past, previous, earlier
late: |
  逾期, 過期, 遲繳, 晚繳, 超過期限, 過了, 太晚, 來不及, 拖了, 忘了繳, 忘記繳, 滯納金, 錯過, 加罰, 變貴, 加倍, 遲,
  晚了, 逾時繳, 超過時間, 過期限, 欠很久, 晚一點繳, 晚點繳, 超過繳費期限, 超過繳納期限, 過了期限, late, overdue,
  expired, past due, missed, miss, forgot to pay, lapsed, go up, went up, increase, higher, surcharge,
  after the due date, after the deadline, date passed, date has passed, deadline passed, deadline has passed,
  past the deadline, past the due date
ignore: |
  不繳, 不理, 不付, 不去繳, 強制執行, 扣薪, 查封, ignore, never pay, dont pay, not pay, refuse to pay, enforcement
deadline: |
  期限, 到期, 截止, 效期, 有效, 有效期, 有效期限, 最晚, 最遲, 幾天內, 多久內, 失效, 用多久, 用到, 最慢, 到哪天,
  到什麼時候, 到哪一年, 剩幾天, 還能用, 還可以用, 還能不能用, deadline, due, due date, expire, expires, expiry,
  expiration, valid, validity, run out, runs out, good for, lasts, cutoff, last day, days left, still good,
  how long do i have, still ok, still usable, usable
dispute: |
  申訴, 異議, 不服, 陳述, 申覆, 開錯, 冤枉, 不合理, 撤銷, 撤單, 上訴, 救濟, 誤開, 沒有違規, 沒違規, 不是我的車, 抗議,
  不公平, 不爽, 有意見, 申辯, 覆議, 不該罰, 冤, 銷單, 不是我的, 不在那裡, 少罰, 減輕, 怎麼會有, 不認, 不承認, 綠燈,
  誤判, dispute, appeal, contest, object, objection, challenge, fight, unfair, disagree, wrongly, not my car,
  overturn, protest, waive, unjust, innocent, wasnt me, isnt mine, not mine, never there, arent mine, light was green
lend: |
  借, 借給, 借我, 轉給, 轉移, 移轉, 轉到, 算他的, 開我的車, 開我車, 騎我的車, 騎我車, lend, lent, borrow, loaned,
  using my car, using my scooter, drove my car, not me
instalment: |
  分期, 繳不起, 繳不出, 沒錢, 付不起, 付不出, instalment, installment, cant afford, cannot afford, payment plan,
  monthly, split
together: |
  一起, 合併, 全部, 多張, 好幾張, 一併, 合計, 加總, 加在一起, 分開, 同時, 加起來, 合起來, 算在一起, 併計, 各自, 分別,
  一次繳, 一次付, together, at once, one go, multiple, combine, separate, separately, same time, add up, added up,
  summed, shared between, all at once, pay everything, pay all, several
total: 總共, 一共, 總額, 總金額, total, altogether
online: 線上, 網路, 網上, 上網, online, internet
counter: 臨櫃, 櫃檯, 櫃台, 窗口, 現場, 到案, 親自, counter, in person, walk in, hearing
photo: 照片, 相片, 採證, 證據, 影片, photo, picture, evidence, footage, video
detail: 明細, 細節, 詳情, 詳細, 內容, 原因, 地點, 單號, detail, reason
textMessage: 簡訊, 短信, 連結, 鏈接, 網址, sms, text, text message, link, url, 111
report: 檢舉, 舉報, 行車紀錄器, report, dashcam
phoneUse: |
  滑手機, 用手機, 看手機, 講電話, 講手機, 拿手機, 玩手機, 手持, texting, using a phone, using my phone, using phone,
  holding a phone, handheld
course: 講習, 上課, 課程, 道安, course, class, lecture, seminar
remove: |
  消除, 消掉, 消, 扣抵, 抵銷, 抵掉, 抵, 歸零, 減少, 消失, 清除, 清掉, 清空, 刪除, 刪掉, 刪, 移除, 銷點, 消點, 減,
  remove, reduce, erase, clear, delete, wipe, get rid, go away, drop off, disappear, offset, lower, taken off,
  take off, knock off, deduct points
threshold: |
  上限, 累積, 累計, 達到, 門檻, 最多, 超過, 記滿, 滿幾點, 快滿, limit, threshold, maximum, max, reach, accumulate,
  too many
slip: 繳費單, 繳款單, 繳款書, 通知書, 帳單, 稅單, 單子, 單據, 紙本, 單, slip, bill, paper, invoice
email: 信箱, 電子郵件, 電郵, 郵箱, 電子信箱, 到gmail, 到我的gmail, email, e mail, to gmail, to my gmail
electric: 電動車, 電動機車, 電動, 電車, 免繳, 免徵, 減免, 特斯拉, electric, ev, tesla, gogoro, exempt, exemption
commercial: 營業車, 營業用, 計程車, 每季, 分季, 職業, commercial, quarterly, quarter, professional
meaning: |
  是什麼, 什麼是, 意思, 差在哪, 差別, 不同, 一樣, 改名, 區別, 是啥, meaning, mean, difference, same as, same thing,
  renamed, explain, versus, vs
tampering: |
  異常, 竄改, 動過, 調過, 倒退, 變少, 不正常, 造假, 灌水, 警告, 警示, abnormal, anomaly, tamper, rolled back,
  rollback, wound back, wind back, went down, unusual, warning, flagged
frequency: |
  多久一次, 幾年, 幾次, 每年, 頻率, 車齡, 新車, 老車, 一年幾次, how often, every year, yearly, annual, frequency,
  how many times, new car
slot: |
  名額, 時段, 場次, 空位, 位子, 額滿, 滿了, 最快, 最早, 候補, 約不到, 搶不到, 報不到, 梯次, slot, seat, spot,
  availability, available, full, fully booked, earliest, soonest, openings, vacancy, waitlist
cancel: |
  取消, 不能去, 不去了, 沒辦法去, 不想去, 退掉, 去不了, 不想考, 不考了, 不驗了, 放棄, 撤回, 退訂, cancel,
  cancellation, cancelled, call off, cant make it, cant go, withdraw, cant attend, cannot attend, drop out, back out,
  pull out
change: |
  改, 更改, 修改, 變更, 更新, 換, 切換, 改成, 換成, 改到, 改期, 改約, 延期, 延後, 提前, 調整, 編輯, 往後延, 延,
  往前挪, 挪, 改天, 改日期, 改時間, 往前, 往後, 改為, 換到, 切換成, 切成, 轉成, 設成, 調成, change, update, switch,
  edit, modify, move, postpone, reschedule, rebook, different, push back, put off, shift, amend, swap, push it,
  pushed back
absent: 沒去, 沒到, 缺席, 遲到, 未到, 睡過頭, no show, didnt show, didnt go, dont show up, absent
second: 第二個, 兩個, 再約, 兩場, 另一個, 兩筆, 第二筆, second, two, another, more than one
bring: |
  帶, 攜帶, 證件, 文件, 應備, 必備, 準備什麼, 準備哪些, 帶啥, 帶些什麼, 帶什麼, bring, documents, papers, paperwork,
  take with, carry, what to prepare, what do i need for, need to take, take to, take along
fail: |
  沒過, 不過關, 不及格, 不合格, 沒通過, 未通過, 考不過, 驗不過, 沒考過, 失敗, 重考, 補考, 再考, 覆驗, 複驗, fail,
  failure, didnt pass, retake, resit, declined, flunk, unsuccessful
pass: 及格, 合格, 通過, 幾分, 過關, 才會過, 才算過, 才過, 錯幾, pass, pass mark, passing score, passing grade
score: 成績, 分數, 進步, 趨勢, score, result, progress, trend, attempts
practise: 練習, 練, 複習, 溫習, 讀, 準備, practise, practice, study, revise, prepare
review: |
  錯題, 答錯, 寫錯, 做錯, 詳解, 解析, 答案, 檢討, 訂正, review, got wrong, wrong answers, mistakes, answers,
  explanation
questionCount: |
  幾題, 多少題, 題數, 幾分鐘, 限時, 計時, how many questions, number of questions, time limit, timer, timed
offline: |
  離線, 沒網路, 沒有網路, 斷網, 沒訊號, 沒有wifi, 不用網路, 沒連網, 不連網, 飛航模式, offline, no internet,
  without internet, no signal, no connection, without wifi, no network, no wifi, without a connection, without data
age: |
  幾歲, 年齡, 年紀, 歲, 資格, 條件, 成年, 滿18, 滿十八, 滿20, how old, age, years old, eligible, eligibility,
  requirements, qualify, turn 18
elderly: 高齡, 老人, 長者, 年長, 長輩, 銀髮, 70歲, 75歲, 七十歲, 七十五歲, 認知, elderly, senior, older, cognitive
medical: 體檢, 體格, 視力, 色盲, 體能, medical, physical, eyesight, eye test, health check
lost: |
  遺失, 不見, 掉了, 弄丟, 丟了, 搞丟, 補發, 補辦, 補領, 補照, 補單, 補, 破損, 損壞, 壞了, 毀損, 沒了, 丟, 遺落, 洗壞,
  爛了, 破了, 斷了, 模糊, 褪色, 重辦, 重新辦, 重領, lost, lose, missing, misplaced, replace, replacement, reissue,
  damaged, cant find my, gone missing, torn, worn, faded
stolen: 被偷, 失竊, 遭竊, 偷走, 被竊, 被扒, stolen, stole, theft, pickpocket
renew: 換發, 換照, 換新, 續期, 延長, 展延, 審驗, renew, renewal, extend
convert: 換領, 轉換, 免考, convert, exchange
apply: 申請, 申辦, 辦, 辦理, 申領, 手續, 流程, 取得, apply, application, request, obtain, procedure
transfer: transfer, reassign, hand over
inherit: 過世, 往生, 去世, 死亡, 繼承, 身故, inherit, inheritance, died, passed away, deceased, death
modification: 改裝, 改色, 顏色, 烤漆, 包膜, 引擎, modification, repaint, colour, color, engine
name: 姓名, 名字, 改名字, name, surname
owned: |
  名下, 幾台, 幾輛, 幾部, 擁有, 持有, 哪些車, 名字下, 登記在, own, owned, in my name, under my name, registered to,
  registered under, belong
status: 狀態, 狀況, 進度, 正常, status, state, active
licenceClass: 種類, 類別, 車種, 哪種, 哪些駕照, 等級, type, kind, category, classes
post: |
  寄, 寄到, 寄送, 郵寄, 寄來, 寄去, 信, 信件, 掛號, 掛號信, 公文, 收信, 郵件, mail, post, letter, send, sent, deliver,
  registered mail, registered letter, correspondence
served: |
  送達, 沒收到, 收不到, 沒有收到, 未收到, 寄存, 被退回, 招領, 沒領, 沒人收, 沒來, 沒寄來, 還沒來, 還沒收到, served,
  never received, never got, didnt receive, didnt get, not received, not receiving, not getting, havent received,
  never arrived, uncollected, hasnt arrived, didnt arrive, never came
workplace: |
  就業處所, 工作地, 上班的地方, 上班地點, 公司地址, 寄到公司, 寄公司, 辦公室, 工作, workplace, work address,
  office address, at work, to work, my office, employer, job
nearby: |
  附近, 最近的, 最近的是, 離我, 鄰近, 周邊, 就近, 比較近, 近, nearest, nearby, near, closest, near me, around here,
  close to, local
directions: 怎麼去, 怎麼走, 導航, 路線, 地圖, directions, get to, get there, navigate, map, route
weekend: |
  週六, 週日, 週末, 星期六, 星期日, 星期天, 禮拜六, 禮拜天, 假日, 中午, 過年, 連假, saturday, sunday, weekend,
  holiday, noon, lunchtime
typhoon: 颱風, 颱風假, 停班, 停辦, 暫停, 天災, typhoon
phoneNumber: 電話, 打電話, 打給, 聯絡, 聯繫, phone number, telephone, call, contact, ring
track: |
  位置, 到哪, 開到哪, 追蹤, 即時, 動態, 行蹤, 跟蹤, 走到哪, 到哪裡了, 到哪了, track, position, live, real time,
  locate, whereabouts, tracker
trip: |
  畢旅, 畢業旅行, 校外教學, 戶外教學, 員工旅遊, 公司旅遊, 旅行團, 進香, 跟團, 出遊, 旅行社, 旅遊, 旅行, 郊遊, 遠足,
  社區旅遊, school trip, field trip, tour, tour group, excursion, trip, travel agency, tour company, company trip,
  outing, hired, chartered
insurance: 保險, 投保, 強制險, 保單, insurance, insured, uninsured
safety: 安全, 合法, 可靠, 放心, safe, safety, legal, secure, security, reliable
operator: |
  業者, 哪家, 哪一家, 車行, 哪家公司, 哪間公司, 哪一家公司, 誰經營, 經營, 遊覽車公司, 哪個公司, 什麼公司, operator,
  operate, which company, what company, who runs, who owns
stale: |
  不動, 沒動, 沒有更新, 不更新, 不準, 延遲, not moving, not updating, outdated, stale, frozen, accurate, unavailable
disable: |
  關, 關掉, 關閉, 停用, 不想收, 不要再, 吵, 好吵, 太多, 靜音, 很煩, 好煩, 別再, 不想看到, 不想要, 取消訂閱, 停止, 響,
  不要通知, 不要提醒, 不要傳, 別傳, 不用提醒, turn off, switch off, off, disable, mute, stop, silence, annoying,
  unsubscribe, opt out, dont notify, dont remind, dont send, dont want, no more, fewer
enable: 開啟, 打開, 啟用, turn on, switch on, enable, opt in
permission: 權限, 授權, 允許, 拒絕, 不給, permission, allow, denied, deny, access
region: 地區, 區域, 縣市, region, area, city, district
register: 註冊, 加入, 成為, 辦帳號, 開通, 辦會員, 當會員, 申請會員, register, join, become, create, open an account
account: 帳號, 賬號, 帳戶, 賬戶, 使用者名稱, 用戶名, 辦帳號, account, username, user name, open an account
forgot: |
  忘記, 忘了, 忘, 想不起, 不記得, 重設, 重置, 記不得, forgot, forget, forgotten, reset, cant remember, dont remember,
  recover
locked: |
  鎖, 被鎖, 鎖住, 鎖定, 解鎖, 太多次, 五次, 5次, lock, locked out, lockout, unlock, blocked, too many attempts,
  too many tries, failed attempts, wrong attempts, wrong tries, five times, 5 times
automatic: |
  自動, 逾時, 閒置, 一直, 老是, 每次, 重新, 被登出, 被踢, automatically, timeout, time out, timed out, session, idle,
  keep, keeps, again, logged out, signed out, logs me out, logging me out, signs me out, signing me out, kicked out,
  kicks me out, kicking me out, every time, constantly
idNumber: 身分證, 身份證, 身分證字號, 身份證字號, 證號, id, id number, national id, id card
guest: 訪客, 非會員, 不註冊, 不用註冊, guest, without an account, non member
data: 資料, 數據, 快取, 緩存, 暫存, 本機, data, cache, storage, stored, information, info
privacy: |
  個資, 隱私, 外洩, 個人資料, 保存, 儲存, 遮住, 星號, privacy, private, personal data, personal information, leak,
  masked, hidden
chat: 對話, 聊天, chat, conversation
otherPerson: |
  別人的, 幫別人, 幫家人, 幫我爸, 幫我媽, 幫爸, 幫媽, 代繳, 代辦, 代查, 委託, 家人的, 他人, on behalf, for someone,
  for my mother, for my father, for my wife, for my husband, for my mum, for my mom, for my dad
problem: |
  當機, 閃退, 故障, 打不開, 連不上, 跑不出來, 很慢, 錯誤, 不正確, 不符, 不對, 錯, 有誤, 打錯, 輸錯, 斷線, 斷掉, 中斷,
  當掉, 無效, 有問題, 怪, 出錯, 沒反應, crash, bug, broken, not working, doesnt work, wont load, error, wrong,
  incorrect, invalid, mismatch, mistake, rejected, slow, dont match, doesnt match, not match, froze, isnt working,
  didnt work, wont work
restricted: 限制, 受限, 不開放, restricted, restriction
greeting: 祝福, 祝賀, 賀卡, 生日快樂, greeting, wishes, confetti, happy birthday
todo: 待辦, 要處理, 個人頁, 個人頁面, 會員頁, 會員專區, to do list, todo, personal page, profile, my page, attention
settings: 設定, 設置, settings, setting, preferences
feature: |
  功能, 做什麼, 會什麼, 能幹嘛, 怎麼用, 服務項目, 使用說明, feature, function, what can you do, what can i ask,
  what can this app do, how to use
assistant: 你是誰, 機器人, 小幫手, who are you, bot, robot, chatbot, assistant
official: 官方, 正式, official, real test, real exam, actual test
speed: 車速, 時速, 速度, 多快, speed, how fast
victim: 盜刷, 被騙, 受騙, 騙了, 卡號, scammed, card number, card details
openingHours: open
wait: 等多久, 要等, wait
