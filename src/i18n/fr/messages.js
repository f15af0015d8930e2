export const messages = {
  wake: {
    firm: [
      "C’est l’heure. Levez-vous.",
      "Votre journée commence. Debout.",
      "Repoussez la couette. Sortez du lit.",
      "Redressez-vous, étirez-vous, en route.",
    ],
    balanced: [
      "Il est temps de vous lever et de commencer la journée.",
      "Voici l’heure de réveil que vous avez choisie.",
      "Une nouvelle journée commence. Première étape : se lever.",
      "En vous levant maintenant, vous gardez votre rythme.",
    ],
    gentle: [
      "Quand vous le sentez, quittez le lit en douceur.",
      "Et si la journée commençait par un long étirement ?",
      "Rien ne presse. S’asseoir, c’est déjà un bon début.",
      "Une grande inspiration, peut-être, avant le premier pas ?",
    ],
  },
  screensOff: {
    firm: [
      "Éteignez les écrans. Place au calme.",
      "C’est tout pour aujourd’hui. Rangez le téléphone.",
      "Dernier rappel. Déconnectez et reposez-vous.",
      "Fermez vos applis. Préparez-vous à dormir.",
    ],
    balanced: [
      "Le retour au calme commence : il est temps d’éteindre les écrans.",
      "C’est le dernier rappel du jour. Repos pour le téléphone aussi.",
      "L’heure du coucher approche. La suite se passe sans écran.",
      "C’est le moment de troquer l’écran contre une activité calme.",
    ],
    gentle: [
      "Quand vous voudrez, laissez vos écrans se reposer.",
      "Quelle qu’ait été votre journée, vous pouvez souffler.",
      "Que diriez-vous d’un peu de calme avant de dormir ?",
      "Si le cœur vous en dit, posez le téléphone et mettez-vous à l’aise.",
    ],
  },
  refill: {
    firm: [
      "Gourde vide. Remplissez-la maintenant.",
      "Gourde {{position}} sur {{total}}. Allez la remplir.",
      "Versez {{amount}} d’eau maintenant.",
      "Pause. Remplissez la gourde. Reprenez.",
    ],
    balanced: [
      "C’est l’heure de remplir la gourde. Cela fera {{position}} sur {{total}}.",
      "Il est temps de vous resservir {{amount}} d’eau.",
      "Un plein maintenant, et votre eau reste bien répartie sur la journée.",
      "Place à la gourde {{position}} sur {{total}}, avec {{amount}} à boire.",
    ],
    gentle: [
      "Quand vous aurez un instant, pensez à remplir votre gourde.",
      "Un peu d’eau fraîche ? Vous pourriez en reprendre {{amount}}.",
      "La gourde {{position}} sur {{total}}, c’est quand vous voulez.",
      "Si vous vous levez bientôt, pourquoi ne pas remplir votre gourde ?",
    ],
  },
  lastRefill: {
    firm: [
      "Dernière gourde. Versez {{amount}}.",
      "Encore {{amount}}. Allez-y.",
      "Terminez l’eau du jour. Ajoutez {{amount}}.",
      "Un dernier plein : {{amount}}. Et c’est fini.",
    ],
    balanced: [
      "C’est l’heure de la dernière gourde du jour : {{amount}}.",
      "Encore {{amount}} pour compléter votre objectif d’eau.",
      "Cette fois, il suffit de {{amount}}. C’est la dernière gourde.",
      "Côté eau, la journée se termine avec {{amount}}.",
    ],
    gentle: [
      "Quand cela vous convient, versez une dernière fois {{amount}}.",
      "Plus que {{amount}}, à siroter à votre rythme.",
      "Que diriez-vous de {{amount}} d’eau pour finir la journée ?",
      "Si vous en avez envie, il reste une petite place pour {{amount}}.",
    ],
  },
  checkInStart: {
    firm: [
      "Consultez vos réseaux. Vous avez {{duration}}.",
      "Réseaux sociaux : {{duration}}, dès maintenant.",
      "Faites le tour en {{duration}}. Puis fermez les applis.",
      "Créneau ouvert. Tenez-vous-en à {{duration}}.",
    ],
    balanced: [
      "Votre créneau réseaux sociaux est ouvert pendant {{duration}}.",
      "C’est le moment de prendre des nouvelles. Vous avez prévu {{duration}}.",
      "Voici votre pause réseaux : {{duration}} pour vos fils et messages.",
      "Vous avez {{duration}} pour découvrir les nouveautés.",
    ],
    gentle: [
      "Envie d’un tour sur les réseaux ? Vous avez {{duration}} pour en profiter.",
      "Et si vous preniez {{duration}} pour voir ce que font vos proches ?",
      "Vous pouvez flâner en ligne pendant {{duration}}. Ce moment est à vous.",
      "Vos réseaux sont là si cela vous tente, avec {{duration}} devant vous.",
    ],
  },
  checkInEnd: {
    firm: [
      "Temps écoulé. Fermez les applis.",
      "Pause terminée. Posez le téléphone.",
      "Arrêtez le défilement ici.",
      "Créneau fermé. Passez à la suite.",
    ],
    balanced: [
      "Cette pause se termine. Il est temps de quitter vos réseaux.",
      "Votre créneau réseaux sociaux est fini pour le moment.",
      "Le tour des nouvelles est fait. Retour à votre journée.",
      "Vous aviez prévu de vous arrêter ici. Le reste attendra.",
    ],
    gentle: [
      "Après cette publication, vous pourriez en rester là.",
      "Vos réseaux peuvent attendre, si vous avez envie de décrocher.",
      "Et si vous leviez les yeux pour laisser votre regard vagabonder ?",
      "C’est peut-être un bon moment pour poser le téléphone.",
    ],
  },
  cutoff: {
    firm: [
      "Cuisine fermée. Passez à la tisane sans caféine.",
      "Terminez votre repas. Faites chauffer l’eau.",
      "Dernières bouchées. Ensuite, une tisane.",
      "Fin des repas du jour. Préparez la tisane gingembre-menthe.",
    ],
    balanced: [
      "Il est temps de finir le dernier repas. Une tisane sans caféine vous attend.",
      "Les repas du jour s’arrêtent ici, la tisane prend le relais.",
      "Vous aviez prévu de finir de manger à cette heure-ci. Place à la tisane.",
      "La cuisine ferme, mais la tisane gingembre-menthe reste à la carte.",
    ],
    gentle: [
      "Si vous n’avez plus faim, que diriez-vous d’une tisane sans caféine ?",
      "Quand vous voudrez, une boisson chaude pourra clore les repas du jour.",
      "Prenez le temps de savourer vos dernières bouchées. La tisane attendra.",
      "Et si vous quittiez la cuisine avec une tisane gingembre-menthe ?",
    ],
  },
  cardio: {
    firm: [
      "Levez-vous. Partez pour une marche rapide.",
      "Debout. Marchez sur place.",
      "En garde. Boxez dans le vide.",
      "Choisissez un morceau. Dansez.",
    ],
    balanced: [
      "Il est temps de quitter la chaise pour une marche rapide.",
      "Au programme : quelques minutes de marche sur place.",
      "La suite, c’est un petit round de boxe dans le vide.",
      "C’est l’heure de la pause danse, le temps d’une chanson.",
    ],
    gentle: [
      "Si vous pouvez vous éclipser, une petite marche rapide vous tente ?",
      "Quand vous aurez un instant, essayez de marcher un peu sur place.",
      "Envie de boxer un peu dans le vide, à votre rythme ?",
      "Si le cœur vous en dit, dansez sur un air que vous aimez.",
    ],
  },
  flexibility: {
    firm: [
      "Faites une pause. Étirez-vous au bureau.",
      "Quittez la chaise. Passez au yoga debout.",
      "Debout. Étirez hanches et jambes.",
      "Étirez poignets et torse. Reposez vos yeux.",
    ],
    balanced: [
      "C’est l’heure des étirements au bureau : épaules, cou et dos.",
      "Au programme : du yoga debout, sans tapis.",
      "Place à quelques étirements des hanches et des jambes.",
      "C’est le moment d’une courte pause pour les poignets, le torse et les yeux.",
    ],
    gentle: [
      "Quand cela vous convient, offrez-vous quelques étirements au bureau.",
      "Que diriez-vous de souffler avec un peu de yoga debout ?",
      "Vos hanches et vos jambes aimeraient peut-être s’étirer un peu.",
      "Si vous avez un instant, accordez une pause aux poignets, au torse et aux yeux.",
    ],
  },
  strength: {
    firm: [
      "Debout. Squats et montées sur pointes.",
      "Faites vos pompes au mur. Puis travaillez le haut du dos.",
      "Levez-vous. Travaillez gainage et équilibre.",
      "Fentes, puis chaise au mur. Commencez.",
    ],
    balanced: [
      "C’est parti pour quelques minutes de squats et de montées sur pointes.",
      "Au programme : pompes au mur et travail du haut du dos.",
      "Place à une séance debout de gainage et d’équilibre.",
      "Il est temps de vous lever pour des fentes et la chaise au mur.",
    ],
    gentle: [
      "Et si vous faisiez quelques squats et montées sur pointes, sans forcer ?",
      "Si l’endroit s’y prête, vous pourriez essayer quelques pompes au mur.",
      "Quand vous voudrez, prenez un moment pour le gainage et l’équilibre.",
      "Quelques fentes et la chaise au mur, cela vous tente ? Un peu suffit.",
    ],
  },
  workout: {
    firm: [
      "C’est l’heure de la séance. Commencez.",
      "Faites de la place. Bougez.",
      "Ouvrez la séance. Faites le premier exercice.",
      "Échauffez-vous. Puis entraînez-vous.",
    ],
    balanced: [
      "C’est l’heure de la séance que vous avez prévue.",
      "Votre séance est prête, un mouvement à la fois.",
      "La suite de votre routine : un peu d’exercice.",
      "Il est temps de bouger. Il n’y a qu’à suivre les exercices.",
    ],
    gentle: [
      "Votre séance est là, c’est quand vous voulez.",
      "Et si vous essayiez le premier mouvement, juste pour voir ?",
      "Si vous avez envie de bouger, tous les rythmes sont bons.",
      "Un peu d’exercice, peut-être ? Même une courte séance compte.",
    ],
  },
  recipe: {
    firm: [
      "En cuisine. Lancez votre recette.",
      "Sortez les ingrédients. Allez-y.",
      "Ouvrez la recette. Suivez la première étape.",
      "Lavez-vous les mains. Commencez la préparation.",
    ],
    balanced: [
      "Il est temps de préparer la recette prévue.",
      "Votre recette est prête à être suivie pas à pas.",
      "Votre routine se poursuit en cuisine.",
      "C’est le moment de réunir les ingrédients et de vous lancer.",
    ],
    gentle: [
      "Quand l’envie viendra, votre recette sera là.",
      "Et si vous vous prépariez quelque chose de bon ?",
      "Si vous avez un instant, vous pourriez sortir les ingrédients.",
      "Un moment tranquille en cuisine, cela vous dit ?",
    ],
  },
  todo: {
    firm: [
      "Ouvrez votre liste. Prenez-la dans l’ordre.",
      "Première étape. Allez-y.",
      "Suivez votre liste, point par point.",
      "Votre liste est prête. Commencez.",
    ],
    balanced: [
      "Il est temps de passer à la liste prévue.",
      "Vos étapes sont prêtes, à cocher au fur et à mesure.",
      "Votre routine continue avec une liste à suivre.",
      "C’est le moment de vous y mettre. Tout est déjà noté.",
    ],
    gentle: [
      "Quand vous aurez un instant, jetez un œil à votre liste.",
      "Et si vous faisiez juste la première étape ?",
      "Votre liste est là, à parcourir à votre rythme.",
      "Si le moment s’y prête, une chose à la fois suffit.",
    ],
  },
  item: {
    firm: [
      "C’est l’heure. Allez-y.",
      "Voici la suite. Commencez.",
      "Faites-le, puis cochez.",
      "C’est au programme. Lancez-vous.",
    ],
    balanced: [
      "C’est l’heure de cette étape de votre routine.",
      "Voici le rappel que vous avez demandé.",
      "C’est la suite de votre programme du jour.",
      "C’est prévu maintenant. Vous pourrez cocher ensuite.",
    ],
    gentle: [
      "Rien ne presse, c’est quand vous voulez.",
      "Juste un petit signe, au cas où ce serait le bon moment.",
      "Et si vous y consacriez un petit moment ?",
      "Si cela vous convient, ce pourrait être votre prochain petit pas.",
    ],
  },
};
