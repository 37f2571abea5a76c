# Words that only tip the balance between the topics of one subject.
my: 我的, 我有, 我被, 我還, 我現在, 我目前, 自己的, 本人, my, mine, do i have, have i, am i, did i, i have
any: 有沒有, 有無, 是否有, 幾張, 幾筆, any, anything
lookUp: 查, 查詢, 查看, 查到, 看, 看到, 看看, 找, 搜尋, 確認, 顯示, 列出, 知道, check, look up, lookup, look, see, view, show, find, search, list, display, know, read, appear, verify, confirm, shown, seen, found
when: 什麼時候, 何時, 哪天, 哪一天, 幾月, 幾號, 日期, 時間, 啥時, 哪時, 下次, 下一次, when, date, time, what time, which month, next, whens
howLong: 多久, 幾天, 多長, how long, how soon, how many days
howMany: 幾點, 多少, 幾, how many
price: 多少錢, 費用, 金額, 價格, 收費, 罰多少, 要多少, 費率, 怎麼算, 錢, how much, cost, price, amount, fee, rate, charge, money
where: 哪裡, 在哪, 哪邊, 哪兒, 去哪, 哪, 何處, where, wheres
why: 為什麼, 為何, 怎麼會, 為啥, why, how come
consequence: 會怎樣, 會怎麼樣, 後果, 影響, 罰, 處罰, what happens, what if, consequence, happen
cannot: 不能, 無法, 不行, 沒辦法, 不了, 不進去, 不進, 進不去, 查不到, 找不到, 看不到, 不到, 不讓, 空白, 空的, 登不進去, 登不進, 登不上, 登不了, 沒出現, 沒顯示, 沒有顯示, 沒看到, cant, cannot, can not, unable, wont, couldnt, not able, empty, blank, trouble, problem, not showing, doesnt show, isnt showing
number: 號碼, 編號, 字號, number
enter: 輸入, 填, 填寫, 格式, 新增, 加到, 加進, 加, 存到, 同步, enter, fill, format, input, add, save, put, sync, set
download: 下載, 列印, 分享, 匯出, download, print, share, export, copy
app: 路伴, 軟體, 程式, 介面, 畫面, 頁面, 系統, 首頁, app, luban, interface, screen, page, menu, home screen, system
phone: 手機, phone, device, mobile
use: 使用, 用, 能用, 可以用, use, work
question: 問題, question
notice: notice
website: 網站, 官網, website, site
place: 台北, 新北, 基隆, 桃園, 中壢, 新竹, 苗栗, 台中, 豐原, 彰化, 南投, 埔里, 雲林, 斗六, 東勢, 嘉義, 台南, 麻豆, 新營, 高雄, 鳳山, 苓雅, 楠梓, 旗山, 屏東, 恆春, 宜蘭, 花蓮, 玉里, 台東, 澎湖, 金門, 連江, 馬祖, 士林, 板橋, 蘆洲, 樹林, 三重, 新莊, 中和, 內湖, taipei, new taipei, keelung, taoyuan, zhongli, hsinchu, miaoli, taichung, fengyuan, changhua, nantou, puli, yunlin, dongshi, chiayi, tainan, madou, xinying, kaohsiung, lingya, qishan, pingtung, hengchun, yilan, hualien, yuli, taitung, penghu, kinmen, lienchiang, matsu, shilin, banqiao, luzhou, shulin
relative: 朋友, 家人, 別人, 爸爸, 媽媽, 爸, 媽, 父母, 爸媽, 父親, 母親, 哥哥, 弟弟, 姊姊, 姐姐, 妹妹, 哥, 弟, 姐, 姊, 妹, 老公, 老婆, 先生, 太太, 兒子, 女兒, 小孩, 孩子, 同事, 同學, 室友, 男友, 女友, 男朋友, 女朋友, 阿公, 阿嬤, 爺爺, 奶奶, 親戚, 員工, friend, family, father, dad, mother, mum, mom, parents, brother, sister, husband, wife, partner, son, daughter, kid, child, children, colleague, roommate, boyfriend, girlfriend, grandpa, grandma, grandfather, grandmother, cousin, employee, someone, someone else
hello: 你好, 您好, 哈囉, 嗨, 早安, 午安, 晚安, 安安, 在嗎, hello, hi, hey, good morning, good afternoon, good evening
thanks: 謝謝, 感謝, 多謝, 謝啦, 感恩, 再見, 掰掰, 拜拜, thanks, thank you, thx, cheers, bye, goodbye
