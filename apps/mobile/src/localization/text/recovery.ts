import { translated } from '../translated';

export const recovery = translated({
  en: {
    title: 'This phone cannot open the app’s data',
    body: 'Restart your phone and try again. If that does not help, you can reset the app.',
    offer: 'Reset the app',
    question: 'Reset the app?',
    signInLost: 'You will have to sign in again. Reminders stop until you do.',
    entriesKept: 'Entries that are not sent yet stay on this phone, and are sent once you sign in.',
    everythingLost:
      'This erases what is kept only on this phone, such as unfinished answers and messages, photos that are waiting, and downloads. It cannot be undone.',
    noUnsent: 'No entry is waiting to be sent.',
    unsent_one:
      '1 entry may not have reached your care team, and will be lost. Call them about anything important.',
    unsent_other:
      'Up to {{count}} entries may not have reached your care team, and will be lost. Call them about anything important.',
    sentIsSafe: 'Everything that was already sent is safe.',
    confirm: 'Reset now',
    failed:
      'The app could not be reset. Restart your phone, or remove the app and install it again.',
    callLocalNumber: 'Call your local emergency number. Do not wait for the app.',
  },
  es: {
    title: 'Este teléfono no puede abrir los datos de la aplicación',
    body: 'Reinicie el teléfono e inténtelo de nuevo. Si no funciona, puede restablecer la aplicación.',
    offer: 'Restablecer la aplicación',
    question: '¿Restablecer la aplicación?',
    signInLost: 'Tendrá que iniciar sesión de nuevo. No habrá recordatorios hasta entonces.',
    entriesKept:
      'Los registros sin enviar siguen en este teléfono, y se enviarán cuando inicie sesión.',
    everythingLost:
      'Se borrará lo que solo está en este teléfono, como respuestas y mensajes sin terminar, fotos pendientes y descargas. No se puede deshacer.',
    noUnsent: 'No hay registros pendientes de envío.',
    unsent_one:
      'Puede que 1 registro no haya llegado a su equipo de atención, y se perderá. Llámelos si era importante.',
    unsent_other:
      'Puede que hasta {{count}} registros no hayan llegado a su equipo de atención, y se perderán. Llámelos si había algo importante.',
    sentIsSafe: 'Todo lo que ya se envió está a salvo.',
    confirm: 'Restablecer ahora',
    failed:
      'No se pudo restablecer la aplicación. Reinicie el teléfono, o elimine la aplicación e instálela de nuevo.',
    callLocalNumber: 'Llame a su número local de emergencias. No espere a la aplicación.',
  },
});
