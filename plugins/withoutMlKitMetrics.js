const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit reports usage metrics to Google and has no opt-out. Without the service that names the
 * upload backend, its transport library drops the events.
 */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== TRANSPORT_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': TRANSPORT_SERVICE, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
};
