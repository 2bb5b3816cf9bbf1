import * as fc from 'fast-check';

import { importCsv } from '../../publisher/commands/import.js';
import { EditorError } from '../../publisher/terminal.js';
import { openDesk } from '../support/editorDesk.js';

const HEADER = 'Marca,Modelo,Certificado VMP';
const desk = openDesk();

async function read(body) {
  desk.write('list.csv', body);
  return JSON.parse(await importCsv(desk.pathTo('list.csv'), { json: true }));
}

const ENCODERS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a byte-order mark': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  Windows: (text) => Buffer.from(text.replaceAll('”', '\x94'), 'latin1'),
};

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it.each([
  ['Brisa - Versión 2', 'Brisa', '2'],
  ['Brisa - versión: MAX', 'Brisa', 'MAX'],
  ['Brisa Versión: V 2.0', 'Brisa', 'V 2.0'],
  ['BRISA - VERSIONES CITY Y MONTE', 'BRISA', 'CITY Y MONTE'],
  ['"Brisa + - Versiones: 10,4AH / 13AH"', 'Brisa +', '10,4AH / 13AH'],
  ['ZR-85-ES - Version Eco 8.5"', 'ZR-85-ES', 'Eco 8.5"'],
  [' Conversion\u00a0 Y1000\0 ', 'Conversion Y1000', null],
  ['051501E', '051501E', null],
  ["'07304", '07304', null],
])('reads the model cell %j', async (cell, model, version) => {
  expect(await read(`${HEADER}\nZorzal,${cell},Q9001`)).toEqual([
    { brand: 'Zorzal', model, version, certificateNo: 'Q9001' },
  ]);
});

it.each(['"Q9001,Q9002"', 'q 9001 y Q-9002', '"Q9001\nQ9002"', 'Q9001 / Q9002; Q9001'])(
  'gives a vehicle for each number in %j',
  async (cell) => {
    expect(await read(`${HEADER}\nZorzal,Brisa,${cell}`)).toMatchObject([
      { certificateNo: 'Q9001' },
      { certificateNo: 'Q9002' },
    ]);
  },
);

it('reads the same vehicles however a spreadsheet saves them', async () => {
  const rows = [
    ['Marca', 'Modelo', 'Nº de certificado', 'Fecha del certificado'],
    ['Zorzal, Ñandú', 'Montaña - Versión 10”', 'Q9001,Q9002', '01/02/2026'],
    ['Zorzal', 'Brisa; 8,5"', 'Q9003', ''],
  ];
  const montana = { brand: 'Zorzal, Ñandú', model: 'Montaña', version: '10”' };
  const layouts = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom(...Object.keys(ENCODERS)),
    columns: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    titles: fc.subarray(['"Lista" de marcas, modelos y certificados', '', 'Septiembre']),
    capitals: fc.boolean(),
  });
  const property = fc.asyncProperty(
    layouts,
    async ({ delimiter, newline, encoding, columns, titles, capitals }) => {
      const quoted = (cell) =>
        cell.includes(delimiter) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
      const [header, first, second] = rows.map((row) =>
        columns.map((index) => quoted(row[index])).join(delimiter),
      );
      const lines = [
        ...titles,
        capitals ? header.toUpperCase() : header,
        first,
        delimiter.repeat(3),
        '',
        header,
        second,
      ];
      expect(await read(ENCODERS[encoding](lines.join(newline)))).toEqual([
        { ...montana, certificateNo: 'Q9001' },
        { ...montana, certificateNo: 'Q9002' },
        { brand: 'Zorzal', model: 'Brisa; 8,5"', version: null, certificateNo: 'Q9003' },
      ]);
    },
  );
  await fc.assert(property, { seed: 20270122, numRuns: 300 });
});

it('takes a version column, and says that it skipped a footer', async () => {
  expect(await read('Marca;Modelo;Versión;Certificado\nZorzal;Brisa;2;Q9001\nTotal;;;1')).toMatchObject([
    { version: '2' },
  ]);
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('list.csv:3: Skipped "Total"'));
});

it('says which columns it does not read', async () => {
  await read(`${HEADER},Peso\nZorzal,Brisa,Q9001,14`);
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining("Not read from DGT's list: Peso"));
});

it('refuses a name that a DOS encoding has garbled', async () => {
  const body = Buffer.from(`${HEADER}\nZorzal,Monta\xa4a,Q9001`, 'latin1');
  await expect(read(body)).rejects.toThrow('save the file as CSV UTF-8');
});

it.each([
  ['Zorzal,Brisa,Q901', 'list.csv:2: Expected certificate numbers such as A1055, but found "Q901"'],
  ['Zorzal,Brisa,Q9001 (retirado)', 'but found "Q9001 (retirado)"'],
  ['Zorzal,Brisa,Z0001', 'but found "Z0001"'],
  ['Zorzal,Bri', 'but found ""'],
  [',Brisa,Q9001', 'The brand is empty'],
  ['Zorzal,,Q9001', 'The model is empty'],
  ['Zorzal;Brisa;Q9001', 'The model is empty'],
  ['Zorzal,Brisa,Q9001,Q9002', 'More cells than headings'],
  ['Zorzal,Brisa,Q9001\nZorzal,Pluma,Q9001', 'list.csv:3: Q9001 is already listed for Zorzal Brisa'],
  ['Zorzal,"Brisa,Q9001', 'Quote Not Closed'],
  ['Zorzal,"Brisa,Q9001\nZorzal,Pluma 8",Q9002', 'is not closed'],
  ['Zorzal,MontaÃ±a,Q9001', 'is garbled'],
  ['Zorzal,5.15E+04,Q9001', 'out of a code'],
  ['', 'The list has no vehicles'],
])('refuses %j', async (lines, words) => {
  await expect(read(`${HEADER}\n${lines}`)).rejects.toThrow(words);
});

it.each([
  ['No header row', ''],
  ['No header row', 'Marca,Modelo\nZorzal,Brisa'],
  ['Two columns could be "Certificado"', `${HEADER},Certificado\nZorzal,Brisa,Q9001,Q9002`],
  ['up to 10 MB', 'x'.repeat(10_000_001)],
])('refuses a file with: %s', async (words, body) => {
  await expect(read(body)).rejects.toThrow(words);
});

it('meets any bytes with a message for the editor', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('', `${HEADER}\n`),
    fc.uint8Array({ maxLength: 300, size: 'max' }),
    (start, bytes) =>
      expect(read(Buffer.concat([Buffer.from(start), bytes]))).rejects.toBeInstanceOf(EditorError),
  );
  await fc.assert(property, { seed: 20270122, numRuns: 300 });
});
