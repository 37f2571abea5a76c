# What is asked about a subject, or what happened to it.
pay: |
  繳, 繳費, 繳款, 繳納, 繳清, 繳交, 繳錢, 繳掉, 補繳, 付, 付款, 付錢, 付費, 支付, 交錢, 交費, 結帳, 交, 一次繳, 一次付,
  繳稅, 納稅, 重複繳納, 重覆繳納, 繳不繳, pay, payment, settle, checkout, pay everything, pay all
paid: 繳了, 繳完, 繳過, 已繳, 付了, 付完, 付過, 已付, 繳好, paid
unpaid: |
  未繳, 沒繳, 欠, 欠費, 欠繳, 欠款, 待繳, 應繳, 沒付, 繳了沒, 繳了嗎, 繳過了嗎, 欠稅, 沒繳清, 未繳清, 積欠, unpaid,
  outstanding, owe, owed, owing, havent paid, not paid, arrears, balance
method: |
  方式, 方法, 管道, 信用卡, 刷卡, 轉帳, 金融卡, 行動支付, 現金, 銀行轉帳, 銀行帳戶, 街口, 台灣pay, 轉帳扣款, 語音,
  金融機構, 悠遊付, 支票, 匯票, 劃撥, 郵政劃撥, 電子支付, 電話語音, method, ways, card, credit card, debit card,
  apple pay, line pay, google pay, bank transfer, cash, atm, visa card, bank account, bank card, giro
charged: |
  扣款, 扣錢, 扣了錢, 錢扣了, 被扣款, 刷了, 刷過, 被扣錢, 已扣, 請款, 銀行扣款, 銀行已經扣款, 銀行顯示, 銀行通知,
  charged, debited, deducted, money was taken, took my money, money left, went through on, bank shows, bank says,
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
twice: 兩次, 二次, 重複, 重覆, 兩遍, 多繳, 溢繳, 溢收, 重複繳納, 重覆繳納, twice, double, duplicate, two times, overpaid
history: 紀錄, 記錄, 歷史, 以前, 之前, 過去, 歷次, history, record, past, previous, earlier
late: |
  逾期, 過期, 遲繳, 晚繳, 超過期限, 過了, 太晚, 來不及, 拖了, 忘了繳, 忘記繳, 滯納金, 錯過, 加罰, 變貴, 加倍, 遲, 晚了,
  逾時繳, 超過時間, 過期限, 欠很久, 晚一點繳, 晚點繳, 超過繳費期限, 超過繳納期限, 過了期限, 逾檢, 已逾, 逾越, 未按期,
  未依限, 未定期, 未如期, late, overdue, expired, past due, missed, miss, forgot to pay, lapsed, go up, went up,
  increase, higher, surcharge, after the due date, after the deadline, date passed, date has passed, deadline passed,
  deadline has passed, past the deadline, past the due date
deadline: |
  期限, 到期, 截止, 效期, 有效, 有效期, 有效期限, 最晚, 最遲, 幾天內, 多久內, 失效, 用多久, 用到, 最慢, 到哪天,
  到什麼時候, 到哪一年, 剩幾天, 還能用, 還可以用, 還能不能用, 時效, 應到案日期, 應到案日, 到案日, 到案日期, 到案期限,
  繳費期限, 繳納期限, 期間限制, 時間限制, 時限, 幾日內, 多少天內, 幾天之內, deadline, due, due date, expire, expires,
  expiry, expiration, valid, validity, run out, runs out, good for, lasts, cutoff, last day, days left, still good,
  how long do i have, still ok, still usable, usable, time limit for
lend: |
  借, 借給, 借我, 轉給, 轉移, 移轉, 轉到, 算他的, 開我的車, 開我車, 騎我的車, 騎我車, 轉移給, 移轉給, lend, lent,
  borrow, loaned, using my car, using my scooter, drove my car, not me
together: |
  一起, 合併, 全部, 多張, 好幾張, 一併, 合計, 加總, 加在一起, 分開, 同時, 加起來, 合起來, 算在一起, 併計, 各自, 分別,
  一次繳, 一次付, together, at once, one go, multiple, combine, separate, separately, same time, add up, added up,
  summed, shared between, all at once, pay everything, pay all, several
total: 總共, 一共, 總額, 總金額, total, altogether
online: 線上, 網路, 網上, 上網, online, internet
counter: |
  臨櫃, 櫃檯, 櫃台, 窗口, 到案, 親自, 親送, 親自送, 本人到場, 本人去, 本人辦理, 本人親自, counter, in person, walk in,
  hearing
photo: |
  照片, 相片, 採證, 證據, 影片, 行車紀錄器, 行車記錄器, 影像, 錄影, 舉證, 採證照片, photo, picture, evidence, footage,
  video, dashcam
detail: 明細, 細節, 詳情, 詳細, 原因, 地點, 單號, 詳細資料, detail, reason
textMessage: 簡訊, 短信, 連結, 鏈接, 網址, sms, text, text message, link, url, 111
phoneUse: |
  滑手機, 用手機, 看手機, 講電話, 講手機, 拿手機, 玩手機, 手持, 使用手機, 使用行動電話, 行動電話, 打手機, texting,
  using a phone, using my phone, using phone, holding a phone, handheld
remove: |
  消除, 消掉, 消, 扣抵, 抵銷, 抵掉, 抵, 歸零, 減少, 消失, 清除, 清掉, 清空, 刪除, 刪掉, 刪, 移除, 銷點, 消點, 減,
  remove, reduce, erase, clear, delete, wipe, get rid, go away, drop off, disappear, offset, lower, taken off, take off,
  knock off, deduct points
threshold: |
  上限, 累積, 累計, 達到, 門檻, 最多, 超過, 記滿, 滿幾點, 快滿, threshold, maximum, max, reach, accumulate, too many
slip: 繳費單, 繳款單, 繳款書, 通知書, 帳單, 稅單, 單子, 單據, 紙本, 單, 燃料稅單, 牌照稅單, slip, bill, paper, invoice
email: 信箱, 電子郵件, 電郵, 郵箱, 電子信箱, 到gmail, 到我的gmail, email, e mail, to gmail, to my gmail
electric: 電動車, 電動機車, 電動汽車, 電動, 電車, 特斯拉, electric, ev, tesla, gogoro
commercial: 營業車, 營業用, 營業車輛, 每季, 分季, 按季, 職業, commercial, quarterly, quarter, professional
meaning: 是什麼, 什麼是, 意思, 是啥, 何謂, 定義, 什麼算, 怎樣算, 認定, meaning, mean, explain, counts as
frequency: |
  多久一次, 幾年, 幾次, 每年, 頻率, 車齡, 一年幾次, how often, every year, yearly, annual, frequency, how many times
slot: |
  名額, 時段, 場次, 空位, 位子, 額滿, 滿了, 最快, 最早, 候補, 約不到, 搶不到, 報不到, 梯次, slot, seat, spot,
  availability, available, full, fully booked, earliest, soonest, openings, vacancy, waitlist
cancel: |
  取消, 不能去, 不去了, 沒辦法去, 不想去, 退掉, 去不了, 不想考, 不考了, 不驗了, 放棄, 撤回, 退訂, cancel, cancellation,
  cancelled, call off, cant make it, cant go, withdraw, cant attend, cannot attend, drop out, back out, pull out
change: |
  改, 更改, 修改, 變更, 更新, 切換, 改成, 換成, 改到, 改期, 改約, 延期, 延後, 提前, 調整, 編輯, 往後延, 延, 往前挪, 挪,
  改天, 改日期, 改時間, 往前, 往後, 改為, 換到, 切換成, 切成, 轉成, 設成, 調成, change, update, switch, edit, move,
  postpone, reschedule, rebook, push back, put off, shift, amend, swap, push it, pushed back
absent: |
  沒去, 沒到, 缺席, 遲到, 未到, 睡過頭, 無法參加, 不能參加, 無法如期, 沒參加, 未參加, 請假, 無法到場, 不克, 不去,
  no show, didnt show, didnt go, dont show up, absent
second: 第二個, 兩個, 再約, 兩場, 另一個, 兩筆, 第二筆, second, two, another, more than one
bring: |
  帶, 攜帶, 證件, 文件, 應備, 準備什麼, 準備哪些, 帶啥, 帶些什麼, 帶什麼, 應備文件, 證明文件, 攜帶什麼, 帶哪些, 要準備,
  需準備, 應準備, 檢附, 檢具, 應附, 備妥, 須備, 應備證件, 哪些資料, 什麼資料, bring, documents, papers, paperwork,
  take with, what to prepare, what do i need for, need to take, take to, take along, required documents
fail: |
  沒過, 不過關, 不及格, 不合格, 沒通過, 未通過, 考不過, 驗不過, 沒考過, 失敗, 重考, 補考, 再考, 覆驗, 複驗, 過不了,
  沒有過, fail, failure, didnt pass, retake, resit, declined, flunk, unsuccessful
pass: |
  及格, 合格, 通過, 幾分, 過關, 才會過, 才算過, 才過, 錯幾, 合不合格, 及不及格, pass, pass mark, passing score,
  passing grade
score: 成績, 分數, 進步, 趨勢, score, result, progress, trend, attempts
practise: 練習, 練, 複習, 溫習, 讀, 準備考試, 準備筆試, 怎麼準備, practise, practice, study, revise, prepare
review: |
  錯題, 答錯, 寫錯的題目, 做錯, 詳解, 解析, 答案, 檢討, 訂正, review, got wrong, wrong answers, answers, explanation
questionCount: 幾題, 多少題, 題數, 幾分鐘, 限時, 計時, how many questions, number of questions, time limit, timer, timed
offline: |
  離線, 沒網路, 沒有網路, 斷網, 沒訊號, 沒有wifi, 不用網路, 沒連網, 不連網, 飛航模式, offline, no internet,
  without internet, no signal, no connection, without wifi, no network, no wifi, without a connection, without data
age: |
  幾歲, 年齡, 年紀, 資格, 條件, 成年, 滿18, 滿十八, 滿20, 具備, 18歲, 十八歲, 要件, how old, age, years old, eligible,
  eligibility, requirements, qualify, turn 18
elderly: 高齡, 老人, 長者, 年長, 長輩, 銀髮, 70歲, 75歲, 七十歲, 七十五歲, 認知, elderly, senior, older, cognitive
lost: |
  遺失, 不見, 掉了, 弄丟, 丟了, 搞丟, 補發, 補辦, 補領, 補照, 補單, 破損, 損壞, 壞了, 毀損, 丟, 遺落, 洗壞, 爛了, 破了,
  斷了, 模糊, 褪色, 重辦, 重新辦, 重領, 撞凹, 凹, 彎掉, 掉色, 掉漆, 污損, 撞掉, 怎麼補, 不堪使用, 弄壞, 損傷, 受損,
  被撞掉, lost, lose, missing, misplaced, replace, replacement, reissue, damaged, cant find my, gone missing, torn,
  worn, faded
stolen: 被偷, 失竊, 遭竊, 偷走, 被竊, 被扒, 拔走, 被拔, 被幹走, stolen, stole, theft, pickpocket
renew: 換發, 換照, 換新, 續期, 延長, 展延, 續保, renew, renewal, extend
convert: 換領, 轉換, 免考, convert, exchange
apply: |
  申請, 申辦, 辦理, 申領, 流程, 取得, 步驟, 程序, 怎麼辦理, 索取, 申報, 核發, 補申請, 申請書, 申請表, 聲請, 洽辦, apply,
  application, request, obtain, procedure, steps
transfer: transfer, reassign, hand over
inherit: 過世, 往生, 去世, 死亡, 繼承, 身故, 已死亡, inherit, inheritance, died, passed away, deceased, death
name: 姓名, 名字, 改名字, name, surname
owned: |
  名下, 幾台, 幾輛, 幾部, 擁有, 持有, 哪些車, 名字下, 登記在, own, owned, in my name, under my name, registered to,
  registered under, belong
status: 狀態, 狀況, 正常, status, state, active
licenceClass: 種類, 類別, 車種, 哪種, 哪些駕照, 等級, type, kind, category, classes
post: |
  寄, 寄到, 寄送, 郵寄, 寄來, 寄去, 信, 信件, 掛號, 掛號信, 公文, 收信, 郵件, 信函, mail, post, letter, send, sent,
  deliver, registered mail, registered letter, correspondence
served: |
  送達, 沒收到, 收不到, 沒有收到, 未收到, 寄存, 被退回, 招領, 沒領, 沒人收, 沒來, 沒寄來, 還沒來, 還沒收到, 未收,
  沒收過, 未接獲, served, never received, never got, didnt receive, didnt get, not received, not receiving, not getting,
  havent received, never arrived, uncollected, hasnt arrived, didnt arrive, never came, not receive, did not receive,
  failed to receive, have not received
workplace: |
  就業處所, 工作地, 上班的地方, 上班地點, 公司地址, 寄到公司, 寄公司, 辦公室, 工作, workplace, work address,
  office address, at work, to work, my office, employer, job
nearby: |
  附近, 最近的, 最近的是, 離我, 鄰近, 周邊, 就近, 比較近, 近, nearest, nearby, near, closest, near me, around here,
  close to, local
directions: 怎麼去, 怎麼走, 導航, 路線, 地圖, directions, get to, get there, navigate, map, route
weekend: |
  週六, 週日, 週末, 星期六, 星期日, 星期天, 禮拜六, 禮拜天, 假日, 中午, 過年, 連假, 例假日, 國定假日, 春節, 補班,
  休息日, 放假日, saturday, sunday, weekend, holiday, noon, lunchtime
typhoon: 颱風, 颱風假, 停班, 停辦, 天災, typhoon
phoneNumber: 電話, 打電話, 打給, 聯絡, 聯繫, 撥打, 洽詢, phone number, telephone, call, contact, ring
track: |
  位置, 開到哪, 追蹤, 即時, 動態, 行蹤, 跟蹤, 走到哪, 到哪裡了, 到哪了, 現在到哪, track, position, live, real time,
  locate, whereabouts, tracker
trip: |
  畢旅, 畢業旅行, 校外教學, 戶外教學, 員工旅遊, 公司旅遊, 旅行團, 進香, 跟團, 出遊, 旅行社, 旅遊, 旅行, 郊遊, 遠足,
  社區旅遊, school trip, field trip, tour, tour group, excursion, trip, travel agency, tour company, company trip,
  outing, hired, chartered
safety: 安全, 可靠, 放心, 安不安全, safe, safety, secure, security, reliable
operator: |
  業者, 哪家, 哪一家, 哪家公司, 哪間公司, 哪一家公司, 誰經營, 經營, 遊覽車公司, 哪個公司, 什麼公司, 哪家車行, operator,
  operate, which company, what company, who runs, who owns
stale: |
  不動, 沒動, 沒有更新, 不更新, 不準, 延遲, 不准確, 不準確, not moving, not updating, outdated, stale, frozen, accurate,
  unavailable
disable: |
  關掉, 關閉, 不想收, 不要再, 好吵, 太多, 靜音, 很煩, 好煩, 別再, 不想看到, 不想要, 取消訂閱, 不要通知, 不要提醒,
  不要傳, 別傳, 不用提醒, 怎麼關, 停止通知, turn off, switch off, mute, silence, annoying, unsubscribe, opt out,
  dont notify, dont remind, dont send, dont want, no more, fewer, stop sending, disable push, disable notifications,
  disable alerts
enable: 開啟, 打開, 啟用, turn on, switch on, enable, opt in
permission: 權限, 授權, 允許, 不給, 權限被拒絕, permission, allow, denied, deny, access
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
  自動, 逾時, 閒置, 老是, 每次, 被登出, 被踢, automatically, timeout, time out, timed out, session, logged out,
  signed out, logs me out, logging me out, signs me out, signing me out, kicked out, kicks me out, kicking me out,
  every time, constantly
idNumber: |
  身分證, 身份證, 身分證字號, 身份證字號, 證號, 身分證件, 身分證明, 身份證件, id, id number, national id, id card
guest: 訪客, 非會員, 不註冊, 不用註冊, guest, without an account, non member
data: 資料, 數據, 快取, 緩存, 暫存, 本機, data, cache, storage, stored, information, info
privacy: |
  個資, 隱私, 外洩, 個人資料, 保存, 儲存, 遮住, 星號, 洩漏, 保密, 曝光, privacy, private, personal data,
  personal information, leak, masked, hidden
chat: 對話, 聊天, chat, conversation
otherPerson: |
  別人的, 幫別人, 幫家人, 幫我爸, 幫我媽, 幫爸, 幫媽, 代繳, 代辦, 代查, 委託, 家人的, 代領, 代為, 請人, 請別人,
  on behalf, for someone, for my mother, for my father, for my wife, for my husband, for my mum, for my mom, for my dad
problem: |
  當機, 閃退, 故障, 打不開, 連不上, 跑不出來, 很慢, 錯誤, 不正確, 不符, 不對, 錯, 有誤, 打錯, 輸錯, 斷線, 斷掉, 中斷,
  當掉, 無效, 有問題, 出錯, 沒反應, 寫錯, 填錯, 記載錯誤, bug, broken, not working, doesnt work, wont load, error,
  wrong, incorrect, invalid, mismatch, mistake, rejected, slow, dont match, doesnt match, not match, froze,
  isnt working, didnt work, wont work
restricted: 限制, 受限, 不開放, restricted, restriction
greeting: 祝福, 祝賀, 賀卡, 生日快樂, greeting, wishes, confetti, happy birthday
todo: 待辦, 要處理, 個人頁, 個人頁面, 會員頁, 會員專區, to do list, todo, personal page, profile, my page, attention
settings: 設定, settings, setting, preferences
feature: |
  功能, 做什麼, 會什麼, 能幹嘛, 怎麼用, 服務項目, 使用說明, feature, function, what can you do, what can i ask,
  what can this app do, how to use
assistant: 你是誰, 機器人, 小幫手, who are you, bot, robot, chatbot, assistant
official: 官方, 正式, official, real test, real exam, actual test
speed: 車速, 時速, 速度, 多快, how fast, its speed, current speed
victim: 盜刷, 被騙, 受騙, 騙了, scammed
wait: 等多久, 要等, wait
when: |
  什麼時候, 何時, 哪天, 哪一天, 幾月, 幾號, 日期, 時間, 啥時, 哪時, 下次, 下一次, 幾時, 快到, 日子, when, date, time,
  what time, which month, next, whens, what month, what day, which day, what date
howLong: 多久, 幾天, 多長, 等多久, 幾個工作天, 幾日, 多少天, 幾個月, how long, how soon, how many days
howMany: 幾點, 多少, 幾, how many
price: |
  多少錢, 費用, 金額, 價格, 收費, 罰多少, 要多少, 費率, 怎麼算, 錢, 計算, 如何算, 計徵, 學費, 報名費, 規費, 拖吊費,
  移置費, 保管費, 罰多少錢, 稅額, 罰鍰金額, 公道價, 行情, 花多少, 多錢, 加徵, 收費標準, 計費, 計收, how much, cost,
  price, amount, fee, rate, charge, money, calculated
where: |
  哪裡, 在哪, 哪邊, 哪兒, 去哪, 哪, 哪個單位, 哪一單位, 什麼單位, 向何處, 至何處, 在何處, 到何處, 何處辦理, 到哪,
  哪些地點, 哪些地方, 何處, 何單位, 哪個機關, 何機關, 找誰, 向誰, 權責單位, 權管單位, 定檢站, 排氣檢驗站, 排氣檢測站,
  where, wheres
why: 為什麼, 怎麼會, 為啥, 為什麼不能, 為何不能, 為啥不能, 怎麼不能, 為什麼不行, 怎麼不見, why, how come
cannot: |
  不能, 無法, 不行, 沒辦法, 不了, 不進去, 不進, 進不去, 查不到, 找不到, 看不到, 不到, 空白, 空的, 登不進去, 登不進,
  登不上, 登不了, 沒出現, 沒顯示, 沒有顯示, 沒看到, 看不懂, 為什麼不能, 為何不能, 為啥不能, 怎麼不能, 為什麼不行, cant,
  cannot, can not, unable, wont, couldnt, not able, empty, blank, trouble, problem, not showing, doesnt show,
  isnt showing, not in the app, isnt in the app, not listed, not there
number: 號碼, 編號, 字號, number
enter: 輸入, 填, 填寫, 格式, 新增, 加到, 加進, 存到, 同步, enter, fill, format, input, add, save, sync
download: 下載, 列印, 分享, 匯出, 印出, 印, 截圖, download, print, share, export, copy
app: 路伴, 軟體, 程式, 介面, 畫面, 頁面, 首頁, app, luban, interface, screen, page, menu, home screen
phone: 手機, 智慧型手機, phone, device, mobile, smartphone
notice: notice
relative: |
  朋友, 家人, 別人, 爸爸, 媽媽, 爸, 媽, 父母, 爸媽, 父親, 母親, 哥哥, 弟弟, 姊姊, 姐姐, 妹妹, 哥, 弟, 姐, 姊, 妹, 老公,
  老婆, 先生, 太太, 兒子, 女兒, 同事, 同學, 室友, 男友, 女友, 男朋友, 女朋友, 阿公, 阿嬤, 爺爺, 奶奶, 親戚, 員工, 表弟,
  表哥, 表妹, 表姊, 叔叔, 舅舅, 阿姨, 鄰居, 老闆, 配偶, 家裡, 孫子, 外公, 外婆, 婆婆, 公公, 媳婦, 女婿, 他人, 親屬,
  親人, 二親等, 子女, 家屬, 夫妻, friend, family, father, dad, mother, mum, mom, parents, brother, sister, husband,
  wife, partner, son, daughter, colleague, roommate, boyfriend, girlfriend, grandpa, grandma, grandfather, grandmother,
  cousin, employee, someone, someone else, uncle, aunt, nephew, niece, neighbour, neighbor, boss, spouse, mate,
  flatmate, coworker, relative, grandparents
booked: |
  約好, 約了, 已預約, 已報名, 報名成功, 預約成功, 約到, 我的預約, 我約的, 報名結果, booked, my booking, my bookings,
  my appointment, my appointments, my reservation, did i book, upcoming
my: 我的, 我有, 我被, 我還, 我現在, 我目前, 自己的, 我有沒有, my, mine, do i have, have i, am i, did i, i have
lookUp: |
  查, 查詢, 查看, 查到, 看, 看到, 看看, 找, 搜尋, 確認, 顯示, 列出, 打開我的, 帶我去, 瀏覽, 檢視, 核對, 查閱, 調閱,
  查明, 查得, 得知, check, look up, lookup, look, see, view, show, find, search, list, display, read, appear, verify,
  confirm, shown, seen, found, open my, open the, pull up, bring up, take me to, inquire, inquiry
complaint: 投訴, 客訴, 不滿, 不當, 態度, complain, complaint
warningOnly: 勸導, 勸導單, 口頭警告, a warning
tolerance: 寬限, 寬限值, 寬容值, 誤差, 寬限期, tolerance, leeway, grace
signature: 簽名, 簽收, 簽字, 拒簽, 簽, sign a, sign the, signature
refusing: 拒絕, 拒, 拒測, 拒簽, 拒收, 拒不, 不願, 不肯, 不配合, refuse
collecting: 領回, 領取, 領車, 取回, 拿回, 發還, 代領, 領, collect, get back, get it back, retrieve
handingIn: 繳送, 繳回, 交出, 交回, 繳交駕照, hand in, surrender, give up
notCarried: |
  沒帶, 未帶, 忘了帶, 忘記帶, 忘帶, 未攜帶, 沒有帶, 隨身, 放在家, at home, forgot to carry, forgot to bring,
  not carrying, with me, on me
reward: 獎金, 獎勵, 獎勵金, 補助, 領錢, 補助款, 補助金, 回收金, 檢舉獎金, reward, bounty, subsidy
anonymous: 匿名, 實名, 具名, anonymous
repeated: |
  連續, 連開, 再犯, 累犯, 一事不二罰, 一罪不二罰, 一罪兩罰, 兩張, 再被開單, 再開單, 重複開單, repeat, consecutive
exemption: 免繳, 免徵, 減免, 免稅, 免費, 優惠, 免, 免費停車, 半價, 折扣, 打折, 優待, 減徵, exempt, exemption, concession
demand: 催繳, 追繳, 催收, 催繳單, 追繳單, 補繳單, 工本費
criteria: 標準, 基準, 酒測值, 酒精濃度, 數值, 超標, 排放標準, standard, criteria, level
contents: |
  項目, 內容, 範圍, 考什麼, 考哪些, 驗什麼, 關卡, 哪關, 注意什麼, 注意啥, 注意事項, 注意哪些, 哪些事項, 考哪幾項,
  要注意, 該注意, include, consist, what is in, whats in, whats on
manual: 手排, 自排, 手牌, manual, stick shift
frozen: 禁動, 禁止異動, 動保, 查封, lien
difference: 差在哪, 差別, 差異, 不同, 一樣, 不一樣, 區別, difference, same as, same thing, versus, vs
professionalReview: 審驗
remembering: 記住, remember, remembered
studyTopic: 主題, 單元, 章節, topic
filtering: 篩選, 過濾, filter
purchase: 買, 買車, 購買, 換購, 新購, 購置, buy, bought
registering: 登記
voiding: 撤銷, 撤單, 銷單, 撤案, 免罰, 作廢, void, voided
notMyVehicle: 不是我的車, 冒用, 套牌, not my car, cloned
newVehicle: 新車, 新機車, new car, new vehicle, new scooter
swap: 換
cardNumber: 卡號, card number, card details
night: 半夜, 深夜, 凌晨, 夜間, at night, overnight, midnight
dealer: 車行, 機車行, 車商
forged: 偽造, 變造, 假車牌, 假牌, forged, fake plates
prohibited: 禁止, 不得, 不准, 不可, prohibited, banned, not allowed
movingVehicle: 移車, 被移, 亂移, 移動, 挪車, 移開, 移出, 移到
covering: 遮, 遮住, 遮蔽, 遮擋, 蓋住, covered
levying: 開徵, 徵收, 課徵, 課, 稽徵
progress: 進度, 有結果, 回覆, 答覆, 回函
registrationChange: 異動, 異動登記
mounting: 懸掛, 掛
rising: 增加, 變多, 加重, 提高, 漲
during: 期間
required: 強制
cctv: 監視器, cctv
disabledPermit: 識別證, 停車證, parking permit
scene: 現場
purpose: 用途, 用在, 用到哪, 用於, used for
otherParty: 對方, 對造, 他造, 肇事者, other party, other driver
legalEffect: 效力, 證據力, 拘束力, binding
illness: 就醫, 送醫, 急診, 生病, 急病, 內急, 尿急, 肚子痛, 身體不適, 因病
handover: 點交, 交車
abroad: 國外, 出國, 海外, abroad, overseas
registrationRecord: 車籍, 車籍地
rain: 下雨, 雨天, 下雨天, 下大雨, rain
animal: |
  狗, 貓, 寵物, 動物, 狗狗, 貓咪, 小狗, 小貓, 毛小孩, 鹿, 鳥, 野生動物, 流浪狗, 野狗, 飼主, 遛狗, dog, cat, pet, animal
headphones: 耳機, 聽歌, 聽音樂, headphones, earphones, earbuds
footwear: 拖鞋, 夾腳拖, 高跟鞋, 赤腳, 不穿鞋, 沒穿鞋, flip flops, slippers, barefoot
parkland: 公園, 河濱, 河濱公園, 堤外, riverside
privateLand: |
  私人土地, 私有地, 私有土地, 私地, 私人車位, 社區, 法定空地, 退縮地, 校園, 私設巷道, 既成道路, 防火巷, 公寓,
  private land, private property
metres: 公尺, metres, meters
engine: 引擎, engine
rental: 租車, 租賃, 租賃車, 承租人, 租來, 共享, irent, wemo, goshare, rental, rented
numberChoice: 選號, 選牌, 標牌
directDebit: |
  約定轉帳, 自動扣款, 自動扣繳, 自動轉帳, 轉帳納稅, 代扣, 扣繳, 轉帳代繳, 委託轉帳, 長期約定, direct debit,
  automatic deduction, automatic payment, auto pay
postOffice: 郵局, 郵局繳, 在郵局, 郵政劃撥, 劃撥, 匯票, post office, at the post office, at a post office, giro
kiosk: 多媒體機, 機台, 事務機, ibon, famiport, kiosk
serviceFee: 手續費, service fee, handling fee, service charge
handlingCost: 工本費
surcharge: 滯納金, 滯納, 滯納期
installing: 增設, 設立, 裝設, 加設, 新設, 規劃, 申請設置, install
erasing: 塗銷, 塗掉, 磨除, 廢止
unclear: 不清楚, 斑駁, 脫落, 不明確, 看不清楚, 模糊不清, unclear
receivedByOthers: 代收, 管理員, 警衛, doorman
otherCity: 外縣市, 其他縣市, 跨縣市, 跨區, 他縣市, 別的縣市, 異地, another city
resuming: 恢復, 回復, 解除
movingOut: 遷出, 遷移, 遷戶籍, 遷入, 分戶
outlyingIsland: 離島, outlying island
disaster: 泡水, 泡水車, 淹水, 災害, 水災, flood
scratch: 被刮, 刮傷, 刮到, 刮花, 拖壞, 車損, scratched
correction: 更正, correction
criminalRecord: 前科, 案底, 良民證, criminal record, conviction
mediation: 和解, 調解, 和解書, 調解委員會, 私了, 私下和解, mediation, settlement
damageItems: 精神賠償, 慰撫金, 精神損失, 醫藥費, 醫療費, 修車費, 修理費, 折舊, 工作損失, pain and suffering
appraisalOpinion: 意見書, 鑑定意見書, 鑑定報告
attending: 出席, 列席, 到場, 出庭, 開庭, 鑑定會議, 陪同, 趕到, 趕回
policeStatement: 筆錄, 做筆錄, 談話紀錄, police statement
witness: 證人, 目擊, 目擊者, 目睹, witness
phasingOut: 淘汰, 汰舊, 汰換, 汰舊換新, 老舊
confiscation: 沒入, 沒收, 充公, confiscated
auction: 拍賣, 法拍, 法拍車, 標售, auction
lifetime: 終身, 終生, 永久, lifetime, for life
travelBan: 限制出境, 境管, 管收, 出境, leaving taiwan, leave taiwan
publicNotice: 公示送達, public notice
statute: 條文, 法條, 處罰條例, 道路交通管理處罰條例, 道交條例, 新制, 新法, traffic law
vehicleLoan: 車貸, 貸款, 動保, 動產擔保, vehicle loan, lien
welfareBody: 社福, 社會福利, 社福團體, 社福機構, 社會福利團體, 長照
signalTiming: 秒數, 時制, 時相, 倒數
slope: 上坡, 下坡, 坡道, 山路, uphill, downhill, mountain road
roadClosure: 交通管制, 封路, 封街, 封閉, 改道, road closure
roadworks: 施工, 工程, 挖路, roadworks
streetEvent: |
  廟會, 遶境, 繞境, 宮廟, 陣頭, 辦桌, 搭棚, 喪事, 靈堂, 喪家, 婚喪喜慶, 路跑, 辦活動, 舉辦活動, 拍片, 臨時活動
stall: 擺攤, 攤販, 攤位, 路邊攤, 流動攤販, 餐車, 胖卡, 做生意, 賣東西, 發傳單, stall, vendor
burning: 燒金紙, 燒紙錢, 燒東西, 燃燒, burn
drain: 水溝蓋, 水溝, 側溝, drain cover
shade: 樹蔭, 陰涼處, 陰影, 躲太陽, 烈日, 遮陽, 躲雨, shade
littering: 菸蒂, 煙蒂, 丟垃圾, 亂丟, 吐檳榔汁, litter
skating: 滑板, 直排輪, 溜冰, skate, skateboard
rack: 車頂架, 攜車架, 置放架, 車頂, 貨架, 後箱, 行李箱, 外送箱, roof rack, bike rack
dangerousGoods: 危險物品, 危險品, 瓦斯桶, dangerous goods
imported: 進口, 進口車, 外匯車, 右駕, 右駕車, import
pregnant: 孕婦, 婦幼, 親子, pregnant
covertEnforcement: 躲起來, 躲在, 偷拍, 便衣, 便服, 埋伏, 隱藏式, 暗處, plain clothes
policeSearch: 搜車, 搜索, 搜身, 後車廂, 盤查
calibration: 校正, 校驗, 檢定合格, 準確度, calibrated
beingReported: 被檢舉, 被民眾檢舉, 被人檢舉, 遭檢舉, 遭民眾檢舉, 檢舉我, reported me, reports me
colourBlindness: 色盲, 色弱
byTheDay: 按日, 按天
rejection: 駁回, 不成立, 維持原處分, 申訴結果
pawned: 權利車, 典當, 當鋪
