import type en from '../en/tabs';

export default {
  Feed: 'Inicio',
  Search: 'Buscar',
  Diary: 'Diario',
  ListenLater: 'Para escuchar',
  Profile: 'Perfil',
} satisfies typeof en;
