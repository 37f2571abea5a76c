const RETURN_POLL_INTERVAL_MS = 30;

const returnUrl = `${window.location.origin}/payment`;

function createOverlay(paymentUrl) {
  const overlay = document.createElement('div');
  overlay.style.cssText =
    'position:fixed;inset:0;z-index:10000;display:flex;flex-direction:column;color-scheme:light dark;background:Canvas;padding-top:env(safe-area-inset-top)';
  overlay.innerHTML = `
    <button aria-label="Close payment page" style="all:unset;cursor:pointer;padding:12px 16px;font:20px system-ui;color:CanvasText">✕</button>
    <iframe title="Payment page" style="flex:1;border:0"></iframe>`;
  overlay.querySelector('iframe').src = paymentUrl;
  return overlay;
}

/** Imitates the phone's in-app browser with an iframe, which closes when the page redirects to the return URL. */
export const fakePaymentBrowser = {
  returnUrl,
  openPage(paymentUrl) {
    const overlay = createOverlay(paymentUrl);
    document.body.append(overlay);
    const frame = overlay.querySelector('iframe');

    return new Promise((resolve) => {
      // contentDocument is null while the frame shows another origin.
      const interval = setInterval(
        () => frame.contentDocument?.URL.startsWith(returnUrl) && closePage(),
        RETURN_POLL_INTERVAL_MS,
      );

      function closePage() {
        clearInterval(interval);
        overlay.remove();
        resolve();
      }
      overlay.querySelector('button').addEventListener('click', closePage);
    });
  },
};
