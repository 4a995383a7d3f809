import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Say } from '../bothLanguages';
import { task, times, withOption } from '../parts';

export const tasks = (say: Say): TaskTemplate[] => [
  task('weigh', {
    stage: 'firstWeek',
    kind: 'reading',
    reading: 'weight',
    frequency: 'daily',
    days: [1, 90],
    times: times('07:30'),
    keepsDates: true,
    content: 'weight',
    title: say('Weigh yourself', 'Pésese'),
    instructions: say(
      'After the toilet and before breakfast.',
      'Después de ir al baño y antes del desayuno.'
    ),
  }),
  task('medicines', {
    stage: 'firstWeek',
    kind: 'medicine',
    frequency: 'daily',
    days: [1, 90],
    times: times('08:00', '20:00'),
    keepsDates: true,
    title: say('Take your prescribed medicines', 'Tome sus medicamentos recetados'),
    instructions: say(
      'Take only what your latest list shows for this time of day. Follow the list for any other times. If you are unsure, call your care team.',
      'Tome solo lo que indica su lista más reciente para esta hora del día. Siga la lista para las demás horas. Si tiene dudas, llame a su equipo de atención.'
    ),
  }),
  task('bloodPressure', {
    stage: 'firstWeek',
    kind: 'reading',
    reading: 'blood_pressure',
    frequency: 'daily',
    days: [1, 30],
    keepsDates: true,
    onlyFor: withOption('cuff'),
    content: 'bloodPressure',
    title: say('Take your blood pressure', 'Tómese la presión arterial'),
    instructions: say(
      'Sit quietly for five minutes first.',
      'Antes, siéntese en calma cinco minutos.'
    ),
  }),
  task('drinks', {
    stage: 'firstWeek',
    kind: 'reading',
    reading: 'fluid_in',
    frequency: 'daily',
    days: [1, 14],
    keepsDates: true,
    onlyFor: withOption('drinkLimit'),
    title: say('Note what you drink', 'Anote lo que bebe'),
    instructions: say(
      'Enter each drink, and the app adds them up. Soup and ice count too. After the first, add more under Progress.',
      'Anote cada bebida y la aplicación las suma. La sopa y el hielo también cuentan. Después de la primera, añada las demás en Progreso.'
    ),
  }),
  task('followUp', {
    stage: 'firstWeek',
    kind: 'other',
    frequency: 'once',
    days: [2, 7],
    title: say(
      'Check the date of your follow-up visit',
      'Confirme la fecha de su próxima consulta'
    ),
    instructions: say(
      'It is usually within two weeks of leaving hospital. Call your care team if you have no appointment.',
      'Suele ser en las dos semanas tras salir del hospital. Llame a su equipo de atención si no tiene cita.'
    ),
  }),
  task('marching', {
    stage: 'firstWeek',
    kind: 'exercise',
    frequency: 'daily',
    days: [3, 7],
    content: 'marching',
    title: say('Seated marching', 'Marcha en la silla'),
    instructions: say(
      'Choose a time when you feel rested.',
      'Elija un momento en que haya descansado.'
    ),
  }),
  task('walk', {
    stage: 'routine',
    kind: 'exercise',
    frequency: 'daily',
    days: [8, 30],
    title: say('Take a gentle walk', 'Dé un paseo tranquilo'),
    instructions: say(
      'Five to fifteen minutes on level ground, at a pace that lets you talk.',
      'De cinco a quince minutos en terreno llano, a un ritmo que le permita hablar.'
    ),
  }),
  task('salt', {
    stage: 'routine',
    kind: 'other',
    frequency: 'once',
    days: [9, 20],
    content: 'salt',
    title: say('Look for salt in your kitchen', 'Busque la sal en su cocina'),
    instructions: say(
      'Read the labels of five foods that you eat often, and find one to swap.',
      'Lea las etiquetas de cinco alimentos que come a menudo y elija uno para cambiarlo.'
    ),
  }),
  task('sitToStand', {
    stage: 'routine',
    kind: 'exercise',
    frequency: 'chosen_days',
    daysOfWeek: [1, 3, 5],
    days: [10, 30],
    content: 'sitToStand',
    title: say('Sit to stand', 'Levantarse de la silla'),
    instructions: say(
      'Have someone near you the first time.',
      'La primera vez, tenga a alguien cerca.'
    ),
  }),
  task('beActive', {
    stage: 'livingWell',
    kind: 'exercise',
    frequency: 'daily',
    days: [31, 90],
    title: say('Be active for 20 minutes', 'Haga 20 minutos de actividad'),
    instructions: say(
      'Walk, garden or dance. Two shorter spells count too.',
      'Camine, cuide el jardín o baile. También valen dos ratos más cortos.'
    ),
  }),
  task('questions', {
    stage: 'livingWell',
    kind: 'other',
    frequency: 'once',
    days: [75, 90],
    title: say('Write down questions for your review', 'Apunte preguntas para su revisión'),
    instructions: say(
      'Take them, and your list of medicines, to your next visit.',
      'Llévelas a su próxima consulta, junto con su lista de medicamentos.'
    ),
  }),
];
