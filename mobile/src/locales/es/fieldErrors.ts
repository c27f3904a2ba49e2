import type en from '../en/fieldErrors';

export default {
  required: 'Rellena este campo.',
  too_short: 'Usa al menos {{limit, number}} caracteres.',
  too_long: 'Usa como máximo {{limit, number}} caracteres.',
  too_few: 'Elige al menos {{limit}}.',
  too_many: 'Elige como máximo {{limit}}.',
  duplicate_items: 'Cada uno puede aparecer solo una vez.',
  invalid_characters: 'Contiene un carácter que no se puede guardar.',
  invalid_email: 'Escribe un correo, como nombre@example.com.',
  invalid_sign_in_code: 'Escribe los 6 dígitos del correo.',
  invalid_handle: 'Usa de 3 a 20 caracteres: a–z, 0–9 y _.',
  invalid_date: 'Esa fecha no existe.',
  date_too_early: 'Elige una fecha a partir de 1900.',
  date_in_future: 'La fecha no puede ser futura.',
  invalid_year: 'Escribe el año de lanzamiento, como 1997.',
} satisfies typeof en;
