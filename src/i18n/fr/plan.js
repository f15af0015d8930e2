export const welcome = {
  headline: "Trouvez votre rythme, point par point.",
  pitch:
    "Des rappels pour dormir, boire, bouger et bien manger, calés sur votre journée. Et le silence à l’heure du repos.",
  continueOffline: "Continuer hors ligne",
  trial: "Gratuit pendant 14 jours, sans carte bancaire.",
};

export const quiz = {
  progress: "Étape {{position}} sur {{total}}",
  next: "Suivant",
  finish: "Planifier ma journée",
  quickStart: "Démarrage rapide",
  quickStartHint:
    "Peu de temps ? Nous pouvons remplir le reste, et vous pourrez tout modifier plus tard.",
  notMedical:
    "Cet objectif est un repère, pas un avis médical. Vous pouvez fixer le vôtre dans Habitudes.",
  levels: {
    low: "Surtout en position assise, avec peu d’exercice.",
    moderate: "Souvent debout, ou du sport quelques fois par semaine.",
    high: "Un travail physique, ou du sport intense presque chaque jour.",
  },
  steps: {
    hours: {
      title: "Quand commence et finit votre journée ?",
      hint: "Lever à l’aube ou travail de nuit, tout est possible.",
    },
    weekend: {
      title: "Vous levez-vous plus tard le week-end ?",
      hint: "Le réveil et le coucher se décalent ensemble.",
    },
    body: {
      title: "Parlons un peu de vous",
      hint: "Cela sert uniquement à fixer votre objectif d’eau.",
    },
    activity: {
      title: "Quel est votre niveau d’activité ?",
      hint: "Pensez à une semaine ordinaire.",
    },
    bottle: {
      title: "Quelle est la taille de votre gourde ?",
      hint: "Vous recevrez un rappel chaque fois qu’il faudra la remplir.",
    },
    sitting: {
      title: "Combien d’heures par jour en position assise ?",
      hint: "Nous y glisserons quelques minutes de mouvement.",
    },
    checkIns: {
      title: "Combien de pauses pour vos réseaux sociaux ?",
      hint: "Chaque pause réseaux a un début et une fin.",
    },
    tone: {
      title: "Quel ton pour vos rappels ?",
      hint: "Vous pourrez ensuite l’adapter à chaque habitude.",
    },
  },
};

export const fields = {
  wakeTime: "Heure du réveil",
  bedTime: "Heure du coucher",
  inBed: "{{duration}} au lit",
  weekendShiftMin: "Décalage du week-end",
  weekendHours: "Le week-end, réveil à {{wake}} et coucher à {{bed}}.",
  weekendDays: "Jours de week-end",
  shortNight: "Cela ne laisse que {{duration}} de sommeil avant {{weekday}}.",
  windDownMin: "Durée du retour au calme",
  weightKg: "Poids",
  sex: "Sexe",
  activity: "Activité",
  bottleMl: "Taille de la gourde",
  ownTargetMl: "Objectif personnel",
  ownTargetHint:
    "Laissez l’objectif personnel vide pour suivre la suggestion de {{amount}}.",
  refills_one: "{{count}} gourde de {{bottle}}",
  refills_many: "{{count}} gourdes de {{bottle}}",
  refills_other: "{{count}} gourdes de {{bottle}}",
  sittingStart: "Position assise dès",
  followsWaking: "2 h après votre réveil",
  followWaking: "Commencer plutôt 2 h après mon réveil",
  sittingHours: "Temps en position assise",
  sittingDays: "Jours en position assise",
  intervalMin: "Pause toutes les",
  checkIns: "Pauses réseaux par jour",
  windowMin: "Durée de chaque pause",
  cutoffMin: "Fin des repas avant le coucher",
  cutoffHint:
    "Si ce rappel tombe après l’arrêt des écrans, il est avancé à l’heure de cet arrêt.",
  tone: "Ton",
};

export const highWater = {
  title: "{{amount}}, c’est beaucoup d’eau",
  body: "Boire bien plus que nécessaire peut être dangereux. Dans le doute, choisissez l’objectif le plus bas et demandez un avis médical.",
  lower: "Réduire à {{amount}}",
  keep: "Garder {{amount}}",
};

export const preview = {
  yourDay: "Votre journée",
  weekday: "Semaine",
  weekend: "Week-end",
  wake: "Réveil à {{time}}",
  quietFrom: "Silence dès {{time}}",
  count_one: "{{count}} rappel",
  count_many: "{{count}} rappels",
  count_other: "{{count}} rappels",
  dropped: "Hors programme, pour préserver vos heures de calme",
};

export const habits = {
  habit: "Habitude",
  switchedOff: "Habitude · désactivée",
  new: "Nouvelle habitude",
  add: "Ajouter une habitude",
  lifestyleDetails: "Détails et mises à jour",
  today_one: "{{count}} rappel aujourd’hui",
  today_many: "{{count}} rappels aujourd’hui",
  today_other: "{{count}} rappels aujourd’hui",
  perDay_one: "{{count}} rappel par jour",
  perDay_many: "{{count}} rappels par jour",
  perDay_other: "{{count}} rappels par jour",
  summaries: {
    sleep: "De {{wake}} à {{bed}}",
    hydration_one: "{{amount}} en {{count}} gourde",
    hydration_many: "{{amount}} en {{count}} gourdes",
    hydration_other: "{{amount}} en {{count}} gourdes",
    movement: "À {{interval}} d’intervalle pendant {{sitting}}",
    screen_one: "{{count}} pause réseaux de {{duration}}",
    screen_many: "{{count}} pauses réseaux de {{duration}}",
    screen_other: "{{count}} pauses réseaux de {{duration}}",
    nutrition: "Fin des repas {{duration}} avant le coucher",
  },
};

export const item = {
  name: "Nom",
  category: "Catégorie",
  when: "Quand",
  time: "Heure",
  days: "Jours",
  rules: {
    afterWake: "Après le réveil",
    beforeBed: "Avant le coucher",
    clock: "Heure fixe",
  },
  onWaking: "Au réveil",
  timed: {
    afterWake: "{{duration}} après le réveil",
    beforeBed: "{{duration}} avant le coucher",
  },
  checklist: "Liste d’étapes",
  step: "Étape {{position}}",
  addStep: "Ajouter une étape",
  timer: "Minuteur",
  optional: "Facultatif",
  moveUp: "Monter : {{name}}",
  moveDown: "Descendre : {{name}}",
  remove: "Retirer : {{name}}",
};
