import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { closeDatabase, DATABASE_NAME, withDatabase } from '../../db/connection.js';
import { loadContent } from '../../db/content.js';
import { saveMyVehicle } from '../../db/myVehicles.js';
import { CONTENT_TABLES, MANIFEST_OBJECT } from '../../domain/bundle/format.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import words from '../../i18n/en/updates.json';
import { updateNow, useUpdateStore } from '../../stores/updateStore.js';
import {
  madeUpBundle,
  madeUpInfraction,
  madeUpMunicipality,
  madeUpRule,
  madeUpVehicle,
} from './madeUpContent.js';
import { sqliteHooks } from './nativeSqlite.js';
import { startTestProject } from './testProject.js';

export const OLD = madeUpBundle({ version: 5 });

/** Differs from the old bundle in every table, and drops the vehicle `q9002`. */
export const NEW = {
  version: 6,
  publishedAt: '2026-12-15T09:00:00Z',
  vehicles: [
    madeUpVehicle({ id: 'q9004', certificateNo: 'Q9004', model: 'Ñandú' }),
    madeUpVehicle({ massKg: 15 }),
    OLD.vehicles[2],
  ],
  rules: [madeUpRule({ body: 'Reworded.' })],
  infractions: [madeUpInfraction({ fineRangeText: '€600' })],
  municipalities: [madeUpMunicipality({ ineCode: '15030', name: 'Coruña, A' }), madeUpMunicipality()],
  news: [],
};

export const status = () => useUpdateStore.getState();

const dump = (tables) =>
  withDatabase((database) =>
    Promise.all(tables.map((table) => database.getAllAsync(`SELECT * FROM ${table} ORDER BY 1`))),
  );
const dumpContent = () => dump([...CONTENT_TABLES, 'contentBundle', 'publishedTables']);
const dumpUserRecords = () => dump(['myVehicles', 'checkRecords', 'recentQueries']);

export const saveLinkedVehicle = (id, vehicleId) =>
  saveMyVehicle(
    { id, nickname: id, vehicleId, manualCertificateNo: null, purchaseDate: '2025-05-01', notes: 'Mine' },
    '2026-12-02T10:00:00Z',
  );

/** Forgets all that is held in memory, as closing the app does. */
export async function relaunch() {
  await closeDatabase();
  useUpdateStore.setState(useUpdateStore.getInitialState());
}

export async function reinstall() {
  await relaunch();
  await deleteDatabaseAsync(DATABASE_NAME);
  await AsyncStorage.clear();
}

async function addUserRecords() {
  await saveLinkedVehicle('goes', 'q9002');
  await saveLinkedVehicle('stays', 'q9001');
  await saveLinkedVehicle('unlisted', null);
  await withDatabase((database) =>
    database.execAsync(`
      INSERT INTO checkRecords (id, vehicleId, myVehicleId, ineCode, resultSummary, createdAt)
      VALUES ('check', 'q9002', 'goes', '28079', '{"pass":1}', '2026-12-02T10:00:00Z');
      INSERT INTO recentQueries (text, at) VALUES ('zorzal', '2026-12-02T10:00:00Z');`),
  );
}

/**
 * Starts each test of the file with the old bundle and some user records installed, and the new one live.
 * The app asks for no signature unless it is given `publicKeys`.
 */
export function setUpUpdateScenario({ publicKeys = '' } = {}) {
  let oldContent;
  let userRecords;

  function removeFaults() {
    jest.useRealTimers();
    scenario.project.intercept = null;
    sqliteHooks.beforeStatement = null;
    Object.assign(process.env, scenario.project.settings, { EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: publicKeys });
  }

  const scenario = {
    project: null,

    /** Answers the request for the `'manifest'` or the `'bundle'` with `answer(response, forward)`. */
    intercept(object, answer) {
      scenario.project.intercept = (request, response, forward) => {
        const requested = request.url.includes(MANIFEST_OBJECT) ? 'manifest' : 'bundle';
        return requested === object ? answer(response, forward) : forward();
      };
    },

    bundleRequests: () => scenario.project.requests.filter(({ url }) => !url.includes(MANIFEST_OBJECT)),

    async expectWhollyOld() {
      expect(await dumpContent()).toEqual(oldContent);
      expect(await dumpUserRecords()).toEqual(userRecords);
    },

    async expectWhollyNew() {
      const { version, publishedAt, municipalities, ...tables } = validateBundle(NEW).bundle;
      expect(await loadContent()).toMatchObject({ bundle: { version, publishedAt }, ...tables });
      expect(await dump(['municipalities'])).toMatchObject([municipalities.map(({ name }) => ({ name }))]);
      const [[goes, ...otherVehicles], ...otherRecords] = userRecords;
      const unlinked = { ...goes, vehicleId: null, formerVehicleId: 'q9002' };
      expect(await dumpUserRecords()).toEqual([[unlinked, ...otherVehicles], ...otherRecords]);
    },

    /** What must hold after any fault: nothing has changed, and the next good update succeeds. */
    async expectHarmless(failure) {
      removeFaults();
      expect(status()).toMatchObject({ phase: 'idle', progress: null });
      expect(status().failure).toEqual(failure);
      if (failure) expect(words.updates.failures).toHaveProperty(failure.code);
      await scenario.expectWhollyOld();

      await scenario.project.publish(NEW);
      await updateNow();
      expect(status()).toMatchObject({ outcome: 'updated', failure: null });
      await scenario.expectWhollyNew();
    },

    async reset() {
      removeFaults();
      await reinstall();
      await scenario.project.publish(OLD);
      await updateNow();
      expect(status().outcome).toBe('updated');
      await addUserRecords();
      oldContent = await dumpContent();
      userRecords = await dumpUserRecords();
      await scenario.project.publish(NEW);
      scenario.project.requests.length = 0;
    },
  };

  beforeAll(async () => {
    scenario.project = await startTestProject();
  });
  beforeEach(scenario.reset);
  afterAll(() => scenario.project.stop());
  return scenario;
}
