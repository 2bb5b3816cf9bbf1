/**
 * @typedef {'notVmp' | 'doubtful' | 'unconfirmed' | 'certified' | 'noRiding' | 'lastDay' | 'allowance' | 'undated'} AnswerCode
 *   `undated` is a scooter with no certificate, when the content has no deadline to judge it by.
 * @typedef {'plateMatches' | 'hasNumber' | 'soldBeforeCutOff' | 'speed' | 'unknownSpeed' | 'misread' | 'sameModel'} Question
 */

const situation = (code, tone, question = null, values = []) => ({ code, tone, question, values });

/** What any sentence may mention, besides the `values` of its situation. */
export const DATE_VALUES = ['deadline', 'lastDay', 'banDay', 'cutOff'];

const SPEEDS = ['speed', 'speedLimit'];
const LISTED = ['number', 'model'];

/**
 * Every situation that has a sentence in the `answers` table, by its id there: its answer, its tone, the question
 * that would settle it, and what its sentence may mention.
 */
export const SITUATIONS = {
  'too-fast': situation('notVmp', 'error', null, SPEEDS),
  'too-fast-as-reported': situation('notVmp', 'error', 'speed', SPEEDS),
  seat: situation('notVmp', 'error'),
  'other-category': situation('notVmp', 'error'),

  refused: situation('doubtful', 'warning'),
  'number-of-another': situation('doubtful', 'warning', 'sameModel', LISTED),
  'name-of-another': situation('doubtful', 'warning', 'misread', LISTED),

  'unlisted-number': situation('unconfirmed', 'warning', 'misread', ['number']),
  'single-unit': situation('unconfirmed', 'warning', null, ['number']),
  expired: situation('unconfirmed', 'warning'),

  certified: situation('certified', 'success', null, LISTED),
  'certified-if-plate': situation('certified', 'info', 'plateMatches', LISTED),
  'certified-if-read-well': situation('certified', 'warning', 'plateMatches', LISTED),
  'certified-if-same-model': situation('certified', 'warning', null, LISTED),
  'certified-but-fails': situation('certified', 'warning', null, LISTED),

  'sold-too-late': situation('noRiding', 'error'),
  'sold-too-late-if-no-number': situation('noRiding', 'error', 'hasNumber'),
  ban: situation('noRiding', 'error'),
  'ban-if-no-number': situation('noRiding', 'error', 'hasNumber'),

  'last-day': situation('lastDay', 'warning'),
  'last-day-if-no-number': situation('lastDay', 'warning', 'hasNumber'),

  allowance: situation('allowance', 'warning'),
  'allowance-if-no-number': situation('allowance', 'warning', 'hasNumber'),
  'allowance-if-old': situation('allowance', 'warning', 'soldBeforeCutOff'),
  'allowance-if-old-if-no-number': situation('allowance', 'warning', 'hasNumber'),
  'allowance-if-slow': situation('allowance', 'warning', 'unknownSpeed', ['speedLimit']),
  'allowance-if-slow-if-no-number': situation('allowance', 'warning', 'hasNumber', ['speedLimit']),
  'allowance-if-slow-version': situation('allowance', 'warning', 'soldBeforeCutOff', [
    'modelSpeed',
    'speedLimit',
  ]),
  'may-be-too-fast': situation('allowance', 'warning', 'unknownSpeed', ['speedLimit']),

  undated: situation('undated', 'warning'),
  'undated-if-no-number': situation('undated', 'warning', 'hasNumber'),
};

const OF_DOUBT = {
  refused: 'refused',
  numberOfAnother: 'number-of-another',
  nameOfAnother: 'name-of-another',
  unlistedNumber: 'unlisted-number',
  singleUnit: 'single-unit',
};

const OF_CERTIFIED = {
  confirmed: 'certified',
  assumed: 'certified-if-plate',
  unbackedReading: 'certified-if-read-well',
  nameUnchecked: 'certified-if-same-model',
};

function ofNotVmp({ notVmpBecause, facts }) {
  if (notVmpBecause !== 'speed') return notVmpBecause === 'seat' ? 'seat' : 'other-category';
  return facts.maxSpeedKmh.source === 'catalog' ? 'too-fast-as-reported' : 'too-fast';
}

function ofUncertified(facts, { deadline, cutOff }, day) {
  const soldBeforeCutOff = facts.soldBeforeCutOff?.value;
  if (!deadline || !cutOff) return 'undated';
  if (soldBeforeCutOff === false) return 'sold-too-late';
  if (day > deadline) return 'ban';
  if (day === deadline) return 'last-day';
  if (!facts.maxSpeedKmh) return 'allowance-if-slow';
  return soldBeforeCutOff ? 'allowance' : 'allowance-if-old';
}

/** A unit's own figure counts even if another type of vehicle would be allowed it. */
const isOutsideLimits = (requirements, facts) =>
  requirements.some(
    ({ field, result, caveat }) =>
      result === 'fail' || (caveat === 'dependsOnType' && facts[field].source !== 'catalog'),
  );

const isTooPowerful = ({ field, result, caveat }) =>
  field === 'powerW' && (result === 'fail' || caveat === 'dependsOnType');

/** The id of the first situation that fits. */
export function situationOf(subject, { requirements, limits, day }) {
  const { certainty, certificateStatus, facts } = subject;
  if (subject.notVmpBecause) return ofNotVmp(subject);
  if (OF_DOUBT[certainty]) return OF_DOUBT[certainty];
  if (certificateStatus === 'expired') return 'expired';
  if (certificateStatus === 'valid')
    return isOutsideLimits(requirements, facts) ? 'certified-but-fails' : OF_CERTIFIED[certainty];
  const uncertified = ofUncertified(facts, limits, day);
  if (uncertified === 'allowance-if-slow' && requirements.some(isTooPowerful)) return 'may-be-too-fast';
  // Owners often give the speed of a limited mode, which does not make a VMP.
  const isSaidToBeSlower = subject.isSlowerThanItsModel && facts.maxSpeedKmh.source === 'user';
  if (SITUATIONS[uncertified].code === 'allowance' && isSaidToBeSlower) return 'allowance-if-slow-version';
  return certificateStatus === 'none' ? uncertified : `${uncertified}-if-no-number`;
}
