import { madeUpBundle } from '../support/madeUpContent.js';
import { check, expect, openFromMore, test } from './fixtures.js';

const UNVERIFIED = 'No verified local information for this municipality; national rules apply as shown';

const at = (latitude, longitude) => ({
  permissions: ['geolocation'],
  geolocation: { latitude, longitude, accuracy: 20 },
});

test('acceptance 6: 30 km/h against a limit of 25 fails the rule and the check', async ({
  open,
  project,
}) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project });
  await check(phone, 'Ráfaga 30');
  await expect(phone.row('Top speed')).toContainText(/Fail30\skm\/h · at most 25\skm\/h/);
  await expect(phone.text('Fail: it does not pass this check')).toBeVisible();
  await expect(phone.group('Related infractions')).toContainText(/too fast.*From a failed requirement/);
});

test('acceptance 7: a missing mass leaves the rule and the check unknown', async ({ open, project }) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project });
  await check(phone, 'Pluma');
  await expect(phone.row('Mass')).toContainText(/Unknown.*no data/);
  await expect(phone.text('Unknown: some data is missing')).toBeVisible();
});

test('acceptance 8: a location in an unverified municipality shows the exact notice', async ({ open }) => {
  const phone = await open(at(40.4168, -3.7038));
  await check(phone, 'A1055');
  await phone.tap('Use my location');
  await expect(phone.row('Province: Madrid')).toBeVisible();
  await expect(phone.text(UNVERIFIED)).toBeVisible();
  await expect(phone.group('Municipal')).toHaveText(
    new RegExp(`^Municipal.?No verified local information${UNVERIFIED}(The council's page.*)?$`),
  );

  await openFromMore(phone, 'Check history');
  await expect(phone.text(/ · Madrid$/)).toBeVisible();
});

test('at sea the notice shows too, and a verified municipality can be picked by hand', async ({ open }) => {
  const phone = await open(at(39, 6));
  await check(phone, 'A1055');
  await phone.tap('Use my location');
  await expect(phone.text(UNVERIFIED)).toBeVisible();
  await phone.tap('Choose from the list');
  await phone.field('Municipality name').fill('barcelona');
  await phone.text('Verified local rules').click();
  await expect(phone.group('Municipal')).toContainText(/verified on .*helmet/is);
  await expect(phone.text(UNVERIFIED)).toHaveCount(0);
});
