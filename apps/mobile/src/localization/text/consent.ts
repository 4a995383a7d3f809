import { translated } from '../translated';

export const consent = translated({
  en: {
    title: 'Before you begin',
    intro: 'Please read these and accept them to go on.',
    terms: 'Terms of use',
    dataUse: 'How your data is used',
    accept: 'I accept',
  },
  es: {
    title: 'Antes de empezar',
    intro: 'Lea lo siguiente y acéptelo para continuar.',
    terms: 'Condiciones de uso',
    dataUse: 'Cómo se usan sus datos',
    accept: 'Acepto',
  },
});
