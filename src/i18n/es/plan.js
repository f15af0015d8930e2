export const welcome = {
  headline: "Encuentra tu ritmo, punto a punto.",
  pitch:
    "Recordatorios para dormir, hidratarte, moverte y comer bien, al ritmo de tu día. Y silencio a la hora de descansar.",
  continueOffline: "Continuar sin conexión",
  trial: "14 días gratis. Sin tarjeta.",
};

export const quiz = {
  progress: "Paso {{position}} de {{total}}",
  next: "Siguiente",
  finish: "Planear mi día",
  quickStart: "Inicio rápido",
  quickStartHint:
    "¿Tienes prisa? Podemos completar el resto, y luego cambias lo que quieras.",
  notMedical:
    "Esta meta es orientativa, no un consejo médico. Puedes fijar la tuya en Hábitos.",
  levels: {
    low: "Casi todo el día en la silla, con poco ejercicio.",
    moderate: "Mucho tiempo de pie, o ejercicio algunas veces por semana.",
    high: "Trabajo físico, o entrenamiento intenso casi a diario.",
  },
  steps: {
    hours: {
      title: "¿Cuándo empieza y termina tu día?",
      hint: "Funciona tanto si madrugas como si trabajas de noche.",
    },
    weekend: {
      title: "¿Te levantas más tarde el fin de semana?",
      hint: "Las horas de despertar y de dormir se mueven juntas.",
    },
    body: {
      title: "Un poco sobre ti",
      hint: "Solo sirve para calcular tu meta de agua.",
    },
    activity: {
      title: "¿Cuál es tu nivel de actividad?",
      hint: "Piensa en una semana normal.",
    },
    bottle: {
      title: "¿De qué tamaño es tu botella?",
      hint: "Recibirás un recordatorio cada vez que toque llenarla.",
    },
    sitting: {
      title: "¿Cuántas horas al día pasas en la silla?",
      hint: "Intercalaremos unos minutos de movimiento.",
    },
    checkIns: {
      title: "¿Cuántas veces quieres revisar tus redes?",
      hint: "Cada rato de redes tiene un inicio y un final.",
    },
    tone: {
      title: "¿Cómo prefieres que te avisemos?",
      hint: "Después podrás cambiarlo para cada hábito.",
    },
  },
};

export const fields = {
  wakeTime: "Hora de despertar",
  bedTime: "Hora de dormir",
  inBed: "{{duration}} en la cama",
  weekendShiftMin: "Retraso en fin de semana",
  weekendHours: "Tu día va de {{wake}} a {{bed}} los fines de semana.",
  weekendDays: "Días de fin de semana",
  shortNight: "Esto deja solo {{duration}} de sueño antes del {{weekday}}.",
  windDownMin: "Duración del rato de calma",
  weightKg: "Peso",
  sex: "Sexo",
  activity: "Actividad",
  bottleMl: "Tamaño de la botella",
  ownTargetMl: "Meta propia",
  ownTargetHint:
    "Deja la meta propia en blanco para usar la sugerida: {{amount}}.",
  refills_one: "{{count}} botella de {{bottle}}",
  refills_many: "{{count}} botellas de {{bottle}}",
  refills_other: "{{count}} botellas de {{bottle}}",
  sittingStart: "Hora de sentarte",
  followsWaking: "2 h después de despertar",
  followWaking: "Mejor empezar 2 h después de despertar",
  sittingHours: "Horas en la silla",
  sittingDays: "Días en la silla",
  intervalMin: "Pausa cada",
  checkIns: "Ratos de redes al día",
  windowMin: "Duración de cada uno",
  cutoffMin: "Fin de las comidas antes de dormir",
  cutoffHint:
    "Si cae después de la hora de apagar las pantallas, se adelanta a esa hora.",
  tone: "Tono",
};

export const highWater = {
  title: "{{amount}} es mucha agua",
  body: "Beber mucho más de lo que necesitas puede hacerte daño. Si tienes dudas, elige la meta más baja y consulta a tu médico.",
  lower: "Bajar a {{amount}}",
  keep: "Mantener {{amount}}",
};

export const preview = {
  yourDay: "Tu día",
  weekday: "Entre semana",
  weekend: "Fin de semana",
  wake: "Despertar: {{time}}",
  quietFrom: "Silencio: {{time}}",
  count_one: "{{count}} recordatorio",
  count_many: "{{count}} recordatorios",
  count_other: "{{count}} recordatorios",
  dropped: "Fuera del plan, para respetar tus horas de descanso",
};

export const habits = {
  habit: "Hábito",
  switchedOff: "Hábito · desactivado",
  new: "Nuevo hábito",
  add: "Añadir un hábito",
  lifestyleDetails: "Detalles y actualizaciones",
  today_one: "{{count}} recordatorio hoy",
  today_many: "{{count}} recordatorios hoy",
  today_other: "{{count}} recordatorios hoy",
  perDay_one: "{{count}} recordatorio al día",
  perDay_many: "{{count}} recordatorios al día",
  perDay_other: "{{count}} recordatorios al día",
  summaries: {
    sleep: "De {{wake}} a {{bed}}",
    hydration_one: "{{amount}} en {{count}} botella",
    hydration_many: "{{amount}} en {{count}} botellas",
    hydration_other: "{{amount}} en {{count}} botellas",
    movement: "Cada {{interval}} durante {{sitting}}",
    screen_one: "{{count}} rato de redes de {{duration}}",
    screen_many: "{{count}} ratos de redes de {{duration}}",
    screen_other: "{{count}} ratos de redes de {{duration}}",
    nutrition: "Fin de las comidas {{duration}} antes de dormir",
  },
};

export const item = {
  name: "Nombre",
  category: "Categoría",
  when: "Cuándo",
  time: "Hora",
  days: "Días",
  rules: {
    afterWake: "Tras despertar",
    beforeBed: "Antes de dormir",
    clock: "Hora fija",
  },
  onWaking: "Al despertar",
  timed: {
    afterWake: "{{duration}} después de despertar",
    beforeBed: "{{duration}} antes de dormir",
  },
  checklist: "Lista de pasos",
  step: "Paso {{position}}",
  addStep: "Añadir un paso",
  timer: "Temporizador",
  optional: "Opcional",
  moveUp: "Subir: {{name}}",
  moveDown: "Bajar: {{name}}",
  remove: "Quitar: {{name}}",
};
