import type en from '../en/historyImport';

export default {
  title: 'Importar',
  introTitle: 'Trae tu historial contigo',
  introMessage:
    'Importa tus valoraciones, escuchas y reseñas. Verás una vista previa antes de que cambie nada.',
  chooseFile: 'Elegir un archivo',
  chooseAnotherFile: 'Importar otro archivo',
  readingFile: 'Leyendo tu archivo',
  notUtf8:
    'Ese archivo no es texto UTF-8, así que los acentos podrían salir mal. Ábrelo en tu hoja de cálculo, guárdalo como «CSV UTF-8» y vuelve a elegirlo.',
  tooLarge:
    'Ese archivo es demasiado grande. El límite es de {{megabytes}} MB y {{rowCount, number}} filas. Divídelo e importa cada parte.',
  formatsTitle: 'Archivos que puedes importar',
  formats: {
    rateyourmusic: 'RateYourMusic',
    albumoftheyear: 'Album of the Year',
    spreadsheet: 'Tu propia hoja de cálculo',
    fullspin: 'Exportación de Fullspin',
  },
  formatHints: {
    rateyourmusic: 'Tu exportación de música, con o sin reseñas.',
    albumoftheyear: 'Tu exportación de valoraciones.',
    spreadsheet:
      'En CSV o TSV, con las columnas Artista y Álbum y, si quieres, Año, Valoración, Fecha y Reseña.',
    fullspin: 'El archivo ZIP de Ajustes.',
  },
  rows_one: '{{count, number}} fila',
  rows_other: '{{count, number}} filas',
  ratingCount_one: 'valorado',
  ratingCount_other: 'valorados',
  logCount_one: 'escucha',
  logCount_other: 'escuchas',
  reviewCount_one: 'reseña',
  reviewCount_other: 'reseñas',
  listenLaterCount_one: 'pendiente',
  listenLaterCount_other: 'pendientes',
  previewNote:
    'Se conservan las valoraciones que ya diste aquí y no se publica nada en los feeds.',
  previewNoteWithReviews:
    'Se conservan las valoraciones que ya diste aquí y no se publica nada en los feeds. Otras personas podrán leer las reseñas importadas, como las que escribes aquí.',
  questions: {
    title: 'Revisa antes de importar',
    scale: '¿Qué escala usan tus puntuaciones?',
    outOf: 'Sobre {{scale}}',
    dateOrder: '¿Qué día es {{date}}?',
    countsRatingDatesAsListens: 'Contar las fechas de valoración como escuchas',
    countsRatingDatesAsListensHint:
      'Añade cada álbum a tu diario con la fecha en que lo valoraste.',
    savesBareRowsForLater: 'Guardar el resto en «Para escuchar»',
    savesBareRowsForLaterHint:
      'Para los álbumes sin puntuación, fecha ni reseña. Si no, se omiten.',
  },
  scoresTitle: 'Tus puntuaciones, en estrellas',
  scoreRange: '{{minScore}} a {{maxScore}}',
  samplesTitle: 'Las primeras filas',
  listenedOn: 'Escuchado el {{date}}',
  goesToListenLater: 'Se guarda en «Para escuchar»',
  refusedTitle_one: 'Se omitirá {{count, number}} fila',
  refusedTitle_other: 'Se omitirán {{count, number}} filas',
  moreRefusedRows: 'Tendrás la lista completa después de importar.',
  ignoredColumns: 'Columnas que no se importarán: {{names}}.',
  confirm: 'Importar',
  runningTitle: 'Importando tu historial',
  runningMessage:
    'Puedes salir de esta pantalla o cerrar la app. La importación continúa.',
  progress_one: '{{processedRowCount, number}} de {{count, number}} fila',
  progress_other: '{{processedRowCount, number}} de {{count, number}} filas',
  savingRatings: 'Guardando tus valoraciones',
  failedTitle: 'La importación se ha detenido',
  failedMessage:
    'Lo que ya se ha importado está guardado. Vuelve a elegir {{fileName}} para terminar: nada se añade dos veces.',
  doneTitle: 'Importación terminada',
  openDiary: 'Abrir mi diario',
  openRatings: 'Ver mis valoraciones',
  outcomes: {
    importedRowCount: 'Importadas',
    unchangedRowCount: 'Sin nada nuevo',
    refusedRowCount: 'Omitidas',
  },
  tabs: {
    unmatched: 'Añadidos {{total, number}}',
    refused: 'Omitidas {{total, number}}',
    notices: 'Avisos {{total, number}}',
  },
  tabHints: {
    unmatched:
      'No tenían una coincidencia segura en el catálogo, así que los hemos añadido tal como figuran en tu archivo. Tus entradas están a salvo y puedes asociar cada uno.',
    refused:
      'Corrige estas filas en tu archivo y vuelve a importarlo. Nada se añade dos veces.',
    notices:
      'Estas filas se han leído, pero el resultado difiere de tu archivo.',
  },
  line: 'Línea {{lineNumber}}',
  reasons: {
    missing_artist: 'Falta el artista.',
    missing_title: 'Falta el título del álbum.',
    name_too_long:
      'El artista o el título pasa de {{catalogueNameMaxLength}} caracteres.',
    invalid_characters: 'Contiene un carácter que no es texto.',
    invalid_date:
      'No existe la fecha «{{value}}». Hacen falta un día, un mes y un año reales.',
    date_too_early: '«{{value}}» es anterior a 1900.',
    date_in_future: '«{{value}}» está en el futuro.',
    invalid_score:
      '«{{value}}» no es una puntuación. Usa un número o estrellas.',
    score_above_scale: '«{{value}}» supera el máximo de la escala.',
    review_too_long:
      'La reseña pasa de {{historyReviewMaxLength, number}} caracteres.',
    note_too_long: 'La nota pasa de {{listenLaterNoteMaxLength}} caracteres.',
    unclosed_quote: 'Hay unas comillas que se abren y no se cierran.',
    extra_cells:
      'Tiene más celdas que columnas. Pon entre comillas el texto que lleve comas.',
    bare_row: 'No tiene puntuación, fecha ni reseña.',
    invalid_record: 'Esta entrada de la exportación está dañada.',
  },
  notices: {
    rows_disagree:
      'Tus filas de este álbum no coinciden. Esta le da {{stars}} de 5 y la valoración es {{finalStars}}.',
    rating_kept:
      'Esta fila le da {{stars}} de 5. Conservamos el {{finalStars}} que ya le habías dado.',
    review_split:
      'La reseña pasa de {{reviewMaxLength, number}} caracteres, así que aparece en varias partes en la página del álbum.',
  },
  move: {
    match: 'Asociar',
    matchAlbum: 'Asociar {{title}}',
    title: 'Asociar',
    prompt: '¿Qué álbum es «{{title, short}}», de {{artistName, short}}?',
    confirmTitle: '¿Mover a «{{title, short}}»?',
    confirmMessage:
      'Tus escuchas, reseñas, valoración y marcador pasan allí desde «{{title, short}}». Si ya valoraste ese álbum, su valoración se mantiene.',
    confirm: 'Mover',
    done: 'Movido a «{{title, short}}»',
  },
} satisfies typeof en;
