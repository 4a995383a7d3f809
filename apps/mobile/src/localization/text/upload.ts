import { translated } from '../translated';

export const upload = translated({
  en: {
    progress: 'Uploading, {{percent}}%. Keep the app open.',
    cancel: 'Stop the upload',
    tooLarge: 'That file is too large. The limit is {{limitMegabytes}} MB.',
  },
  es: {
    progress: 'Subiendo, {{percent}} %. Mantenga la aplicación abierta.',
    cancel: 'Detener la subida',
    tooLarge: 'Ese archivo es demasiado grande. El límite es de {{limitMegabytes}} MB.',
  },
});
