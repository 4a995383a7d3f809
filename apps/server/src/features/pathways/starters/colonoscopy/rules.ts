import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Say } from '../bothLanguages';
import { callNow, callToday, emergency, lowBloodPressureRule, unlistedWorryRule } from '../common';
import {
  choiceIds,
  choiceRule,
  missedTaskRule,
  rule,
  unansweredRule,
  type Outcome,
} from '../parts';

const notReady = (say: Say): Outcome =>
  callNow(
    say(
      'Your bowel may not be ready. Call your care team now, and do not take any extra preparation.',
      'Puede que su intestino no esté listo. Llame ahora a su equipo de atención y no tome preparación de más.'
    )
  );

const lowSugar = (say: Say): Outcome =>
  callNow(
    say(
      'Your blood sugar may be low. Have a clear sugary drink, such as apple juice, even after the time to stop drinking. Then call your care team now.',
      'Puede que tenga el azúcar bajo. Tome una bebida clara azucarada, como jugo de manzana, aunque ya sea la hora de dejar de beber. Después, llame enseguida a su equipo de atención.'
    )
  );

const urgentSignRules = (say: Say, key: string): AlertRule[] => [
  choiceRule(
    key,
    'signs',
    choiceIds('breathing', 'fainting', 'belly', 'heavyBleeding'),
    emergency(say)
  ),
  choiceRule(
    key,
    'signs',
    choiceIds('bleeding', 'dry', 'fever'),
    callNow(
      say(
        'Call your care team now, before you take any more preparation or medicine. If you cannot reach them, call the emergency number.',
        'Llame ahora a su equipo de atención, antes de tomar más preparación o medicamentos. Si no le contestan, llame al número de emergencias.'
      )
    )
  ),
];

export const rules = (say: Say): AlertRule[] => [
  ...['ready', 'afterwards', 'anyTime'].flatMap((key) => urgentSignRules(say, key)),
  choiceRule(
    'medicines',
    'hasPlan',
    choiceIds('noPlan'),
    callToday(
      say(
        'Call your care team today for your plan. Do not stop a medicine, or start the preparation, until you have it.',
        'Llame hoy a su equipo de atención para pedir su plan. No deje ningún medicamento ni empiece la preparación hasta tenerlo.'
      )
    )
  ),
  choiceRule('ready', 'finished', choiceIds('unfinished'), notReady(say)),
  choiceRule('ready', 'result', choiceIds('notClear'), notReady(say)),
  choiceRule('anyTime', 'signs', choiceIds('unfinished'), notReady(say)),
  choiceRule('anyTime', 'signs', choiceIds('shaky'), lowSugar(say)),
  unlistedWorryRule(say),
  unansweredRule('medicines', 2),
  unansweredRule('afterwards', 2),
  missedTaskRule('bloodThinner', 2, { severity: 'medium', advice: '' }),
  missedTaskRule('diabetes', 2, { severity: 'medium', advice: '' }),
  missedTaskRule('firstHalf', 1, {
    ...callNow(
      say(
        'The first half of your preparation is not marked as taken. If you did not drink it, call your care team now. Do not take both halves together.',
        'La primera mitad de la preparación no está marcada como tomada. Si no la bebió, llame ahora a su equipo de atención. No tome las dos mitades juntas.'
      )
    ),
    severity: 'medium',
  }),
  rule(
    { watch: { kind: 'reading', field: 'glucose' }, operator: 'lt', threshold: 70 },
    lowSugar(say)
  ),
  rule(
    { watch: { kind: 'reading', field: 'glucose' }, operator: 'gt', threshold: 300 },
    callNow(
      say(
        'Your blood sugar is high. Call your care team now.',
        'Tiene el azúcar alto. Llame ahora a su equipo de atención.'
      )
    )
  ),
  lowBloodPressureRule(say),
];
