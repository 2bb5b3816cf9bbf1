import { finished } from 'node:stream/promises';

import { done, JPEG, refused, writtenVehicles } from '../support/editorDesk.js';
import { desk, deskWith, expectLive, project, stepOf, stored } from './publishedProject.js';

/** Hands one request to `act(response, forward, request)`: the given occurrence of the step. */
function atStep(step, occurrence, act) {
  let seen = 0;
  project.intercept = (request, response, forward) =>
    stepOf(request) === step && ++seen === occurrence ? act(response, forward, request) : forward();
}

describe('an interrupted publish', () => {
  const FAULTS = {
    killed: () => desk.running.kill('SIGKILL'),
    disconnected: (response) => response.destroy(),
    'answered 500': (response) => response.writeHead(500).end(),
    'answered with a web page': (response) => response.end('<html>Sign in to the Wi-Fi</html>'),
    'cut short': (response) =>
      response.writeHead(200, { 'content-length': 99 }).write('{', () => response.destroy()),
  };

  it.each([
    ['answered with a web page', 'GET manifest.json', 1],
    ['answered 500', 'GET manifest.json', 1],
    ['disconnected', 'POST photos/q9001', 1],
    ['killed', 'POST bundle-2.json', 1],
    ['answered with a web page', 'GET bundle-2.json', 1],
    ['cut short', 'GET bundle-2.json', 1],
    ['answered 500', 'POST manifest.json', 1],
    ['killed', 'POST manifest.json', 1],
  ])('%s at %s leaves the live version, and can be run again', async (fault, step, occurrence) => {
    desk.edit({ vehicles: writtenVehicles(31) });
    desk.write('content/photos/q9001.jpg', JPEG);
    atStep(step, occurrence, FAULTS[fault]);
    expect(await desk.run('publish')).toMatchObject(
      fault === 'killed' ? { status: 'SIGKILL' } : refused('\nerror: '),
    );
    await expectLive(1, 30);

    await desk.run('publish');
    await expectLive(2, 31);
  });

  it('keeps its bundle when other content is published next', async () => {
    atStep('POST manifest.json', 1, FAULTS.disconnected);
    await deskWith(31).run('publish');
    await deskWith(32).run('publish');
    await expectLive(3, 32);
    expect(JSON.parse(await stored('bundle-2.json')).vehicles).toHaveLength(31);
  });
});

describe('two editors', () => {
  // After refusing a large upload unread, the emulator fails its next request, which may be another test's.
  async function forwardWithSmallBody(request, response) {
    await finished(request.resume());
    const { 'content-length': _length, ...headers } = request.headers;
    const answer = await fetch(project.emulatorUrl(request.url), { method: 'POST', headers, body: '{}' });
    response.writeHead(answer.status).end(await answer.text());
  }

  /** The second editor's whole run happens while the first, with 31 vehicles, waits at the step. */
  async function overlapAt(step, occurrence, secondCount) {
    let second;
    atStep(step, occurrence, async (response, forward, request) => {
      second = await deskWith(secondCount).run('publish');
      if (step === 'POST bundle-2.json') await forwardWithSmallBody(request, response);
      else forward();
    });
    return { first: await deskWith(31).run('publish'), second };
  }

  it.each([
    ['POST bundle-2.json', 1, 2],
    ['GET bundle-2.json', 1, 3],
  ])('stop the one overtaken at %s', async (step, occurrence, version) => {
    expect(await overlapAt(step, occurrence, 32)).toMatchObject({
      first: refused('Another editor is publishing'),
      second: done(`Version ${version} is live.`),
    });
    await expectLive(version, 32);
  });

  it('never leave a lower version live than one that phones may have', async () => {
    const { first, second } = await overlapAt('POST manifest.json', 1, 32);
    expect(second).toMatchObject(done('Version 3 is live.'));
    expect(first.stderr).toContain('Another editor published at the same moment');
    await expectLive(4, 31);
  });

  it('share one version when their content is the same', async () => {
    const outcome = done('Version 2 is live.');
    expect(await overlapAt('GET bundle-2.json', 1, 31)).toMatchObject({ first: outcome, second: outcome });
  });
});
