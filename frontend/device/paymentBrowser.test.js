import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';

const PAYMENT_URL = 'https://pay.example.com/orders/1';

const openAppLink = (url) => DeviceEventEmitter.emit('url', { url });

/** iOS presents a sheet, which sees only its own page's redirects. */
function createIosBrowser(nativeModule) {
  let resolveSession;
  const browser = { pageUrl: null, redirectPage: () => endSession('success'), closePage: () => endSession('cancel') };
  function endSession(type) {
    browser.pageUrl = null;
    resolveSession({ type });
  }
  Object.assign(nativeModule, {
    openAuthSessionAsync(url) {
      browser.pageUrl = url;
      return new Promise((resolve) => (resolveSession = resolve));
    },
    dismissAuthSession: () => endSession('dismiss'),
  });
  return browser;
}

/** Android starts the browser's activity, which leaves the screen when the app returns to the foreground. */
function createAndroidBrowser(nativeModule) {
  const browser = { pageUrl: null, redirectPage: openAppLink, closePage };
  function closePage() {
    browser.pageUrl = null;
    DeviceEventEmitter.emit('change', 'active');
  }
  DeviceEventEmitter.addListener('url', closePage);
  Object.assign(nativeModule, {
    async openBrowserAsync(url) {
      browser.pageUrl = url;
      return { type: 'opened' };
    },
  });
  return browser;
}

function loadAdapter() {
  const ExpoWebBrowser = {};
  const { paymentBrowser } = loadWithNativeModules({ ExpoWebBrowser }, () => require('./paymentBrowser'));
  for (const eventSource of [AppState, Linking]) {
    eventSource.addEventListener.mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));
  }
  const createBrowser = Platform.select({ ios: createIosBrowser, android: createAndroidBrowser });
  return { paymentBrowser, browser: createBrowser(ExpoWebBrowser) };
}

function loadFake() {
  installBrowserGlobals();
  const findElement = (selector) => [...document.body.children][0]?.querySelector(selector);
  const browser = {
    get pageUrl() {
      return findElement('iframe')?.src ?? null;
    },
    redirectPage: (url) => (findElement('iframe').contentDocument = { URL: url }),
    closePage: () => findElement('button').click(),
  };
  return { paymentBrowser: require('../dev/fakes/fakePaymentBrowser').fakePaymentBrowser, browser };
}

afterEach(removeBrowserGlobals);

describe.each([
  ['paymentBrowser', loadAdapter],
  ['fakePaymentBrowser', loadFake],
])('%s', (_name, loadBrowser) => {
  it('shows the page until the user closes it', async () => {
    const { paymentBrowser, browser } = loadBrowser();
    const pageClosed = paymentBrowser.openPage(PAYMENT_URL);
    expect(browser.pageUrl).toBe(PAYMENT_URL);

    browser.closePage();

    await expect(pageClosed).resolves.toBeUndefined();
  });

  it('resolves without a result when the page redirects to returnUrl', async () => {
    const { paymentBrowser, browser } = loadBrowser();
    const pageClosed = paymentBrowser.openPage(PAYMENT_URL);

    browser.redirectPage(`${paymentBrowser.returnUrl}?paymentId=1`);

    await expect(pageClosed).resolves.toBeUndefined();
  });
});

it("closes the page when a bank's app opens the return link", async () => {
  const { paymentBrowser, browser } = loadAdapter();
  const pageClosed = paymentBrowser.openPage(PAYMENT_URL);

  openAppLink(`${paymentBrowser.returnUrl}?paymentId=1`);

  expect(browser.pageUrl).toBeNull();
  await pageClosed;
});

it('keeps the iOS sheet open at any other link', () => {
  const { paymentBrowser, browser } = loadAdapter();
  paymentBrowser.openPage(PAYMENT_URL);

  openAppLink('luban://tickets');

  expect(browser.pageUrl).toBe(Platform.select({ ios: PAYMENT_URL, android: null }));
});
