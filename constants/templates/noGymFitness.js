const warmUp = {
  en: "Warm up with a minute each of marching, side steps, arm circles and shallow squats.",
  ar: "الإحماء بدقيقة لكل حركة: مشي في المكان، وخطوات جانبية، وتدوير الذراعين، ونصف قرفصاء.",
  fr: "Échauffez-vous, 1 minute par mouvement : marche sur place, pas de côté, cercles de bras et demi-squats.",
  es: "Calienta con 1 minuto de cada movimiento: marcha, pasos laterales, círculos de brazos y medias sentadillas.",
};

const weeklyRounds = {
  en: "The next four moves make one round. Week 1: 2 rounds of 8 reps. Week 2: 2 of 10. Week 3: 3 of 8. Week 4: 3 of 10.",
  ar: "الحركات الأربع التالية جولة واحدة. الأسبوع 1: جولتان من 8 تكرارات. الأسبوع 2: جولتان من 10. الأسبوع 3: ثلاث من 8. الأسبوع 4: ثلاث من 10.",
  fr: "Les quatre exercices suivants font un tour. Semaine 1 : 2 tours de 8 répétitions. Semaine 2 : 2 de 10. Semaine 3 : 3 de 8. Semaine 4 : 3 de 10.",
  es: "Los cuatro ejercicios siguientes son una ronda. Semana 1: 2 rondas de 8 repeticiones. Semana 2: 2 de 10. Semana 3: 3 de 8. Semana 4: 3 de 10.",
};

const bridges = {
  en: "Bridges, 8–10 reps: lie on your back with knees bent, lift your hips and lower them slowly.",
  ar: "الجسر، من 8 إلى 10 تكرارات: الاستلقاء على الظهر مع ثني الركبتين، ورفع الحوض ثم إنزاله ببطء.",
  fr: "Pont fessier, 8 à 10 fois : sur le dos, genoux pliés, levez le bassin et reposez-le lentement.",
  es: "Puentes, de 8 a 10: boca arriba y con las rodillas flexionadas, sube la cadera y bájala despacio.",
};

const restAndRepeat = {
  en: "Rest, then go back to the first move if you have a round left. Stop if anything hurts.",
  ar: "استراحة، ثم العودة إلى الحركة الأولى إن بقيت جولة. يجب التوقف عند أي ألم.",
  fr: "Soufflez, puis reprenez au premier exercice s’il vous reste un tour. Arrêtez en cas de douleur.",
  es: "Descansa y vuelve al primer ejercicio si te queda alguna ronda. Detente si algo duele.",
};

const coolDown = {
  en: "Cool down with a slow walk around the room, shaking out your arms and legs.",
  ar: "التهدئة بمشي بطيء في الغرفة، مع هزّ الذراعين والساقين برفق.",
  fr: "Revenez au calme en marchant lentement dans la pièce et en secouant bras et jambes.",
  es: "Vuelve a la calma caminando despacio y sacudiendo los brazos y las piernas.",
};

export const noGymFitness = {
  id: "no-gym-fitness",
  tags: ["fitness", "budget"],
  title: {
    en: "No-Gym Fitness",
    ar: "لياقة بلا نادٍ رياضي",
    fr: "En forme sans salle",
    es: "En forme sin gimnasio",
  },
  description: {
    en: "Get moving with just a wall and a patch of floor. Three short home workouts and a weekend walk build up over four weeks, with lighter days between. There is no jumping and nothing to buy.",
    ar: "للحركة يكفي جدار ومساحة صغيرة من الأرض. ثلاث حصص منزلية قصيرة ومشي في نهاية الأسبوع، بتدرّج على أربعة أسابيع تتخللها أيام أخف. بلا قفز ولا حاجة إلى شراء شيء.",
    fr: "Un mur et un coin de sol suffisent pour bouger. Trois courtes séances à la maison et une marche le week-end évoluent sur quatre semaines, entrecoupées de jours plus légers. Aucun saut, rien à acheter.",
    es: "Para moverte bastan una pared y un poco de espacio. Tres entrenamientos cortos en casa y una caminata de fin de semana avanzan durante cuatro semanas, con días más suaves entre ellos. Sin saltos y sin comprar nada.",
  },
  items: [
    {
      id: "wake-up-moves",
      category: "movement",
      title: {
        en: "Three-minute wake-up",
        ar: "ثلاث دقائق لبدء النشاط",
        fr: "Réveil en trois minutes",
        es: "Actívate en tres minutos",
      },
      rule: { kind: "afterWake", minutes: 20 },
      days: [1, 2, 3, 4, 5, 6],
      checklist: {
        kind: "workout",
        steps: [
          {
            id: 1,
            text: {
              en: "Warm up with an easy march on the spot. Lift your knees a little higher in each of the four weeks.",
              ar: "الإحماء بمشي خفيف في المكان، مع رفع الركبتين أكثر قليلًا في كل من الأسابيع الأربعة.",
              fr: "Échauffez-vous en marchant sur place. Montez les genoux un peu plus haut au fil des quatre semaines.",
              es: "Calienta marchando suavemente sin avanzar. Sube un poco más las rodillas en cada una de las cuatro semanas.",
            },
            durationSec: 60,
          },
          {
            id: 2,
            text: {
              en: "Circle your arms forwards for 30 seconds, then backwards.",
              ar: "تدوير الذراعين إلى الأمام 30 ثانية، ثم إلى الخلف.",
              fr: "Faites des cercles de bras vers l’avant pendant 30 secondes, puis vers l’arrière.",
              es: "Haz círculos con los brazos hacia delante 30 segundos y luego hacia atrás.",
            },
            durationSec: 60,
          },
          {
            id: 3,
            text: {
              en: "Reach for the ceiling, then bend your knees and reach towards your shins. Repeat slowly.",
              ar: "مدّ الذراعين نحو السقف، ثم ثني الركبتين وإنزال اليدين نحو الساقين، مع التكرار ببطء.",
              fr: "Étirez-vous vers le plafond, puis pliez les genoux et descendez les mains vers les tibias. Répétez lentement.",
              es: "Estírate hacia el techo; luego flexiona las rodillas y baja las manos hacia los tobillos. Repite despacio.",
            },
            durationSec: 60,
          },
        ],
      },
    },
    {
      id: "full-body-circuit",
      category: "movement",
      title: {
        en: "Full-body circuit",
        ar: "تمرين دائري للجسم كله",
        fr: "Circuit corps entier",
        es: "Circuito de cuerpo completo",
      },
      rule: { kind: "afterWake", minutes: 660 },
      days: [1],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUp, durationSec: 240 },
          { id: 2, text: weeklyRounds, durationSec: null },
          {
            id: 3,
            text: {
              en: "Squats, 8–10 reps: with feet shoulder-width apart, sit back as far as is comfortable and stand up.",
              ar: "القرفصاء، من 8 إلى 10 تكرارات: القدمان بعرض الكتفين، والنزول بالقدر المريح كما عند الجلوس، ثم الوقوف.",
              fr: "Squats, 8 à 10 fois : pieds à la largeur des épaules, descendez comme pour vous asseoir, sans forcer, puis remontez.",
              es: "Sentadillas, de 8 a 10: con los pies al ancho de los hombros, baja como para sentarte, sin forzar, y sube.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Press-ups, 8–10 reps: keep your body in line. Start against a wall and move to knees on the floor when that feels easy.",
              ar: "الضغط، من 8 إلى 10 تكرارات والجسم مستقيم: البدء على الجدار، ثم على الأرض مع إسناد الركبتين حين يسهل ذلك.",
              fr: "Pompes, 8 à 10 fois : gardez le corps aligné. Commencez contre un mur, puis passez au sol, sur les genoux, quand cela devient facile.",
              es: "Flexiones, de 8 a 10: mantén el cuerpo alineado. Empieza contra la pared y pasa al suelo, de rodillas, cuando te resulte fácil.",
            },
            durationSec: null,
          },
          { id: 5, text: bridges, durationSec: null },
          {
            id: 6,
            text: {
              en: "On hands and knees, reach out one arm and the opposite leg, keeping your hips level. Do 8–10 each side.",
              ar: "على اليدين والركبتين، مدّ ذراع والساق المعاكسة مع ثبات الحوض، من 8 إلى 10 مرات لكل جهة.",
              fr: "À quatre pattes, tendez un bras et la jambe opposée en gardant le bassin stable, 8 à 10 fois par côté.",
              es: "Sobre manos y rodillas, extiende un brazo y la pierna contraria sin girar la cadera, de 8 a 10 veces por lado.",
            },
            durationSec: null,
          },
          { id: 7, text: restAndRepeat, durationSec: 60 },
          { id: 8, text: coolDown, durationSec: 120 },
        ],
      },
    },
    {
      id: "quiet-cardio",
      category: "movement",
      title: {
        en: "Cardio without jumping",
        ar: "كارديو بلا قفز",
        fr: "Cardio sans sauts",
        es: "Cardio sin saltos",
      },
      rule: { kind: "afterWake", minutes: 660 },
      days: [3],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUp, durationSec: 240 },
          {
            id: 2,
            text: {
              en: "The next four moves make one round. Do 2 rounds in week 1, 3 in weeks 2 and 3, and 4 in week 4, at a pace that lets you talk.",
              ar: "الحركات الأربع التالية جولة واحدة. جولتان في الأسبوع 1، وثلاث في الأسبوعين 2 و3، وأربع في الأسبوع 4، بوتيرة تسمح بالكلام.",
              fr: "Les quatre exercices suivants font un tour. Faites 2 tours en semaine 1, 3 en semaines 2 et 3, puis 4 en semaine 4, en pouvant toujours parler.",
              es: "Los cuatro ejercicios siguientes son una ronda. Haz 2 en la semana 1, 3 en las semanas 2 y 3, y 4 en la semana 4, a un ritmo que te deje hablar.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "March quickly with high knees, pumping your arms.",
              ar: "مشي سريع في المكان مع رفع الركبتين وتحريك الذراعين.",
              fr: "Marchez vite sur place en montant les genoux, les bras actifs.",
              es: "Marcha rápido subiendo las rodillas y moviendo los brazos.",
            },
            durationSec: 45,
          },
          {
            id: 4,
            text: {
              en: "Step wide from side to side, sweeping your arms overhead.",
              ar: "خطوات واسعة يمينًا ويسارًا مع رفع الذراعين فوق الرأس.",
              fr: "Faites de grands pas d’un côté à l’autre en levant les bras au-dessus de la tête.",
              es: "Da pasos amplios de lado a lado subiendo los brazos sobre la cabeza.",
            },
            durationSec: 45,
          },
          {
            id: 5,
            text: {
              en: "With soft knees, punch the air with alternate arms. Do not lock your elbows.",
              ar: "لكمات في الهواء بالتناوب، مع ثني خفيف للركبتين ودون فرد المرفقين بالكامل.",
              fr: "Genoux souples, boxez dans le vide en alternant les bras, sans verrouiller les coudes.",
              es: "Con las rodillas algo flexionadas, lanza golpes al aire alternando los brazos, sin bloquear los codos.",
            },
            durationSec: 45,
          },
          {
            id: 6,
            text: {
              en: "Standing tall, bring each knee up towards the opposite elbow in turn.",
              ar: "من الوقوف، رفع كل ركبة نحو المرفق المعاكس بالتناوب.",
              fr: "Debout, montez tour à tour chaque genou vers le coude opposé.",
              es: "De pie, lleva cada rodilla hacia el codo contrario, alternando los lados.",
            },
            durationSec: 45,
          },
          { id: 7, text: restAndRepeat, durationSec: 60 },
          { id: 8, text: coolDown, durationSec: 120 },
        ],
      },
    },
    {
      id: "legs-and-core",
      category: "movement",
      title: {
        en: "Legs and core",
        ar: "الساقان والجذع",
        fr: "Jambes et gainage",
        es: "Piernas y abdomen",
      },
      rule: { kind: "afterWake", minutes: 660 },
      days: [5],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUp, durationSec: 240 },
          { id: 2, text: weeklyRounds, durationSec: null },
          {
            id: 3,
            text: {
              en: "Reverse lunges, 8–10 each leg: with a hand on the wall, step back, bend both knees and come up.",
              ar: "الاندفاع الخلفي، من 8 إلى 10 لكل ساق: إسناد يد إلى الجدار، ثم خطوة للخلف وثني الركبتين والصعود.",
              fr: "Fentes arrière, 8 à 10 par jambe : une main au mur, reculez un pied, pliez les genoux et remontez.",
              es: "Zancadas atrás, de 8 a 10 por pierna: con una mano en la pared, da un paso atrás, flexiona las rodillas y sube.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Heel taps, 8–10 each side: lie on your back, knees bent above your hips. Lower one heel to the floor without arching your back.",
              ar: "لمس الأرض بالكعب، من 8 إلى 10 لكل جهة: الاستلقاء والركبتان مثنيتان فوق الحوض، ثم إنزال كعب دون تقويس الظهر.",
              fr: "Sur le dos, genoux pliés au-dessus des hanches, descendez un talon au sol sans cambrer, 8 à 10 fois par côté.",
              es: "Toques de talón, de 8 a 10 por lado: boca arriba, con las rodillas flexionadas sobre la cadera, baja un talón sin arquear la espalda.",
            },
            durationSec: null,
          },
          { id: 5, text: bridges, durationSec: null },
          {
            id: 6,
            text: {
              en: "Side hip lifts, 8–10 each side: lie on your side, propped on a forearm with knees bent. Lift and lower your hips.",
              ar: "رفع الحوض جانبيًا، من 8 إلى 10 لكل جهة: الاستلقاء على الجنب والارتكاز على الساعد مع ثني الركبتين، ثم رفع الحوض وإنزاله.",
              fr: "Gainage latéral, 8 à 10 fois par côté : en appui sur un avant-bras, genoux pliés, levez puis abaissez le bassin.",
              es: "Plancha lateral, de 8 a 10 por lado: apóyate en un antebrazo con las rodillas flexionadas, y sube y baja la cadera.",
            },
            durationSec: null,
          },
          { id: 7, text: restAndRepeat, durationSec: 60 },
          { id: 8, text: coolDown, durationSec: 120 },
        ],
      },
    },
    {
      id: "midday-water",
      category: "hydration",
      title: {
        en: "Time for a glass of water",
        ar: "حان وقت كوب من الماء",
        fr: "L’heure d’un verre d’eau",
        es: "Hora de un vaso de agua",
      },
      rule: { kind: "afterWake", minutes: 300 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: null,
    },
    {
      id: "easy-stroll",
      category: "movement",
      title: {
        en: "A 15-minute stroll",
        ar: "نزهة لمدة 15 دقيقة",
        fr: "Une balade de 15 minutes",
        es: "Un paseo de 15 minutos",
      },
      rule: { kind: "afterWake", minutes: 390 },
      days: [0, 2, 4],
      checklist: null,
    },
    {
      id: "weekend-walk",
      category: "movement",
      title: {
        en: "Brisk weekend walk",
        ar: "مشي سريع في نهاية الأسبوع",
        fr: "Marche active du week-end",
        es: "Caminata de fin de semana",
      },
      rule: { kind: "afterWake", minutes: 180 },
      days: [6],
      checklist: {
        kind: "workout",
        steps: [
          {
            id: 1,
            text: {
              en: "Warm up at an easy walking pace.",
              ar: "الإحماء بالمشي بخطى هادئة.",
              fr: "Échauffez-vous en marchant tranquillement.",
              es: "Calienta caminando a paso tranquilo.",
            },
            durationSec: 300,
          },
          {
            id: 2,
            text: {
              en: "Walk briskly, breathing faster but still able to talk.",
              ar: "مشي سريع يتسارع معه التنفّس ويبقى الكلام ممكنًا.",
              fr: "Marchez d’un bon pas : le souffle s’accélère, mais vous pouvez encore parler.",
              es: "Camina a paso ligero: respiras más rápido, pero aún puedes hablar.",
            },
            durationSec: 900,
          },
          {
            id: 3,
            text: {
              en: "That is enough for week 1. Carry on for 5 more minutes in week 2, 10 in week 3 and 15 in week 4.",
              ar: "هذا يكفي للأسبوع 1. بعده، إضافة 5 دقائق في الأسبوع 2، و10 في الأسبوع 3، و15 في الأسبوع 4.",
              fr: "Cela suffit en semaine 1. Prolongez de 5 minutes en semaine 2, de 10 en semaine 3 et de 15 en semaine 4.",
              es: "Con eso basta en la semana 1. Sigue 5 minutos más en la semana 2, 10 en la semana 3 y 15 en la semana 4.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Slow to a stroll for the last part of the way home.",
              ar: "إبطاء الخطى في الجزء الأخير من طريق العودة.",
              fr: "Ralentissez sur la dernière partie du trajet.",
              es: "Baja el ritmo en el último tramo de vuelta a casa.",
            },
            durationSec: 300,
          },
        ],
      },
    },
    {
      id: "rest-day-stretch",
      category: "movement",
      title: {
        en: "Rest-day stretch",
        ar: "إطالة يوم الراحة",
        fr: "Étirements du jour de repos",
        es: "Estiramientos de descanso",
      },
      rule: { kind: "beforeBed", minutes: 150 },
      days: [0, 2, 4],
      checklist: {
        kind: "workout",
        steps: [
          {
            id: 1,
            text: {
              en: "Warm up by stepping from side to side and rolling your shoulders.",
              ar: "الإحماء بخطوات جانبية مع تدوير الكتفين.",
              fr: "Échauffez-vous avec des pas de côté, en roulant les épaules.",
              es: "Calienta con pasos laterales y círculos de hombros.",
            },
            durationSec: 90,
          },
          {
            id: 2,
            text: {
              en: "Rest a forearm on the wall and turn gently away to open your chest, 30 seconds each side.",
              ar: "إسناد الساعد إلى الجدار والاستدارة برفق بعيدًا عنه لإطالة الصدر، 30 ثانية لكل جهة.",
              fr: "Un avant-bras contre le mur, pivotez doucement à l’opposé pour ouvrir la poitrine, 30 secondes par côté.",
              es: "Apoya un antebrazo en la pared y gira suavemente hacia el lado contrario para abrir el pecho, 30 segundos por lado.",
            },
            durationSec: 60,
          },
          {
            id: 3,
            text: {
              en: "Lie on your back, hold behind one thigh and ease that leg towards straight, 30 seconds each side.",
              ar: "الاستلقاء على الظهر والإمساك بالفخذ من الخلف، ثم فرد الساق برفق، 30 ثانية لكل جهة.",
              fr: "Sur le dos, tenez l’arrière d’une cuisse et tendez doucement la jambe, 30 secondes par côté.",
              es: "Boca arriba, sujeta un muslo por detrás y estira la pierna con suavidad, 30 segundos por lado.",
            },
            durationSec: 60,
          },
          {
            id: 4,
            text: {
              en: "Cross an ankle over the other knee and draw your legs in, 30 seconds each side. In weeks 3 and 4, do all three stretches twice.",
              ar: "وضع كاحل فوق الركبة الأخرى وتقريب الساقين من الصدر، 30 ثانية لكل جهة. في الأسبوعين 3 و4، أداء الإطالات الثلاث مرتين.",
              fr: "Une cheville sur le genou opposé, ramenez les jambes vers vous, 30 secondes par côté. En semaines 3 et 4, faites deux fois les trois étirements.",
              es: "Cruza un tobillo sobre la otra rodilla y acerca las piernas, 30 segundos por lado. En las semanas 3 y 4, haz dos veces los tres estiramientos.",
            },
            durationSec: 60,
          },
        ],
      },
    },
    {
      id: "stand-up-break",
      category: "screen",
      title: {
        en: "Stand up and move a little",
        ar: "استراحة للوقوف والحركة",
        fr: "Se lever et bouger un peu",
        es: "Levántate y muévete un poco",
      },
      rule: { kind: "afterWake", minutes: 510 },
      days: [1, 2, 3, 4, 5],
      checklist: null,
    },
    {
      id: "weekly-check-in",
      category: "custom",
      title: {
        en: "See how the week went",
        ar: "مراجعة الأسبوع",
        fr: "Le point sur la semaine",
        es: "Repasa tu semana",
      },
      rule: { kind: "afterWake", minutes: 600 },
      days: [0],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Note the workouts you did and one move that is getting easier. A single round counts.",
              ar: "تدوين تمارين الأسبوع وحركة صارت أسهل. حتى الجولة الواحدة تُحتسب.",
              fr: "Notez vos séances et un exercice qui devient plus facile. Même un seul tour compte.",
              es: "Anota tus entrenamientos y un ejercicio que ya te cueste menos. Una sola ronda también cuenta.",
            },
            durationSec: 120,
          },
          {
            id: 2,
            text: {
              en: "If you finished with energy to spare, move on to the next week. If not, repeat this one.",
              ar: "الانتقال إلى الأسبوع التالي إن بقيت طاقة بعد التمارين، وإلا فإعادة هذا الأسبوع.",
              fr: "S’il vous restait de l’énergie en fin de séance, passez à la semaine suivante. Sinon, refaites celle-ci.",
              es: "Si terminaste con energía de sobra, pasa a la siguiente semana. Si no, repite esta.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Clear enough floor to lie down with your arms out, ready for tomorrow.",
              ar: "إخلاء مساحة تكفي للاستلقاء وفرد الذراعين، استعدادًا للغد.",
              fr: "Pour demain, dégagez assez de place pour vous allonger les bras en croix.",
              es: "Deja libre para mañana un espacio donde puedas acostarte con los brazos abiertos.",
            },
            durationSec: null,
          },
        ],
      },
    },
  ],
};
