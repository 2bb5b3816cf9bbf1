import camera from './camera.json';
import check from './check.json';
import common from './common.json';
import guide from './guide.json';
import law from './law.json';
import more from './more.json';
import place from './place.json';
import review from './review.json';
import saved from './saved.json';
import search from './search.json';
import updates from './updates.json';
import vehicle from './vehicle.json';

export default {
  ...camera,
  ...check,
  ...common,
  ...guide,
  ...law,
  ...more,
  ...place,
  ...review,
  ...saved,
  ...search,
  ...updates,
  ...vehicle,
};
