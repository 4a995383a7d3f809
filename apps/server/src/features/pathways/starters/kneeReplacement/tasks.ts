import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Say } from '../bothLanguages';
import { task, times, withOption, withoutOption } from '../parts';

// What is done every hour or two has one tick a day, so that a missed hour does not count against anyone.
export const tasks = (say: Say): TaskTemplate[] => [
  task('thighSqueezes', {
    stage: 'ready',
    kind: 'exercise',
    frequency: 'daily',
    days: [-13, 0],
    times: times('10:00', '16:00'),
    content: 'thighSqueezes',
    title: say('Thigh squeezes', 'Contracciones del muslo'),
    instructions: say(
      'Stronger muscles now mean an easier first week.',
      'Con músculos más fuertes, la primera semana será más fácil.'
    ),
  }),
  task('shortWalk', {
    stage: 'ready',
    kind: 'exercise',
    frequency: 'daily',
    days: [-13, 0],
    title: say('Take a short walk', 'Dé un paseo corto'),
    instructions: say(
      'Ten to twenty minutes, at a pace that lets you talk.',
      'De diez a veinte minutos, a un ritmo que le permita hablar.'
    ),
  }),
  task('safeHome', {
    stage: 'ready',
    kind: 'other',
    frequency: 'once',
    days: [-10, -1],
    content: 'safeHome',
    title: say('Make your home safe', 'Prepare su casa'),
    instructions: say(
      'Clear the paths that you will use with a frame or crutches.',
      'Despeje los lugares por donde pasará con andador o muletas.'
    ),
  }),
  task('bag', {
    stage: 'ready',
    kind: 'other',
    frequency: 'once',
    days: [-2, 0],
    title: say('Pack your hospital bag', 'Prepare la bolsa para el hospital'),
    instructions: say(
      'Loose clothes, flat shoes with backs, your glasses, a phone charger and a list of your medicines.',
      'Ropa holgada, zapatos planos y cerrados, sus lentes, el cargador del teléfono y una lista de sus medicamentos.'
    ),
  }),
  task('medicines', {
    stage: 'surgery',
    kind: 'medicine',
    frequency: 'daily',
    days: [2, 14],
    times: times('08:00', '20:00'),
    keepsDates: true,
    title: say('Take your prescribed medicines', 'Tome sus medicamentos recetados'),
    instructions: say(
      'Take only what your hospital list shows for this time of day. In hospital, the nurses give them to you. Go on for as long as the list says, even after these reminders end.',
      'Tome solo lo que indica la lista del hospital para esta hora del día. En el hospital, se los da el personal de enfermería. Siga el tiempo que diga la lista, aunque terminen estos recordatorios.'
    ),
  }),
  task('painRelief', {
    stage: 'surgery',
    kind: 'medicine',
    frequency: 'as_needed',
    days: [2, 42],
    limits: { leastGapMinutes: 360, mostIn24Hours: 4 },
    keepsDates: true,
    content: 'pain',
    title: say('Extra pain relief', 'Medicamento adicional para el dolor'),
    instructions: say(
      'Only what was prescribed for when you need it. Where its label says to wait longer or take less, follow the label. In hospital, ask a nurse.',
      'Solo el que le recetaron para cuando lo necesite. Si la etiqueta indica esperar más o tomar menos, siga la etiqueta. En el hospital, pídalo al personal de enfermería.'
    ),
  }),
  task('coldPack', {
    stage: 'surgery',
    kind: 'other',
    frequency: 'as_needed',
    days: [2, 42],
    limits: { leastGapMinutes: 120 },
    title: say('Cool and raise your knee', 'Enfríe y eleve la rodilla'),
    instructions: say(
      'Wrap a cold pack in a towel, and rest with the whole leg raised for up to 20 minutes.',
      'Envuelva una compresa fría en una toalla y descanse hasta 20 minutos con toda la pierna en alto.'
    ),
  }),
  task('anklePumps', {
    stage: 'surgery',
    kind: 'exercise',
    frequency: 'daily',
    days: [1, 3],
    content: 'anklePumps',
    title: say('Ankle pumps', 'Movimientos de tobillo'),
    instructions: say(
      'Do these often, in bed or in your chair. One tick is enough for the day.',
      'Hágalos a menudo, en la cama o en la silla. Basta con marcarlo una vez al día.'
    ),
  }),
  task('walkWithFrame', {
    stage: 'surgery',
    kind: 'exercise',
    frequency: 'daily',
    days: [2, 3],
    title: say('Walk with your frame', 'Camine con el andador'),
    instructions: say(
      'A few minutes at a time, with someone beside you.',
      'Unos minutos cada vez, con alguien a su lado.'
    ),
  }),
  task('temperature', {
    stage: 'healing',
    kind: 'reading',
    reading: 'temperature',
    frequency: 'daily',
    days: [4, 14],
    times: times('17:00'),
    title: say('Take your temperature', 'Tómese la temperatura'),
    instructions: say(
      'Wait 15 minutes after a hot or cold drink. Take it at other times too, if you feel hot or shivery.',
      'Espere 15 minutos tras una bebida fría o caliente. Tómesela también si siente calor o escalofríos.'
    ),
  }),
  task('heelSlides', {
    stage: 'healing',
    kind: 'exercise',
    frequency: 'daily',
    days: [4, 14],
    times: times('10:00', '14:00', '18:00'),
    content: 'heelSlides',
    title: say('Heel slides', 'Deslizamientos de talón'),
    instructions: say(
      'Go slowly, and try for a little more bend each day.',
      'Vaya despacio e intente doblar un poco más cada día.'
    ),
  }),
  task('walkIndoors', {
    stage: 'healing',
    kind: 'exercise',
    frequency: 'daily',
    days: [4, 14],
    title: say('Walk around the house', 'Camine por la casa'),
    instructions: say(
      'Five minutes, every couple of hours, with your frame or crutches. One tick is enough for the day.',
      'Cinco minutos, cada par de horas, con el andador o las muletas. Basta con marcarlo una vez al día.'
    ),
  }),
  task('staples', {
    stage: 'healing',
    kind: 'other',
    frequency: 'once',
    days: [7, 12],
    onlyFor: withOption('staples'),
    content: 'wound',
    title: say(
      'Check when your staples or stitches come out',
      'Confirme cuándo le quitan las grapas o los puntos'
    ),
    instructions: say(
      'It is usually about two weeks after surgery. Call your care team if you have no appointment.',
      'Suele ser unas dos semanas después de la cirugía. Llame a su equipo de atención si no tiene cita.'
    ),
  }),
  task('strips', {
    stage: 'healing',
    kind: 'other',
    frequency: 'once',
    days: [7, 12],
    onlyFor: withoutOption('staples'),
    content: 'wound',
    title: say('Read how to care for your wound', 'Lea cómo cuidar la herida'),
    instructions: say(
      'You have nothing to be taken out. Let any glue or paper strips come away by themselves.',
      'No hay que quitarle nada. Deje que el adhesivo o las tiras de papel se caigan solos.'
    ),
  }),
  task('legRaises', {
    stage: 'strength',
    kind: 'exercise',
    frequency: 'daily',
    days: [15, 42],
    times: times('10:00', '16:00'),
    content: 'legRaises',
    title: say('Straight leg raises', 'Elevaciones de pierna estirada'),
    instructions: say(
      'Move slowly, and keep breathing.',
      'Muévase despacio, sin aguantar la respiración.'
    ),
  }),
  task('walkOutdoors', {
    stage: 'strength',
    kind: 'exercise',
    frequency: 'daily',
    days: [15, 42],
    title: say('Walk outdoors', 'Camine al aire libre'),
    instructions: say(
      'Start with ten minutes on level ground, and add a little each day. In bad weather, walk indoors.',
      'Empiece con diez minutos en terreno llano y añada un poco cada día. Con mal tiempo, camine bajo techo.'
    ),
  }),
  task('stairs', {
    stage: 'strength',
    kind: 'exercise',
    frequency: 'chosen_days',
    daysOfWeek: [1, 3, 5],
    days: [15, 42],
    onlyFor: withOption('stairs'),
    content: 'stairs',
    title: say('Practise the stairs', 'Practique en las escaleras'),
    instructions: say(
      'One flight up and down, holding the rail, with someone near you.',
      'Suba y baje un tramo, sujetándose del pasamanos y con alguien cerca.'
    ),
  }),
  task('bend', {
    stage: 'strength',
    kind: 'reading',
    reading: 'joint_range',
    frequency: 'chosen_days',
    daysOfWeek: [2, 6],
    days: [15, 42],
    onlyFor: withOption('measuresBend'),
    title: say('Measure your knee bend', 'Mida cuánto dobla la rodilla'),
    instructions: say(
      'After your exercises, bend the knee as far as is comfortable, and measure it as you were shown.',
      'Después de los ejercicios, doble la rodilla hasta donde le resulte cómodo y mídala como le enseñaron.'
    ),
  }),
  task('beActive', {
    stage: 'dailyLife',
    kind: 'exercise',
    frequency: 'weekdays',
    days: [43, 84],
    title: say('Be active for 30 minutes', 'Haga 30 minutos de actividad'),
    instructions: say(
      'Walk, swim or cycle. Two shorter spells count too.',
      'Camine, nade o monte en bicicleta. También valen dos ratos más cortos.'
    ),
  }),
  task('keepStrong', {
    stage: 'dailyLife',
    kind: 'exercise',
    frequency: 'chosen_days',
    daysOfWeek: [2, 4, 6],
    days: [43, 84],
    title: say('Keep up your knee exercises', 'Siga con sus ejercicios de rodilla'),
    instructions: say(
      'One round each of thigh squeezes, heel slides and straight leg raises.',
      'Una serie de contracciones del muslo, otra de deslizamientos de talón y otra de elevaciones de pierna.'
    ),
  }),
];
