import { createHash } from 'node:crypto';
import { setTimeout as reallyWait } from 'node:timers/promises';

import { loadContent } from '../../db/content.js';
import { updateNow, useUpdateStore } from '../../stores/updateStore.js';
import { answerInPart } from '../support/slowLink.js';
import { NEW, reinstall, setUpUpdateScenario, status } from '../support/updateScenario.js';

const DEADLINE_MS = 15_000;
const FAST = Infinity;

const scenario = setUpUpdateScenario();

// Brings the bundle to the most that is published: 1.2 MB, and about 200 KB gzipped.
const padding = Array.from({ length: 9000 }, (_line, index) =>
  createHash('md5').update(`${index}`).digest('hex').padEnd(130, ' lorem ipsum'),
);
const liveBundle = () => ({ ...NEW, publishedFor: expect.getState().currentTestName, padding });

beforeEach(() => scenario.project.publish(liveBundle()));

const letTimeRunOut = () => jest.advanceTimersByTime(DEADLINE_MS);

/** Gives each request for the bundle what 15 s carry at that speed, and then cuts it. Gives their headers. */
function connectAt(kbitPerSecond, { hasRanges = true, hasGzip = false, cut = letTimeRunOut } = {}) {
  const requests = [];
  const wireBytes = (kbitPerSecond * DEADLINE_MS) / 8;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  scenario.intercept('bundle', async (response) => {
    requests.push(response.req.headers);
    const share = await answerInPart(scenario.project, response, { wireBytes, hasRanges, hasGzip });
    if (share === 1) return;
    do await reallyWait(20);
    while (Math.abs(status().progress - share) > 0.01);
    cut(response);
  });
  return requests;
}

/** One try that gets part of the bundle, and then no answer. */
async function stallPartWay() {
  connectAt(400, {
    cut() {
      scenario.intercept('bundle', letTimeRunOut);
      letTimeRunOut();
    },
  });
  await updateNow();
  expect(status().failure).toEqual({ code: 'timeout' });
  await scenario.expectWhollyOld();
}

test.each([
  [400, false, 2],
  [50, true, 10],
  [50, false, 15],
])(
  'a first launch at %i kbit/s (gzip: %p) finishes in one try of at most %i requests',
  async (speed, hasGzip, count) => {
    await reinstall();
    const requests = connectAt(speed, { hasGzip });
    const shares = [];
    const stop = useUpdateStore.subscribe(
      ({ phase, progress }) => phase === 'downloading' && shares.push(progress),
    );
    await updateNow();
    stop();

    expect(status()).toMatchObject({ outcome: 'updated', failure: null });
    expect((await loadContent()).bundle.version).toBe(NEW.version);
    // A cut can lose the last chunk that was sent, so the number varies a little.
    expect(requests.length).toBeGreaterThan(1);
    expect(requests.length).toBeLessThanOrEqual(count);
    expect(shares).toEqual(shares.toSorted((left, right) => left - right));
    expect(shares.length).toBeGreaterThan(10);
    expect(shares.at(-1)).toBe(1);
  },
);

test('the first request may be compressed, and the rest asks not to be', async () => {
  const spy = jest.spyOn(globalThis, 'fetch');
  connectAt(400);
  await updateNow();
  const asked = spy.mock.calls.filter(([url]) => url.startsWith(scenario.project.url));
  spy.mockRestore();
  expect(asked.map(([, { headers }]) => headers)).toEqual([
    {},
    {},
    { Range: expect.stringMatching(/^bytes=\d+-$/), 'Accept-Encoding': 'identity' },
  ]);
});

test('a connection that keeps dropping is continued too', async () => {
  connectAt(200, { cut: (response) => response.destroy() });
  await updateNow();
  await scenario.expectWhollyNew();
});

test('a cut body that is reported as complete, as on Android, is continued', async () => {
  let later;
  const start = JSON.stringify(liveBundle()).slice(0, 500_000);
  scenario.intercept('bundle', (response) => {
    later = connectAt(FAST);
    response.end(start);
  });
  await updateNow();
  expect(later).toMatchObject([{ range: `bytes=${Buffer.byteLength(start)}-` }]);
  await scenario.expectWhollyNew();
});

describe('after a try that stalled part way,', () => {
  beforeEach(stallPartWay);

  test('the next asks only for the rest', async () => {
    const requests = connectAt(400);
    await updateNow();
    expect(requests).toMatchObject([{ range: expect.stringMatching(/^bytes=7\d{5}-$/) }]);
    await scenario.expectWhollyNew();
  });

  test('a server that ignores the range, as the emulator does, gives the whole bundle', async () => {
    scenario.project.intercept = null;
    await updateNow();
    await scenario.expectWhollyNew();
  });

  test('a newer publication starts from nothing', async () => {
    await scenario.project.publish({ ...NEW, padding });
    const requests = connectAt(FAST);
    await updateNow();
    expect(requests.map(({ range }) => range)).toEqual([undefined]);
    await scenario.expectWhollyNew();
  });

  test('the hash refuses a rest that is not this bundle’s, and none of it is kept', async () => {
    const altered = JSON.stringify(liveBundle()).replace(/l"]}$/, 'L"]}');
    await scenario.project.put('bundle-6.json', altered);
    const requests = connectAt(FAST);
    await updateNow();
    expect(status().failure).toEqual({ code: 'damaged' });
    await scenario.expectWhollyOld();

    await scenario.project.publish(liveBundle());
    await updateNow();
    expect(requests.map(({ range }) => Boolean(range))).toEqual([true, false]);
    await scenario.expectWhollyNew();
  });
});

test('a slow server that ignores ranges ends the try, and the next may be compressed again', async () => {
  const requests = connectAt(50, { hasRanges: false, hasGzip: true });
  await updateNow();
  expect(requests).toHaveLength(2);
  expect(status().failure).toEqual({ code: 'timeout' });
  await scenario.expectWhollyOld();

  connectAt(200, { hasRanges: false, hasGzip: true });
  await updateNow();
  await scenario.expectWhollyNew();
});

test('a bundle shorter than its manifest says is damaged, and is not asked for without end', async () => {
  await scenario.project.publish(liveBundle(), { bytes: 2_000_000 });
  const requests = connectAt(FAST);
  await updateNow();
  expect(requests).toHaveLength(2);
  await scenario.expectHarmless({ code: 'damaged' });
});

test('bytes that a native read gives after its deadline are not added to the next request’s', async () => {
  const body = Buffer.from(JSON.stringify(liveBundle()));
  const answerWith = (status, ...reads) => ({
    status,
    body: { getReader: () => ({ read: () => reads.shift()() }) },
  });
  const chunk = (start, end) => ({ value: body.subarray(start, end) });
  let answerLate;
  const hang = () => new Promise((resolve) => ((answerLate = resolve), letTimeRunOut()));
  async function restAfterLateAnswer() {
    answerLate(chunk(100_000, 200_000));
    await reallyWait(5);
    return chunk(100_000);
  }

  jest.useFakeTimers();
  const realFetch = fetch;
  const spy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(realFetch)
    .mockResolvedValueOnce(answerWith(200, () => chunk(0, 100_000), hang))
    .mockResolvedValueOnce(answerWith(206, restAfterLateAnswer, () => ({ done: true })));
  await updateNow();
  spy.mockRestore();
  await scenario.expectWhollyNew();
});
