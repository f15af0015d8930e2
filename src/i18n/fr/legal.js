export const legal = {
  about: {
    title: "À propos",
    sections: [
      {
        title: "Pas un avis médical",
        body: "Dotwell est une appli de rappels, pas une appli médicale. Son objectif d’eau, ses séances et ses recettes sont des suggestions générales. En cas de grossesse ou de problème de santé, ou si l’on vous a demandé de limiter les liquides, consultez d’abord un médecin. Arrêtez tout exercice douloureux.",
      },
      {
        title: "Crédits",
        body: "Les messages, les routines intégrées et les traductions sont rédigés par un modèle d’IA. La police est Readex Pro (SIL Open Font License) et les icônes viennent de Lucide (ISC License).",
      },
    ],
  },
  privacy: {
    title: "Confidentialité",
    sections: [
      {
        title: "Sans compte",
        body: "Votre programme et votre historique restent sur votre téléphone, ainsi que dans les sauvegardes faites par vous ou par lui. Les rappels sont programmés sur le téléphone. Dotwell ne contient ni publicité, ni mesure d’audience, ni traceurs.",
      },
      {
        title: "Avec un compte",
        body: "Le serveur Dotwell conserve votre adresse e-mail, votre programme (y compris le poids, le sexe et le niveau d’activité), vos réponses et leur heure, les routines que vous enregistrez ou publiez, et vos signalements. Ces données servent uniquement à vous connecter, à synchroniser vos téléphones et à faire fonctionner la Boutique. Votre adresse est transmise à un serveur de messagerie pour l’envoi de votre code.",
      },
      {
        title: "La Boutique",
        body: "Quand vous parcourez la Boutique, votre recherche est envoyée au serveur, qui ne la conserve pas. L’écran Habitudes lui demande les mises à jour des routines que vous avez adoptées. Quand vous ouvrez ou mettez à jour une routine achetée, son reçu est envoyé. Ce que vous publiez est visible par tout le monde, avec votre nom public. Les créateurs voient combien de comptes ont adopté une routine, jamais lesquels.",
      },
      {
        title: "Vos choix",
        body: "Vous pouvez tout exporter dans Réglages, rubrique Sauvegarde. Supprimer votre compte efface aussitôt ses données du serveur, mais les sauvegardes du serveur en gardent une copie jusqu’à leur remplacement. Les personnes qui ont adopté vos routines conservent leurs copies.",
      },
    ],
  },
  terms: {
    title: "Conditions",
    sections: [
      {
        title: "Utiliser Dotwell",
        body: "Dotwell propose des rappels généraux de bien-être, fournis en l’état, et aucun avis médical. C’est votre téléphone qui décide quand une notification s’affiche : ne comptez donc pas sur Dotwell pour prendre un médicament ou pour vous réveiller.",
      },
      {
        title: "Essai et achats",
        body: "Les 14 premiers jours sont gratuits, sans carte bancaire. Ensuite, il faut un abonnement pour modifier votre programme, mais les rappels, l’historique et les sauvegardes restent gratuits. Une routine payante est un achat unique et distinct. Votre magasin d’applications gère le paiement, le renouvellement, la résiliation et les remboursements.",
      },
      {
        title: "Ce que vous publiez",
        body: "Vos routines restent les vôtres. Lorsque vous en publiez une, vous autorisez Dotwell à l’afficher et les personnes qui l’adoptent à en garder une copie. Elle doit être votre propre création, sans danger et respectueuse. L’équipe de modération masque les routines qui enfreignent ces règles.",
      },
    ],
  },
};
