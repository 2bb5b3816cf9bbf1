import { useWindowDimensions } from 'react-native';

import { gutterFor } from '../theme';

export const useGutter = () => ({ paddingHorizontal: gutterFor(useWindowDimensions().width) });
