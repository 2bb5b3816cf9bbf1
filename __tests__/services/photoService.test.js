import * as fc from 'fast-check';
import { URL } from 'node:url';

import { photoUri } from '../../services/photoService.js';

const PROJECT = process.env.EXPO_PUBLIC_SUPABASE_URL;
const BUCKET_PATH = '/storage/v1/object/public/content/';

afterEach(() => Object.assign(process.env, { EXPO_PUBLIC_SUPABASE_URL: PROJECT }));

test.each([
  ['photos/q9001.jpg', 'photos/q9001.jpg'],
  ['photos/brisa 2.jpg', 'photos/brisa%202.jpg'],
  [`${PROJECT}${BUCKET_PATH}photos/brisa%202.jpg?t=1`, 'photos/brisa%202.jpg'],
  [`https://elsewhere.invalid${BUCKET_PATH}q9001.jpg`, 'q9001.jpg'],
])('%s is read from our bucket', (photoUrl, object) => {
  expect(photoUri(photoUrl)).toBe(PROJECT + BUCKET_PATH + object);
});

test.each([
  null,
  'https://elsewhere.invalid/q9001.jpg',
  '//elsewhere.invalid/q9001.jpg',
  'file:///q9001.jpg',
  'data:image/png;base64,AAAA',
  '../private/q9001.jpg',
  `${BUCKET_PATH}%2e%2e/private/q9001.jpg`,
])('%s gives no photo', (photoUrl) => {
  expect(photoUri(photoUrl)).toBeNull();
});

test('there is no photo without settings', () => {
  Object.assign(process.env, { EXPO_PUBLIC_SUPABASE_URL: '' });
  expect(photoUri('photos/q9001.jpg')).toBeNull();
});

test('no text leads out of the bucket', () => {
  const unit = fc.constantFrom(
    BUCKET_PATH,
    'https:',
    '/',
    '\\',
    '.',
    '%2e',
    '%2F',
    '%25',
    '%',
    '@',
    '?',
    ' ',
    'a',
    '\ud800',
  );
  const property = fc.property(fc.string({ unit }), (photoUrl) => {
    const uri = photoUri(photoUrl);
    return uri === null || new URL(uri).href.startsWith(PROJECT + BUCKET_PATH);
  });
  fc.assert(property, { seed: 4, numRuns: 5000 });
});
