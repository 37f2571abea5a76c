- id: amount-due
  screens: [Checkout, Tickets]
  records: amountDue
  question:
    zh: 我總共要繳多少錢？
    en: How much do I owe in total?
  answer:
    zh: 登入後，首頁會顯示罰單和公路養管費的待繳總額，可以一次繳清。
    en: Once you sign in, Home shows the total of your tickets and fuel fees, and you can pay it all at once.
  examples: |
    我有沒有欠費, 我還有什麼沒繳, 待繳總額, do I owe anything, my outstanding balance, how much do I owe,
    what do I need to pay, 我要繳多少錢, 我欠多少錢, 有什麼要繳的, 我還有多少沒繳

- id: pay-ticket
  screens: [Tickets, Checkout]
  question:
    zh: 罰單怎麼繳？
    en: How do I pay a ticket?
  nationalSteps:
    zh: 在「罰單」勾選要繳的項目，按下方的「繳納」，再到監理機關的繳費頁面完成，成功後馬上有收據。也可以拿通知單到超商、郵局或監理站繳。
    en: Select it in Tickets, tap Pay, and finish on the authority's payment page. You get a receipt straight away. You
      can also take the notice to a convenience store, post office or vehicle office.
  examples: |
    我要繳罰單, 紅單可以線上繳嗎, 罰款去哪裡繳, 怎麼繳費, 繳超速罰單, 違停罰單要怎麼付, 闖紅燈被開單要去哪繳,
    pay my fine online, where do I pay a parking ticket, pay a speeding ticket in the app, 被拍到的罰單去哪繳,
    交通罰鍰的繳納方式, 測速照相的罰單要去哪裡繳, pay my ticket, 交通違規罰鍰有哪些繳納管道, 機車罰單怎麼繳, 繳罰單,
    我的罰單怎麼繳, 我要繳費, how do I pay, pay a fine, 可以用 app 繳罰單嗎, can I pay in the app, 罰鍰可以到哪些地方繳,
    I want to pay a fine, I cannot read Chinese how do I pay my ticket, 交通違規罰鍰應如何繳納, 收到紅單要去哪裡繳錢

- id: pay-together
  screens: [Tickets, Checkout]
  question:
    zh: 可以一次繳好幾張罰單嗎？
    en: Can I pay all my fines at once?
  nationalSteps:
    zh: 勾選多張罰單，下方會算出總額。從首頁的「前往繳費」，還能連公路養管費一起繳。
    en: Select several tickets and the total appears below. "Pay now" on Home includes your fuel fees too.
  examples: 紅單合併繳費, 罰單和燃料費一起繳, pay multiple fines together, 把罰單全部繳清

- id: payment-methods
  screens: [Tickets]
  source: { penaltyStandards: [48] }
  question:
    zh: 有哪些繳費方式？
    en: Which payment methods can I use?
  nationalSteps:
    zh: 路伴會開啟監理機關的繳費頁面，可用的付款方式以該頁為準，路伴不會取得你的卡號。也可以拿通知單到超商、郵局或監理站繳。
    en: Luban opens the authority's payment page, which lists the methods that it takes. Luban never sees your card
      number. You can also take the notice to a convenience store, post office or vehicle office.
  examples: |
    罰單可以刷卡嗎, 線上付款安全嗎, can I pay a fine by credit card, do you take Apple Pay,
    罰單可以用信用卡或行動支付繳嗎, 可以刷卡嗎, can I pay by card, 違規罰款有哪幾種繳法

- id: payment-processing
  screens: [Tickets]
  question:
    zh: 已經扣款，為什麼還在處理中？
    en: I was charged. Why is it still processing?
  answer:
    zh: 已經付款就請不要再繳一次。顯示「繳費確認中」時，路伴正在等繳費系統回覆，10 分鐘後會自動再查。還沒付款可以點開它，繼續或取消。30 分鐘後仍沒結果，請撥 0800-231-035。
    en: If you have paid, don't pay again. "Confirming payment" means that Luban is waiting for the payment service, and
      it asks again after 10 minutes. If you haven't paid, open the item to continue or cancel. If nothing changes in 30
      minutes, call 0800-231-035.
  examples: |
    罰單顯示處理中, 繳費卡住了, 錢扣了卻沒成功, 繳到一半畫面關掉, 付款後一直轉圈, payment stuck on pending,
    money was taken but the fine is unpaid, I closed the payment page halfway, did my payment go through,
    付款時網路斷線, 不確定繳費有沒有成功, 付完了卻沒顯示, 信用卡已扣款但還在確認中, 繳費成功了嗎

- id: payment-failed
  screens: [Tickets]
  question:
    zh: 繳費失敗怎麼辦？
    en: What if my payment fails?
  nationalSteps:
    zh: 繳費失敗或取消後，項目會回到未繳，可以再繳一次或換一種付款方式。
    en: After a failed or cancelled payment the items go back to unpaid. You can try again, or use another payment method.
  examples: |
    刷卡沒過, 付款出現錯誤, 不小心取消付款, 無法付款, my card was declined, I cancelled the payment by mistake,
    ticket payment error

- id: paid-but-listed
  screens: [Tickets]
  question:
    zh: 繳過了，為什麼還在未繳清單？
    en: I already paid. Why does it show as unpaid?
  answer:
    zh: 在超商等櫃檯繳費，要 1 到 3 天才會入帳。請留著收據，不要重複繳。超過 3 天仍沒更新，請撥 0800-231-035。
    en: A payment at a store counter takes 1 to 3 days to show. Keep the receipt and don't pay again. If it's still
      there after 3 days, call 0800-231-035.
  examples: |
    便利商店繳費多久入帳, 罰單繳了還在, 在郵局付過紅單還是查得到, 繳完多久銷案,
    paid my fine at FamilyMart but it still shows, how long does a convenience store payment take,
    ticket still there after paying, 線上繳完狀態沒變, status is still unpaid after I paid, 紅單繳了多久才會消失,
    罰單繳過了又收到催繳, 已經繳納罰鍰為何還查得到違規紀錄

- id: payment-refund
  screens: [Tickets]
  question:
    zh: 重複繳費可以退款嗎？
    en: I paid twice. Can I get a refund?
  answer:
    zh: 多繳或罰單被撤銷時，由監理機關退款。在路伴繳的，收據會顯示應退金額，退完後會註明日期。在別處繳的，請帶收據和身分證件向應到案處所申請，收據遺失也請洽該處。進度可撥 0800-231-035。
    en: The authority refunds an overpayment or a withdrawn ticket. For a payment made in Luban, the receipt shows the
      refund due, and then its date. Otherwise apply to the office on the ticket with your receipt and ID. For progress,
      call 0800-231-035.
  examples: |
    罰單多繳了, 被扣款兩次, 紅單撤銷後怎麼退錢, 退款, charged twice for a fine, refund for a ticket, 申請退還溢繳的罰鍰,
    退款要準備什麼, 繳錯罰單可以退嗎, 怎麼查罰單有沒有重複繳, 退款多久會下來, 罰單重複繳納怎麼退費, 罰鍰退款多久會下來,
    申訴成功已繳的罰鍰怎麼退, 怎麼知道罰單有沒有繳兩次, 可以請人代辦罰鍰退款嗎

- id: payment-receipt
  screens: [Tickets, Statement]
  question:
    zh: 怎麼取得繳費收據？
    en: How do I get a receipt?
  answer:
    zh: 在罰單或養管費的「繳納紀錄」點開一筆。在路伴繳的有完整收據，按「分享收據」就能存成 PDF 或列印。用轉帳等其他方式繳的，請向應到案處所申請繳納證明。
    en: Open an item under "History" in Tickets or Fuel fees. A payment made in Luban has a receipt, which "Share
      receipt" saves as a PDF. If you paid another way, ask the office on the ticket for proof.
  examples: |
    罰單收據, 需要繳費證明報帳, 列印收據, 收據號碼, download the receipt for a fine that I paid, proof of payment,
    我的收據在哪裡, find my receipts, evidence of payment, prove that I paid, 罰單繳款收據遺失可以補發嗎,
    申請罰鍰繳納證明, 我要收據, I need a receipt, 申請交通罰鍰的繳納證明, 網路繳罰單會有收據嗎

- id: ticket-history
  screens: [Tickets]
  question:
    zh: 以前繳過的罰單在哪裡？
    en: Where are the tickets that I have paid?
  answer:
    zh: 在「罰單」切到「繳納紀錄」，就有每張已繳罰單的日期和金額，點開可以看收據號碼。
    en: Switch to "History" in Tickets for each paid ticket's date and amount. Open one for its receipt number.
  examples: |
    繳費紀錄, 查罰單繳納紀錄, 去年繳了多少罰單, payment history, see my past fines, 怎麼查罰單繳了沒,
    如何確認罰單已經銷案

- id: store-payment
  screens: [Tickets, FuelFees]
  question:
    zh: 可以到超商繳費嗎？
    en: Can I pay at a convenience store?
  answer:
    zh: 期限內可以拿有條碼的通知單到超商繳，1 到 3 天後入帳。
    en: Until the due date, a store takes the notice with its barcodes, and the payment shows in 1 to 3 days.
  nationalSteps:
    zh: 沒帶紙本時，點開那筆罰單或養管費，按「超商」出示條碼；監理機關有提供條碼且還沒逾期才會出現。繳完按「我已經繳了」，就不會重複繳。
    en: Without the paper, open the ticket or fuel fee and tap "Store". It is there if the authority sent barcodes and
      the bill isn't overdue. Afterwards tap "I have paid", so that you don't pay twice.
  examples: |
    可以去超商繳罰單嗎, 燃料稅可以在超商繳嗎, 繳費條碼在哪裡, 為什麼沒有條碼, can I pay tickets at 7-Eleven,
    show the barcode, 超商繳費, pay at a store, 罰單可以在便利商店繳嗎

- id: payment-statement
  screens: [Statement]
  question:
    zh: 可以匯出繳費明細嗎？
    en: Can I export a statement of my payments?
  nationalSteps:
    zh: 在「罰單」的「繳納紀錄」按「收據與繳費明細」，選好日期範圍，就能把在路伴繳的款項分享成 PDF 或 CSV。
    en: Under "History" in Tickets, tap "Statement" and choose the dates. You can share your payments in Luban as a PDF
      or CSV.
  examples: 下載整年的繳費紀錄, 對帳單, 匯出 csv, download my payments as CSV
