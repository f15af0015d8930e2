const settleIn = {
  en: "Sit comfortably with your feet on the floor. Close your eyes or lower your gaze.",
  ar: "الجلوس براحة والقدمان على الأرض، مع إغماض العينين أو خفض النظر.",
  fr: "Asseyez-vous confortablement, les pieds au sol. Fermez les yeux ou baissez le regard.",
  es: "Siéntate cómodamente con los pies en el suelo. Cierra los ojos o baja la mirada.",
};

const comeBack = {
  en: "Listen to the room, look around and get up in your own time.",
  ar: "الإصغاء إلى أصوات الغرفة، والنظر في أرجائها، ثم النهوض على مهل.",
  fr: "Écoutez les bruits de la pièce, regardez autour de vous et levez-vous à votre rythme.",
  es: "Escucha los sonidos de la habitación, mira a tu alrededor y levántate a tu ritmo.",
};

export const mindfulMornings = {
  id: "mindful-mornings",
  tags: ["morning", "calm", "focus"],
  title: {
    en: "Mindful Mornings",
    ar: "صباح بذهن حاضر",
    fr: "Matins en pleine conscience",
    es: "Mañanas conscientes",
  },
  description: {
    en: "Start the day slowly, with a clear idea of what matters. Weekdays bring a few quiet minutes, a simple breakfast and one priority. Weekends leave room to wander and look back.",
    ar: "بداية متمهّلة لليوم، وفكرة واضحة عمّا يهم. في أيام العمل دقائق من السكون وفطور بسيط وأولوية واحدة. وفي نهاية الأسبوع متّسع للتنزّه وتأمّل ما مضى.",
    fr: "Commencez la journée en douceur, en allant à l’essentiel. En semaine : quelques minutes de calme, un petit-déjeuner simple et une seule priorité. Le week-end, prenez le temps de flâner et de faire le point.",
    es: "Empieza el día sin prisa y con lo importante claro. Entre semana, unos minutos de silencio, un desayuno sencillo y una sola prioridad. El fin de semana queda tiempo para pasear y hacer balance.",
  },
  items: [
    {
      id: "water-and-light",
      category: "hydration",
      title: {
        en: "Water and daylight",
        ar: "ماء وضوء النهار",
        fr: "De l’eau et de la lumière",
        es: "Agua y luz natural",
      },
      rule: { kind: "afterWake", minutes: 5 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Open the curtains, or switch on a lamp if it is still dark.",
              ar: "فتح الستائر، أو إضاءة مصباح إن لم يطلع النهار بعد.",
              fr: "Ouvrez les rideaux, ou allumez une lampe s’il fait encore nuit.",
              es: "Abre las cortinas o enciende una lámpara si aún está oscuro.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Drink a glass of water, one sip at a time.",
              ar: "شرب كوب من الماء، رشفة بعد رشفة.",
              fr: "Buvez un verre d’eau à petites gorgées.",
              es: "Bebe un vaso de agua, sorbo a sorbo.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Look outside and find one thing that has changed since yesterday. Messages can wait.",
              ar: "النظر إلى الخارج وملاحظة شيء تغيّر منذ الأمس. لا بأس بتأجيل الرسائل.",
              fr: "Regardez dehors et repérez un détail qui a changé depuis hier. Les messages attendront.",
              es: "Mira por la ventana y busca algo que haya cambiado desde ayer. Los mensajes pueden esperar.",
            },
            durationSec: 60,
          },
        ],
      },
    },
    {
      id: "sit-and-breathe",
      category: "custom",
      title: {
        en: "Sit and breathe",
        ar: "جلسة تنفّس",
        fr: "S’asseoir et respirer",
        es: "Siéntate y respira",
      },
      rule: { kind: "afterWake", minutes: 20 },
      days: [1, 3, 5],
      checklist: {
        kind: "todo",
        steps: [
          { id: 1, text: settleIn, durationSec: 30 },
          {
            id: 2,
            text: {
              en: "Breathe naturally and count each breath out. When you reach 10 or lose count, start again.",
              ar: "التنفّس بشكل طبيعي مع عدّ كل زفير، والبدء من جديد عند بلوغ 10 أو نسيان العدد.",
              fr: "Respirez naturellement en comptant les expirations. À 10, ou si vous perdez le fil, recommencez.",
              es: "Respira con naturalidad y cuenta cada exhalación. Al llegar a 10, o si pierdes la cuenta, vuelve a empezar.",
            },
            durationSec: 120,
          },
          {
            id: 3,
            text: {
              en: "Stop counting and just follow the breath, coming back whenever your mind wanders. From week 3, do this step twice.",
              ar: "ترك العدّ ومتابعة النفَس، والعودة إليه كلما شرد الذهن. من الأسبوع 3، أداء هذه الخطوة مرتين.",
              fr: "Cessez de compter et suivez le souffle. Revenez-y dès que l’esprit s’évade. À partir de la semaine 3, faites cette étape deux fois.",
              es: "Deja de contar y sigue la respiración; vuelve a ella cuando te distraigas. Desde la semana 3, haz este paso dos veces.",
            },
            durationSec: 120,
          },
          { id: 4, text: comeBack, durationSec: 30 },
        ],
      },
    },
    {
      id: "body-check-in",
      category: "custom",
      title: {
        en: "Check in with your body",
        ar: "إصغاء إلى الجسم",
        fr: "À l’écoute du corps",
        es: "Escucha tu cuerpo",
      },
      rule: { kind: "afterWake", minutes: 20 },
      days: [2, 4],
      checklist: {
        kind: "todo",
        steps: [
          { id: 1, text: settleIn, durationSec: 30 },
          {
            id: 2,
            text: {
              en: "Bring your attention to your feet, then your legs. Notice warmth, weight or nothing much at all.",
              ar: "توجيه الانتباه إلى القدمين ثم الساقين، وملاحظة الدفء أو الثقل أو حتى غياب أي إحساس واضح.",
              fr: "Portez votre attention sur les pieds, puis les jambes. Chaleur, lourdeur ou presque rien : observez simplement.",
              es: "Lleva la atención a los pies y luego a las piernas. Quizá notes calor, peso o casi nada.",
            },
            durationSec: 90,
          },
          {
            id: 3,
            text: {
              en: "Move up through your belly, back and shoulders. From week 3, do this step again for your arms and face.",
              ar: "نقل الانتباه إلى البطن فالظهر فالكتفين. من الأسبوع 3، إعادة الخطوة للذراعين والوجه.",
              fr: "Remontez vers le ventre, le dos et les épaules. Dès la semaine 3, refaites cette étape pour les bras et le visage.",
              es: "Sube por el abdomen, la espalda y los hombros. Desde la semana 3, repite el paso con los brazos y la cara.",
            },
            durationSec: 90,
          },
          { id: 4, text: comeBack, durationSec: 30 },
        ],
      },
    },
    {
      id: "slow-cup",
      category: "screen",
      title: {
        en: "A warm drink, no screens",
        ar: "مشروب دافئ بلا شاشات",
        fr: "Une boisson chaude, sans écran",
        es: "Algo caliente, sin pantallas",
      },
      rule: { kind: "afterWake", minutes: 20 },
      days: [0, 6],
      checklist: null,
    },
    {
      id: "gentle-stretch",
      category: "movement",
      title: {
        en: "Gentle morning stretch",
        ar: "إطالة صباحية خفيفة",
        fr: "Étirements doux du matin",
        es: "Estiramientos suaves",
      },
      rule: { kind: "afterWake", minutes: 40 },
      days: [2, 4, 6],
      checklist: {
        kind: "workout",
        steps: [
          {
            id: 1,
            text: {
              en: "Warm up by walking on the spot and rolling your shoulders.",
              ar: "الإحماء بالمشي في المكان مع تدوير الكتفين.",
              fr: "Échauffez-vous en marchant sur place et en roulant les épaules.",
              es: "Calienta caminando sin avanzar y haciendo círculos con los hombros.",
            },
            durationSec: 90,
          },
          {
            id: 2,
            text: {
              en: "Reach one arm overhead and lean gently to the other side, 4 times each way. Add 1 rep to every move each week, up to 7 in week 4.",
              ar: "رفع ذراع والميل برفق إلى الجهة المقابلة، 4 مرات لكل جهة. زيادة تكرار واحد لكل حركة أسبوعيًا، حتى 7 في الأسبوع 4.",
              fr: "Levez un bras et penchez-vous du côté opposé, 4 fois par côté. Chaque semaine, ajoutez 1 répétition par mouvement, jusqu’à 7 en semaine 4.",
              es: "Sube un brazo e inclínate hacia el lado contrario, 4 veces por lado. Cada semana, suma 1 repetición por movimiento, hasta 7 en la semana 4.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "On hands and knees, round your back as you breathe out and let it dip as you breathe in, 4 times.",
              ar: "الارتكاز على اليدين والركبتين، وتقويس الظهر لأعلى مع الزفير وخفضه مع الشهيق، 4 مرات.",
              fr: "À quatre pattes, arrondissez le dos en expirant et creusez-le légèrement en inspirant, 4 fois.",
              es: "Con manos y rodillas en el suelo, redondea la espalda al exhalar y arquéala al inhalar, 4 veces.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Ease your hips back towards your heels, rest for one breath and come forward, 4 times. Skip anything that hurts.",
              ar: "إرجاع الوركين نحو الكعبين، والثبات لنفَس واحد ثم العودة، 4 مرات. مع ترك أي حركة تسبب ألمًا.",
              fr: "Reculez les hanches vers les talons, restez le temps d’une respiration et revenez, 4 fois. Évitez tout mouvement douloureux.",
              es: "Lleva la cadera hacia los talones, respira una vez y regresa, 4 veces. Omite cualquier movimiento que duela.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "unhurried-breakfast",
      category: "nutrition",
      title: {
        en: "An unhurried breakfast",
        ar: "فطور على مهل",
        fr: "Petit-déjeuner sans hâte",
        es: "Un desayuno sin prisa",
      },
      rule: { kind: "afterWake", minutes: 60 },
      days: [1, 2, 3, 4, 5],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "Simmer 40 g of oats in 250 ml of milk or a plant drink, stirring now and then.",
              ar: "طهي 40 غرامًا من الشوفان في 250 مل من الحليب أو بديل نباتي على نار هادئة، مع التحريك من حين لآخر.",
              fr: "Faites cuire à feu doux 40 g de flocons d’avoine dans 250 ml de lait ou de boisson végétale, en remuant.",
              es: "Cocina a fuego lento 40 g de avena en 250 ml de leche o bebida vegetal, removiendo de vez en cuando.",
            },
            durationSec: 300,
          },
          {
            id: 2,
            text: {
              en: "Choose today’s topping: apple and cinnamon, banana and seeds, or chopped dates.",
              ar: "اختيار إضافة اليوم: تفاح وقرفة، أو موز وبذور، أو تمر مقطّع.",
              fr: "Choisissez la garniture du jour : pomme et cannelle, banane et graines, ou dattes en morceaux.",
              es: "Elige con qué acompañarla hoy: manzana y canela, pera y semillas, o dátiles picados.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Sit down away from your phone. Give the first three spoonfuls your full attention.",
              ar: "الجلوس بعيدًا عن الهاتف، وتذوّق أول ثلاث ملاعق بانتباه كامل.",
              fr: "Attablez-vous loin du téléphone. Accordez toute votre attention aux trois premières cuillerées.",
              es: "Siéntate lejos del teléfono. Dedica toda tu atención a las tres primeras cucharadas.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "one-priority",
      category: "custom",
      title: {
        en: "Choose one priority",
        ar: "أولوية واحدة لليوم",
        fr: "Choisir une priorité",
        es: "Elige una prioridad",
      },
      rule: { kind: "afterWake", minutes: 120 },
      days: [1, 2, 3, 4, 5],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Jot down everything that is asking for your attention today.",
              ar: "تدوين كل ما يشغل البال اليوم.",
              fr: "Notez tout ce qui réclame votre attention aujourd’hui.",
              es: "Anota todo lo que hoy reclama tu atención.",
            },
            durationSec: 120,
          },
          {
            id: 2,
            text: {
              en: "Circle the one that matters most and write down its smallest first step.",
              ar: "وضع دائرة حول الأمر الأهم، وكتابة أصغر خطوة للبدء به.",
              fr: "Entourez ce qui compte le plus et écrivez un tout premier pas, le plus petit possible.",
              es: "Marca lo más importante y escribe el paso más pequeño para empezar.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Silence notifications and give that step 10 minutes. After that, carrying on is up to you.",
              ar: "كتم الإشعارات وتخصيص 10 دقائق لهذه الخطوة. المتابعة بعدها اختيارية.",
              fr: "Coupez les notifications et consacrez 10 minutes à ce premier pas. Ensuite, libre à vous de continuer.",
              es: "Silencia las notificaciones y dedica 10 minutos a ese paso. Después, tú decides si sigues.",
            },
            durationSec: 600,
          },
        ],
      },
    },
    {
      id: "noticing-walk",
      category: "movement",
      title: {
        en: "A walk for the senses",
        ar: "نزهة للحواس",
        fr: "Une balade pour les sens",
        es: "Un paseo con los sentidos",
      },
      rule: { kind: "afterWake", minutes: 120 },
      days: [0, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Set off slowly, without headphones. Feel each foot meet the ground.",
              ar: "الانطلاق ببطء ومن دون سماعات، مع الإحساس بكل قدم وهي تلامس الأرض.",
              fr: "Partez lentement, sans écouteurs. Sentez chaque pied se poser sur le sol.",
              es: "Sal despacio y sin auriculares. Siente cómo cada pie toca el suelo.",
            },
            durationSec: 300,
          },
          {
            id: 2,
            text: {
              en: "Pick a colour and see how often it turns up along the way.",
              ar: "اختيار لون والبحث عنه على طول الطريق.",
              fr: "Choisissez une couleur et cherchez-la tout au long du chemin.",
              es: "Elige un color y fíjate en cuántas veces aparece por el camino.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Head home, listening for the nearest sound and then the furthest.",
              ar: "العودة إلى البيت مع الإصغاء إلى أقرب صوت، ثم إلى أبعد صوت.",
              fr: "Rentrez en écoutant le son le plus proche, puis le plus lointain.",
              es: "Vuelve a casa escuchando el sonido más cercano y luego el más lejano.",
            },
            durationSec: 600,
          },
        ],
      },
    },
    {
      id: "weekly-page",
      category: "custom",
      title: {
        en: "A page about your week",
        ar: "صفحة عن الأسبوع",
        fr: "Une page sur votre semaine",
        es: "Una página sobre tu semana",
      },
      rule: { kind: "afterWake", minutes: 180 },
      days: [0],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Describe one moment from this week that you would like to remember.",
              ar: "وصف لحظة من هذا الأسبوع تستحق أن تبقى في الذاكرة.",
              fr: "Décrivez un moment de la semaine que vous aimeriez garder en mémoire.",
              es: "Describe un momento de esta semana que quieras recordar.",
            },
            durationSec: 180,
          },
          {
            id: 2,
            text: {
              en: "Think of your easiest morning and note what helped.",
              ar: "تذكّر أيسر صباح في الأسبوع، وتدوين ما ساعد على ذلك.",
              fr: "Repensez à votre matinée la plus facile et notez ce qui y a contribué.",
              es: "Piensa en tu mañana más llevadera y anota qué te ayudó.",
            },
            durationSec: 120,
          },
          {
            id: 3,
            text: {
              en: "Choose one small thing to keep doing next week.",
              ar: "اختيار عادة صغيرة لمواصلتها في الأسبوع المقبل.",
              fr: "Choisissez un petit geste à conserver la semaine prochaine.",
              es: "Elige un pequeño hábito para mantener la próxima semana.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "set-up-tomorrow",
      category: "screen",
      title: {
        en: "Set up tomorrow morning",
        ar: "تحضير لصباح الغد",
        fr: "Préparer demain matin",
        es: "Prepara el día de mañana",
      },
      rule: { kind: "beforeBed", minutes: 90 },
      days: [0, 1, 2, 3, 4],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Put out a glass, a bowl and tomorrow’s clothes.",
              ar: "تجهيز كوب ووعاء للفطور وملابس الغد.",
              fr: "Sortez un verre, un bol et vos vêtements pour demain.",
              es: "Deja a mano un vaso, un tazón y la ropa de mañana.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Leave a notebook and pen where you will see them.",
              ar: "وضع دفتر وقلم في مكان ظاهر.",
              fr: "Laissez un carnet et un stylo bien en vue.",
              es: "Pon un cuaderno y un lápiz a la vista.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Set your alarm and charge your phone out of reach of the bed.",
              ar: "ضبط المنبّه وشحن الهاتف بعيدًا عن السرير.",
              fr: "Réglez le réveil et mettez le téléphone à charger loin du lit.",
              es: "Pon la alarma y deja el teléfono cargando lejos de la cama.",
            },
            durationSec: null,
          },
        ],
      },
    },
  ],
};
