import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { pickDate, press, type } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function phoneInSpanish() {
  const phone = await openApp(server);
  await press('Español');
  await phone.untilStored('language');
  return phone;
}

async function signInInSpanish({ email }) {
  await type('Correo o número de teléfono', email);
  await type('Contraseña', PASSWORD);
  await press('Iniciar sesión');
}

describe('a language that is chosen on Sign in', () => {
  it('lasts through a restart and joining', async () => {
    const { code, dateOfBirth } = await (await openClinic(server)).invite({ language: 'en' });
    const phone = await phoneInSpanish();
    phone.device.system.startingLink = `mendalong://join/${code}`;
    phone.relaunch();

    await pickDate('Su fecha de nacimiento', dateOfBirth);
    await press('Continuar');
    await type('Contraseña nueva', PASSWORD);
    await press('Crear mi cuenta');

    expect(await screen.findByRole('button', { name: 'Acepto' })).toBeOnTheScreen();
  });

  it('goes to the first account that signs in, and not to the next', async () => {
    const clinic = await openClinic(server);
    const wife = await clinic.patient();
    const husband = await clinic.patient({ name: 'Walter Okafor' });
    await phoneInSpanish();
    await signInInSpanish(wife);
    await press('Cuenta');
    await press('Cerrar sesión');

    await signInInSpanish(husband);

    expect(await screen.findByText('Library')).toBeOnTheScreen();
  });
});
