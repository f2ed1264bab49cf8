// What is wrong, as a code with its values. viewmodel/language/problems has the sentence for each code.
// A problem is a string, since that is all that zod, react-hook-form and an Error carry as their message.

const OPENING = '{"code":';

export const problem = (code, values) => JSON.stringify({ code, ...values });

/** `{ code, ...values }`, or null for any other text. */
export const readProblem = (text) => (text?.startsWith(OPENING) ? JSON.parse(text) : null);
