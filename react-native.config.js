const { hasFirebaseFiles } = require('./firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// Linked Firebase modules add build phases and start-up code that need the Firebase files.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
