export const account = {
  signIn: "Iniciar sesión",
  signOut: "Cerrar sesión",
  signedIn: "Sesión iniciada",
  signedOut: "No has iniciado sesión",
  pitch:
    "Con una cuenta, tu plan y tus puntos están a salvo y son los mismos en todos tus teléfonos.",
  purchases: "Compras",
  sync: "Sincronización",
  syncNow: "Sincronizar ahora",
  syncing: "En curso…",
  lastSynced: "Última vez",
  never: "Aún no",
  waiting: "Cambios pendientes",
  noneWaiting: "Ninguno",
  historyWaiting: "Tu historial",
  downloading: "Descargando los meses anteriores",
  refused: "Guardado en este teléfono, pero sin sincronizar",
  leaving: {
    title: "¿Cerrar sesión?",
    unsent:
      "Algunos cambios aún no están en tu cuenta. Si borras tus datos de este teléfono, se perderán.",
    body: "Puedes conservar tu plan y tu historial en este teléfono, o borrarlos. Lo que ya se sincronizó sigue en tu cuenta.",
    keep: "Conservar en este teléfono",
    remove: "Borrar de este teléfono",
  },
};

export const signIn = {
  pitch:
    "Te enviaremos un código por correo. Si es tu primera vez, se creará tu cuenta.",
  email: "Correo electrónico",
  sendCode: "Enviar código",
  checkMail: "Revisa tu correo",
  sentTo:
    "Enviamos un código de seis dígitos a {{email}}. Es válido durante 10 minutos.",
  code: "Código",
  resend: "Reenviar código",
  resent: "Un nuevo código va en camino.",
  changeAddress: "Cambiar correo",
  twoSchedules: {
    title: "¿Qué plan quieres conservar?",
    body: "Tu cuenta: {{account}}\n\nEste teléfono: {{phone}}\n\nEn ambos casos se combina todo lo que marcaste. Los hábitos que solo están en el otro plan se conservan, desactivados.",
    account: "El de mi cuenta",
    phone: "El de este teléfono",
  },
};

export const mail = {
  subject: "Tu código de acceso a Dotwell",
  body: "Tu código es {{code}}\n\nEscríbelo en Dotwell para iniciar sesión. Sirve una sola vez y es válido durante {{duration}}.\n\nSi no lo pediste, puedes ignorar este correo.",
};

export const paywall = {
  subscription: "Suscripción",
  title: "Sigue dando forma a tu día",
  subscribedTitle: "Tu suscripción está activa",
  daysLeft_one: "Te queda {{count}} día de prueba",
  daysLeft_many: "Te quedan {{count}} días de prueba",
  daysLeft_other: "Te quedan {{count}} días de prueba",
  trialOver: "Tu prueba terminó",
  activeUntil: "{{plan}}, hasta el {{date}}",
  benefits: {
    edit: "Edita todos los hábitos y añade los tuyos",
    adopt: "Adopta rutinas de la Tienda",
    tune: "Aplica retoques a la medida de tu día a día",
  },
  staysFree:
    "Con o sin suscripción, tus recordatorios siguen sonando y tu historial sigue siendo tuyo. Las rutinas de pago se venden por separado.",
  plans: { monthly: "Mensual", annual: "Anual" },
  billed: { monthly: "{{price}} al mes", annual: "{{price}} al año" },
  renewal:
    "Se cobra a través de tu tienda de apps y se renueva hasta que la canceles allí.",
  thanks: "Gracias. Tu suscripción está activa.",
  restore: "Restaurar",
  restored: "Tus compras están restauradas.",
  nothingToRestore: "No hay compras activas que restaurar.",
};
