import { answerSchema } from './answers.js';
import { brandSchema } from './brands.js';
import { guideSchema } from './guides.js';
import { infractionSchema } from './infractions.js';
import { limitSchema } from './limits.js';
import { milestoneSchema } from './milestones.js';
import { municipalitySchema } from './municipalities.js';
import { newsItemSchema } from './news.js';
import { isUnsupported, ruleSchema, unsupportedRuleSchema } from './rules.js';
import { sourceSchema } from './sources.js';
import { stepSchema } from './steps.js';
import { vehicleSchema } from './vehicles.js';

export const ROW_SCHEMAS = {
  vehicles: vehicleSchema,
  rules: ruleSchema,
  infractions: infractionSchema,
  municipalities: municipalitySchema,
  news: newsItemSchema,
  brands: brandSchema,
  answers: answerSchema,
  steps: stepSchema,
  milestones: milestoneSchema,
  limits: limitSchema,
  guides: guideSchema,
  sources: sourceSchema,
};

/** The schema that reads a published row. `strict` makes a fault of a rule that this version cannot apply. */
export const schemaOf = (table, row, strict) =>
  table === 'rules' && !strict && isUnsupported(row) ? unsupportedRuleSchema : ROW_SCHEMAS[table];
