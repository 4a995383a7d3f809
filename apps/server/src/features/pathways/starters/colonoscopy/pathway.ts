import { inBothLanguages } from '../bothLanguages';
import { keyReading, option, stage } from '../parts';
import { assessments } from './assessments';
import { content } from './content';
import { rules } from './rules';
import { tasks } from './tasks';

export const colonoscopy = inBothLanguages((say) => ({
  name: say('Colonoscopy preparation', 'Preparación para la colonoscopia'),
  treatment: say('Colonoscopy', 'Colonoscopia'),
  definition: {
    stages: [
      stage('planning', -9, say('Planning ahead', 'Primeros pasos')),
      stage('dayBefore', 0, say('The day before', 'El día anterior')),
      stage('testDay', 1, say('The day of your test', 'El día de la prueba')),
      stage('afterwards', 2, say('Afterwards', 'Después de la prueba')),
    ],
    options: [
      option('bloodThinner', 'Takes a blood thinner'),
      option('diabetes', 'Takes medicine for diabetes'),
      option('meter', 'Checks their blood sugar at home'),
    ],
    keyMeasures: [keyReading('glucose')],
    contentItems: content(say),
    taskTemplates: tasks(say),
    assessments: assessments(say),
    alertRules: rules(say),
  },
}));
