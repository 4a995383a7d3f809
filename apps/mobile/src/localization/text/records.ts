import { translated } from '../translated';

export const records = translated({
  en: {
    title: 'Summary and export',
    own: 'My record',
    download: 'Download my data',
    downloadEarlier: 'Download an earlier plan',
    downloadCaption: 'A summary, or every entry',
    summary: {
      title: 'Episode summary',
      format: 'A PDF to read, print or file',
      holds:
        'Stages, tasks done, scores, charts of readings, alerts and how they were handled, and what was understood.',
      share: 'Share the summary',
    },
    fhir: {
      title: 'Full data',
      format: 'A FHIR file for another health system',
      holds: 'Every task, answer, reading and message of this episode.',
      share: 'Share the data',
    },
    noteIsShared:
      'This goes into the episode summary for the chart. The patient’s own copy leaves it out.',
    unsent: 'Some entries on this phone have not been sent yet, so these files will not have them.',
    patientCaution:
      'You choose next whether to save, print or send the file. Anyone who has it can read your health details.',
    staffCaution:
      'Your copy holds the staff’s notes, so it is not for the patient or their family. Patients can download their own. Each export is logged under your name. The file has no password, so send it only where your clinic allows.',
  },
  es: {
    title: 'Resumen y exportación',
    own: 'Mi historial',
    download: 'Descargar mis datos',
    downloadEarlier: 'Descargar un plan anterior',
    downloadCaption: 'Un resumen o todos los registros',
    summary: {
      title: 'Resumen del episodio',
      format: 'Un PDF para leer, imprimir o archivar',
      holds:
        'Etapas, tareas hechas, puntuaciones, gráficas de mediciones, alertas y cómo se atendieron, y lo que se entendió.',
      share: 'Compartir el resumen',
    },
    fhir: {
      title: 'Datos completos',
      format: 'Un archivo FHIR para otro sistema de salud',
      holds: 'Cada tarea, respuesta, medición y mensaje de este episodio.',
      share: 'Compartir los datos',
    },
    noteIsShared:
      'Esto aparece en el resumen para la historia clínica, pero no en la copia del paciente.',
    unsent:
      'Algunos registros de este teléfono aún no se han enviado, y no estarán en estos archivos.',
    patientCaution:
      'Después elegirá si guarda, imprime o envía el archivo. Quien lo tenga podrá leer sus datos de salud.',
    staffCaution:
      'Su copia incluye las notas del personal, así que no es para el paciente ni su familia. Los pacientes pueden descargar la suya. Cada exportación queda registrada a su nombre. El archivo no lleva contraseña: envíelo solo adonde su centro permita.',
  },
});
