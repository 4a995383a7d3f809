/** `body` must already be escaped. */
export function devPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; background: #f8fafc; color: #0f172a }
  article { background: #fff; border: 1px solid #e2e8f0; border-radius: 16px; padding: 16px; margin: 12px 0 }
  h2 { font-size: 1rem; margin: 0 }
  p { white-space: pre-wrap; overflow-wrap: anywhere; margin: 8px 0 }
  small { color: #475569 }
  button { font: inherit; padding: 12px 16px; margin: 4px }
</style>
<h1>${title}</h1>
${body}
</html>`;
}
