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
import {
  choiceIds,
  choiceRule,
  idOf,
  rule,
  unansweredRule,
  withOption,
  type Outcome,
} from '../parts';

// Each is just under the pounds that the articles give, so that those break the rule too.
const FOUR_POUNDS_KG = 1.8;
const FIVE_POUNDS_KG = 2.25;

const shortOfBreath = (say: Say): Outcome => ({
  severity: 'high',
  action: 'call_today',
  advice: say(
    'Sit upright, and call your care team today.',
    'Siéntese con la espalda recta y llame hoy a su equipo de atención.'
  ),
});

const symptomsChanged = (say: Say): Outcome =>
  callToday(
    say(
      'Your symptoms have changed. Call your care team today.',
      'Sus síntomas han cambiado. Llame hoy a su equipo de atención.'
    )
  );

const weightGain = (say: Say): Outcome =>
  callToday(
    say(
      'A gain in weight can mean that fluid is building up. Call your care team today.',
      'Subir de peso puede indicar que retiene líquido. Llame hoy a su equipo de atención.'
    )
  );

const stillOutOfRange = (say: Say): Outcome =>
  callToday(
    say(
      'This reading is still outside your range. Call your care team today.',
      'Este valor sigue fuera de su margen. Llame hoy a su equipo de atención.'
    )
  );

const emergencyRule = (say: Say, key: string): AlertRule =>
  choiceRule(key, 'signs', choiceIds('chest', 'struggling', 'fainting', 'froth'), emergency(say));

const checkInRules = (say: Say, key: string): AlertRule[] => [
  emergencyRule(say, key),
  choiceRule(key, 'breathing', choiceIds('lyingFlat'), shortOfBreath(say)),
  choiceRule(key, 'breathing', choiceIds('moving'), symptomsChanged(say)),
  choiceRule(
    key,
    'slept',
    choiceIds('chair'),
    callNow(
      say(
        'Stay sitting up, and call your care team now. If it is hard to breathe even then, call the emergency number.',
        'No se acueste, y llame ahora a su equipo de atención. Si aun así le cuesta respirar, llame al número de emergencias.'
      )
    )
  ),
  // Any answer that is worse than usual has a rule, or it would be told that it is in the green zone.
  choiceRule(key, 'swelling', choiceIds('littleMore', 'muchMore'), symptomsChanged(say)),
  choiceRule(key, 'energy', choiceIds('tired', 'exhausted'), symptomsChanged(say)),
];

export const rules = (say: Say): AlertRule[] => [
  ...['firstWeek', 'daily', 'weekly'].flatMap((key) => checkInRules(say, key)),
  emergencyRule(say, 'anyTime'),
  choiceRule('anyTime', 'signs', choiceIds('breathless'), shortOfBreath(say)),
  choiceRule('anyTime', 'signs', choiceIds('swollen', 'dizzy'), symptomsChanged(say)),
  unlistedWorryRule(say),
  rule(
    {
      watch: { kind: 'score', assessmentId: idOf('assessment', 'managing') },
      operator: 'lt',
      threshold: 4,
    },
    {
      severity: 'low',
      action: 'self_care',
      advice: say(
        'Your care team can go through your plan with you again. Ask them at any time.',
        'Su equipo de atención puede repasar su plan con usted. Pídaselo cuando quiera.'
      ),
    }
  ),
  unansweredRule('firstWeek', 2),
  unansweredRule('daily', 3),
  unansweredRule('weekly', 7),
  missedMedicinesRule(say),
  rule(
    {
      watch: { kind: 'rise', field: 'weight', days: 3 },
      operator: 'gte',
      threshold: FOUR_POUNDS_KG,
    },
    { ...weightGain(say), severity: 'high' }
  ),
  rule(
    {
      watch: { kind: 'rise', field: 'weight', days: 7 },
      operator: 'gte',
      threshold: FIVE_POUNDS_KG,
    },
    weightGain(say)
  ),
  rule(
    {
      watch: { kind: 'target', field: 'weight', direction: 'up' },
      operator: 'gte',
      threshold: FOUR_POUNDS_KG,
    },
    callToday(
      say(
        'You are well above your dry weight. Call your care team today.',
        'Está bastante por encima de su peso seco. Llame hoy a su equipo de atención.'
      )
    )
  ),
  rule(
    {
      watch: { kind: 'target', field: 'weight', direction: 'down' },
      operator: 'gte',
      threshold: FOUR_POUNDS_KG,
    },
    callToday(
      say(
        'You are well below your dry weight, and may have lost too much fluid. Call your care team today.',
        'Está bastante por debajo de su peso seco y puede haber perdido demasiado líquido. Llame hoy a su equipo de atención.'
      )
    )
  ),
  rule(
    { watch: { kind: 'no_reading', type: 'weight' }, operator: 'eq', threshold: 3 },
    { severity: 'medium', advice: '' }
  ),
  rule(
    {
      watch: { kind: 'target', field: 'fluid_in', direction: 'up' },
      operator: 'gt',
      threshold: 250,
      onlyFor: withOption('drinkLimit'),
    },
    {
      severity: 'low',
      action: 'self_care',
      advice: say(
        'You are over today’s limit on drinks. Small sips help with thirst.',
        'Ha superado el límite de líquidos de hoy. Los sorbos pequeños alivian la sed.'
      ),
    }
  ),
  lowBloodPressureRule(say),
  rule(
    { watch: { kind: 'reading', field: 'systolic' }, operator: 'gt', threshold: 160, inARow: 2 },
    stillOutOfRange(say)
  ),
  rule(
    { watch: { kind: 'reading', field: 'heart_rate' }, operator: 'gt', threshold: 120, inARow: 2 },
    stillOutOfRange(say)
  ),
  rule(
    { watch: { kind: 'reading', field: 'heart_rate' }, operator: 'lt', threshold: 50, inARow: 2 },
    stillOutOfRange(say)
  ),
];
