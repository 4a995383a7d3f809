/** Hermes decodes only UTF-8. Notepad's "Unicode", and PowerShell, save UTF-16 behind this mark. */
const UTF_16_MARK = [0xff, 0xfe];

export function decodeText(bytes: Uint8Array): string {
  const isUtf16 = UTF_16_MARK.every((byte, position) => bytes[position] === byte);
  if (!isUtf16) return new TextDecoder().decode(bytes);

  const units = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let text = '';
  for (let position = UTF_16_MARK.length; position + 1 < bytes.length; position += 2) {
    text += String.fromCharCode(units.getUint16(position, true));
  }
  return text;
}
