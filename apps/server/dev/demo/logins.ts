/** Every account in the demo clinic has this password. */
export const DEMO_PASSWORD = 'willow harbour kite';

export const demoNurse = {
  name: 'Nora Lindqvist',
  email: 'nurse@riverside.test',
  phone: '+12025550111',
};
export const demoAdmin = {
  name: 'Samuel Adeyemi',
  email: 'admin@riverside.test',
  phone: '+12025550112',
};

/** Every other patient signs in the same way, as `firstname.lastname@example.test`. */
export const demoPatient = { name: 'Margaret Okafor', email: 'margaret.okafor@example.test' };

/** She reads Spanish. */
export const demoSpanishPatient = { name: 'Rosa Jiménez', email: 'rosa.jimenez@example.test' };

/** The daughter of Margaret Okafor and Walter Brandt, and in both of their care circles. */
export const demoCarer = { name: 'Grace Okafor', email: 'grace.okafor@example.test' };
