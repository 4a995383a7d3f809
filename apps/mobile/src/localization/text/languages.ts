import { translated } from '../translated';

export const languages = translated({
  en: {
    name: { en: 'English', es: 'Spanish' },
    ofPatient: 'Language',
    patientReads: '{{name}} reads {{language}}. What you type is not translated.',
    sentAsTyped: 'Everyone gets these words as you type them, whatever language they read.',
    pathwayLacks: 'This pathway is not in {{language}}. The patient will get it in {{original}}.',
    textsLack_one:
      '1 text of this pathway is not in {{language}}. The patient will get it in {{original}}.',
    textsLack_other:
      '{{count}} texts of this pathway are not in {{language}}. The patient will get them in {{original}}.',
    asRead: 'As the patient read it',
    asYours: 'As it reads for you',
    spanishHours: 'Monitoring hours in Spanish',
    spanishHoursHint: 'Optional. Without it, Spanish readers see the hours above.',
  },
  es: {
    name: { en: 'inglés', es: 'español' },
    ofPatient: 'Idioma',
    patientReads: '{{name}} lee en {{language}}. Lo que usted escriba no se traduce.',
    sentAsTyped: 'Todos reciben el texto tal como lo escriba, sea cual sea su idioma.',
    pathwayLacks: 'Este programa no está en {{language}}. El paciente lo recibirá en {{original}}.',
    textsLack_one:
      '1 texto de este programa no está en {{language}}. El paciente lo recibirá en {{original}}.',
    textsLack_other:
      '{{count}} textos de este programa no están en {{language}}. El paciente los recibirá en {{original}}.',
    asRead: 'Como lo leyó el paciente',
    asYours: 'Como se le muestra a usted',
    spanishHours: 'Horario de seguimiento en español',
    spanishHoursHint: 'Opcional. Si falta, quien lee en español ve el horario de arriba.',
  },
});
