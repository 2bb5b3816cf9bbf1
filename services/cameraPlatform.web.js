/** A page cannot open the browser's settings; the screen then says where they are. */
export const openSettings = () => Promise.reject(new Error('Settings cannot be opened from a page'));

// Set in public/index.html: webcams are landscape, and filling a portrait preview would hide most of a plate.
export const PREVIEW_FIT = 'contain';

export async function mayHaveCamera() {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some((device) => device.kind === 'videoinput');
}
