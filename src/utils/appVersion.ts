import packageJson from '../../package.json';

/** Expo gives the native builds this same version, since app.json sets none. */
export const APP_VERSION = packageJson.version;
