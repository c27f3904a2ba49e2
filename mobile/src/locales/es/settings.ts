import type en from '../en/settings';

export default {
  title: 'Ajustes',
  accountSection: 'Cuenta',
  privacySection: 'Privacidad',
  dataSection: 'Tus datos',
  appSection: 'App',
  editProfile: 'Editar perfil',
  genres: 'Géneros favoritos',
  genresTitle: 'Géneros',
  password: 'Contraseña',
  notifications: 'Notificaciones',
  privateAccount: 'Cuenta privada',
  privateAccountHint:
    'Solo los seguidores que apruebes ven tu diario, valoraciones, reseñas y listas.',
  goPublicTitle: '¿Hacer pública tu cuenta?',
  goPublicMessage:
    'Cualquiera podrá ver tu diario, valoraciones, reseñas y listas. Se aceptarán las solicitudes pendientes.',
  goPublic: 'Hacer pública',
  followRequests: 'Solicitudes de seguimiento',
  blockedUsers: 'Usuarios bloqueados',
  language: 'Idioma',
  deviceLanguage: 'Igual que el teléfono',
  importHistory: 'Importar valoraciones y diario',
  exportData: 'Exportar mis datos',
  promise: 'Gratis y sin anuncios',
  moderation: 'Moderación',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  unsentWork_one:
    'Hay {{count}} cambio o borrador solo en este teléfono. Al cerrar sesión se borrará.',
  unsentWork_other:
    'Hay {{count, number}} cambios o borradores solo en este teléfono. Al cerrar sesión se borrarán.',
  passwordIntro:
    'La contraseña es opcional: siempre puedes iniciar sesión con un código enviado a {{email}}. Al guardarla se cierra la sesión en tus otros dispositivos.',
  currentPassword: 'Contraseña actual',
  newPassword: 'Contraseña nueva',
  newPasswordHint: 'Al menos {{limit}} caracteres',
  codeHint: 'Pide un código para confirmar que eres tú.',
  codeSent: 'Código enviado a {{email}}',
  savePassword: 'Guardar contraseña',
  passwordSaved: 'Contraseña guardada',
  deleteAccount: 'Eliminar cuenta',
  deleteIntro:
    'Tu perfil, diario, valoraciones, reseñas, listas y mensajes se ocultan al momento y se borran a los {{days}} días. No se puede deshacer.',
  exportFirst: 'Exportar antes mis datos',
  deleteConfirmation:
    'Escribe tu nombre de usuario, {{handle}}, para confirmar',
  deleteForever: 'Eliminar mi cuenta',
  deletionStarted: 'Tu cuenta se está eliminando.',
} satisfies typeof en;
