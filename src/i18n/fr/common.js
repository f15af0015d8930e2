export const common = {
  back: "Retour",
  cancel: "Annuler",
  close: "Fermer",
  continue: "Continuer",
  done: "C’est fait",
  everyDay: "Tous les jours",
  listSeparator: ", ",
  loading: "Chargement",
  notNow: "Plus tard",
  offline: "Vous êtes hors ligne",
  offlineHint:
    "Il faut une connexion pour continuer. Votre programme et vos rappels, eux, n’en ont pas besoin.",
  quoted: "« {{text}} »",
  retry: "Réessayer",
  save: "Enregistrer",
  undo: "Annuler",
};

export const tabs = {
  today: "Journée",
  habits: "Habitudes",
  store: "Boutique",
  settings: "Réglages",
  account: "Compte",
};

export const shell = {
  faultTitle: "Un contretemps est survenu",
  goHome: "Voir ma journée",
  notFoundTitle: "Rien par ici",
  notFoundBody: "Ce lien ne mène nulle part dans Dotwell.",
};

export const units = {
  kg: "kg",
  lb: "lb",
  ml: "ml",
  oz: "oz",
  h: "h",
  min: "min",
  s: "s",
  minutes_one: "{{count}} min",
  minutes_many: "{{count}} min",
  minutes_other: "{{count}} min",
  hours_one: "{{count}} h",
  hours_many: "{{count}} h",
  hours_other: "{{count}} h",
  hoursAndMinutes: "{{hours}} {{minutes}}",
};

export const categories = {
  sleep: "Sommeil",
  hydration: "Hydratation",
  movement: "Mouvement",
  screen: "Écrans",
  nutrition: "Alimentation",
  custom: "Perso",
};

export const options = {
  default: "Par défaut",
  firm: "Ferme",
  balanced: "Équilibré",
  gentle: "Doux",
  female: "Femme",
  male: "Homme",
  unspecified: "Ne pas préciser",
  low: "Faible",
  moderate: "Modérée",
  high: "Élevée",
  metric: "kg · ml",
  imperial: "lb · oz",
  system: "Système",
  light: "Clair",
  dark: "Sombre",
};

export const settings = {
  language: "Langue",
  units: "Unités",
  theme: "Thème",
  windDown: "Retour au calme",
  windDownHint:
    "L’arrêt des écrans est le dernier rappel du jour. Ensuite, Dotwell garde le silence jusqu’à votre réveil.",
  retake: "Refaire le questionnaire",
  toneSample: "Par exemple : {{sample}}",
  blocked: "Créateurs bloqués",
  unblock: "Débloquer",
  version: "Version",
};
