import type { MarkedToken, Token } from 'marked';

/** The lexer runs with no extensions, so every token is one of marked's own. */
export function visibleTokens(tokens: Token[]): MarkedToken[] {
  return tokens.filter((token): token is MarkedToken => !['space', 'def'].includes(token.type));
}
