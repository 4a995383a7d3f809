import { painCheck, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { randomUUID } from 'node:crypto';
import { toTypedAssessment, typedAssessmentSchema } from './typedAssessment';

const point = (opensDay, closesDay) => ({ id: randomUUID(), name: 'Visit', opensDay, closesDay });

function save(fields, typedOver = {}) {
  const typed = toTypedAssessment(testPathway, { ...painCheck, ...fields }, randomUUID);
  return typedAssessmentSchema.safeParse({ ...typed, ...typedOver });
}

it('adds nothing to an assessment that repeats', () => {
  expect({ ...painCheck, ...save({}).data }).toEqual(painCheck);
});

it('puts time points in order', () => {
  const [before, after] = [point(-13, 0), point(35, 49)];

  expect(save({ timePoints: [after, before] }).data.timePoints).toEqual([before, after]);
});

it('names an overlap under the day on which the later point opens', () => {
  expect(save({ timePoints: [point(1, 10), point(10, 20)] }).error.issues).toMatchObject([
    { path: ['timePoints', 1, 'opensDay'], message: 'windowsOverlap' },
  ]);
});

it('drops the time points and the repeat of an assessment that becomes one for any time', () => {
  expect(save({ timePoints: [point(1, 10)] }, { every: 'anyTime' }).data).toMatchObject({
    isAnyTime: true,
    repeat: null,
    timePoints: undefined,
  });
});
