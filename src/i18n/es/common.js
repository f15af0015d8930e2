export const common = {
  back: "Atrás",
  cancel: "Cancelar",
  close: "Cerrar",
  continue: "Continuar",
  done: "Hecho",
  everyDay: "Todos los días",
  listSeparator: ", ",
  loading: "Cargando",
  notNow: "Ahora no",
  offline: "No tienes conexión",
  offlineHint:
    "Para esto hace falta conexión. Tu plan y tus recordatorios siguen funcionando sin ella.",
  quoted: "“{{text}}”",
  retry: "Reintentar",
  save: "Guardar",
  undo: "Deshacer",
};

export const tabs = {
  today: "Hoy",
  habits: "Hábitos",
  store: "Tienda",
  settings: "Ajustes",
  account: "Cuenta",
};

export const shell = {
  faultTitle: "Surgió un contratiempo",
  goHome: "Ir a Hoy",
  notFoundTitle: "Aquí no hay nada",
  notFoundBody: "Este enlace no lleva a ninguna parte de Dotwell.",
};

export const units = {
  kg: "kg",
  lb: "lb",
  ml: "ml",
  oz: "oz",
  h: "h",
  min: "min",
  s: "s",
  minutes_one: "{{count}} min",
  minutes_many: "{{count}} min",
  minutes_other: "{{count}} min",
  hours_one: "{{count}} h",
  hours_many: "{{count}} h",
  hours_other: "{{count}} h",
  hoursAndMinutes: "{{hours}} {{minutes}}",
};

export const categories = {
  sleep: "Sueño",
  hydration: "Hidratación",
  movement: "Movimiento",
  screen: "Pantallas",
  nutrition: "Alimentación",
  custom: "Personal",
};

export const options = {
  default: "General",
  firm: "Firme",
  balanced: "Equilibrado",
  gentle: "Suave",
  female: "Mujer",
  male: "Hombre",
  unspecified: "No indicar",
  low: "Baja",
  moderate: "Moderada",
  high: "Alta",
  metric: "kg · ml",
  imperial: "lb · oz",
  system: "Sistema",
  light: "Claro",
  dark: "Oscuro",
};

export const settings = {
  language: "Idioma",
  units: "Unidades",
  theme: "Tema",
  windDown: "Rato de calma",
  windDownHint:
    "Apagar las pantallas es el último recordatorio del día. Después, Dotwell guarda silencio hasta que despiertes.",
  retake: "Repetir el cuestionario",
  toneSample: "Suena así: {{sample}}",
  blocked: "Creadores bloqueados",
  unblock: "Desbloquear",
  version: "Versión",
};
