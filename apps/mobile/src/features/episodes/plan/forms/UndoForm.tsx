import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DecisionForm } from './DecisionForm';

interface Props {
  enrolmentId: string;
  changeId: string;
}

export function UndoForm({ enrolmentId, changeId }: Props): ReactElement {
  const form = useForm();
  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name={`undoing of ${changeId}`}
      form={form}
      toDecision={() => ({ action: 'undo', changeId })}
    />
  );
}
