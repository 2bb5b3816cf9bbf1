// A three-way comparison: the release that the folder grew from, the live one, and the folder.
// It reads bundles as published, so it also sees fields and tables that this checkout does not know.
import { CONTENT_TABLES, idField } from '../domain/bundle/format.js';
import { rowName } from './difference.js';
import { readRelease } from './history.js';
import { leanBundle, sha256 } from './release.js';

const VERSIONS_SEARCHED = 20;
const WHOLE_ROW = '';

function rowsOf(bundle) {
  const tables = Object.entries(bundle).filter(([, rows]) => Array.isArray(rows));
  return new Map(
    tables.flatMap(([table, rows]) => rows.map((row) => [`${table}: ${row?.[idField(table)]}`, row])),
  );
}

const storedRows = ({ body }) => rowsOf(JSON.parse(new TextDecoder().decode(body)));

/** The paths at which two values differ. A row on one side only differs at `WHOLE_ROW` too. */
function* differences(left, right, path = WHOLE_ROW) {
  if (JSON.stringify(left ?? null) === JSON.stringify(right ?? null)) return;
  const containers = [left, right].filter((value) => value && typeof value === 'object');
  if (containers.length === 0 || (containers.length === 1 && path === WHOLE_ROW)) yield path;
  for (const key of new Set(containers.flatMap(Object.keys))) {
    yield* differences(left?.[key], right?.[key], path ? `${path}.${key}` : key);
  }
}

const allKeys = (left, right) => [...new Set([...left.keys(), ...right.keys()])];

const distance = (left, right) =>
  allKeys(left, right).flatMap((key) => [...differences(left.get(key), right.get(key))]).length;

/** With no receipt to say which release the folder grew from, it is the most similar one, or the newest of those. */
async function mostSimilarRelease(bucket, live, folderRows) {
  const earlier = live.uploaded.filter((version) => version < live.version).slice(0, VERSIONS_SEARCHED);
  if (earlier.length === 0) return live;
  let best = { release: live, distance: distance(storedRows(live), folderRows) };
  for (const version of earlier) {
    const release = await readRelease(bucket, version);
    const found = release.bundle ? distance(storedRows(release), folderRows) : Infinity;
    if (found < best.distance) best = { release, distance: found };
  }
  return best.release;
}

async function releaseOnReceipt(bucket, live, receipt) {
  if (!live.uploaded.includes(receipt?.version)) return null;
  const release = receipt.version === live.version ? live : await readRelease(bucket, receipt.version);
  return release.bundle && sha256(release.body) === receipt.sha256 ? release : null;
}

function describeUndoing(before, published, own) {
  const changedSince = new Set(differences(before, published));
  const undone = [...differences(published, own)].filter((path) => changedSince.has(path));
  if (!own && published && changedSince.size > 0) return 'would be removed';
  if (undone.includes(WHOLE_ROW)) return 'would come back';
  const fields = new Set(undone.map((path) => path.replace(/\.\d.*/, '')));
  return fields.size > 0 && `would lose its new ${[...fields].join(', ')}`;
}

/** The tables whose rows were put in a new order that the folder lacks. The app shows rows in that order. */
function undoneOrders(...releases) {
  const isInAll = (key) => releases.every((rows) => rows.has(key));
  const keys = releases.map((rows) => [...rows.keys()].filter(isInAll));
  return CONTENT_TABLES.filter((table) => {
    const [before, published, own] = keys.map((all) =>
      all.filter((key) => key.startsWith(`${table}:`)).join(),
    );
    return published !== before && own !== published;
  });
}

/** What was published after the folder's last release and is not in `content`: `{ since, lines }`. */
export async function findUndoneWork(bucket, live, content, receipt) {
  const folderRows = rowsOf(leanBundle(content));
  const base =
    (await releaseOnReceipt(bucket, live, receipt)) ?? (await mostSimilarRelease(bucket, live, folderRows));
  if (base === live) return { since: live.version, lines: [] };

  const [baseRows, liveRows] = [base, live].map(storedRows);
  const lines = allKeys(baseRows, liveRows).flatMap((key) => {
    const undoing = describeUndoing(baseRows.get(key), liveRows.get(key), folderRows.get(key));
    return undoing ? `${key}  ${rowName(liveRows.get(key) ?? baseRows.get(key))}: ${undoing}` : [];
  });
  const orders = undoneOrders(baseRows, liveRows, folderRows).map(
    (table) => `${table}: would lose its new order`,
  );
  return { since: base.version, lines: [...lines, ...orders] };
}
