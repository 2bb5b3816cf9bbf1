import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setTimeout as reallyWait } from 'node:timers/promises';

import { MANIFEST_OBJECT } from '../../domain/bundle/format.js';
import { updateNow } from '../../stores/updateStore.js';
import { startTestProject } from '../support/testProject.js';
import { NEW, setUpUpdateScenario, status } from '../support/updateScenario.js';

const scenario = setUpUpdateScenario();
const NEW_BYTES = Buffer.from(JSON.stringify(NEW));
const NO_SIZE_OR_HASH = { bytes: undefined, sha256: undefined };

describe.each(['manifest', 'bundle'])('the request for the %s', (object) => {
  const liveBytes = async ({ req }) =>
    Buffer.from(await (await fetch(scenario.project.emulatorUrl(req.url))).arrayBuffer());

  async function expectFailure(failure, answer) {
    scenario.intercept(object, answer);
    await updateNow();
    await scenario.expectHarmless(failure);
  }

  test.each([204, 206, 400, 402, 500, 540])('is answered with %i', (code) =>
    expectFailure({ code: 'server', status: code }, (response) => response.writeHead(code).end('{}')),
  );

  test.each([1, 5000])('is answered with 200 and %i lines of HTML', (lines) =>
    expectFailure({ code: 'damaged' }, (response) => response.end('<p>Sign in to Wi-Fi</p>\n'.repeat(lines))),
  );

  test('is answered with 200 and nothing', () =>
    expectFailure({ code: 'damaged' }, (response) => response.end()));

  test('finds no such object', async () => {
    await scenario.project.bucket.remove([object === 'manifest' ? MANIFEST_OBJECT : 'bundle-6.json']);
    await expectFailure({ code: 'notPublished' }, (_response, forward) => forward());
  });

  test('is redirected, even to the right bytes', () =>
    expectFailure({ code: 'unreachable' }, (response) =>
      response.writeHead(302, { location: scenario.project.emulatorUrl(response.req.url) }).end(),
    ));

  test('loses its connection half way', () =>
    expectFailure({ code: 'unreachable' }, (response) => response.write('{"ver', () => response.destroy())));

  test('gets a cut body, reported as a success', () =>
    expectFailure({ code: 'damaged' }, async (response) =>
      response.end((await liveBytes(response)).subarray(0, -1)),
    ));

  describe('has 15 seconds', () => {
    /** Starts an update on a fake clock, and holds the request. */
    async function holdRequest() {
      jest.useFakeTimers();
      const held = new Promise((resolve) => {
        scenario.intercept(object, (response, forward) => resolve({ response, forward }));
      });
      const update = updateNow();
      return { ...(await held), update };
    }

    test.each([
      ['for stalled headers', () => {}],
      ['for a stalled body', (response, second) => second === 0 && response.write('{')],
      ['for a slow drip', (response) => response.write(' ')],
    ])('%s, then hangs up', async (_fault, eachSecond) => {
      const { response, update } = await holdRequest();
      const hungUp = once(response, 'close');
      for (let second = 0; second < 15; second++) {
        eachSecond(response, second);
        jest.advanceTimersByTime(second === 0 ? 999 : 1000);
        await reallyWait(5);
      }
      expect(status().phase).toBe(object === 'manifest' ? 'checking' : 'downloading');

      jest.advanceTimersByTime(1);
      await Promise.all([update, hungUp]);
      await scenario.expectHarmless({ code: 'timeout' });
    });
  });
});

test('the 15 seconds start again for each request', async () => {
  jest.useFakeTimers();
  scenario.project.intercept = (_request, _response, forward) => {
    jest.advanceTimersByTime(14_999);
    forward();
  };
  await updateNow();
  await scenario.expectWhollyNew();
});

test('the deadline holds when a native body read ignores the abort', async () => {
  jest.useFakeTimers();
  const read = () => new Promise(() => jest.advanceTimersByTime(15_000));
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ status: 200, body: { getReader: () => ({ read }) } });
  await updateNow();
  fetch.mockRestore();
  await scenario.expectHarmless({ code: 'timeout' });
});

test('the connection is refused', async () => {
  const closed = await startTestProject();
  await closed.stop();
  Object.assign(process.env, closed.settings);
  await updateNow();
  await scenario.expectHarmless({ code: 'unreachable' });
});

test.each([
  ['manifest', {}, 'damaged'],
  ['bundle', {}, 'damaged'],
  ['bundle', NO_SIZE_OR_HASH, 'tooLarge'],
])('an endless %s is hung up on (manifest changed by %p)', async (object, manifestChanges, code) => {
  await scenario.project.publish(NEW, manifestChanges);
  let hungUp;
  scenario.intercept(object, (response) => {
    hungUp = once(response, 'close');
    const endless = new Readable({ read: () => endless.push(' '.repeat(65_536)) });
    endless.pipe(response);
  });
  await updateNow();
  await hungUp;
  await scenario.expectHarmless({ code });
});

test('a cut bundle is refused even when the manifest gives no size or hash', async () => {
  await scenario.project.publish(NEW, NO_SIZE_OR_HASH);
  scenario.intercept('bundle', (response) => response.end(NEW_BYTES.subarray(0, -1)));
  await updateNow();
  await scenario.expectHarmless({ code: 'damaged' });
});

describe('one flipped byte, which leaves a valid bundle,', () => {
  const flipped = NEW_BYTES.toString().replace('"value":25', '"value":35');

  test('is caught by the hash', async () => {
    await scenario.project.put('bundle-6.json', flipped);
    await updateNow();
    await scenario.expectHarmless({ code: 'damaged' });
  });

  test('is not served again by a cache that kept it', async () => {
    let cachedUrl;
    scenario.intercept('bundle', (response, forward) => {
      cachedUrl ??= response.req.url;
      return response.req.url === cachedUrl ? response.end(flipped) : forward();
    });
    await updateNow();
    expect(status().failure).toEqual({ code: 'damaged' });
    await updateNow();
    await scenario.expectWhollyNew();
  });
});

test('no cache can answer for the manifest', async () => {
  await updateNow();
  await updateNow();
  const [first, , second] = scenario.project.requests.map(({ url }) => url);
  expect(second).toContain(MANIFEST_OBJECT);
  expect(second).not.toBe(first);
});
