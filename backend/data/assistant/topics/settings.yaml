- id: change-language
  screens: [Settings]
  question:
    zh: 怎麼切換語言？
    en: How do I change the language?
  answer:
    zh: 在「設定」選繁體中文或 English，整個 App 會立刻切換。
    en: Choose 繁體中文 or English in Settings, and the whole app switches at once.
  examples: 改成英文, 有英文介面嗎, 語言設定, 英文版, switch the app to Chinese, is there an English version, 看不懂中文

- id: notification-settings
  screens: [Settings]
  question:
    zh: 怎麼開啟或關閉通知？
    en: How do I turn notifications on or off?
  answer:
    zh: 在「設定」可以分別開關「到期提醒」，以及新罰單和新訊息的通知。關掉之後，會員按鈴鐺仍然看得到訊息。
    en: Settings has a switch for "Reminders" and one for new tickets and messages. With both off, members can still
      read their messages under the bell.
  examples: |
    關掉推播, 不想收到提醒, 通知設定, 打開通知, 不要再傳訊息給我, 關閉生日推播, disable push alerts,
    stop sending me reminders, too many notifications, enable notifications, 通知一直跳, I keep getting alerts,
    取消通知, 不想再收到通知

- id: reminders
  screens: [Settings, Messages]
  question:
    zh: 到期前或有新罰單會提醒我嗎？
    en: Will I be told of a deadline or a new ticket?
  answer:
    zh: 在「設定」開啟「記住這支手機」和通知後，App 關著也會通知新罰單，多久檢查一次由手機決定。繳費期限前 3 天、驗車日前 30 天和 7 天，以及預約前一晚也會提醒。
    en: Turn on "Remember this phone" and notifications in Settings, and you hear of a new ticket with the app closed,
      whenever the phone lets Luban check. Reminders come 3 days before a payment is due, 30 and 7 days before an
      inspection, and the evening before an appointment.
  examples: |
    有新罰單會通知嗎, 驗車前可以提醒我嗎, notify me when I get a ticket, 到期前會提醒我嗎, 申請違規的簡訊通知,
    will I be reminded before a deadline, 怎麼設定到期提醒, 有違規時可以用簡訊或電子郵件通知我嗎

- id: missing-notifications
  screens: [Settings, Messages]
  question:
    zh: 為什麼收不到通知？
    en: Why am I not getting notifications?
  answer:
    zh: 請確認已開啟「記住這支手機」，而且路伴的「設定」和手機設定都允許通知；登出後通知就會停止。背景檢查的時間由手機決定，省電模式可能延後，「設定」會顯示上次檢查的時間。
    en: Check that "Remember this phone" is on and that both Luban's Settings and your phone allow notifications. They
      stop when you sign out. The phone decides when Luban may check, and power saving can delay it. Settings shows the
      last check.
  examples: 推播都沒收到, push notifications are not working

- id: sign-out
  screens: [Settings]
  question:
    zh: 怎麼登出？
    en: How do I sign out?
  answer:
    zh: 在「設定」按登出。你的個人資料和這段對話都會從這支手機移除。
    en: Tap Sign out in Settings. Your personal data and this chat are then removed from the phone.
  examples: 登出帳號, 切換帳號, 換別人登入, log out of the app, switch to another account

- id: clear-local-data
  screens: [Settings]
  question:
    zh: 怎麼清除本機資料？
    en: How do I clear local data?
  answer:
    zh: 在「設定」按清除本機資料，會登出並刪除離線資料、模擬考紀錄和對話。監理機關的紀錄不受影響。
    en: '"Clear local data" in Settings signs you out and erases offline data, mock test history and this chat. The
      authority''s records aren''t affected.'
  examples: |
    刪除手機上的個資, 清除快取, 刪掉對話紀錄, 清空app紀錄, wipe my information from this device,
    delete the chat history, reset the app, delete it all from this phone, 把app的內容全部刪掉

- id: privacy
  screens: [Settings]
  question:
    zh: 我的個資安全嗎？
    en: Is my personal data safe?
  answer:
    zh: 路伴不儲存完整的身分證字號，伺服器也不保存你問的問題。對話只留在這支手機，登出就會刪除。
    en: Luban never stores your full ID number, and the server doesn't keep your questions. The chat stays on this phone
      and is erased when you sign out.
  examples: 會保存我的身分證字號嗎, 隱私, 對話會被儲存嗎, do you keep my ID number private, privacy of this chat

- id: location-permission
  screens: [Home]
  question:
    zh: 不開定位也能用嗎？
    en: Do I have to share my location?
  answer:
    zh: 定位只用來找附近的公告和監理站，送出前會先降低精確度。也可以按首頁「附近公告」旁的地區，自己選擇或更換。
    en: Your location is used only to find nearby announcements and offices, and is rounded before it leaves the phone.
      You can choose or change an area instead, beside "News nearby" on Home.
  examples: 為什麼要定位權限, 更改首頁的地區, why does the app need GPS, change my region, I denied location permission

- id: appearance
  screens: [Settings]
  question:
    zh: 有深色模式或大字體嗎？
    en: Is there a dark mode or larger text?
  answer:
    zh: 路伴會跟著手機的深色模式和文字大小，請在手機的顯示設定調整。
    en: Luban follows your phone's dark mode and text size, so change them in its display settings.
  examples: 字太小, 切換夜間模式, change the font size

- id: open-settings
  screens: [Settings]
  question:
    zh: 設定在哪裡？
    en: Where are the settings?
  answer:
    zh: 在「我的」按右上角的齒輪，可以切換語言、調整通知、登出或清除本機資料，最下方是 App 版本。
    en: Tap the gear at the top of Me for language, notifications, sign-out, clearing local data and the app's version.
  examples: 打開設定, app版本, app settings

- id: remember-phone
  screens: [Settings]
  question:
    zh: 可以用臉部或指紋登入嗎？
    en: Can I sign in with my face or fingerprint?
  answer:
    zh: 登入後，在「設定」開啟「記住這支手機」，之後用臉部、指紋或螢幕密碼就能登入，App 關著也能通知新罰單。手機要先設定螢幕鎖定；路伴不會儲存你的身分證字號、生日或密碼。
    en: Sign in and turn on "Remember this phone" in Settings. Your face, fingerprint or passcode then signs you in, and
      you hear of new tickets with the app closed. It needs a screen lock, and stores no ID number, birth date or
      password.
  examples: 記住這支手機, face id 登入, 不想每次都輸入身分證, remember this phone, biometric login, stay signed in

- id: remove-phone
  screens: [Settings]
  question:
    zh: 手機掉了，怎麼移除記住的手機？
    en: I lost my phone. How do I remove it?
  answer:
    zh: 用另一支手機登入，在「設定」的「已記住的手機」移除它，它就不能再登入或收到通知。以會員身分記住的手機，要用會員帳號登入才看得到。
    en: Sign in on another phone and remove it under "Remembered phones" in Settings. It can then neither sign in nor
      get alerts. A phone remembered by a member shows only to a member sign-in.
  examples: 換手機了要移除舊手機, 手機被偷, revoke a device
