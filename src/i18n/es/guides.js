export const guides = {
  cardio0: {
    title: "Caminata a paso ligero",
    steps: [
      "Levántate y camina con calma, bajo techo o al aire libre.",
      "Acelera y balancea los brazos, a un ritmo que te permita hablar.",
      "Da la vuelta y regresa a paso ligero, con los hombros relajados.",
      "Camina más despacio y deja que la respiración se calme.",
    ],
  },
  cardio1: {
    title: "Marcha en el lugar",
    steps: [
      "Apártate de la silla y marcha despacio, sin avanzar.",
      "Marcha un poco más rápido y acompaña con los brazos.",
      "Sube más las rodillas, hasta donde te resulte cómodo.",
      "Cambia a pasos cortos y rápidos, pisando con suavidad.",
      "Baja el ritmo poco a poco y respira hondo.",
    ],
  },
  cardio2: {
    title: "Boxeo de sombra",
    steps: [
      "Busca espacio libre, sube los puños al mentón y balancéate de un pie al otro.",
      "Lanza golpes suaves al frente, alternando brazos, sin estirar del todo el codo.",
      "Con los codos doblados, lanza golpes en curva: izquierda y luego derecha.",
      "Dobla las rodillas como para esquivar, sube y lanza dos golpes.",
      "Baja los puños, sacude los brazos y respira despacio.",
    ],
  },
  cardio3: {
    title: "Pausa de baile",
    steps: [
      "Pon una canción, o imagínala, y balancéate a su ritmo.",
      "Da un paso a un lado, junta los pies y repite hacia el otro.",
      "Suma los brazos y las caderas, y muévete como quieras.",
      "Vuelve a un balanceo lento y recupera el aliento.",
    ],
  },
  flexibility0: {
    title: "Estírate en tu silla",
    steps: [
      "Siéntate con la espalda recta y gira los hombros despacio hacia atrás.",
      "Acerca con suavidad una oreja al hombro. A la mitad, cambia de lado.",
      "En la silla, con los pies apoyados, gira el torso. A la mitad, cambia de lado.",
      "Ponte de pie y estira los brazos hacia arriba, respirando despacio.",
    ],
  },
  flexibility1: {
    title: "Yoga de pie",
    steps: [
      "Separa los pies al ancho de las caderas, suelta los brazos y respira despacio.",
      "Sube los brazos al inhalar y bájalos al exhalar.",
      "Levanta un brazo e inclínate al lado contrario. A la mitad, cambia de lado.",
      "Lleva un pie atrás, dobla la otra rodilla y sube los brazos. Cambia a la mitad.",
      "Afloja las rodillas e inclínate al frente, espalda recta y manos en los muslos.",
      "Sube despacio, junta las palmas frente al pecho y respira.",
    ],
  },
  flexibility2: {
    title: "Caderas y piernas",
    steps: [
      "De pie, con las manos en la cintura, gira las caderas en ambos sentidos.",
      "Lleva un pie atrás, dobla las rodillas y adelanta la cadera. Cambia a la mitad.",
      "Apoya un talón delante e inclínate con la espalda recta. Cambia a la mitad.",
      "Con una mano en la pared, dobla la pierna izquierda y sujeta el tobillo atrás.",
      "Cambia de mano y sujeta el tobillo derecho atrás, con la espalda recta.",
    ],
  },
  flexibility3: {
    title: "Muñecas, pecho y ojos",
    steps: [
      "Cierra los puños sin apretar y gira las muñecas en ambos sentidos.",
      "Extiende un brazo y lleva los dedos hacia ti con suavidad. Cambia a la mitad.",
      "Entrelaza las manos detrás de la espalda y abre el pecho sin forzar.",
      "Aparta la vista de la pantalla, mira algo lejano y parpadea despacio.",
    ],
  },
  strength0: {
    title: "Sentadillas y talones",
    steps: [
      "Calienta marchando en el lugar.",
      "Con los pies al ancho de los hombros, baja como para sentarte y sube. Repite.",
      "Con una mano en la pared, eleva los talones y bájalos despacio. Repite.",
      "Haz otra ronda de sentadillas, con los talones apoyados y el pecho alto.",
      "Sacude cada pierna y da unos pasos tranquilos.",
    ],
  },
  strength1: {
    title: "Flexiones y espalda",
    steps: [
      "Calienta haciendo círculos con los hombros y los brazos.",
      "Con las palmas en la pared frente al pecho, dobla los codos y empuja. Repite.",
      "Con la espalda recta, junta los omóplatos y suelta. Repite.",
      "Haz otra ronda de flexiones en la pared, con el cuerpo en línea recta.",
      "Abrázate los hombros y respira despacio.",
    ],
  },
  strength2: {
    title: "Abdomen y equilibrio",
    steps: [
      "Calienta de pie, girando el torso con suavidad de un lado a otro.",
      "Aprieta el abdomen y sube cada rodilla hacia el codo contrario, alternando.",
      "Mantén el equilibrio en la pierna izquierda. Usa la pared si lo necesitas.",
      "Cambia a la pierna derecha y fija la mirada en un punto al frente.",
      "Con los dos pies en el suelo, inclínate despacio a un lado y al otro.",
    ],
  },
  strength3: {
    title: "Zancadas y sentadilla",
    steps: [
      "Calienta con pasos de lado a lado y las rodillas sueltas.",
      "Con una mano en la pared, lleva el pie izquierdo atrás, baja y sube. Repite.",
      "Repite con el pie derecho atrás y la rodilla delantera sobre el tobillo.",
      "Con la espalda en la pared, baja sin forzar y mantén. Descansa si hace falta.",
      "Sube despacio, sacude las piernas y camina un poco.",
    ],
  },
  windDown: {
    title: "Baja el ritmo",
    steps: [
      "Apaga el televisor, la tableta y las demás pantallas.",
      "Anota lo que quieras recordar al despertar.",
      "Baja las luces y cierra las cortinas.",
      "Pon una alarma si la necesitas y guarda este teléfono fuera de tu alcance.",
    ],
  },
  eveningTea: {
    title: "Té de jengibre y menta",
    steps: [
      "Pon a hervir 250 ml de agua.",
      "Lava 6 hojas de menta y 2 cm de jengibre fresco. Corta el jengibre en láminas.",
      "Pon el jengibre y la menta en una taza y vierte el agua caliente con cuidado.",
      "Tapa la taza con un plato pequeño y deja reposar.",
      "Cuela, añade 1 cucharadita de limón exprimido si quieres y deja entibiar.",
    ],
  },
};
