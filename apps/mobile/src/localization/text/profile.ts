import { translated } from '../translated';

export const profile = translated({
  en: {
    name: 'Name',
    address: { email: 'E-mail address', sms: 'Phone number' },
    newAddress: { email: 'New e-mail address', sms: 'New phone number' },
    notGiven: 'Not given',
    intro: 'You sign in with your e-mail address or phone number, and messages are sent there.',
    introWithoutSms:
      'Messages are sent to your e-mail address. A phone number cannot be changed here, because this clinic cannot text you a code to confirm it.',
    codeSent: 'We have sent a six-digit code to {{address}}. It works for 10 minutes.',
    code: 'Code',
    confirm: 'Confirm',
    startAgain: 'Send another code',
    saved: 'Your profile is saved',
    currentPassword: 'Current password',
    passwordIntro: 'You stay signed in on this phone. Any other phone is signed out.',
    savePassword: 'Save new password',
    passwordChanged: 'Your password is changed',
    acceptedOn: 'You accepted this version on {{date}}.',
  },
  es: {
    name: 'Nombre',
    address: { email: 'Correo electrónico', sms: 'Número de teléfono' },
    newAddress: { email: 'Nuevo correo electrónico', sms: 'Nuevo número de teléfono' },
    notGiven: 'Sin indicar',
    intro: 'Usted inicia sesión con su correo o su teléfono, y ahí recibe los mensajes.',
    introWithoutSms:
      'Los mensajes se envían a su correo. El teléfono no se puede cambiar aquí, porque este centro no puede enviarle un código por SMS para confirmarlo.',
    codeSent: 'Hemos enviado un código de seis cifras a {{address}}. Vale durante 10 minutos.',
    code: 'Código',
    confirm: 'Confirmar',
    startAgain: 'Enviar otro código',
    saved: 'Su perfil se ha guardado',
    currentPassword: 'Contraseña actual',
    passwordIntro: 'La sesión sigue abierta en este teléfono y se cierra en cualquier otro.',
    savePassword: 'Guardar contraseña',
    passwordChanged: 'Su contraseña ha cambiado',
    acceptedOn: 'Aceptó esta versión el {{date}}.',
  },
});
