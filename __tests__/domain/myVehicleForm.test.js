import * as v from 'valibot';

import { myVehicleSchema, toFormFields } from '../../domain/myVehicleForm.js';

const submit = (fields) =>
  v.safeParse(myVehicleSchema('2027-01-07'), toFormFields({ nickname: 'Mine', ...fields }));

test.each([
  ['nickname', '🛴'.repeat(40), '🛴'.repeat(40)],
  ['manualCertificateNo', ' a-1055 ', 'A1055'],
  ['manualCertificateNo', 'au 1234', 'AU1234'],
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
