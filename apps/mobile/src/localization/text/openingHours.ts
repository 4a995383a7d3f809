import { translated } from '../translated';

export const openingHours = translated({
  en: {
    title: 'Opening hours',
    alwaysOpen: 'Not set, so always open',
    intro:
      'Outside these hours, high alerts can go to a colleague on call, and patients can dial another number.',
    addUsual: 'Add Monday to Friday, 8 to 5',
    addMore: 'Add other hours',
    period: 'Hours {{number}}',
    removePeriod: 'Remove hours {{number}}',
    days: 'Days',
    daysRequired: 'Choose at least one day.',
    opens: 'Opens',
    closes: 'Closes',
    dayRange: '{{first}} to {{last}}',
    summary: '{{days}}, {{opens}} to {{closes}}',
    otherTimes: 'At other times',
    onCall: 'Colleague on call',
    nobody: 'Nobody',
    awayColleague: '{{name}} (away)',
    phone: 'Number for other times (optional)',
    phoneHint: 'A direct line that someone answers at night.',
    effects: 'What will happen',
    noHours:
      'With no hours set, the clinic is always open. High alerts go to each patient’s own member of staff, and patients dial {{number}}.',
    unused: 'The colleague on call and the other number are used only once you add hours.',
    alertsToOnCall: 'Out of hours, every patient’s high alerts go to {{name}}.',
    onCallIsAway:
      '{{name}} is away. Until they are back, out-of-hours alerts go to their cover, or else to the administrators.',
    alertsStay:
      'With nobody on call, high alerts go to each patient’s own member of staff, day and night.',
    callsToOther: 'Out of hours, patients’ call buttons dial {{number}}.',
    callsStay: 'Patients dial {{number}} at night too. Make sure that someone answers it then.',
    compare: 'Do these agree?',
    compareBody:
      'Patients are told in your own words when staff read their entries. Those words do not follow the opening hours.',
    patientsRead: 'Patients read',
    spanishReadersRead: 'In Spanish',
    changeWords: 'Change what patients read',
    keepInStep: 'Your opening hours are {{hours}}. Check that the words below agree with them.',
  },
  es: {
    title: 'Horario de atención',
    alwaysOpen: 'Sin definir: siempre abierto',
    intro:
      'Fuera de este horario, las alertas altas pueden ir a una persona de guardia y los pacientes pueden llamar a otro número.',
    addUsual: 'Añadir de lunes a viernes, de 8 a 17',
    addMore: 'Añadir otro horario',
    period: 'Horario {{number}}',
    removePeriod: 'Quitar el horario {{number}}',
    days: 'Días',
    daysRequired: 'Elija al menos un día.',
    opens: 'Abre',
    closes: 'Cierra',
    dayRange: '{{first}} a {{last}}',
    summary: '{{days}}, de {{opens}} a {{closes}}',
    otherTimes: 'Fuera de horario',
    onCall: 'Persona de guardia',
    nobody: 'Nadie',
    awayColleague: '{{name}} (ausente)',
    phone: 'Número fuera de horario (opcional)',
    phoneHint: 'Una línea directa que alguien atienda de noche.',
    effects: 'Qué pasará',
    noHours:
      'Sin horario, el centro está siempre abierto. Las alertas altas van al responsable de cada paciente, y los pacientes llaman al {{number}}.',
    unused: 'La persona de guardia y el otro número solo se usan cuando añada un horario.',
    alertsToOnCall: 'Fuera de horario, las alertas altas de todos los pacientes van a {{name}}.',
    onCallIsAway:
      '{{name}} está ausente. Hasta que vuelva, las alertas fuera de horario van a su sustituto o, si no lo hay, a los administradores.',
    alertsStay:
      'Sin nadie de guardia, las alertas altas van al responsable de cada paciente, de día y de noche.',
    callsToOther: 'Fuera de horario, los botones de llamada de los pacientes marcan el {{number}}.',
    callsStay:
      'Los pacientes llaman al {{number}} también de noche. Asegúrese de que alguien lo atienda.',
    compare: '¿Coinciden?',
    compareBody:
      'A los pacientes se les dice, con las palabras que usted escribió, cuándo lee el personal sus registros. Ese texto no cambia con el horario de atención.',
    patientsRead: 'Los pacientes leen',
    spanishReadersRead: 'En español',
    changeWords: 'Cambiar lo que leen los pacientes',
    keepInStep: 'Su horario de atención es: {{hours}}. Compruebe que el texto de abajo coincide.',
  },
});
