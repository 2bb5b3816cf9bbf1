export const MAGNIFICATIONS = [1, 1.5, 2, 3];

// expo-camera's `zoom` runs from 0 to 1 over the camera's own range, which it does not disclose. These are typical.
const IPHONE_MAX_ZOOM = 120;
// Most Android phones reach 4× to 8×. Assuming more than 6× would make the first step do nothing at 4×.
const ANDROID_MAX_ZOOM = 5.5;

/**
 * How expo-camera behaves on each platform. `fit` is how a photo relates to the preview: 'trimmed' to its shape,
 * larger than what it shows ('cover'), or shown whole in it ('contain').
 */
export const LENSES = {
  ios: {
    fit: 'trimmed',
    // It magnifies by maxZoom ** zoom.
    zoomFor: (magnification) => Math.log(magnification) / Math.log(IPHONE_MAX_ZOOM),
    // It takes only a few named sizes, and a page's small print needs the larger.
    pictureSizeFor: (shape) => (shape === 'document' ? '3840x2160' : '1920x1080'),
  },
  android: {
    fit: 'cover',
    // It magnifies by maxZoom * zoom, and never by less than 1.
    zoomFor: (magnification) => (magnification === 1 ? 0 : magnification / ANDROID_MAX_ZOOM),
    // It takes the nearest 4:3 size at or below this.
    pictureSizeFor: () => '2560x1920',
  },
  web: {
    // Set in public/index.html: webcams are landscape, and filling a portrait preview would hide most of a plate.
    fit: 'contain',
    zoomFor: (magnification) => (magnification - 1) / (ANDROID_MAX_ZOOM - 1),
    pictureSizeFor: () => undefined,
  },
};
