export const ENTRY_PROBLEMS = {};
