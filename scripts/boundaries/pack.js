import polyline from 'google-polyline';
import { bbox, feature } from 'topojson-client';

import { allMunicipalities } from '../../publisher/municipalityRows.js';

// How far a drawn border may be from the real one. es-atlas has 10 points to a shape; IGN's at 20 m has 69.
const COARSE_MARGIN_METRES = 500;
const FINE_MARGIN_METRES = 50;
const FINE_POINTS_PER_SHAPE = 60;
// es-atlas shrinks twelve small municipalities to a dot or a line. Rafal reaches 1,662 m from its dot.
const COLLAPSED_MARGIN_METRES = 1700;
const COLLAPSED_SQUARE_DEGREES = 1e-10;

// Codes from here on are shared lands, North African islets and Gibraltar.
const FIRST_CODE_OF_OTHER_LAND = '53000';
const GALDAKAO_CODE = '48036';
const USANSOLO = { ineCode: '48916', name: 'Usansolo', province: 'Bizkaia' };

const isMunicipality = (shape) => shape.id < FIRST_CODE_OF_OTHER_LAND;

/** Gives the function that lists the municipalities drawn as one shape. */
function municipalityFinder(shapes) {
  const drawn = new Set(shapes.map((shape) => shape.id));
  const named = allMunicipalities([]).map(({ ineCode, name, province }) => ({ ineCode, name, province }));
  const missing = named.filter(({ ineCode }) => !drawn.has(ineCode));
  if (missing.length > 0) {
    const [{ name, ineCode }] = missing;
    throw new Error(
      `The boundaries leave out ${missing.length} of Spain's municipalities, such as ${name} (${ineCode}).`,
    );
  }
  const byCode = new Map([...named, USANSOLO].map((municipality) => [municipality.ineCode, municipality]));
  return (shape) => {
    if (!isMunicipality(shape)) return [];
    const own = byCode.get(shape.id) ?? {
      ineCode: shape.id,
      name: shape.properties?.name ?? '',
      province: '',
    };
    // Older limits still draw Usansolo as part of Galdakao.
    return shape.id === GALDAKAO_CODE && !drawn.has(USANSOLO.ineCode) ? [own, USANSOLO] : [own];
  };
}

function ringArea(ring) {
  const strips = ring.slice(1).map(([x, y], before) => (x - ring[before][0]) * (y + ring[before][1]));
  return Math.abs(strips.reduce((sum, strip) => sum + strip, 0)) / 2;
}

function outlineOf(topology, shape) {
  const { coordinates } = feature(topology, shape).geometry;
  const rings = shape.type === 'Polygon' ? coordinates : coordinates.flat();
  const corner = (pick) =>
    rings
      .flat()
      .reduce((best, point) => [pick(best[0], point[0]), pick(best[1], point[1])])
      .map((degrees) => Number(degrees.toFixed(5)))
      .reverse();
  const collapsed = isMunicipality(shape) && rings.every((ring) => ringArea(ring) < COLLAPSED_SQUARE_DEGREES);
  return {
    box: [corner(Math.min), corner(Math.max)],
    // TopoJSON writes ~index for a line that is walked backwards.
    lines: shape.arcs.flat(2).map((index) => (index < 0 ? ~index : index)),
    ...(collapsed && { marginMetres: COLLAPSED_MARGIN_METRES }),
  };
}

function encodeLine(topology, index) {
  const { coordinates } = feature(topology, { type: 'LineString', arcs: [index] }).geometry;
  return polyline.encode(coordinates.map(([longitude, latitude]) => [latitude, longitude]));
}

/** Turns municipal limits into what the function's resolver reads. */
export function packBoundaries(topology) {
  const [west, south, east, north] = bbox(topology);
  if (!(west > -19 && east < 5 && south > 27 && north < 44)) {
    throw new Error('The boundaries must be those of Spain, in degrees, with longitude before latitude.');
  }
  const shapes = topology.objects.municipalities.geometries;
  const municipalitiesOf = municipalityFinder(shapes);
  const points = topology.arcs.reduce((sum, arc) => sum + arc.length, 0);
  return {
    marginMetres: points / shapes.length >= FINE_POINTS_PER_SHAPE ? FINE_MARGIN_METRES : COARSE_MARGIN_METRES,
    areas: shapes.map((shape) => ({
      municipalities: municipalitiesOf(shape),
      ...outlineOf(topology, shape),
    })),
    lines: topology.arcs.map((_arc, index) => encodeLine(topology, index)),
  };
}
