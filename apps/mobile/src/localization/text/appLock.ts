import { translated } from '../translated';

export const appLock = translated({
  en: {
    title: 'Mendalong is locked',
    prompt: 'Unlock Mendalong',
    unlock: 'Unlock',
    usePhone: 'Unlock with this phone',
    usePassword: 'Use my password',
    unlockWithPassword: 'Unlock with password',
    refused: 'It is still locked. Try again, or use your Mendalong password.',
    noPasscode:
      'Mendalong found no passcode on this phone, so it needs your password. Set a passcode first, and next time that will do.',
    forgotten: 'This needs a signal. If you have forgotten your password, sign out to reset it.',
    urgentAdvice: 'Urgent advice is waiting. Unlock to read it now.',
    signOut: {
      title: 'Sign out?',
      body: 'Reminders and notifications stop on this phone until you sign in again. Any entries that have not been sent will wait until then.',
      confirm: 'Sign out now',
    },
    setting: 'App lock',
    settingCaption:
      'Asks for your face, fingerprint or passcode after {{minutes}} minutes away. Get help is never locked.',
    alwaysOn: 'Always on for staff. Locks after {{minutes}} minutes away.',
    turnOnPrompt: 'Turn on the app lock',
    stillOff: {
      refused: 'The lock is still off, because the phone did not confirm that it is you.',
      noPasscode: 'This phone has no passcode. Set one in the phone’s settings, then try again.',
    },
  },
  es: {
    title: 'Mendalong está bloqueada',
    prompt: 'Desbloquear Mendalong',
    unlock: 'Desbloquear',
    usePhone: 'Desbloquear con el teléfono',
    usePassword: 'Usar mi contraseña',
    unlockWithPassword: 'Desbloquear con contraseña',
    refused: 'Sigue bloqueada. Inténtelo de nuevo o use su contraseña de Mendalong.',
    noPasscode:
      'Mendalong no encontró un código de bloqueo en este teléfono, así que necesita su contraseña. Cree antes un código, y la próxima vez bastará con él.',
    forgotten: 'Hace falta señal. Si olvidó su contraseña, cierre la sesión para restablecerla.',
    urgentAdvice: 'Hay indicaciones urgentes. Desbloquee para leerlas ahora.',
    signOut: {
      title: '¿Cerrar la sesión?',
      body: 'Los recordatorios y las notificaciones se detienen en este teléfono hasta que vuelva a iniciar sesión. Los registros sin enviar esperarán hasta entonces.',
      confirm: 'Cerrar la sesión ahora',
    },
    setting: 'Bloqueo de la aplicación',
    settingCaption:
      'Pide su rostro, huella o código tras {{minutes}} minutos fuera de la aplicación. La ayuda nunca se bloquea.',
    alwaysOn:
      'Siempre activo para el personal. Se bloquea tras {{minutes}} minutos fuera de la aplicación.',
    turnOnPrompt: 'Activar el bloqueo',
    stillOff: {
      refused: 'El bloqueo sigue desactivado, porque el teléfono no confirmó que es usted.',
      noPasscode:
        'Este teléfono no tiene código de bloqueo. Cree uno en los ajustes del teléfono y vuelva a intentarlo.',
    },
  },
});
