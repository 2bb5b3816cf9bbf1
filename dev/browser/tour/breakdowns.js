/** Runs in the page. Every screen that shows a date reads it through this. */
function breakCalendar() {
  const { prototype } = Intl.DateTimeFormat;
  const working = Object.getOwnPropertyDescriptor(prototype, 'format');
  Object.defineProperty(prototype, 'format', { configurable: true, value: null });
  globalThis.mendCalendar = () => void Object.defineProperty(prototype, 'format', working);
}

export async function breakdowns({ phone, words, stop }) {
  const { page, context } = phone;
  const appUrl = page.url();
  const searchField = words.search.field;

  await page.goto('about:blank');
  const otherTab = await context.newPage();
  await otherTab.goto(appUrl);
  await otherTab.getByRole('textbox', { name: searchField }).waitFor();
  await page.bringToFront();
  await phone.launch();
  await stop('database-error', phone.heading(words.startup.databaseFailed));
  await otherTab.close();

  await phone.launch();
  await phone.field(searchField).waitFor();
  await page.evaluate(breakCalendar);
  await phone.tab(words.tabs.Rules);
  await phone.heading(words.startup.crashed).waitFor();
  await page.evaluate(() => globalThis.mendCalendar());
  await stop('crash', phone.heading(words.startup.crashed));
  await phone.tap(words.common.retry);
  await phone.field(searchField).waitFor();
}
