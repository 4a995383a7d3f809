import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { NONE_OF_THESE_ID, type Question } from '@mendalong/shared/contracts/questions';
import type { Say } from './bothLanguages';
import {
  assessment,
  choiceRule,
  idOf,
  missedTaskRule,
  rule,
  tickedChoices,
  type Outcome,
} from './parts';

// What more than one starter says.

export const emergency = (say: Say): Outcome => ({
  severity: 'high',
  action: 'emergency',
  advice: say(
    'Call the emergency number now. Do not wait for a reply in this app.',
    'Llame ahora al número de emergencias. No espere una respuesta en esta aplicación.'
  ),
});

export const callNow = (advice: string): Outcome => ({
  severity: 'high',
  action: 'call_now',
  advice,
});

export const callToday = (advice: string): Outcome => ({
  severity: 'medium',
  action: 'call_today',
  advice,
});

export const warningSigns = (say: Say, signs: Record<string, string>): Question => ({
  id: idOf('question', 'signs'),
  type: 'multi',
  text: say('Do you have any of these?', '¿Tiene alguno de estos problemas?'),
  required: true,
  weight: 0,
  options: tickedChoices(signs),
});

export const anythingElse = (say: Say): Question => ({
  id: idOf('question', 'anythingElse'),
  type: 'text',
  introduction: say(
    'This may not be read straight away. If it cannot wait, call.',
    'Puede que no se lea enseguida. Si no puede esperar, llame.'
  ),
  text: say(
    'Is there anything else that you want to tell your care team?',
    '¿Quiere contarle algo más a su equipo de atención?'
  ),
  required: false,
  weight: 0,
});

export const anyTimeCheck = (
  say: Say,
  firstStage: { stage: string; dueDayOffset: number },
  signs: Record<string, string>
): Assessment =>
  assessment('anyTime', {
    ...firstStage,
    title: say('Something feels wrong', 'Algo no va bien'),
    isAnyTime: true,
    questions: [warningSigns(say, signs), anythingElse(say)],
  });

/** Someone who says that something is wrong reaches staff, even if it is not on the list. */
export const unlistedWorryRule = (say: Say): AlertRule =>
  choiceRule(
    'anyTime',
    'signs',
    [NONE_OF_THESE_ID],
    callToday(
      say(
        'Call your care team today and tell them what is wrong. If you feel very unwell, call the emergency number.',
        'Llame hoy a su equipo de atención y cuéntele qué le pasa. Si se siente muy mal, llame al número de emergencias.'
      )
    )
  );

export const missedMedicinesRule = (say: Say): AlertRule =>
  missedTaskRule('medicines', 3, {
    severity: 'medium',
    action: 'self_care',
    advice: say(
      'Your medicines have not been marked as taken. Never take extra to catch up. Tell your care team if something is getting in the way.',
      'Sus medicamentos no están marcados como tomados. Nunca tome de más para compensar. Avise a su equipo de atención si algo se lo impide.'
    ),
  });

export const lowBloodPressureRule = (say: Say): AlertRule =>
  rule(
    { watch: { kind: 'reading', field: 'systolic' }, operator: 'lt', threshold: 90 },
    callNow(
      say(
        'Your blood pressure is low. Sit or lie down, and call your care team now. If you feel very unwell, call the emergency number.',
        'Su presión arterial está baja. Siéntese o acuéstese y llame ahora a su equipo de atención. Si se siente muy mal, llame al número de emergencias.'
      )
    )
  );
