import { translated } from '../translated';

export const spaces = translated({
  en: {
    caringFor: 'Caring for {{name}}',
    own: 'Your own care',
    ownWithPathway: 'Your own care: {{pathway}}, {{date}}',
    episode: '{{pathway}}, {{date}}',
    endedEpisode: '{{pathway}}, {{date}} (ended)',
    switch: 'Switch care plan',
    switchHelp: 'Choose whose care you want to see.',
    unread: 'Unread message',
    unreadAbout: 'Unread message about {{name}}',
    unreadOwn: 'Unread message for you: {{pathway}}',
    unreadInSeveral: 'Unread messages in other care plans',
    lost: 'You can no longer see {{name}}’s care plan.',
    lostTitle: 'Your access has ended',
    lostBody: '{{name}}’s care plan has been removed from this phone.',
    lostEntries_one:
      '1 entry of yours was not saved. If it matters, tell {{name}} or their care team.',
    lostEntries_other:
      '{{count}} entries of yours were not saved. If they matter, tell {{name}} or their care team.',
    understood: 'I understand',
  },
  es: {
    caringFor: 'Cuidando de {{name}}',
    own: 'Su propia atención',
    ownWithPathway: 'Su propia atención: {{pathway}}, {{date}}',
    episode: '{{pathway}}, {{date}}',
    endedEpisode: '{{pathway}}, {{date}} (finalizado)',
    switch: 'Cambiar de plan',
    switchHelp: 'Elija de quién es la atención que quiere ver.',
    unread: 'Mensaje sin leer',
    unreadAbout: 'Mensaje sin leer sobre {{name}}',
    unreadOwn: 'Mensaje sin leer para usted: {{pathway}}',
    unreadInSeveral: 'Mensajes sin leer en otros planes',
    lost: 'Ya no puede ver el plan de {{name}}.',
    lostTitle: 'Su acceso ha terminado',
    lostBody: 'Se ha borrado de este teléfono el plan de {{name}}.',
    lostEntries_one:
      'No se guardó 1 registro suyo. Si es importante, avise a {{name}} o a su equipo.',
    lostEntries_other:
      'No se guardaron {{count}} registros suyos. Si son importantes, avise a {{name}} o a su equipo.',
    understood: 'Entendido',
  },
});
