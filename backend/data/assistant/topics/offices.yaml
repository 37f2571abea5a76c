- id: nearest-office
  screens: [Offices]
  question:
    zh: 附近有哪些監理站？
    en: Where is the closest vehicle office?
  answer:
    zh: 「監理站」會依距離列出全台的監理所和監理站，也能看地圖或搜尋。點開就有地址、電話和導航。
    en: Offices lists every office and station by distance, on a map too. Open one for its address, phone number and
      directions.
  examples: |
    監理站, 監理所在哪裡, 台中監理站地址, 監理站怎麼去, 監理站地圖, find an office near me,
    directions to the Taipei motor vehicle office, address of the station, 附近哪裡可以辦, 裁決所在哪裡, 找監理站,
    最近的監理站在哪裡, nearest office

- id: office-queue
  screens: [Offices]
  question:
    zh: 監理站現在要等多久？
    en: How busy is the office right now?
  answer:
    zh: 「監理站」會顯示各窗口的等候人數，每分鐘更新。出門前可以比一比，挑人少的去。
    en: Offices shows how many people are waiting at each counter, updated every minute. Compare a few before you set off.
  examples: |
    等候人數, 哪個監理所人比較少, 窗口排隊幾個人, 台北現在要排隊嗎, 叫號進度, waiting time at the counter,
    how many people are in line in Taipei, which office has the shortest queue, 櫃檯現在幾個人, 現場要等多久,
    how long is the wait, 台北要等嗎, how long is the queue

- id: queue-unavailable
  screens: [Offices]
  question:
    zh: 為什麼看不到等候人數？
    en: Why is the queue count unavailable?
  answer:
    zh: 超過 5 分鐘沒有新資料時，路伴不顯示人數，以免誤導，下班時間也是如此。可以打電話問該站。
    en: Luban hides a count that is over 5 minutes old, as happens outside opening hours, so that it doesn't mislead
      you. You can call the office instead.
  examples: 排隊人數不準, 等候人數多久更新, is the waiting count accurate

- id: office-hours
  screens: [Offices]
  question:
    zh: 監理站幾點上班？
    en: What are the offices' opening hours?
  answer:
    zh: 各站的服務時間不一定相同。在「監理站」點開要去的那一站查看，假日或中午前往請先打電話確認。
    en: Hours vary by office. Open the one that you want in Offices, and call ahead for weekends, holidays or lunchtime.
  examples: |
    營業時間, 監理所假日有上班嗎, 監理站中午休息嗎, 高雄監理站開到幾點, is the DMV open on weekends,
    what time does the Taipei office close, 中午有上班嗎, are you open on holidays, 裁決所的上班時間, 監理站幾點關門,
    裁決所中午或假日有服務嗎, 裁決處的服務時間

- id: contact-person
  screens: [Offices]
  question:
    zh: 怎麼聯絡真人客服？
    en: How do I contact customer service?
  answer:
    zh: 請撥公路局免付費專線 0800-231-035。各監理站的電話在「監理站」，點一下就能撥。
    en: Call the Highway Bureau free on 0800-231-035. Each office's own number is in Offices, one tap from a call.
  examples: |
    轉專人, 客服電話, 監理所的電話號碼, 我要投訴, speak to a human, hotline number, phone number of the Taipei office

- id: announcements
  screens: [Home, Offices]
  question:
    zh: 監理站的公告在哪裡？
    en: Where are the office announcements?
  answer:
    zh: 首頁的「附近公告」會顯示 20 公里內監理站的公告，由近到遠最多 10 則。不想開定位，也可以自己選地區。
    en: '"News nearby" on Home shows up to 10 announcements from offices within 20 km, nearest first. You can choose an
      area instead of sharing your location.'
  examples: 公告, 附近監理所的最新消息, 監理站颱風停班嗎, any announcements near me
