- id: mock-test
  screens: [MockTest]
  question:
    zh: 哪裡可以練習筆試？
    en: How can I practise for the written test?
  answer:
    zh: 用「模擬考」，選汽車或機車就能開始，不必登入。考完馬上有分數，還能檢討答錯的題目。
    en: Take a mock test for car or motorcycle, with no sign-in. You get your score at once and can review what you got
      wrong.
  examples: |
    模擬考, 筆試, 機車駕照題庫, 汽車筆試模擬測驗, 考駕照前想刷題, 怎麼準備筆試, 複習交通標誌,
    driving theory practice questions, study for the scooter test, quiz me on road signs, start a mock exam,
    考試前想練習, practise for my driving test, 機車筆試線上練習, 我要做模擬考, 模擬考在哪裡, 開始模擬考, 汽車模擬考,
    機車模擬考, take a mock test, 我想練習考題

- id: written-test-pass-mark
  screens: [MockTest]
  source: { safetyRules: [65] }
  question:
    zh: 筆試要考幾分才會過？
    en: What is the pass mark of the written test?
  answer:
    zh: 85 分及格。模擬考 40 題要答對 34 題，50 題要答對 43 題。
    en: 85%. In a mock test that is 34 right out of 40, or 43 out of 50.
  examples: |
    模擬考及格標準, 筆試最多可以錯幾題, 機車駕照筆試及格分數, 要答對幾題, what score do I need to pass the mock test,
    how many can I get wrong on the theory test, 考試幾分及格, what is the pass mark

- id: written-test-format
  screens: [MockTest]
  question:
    zh: 筆試有幾題、考多久？
    en: How long is the written test?
  answer:
    zh: 模擬考預設 40 題、限時 30 分鐘，中途離開也不會暫停，時間到自動交卷。正式筆試已改為 50 題，模擬考也可以選 50 題。
    en: A mock test has 40 questions and submits itself after 30 minutes. The clock keeps running if you leave. The real
      test has moved to 50 questions, and you can choose that length too.
  examples: |
    模擬考限時幾分鐘, 筆試題數, 模擬考時間到會怎樣, 模擬考可以暫停嗎, number of questions in the theory test,
    mock test time limit, 機車筆試有幾題

- id: mock-test-language
  screens: [MockTest]
  question:
    zh: 模擬考有英文版嗎？
    en: Is the mock test available in English?
  answer:
    zh: 開始前可以選中文或英文題目，和 App 的語言無關。
    en: Choose Chinese or English questions before you start, whatever the app's language.
  examples: 英文題庫, 筆試可以用英文考嗎, 外國人想練習筆試, theory test practice in English

- id: mock-test-review
  screens: [MockTest]
  question:
    zh: 答錯的題目在哪裡看？
    en: Can I review my wrong answers?
  answer:
    zh: 交卷後按「檢討答案」，可以看每一題的正確答案。「錯題練習」則只出你答錯過的題目。
    en: After a test, "Review answers" shows the right answer to each question. "Practise mistakes" asks only those that
      you got wrong.
  examples: 複習錯題, 模擬考有詳解嗎, see the questions I got wrong in the mock test

- id: mock-test-history
  screens: [MockTest]
  question:
    zh: 以前的模擬考成績在哪裡？
    en: Where are my past mock test scores?
  answer:
    zh: 「模擬考」會顯示最近 3 次的平均離 85 分及格還差多少，以及各主題的進度；「成績紀錄」有最近 50 次的成績。紀錄只存在這支手機，清除本機資料時會一起刪除。
    en: Mock test shows the average of your last 3 tests against the pass mark, and your progress by topic. "Your
      scores" has the latest 50. They are kept only on this phone, and go when you clear local data.
  examples: 模擬考紀錄, 上次練習的分數, practice test history

- id: mock-test-offline
  screens: [MockTest]
  question:
    zh: 沒有網路也能做模擬考嗎？
    en: Do mock tests work offline?
  answer:
    zh: 題庫下載過一次之後，沒有網路也能考，圖片也看得到。
    en: After the questions have been downloaded once, tests work offline, pictures included.
  examples: 離線練習題庫, practise without internet

- id: mock-test-source
  screens: [MockTest]
  question:
    zh: 模擬考和正式考題一樣嗎？
    en: Are the mock questions the same as the real test?
  answer:
    zh: 「模擬考」會標示目前是官方題庫，還是依法規編寫的練習題；正式考試的題目可能不同。
    en: Mock test says whether it has the official bank or practice questions written from the law, and the real test
      may ask others.
  examples: 題庫是官方最新的嗎, is the question bank official

- id: study-by-topic
  screens: [MockTest, MockQuestions]
  question:
    zh: 可以依主題練習或瀏覽題庫嗎？
    en: Can I study by topic or browse the questions?
  answer:
    zh: 在「模擬考」的「分類練習」選一個主題就能練習，不計時，每題馬上看答案，沒做過和答錯的題目會先出。也可以在「全部題目」瀏覽和搜尋整個題庫，包括標誌。
    en: Choose one under "Practise by topic" in Mock test to practise it untimed, with the answer after each question.
      Unseen and missed questions come first. You can also browse and search the whole bank, signs included.
  examples: |
    分主題練習, 分類練習, 搜尋題庫, 不計時的練習, 我哪個主題最弱, search the question bank, which topics am I weak at
