- id: change-language
  screens: [Settings]
  question:
    zh: 怎麼切換語言？
    en: How do I change the language?
  answer:
    zh: 在「設定」選繁體中文或 English，整個 App 會立刻切換。
    en: Choose 繁體中文 or English in Settings, and the whole app switches at once.
  examples: |
    改成英文, 有英文介面嗎, 語言設定, 英文版, switch the app to Chinese, is there an English version, 看不懂中文

- id: notification-settings
  screens: [Settings]
  question:
    zh: 怎麼開啟或關閉通知？
    en: How do I turn notifications on or off?
  answer:
    zh: 會員可以在「設定」分別開關「到期提醒」（含生日）和「新訊息通知」。關掉之後，按鈴鐺仍然看得到訊息。
    en: Members have two switches in Settings. "Reminders" covers due dates and your birthday, and "New message alerts"
      covers messages. With both off, you can still read your messages under the bell.
  examples: |
    關掉推播, 不想收到提醒, 通知設定, 打開通知, 不要再傳訊息給我, 關閉生日推播, disable push alerts,
    stop sending me reminders, too many notifications, enable notifications, 通知一直跳, I keep getting alerts,
    取消通知

- id: reminders
  screens: [Settings, Messages]
  question:
    zh: 到期前會提醒我嗎？
    en: Will I be reminded before a deadline?
  answer:
    zh: 會員開啟「到期提醒」後，繳費期限前 3 天、驗車日前 30 天和 7 天、預約前一晚都會提醒，App 關著也一樣。新罰單則要打開路伴並登入才會出現。
    en: With "Reminders" on, members are reminded 3 days before a payment is due, 30 and 7 days before an inspection,
      and the evening before an appointment, even with the app closed. A new ticket shows only once you open Luban and
      sign in.
  examples: 有新罰單會通知嗎, 驗車前可以提醒我嗎, notify me when I get a ticket

- id: missing-notifications
  screens: [Settings, Messages]
  question:
    zh: 為什麼收不到通知？
    en: Why am I not getting notifications?
  answer:
    zh: 通知只提供給會員，登出後就會停止。請確認路伴的「設定」和手機設定都允許通知。App 關著時只會提醒已知的日期，新訊息要打開路伴並登入才會出現。
    en: Notifications are for members, and stop when you sign out. Check that both Luban's Settings and your phone allow
      them. With the app closed you get reminders of known dates only, and new messages arrive when you next sign in.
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
  examples: |
    為什麼要定位權限, 更改首頁的地區, why does the app need GPS, change my region, I denied location permission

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
