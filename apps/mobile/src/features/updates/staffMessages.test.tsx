import { sendMessage } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('opens a patient’s message from its push, and says which photo has not arrived', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const { notifications } = (await openApp(server, clinic.nurse)).device;
  await sendMessage(patient, { photoIds: [randomUUID()] });
  await waitFor(() => expect(notifications.shown).toHaveLength(1));

  act(() => notifications.taps.tell({ push: notifications.shown[0] }));

  expect(await screen.findByText(/Photo 1 has not arrived/)).toBeOnTheScreen();
});
