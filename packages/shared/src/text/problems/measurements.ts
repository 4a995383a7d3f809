export const measurementProblems = {};
