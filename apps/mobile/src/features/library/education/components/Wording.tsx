import type { ContentWording } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { Article } from '#features/library/components/Article.tsx';
import { PicturesInSheet } from '#features/library/components/PicturesInSheet.tsx';
import { ExerciseSteps } from '#features/tasks/components/ExerciseSteps.tsx';

export function Wording({ wording }: { wording: ContentWording }): ReactElement {
  return (
    <>
      <Article markdown={wording.body} />
      <PicturesInSheet pictures={wording.pictures ?? []} />
      <ExerciseSteps steps={wording.steps} repetitions={wording.repetitions} />
    </>
  );
}
