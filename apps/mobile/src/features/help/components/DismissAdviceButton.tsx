import { needsCallToDismiss, urgencyOf } from '@mendalong/shared/rules/advice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { useOutbox, useSpace } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { keyOf, type ShownAdvice } from '../shownAdvice';

/**
 * Dismisses only the advice with the headline's urgency. Someone who has called the emergency
 * number may still need to call the care team.
 */
export function DismissAdviceButton({ advice }: { advice: ShownAdvice[] }): ReactElement {
  const { t } = useTranslation();
  const { enrolmentId } = useSpace();
  const addAll = useOutbox((outbox) => outbox.addAll);
  const [urgency] = advice.map(({ rule }) => urgencyOf(rule));
  const leading = advice.filter(({ rule }) => urgencyOf(rule) === urgency);
  const hasCalled = leading.some(needsCallToDismiss);
  const label = t(hasCalled ? 'advice.haveCalled' : 'advice.dismiss');

  const dismiss = useAction(() =>
    addAll(
      leading.map((item) => ({
        title: label,
        draft: { kind: 'advice_dismissal', enrolmentId, hasCalled, ...keyOf(item) },
      }))
    )
  );
  return <ActionButton variant="plain" icon="checkmark" label={label} action={dismiss} />;
}
