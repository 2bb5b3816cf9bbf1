import { expect } from '@playwright/test';

/** Runs in the page. The app reads the day again whenever it comes back into view. */
function breakCalendar() {
  const { prototype } = Intl.DateTimeFormat;
  const working = Object.getOwnPropertyDescriptor(prototype, 'format');
  Object.defineProperty(prototype, 'format', { configurable: true, value: null });
  globalThis.mendCalendar = () => void Object.defineProperty(prototype, 'format', working);
  document.dispatchEvent(new Event('visibilitychange'));
}

export async function breakdowns({ phone, words, stop }) {
  const { page, context } = phone;
  const appUrl = page.url();
  // A tab lets go of the database a moment after it has closed.
  const openIn = (tab) =>
    expect(async () => {
      const searchField = tab.getByRole('textbox', { name: words.search.field });
      await tab.goto(appUrl);
      await searchField.or(tab.getByText(words.startup.databaseFailed)).waitFor();
      expect(await searchField.isVisible()).toBe(true);
    }).toPass({ timeout: 60_000 });

  await page.goto('about:blank');
  const otherTab = await context.newPage();
  await openIn(otherTab);
  await page.bringToFront();
  await phone.launch();
  await stop('database-error', phone.heading(words.startup.databaseFailed));
  await otherTab.close();

  await openIn(page);
  await page.evaluate(breakCalendar);
  await phone.heading(words.startup.crashed).waitFor();
  await page.evaluate(() => globalThis.mendCalendar());
  await stop('crash', phone.heading(words.startup.crashed));
  await phone.tap(words.common.retry);
  await phone.field(words.search.field).waitFor();
}
