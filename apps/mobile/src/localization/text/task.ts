import { translated } from '../translated';

export const task = translated({
  en: {
    title: 'Task',
    state: { due: 'To do', done: 'Completed', skipped: 'Skipped', missed: 'Missed' },
    stateBy: '{{state}} by {{name}}',
    steps: 'How to do it',
    note: 'Note for your care team (optional)',
    done: 'Done',
    skip: 'Skip',
    undo: 'Undo',
    skipTitle: 'Why are you skipping this?',
    skipReason: 'Reason',
    skipReasons: { pain: 'Too much pain', tired: 'Too tired', advised: 'I was told not to' },
    confirmSkip: 'Skip this task',
    saved: {
      done: 'Done: {{title}}',
      skipped: 'Skipped: {{title}}',
      due: 'Still to do: {{title}}',
    },
    readOnly: 'You can follow this task, but not complete it.',
  },
  es: {
    title: 'Tarea',
    state: { due: 'Pendiente', done: 'Completada', skipped: 'Omitida', missed: 'Sin hacer' },
    stateBy: '{{state}} por {{name}}',
    steps: 'Cómo se hace',
    note: 'Nota para su equipo (opcional)',
    done: 'Hecho',
    skip: 'Omitir',
    undo: 'Deshacer',
    skipTitle: '¿Por qué la omite?',
    skipReason: 'Motivo',
    skipReasons: {
      pain: 'Demasiado dolor',
      tired: 'Demasiado cansancio',
      advised: 'Me indicaron no hacerla',
    },
    confirmSkip: 'Omitir esta tarea',
    saved: { done: 'Hecho: {{title}}', skipped: 'Omitida: {{title}}', due: 'Pendiente: {{title}}' },
    readOnly: 'Puede seguir esta tarea, pero no completarla.',
  },
});
