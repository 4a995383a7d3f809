import { translated } from '../translated';

export const transfer = translated({
  en: {
    searching: 'Waiting for {{name}}',
    receiving: 'Reading from {{name}}',
    howTo: {
      blood_pressure: 'Sit still with the cuff on your arm, and press its start button.',
      glucose: 'Test your blood as usual, and leave the meter switched on.',
      heart_rate: 'Moisten the strap, put it on and sit still.',
      weight: 'Step on the scale, and stand still until it shows your weight.',
    },
    stayClose:
      'Keep it near the phone. If the phone asks to pair, accept. Any code is on the device’s display or label.',
    isThisIt: 'Is this your device?',
    addedElsewhere:
      'If {{name}} was added on another phone, choose it here once. Do not choose somebody else’s device.',
    saved: 'Reading saved',
    earlier_one: '1 earlier reading from its memory was saved.',
    earlier_other: '{{count}} earlier readings from its memory were saved.',
    outsideLimits: 'Outside the usual limits',
    takeAnother: 'Take another reading',
    notSaved: 'The reading arrived, but could not be saved. Check that the phone has free space.',
    saveAgain: 'Save again',
    nothingNew: {
      title: 'No new readings',
      body: 'The device is connected, and had nothing new to send.',
    },
    failed: {
      title: 'The last measurement did not work',
      body: 'The device gave no result for it. Check its display for an error, and measure again.',
    },
    noContact: {
      title: 'The strap found no heartbeat',
      body: 'Moisten its contacts, tighten it against the skin and measure again.',
    },
    controlSolution: {
      title: 'The last test used control solution',
      body: 'That checks the meter and not your blood, so it was not saved.',
    },
    misdated_one:
      '1 stored reading was left out. Its date is wrong, or before this care plan began.',
    misdated_other:
      '{{count}} stored readings were left out. Their dates are wrong, or before this care plan began.',
  },
  es: {
    searching: 'Esperando a {{name}}',
    receiving: 'Leyendo {{name}}',
    howTo: {
      blood_pressure:
        'Siéntese con el manguito en el brazo, no se mueva y pulse el botón de inicio.',
      glucose: 'Hágase la prueba como siempre y deje el glucómetro encendido.',
      heart_rate: 'Humedezca la banda, póngasela y siéntese sin moverse.',
      weight: 'Súbase a la báscula y no se mueva hasta que muestre su peso.',
    },
    stayClose:
      'Téngalo cerca del teléfono. Si el teléfono pide vincularlo, acepte. Si hay un código, está en la pantalla o en la etiqueta del dispositivo.',
    isThisIt: '¿Es este su dispositivo?',
    addedElsewhere:
      'Si {{name}} se añadió en otro teléfono, elíjalo aquí una vez. No elija el dispositivo de otra persona.',
    saved: 'Medición guardada',
    earlier_one: 'Se guardó 1 medición anterior de su memoria.',
    earlier_other: 'Se guardaron {{count}} mediciones anteriores de su memoria.',
    outsideLimits: 'Fuera de los límites habituales',
    takeAnother: 'Tomar otra medición',
    notSaved:
      'La medición llegó, pero no se pudo guardar. Compruebe que el teléfono tiene espacio libre.',
    saveAgain: 'Volver a guardar',
    nothingNew: {
      title: 'No hay mediciones nuevas',
      body: 'El dispositivo se conectó y no tenía nada nuevo que enviar.',
    },
    failed: {
      title: 'La última medición no funcionó',
      body: 'El dispositivo no dio ningún resultado. Mire si su pantalla muestra un error y vuelva a medir.',
    },
    noContact: {
      title: 'La banda no detectó el pulso',
      body: 'Humedezca los contactos, ajústela a la piel y vuelva a medir.',
    },
    controlSolution: {
      title: 'La última prueba usó solución de control',
      body: 'Sirve para comprobar el glucómetro y no su sangre, así que no se guardó.',
    },
    misdated_one:
      'Se omitió 1 medición de la memoria. Su fecha es incorrecta o anterior a este plan.',
    misdated_other:
      'Se omitieron {{count}} mediciones de la memoria. Sus fechas son incorrectas o anteriores a este plan.',
  },
});
