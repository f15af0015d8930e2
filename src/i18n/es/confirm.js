export const confirm = {
  discard: {
    title: "¿Descartar los cambios?",
    body: "Tu plan guardado se queda como está.",
    action: "Descartar",
  },
  removeHabit: {
    title: "¿Eliminar “{{name}}”?",
    body: "Sus recordatorios dejan de sonar. Tu historial se conserva.",
    action: "Eliminar hábito",
  },
  removeItem: {
    title: "¿Quitar “{{name}}”?",
    body: "La actividad y sus pasos se quitarán de este borrador.",
    action: "Quitar actividad",
  },
  deleteDraft: {
    title: "¿Eliminar este borrador?",
    body: "Esto no se puede deshacer.",
    action: "Eliminar borrador",
  },
  withdraw: {
    title: "¿Retirar esta rutina?",
    body: "Saldrá de la Tienda y su enlace dejará de funcionar. Quienes la adoptaron o compraron la conservan, y puedes volver a publicarla.",
    action: "Retirar",
  },
  updateLifestyle: {
    title: "¿Actualizar esta rutina?",
    body: "La nueva versión reemplaza sus actividades, incluidas las que hayas editado.",
    action: "Actualizar",
  },
  buyWhileLocked: {
    title: "Para adoptarla también necesitas una suscripción",
    body: "Tu prueba terminó. Puedes comprar esta rutina y leer sus pasos ahora, pero para añadirla a tu día necesitas una suscripción.",
    action: "Comprar de todos modos",
  },
  block: {
    title: "¿Bloquear a {{name}}?",
    body: "Sus rutinas quedan ocultas en tu Tienda. Puedes desbloquear a esta persona en Ajustes.",
    action: "Bloquear a esta persona",
  },
  deleteAccount: {
    title: "¿Eliminar tu cuenta?",
    body: "Tu plan, tu historial y tus rutinas se borrarán para siempre del servidor y de este teléfono. Para conservarlos, exporta antes una copia de seguridad. Si tienes una suscripción, debes cancelarla en tu tienda de apps.",
    action: "Eliminar cuenta",
  },
  undoRestore: {
    title: "¿Volver a tu plan anterior?",
    body: "Recuperas el plan que tenías antes de la última restauración. Todo el historial se conserva.",
    action: "Deshacer restauración",
  },
  setAside: {
    title: "¿Continuar sin la parte dañada?",
    body: "Dotwell puede dejar a un lado la parte dañada, sin borrarla, y continuar. Al iniciar sesión o restaurar una copia de seguridad, recuperas lo que contenía.",
    action: "Dejar a un lado",
  },
};
