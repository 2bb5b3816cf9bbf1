import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { ROW_SCHEMAS } from '../domain/bundle/tables/index.js';
import { vehicleSchema } from '../domain/bundle/tables/vehicles.js';
import { isCertified } from '../domain/catalog.js';
import { hasEnded } from '../domain/check/legalDay.js';
import { CERTIFICATE_FIELD, testRequirements } from '../domain/check/requirements.js';
import { possibleTypes } from '../domain/check/vehicleTypes.js';
import { translatableFields, walk } from './rowSchemas.js';

const FIGURES = ['maxSpeedKmh', 'powerW', 'massKg', 'wheelInch', 'brakes', 'battery'];
const EQUIPMENT = ['hasLights', 'hasBell', 'hasReflectors'];
const EDITOR_ONLY_FIELDS = { vehicles: ['use'] };
const ID = /^[a-z0-9-]+$/;
// YAML reads a Spanish 1.500 as one and a half.
const LEAST_POWER_W = 20;

/** Fields that the validator dropped: the app ignores them, but here they are typing mistakes. */
function droppedFields(written, kept) {
  if (!written || !kept || typeof written !== 'object') return [];
  return Object.keys(written).flatMap((key) =>
    Object.hasOwn(kept, key) ? droppedFields(written[key], kept[key]).map((inner) => `${key}.${inner}`) : key,
  );
}

function* needed(row, fields, reason) {
  for (const field of fields) if (row[field] === null) yield [field, reason];
}

const isFilled = (value) => (value ?? '').length !== 0;

function* missingTranslations(table, row) {
  for (const { path, value, schema } of walk(ROW_SCHEMAS[table], row)) {
    for (const field of value ? translatableFields(schema) : []) {
      const [hasEnglish, hasSpanish] = [value[field], value.translations?.es?.[field]].map(isFilled);
      if (hasSpanish && !hasEnglish) yield [[...path, field].join('.'), 'The English text is missing'];
      if (hasEnglish && !hasSpanish) {
        yield [[...path, 'translations.es', field].join('.'), 'The Spanish text is missing'];
      }
    }
  }
}

function* rowFaults(table, written, row, bundle) {
  for (const field of droppedFields(written, row)) {
    if (!EDITOR_ONLY_FIELDS[table]?.includes(field)) yield [field, 'There is no such field'];
  }
  if (row.id && !ID.test(row.id)) yield ['id', 'Use lower-case letters, digits and hyphens'];
  yield* missingTranslations(table, row);
  yield* TABLE_FAULTS[table]?.(written, row, bundle) ?? [];
}

/** A certified model met the requirements, so a comparison site that says otherwise describes another version. */
function* contradictedFigures(vehicle, rules) {
  if (!isCertified(vehicle) || vehicle.figuresTrust !== 'comparator') return;
  const tested = rules.filter(
    (rule) => rule.kind === 'requirement' && rule.field && !hasEnded(rule, vehicle.verifiedAt),
  );
  for (const { rule, field, result, dependsOnType } of testRequirements(
    vehicle,
    tested,
    possibleTypes(vehicle),
  )) {
    if (result === 'fail' || dependsOnType) {
      yield [field, `This unofficial figure would fail a certified model on "${rule.id}". Leave it out`];
    }
  }
}

const TABLE_FAULTS = {
  *vehicles({ use = 'personal', ...written }, vehicle, { rules }) {
    if (!['personal', 'cargo'].includes(use)) yield ['use', 'Expected personal or cargo'];
    if ('category' in written) yield ['category', 'It follows from maxSpeedKmh and use. Leave it out'];
    if ('photoUrl' in written) yield ['photoUrl', `Leave it out, and add photos/${vehicle.id}.jpg`];
    if (written.powerW !== null && written.powerW < LEAST_POWER_W)
      yield ['powerW', 'Write watts with no separator, as in 1500'];
    if (isCertified(vehicle)) {
      yield* needed(vehicle, ['certificateNo', 'verifiedAt'], 'A certified model needs it');
    }
    if ([...FIGURES, ...EQUIPMENT].some((field) => (written[field] ?? null) !== null)) {
      yield* needed(vehicle, ['figuresSourceRef', 'figuresTrust'], 'A vehicle with figures needs it');
    }
    yield* contradictedFigures(vehicle, rules);
  },
  *rules(written, rule) {
    if (!rule.field || rule.field === CERTIFICATE_FIELD) return;
    if (!Object.hasOwn(vehicleSchema.entries, rule.field))
      yield ['field', `Vehicles have no "${rule.field}"`];
    yield* needed(rule, ['operator'], 'A rule that tests a field needs it');
  },
  *municipalities(written, municipality) {
    if (!municipality.verified) return;
    yield* needed(
      municipality,
      ['localRules', 'verifiedAt', 'sourceRef'],
      'A verified municipality needs it',
    );
  },
};

/** What the app would accept but we must not publish, from the rows as written and their validated bundle. */
export const editorialProblems = (files, bundle) =>
  CONTENT_TABLES.flatMap((table) =>
    files[table].rows.flatMap((written, row) =>
      [...rowFaults(table, written, bundle[table][row], bundle)].map(([field, detail]) => ({
        table,
        row,
        field,
        detail,
      })),
    ),
  );
