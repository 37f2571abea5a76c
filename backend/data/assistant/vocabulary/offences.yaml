# Kinds of offence. They make a question on topic, but matter less than what it asks: paying, objecting, points.
speeding: 超速, 開太快, 騎太快, 速限, 飆車, speeding, speed limit, driving too fast, speeding ticket, speeding fine
redLight: |
  闖紅燈, 紅燈, 紅燈右轉, 搶黃燈, red light, traffic light, red light camera, ran a red, run a red, jumped a red
illegalParking: |
  違停, 違規停車, 併排, 並排, 臨停, 紅線, 黃線, 亂停, 停車違規, illegal parking, parked illegally, illegally parked,
  double parking, parking ticket, parking fine, parking violation, red line, yellow line, no parking zone
drinkDriving: |
  酒駕, 酒測, 酒後駕車, 酒後開車, 喝酒開車, 喝酒騎車, 毒駕, drink driving, drunk driving, drinking and driving,
  drink and drive, driving drunk, dui, breathalyser
unlicensed: 無照, 沒駕照, 沒有駕照, unlicensed, without a licence, without a license, no licence, no license
restraint: 安全帽, 安全帶, 安全座椅, 安全椅, seat belt, seatbelt, child seat, helmet
pedestrian: 禮讓, 讓行人, 行人, 斑馬線, pedestrian, crosswalk, zebra crossing
wrongTurn: 違規左轉, 違規右轉, 違規轉彎, 兩段式, 待轉, illegal turn, wrong turn, two stage turn, hook turn
