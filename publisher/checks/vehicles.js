import { figureSource, isCertified, overstatesTrust } from '../../domain/catalog.js';
import { parseCertificateNumber } from '../../domain/certificateNumber.js';
import { chooseRequirements } from '../../domain/check/chooseRules.js';
import { testRequirements } from '../../domain/check/evaluateRules.js';
import { VEHICLE_FIELDS } from '../../domain/vehicleFields.js';
import { needed, oneOf } from './faults.js';

const FIGURES = VEHICLE_FIELDS.map(({ name }) => name);

/** A certified model met the requirements, so a comparison site that says otherwise describes another version. */
function* contradictedFigures(vehicle, rules, today) {
  if (!isCertified(vehicle) || vehicle.figuresTrust !== 'comparator') return;
  const tested = testRequirements(vehicle, chooseRequirements(rules, vehicle, today));
  for (const { rule, field, result, caveat } of tested) {
    const wouldFail = result === 'fail' || caveat === 'dependsOnType';
    if (wouldFail && figureSource(vehicle, field).trust === 'comparator') {
      yield [field, `This unofficial figure would fail a certified model on "${rule.id}". Leave it out`];
    }
  }
}

function* certificateFaults(vehicle) {
  if (isCertified(vehicle))
    yield* needed(vehicle, ['certificateNo', 'verifiedAt'], 'A certified model needs it');
  if (vehicle.certificateNo === null) return;
  const parsed = parseCertificateNumber(vehicle.certificateNo);
  if (parsed?.number !== vehicle.certificateNo || parsed.kind === 'uncertified') {
    yield ['certificateNo', 'Expected a certificate number written like A1055'];
  }
}

function* figureFaults(written, vehicle) {
  // YAML reads a Spanish 1.500 as one and a half.
  for (const { name, range: [least, most] = [] } of VEHICLE_FIELDS) {
    if (written[name] !== null && (written[name] < least || written[name] > most)) {
      yield [
        name,
        `Expected ${least} to ${most}, with no thousands separator, but received ${written[name]}`,
      ];
    }
  }
  if (FIGURES.some((field) => (written[field] ?? null) !== null)) {
    yield* needed(vehicle, ['figuresSourceRef', 'figuresTrust'], 'A vehicle with figures needs it');
  }
  for (const field of vehicle.figureSources.flatMap(({ fields }) => fields)) {
    if (!FIGURES.includes(field)) yield ['figureSources', `Vehicles have no figure "${field}"`];
  }
  if (overstatesTrust(vehicle)) {
    yield [
      'figuresTrust',
      "Give the row's least trusted source here, and the better ones under figureSources",
    ];
  }
}

export function* vehicleFaults({ written, row: vehicle, bundle, today }) {
  yield* oneOf(written, 'use', ['personal', 'cargo']);
  if ('category' in written) yield ['category', 'It follows from maxSpeedKmh and use. Leave it out'];
  if ('withheldMassKg' in written) yield ['withheldMassKg', 'It follows from massKg. Leave it out'];
  if ('photoUrl' in written) yield ['photoUrl', `Leave it out, and add photos/${vehicle.id}.jpg`];
  yield* certificateFaults(vehicle);
  yield* figureFaults(written, vehicle);
  yield* contradictedFigures(vehicle, bundle.rules, today);
}
