import { CERTIFICATE_FIELD } from '../../domain/check/chooseRules';
import { translatedText } from '../../domain/translations';
import { VEHICLE_FIELDS } from '../../domain/vehicleFields';
import { foldedWords } from '../../utils/text';
import { factText, knownFacts, labelText, statusReason, vehicleSources } from './vehicleWording';

/**
 * A sheet or a check as a plain text file, with every caveat that the screen shows. It is given nothing of a saved
 * vehicle but its facts, so no nickname or note can leave the device.
 */
export function vehicleSummary(assessment, { t, language, wording, names, label, dataAge, sourceName }) {
  const { subject, answer, state, stateMark, counts, requirements, day } = assessment;
  const { vehicle, plateNumber, numberSource } = subject;
  const line = (labelKey, value) => value && `${t(labelKey, answer.values)}: ${value}`;
  const title = names?.title ?? t('vehicle.unlisted');
  const failed = requirements
    .filter(({ result, field }) => result === 'fail' && field !== CERTIFICATE_FIELD)
    .map(({ rule }) => translatedText(rule, 'title', language));
  const shownFacts = [...new Set([...VEHICLE_FIELDS.map(({ name }) => name), ...knownFacts(subject)])];

  const paragraphs = [
    [title, names?.subtitle],
    [wording.headline, wording.text, t('vehicle.answeredOn', { date: day })],
    [dataAge?.title, dataAge?.text],
    [
      line('vehicle.onTheLabel', label && labelText(t, label)),
      line(
        'vehicle.unitNumber',
        plateNumber && `${plateNumber} (${t(`vehicle.factSources.${numberSource}`)})`,
      ),
      line('vehicle.modelNumber', vehicle?.certificateNo),
      statusReason(t, assessment),
    ],
    [
      t('check.technicalState'),
      t(`check.verdicts.${stateMark.key}`),
      t('check.counts', counts),
      line('check.notMet', failed.join('; ')),
      state !== 'fail' && t(`check.meanings.${state}`),
      vehicle && answer.code === 'doubtful' && t('vehicle.figuresInDoubt'),
    ],
    shownFacts.map((field) => line(`vehicle.fields.${field}`, factText(t, subject, field))),
    (vehicle ? vehicleSources(t, vehicle) : []).map(
      ({ title: role, reference, note }) => `${role}: ${sourceName(reference)}${note ? ` (${note})` : ''}`,
    ),
    [t('common.disclaimer'), t('about.independence')],
  ];
  const text = paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
  return {
    title,
    text: `${text}\n`,
    fileName: `${['rodavia', ...foldedWords(vehicle?.id ?? '')].join('-')}.txt`,
  };
}
