/** A browser's own dates follow a journey, and expo-localization would guess a zone from the language. */
export const phoneZone = () => null;
