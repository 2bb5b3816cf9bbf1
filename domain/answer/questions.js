// The form in which users describe their own unit. Any question may be left open.
import * as v from 'valibot';

import { parseCertificateNumber } from '../certificateNumber.js';
import { typedAmount } from '../typedAmount.js';
import { VEHICLE_FIELDS } from '../vehicleFields.js';
import { NO_NUMBER } from './identity.js';

export const ASKED_FIGURES = VEHICLE_FIELDS.filter((field) => field.range);

/** Each question with options, and the facts that each option gives. */
export const CHOICES = {
  hasNumber: { yes: {}, no: { plateNumber: NO_NUMBER }, open: {} },
  soldBeforeCutOff: { yes: { soldBeforeCutOff: true }, no: { soldBeforeCutOff: false }, open: {} },
  seat: {
    yes: { seat: true, selfBalancing: false },
    no: { seat: false },
    open: {},
    balances: { seat: true, selfBalancing: true },
  },
};

const figureSchema = ({ type, range: [min, max] }) =>
  v.pipe(
    typedAmount,
    v.check((value) => value === null || (value >= min && value <= max), 'outOfRange'),
    v.check((value) => value === null || type !== 'count' || Number.isInteger(value), 'notWhole'),
  );

const hasReadableNumber = ({ hasNumber, plateNumber }) =>
  hasNumber !== 'yes' || parseCertificateNumber(plateNumber) !== null;

function toGiven(fields) {
  const given = Object.assign({}, ...Object.keys(CHOICES).map((name) => CHOICES[name][fields[name]]));
  if (fields.hasNumber === 'yes') given.plateNumber = parseCertificateNumber(fields.plateNumber).number;
  for (const { name } of ASKED_FIGURES) if (fields[name] !== null) given[name] = fields[name];
  return given;
}

/** From the form's fields to the `given` of clues. Messages are codes. */
export const questionsSchema = v.pipe(
  v.object({
    plateNumber: v.string(),
    ...v.entriesFromList(Object.keys(CHOICES), v.string()),
    ...Object.fromEntries(ASKED_FIGURES.map((field) => [field.name, figureSchema(field)])),
  }),
  v.forward(v.partialCheck([['hasNumber'], ['plateNumber']], hasReadableNumber, 'numberMalformed'), [
    'plateNumber',
  ]),
  v.transform(toGiven),
);

function chosenOption(options, given) {
  const fits = (facts) => facts.length > 0 && facts.every(([name, value]) => given[name] === value);
  return Object.keys(options).find((option) => fits(Object.entries(options[option]))) ?? 'open';
}

/** The form as the user left it. `amountText` writes a number in their language. */
export function toQuestionFields(given, amountText) {
  const fields = { plateNumber: given.plateNumber === NO_NUMBER ? '' : (given.plateNumber ?? '') };
  for (const [name, options] of Object.entries(CHOICES)) fields[name] = chosenOption(options, given);
  for (const { name } of ASKED_FIGURES) fields[name] = name in given ? amountText(given[name]) : '';
  return fields.plateNumber ? { ...fields, hasNumber: 'yes' } : fields;
}

/**
 * The replies to an answer's own question. One either `asks` in the form, which opens with those fields, or
 * `changes` the clues at once.
 */
export function repliesTo({ question, values }) {
  const gives = (name, given) => ({ name, changes: { given } });
  const askNumber = (name, plateNumber = '') => ({ name, asks: { hasNumber: 'yes', plateNumber } });
  return {
    plateMatches: [
      gives('yes', { plateNumber: values.number }),
      askNumber('another'),
      gives('none', CHOICES.hasNumber.no),
    ],
    hasNumber: [askNumber('yes'), gives('no', CHOICES.hasNumber.no)],
    soldBeforeCutOff: ['yes', 'no'].map((name) => gives(name, CHOICES.soldBeforeCutOff[name])),
    speed: [{ name: 'correct', asks: {} }],
    unknownSpeed: [{ name: 'enter', asks: {} }],
    misread: [askNumber('correct', values.number)],
    sameModel: [{ name: 'yes', changes: { vehicleId: values.modelId } }, askNumber('no', values.number)],
  }[question];
}
