import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Say } from '../bothLanguages';
import { task, times, withOption } from '../parts';

const hoursBefore = (hours: number): TaskTemplate['offsets'] => [{ slot: 0, minutes: -60 * hours }];

const steps = (say: Say): TaskTemplate[] => [
  // For everyone, so that it reaches a patient whose options are unanswered.
  task('checkMedicines', {
    stage: 'planning',
    kind: 'other',
    frequency: 'once',
    days: [-9, 0],
    content: 'medicines',
    title: say(
      'Check your medicines with your care team',
      'Revise sus medicamentos con su equipo de atención'
    ),
    instructions: say(
      'Blood thinners, iron, and medicines for diabetes or weight loss each need a plan. Call today for any plan that you do not have. Never stop a medicine by yourself.',
      'Los anticoagulantes, el hierro y los medicamentos para la diabetes o para bajar de peso necesitan un plan. Llame hoy si le falta algún plan. Nunca deje un medicamento por su cuenta.'
    ),
  }),
  task('collect', {
    stage: 'planning',
    kind: 'other',
    frequency: 'once',
    days: [-6, 0],
    title: say('Collect your bowel preparation', 'Recoja su preparación intestinal'),
    instructions: say(
      'Get it from the pharmacy, and buy some clear drinks too.',
      'Recójala en la farmacia y compre también líquidos claros.'
    ),
  }),
  task('lift', {
    stage: 'planning',
    kind: 'other',
    frequency: 'once',
    days: [-5, 0],
    title: say('Ask someone to take you home', 'Pida a alguien que le lleve a casa'),
    instructions: say(
      'After sedation you must not drive, and you cannot go home alone.',
      'Tras la sedación no debe conducir. Tampoco puede volver a casa sin compañía.'
    ),
  }),
  task('bloodThinner', {
    stage: 'planning',
    kind: 'other',
    frequency: 'daily',
    days: [-6, 1],
    times: times('07:00'),
    onlyFor: withOption('bloodThinner'),
    content: 'medicines',
    title: say('Check your blood thinner plan', 'Consulte su plan del anticoagulante'),
    instructions: say(
      'Your written plan says whether to take it today. With no plan, call your care team today, and do not stop by yourself.',
      'Su plan escrito indica si debe tomarlo hoy. Si no tiene plan, llame hoy a su equipo de atención y no lo deje por su cuenta.'
    ),
  }),
  task('diabetes', {
    stage: 'planning',
    kind: 'other',
    frequency: 'daily',
    days: [-6, 1],
    times: times('07:00'),
    onlyFor: withOption('diabetes'),
    content: 'medicines',
    title: say(
      'Check your diabetes medicine plan',
      'Consulte su plan de medicamentos para la diabetes'
    ),
    instructions: say(
      'Your written plan says what to take today, and what to leave out. With no plan, call your care team today.',
      'Su plan escrito indica qué tomar hoy y qué suspender. Si no tiene plan, llame hoy a su equipo de atención.'
    ),
  }),
  task('lowFibre', {
    stage: 'planning',
    kind: 'other',
    frequency: 'daily',
    days: [-2, -1],
    content: 'food',
    title: say('Eat only low-fibre food', 'Coma solo alimentos con poca fibra'),
    instructions: say(
      'No nuts, seeds, whole grains, or raw fruit and vegetables.',
      'Nada de frutos secos, semillas, cereales integrales, ni frutas o verduras crudas.'
    ),
  }),
  task('clearDrinks', {
    stage: 'dayBefore',
    kind: 'other',
    frequency: 'once',
    days: [0, 0],
    times: times('09:00'),
    content: 'clearDrinks',
    title: say('Change to clear drinks only', 'Pase a tomar solo líquidos claros'),
    instructions: say(
      'Have a light, low-fibre breakfast before this time. Then eat nothing until after your test.',
      'Antes de esta hora, tome un desayuno ligero y con poca fibra. Luego no coma nada hasta después de la prueba.'
    ),
  }),
  task('bloodSugar', {
    stage: 'dayBefore',
    kind: 'reading',
    reading: 'glucose',
    frequency: 'daily',
    days: [0, 0],
    times: times('08:00', '12:00', '16:00', '20:30'),
    onlyFor: withOption('meter'),
    title: say('Check your blood sugar', 'Mídase el azúcar en sangre'),
    instructions: say(
      'It can fall while you are not eating. Check it whenever you feel shaky or sweaty, too.',
      'Puede bajar mientras no come. Mídalo también siempre que note temblor o sudor.'
    ),
  }),
  task('mix', {
    stage: 'dayBefore',
    kind: 'other',
    frequency: 'once',
    days: [0, 0],
    times: times('14:00'),
    content: 'preparation',
    title: say('Get your preparation ready', 'Tenga lista la preparación'),
    instructions: say(
      'Read the pack. Mix and chill it as it says.',
      'Lea el envase. Mézclela y enfríela como indica.'
    ),
  }),
  task('firstHalf', {
    stage: 'dayBefore',
    kind: 'medicine',
    frequency: 'once',
    days: [0, 0],
    times: times('18:00'),
    content: 'preparation',
    title: say(
      'Drink the first half of your preparation',
      'Beba la primera mitad de la preparación'
    ),
    instructions: say(
      'A glass at a time, at the pace that the pack gives. Stay near a toilet, and set an alarm for the second half.',
      'Vaso a vaso, al ritmo que indica el envase. Quédese cerca de un baño y ponga una alarma para la segunda mitad.'
    ),
  }),
  task('secondHalf', {
    stage: 'testDay',
    kind: 'medicine',
    frequency: 'once',
    days: [0, 1],
    offsets: hoursBefore(5),
    content: 'preparation',
    title: say(
      'Drink the second half of your preparation',
      'Beba la segunda mitad de la preparación'
    ),
    instructions: say(
      'Finish it at least three hours before your test. If it is already later than that, call your care team before you drink any.',
      'Termínela al menos tres horas antes de la prueba. Si ya es más tarde, llame a su equipo de atención antes de beberla.'
    ),
  }),
  task('lastBloodSugar', {
    stage: 'testDay',
    kind: 'reading',
    reading: 'glucose',
    frequency: 'once',
    days: [0, 1],
    offsets: hoursBefore(2.5),
    onlyFor: withOption('meter'),
    title: say('Check your blood sugar before you leave', 'Mídase el azúcar antes de salir'),
    instructions: say(
      'Take your meter and your diabetes medicines with you.',
      'Lleve su medidor y sus medicamentos para la diabetes.'
    ),
  }),
  task('stopDrinking', {
    stage: 'testDay',
    kind: 'other',
    frequency: 'once',
    days: [0, 1],
    offsets: hoursBefore(2),
    title: say('Stop drinking', 'Deje de beber'),
    instructions: say(
      'Have nothing by mouth until after your test, not even water or gum. The one exception is to treat low blood sugar: do that, then call your care team.',
      'No tome nada hasta después de la prueba, ni siquiera agua o chicle. La única excepción es tratar el azúcar bajo: hágalo y llame a su equipo de atención.'
    ),
  }),
  task('arrive', {
    stage: 'testDay',
    kind: 'other',
    frequency: 'once',
    days: [0, 1],
    offsets: hoursBefore(1),
    title: say('Arrive for your test', 'Llegue al centro para la prueba'),
    instructions: say(
      'Bring your list of medicines, and the person who will take you home.',
      'Traiga su lista de medicamentos y venga con la persona que le llevará a casa.'
    ),
  }),
  task('restart', {
    stage: 'afterwards',
    kind: 'other',
    frequency: 'once',
    days: [2, 4],
    content: 'afterwards',
    title: say(
      'Check when to restart any paused medicine',
      'Confirme cuándo retomar los medicamentos suspendidos'
    ),
    instructions: say(
      'Follow what you were told after the test. If you are unsure, call your care team today.',
      'Siga lo que le indicaron tras la prueba. Si tiene dudas, llame hoy a su equipo de atención.'
    ),
  }),
];

/** Every step belongs to the date of the test, so none shifts or stops when staff move the stage. */
export const tasks = (say: Say): TaskTemplate[] =>
  steps(say).map((step) => ({ ...step, keepsDates: true }));
