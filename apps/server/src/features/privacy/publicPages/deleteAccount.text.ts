import { DAYS_BEFORE_PURGE } from '@mendalong/shared/contracts/deletion';
import type { Translated } from '@mendalong/shared/text/language';
import type { Operator } from '#config/config';
import { mailLink, type PublicText } from './publicPage';

export function deleteAccountText(operator: Operator): Translated<PublicText> {
  return { en: inEnglish(operator), es: inSpanish(operator) };
}

function inEnglish({ name, email }: Operator): PublicText {
  return {
    title: 'Delete your Mendalong account',
    intro:
      'You can have your account and its data deleted at any time. Removing the app from your phone does not delete them.',
    sections: [
      {
        heading: 'In the app',
        paragraphs: ['Open Account, and choose Request data deletion.'],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          'Ask the care provider that invited you. Give your name, and the e-mail address or phone number that your provider has for you. Send no password or health details. You may be asked to show that the account is yours.',
          ...(email
            ? [`Or write to ${name ?? 'us'} with the same details and your provider’s name:`]
            : []),
        ],
        link: mailLink(email),
      },
      {
        heading: 'What happens',
        paragraphs: [
          'Once the request is entered, your account is closed. For a patient, the care team stops following you in Mendalong.',
          `Your data is erased ${DAYS_BEFORE_PURGE} days later. Until then you can cancel, by asking your provider. If you could sign in, we also send you a link that cancels it.`,
        ],
      },
      {
        heading: 'What is erased',
        paragraphs: [
          'Your account and contact details. For a patient, also the whole record: plans, answers, notes, messages, alerts, photos and readings, including those from Apple Health or Health Connect.',
        ],
      },
      {
        heading: 'What is kept',
        paragraphs: [
          'The dates of your request and the log of who opened records are kept for good, with nothing that names you.',
          'What a carer or a member of staff entered in a patient’s record, photos included, stays there without its author until that record is erased.',
          'Deletion does not reach messages that were already sent, copies that your provider exported, or backups. Ask your provider how long it keeps those.',
        ],
        link: { url: '/privacy?language=en', label: 'Privacy policy' },
      },
    ],
  };
}

function inSpanish({ name, email }: Operator): PublicText {
  return {
    title: 'Eliminar su cuenta de Mendalong',
    intro:
      'Puede pedir en cualquier momento que se eliminen su cuenta y sus datos. Quitar la aplicación del teléfono no los elimina.',
    sections: [
      {
        heading: 'En la aplicación',
        paragraphs: ['Abra Cuenta y elija Pedir la eliminación de mis datos.'],
      },
      {
        heading: 'Sin la aplicación',
        paragraphs: [
          'Pídalo al centro que le invitó. Indique su nombre y el correo o teléfono que su centro tiene de usted. No envíe contraseñas ni datos de salud. Es posible que le pidan demostrar que la cuenta es suya.',
          ...(email
            ? [
                `O escriba a ${name ?? 'esta dirección'} con los mismos datos y el nombre de su centro:`,
              ]
            : []),
        ],
        link: mailLink(email),
      },
      {
        heading: 'Qué ocurre',
        paragraphs: [
          'Una vez registrada la solicitud, su cuenta se cierra. Si es paciente, el equipo de atención deja de hacerle seguimiento en Mendalong.',
          `Sus datos se borran ${DAYS_BEFORE_PURGE} días después. Hasta entonces puede cancelarlo pidiéndolo a su centro. Si podía iniciar sesión, también le enviamos un enlace para cancelarlo.`,
        ],
      },
      {
        heading: 'Qué se borra',
        paragraphs: [
          'Su cuenta y sus datos de contacto. Si es paciente, también todo su historial: planes, respuestas, notas, mensajes, alertas, fotos y mediciones, incluidas las de Salud de Apple o Health Connect.',
        ],
      },
      {
        heading: 'Qué se conserva',
        paragraphs: [
          'Las fechas de su solicitud y el registro de quién abrió los historiales se conservan para siempre, sin nada que le identifique.',
          'Lo que un cuidador o un miembro del personal anotó en el historial de un paciente, fotos incluidas, permanece allí sin su autor hasta que se borre ese historial.',
          'La eliminación no alcanza a los mensajes ya enviados, a las copias que su centro exportó ni a las copias de seguridad. Pregunte a su centro cuánto tiempo los conserva.',
        ],
        link: { url: '/privacy?language=es', label: 'Política de privacidad' },
      },
    ],
  };
}
