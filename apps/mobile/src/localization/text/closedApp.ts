import { translated } from '../translated';

/** A locked screen may show these, so they name no person and nothing about anyone's health. */
export const closedApp = translated({
  en: {
    channel: { attention: 'Needs your attention', stillOpen: 'Entries still not sent' },
    urgent: {
      title: 'Urgent entry not sent',
      waiting:
        'It has not reached the care team. To send it, have Mendalong open where there is a signal. If help is needed now, call.',
      refused: 'It was not accepted, so the care team has not received it. Call them instead.',
      signedOut:
        'An urgent entry on this phone has not reached the care team. Sign in to send it. If help is needed now, call.',
      otherUser:
        'Someone else made it on this phone, and must sign in here to send it. If help is needed now, call.',
    },
    signedOut: {
      title: 'You have been signed out',
      body: 'This phone gives no reminders and sends no entries until you sign in again.',
    },
  },
  es: {
    channel: { attention: 'Requiere su atención', stillOpen: 'Registros aún sin enviar' },
    urgent: {
      title: 'Registro urgente sin enviar',
      waiting:
        'No ha llegado al equipo de atención. Para enviarlo, tenga Mendalong abierta donde haya señal. Si hace falta ayuda ahora, llame.',
      refused: 'No fue aceptado, así que el equipo de atención no lo ha recibido. Llame al equipo.',
      signedOut:
        'Un registro urgente de este teléfono no ha llegado al equipo de atención. Inicie sesión para enviarlo. Si hace falta ayuda ahora, llame.',
      otherUser:
        'Lo hizo otra persona en este teléfono, y debe iniciar sesión aquí para enviarlo. Si hace falta ayuda ahora, llame.',
    },
    signedOut: {
      title: 'Su sesión se ha cerrado',
      body: 'Este teléfono no dará recordatorios ni enviará registros hasta que vuelva a iniciar sesión.',
    },
  },
});
