/** For each weekday, a list of the `forms` with its name in place of "#". */
export const eachWeekday = (names, forms) => names.map((name) => forms.replaceAll('#', name));

export const anyWeekday = (names, forms) => eachWeekday(names, forms).join(', ');
