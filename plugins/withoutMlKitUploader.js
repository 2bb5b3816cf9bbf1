import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
// Without the first, the transport finds nowhere to send an event and drops it. The others run the uploads.
const UPLOADER_COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
];

/** ML Kit has no switch for its usage metrics, so the manifest merger is told to leave their uploader out. */
export default function withoutMlKitUploader(config) {
  return withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [kind, className] of UPLOADER_COMPONENTS) {
      const name = `${TRANSPORT_PACKAGE}.${className}`;
      const others = (application[kind] ?? []).filter((component) => component.$['android:name'] !== name);
      application[kind] = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return mod;
  });
}
