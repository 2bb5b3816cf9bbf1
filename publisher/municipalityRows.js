import topology from 'es-atlas/es/municipalities.json' with { type: 'json' };

// Higher codes are shared lands and Gibraltar.
const LAST_PROVINCE_CODE = '52';

function atlasMunicipalities() {
  const { objects } = topology;
  const provinces = new Map(objects.provinces.geometries.map(({ id, properties }) => [id, properties.name]));
  return objects.municipalities.geometries
    .filter(({ id }) => id.slice(0, 2) <= LAST_PROVINCE_CODE)
    .map(({ id, properties }) => ({
      ineCode: id,
      name: properties.name,
      province: provinces.get(id.slice(0, 2)),
    }));
}

/** Every municipality. The overridden ones come first, so that a row's number is the one in the file. */
export function allMunicipalities(overrides) {
  const atlas = new Map(atlasMunicipalities().map((row) => [row.ineCode, row]));
  const overridden = overrides.map((row) => ({ ...atlas.get(row.ineCode), ...row }));
  for (const { ineCode } of overrides) atlas.delete(ineCode);
  return [...overridden, ...atlas.values()];
}
