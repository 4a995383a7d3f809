import { inBothLanguages } from '../bothLanguages';
import { idOf, keyReading, option, stage } from '../parts';
import { assessments } from './assessments';
import { content } from './content';
import { rules } from './rules';
import { tasks } from './tasks';

export const heartFailure = inBothLanguages((say) => ({
  name: say('Heart failure at home', 'Insuficiencia cardíaca en casa'),
  treatment: say('Heart failure, after a hospital stay', 'Insuficiencia cardíaca, tras un ingreso'),
  definition: {
    stages: [
      stage('firstWeek', 1, say('First week at home', 'Primera semana en casa')),
      stage('routine', 8, say('Finding your routine', 'Crear su rutina')),
      stage('livingWell', 31, say('Living well', 'Vivir bien')),
    ],
    options: [
      option('cuff', 'Has a blood pressure monitor'),
      option('drinkLimit', 'Has a daily limit on drinks'),
    ],
    targets: [
      {
        id: idOf('target', 'weight'),
        label: say('Dry weight', 'Peso seco'),
        field: 'weight',
        defaultValue: null,
      },
      {
        id: idOf('target', 'drinks'),
        label: say('Daily limit on drinks', 'Límite diario de líquidos'),
        field: 'fluid_in',
        defaultValue: null,
      },
    ],
    keyMeasures: [keyReading('weight'), keyReading('blood_pressure'), keyReading('fluid_in')],
    contentItems: content(say),
    taskTemplates: tasks(say),
    assessments: assessments(say),
    alertRules: rules(say),
  },
}));
