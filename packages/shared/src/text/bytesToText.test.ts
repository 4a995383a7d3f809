import { expect, it } from 'vitest';
import { bytesToText } from './bytesToText';

const text = '¿Dolor? Ольга 🙂\r\n';

it.each([
  ['UTF-8', Buffer.from(text)],
  ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${text}`)],
  ['UTF-16, as Windows saves it', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16 with the high byte first', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('reads a file in %s', (_encoding, bytes) => {
  expect(bytesToText(Uint8Array.from(bytes))).toBe(text);
});

it('reads a file in Windows-1252', () => {
  const bytes = Buffer.from('Ll\xe1menos ma\xf1ana \x96 don\x92t wait', 'latin1');

  expect(bytesToText(Uint8Array.from(bytes))).toBe('Llámenos mañana – don’t wait');
});
