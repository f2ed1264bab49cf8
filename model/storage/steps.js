/** One figure a day: 0 is a record and null is none. */
export const saveSteps = (session, { date, steps }) =>
  steps == null ? session.remove('StepsEntry', [date]) : session.put('StepsEntry', [{ date, steps }]);
