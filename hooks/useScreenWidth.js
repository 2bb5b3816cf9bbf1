import { useWindowDimensions } from 'react-native';

import { gutterFor, isNarrow } from '../theme';

export const useGutter = () => ({ paddingHorizontal: gutterFor(useWindowDimensions().width) });

/** The smallest phones leave out what is only a convenience. */
export const useIsNarrow = () => isNarrow(useWindowDimensions().width);
