import { translated } from '../translated';

export const pictures = translated({
  en: {
    open: 'Picture: {{description}}. Show it large',
    tapToEnlarge: 'Tap a picture to see it large.',
    notHere: 'Not on this phone yet. It comes with a signal.',
    failed: 'This picture could not be loaded.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    makeSmall: 'Make it small again',
    title: 'Pictures',
    numbered: 'Picture {{number}}',
    description: 'What picture {{number}} shows',
    descriptionHint: 'Shown under it, and read aloud by screen readers.',
    add: 'Add a picture',
    limits:
      'Up to {{most}} PNG or JPEG pictures, of up to {{limit}} MB each. They follow the text. The first is also the cover in the Library, cropped to fit.',
  },
  es: {
    open: 'Imagen: {{description}}. Verla en grande',
    tapToEnlarge: 'Toque una imagen para verla en grande.',
    notHere: 'Aún no está en este teléfono. Llegará con señal.',
    failed: 'No se pudo cargar esta imagen.',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    makeSmall: 'Volver a verla pequeña',
    title: 'Imágenes',
    numbered: 'Imagen {{number}}',
    description: 'Qué muestra la imagen {{number}}',
    descriptionHint: 'Aparece debajo, y los lectores de pantalla lo leen en voz alta.',
    add: 'Añadir una imagen',
    limits:
      'Hasta {{most}} imágenes PNG o JPEG, de hasta {{limit}} MB cada una. Van después del texto. La primera es también la portada en la biblioteca, recortada para que quepa.',
  },
});
