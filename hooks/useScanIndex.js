import { buildScanIndex } from '../domain/scan';
import { oncePer } from '../utils/oncePer';
import { useContent } from './useContent';

const scanIndexOf = oncePer(({ vehicles, brands }) => buildScanIndex(vehicles, brands));

/** Built once for each version of the content, the first time that the scanner needs it. */
export const useScanIndex = () => scanIndexOf(useContent());
