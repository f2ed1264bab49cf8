import app from '../../app.json';

export const APP_VERSION = app.expo.version;
