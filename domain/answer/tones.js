/** @typedef {{ key: string, tone: string }} Mark A word, by its key among the app's strings, and its colour. */

const RESULT_TONES = { pass: 'success', passIfSameModel: 'warning', fail: 'error', unknown: 'muted' };

const BADGE_TONES = {
  valid: 'success',
  expired: 'error',
  none: 'error',
  unknown: 'warning',
  notVmp: 'error',
  doubtful: 'warning',
  unconfirmed: 'warning',
  checkThePlate: 'warning',
};

export const BADGE_KEYS = Object.keys(BADGE_TONES);

export const STANDING_TONES = { applies: 'error', appliesIfSo: 'warning', followsFailure: 'warning' };

/** A pass is not green under an answer that warns. @returns {Mark} */
export function resultMark(result, answerTone) {
  const key = result === 'pass' && ['warning', 'error'].includes(answerTone) ? 'passIfSameModel' : result;
  return { key, tone: RESULT_TONES[key] };
}

const badge = (key) => ({ key, tone: BADGE_TONES[key] });

/** The tag of a catalog row, when nothing is known of any unit. @returns {Mark} */
export const modelBadge = ({ category, certificateStatus }) =>
  badge(category === 'other' ? 'notVmp' : certificateStatus);

/** The tag of a unit. A model's certificate says nothing of a unit that may not be that model. @returns {Mark} */
export function unitBadge({ certificateStatus }, { code, tone }) {
  if (code === 'notVmp' || code === 'doubtful') return badge(code);
  if (code === 'unconfirmed' && certificateStatus !== 'expired') return badge(code);
  return badge(code === 'certified' && tone === 'warning' ? 'checkThePlate' : certificateStatus);
}
