# Words that only break ties between topics.
my: 我的, 我有, 我被, 我還, 我現在, 我目前, 自己的, 本人, my, mine, do i have, have i, am i, did i, i have
lookUp: |
  查, 查詢, 查看, 查到, 看, 看到, 看看, 找, 搜尋, 確認, 顯示, 列出, 知道, 打開我的, 測試, 帶我去, 瀏覽, 檢視, 核對,
  check, look up, lookup, look, see, view, show, find, search, list, display, know, read, appear, verify, confirm,
  shown, seen, found, open my, open the, pull up, bring up, go to, take me to
use: 使用, 用, 能用, 可以用, use, work
question: 問題, question
place: |
  台北, 新北, 基隆, 桃園, 中壢, 新竹, 苗栗, 台中, 豐原, 彰化, 南投, 埔里, 雲林, 斗六, 東勢, 嘉義, 台南, 麻豆, 新營,
  高雄, 鳳山, 苓雅, 楠梓, 旗山, 屏東, 恆春, 宜蘭, 花蓮, 玉里, 台東, 澎湖, 金門, 連江, 馬祖, 士林, 板橋, 蘆洲, 樹林,
  三重, 新莊, 中和, 內湖, taipei, new taipei, keelung, taoyuan, zhongli, hsinchu, miaoli, taichung, fengyuan,
  changhua, nantou, puli, yunlin, dongshi, chiayi, tainan, madou, xinying, kaohsiung, lingya, qishan, pingtung,
  hengchun, yilan, hualien, yuli, taitung, penghu, kinmen, lienchiang, matsu, shilin, banqiao, luzhou, shulin
