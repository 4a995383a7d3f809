import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import type { Say } from '../bothLanguages';
import { article, video } from '../parts';

export const content = (say: Say): ContentItem[] => [
  article('whatToExpect', {
    stage: 'ready',
    releaseDayOffset: -13,
    title: say('What to expect from a knee replacement', 'Qué esperar de una prótesis de rodilla'),
    body: say(
      `The surgeon replaces the worn surfaces of your knee with metal and plastic ones. Most people stand up on the day of the operation.

## The weeks ahead

- **First days:** short walks with a frame or crutches.
- **Weeks 1 and 2:** the wound heals. Swelling and bruising are normal.
- **Weeks 3 to 6:** you walk further, and the knee bends more.

## What helps most

A little exercise, *every day*. This app shows you what to do each morning.`,
      `El cirujano sustituye las superficies desgastadas de la rodilla por otras de metal y plástico. La mayoría de las personas se pone de pie el mismo día de la operación.

## Las próximas semanas

- **Primeros días:** paseos cortos con andador o muletas.
- **Semanas 1 y 2:** la herida cicatriza. La hinchazón y los moretones son normales.
- **Semanas 3 a 6:** camina más lejos y la rodilla se dobla más.

## Lo que más ayuda

Un poco de ejercicio, *todos los días*. Esta aplicación le muestra qué hacer cada mañana.`
    ),
  }),
  video('thighSqueezes', {
    stage: 'ready',
    releaseDayOffset: -13,
    title: say('Thigh squeezes', 'Contracciones del muslo'),
    body: say(
      'A strong thigh muscle steadies the knee.',
      'Un muslo fuerte da firmeza a la rodilla.'
    ),
    steps: [
      say('Lie or sit with your leg straight.', 'Acuéstese o siéntese con la pierna estirada.'),
      say(
        'Tighten the front of your thigh, pressing the back of the knee down.',
        'Apriete la parte delantera del muslo y empuje la rodilla hacia abajo.'
      ),
      say('Hold for a slow count of five, then relax.', 'Cuente despacio hasta cinco y relaje.'),
    ],
    repetitions: say('10 times, twice a day', '10 veces, dos veces al día'),
  }),
  article('safeHome', {
    stage: 'ready',
    releaseDayOffset: -10,
    title: say('Making your home safe', 'Una casa más segura'),
    body: say(
      `A few changes now make a fall much less likely later.

## Before you go in

1. Take up loose rugs and move trailing cables.
2. Put everyday things at waist height.
3. Choose a firm chair with arms.
4. Leave a light on between the bed and the toilet.

Ask someone to stay with you, or to visit daily, for the **first week**.`,
      `Unos pocos cambios ahora reducen mucho el riesgo de caerse después.

## Antes de ir al hospital

1. Quite las alfombras sueltas y aparte los cables.
2. Ponga lo que usa a diario a la altura de la cintura.
3. Elija una silla firme con brazos.
4. Deje una luz encendida entre la cama y el baño.

Pida a alguien que se quede con usted, o que le visite a diario, durante la **primera semana**.`
    ),
  }),
  article('dayBefore', {
    stage: 'ready',
    releaseDayOffset: -1,
    title: say('The day before surgery', 'El día antes de la cirugía'),
    body: say(
      `Follow the hospital's letter about **when to stop eating and drinking**, and about your usual medicines.

## Call your care team today if

- you have a cough, cold or fever
- there is a cut, rash or sore on the leg
- you are not sure which medicines to take`,
      `Siga la carta del hospital sobre **cuándo dejar de comer y beber** y sobre sus medicamentos habituales.

## Llame hoy a su equipo de atención si

- tiene tos, resfriado o fiebre
- tiene un corte, un sarpullido o una llaga en la pierna
- no sabe con seguridad qué medicamentos tomar`
    ),
  }),
  article('pain', {
    stage: 'surgery',
    releaseDayOffset: 1,
    title: say('Managing pain and swelling', 'Cómo aliviar el dolor y la hinchazón'),
    body: say(
      `Some pain is expected. It should be mild enough for you to sleep and to do your exercises.

## What helps

- Take pain relief as your care team prescribed it.
- Rest with the **whole leg** raised. Do not put a pillow under the knee alone.
- Use a cold pack wrapped in a towel, for up to 20 minutes at a time.`,
      `Es normal tener algo de dolor. Debe ser lo bastante leve para que pueda dormir y hacer sus ejercicios.

## Qué ayuda

- Tome el medicamento para el dolor como se lo recetó su equipo de atención.
- Descanse con **toda la pierna** en alto. No ponga una almohada solo bajo la rodilla.
- Use una compresa fría envuelta en una toalla, hasta 20 minutos cada vez.`
    ),
  }),
  article('warningSigns', {
    stage: 'surgery',
    releaseDayOffset: 1,
    title: say('Warning signs', 'Señales de alarma'),
    body: say(
      `## Call the emergency number at once

- chest pain
- sudden shortness of breath

## Call your care team straight away

- a calf that is painful, hot or swollen
- chills, or a fever of 38.3 °C (101 °F) or more
- a fall, or a leg that suddenly will not hold you
- bleeding that does not stop, or black stools

## Call your care team the same day

- a wound that is leaking, opening or getting redder
- pain that keeps getting worse`,
      `## Llame de inmediato al número de emergencias

- dolor en el pecho
- falta de aire repentina

## Llame enseguida a su equipo de atención

- una pantorrilla dolorida, caliente o hinchada
- escalofríos, o fiebre de 38.3 °C (101 °F) o más
- una caída, o una pierna que de pronto no le sostiene
- un sangrado que no para, o heces negras

## Llame a su equipo de atención el mismo día

- una herida que suelta líquido, se abre o está más roja
- un dolor que no deja de empeorar`
    ),
  }),
  video('anklePumps', {
    stage: 'surgery',
    releaseDayOffset: 1,
    title: say('Ankle pumps', 'Movimientos de tobillo'),
    body: say(
      'This keeps the blood moving in your legs.',
      'Así la sangre sigue circulando por las piernas.'
    ),
    steps: [
      say('Lie or sit with your legs straight.', 'Acuéstese o siéntese con las piernas estiradas.'),
      say('Pull your toes up towards you.', 'Lleve las puntas de los pies hacia usted.'),
      say('Point them away again, slowly.', 'Vuelva a alejarlas, despacio.'),
    ],
    repetitions: say('20 times, every hour you are awake', '20 veces, cada hora durante el día'),
  }),
  article('wound', {
    stage: 'healing',
    releaseDayOffset: 4,
    title: say('Caring for your wound', 'El cuidado de la herida'),
    body: say(
      `Keep the dressing **clean and dry**, and leave it on for as long as your care team told you.

## Each day

1. Wash your hands.
2. Look at the skin around the dressing.
3. Check that nothing is leaking through.

Do not soak the knee in a bath or pool until the wound has closed.`,
      `Mantenga el apósito **limpio y seco**, y déjelo puesto el tiempo que le indicó su equipo de atención.

## Cada día

1. Lávese las manos.
2. Mire la piel que rodea el apósito.
3. Compruebe que no sale líquido.

No sumerja la rodilla en la bañera ni en la piscina hasta que la herida haya cerrado.`
    ),
  }),
  video('heelSlides', {
    stage: 'healing',
    releaseDayOffset: 4,
    title: say('Heel slides', 'Deslizamientos de talón'),
    body: say(
      'This brings the bend back to your knee. A firm stretch is normal; sharp pain is not.',
      'Así la rodilla vuelve a doblarse. Es normal sentir bastante tirantez, pero no un dolor punzante.'
    ),
    steps: [
      say(
        'Lie on your back with your legs straight.',
        'Acuéstese boca arriba con las piernas estiradas.'
      ),
      say(
        'Slide your heel towards you, bending the knee as far as is comfortable.',
        'Deslice el talón hacia usted y doble la rodilla hasta donde le resulte cómodo.'
      ),
      say(
        'Hold for a count of five, then slide it back.',
        'Cuente hasta cinco y vuelva a estirarla.'
      ),
    ],
    repetitions: say('10 times, three times a day', '10 veces, tres veces al día'),
  }),
  article('sleep', {
    stage: 'healing',
    releaseDayOffset: 8,
    title: say('Sleeping with a new knee', 'Dormir con una rodilla nueva'),
    body: say(
      `Broken sleep is common in the first weeks, and it passes.

- Lie on your back, or on your side with a pillow between your legs.
- Keep daytime naps short.
- If stiffness wakes you, bend and straighten the knee gently a few times.`,
      `Es común dormir mal las primeras semanas, y se pasa.

- Acuéstese boca arriba, o de lado con una almohada entre las piernas.
- Procure que las siestas sean cortas.
- Si la rigidez le despierta, doble y estire la rodilla con suavidad unas cuantas veces.`
    ),
  }),
  article('stairs', {
    stage: 'strength',
    releaseDayOffset: 15,
    title: say('Stairs, step by step', 'Las escaleras, paso a paso'),
    body: say(
      `Hold the rail, and take one step at a time.

## Going up

Lead with your **stronger** leg.

## Going down

Lead with your stick or crutch and the **operated** leg.`,
      `Sujétese del pasamanos y vaya de escalón en escalón.

## Para subir

Empiece con la pierna **más fuerte**.

## Para bajar

Empiece con el bastón o la muleta y la pierna **operada**.`
    ),
  }),
  video('legRaises', {
    stage: 'strength',
    releaseDayOffset: 15,
    title: say('Straight leg raises', 'Elevaciones de pierna estirada'),
    body: say(
      'This builds the strength that you need for stairs.',
      'Así gana la fuerza que necesita para las escaleras.'
    ),
    steps: [
      say(
        'Lie on your back and bend your other knee.',
        'Acuéstese boca arriba y doble la otra rodilla.'
      ),
      say(
        "Keep the operated leg straight, and lift the heel about a hand's length off the bed.",
        'Con la pierna operada estirada, levante el talón más o menos un palmo de la cama.'
      ),
      say(
        'Hold for a count of five, then lower it slowly.',
        'Cuente hasta cinco y bájela despacio.'
      ),
    ],
    repetitions: say('10 times, twice a day', '10 veces, dos veces al día'),
  }),
  article('dailyLife', {
    stage: 'dailyLife',
    releaseDayOffset: 43,
    title: say('Driving, work and hobbies', 'Conducir, trabajo y aficiones'),
    body: say(
      `Your knee will keep improving for up to a year.

- Ask your care team before you drive again.
- Walking, swimming and cycling are all good choices.
- Tell your dentist and other doctors that you have a new joint.`,
      `Su rodilla seguirá mejorando hasta un año.

- Pregunte a su equipo de atención antes de volver a conducir.
- Caminar, nadar y montar en bicicleta son buenas opciones.
- Avise a su dentista y a sus otros médicos de que lleva una prótesis.`
    ),
  }),
];
