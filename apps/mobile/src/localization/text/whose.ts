import { translated } from '../translated';

export const whose = translated({
  en: {
    title: 'Waiting readings',
    isThis: { patient: 'Is this your reading?', carer: 'Is this {{name}}’s reading?' },
    which: { patient: 'Which readings are yours?', carer: 'Which readings are {{name}}’s?' },
    howTo: 'Somebody else may have used this device. Only the readings that you tick are saved.',
    arrived: 'Time unknown. Arrived {{when}}',
    clockIsWrong:
      'The device’s clock needs setting. Save a reading only if it was taken at about the time shown.',
    user: 'User {{number}}',
    yes: 'Yes, save it',
    no: 'No, leave it out',
    tickAll: 'Tick all',
    tickUser: 'Tick all of user {{number}}',
    saveAll: 'Save {{kept}} readings',
    saveSome: 'Save {{kept}}, leave out {{leftOut}}',
    none: 'Leave them all out',
    leaveAllTitle: 'Leave out all {{total}} readings?',
    leaveAllBody: 'They will not be offered for this record again.',
    leftOut_one: 'You left 1 reading out of this record.',
    leftOut_other: 'You left {{count}} readings out of this record.',
    lastIsTaken: 'The last reading on this device is already saved for somebody else.',

    mayBeDangerous: 'May be dangerous',
    danger_one:
      'A reading may be dangerous: {{reading}}. It has not been sent to the care team. Whoever it belongs to should measure again, and call if it is right or they feel unwell.',
    danger_other:
      '{{count}} readings may be dangerous. The latest: {{reading}}. They have not been sent to the care team. Whoever they belong to should measure again, and call if they are right or they feel unwell.',
    leaveOutTitle_one: 'Leave out a reading that may be dangerous?',
    leaveOutTitle_other: 'Leave out {{count}} readings that may be dangerous?',
    leaveOutBody:
      '{{readings}}. The care team hears only of readings that are saved. If this was somebody else, tell them now.',
    leaveOut: 'Leave out',

    waiting_one: '1 reading from {{device}} is not saved yet.',
    waiting_other: '{{count}} readings from {{device}} are not saved yet.',
    waitingElsewhere_one: '1 reading from {{device}} may be {{name}}’s, and is not saved yet.',
    waitingElsewhere_other:
      '{{count}} readings from {{device}} may be {{name}}’s, and are not saved yet.',
    open_one: 'Say whose it is',
    open_other: 'Say whose they are',
    openSpace: 'Answer for {{name}}',
    noneWaiting: 'No readings from this device are waiting for an answer.',

    ofOthers_one: '1 reading from another user was left out. {{name}} is user {{number}}.',
    ofOthers_other:
      '{{count}} readings from other users were left out. {{name}} is user {{number}}.',
    changeUser: 'Change the user',
    whichUser: 'Which user is {{name}}?',
    whyUser:
      'Several people use this device. Choose by the latest reading, not by the user number. Only that user’s readings are saved.',
    changeTitle: 'Change {{name}} from user {{from}} to user {{to}}?',
    withdraws_one: 'This reading of user {{from}} will be deleted from the record.',
    withdraws_other: 'These {{count}} readings of user {{from}} will be deleted from the record.',
    withdrawsUnseen:
      'All readings of user {{from}} will be deleted from the record. With no signal, only the latest can be shown.',
    isFinal: 'That cannot be undone. Any alert stays open, and shows the deletion.',
    noneToShow: 'There are no readings of user {{from}} to show.',
    deleteAndChange: 'Delete and change',
    changed: '{{name}} is now user {{to}}',
  },
  es: {
    title: 'Mediciones en espera',
    isThis: { patient: '¿Es suya esta medición?', carer: '¿Es de {{name}} esta medición?' },
    which: { patient: '¿Qué mediciones son suyas?', carer: '¿Qué mediciones son de {{name}}?' },
    howTo:
      'Puede que otra persona haya usado este dispositivo. Solo se guardan las mediciones que marque.',
    arrived: 'Hora desconocida. Llegada: {{when}}',
    clockIsWrong:
      'Hay que ajustar el reloj del dispositivo. Guarde una medición solo si se tomó cerca de la hora indicada.',
    user: 'Usuario {{number}}',
    yes: 'Sí, guardarla',
    no: 'No, omitirla',
    tickAll: 'Marcar todas',
    tickUser: 'Marcar las del usuario {{number}}',
    saveAll: 'Guardar {{kept}} mediciones',
    saveSome: 'Guardar {{kept}} y omitir {{leftOut}}',
    none: 'Omitirlas todas',
    leaveAllTitle: '¿Omitir las {{total}} mediciones?',
    leaveAllBody: 'No se volverán a ofrecer para este historial.',
    leftOut_one: 'Dejó 1 medición fuera de este historial.',
    leftOut_other: 'Dejó {{count}} mediciones fuera de este historial.',
    lastIsTaken: 'La última medición de este dispositivo ya está guardada para otra persona.',

    mayBeDangerous: 'Puede ser peligrosa',
    danger_one:
      'Una medición puede ser peligrosa: {{reading}}. No se ha enviado al equipo. Quien se la tomó debe repetirla, y llamar si es correcta o se encuentra mal.',
    danger_other:
      '{{count}} mediciones pueden ser peligrosas. La última: {{reading}}. No se han enviado al equipo. Quien se las tomó debe volver a medirse, y llamar si son correctas o se encuentra mal.',
    leaveOutTitle_one: '¿Omitir una medición que puede ser peligrosa?',
    leaveOutTitle_other: '¿Omitir {{count}} mediciones que pueden ser peligrosas?',
    leaveOutBody:
      '{{readings}}. El equipo solo recibe las mediciones que se guardan. Si fue otra persona, avísele ahora.',
    leaveOut: 'Omitir',

    waiting_one: '1 medición de {{device}} aún no está guardada.',
    waiting_other: '{{count}} mediciones de {{device}} aún no están guardadas.',
    waitingElsewhere_one: '1 medición de {{device}} puede ser de {{name}} y aún no está guardada.',
    waitingElsewhere_other:
      '{{count}} mediciones de {{device}} pueden ser de {{name}} y aún no están guardadas.',
    open_one: 'Indicar de quién es',
    open_other: 'Indicar de quién son',
    openSpace: 'Responder por {{name}}',
    noneWaiting: 'Ninguna medición de este dispositivo espera respuesta.',

    ofOthers_one: 'Se omitió 1 medición de otro usuario. {{name}} es el usuario {{number}}.',
    ofOthers_other:
      'Se omitieron {{count}} mediciones de otros usuarios. {{name}} es el usuario {{number}}.',
    changeUser: 'Cambiar de usuario',
    whichUser: '¿Qué usuario es {{name}}?',
    whyUser:
      'Varias personas usan este dispositivo. Elija por la última medición, no por el número. Solo se guardan las de ese usuario.',
    changeTitle: '¿Cambiar a {{name}} del usuario {{from}} al usuario {{to}}?',
    withdraws_one: 'Esta medición del usuario {{from}} se borrará del historial.',
    withdraws_other: 'Estas {{count}} mediciones del usuario {{from}} se borrarán del historial.',
    withdrawsUnseen:
      'Todas las mediciones del usuario {{from}} se borrarán del historial. Sin señal, solo se pueden mostrar las últimas.',
    isFinal: 'No se puede deshacer. Si hay una alerta, sigue abierta y muestra el borrado.',
    noneToShow: 'No hay mediciones del usuario {{from}} que mostrar.',
    deleteAndChange: 'Borrar y cambiar',
    changed: '{{name}} es ahora el usuario {{to}}',
  },
});
