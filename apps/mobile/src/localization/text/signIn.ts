import { translated } from '../translated';

export const signIn = translated({
  en: {
    welcome: 'Welcome to Mendalong',
    tagline: 'Your care, one day at a time.',
    identifier: 'E-mail or phone number',
    password: 'Password',
    submit: 'Sign in',
    expired:
      'Please sign in again. Entries that were waiting are safe, and will be sent when you do.',
    firstTime: 'First time here? Your care team sends you an invite.',
    haveCode: 'I have an invite code',
    chooseProvider: 'Which provider?',
  },
  es: {
    welcome: 'Le damos la bienvenida a Mendalong',
    tagline: 'Su atención, día a día.',
    identifier: 'Correo o número de teléfono',
    password: 'Contraseña',
    submit: 'Iniciar sesión',
    expired:
      'Vuelva a iniciar sesión. Los registros pendientes están a salvo y se enviarán entonces.',
    firstTime: '¿Es su primera vez? Su equipo de atención le envía una invitación.',
    haveCode: 'Tengo un código de invitación',
    chooseProvider: '¿Qué centro?',
  },
});
