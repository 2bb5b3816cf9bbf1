// What labels say besides a name and a number. Patterns apply to folded text without separators.

const wordSet = (words) => new Set(words.split(' '));

/** Words of a catalog name that a label may leave out, and that identify nothing. */
export const FILLER_WORDS = wordSet('electric scooter kickscooter ekickscooter mi racing bikes motorsport');

const VARIANTS = 'pro max plus lite mini ultra dual duo evo sport master turbo limited elite xl xxl';

/** Words that make another model of the name before them. */
export const VARIANT_WORDS = wordSet(VARIANTS);

/** Words that tell a brand's models apart, but are printed on all sorts of goods. */
export const COMMON_WORDS = wordSet(
  `${VARIANTS} eco air one go gen urban city smart special advance advanced safety connected suspension ` +
    'essential serie series model eu es de us ii',
);

/** Captions that spell part of a name: "Max load" names no Max model, nor "V. max 25 km/h" a brand. */
export const NAME_LIKE_CAPTIONS =
  /max(?:im[aou]|[il1]?[o0]ad|speed|power|weight)|(?:v|vel|velocidad|carga|peso)max(?=\d+k|$(?<!vmax))/g;

/** A name may follow one of these with no space. */
export const NAME_LEAD_IN = /(?:marca|brand|make|m[o0]de[il1][o0]?|vmp|scooter|version)$/;

export const BRAND_CAPTION = /^(?:marca|brand|make)/;

export const MODEL_CAPTION = /^(?:marcay|y)?model/;

export const SCOOTER_CUE = /scooter|patinete|vmp|\dkm.?h|velocidad|movilidad/;

/** Loose enough for a garbled "certificado", "certificación" or "certificate". */
export const CERTIFICATE_CAPTION = /cert|[ft]icad|icaci|homolog|approval/;

/** Captions of serial, tax, model and other numbers that are no certificate. */
export const OTHER_CODES = 'serie serial bastidor model modelo informe report lote batch'.split(' ');
const OTHER_CODE_INITIALS = 'sn|vin|cif|nif|vat|ref|lot|pn|cp';

export const OTHER_CODE_CAPTION = new RegExp(
  `(?:${OTHER_CODES.join('|')}|^(?:${OTHER_CODE_INITIALS}))(?:n|no|num|numero|number)?$`,
);

export const SERIAL_CAPTION = /serie|serial|bastidor|^sn/;

const CAPTION_STEMS =
  'cert|veloc|maxim|speed|serie|serial|bastidor|numer|number|marca|brand|make|model|version|year|fabric|' +
  'construc|identific|homolog|approval|electric|scooter|patinete|vehic|movilidad|personal|ficha|caracter|tecnic';

/** A word that is a caption or a unit, or that runs into one. */
export const CAPTION_WORD = new RegExp(`${CAPTION_STEMS}|^(?:a.?o|vel|v?max|load|vmp|km.?h?)(?![a-z])`);

export const UNIT_WORD = /^(?:w|wh|kw|mah|mm|cm|kg|g|ml|rpm|hz|lm|eur|euros)$/;
