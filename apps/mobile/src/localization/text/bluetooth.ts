import { translated } from '../translated';

export const bluetooth = translated({
  en: {
    off: {
      title: 'Bluetooth is off',
      body: 'Turn Bluetooth on in the phone’s settings, then try again.',
    },
    denied: {
      title: 'Mendalong needs permission',
      body: 'Open Settings and allow Bluetooth. Then try again.',
      bodyOnAndroid:
        'Open Settings, tap Permissions, and allow Nearby devices or Location. Then try again.',
    },
    locationOff: {
      title: 'Location is off',
      body: 'This phone finds Bluetooth devices only while Location is on. Turn it on in the phone’s settings. Mendalong never records where you are.',
    },
    unsupported: {
      title: 'This phone cannot connect to devices',
      body: 'It lacks the kind of Bluetooth that they use. You can still enter every reading by hand.',
    },
    notFound: {
      title: 'No device found',
      body: 'Check that it is switched on, near the phone and not connected to another app. Many devices can be found only just after measuring.',
    },
    notPaired: {
      title: 'The pairing did not finish',
      body: 'Try again, and accept when the phone asks to pair. If it does not ask, forget the device in the phone’s Bluetooth settings first.',
    },
    notStandard: {
      title: 'This device is not supported',
      body: 'It does not send readings in the standard way. Enter the number on its display by hand.',
    },
    silent: {
      title: 'The device sent nothing',
      body: 'Take a measurement with it, then try again. If this keeps happening, enter the number by hand.',
    },
    dropped: {
      title: 'The connection was lost',
      body: 'Bring the device close to the phone, check that it is still on, and try again.',
    },
  },
  es: {
    off: {
      title: 'El Bluetooth está apagado',
      body: 'Active el Bluetooth en los ajustes del teléfono e inténtelo de nuevo.',
    },
    denied: {
      title: 'Mendalong necesita permiso',
      body: 'Abra Ajustes y permita el Bluetooth. Después inténtelo de nuevo.',
      bodyOnAndroid:
        'Abra Ajustes, toque Permisos y permita Dispositivos cercanos o Ubicación. Después inténtelo de nuevo.',
    },
    locationOff: {
      title: 'La ubicación está desactivada',
      body: 'Este teléfono solo encuentra dispositivos Bluetooth con la ubicación activada. Actívela en los ajustes del teléfono. Mendalong nunca registra dónde está.',
    },
    unsupported: {
      title: 'Este teléfono no puede conectarse a dispositivos',
      body: 'No tiene el tipo de Bluetooth que usan. Puede anotar todas las mediciones a mano.',
    },
    notFound: {
      title: 'No se encontró ningún dispositivo',
      body: 'Compruebe que está encendido, cerca del teléfono y sin conectar a otra aplicación. Muchos dispositivos solo aparecen justo después de medir.',
    },
    notPaired: {
      title: 'No se completó la vinculación',
      body: 'Inténtelo de nuevo y acepte cuando el teléfono pida vincularlo. Si no lo pide, olvide antes el dispositivo en los ajustes de Bluetooth del teléfono.',
    },
    notStandard: {
      title: 'Este dispositivo no es compatible',
      body: 'No envía las mediciones de la forma estándar. Anote a mano el número de su pantalla.',
    },
    silent: {
      title: 'El dispositivo no envió nada',
      body: 'Haga una medición e inténtelo de nuevo. Si sigue pasando, anote el número a mano.',
    },
    dropped: {
      title: 'Se perdió la conexión',
      body: 'Acerque el dispositivo al teléfono, compruebe que sigue encendido e inténtelo de nuevo.',
    },
  },
});
