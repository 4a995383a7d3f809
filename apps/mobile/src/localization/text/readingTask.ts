import { translated } from '../translated';

export const readingTask = translated({
  en: {
    enter: 'Enter the reading',
    change: 'Change or delete the reading',
    more: 'Skip, or add a note',
    moreWithContent: 'See how, skip, or add a note',
    otherDate: 'On your phone it is {{date}}, so this reading counts for that day.',
  },
  es: {
    enter: 'Anotar la medición',
    change: 'Cambiar o eliminar la medición',
    more: 'Omitir o añadir una nota',
    moreWithContent: 'Ver cómo, omitir o añadir una nota',
    otherDate: 'En su teléfono es {{date}}, así que esta medición cuenta para ese día.',
  },
});
