import { painCheck, taskTemplate, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { titlesOf } from '@mendalong/server/dev/testing/titles';
import { PLAIN_PATIENT, previewDay, sampleSchedule } from './previewDay';

describe('a previewed day', () => {
  const monday = sampleSchedule(testPathway, '2027-03-01', PLAIN_PATIENT);

  it('has a one-off task on its first day alone', () => {
    const days = [-3, -2].map((day) => titlesOf(previewDay(testPathway, monday, day).tasks));

    expect(days).toEqual([['Pack your bag'], []]);
  });

  it('has a weekly assessment every seventh day', () => {
    const weekly = {
      ...testPathway,
      assessments: [{ ...painCheck, repeat: { every: 'week', lastDay: 20 } }],
    };

    expect([1, 2, 8, 22].map((day) => previewDay(weekly, monday, day).assessments.length)).toEqual([
      1, 0, 1, 0,
    ]);
  });

  it('has a time point on every day of its window, whatever day the assessment had before', () => {
    const timePoints = [{ id: painCheck.id, name: 'Two weeks', opensDay: 14, closesDay: 15 }];
    const pathway = { ...testPathway, assessments: [{ ...painCheck, timePoints }] };

    expect(
      [1, 14, 15, 16].map((day) => previewDay(pathway, monday, day).assessments.length)
    ).toEqual([0, 1, 1, 0]);
  });

  it('puts each time from the procedure on the day that the sample time gives', () => {
    const offsets = [
      { slot: 0, minutes: -12 * 60 },
      { slot: 1, minutes: -5 * 60 },
    ];
    const drink = taskTemplate('Drink', { frequency: 'once', offsets, dayFrom: 0, dayTo: 1 });
    const pathway = { ...testPathway, taskTemplates: [drink] };
    const slotsOn = (day) => previewDay(pathway, monday, day).tasks.map(({ slot }) => slot);

    expect([0, 1].map(slotsOn)).toEqual([[0], [1]]);
  });

  it('follows the sample patient’s options', () => {
    const onlyFor = (match) => ({ onlyFor: { match, optionIds: ['stoma'] } });
    const pathway = {
      ...testPathway,
      options: [{ id: 'stoma', label: 'Has a stoma' }],
      taskTemplates: [
        taskTemplate('With', onlyFor('any')),
        taskTemplate('Without', onlyFor('none')),
      ],
    };
    const titlesWith = (optionIds) => {
      const schedule = sampleSchedule(pathway, '2027-03-01', { ...PLAIN_PATIENT, optionIds });
      return titlesOf(previewDay(pathway, schedule, 1).tasks);
    };

    expect([['stoma'], []].map(titlesWith)).toEqual([['With'], ['Without']]);
  });
});
