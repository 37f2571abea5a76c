import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const PHONES = [
  { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

// A browser has no text-size setting for pixel sizes, so this imitates the largest one with the limits of Text.
const LARGE_TEXT_CSS = `
  .text-display { zoom: 1.3; }
  .text-headline { zoom: 1.6; }
  .text-title, .text-heading, .text-body, .text-small, .text-caption { zoom: 2; }
  a[role='tab'] .text-caption { zoom: 1.2; }
  input, textarea { font-size: 32px !important; }
`;

/** Runs in the page. The safe-area provider detects new insets at the end of a CSS transition. */
async function waitForStableFrame() {
  const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  await waitForFrame();
  const finiteAnimations = document
    .getAnimations()
    .filter((animation) => animation.effect.getTiming().iterations !== Infinity);
  await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  await waitForFrame();
  await waitForFrame();
}

async function saveScreenshot(page, fileStem) {
  await page.evaluate(waitForStableFrame);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileStem}.png`) });
}

/** Saves the page at both phone sizes in both themes, as PREFIX.THEME.WIDTH.png, and as PREFIX.large-text.png. */
export async function captureVariants(page, filePrefix) {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${filePrefix}.${colorScheme}.${viewport.width}`);
    }
  }

  const styleTag = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await saveScreenshot(page, `${filePrefix}.large-text`);
  await styleTag.evaluate((element) => element.remove());
}
