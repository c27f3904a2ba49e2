import type en from '../en/compare';

export default {
  title: 'Comparar',
  pickerTitle: 'Elige a alguien',
  peopleYouFollow: 'Gente a la que sigues',
  you: 'Tú',
  percentage: '{{value}} %',
  agreement_one: 'Afinidad en {{count, number}} álbum',
  agreement_other: 'Afinidad en {{count, number}} álbumes',
  notEnough: 'Aún hay poco en común',
  notEnoughMessage:
    'Verás vuestra afinidad cuando tengáis {{limit}} álbumes valorados en común.',
  pair: '{{handle}} y tú',
  notRated: 'Sin valorar',
  noFriendsTitle: 'Aún no hay con quién comparar',
  noFriendsMessage:
    'Sigue a otras personas para ver si sus estrellas coinciden con las tuyas.',
} satisfies typeof en;
