import { test as base, expect } from '@playwright/test';

import { newPhone } from '../../dev/browser/phone.js';
import { serveTestBuild } from '../../dev/browser/serveBuild.js';
import { startTestProject } from '../support/testProject.js';

export { expect };

export const SEARCH_FIELD = 'Brand, model or certificate';
export const DISCLAIMER = /^All information is informational support only/;

export const test = base.extend({
  appUrl: [async ({}, provide) => provide(await serveTestBuild()), { scope: 'worker' }],

  /** An empty bucket of the test's own, for made-up content and faults. */
  async project({}, provide) {
    const project = await startTestProject();
    await provide(project);
    await project.stop();
  },

  /** Gives a phone with the app not yet opened. Without a `project`, it downloads the real content. */
  async install({ appUrl }, provide) {
    const phones = [];
    const crashes = [];
    await provide(async (options) => {
      const phone = await newPhone({ appUrl, ...options });
      phone.page.on('pageerror', (error) => crashes.push(error.message));
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(crashes).toEqual([]);
  },

  /** Gives a phone past the disclaimer, with the catalog loaded. */
  async open({ install }, provide) {
    await provide(async (options) => {
      const phone = await install(options);
      await phone.launch();
      await phone.tap('I understand');
      await expect(phone.field(SEARCH_FIELD)).toBeVisible();
      return phone;
    });
  },
});

export const firstVehicle = (phone) => phone.row(/Certified|Listed|No certificate|Not in our list/).first();

export async function openSheet(phone, query) {
  await phone.tab('Search');
  await phone.field(SEARCH_FIELD).fill(query);
  await phone.row(query).first().click();
}

export async function check(phone, query) {
  await openSheet(phone, query);
  await phone.tap('Check this vehicle');
}

export async function openFromMore(phone, screen) {
  await phone.tab('More');
  await phone.row(screen).click();
}
