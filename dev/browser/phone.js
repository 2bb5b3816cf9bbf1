import { launchChromium } from './chromium.js';

/** Finds what the user can reach now: screens that are covered, or in another tab, stay in the page. */
function gestures(page) {
  const reachable = page.locator(':not([aria-hidden="true"] *, [inert] *):visible');
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  return {
    page,
    reachable,
    button,
    field,
    text: (text) => page.getByText(text, { exact: true }).and(reachable),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    group: (name) => page.getByRole('group', { name, exact: true }),
    row: (text) => page.getByRole('button').filter({ hasText: text }),
    tap: (name) => button(name).click(),
    async chooseFile(name, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(name).click()]);
      await chooser.setFiles(file);
    },
    tab: (name) => page.getByRole('tab', { name, exact: true }).click(),
  };
}

/**
 * A fresh install on a phone-sized Chromium. Its Storage requests go to `project`, a test project, when one is
 * given. Other options are Playwright's for a browser context.
 */
export async function newPhone({ appUrl, project, camera = 'plate', ...contextOptions }) {
  const browser = await launchChromium(camera);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    ...contextOptions,
  });
  if (project) {
    await context.route('**/storage/v1/**', (route) => {
      const { pathname, search } = new URL(route.request().url());
      return route.continue({ url: project.url + pathname + search });
    });
  }
  const page = await context.newPage();
  return {
    ...gestures(page),
    context,
    launch: () => page.goto(appUrl),
    async goOffline() {
      // An installed app has its own files with it, even with no connection.
      await context.route(`${appUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
      // Chromium takes a page served that way for a public one, which must ask to reach the emulator.
      await context.grantPermissions(['local-network-access']);
      await context.setOffline(true);
    },
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await browser.close();
    },
  };
}
