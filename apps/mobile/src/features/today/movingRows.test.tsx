import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { aspirinAt, march, pathwayOf } from '@mendalong/server/dev/testing/doses';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { pullToRefresh, touchAt } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { DOUBLE_TAP_MS } from '#components/ui/doubleTap.ts';

const server = serverForTests();
const aspirin = aspirinAt('10:20');
const warfarin = { ...aspirinAt('10:40'), id: randomUUID(), title: 'Warfarin' };

const wait = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));
const touch = (name) => fireEvent.press(screen.getByRole('checkbox', { name }), touchAt(200, 400));

async function openWith(...templates) {
  const clinic = await openClinic(server, { pathway: pathwayOf(...templates) });
  const patient = await clinic.patient();
  const carer = await clinic.carer(patient, { canCompleteTasks: true });
  const phone = await openApp(server, patient);
  await phone.untilStored('/plan');
  return { carer, phone };
}

describe('when a carer’s tick puts the next medicine under the finger', () => {
  beforeEach(async () => {
    const { carer } = await openWith(aspirin, warfarin);
    await carer.sync(await carer.taskRecord(await carer.task('Aspirin')));
    pullToRefresh();
    await screen.findByText('Done today');
  });

  it('ignores a touch that was already on its way', async () => {
    touch(/^Warfarin/);

    await wait(DOUBLE_TAP_MS);

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('takes a touch a moment later', async () => {
    await wait(DOUBLE_TAP_MS);

    touch(/^Warfarin/);

    expect(await screen.findByText('2 of 2 done')).toBeOnTheScreen();
  });
});

it('does not tick tomorrow’s dose with a touch that lands as the day turns', async () => {
  const { phone } = await openWith({ ...aspirin, times: undefined });
  await phone.setReception('none');
  phone.setClock(march(2, '00:00'));
  phone.returnToApp();
  await screen.findByText('Day 2');

  touch(/^Aspirin/);
  await wait(DOUBLE_TAP_MS);

  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});
