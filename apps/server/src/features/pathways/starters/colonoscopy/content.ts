import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import type { Say } from '../bothLanguages';
import { article } from '../parts';

export const content = (say: Say): ContentItem[] => [
  article('whatToExpect', {
    stage: 'planning',
    releaseDayOffset: -9,
    title: say('What to expect from a colonoscopy', 'Qué esperar de una colonoscopia'),
    body: say(
      `A doctor looks inside your large bowel with a thin, bendy camera. It usually takes less than an hour.

The bowel must be **empty and clean**, or the test may have to be done again.

## The days ahead

- **Three days before:** you change to low-fibre food.
- **The day before:** you change to clear drinks, and take the first half of the preparation.
- **On the day:** you take the second half.

If you cannot come, or you fall ill, call your care team as soon as you know.`,
      `Un médico mira el interior del intestino grueso con una cámara fina y flexible. Suele durar menos de una hora.

El intestino debe estar **vacío y limpio**. Si no, puede que haya que repetir la prueba.

## Los próximos días

- **Tres días antes:** pasa a comer alimentos con poca fibra.
- **El día anterior:** pasa a los líquidos claros y toma la primera mitad de la preparación.
- **El mismo día:** toma la segunda mitad.

Si no puede venir, o si se enferma, llame a su equipo de atención en cuanto lo sepa.`
    ),
  }),
  article('medicines', {
    stage: 'planning',
    releaseDayOffset: -9,
    title: say('Your medicines and the test', 'Sus medicamentos y la prueba'),
    body: say(
      `Some medicines need to change a week or more before the test. **Never stop or change one by yourself.**

## Your care team needs to know about

- blood thinners
- medicine for diabetes or weight loss, injections included
- iron, and water tablets
- any heart or kidney disease

They will give you a plan that says what to take, what to leave out, and when to start again. Call them today if you need one and do not have it.`,
      `Algunos medicamentos deben cambiarse una semana o más antes de la prueba. **Nunca deje ni cambie ninguno por su cuenta.**

## Avise a su equipo de atención si toma o tiene

- anticoagulantes o antiagregantes
- medicamentos para la diabetes o para bajar de peso, también los inyectables
- hierro y diuréticos
- cualquier enfermedad del corazón o de los riñones

Su equipo le dará un plan que indica qué tomar, qué suspender y cuándo volver a empezar. Llame hoy si necesita un plan y no lo tiene.`
    ),
  }),
  article('warningSigns', {
    stage: 'planning',
    releaseDayOffset: -9,
    title: say('When to get help', 'Cuándo pedir ayuda'),
    body: say(
      `## Call the emergency number at once

- chest pain, trouble breathing, or a swollen face or throat
- fainting or confusion
- severe belly pain, or a hard, swollen belly
- heavy bleeding, or clots

## Call your care team straight away

- vomiting that does not stop
- dizziness, or passing very little urine
- a fever or chills
- bleeding that keeps coming back, or black stools
- a blood sugar below 70 mg/dL (3.9 mmol/L), or feeling shaky and sweaty

**Treat low blood sugar first**, with a clear sugary drink, even after the time to stop drinking. Then call.`,
      `## Llame de inmediato al número de emergencias

- dolor en el pecho, dificultad para respirar, o hinchazón de la cara o la garganta
- desmayo o confusión
- dolor de vientre intenso, o vientre duro e hinchado
- sangrado abundante, o coágulos

## Llame enseguida a su equipo de atención

- vómitos que no paran
- mareo, o muy poca orina
- fiebre o escalofríos
- un sangrado que se repite, o heces negras
- azúcar en sangre por debajo de 70 mg/dL (3.9 mmol/L), o temblor y sudor

**Trate primero el azúcar bajo**, con una bebida clara azucarada, aunque ya sea la hora de dejar de beber. Después, llame.`
    ),
  }),
  article('food', {
    stage: 'planning',
    releaseDayOffset: -4,
    title: say('Low-fibre food', 'Alimentos con poca fibra'),
    body: say(
      `## Choose

- white bread, white rice and pasta
- eggs, fish and chicken
- potatoes with no skin
- cheese and plain yoghurt

## Leave out

- nuts, seeds and popcorn
- wholegrain bread and cereals
- beans, salad, and raw fruit and vegetables`,
      `## Elija

- pan blanco, arroz blanco y pasta
- huevos, pescado y pollo
- papas sin piel
- queso y yogur natural

## Evite

- frutos secos, semillas y palomitas de maíz
- pan y cereales integrales
- legumbres, ensalada, y frutas y verduras crudas`
    ),
  }),
  article('clearDrinks', {
    stage: 'planning',
    releaseDayOffset: -2,
    title: say('Clear drinks', 'Líquidos claros'),
    body: say(
      `A drink is clear if you can see through it.

## You can have

- water, and tea or coffee with no milk
- apple juice, and pale sports drinks
- strained broth

## Leave out

- anything **red or purple**
- milk, juice with bits, and alcohol

Drink often through the day. Anyone who has been told to limit drinks should ask their care team how much to have.`,
      `Un líquido es claro si se puede ver a través de él.

## Puede tomar

- agua, y té o café sin leche
- jugo de manzana y bebidas deportivas de color claro
- caldo colado

## Evite

- todo lo **rojo o morado**
- leche, jugos con pulpa y alcohol

Beba a menudo durante el día. Quien tenga un límite de líquidos debe preguntar a su equipo de atención cuánto beber.`
    ),
  }),
  article('preparation', {
    stage: 'planning',
    releaseDayOffset: -2,
    title: say('Taking the preparation', 'Cómo tomar la preparación'),
    body: say(
      `It causes watery diarrhoea, usually within a few hours. Stay near a toilet.

- Follow the pack, or your care team's letter, for **how much** to drink and how fast.
- It is easier cold, and through a straw.
- If you feel that you may vomit, rest for half an hour, then go on more slowly.
- Stand up slowly, and leave a light on at night.

The second half may fall in the night. **Set an alarm**, and take it even if what you pass already looks clear.`,
      `Causa diarrea líquida, por lo general en pocas horas. Quédese cerca de un baño.

- Siga las instrucciones del envase, o la carta de su equipo de atención, para saber **cuánto** beber y a qué ritmo.
- Es más fácil tomarla fría y con pajilla (popote).
- Si siente náuseas, descanse media hora y siga más despacio.
- Levántese despacio y deje una luz encendida por la noche.

La segunda mitad puede tocarle de madrugada. **Ponga una alarma** y tómela aunque lo que evacúe ya se vea claro.`
    ),
  }),
  article('afterwards', {
    stage: 'testDay',
    releaseDayOffset: 1,
    title: say('After your test', 'Después de su prueba'),
    body: say(
      `Gas, mild cramps and a streak of blood are common for a day.

- Start with a light meal, and drink plenty.
- For **24 hours** after sedation, do not drive, drink alcohol or sign anything important. Have an adult stay with you.
- Ask before you leave when to restart any medicine that was paused.

Bleeding can begin up to two weeks later. Call your care team straight away if it does, or the emergency number if it is heavy.`,
      `Durante un día es común tener gases, cólicos leves y un hilo de sangre.

- Empiece con una comida ligera y beba bastante.
- Durante **24 horas** tras la sedación, no conduzca, no beba alcohol ni firme nada importante. Pida a un adulto que se quede con usted.
- Antes de irse, pregunte cuándo volver a tomar los medicamentos que suspendió.

Puede haber sangrado hasta dos semanas después. Si ocurre, llame enseguida a su equipo de atención, o al número de emergencias si es abundante.`
    ),
  }),
];
