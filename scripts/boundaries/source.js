import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as v from 'valibot';

const ATLAS_FILE = createRequire(import.meta.url).resolve('es-atlas/es/municipalities.json');

const shapeSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^\d{5}$/)),
  type: v.picklist(['Polygon', 'MultiPolygon']),
  arcs: v.pipe(v.array(v.unknown()), v.nonEmpty()),
});
const topologySchema = v.object({
  type: v.literal('Topology'),
  arcs: v.array(v.unknown()),
  objects: v.object({ municipalities: v.object({ geometries: v.array(shapeSchema) }) }),
});

function readJson(file) {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (cause) {
    throw new Error(`Cannot read ${file} as JSON: ${cause.message}`, { cause });
  }
}

/** Reads municipal limits in TopoJSON; those of the es-atlas package unless a file is given. */
export function readTopology(file = ATLAS_FILE) {
  const topology = readJson(file);
  const [issue] = v.safeParse(topologySchema, topology, { abortEarly: true }).issues ?? [];
  if (!issue) return topology;
  throw new Error(
    `${file} must be TopoJSON with a "municipalities" object of polygons whose ids are five-digit INE codes.\n` +
      `${v.getDotPath(issue) ?? 'The file'}: ${issue.message}`,
  );
}
