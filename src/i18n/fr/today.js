export const home = {
  title: "Aujourd’hui",
  streak_one: "Série de {{count}} jour",
  streak_many: "Série de {{count}} jours",
  streak_other: "Série de {{count}} jours",
  reminders: "Rappels",
  doneCount: "Fait : {{done}} sur {{due}}",
  nothingDue: "Rien de prévu",
  doneEarlier: "Déjà fait",
  when: { now: "Maintenant", next: "À suivre", tomorrow: "Demain" },
  rest: {
    closed: {
      title: "C’est tout pour aujourd’hui",
      body: "Dotwell garde le silence jusqu’à votre réveil. Reposez-vous bien.",
    },
    clear: {
      title: "Plus aucun rappel aujourd’hui",
      body: "Le reste de la journée est à vous.",
    },
  },
};

export const dots = {
  day: "Jour {{day}} sur 365",
  year: "Année {{year}}",
  summary:
    "Votre année en points, jour {{day}} sur 365. Jours complets : {{complete}}. Partiels : {{partial}}. En pause : {{paused}}.",
  today: "Aujourd’hui : {{state}}.",
  rule: "Un jour est complet dès 80 % de rappels cochés.",
  states: {
    complete: "Complet",
    partial: "Partiel",
    empty: "Vide",
    paused: "En pause",
    future: "À venir",
  },
};

export const slots = {
  refillOf: "Gourde {{position}} sur {{total}}",
  titles: {
    wake: "Réveil",
    screensOff: "Arrêt des écrans",
    refill: "Gourde {{position}}",
    break: "Pause active",
    checkInStart: "Début de la pause réseaux",
    checkInEnd: "Fin de la pause réseaux",
    cutoff: "Fin des repas",
    item: "Rappel",
  },
  hints: {
    wake: "Laissez entrer la lumière",
    screensOff: "Place au calme",
    cutoff: "Avec une recette de tisane",
  },
  kinds: {
    none: "Aucune",
    cardio: "Cardio",
    flexibility: "Souplesse",
    strength: "Renforcement",
    workout: "Séance",
    recipe: "Recette",
    todo: "Tâches",
  },
  steps_one: "{{count}} étape",
  steps_many: "{{count}} étapes",
  steps_other: "{{count}} étapes",
};

export const outcomes = {
  done: "Fait",
  skipped: "Ignoré",
  missed: "Non fait",
  open: "À faire",
  paused: "En pause",
  notDue: "Facultatif",
};

export const reminder = {
  snooze: "Dans 10 min",
  skip: "Ignorer",
  isDone: "Marqué comme fait",
  snoozedUntil: "Reporté à {{time}}",
  timeLeft: "Temps restant pour cette pause réseaux",
  timer: { ready: "Démarrer", running: "Pause", paused: "Reprendre" },
  pastTitle: "Cette journée est terminée",
  pastBody:
    "Ce rappel était prévu le {{date}}, donc rien n’a été coché. Si vous l’avez fait, vous pouvez le cocher à cette date.",
  openDay: "Voir cette journée",
  goneTitle: "Pas dans la liste du jour",
};

export const notifications = {
  title: "Notifications",
  offTitle: "Notifications désactivées",
  offBody:
    "Vos rappels sont tous là, mais ils ne sonneront qu’une fois les notifications autorisées.",
  actions: {
    denied: "Ouvrir les réglages système",
    undetermined: "Autoriser les notifications",
  },
  states: {
    granted: "Autorisées",
    denied: "Refusées",
    undetermined: "À autoriser",
  },
  exactTitle: "Des rappels à l’heure",
  exactBody:
    "Android peut retarder les rappels jusqu’à une heure, même au-delà du retour au calme, sauf si vous autorisez Dotwell dans « Alarmes et rappels ».",
  sendTest: "Envoyer un rappel test",
  testSent: "Il sonnera dans quelques secondes.",
};

export const notices = {
  keepComing: "Ouvrez Dotwell pour continuer à recevoir vos rappels.",
  testTitle: "Rappel test",
  testBody: "Tout fonctionne. Vos rappels ressembleront à ceci.",
  pauseOverTitle: "Votre pause est terminée",
  pauseOverBody:
    "Ouvrez Dotwell quand vous voudrez, et vos rappels reprendront.",
};

export const pause = {
  title: "Silence ou pause",
  quietFor: "Silence pendant",
  restOfDay: "Le reste de la journée",
  quietUntil: "Silence jusqu’à {{time}}",
  quietHint: "Rien ne sonne, et vos rappels restent dans la liste.",
  pauseFor: "Pause pour maladie ou vacances",
  pickDays: "Choisissez le premier jour, puis le dernier.",
  pauseHint: "Les jours de pause préservent votre série.",
  chosen: "sélectionné",
  pauseDays_one: "Faire une pause de {{count}} jour",
  pauseDays_many: "Faire une pause de {{count}} jours",
  pauseDays_other: "Faire une pause de {{count}} jours",
  pausedThrough: "En pause jusqu’au {{to}} inclus",
  planned: "Pause prévue du {{from}} au {{to}}",
  resume: "Reprendre",
  callOff: "Annuler la pause",
};
