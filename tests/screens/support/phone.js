// What the phone and its process hold, apart from the diary.

/** `zone` is the phone's own time zone, which `Date` does not follow. `locales` are its languages, or null for the usual one. */
export const phone = {
  zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  locales: null,
  twelveHours: false,
  process: 0,
};

/** As the real `once`, but forgets its result when the process ends. */
export const oncePerProcess = (once) => (run) => {
  const byProcess = new Map();
  return (...args) => {
    if (!byProcess.has(phone.process)) byProcess.set(phone.process, once(run));
    return byProcess.get(phone.process)(...args);
  };
};
