import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Say } from '../bothLanguages';
import {
  callNow,
  callToday,
  emergency,
  lowBloodPressureRule,
  missedMedicinesRule,
  unlistedWorryRule,
} from '../common';
import { choiceIds, choiceRule, idOf, rule, unansweredRule, type Outcome } from '../parts';
import { CHECK_INS } from './assessments';

const woundTrouble = (say: Say): Outcome =>
  callToday(
    say(
      'Keep the wound covered, and call your care team today.',
      'Mantenga la herida cubierta y llame hoy a su equipo de atención.'
    )
  );

const badPain = (say: Say): Outcome =>
  callToday(
    say(
      'Call your care team today about your pain. Do not take more pain relief than was prescribed.',
      'Llame hoy a su equipo de atención por el dolor. No tome más medicamento del que le recetaron.'
    )
  );

const urgentSignRules = (say: Say, key: string): AlertRule[] => [
  choiceRule(key, 'signs', choiceIds('chest'), emergency(say)),
  choiceRule(
    key,
    'signs',
    choiceIds('calf', 'fever', 'fall', 'bleeding'),
    callNow(
      say(
        'Call your care team now. If you cannot reach them, or you feel very unwell, call the emergency number.',
        'Llame ahora a su equipo de atención. Si no le contestan, o si se siente muy mal, llame al número de emergencias.'
      )
    )
  ),
];

const checkInRules = (say: Say, key: string): AlertRule[] => [
  ...urgentSignRules(say, key),
  rule(
    {
      watch: {
        kind: 'answer',
        assessmentId: idOf('assessment', key),
        questionId: idOf('question', 'pain'),
      },
      operator: 'gte',
      threshold: 8,
    },
    { ...badPain(say), severity: 'high' }
  ),
  choiceRule(key, 'eases', choiceIds('staysBad'), badPain(say)),
  choiceRule(key, 'wound', choiceIds('redder', 'leaking'), woundTrouble(say)),
];

export const rules = (say: Say): AlertRule[] => [
  ...CHECK_INS.flatMap((key) => checkInRules(say, key)),
  ...urgentSignRules(say, 'anyTime'),
  choiceRule('anyTime', 'signs', choiceIds('leaking'), woundTrouble(say)),
  choiceRule('anyTime', 'signs', choiceIds('worsePain'), badPain(say)),
  unlistedWorryRule(say),
  unansweredRule('daily', 3),
  unansweredRule('weekly', 10),
  missedMedicinesRule(say),
  rule(
    { watch: { kind: 'reading', field: 'temperature' }, operator: 'gte', threshold: 38.3 },
    callNow(
      say(
        'You have a fever. Call your care team now.',
        'Tiene fiebre. Llame ahora a su equipo de atención.'
      )
    )
  ),
  rule(
    {
      watch: { kind: 'reading', field: 'temperature' },
      operator: 'gte',
      threshold: 37.8,
      inARow: 2,
    },
    callToday(
      say(
        'Your temperature is still raised. Call your care team today.',
        'Su temperatura sigue alta. Llame hoy a su equipo de atención.'
      )
    )
  ),
  rule(
    {
      watch: { kind: 'target', field: 'joint_range', direction: 'down' },
      operator: 'gte',
      threshold: 25,
    },
    {
      severity: 'low',
      action: 'self_care',
      advice: say(
        'Your knee is bending less than your goal. Keep up your exercises, and do not force it.',
        'Su rodilla se dobla menos que su meta. Siga con los ejercicios, sin forzarla.'
      ),
    }
  ),
  rule(
    { watch: { kind: 'reading', field: 'heart_rate' }, operator: 'gt', threshold: 120 },
    callNow(
      say(
        'Your pulse is fast. Sit down, and call your care team now. If you feel very unwell, call the emergency number.',
        'Su pulso está acelerado. Siéntese y llame ahora a su equipo de atención. Si se siente muy mal, llame al número de emergencias.'
      )
    )
  ),
  lowBloodPressureRule(say),
];
