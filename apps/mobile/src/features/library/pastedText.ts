import { replaceWordSymbols } from '@mendalong/shared/text/wordSymbols';

const LINE_BREAK = /\r\n?|[\v\f\u2028\u2029]/g;
const BULLET = /^([ \t]*)(?:[•●]|[·\uf020-\uf0ff](?=\s))[^\S\n]*/gm;
const INNER_BULLET = /^[ \t]*(?:[◦▪]|[o§](?=\t))[^\S\n]*/gm;
/** Such as `1.`, `b)` or a dash, where the line's only tab follows it. */
const LIST_MARK = /^([ \t]*(?:\(?(?:\d+|[a-z]|[ivx]+)[.)]|[-–*✓✗☐]))\t(?!.*\t)/gim;
const ROWS_WITH_TABS = /^[ \t]*\S[^\t\n]*\t.*(?:\n[ \t]*\S[^\t\n]*\t.*)+/gm;

/** Enough to put one list inside another, and too little to stop a line from beginning a list. */
const INDENT = '   ';
const MOST_CELLS_ACROSS_A_PHONE = 3;

/** Rewrites the lists and tables that Word puts on the clipboard as Markdown. */
export function pastedToMarkdown(text: string): string {
  return replaceWordSymbols(text)
    .replace(LINE_BREAK, '\n')
    .replace(BULLET, '$1- ')
    .replace(INNER_BULLET, `${INDENT}- `)
    .replace(LIST_MARK, '$1 ')
    .replace(ROWS_WITH_TABS, toTable)
    .replaceAll('\t', INDENT);
}

function toTable(lines: string): string {
  const rows = lines.split('\n').map((line) => line.split('\t'));
  const [first = [], ...rest] = rows;
  // After merged cells there is no telling which column a value belongs to.
  if (rest.some((cells) => cells.length !== first.length)) return lines.replaceAll('\t', ' | ');

  const [headings, body] = areHeadings(first) ? [first, rest] : [first.map(() => ''), rows];
  const table = [headings, first.map(() => '-'), ...body].map(toTableRow).join('\n');
  return `\n${table}\n`;
}

/** A pasted table may have no headings, and one medicine's dose must never become another's label. */
function areHeadings(cells: string[]): boolean {
  return cells.length > MOST_CELLS_ACROSS_A_PHONE && !cells.some((cell) => /\p{N}/u.test(cell));
}

function toTableRow(cells: string[]): string {
  return `| ${cells.map((cell) => cell.replaceAll('|', '\\|')).join(' | ')} |`;
}
