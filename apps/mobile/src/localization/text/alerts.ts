import { alertWords } from '@mendalong/shared/text/alertWords';
import { translated } from '../translated';

export const alerts = translated({
  en: {
    ...alertWords.en.labels,
    title: 'Alerts',
    history: 'Alert history',
    none: 'No open alerts.',
    emptyTitle: 'No alerts',
    emptyBody: 'Nothing that this patient entered has broken a rule.',
    state: { open: 'Open', acknowledged: 'Acknowledged', resolved: 'Resolved' },
    acknowledge: 'Acknowledge',
    resolve: 'Resolve',
    resolveTitle: 'Resolve alert',
    note: 'What was done?',
    confirmResolve: 'Mark as resolved',
    resolved: 'Alert resolved',
    closedMeanwhile:
      'This alert was closed while you were writing. You can still add your note to it.',
    addNote: 'Add my note',
    noteAdded: 'Note added',
  },
  es: {
    ...alertWords.es.labels,
    title: 'Alertas',
    history: 'Historial de alertas',
    none: 'No hay alertas abiertas.',
    emptyTitle: 'No hay alertas',
    emptyBody: 'Nada de lo que anotó este paciente ha activado una regla.',
    state: { open: 'Abierta', acknowledged: 'Vista', resolved: 'Resuelta' },
    acknowledge: 'Marcar como vista',
    resolve: 'Resolver',
    resolveTitle: 'Resolver alerta',
    note: '¿Qué se hizo?',
    confirmResolve: 'Marcar como resuelta',
    resolved: 'Alerta resuelta',
    closedMeanwhile: 'Esta alerta se cerró mientras usted escribía. Aún puede añadirle su nota.',
    addNote: 'Añadir mi nota',
    noteAdded: 'Nota añadida',
  },
});
