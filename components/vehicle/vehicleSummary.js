import { vehicleName } from '../../domain/catalog';
import { foldedWords } from '../../utils/text';
import {
  figureWithCaveat,
  otherNames,
  statusSentence,
  TECHNICAL_FIELDS,
  verifiedText,
} from './vehicleWording';

/** The sheet as a plain text file, with every caveat that the screen shows. */
export function vehicleSummary(t, vehicle, { warning, listDate }) {
  const title = vehicleName(vehicle);
  const line = (labelKey, value) => `${t(labelKey)}: ${value}`;
  const paragraphs = [
    [title, ...otherNames(t, vehicle)],
    warning ? [t(`warnings.${warning}.title`), t(`warnings.${warning}.text`)] : [],
    [
      line('vehicle.certificateNo', vehicle.certificateNo ?? t('common.noData')),
      statusSentence(t, vehicle, listDate),
    ],
    TECHNICAL_FIELDS.map((field) => line(`vehicle.fields.${field}`, figureWithCaveat(t, vehicle, field))),
    [
      line('vehicle.source', `${vehicle.sourceRef} (${verifiedText(t, vehicle.verifiedAt)})`),
      ...(vehicle.figuresSourceRef ? [line('vehicle.figuresSource', vehicle.figuresSourceRef)] : []),
    ],
    [t('common.disclaimer'), t('about.independence')],
  ];
  const text = paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join('\n')}\n`)
    .join('\n');
  return { title, text, fileName: `${['rodavia', ...foldedWords(vehicle.id)].join('-')}.txt` };
}
