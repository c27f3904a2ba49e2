import type en from '../en/lists';

export default {
  draft: 'Borrador',
  hidden: 'Ocultada por un moderador. Solo tú puedes verla.',
  albumCount_one: '{{count, number}} álbum',
  albumCount_other: '{{count, number}} álbumes',
} satisfies typeof en;
