const warmUpWalk = {
  en: "Warm up with a walk, starting gently and building to a brisk pace.",
  ar: "الإحماء بالمشي، بخطى هادئة تتسارع تدريجيًا.",
  fr: "Échauffez-vous en marchant, d’abord tranquillement, puis d’un bon pas.",
  es: "Calienta caminando, primero despacio y luego a paso ligero.",
};

const legSwings = {
  en: "With one hand on a wall, swing each leg forwards and back 10 times.",
  ar: "إسناد يد إلى جدار، وأرجحة كل ساق إلى الأمام والخلف 10 مرات.",
  fr: "Une main au mur, balancez chaque jambe d’avant en arrière 10 fois.",
  es: "Con una mano en la pared, balancea cada pierna hacia delante y hacia atrás 10 veces.",
};

const coolDownWalk = {
  en: "Walk until your breathing settles. If anything hurt today, swap your next run for rest.",
  ar: "المشي حتى يهدأ التنفّس. وإن ظهر أي ألم اليوم، فالراحة أولى من الجري في المرة القادمة.",
  fr: "Marchez jusqu’à retrouver votre souffle. En cas de douleur aujourd’hui, remplacez la prochaine sortie par du repos.",
  es: "Camina hasta recuperar el aliento. Si hoy te dolió algo, cambia la próxima salida por un descanso.",
};

const warmUpMarch = {
  en: "Warm up by marching on the spot, swinging your arms.",
  ar: "الإحماء بالمشي في المكان مع أرجحة الذراعين.",
  fr: "Échauffez-vous en marchant sur place et en balançant les bras.",
  es: "Calienta marchando sin avanzar y balanceando los brazos.",
};

export const morningRunner = {
  id: "morning-runner",
  tags: ["fitness", "morning", "outdoors"],
  title: {
    en: "Morning Runner",
    ar: "جري الصباح",
    fr: "Course du matin",
    es: "Correr por la mañana",
  },
  description: {
    en: "Three easy runs a week, half an hour after you wake. Mix jogging with walking and run a little more each week for a month. Rest days keep the same time for a stroll or gentle movement.",
    ar: "جري خفيف ثلاث مرات في الأسبوع، بعد الاستيقاظ بنصف ساعة. تناوب بين الهرولة والمشي، مع زيادة بسيطة كل أسبوع على مدى شهر. وفي أيام الراحة يبقى الموعد نفسه لنزهة أو حركات خفيفة.",
    fr: "Trois footings par semaine, une demi-heure après le réveil. Alternez course et marche, en courant un peu plus chaque semaine pendant un mois. Les jours de repos, gardez ce rendez-vous pour marcher ou bouger en douceur.",
    es: "Tres salidas suaves por semana, media hora después de despertar. Alterna trote y caminata, y corre un poco más cada semana durante un mes. Los días de descanso, usa la misma hora para pasear o moverte con calma.",
  },
  items: [
    {
      id: "wake-up-water",
      category: "hydration",
      title: {
        en: "A glass of water first",
        ar: "كوب ماء أولًا",
        fr: "D’abord, un verre d’eau",
        es: "Primero, un vaso de agua",
      },
      rule: { kind: "afterWake", minutes: 10 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: null,
    },
    {
      id: "easy-run",
      category: "movement",
      title: {
        en: "Easy run and walk",
        ar: "جري خفيف ومشي",
        fr: "Course et marche en douceur",
        es: "Trote suave y caminata",
      },
      rule: { kind: "afterWake", minutes: 30 },
      days: [1, 3],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUpWalk, durationSec: 300 },
          { id: 2, text: legSwings, durationSec: 60 },
          {
            id: 3,
            text: {
              en: "Do 5 rounds of 4 minutes: jog 90 seconds at chatting pace, walk the rest. Jog 30 seconds more each week, up to 3 minutes in week 4.",
              ar: "5 جولات، كل منها 4 دقائق: هرولة 90 ثانية بوتيرة تسمح بالكلام، والباقي مشي. زيادة الهرولة 30 ثانية أسبوعيًا، حتى 3 دقائق في الأسبوع 4.",
              fr: "5 blocs de 4 min : courez 90 s en pouvant parler, marchez le reste. Courez 30 s de plus chaque semaine, jusqu’à 3 min en semaine 4.",
              es: "Haz 5 bloques de 4 min: trota 90 s a un ritmo que te deje hablar y camina el resto. Trota 30 s más cada semana, hasta 3 min en la semana 4.",
            },
            durationSec: 1200,
          },
          { id: 4, text: coolDownWalk, durationSec: 300 },
        ],
      },
    },
    {
      id: "weekend-run",
      category: "movement",
      title: {
        en: "Longer weekend run",
        ar: "جري أطول في نهاية الأسبوع",
        fr: "Sortie longue du week-end",
        es: "Salida larga de fin de semana",
      },
      rule: { kind: "afterWake", minutes: 30 },
      days: [6],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUpWalk, durationSec: 300 },
          { id: 2, text: legSwings, durationSec: 60 },
          {
            id: 3,
            text: {
              en: "Head out for 3 rounds of 4 minutes: jog 90 seconds, walk the rest. Jog 30 seconds more each week, up to 3 minutes in week 4.",
              ar: "الذهاب في 3 جولات، كل منها 4 دقائق: هرولة 90 ثانية والباقي مشي. زيادة الهرولة 30 ثانية أسبوعيًا، حتى 3 دقائق في الأسبوع 4.",
              fr: "À l’aller, 3 blocs de 4 min : courez 90 s, marchez le reste. Courez 30 s de plus chaque semaine, jusqu’à 3 min en semaine 4.",
              es: "De ida, haz 3 bloques de 4 min: trota 90 s y camina el resto. Trota 30 s más cada semana, hasta 3 min en la semana 4.",
            },
            durationSec: 720,
          },
          {
            id: 4,
            text: {
              en: "Halfway. Keep walking, have a sip of water and take in the view.",
              ar: "منتصف الطريق: مواصلة المشي مع رشفة ماء واستمتاع بالمنظر.",
              fr: "Vous voilà à mi-parcours. Marchez, buvez une gorgée d’eau et profitez de la vue.",
              es: "Ya vas por la mitad. Sigue caminando, bebe un poco de agua y disfruta del paisaje.",
            },
            durationSec: 120,
          },
          {
            id: 5,
            text: {
              en: "Turn for home and do the same 3 rounds, slowly enough to talk in full sentences.",
              ar: "العودة بالجولات الثلاث نفسها، بوتيرة تسمح بالتحدث بجمل كاملة.",
              fr: "Faites demi-tour et refaites les 3 blocs, assez lentement pour pouvoir dire des phrases entières.",
              es: "Da la vuelta y repite los 3 bloques, a un ritmo que te permita decir frases completas.",
            },
            durationSec: 720,
          },
          { id: 6, text: coolDownWalk, durationSec: 300 },
        ],
      },
    },
    {
      id: "rest-day-walk",
      category: "movement",
      title: {
        en: "Rest-day stroll",
        ar: "نزهة يوم الراحة",
        fr: "Balade de récupération",
        es: "Paseo de descanso",
      },
      rule: { kind: "afterWake", minutes: 30 },
      days: [2, 5],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Step outside and stroll. There is no pace to keep today.",
              ar: "الخروج والتمشّي بهدوء، فلا سرعة مطلوبة اليوم.",
              fr: "Sortez marcher tranquillement. Aucune allure à tenir aujourd’hui.",
              es: "Sal a pasear. Hoy no hay ningún ritmo que mantener.",
            },
            durationSec: 300,
          },
          {
            id: 2,
            text: {
              en: "Explore a street or path that might suit your next run.",
              ar: "استكشاف شارع أو ممر قد يناسب الجري في المرة القادمة.",
              fr: "Explorez une rue ou un chemin pour votre prochain footing.",
              es: "Explora una calle o un camino para tu próxima salida.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Walk home with loose shoulders and notice how your legs feel.",
              ar: "العودة مشيًا بكتفين مسترخيتين، مع الانتباه إلى حال الساقين.",
              fr: "Rentrez les épaules relâchées, à l’écoute de vos jambes.",
              es: "Vuelve a casa con los hombros sueltos y fíjate en cómo sientes las piernas.",
            },
            durationSec: 600,
          },
        ],
      },
    },
    {
      id: "easy-mobility",
      category: "movement",
      title: {
        en: "Loosen hips and ankles",
        ar: "تليين الوركين والكاحلين",
        fr: "Délier hanches et chevilles",
        es: "Suelta caderas y tobillos",
      },
      rule: { kind: "afterWake", minutes: 30 },
      days: [0, 4],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUpMarch, durationSec: 120 },
          {
            id: 2,
            text: {
              en: "Circle each ankle 6 times in each direction, or 10 times in weeks 3 and 4.",
              ar: "تدوير كل كاحل 6 مرات في كل اتجاه، و10 مرات في الأسبوعين 3 و4.",
              fr: "Faites 6 cercles dans chaque sens avec chaque cheville, puis 10 en semaines 3 et 4.",
              es: "Haz 6 círculos en cada sentido con cada tobillo, o 10 en las semanas 3 y 4.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Hands on hips, draw 6 slow hip circles each way, or 10 in weeks 3 and 4.",
              ar: "وضع اليدين على الخصر وتدوير الحوض ببطء 6 مرات في كل اتجاه، و10 مرات في الأسبوعين 3 و4.",
              fr: "Mains sur les hanches, faites 6 cercles lents du bassin dans chaque sens, puis 10 en semaines 3 et 4.",
              es: "Con las manos en la cintura, haz 6 círculos lentos de cadera en cada sentido, o 10 en las semanas 3 y 4.",
            },
            durationSec: null,
          },
          { id: 4, text: legSwings, durationSec: 60 },
        ],
      },
    },
    {
      id: "post-run-breakfast",
      category: "nutrition",
      title: {
        en: "Eggs on toast after your run",
        ar: "بيض وخبز محمّص بعد الجري",
        fr: "Œufs et tartine après l’effort",
        es: "Huevos con pan tras correr",
      },
      rule: { kind: "afterWake", minutes: 85 },
      days: [1, 3, 6],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "Beat 2 eggs with a pinch of salt and chop a tomato.",
              ar: "خفق بيضتين مع رشة ملح، وتقطيع حبة طماطم.",
              fr: "Battez 2 œufs avec une pincée de sel et coupez une tomate en dés.",
              es: "Bate 2 huevos con una pizca de sal y pica un tomate.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Soften the tomato in a pan with a teaspoon of oil while you toast a slice of wholemeal bread.",
              ar: "تشويح الطماطم في مقلاة بملعقة صغيرة من الزيت، وتحميص شريحة من خبز القمح الكامل.",
              fr: "Faites revenir la tomate dans une cuillère à café d’huile et griller une tranche de pain complet.",
              es: "Sofríe el tomate con una cucharadita de aceite mientras tuestas una rebanada de pan integral.",
            },
            durationSec: 120,
          },
          {
            id: 3,
            text: {
              en: "Add the eggs and stir over a low heat until set.",
              ar: "إضافة البيض وتقليبه على نار هادئة حتى ينضج.",
              fr: "Ajoutez les œufs et remuez à feu doux jusqu’à ce qu’ils soient pris.",
              es: "Añade los huevos y remueve a fuego bajo hasta que cuajen.",
            },
            durationSec: 180,
          },
          {
            id: 4,
            text: {
              en: "Spoon onto the toast and serve with a piece of fruit and a glass of water.",
              ar: "تقديم البيض فوق الخبز، مع حبة فاكهة وكوب ماء.",
              fr: "Servez sur la tartine, avec un fruit et un verre d’eau.",
              es: "Sirve sobre el pan y acompaña con una fruta y un vaso de agua.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "leg-strength",
      category: "movement",
      title: {
        en: "Light leg strength",
        ar: "تقوية خفيفة للساقين",
        fr: "Renforcement léger des jambes",
        es: "Fuerza suave de piernas",
      },
      rule: { kind: "afterWake", minutes: 660 },
      days: [4],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUpMarch, durationSec: 120 },
          {
            id: 2,
            text: {
              en: "Sit on a steady chair and stand up: 2 sets of 8, resting a minute between sets. Add 1 rep to every move each week, up to 11 in week 4.",
              ar: "الجلوس على كرسي ثابت ثم الوقوف: مجموعتان من 8 تكرارات، بينهما دقيقة راحة. زيادة تكرار لكل تمرين أسبوعيًا، حتى 11 في الأسبوع 4.",
              fr: "Levez-vous d’une chaise stable : 2 séries de 8, avec 1 min de repos. Chaque semaine, ajoutez 1 répétition par exercice, jusqu’à 11 en semaine 4.",
              es: "Levántate de una silla firme: 2 series de 8, con 1 min de descanso. Cada semana, suma 1 repetición por ejercicio, hasta 11 en la semana 4.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Calf raises, 2 sets of 8: with a hand on the wall, rise onto your toes and lower slowly.",
              ar: "رفع الكعبين، مجموعتان من 8: الاستناد إلى جدار والارتفاع على أطراف الأصابع، ثم النزول ببطء.",
              fr: "Mollets, 2 séries de 8 : une main au mur, montez sur la pointe des pieds et redescendez lentement.",
              es: "Elevación de talones, 2 series de 8: con una mano en la pared, sube a las puntas de los pies y baja despacio.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Bridges, 2 sets of 8: lie on your back with knees bent and press through your heels to lift your hips.",
              ar: "الجسر، مجموعتان من 8: الاستلقاء على الظهر مع ثني الركبتين، والضغط بالكعبين لرفع الحوض.",
              fr: "Pont fessier, 2 séries de 8 : sur le dos, genoux pliés, poussez dans les talons pour lever le bassin.",
              es: "Puente, 2 series de 8: boca arriba y con las rodillas flexionadas, empuja con los talones para subir la cadera.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "evening-stretch",
      category: "movement",
      title: {
        en: "Stretch your legs",
        ar: "إطالة الساقين",
        fr: "Étirer les jambes",
        es: "Estira las piernas",
      },
      rule: { kind: "beforeBed", minutes: 150 },
      days: [1, 3, 6],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUpMarch, durationSec: 120 },
          {
            id: 2,
            text: {
              en: "Calves: hands on a wall, step one foot back and press the heel down. Hold for 30 seconds each side.",
              ar: "ربلة الساق: إسناد اليدين إلى جدار وإرجاع قدم مع تثبيت كعبها على الأرض، 30 ثانية لكل جهة.",
              fr: "Mollets : mains au mur, reculez un pied en gardant le talon au sol. Tenez 30 secondes par côté.",
              es: "Pantorrillas: con las manos en la pared, lleva un pie atrás sin levantar el talón. Mantén 30 segundos por lado.",
            },
            durationSec: 60,
          },
          {
            id: 3,
            text: {
              en: "Front of thighs: hold on to something steady and draw one heel up behind you, 30 seconds each side.",
              ar: "مقدمة الفخذ: الاستناد إلى شيء ثابت وسحب الكعب نحو الخلف والأعلى، 30 ثانية لكل جهة.",
              fr: "Avant des cuisses : prenez un appui stable et ramenez un talon vers la fesse, 30 secondes par côté.",
              es: "Cuádriceps: apóyate en algo firme y acerca un talón al glúteo, 30 segundos por lado.",
            },
            durationSec: 60,
          },
          {
            id: 4,
            text: {
              en: "Back of thighs: put one heel forward and lean from the hips, 30 seconds each side. In weeks 3 and 4, do all three stretches twice.",
              ar: "خلف الفخذ: تقديم كعب والميل من الوركين، 30 ثانية لكل جهة. في الأسبوعين 3 و4، أداء الإطالات الثلاث مرتين.",
              fr: "Arrière des cuisses : un talon devant, inclinez le buste, 30 secondes par côté. En semaines 3 et 4, faites deux fois les trois étirements.",
              es: "Parte posterior del muslo: adelanta un talón e inclina el torso, 30 segundos por lado. En las semanas 3 y 4, haz dos veces los tres estiramientos.",
            },
            durationSec: 60,
          },
        ],
      },
    },
    {
      id: "lay-out-kit",
      category: "custom",
      title: {
        en: "Get ready for tomorrow’s run",
        ar: "استعداد لجري الغد",
        fr: "Préparer la sortie de demain",
        es: "Prepara la salida de mañana",
      },
      rule: { kind: "beforeBed", minutes: 90 },
      days: [0, 2, 5],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Check the forecast and choose a familiar, well-lit route.",
              ar: "الاطلاع على حالة الطقس واختيار طريق مألوف جيد الإضاءة.",
              fr: "Consultez la météo et choisissez un parcours connu et bien éclairé.",
              es: "Consulta el pronóstico y elige una ruta conocida y bien iluminada.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Lay out your shoes and clothes, with something reflective if it will be dark.",
              ar: "تجهيز الحذاء والملابس، مع قطعة عاكسة للضوء إن كان الجري قبل الشروق.",
              fr: "Sortez vos chaussures et votre tenue, avec un élément réfléchissant si vous partez de nuit.",
              es: "Deja listos el calzado y la ropa, con algo reflectante si vas a salir antes del amanecer.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Fill a water bottle and leave it by the door with your keys.",
              ar: "ملء زجاجة ماء ووضعها مع المفاتيح قرب الباب.",
              fr: "Remplissez une gourde et posez-la près de la porte avec vos clés.",
              es: "Llena una botella de agua y déjala junto a la puerta con las llaves.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "running-review",
      category: "custom",
      title: {
        en: "Look back on your runs",
        ar: "مراجعة أسبوع الجري",
        fr: "Le bilan de vos sorties",
        es: "Repasa tus salidas",
      },
      rule: { kind: "afterWake", minutes: 240 },
      days: [0],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Note which days you got out and how it felt. Walks count too.",
              ar: "تدوين أيام الخروج والشعور في كل منها. المشي يُحتسب أيضًا.",
              fr: "Notez vos sorties de la semaine et vos sensations. La marche compte aussi.",
              es: "Anota qué días saliste y cómo te sentiste. Los paseos también cuentan.",
            },
            durationSec: 120,
          },
          {
            id: 2,
            text: {
              en: "If you could chat while jogging, move on to the next week. If it was hard or you missed runs, repeat this one.",
              ar: "الانتقال إلى الأسبوع التالي إن كان الكلام سهلًا أثناء الهرولة، أو إعادة هذا الأسبوع إن كان صعبًا أو لم يكتمل.",
              fr: "Si vous pouviez parler en courant, passez à la semaine suivante. Si celle-ci a été difficile ou incomplète, refaites-la.",
              es: "Si podías hablar al trotar, pasa a la siguiente semana. Si te costó o faltaron salidas, repite esta.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Write down how long you will jog in each round next week, and leave the note by your shoes.",
              ar: "كتابة مدة الهرولة في كل جولة للأسبوع المقبل، وترك الورقة قرب الحذاء.",
              fr: "Écrivez votre temps de course par bloc pour la semaine à venir et laissez ce mot près de vos chaussures.",
              es: "Escribe cuánto trotarás por bloque la próxima semana y deja la nota junto al calzado.",
            },
            durationSec: null,
          },
        ],
      },
    },
  ],
};
