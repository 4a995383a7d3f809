export const providerProblems = {};
