/**
 * EAS increments the build number remotely and writes it to the app's target only. expo-widgets
 * reads `ios.buildNumber`, and the App Store rejects a widget whose number differs from the app's.
 */
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER ?? '1' },
});
