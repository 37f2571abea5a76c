- id: amount-due
  screens: [Checkout, Tickets]
  records: amountDue
  question:
    zh: 我總共要繳多少錢？
    en: How much do I owe in total?
  answer:
    zh: 登入後，首頁會顯示罰單和公路養管費的待繳總額，可以一次繳清。
    en: Once you sign in, Home shows the total of your tickets and fuel fees, and you can pay it all at once.
  examples: 我有沒有欠費, 我還有什麼沒繳, 待繳總額, do I owe anything, my outstanding balance

- id: pay-ticket
  screens: [Tickets, Checkout]
  question:
    zh: 罰單怎麼繳？
    en: How do I pay a ticket?
  answer:
    zh: 在「罰單」勾選要繳的項目，按下方的「繳納」，再到監理機關的繳費頁面完成。成功後馬上有收據。
    en: Select it in Tickets, tap Pay, and finish on the authority's payment page. You get a receipt straight away.
  examples: |
    我要繳罰單, 紅單可以線上繳嗎, 罰款去哪裡繳, 怎麼繳費, 繳超速罰單, 違停罰單要怎麼付, 闖紅燈被開單要去哪繳,
    pay my fine online, where do I pay a parking ticket, pay a speeding ticket in the app, 被警察開單了怎麼辦

- id: pay-together
  screens: [Tickets, Checkout]
  question:
    zh: 可以一次繳好幾張罰單嗎？
    en: Can I pay all my fines at once?
  answer:
    zh: 勾選多張罰單，下方會算出總額。從首頁的「前往繳費」，還能連公路養管費一起繳。
    en: Select as many tickets as you like and the total appears below. "Pay now" on Home includes your fuel fees too.
  examples: 紅單合併繳費, 罰單和燃料費一起繳, pay multiple fines together, 把罰單全部繳清

- id: payment-methods
  screens: [Tickets]
  source: Penalty Standards 48
  question:
    zh: 有哪些繳費方式？
    en: Which payment methods can I use?
  answer:
    zh: 路伴會開啟監理機關的繳費頁面，可用的付款方式以該頁為準，路伴不會取得你的卡號。也可以拿通知單到超商、郵局或監理站繳。
    en: Luban opens the authority's payment page, which lists the methods that it takes. Luban never sees your card
      number. You can also take the notice to a convenience store, post office or vehicle office.
  examples: |
    罰單可以刷卡嗎, 可以去超商繳罰單嗎, 刷卡有手續費嗎, 線上付款安全嗎, can I pay a fine by credit card,
    do you take Apple Pay, can I pay tickets at a convenience store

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
    付款時網路斷線, 不確定繳費有沒有成功, 付完了卻沒顯示

- id: payment-failed
  screens: [Tickets]
  question:
    zh: 繳費失敗怎麼辦？
    en: What if my payment fails?
  answer:
    zh: 繳費失敗或取消後，項目會回到未繳，可以再繳一次或換一種付款方式。
    en: After a failed or cancelled payment the items go back to unpaid. You can try again, or use another payment
      method.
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
    ticket still there after paying, 線上繳完狀態沒變, status is still unpaid after I paid, 紅單繳了多久才會消失

- id: payment-refund
  screens: [Tickets]
  question:
    zh: 重複繳費可以退款嗎？
    en: I paid twice. Can I get a refund?
  answer:
    zh: 多繳或罰單被撤銷時，那筆款項和收據會顯示應退金額。退款由監理機關辦理，請留著收據，撥 0800-231-035 詢問進度。
    en: 'When you overpay or a ticket is withdrawn, the item and its receipt show the refund due. The authority makes
      the refund: keep your receipts and call 0800-231-035.'
  examples: 罰單多繳了, 被扣款兩次, 紅單撤銷後怎麼退錢, 退款, charged twice for a fine, refund for a ticket

- id: payment-receipt
  screens: [Tickets, FuelFees]
  question:
    zh: 怎麼取得繳費收據？
    en: How do I get a receipt?
  answer:
    zh: 在罰單或養管費的「繳納紀錄」點開一筆。在路伴繳的有完整收據，按「分享收據」就能存成 PDF；在別處繳的，請保留當時拿到的收據。
    en: Open an item under "History" in Tickets or Fuel fees. A payment made in Luban has a receipt, which "Share
      receipt" saves as a PDF. If you paid elsewhere, keep the receipt that you got there.
  examples: |
    罰單收據, 需要繳費證明報帳, 列印收據, 收據號碼, download the receipt for a fine that I paid, proof of payment,
    我的收據在哪裡, find my receipts, evidence of payment, prove that I paid

- id: ticket-history
  screens: [Tickets]
  question:
    zh: 以前繳過的罰單在哪裡？
    en: Where are the tickets that I have paid?
  answer:
    zh: 在「罰單」切到「繳納紀錄」，就有每張已繳罰單的日期和金額，點開可以看收據號碼。
    en: Switch to "History" in Tickets for each paid ticket's date and amount. Open one for its receipt number.
  examples: 繳費紀錄, 查罰單繳納紀錄, 去年繳了多少罰單, payment history, see my past fines
