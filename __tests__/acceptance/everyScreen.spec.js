import axe from 'axe-core';

import { stringsOf, tour } from '../../dev/browser/tour.js';
import { expect, test } from './fixtures.js';

const TOUR_TIMEOUT_MS = 600_000;
const CONTROLS = 'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
// A key with no string shows as itself, and a missing value as its placeholder.
const UNTRANSLATED = new RegExp(
  `\\b(${Object.keys(stringsOf('en')).join('|')})\\.[a-z]\\w+|{{?\\w+}|undefined|NaN`,
);
// What the tour scans, searches for and saves.
const PRIVATE_TEXT = /Cecotec|A-?1055|CE2575|Quesada|NAVEE|xiaomi|zzzz|barce|Rocinante|Trastero/i;

test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

test('no screen contacts another host, or sends what was scanned, searched or saved', async ({
  install,
  appUrl,
}) => {
  const phone = await install();
  const requests = [];
  phone.context.on('request', (request) => request.url().startsWith('http') && requests.push(request));
  await tour(phone, 'en', () => {});

  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([appUrl, process.env.EXPO_PUBLIC_SUPABASE_URL]));
  for (const request of requests) {
    const withoutHashes = request.url().replace(/[\da-f-]{32,}/g, '');
    expect(JSON.stringify([withoutHashes, request.headers(), request.postData()])).not.toMatch(PRIVATE_TEXT);
  }
  const bodies = requests.map((request) => request.postData()).filter(Boolean);
  expect(bodies).toHaveLength(2);
  expect(bodies.join()).not.toMatch(/\.\d{4}/);
});

// A list may unmount a row between its being found and measured.
const tooSmall = (controls) =>
  controls
    .filter((control) => control.isConnected && Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.outerHTML);

for (const [language, colorScheme, width] of [
  ['en', 'light', 390],
  ['es', 'dark', 320],
]) {
  test(`every screen is accessible and fits: ${language}, ${colorScheme}, ${width} wide`, async ({
    install,
  }) => {
    const phone = await install({ locale: language, colorScheme, viewport: { width, height: 700 } });
    const { page, reachable } = phone;
    await page.addInitScript(axe.source);
    await tour(phone, language, async (screen) => {
      const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(await page.locator('body').innerText(), screen).not.toMatch(UNTRANSLATED);
      expect.soft(serious, screen).toEqual([]);
      expect.soft(await page.locator(CONTROLS).and(reachable).evaluateAll(tooSmall), screen).toEqual([]);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), screen).toBe(width);
    });
  });
}
