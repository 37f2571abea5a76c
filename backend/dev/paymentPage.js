import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

const STYLESHEET = readFileSync(new URL('paymentPage.css', import.meta.url), 'utf8');

const STATUS_LABELS = {
  processing: ['等待付款', 'Awaiting payment'],
  succeeded: ['已付款', 'Paid'],
  cancelled: ['已取消', 'Cancelled'],
  failed: ['付款失敗', 'Failed'],
};

const renderLabel = (chinese, english) => `${chinese} <span lang="en">${english}</span>`;

function renderActions({ status, returnUrl }) {
  if (status !== 'processing') {
    return `<footer><a class="button primary" href="${escapeHtml(returnUrl)}">${renderLabel('返回路伴', 'Back to Luban')}</a></footer>`;
  }
  // With no action the form posts to the page's own URL, whichever host the phone used to reach it.
  return `<form method="post">
    <button class="button primary" name="outcome" value="succeeded">${renderLabel('確認付款', 'Pay')}</button>
    <button class="button" name="outcome" value="cancelled">${renderLabel('取消', 'Cancel')}</button>
    <button class="button danger" name="outcome" value="failed">${renderLabel('模擬付款失敗', 'Simulate failure')}</button>
  </form>`;
}

export function renderPaymentPage(order) {
  return `<!doctype html>
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>線上繳費 Online payment</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main>
      <h1>${renderLabel('線上繳費', 'Online payment')}</h1>
      <p class="notice">${renderLabel('測試用付款頁，不會實際扣款。', 'Test page. No money is charged.')}</p>
      <section class="total">
        <p>${renderLabel('應繳金額', 'Amount')}</p>
        <strong>NT$${order.amount.toLocaleString('en-US')}</strong>
      </section>
      <dl>
        <dt>${renderLabel('繳費項目', 'For')}</dt>
        <dd>${escapeHtml(order.description)}</dd>
        <dt>${renderLabel('訂單編號', 'Order number')}</dt>
        <dd>${escapeHtml(order.orderId)}</dd>
        <dt>${renderLabel('狀態', 'Status')}</dt>
        <dd>${renderLabel(...STATUS_LABELS[order.status])}</dd>
      </dl>
      ${renderActions(order)}
    </main>
  </body>
</html>`;
}
