import { buildLexicon, findTerms } from '../lexicon.js';
import { lineAround, textAt, touchesAny } from '../page.js';

/**
 * The words that labels print besides their values, by the field that they announce. Words in a row make one
 * caption, whose field is the one that comes first here: "Masa de la batería" is a `part`, not the `mass`.
 */
const CAPTION_WORDS = {
  person:
    'titular propietario apellidos solicitante comprador vendedor cliente domicilio firmado fdo dni nie ' +
    'dueno duena tomador asegurado destinatario owner holder surname applicant customer buyer seller',
  refused:
    'negativo negative desfavorable denegado rechazado revocado revocada anulado anulada refused rejected revoked failed',
  granted: 'positivo positive favorable',
  result: 'resultado result',
  registration: 'inscripcion registration',
  certificate: 'certificado certificacion certificate certification cert homologacion homologado approval',
  part: 'bateria battery cargador charger adapter adaptador neumaticos llantas',
  maker: 'fabricante manufacturer',
  origin: 'fabricado manufactured importador importer laboratorio madein',
  serial: 'serie serial bastidor identificacion sn vin',
  otherCode: 'informe report lote batch lot cif nif vat ref referencia pn cp',
  speed: 'velocidad velocidadmax velmax speed maxspeed topspeed kmh',
  otherFigure:
    'maxima maximo maximum maxload maxweight maxpower load carga cargamax pesomax masamax potenciamax pico peak mmta ' +
    'usuario input output entrada salida autonomia longitud anchura altura manillar distancia capacidad capacity tension voltage fecha date tipologia',
  mass: 'masa peso mass weight',
  power: 'nominal rated continua',
  motor: 'motor',
  selfBalancing: 'autoequilibrado selfbalancing',
  model: 'modelo model denominacion nombrecomercial',
  brand: 'marca brand make',
  version: 'version',
  dataSheet: 'ficha caracteristicas tecnicas datasheet',
  scooter: 'vehiculo movilidad personal vmp dgt patinete scooter escooter kickscooter vehicle mobility',
  name: 'nombre name',
  plain:
    'numero number num ano year fabricacion construccion marcadounico marcado marcaje placa electrico electric ' +
    'comercial fabrica potencia power total neto net ordendemarcha runningorder codigo',
};

/**
 * @typedef {import('../page.js').Place & object} Caption
 * @property {keyof CAPTION_WORDS} field
 * @property {string[]} fields The field of each of its words.
 * @property {import('../page.js').Place[]} words
 * @property {import('../page.js').Place} value What follows it, up to the next caption or the end of the line.
 */

const FIELDS = Object.keys(CAPTION_WORDS);
const FIELD_OF = new Map(
  FIELDS.flatMap((field) => CAPTION_WORDS[field].split(' ').map((word) => [word, field])),
);
const LEXICON = buildLexicon(FIELD_OF.keys());
/** What wear leaves of a caption still resembles one of these. */
export const USUAL_CAPTIONS = [
  'vehiculodemovilidadpersonalvmax',
  'resultadodelacertificacion',
  'ndecertificado',
  'velocidadmaxima',
  'marcaymodelo',
  'electricscooter',
];

const LINK = '(?:de[li]?|la|en|of|in|and|n[or029]?|[oy])';
const LINK_WORD = new RegExp(`^${LINK}{1,2}$`);
const JOINS_CAPTION_WORDS = new RegExp(`^[ ./(]*(?:${LINK}[ .]*){0,2}$`);
/** Other short captions count only where they are read exactly. */
const OFTEN_PRINTED =
  'marca brand modelo model serie serial speed velmax numero number placa power total altura'.split(' ');
/** These are one letter from other text: "Marca DUALTRON", "provocado". */
const EXACT_ONLY = 'marcado marcaje revocado revocada anulado anulada'.split(' ');
/** Marta, María and Marco are one letter from "Marca". */
const GIVEN_NAME = /^mar(?:[git]a|c[eio]|c? )(?! ?[:y])/;
const LETTER = /[a-z]/;
/** A caption longer than this is no accident, even inside a run of letters. */
const UNMISTAKABLE_FIT = 5;

/** "de", "Nº": a word that only joins others. */
export const isLinkWord = (word) => LINK_WORD.test(word);

function isCaptionWord(folded, hit) {
  const { term, edits, fit, start, end } = hit;
  const read = textAt(folded, hit);
  const runsOn = LETTER.test(folded.charAt(end));
  // It would take the start of the next word: "Velocidad máx|ima".
  if ((runsOn && term.endsWith('max')) || (edits > 0 && /\W\w{1,3}$/.test(folded.slice(start, end + 1))))
    return false;
  if (EXACT_ONLY.includes(term)) return read === term && !runsOn && !LETTER.test(folded.charAt(start - 1));
  if (GIVEN_NAME.test(folded.slice(start))) return false;
  if (fit > UNMISTAKABLE_FIT) return true;
  const [lettersBefore] = /[a-z]*$/.exec(folded.slice(Math.max(0, start - UNMISTAKABLE_FIT), start));
  if (lettersBefore && !isLinkWord(lettersBefore)) return false;
  return OFTEN_PRINTED.includes(term) || (!runsOn && read.replace(/[./]/g, '') === term);
}

/** @returns {Caption[]} In reading order. */
export function findCaptions(page) {
  const { folded } = page;
  const words = [];
  for (const hit of findTerms(LEXICON, page)) {
    if (isCaptionWord(folded, hit) && !touchesAny(hit, words)) words.push(hit);
  }
  words.sort((left, right) => left.start - right.start);

  const runs = [];
  words.forEach((word, at) => {
    if (at > 0 && JOINS_CAPTION_WORDS.test(folded.slice(words[at - 1].end, word.start)))
      runs.at(-1).push(word);
    else runs.push([word]);
  });
  return runs.map((run, at) => {
    // "Nombre" by itself is a person's.
    const fields = run
      .map(({ term }) => FIELD_OF.get(term))
      .map((field) => (field === 'name' && run.length === 1 ? 'person' : field));
    const { end } = run.at(-1);
    const value = {
      start: end,
      end: Math.min(lineAround(folded, end).end, runs[at + 1]?.[0].start ?? Infinity),
    };
    return {
      field: FIELDS.find((field) => fields.includes(field)),
      fields,
      words: run,
      start: run[0].start,
      end,
      value,
    };
  });
}

export const mentions = (captions, ...wanted) =>
  captions.some(({ fields }) => fields.some((field) => wanted.includes(field)));
