import { translated } from '../translated';

export const consent = translated({
  en: {
    title: 'Before you begin',
    intro: 'Please read these and accept them to go on.',
    terms: 'Terms of use',
    dataUse: 'How your data is used',
    accept: 'I accept',
    changedTitle: 'The terms have changed',
    changedBanner: 'Accept the new terms to stay up to date',
    question: 'Do you accept the new terms?',
    notNow: 'Not now',
  },
  es: {
    title: 'Antes de empezar',
    intro: 'Lea lo siguiente y acéptelo para continuar.',
    terms: 'Condiciones de uso',
    dataUse: 'Cómo se usan sus datos',
    accept: 'Acepto',
    changedTitle: 'Las condiciones han cambiado',
    changedBanner: 'Acepte las nuevas condiciones para seguir al día',
    question: '¿Acepta las nuevas condiciones?',
    notNow: 'Ahora no',
  },
});
