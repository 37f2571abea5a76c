# Words of the road. With one of them, a shared subject has its vehicle-services meaning.
vehicle: |
  車, 車子, 車輛, 汽車, 轎車, 小客車, 自小客, 自用車, 貨車, 休旅車, 愛車, 新車, 老車, 舊車, 電動車, 營業車, 計程車,
  車主, 機車, 摩托車, 重機, 速克達, 歐兜邁, 電動機車, 普重, car, vehicle, auto, van, truck, lorry, suv, sedan,
  scooter, motorcycle, motorbike, moped, ev, gogoro, tesla, 特斯拉
motorcycle: 機車, 摩托車, 重機, 速克達, 歐兜邁, 普重, scooter, motorcycle, motorbike, moped
driving: 開車, 騎車, 騎, 駕駛, 駕車, 駕駛人, 司機, 上路, 行車, 行駛, drive, drove, driven, driver, ride, rode, rider
road: |
  交通, 國道, 高速公路, 快速道路, 路口, 路邊, 馬路, 道路, 路上, 監理, 警察, 員警, 交警, 停車, 方向燈, 左轉, 右轉,
  迴轉, 逆向, 車道, 變換車道, 雙黃線, 路肩, 人行道, 隧道, 巷口, 號誌, traffic, road, highway, freeway, motorway,
  junction, intersection, police, cop, officer, parking, parked, lane, turn signal, u turn, street, expressway,
  sidewalk
