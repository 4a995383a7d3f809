import { translated } from '../translated';

export const appUpdate = translated({
  en: {
    title: 'Please update the app',
    body: 'This version is too old for your clinic. Find Mendalong in your phone’s app store and choose Update. Do not delete the app first.',
    entriesAreSent:
      'What you have entered is kept, and the app goes on sending it to your care team. If you cannot update, call them.',
    noAlerts:
      'This phone shows no alerts until you update. High alerts are sent to you by text message or e-mail.',
    ifUnwell: 'If you feel unwell, do not wait. Call your care team or your emergency number.',
    openStore: 'Update',
  },
  es: {
    title: 'Actualice la aplicación',
    body: 'Esta versión es demasiado antigua para su clínica. Busque Mendalong en la tienda de aplicaciones de su teléfono y elija Actualizar. No borre antes la aplicación.',
    entriesAreSent:
      'Lo que ha registrado se conserva, y la aplicación lo sigue enviando a su equipo de atención. Si no puede actualizarla, llame a su equipo.',
    noAlerts:
      'Este teléfono no mostrará alertas hasta que actualice. Las alertas altas se le envían por mensaje de texto o correo electrónico.',
    ifUnwell:
      'Si se siente mal, no espere. Llame a su equipo de atención o al número de emergencias.',
    openStore: 'Actualizar',
  },
});
