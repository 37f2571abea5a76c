import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const QUESTIONS = {
  zh: {
    scam: '收到簡訊叫我點連結繳罰單，是真的嗎？',
    law: '拒絕酒測罰多少',
    vague: '停車和拖吊的問題',
    offTopic: '哪裡買得到演唱會門票',
    story: '上個月我把車借給弟弟開去台中，結果今天收到一張超速的罰單，上面寫的是我的名字，可以轉給他嗎？',
  },
  en: {
    scam: 'I got a text with a link to pay a fine. Is it real?',
    law: 'Can I refuse a breath test?',
    vague: 'towing and parking trouble',
    offTopic: 'Where can I get concert tickets?',
    story: 'I lent my car to my brother last month and today a speeding ticket arrived. Can I transfer it to him?',
  },
};

async function sendQuestion(app, text) {
  await app.fillField('assistant.inputLabel', text);
  await app.pressButton('assistant.send');
}

test('assistant chat', async ({ app }) => {
  await app.signIn('yijun');
  await app.pressButton('home.tiles.Assistant');
  await app.waitForText('assistant.welcome.title');
  await app.captureScreen('assistant-welcome');
  await sendQuestion(app, QUESTIONS[app.locale].scam);
  await sendQuestion(app, app.t('assistant.suggestions.inspection'));
  await app.waitUntilLoaded();
  await app.captureScreen('assistant');
  await app.pressButton('assistant.clear.label');
  await app.waitForText('assistant.clear.question');
  await app.captureScreen('assistant-clear');
});

test('assistant citing the law', async ({ app }) => {
  await app.openPath('assistant');
  await sendQuestion(app, QUESTIONS[app.locale].law);
  await app.waitForText('assistant.otherMatches');
  await app.captureScreen('assistant-law');
  await app.pressButton('assistant.otherMatches');
  await app.captureScreen('assistant-other-matches');
});

test('assistant shows the start of an answer that is taller than the chat', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await app.openPath('assistant');
  await sendQuestion(app, QUESTIONS[app.locale].law);
  await expect(page.getByRole('heading', { name: /酒測|breath test/ })).toBeInViewport({ ratio: 1 });
});

test('assistant unsure', async ({ app }) => {
  await app.openPath('assistant');
  await sendQuestion(app, QUESTIONS[app.locale].vague);
  await app.waitForText('assistant.callHotline');
  await app.captureScreen('assistant-unsure');
});

test('assistant looking up records', async ({ app }) => {
  await app.signIn('yijun');
  await app.pressButton('home.tiles.Assistant');
  await sendQuestion(app, 'A01K7M302');
  await sendQuestion(app, 'bkr2368');
  await app.waitUntilLoaded();
  await app.captureScreen('assistant-records');
});

test('assistant with long texts', async ({ app }) => {
  const { story } = QUESTIONS[app.locale];
  await app.signIn('fleet');
  await app.pressButton('home.tiles.Assistant');
  await sendQuestion(app, story);
  await sendQuestion(app, app.t('assistant.suggestions.tickets'));
  await sendQuestion(app, app.t('assistant.suggestions.inspection'));
  await app.waitUntilLoaded();
  await app.fillField('assistant.inputLabel', story.repeat(12));
  await app.captureScreen('assistant-large');
});

test('assistant declining and offline', async ({ app, context }) => {
  await app.openPath('assistant');
  await sendQuestion(app, QUESTIONS[app.locale].offTopic);
  await app.waitForText('assistant.callHotline');
  await app.captureScreen('assistant-declined');
  await context.setOffline(true);
  await app.waitForText('assistant.offline');
  await app.captureScreen('assistant-offline');
});

test('assistant error and sending', async ({ app }) => {
  await app.openPath('assistant');
  await app.interceptApi('/assistant', 'fail');
  await sendQuestion(app, QUESTIONS[app.locale].story);
  await app.waitForText('errors.network');
  await app.captureScreen('assistant-error');
  await app.interceptApi('/assistant', 'hang');
  await sendQuestion(app, QUESTIONS[app.locale].scam);
  await app.waitForText('assistant.notSent');
  await app.captureScreen('assistant-sending');
});

test('assistant after the session has expired', async ({ app, page }) => {
  await app.signIn('yijun');
  await app.pressButton('home.tiles.Assistant');
  await app.pressButton('assistant.suggestions.tickets');
  await app.waitForText('assistant.links.Tickets');
  await page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await app.openPath('assistant');
  await app.waitForText('assistant.hiddenHistory');
  await app.captureScreen('assistant-expired');
});
