// Read here because React Native's URL is only part of the standard one.
const HTTPS_ADDRESS = /^https:\/\/(?:www\.)?([a-z\d.-]+)(?::\d+)?(?:[/?#]|$)/i;

/** "nhs.uk" for an https address, and null for anything else, also for one that hides its host behind a user name. */
export const hostOf = (url) => HTTPS_ADDRESS.exec(url ?? '')?.[1].toLowerCase() ?? null;
