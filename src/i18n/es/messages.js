export const messages = {
  wake: {
    firm: [
      "Hora de levantarse. Pies al suelo.",
      "Tu día empieza ya. Arriba.",
      "Fuera sábanas. Ponte de pie.",
      "Siéntate, estírate y en marcha.",
    ],
    balanced: [
      "Es hora de levantarte y empezar tu día.",
      "Hola de nuevo. Esta es la hora que elegiste para despertar.",
      "Empieza un nuevo día, y el primer paso es levantarte.",
      "Si te levantas ahora, mantienes el ritmo de tu rutina.",
    ],
    gentle: [
      "Cuando quieras, sal de la cama poco a poco.",
      "¿Qué tal si empiezas el día estirándote con calma?",
      "No hay prisa. Sentarte ya es un buen comienzo.",
      "Quizá una respiración profunda y, después, el primer paso del día.",
    ],
  },
  screensOff: {
    firm: [
      "Apaga las pantallas. Baja el ritmo.",
      "Es todo por hoy. Guarda el teléfono.",
      "Último aviso del día. Desconecta y descansa.",
      "Cierra las apps. Prepárate para dormir.",
    ],
    balanced: [
      "Empieza tu rato de calma: es hora de apagar las pantallas.",
      "Este es el último recordatorio de hoy. Tu teléfono también descansa.",
      "Se acerca la hora de dormir. Desde aquí, seguimos sin pantallas.",
      "Es momento de cambiar la pantalla por algo más tranquilo.",
    ],
    gentle: [
      "Cuando quieras, deja que las pantallas descansen.",
      "Haya ido como haya ido el día, ya puedes soltarlo.",
      "¿Qué tal un poco de calma antes de dormir?",
      "Si te parece, deja el teléfono a un lado y ponte a gusto.",
    ],
  },
  refill: {
    firm: [
      "Botella vacía. Llénala ya.",
      "Botella {{position}} de {{total}}. Ve a llenarla.",
      "Sirve {{amount}} de agua ahora.",
      "Para. Llena la botella. Sigue.",
    ],
    balanced: [
      "Es hora de llenar la botella. Con esta, llevas {{position}} de {{total}}.",
      "Toca servirte {{amount}} más de agua.",
      "Si la llenas ahora, repartes bien el agua del día.",
      "Sigue la botella {{position}} de {{total}}, con {{amount}} para ir bebiendo.",
    ],
    gentle: [
      "Cuando tengas un momento, vuelve a llenar tu botella.",
      "¿Un poco de agua fresca? Con {{amount}} más estaría bien.",
      "La botella {{position}} de {{total}} te espera para cuando quieras.",
      "Si vas a levantarte, podrías aprovechar para llenar la botella.",
    ],
  },
  lastRefill: {
    firm: [
      "Última botella. Sirve {{amount}}.",
      "Solo {{amount}} más. Ve ahora.",
      "Completa el agua de hoy. Añade {{amount}}.",
      "Una más: {{amount}}. Y se acabó.",
    ],
    balanced: [
      "Es hora de la última botella de hoy: {{amount}}.",
      "Con {{amount}} más completas tu meta de agua.",
      "Esta vez basta con {{amount}}. Es la última del día.",
      "Tu plan de agua de hoy termina con {{amount}}.",
    ],
    gentle: [
      "Cuando te venga bien, sírvete {{amount}} para terminar.",
      "Solo {{amount}} más, para beber a tu ritmo.",
      "¿Qué tal {{amount}} de agua para cerrar el día?",
      "Si tienes ganas, aún hay lugar para {{amount}} más.",
    ],
  },
  checkInStart: {
    firm: [
      "Revisa tus redes ahora. Tienes {{duration}}.",
      "Redes sociales: {{duration}} desde ya.",
      "Ponte al día en {{duration}}. Luego cierra las apps.",
      "Empieza tu rato de redes. Límite: {{duration}}.",
    ],
    balanced: [
      "Tu rato de redes sociales empieza ahora y dura {{duration}}.",
      "Es hora de ponerte al día. Reservaste {{duration}}.",
      "Llega la pausa que planeaste: {{duration}} para redes y mensajes.",
      "Tienes {{duration}} para ver qué hay de nuevo.",
    ],
    gentle: [
      "Si quieres asomarte a tus redes, tienes {{duration}} para disfrutarlas.",
      "¿Qué tal {{duration}} para ver en qué anda tu gente?",
      "Puedes curiosear a gusto durante {{duration}}. Este rato es tuyo.",
      "Tus redes están ahí si las quieres, con {{duration}} por delante.",
    ],
  },
  checkInEnd: {
    firm: [
      "Se acabó el tiempo. Cierra las apps.",
      "Fin de la pausa. Deja el teléfono.",
      "Deja de deslizar aquí.",
      "Redes cerradas. A lo siguiente.",
    ],
    balanced: [
      "Aquí termina esta pausa. Es hora de cerrar tus redes.",
      "Tu rato de redes sociales terminó por ahora.",
      "Ya estás al día. Toca volver a lo tuyo.",
      "Planeaste parar aquí. Lo demás puede esperar.",
    ],
    gentle: [
      "Cuando termines esta publicación, quizá puedas dejarlo ahí.",
      "Tus redes seguirán ahí, por si quieres tomarte un respiro.",
      "¿Y si levantas la vista y la dejas pasear un poco?",
      "Puede ser un buen momento para soltar el teléfono.",
    ],
  },
  cutoff: {
    firm: [
      "Cocina cerrada. Pasa a una infusión sin cafeína.",
      "Termina de comer. Pon agua a calentar.",
      "Últimos bocados. Después, una infusión.",
      "Cierra las comidas de hoy. Sigue el té de jengibre y menta.",
    ],
    balanced: [
      "Es hora de terminar de comer por hoy. Te espera una infusión sin cafeína.",
      "Las comidas de hoy llegan hasta aquí, y ahora sigue una infusión.",
      "Planeaste terminar de comer a esta hora. Es el turno de la infusión.",
      "La cocina cierra por hoy, pero aún hay té de jengibre y menta.",
    ],
    gentle: [
      "Si ya no tienes hambre, ¿qué tal una infusión sin cafeína?",
      "Cuando quieras, despide las comidas de hoy con una taza caliente.",
      "Puedes saborear los últimos bocados sin prisa. La infusión espera.",
      "¿Y si dejas descansar la cocina y te relajas con un té de jengibre y menta?",
    ],
  },
  cardio: {
    firm: [
      "Levántate. Camina a paso ligero.",
      "De pie. Marcha en el lugar.",
      "Sube la guardia. Toca boxeo de sombra.",
      "Elige una canción. A bailar.",
    ],
    balanced: [
      "Es hora de dejar la silla y caminar a paso ligero.",
      "Esta pausa trae unos minutos de marcha en el lugar.",
      "Lo que sigue es una ronda corta de boxeo de sombra.",
      "Llega la pausa de baile. Dura más o menos una canción.",
    ],
    gentle: [
      "Si puedes escaparte un momento, ¿qué tal un paseo a paso ligero?",
      "Cuando tengas un momento, podrías marchar un poco en el lugar.",
      "¿Te animas con un poco de boxeo de sombra, a tu ritmo?",
      "Si el cuerpo te lo pide, baila una canción que te encante.",
    ],
  },
  flexibility: {
    firm: [
      "Haz una pausa. Estírate en tu escritorio.",
      "Deja la silla. Empieza el yoga de pie.",
      "Arriba. Estira caderas y piernas.",
      "Estira muñecas y pecho. Descansa los ojos.",
    ],
    balanced: [
      "Es hora de estirar hombros, cuello y espalda en tu escritorio.",
      "Esta pausa es de yoga de pie, sin colchoneta.",
      "Siguen unos estiramientos de caderas y piernas.",
      "Es momento de una pausa corta para muñecas, pecho y ojos.",
    ],
    gentle: [
      "Cuando te venga bien, estírate con calma en tu escritorio.",
      "¿Qué tal unas respiraciones lentas y un poco de yoga de pie?",
      "Quizá tus caderas y tus piernas agradezcan un estiramiento.",
      "Si tienes un momento, dales un respiro a tus muñecas, pecho y ojos.",
    ],
  },
  strength: {
    firm: [
      "De pie. Sentadillas y elevaciones de talones.",
      "Haz flexiones en la pared. Luego, espalda alta.",
      "Levántate. Trabaja abdomen y equilibrio.",
      "Zancadas y sentadilla en la pared. Empieza ya.",
    ],
    balanced: [
      "Es hora de unos minutos de sentadillas y elevaciones de talones.",
      "Esta pausa trae flexiones en la pared y trabajo de espalda alta.",
      "Sigue una sesión de pie para abdomen y equilibrio.",
      "Toca cambiar la silla por zancadas y una sentadilla en la pared.",
    ],
    gentle: [
      "¿Qué tal unas sentadillas suaves y unas elevaciones de talones?",
      "Si tienes una pared cerca, podrías probar unas flexiones en ella.",
      "Cuando quieras, dedica un momento al abdomen y al equilibrio.",
      "¿Te animas con unas zancadas y una sentadilla en la pared? Con poco basta.",
    ],
  },
  workout: {
    firm: [
      "Hora de entrenar. Empieza.",
      "Haz espacio. Ponte en movimiento.",
      "Abre tu entrenamiento. Haz el primer ejercicio.",
      "Calienta ahora. Luego, a entrenar.",
    ],
    balanced: [
      "Es hora del entrenamiento que planeaste.",
      "Tu entrenamiento está listo, ejercicio por ejercicio.",
      "Lo siguiente en tu rutina es un poco de ejercicio.",
      "Es momento de moverte. Solo hay que seguir los pasos.",
    ],
    gentle: [
      "Tu entrenamiento está aquí para cuando quieras.",
      "¿Y si pruebas el primer ejercicio y ves cómo te sientes?",
      "Si tienes ganas de moverte, cualquier ritmo sirve.",
      "¿Quizá un poco de ejercicio? Un ratito también cuenta.",
    ],
  },
  recipe: {
    firm: [
      "A la cocina. Empieza tu receta.",
      "Saca los ingredientes. Manos a la obra.",
      "Abre la receta. Ve al primer paso.",
      "Lávate las manos. Prepara la receta.",
    ],
    balanced: [
      "Es hora de preparar la receta que planeaste.",
      "Tu receta está lista para seguirla paso a paso.",
      "La próxima parada de tu rutina es la cocina.",
      "Es momento de reunir los ingredientes y empezar.",
    ],
    gentle: [
      "Cuando tengas ganas, aquí está tu receta.",
      "¿Qué tal si te preparas algo rico?",
      "Si tienes un momento, podrías ir sacando los ingredientes.",
      "¿Quizá un rato en la cocina, sin prisa?",
    ],
  },
  todo: {
    firm: [
      "Abre tu lista. Empieza por arriba.",
      "Primer paso. Hazlo ya.",
      "Sigue tu lista, punto por punto.",
      "Aquí tienes tu lista. Comienza.",
    ],
    balanced: [
      "Es hora de la lista que planeaste.",
      "Tus pasos están listos para que los vayas marcando.",
      "Tu rutina continúa con una lista para seguir.",
      "Es momento de empezar. Ya está todo anotado.",
    ],
    gentle: [
      "Cuando tengas un momento, échale un vistazo a tu lista.",
      "¿Y si empiezas solo con el primer paso?",
      "Aquí está tu lista, para seguirla a tu ritmo.",
      "Si ahora te viene bien, basta con una cosa a la vez.",
    ],
  },
  item: {
    firm: [
      "Es la hora. Hazlo ya.",
      "Esto es lo que sigue. Empieza.",
      "Hazlo y márcalo.",
      "Está en tu plan. Adelante.",
    ],
    balanced: [
      "Es hora de esta parte de tu rutina.",
      "Aquí tienes el recordatorio que pediste.",
      "Esto es lo siguiente en tu plan de hoy.",
      "Ahora toca esto. Puedes marcarlo al terminar.",
    ],
    gentle: [
      "Aquí lo tienes, para cuando quieras.",
      "Solo un pequeño recordatorio, por si es buen momento.",
      "¿Qué tal si le dedicas un ratito a esto?",
      "Si te parece, este podría ser tu próximo pequeño paso.",
    ],
  },
};
