import { photoUri } from '../services/photoService';

export const usePhotoUri = (photoUrl) => (photoUrl ? photoUri(photoUrl) : null);
