export const errors = {
  unexpected: "Algo salió mal. Tus datos están a salvo; inténtalo de nuevo.",
  check_fields: "Hay algunos campos por revisar.",
  number_range: "Escribe un número entre {{min}} y {{max}}.",
  whole_range: "Escribe un número entero entre {{min}} y {{max}}.",
  day_too_short: "Deja al menos 4 horas entre el despertar y el rato de calma.",
  night_too_short: "Reserva al menos 3 horas para estar en la cama.",
  too_many_slots:
    "Los recordatorios de un día llegarían a {{total}}, y el límite es {{max}}. Desactiva antes algunos hábitos.",
  no_days: "Elige al menos un día.",
  title_length: "El título debe tener entre {{min}} y {{max}} caracteres.",
  item_title_length: "El nombre debe tener entre {{min}} y {{max}} caracteres.",
  description_length: "La descripción puede tener hasta {{max}} caracteres.",
  step_length: "Un paso debe tener entre {{min}} y {{max}} caracteres.",
  tag_length: "Una etiqueta puede tener hasta {{max}} caracteres.",
  name_length:
    "El nombre público debe tener entre {{min}} y {{max}} caracteres.",
  name_is_email:
    "Este nombre es público, así que no puede ser una dirección de correo.",
  name_reserved: "Elige un nombre que no incluya “Dotwell”.",
  reason_length: "El motivo debe tener entre {{min}} y {{max}} caracteres.",
  item_count: "Una rutina debe tener entre {{min}} y {{max}} actividades.",
  step_count: "Una lista debe tener entre {{min}} y {{max}} pasos.",
  tag_count: "Elige hasta {{max}} etiquetas.",

  snooze_after_boundary:
    "No se puede posponer: sonaría una vez empezado tu rato de calma.",
  snooze_before_wake: "No se puede posponer: sonaría antes de que despiertes.",
  reminder_gone:
    "Este recordatorio ya no forma parte de tu plan, así que no se marcó nada.",
  reminders_unscheduled:
    "Tu teléfono no aceptó algunos recordatorios. Dotwell lo intentará de nuevo la próxima vez que abras la app.",

  storage_unreadable:
    "Dotwell no pudo leer sus datos en este momento. No se cambió nada.",
  storage_unwritable:
    "No se pudo guardar. Quizá no quede espacio en tu teléfono.",
  storage_damaged:
    "Una parte de tus datos guardados está dañada. No se sobrescribió nada.",
  storage_newer:
    "Estos datos se guardaron con una versión más reciente de Dotwell. Actualiza la app para abrirlos.",

  backup_encoding:
    "Este archivo no es texto en UTF-8. Elige una copia de Dotwell o vuelve a guardarlo como UTF-8.",
  backup_foreign: "Este archivo no es una copia de seguridad de Dotwell.",
  backup_truncated:
    "Esta copia está incompleta o ya no es un JSON válido. Intenta copiar el archivo de nuevo.",
  backup_damaged:
    "Esta copia contiene valores que Dotwell no puede aceptar, así que no se restauró nada.",
  backup_newer:
    "Esta copia se creó con una versión más reciente de Dotwell. Actualiza la app para restaurarla.",
  backup_too_large:
    "Este archivo supera los 50 MB: es demasiado grande para una copia de seguridad.",

  offline: "No tienes conexión. Inténtalo de nuevo cuando la recuperes.",
  no_server: "Esta versión de Dotwell no está conectada a un servidor.",
  server_error:
    "El servidor tuvo un problema. Inténtalo de nuevo en un momento.",
  invalid_request:
    "El servidor no aceptó la solicitud. Revisa si hay una actualización de Dotwell.",
  not_found:
    "El servidor no ofrece esa función. Revisa si hay una actualización de Dotwell.",
  too_large:
    "El contenido es demasiado largo para enviarlo. Intenta acortarlo.",
  rate_limited: "Demasiados intentos. Espera {{duration}}, por favor.",
  invalid_email: "Escribe una dirección de correo, como nombre@example.com.",
  invalid_code: "Escribe los seis dígitos que recibiste por correo.",
  wrong_code: "Ese código no es correcto. Revisa el correo más reciente.",
  code_expired: "Ese código ya no es válido. Pide uno nuevo.",
  mail_failed:
    "No se pudo enviar el correo. Revisa la dirección o inténtalo de nuevo en un momento.",
  unauthorized:
    "Vuelve a iniciar sesión. Tus datos y recordatorios siguen en este teléfono.",
  forbidden: "Tu cuenta no tiene permiso para hacer eso. No cambió nada.",
  invalid_record: "Contiene un valor que no se puede aceptar.",
  account_full: "No queda espacio en tu cuenta.",

  lifestyle_gone:
    "Esta rutina no está en la Tienda. Si ya la habías adoptado, sigue en tu plan.",
  lifestyle_malformed:
    "Esta rutina no se puede leer, así que no es posible adoptarla.",
  lifestyle_hidden:
    "El equipo de moderación ocultó esta rutina, así que no se puede volver a publicar.",
  too_many_lifestyles: "Una cuenta puede tener hasta {{max}} rutinas.",
  purchases_unavailable:
    "Las compras no están disponibles en esta versión de Dotwell.",
  purchase_cancelled: "La compra se canceló. No cambió nada.",
  purchase_failed:
    "La tienda de apps no pudo completar la operación. No cambió nada.",
  purchase_unconfirmed:
    "No se pudo confirmar tu compra, así que los pasos siguen bloqueados.",
};
