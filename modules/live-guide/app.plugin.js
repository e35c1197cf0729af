const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android recreates the activity for any configuration change that the manifest does not list, and
 * destroying the activity shuts expo-speech's engine down for the life of the process.
 */
const CONFIG_CHANGES = ['density', 'fontScale', 'fontWeightAdjustment'];

/** Keeps the activity, and with it the live guide's voice, across a change of display settings. */
module.exports = function withLiveGuide(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const listedChanges = activity.$['android:configChanges'].split('|');
    const changes = new Set([...listedChanges, ...CONFIG_CHANGES]);
    activity.$['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
};
