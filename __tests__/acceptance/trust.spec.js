import { randomBytes } from 'node:crypto';

import { MANIFEST_OBJECT } from '../../domain/bundle/format.js';
import { madeUpBundle, madeUpRule } from '../support/madeUpContent.js';
import { answerInPart } from '../support/slowLink.js';
import { check, expect, firstVehicle, openFromMore, test } from './fixtures.js';

const DAY_MS = 86_400_000;

test('an unsigned, a forged and a replayed manifest are each refused, with the reason', async ({
  open,
  project,
}) => {
  const earlier = await project.publish(madeUpBundle());
  await project.publish(madeUpBundle({ version: 2 }));
  const phone = await open({ project });
  await openFromMore(phone, 'Data status');
  const later = await project.publish(madeUpBundle({ version: 3 }));

  for (const [manifest, reason] of [
    [{ ...later, signature: undefined }, /is not signed/],
    [{ ...later, sha256: earlier.sha256 }, /signature .* is not valid/],
    [earlier, /older content than this device has/],
  ]) {
    await project.put(MANIFEST_OBJECT, JSON.stringify(manifest));
    await phone.tap('Update now');
    await expect(phone.page.getByRole('alert').and(phone.reachable)).toHaveText(reason);
    await expect(phone.text(/^Update failed/).locator('..')).toHaveText(reason);
    await expect(phone.text('Bundle version').locator('..')).toHaveText('Bundle version2');
  }
});

test('a clock set to 2020 skips no rule, and the verdict says that the date looks wrong', async ({
  open,
  project,
}) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project });
  await phone.context.clock.setSystemTime('2020-03-04T12:00:00Z');
  await phone.launch();
  await check(phone, 'Ráfaga 30');
  await expect(phone.row('Top speed')).toContainText('Fail');
  await expect(phone.text("This device's date looks wrong")).toBeVisible();
  await expect(phone.text(/It says 4 March 2020.* Answers are for 1 December 2026/)).toBeVisible();
});

test('after a year offline the verdict says how old its data is, until a check succeeds', async ({
  open,
  project,
}) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project });
  await phone.goOffline();
  await phone.context.clock.setSystemTime(Date.now() + 365 * DAY_MS);
  await phone.launch();
  await check(phone, 'Brisa');
  await expect(phone.text('Data from 1 December 2026')).toBeVisible();
  await expect(phone.text(/check for updates in 36\d days/)).toBeVisible();

  await phone.context.setOffline(false);
  await expect(phone.text('Data from 1 December 2026')).toHaveCount(0);
});

test('a requirement meant for one town neither fails nor passes a vehicle', async ({ open, project }) => {
  const local = madeUpRule({
    id: 'local',
    title: 'Old town limit',
    value: 10,
    appliesTo: { municipalities: ['08019'] },
  });
  await project.publish(madeUpBundle({ rules: [madeUpRule(), local] }));
  const phone = await open({ project });
  await check(phone, 'Brisa');
  await expect(phone.row('Old town limit')).toContainText(/Unknown.*Not tested by this version/);
  await expect(phone.text('Fail')).toHaveCount(0);
});

test('a first download that is cut at 15 s shows its progress, and goes on from there', async ({
  install,
  project,
}) => {
  await project.publish(madeUpBundle({ padding: randomBytes(200_000).toString('hex') }));
  const requests = [];
  project.intercept = ({ url, headers }, response, forward) => {
    if (url.includes(MANIFEST_OBJECT)) return forward();
    const wireBytes = requests.push(headers) === 1 ? 100_000 : Infinity;
    return answerInPart(project, response, { wireBytes, hasRanges: true, hasGzip: true });
  };
  const phone = await install({ project });
  await phone.launch();
  await phone.tap('I understand');
  await expect(phone.text(/^4\d%$/)).toBeVisible();
  await expect(firstVehicle(phone)).toBeVisible({ timeout: 45_000 });
  expect(requests).toMatchObject([
    { 'accept-encoding': expect.stringContaining('gzip') },
    { 'accept-encoding': 'identity', range: expect.stringMatching(/^bytes=1\d{5}-$/) },
  ]);
});
