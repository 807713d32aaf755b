const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** A build includes Crashlytics only when both files are present. */
const hasFirebaseFiles = Object.values(FIREBASE_FILES).every((file) =>
  existsSync(path.join(__dirname, file)),
);

module.exports = { FIREBASE_FILES, hasFirebaseFiles };
