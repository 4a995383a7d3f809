import { translated } from '../translated';

export const terms = translated({
  en: {
    title: 'Terms',
    caption: 'What everyone accepts on joining',
    intro:
      'Patients, carers and staff accept the version in force before they use the app. Earlier versions are kept as a record.',
    sampleNotice:
      'Your terms are still a model-written sample, which no lawyer has checked. Replace them before you enrol patients.',
    review: 'Review the terms',
    sample: 'Model-written sample',
    version: 'Version {{version}}',
    publishedOn: 'Published on {{date}}',
    inForce: 'In force',
    replaced: 'Replaced',
    write: 'Write a new version',
    newVersion: 'New version',
    writeIntro:
      'Type or paste plain text. Each person sees their own language, so keep the two in step.',
    in: {
      en: {
        heading: 'In English',
        terms: 'Terms in English',
        dataUseNotice: 'Data-use notice in English',
      },
      es: {
        heading: 'In Spanish',
        terms: 'Terms in Spanish',
        dataUseNotice: 'Data-use notice in Spanish',
      },
    },
    publishTitle: 'Publish version {{version}}?',
    publishBody:
      'By publishing it, you accept it. Everyone else is asked to once they have finished what they are doing. Entries and alerts keep arriving meanwhile.',
    publish: 'Publish',
    published: 'Version {{version}} is in force',
  },
  es: {
    title: 'Condiciones',
    caption: 'Lo que todos aceptan al unirse',
    intro:
      'Pacientes, cuidadores y personal aceptan la versión vigente antes de usar la aplicación. Las anteriores se conservan como registro.',
    sampleNotice:
      'Sus condiciones aún son un ejemplo escrito por un modelo, sin revisión legal. Sustitúyalas antes de inscribir pacientes.',
    review: 'Revisar las condiciones',
    sample: 'Ejemplo escrito por un modelo',
    version: 'Versión {{version}}',
    publishedOn: 'Publicada el {{date}}',
    inForce: 'Vigente',
    replaced: 'Sustituida',
    write: 'Escribir otra versión',
    newVersion: 'Nueva versión',
    writeIntro:
      'Escriba o pegue texto sin formato. Cada persona ve su idioma, así que ambos deben decir lo mismo.',
    in: {
      en: {
        heading: 'En inglés',
        terms: 'Condiciones en inglés',
        dataUseNotice: 'Aviso de uso de datos en inglés',
      },
      es: {
        heading: 'En español',
        terms: 'Condiciones en español',
        dataUseNotice: 'Aviso de uso de datos en español',
      },
    },
    publishTitle: '¿Publicar la versión {{version}}?',
    publishBody:
      'Al publicarla, usted la acepta. A los demás se les pedirá cuando terminen lo que estén haciendo. Mientras tanto, los registros y las alertas siguen llegando.',
    publish: 'Publicar',
    published: 'La versión {{version}} ya está vigente',
  },
});
