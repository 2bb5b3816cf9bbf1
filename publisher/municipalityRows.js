import topology from 'es-atlas/es/municipalities.json' with { type: 'json' };

import { nameSpellings, provinceCode, shareSpelling } from '../domain/municipalityNames.js';
import populations from './townPopulations.json' with { type: 'json' };

// Higher codes are shared lands and Gibraltar.
const LAST_PROVINCE_CODE = '52';

function readAtlas() {
  const { objects } = topology;
  const provinces = new Map(objects.provinces.geometries.map(({ id, properties }) => [id, properties.name]));
  return new Map(
    objects.municipalities.geometries
      .filter(({ id }) => provinceCode(id) <= LAST_PROVINCE_CODE)
      .map(({ id, properties: { name } }) => [
        id,
        { ineCode: id, name, province: provinces.get(provinceCode(id)), population: populations[id] ?? null },
      ]),
  );
}

const ATLAS = readAtlas();

/** A renamed town is still found by the name that it had. */
function overriding(known, row) {
  const town = { ...known, ...row };
  const otherNames = town.otherNames ?? [];
  if (!known || !Array.isArray(otherNames)) return town;
  const spellings = [town.name, ...otherNames].flatMap((name) => nameSpellings(String(name)));
  const isFound = nameSpellings(known.name).every((spelling) => spellings.includes(spelling));
  return isFound ? town : { ...town, otherNames: [...otherNames, known.name] };
}

/** Every municipality. The overridden ones come first, so that a row's number is the one in the file. */
export function allMunicipalities(overrides) {
  const overridden = new Set(overrides.map((row) => row.ineCode));
  return [
    ...overrides.map((row) => overriding(ATLAS.get(row.ineCode), row)),
    ...[...ATLAS.values()].filter(({ ineCode }) => !overridden.has(ineCode)),
  ];
}

/** A postcode looks like an INE code, and is often another town's. So a row about a town's rules names it too. */
export function* misnamedTownFaults({ ineCode, name, otherNames, verified, councilUrl }) {
  const isAboutRules = verified || councilUrl;
  if (!isAboutRules && !name) return;
  const coded = ATLAS.get(ineCode);
  const whose = `${ineCode} is ${coded ? `the INE code of ${coded.name}` : 'no INE code'}`;
  if (!name) {
    yield ['name', `Name the town too, to guard against a wrong code: ${whose}`];
    return;
  }
  const goesBy = (town, names) => names.some((each) => shareSpelling(town.name, String(each)));
  if (coded && goesBy(coded, [name, otherNames ?? []].flat())) return;

  // A postcode starts with its province's code. A town that is only renamed may have a namesake elsewhere.
  const isCandidate = (town) => isAboutRules || provinceCode(town.ineCode) === provinceCode(String(ineCode));
  const namesakes = [...ATLAS.values()].filter((town) => isCandidate(town) && goesBy(town, [name]));
  const codes = namesakes.map((town) => `${town.ineCode} (${town.province})`).join(' or ');
  if (codes) yield ['ineCode', `${whose}. ${name} is ${codes}. Is this its postcode?`];
  else if (coded && isAboutRules)
    yield ['name', `${whose}. If that town was renamed, list its former name in otherNames`];
}
