import { translated } from '../translated';

export const rules = translated({
  en: {
    alertingChoices: 'Choices that raise this alert',
    addsUpPoints:
      'This rule adds up the points of what is chosen, so it cannot be shown as ticks. It stays as it is, unless you tick choices to replace it.',
    covered: 'Another rule alerts on this',
    worth_one: '1 point',
    worth_other: '{{count, number}} points',
    silenced: '{{choices}} will no longer raise this alert, or show its advice.',
    showEarlier: 'Show earlier ({{total, number}} more)',
  },
  es: {
    alertingChoices: 'Opciones que dan esta alerta',
    addsUpPoints:
      'Esta regla suma los puntos de lo que se elige, así que no se puede mostrar con casillas. Sigue igual, salvo que marque opciones para sustituirla.',
    covered: 'Otra regla alerta con esta opción',
    worth_one: '1 punto',
    worth_other: '{{count, number}} puntos',
    silenced: '{{choices}} ya no dará esta alerta ni mostrará su consejo.',
    showEarlier: 'Ver anteriores ({{total, number}} más)',
  },
});
