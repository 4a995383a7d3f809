import { translated } from '../translated';

export const progress = translated({
  en: {
    title: 'Progress',
    charts: 'Progress charts',
    range: 'Period',
    lastDays: '{{days}} days',
    allDays: 'All days',
    completion: 'Tasks completed',
    completionUnit: '% of each day’s tasks',
    scoreUnit: 'Score',
    earlierScoreUnit: 'Score, before the scoring was changed',
    eachDay: '{{unit}} a day',
    figure: {
      last: 'Latest',
      soFar: 'Today so far',
      mean: 'Average',
      low: 'Lowest',
      high: 'Highest',
      highDiastolic: 'Highest bottom number',
    },
    summary: 'Chart of {{title}}, {{from}} to {{to}}. {{lastLabel}} {{last}}, {{figures}}.',
    spread_one: 'The line is each day’s average. Small dots are the lowest and highest.',
    spread_other:
      'The line is the average of each {{count}} days. Small dots are the lowest and highest.',
    noMean: 'There is no average, because some days may hold only a sensor’s lowest and highest.',
    noneInRange: 'Nothing in these days',
    emptyTitle: 'No entries yet.',
    emptyBody: 'Charts appear here as tasks are done and steps, sleep or readings are logged.',
  },
  es: {
    title: 'Progreso',
    charts: 'Gráficas de progreso',
    range: 'Periodo',
    lastDays: '{{days}} días',
    allDays: 'Todo',
    completion: 'Tareas completadas',
    completionUnit: '% de las tareas de cada día',
    scoreUnit: 'Puntuación',
    earlierScoreUnit: 'Puntuación, antes de que cambiara su cálculo',
    eachDay: '{{unit}} al día',
    figure: {
      last: 'Último',
      soFar: 'Hoy, hasta ahora',
      mean: 'Promedio',
      low: 'Mínimo',
      high: 'Máximo',
      highDiastolic: 'Número inferior más alto',
    },
    summary: 'Gráfica de {{title}}, del {{from}} al {{to}}. {{lastLabel}} {{last}}, {{figures}}.',
    spread_one:
      'La línea es el promedio de cada día. Los puntos pequeños son el mínimo y el máximo.',
    spread_other:
      'La línea es el promedio de cada {{count}} días. Los puntos pequeños son el mínimo y el máximo.',
    noMean:
      'No hay promedio, porque algunos días pueden tener solo el mínimo y el máximo de un sensor.',
    noneInRange: 'Nada en estos días',
    emptyTitle: 'Aún no hay registros.',
    emptyBody: 'Las gráficas aparecen al hacer tareas y al anotar pasos, sueño o mediciones.',
  },
});
