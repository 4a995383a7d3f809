import { translated } from '../translated';

export const taskTimes = translated({
  en: {
    name: '{{title}}, {{time}}',
    step: 'Step {{number}}',
    choose: 'Which one',
    lastNight: 'Last night',
    ofLastNight: '{{name}}, last night',
    offer: { early: 'Later', late: 'Time passed', call: 'Call first' },
    call: 'Call your care team before you do this. It has changed, or its time is not set.',
    dayOver: 'This was for an earlier day. Go back to see today’s tasks.',
    dueAt: 'Due {{time}}',
    markedAt: 'Marked {{time}}',
    needsCall: 'Asked to call the care team',
  },
  es: {
    name: '{{title}}, {{time}}',
    step: 'Paso {{number}}',
    choose: 'Cuál',
    lastNight: 'Anoche',
    ofLastNight: '{{name}}, anoche',
    offer: { early: 'Más tarde', late: 'Ya pasó', call: 'Llame antes' },
    call: 'Llame a su equipo de atención antes de hacerlo. Ha cambiado o su hora no está fijada.',
    dayOver: 'Esto era para un día anterior. Vuelva atrás para ver las tareas de hoy.',
    dueAt: 'Hora prevista: {{time}}',
    markedAt: 'Marcada: {{time}}',
    needsCall: 'Se le pide que llame al equipo',
  },
});

/** A medicine's words. Those that other tasks need too have the same keys under `task`. */
export const dose = translated({
  en: {
    state: { done: 'Taken', skipped: 'Skipped', missed: 'Missed' },
    tick: 'Mark as taken',
    ticked: 'Taken. Tap to undo',
    done: 'Taken',
    alreadyDone: 'Already taken',
    saved: {
      done: 'Taken: {{title}}',
      skipped: 'Skipped: {{title}}',
      due: 'No longer marked: {{title}}',
    },
    early: 'It is not time for this dose yet.',
    late: 'The time for this dose has passed. Do not take it now, and never take two together. If you are unsure, call your care team.',
  },
  es: {
    state: { done: 'Tomada', skipped: 'Omitida', missed: 'Sin tomar' },
    tick: 'Marcar como tomada',
    ticked: 'Tomada. Toque para deshacer',
    done: 'Tomada',
    alreadyDone: 'Ya se tomó',
    saved: {
      done: 'Tomada: {{title}}',
      skipped: 'Omitida: {{title}}',
      due: 'Ya no está marcada: {{title}}',
    },
    early: 'Todavía no es la hora de esta dosis.',
    late: 'La hora de esta dosis ya pasó. No la tome ahora y nunca tome dos juntas. Si tiene dudas, llame a su equipo de atención.',
  },
});
