const firstRole = (terms, role) =>
  terms.find(({ is }, index) => is[role] !== undefined && !terms[index - 1]?.is.without)?.is[role] ?? null;

/** The slot and day that the text names. A named meal beats a time of day: "a snack this morning" is a snack. */
export const readWhen = (terms) => {
  const day = firstRole(terms, 'day');
  return {
    slot: firstRole(terms, 'slot') ?? firstRole(terms, 'timeOfDay'),
    dayOffset: day === null ? null : Number(day),
  };
};
