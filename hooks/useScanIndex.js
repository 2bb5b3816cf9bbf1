import { buildScanIndex } from '../domain/scan';
import { oncePer } from '../utils/oncePer';
import { useContent } from './useContent';

const scanIndexOf = oncePer(buildScanIndex);

/** Built once for each version of the catalog, the first time that the scanner needs it. */
export const useScanIndex = () => scanIndexOf(useContent().vehicles);
