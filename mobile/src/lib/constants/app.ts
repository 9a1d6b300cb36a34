/** The application id, which is also the URL scheme. It must equal `scheme` in app.json. */
export const APP_SCHEME = 'app.samaan.mobile';
