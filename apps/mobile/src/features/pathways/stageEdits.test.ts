import { firstWeek, gettingStronger, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { removeStage, saveStageWithItems, swapStages } from './stageEdits';

const edited = (edit) => edit({ definition: testPathway }).definition;

describe('a stage', () => {
  it('keeps its length when it trades places with the next', () => {
    const { stages } = edited(swapStages(firstWeek.id, gettingStronger.id));

    expect(stages.map((stage) => stage.startDayOffset)).toEqual([-6, 15, 1]);
  });

  it('takes its items along to a new first day', () => {
    const definition = edited(saveStageWithItems({ ...firstWeek, startDayOffset: 3 }));

    expect(definition).toMatchObject({
      taskTemplates: [
        { dayFrom: -3 },
        { dayFrom: 3, dayTo: 9 },
        { dayFrom: 3, dayTo: 12 },
        { dayFrom: 8 },
      ],
      contentItems: [{ releaseDayOffset: 3 }, { releaseDayOffset: 7 }, { releaseDayOffset: 8 }],
      assessments: [{ dueDayOffset: 3, repeat: { lastDay: 9 } }],
    });
  });

  it('is removed with its items', () => {
    const { taskTemplates } = edited(removeStage(firstWeek.id));

    expect(taskTemplates.map(({ title }) => title)).toEqual(['Pack your bag', 'Walk outside']);
  });
});
