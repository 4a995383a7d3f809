import type { JourneySoFar, StageSpan } from '../contracts/episodeHistory';
import type { Stage } from '../contracts/pathways';

export type Standing = 'beforeJoining' | 'skipped' | 'paused' | 'completed' | 'current' | 'ahead';

export interface JourneyStage {
  /** A stage that the patient has left keeps the name that it had then. */
  stage: Stage;
  standing: Standing;
  spans: StageSpan[];
}

/** The pathway's stages in order, with any that were removed after the patient had been in them. */
export function journeyOf(stages: Stage[], { firstStageId, spans }: JourneySoFar): JourneyStage[] {
  const removed = removedStages(stages, spans);
  const all = [...removed, ...stages].sort(
    (first, second) => first.startDayOffset - second.startDayOffset
  );
  const joinedAt = all.findIndex(({ id }) => id === firstStageId);
  const nowAt = all.findIndex(({ id }) => id === spans.at(-1)?.stage.id);

  return all.map((stage, position) => {
    const own = spans.filter((span) => span.stage.id === stage.id);
    const last = own.at(-1);
    if (position === nowAt) return { stage, standing: 'current', spans: own };
    if (position > nowAt && !removed.includes(stage)) {
      return { stage, standing: 'ahead', spans: own };
    }
    if (!last) {
      return { stage, standing: position < joinedAt ? 'beforeJoining' : 'skipped', spans: [] };
    }

    const standing = own.every((span) => span.wasPaused) ? 'paused' : 'completed';
    return { stage: last.stage, standing, spans: own };
  });
}

function removedStages(stages: Stage[], spans: StageSpan[]): Stage[] {
  const visited = new Map(spans.map(({ stage }) => [stage.id, stage]));
  return [...visited.values()].filter(({ id }) => !stages.some((stage) => stage.id === id));
}
