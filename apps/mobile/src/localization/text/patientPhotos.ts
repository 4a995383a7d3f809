import { translated } from '../translated';

export const patientPhotos = translated({
  en: {
    title: 'Photos',
    emptyTitle: 'No photos yet',
    emptyBody: 'Photos that the patient or a carer sends appear here, newest first.',
    description: 'Sent by {{name}}, {{when}}',
    openThread: 'Open the message',
  },
  es: {
    title: 'Fotos',
    emptyTitle: 'Aún no hay fotos',
    emptyBody:
      'Las fotos que envíe el paciente o un cuidador aparecerán aquí, las más recientes primero.',
    description: 'Enviada por {{name}}, {{when}}',
    openThread: 'Abrir el mensaje',
  },
});
