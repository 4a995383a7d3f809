const TITLE = /^(mr|mrs|ms|miss|mx|dr|dra|prof|rev|sr|sra|srta)\.?\s+/i;
const SURNAME_FIRST = /^([^\s,]+),\s*(.+)$/;

/** The given name comes first, also for "Mrs Edith Moss" and for a chart's "Moss, Edith". */
function wordsOf(name: string): string[] {
  return name.replace(SURNAME_FIRST, '$2 $1').replace(TITLE, '').split(/\s+/);
}

export function firstNameOf(name: string): string {
  const [first = name] = wordsOf(name);
  return first;
}

export function initialsOf(name: string): string {
  const [first = '', ...others] = wordsOf(name).map(([letter = '']) => letter.toUpperCase());
  return first + (others.at(-1) ?? '');
}
