import { useEffect } from 'react';

import { sweepFrames } from '../services/frameFiles';

export const useFrameSweep = () => useEffect(() => sweepFrames(), []);
