# Words of other fields. A question with one is answered only by a topic that has that word too.
entertainment: |
  演唱會, 門票, 電影, 電影票, 售票, 搶票, 買票, 訂票, 退票, 票價, 展覽, 音樂, 歌, 唱歌, 追劇, 影集, 電視, 小說, 漫畫,
  遊戲, 手遊, 儲值, 樂透, 彩券, 威力彩, 發票, 中獎, 笑話, 星座, 運勢, 算命, 遊樂園, 抽獎, 尾牙, 動漫, 偶像, 明星,
  舞台劇, 音樂會, 動物園, 博物館, 美術館, 寶可夢, 電玩, 故事, 寫詩, 中秋, 端午, 聖誕, 跨年, ktv, concert, movie, cinema,
  film, theatre, theater, museum, festival, music, song, tv, novel, game, gaming, lottery, lotto, raffle, joke, poem,
  story, horoscope, disney, disneyland, theme park, zoo, fine art, trivia, pub, party, guitar, piano, opera, musical,
  gig, anime, pokemon, minecraft, chess, riddle, lyrics, christmas, halloween, chinese zodiac, fine wine, fine tune
sport: |
  棒球, 籃球, 足球, 球賽, 比賽, 球場, 羽球, 健身, 健身房, 重訓, 瑜伽, 瑜珈, 游泳, 跑步, 慢跑, 馬拉松, 釣魚證, 登山,
  入山, 露營, football, soccer, baseball, basketball, tennis, golf, nba, league, team, gym, fitness, workout, yoga,
  swimming, marathon, jogging, hiking, camping, fishing, hunting, diving, life coach, career, weight
travel: |
  高鐵, 台鐵, 火車, 捷運, 地鐵, 車票, 車站, 火車站, 公交, 機票, 飛機, 航班, 航空, 機場, 華航, 長榮, 飯店, 旅館, 酒店,
  民宿, 訂房, 景點, 好玩, 悠遊卡, 一卡通, 叫車, 時刻表, 班次, 船, 商務艙, 登機, 行李, 轉機, 渡輪, 纜車, 觀光景點, 溫泉,
  客運票, 客運站, 轉運站, 累積里程, 飛行里程, 信用卡哩程, 信用卡里程, 累積哩程, 時刻, train, trains, hsr, rail, railway,
  mrt, metro, subway, flight, fly, plane, airline, airport, air miles, frequent flyer, hotel, hostel, airbnb, cruise,
  ferry, boat, luggage, itinerary, easycard, uber, bus ticket, coach ticket, bus station, city bus, next bus, which bus,
  timetable, fare, pilot, drone, business class, boarding pass, school bus, night bus, airport bus, bus route,
  bus schedule, main station, train station, tourist attractions, sightseeing spots, beach, resort, bus from,
  coach from, train from, road trip
food: |
  早餐, 午餐, 晚餐, 宵夜, 餐廳, 訂位, 美食, 好吃, 吃什麼, 食譜, 料理, 咖啡, 飲料, 奶茶, 火鍋, 拉麵, 蛋糕, 便當, 夜市,
  麥當勞, 星巴克, 鼎泰豐, 食品, breakfast, lunch, dinner, restaurant, table, food, eat, recipe, cook, bake, coffee, tea,
  pizza, noodles, cake, dining, starbucks, mcdonalds, night market, boiling
shopping: |
  全聯, 好市多, 家樂福, 蝦皮, 淘寶, 網購, 購物, 百貨, 超市, 賣場, 屈臣氏, 集點, 紅利, 回饋, 兌換, 折價, 便宜, 會員卡,
  包裹, 快遞, 宅配, 訂單, 退貨, 收貨, 出貨, 取貨, 禮物, 衣服, 推薦, 哩程兌換, 7 11點數, 超商點數, 全家點數, 信用卡點數,
  團購, 免運, 門市, 超商取貨, momo, pchome, costco, ikea, amazon, shopee, shop, shopping, supermarket, mall, loyalty,
  redeem, coupon, cashback, parcel, package, shipping, delivery, gift, clothes, shoes, bag, handbag, recommend, cheap,
  cheapest, subscription, line points, credit card points, uniqlo, ebay, grocery, voucher, gift card, store points
health: |
  醫生, 醫師, 牙醫, 看病, 看診, 門診, 洗牙, 健保, 健保卡, 疫苗, 感冒, 頭痛, 發燒, 藥, 藥局, 驗血, 驗孕, 驗光, 抽血,
  健檢, 健康檢查, 減肥, 美髮, 剪頭髮, 美甲, 按摩, 掛號看診, 醫院掛號, 中醫, 眼科, 皮膚科, 懷孕, 血壓, 失眠, 心理, 美容,
  理髮, 病假, 看牙, 看醫生, 洗頭, doctor, dentist, dental, pharmacy, vaccine, covid, flu, headache, fever, pregnancy,
  medicine, health, diet, haircut, hair, salon, massage, vet, puppy, barber, spa, nail, therapist, optician, surgery,
  prescription
finance: |
  所得稅, 綜所稅, 報稅, 房屋稅, 地價稅, 營業稅, 遺產稅, 關稅, 電費, 水費, 瓦斯, 電話費, 網路費, 管理費, 卡費, 年費,
  房租, 房貸, 股票, 股價, 台股, 大盤, 台積電, 基金, 匯率, 利率, 網銀, 提款卡, 存摺, 比特幣, 勞保, 年金, 壽險, 薪水,
  加班, 中華電信, 台電, 電信, 信用卡帳單, 開公司, 創業, 申請信用卡, 辦信用卡, 辦卡, 信用卡額度, 所得, 健保費, 國民年金,
  停電, 停水, 營業登記, 公司登記, 手機費, 月租費, 第四台, 提款機, income tax, tax return, property tax, house tax,
  sales tax, vat, customs, electricity, electric bill, water, gas bill, phone bill, internet bill, credit card bill,
  utility, tuition, mortgage, stock, shares, dow, invest, exchange rate, interest rate, online banking, bitcoin, crypto,
  pension, salary, life insurance, travel insurance, credit score, paypal, start a business, start a company,
  credit limit, new credit card, late fee on my credit card, irs, payroll, fine print, pay rent, my rent, for rent
government: |
  護照, 台胞證, 戶政, 戶籍謄本, 區公所, 移民署, 國稅局, 結婚, 離婚, 兵役, 選舉, 投票, 總統, 圖書館, 垃圾車, 營業執照,
  身分證補發, 身分證遺失, 身分證掉了, 身分證不見, 補辦身分證, 自然人憑證, 里長, 低收, 退休, 失業, 勞工, 勞動,
  居留證延期, 工作證, 建照, 健保局, 借書, 還書, passport, visa, immigration, embassy, work permit, building permit,
  business licence, business license, marriage, wedding, divorce, election, vote, president, library, garbage, rubbish,
  city hall, social security, jury, firearm, gun, renew my arc, extend my arc, citizenship, green card,
  birth certificate
education: |
  多益, 托福, 雅思, 英檢, 日檢, 學測, 統測, 指考, 國考, 高普考, 公務員, 期中考, 期末考, 大學, 高中, 研究所, 數學, 物理,
  化學, 日文, 論文, 作文, 單字, 補習, 翻譯, 面試, 履歷, 證照, 學生證, 護理師, 會計師, 丙級, 乙級, 檢定, 段考, 學英文,
  英文考試, 考研, 開會, 會議, 畢業證書, 成績單, 獎學金, 選課, 幼兒園, 安親班, 找工作, 教師, 甄試, 教甄, 台大, 入學,
  高考, 普考, 特考, 考公, 中考, 寫作業, toeic, toefl, ielts, gre, gmat, jlpt, tocfl, hsk, sat, university, college,
  maths, math, physics, chemistry, biology, japanese, spanish, french, homework, essay, thesis, apa, translate, grammar,
  interview, resume, iq, personality, bar exam, nursing, teaching, teacher, capital, learn english, learn chinese,
  final exam, midterm, drug test, forklift, meeting, presentation, scholarship, diploma, kindergarten, history test,
  history exam, english test, english exam, job interview, find a job, school registration, entrance exam
technology: |
  臉書, 微信, 電腦, 筆電, 印表機, 路由器, 網速, 寫程式, 程式碼, line帳號, line的, 我的line, line訊息, line通知,
  line貼圖, line群組, 中毒, 病毒, 充電器, 藍牙, 螢幕, 伺服器, 資料庫, 簡報, 雲端, 門號, 網路很慢, 網路慢, 上網很慢,
  鬧鐘, 密碼強度, 信箱密碼, email密碼, ig, fb, facebook, instagram, tiktok, youtube, twitter, whatsapp, wechat, discord,
  slack, gmail, outlook, netflix, spotify, steam, microsoft, windows, excel, powerpoint, photoshop, adobe, apple id,
  google account, icloud, wifi, wi fi, router, laptop, computer, printer, graphics, software, python, javascript, java,
  sql, code, unit test, speed test, ip, mac, jira, github, open source, hard drive, google drive, chatgpt, line account,
  line message, on line, google, yahoo, iphone price, zoom, skype, snapchat, telegram, linkedin, reddit, tinder,
  playstation, xbox, nintendo, bluetooth, server, database, linux, html, css, api, algorithm, power point, spreadsheet,
  helpdesk, speed up, speeding up, alarm, slow internet, email password, email account
housing: |
  房子, 房屋, 買房, 驗屋, 房價, 房東, 土地, 裝潢, 冷氣, 冰箱, 電梯, 搬家公司, 租約, 大樓, 門鎖, 鑰匙, 洗衣機, 馬桶,
  漏水, 水電, 熱水器, home inspection, house inspection, property, real estate, landlord, plumber, furniture, chair,
  desk, fridge, elevator, moving company, movers, keys, door, toilet, roof, boiler, washing machine, air conditioner,
  building inspection, fire inspection
motoring: |
  油價, 加油, 加油站, 無鉛, 柴油, 汽油, 省油, 油耗, 機油, 保養, 汽車保養, 機車保養, 洗車, 修車, 維修, 電瓶, 充電,
  充電站, 試駕, 試乘, 發不動, 租遊覽車, 包車旅遊, 車價, 新車價, 異音, 煞車皮, petrol, gasoline, diesel, gas,
  gas station, gas mileage, fuel price, fuel economy, fuel efficient, fuel consumption, fuel pump, fuel tank, oil,
  battery, charging, car wash, mechanic, test drive, dealer, dealership, car loan, engine light, toyota, honda
weather: 天氣, 氣溫, 地震, 空氣, weather, temperature, forecast, earthquake, news
