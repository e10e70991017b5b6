// CommonJS, since the build's own config reads it too.

/** What the Android app is handed when Health Connect's privacy link opens it. */
exports.PRIVACY_LINK = 'app://privacy';
