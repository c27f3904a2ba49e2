import type en from '../en/story';

export default {
  open: 'Compartir historia',
  title: 'Tu historia',
  preview: 'Vista previa de tu historia',
  attribution: 'en Fullspin',
  excerpt: 'Fragmento',
  excerptPlaceholder: 'Añade unas palabras o déjalo vacío',
  spoilerHint: 'Tu reseña tiene spoilers, así que no se ha incluido.',
  coverMissing:
    'No se ha podido cargar una portada y se muestra una funda sencilla.',
  save: 'Guardar',
  share: 'Compartir',
  saved: 'Guardada en tus fotos',
  accessDenied:
    'Fullspin no tiene permiso para añadir fotos. Puedes usar «Compartir» o dar el permiso en los ajustes del teléfono.',
  saveFailed: 'No se ha podido guardar la imagen. Inténtalo de nuevo.',
  shareFailed: 'No se ha podido compartir la imagen. Inténtalo de nuevo.',
} satisfies typeof en;
