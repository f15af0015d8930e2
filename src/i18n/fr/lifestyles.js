export const tags = {
  morning: "Matin",
  calm: "Calme",
  fitness: "Forme",
  food: "Cuisine",
  sleep: "Sommeil",
  evening: "Soir",
  focus: "Concentration",
  strength: "Renforcement",
  outdoors: "Plein air",
  budget: "Petit budget",
};

export const store = {
  search: "Rechercher une routine",
  all: "Tout",
  community: "De la communauté",
  orders: { newest: "Récentes", adopted: "Populaires" },
  free: "Gratuite",
  paid: "Payante",
  bought: "Achetée",
  adopted: "Adoptée",
  dailyItems_one: "{{count}} activité par jour",
  dailyItems_many: "{{count}} activités par jour",
  dailyItems_other: "{{count}} activités par jour",
  adoptions_one: "{{count}} adoption",
  adoptions_many: "{{count}} adoptions",
  adoptions_other: "{{count}} adoptions",
  emptyTitle: "Aucun résultat",
  emptyBody: "Essayez avec moins de mots, ou un autre tag.",
};

export const lifestyle = {
  title: "Routine",
  atYourTimes: "Selon vos horaires",
  adopt: "Adopter",
  adoptAgain: "Adopter à nouveau",
  buy: "Acheter",
  share: "Partager",
  locked:
    "Un seul achat suffit pour voir les étapes de cette routine et l’adopter.",
  inYourPlan: "Cette routine est dans votre programme",
  update: "Passer à la version {{version}}",
  remove: "Retirer la routine",
  removeTitle: "Retirer « {{title}} » ?",
  removeBody:
    "Ses activités quittent votre programme. Votre historique est conservé.",
  switchedOff: "En l’adoptant, vous aviez désactivé : {{habits}}.",
  removeAndSwitchBack: "Retirer et réactiver mes habitudes",
  report: "Signaler cette routine",
  reportTitle: "Quel est le problème ?",
  reportBody:
    "L’équipe de modération l’examinera. La personne qui l’a créée ne saura pas qui l’a signalée.",
  reported: "Merci. Votre signalement a été envoyé.",
  goneTitle: "Cette routine n’est plus disponible",
  blockedTitle: "Vous avez bloqué cette personne",
};

export const adopt = {
  title: "Adopter « {{title}} »",
  modes: {
    overlay: {
      name: "Ajouter",
      hint: "Elle s’ajoute à vos habitudes actuelles.",
      confirm: "Confirmer l’ajout",
    },
    replace: {
      name: "Remplacer",
      hint: "Vos habitudes sont désactivées pour lui laisser la place.",
      confirm: "Remplacer mes habitudes",
    },
  },
  goingOff: "Ce qui sera désactivé",
  includeLifestyles: "Désactiver aussi mes autres routines",
  staying: "Vous gardez : {{lifestyles}}",
  renews:
    "Les activités que vous avez modifiées dans cette routine retrouveront leur version d’origine.",
  new: "Nouveau",
  previousDay: "Jour précédent",
  nextDay: "Jour suivant",
  moved: "Initialement à {{time}}",
  dropped: "Hors programme : tombe pendant vos heures de calme",
  done: "« {{title}} » fait maintenant partie de votre journée.",
};

export const share = {
  by: "Par {{name}}",
  open: "Ouvrir dans Dotwell",
  about:
    "Dotwell adapte cette routine à vos heures de réveil et de coucher, et vous la rappelle en douceur.",
};

export const studio = {
  title: "Studio créatif",
  pitch: "Une routine vous réussit ? Proposez à d’autres de la suivre.",
  emptyTitle: "Pas encore de routine",
  emptyBody:
    "Partez d’une page blanche ou de votre propre journée. Les brouillons s’enregistrent sur ce téléphone au fil de la saisie.",
  new: "Nouvelle routine",
  fromDay: "Partir de ma journée",
  pickHabits:
    "Cochez les habitudes à inclure. Votre poids et vos quantités d’eau ne sont jamais repris.",
  editTitle: "Votre routine",
  untitled: "Sans titre",
  you: "Vous",
  fields: { title: "Titre", description: "Description" },
  tags: "Tags",
  ownTag: "Votre propre tag",
  addTag: "Ajouter le tag",
  price: "Prix",
  items: "Activités",
  itemCount: "{{used}} sur {{max}}",
  addItem: "Ajouter une activité",
  duplicate: "Dupliquer",
  needsAttention: "Ouvrez cette activité pour la corriger",
  preview: "Aperçu",
  keepEditing: "Continuer à modifier",
  saveDraft: "Enregistrer",
  savedHere: "Enregistré sur ce téléphone",
  publish: "Publier",
  openInStore: "Voir et partager",
  statuses: {
    draft: "Brouillon",
    published: "Publiée",
    withdrawn: "Dépubliée",
    hidden: "Masquée",
  },
  version: "Version {{version}}",
  unpublishedEdits: "Modifications non publiées",
  hiddenTitle: "L’équipe de modération a masqué cette routine",
  done: {
    draft: "Votre brouillon est enregistré dans votre compte.",
    publish: "Votre routine est dans la Boutique.",
    withdraw: "Votre routine a quitté la Boutique.",
  },
  rulesTitle: "Avant de publier",
  rules: [
    "Misez sur la prudence : ni allégations médicales, ni régimes extrêmes, ni exercices dangereux.",
    "Faites preuve de bienveillance : rien de haineux, de sexuel ni d’humiliant.",
    "Partagez vos propres créations, sans publicité ni données personnelles.",
  ],
  creatorName: "Nom public",
  creatorNameHint:
    "Il apparaît sur toutes vos routines. Votre adresse e-mail, jamais.",
  agreeAndPublish: "Accepter et publier",
};

export const moderation = {
  title: "Modération",
  views: { reported: "Signalées", recent: "Récentes", hidden: "Masquées" },
  reasons: {
    unsafe: "Conseils dangereux",
    offensive: "Contenu offensant",
    spam: "Spam ou publicité",
    copied: "Contenu copié",
  },
  empty: "Rien à examiner ici",
  reportedFor: "Signalements : {{reasons}}",
  hiddenFor: "Motif : {{reason}}",
  hide: "Masquer",
  hideTitle: "Masquer « {{title}} » ?",
  reason: "Motif",
  reasonHint:
    "La personne qui a créé la routine verra ce motif. Celles qui l’ont adoptée la conservent.",
  restore: "Rétablir",
  dismiss: "Classer sans suite",
};
