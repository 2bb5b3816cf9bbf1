import { certifiedListDate, findById } from '../catalog.js';
import { isForUncertified } from '../check/chooseRules.js';
import { hasEnded, isUpcoming } from '../check/legalDay.js';
import { knownName } from '../search/knownName.js';
import { limitsOf } from './limits.js';
import { situationOf, SITUATIONS } from './situations.js';

/**
 * @typedef {object} Answer Whether a scooter may be ridden, as plain JSON.
 * @property {import('./situations.js').AnswerCode} code
 * @property {string} situation The id of its sentence in the `answers` table.
 * @property {'success' | 'info' | 'warning' | 'error'} tone
 * @property {import('./situations.js').Question | null} question What would settle a conditional answer.
 * @property {string[]} fines The infractions that riding it today would be, on account of what it is.
 * @property {{ id: string, from: string } | null} comingFine
 * @property {string[]} ruleIds Its reasons.
 * @property {object} values What its sentence and its question mention.
 */

const FINED_TODAY = ['notVmp', 'noRiding'];
const FINED_LATER = ['allowance', 'lastDay'];

/** `{number}` and the like, in a sentence of the `answers` table. */
export const PLACEHOLDER = /\{(\w+)\}/g;

/** Content with no sentence for the situation may still have a dated rule for scooters without a certificate. */
function reasons(sentence, { restrictions }, { rules }, day) {
  if (!sentence) return restrictions.filter((rule) => isForUncertified(rule) && !isUpcoming(rule, day));
  return sentence.ruleIds.map((id) => findById(rules, id)).filter((rule) => rule && !hasEnded(rule, day));
}

/** The name that people know, unless that is only reported: a sentence states it as a fact. */
function sureName(vehicle, brands) {
  const aliases = vehicle.aliases.filter(({ confirmed }) => confirmed);
  return knownName({ ...vehicle, aliases }, brands).title;
}

/** The situation's question, unless it cannot be asked or has been answered. */
function openQuestion(question, { facts, wasScanned }, number) {
  if (question === 'plateMatches' && !number) return null;
  if (question === 'soldBeforeCutOff' && facts.soldBeforeCutOff) return null;
  // One tap must not overrule the name on a label.
  return question === 'sameModel' && wasScanned ? 'misread' : question;
}

/** @returns {Answer} */
export function answerFor({ subject, requirements, conditions }, content, day) {
  const limits = limitsOf(content);
  const { deadline, lastDay, banDay, cutOff } = limits;
  const situation = situationOf(subject, { requirements, limits, day });
  const { code, tone, question } = SITUATIONS[situation];
  const sentence = findById(content.answers, situation);
  const fine = sentence?.infractionId;
  const model = subject.numberOwner ?? subject.vehicle;
  const number = subject.plateNumber ?? model?.certificateNo ?? null;
  return {
    code,
    situation,
    tone,
    question: openQuestion(question, subject, number),
    fines: fine && FINED_TODAY.includes(code) ? [fine] : [],
    comingFine: fine && FINED_LATER.includes(code) ? { id: fine, from: banDay } : null,
    ruleIds: reasons(sentence, conditions, content, day).map(({ id }) => id),
    values: {
      number,
      model: model && sureName(model, content.brands),
      modelId: model?.id,
      modelSpeed: model?.maxSpeedKmh,
      speed: subject.figures.maxSpeedKmh,
      speedLimit: subject.speedLimit,
      listDate: certifiedListDate(content.vehicles),
      deadline,
      lastDay,
      banDay,
      cutOff,
    },
  };
}
