export const dailyCalm = {
  id: "daily-calm",
  tags: ["calm", "evening", "sleep"],
  title: {
    en: "Daily Calm",
    ar: "هدوء كل يوم",
    fr: "Calme au quotidien",
    es: "Calma diaria",
  },
  description: {
    en: "Small pauses by day and a softer landing at night. Breathe, step outside and put work away, then wind down with a stretch, a notebook or a warm drink. Most pauses take ten minutes or less.",
    ar: "استراحات قصيرة في النهار وختام هادئ في الليل. تنفّس وهواء طلق وطيّ لصفحة العمل، ثم استرخاء مع إطالة أو دفتر أو مشروب دافئ. معظم الاستراحات لا يتجاوز عشر دقائق.",
    fr: "De petites pauses le jour, une soirée tout en douceur. Respirez, prenez l’air et laissez le travail de côté, puis ralentissez avec des étirements, un carnet ou une tisane. La plupart des pauses tiennent en dix minutes.",
    es: "Pequeñas pausas de día y un final tranquilo por la noche. Respira, sal al aire libre y deja el trabajo a un lado; luego baja el ritmo con estiramientos, un cuaderno o una infusión. Casi todas las pausas duran diez minutos o menos.",
  },
  items: [
    {
      id: "first-breaths",
      category: "custom",
      title: {
        en: "Three quiet minutes",
        ar: "ثلاث دقائق من السكون",
        fr: "Trois minutes de calme",
        es: "Tres minutos de calma",
      },
      rule: { kind: "afterWake", minutes: 15 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Sit down, rest a hand on your belly and let your shoulders drop.",
              ar: "الجلوس ووضع يد على البطن مع إرخاء الكتفين.",
              fr: "Asseyez-vous, posez une main sur le ventre et relâchez les épaules.",
              es: "Siéntate, apoya una mano en el abdomen y suelta los hombros.",
            },
            durationSec: 30,
          },
          {
            id: 2,
            text: {
              en: "Breathe in for a count of 4 and out for 6. Shorten the counts if it feels like an effort.",
              ar: "شهيق مع العدّ إلى 4، وزفير مع العدّ إلى 6. يمكن تقصير العدّ إن كان مُتعبًا.",
              fr: "Inspirez sur 4 temps, expirez sur 6. Raccourcissez si cela vous demande un effort.",
              es: "Inhala contando hasta 4 y exhala contando hasta 6. Acorta la cuenta si te cuesta.",
            },
            durationSec: 120,
          },
          {
            id: 3,
            text: {
              en: "Breathe normally and find one word for how you feel. Any word will do.",
              ar: "العودة إلى التنفّس الطبيعي، ووصف الشعور الآن بكلمة واحدة، أيًّا كانت.",
              fr: "Respirez normalement et mettez un mot sur ce que vous ressentez, quel qu’il soit.",
              es: "Respira con normalidad y busca una palabra para lo que sientes. Cualquiera sirve.",
            },
            durationSec: 30,
          },
        ],
      },
    },
    {
      id: "midday-pause",
      category: "screen",
      title: {
        en: "A midday pause",
        ar: "استراحة منتصف النهار",
        fr: "La pause de midi",
        es: "Pausa de mediodía",
      },
      rule: { kind: "afterWake", minutes: 360 },
      days: [1, 2, 3, 4, 5],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Step away from your screens and rest your eyes on something distant.",
              ar: "الابتعاد عن الشاشات وإراحة العينين بالنظر إلى شيء بعيد.",
              fr: "Éloignez-vous des écrans et laissez votre regard se poser au loin.",
              es: "Aléjate de las pantallas y descansa la vista en algo lejano.",
            },
            durationSec: 60,
          },
          {
            id: 2,
            text: {
              en: "Notice three colours, two sounds and the feel of the floor under your feet.",
              ar: "ملاحظة ثلاثة ألوان وصوتين وملمس الأرض تحت القدمين.",
              fr: "Remarquez trois couleurs, deux sons et le contact du sol sous vos pieds.",
              es: "Fíjate en tres colores, dos sonidos y el contacto de los pies con el suelo.",
            },
            durationSec: 60,
          },
          {
            id: 3,
            text: {
              en: "Walk around slowly, outside if you can, and have some water.",
              ar: "التمشّي ببطء، في الخارج إن أمكن، وشرب بعض الماء.",
              fr: "Faites quelques pas, dehors si possible, et buvez un peu d’eau.",
              es: "Camina despacio, al aire libre si puedes, y bebe un poco de agua.",
            },
            durationSec: 180,
          },
        ],
      },
    },
    {
      id: "time-outdoors",
      category: "movement",
      title: {
        en: "Time outdoors",
        ar: "وقت في الهواء الطلق",
        fr: "Un moment dehors",
        es: "Un rato al aire libre",
      },
      rule: { kind: "afterWake", minutes: 240 },
      days: [0, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Stroll towards a park, some water or a street you like.",
              ar: "التمشّي نحو حديقة أو ضفة ماء أو شارع محبّب.",
              fr: "Marchez tranquillement vers un parc, une rive ou une rue que vous aimez.",
              es: "Pasea hacia un parque, una orilla o una calle que te guste.",
            },
            durationSec: 600,
          },
          {
            id: 2,
            text: {
              en: "Stop and watch something move: leaves, clouds or passers-by.",
              ar: "التوقف وتأمّل شيء يتحرك: أوراق الشجر أو الغيوم أو المارّة.",
              fr: "Arrêtez-vous et regardez ce qui bouge : les feuilles, les nuages, les passants.",
              es: "Detente y observa algo que se mueva: las hojas, las nubes o la gente.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Wander back by a different route.",
              ar: "العودة على مهل من طريق مختلف.",
              fr: "Rentrez sans vous presser, par un autre chemin.",
              es: "Regresa sin prisa por otro camino.",
            },
            durationSec: 600,
          },
        ],
      },
    },
    {
      id: "close-the-day",
      category: "custom",
      title: {
        en: "Put work away",
        ar: "طيّ صفحة العمل",
        fr: "Clore la journée de travail",
        es: "Cierra la jornada",
      },
      rule: { kind: "beforeBed", minutes: 285 },
      days: [1, 2, 3, 4, 5],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Write down one thing you got done today, however small.",
              ar: "تدوين إنجاز واحد من اليوم، مهما كان صغيرًا.",
              fr: "Notez une chose accomplie aujourd’hui, même toute petite.",
              es: "Anota algo que hayas hecho hoy, por pequeño que sea.",
            },
            durationSec: 60,
          },
          {
            id: 2,
            text: {
              en: "List what is unfinished and mark where to pick it up next time.",
              ar: "كتابة المهام المتبقية وتحديد نقطة البداية للمرة القادمة.",
              fr: "Listez ce qui reste à faire et indiquez par où reprendre.",
              es: "Haz una lista de lo pendiente y marca por dónde vas a seguir.",
            },
            durationSec: 120,
          },
          {
            id: 3,
            text: {
              en: "Close your work apps and move your work things out of sight.",
              ar: "إغلاق تطبيقات العمل وإبعاد أغراضه عن النظر.",
              fr: "Fermez vos applications de travail et rangez vos affaires hors de vue.",
              es: "Cierra las aplicaciones de trabajo y guarda tus cosas donde no las veas.",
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
        en: "Slow evening stretch",
        ar: "إطالة مسائية هادئة",
        fr: "Étirements du soir",
        es: "Estiramientos de noche",
      },
      rule: { kind: "beforeBed", minutes: 135 },
      days: [1, 3, 5],
      checklist: {
        kind: "workout",
        steps: [
          {
            id: 1,
            text: {
              en: "Warm up by walking slowly around the room, letting your arms swing.",
              ar: "الإحماء بالمشي البطيء في الغرفة مع أرجحة الذراعين.",
              fr: "Échauffez-vous en marchant lentement dans la pièce, les bras ballants.",
              es: "Calienta caminando despacio por la habitación y balanceando los brazos.",
            },
            durationSec: 90,
          },
          {
            id: 2,
            text: {
              en: "Tilt an ear towards your shoulder for 4 breaths each side. Add 1 breath to every stretch each week, up to 7 in week 4.",
              ar: "إمالة الأذن نحو الكتف مدة 4 أنفاس لكل جهة. زيادة نفَس واحد لكل وضعية أسبوعيًا، حتى 7 في الأسبوع 4.",
              fr: "Penchez l’oreille vers l’épaule, 4 respirations par côté. Chaque semaine, ajoutez 1 respiration par posture, jusqu’à 7 en semaine 4.",
              es: "Acerca la oreja al hombro durante 4 respiraciones por lado. Cada semana, suma 1 respiración por postura, hasta 7 en la semana 4.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Lie on your back and hug your knees for 4 breaths. Ease off if anything hurts.",
              ar: "الاستلقاء على الظهر وضمّ الركبتين مدة 4 أنفاس، مع تخفيف الشدّ عند أي ألم.",
              fr: "Sur le dos, ramenez les genoux vers la poitrine pendant 4 respirations. Relâchez en cas de douleur.",
              es: "Acuéstate boca arriba y abraza las rodillas durante 4 respiraciones. Afloja si algo duele.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Spread your arms and lower your bent knees to one side for 4 breaths, then to the other.",
              ar: "فرد الذراعين وإنزال الركبتين المثنيتين إلى جهة مدة 4 أنفاس، ثم إلى الجهة الأخرى.",
              fr: "Bras en croix, laissez descendre les genoux pliés d’un côté pendant 4 respirations, puis de l’autre.",
              es: "Abre los brazos y baja las rodillas flexionadas hacia un lado durante 4 respiraciones; luego, hacia el otro.",
            },
            durationSec: null,
          },
          {
            id: 5,
            text: {
              en: "Rest with your calves on a chair. Roll onto your side before getting up.",
              ar: "الاستراحة مع إسناد الساقين إلى كرسي، ثم الاستدارة على الجنب قبل النهوض.",
              fr: "Reposez-vous, les mollets sur une chaise. Roulez sur le côté avant de vous relever.",
              es: "Descansa con las pantorrillas sobre una silla. Gira hacia un lado antes de levantarte.",
            },
            durationSec: 120,
          },
        ],
      },
    },
    {
      id: "evening-notebook",
      category: "custom",
      title: {
        en: "Put your thoughts on paper",
        ar: "أفكار على الورق",
        fr: "Vos pensées sur le papier",
        es: "Pon tus ideas en papel",
      },
      rule: { kind: "beforeBed", minutes: 135 },
      days: [2, 4],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Write whatever is on your mind. Spelling and order do not matter.",
              ar: "كتابة كل ما يدور في الذهن، دون اهتمام بالإملاء أو الترتيب.",
              fr: "Écrivez ce qui vous passe par la tête, sans souci d’ordre ni d’orthographe.",
              es: "Escribe lo que tengas en la cabeza, sin pensar en el orden ni en la ortografía.",
            },
            durationSec: 300,
          },
          {
            id: 2,
            text: {
              en: "Underline anything you can act on and give it a day. Leave the rest on the page.",
              ar: "وضع خط تحت ما يمكن فعله وتحديد يوم له، وترك الباقي على الورق.",
              fr: "Soulignez ce sur quoi vous pouvez agir et fixez un jour. Laissez le reste sur la page.",
              es: "Subraya lo que esté en tus manos y ponle fecha. Deja el resto en el papel.",
            },
            durationSec: 60,
          },
          {
            id: 3,
            text: {
              en: "Finish with two things you were glad of today, then close the notebook.",
              ar: "الختام بأمرين يستحقان الامتنان اليوم، ثم إغلاق الدفتر.",
              fr: "Terminez par deux choses qui vous ont fait plaisir aujourd’hui, puis fermez le carnet.",
              es: "Termina con dos cosas que te hayan alegrado hoy y cierra el cuaderno.",
            },
            durationSec: 120,
          },
        ],
      },
    },
    {
      id: "mint-infusion",
      category: "hydration",
      title: {
        en: "Mint and lemon infusion",
        ar: "منقوع النعناع والليمون",
        fr: "Infusion menthe-citron",
        es: "Infusión de menta y limón",
      },
      rule: { kind: "beforeBed", minutes: 150 },
      days: [0, 6],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "Rinse a sprig of mint and put it in a mug with a slice of lemon.",
              ar: "غسل عود من النعناع ووضعه في كوب مع شريحة ليمون.",
              fr: "Rincez un brin de menthe et mettez-le dans une tasse avec une rondelle de citron.",
              es: "Lava una ramita de menta y ponla en una taza con una rodaja de limón.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Pour over 250 ml of just-boiled water, cover and leave to steep.",
              ar: "صبّ 250 مل من الماء المغلي، ثم تغطية الكوب وترك النعناع يُنقع.",
              fr: "Versez 250 ml d’eau frémissante, couvrez et laissez infuser.",
              es: "Vierte 250 ml de agua recién hervida, tapa y deja reposar.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Let it cool a little and sip it in your favourite seat.",
              ar: "ترك المشروب يبرد قليلًا، ثم احتساؤه في ركن مريح.",
              fr: "Laissez tiédir, puis savourez dans votre coin préféré.",
              es: "Deja que se enfríe un poco y tómala en tu rincón favorito.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "friendly-call",
      category: "custom",
      title: {
        en: "Call someone you miss",
        ar: "مكالمة مع شخص عزيز",
        fr: "Appeler une personne chère",
        es: "Llama a alguien que quieres",
      },
      rule: { kind: "afterWake", minutes: 540 },
      days: [6],
      checklist: null,
    },
    {
      id: "lights-down",
      category: "screen",
      title: {
        en: "Dim the lights and screens",
        ar: "تخفيف الأضواء والشاشات",
        fr: "Tamiser lumières et écrans",
        es: "Atenúa luces y pantallas",
      },
      rule: { kind: "beforeBed", minutes: 100 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: null,
    },
    {
      id: "wind-down",
      category: "sleep",
      title: {
        en: "Wind down for the night",
        ar: "استرخاء قبل النوم",
        fr: "Ralentir avant la nuit",
        es: "Baja el ritmo antes de dormir",
      },
      rule: { kind: "beforeBed", minutes: 75 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Air the bedroom, draw the curtains and set tomorrow’s alarm.",
              ar: "تهوية غرفة النوم وإسدال الستائر وضبط منبّه الغد.",
              fr: "Aérez la chambre, tirez les rideaux et réglez le réveil.",
              es: "Ventila la habitación, cierra las cortinas y pon la alarma.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Gently clench your hands for 5 seconds, then let go for 15. Do the same with your shoulders and feet, then repeat once.",
              ar: "قبض اليدين برفق 5 ثوانٍ ثم إرخاؤهما 15 ثانية. بعدها شدّ الكتفين والقدمين بالطريقة نفسها، ثم إعادة الجولة مرة.",
              fr: "Serrez doucement les poings 5 secondes, relâchez 15 secondes. Contractez de même les épaules, puis les pieds. Refaites un tour.",
              es: "Aprieta suavemente los puños 5 segundos y suelta durante 15. Tensa igual los hombros y luego los pies. Repite una vez.",
            },
            durationSec: 120,
          },
          {
            id: 3,
            text: {
              en: "Put your phone away and read or do something quiet until you feel sleepy.",
              ar: "وضع الهاتف جانبًا، ثم القراءة أو ممارسة نشاط هادئ حتى يأتي النعاس.",
              fr: "Posez le téléphone, puis lisez ou occupez-vous calmement jusqu’à ce que le sommeil vienne.",
              es: "Guarda el teléfono y lee o haz algo tranquilo hasta que te dé sueño.",
            },
            durationSec: null,
          },
        ],
      },
    },
  ],
};
