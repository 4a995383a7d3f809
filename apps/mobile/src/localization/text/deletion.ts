import { translated } from '../translated';

export const deletion = translated({
  en: {
    title: 'Delete my data',
    heading: 'What happens if you ask',
    now: 'Your account closes now',
    nowBody: {
      patient:
        'You are signed out on every phone. Your care team stops monitoring you here, and your care circle loses access.',
      carer: 'You are signed out on every phone, and can no longer follow anyone’s care.',
      staff:
        'You are signed out on every phone, and your patients go to a colleague. If you are on call, so does that duty.',
    },
    meanwhile: 'You have {{days}} days to change your mind',
    meanwhileBody:
      'We send you a link, by text message or e-mail, that brings everything back. {{provider}} can also cancel the deletion, if you ask.',
    later: 'Then your data is deleted for good',
    laterBody: {
      patient:
        'Your details, tasks, answers, readings and messages. Any medical record that {{provider}} keeps outside this app is not affected.',
      carer: 'What you entered for a patient stays in their record, without your name.',
      staff: 'What you wrote in patients’ records stays there, without your name.',
    },
    confirmTitle: 'Close your account and delete your data?',
    confirmBody: 'You will be signed out now, and will not be able to sign in again.',
    confirm: 'Yes, delete my data',
    keep: 'No, keep my account',
    farewell:
      'Your account is closed, and your data will be deleted on {{date}}. To stop that, open the link that we are sending you, or ask your clinic to cancel it.',
    patientNotice:
      'This patient has asked for their data to be deleted, and is no longer monitored. The record is read-only, and will be erased on {{date}}.',
    listIntro: 'These accounts are closed. Each is erased {{days}} days after its request.',
    requested: 'Requested',
    erased: 'To be erased',
    cancel: 'Cancel request',
    cancelTitle: 'Cancel the request of {{name}}?',
    cancelBody:
      'Do this only if they have asked you to. Their account opens again, and they are told.',
    cancelConfirm: 'Restore the account',
    cancelKeep: 'Leave the request',
    cancelled: 'The account of {{name}} is restored',
    emptyTitle: 'No requests are waiting',
    emptyBody: 'When someone asks for their data to be deleted, it shows here until it is erased.',
  },
  es: {
    title: 'Eliminar mis datos',
    heading: 'Qué ocurre si lo pide',
    now: 'Su cuenta se cierra ahora',
    nowBody: {
      patient:
        'Se cierra su sesión en todos los teléfonos. Su equipo deja de hacerle el seguimiento aquí y su círculo de cuidado pierde el acceso.',
      carer:
        'Se cierra su sesión en todos los teléfonos y deja de seguir la atención de otras personas.',
      staff:
        'Se cierra su sesión en todos los teléfonos y sus pacientes pasan a un colega. Si está de guardia, la guardia también.',
    },
    meanwhile: 'Tiene {{days}} días para cambiar de idea',
    meanwhileBody:
      'Le enviamos un enlace, por mensaje de texto o por correo, que lo recupera todo. {{provider}} también puede cancelar la eliminación si usted lo pide.',
    later: 'Después, sus datos se eliminan para siempre',
    laterBody: {
      patient:
        'Sus datos personales, tareas, respuestas, mediciones y mensajes. No afecta a la historia clínica que {{provider}} guarde fuera de esta aplicación.',
      carer: 'Lo que anotó para un paciente queda en su historial, sin su nombre.',
      staff: 'Lo que escribió en los historiales queda en ellos, sin su nombre.',
    },
    confirmTitle: '¿Cerrar su cuenta y eliminar sus datos?',
    confirmBody: 'Se cerrará su sesión ahora y no podrá volver a iniciarla.',
    confirm: 'Sí, eliminar mis datos',
    keep: 'No, conservar mi cuenta',
    farewell:
      'Su cuenta está cerrada y sus datos se eliminarán el {{date}}. Para impedirlo, abra el enlace que le estamos enviando o pida a su centro que lo cancele.',
    patientNotice:
      'Este paciente ha pedido que se eliminen sus datos y ya no tiene seguimiento. El historial es de solo lectura y se borrará el {{date}}.',
    listIntro:
      'Estas cuentas están cerradas. Cada una se borra {{days}} días después de su solicitud.',
    requested: 'Solicitada',
    erased: 'Se borrará',
    cancel: 'Cancelar solicitud',
    cancelTitle: '¿Cancelar la solicitud de {{name}}?',
    cancelBody: 'Hágalo solo si se lo ha pedido. Su cuenta se abre de nuevo y se le avisa.',
    cancelConfirm: 'Restaurar la cuenta',
    cancelKeep: 'Mantener la solicitud',
    cancelled: 'Se ha restaurado la cuenta de {{name}}',
    emptyTitle: 'No hay solicitudes pendientes',
    emptyBody: 'Cuando alguien pide eliminar sus datos, aparece aquí hasta que se borran.',
  },
});
