export const FIELD_PROBLEMS = {};
