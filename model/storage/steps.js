/** One figure a day: 0 is a record and null is none. `from` is the date that the figure had before, if any. */
export const saveSteps = async (session, { date, steps }, from = null) => {
  if (from != null && (from !== date || steps == null)) await session.remove('StepsEntry', [from]);
  if (steps != null) await session.put('StepsEntry', [{ date, steps }]);
};
