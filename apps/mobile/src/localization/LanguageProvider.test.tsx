import { renderHook } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { LanguageProvider } from './LanguageProvider';

it.each([
  ['es-MX', '12,000'],
  ['es-ES', '12.000'],
])('writes a number inside a sentence as a phone in %s does', (phoneLocale, number) => {
  const wrapper = (props) => (
    <LanguageProvider language="es" phoneLocale={phoneLocale} {...props} />
  );

  const { t } = renderHook(() => useTranslation(), { wrapper }).result.current;

  expect(t('outbox.waiting', { count: 12_000 })).toBe(`${number} registros pendientes de enviar`);
});
