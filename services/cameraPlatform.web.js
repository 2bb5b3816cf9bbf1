/** A page cannot open the browser's settings; the screen then says where they are. */
export const openSettings = () => Promise.reject(new Error('Settings cannot be opened from a page'));

export async function mayHaveCamera() {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some((device) => device.kind === 'videoinput');
}
