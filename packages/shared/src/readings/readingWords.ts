const symbols = {
  mmHg: 'mmHg',
  kg: 'kg',
  lb: 'lb',
  'mg/dL': 'mg/dL',
  'mmol/L': 'mmol/L',
  '°F': '°F',
};

/** What readings are called, on screen and on paper alike. */
export const readingWords = {
  en: {
    type: {
      steps: 'Steps',
      sleep: 'Sleep',
      heart_rate: 'Heart rate',
      blood_pressure: 'Blood pressure',
      weight: 'Weight',
      glucose: 'Glucose',
    },
    field: {
      steps: 'The day’s step count',
      sleep: 'Sleep',
      heart_rate: 'Heart rate',
      systolic: 'Systolic pressure',
      diastolic: 'Diastolic pressure',
      weight: 'Weight',
      glucose: 'Glucose',
    },
    unit: { steps: 'steps', hours: 'hours', bpm: 'bpm', ...symbols },
    meterSays: { high: 'Too high for the meter', low: 'Too low for the meter' },
  },
  es: {
    type: {
      steps: 'Pasos',
      sleep: 'Sueño',
      heart_rate: 'Pulso',
      blood_pressure: 'Presión arterial',
      weight: 'Peso',
      glucose: 'Glucosa',
    },
    field: {
      steps: 'El total de pasos del día',
      sleep: 'El tiempo de sueño',
      heart_rate: 'El pulso',
      systolic: 'La presión sistólica',
      diastolic: 'La presión diastólica',
      weight: 'El peso',
      glucose: 'La glucosa',
    },
    unit: { steps: 'pasos', hours: 'horas', bpm: 'lpm', ...symbols },
    meterSays: { high: 'Demasiado alta para el medidor', low: 'Demasiado baja para el medidor' },
  },
};
