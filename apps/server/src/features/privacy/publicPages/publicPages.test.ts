import { describe, expect, it } from 'vitest';
import { serverForTests } from '#dev/testing/serverForTests';
import { deleteAccountText } from './deleteAccount.text';
import { privacyText } from './privacy.text';
import { publicPage } from './publicPage';

const server = serverForTests();

const operator = { name: 'Hip & <b>Knee', email: 'privacy@example.test' };

describe.each([
  ['/privacy', privacyText, 'Privacy policy', 'Política de privacidad'],
  ['/delete-account', deleteAccountText, 'Delete your Mendalong', 'Eliminar su cuenta'],
])('%s', (path, textFor, englishTitle, spanishTitle) => {
  it('opens with no sign-in', async () => {
    expect((await server.visitor.get(path)).body).toContain(`<h1>${englishTitle}`);
  });

  it('follows the browser’s language', async () => {
    const browser = server.visitor.withHeaders({ 'accept-language': 'es-MX,es;q=0.9' });

    expect((await browser.get(path)).body).toContain(`<h1>${spanishTitle}`);
  });

  it('puts the language of its link before the browser’s', async () => {
    const browser = server.visitor.withHeaders({ 'accept-language': 'en-US' });

    expect((await browser.get(`${path}?language=es`)).body).toContain(`<h1>${spanishTitle}`);
  });

  it.each(['en', 'es'])('names the operator as text in %s', (language) => {
    expect(publicPage(textFor(operator), language).controls).toContain('Hip &amp; &lt;b&gt;Knee');
  });

  it.each(['en', 'es'])('links to the operator’s address in %s', (language) => {
    expect(publicPage(textFor(operator), language).controls).toContain(
      'href="mailto:privacy@example.test"'
    );
  });

  it('has as many paragraphs in Spanish as in English', () => {
    const { en, es } = textFor(operator);
    const shapeOf = ({ sections }) => sections.map(({ paragraphs }) => paragraphs.length);

    expect(shapeOf(es)).toEqual(shapeOf(en));
  });
});

it('sends someone with no app to their provider where the operator gave no address', async () => {
  const { body } = await server.visitor.get('/delete-account');

  expect(body).toContain('Ask the care provider that invited you.');
  expect(body).not.toMatch(/write to|mailto/);
});
