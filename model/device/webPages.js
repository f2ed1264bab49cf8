/** Phones have a browser inside the app. */
export const showWebPage = (url, showInApp) => showInApp(url);
