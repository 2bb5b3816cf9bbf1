// Calls the function on the emulator. Every place here has the same answer with coarse and with fine boundaries.
import { answerRequest } from '../../supabase/functions/resolve-municipality/handler.js';

const emulator = JSON.parse(process.env.EMULATOR_SETTINGS);
const FUNCTION_URL = `${emulator.EXPO_PUBLIC_SUPABASE_URL}/functions/v1/resolve-municipality`;

const REFUSED_BODIES = [
  ['', 'JSON object'],
  ['null', 'JSON object'],
  ['{"latitude":40.417,"longitude":-3.704', 'JSON object'],
  ['[40.417,-3.704]', 'latitude'],
  ['{"latitude":"40.417","longitude":-3.704}', 'latitude'],
  ['{"latitude":140.417,"longitude":-3.704}', 'latitude'],
  ['{"latitude":40.417,"longitude":null}', 'longitude'],
  ['{"latitude":40.417,"longitude":1e999}', 'longitude'],
  ['{"latitude":40.417,"longitude":-3.704,"accuracy":-1}', 'accuracy'],
];

const post = (body) => fetch(FUNCTION_URL, { method: 'POST', body, duplex: 'half' });
const resolve = async (latitude, longitude, accuracy) =>
  (await post(JSON.stringify({ latitude, longitude, accuracy }))).json();
const codesOf = (answer) => answer.municipalities.map(({ ineCode }) => ineCode);

describe('places', () => {
  test.each([
    ['Madrid', 'Madrid', '28079', 40.417, -3.704],
    ['Barcelona', 'Barcelona', '08019', 41.378, 2.192],
    ['Palma', 'Illes Balears', '07040', 39.571, 2.65],
    ['Las Palmas de Gran Canaria', 'Las Palmas', '35016', 28.1, -15.415],
    ['Ceuta', 'Ceuta', '51001', 35.889, -5.316],
    ['Condado de Treviño', 'Burgos', '09109', 42.735, -2.747],
  ])('is certain of %s', async (name, province, ineCode, latitude, longitude) => {
    expect(await resolve(latitude, longitude)).toEqual({
      municipalities: [{ ineCode, name, province }],
      certain: true,
    });
  });

  test.each([
    ['the open sea', 39, 0.5],
    ['Lisbon', 38.72, -9.14],
    ['Andorra la Vella', 42.507, 1.521],
    ['Gibraltar', 36.141, -5.354],
    ['the shared land of the Bardenas Reales', 42.2, -1.47],
    ['the South Pole', -90, 180],
  ])('has no municipality for %s', async (_place, latitude, longitude) => {
    expect(await resolve(latitude, longitude)).toEqual({ municipalities: [], certain: false });
  });

  test.each([
    ["Gibraltar's airport", 36.153, -5.347],
    ['Hendaye', 43.353, -1.782],
    ['Le Perthus', 42.465, 2.862],
    ['Vilar Formoso', 40.607, -6.83],
    ['Beni Ansar', 35.267, -2.94],
  ])('is not certain just across the frontier, in %s', async (_place, latitude, longitude) => {
    expect((await resolve(latitude, longitude)).certain).toBe(false);
  });

  test.each([
    ['Usansolo, which older limits draw inside Galdakao', '48916', 43.22, -2.818],
    ['Rafal, which es-atlas draws as a dot', '03109', 38.105, -0.849],
    ['Llívia, surrounded by France', '17094', 42.464, 1.981],
    ['Melilla', '52001', 35.292, -2.938],
  ])('offers %s', async (_place, ineCode, latitude, longitude) => {
    expect(codesOf(await resolve(latitude, longitude))).toContain(ineCode);
  });

  test('answers a very vague fix with the twelve nearest', async () => {
    const answer = await resolve(41.387, 2.17, 5_000_000);
    expect(answer.certain).toBe(false);
    expect(codesOf(answer)).toHaveLength(12);
    expect(codesOf(answer)[0]).toBe('08019');
  });
});

describe('requests', () => {
  test.each(REFUSED_BODIES)('refuses %j, naming the cause and no coordinate', async (body, cause) => {
    const response = await post(body);
    const text = await response.text();
    expect(response.status).toBe(400);
    expect(JSON.parse(text).error).toContain(cause);
    expect(text).not.toMatch(/417|704/);
  });

  test('refuses a position in the address, where logs would keep it', async () => {
    const response = await fetch(`${FUNCTION_URL}?latitude=40&longitude=-3`);
    expect(response.status).toBe(405);
    expect(response.headers.get('allow')).toContain('POST');
  });

  test('takes 1,024 bytes and no more, whether or not the length is declared', async () => {
    const padded = (bytes) => '{"latitude":40.417,"longitude":-3.704}'.padEnd(bytes);
    expect((await post(padded(1024))).status).toBe(200);
    expect((await post(padded(1025))).status).toBe(413);
    expect((await post(new Blob([padded(1025)]).stream())).status).toBe(413);
  });

  test("lets a browser send the SDK's headers and read every answer, but not cache it", async () => {
    const preflight = await fetch(FUNCTION_URL, { method: 'OPTIONS' });
    expect(preflight.status).toBe(204);
    expect(preflight.headers.get('access-control-allow-headers').split(', ')).toEqual(
      expect.arrayContaining(['apikey', 'authorization', 'content-type', 'x-client-info']),
    );
    for (const { headers } of [preflight, await post('{"latitude":0,"longitude":0}'), await post('')]) {
      expect(headers.get('access-control-allow-origin')).toBe('*');
      expect(headers.get('cache-control')).toBe('no-store');
    }
  });

  // The host logs what a function prints or throws.
  test('prints and throws nothing, whatever it is sent', async () => {
    const printers = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
    const noLand = { marginMetres: 50, areas: [], lines: [] };
    for (const [body] of [...REFUSED_BODIES, ['{"latitude":40.417,"longitude":-3.704}']]) {
      await answerRequest(new Request(FUNCTION_URL, { method: 'POST', body }), noLand);
    }
    for (const printer of printers) expect(printer).not.toHaveBeenCalled();
  });
});
