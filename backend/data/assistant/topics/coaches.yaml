- id: track-coach
  screens: [Coaches]
  question:
    zh: 怎麼查遊覽車現在的位置？
    en: How do I track a tour coach?
  answer:
    zh: 在「遊覽車」輸入車牌，就能在地圖上看到即時位置、車速和最後更新時間，不必登入。
    en: Enter its plate in Coaches for its live position on a map, its speed and the time of its last report. No sign-in
      is needed.
  examples: |
    遊覽車, 孩子校外教學的車開到哪, 用車牌查遊覽車, 遊覽車動態, 媽媽坐的遊覽車在哪, 遊覽車的gps定位,
    家人跟團坐的車在哪裡, find a tour bus by its plate, live location of a coach, where is the coach now,
    follow my kid's field trip bus on the map, 用車牌查車子的位置, where is the vehicle with this plate, 查遊覽車,
    查詢遊覽車位置

- id: coach-speed
  screens: [Coaches]
  question:
    zh: 可以看遊覽車的車速嗎？
    en: Can I see a coach's speed?
  answer:
    zh: 在「遊覽車」輸入車牌，就會顯示最新回報的車速和時間。
    en: Enter its plate in Coaches for the last reported speed and its time.
  examples: 遊覽車司機開太快, is the tour bus speeding

- id: coach-safety
  screens: [Coaches]
  question:
    zh: 怎麼確認遊覽車是否安全？
    en: How can I check that a coach is safe?
  answer:
    zh: 在「遊覽車」輸入車牌，可以看到檢驗和保險是否有效；任何一項失效都會有警告。
    en: Enter its plate in Coaches to see whether its inspection and insurance are valid. A warning shows if either has
      lapsed.
  examples: |
    遊覽車的保險有效嗎, 遊覽車定檢合格嗎, 員工旅遊的車有驗車嗎, 出發前用車號查包車的檢驗紀錄,
    is the coach's inspection valid, check a charter bus's insurance, is the bus for our company trip safe

- id: coach-operator
  screens: [Coaches]
  question:
    zh: 怎麼查遊覽車的業者？
    en: Which company runs a tour bus?
  answer:
    zh: 在「遊覽車」輸入車牌就會顯示業者名稱。車牌有沒有連字號、大小寫都可以。
    en: Enter its plate in Coaches to see the operator. Case and hyphen don't matter.
  examples: 這個車牌是哪家遊覽車公司, find the operator of a coach by plate

- id: coach-position-stale
  screens: [Coaches]
  question:
    zh: 遊覽車的位置為什麼沒有更新？
    en: Why is the coach not moving on the map?
  answer:
    zh: 位置由車上的設備回報，熄火或收訊不好時會暫停，畫面會標示最後更新時間。查不到車時，請再核對車牌。
    en: The coach reports its own position, which can pause when it's parked or has no signal. The screen shows when it
      last reported. If you can't find it, check the plate.
  examples: 查不到遊覽車, the tour bus location is outdated, can't find the coach, 遊覽車位置沒更新
