export const confirm = {
  discard: {
    title: "Abandonner vos modifications ?",
    body: "Votre programme enregistré reste tel quel.",
    action: "Abandonner",
  },
  removeHabit: {
    title: "Supprimer « {{name}} » ?",
    body: "Ses rappels s’arrêtent. Votre historique est conservé.",
    action: "Supprimer l’habitude",
  },
  removeItem: {
    title: "Retirer « {{name}} » ?",
    body: "L’activité et ses étapes seront retirées de ce brouillon.",
    action: "Retirer l’activité",
  },
  deleteDraft: {
    title: "Supprimer ce brouillon ?",
    body: "Cette action est définitive.",
    action: "Supprimer le brouillon",
  },
  withdraw: {
    title: "Dépublier cette routine ?",
    body: "Elle quitte la Boutique et son lien cesse de fonctionner. Les personnes qui l’ont adoptée ou achetée la conservent, et vous pourrez la republier.",
    action: "Dépublier",
  },
  updateLifestyle: {
    title: "Mettre à jour cette routine ?",
    body: "La nouvelle version remplace ses activités, y compris celles que vous avez modifiées.",
    action: "Mettre à jour",
  },
  buyWhileLocked: {
    title: "Pour l’adopter, il faut aussi un abonnement",
    body: "Votre essai est terminé. Vous pouvez acheter cette routine et lire ses étapes dès maintenant, mais il faut un abonnement pour l’ajouter à votre journée.",
    action: "Acheter quand même",
  },
  block: {
    title: "Bloquer {{name}} ?",
    body: "Ses routines n’apparaissent plus dans votre Boutique. Vous pouvez débloquer cette personne dans Réglages.",
    action: "Bloquer cette personne",
  },
  deleteAccount: {
    title: "Supprimer votre compte ?",
    body: "Votre programme, votre historique et vos routines seront définitivement effacés du serveur et de ce téléphone. Pour en garder une copie, exportez d’abord une sauvegarde. Tout abonnement doit être résilié dans votre magasin d’applications.",
    action: "Supprimer le compte",
  },
  undoRestore: {
    title: "Revenir à votre ancien programme ?",
    body: "Vous retrouvez le programme d’avant la dernière restauration. Tout l’historique est conservé.",
    action: "Rétablir l’ancien programme",
  },
  setAside: {
    title: "Continuer sans la partie endommagée ?",
    body: "Dotwell peut mettre la partie endommagée de côté, sans la supprimer, et continuer. Connectez-vous ou restaurez une sauvegarde pour retrouver son contenu.",
    action: "Mettre de côté",
  },
};
