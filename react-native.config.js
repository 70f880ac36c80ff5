// Crashlytics' Xcode build phase fails without a GoogleService-Info.plist.
const withoutCrashlyticsBuildPhase = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: process.env.GOOGLE_SERVICE_INFO_PLIST ? {} : withoutCrashlyticsBuildPhase };
