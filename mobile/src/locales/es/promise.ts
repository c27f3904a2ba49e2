import type en from '../en/promise';

export default {
  title: 'Nuestra promesa',
  free: {
    title: 'Todas las funciones son gratis',
    paragraphs: [
      'No hay suscripción, ni versión de pago, ni nada que comprar.',
    ],
  },
  noAds: {
    title: 'Sin anuncios ni rastreadores',
    paragraphs: [
      'Fullspin no muestra anuncios, no lee ningún identificador publicitario y no tiene rastreadores. La app solo se comunica con el servidor de Fullspin.',
    ],
  },
  storage: {
    title: 'Qué guardamos',
    paragraphs: [
      'Tu correo, tu perfil, tus ajustes y tus sesiones abiertas. La contraseña solo se guarda codificada. Tu dirección de red también, por poco tiempo, para limitar los intentos de inicio de sesión. Si permites las notificaciones push, guardamos el identificador que sirve para enviarlas.',
      'Lo que añades: escuchas, valoraciones, reseñas, «me gusta», listas, «Para escuchar», seguimientos, bloqueos, mensajes, denuncias, el historial importado y los álbumes que añades o descartas.',
      'Tu teléfono guarda tus borradores, tus búsquedas recientes y una copia de «Para escuchar», de tus últimas escuchas y valoraciones y de lo que has abierto, para que la app funcione sin conexión. Se borran al cerrar sesión, salvo las imágenes en caché.',
    ],
  },
  visibility: {
    title: 'Quién lo ve',
    paragraphs: [
      'Tu nombre de usuario, tu nombre, tu foto y tus cifras son públicos. También lo son el resto de tu perfil y tus escuchas, valoraciones, reseñas, listas publicadas, seguidores y seguidos, salvo que hagas privada tu cuenta: entonces son para tus seguidores. En ambos casos, tus estrellas cuentan en la media de cada álbum.',
      'Los demás miembros nunca ven tu correo, tus borradores ni tu lista «Para escuchar».',
      'Los mensajes son para ti y para la persona a quien escribes. Los moderadores ven lo que se denuncia. Nada está cifrado de extremo a extremo, así que quien administra el servidor puede leer lo que este guarda.',
    ],
  },
  ownership: {
    title: 'Tus datos son tuyos',
    paragraphs: [
      'Expórtalos desde Ajustes cuando quieras. Tu diario, tus valoraciones y tu lista «Para escuchar» se abren en una hoja de cálculo.',
      'Elimina tu cuenta desde Ajustes cuando quieras. Lo que publicaste se oculta al instante y se borra a los {{days}} días. Los álbumes que añadiste siguen en el catálogo, sin vínculo contigo.',
    ],
  },
} satisfies typeof en;
