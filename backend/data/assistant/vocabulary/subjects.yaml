# Phrases that only vehicle services use. One of them makes a question on topic.
ticket: |
  罰單, 紅單, 罰鍰, 交通罰款, 違規單, 告發單, 舉發單, 舉發通知單, 違規通知, 違規紀錄, 違規記錄, 交通違規, 違章,
  被開單, 開罰, 吃單, 被開了, 被舉發, 逕行舉發, 被攔, 攔停, 被取締, 白單, 被貼單, 交通罰單, 超速單, 違停單, 罰單號碼,
  逆向, 未打方向燈, 沒打方向燈, 跨越雙黃線, 壓線, 闖黃燈, 行駛路肩, 雨刷上, 擋風玻璃上, traffic ticket, traffic fine,
  traffic violation, traffic offence, traffic offense, traffic penalty, driving fine, driving offence, penalty notice,
  infraction, pulled over, parking ticket, parking fine, speeding ticket, speeding fine, moving violation, red slip,
  wrong way, tailgating, on the windscreen, on my windscreen, on the windshield, on my windshield
camera: |
  被拍, 被照, 被閃, 閃了一下, 測速, 測速照相, 區間測速, 照相機閃, 科技執法, 被檢舉, 民眾檢舉, 被人檢舉, speed camera,
  traffic camera, red light camera, camera flashed, got flashed, was flashed, speed trap, caught on camera
towing: 拖吊, 被拖, 拖走, 吊走, 保管場, 移置, towed, tow, impound
ruling: 裁決書, 裁決, 行政訴訟, 交通法庭, adjudication, traffic court
realDriver: |
  歸責, 轉歸責, 實際駕駛, 不是我開, 不是我騎, 別人開的, 別人騎的, real driver, actual driver, wasnt driving,
  was not driving, wasnt the driver, not the driver, else was driving, who was driving, name the driver,
  nominate the driver, nominate a driver, wasnt the one driving, not the one driving, was not the one driving,
  wasnt me driving
points: |
  記點, 記幾點, 記了幾點, 記多少點, 被記, 違規點數, 駕照點數, 駕照扣分, 違規扣分, 剩幾點, 扣幾點, 扣了幾點, 計點,
  違規計點, 駕照積分, 違規積分, demerit, demerit points, violation points, penalty points, licence points,
  license points, driving points, driver points
suspension: |
  吊扣, 吊銷, 吊照, 扣照, 扣牌, 吊牌, 被吊, driving ban, banned from driving, lose my licence, lose my license,
  losing my licence, losing my license, lose your licence
fuelFee: |
  汽燃費, 汽燃稅, 燃料費, 燃料稅, 燃油稅, 燃油費, 燃費, 燃料使用費, 養管費, 養護費, 養路費, 公路養管費, 公路使用費,
  公路使用養護安全管理費, 養護安全管理費, fuel fee, fuel tax, fuel bill, fuel charge, fuel levy, fuel usage fee,
  fuel use fee, road fee, road tax, road maintenance fee, highway maintenance fee, highway fee, road usage fee,
  gas tax, gasoline tax, petrol tax, gas fee
eslip: 電子繳款單, 電子繳費單, 電子繳納單, 電子繳納通知, eslip, e slip, electronic slip, electronic payment slip
plateTax: 牌照稅, plate tax, licence tax, license tax, licence plate tax, license plate tax, vehicle tax
toll: etag, e tag, 通行費, 過路費, 停車費, 停車單, toll, parking fee
mileage: |
  里程數, 里程表, 公里數, 調表, 調錶, 碼表, 碼錶, 里程異常, 里程紀錄, odometer, odo, been clocked, been driven,
  distance driven, how far my car
tampering: 調表, 調錶, 里程異常, been clocked
inspection: |
  驗車, 定檢, 定期檢驗, 車檢, 車輛檢驗, 汽車檢驗, 年檢, 檢驗站, 代檢, 代檢廠, 覆驗, 複驗, 審車, 驗機車, 驗汽車, 檢車,
  年審, 車輛檢查, vehicle inspection, car inspection, periodic inspection, mot, roadworthy, roadworthiness,
  car checked, vehicle check, safety inspection, annual inspection, roadworthiness test, yearly check, annual check,
  periodic check, regular check, safety check
learnerPermit: |
  學習駕照, 學習駕駛證, 學習駕駛執照, 學照, 學習證, 學習照, 學習駕駛, learner permit, learners permit,
  learning permit, learner licence, learner license, learners licence, learners license, provisional licence,
  provisional license, learner driving permit, learners driving permit, student permit, learner driver
licenceTest: |
  考照, 考駕照, 路考, 場考, 駕照考試, 考機車, 考汽車, 考重機, 考普重, 機車考試, 汽車考試, 駕考, 考機車駕照,
  考汽車駕照, 拿駕照, 考大型重機, driving test, driving exam, drivers test, road test, riding test, licence test,
  license test, licence exam, license exam, scooter test, motorcycle test, motorbike test, car test, motorcycle exam,
  scooter exam, get a licence, get a license, get my licence, get my license, get a driving licence,
  get a drivers license, get a scooter licence, get a scooter license, get a motorcycle licence,
  get a motorcycle license, get a car licence, get a car license
training: 定期訓練, 回訓, 定訓, 駕駛訓練, 駕駛人訓練, periodic training, driver training, refresher training
drivingSchool: 駕訓班, 駕校, 學開車, 學車, 練車, driving school, driving lesson, learn to drive
licence: |
  駕照, 駕駛執照, 駕駛證, 換照, 補照, driving licence, driving license, drivers licence, drivers license,
  driver licence, driver license
internationalLicence: |
  國際駕照, 國際駕駛執照, 日文譯本, 國外開車, 出國開車, 自駕, international licence, international license,
  international driving permit, international driving licence, international driving license,
  international drivers license, international drivers licence, international permit, idp, drive abroad,
  drive overseas
foreignLicence: |
  外國駕照, 國外駕照, 國外的駕照, 美國駕照, 日本駕照, 香港駕照, 大陸駕照, foreign licence, foreign license,
  foreign driving licence, foreign drivers license, overseas licence, overseas license, us license, uk licence
registrationCard: |
  行照, 行車執照, 行駛證, vehicle registration, car registration, scooter registration, registration card,
  registration certificate, registration papers, registration document, logbook
plate: 車牌, 牌照, 號牌, 大牌, 車號, 領牌, number plate, licence plate, license plate, plate number
ownership: |
  賣車, 車子賣, 車賣, transfer ownership, ownership transfer, change of owner, change ownership, title transfer
usedCar: |
  二手車, 中古車, 二手機車, 中古機車, used car, second hand car, secondhand car, used scooter, second hand scooter
scrapping: 報廢, 廢車, 繳銷
layUp: 停駛, 復駛, off the road, lay up
office: |
  監理站, 監理所, 監理處, 監理機關, 監理單位, 裁決所, 車管所, 公路局, 公路總局, 監理中心, 車監所, dmv, mvo,
  vehicle office, motor vehicle office, motor vehicles office, motor vehicle station, supervision station,
  licensing office, highway bureau, dmv office, vehicle registration office, vehicle station, mvd
website: 監理服務網, mvdis
coach: |
  遊覽車, 旅遊巴士, 觀光巴士, 旅遊大巴, 大巴, 包車, 包的車, 旅行團的車, 畢旅的車, 校外教學的車, 遊覽巴士, 旅遊車,
  觀光車, 團車, 進香團, 遊覽車公司, tour bus, tour coach, tourist bus, tourist coach, charter bus, chartered bus,
  sightseeing bus, trip bus, coach bus, coach company, bus company, coach operator, coach trip, coach tour,
  excursion bus
accident: |
  車禍, 肇事, 擦撞, 交通事故, 被撞, 追撞, car accident, traffic accident, car crash, fender bender, hit and run
roadSign: |
  交通標誌, 標線, 交通規則, 交通法規, 交規, road sign, traffic sign, traffic rules, road rules, highway code,
  rules of the road
