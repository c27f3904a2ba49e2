import type en from '../en/auth';

export default {
  tagline: 'Un diario de álbumes, de principio a fin.',
  promise: 'Todo gratis, sin anuncios ni rastreo.',
  sessionExpired:
    'Tu sesión ha terminado. Vuelve a iniciarla y encontrarás todo lo que guardaste en este teléfono.',
  email: 'Correo electrónico',
  emailHint: '¿Primera vez? Con un código creas tu cuenta.',
  password: 'Contraseña',
  sendCode: 'Enviarme un código',
  usePassword: 'Usar una contraseña',
  useCode: 'Usar un código',
  browseAsGuest: 'Echar un vistazo sin cuenta',
  codeSent:
    'Hemos enviado un código de 6 dígitos a {{email}}. Caduca en {{minutes}} minutos.',
  code: 'Código',
  resendCode: 'Enviar otro código',
  codeResent: 'Código nuevo enviado',
  changeEmail: 'Usar otro correo',
  onboardingTitle: 'Tu perfil',
  handle: 'Nombre de usuario',
  handleHint: 'De 3 a 20 caracteres: a–z, 0–9 y _',
  displayName: 'Nombre visible',
  favouriteGenres: 'Géneros favoritos',
  genreHint: 'Elige de 1 a {{limit}}. Definen tus recomendaciones.',
  finishOnboarding: 'Empezar mi diario',
  addPhoto: 'Añadir una foto',
  changePhoto: 'Cambiar la foto',
  removePhoto: 'Quitar la foto',
  photoDenied:
    'Fullspin no puede ver tus fotos. Puedes permitirlo en los ajustes del teléfono.',
  photoTooLarge:
    'Elige una foto de menos de {{megabytes}} MB y {{megapixels}} megapíxeles.',
} satisfies typeof en;
