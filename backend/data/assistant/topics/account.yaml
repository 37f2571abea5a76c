- id: sign-in
  screens: [SignIn]
  question:
    zh: 怎麼登入？
    en: How do I sign in?
  answer:
    zh: 輸入身分證字號和生日就能登入，不必註冊。監理服務網的會員也可以用帳號和密碼登入。
    en: Enter your ID number and birth date, with no registration. Members of the vehicle-services website can use their
      username and password instead.
  examples: |
    登入, 用身分證登入, 沒有帳號可以用嗎, 會員登入在哪裡, log in with my ID number, do I need an account,
    不是會員可以查詢嗎, 一定要會員才能登入嗎, can I check without being a member

- id: sign-in-trouble
  screens: [SignIn]
  question:
    zh: 登入不了怎麼辦？
    en: Why does sign-in fail?
  answer:
    zh: 請核對身分證字號，並確認生日用的是民國還是西元。會員請用監理服務網的帳號密碼。連錯 5 次會鎖 15 分鐘；資料都正確仍無法登入，請撥 0800-231-035。
    en: Check your ID number, and whether the birth date is set to ROC or Western years. Members use their website
      username and password. Five wrong tries lock sign-in for 15 minutes. If all is right, call 0800-231-035.
  examples: |
    無法登入, 登入一直說資料不符, 身分證字號顯示錯誤, 登不進去, 帳號密碼不對, unable to sign in,
    it says my ID number is invalid, login error, my details don't match, 身分證和生日都對還是進不去

- id: sign-in-locked
  screens: [SignIn]
  question:
    zh: 帳號被鎖住了怎麼辦？
    en: Why is my account locked?
  answer:
    zh: 連續輸入錯誤 5 次，會暫停登入 15 分鐘來保護你的資料。畫面上有倒數，時間到就能再試。
    en: Five wrong tries lock sign-in for 15 minutes, to protect your records. The screen counts down, and then you can
      try again.
  examples: |
    登入被鎖要等多久, 密碼輸錯太多次, 被鎖定了, locked out after too many attempts, how long does the login lock last,
    身分證和生日輸入幾次後被鎖住, it tells me to wait before I can sign in

- id: birth-date-format
  screens: [SignIn]
  question:
    zh: 生日要填民國還是西元？
    en: How do I enter my birth date?
  answer:
    zh: 民國或西元都可以，按欄位旁的「改用西元」或「改用民國」切換。民國 78 年 7 月 2 日請輸入 0780702，西元則是 19890702。須年滿 15 歲。
    en: Enter the year, month and day, such as 19890702. For ROC years, tap "Use ROC year" and enter 0780702. You must
      be at least 15.
  examples: 出生日期格式, 登入時生日一直錯誤, is the date of birth in ROC years, login rejects my birthday

- id: forgot-password
  screens: [SignIn]
  question:
    zh: 忘記會員密碼怎麼辦？
    en: I forgot my password. What now?
  answer:
    zh: 在登入的「會員帳號」按「註冊或忘記密碼」，到監理服務網重設。急著查詢或繳費，可以先用身分證字號和生日登入。
    en: On the "Member account" tab of Sign in, tap "Register or reset your password" to reset it on the website.
      Meanwhile your ID number and birth date are enough to check and pay.
  examples: |
    重設密碼, 想改密碼, 帳號想不起來, 監理服務網密碼, change my password, forgot my username, forgot my login details

- id: become-member
  screens: [SignIn]
  question:
    zh: 怎麼註冊會員？
    en: How do I register as a member?
  answer:
    zh: 會員帳號在監理服務網 www.mvdis.gov.tw 註冊，再回到路伴用「會員帳號」登入。
    en: Register on the vehicle-services website, www.mvdis.gov.tw, then sign in here under "Member account".
  examples: 加入會員, 申請帳號, 註冊, 會員要錢嗎, create an account, sign up for membership, sign up for an account

- id: member-benefits
  screens: [SignIn, Member]
  question:
    zh: 會員和身分證登入有什麼不同？
    en: What is the difference between a guest and a member?
  answer:
    zh: 本國人用身分證字號就能查詢、繳費和預約考照。會員還能線上申訴、歸責和申請分期，以及看駕照、預約驗車、設定地址和收訊息。
    en: With an ID number, a national can check records, pay and book tests. Members can also object to a ticket, name
      its driver, ask for instalments, see their licences, book inspections, set addresses and get messages.
  examples: |
    會員有哪些功能, 為什麼要會員才能用, 訪客可以做什麼, 會員的好處, member benefits,
    why does it ask for a member account, 一定要是會員嗎

- id: session-timeout
  screens: [SignIn, Settings]
  question:
    zh: 為什麼每次都要重新登入？
    en: Why do I keep getting signed out?
  answer:
    zh: 閒置 30 分鐘後會自動登出，以保護你的資料，重新登入就會回到剛才的畫面。在「設定」開啟「記住這支手機」，就能用臉部或指紋登入。
    en: A session ends after 30 idle minutes, to protect your records, and signing in returns you to the same screen.
      With "Remember this phone" on in Settings, your face or fingerprint is enough.
  examples: 登入逾時, 閒置多久會自動登出, 老是被踢出, 為什麼被登出, session expired, the app logs me out automatically

- id: other-persons-records
  screens: [SignIn, Tickets]
  question:
    zh: 可以幫家人查或繳罰單嗎？
    en: Can I check or pay someone else's tickets?
  answer:
    zh: 路伴只顯示登入者本人的資料，請家人自己登入。換人登入時，前一位的資料會從手機移除。
    en: Luban shows only the records of whoever is signed in, so ask them to sign in themselves. The previous person's
      data is then removed from the phone.
  examples: 代繳別人的罰單, 幫我媽查紅單, pay a fine on behalf of my father

- id: foreign-residents
  screens: [RestrictionNotice, SignIn]
  question:
    zh: 外籍人士可以用哪些功能？
    en: What can foreign residents do here?
  answer:
    zh: 用居留證號碼和生日登入可以查看罰單；監理站、遊覽車和模擬考不必登入。繳費、預約和駕照車籍資料，請使用監理服務網。
    en: Sign in with your resident certificate number and birth date to view tickets. Offices, coaches and mock tests
      need no sign-in. For paying, booking, and licence or vehicle records, use the vehicle-services website.
  examples: |
    外國人, 居留證可以登入嗎, 外籍人士怎麼繳罰單, 移工不能查燃料費, 外籍配偶查記點, 外國人查里程, 外籍人士預約驗車,
    can I log in with my ARC number, I am a foreigner and can't pay my ticket, expat fuel tax,
    can foreigners use the app, 外國人為什麼不能用, not available for foreigners, 外國人查學習駕照, 外籍人士查駕照資料

- id: companies
  screens: [RestrictionNotice, SignIn]
  question:
    zh: 公司名下的車可以用路伴嗎？
    en: Can I use Luban for company vehicles?
  answer:
    zh: 公司行號用會員帳號登入後，可以查看罰單、接收訊息和設定通訊地址。繳費、預約和車籍資料，請使用監理服務網。
    en: A company can sign in with its member account to view tickets, get messages and set addresses. For paying,
      booking and vehicle records, use the vehicle-services website.
  examples: |
    法人, 用統編登入, 公司車的罰單怎麼繳, 公司車燃料費, 公司的車預約驗車, 企業帳號的功能, pay fines for a company car,
    log in with a business number, fuel fees for our fleet, corporate account, 公司車的里程和記點

- id: restricted-function
  screens: [RestrictionNotice]
  question:
    zh: 為什麼叫我去網站辦理？
    en: Why am I sent to the website?
  answer:
    zh: 部分功能還沒開放給外籍人士和公司行號，包括繳費、預約和駕照車籍資料。這些可以在監理服務網 www.mvdis.gov.tw 辦理。
    en: Paying, booking, and licence or vehicle records aren't open to foreign nationals and companies in the app yet.
      They are on the vehicle-services website, www.mvdis.gov.tw.
  examples: 功能受限, 監理服務網的網址, why is this feature restricted, it tells me to use the website
