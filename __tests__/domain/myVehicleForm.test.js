import * as v from 'valibot';

import { myVehicleSchema, toFormFields, typedNumberDiffers } from '../../domain/myVehicleForm.js';
import { BLANK_VEHICLE } from '../../domain/savedVehicle.js';
import { madeUpVehicle } from '../support/madeUpContent.js';

const submit = (fields) =>
  v.safeParse(myVehicleSchema('2027-01-07'), toFormFields({ ...BLANK_VEHICLE, nickname: 'Mine', ...fields }));

test.each([
  ['nickname', '🛴'.repeat(40), '🛴'.repeat(40)],
  ['nickname', '👩‍🔧', '👩‍🔧'],
  ['nickname', ' 小米 ', '小米'],
  ['manualCertificateNo', ' a-1055 ', 'A1055'],
  ['manualCertificateNo', 'Nº de certificado: b 1041', 'B1041'],
  ['manualCertificateNo', 'au 1234', 'AU1234'],
  ['manualCertificateNo', 'z0000', 'Z0000'],
  ['manualCertificateNo', 'Z123', 'Z123'],
  ['manualCertificateNo', ' ', null],
  ['purchaseDate', '2027-01-07', '2027-01-07'],
  ['notes', 'n'.repeat(500), 'n'.repeat(500)],
])('%s is accepted and tidied (%#)', (field, typed, saved) => {
  expect(submit({ [field]: typed })).toMatchObject({ success: true, output: { [field]: saved } });
});

test.each([
  ['nicknameMissing', { nickname: '   ' }],
  ['nicknameTooLong', { nickname: 'n'.repeat(41) }],
  ['notesTooLong', { notes: 'n'.repeat(501) }],
  ['certificateMalformed', { manualCertificateNo: 'M 1055 BCD' }],
  ['dateInFuture', { purchaseDate: '2027-01-08' }],
  ['dateMalformed', { purchaseDate: '0024-03-09' }],
])('the form reports %s', (code, fields) => {
  expect(submit(fields).issues[0].message).toBe(code);
});

test.each([
  ['zero-width spaces and joiners', '\u200b \u200d\u2060\ufeff'],
  ['direction marks', '\u200e\u202e'],
  ['a soft hyphen', '\u00ad'],
  ['Hangul fillers', '\u3164\u115f\uffa0'],
  ['a Braille blank', '\u2800'],
  ['variation selectors and tags', '\ufe0f\u{e0041}'],
  ['control characters', '\u0000\u0007\u0085'],
])('a nickname of %s is refused', (_name, nickname) => {
  expect(submit({ nickname }).issues[0].message).toBe('nicknameMissing');
});

test.each([
  ['q-9001', false],
  ['Q90', false],
  ['Q9002', true],
  ['Z0000', true],
])('whether %s differs from the linked Q9001', (typed, differs) => {
  expect(typedNumberDiffers(typed, madeUpVehicle())).toBe(differs);
});
