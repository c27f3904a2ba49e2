import type en from '../en/tabs';

export default {
  Feed: 'Feed',
  Search: 'Buscar',
  Diary: 'Diario',
  ListenLater: 'Para escuchar',
  Profile: 'Perfil',
} satisfies typeof en;
