export const progress = {
  title: "Progrès",
  streaks: { current: "Série en cours", best: "Meilleure série" },
  days_one: "{{count}} jour",
  days_many: "{{count}} jours",
  days_other: "{{count}} jours",
  previousYear: "Année précédente",
  nextYear: "Année suivante",
  previousMonth: "Mois précédent",
  nextMonth: "Mois suivant",
  repairHint:
    "Ouvrez un jour pour voir ce qui était prévu, ou cocher un rappel après coup.",
  weeks: "Semaine par semaine",
  thisWeek: "Cette semaine",
  lastWeek: "Semaine dernière",
  completeDays_one: "{{count}} jour complet",
  completeDays_many: "{{count}} jours complets",
  completeDays_other: "{{count}} jours complets",
  byHabit: "Par habitude",
  byTime: "Par moment de la journée",
  period: "4 dernières semaines",
  parts: {
    morning: "Matin",
    afternoon: "Après-midi",
    evening: "Soir",
    night: "Nuit",
  },
  removedLifestyle: "Routine retirée",
  empty: "Ce graphique se remplira au fil de vos rappels.",
  markPaused: "Jour de pause",
};

export const greeting = {
  title: "Quel plaisir de vous revoir",
  body: "La vie a ses imprévus. Vos points sont tous là, et un nouveau vous attend aujourd’hui.",
  lighter: "Voir un programme allégé",
  lighterBody:
    "Moins de pauses actives et de pauses réseaux. Vous pourrez en rajouter dans Habitudes quand vous voudrez.",
  keep: "Garder mon programme",
};

export const tuneUp = {
  title: "Un petit ajustement ?",
  evidence: {
    missed:
      "{{name}} à {{time}} : dernièrement, vous avez suivi ce rappel {{done}} fois sur {{due}}, et les autres bien plus souvent.",
    late: "{{name}} à {{time}} : dernièrement, {{late}} fois sur {{done}}, vous l’avez fait environ {{duration}} plus tard.",
    ignored:
      "{{name}} : dernièrement, vous avez suivi cette habitude {{done}} fois sur {{due}}, et les autres bien plus souvent.",
  },
  startLater: "Commencer les pauses une heure plus tard ?",
  move: "Déplacer ce rappel à {{time}} ?",
  lighter: "Essayer un réglage plus léger ? {{setting}}.",
  biggerBottle: "Essayer une gourde de {{amount}}, à remplir moins souvent ?",
  switchOff: "Désactiver cette habitude pour le moment ?",
  preview: "Aperçu",
  dismiss: "Non merci",
  apply: "Appliquer",
  applied: "Votre programme est à jour.",
  countChange: "Rappels par jour : {{after}} au lieu de {{before}}.",
  resetTimes: "Rétablir des intervalles réguliers",
  movedTimes_one: "{{count}} rappel déplacé par un ajustement",
  movedTimes_many: "{{count}} rappels déplacés par des ajustements",
  movedTimes_other: "{{count}} rappels déplacés par des ajustements",
};

export const backup = {
  title: "Sauvegarde",
  pitch:
    "Votre programme et votre historique dans un seul fichier, même sans compte.",
  privacy:
    "Ces fichiers ne sont pas chiffrés : gardez-les à l’abri des regards.",
  export: "Exporter une sauvegarde",
  exportHint: "Votre programme, toutes vos réponses et vos brouillons.",
  restore: "Restaurer une sauvegarde",
  restoreHint:
    "Remplace votre programme (c’est réversible) et fusionne les historiques. Les réponses les plus récentes sont conservées.",
  csv: "Exporter l’historique en CSV",
  csvHint: "Une ligne par rappel, pour un tableur.",
  working: "Un instant…",
  previewTitle: "Restaurer cette sauvegarde ?",
  facts: {
    madeOn: "Créée le",
    plan: "Programme",
    history: "Historique",
    drafts: "Brouillons",
  },
  answersSince: "Réponses depuis le {{date}} : {{answers}}",
  confirm: "Restaurer",
  restored: "Votre sauvegarde est restaurée.",
  columns: {
    date: "Date",
    time: "Heure prévue",
    habit: "Catégorie",
    reminder: "Rappel",
    outcome: "Résultat",
    answeredAt: "Répondu le",
  },
};
