const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DEPENDENCIES_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * expo-camera's manifest has Google Play download its code scanner on installation, even with
 * `barcodeScannerEnabled: false`.
 */
module.exports = function withoutBarcodeDownload(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, DEPENDENCIES_KEY);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': DEPENDENCIES_KEY, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
};
