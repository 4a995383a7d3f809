export const keyMeasureProblems = {
  keyMeasureNotChosen: {
    en: 'Choose what this key measure shows.',
    es: 'Elija qué muestra esta medida clave.',
  },
  keyMeasureRepeated: {
    en: 'Another key measure already shows this.',
    es: 'Otra medida clave ya muestra esto.',
  },
  keyScoreRemoved: {
    en: 'The score that this key measure shows has been removed.',
    es: 'La puntuación que muestra esta medida clave se ha quitado.',
  },
  keyQuestionEmpty: {
    en: 'Tick at least one question.',
    es: 'Marque al menos una pregunta.',
  },
  keyQuestionTwiceInOne: {
    en: 'Tick only one question in each assessment.',
    es: 'Marque solo una pregunta de cada cuestionario.',
  },
  keyQuestionRemoved: {
    en: 'One of its questions has been removed. Open it and save it to keep the others, or remove it.',
    es: 'Se ha quitado una de sus preguntas. Ábrala y guárdela para conservar las demás, o quítela.',
  },
  keyQuestionScalesDiffer: {
    en: 'Its questions must all take a number, on the same scale and in the same unit.',
    es: 'Todas sus preguntas deben responderse con un número, en la misma escala y la misma unidad.',
  },
};
