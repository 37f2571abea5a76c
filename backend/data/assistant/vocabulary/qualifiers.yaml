# Words that choose between the topics of one subject.
any: 有沒有, 有無, 是否有, 幾張, 幾筆, any, anything
when: |
  什麼時候, 何時, 哪天, 哪一天, 幾月, 幾號, 日期, 時間, 啥時, 哪時, 下次, 下一次, 幾時, 快到, 日子, when, date, time,
  what time, which month, next, whens, what month, what day, which day, what date
howLong: 多久, 幾天, 多長, 等多久, how long, how soon, how many days
howMany: 幾點, 多少, 幾, how many
price: |
  多少錢, 費用, 金額, 價格, 收費, 罰多少, 要多少, 費率, 怎麼算, 錢, how much, cost, price, amount, fee, rate, charge,
  money
where: 哪裡, 在哪, 哪邊, 哪兒, 去哪, 哪, 何處, where, wheres
why: 為什麼, 為何, 怎麼會, 為啥, why, how come
consequence: 會怎樣, 會怎麼樣, 後果, 影響, 罰, 處罰, what happens, what if, consequence, happen, affect
cannot: |
  不能, 無法, 不行, 沒辦法, 不了, 不進去, 不進, 進不去, 查不到, 找不到, 看不到, 不到, 不讓, 空白, 空的, 登不進去,
  登不進, 登不上, 登不了, 沒出現, 沒顯示, 沒有顯示, 沒看到, 看不懂, cant, cannot, can not, unable, wont, couldnt,
  not able, empty, blank, trouble, problem, not showing, doesnt show, isnt showing, not in the app, isnt in the app,
  not listed, not there
number: 號碼, 編號, 字號, number
enter: 輸入, 填, 填寫, 格式, 新增, 加到, 加進, 加, 存到, 同步, enter, fill, format, input, add, save, put, sync, set
download: 下載, 列印, 分享, 匯出, 印出, 印, 截圖, download, print, share, export, copy
app: 路伴, 軟體, 程式, 介面, 畫面, 頁面, 系統, 首頁, app, luban, interface, screen, page, menu, home screen, system
phone: 手機, phone, device, mobile
notice: notice
website: 網站, 官網, website, site
relative: |
  朋友, 家人, 別人, 爸爸, 媽媽, 爸, 媽, 父母, 爸媽, 父親, 母親, 哥哥, 弟弟, 姊姊, 姐姐, 妹妹, 哥, 弟, 姐, 姊, 妹,
  老公, 老婆, 先生, 太太, 兒子, 女兒, 小孩, 孩子, 同事, 同學, 室友, 男友, 女友, 男朋友, 女朋友, 阿公, 阿嬤, 爺爺,
  奶奶, 親戚, 員工, 表弟, 表哥, 表妹, 表姊, 叔叔, 舅舅, 阿姨, 鄰居, 老闆, 配偶, 家裡, 孫子, 外公, 外婆, 婆婆, 公公,
  媳婦, 女婿, friend, family, father, dad, mother, mum, mom, parents, brother, sister, husband, wife, partner, son,
  daughter, kid, child, children, colleague, roommate, boyfriend, girlfriend, grandpa, grandma, grandfather,
  grandmother, cousin, employee, someone, someone else, uncle, aunt, nephew, niece, neighbour, neighbor, boss, spouse,
  mate, flatmate, coworker, relative, grandparents
hello: 你好, 您好, 哈囉, 嗨, 早安, 午安, 晚安, 安安, 在嗎, hello, hi, hey, good morning, good afternoon, good evening
thanks: 謝謝, 感謝, 多謝, 謝啦, 感恩, 再見, 掰掰, 拜拜, thanks, thank you, thx, cheers, bye, goodbye
roadTest: 路考, 場考, 術科, road test, practical test
booked: |
  約好, 約了, 已預約, 已報名, 報名成功, 預約成功, 約到, 我的預約, 我約的, 報名結果, booked, my booking, my bookings,
  my appointment, my appointments, my reservation, did i book, upcoming
