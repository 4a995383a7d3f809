/** The reasons for a skip that take one tap. A record carries the words themselves. */
export const skipReasons = {
  en: { pain: 'Too much pain', tired: 'Too tired', advised: 'I was told not to' },
  es: { pain: 'Demasiado dolor', tired: 'Demasiado cansancio', advised: 'Me indicaron no hacerla' },
};
