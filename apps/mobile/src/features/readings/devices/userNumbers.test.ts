import { historyOf } from '@mendalong/server/dev/people/readings';
import {
  cuff,
  JUST_NOW,
  motherWith,
  parentsWith,
  pressure,
  THIS_MORNING,
  YESTERDAY,
} from '#dev/testing/household.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

describe('a device with user numbers', () => {
  const household = [pressure(122, YESTERDAY, 1), pressure(190, THIS_MORNING, 2)];

  it('asks even about a fresh reading until the patient’s number is known', async () => {
    const { mother, reader } = await motherWith(server, cuff);

    await reader.transfer(mother, pressure(125, JUST_NOW, 1));

    expect(reader.waiting(mother)).toEqual([125]);
  });

  it('learns the number from the answer, and then saves only that user’s readings', async () => {
    const { mother, reader } = await motherWith(server, cuff);
    await reader.transfer(mother, ...household);
    await reader.answer(mother, 122);

    await reader.transfer(mother, pressure(125, JUST_NOW, 1), pressure(170, JUST_NOW, 2));

    expect(reader.saved(mother)).toEqual([122, 125]);
  });

  it('learns no number from readings of two users', async () => {
    const { mother, reader } = await motherWith(server, cuff);
    await reader.transfer(mother, ...household);

    await reader.answer(mother, 122, 190);

    expect(reader.pairing(mother).device.userNumber).toBeNull();
  });

  it('never gives a guest’s reading as the patient’s', async () => {
    const { mother, reader } = await motherWith(server, { ...cuff, userNumber: 1 });

    await reader.transfer(mother, pressure(125, JUST_NOW, 255));

    expect([...reader.saved(mother), ...reader.waiting(mother)]).toEqual([]);
  });

  it('offers each user’s records in the space that has their number', async () => {
    const { mother, father, reader } = await parentsWith(server, cuff, { ...cuff, userNumber: 2 });

    await reader.transfer(mother, ...household);

    expect([reader.waiting(mother), reader.waiting(father)]).toEqual([[122], [190]]);
  });

  it('offers a record that its own user declined to the other patient', async () => {
    const { mother, father, reader } = await parentsWith(
      server,
      { ...cuff, userNumber: 1 },
      { ...cuff, userNumber: 2 }
    );
    await reader.transfer(mother, pressure(190, JUST_NOW, 1));

    await reader.answer(mother);

    expect(reader.waiting(father)).toEqual([190]);
  });

  describe('whose user is changed', () => {
    let mother, father, reader;
    beforeEach(async () => {
      ({ mother, father, reader } = await parentsWith(server, { ...cuff, userNumber: 2 }, cuff));
      await reader.transfer(mother, ...household);
      await reader.answer(mother, 190);
      await reader.sync();
      await reader.intake(mother).changeUser(1, await historyOf(mother, mother));
    });

    it('asks about the new user’s records without another transfer', () => {
      expect(reader.waiting(mother)).toEqual([122]);
    });

    it('offers the withdrawn readings to the other patient', () => {
      expect(reader.waiting(father)).toEqual([190]);
    });
  });
});
