import { isCertified } from '../../domain/catalog';

const UNITS = { maxSpeedKmh: '\u00a0km/h', powerW: '\u00a0W', massKg: '\u00a0kg', wheelInch: '″' };
const GUARANTEED_BY_CERTIFICATE = ['hasLights', 'hasBell', 'hasReflectors'];

export const TECHNICAL_FIELDS = [...Object.keys(UNITS), 'brakes', ...GUARANTEED_BY_CERTIFICATE, 'battery'];

export function figureText(t, field, value) {
  if (typeof value === 'number') return t('common.number', { value }) + (UNITS[field] ?? '');
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  return typeof value === 'string' ? value : t('common.noData');
}

/** Why a figure needs a word beside it: 'requiredForCertification', 'unofficial' or null. */
export function figureCaveat(vehicle, field) {
  if ((vehicle[field] ?? null) === null || !TECHNICAL_FIELDS.includes(field)) return null;
  const isGuaranteed = isCertified(vehicle) && GUARANTEED_BY_CERTIFICATE.includes(field);
  if (isGuaranteed && vehicle[field]) return 'requiredForCertification';
  return vehicle.figuresTrust === 'comparator' ? 'unofficial' : null;
}

export function figureWithCaveat(t, vehicle, field) {
  const caveat = figureCaveat(vehicle, field);
  const text = figureText(t, field, vehicle[field]);
  return caveat ? `${text} (${t(`vehicle.${caveat}`)})` : text;
}

export const listName = (t, date) => (date ? t('vehicle.datedList', { date }) : t('vehicle.undatedList'));

export const statusSentence = (t, { certificateStatus }, listDate) =>
  t(`vehicle.statusSentences.${certificateStatus}`, { list: listName(t, listDate) });

export const verifiedText = (t, date) =>
  date ? t('common.verifiedOn', { date }) : t('common.undatedSource');

const aliasText = (t, { name, confirmed }) =>
  t(confirmed ? 'vehicle.soldAs' : 'vehicle.possiblySoldAs', { name });

export const otherNames = (t, { version, aliases }) => [
  ...(version ? [t('vehicle.version', { version })] : []),
  ...aliases.map((alias) => aliasText(t, alias)),
];
