export const home = {
  title: "Hoy",
  streak_one: "Racha de {{count}} día",
  streak_many: "Racha de {{count}} días",
  streak_other: "Racha de {{count}} días",
  reminders: "Recordatorios",
  doneCount: "Hecho: {{done}} de {{due}}",
  nothingDue: "Nada previsto",
  doneEarlier: "Lo que ya hiciste",
  when: { now: "Ahora", next: "Siguiente", tomorrow: "Mañana" },
  rest: {
    closed: {
      title: "Es todo por hoy",
      body: "Dotwell guarda silencio hasta que despiertes. Que descanses.",
    },
    clear: {
      title: "No hay más recordatorios hoy",
      body: "El resto del día es tuyo.",
    },
  },
};

export const dots = {
  day: "Día {{day}} de 365",
  year: "Año {{year}}",
  summary:
    "Tu año en puntos, día {{day}} de 365. Días completos: {{complete}}. Parciales: {{partial}}. En pausa: {{paused}}.",
  today: "Hoy: {{state}}.",
  rule: "Un día se completa con el 80 % de sus recordatorios.",
  states: {
    complete: "Completo",
    partial: "Parcial",
    empty: "Vacío",
    paused: "En pausa",
    future: "Por venir",
  },
};

export const slots = {
  refillOf: "Botella {{position}} de {{total}}",
  titles: {
    wake: "Despertar",
    screensOff: "Apagar pantallas",
    refill: "Botella {{position}}",
    break: "Pausa activa",
    checkInStart: "Inicio del rato de redes",
    checkInEnd: "Fin del rato de redes",
    cutoff: "Fin de las comidas",
    item: "Recordatorio",
  },
  hints: {
    wake: "Deja entrar la luz",
    screensOff: "Hora de bajar el ritmo",
    cutoff: "Con una receta de infusión",
  },
  kinds: {
    none: "Ninguna",
    cardio: "Cardio",
    flexibility: "Flexibilidad",
    strength: "Fuerza",
    workout: "Ejercicio",
    recipe: "Receta",
    todo: "Tareas",
  },
  steps_one: "{{count}} paso",
  steps_many: "{{count}} pasos",
  steps_other: "{{count}} pasos",
};

export const outcomes = {
  done: "Hecho",
  skipped: "Omitido",
  missed: "Sin hacer",
  open: "Pendiente",
  paused: "En pausa",
  notDue: "Opcional",
};

export const reminder = {
  snooze: "Posponer 10 min",
  skip: "Omitir",
  isDone: "Marcado como hecho",
  snoozedUntil: "Nuevo aviso: {{time}}",
  timeLeft: "Tiempo restante de este rato de redes",
  timer: { ready: "Iniciar", running: "Pausar", paused: "Reanudar" },
  pastTitle: "Ese día ya terminó",
  pastBody:
    "Este recordatorio era para el {{date}}, así que no se marcó nada. Si lo hiciste, puedes marcarlo en ese día.",
  openDay: "Ver ese día",
  goneTitle: "No está en la lista de hoy",
};

export const notifications = {
  title: "Notificaciones",
  offTitle: "Notificaciones desactivadas",
  offBody:
    "Todos tus recordatorios están aquí, pero no sonarán hasta que permitas las notificaciones.",
  actions: {
    denied: "Abrir ajustes del sistema",
    undetermined: "Permitir notificaciones",
  },
  states: {
    granted: "Permitidas",
    denied: "Bloqueadas",
    undetermined: "Aún sin permiso",
  },
  exactTitle: "Recordatorios puntuales",
  exactBody:
    "Android puede retrasar los recordatorios hasta una hora, incluso más allá de tu rato de calma, a menos que autorices a Dotwell en “Alarmas y recordatorios”.",
  sendTest: "Enviar recordatorio de prueba",
  testSent: "Sonará en unos segundos.",
};

export const notices = {
  keepComing: "Abre Dotwell para seguir recibiendo tus recordatorios.",
  testTitle: "Recordatorio de prueba",
  testBody: "Funciona. Así se verán tus recordatorios.",
  pauseOverTitle: "Tu pausa terminó",
  pauseOverBody:
    "Abre Dotwell cuando quieras y tus recordatorios volverán a sonar.",
};

export const pause = {
  title: "Silencio o pausa",
  quietFor: "Silenciar durante",
  restOfDay: "El resto del día",
  quietUntil: "En silencio (fin: {{time}})",
  quietHint: "No suena nada y tus recordatorios siguen en la lista.",
  pauseFor: "Pausa por enfermedad o vacaciones",
  pickDays: "Elige el primer día y luego el último.",
  pauseHint: "Los días en pausa mantienen tu racha.",
  chosen: "seleccionado",
  pauseDays_one: "Pausar {{count}} día",
  pauseDays_many: "Pausar {{count}} días",
  pauseDays_other: "Pausar {{count}} días",
  pausedThrough: "En pausa hasta el {{to}} inclusive",
  planned: "Pausa prevista del {{from}} al {{to}}",
  resume: "Reanudar",
  callOff: "Cancelar la pausa",
};
