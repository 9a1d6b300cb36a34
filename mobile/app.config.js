const API_URL_PATTERN = /^https:\/\/.*[^/]$/;

function validateReleaseSettings(env) {
  // Both platforms refuse plain HTTP in a release build.
  if (!API_URL_PATTERN.test(env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL in mobile/.env to an https:// URL without a trailing slash, ' +
        `got ${env.EXPO_PUBLIC_API_URL}`,
    );
  }
  if (!env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID && !env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) {
    throw new Error(
      'Set EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID or EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID in mobile/.env',
    );
  }
}

/** Returns app.json unchanged, and fails a release build whose settings are missing. */
module.exports = ({ config }) => {
  if (process.env.NODE_ENV === 'production') {
    validateReleaseSettings(process.env);
  }
  return config;
};
