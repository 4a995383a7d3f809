import { translated } from '../translated';

export const devices = translated({
  en: {
    title: 'Devices',
    caption: 'Cuffs, scales, meters and the health app',
    emptyTitle: 'No devices yet',
    emptyBody:
      'Add a Bluetooth cuff, scale, heart-rate strap or glucose meter, and skip the typing.',
  },
  es: {
    title: 'Dispositivos',
    caption: 'Tensiómetros, básculas, medidores y la aplicación de salud',
    emptyTitle: 'Aún no hay dispositivos',
    emptyBody:
      'Añada un tensiómetro, una báscula, un pulsómetro o un glucómetro con Bluetooth y no tendrá que escribir.',
  },
});
