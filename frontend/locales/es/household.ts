import type en from '../en/household';

export default {
  title: 'Hogar',
  count_one: '{{count}} de {{limit}} miembros',
  count_other: '{{count}} de {{limit}} miembros',
  explanation: 'Suenan todos los teléfonos. Quien conteste primero atiende la llamada.',
  readOnly: 'Solo el titular puede invitar o quitar a personas.',
  staffReadOnly: 'El administrador decide quién está en esta lista.',
  member: 'Miembro del hogar',
  members: 'Miembros',
  invited: 'Invitaciones',
  self: '{{name}} (tú)',
  options: 'Opciones para {{name}}',
  alone: {
    title: 'De momento, solo tú',
    message:
      'Invita a quienes viven o trabajan contigo para que también puedan atender visitas y abrir entradas.',
  },
  expiry: {
    days_one: 'Caduca en {{count}} día',
    days_other: 'Caduca en {{count}} días',
    hours_one: 'Caduca en menos de una hora',
    hours_other: 'Caduca en {{count}} horas',
    expired: 'Invitación caducada',
  },
  invite: {
    action: 'Invitar',
    title: 'Invitar a alguien',
    description:
      'Recibirá las llamadas, abrirá las mismas entradas que tú y verá el historial compartido.',
    email: 'Su correo',
    language: 'Idioma de la invitación',
    languageHint: 'Si ya usa Lintel, la recibirá en su propio idioma.',
    send: 'Enviar invitación',
    sent: 'Invitación enviada a {{email}}',
    full: 'Tu hogar está completo',
    notSent: 'Invitación no enviada',
    details: 'Invitación',
    resend: 'Reenviar invitación',
    cancel: 'Cancelar invitación',
    cancelled: 'Invitación cancelada',
  },
  remove: {
    action: 'Quitar del hogar',
    title: '¿Quitar a {{name}}?',
    message:
      'Su sesión se cerrará al instante y ya no recibirá tus llamadas ni abrirá tus entradas. Le avisaremos por correo.',
    passes_one: '{{count}} pase suyo sigue vigente',
    passes_other: '{{count}} pases suyos siguen vigentes',
    keep_one: 'Mantenerlo',
    keep_other: 'Mantenerlos',
    revoke_one: 'Revocarlo',
    revoke_other: 'Revocarlos',
    confirm: 'Quitar',
    confirmAndRevoke: 'Quitar y revocar',
    done: 'Has quitado a {{name}}',
  },
} satisfies typeof en;
