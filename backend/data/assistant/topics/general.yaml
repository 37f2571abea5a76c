- id: offline-use
  screens: [Home]
  question:
    zh: 沒有網路也能用路伴嗎？
    en: Does the app work offline?
  answer:
    zh: 可以看上次載入的資料，畫面會標示更新時間，下載過的模擬考也能做。繳費、預約和小幫手需要網路。
    en: You can read what was last loaded, marked with its time, and take mock tests that you have downloaded. Paying,
      booking and the assistant need a connection.
  examples: 離線可以用嗎, use it with no internet

- id: app-trouble
  screens: [Home, Settings]
  question:
    zh: App 一直出現錯誤怎麼辦？
    en: What if the app keeps showing an error?
  answer:
    zh: 請確認網路，下拉重新整理，或重開路伴。仍然不行，可以在「設定」按「清除本機資料」，但模擬考紀錄和對話也會刪除。急件請撥 0800-231-035。
    en: Check your connection, then pull to refresh or reopen Luban. If that fails, try "Clear local data" in Settings,
      which also erases your mock test scores and this chat. For anything urgent, call 0800-231-035.
  examples: 路伴閃退, 畫面跑不出來, the app is not working, app 連不上

- id: capabilities
  screens: [Home]
  question:
    zh: 你可以做什麼？
    en: What can you do?
  answer:
    zh: 我是路伴的自動小幫手，可以回答罰單、記點、公路養管費、驗車、考照和監理站的問題。登入後，也能幫你查自己的資料。
    en: I'm Luban's automated assistant. I answer questions on tickets, points, fuel fees, inspections, licence tests
      and offices. Once you sign in, I can look up your own records too.
  examples: 你是誰, 這個app有什麼功能, 路伴怎麼用, are you a bot, app features, 使用說明

- id: hello
  isGreeting: true
  question:
    zh: 你好
    en: Hello
  answer:
    zh: 你好！想問罰單、驗車、考照，還是其他監理業務？
    en: Hello! Is it about a ticket, an inspection, a licence test or something else?
  examples: 哈囉, hi there

- id: thanks
  isGreeting: true
  question:
    zh: 謝謝
    en: Thank you
  answer:
    zh: 不客氣，祝你一路平安。
    en: You're welcome. Have a safe trip.
  examples: 感謝幫忙, thanks a lot
