import { useMemo } from 'react';

import { photoUri } from '../services/photoService';

export const usePhotoUri = (photoUrl) => useMemo(() => (photoUrl ? photoUri(photoUrl) : null), [photoUrl]);
