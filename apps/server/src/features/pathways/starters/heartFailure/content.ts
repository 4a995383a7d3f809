import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import type { Say } from '../bothLanguages';
import { article, video } from '../parts';

export const content = (say: Say): ContentItem[] => [
  article('whatItMeans', {
    stage: 'firstWeek',
    releaseDayOffset: 1,
    title: say('What heart failure means', 'Qué es la insuficiencia cardíaca'),
    body: say(
      `Heart failure does not mean that your heart is about to stop. It means that it pumps less well than your body needs.

## What you may notice

- getting out of breath more easily
- tiredness
- swollen ankles, legs or belly

## What helps most

Take your medicines, weigh yourself each morning, keep gently active, and **tell your care team early** when something changes.`,
      `Tener insuficiencia cardíaca no significa que el corazón vaya a pararse. Significa que bombea menos de lo que el cuerpo necesita.

## Lo que puede notar

- que le falta el aire con más facilidad
- cansancio
- hinchazón en los tobillos, las piernas o el vientre

## Lo que más ayuda

Tome sus medicamentos, pésese cada mañana, haga actividad suave y **avise pronto a su equipo de atención** cuando algo cambie.`
    ),
  }),
  article('getHelp', {
    stage: 'firstWeek',
    releaseDayOffset: 1,
    title: say('When to get help', 'Cuándo pedir ayuda'),
    body: say(
      `## Call the emergency number at once

- chest pain or pressure
- struggling to breathe while sitting still
- fainting, or new confusion
- coughing up pink froth

## Call your care team the same day, even at night

- a gain of 1.8 kg (4 lb) in 3 days, or of 2.3 kg (5 lb) in a week
- a weight 1.8 kg (4 lb) above or below your dry weight
- more breathless, more swollen or more tired than usual
- waking up short of breath, or needing more pillows
- dizziness, vomiting or diarrhoea

On a day with none of these, you are in the **green zone**.`,
      `## Llame de inmediato al número de emergencias

- dolor o presión en el pecho
- mucha dificultad para respirar en reposo
- desmayo, o confusión que antes no tenía
- tos con espuma rosada

## Llame a su equipo de atención el mismo día, incluso de noche

- un aumento de 1.8 kg (4 lb) en 3 días, o de 2.3 kg (5 lb) en una semana
- un peso 1.8 kg (4 lb) por encima o por debajo de su peso seco
- más falta de aire, más hinchazón o más cansancio que de costumbre
- despertarse sin aire, o necesitar más almohadas
- mareo, vómitos o diarrea

Si hoy no tiene nada de esto, está en la **zona verde**.`
    ),
  }),
  article('weight', {
    stage: 'firstWeek',
    releaseDayOffset: 1,
    title: say('Why your morning weight matters', 'Por qué importa su peso de la mañana'),
    body: say(
      `When the heart struggles, the body holds on to fluid. The scales often show it **days before you feel it**.

## Each morning

1. Go to the toilet first.
2. Weigh yourself before you eat or drink.
3. Use the same scales, on a hard floor, in similar clothes.
4. Enter the weight in this app.

Your **dry weight** is what you weigh with no extra fluid. Your care team will tell you what it is.

Call your care team if you gain **1.8 kg (4 lb) in 3 days**, or are that far from your dry weight.`,
      `Cuando al corazón le cuesta bombear, el cuerpo retiene líquido. La báscula suele mostrarlo **días antes de que usted lo note**.

## Cada mañana

1. Vaya primero al baño.
2. Pésese antes de comer o beber.
3. Use la misma báscula, sobre un suelo duro y con ropa parecida.
4. Anote el peso en esta aplicación.

Su **peso seco** es lo que pesa sin líquido de más. Su equipo de atención le dirá cuál es.

Llame a su equipo de atención si sube **1.8 kg (4 lb) en 3 días**, o si se aleja otro tanto de su peso seco.`
    ),
  }),
  article('bloodPressure', {
    stage: 'firstWeek',
    releaseDayOffset: 1,
    title: say('Taking your blood pressure', 'Cómo tomarse la presión arterial'),
    body: say(
      `1. Sit quietly for five minutes, with your feet flat on the floor.
2. Put the cuff on your bare upper arm, and rest the arm on a table.
3. Keep still, and do not talk while it measures.
4. Enter both numbers in this app.

If a reading surprises you, rest for five minutes and measure again.`,
      `1. Siéntese en calma cinco minutos, con los pies apoyados en el suelo.
2. Póngase el brazalete en la parte alta del brazo, sin ropa, y apoye el brazo en una mesa.
3. No se mueva ni hable mientras mide.
4. Anote los dos números en esta aplicación.

Si un resultado le sorprende, descanse cinco minutos y vuelva a medir.`
    ),
  }),
  article('medicines', {
    stage: 'firstWeek',
    releaseDayOffset: 2,
    title: say('Keeping track of your medicines', 'Sus medicamentos, en orden'),
    body: say(
      `Your medicines work best when they are taken *every day*, even when you feel well.

- Follow the list from the hospital, not an older one.
- A weekly pill box makes a missed dose easy to see.
- Order more a week before you run out.
- Ask your care team or pharmacist before you take anything new, even if it needs no prescription.

**Never stop or change a medicine by yourself.** If one makes you feel unwell, call your care team.`,
      `Sus medicamentos funcionan mejor si los toma *todos los días*, aunque se sienta bien.

- Siga la lista del hospital, no una anterior.
- Con un pastillero semanal es fácil ver si olvidó una dosis.
- Pida más una semana antes de que se acaben.
- Pregunte a su equipo de atención o en la farmacia antes de tomar algo nuevo, aunque no necesite receta.

**Nunca deje ni cambie un medicamento por su cuenta.** Si alguno le sienta mal, llame a su equipo de atención.`
    ),
  }),
  video('marching', {
    stage: 'firstWeek',
    releaseDayOffset: 3,
    title: say('Seated marching', 'Marcha en la silla'),
    body: say(
      'This wakes up your legs without tiring your heart. Stop if you feel dizzy or are too breathless to talk. With chest pain, stop and call the emergency number.',
      'Activa las piernas sin cansar el corazón. Pare si se marea o le falta el aire para hablar. Si le duele el pecho, pare y llame al número de emergencias.'
    ),
    steps: [
      say(
        'Sit tall on a firm chair, with your feet flat.',
        'Siéntese con la espalda recta en una silla firme, con los pies apoyados.'
      ),
      say(
        'Lift one knee a little, and put the foot down again.',
        'Levante un poco una rodilla y vuelva a bajar el pie.'
      ),
      say(
        'Change legs, and keep breathing evenly.',
        'Cambie de pierna y siga respirando con calma.'
      ),
    ],
    repetitions: say('10 with each leg, once a day', '10 con cada pierna, una vez al día'),
  }),
  article('salt', {
    stage: 'routine',
    releaseDayOffset: 8,
    title: say('Salt and drinks', 'La sal y las bebidas'),
    body: say(
      `Salt makes the body hold on to fluid, and most of it is already in the food that we buy.

## Easy changes

- Leave the salt off the table.
- Flavour food with herbs, lemon, garlic or pepper.
- Have fewer tinned soups, cured meats and ready meals.

Ask your care team **how much to drink**, and ask before you use a salt substitute.`,
      `La sal hace que el cuerpo retenga líquido, y casi toda viene ya en los alimentos que compramos.

## Cambios fáciles

- No ponga el salero en la mesa.
- Dé sabor con hierbas, limón, ajo o pimienta.
- Tome menos sopas de lata, embutidos y comidas preparadas.

Pregunte a su equipo de atención **cuánto debe beber**, y consulte antes de usar un sustituto de la sal.`
    ),
  }),
  video('sitToStand', {
    stage: 'routine',
    releaseDayOffset: 10,
    title: say('Sit to stand', 'Levantarse de la silla'),
    body: say(
      'Stronger legs make everyday tasks easier on your heart. Stop if you feel dizzy or are too breathless to talk. With chest pain, stop and call the emergency number.',
      'Con piernas más fuertes, el corazón se esfuerza menos en el día a día. Pare si se marea o le falta el aire para hablar. Si le duele el pecho, pare y llame al número de emergencias.'
    ),
    steps: [
      say(
        'Sit near the front of a firm chair that cannot slide.',
        'Siéntese cerca del borde de una silla firme que no resbale.'
      ),
      say(
        'Lean forward and stand up slowly, breathing out. Push on the arms of the chair if you need to.',
        'Inclínese hacia delante y levántese despacio, soltando el aire. Apóyese en los brazos de la silla si lo necesita.'
      ),
      say(
        'Wait until you feel steady, then sit down slowly.',
        'Espere a sentirse estable y siéntese despacio.'
      ),
    ],
    repetitions: say('5 times, three days a week', '5 veces, tres días a la semana'),
  }),
  article('energy', {
    stage: 'routine',
    releaseDayOffset: 14,
    title: say('Saving your energy', 'Cómo ahorrar energía'),
    body: say(
      `Good days and tired days are both normal.

- Spread heavier jobs across the week.
- Sit down to wash, dress and prepare food.
- Rest *before* you are worn out.
- Wait an hour after a meal before you exercise.

At the right pace you can still speak in full sentences.`,
      `Es normal tener días buenos y días de cansancio.

- Reparta las tareas pesadas a lo largo de la semana.
- Siéntese para lavarse, vestirse y preparar la comida.
- Descanse *antes* de agotarse.
- Espere una hora después de comer para hacer ejercicio.

Al ritmo adecuado, todavía puede decir frases completas.`
    ),
  }),
  article('mood', {
    stage: 'routine',
    releaseDayOffset: 21,
    title: say('Sleep, worry and mood', 'Sueño, preocupación y ánimo'),
    body: say(
      `Many people feel low or anxious after a stay in hospital. Tell your care team, because they can help.

- Get up at the same time each day, and keep naps short.
- Let family and friends take on a job or two.
- Plan one thing that you enjoy each day.

If **breathlessness** is what wakes you, call your care team the same day. If you think of harming yourself, call the emergency number.`,
      `Muchas personas sienten tristeza o ansiedad después de estar en el hospital. Dígaselo a su equipo de atención, porque puede ayudarle.

- Levántese cada día a la misma hora y procure que las siestas sean cortas.
- Deje que su familia y sus amigos se encarguen de alguna tarea.
- Planee cada día algo que le guste.

Si lo que le despierta es la **falta de aire**, llame a su equipo de atención el mismo día. Si piensa en hacerse daño, llame al número de emergencias.`
    ),
  }),
  article('stayingWell', {
    stage: 'livingWell',
    releaseDayOffset: 31,
    title: say('Staying well from here', 'Seguir bien de ahora en adelante'),
    body: say(
      `The habits of this month are the ones to keep.

- Go on weighing yourself each morning.
- Ask about a heart rehabilitation class, and about seasonal vaccinations.
- If you smoke, ask for help to stop.
- When you travel, take your list of medicines, and more of them than you need.

In very hot weather, or with a stomach upset, ask your care team what to do about drinks and medicines.`,
      `Los hábitos de este mes son los que conviene mantener.

- Siga pesándose cada mañana.
- Pregunte por la rehabilitación cardíaca y por las vacunas de temporada.
- Si fuma, pida ayuda para dejarlo.
- Cuando viaje, lleve su lista de medicamentos y más cantidad de la que necesita.

Si hace mucho calor o tiene malestar de estómago, pregunte a su equipo de atención qué hacer con las bebidas y los medicamentos.`
    ),
  }),
];
