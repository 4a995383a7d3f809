import { DAYS_BEFORE_PURGE } from '@mendalong/shared/contracts/deletion';
import type { Translated } from '@mendalong/shared/text/language';
import type { Operator } from '#config/config';
import { mailLink, type PublicText } from './publicPage';

/** It has to stay true to docs/security.md, and to the notice that Health Connect shows. */
export function privacyText(operator: Operator): Translated<PublicText> {
  return { en: inEnglish(operator), es: inSpanish(operator) };
}

function inEnglish({ name, email }: Operator): PublicText {
  return {
    title: 'Privacy policy',
    intro:
      'Mendalong is an app that a care provider, such as your hospital or clinic, uses to follow your care. Your data is not sold or used for advertising, and the app does not track you.',
    sections: [
      {
        heading: 'Who is responsible',
        paragraphs: [
          'The care provider that invited you is the controller of your data: it decides why and how the data is used. You accept its terms and data-use notice when you join, and can read them again under Account.',
          `${name ?? 'The organisation that runs this service'} stores the data on that provider’s behalf. The service may hold several providers, and none can see another’s records.`,
        ],
      },
      {
        heading: 'What is collected',
        paragraphs: [
          'Your account: your name, date of birth, e-mail address or phone number, settings, and the terms that you accepted. For staff, also their role and availability.',
          'A patient’s record: the record number, care plan, medicines and appointments, tasks done or missed, answers to questionnaires, readings, paired devices, what was read or watched, notes, messages and alerts. It also names the family and carers who were invited, with their contact details.',
          'Photos that you choose to send to the care team. The server removes their location and other tags. The app sees no other photo.',
          'For security: who opened or changed a record and when, and a coded form of the network addresses that you sign in from. The app does not collect your location.',
        ],
      },
      {
        heading: 'Apple Health and Health Connect',
        paragraphs: [
          'If you allow it, the app reads your steps, sleep, heart rate, blood pressure, weight, glucose, temperature and oxygen while it is open. It reads only the days of your care, and writes nothing there.',
          'These readings are sent to your provider and become part of your record. You can stop at any time under Account, Devices, or in your phone’s settings. Readings that were already sent stay in the record.',
        ],
      },
      {
        heading: 'What it is used for',
        paragraphs: [
          'To show your plan, send reminders, let you and the care team write to each other, and alert the team when something needs attention. Your provider can also use it to measure the results of its care.',
        ],
      },
      {
        heading: 'Who can see it',
        paragraphs: [
          'The staff of your provider can see and export your record. Family and carers whom you invite can see your plan, readings and scores, and the updates that are sent to your care circle. A photo is shown only to its sender, the patient and staff. Patients can see under Account who has viewed their record.',
          'Those who run the server can reach what it stores. The services that deliver e-mails and text messages receive your address or number and the message, which holds no health details.',
        ],
      },
      {
        heading: 'How it is protected',
        paragraphs: [
          'Data is encrypted between the app and the server. The copy of your plan and entries on your phone is encrypted too, and is removed when you sign out.',
        ],
      },
      {
        heading: 'How long it is kept',
        paragraphs: [
          `Your account and record, photos included, are kept until you ask for their deletion, and are erased ${DAYS_BEFORE_PURGE} days later. A plan leaves the app 90 days after it ends, but your provider still holds it. Coded network addresses are kept for 30 days.`,
        ],
        link: { url: '/delete-account?language=en', label: 'How to delete your account' },
      },
      {
        heading: 'Your choices and questions',
        paragraphs: [
          'Patients can take a copy of their record in the app. Ask your care provider to correct your data, or about any other right that you have over it.',
          ...(email ? ['For questions about this service, write to:'] : []),
        ],
        link: mailLink(email),
      },
    ],
  };
}

function inSpanish({ name, email }: Operator): PublicText {
  return {
    title: 'Política de privacidad',
    intro:
      'Mendalong es una aplicación que un centro de salud, como su hospital o clínica, usa para seguir su atención. Sus datos no se venden ni se usan para publicidad, y la aplicación no le rastrea.',
    sections: [
      {
        heading: 'Quién es responsable',
        paragraphs: [
          'El centro que le invitó es el responsable del tratamiento de sus datos: decide para qué y cómo se usan. Usted acepta sus condiciones y su aviso de uso de datos al unirse, y puede volver a leerlos en Cuenta.',
          `${name ?? 'La organización que gestiona este servicio'} guarda los datos por cuenta de ese centro. El servicio puede alojar varios centros, y ninguno puede ver los historiales de otro.`,
        ],
      },
      {
        heading: 'Qué se recoge',
        paragraphs: [
          'Su cuenta: nombre, fecha de nacimiento, correo o teléfono, ajustes y las condiciones que aceptó. Del personal, también su función y su disponibilidad.',
          'El historial de un paciente: número de historia, plan de cuidados, medicamentos y citas, tareas hechas o sin hacer, respuestas a cuestionarios, mediciones, dispositivos vinculados, lo que se leyó o se vio, notas, mensajes y alertas. También incluye a los familiares y cuidadores invitados, con sus datos de contacto.',
          'Las fotos que usted decida enviar al equipo de atención. El servidor les quita la ubicación y los demás metadatos. La aplicación no ve ninguna otra foto.',
          'Por seguridad: quién abrió o cambió un historial y cuándo, y una forma codificada de las direcciones de red desde las que inicia sesión. La aplicación no recoge su ubicación.',
        ],
      },
      {
        heading: 'Salud de Apple y Health Connect',
        paragraphs: [
          'Si usted lo permite, la aplicación lee sus pasos, sueño, pulso, presión arterial, peso, glucosa, temperatura y oxígeno mientras está abierta. Solo lee los días de su atención y no escribe nada allí.',
          'Estas mediciones se envían a su centro y pasan a formar parte de su historial. Puede dejar de compartirlas cuando quiera en Cuenta, Dispositivos, o en los ajustes del teléfono. Las que ya se enviaron permanecen en el historial.',
        ],
      },
      {
        heading: 'Para qué se usa',
        paragraphs: [
          'Para mostrar su plan, enviar recordatorios, permitir que usted y el equipo de atención se escriban, y avisar al equipo cuando algo requiere atención. Su centro también puede usarlos para medir los resultados de su atención.',
        ],
      },
      {
        heading: 'Quién puede verlo',
        paragraphs: [
          'El personal de su centro puede ver y exportar su historial. Los familiares y cuidadores que usted invite pueden ver su plan, sus mediciones y puntuaciones, y los mensajes enviados a su círculo de cuidado. Una foto solo se muestra a quien la envía, al paciente y al personal. Los pacientes pueden ver en Cuenta quién ha visto su historial.',
          'Quienes gestionan el servidor pueden acceder a lo que guarda. Los servicios que entregan los correos y los SMS reciben su dirección o número y el mensaje, que no contiene datos de salud.',
        ],
      },
      {
        heading: 'Cómo se protege',
        paragraphs: [
          'Los datos viajan cifrados entre la aplicación y el servidor. La copia de su plan y sus registros en su teléfono también está cifrada, y se borra al cerrar sesión.',
        ],
      },
      {
        heading: 'Cuánto tiempo se conserva',
        paragraphs: [
          `Su cuenta y su historial, fotos incluidas, se conservan hasta que pida su eliminación, y se borran ${DAYS_BEFORE_PURGE} días después. Un plan sale de la aplicación 90 días después de terminar, pero su centro lo conserva. Las direcciones de red codificadas se conservan 30 días.`,
        ],
        link: { url: '/delete-account?language=es', label: 'Cómo eliminar su cuenta' },
      },
      {
        heading: 'Sus opciones y preguntas',
        paragraphs: [
          'Los pacientes pueden obtener una copia de su historial en la aplicación. Pida a su centro que corrija sus datos, o consúltele sobre cualquier otro derecho que tenga sobre ellos.',
          ...(email ? ['Si tiene preguntas sobre este servicio, escriba a:'] : []),
        ],
        link: mailLink(email),
      },
    ],
  };
}
