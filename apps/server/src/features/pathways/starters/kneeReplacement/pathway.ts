import { inBothLanguages } from '../bothLanguages';
import { idOf, keyReading, option, stage } from '../parts';
import { assessments, CHECK_INS } from './assessments';
import { content } from './content';
import { rules } from './rules';
import { tasks } from './tasks';

export const kneeReplacement = inBothLanguages((say) => ({
  name: say('Knee replacement', 'Prótesis de rodilla'),
  treatment: say('Total knee replacement', 'Artroplastia total de rodilla'),
  definition: {
    stages: [
      stage('ready', -13, say('Getting ready', 'Preparación')),
      stage('surgery', 1, say('Surgery and first days', 'Cirugía y primeros días')),
      stage('healing', 4, say('Healing at home', 'Recuperación en casa')),
      stage('strength', 15, say('Building strength', 'Ganar fuerza')),
      stage('dailyLife', 43, say('Back to daily life', 'Vuelta a la vida diaria')),
    ],
    options: [
      option('staples', 'Has staples or stitches to be taken out'),
      option('stairs', 'Has stairs at home'),
      option('measuresBend', 'Can measure their knee bend'),
    ],
    targets: [
      {
        id: idOf('target', 'bend'),
        label: say('Knee bend goal', 'Meta de flexión de la rodilla'),
        field: 'joint_range',
        defaultValue: 90,
      },
      {
        id: idOf('target', 'steps'),
        label: say('Daily steps goal', 'Meta de pasos al día'),
        field: 'steps',
        defaultValue: null,
      },
    ],
    keyMeasures: [
      {
        id: idOf('keyMeasure', 'pain'),
        kind: 'question',
        name: say('Pain', 'Dolor'),
        questions: CHECK_INS.map((key) => ({
          assessmentId: idOf('assessment', key),
          questionId: idOf('question', 'pain'),
        })),
        isHigherBetter: false,
      },
      keyReading('joint_range'),
      keyReading('steps'),
      {
        id: idOf('keyMeasure', 'activity'),
        kind: 'score',
        assessmentId: idOf('assessment', 'outcome'),
        scaleId: idOf('scale', 'activity'),
      },
    ],
    contentItems: content(say),
    taskTemplates: tasks(say),
    assessments: assessments(say),
    alertRules: rules(say),
  },
}));
