export const progress = {
  title: "Progreso",
  streaks: { current: "Racha actual", best: "Mejor racha" },
  days_one: "{{count}} día",
  days_many: "{{count}} días",
  days_other: "{{count}} días",
  previousYear: "Año anterior",
  nextYear: "Año siguiente",
  previousMonth: "Mes anterior",
  nextMonth: "Mes siguiente",
  repairHint:
    "Abre un día para ver qué estaba previsto o marcar lo que quedó sin anotar.",
  weeks: "Semana a semana",
  thisWeek: "Esta semana",
  lastWeek: "Semana pasada",
  completeDays_one: "{{count}} día completo",
  completeDays_many: "{{count}} días completos",
  completeDays_other: "{{count}} días completos",
  byHabit: "Por hábito",
  byTime: "Por momento del día",
  period: "Últimas 4 semanas",
  parts: {
    morning: "Mañana",
    afternoon: "Tarde",
    evening: "Tarde-noche",
    night: "Noche",
  },
  removedLifestyle: "Una rutina que quitaste",
  empty: "Esto se irá llenando a medida que lleguen tus recordatorios.",
  markPaused: "Día en pausa",
};

export const greeting = {
  title: "Qué gusto verte de nuevo",
  body: "La vida tiene sus imprevistos. Todos tus puntos siguen aquí, y hoy te espera uno nuevo.",
  lighter: "Ver un plan más ligero",
  lighterBody:
    "Menos pausas activas y ratos de redes. Puedes volver a aumentarlos en Hábitos cuando quieras.",
  keep: "Mantener mi plan",
};

export const tuneUp = {
  title: "¿Un pequeño retoque?",
  evidence: {
    missed:
      "{{name}} ({{time}}): últimamente completaste {{done}} de {{due}}, y tus otros recordatorios mucho más a menudo.",
    late: "{{name}} ({{time}}): en {{late}} de las últimas {{done}} ocasiones lo hiciste alrededor de {{duration}} más tarde.",
    ignored:
      "{{name}}: últimamente completaste {{done}} de {{due}}, y tus otros hábitos mucho más a menudo.",
  },
  startLater: "¿Empezamos las pausas una hora más tarde?",
  move: "¿Lo pasamos a otra hora ({{time}})?",
  lighter: "¿Probamos algo más ligero? {{setting}}.",
  biggerBottle:
    "¿Probamos una botella de {{amount}}, para llenarla menos veces?",
  switchOff: "¿Lo desactivamos por ahora?",
  preview: "Vista previa",
  dismiss: "No, gracias",
  apply: "Aplicar",
  applied: "Tu plan está actualizado.",
  countChange: "Recordatorios al día: {{after}} en lugar de {{before}}.",
  resetTimes: "Volver a intervalos regulares",
  movedTimes_one: "Un retoque movió {{count}} recordatorio",
  movedTimes_many: "Los retoques movieron {{count}} recordatorios",
  movedTimes_other: "Los retoques movieron {{count}} recordatorios",
};

export const backup = {
  title: "Copia de seguridad",
  pitch: "Tu plan y tu historial en un solo archivo. No necesitas cuenta.",
  privacy:
    "Estos archivos no están cifrados, así que guárdalos en un lugar privado.",
  export: "Exportar una copia",
  exportHint: "Tu plan, todas tus respuestas y tus borradores.",
  restore: "Restaurar una copia",
  restoreHint:
    "Reemplaza tu plan (puedes deshacerlo) y combina los historiales. Se conservan las respuestas más recientes.",
  csv: "Exportar historial en CSV",
  csvHint: "Una fila por recordatorio, para una hoja de cálculo.",
  working: "Un momento…",
  previewTitle: "¿Restaurar esta copia?",
  facts: {
    madeOn: "Creada el",
    plan: "Plan",
    history: "Historial",
    drafts: "Borradores",
  },
  answersSince: "Respuestas desde el {{date}}: {{answers}}",
  confirm: "Restaurar",
  restored: "Tu copia está restaurada.",
  columns: {
    date: "Fecha",
    time: "Hora prevista",
    habit: "Categoría",
    reminder: "Recordatorio",
    outcome: "Resultado",
    answeredAt: "Respondido el",
  },
};
