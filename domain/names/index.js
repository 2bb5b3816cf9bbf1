export { brandNamesOf, namesOf } from './vehicleNames.js';
export { isFiller, isVariant, nameWords, printedForms, tellsSistersApart } from './words.js';
