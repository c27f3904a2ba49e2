import type en from '../en/filters';

export default {
  genre: 'Género',
  allGenres: 'Todos los géneros',
  decade: 'Década',
  allDecades: 'Todas las décadas',
  decadeName: 'Años {{decade}}',
} satisfies typeof en;
