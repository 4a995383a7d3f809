import { translated } from '../translated';

export const advice = translated({
  en: {
    headline: {
      emergency: 'Get emergency help now',
      call_either: 'This needs attention',
      call_now: 'Call the care team now',
      call_today: 'Call the care team today',
      self_care: 'What to do next',
    },
    forPatient: 'For {{name}}: {{headline}}',
    teamNeedsToKnow: 'The care team needs to know about this entry.',
    emergencyWithoutCause:
      '{{name}} has been advised to call the emergency number. Check that help is on its way.',
    seen: 'Your care team has seen this.',
    haveCalled: 'I have called',
    dismiss: 'Dismiss',
    cause: {
      answers: 'Answers',
      tasks: 'Tasks',
      systolic: 'Systolic pressure',
      diastolic: 'Diastolic pressure',
      reading: '{{type}}: {{amount}}',
      rise: '{{type}}: up {{amount}}',
      no_reading: '{{type}}: no recent reading',
      out_of_range: '{{type}}: outside the limits',
      dated: '{{entry}} · {{time}}',
      corrected: '{{entry}} · {{time}} · since changed or deleted',
    },
    signedOut: {
      headline: 'Urgent entry not sent',
      body: 'An urgent entry on this phone has not reached the care team. Sign in to send it. If help is needed now, call.',
    },
  },
  es: {
    headline: {
      emergency: 'Llame ya a emergencias',
      call_either: 'Esto requiere atención',
      call_now: 'Llame ahora al equipo',
      call_today: 'Llame hoy al equipo',
      self_care: 'Qué hacer ahora',
    },
    forPatient: 'Para {{name}}: {{headline}}',
    teamNeedsToKnow: 'El equipo de atención necesita conocer este registro.',
    emergencyWithoutCause:
      'Se ha aconsejado a {{name}} que llame al número de emergencias. Compruebe que la ayuda está en camino.',
    seen: 'Su equipo de atención ya lo ha visto.',
    haveCalled: 'Ya he llamado',
    dismiss: 'Quitar el aviso',
    cause: {
      answers: 'Respuestas',
      tasks: 'Tareas',
      systolic: 'Presión sistólica',
      diastolic: 'Presión diastólica',
      reading: '{{type}}: {{amount}}',
      rise: '{{type}}: subida de {{amount}}',
      no_reading: '{{type}}: sin mediciones recientes',
      out_of_range: '{{type}}: fuera de los límites',
      dated: '{{entry}} · {{time}}',
      corrected: '{{entry}} · {{time}} · se cambió o se eliminó después',
    },
    signedOut: {
      headline: 'Registro urgente sin enviar',
      body: 'Un registro urgente de este teléfono no ha llegado al equipo de atención. Inicie sesión para enviarlo. Si hace falta ayuda ahora, llame.',
    },
  },
});
