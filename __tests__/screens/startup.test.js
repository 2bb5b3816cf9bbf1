import { render, screen } from '@testing-library/react-native';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { CrashGuard } from '../../components/CrashGuard';
import { DATABASE_NAME } from '../../db/connection';
import { translator } from '../../i18n';
import nativeSqlite from '../support/nativeSqlite';
import { openTab, see, setUpPhone, tap } from '../support/renderApp';
import { relaunch } from '../support/updateScenario';

const phone = setUpPhone();

test('with no settings the app opens, and each tab says what is missing', async () => {
  delete process.env.EXPO_PUBLIC_SUPABASE_KEY;
  phone.start();
  await tap('I understand');
  for (const tab of ['Search', 'Scan', 'Check', 'Rules']) {
    await openTab(tab);
    await see('Catalog not yet downloaded — connect to update.');
  }
  await openTab('More');
  await tap(/Data status/);
  await see(/Missing or malformed: EXPO_PUBLIC_SUPABASE_KEY\./);
});

test('with a malformed address, stored content still works and the disclaimer stays acknowledged', async () => {
  await phone.open();
  screen.unmount();
  await relaunch();
  process.env.EXPO_PUBLIC_SUPABASE_URL = 'my project';
  phone.start();
  await see('Zorzal Brisa 2');
  await see(/Missing or malformed: EXPO_PUBLIC_SUPABASE_URL\./);
});

test('a database that cannot be opened is explained and left as it was', async () => {
  const file = path.join(nativeSqlite.defaultDatabaseDirectory, DATABASE_NAME);
  const damaged = 'not a database '.repeat(100);
  writeFileSync(file, damaged);
  phone.start();
  await see('Your data could not be opened');
  expect(screen.queryByText(/not a database/)).toBeNull();
  expect(readFileSync(file, 'utf8')).toBe(damaged);

  rmSync(file);
  await tap('Try again');
  await see('Before you start');
});

test('a crash shows a page that can start the app again', async () => {
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Working</Text>;
  }
  render(
    <I18nextProvider i18n={translator}>
      <CrashGuard>
        <Fragile />
      </CrashGuard>
    </I18nextProvider>,
  );
  await see('Something went wrong');
  isBroken = false;
  await tap('Try again');
  await see('Working');
  logging.mockRestore();
});
