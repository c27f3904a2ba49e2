import type en from '../en/filters';

export default {
  genre: 'Género',
  allGenres: 'Todos los géneros',
  decade: 'Década',
  allDecades: 'Todas las décadas',
  decadeName: 'Década de {{decade}}',
} satisfies typeof en;
