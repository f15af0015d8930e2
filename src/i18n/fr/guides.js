export const guides = {
  cardio0: {
    title: "Marche rapide",
    steps: [
      "Levez-vous et marchez tranquillement, dedans ou dehors.",
      "Accélérez en balançant les bras, à une allure qui permet de parler.",
      "Faites demi-tour et revenez d’un bon pas, les épaules relâchées.",
      "Ralentissez et laissez votre souffle s’apaiser.",
    ],
  },
  cardio1: {
    title: "Marche sur place",
    steps: [
      "Écartez-vous de la chaise et marchez lentement sur place.",
      "Accélérez un peu en balançant les bras.",
      "Montez les genoux plus haut, tant que cela reste confortable.",
      "Passez à de petits pas rapides, en posant les pieds en douceur.",
      "Ralentissez peu à peu et respirez profondément.",
    ],
  },
  cardio2: {
    title: "Boxe dans le vide",
    steps: [
      "Dans un espace dégagé, poings au menton, balancez-vous d’un pied sur l’autre.",
      "Frappez devant vous, un bras après l’autre, sans tendre les coudes à fond.",
      "Coudes pliés, enchaînez de légers coups en arc de cercle, gauche puis droite.",
      "Pliez les genoux comme pour esquiver, remontez et donnez deux coups.",
      "Baissez les poings, secouez les bras et respirez lentement.",
    ],
  },
  cardio3: {
    title: "Pause danse",
    steps: [
      "Lancez une chanson, ou imaginez-la, et balancez-vous en rythme.",
      "Faites un pas de côté, rapprochez les pieds, puis repartez dans l’autre sens.",
      "Ajoutez les bras et les hanches, et bougez comme il vous plaît.",
      "Revenez à un lent balancement et reprenez votre souffle.",
    ],
  },
  flexibility0: {
    title: "Étirements au bureau",
    steps: [
      "Sur votre chaise, dos droit, roulez lentement les épaules vers l’arrière.",
      "Penchez doucement l’oreille vers l’épaule. Changez de côté à mi-parcours.",
      "Sur la chaise, pieds à plat, tournez le buste. Changez de côté à mi-parcours.",
      "Levez-vous et tendez les bras vers le haut en respirant lentement.",
    ],
  },
  flexibility1: {
    title: "Yoga debout",
    steps: [
      "Debout, pieds à la largeur du bassin, bras relâchés, respirez lentement.",
      "Levez les bras en inspirant, puis baissez-les en expirant.",
      "Levez un bras et penchez-vous du côté opposé. Changez à mi-parcours.",
      "Reculez un pied, pliez le genou avant et levez les bras. Changez à mi-parcours.",
      "Genoux souples, mains sur les cuisses, penchez-vous en avant, le dos long.",
      "Remontez lentement, joignez les paumes devant la poitrine et respirez.",
    ],
  },
  flexibility2: {
    title: "Hanches et jambes",
    steps: [
      "Debout, mains à la taille, tournez lentement le bassin dans les deux sens.",
      "Reculez un pied, pliez les genoux et avancez le bassin. Changez à mi-parcours.",
      "Posez un talon devant vous et penchez le buste, dos droit. Changez à mi-parcours.",
      "Une main au mur, tenez la cheville gauche derrière vous, genou vers le bas.",
      "Changez de main et tenez la cheville droite derrière vous, le dos droit.",
    ],
  },
  flexibility3: {
    title: "Poignets, torse, yeux",
    steps: [
      "Fermez les poings sans serrer et tournez les poignets dans les deux sens.",
      "Tendez un bras et tirez doucement les doigts vers vous. Changez à mi-parcours.",
      "Joignez les mains dans le dos et ouvrez doucement la poitrine.",
      "Quittez l’écran du regard, fixez un point au loin et clignez lentement des yeux.",
    ],
  },
  strength0: {
    title: "Squats et mollets",
    steps: [
      "Échauffez-vous en marchant sur place.",
      "Pieds écartés, descendez comme pour vous asseoir, puis remontez. Répétez.",
      "Une main au mur, montez sur la pointe des pieds, puis redescendez. Répétez.",
      "Refaites une série de squats, talons au sol et buste droit.",
      "Secouez chaque jambe et faites quelques pas tranquilles.",
    ],
  },
  strength1: {
    title: "Pompes au mur et dos",
    steps: [
      "Échauffez-vous avec des cercles d’épaules, puis de bras.",
      "Paumes au mur à hauteur de poitrine, pliez les coudes, puis poussez. Répétez.",
      "Le dos droit, rapprochez les omoplates, puis relâchez. Répétez.",
      "Refaites une série de pompes au mur, le corps bien aligné.",
      "Entourez vos épaules de vos bras et respirez lentement.",
    ],
  },
  strength2: {
    title: "Gainage et équilibre",
    steps: [
      "Debout, échauffez-vous en tournant doucement le buste de chaque côté.",
      "Contractez le ventre et montez tour à tour chaque genou vers le coude opposé.",
      "Tenez en équilibre sur la jambe gauche, une main au mur si besoin.",
      "Passez sur la jambe droite en fixant un point devant vous.",
      "Les deux pieds au sol, penchez-vous lentement d’un côté, puis de l’autre.",
    ],
  },
  strength3: {
    title: "Fentes, chaise au mur",
    steps: [
      "Échauffez-vous avec des pas de côté, les genoux souples.",
      "Une main au mur, reculez le pied gauche, pliez les genoux et remontez. Répétez.",
      "Faites de même avec le pied droit, le genou avant au-dessus de la cheville.",
      "Dos au mur, glissez à une hauteur confortable et tenez. Remontez si besoin.",
      "Redressez-vous lentement, secouez les jambes et marchez un peu.",
    ],
  },
  windDown: {
    title: "Retour au calme",
    steps: [
      "Éteignez la télévision, l’ordinateur et la tablette.",
      "Notez ce dont vous voulez vous souvenir au réveil.",
      "Tamisez la lumière et fermez les rideaux.",
      "Réglez un réveil si besoin, puis rangez ce téléphone hors de portée.",
    ],
  },
  eveningTea: {
    title: "Tisane au gingembre",
    steps: [
      "Portez 250 ml d’eau à ébullition.",
      "Rincez 6 feuilles de menthe et 2 cm de gingembre frais. Émincez le gingembre.",
      "Mettez le tout dans une grande tasse et versez l’eau chaude avec précaution.",
      "Couvrez la tasse d’une soucoupe et laissez infuser.",
      "Filtrez, ajoutez 1 c. à café de jus de citron si vous aimez et laissez tiédir.",
    ],
  },
};
