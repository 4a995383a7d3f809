import { translated } from '../translated';

export const timeline = translated({
  en: {
    title: 'Timeline',
    noTime: 'Time not recorded',
    quoted: '“{{words}}”',
    alert: {
      high: 'High alert: {{cause}}',
      medium: 'Medium alert: {{cause}}',
      low: 'Low alert: {{cause}}',
    },
    lastOf: 'Last of {{total, number}} that day',
    alerts_one: '1 alert',
    alerts_other: '{{count, number}} alerts',
    contact: 'Contact: {{outcome}}',
    answered: 'Answered “{{title}}”',
    wrote: '{{name}} wrote',
    noted: 'Note on “{{title}}”',
    skipped: 'Skipped “{{title}}”',
    tooSoon: 'Used “{{title}}” too soon',
  },
  es: {
    title: 'Cronología',
    noTime: 'Hora no registrada',
    quoted: '«{{words}}»',
    alert: {
      high: 'Alerta alta: {{cause}}',
      medium: 'Alerta media: {{cause}}',
      low: 'Alerta baja: {{cause}}',
    },
    lastOf: 'Última de {{total, number}} ese día',
    alerts_one: '1 alerta',
    alerts_other: '{{count, number}} alertas',
    contact: 'Contacto: {{outcome}}',
    answered: 'Respondió «{{title}}»',
    wrote: '{{name}} escribió',
    noted: 'Nota sobre «{{title}}»',
    skipped: 'Omitió «{{title}}»',
    tooSoon: 'Usó «{{title}}» demasiado pronto',
  },
});
