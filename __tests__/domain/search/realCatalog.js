import * as v from 'valibot';

import { brandSchema } from '../../../domain/bundle/tables/brands.js';
import { vehicleSchema } from '../../../domain/bundle/tables/vehicles.js';
import { readContentFile } from '../../../publisher/contentFile.js';
import { publishedVehicles } from '../../../publisher/vehicleRows.js';

const rowsOf = (table) => readContentFile('content', table).rows;

/** The vehicles and brands of content/, since real names are odder than any that a test would make up. */
export const content = {
  vehicles: v.parse(v.array(vehicleSchema), publishedVehicles(rowsOf('vehicles'), rowsOf('rules'))),
  brands: v.parse(v.array(brandSchema), rowsOf('brands')),
};
