import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { press, tick } from '#dev/testing/actions.ts';
import { signOut } from '#dev/testing/journeys.ts';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { Vault } from '#services/storage/vault.ts';

const server = serverForTests();
let patient;
let phone;

beforeEach(async () => {
  patient = await (await openClinic(server)).patient();
  phone = await newPhone(server, patient);
});

it('shows what is known of an entry that does not parse', async () => {
  const vault = new Vault(phone.device);
  await vault.unlock();
  const record = { kind: 'unknown', changedAt: 'one day', note: 'It is red today.' };
  await vault.write([[`outbox/${patient.id}/odd`, { title: 'Wound photo', record }]]);
  phone.launch();

  await press('1 entry cannot be read');

  expect(await screen.findByText('Wound photo')).toBeOnTheScreen();
  expect(screen.getByText('It is red today.')).toBeOnTheScreen();
});

describe('an entry that cannot be decrypted', () => {
  beforeEach(async () => {
    await phone.device.storage.write([[`outbox/${patient.id}/damaged`, 'AAAA']]);
    phone.launch();
  });

  it('stays on the phone while others are sent', async () => {
    await tick('Ankle pumps');

    await waitFor(async () => expect((await patient.task('Ankle pumps')).state).toBe('done'));
    expect(phone.storedNames()).toContain('damaged');
  });

  it('is deleted when the user discards it', async () => {
    await press('1 entry cannot be read');
    await press('Discard');

    await press('Yes, discard it');

    await waitFor(() => expect(phone.storedNames()).not.toContain('damaged'));
  });

  describe('on signing out', () => {
    beforeEach(signOut);

    it('counts in the warning', async () => {
      expect(await screen.findByText('1 entry has not reached your care team')).toBeOnTheScreen();
    });

    it('is deleted once the user has agreed', async () => {
      await press('Delete and sign out');

      await waitFor(() => expect(phone.storedNames()).not.toContain('damaged'));
    });
  });
});
