export const tags = {
  morning: "Mañana",
  calm: "Calma",
  fitness: "Ejercicio",
  food: "Comida",
  sleep: "Sueño",
  evening: "Noche",
  focus: "Concentración",
  strength: "Fuerza",
  outdoors: "Aire libre",
  budget: "Ahorro",
};

export const store = {
  search: "Buscar rutinas",
  all: "Todas",
  community: "De la comunidad",
  orders: { newest: "Recientes", adopted: "Populares" },
  free: "Gratis",
  paid: "De pago",
  bought: "Comprada",
  adopted: "Adoptada",
  dailyItems_one: "{{count}} actividad al día",
  dailyItems_many: "{{count}} actividades al día",
  dailyItems_other: "{{count}} actividades al día",
  adoptions_one: "{{count}} adopción",
  adoptions_many: "{{count}} adopciones",
  adoptions_other: "{{count}} adopciones",
  emptyTitle: "Sin resultados",
  emptyBody: "Prueba con menos palabras o con otra etiqueta.",
};

export const lifestyle = {
  title: "Rutina",
  atYourTimes: "Con tus horarios",
  adopt: "Adoptar",
  adoptAgain: "Volver a adoptar",
  buy: "Comprar",
  share: "Compartir",
  locked: "Compra esta rutina una sola vez para ver sus pasos y adoptarla.",
  inYourPlan: "Esta rutina está en tu plan",
  update: "Actualizar a la versión {{version}}",
  remove: "Quitar rutina",
  removeTitle: "¿Quitar “{{title}}”?",
  removeBody: "Sus actividades salen de tu plan. Tu historial se conserva.",
  switchedOff: "Al adoptarla, se desactivó lo siguiente: {{habits}}.",
  removeAndSwitchBack: "Quitarla y reactivar mis hábitos",
  report: "Denunciar esta rutina",
  reportTitle: "¿Cuál es el problema?",
  reportBody:
    "El equipo de moderación la revisará. La persona que la creó no sabrá quién la denunció.",
  reported: "Gracias. Tu denuncia se envió.",
  goneTitle: "Ya no está disponible",
  blockedTitle: "Bloqueaste a esta persona",
};

export const adopt = {
  title: "Adoptar “{{title}}”",
  modes: {
    overlay: {
      name: "Añadir",
      hint: "Súmala a los hábitos que ya tienes.",
      confirm: "Añadir a mi plan",
    },
    replace: {
      name: "Reemplazar",
      hint: "Desactiva tus hábitos y sigue esta rutina.",
      confirm: "Reemplazar mis hábitos",
    },
  },
  goingOff: "Lo que se desactivará",
  includeLifestyles: "Desactivar también mis otras rutinas",
  staying: "Sigues con: {{lifestyles}}",
  renews:
    "Las actividades que editaste en esta rutina volverán a su versión original.",
  new: "Nuevo",
  previousDay: "Día anterior",
  nextDay: "Día siguiente",
  moved: "Hora original: {{time}}",
  dropped: "Fuera del plan: cae en tus horas de descanso",
  done: "“{{title}}” ya forma parte de tu día.",
};

export const share = {
  by: "Por {{name}}",
  open: "Abrir en Dotwell",
  about:
    "Dotwell adapta esta rutina a tus horas de despertar y de dormir, y te la recuerda con suavidad.",
};

export const studio = {
  title: "Taller creativo",
  pitch:
    "¿Tienes una rutina que te funciona? Compártela para que otras personas la sigan.",
  emptyTitle: "Aún no hay rutinas",
  emptyBody:
    "Empieza con una página en blanco o con tu propio día. Los borradores se guardan en este teléfono mientras escribes.",
  new: "Nueva rutina",
  fromDay: "Partir de mi día",
  pickHabits:
    "Marca los hábitos que quieras incluir. Tu peso y tus cantidades de agua nunca se incluyen.",
  editTitle: "Tu rutina",
  untitled: "Sin título",
  you: "Tú",
  fields: { title: "Título", description: "Descripción" },
  tags: "Etiquetas",
  ownTag: "Tu propia etiqueta",
  addTag: "Añadir",
  price: "Precio",
  items: "Actividades",
  itemCount: "{{used}} de {{max}}",
  addItem: "Añadir una actividad",
  duplicate: "Duplicar",
  needsAttention: "Abre esta actividad para corregirla",
  preview: "Vista previa",
  keepEditing: "Seguir editando",
  saveDraft: "Guardar",
  savedHere: "Guardado en este teléfono",
  publish: "Publicar",
  openInStore: "Ver y compartir",
  statuses: {
    draft: "Borrador",
    published: "Publicada",
    withdrawn: "Retirada",
    hidden: "Oculta",
  },
  version: "Versión {{version}}",
  unpublishedEdits: "Cambios sin publicar",
  hiddenTitle: "El equipo de moderación ocultó esta rutina",
  done: {
    draft: "Tu borrador está guardado en tu cuenta.",
    publish: "Tu rutina ya está en la Tienda.",
    withdraw: "Tu rutina ya no está en la Tienda.",
  },
  rulesTitle: "Antes de publicar",
  rules: [
    "Cuida la seguridad: nada de afirmaciones médicas, dietas extremas ni ejercicios peligrosos.",
    "Sé amable: nada de odio, contenido sexual ni humillaciones.",
    "Comparte tu propio trabajo, sin publicidad ni datos personales.",
  ],
  creatorName: "Nombre público",
  creatorNameHint: "Aparece en todas tus rutinas. Tu correo nunca se muestra.",
  agreeAndPublish: "Aceptar y publicar",
};

export const moderation = {
  title: "Moderación",
  views: { reported: "Denuncias", recent: "Recientes", hidden: "Ocultas" },
  reasons: {
    unsafe: "Consejos peligrosos",
    offensive: "Contenido ofensivo",
    spam: "Spam o publicidad",
    copied: "Contenido copiado",
  },
  empty: "Nada que revisar aquí",
  reportedFor: "Denuncias: {{reasons}}",
  hiddenFor: "Motivo: {{reason}}",
  hide: "Ocultar",
  hideTitle: "¿Ocultar “{{title}}”?",
  reason: "Motivo",
  reasonHint:
    "La persona que creó la rutina verá este motivo. Quienes la adoptaron la conservan.",
  restore: "Restaurar",
  dismiss: "Descartar denuncias",
};
