export const pathwayProblems = {
  articleTooLong: {
    en: 'Use at most 20,000 characters.',
    es: 'Use 20 000 caracteres como máximo.',
  },
};
