// The time zone that the person is in. Hermes keeps the zone that it started in, so after a journey a Date's own hours
// and offset are wrong. Intl, given the zone's name, asks the phone.

const MINUTE_MS = 60000;
const NUMERIC = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' };

let zone = { name: null, format: null };

const formatFor = (timeZone) => {
  try {
    return new Intl.DateTimeFormat('en-US', { ...NUMERIC, hourCycle: 'h23', timeZone });
  } catch (error) {
    // Hermes refuses some names that phones give. The engine's own zone is then the best that is known.
    if (error.name === 'RangeError') return null;
    throw error;
  }
};

/** Takes an IANA name, or null for the engine's own zone, which is right in Node and in browsers. */
export const setZone = (name) => {
  if (name !== zone.name) zone = { name, format: name ? formatFor(name) : null };
};

/** The minutes that the clocks are ahead of UTC at `time`, in milliseconds since 1970. */
export const offsetAt = (time) => {
  if (!zone.format) return -Math.round(new Date(time).getTimezoneOffset());
  const [month, day, year, hour, minute] = zone.format.format(time).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(time / MINUTE_MS);
};
