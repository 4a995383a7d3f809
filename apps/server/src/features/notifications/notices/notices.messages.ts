import { z } from 'zod';
import type { Message } from '../messaging/messaging.service';

export const noticeSchema = z.enum([
  'accountRestored',
  'addressChanging',
  'coverBegun',
  'deletionRequested',
  'onCallBegun',
  'passwordChanged',
  'patientAssigned',
  'patientLeaving',
  'patientStaying',
  'patientUnreached',
  'patientsEnrolled',
  'patientsHandedOver',
  'urgentUpdateUnread',
]);
export type Notice = z.infer<typeof noticeSchema>;

export const noticeMessages: Record<Notice, Message> = {
  accountRestored: {
    en: {
      title: 'Your account is back',
      body: 'Your deletion request was cancelled, and nothing was deleted. You can sign in to Mendalong again.',
    },
    es: {
      title: 'Su cuenta vuelve a estar activa',
      body: 'Se canceló su solicitud de eliminación y no se ha borrado nada. Ya puede iniciar sesión en Mendalong.',
    },
  },
  addressChanging: {
    en: {
      title: 'Your contact details are being changed',
      body: 'Someone asked to change the e-mail address or phone number of your Mendalong account. If it was not you, change your password and call us.',
    },
    es: {
      title: 'Se están cambiando sus datos de contacto',
      body: 'Alguien ha pedido cambiar el correo o el teléfono de su cuenta de Mendalong. Si no ha sido usted, cambie su contraseña y llámenos.',
    },
  },
  coverBegun: {
    en: {
      title: 'You are covering for a colleague',
      body: 'A colleague is away, and their patients’ high alerts now come to you. Open Mendalong to see who.',
    },
    es: {
      title: 'Está cubriendo a un colega',
      body: 'Un colega está ausente y las alertas altas de sus pacientes le llegan ahora a usted. Abra Mendalong para ver quién es.',
    },
  },
  deletionRequested: {
    en: {
      title: 'New deletion request',
      body: 'Someone has asked for their data to be deleted. The request is in Mendalong, under Clinic.',
    },
    es: {
      title: 'Nueva solicitud de eliminación',
      body: 'Alguien ha pedido que se eliminen sus datos. La solicitud está en Mendalong, en Centro.',
    },
  },
  onCallBegun: {
    en: {
      title: 'You are the colleague on call',
      body: 'Whenever the clinic is closed, the high alerts of every patient come to you. Open Mendalong to check your availability.',
    },
    es: {
      title: 'Usted es la persona de guardia',
      body: 'Siempre que el centro esté cerrado, le llegarán las alertas altas de todos los pacientes. Abra Mendalong para revisar su disponibilidad.',
    },
  },
  passwordChanged: {
    en: {
      title: 'Your password was changed',
      body: 'Your Mendalong password was changed. If it was not you, reset it from the sign-in screen and call us.',
    },
    es: {
      title: 'Su contraseña ha cambiado',
      body: 'Su contraseña de Mendalong ha cambiado. Si no ha sido usted, restablézcala desde la pantalla de inicio de sesión y llámenos.',
    },
  },
  patientAssigned: {
    en: {
      title: 'You have a new patient',
      body: 'A colleague has assigned a patient to you. Open Mendalong to see who.',
    },
    es: {
      title: 'Tiene un paciente nuevo',
      body: 'Un colega le ha asignado un paciente. Abra Mendalong para ver quién es.',
    },
  },
  patientLeaving: {
    en: {
      title: 'A patient asked for deletion',
      body: 'One of your patients has asked for their data to be deleted, and is no longer monitored. Open Mendalong to see who.',
    },
    es: {
      title: 'Un paciente pidió la eliminación',
      body: 'Uno de sus pacientes ha pedido que se eliminen sus datos y ya no tiene seguimiento. Abra Mendalong para ver quién es.',
    },
  },
  patientStaying: {
    en: {
      title: 'A patient is back',
      body: 'The deletion request of one of your patients was cancelled, and their record is open again.',
    },
    es: {
      title: 'Un paciente ha vuelto',
      body: 'Se canceló la solicitud de eliminación de uno de sus pacientes y su historial vuelve a estar abierto.',
    },
  },
  patientUnreached: {
    en: {
      title: 'A patient needs a call',
      body: 'A message to one of your patients could not be sent. Open Mendalong to see who.',
    },
    es: {
      title: 'Hay que llamar a un paciente',
      body: 'No se pudo enviar un aviso a uno de sus pacientes. Abra Mendalong para ver quién es.',
    },
  },
  patientsEnrolled: {
    en: {
      title: 'Newly enrolled for you',
      body: 'A colleague has enrolled one or more patients and assigned them to you. They are on your list in Mendalong.',
    },
    es: {
      title: 'Nuevas inscripciones a su cargo',
      body: 'Un colega ha inscrito a uno o más pacientes y se los ha asignado. Están en su lista de Mendalong.',
    },
  },
  patientsHandedOver: {
    en: {
      title: 'You have new patients',
      body: 'A colleague’s patients have been handed to you. Open Mendalong to check their alerts.',
    },
    es: {
      title: 'Tiene pacientes nuevos',
      body: 'Se le han traspasado los pacientes de un colega. Abra Mendalong para revisar sus alertas.',
    },
  },
  urgentUpdateUnread: {
    en: {
      title: 'A patient needs a call',
      body: 'One or more of your patients have not read an urgent update. Open Mendalong to see who.',
    },
    es: {
      title: 'Hay que llamar a un paciente',
      body: 'Uno o más de sus pacientes no han leído un mensaje urgente. Abra Mendalong para ver quién.',
    },
  },
};
