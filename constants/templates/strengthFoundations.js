const warmUp = {
  en: "Warm up: march for 2 minutes, then alternate 10 arm circles and 5 slow squats without weight.",
  ar: "الإحماء: مشي في المكان دقيقتين، ثم تناوب بين 10 دورات للذراعين و5 تكرارات قرفصاء بطيئة بلا وزن.",
  fr: "Échauffement : marchez sur place 2 minutes, puis alternez 10 cercles de bras et 5 squats lents sans charge.",
  es: "Calienta: marcha 2 minutos y luego alterna 10 círculos de brazos y 5 sentadillas lentas sin peso.",
};

const weeklySets = {
  en: "Sets for each lift: 2 of 8 reps in week 1, 2 of 10 in week 2, 3 of 8 in week 3 and 3 of 10 in week 4.",
  ar: "لكل تمرين: مجموعتان من 8 تكرارات في الأسبوع 1، ومن 10 في الأسبوع 2، ثم 3 مجموعات من 8 في الأسبوع 3، ومن 10 في الأسبوع 4.",
  fr: "Par exercice : 2 séries de 8 répétitions en semaine 1, 2 de 10 en semaine 2, 3 de 8 en semaine 3 et 3 de 10 en semaine 4.",
  es: "Por ejercicio: 2 series de 8 repeticiones en la semana 1, 2 de 10 en la semana 2, 3 de 8 en la semana 3 y 3 de 10 en la semana 4.",
};

const chooseLoad = {
  en: "Choose a weight that leaves you 3 reps to spare. Rest 90 seconds between sets, and stop if anything hurts.",
  ar: "اختيار وزن يسمح بثلاثة تكرارات فوق المطلوب. الراحة 90 ثانية بين المجموعات، والتوقف عند أي ألم.",
  fr: "Choisissez une charge qui vous laisse 3 répétitions de marge. Soufflez 90 secondes entre les séries et arrêtez en cas de douleur.",
  es: "Elige un peso con el que podrías hacer 3 repeticiones más. Descansa 90 segundos entre series y detente si algo duele.",
};

const gobletSquat = {
  en: "Squat, 8–10 reps a set: hold one weight at your chest, lower your hips with your heels planted, then stand.",
  ar: "القرفصاء، من 8 إلى 10 تكرارات للمجموعة: حمل الوزن أمام الصدر، والنزول مع ثبات الكعبين، ثم الوقوف.",
  fr: "Squat, 8 à 10 par série : une charge contre la poitrine, descendez en gardant les talons au sol, puis remontez.",
  es: "Sentadilla, de 8 a 10 por serie: sujeta un peso contra el pecho, baja sin despegar los talones y vuelve a subir.",
};

const bentOverRow = {
  en: "Row, 8–10 reps a set: lean forward with soft knees and a long back. Pull the weight to your lower ribs and lower slowly.",
  ar: "التجديف، من 8 إلى 10 للمجموعة: الميل للأمام بظهر مستقيم وثني خفيف للركبتين، وسحب الوزن نحو الأضلاع، ثم إنزاله ببطء.",
  fr: "Tirage, 8 à 10 par série : buste penché, dos droit, genoux souples, tirez la charge vers les côtes et redescendez lentement.",
  es: "Remo, de 8 a 10 por serie: inclínate con la espalda recta y las rodillas algo flexionadas. Lleva el peso a las costillas y baja despacio.",
};

const coolDown = {
  en: "Walk slowly until your breathing settles, then note today’s weights and reps.",
  ar: "المشي ببطء حتى يهدأ التنفّس، ثم تدوين أوزان اليوم وتكراراته.",
  fr: "Marchez lentement pour retrouver votre souffle, puis notez les charges et les répétitions du jour.",
  es: "Camina despacio hasta recuperar el aliento y anota los pesos y las repeticiones de hoy.",
};

export const strengthFoundations = {
  id: "strength-foundations",
  tags: ["strength", "fitness"],
  title: {
    en: "Strength Foundations",
    ar: "أساسيات القوة",
    fr: "Les bases de la force",
    es: "Bases de fuerza",
  },
  description: {
    en: "Learn the basic lifts with two dumbbells or a loaded bag. Three full-body workouts a week, about half an hour each, build gradually over a month. The days between are for walking, loosening up and rest.",
    ar: "تعلّم تمارين القوة الأساسية بزوج من الدمبل أو حقيبة مثقّلة. ثلاث حصص أسبوعية للجسم كله، كل منها نحو نصف ساعة، تتدرّج على مدى شهر. وما بينها أيام للمشي والمرونة والراحة.",
    fr: "Apprenez les gestes de base avec deux haltères ou un sac lesté. Trois séances complètes par semaine, d’environ une demi-heure, pour progresser pas à pas sur un mois. Entre les séances : marche, mobilité et repos.",
    es: "Aprende lo básico con dos mancuernas o una mochila con peso. Tres entrenamientos de cuerpo completo por semana, de una media hora, para avanzar poco a poco durante un mes. Los demás días son para caminar, soltar el cuerpo y descansar.",
  },
  items: [
    {
      id: "fill-bottle",
      category: "hydration",
      title: {
        en: "Fill your water bottle",
        ar: "ملء زجاجة الماء",
        fr: "Remplir votre gourde",
        es: "Llena tu botella de agua",
      },
      rule: { kind: "afterWake", minutes: 15 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: null,
    },
    {
      id: "squat-and-press",
      category: "movement",
      title: {
        en: "Squat, press and row",
        ar: "قرفصاء وضغط وسحب",
        fr: "Squat, développé et tirage",
        es: "Sentadilla, press y remo",
      },
      rule: { kind: "beforeBed", minutes: 300 },
      days: [1],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUp, durationSec: 300 },
          { id: 2, text: weeklySets, durationSec: null },
          { id: 3, text: chooseLoad, durationSec: null },
          { id: 4, text: gobletSquat, durationSec: null },
          {
            id: 5,
            text: {
              en: "Floor press, 8–10 reps a set: lie on your back, knees bent. Push the weight up over your chest and lower until your elbows touch down.",
              ar: "الضغط الأرضي، من 8 إلى 10 للمجموعة: الاستلقاء مع ثني الركبتين، ودفع الوزن فوق الصدر، ثم إنزاله حتى يلامس المرفقان الأرض.",
              fr: "Développé au sol, 8 à 10 par série : sur le dos, genoux pliés, poussez la charge au-dessus de la poitrine, puis ramenez les coudes au sol.",
              es: "Press en el suelo, de 8 a 10 por serie: boca arriba, con las rodillas flexionadas, empuja el peso sobre el pecho y baja hasta apoyar los codos.",
            },
            durationSec: null,
          },
          { id: 6, text: bentOverRow, durationSec: null },
          {
            id: 7,
            text: {
              en: "Forearm plank, on your knees if you like: hold for 20 seconds, rest for 40, then repeat. Hold 30 and rest 30 in weeks 3 and 4.",
              ar: "البلانك على الساعدين، مع إسناد الركبتين عند الحاجة: ثبات 20 ثانية وراحة 40، مرتين. في الأسبوعين 3 و4، ثبات 30 وراحة 30.",
              fr: "Planche sur les avant-bras, genoux au sol si besoin : 20 s de gainage, 40 s de repos, deux fois. En semaines 3 et 4, passez à 30 s et 30 s.",
              es: "Plancha de antebrazos, con rodillas apoyadas si quieres: mantén 20 s y descansa 40 s, dos veces. En las semanas 3 y 4, 30 s y 30 s.",
            },
            durationSec: 120,
          },
          { id: 8, text: coolDown, durationSec: 180 },
        ],
      },
    },
    {
      id: "hinge-and-lunge",
      category: "movement",
      title: {
        en: "Deadlift, press and lunge",
        ar: "رفع وضغط واندفاع",
        fr: "Soulevé, développé et fentes",
        es: "Peso muerto, press y zancadas",
      },
      rule: { kind: "beforeBed", minutes: 300 },
      days: [3],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUp, durationSec: 300 },
          { id: 2, text: weeklySets, durationSec: null },
          { id: 3, text: chooseLoad, durationSec: null },
          {
            id: 4,
            text: {
              en: "Romanian deadlift, 8–10 reps a set: with soft knees and a long back, push your hips back, slide the weight just below your knees, then stand.",
              ar: "الرفعة الرومانية، من 8 إلى 10 للمجموعة: دفع الوركين للخلف بظهر مستقيم وثني خفيف للركبتين، وإنزال الوزن تحتهما بقليل، ثم الوقوف.",
              fr: "Soulevé de terre roumain, 8 à 10 par série : dos droit, jambes souples, reculez les hanches, glissez la charge sous les genoux, puis remontez.",
              es: "Peso muerto rumano, de 8 a 10 por serie: espalda recta y piernas algo flexionadas, lleva la cadera atrás, baja el peso hasta pasar las rodillas y sube.",
            },
            durationSec: null,
          },
          {
            id: 5,
            text: {
              en: "Overhead press, 8–10 reps a set: tighten your stomach and push a light weight up from your shoulders without arching your back.",
              ar: "ضغط الكتفين، من 8 إلى 10 للمجموعة: شدّ البطن ودفع وزن خفيف من الكتفين إلى أعلى دون تقويس الظهر.",
              fr: "Développé épaules, 8 à 10 par série : gainez le ventre et poussez une charge légère au-dessus de la tête sans cambrer.",
              es: "Press de hombros, de 8 a 10 por serie: activa el abdomen y empuja un peso ligero sobre la cabeza sin arquear la espalda.",
            },
            durationSec: null,
          },
          {
            id: 6,
            text: {
              en: "Reverse lunge, 8–10 reps a set on each leg: step back, bend both knees and come up. Use no weight until you feel steady.",
              ar: "الاندفاع الخلفي، من 8 إلى 10 لكل ساق في المجموعة: خطوة للخلف وثني الركبتين ثم الصعود. بلا وزن حتى يستقر التوازن.",
              fr: "Fente arrière, 8 à 10 par jambe et par série : reculez un pied, pliez les genoux, remontez. Sans charge tant que l’équilibre n’est pas acquis.",
              es: "Zancada atrás, de 8 a 10 por pierna y serie: da un paso atrás, flexiona las rodillas y sube. Hazla sin peso hasta tener buen equilibrio.",
            },
            durationSec: null,
          },
          { id: 7, text: coolDown, durationSec: 180 },
        ],
      },
    },
    {
      id: "lift-and-carry",
      category: "movement",
      title: {
        en: "Lift and carry",
        ar: "رفع الأوزان وحملها",
        fr: "Soulever et porter",
        es: "Levanta y carga",
      },
      rule: { kind: "beforeBed", minutes: 300 },
      days: [5],
      checklist: {
        kind: "workout",
        steps: [
          { id: 1, text: warmUp, durationSec: 300 },
          { id: 2, text: weeklySets, durationSec: null },
          { id: 3, text: chooseLoad, durationSec: null },
          { id: 4, text: gobletSquat, durationSec: null },
          { id: 5, text: bentOverRow, durationSec: null },
          {
            id: 6,
            text: {
              en: "Bridge, 8–10 reps a set: lie on your back, knees bent, holding a weight on your hips. Lift your hips, pause and lower.",
              ar: "الجسر، من 8 إلى 10 للمجموعة: الاستلقاء مع ثني الركبتين وتثبيت الوزن فوق الحوض، ثم رفع الحوض والثبات لحظة قبل النزول.",
              fr: "Pont fessier, 8 à 10 par série : sur le dos, genoux pliés, tenez une charge sur les hanches. Levez le bassin, marquez un temps, redescendez.",
              es: "Puente, de 8 a 10 por serie: boca arriba, con las rodillas flexionadas, sujeta un peso sobre la cadera. Elévala, haz una pausa y baja.",
            },
            durationSec: null,
          },
          {
            id: 7,
            text: {
              en: "Carry one weight at your side and walk tall: 30 seconds per hand, then a minute’s rest. Do it twice.",
              ar: "المشي بقامة مستقيمة مع حمل وزن بيد واحدة: 30 ثانية لكل يد ثم دقيقة راحة، مرتين.",
              fr: "Marchez le buste droit, une charge à la main : 30 secondes par côté, puis 1 minute de repos. Faites-le deux fois.",
              es: "Camina con el torso recto y un peso en una mano: 30 segundos por lado y 1 minuto de descanso. Hazlo dos veces.",
            },
            durationSec: 240,
          },
          { id: 8, text: coolDown, durationSec: 180 },
        ],
      },
    },
    {
      id: "recovery-walk",
      category: "movement",
      title: {
        en: "An easy 20-minute walk",
        ar: "مشي هادئ لمدة 20 دقيقة",
        fr: "20 minutes de marche tranquille",
        es: "Un paseo suave de 20 minutos",
      },
      rule: { kind: "afterWake", minutes: 360 },
      days: [2, 4, 6],
      checklist: null,
    },
    {
      id: "rest-day-mobility",
      category: "movement",
      title: {
        en: "Rest-day mobility",
        ar: "مرونة يوم الراحة",
        fr: "Mobilité du jour de repos",
        es: "Movilidad en día de descanso",
      },
      rule: { kind: "beforeBed", minutes: 180 },
      days: [0, 2, 4],
      checklist: {
        kind: "workout",
        steps: [
          {
            id: 1,
            text: {
              en: "Warm up by walking around and rolling your shoulders.",
              ar: "الإحماء بمشي خفيف مع تدوير الكتفين.",
              fr: "Échauffez-vous en marchant et en roulant les épaules.",
              es: "Calienta caminando y haciendo círculos con los hombros.",
            },
            durationSec: 120,
          },
          {
            id: 2,
            text: {
              en: "On hands and knees, slowly round and dip your back 5 times. Add 1 rep to every move each week, up to 8 in week 4.",
              ar: "على اليدين والركبتين، تقويس الظهر وخفضه ببطء 5 مرات. زيادة تكرار لكل حركة أسبوعيًا، حتى 8 في الأسبوع 4.",
              fr: "À quatre pattes, arrondissez puis creusez le dos 5 fois. Chaque semaine, ajoutez 1 répétition par mouvement, jusqu’à 8 en semaine 4.",
              es: "Sobre manos y rodillas, redondea y arquea la espalda 5 veces. Cada semana, suma 1 repetición por movimiento, hasta 8 en la semana 4.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Lie on your side with knees bent and sweep your top arm over to open your chest, 5 times each side.",
              ar: "الاستلقاء على الجنب مع ثني الركبتين، وفتح الذراع العليا نحو الجهة المقابلة، 5 مرات لكل جهة.",
              fr: "Sur le côté, genoux pliés, ouvrez le bras du dessus vers l’arrière, 5 fois par côté.",
              es: "De lado y con las rodillas flexionadas, abre el brazo de arriba hacia atrás, 5 veces por lado.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "With one knee on a cushion and the other foot in front, ease your hips forward and back, 5 times each side.",
              ar: "وضع ركبة على وسادة والقدم الأخرى في الأمام، وتحريك الحوض برفق للأمام والخلف، 5 مرات لكل جهة.",
              fr: "Un genou sur un coussin, l’autre pied devant, avancez puis reculez doucement le bassin, 5 fois par côté.",
              es: "Con una rodilla sobre un cojín y el otro pie delante, adelanta la cadera suavemente y regresa, 5 veces por lado.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "chickpea-bowl",
      category: "nutrition",
      title: {
        en: "Warm chickpea bowl",
        ar: "طبق حمّص دافئ",
        fr: "Bol de pois chiches tièdes",
        es: "Garbanzos salteados con yogur",
      },
      rule: { kind: "beforeBed", minutes: 225 },
      days: [1, 5],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "Drain and rinse a 400 g tin of chickpeas, and chop a tomato.",
              ar: "تصفية علبة حمّص حَبّ وزنها 400 غرام وشطف الحبوب، وتقطيع حبة طماطم.",
              fr: "Égouttez et rincez une boîte de 400 g de pois chiches, puis coupez une tomate.",
              es: "Escurre y enjuaga una lata de 400 g de garbanzos y pica un tomate.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Fry both in a spoonful of olive oil with a pinch each of cumin and salt.",
              ar: "تقليب الحمّص والطماطم على النار في ملعقة من زيت الزيتون، مع رشة كمون وملح.",
              fr: "Faites revenir le tout dans une cuillerée d’huile d’olive, avec une pincée de cumin et de sel.",
              es: "Saltea todo en una cucharada de aceite de oliva con una pizca de comino y sal.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Stir in two handfuls of washed spinach until it wilts.",
              ar: "إضافة حفنتين من السبانخ المغسولة والتقليب حتى تذبل.",
              fr: "Ajoutez deux poignées d’épinards lavés et laissez-les fondre.",
              es: "Añade dos puñados de espinacas lavadas y remueve hasta que se ablanden.",
            },
            durationSec: 120,
          },
          {
            id: 4,
            text: {
              en: "Top with 3 spoonfuls of thick yoghurt and serve with bread.",
              ar: "إضافة 3 ملاعق من الزبادي الكثيف، والتقديم مع الخبز.",
              fr: "Garnissez de 3 cuillerées de yaourt épais et servez avec du pain.",
              es: "Agrega 3 cucharadas de yogur espeso y sirve con pan.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "protein-lunch",
      category: "nutrition",
      title: {
        en: "Build a good lunch",
        ar: "غداء متكامل",
        fr: "Composer un bon déjeuner",
        es: "Prepara un buen almuerzo",
      },
      rule: { kind: "afterWake", minutes: 315 },
      days: [0, 2, 3, 4, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Start with a palm-sized portion of eggs, fish, chicken, tofu or lentils.",
              ar: "البدء بحصة بحجم راحة اليد من البيض أو السمك أو الدجاج أو التوفو أو العدس.",
              fr: "Prévoyez une portion d’œufs, de poisson, de poulet, de tofu ou de lentilles de la taille de votre paume.",
              es: "Empieza con una porción de huevo, pescado, pollo, tofu o lentejas del tamaño de tu palma.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Add rice, pasta or bread to suit your appetite.",
              ar: "إضافة أرز أو معكرونة أو خبز بحسب الشهية.",
              fr: "Ajoutez du riz, des pâtes ou du pain selon votre appétit.",
              es: "Añade arroz, pasta o pan según tu apetito.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Fill the rest of the plate with vegetables. Frozen ones are fine.",
              ar: "ملء بقية الطبق بالخضار، ولا بأس باستخدام المجمّدة منها.",
              fr: "Complétez l’assiette avec des légumes. Les surgelés conviennent très bien.",
              es: "Completa el plato con verduras. Las congeladas también sirven.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "plan-your-lifts",
      category: "custom",
      title: {
        en: "Plan next week’s lifts",
        ar: "تخطيط تمارين الأسبوع",
        fr: "Préparer la semaine",
        es: "Planifica la semana",
      },
      rule: { kind: "afterWake", minutes: 180 },
      days: [0],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Read your notes and pick out one lift that felt smoother.",
              ar: "قراءة الملاحظات وتحديد تمرين صار أداؤه أسهل.",
              fr: "Relisez vos notes et repérez un exercice devenu plus fluide.",
              es: "Lee tus notas y busca un ejercicio que te haya salido mejor.",
            },
            durationSec: 120,
          },
          {
            id: 2,
            text: {
              en: "Move on to next week’s sets if every rep felt controlled. Otherwise, repeat this week.",
              ar: "الانتقال إلى مجموعات الأسبوع التالي إن تمّت كل التكرارات بتحكّم، وإلا فإعادة هذا الأسبوع.",
              fr: "Passez à la semaine suivante si vous maîtrisiez chaque répétition. Sinon, refaites celle-ci.",
              es: "Pasa a las series de la siguiente semana si controlaste cada repetición. Si no, repite esta.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Once 3 sets of 10 feel easy, add 1–2 kg and go back to 2 sets of 8.",
              ar: "حين تصبح 3 مجموعات من 10 سهلة، زيادة كيلوغرام أو اثنين والعودة إلى مجموعتين من 8.",
              fr: "Quand 3 séries de 10 deviennent faciles, ajoutez 1 à 2 kg et revenez à 2 séries de 8.",
              es: "Cuando 3 series de 10 te resulten fáciles, añade 1 o 2 kg y vuelve a 2 series de 8.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Check your kit: dumbbells tight, or bag closed with sound straps and nothing sliding inside.",
              ar: "فحص المعدات: إحكام أقفال الدمبل، أو التأكد من إغلاق الحقيبة ومتانة أحزمتها وثبات محتواها.",
              fr: "Vérifiez le matériel : haltères bien serrés, ou sac fermé, sangles solides et contenu bien calé.",
              es: "Revisa el equipo: mancuernas bien ajustadas, o mochila cerrada, con correas firmes y sin nada suelto dentro.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "wind-down",
      category: "sleep",
      title: {
        en: "Start winding down",
        ar: "وقت التهدئة قبل النوم",
        fr: "Commencer à ralentir",
        es: "Empieza a bajar el ritmo",
      },
      rule: { kind: "beforeBed", minutes: 75 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: null,
    },
  ],
};
