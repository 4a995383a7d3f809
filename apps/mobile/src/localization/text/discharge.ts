import { translated } from '../translated';

export const discharge = translated({
  en: {
    action: 'Discharge',
    question: 'Discharge {{name}}?',
    help: 'Tasks and invites stop, and the patient is told that nobody is monitoring any more. They can read their plan for 90 days. This cannot be undone.',
    helpNotJoined:
      'Their invite stops working, and they leave the patient list. This cannot be undone.',
    needsAnswer: 'A reply or a question is still waiting. Answer it first.',
    unresolved_one: '1 alert is not resolved. Deal with it first.',
    unresolved_other: '{{count}} alerts are not resolved. Deal with them first.',
    confirm: 'Discharge patient',
    done: '{{name}} is discharged',
    since: 'Discharged on {{date}}. Monitoring has ended.',
    ended: 'This plan has ended',
    readableUntil: 'You can still read everything here until {{date}}.',
    notMonitored: 'Nobody is monitoring this plan any more. If you need help, call.',
  },
  es: {
    action: 'Dar el alta',
    question: '¿Dar el alta a {{name}}?',
    help: 'Se detienen las tareas y las invitaciones, y se avisa al paciente de que ya nadie lo supervisa. Podrá consultar su plan durante 90 días. No se puede deshacer.',
    helpNotJoined:
      'Su invitación deja de funcionar y el paciente sale de la lista. No se puede deshacer.',
    needsAnswer: 'Aún hay un mensaje o una pregunta sin contestar. Conteste antes.',
    unresolved_one: 'Hay 1 alerta sin resolver. Atiéndala antes.',
    unresolved_other: 'Hay {{count}} alertas sin resolver. Atiéndalas antes.',
    confirm: 'Confirmar el alta',
    done: 'Se ha dado el alta a {{name}}',
    since: 'Alta el {{date}}. El seguimiento ha terminado.',
    ended: 'Este plan ha terminado',
    readableUntil: 'Puede seguir consultándolo todo hasta el {{date}}.',
    notMonitored: 'Ya nadie supervisa este plan. Si necesita ayuda, llame.',
  },
});
