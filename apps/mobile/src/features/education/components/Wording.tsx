import type { ContentWording } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { Article } from '../../library/components/Article';
import { ExerciseSteps } from '../../tasks/components/ExerciseSteps';

export function Wording({ wording }: { wording: ContentWording }): ReactElement {
  return (
    <>
      <Article markdown={wording.body} />
      <ExerciseSteps steps={wording.steps} repetitions={wording.repetitions} />
    </>
  );
}
