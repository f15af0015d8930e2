export const account = {
  signIn: "Se connecter",
  signOut: "Se déconnecter",
  signedIn: "Compte connecté",
  signedOut: "Aucun compte connecté",
  pitch:
    "Avec un compte, votre programme et vos points sont à l’abri, et identiques sur tous vos téléphones.",
  purchases: "Achats",
  sync: "Synchronisation",
  syncNow: "Synchroniser",
  syncing: "En cours…",
  lastSynced: "Dernière synchro",
  never: "Pas encore",
  waiting: "Modifications en attente",
  noneWaiting: "Aucune",
  historyWaiting: "Votre historique",
  downloading: "Récupération des mois précédents",
  refused: "Données gardées sur ce téléphone, mais non synchronisées",
  leaving: {
    title: "Vous déconnecter ?",
    unsent:
      "Certaines modifications ne sont pas encore dans votre compte. Si vous effacez vos données de ce téléphone, elles seront perdues.",
    body: "Vous pouvez garder votre programme et votre historique sur ce téléphone, ou les effacer. Ce qui est synchronisé reste dans votre compte.",
    keep: "Garder sur ce téléphone",
    remove: "Effacer de ce téléphone",
  },
};

export const signIn = {
  pitch:
    "Nous vous enverrons un code par e-mail. Si c’est la première fois, votre compte sera créé.",
  email: "E-mail",
  sendCode: "Envoyer le code",
  checkMail: "Consultez vos e-mails",
  sentTo:
    "Nous avons envoyé un code à six chiffres à {{email}}. Il est valable 10 minutes.",
  code: "Code",
  resend: "Renvoyer le code",
  resent: "Un nouveau code est en route.",
  changeAddress: "Changer d’adresse",
  twoSchedules: {
    title: "Quel programme voulez-vous garder ?",
    body: "Votre compte : {{account}}\n\nCe téléphone : {{phone}}\n\nDans les deux cas, vos rappels cochés sont réunis. Les habitudes propres à l’autre programme sont conservées, mais désactivées.",
    account: "Garder celui du compte",
    phone: "Garder celui du téléphone",
  },
};

export const mail = {
  subject: "Votre code de connexion Dotwell",
  body: "Votre code est {{code}}\n\nSaisissez-le dans Dotwell pour vous connecter. Il est à usage unique et valable {{duration}}.\n\nSi vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.",
};

export const paywall = {
  subscription: "Abonnement",
  title: "Continuez à façonner vos journées",
  subscribedTitle: "Votre abonnement est actif",
  daysLeft_one: "Il vous reste {{count}} jour d’essai",
  daysLeft_many: "Il vous reste {{count}} jours d’essai",
  daysLeft_other: "Il vous reste {{count}} jours d’essai",
  trialOver: "Votre essai est terminé",
  activeUntil: "{{plan}}, jusqu’au {{date}}",
  benefits: {
    edit: "Modifiez toutes les habitudes et ajoutez les vôtres",
    adopt: "Adoptez des routines de la Boutique",
    tune: "Appliquez des ajustements adaptés à votre quotidien",
  },
  staysFree:
    "Avec ou sans abonnement, vos rappels continuent de sonner et votre historique reste à vous. Les routines payantes sont vendues séparément.",
  plans: { monthly: "Mensuel", annual: "Annuel" },
  billed: { monthly: "{{price}} par mois", annual: "{{price}} par an" },
  renewal:
    "Facturé par votre magasin d’applications, l’abonnement se renouvelle tant que vous ne l’y résiliez pas.",
  thanks: "Merci. Votre abonnement est actif.",
  restore: "Restaurer",
  restored: "Vos achats sont restaurés.",
  nothingToRestore: "Aucun achat actif à restaurer.",
};
