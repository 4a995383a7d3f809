import { limitsOfRule, nearestLimits } from './limits';

const above = (threshold, field) => ({ field, operator: 'gt', threshold });
const below = (threshold, field) => ({ field, operator: 'lt', threshold });

describe('the limits on a chart', () => {
  it('are the first to be crossed on each side', () => {
    const limits = [above(39), above(38), below(35), below(36)];

    expect(nearestLimits(limits)).toEqual([above(38), below(36)]);
  });

  it('are kept apart for the two numbers of a pressure', () => {
    const limits = [above(180, 'systolic'), above(120, 'diastolic')];

    expect(nearestLimits(limits)).toEqual(limits);
  });
});

describe('the limit on an alert’s chart', () => {
  const weight = { targets: [{ field: 'weight', value: 80 }] };

  it('lies under the target, for a rule about falling below it', () => {
    const watch = { kind: 'target', field: 'weight', direction: 'down' };

    expect(limitsOfRule({ watch, operator: 'gt', threshold: 2 }, weight)).toMatchObject([
      below(78, 'weight'),
    ]);
  });

  it('is not the size of a rise', () => {
    const watch = { kind: 'rise', field: 'weight', days: 3 };

    expect(limitsOfRule({ watch, operator: 'gt', threshold: 2 }, weight)).toEqual([]);
  });
});
