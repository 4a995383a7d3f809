import { isSafeLink } from '@mendalong/shared/rules/library';
import { Lexer, Tokenizer, type Token, type Tokens } from 'marked';
import { pastedToMarkdown } from './pastedText';

/** Matches a heading, but not `# of tablets`, where the sign means "number". */
const HEADING = /^ {0,3}(#(?! +\p{Ll})|#{2,6}) +(.+)/u;
/** Matches a quotation, but not `> 2 kg`. */
const QUOTATION = /^> +[*¡¿]*\p{Lu}.*(?:\n>.*)*/u;
/** Matches a heading's underline, but not a lone `-` or `=` under a line. */
const UNDERLINE = /[-=]{3}\s*$/;
/** The bars at the ends of a table's row, and those inside a cell. */
const NOT_BETWEEN_CELLS = /^ *\||\\\||\| *$/g;
/** After one of these a star is a times sign, or points to a footnote. */
const END_OF_A_TERM = /[\p{L}\p{N})\]*\\]/u;
const BLANK_TO_FILL_IN = /^_{3,}/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function readArticle(text: string): Token[] {
  const tokenizer = new ClinicalTokenizer();
  return Lexer.lex(pastedToMarkdown(text), { gfm: true, breaks: true, tokenizer });
}

const asTyped = (): undefined => undefined;

/**
 * Markdown without the parts that would take a sign out of a dose or a limit, as in `1~2 tablets`,
 * `3*10 lifts` or `>2 kg`. Where a method returns nothing, the characters are read as plain text.
 */
class ClinicalTokenizer extends Tokenizer {
  override code = asTyped;
  override codespan = asTyped;
  override def = asTyped;
  override del = asTyped;
  override escape = asTyped;
  override fences = asTyped;
  override html = asTyped;
  override tag = asTyped;

  /** Keeps a `#` at the end too. */
  override heading(source: string): Tokens.Heading | undefined {
    const [raw, signs, text] = HEADING.exec(source) ?? [];
    if (!raw || !signs || !text) return undefined;
    return { type: 'heading', raw, depth: signs.length, text, tokens: this.lexer.inline(text) };
  }

  override lheading(source: string): Tokens.Heading | undefined {
    const [raw = ''] = this.rules.block.lheading.exec(source) ?? [];
    return UNDERLINE.test(raw) ? super.lheading(source) : undefined;
  }

  /** Keeps the `>`, because `> Two pillows` may mean "more than two pillows". */
  override blockquote(source: string): Tokens.Blockquote | undefined {
    const [raw] = QUOTATION.exec(source) ?? [];
    return raw ? { type: 'blockquote', raw, text: raw, tokens: this.lexer.inline(raw) } : undefined;
  }

  /** Markdown drops any cell that has no heading, and headings alone would draw no card. */
  override table(source: string): Tokens.Table | undefined {
    const [, headings = '', , rows = ''] = this.rules.block.table.exec(source) ?? [];
    const isWhole = rows.split('\n').every((row) => cellsIn(row) <= cellsIn(headings));
    return isWhole && rows.trim() !== '' ? super.table(source) : undefined;
  }

  override emStrong(
    source: string,
    _masked: string,
    before = ''
  ): Tokens.Em | Tokens.Strong | undefined {
    if (END_OF_A_TERM.test(before) || BLANK_TO_FILL_IN.test(source)) return undefined;
    // The masked source takes the middle of `**<70** or **>250**` for an HTML tag.
    const emphasis = super.emStrong(source, source, before);
    if (!emphasis || !LETTER_OR_DIGIT.test(emphasis.text)) return undefined;
    if (emphasis.type === 'strong') return emphasis;

    const endsInsideAWord = LETTER_OR_DIGIT.test(source.charAt(emphasis.raw.length));
    return endsInsideAWord || emphasis.text.includes('\n') ? undefined : emphasis;
  }

  override link(source: string): Tokens.Link | Tokens.Image | undefined {
    const link = super.link(source);
    return link && (link.type === 'image' || isSafeLink(link.href)) ? link : undefined;
  }

  override autolink(source: string): Tokens.Link | undefined {
    const link = super.autolink(source);
    return link && isSafeLink(link.href) ? link : undefined;
  }

  override br(source: string): Tokens.Br | undefined {
    return source.startsWith('\\') ? undefined : super.br(source);
  }

  /** Takes a blank whole, or its last two underscores could begin bold text. */
  override inlineText(source: string): Tokens.Text | undefined {
    const [raw] = BLANK_TO_FILL_IN.exec(source) ?? [];
    return raw ? { type: 'text', raw, text: raw } : super.inlineText(source);
  }
}

function cellsIn(row: string): number {
  return row.replace(NOT_BETWEEN_CELLS, '').split('|').length;
}
