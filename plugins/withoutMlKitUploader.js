import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withInfoPlist } = configPlugins;

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
// Without the first, the transport finds nowhere to send an event and drops it. The others run the uploads.
const UPLOADER_COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
];

// Thirty-two zero bytes: the SHA-256 of no known key.
const PIN_OF_NO_CERTIFICATE = Buffer.alloc(32).toString('base64');

function withoutAndroidUploader(config) {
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

/** The iOS uploader goes through URLSession, so App Transport Security ends each of its connections. */
function withIosUploadsRefused(config) {
  return withInfoPlist(config, (mod) => {
    const security = (mod.modResults.NSAppTransportSecurity ??= {});
    security.NSPinnedDomains = {
      ...security.NSPinnedDomains,
      'googleapis.com': {
        NSIncludesSubdomains: true,
        NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': PIN_OF_NO_CERTIFICATE }],
      },
    };
    return mod;
  });
}

/** ML Kit has no switch for its usage metrics, so each platform is told to stop their upload. */
export default function withoutMlKitUploader(config) {
  return withIosUploadsRefused(withoutAndroidUploader(config));
}
