import type en from '../en/errors';

export default {
  network:
    'No se puede conectar con Fullspin. Revisa tu conexión e inténtalo de nuevo.',
  timeout: 'Ha tardado demasiado. Inténtalo de nuevo.',
  unknown: 'Algo ha fallado. Inténtalo de nuevo.',
  validation_failed: 'Hay algún dato no válido. Revísalo e inténtalo de nuevo.',
  invalid_cursor: 'Esta lista ha cambiado. Actualízala.',
  invalid_image: 'No se puede leer esa imagen. Elige un JPEG o un PNG.',
  invalid_file: 'No se puede leer ese archivo.',
  empty_file: 'Ese archivo no tiene filas que importar.',
  missing_columns:
    'Ese archivo no tiene las columnas Artista y Álbum. Ponles esos encabezados, guárdalo como «CSV UTF-8» y vuelve a elegirlo.',
  invalid_export:
    'Eso no es una exportación completa de Fullspin. Si es un archivo de Excel o Numbers, guárdalo como «CSV UTF-8» y elige ese.',
  unsupported_export_version:
    'Esa exportación es de una versión más reciente de Fullspin, que este servidor aún no puede leer.',
  confirmation_mismatch: 'Ese no es tu nombre de usuario.',
  reauthentication_failed: 'El código o la contraseña no son correctos.',
  unauthenticated: 'Inicia sesión para continuar.',
  invalid_code:
    'El código no es correcto o ha caducado. Revísalo o pide uno nuevo.',
  invalid_credentials:
    'El correo o la contraseña no son correctos. También puedes iniciar sesión con un código.',
  invalid_refresh_token: 'Tu sesión ha terminado. Vuelve a iniciarla.',
  forbidden: 'No puedes hacer eso.',
  profile_required: 'Termina primero de crear tu perfil.',
  follow_required:
    'Para empezar una conversación, uno de los dos debe seguir al otro.',
  thread_frozen: 'No puedes enviar mensajes en esta conversación.',
  account_suspended: 'Tu cuenta está suspendida y no puedes hacer cambios.',
  account_deleting: 'Esta cuenta se está eliminando.',
  not_found: 'Puede que se haya eliminado o que sea privado.',
  conflict: 'Ha habido cambios mientras tanto. Actualiza e inténtalo de nuevo.',
  handle_taken: 'Ese nombre de usuario ya está en uso.',
  payload_too_large: 'Es demasiado grande para enviarlo.',
  unsupported_media_type: 'Ese tipo de archivo no se admite.',
  rate_limited: 'Demasiados intentos. Espera un momento.',
  internal_error: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
  database_unavailable:
    'Fullspin no está disponible ahora. Inténtalo en un momento.',
  mail_unavailable:
    'No hemos podido enviar el correo. Inténtalo en un momento.',
  storage_unavailable:
    'No hemos podido guardar el archivo. Inténtalo en un momento.',
  retryInMinutes_one: 'Demasiados intentos. Vuelve a intentarlo en un minuto.',
  retryInMinutes_other:
    'Demasiados intentos. Vuelve a intentarlo en {{count}} minutos.',
  retryInHours: 'Demasiados intentos. Vuelve a intentarlo en {{count}} horas.',
} satisfies typeof en;
