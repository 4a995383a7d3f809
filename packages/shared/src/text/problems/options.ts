export const optionProblems = {
  optionUnused: {
    en: 'Nothing depends on this option. Use it under “Only for some patients” on an item, or remove it.',
    es: 'Nada depende de esta opción. Úsela en «Solo para algunos pacientes» de un elemento, o quítela.',
  },
  optionLabelTaken: {
    en: 'Another option has the same words, so staff could not tell the two apart.',
    es: 'Otra opción dice lo mismo, y el equipo no podría distinguirlas.',
  },
  onlyForNoOptions: {
    en: 'It is only for some patients, but names no option. Tick one, or give it to everyone.',
    es: 'Es solo para algunos pacientes, pero no indica ninguna opción. Marque una o déjelo para todos.',
  },
  onlyForOptionRemoved: {
    en: 'It depends on an option that has been removed. Choose again who it is for.',
    es: 'Depende de una opción que se ha quitado. Vuelva a elegir para quién es.',
  },
  linkedContentForOthers: {
    en: 'Some patients who get this task would not get the article or video that it opens. Make both for the same patients.',
    es: 'Algunos pacientes con esta tarea no recibirían el artículo o vídeo que abre. Haga que ambos sean para los mismos pacientes.',
  },
  defaultOutOfRange: {
    en: 'The default is outside the limits for this reading. Check the number and its unit.',
    es: 'El valor inicial está fuera de los límites de esta medición. Revise el número y su unidad.',
  },
  targetFieldTaken: {
    en: 'Another target is for the same reading. A reading can have only one.',
    es: 'Hay otro objetivo para la misma medición. Cada medición solo admite uno.',
  },
};
