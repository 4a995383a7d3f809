import { translated } from '../translated';

export const sending = translated({
  en: {
    failing: {
      sms: 'Text messages have been failing since {{since}}',
      email: 'E-mails have been failing since {{since}}',
      both: 'Text messages and e-mails have been failing since {{since}}',
    },
    advice:
      'High alerts, invites and codes may not arrive. Tell your IT team now, and ask staff on duty to keep this app open.',
  },
  es: {
    failing: {
      sms: 'Los mensajes de texto fallan desde el {{since}}',
      email: 'Los correos fallan desde el {{since}}',
      both: 'Los mensajes de texto y los correos fallan desde el {{since}}',
    },
    advice:
      'Puede que no lleguen las alertas altas, las invitaciones ni los códigos. Avise ya a su equipo de informática y pida al personal de turno que tenga esta app abierta.',
  },
});
