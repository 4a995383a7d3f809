import { translated } from '../translated';

export const help = translated({
  en: {
    title: 'Get help',
    shortTitle: 'Help',
    summary: 'Phone numbers and hours',
    careTeam: 'Your care team',
    hours: 'Entries are read {{hours}}.',
    callCareTeam: 'Call the care team',
    emergency: 'In an emergency',
    emergencyBody: 'Do not wait for an answer in the app.',
    callEmergency: 'Emergency? Call {{number}}',
    call: 'Call {{number}}',
    cannotCall: 'This device cannot make calls. Dial {{number}} from a phone.',
    notADiagnosis: 'This is general information, not a diagnosis.',
    notReceived: 'Your care team has not received this yet. If you need them now, call.',
  },
  es: {
    title: 'Pedir ayuda',
    shortTitle: 'Ayuda',
    summary: 'Teléfonos y horario',
    careTeam: 'Su equipo de atención',
    hours: 'Horario en que se leen los registros: {{hours}}.',
    callCareTeam: 'Llamar al equipo',
    emergency: 'En una emergencia',
    emergencyBody: 'No espere una respuesta en la aplicación.',
    callEmergency: '¿Emergencia? Llame al {{number}}',
    call: 'Llamar al {{number}}',
    cannotCall: 'Este dispositivo no puede llamar. Marque el {{number}} desde un teléfono.',
    notADiagnosis: 'Esto es información general, no un diagnóstico.',
    notReceived: 'Su equipo de atención aún no lo ha recibido. Si lo necesita ahora, llame.',
  },
});
