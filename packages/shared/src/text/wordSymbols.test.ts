import { expect, it } from 'vitest';
import { noteSchema } from '../contracts/fields';

it('stores the signs of Word’s Symbol font as characters that a phone can draw', () => {
  expect(noteSchema.parse('\uf0b7 50 \uf06dg if \uf0b338 \uf0b0C')).toBe('• 50 µg if ≥38 °C');
});
