import { figureSource } from '../../domain/catalog';
import { FACT_NAMES, VEHICLE_FIELDS, vehicleField } from '../../domain/vehicleFields';

const TRUST_NOTES = { certificate: 'requiredForCertification', comparator: 'unofficial' };

export function figureText(t, field, value) {
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (typeof value !== 'number') return value ?? t('common.noData');
  const unit = vehicleField(field)?.unit ?? '';
  return t('common.number', { value }) + (/^\w/.test(unit) ? `\u00a0${unit}` : unit);
}

/** Where a fact comes from, when that needs saying; or null. */
export function factNote(t, { facts, vehicle }, field) {
  const fact = facts[field];
  if (!fact) return null;
  if (fact.source === 'catalog')
    return TRUST_NOTES[fact.trust] ? t(`vehicle.${TRUST_NOTES[fact.trust]}`) : null;
  const source = t(`vehicle.factSources.${fact.source}`);
  const listed = vehicle?.[field] ?? fact.value;
  return listed === fact.value
    ? source
    : t('vehicle.differs', { source, listed: figureText(t, field, listed) });
}

export function factText(t, subject, field) {
  const text = figureText(t, field, subject.facts[field]?.value);
  const note = factNote(t, subject, field);
  return note ? `${text} (${note})` : text;
}

export const knownFacts = ({ facts }) => [...FACT_NAMES, 'soldBeforeCutOff'].filter((name) => facts[name]);

export const listName = (t, date) => (date ? t('vehicle.datedList', { date }) : t('vehicle.undatedList'));

/** Why the unit has its certificate status. Only an answer that does not warn says that it is certified. */
export function statusReason(t, { subject, answer, badge }) {
  const isUnitsOwn = badge.key === 'none' && subject.certainty === 'noNumber';
  const ownReason = subject.plateNumber ? 'zCode' : 'noNumber';
  return t(`vehicle.statusReasons.${isUnitsOwn ? ownReason : badge.key}`, {
    list: listName(t, answer.values.listDate),
    number: subject.plateNumber,
  });
}

/** What a scanned label named, in a line. It is empty if the label named nothing. */
export const labelText = (t, { name, plateNumber, refused }) =>
  [name, plateNumber, refused && t('vehicle.refused')].filter(Boolean).join(' · ');

export const verifiedText = (t, date) =>
  date ? t('common.verifiedOn', { date }) : t('common.undatedSource');

/** A catalog row's source, then each source of its figures, as `{ title, reference, note }`. */
export function vehicleSources(t, vehicle) {
  const ofFigures = new Map();
  for (const { name, guaranteed } of VEHICLE_FIELDS) {
    const { sourceRef, trust } = figureSource(vehicle, name);
    if (vehicle[name] === null || !sourceRef || (guaranteed && vehicle.certificateNo)) continue;
    if (!ofFigures.has(sourceRef)) ofFigures.set(sourceRef, { trust, fields: [] });
    ofFigures.get(sourceRef).fields.push(t(`vehicle.fields.${name}`).toLowerCase());
  }
  return [
    { title: t('vehicle.source'), reference: vehicle.sourceRef, note: verifiedText(t, vehicle.verifiedAt) },
    ...[...ofFigures].map(([reference, { trust, fields }]) => ({
      title:
        ofFigures.size > 1
          ? t('vehicle.sourceOf', { fields: fields.join(', ') })
          : t('vehicle.figuresSource'),
      reference,
      note: trust && t(`vehicle.trust.${trust}`),
    })),
  ];
}
