import { decodeText } from './decodeText';

const text = '¿Dolor? Ольга 🙂\r\n';

it.each([
  ['UTF-8', Buffer.from(text)],
  ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${text}`)],
  ['UTF-16, as Windows saves it', Buffer.from(`\ufeff${text}`, 'utf16le')],
])('reads a file in %s', (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe(text);
});
