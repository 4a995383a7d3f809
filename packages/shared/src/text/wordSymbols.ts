/** Word copies a character of its Symbol or Wingdings font as a private code, which a phone cannot draw. */
const SYMBOLS: Record<string, string> = {
  '\uf02b': '+',
  '\uf02d': '-',
  '\uf03c': '<',
  '\uf03d': '=',
  '\uf03e': '>',
  '\uf061': 'α',
  '\uf062': 'β',
  '\uf06d': 'µ',
  '\uf076': '•',
  '\uf07e': '~',
  '\uf0a3': '≤',
  '\uf0a7': '▪',
  '\uf0ad': '↑',
  '\uf0ae': '→',
  '\uf0af': '↓',
  '\uf0b0': '°',
  '\uf0b1': '±',
  '\uf0b3': '≥',
  '\uf0b4': '×',
  '\uf0b7': '•',
  '\uf0bb': '≈',
  '\uf0d8': '•',
  '\uf0e0': '→',
  '\uf0fb': '✗',
  '\uf0fc': '✓',
};

export function replaceWordSymbols(text: string): string {
  return text.replace(/[\uf020-\uf0ff]/g, (code) => SYMBOLS[code] ?? code);
}
