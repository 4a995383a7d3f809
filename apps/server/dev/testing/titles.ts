export function titlesOf(items: { title: string }[]): string[] {
  return items.map(({ title }) => title);
}
