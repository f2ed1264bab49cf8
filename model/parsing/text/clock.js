const WRITTEN_TIME = /^(\d{1,2})(?:[:.hu](\d\d))?$/i;

/** `{ hour, minute, isExact }` for "8", "8.30" or "20h15", or null. An hour that is not exact may be after noon. */
export const clockOf = (typed, halfOfDay) => {
  const [, hours, minutes = 0] = typed.match(WRITTEN_TIME) ?? [];
  if (!(hours < 24 && minutes < 60)) return null;
  const hour = halfOfDay ? (hours % 12) + Number(halfOfDay) : Number(hours);
  return { hour, minute: Number(minutes), isExact: Boolean(halfOfDay) || hours.startsWith('0') };
};
