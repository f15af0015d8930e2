export const plantBasedBudget = {
  id: "plant-based-budget",
  tags: ["food", "budget"],
  title: {
    en: "Plant-Based Budget",
    ar: "أكل نباتي اقتصادي",
    fr: "Végétal à petit prix",
    es: "Vegetal y económico",
  },
  description: {
    en: "Filling plant-based meals from low-cost cupboard staples. One Sunday shop feeds one person for the week, right down to the last of the cabbage. Every dinner you cook makes two meals, and Thursday is a night off.",
    ar: "وجبات نباتية مشبعة من مؤونة قليلة التكلفة. مشتريات يوم الأحد تكفي شخصًا واحدًا طوال الأسبوع، حتى آخر ورقة ملفوف. كل طبخة عشاء تكفي لوجبتين، ومساء الخميس راحة من الطبخ.",
    fr: "Des repas végétaux et copieux, avec les basiques du placard. Les courses du dimanche nourrissent une personne toute la semaine, jusqu’à la dernière feuille de chou. Chaque dîner cuisiné donne deux repas, et le jeudi soir, c’est relâche.",
    es: "Platos vegetales que llenan, con básicos baratos de despensa. La compra del domingo alimenta a una persona toda la semana, hasta la última hoja de repollo. Cada cena que cocinas rinde dos comidas, y el jueves toca descansar.",
  },
  items: [
    {
      id: "oats-ready",
      category: "nutrition",
      title: {
        en: "Your oats are in the fridge",
        ar: "الشوفان جاهز في الثلاجة",
        fr: "Votre avoine attend au frais",
        es: "Tu avena ya está lista",
      },
      rule: { kind: "afterWake", minutes: 30 },
      days: [1, 3, 5],
      checklist: null,
    },
    {
      id: "peanut-toast",
      category: "nutrition",
      title: {
        en: "Peanut butter and banana toast",
        ar: "خبز بزبدة الفول السوداني والموز",
        fr: "Tartines cacahuète-banane",
        es: "Pan tostado con maní y plátano",
      },
      rule: { kind: "afterWake", minutes: 30 },
      days: [2, 4],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 2 slices of wholemeal bread, 30 g peanut butter, 1 banana and a pinch of cinnamon.",
              ar: "لحصة واحدة: شريحتان من الخبز الأسمر، و30 غ من زبدة الفول السوداني، وموزة، ورشة قرفة.",
              fr: "Pour 1 portion : 2 tranches de pain complet, 30 g de beurre de cacahuète, 1 banane et une pincée de cannelle.",
              es: "Para 1 porción: 2 rebanadas de pan integral, 30 g de crema de maní, 1 plátano y una pizca de canela.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Toast the bread and spread it with the peanut butter while still warm.",
              ar: "تحميص الخبز ودهنه بزبدة الفول السوداني وهو دافئ.",
              fr: "Grillez le pain et tartinez-le encore chaud de beurre de cacahuète.",
              es: "Tuesta el pan y úntalo con la crema de maní mientras sigue caliente.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Slice the banana on top and dust with the cinnamon.",
              ar: "توزيع شرائح الموز فوقه ورشّ القرفة.",
              fr: "Disposez la banane en rondelles et saupoudrez de cannelle.",
              es: "Cubre con el plátano en rodajas y espolvorea la canela.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "banana-pancakes",
      category: "nutrition",
      title: {
        en: "Banana pancakes",
        ar: "بان كيك بالموز",
        fr: "Pancakes à la banane",
        es: "Panqueques de plátano",
      },
      rule: { kind: "afterWake", minutes: 60 },
      days: [0, 6],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 1 ripe banana, 70 g flour, 100 ml soya drink, 4 g baking powder and 10 ml oil.",
              ar: "لحصة واحدة: موزة ناضجة، و70 غ من الدقيق، و100 مل من حليب الصويا، و4 غ من مسحوق الخَبز، و10 مل من الزيت.",
              fr: "Pour 1 portion : 1 banane mûre, 70 g de farine, 100 ml de boisson au soja, 4 g de levure chimique et 10 ml d’huile.",
              es: "Para 1 porción: 1 plátano maduro, 70 g de harina, 100 ml de bebida de soya, 4 g de polvo de hornear y 10 ml de aceite.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Mash the banana, stir in the soya drink, flour and baking powder, then rest the batter for 5 minutes.",
              ar: "هرس الموزة وخلطها بحليب الصويا والدقيق ومسحوق الخَبز، ثم ترك الخليط يرتاح 5 دقائق.",
              fr: "Écrasez la banane, incorporez la boisson au soja, la farine et la levure, puis laissez reposer 5 minutes.",
              es: "Aplasta el plátano, incorpora la bebida de soya, la harina y el polvo de hornear, y deja reposar 5 minutos.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Heat the oil in a large frying pan over a medium heat. Spoon in 4 rounds and cook for 3 minutes, until bubbles appear.",
              ar: "تسخين الزيت في مقلاة واسعة على نار متوسطة، وسكب الخليط في 4 أقراص وطهيها 3 دقائق حتى تظهر الفقاعات.",
              fr: "Chauffez l’huile à feu moyen dans une grande poêle. Formez 4 disques de pâte et laissez cuire 3 minutes, jusqu’à l’apparition de bulles.",
              es: "Calienta el aceite a fuego medio en una sartén grande. Forma 4 discos de masa y cocina 3 minutos, hasta que salgan burbujas.",
            },
            durationSec: 180,
          },
          {
            id: 4,
            text: {
              en: "Flip and cook for 2 minutes more, until golden and set in the middle.",
              ar: "قلب الأقراص وطهيها دقيقتين أخريين حتى تتحمّر وينضج وسطها.",
              fr: "Retournez-les et comptez encore 2 minutes, pour qu’ils soient dorés et cuits à cœur.",
              es: "Dales la vuelta y cocina 2 minutos más, hasta que estén dorados y hechos por dentro.",
            },
            durationSec: 120,
          },
        ],
      },
    },
    {
      id: "weekly-shop",
      category: "custom",
      title: {
        en: "One low-cost shop",
        ar: "مشتريات الأسبوع بتوفير",
        fr: "Les courses à petit prix",
        es: "Una compra económica",
      },
      rule: { kind: "afterWake", minutes: 180 },
      days: [0],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Vegetables: 1 white cabbage (about 900 g), 8 carrots, 4 onions, 500 g potatoes, 400 g sweet potatoes, 1 garlic bulb.",
              ar: "الخضار: رأس ملفوف أبيض (نحو 900 غ)، 8 جزرات، 4 بصلات، 500 غ بطاطس، 400 غ بطاطا حلوة، رأس ثوم.",
              fr: "Légumes : 1 chou blanc d’environ 900 g, 8 carottes, 4 oignons, 500 g de pommes de terre, 400 g de patates douces, 1 tête d’ail.",
              es: "Verduras: 1 repollo de unos 900 g, 8 zanahorias, 4 cebollas, 500 g de papas, 400 g de batata (camote), 1 cabeza de ajo.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Fruit: 4 bananas, 3 apples, 2 lemons. Compare prices by the kilo, as loose fruit often costs less.",
              ar: "الفاكهة: 4 موزات، 3 تفاحات، ليمونتان. تُفيد مقارنة سعر الكيلو، فالفاكهة غير المعبّأة أرخص غالبًا.",
              fr: "Fruits : 4 bananes, 3 pommes, 2 citrons. Comparez les prix au kilo, le vrac revient souvent moins cher.",
              es: "Fruta: 4 plátanos, 3 manzanas, 2 limones. Compara el precio por kilo: a granel suele costar menos.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Tins, 400 g each: 2 of chickpeas, 2 of chopped tomatoes, 1 of kidney beans, 1 of white beans.",
              ar: "معلبات بوزن 400 غ: علبتا حمص، علبتا طماطم مقطعة، علبة فاصولياء حمراء، علبة فاصولياء بيضاء.",
              fr: "Conserves de 400 g : 2 de pois chiches, 2 de tomates concassées, 1 de haricots rouges, 1 de haricots blancs.",
              es: "Latas de 400 g: 2 de garbanzos, 2 de tomate troceado, 1 de frijoles rojos, 1 de frijoles blancos (alubias).",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Dry goods: 280 g egg-free wheat noodles, 180 g oats, 160 g red lentils, 140 g flour, 100 g small pasta.",
              ar: "الحبوب: 280 غ نودلز قمح بلا بيض، 180 غ شوفان، 160 غ عدس أحمر، 140 غ دقيق، 100 غ معكرونة صغيرة.",
              fr: "Épicerie : 280 g de nouilles de blé sans œufs, 180 g de flocons d’avoine, 160 g de lentilles corail, 140 g de farine, 100 g de petites pâtes.",
              es: "Despensa: 280 g de fideos de trigo sin huevo, 180 g de avena, 160 g de lentejas rojas, 140 g de harina, 100 g de pasta pequeña.",
            },
            durationSec: null,
          },
          {
            id: 5,
            text: {
              en: "Bread and toppings: 8 slices of wholemeal bread and 3 pittas (both freeze well), 140 g peanut butter, 60 g raisins, 45 g sunflower seeds.",
              ar: "الخبز والإضافات: 8 شرائح خبز أسمر و3 أرغفة عربية (يمكن تجميدها)، 140 غ زبدة فول سوداني، 60 غ زبيب، 45 غ بذور دوّار الشمس.",
              fr: "Pain et garnitures : 8 tranches de pain complet et 3 pitas (à congeler au besoin), 140 g de beurre de cacahuète, 60 g de raisins secs, 45 g de graines de tournesol.",
              es: "Pan y extras: 8 rebanadas de pan integral y 3 panes pita (se pueden congelar), 140 g de crema de maní (cacahuete), 60 g de pasas, 45 g de semillas de girasol.",
            },
            durationSec: null,
          },
          {
            id: 6,
            text: {
              en: "Only if running low: vegetable oil, soy sauce, vegetable stock cubes, baking powder, curry powder, cumin, smoked paprika, cinnamon, salt and pepper.",
              ar: "عند الحاجة فقط: زيت نباتي، صلصة صويا، مكعبات مرق خضار، مسحوق الخَبز (بيكنغ باودر)، كاري، كمون، بابريكا مدخنة، قرفة، ملح، فلفل أسود.",
              fr: "S’il en manque : huile végétale, sauce soja, bouillon de légumes en cubes, levure chimique, curry, cumin, paprika fumé, cannelle, sel et poivre.",
              es: "Solo si queda poco: aceite vegetal, salsa de soya, cubitos de caldo de verduras, polvo de hornear, curry, comino, pimentón ahumado, canela, sal y pimienta.",
            },
            durationSec: null,
          },
          {
            id: 7,
            text: {
              en: "Chilled and frozen: 2 packs of firm tofu (200 g each), 2 cartons of soya drink (500 ml each), 150 g frozen spinach, 150 g frozen sweetcorn.",
              ar: "المبرّدات والمجمدات: عبوتا توفو متماسك (200 غ للواحدة)، عبوتا حليب صويا (500 مل للواحدة)، 150 غ سبانخ مجمدة، 150 غ ذرة مجمدة.",
              fr: "Frais et surgelés : 2 blocs de tofu ferme de 200 g, 2 briques de boisson au soja de 500 ml, 150 g d’épinards et 150 g de maïs surgelés.",
              es: "Refrigerados y congelados: 2 bloques de tofu firme de 200 g, 2 envases de bebida de soya de 500 ml, 150 g de espinacas y 150 g de maíz congelados.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "leftover-lunch",
      category: "nutrition",
      title: {
        en: "Second serving for lunch",
        ar: "الحصة الثانية للغداء",
        fr: "La seconde portion à midi",
        es: "La otra porción, al mediodía",
      },
      rule: { kind: "afterWake", minutes: 330 },
      days: [0, 1, 2, 3, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Fetch the serving you saved last night. Away from home, keep it in a fridge or a cool bag with an ice pack until lunch.",
              ar: "إحضار الحصة المحفوظة من عشاء الأمس. خارج البيت، تُحفظ حتى الغداء في ثلاجة أو حقيبة عازلة مع عبوة ثلج.",
              fr: "Prenez la portion réservée hier soir. Hors de chez vous, gardez-la au réfrigérateur ou en sac isotherme avec un pain de glace.",
              es: "Busca la porción que guardaste anoche. Fuera de casa, mantenla en un refrigerador o en una bolsa térmica con hielo.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Add a splash of water and reheat in a pan or microwave for about 4 minutes, stirring, until steaming hot right through.",
              ar: "إضافة قليل من الماء والتسخين في قدر أو في الميكروويف نحو 4 دقائق مع التقليب، حتى يتصاعد البخار من الوسط.",
              fr: "Ajoutez un filet d’eau et réchauffez environ 4 minutes à la casserole ou au micro-ondes, en remuant : le plat doit fumer à cœur.",
              es: "Añade un poco de agua y calienta unos 4 minutos en una olla o en el microondas, removiendo, hasta que el centro humee.",
            },
            durationSec: 240,
          },
          {
            id: 3,
            text: {
              en: "Taste, season and take your time over it. Food that has been reheated once should not be saved again.",
              ar: "التذوق وضبط التتبيل ثم الأكل على مهل. ما أُعيد تسخينه لا يُحفظ مرة أخرى.",
              fr: "Goûtez, assaisonnez et prenez votre temps. Un plat déjà réchauffé ne se conserve plus.",
              es: "Prueba, sazona y come sin prisa. Lo que ya se recalentó no se vuelve a guardar.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "chickpea-sandwich",
      category: "nutrition",
      title: {
        en: "Smashed chickpea sandwich",
        ar: "شطيرة الحمص المهروس",
        fr: "Sandwich aux pois chiches",
        es: "Sándwich de garbanzos",
      },
      rule: { kind: "afterWake", minutes: 330 },
      days: [4, 5],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 120 g drained chickpeas (half a tin), 2 slices of bread, 1 carrot, 50 g cabbage, half a lemon, 10 ml oil, cumin and salt.",
              ar: "لحصة واحدة: 120 غ من الحمص المصفّى (نصف علبة)، وشريحتا خبز، وجزرة، و50 غ من الملفوف، ونصف ليمونة، و10 مل من الزيت، وكمون وملح.",
              fr: "Pour 1 portion : 120 g de pois chiches égouttés (une demi-boîte), 2 tranches de pain, 1 carotte, 50 g de chou, un demi-citron, 10 ml d’huile, cumin et sel.",
              es: "Para 1 porción: 120 g de garbanzos escurridos (media lata), 2 rebanadas de pan, 1 zanahoria, 50 g de repollo, medio limón, 10 ml de aceite, comino y sal.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Crush the chickpeas with a fork, working in the oil, half the lemon juice and a pinch each of cumin and salt.",
              ar: "هرس الحمص بالشوكة مع الزيت ونصف عصير الليمون ورشة من الكمون والملح.",
              fr: "Écrasez les pois chiches à la fourchette avec l’huile, la moitié du jus de citron, une pincée de cumin et de sel.",
              es: "Aplasta los garbanzos con un tenedor junto con el aceite, la mitad del jugo de limón y una pizca de comino y sal.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Grate the carrot, shred the cabbage and toss with the remaining juice. Fill the bread with both mixtures and eat any extra on the side.",
              ar: "بشر الجزرة وفرم الملفوف وتقليبهما مع بقية العصير، ثم حشو الخبز بالخليطين وتقديم الفائض إلى جانبه.",
              fr: "Râpez la carotte, émincez le chou et arrosez du reste de jus. Garnissez le pain des deux préparations et servez le surplus à côté.",
              es: "Ralla la zanahoria, corta fino el repollo y mézclalos con el resto del jugo. Rellena el pan con ambas mezclas y sirve aparte lo que sobre.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Move any spare chickpeas to a covered bowl in the fridge and use within 2 days.",
              ar: "نقل ما بقي من الحمص إلى وعاء مغطى في الثلاجة، واستعماله خلال يومين.",
              fr: "S’il reste des pois chiches, réfrigérez-les dans un bol couvert et utilisez-les sous 2 jours.",
              es: "Si quedan garbanzos, refrigéralos en un recipiente tapado y úsalos en 2 días como máximo.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "chickpea-traybake",
      category: "nutrition",
      title: {
        en: "Smoky potatoes and chickpeas",
        ar: "صينية البطاطس والحمص",
        fr: "Pois chiches et légumes rôtis",
        es: "Papas y garbanzos al horno",
      },
      rule: { kind: "beforeBed", minutes: 300 },
      days: [0],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 500 g potatoes, 2 carrots, 1 onion, a 400 g tin of chickpeas, 150 g cabbage, half a lemon, 30 ml oil, 5 g smoked paprika and salt.",
              ar: "لحصتين: 500 غ من البطاطس، وجزرتان، وبصلة، وعلبة حمص (400 غ)، و150 غ من الملفوف، ونصف ليمونة، و30 مل من الزيت، و5 غ من البابريكا المدخنة، وملح.",
              fr: "Pour 2 portions : 500 g de pommes de terre, 2 carottes, 1 oignon, 1 boîte de pois chiches de 400 g, 150 g de chou, un demi-citron, 30 ml d’huile, 5 g de paprika fumé, sel.",
              es: "Para 2 porciones: 500 g de papas, 2 zanahorias, 1 cebolla, 1 lata de garbanzos de 400 g, 150 g de repollo, medio limón, 30 ml de aceite, 5 g de pimentón ahumado y sal.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Heat the oven to 210 °C. Cut the potatoes, carrots and onion into 2 cm pieces and toss with the oil, paprika and salt.",
              ar: "تسخين الفرن إلى 210 درجات مئوية، وتقطيع البطاطس والجزر والبصلة قطعًا بحجم 2 سم وتقليبها مع الزيت والبابريكا والملح.",
              fr: "Préchauffez le four à 210 °C. Coupez pommes de terre, carottes et oignon en morceaux de 2 cm, puis enrobez-les d’huile, de paprika et de sel.",
              es: "Precalienta el horno a 210 °C. Corta las papas, las zanahorias y la cebolla en trozos de 2 cm y mézclalas con el aceite, el pimentón y sal.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Spread on a large tray in a single layer and roast for 20 minutes.",
              ar: "توزيع الخضار طبقة واحدة في صينية واسعة وشيّها 20 دقيقة.",
              fr: "Étalez en une seule couche sur une grande plaque et enfournez 20 minutes.",
              es: "Extiende en una sola capa en una bandeja grande y hornea 20 minutos.",
            },
            durationSec: 1200,
          },
          {
            id: 4,
            text: {
              en: "Stir in the drained chickpeas and thickly sliced cabbage. Roast for 15 minutes more, until the potatoes are tender, then squeeze over the lemon.",
              ar: "إضافة الحمص المصفّى وشرائح عريضة من الملفوف مع التقليب، والشيّ 15 دقيقة أخرى حتى تطرى البطاطس، ثم عصر الليمون فوقها.",
              fr: "Incorporez les pois chiches égouttés et le chou en larges lanières. Enfournez encore 15 minutes, jusqu’à ce que tout soit tendre, puis pressez le citron.",
              es: "Incorpora los garbanzos escurridos y el repollo en tiras anchas. Hornea 15 minutos más, hasta que las papas estén tiernas, y exprime el limón.",
            },
            durationSec: 900,
          },
          {
            id: 5,
            text: {
              en: "Eat one serving. Cool the other in a shallow box, refrigerate within 2 hours and eat within 2 days.",
              ar: "تناول حصة، وتبريد الأخرى في علبة غير عميقة وإدخالها الثلاجة خلال ساعتين، على أن تؤكل خلال يومين.",
              fr: "Servez une portion. Laissez tiédir l’autre dans une boîte peu profonde, réfrigérez-la dans les 2 heures et consommez-la sous 2 jours.",
              es: "Sirve una porción. Deja templar la otra en un recipiente bajo, refrigérala antes de 2 horas y cómela en 2 días como máximo.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "spinach-dal",
      category: "nutrition",
      title: {
        en: "Red lentil and spinach dal",
        ar: "دال العدس بالسبانخ",
        fr: "Dal de lentilles aux épinards",
        es: "Dal de lentejas con espinacas",
      },
      rule: { kind: "beforeBed", minutes: 270 },
      days: [1],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 160 g red lentils, 150 g frozen spinach, 1 onion, 2 garlic cloves, 8 g curry powder, 15 ml oil, half a lemon and 2 pittas.",
              ar: "لحصتين: 160 غ من العدس الأحمر، و150 غ من السبانخ المجمدة، وبصلة، وفصّا ثوم، و8 غ من الكاري، و15 مل من الزيت، ونصف ليمونة، ورغيفان.",
              fr: "Pour 2 portions : 160 g de lentilles corail, 150 g d’épinards surgelés, 1 oignon, 2 gousses d’ail, 8 g de curry, 15 ml d’huile, un demi-citron et 2 pitas.",
              es: "Para 2 porciones: 160 g de lentejas rojas, 150 g de espinacas congeladas, 1 cebolla, 2 dientes de ajo, 8 g de curry, 15 ml de aceite, medio limón y 2 panes pita.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Fry the chopped onion in the oil for 6 minutes, adding the crushed garlic and curry powder for the last minute.",
              ar: "تشويح البصلة المفرومة في الزيت 6 دقائق، مع إضافة الثوم المهروس والكاري في الدقيقة الأخيرة.",
              fr: "Faites revenir l’oignon haché 6 minutes dans l’huile, en ajoutant l’ail écrasé et le curry une minute avant la fin.",
              es: "Sofríe la cebolla picada en el aceite 6 minutos y añade el ajo machacado y el curry en el último minuto.",
            },
            durationSec: 360,
          },
          {
            id: 3,
            text: {
              en: "Add the rinsed lentils and 600 ml water. Bring to the boil, then simmer for 15 minutes, stirring now and then.",
              ar: "إضافة العدس المغسول و600 مل من الماء، وبعد الغليان يُطهى على نار هادئة 15 دقيقة مع التحريك بين حين وآخر.",
              fr: "Ajoutez les lentilles rincées et 600 ml d’eau. Portez à ébullition, puis laissez mijoter 15 minutes en remuant de temps en temps.",
              es: "Agrega las lentejas enjuagadas y 600 ml de agua. Cuando hierva, cocina 15 minutos a fuego bajo, removiendo de vez en cuando.",
            },
            durationSec: 900,
          },
          {
            id: 4,
            text: {
              en: "Stir in the spinach and cook for 6 minutes, until bubbling again. Season with salt and lemon juice. Allow 1 pitta per serving.",
              ar: "إضافة السبانخ والطهي 6 دقائق حتى يعود الغليان، ثم التتبيل بالملح وعصير الليمون. يُقدَّم رغيف مع كل حصة.",
              fr: "Incorporez les épinards et laissez cuire 6 minutes, jusqu’à la reprise de l’ébullition. Salez, citronnez et comptez 1 pita par portion.",
              es: "Incorpora las espinacas y cocina 6 minutos, hasta que vuelva a hervir. Sazona con sal y limón. Calcula 1 pan pita por porción.",
            },
            durationSec: 360,
          },
          {
            id: 5,
            text: {
              en: "Eat one serving. Cool the other in a shallow box, refrigerate within 2 hours and eat within 2 days.",
              ar: "تناول حصة، وتبريد الأخرى في علبة غير عميقة وإدخالها الثلاجة خلال ساعتين، على أن تؤكل خلال يومين.",
              fr: "Servez une portion. Laissez tiédir l’autre dans une boîte peu profonde, réfrigérez-la dans les 2 heures et consommez-la sous 2 jours.",
              es: "Sirve una porción. Deja templar la otra en un recipiente bajo, refrigérala antes de 2 horas y cómela en 2 días como máximo.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "peanut-noodles",
      category: "nutrition",
      title: {
        en: "Peanut noodles with tofu",
        ar: "نودلز بالتوفو والفول السوداني",
        fr: "Nouilles tofu et cacahuète",
        es: "Fideos con tofu y maní",
      },
      rule: { kind: "beforeBed", minutes: 270 },
      days: [2, 5],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 140 g noodles, 200 g firm tofu, 200 g cabbage, 1 carrot, 1 garlic clove, 40 g peanut butter, 30 ml soy sauce and 15 ml oil.",
              ar: "لحصتين: 140 غ من النودلز، و200 غ من التوفو، و200 غ من الملفوف، وجزرة، وفص ثوم، و40 غ من زبدة الفول السوداني، و30 مل من صلصة الصويا، و15 مل من الزيت.",
              fr: "Pour 2 portions : 140 g de nouilles, 200 g de tofu ferme, 200 g de chou, 1 carotte, 1 gousse d’ail, 40 g de beurre de cacahuète, 30 ml de sauce soja et 15 ml d’huile.",
              es: "Para 2 porciones: 140 g de fideos, 200 g de tofu firme, 200 g de repollo, 1 zanahoria, 1 diente de ajo, 40 g de crema de maní, 30 ml de salsa de soya y 15 ml de aceite.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Whisk the peanut butter, soy sauce and grated garlic with 80 ml hot water. Shred the cabbage and carrot, and put a pan of water on to boil.",
              ar: "خفق زبدة الفول السوداني وصلصة الصويا والثوم المبشور مع 80 مل من الماء الساخن، وتقطيع الملفوف والجزرة شرائح رفيعة، ووضع قدر ماء على النار.",
              fr: "Fouettez le beurre de cacahuète, la sauce soja et l’ail râpé avec 80 ml d’eau chaude. Émincez le chou et la carotte, et mettez de l’eau à bouillir.",
              es: "Bate la crema de maní, la salsa de soya y el ajo rallado con 80 ml de agua caliente. Corta el repollo y la zanahoria en tiras finas y pon agua a hervir.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Pat the tofu dry, cut it into cubes and fry in the oil for 8 minutes, turning, until golden.",
              ar: "تجفيف التوفو وتقطيعه مكعبات، ثم قليه في الزيت 8 دقائق مع التقليب حتى يتحمّر.",
              fr: "Épongez le tofu, coupez-le en dés et faites-le dorer 8 minutes dans l’huile, sur toutes les faces.",
              es: "Seca el tofu, córtalo en cubos y dóralo por todos lados en el aceite durante 8 minutos.",
            },
            durationSec: 480,
          },
          {
            id: 4,
            text: {
              en: "Add the vegetables and stir-fry for 5 minutes. Meanwhile, boil the noodles for the time on the packet and drain.",
              ar: "إضافة الخضار وتقليبها على نار عالية 5 دقائق، وفي الأثناء سلق النودلز حسب المدة المدوّنة على العبوة وتصفيتها.",
              fr: "Ajoutez les légumes et faites sauter 5 minutes. Pendant ce temps, cuisez les nouilles comme indiqué sur le paquet et égouttez-les.",
              es: "Añade las verduras y saltea 5 minutos. Mientras, hierve los fideos el tiempo que indique el paquete y escúrrelos.",
            },
            durationSec: 300,
          },
          {
            id: 5,
            text: {
              en: "Tip in the noodles and sauce and toss over the heat for 1 minute, until well coated.",
              ar: "إضافة النودلز والصلصة إلى المقلاة والتقليب على النار دقيقة حتى تمتزج المكونات.",
              fr: "Versez les nouilles et la sauce dans la poêle et mélangez 1 minute sur le feu pour bien les enrober.",
              es: "Incorpora los fideos y la salsa y mezcla 1 minuto al fuego, hasta que se impregnen bien.",
            },
            durationSec: 60,
          },
          {
            id: 6,
            text: {
              en: "Eat one serving. Cool the other in a shallow box, refrigerate within 2 hours and eat within 2 days.",
              ar: "تناول حصة، وتبريد الأخرى في علبة غير عميقة وإدخالها الثلاجة خلال ساعتين، على أن تؤكل خلال يومين.",
              fr: "Servez une portion. Laissez tiédir l’autre dans une boîte peu profonde, réfrigérez-la dans les 2 heures et consommez-la sous 2 jours.",
              es: "Sirve una porción. Deja templar la otra en un recipiente bajo, refrigérala antes de 2 horas y cómela en 2 días como máximo.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "bean-chilli",
      category: "nutrition",
      title: {
        en: "Sweet potato and bean chilli",
        ar: "يخنة الفاصولياء والبطاطا الحلوة",
        fr: "Chili à la patate douce",
        es: "Guiso de frijoles y batata",
      },
      rule: { kind: "beforeBed", minutes: 285 },
      days: [3],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 400 g sweet potatoes, 1 onion, 2 garlic cloves, a 400 g tin each of kidney beans and tomatoes, 150 g sweetcorn, 15 ml oil, 3 g each of cumin and smoked paprika.",
              ar: "لحصتين: 400 غ من البطاطا الحلوة، وبصلة، وفصّا ثوم، وعلبة فاصولياء حمراء وعلبة طماطم (400 غ لكل منهما)، و150 غ من الذرة، و15 مل من الزيت، و3 غ من الكمون ومثلها من البابريكا.",
              fr: "Pour 2 portions : 400 g de patates douces, 1 oignon, 2 gousses d’ail, 1 boîte de haricots rouges et 1 de tomates (400 g chacune), 150 g de maïs, 15 ml d’huile, 3 g de cumin, 3 g de paprika fumé.",
              es: "Para 2 porciones: 400 g de batata, 1 cebolla, 2 dientes de ajo, 1 lata de frijoles rojos y 1 de tomate (400 g cada una), 150 g de maíz, 15 ml de aceite, 3 g de comino y 3 g de pimentón ahumado.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Chop the onion and garlic and soften in the oil for 5 minutes, then stir in the spices.",
              ar: "فرم البصلة والثوم وتشويحهما في الزيت 5 دقائق، ثم إضافة التوابل.",
              fr: "Faites fondre l’oignon et l’ail hachés 5 minutes dans l’huile, puis ajoutez les épices.",
              es: "Pica la cebolla y el ajo, sofríelos 5 minutos en el aceite y añade las especias.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Add the sweet potatoes in 2 cm cubes, the tomatoes and 250 ml water. Cover and simmer for 20 minutes.",
              ar: "إضافة البطاطا الحلوة مكعبات بحجم 2 سم والطماطم و250 مل من الماء، ثم التغطية والطهي على نار هادئة 20 دقيقة.",
              fr: "Ajoutez les patates douces en dés de 2 cm, les tomates et 250 ml d’eau. Couvrez et laissez mijoter 20 minutes.",
              es: "Agrega la batata en cubos de 2 cm, el tomate y 250 ml de agua. Tapa y cocina 20 minutos a fuego bajo.",
            },
            durationSec: 1200,
          },
          {
            id: 4,
            text: {
              en: "Add the drained beans and the sweetcorn. Simmer uncovered for 8 minutes, until thick, and season.",
              ar: "إضافة الفاصولياء المصفّاة والذرة، والطهي دون غطاء 8 دقائق حتى تثخن اليخنة، ثم ضبط الملح.",
              fr: "Ajoutez les haricots égouttés et le maïs. Laissez épaissir 8 minutes à découvert, puis assaisonnez.",
              es: "Añade los frijoles escurridos y el maíz. Cocina 8 minutos sin tapar, hasta que espese, y sazona.",
            },
            durationSec: 480,
          },
          {
            id: 5,
            text: {
              en: "Eat one serving. Cool the other in a shallow box, refrigerate within 2 hours and eat within 2 days.",
              ar: "تناول حصة، وتبريد الأخرى في علبة غير عميقة وإدخالها الثلاجة خلال ساعتين، على أن تؤكل خلال يومين.",
              fr: "Servez une portion. Laissez tiédir l’autre dans une boîte peu profonde, réfrigérez-la dans les 2 heures et consommez-la sous 2 jours.",
              es: "Sirve una porción. Deja templar la otra en un recipiente bajo, refrigérala antes de 2 horas y cómela en 2 días como máximo.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "leftover-night",
      category: "nutrition",
      title: {
        en: "A night off cooking",
        ar: "مساء بلا طبخ",
        fr: "Ce soir, on ne cuisine pas",
        es: "Esta noche no se cocina",
      },
      rule: { kind: "beforeBed", minutes: 255 },
      days: [4],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Reheat yesterday’s chilli with a splash of water for about 6 minutes, stirring, until it bubbles throughout.",
              ar: "تسخين يخنة الأمس مع قليل من الماء نحو 6 دقائق، مع التحريك حتى تغلي.",
              fr: "Réchauffez le chili d’hier avec un filet d’eau environ 6 minutes, en remuant, jusqu’à ébullition.",
              es: "Recalienta el guiso de ayer con un poco de agua unos 6 minutos, removiendo, hasta que hierva.",
            },
            durationSec: 360,
          },
          {
            id: 2,
            text: {
              en: "Toast the last pitta and tear it into pieces for scooping.",
              ar: "تحميص الرغيف الأخير وتقطيعه للتغميس.",
              fr: "Grillez la dernière pita et coupez-la en morceaux pour saucer.",
              es: "Tuesta el último pan pita y trocéalo para mojar.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "After dinner, move any tired vegetables to the front of the fridge. They can go into Saturday’s soup.",
              ar: "بعد العشاء، نقل الخضار التي بدأت تذبل إلى مقدمة الثلاجة لاستعمالها في شوربة السبت.",
              fr: "Après le dîner, placez les légumes un peu fatigués à l’avant du réfrigérateur : ils iront dans la soupe de samedi.",
              es: "Después de cenar, pon las verduras menos frescas al frente del refrigerador: irán a la sopa del sábado.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "minestrone",
      category: "nutrition",
      title: {
        en: "End-of-the-week minestrone",
        ar: "شوربة خضار آخر الأسبوع",
        fr: "Minestrone de fin de semaine",
        es: "Minestrone de fin de semana",
      },
      rule: { kind: "beforeBed", minutes: 285 },
      days: [6],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 1 onion, 2 carrots, about 250 g cabbage, a 400 g tin each of tomatoes and white beans, 100 g small pasta, 800 ml vegetable stock and 15 ml oil.",
              ar: "لحصتين: بصلة، وجزرتان، ونحو 250 غ من الملفوف، وعلبة طماطم وعلبة فاصولياء بيضاء (400 غ لكل منهما)، و100 غ من المعكرونة الصغيرة، و800 مل من مرق الخضار، و15 مل من الزيت.",
              fr: "Pour 2 portions : 1 oignon, 2 carottes, environ 250 g de chou, 1 boîte de tomates et 1 de haricots blancs (400 g chacune), 100 g de petites pâtes, 800 ml de bouillon de légumes, 15 ml d’huile.",
              es: "Para 2 porciones: 1 cebolla, 2 zanahorias, unos 250 g de repollo, 1 lata de tomate y 1 de frijoles blancos (400 g cada una), 100 g de pasta pequeña, 800 ml de caldo vegetal y 15 ml de aceite.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Dice the onion, carrots and any spare vegetables and soften them in the oil in a large pan for 6 minutes.",
              ar: "تقطيع البصلة والجزر وأي خضار متبقية مكعبات، وتشويحها بالزيت في قدر كبيرة 6 دقائق.",
              fr: "Coupez en dés l’oignon, les carottes et les légumes à finir, puis faites-les suer 6 minutes à l’huile dans un faitout.",
              es: "Corta en cubos la cebolla, las zanahorias y las verduras que sobren, y sofríelas 6 minutos con el aceite en una olla grande.",
            },
            durationSec: 360,
          },
          {
            id: 3,
            text: {
              en: "Add the shredded cabbage, tomatoes and stock. Bring to the boil, cover and simmer for 12 minutes.",
              ar: "إضافة الملفوف المفروم والطماطم والمرق، وبعد الغليان تُغطّى القدر وتُترك على نار هادئة 12 دقيقة.",
              fr: "Ajoutez le chou émincé, les tomates et le bouillon. Portez à ébullition, couvrez et laissez mijoter 12 minutes.",
              es: "Añade el repollo en tiras, el tomate y el caldo. Cuando hierva, tapa y cocina 12 minutos a fuego bajo.",
            },
            durationSec: 720,
          },
          {
            id: 4,
            text: {
              en: "Add the pasta and drained beans and simmer for 10 minutes, stirring, until the pasta is tender. Season to taste.",
              ar: "إضافة المعكرونة والفاصولياء المصفّاة، والطهي 10 دقائق مع التحريك حتى تنضج المعكرونة، ثم ضبط الملح والفلفل.",
              fr: "Ajoutez les pâtes et les haricots égouttés. Laissez cuire 10 minutes en remuant, jusqu’à ce que les pâtes soient tendres, puis assaisonnez.",
              es: "Agrega la pasta y los frijoles escurridos y cocina 10 minutos, removiendo, hasta que la pasta esté tierna. Salpimienta.",
            },
            durationSec: 600,
          },
          {
            id: 5,
            text: {
              en: "Eat one serving. Cool the other in a shallow box, refrigerate within 2 hours and eat within 2 days.",
              ar: "تناول حصة، وتبريد الأخرى في علبة غير عميقة وإدخالها الثلاجة خلال ساعتين، على أن تؤكل خلال يومين.",
              fr: "Servez une portion. Laissez tiédir l’autre dans une boîte peu profonde, réfrigérez-la dans les 2 heures et consommez-la sous 2 jours.",
              es: "Sirve una porción. Deja templar la otra en un recipiente bajo, refrigérala antes de 2 horas y cómela en 2 días como máximo.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "overnight-oats",
      category: "nutrition",
      title: {
        en: "Soak tomorrow’s oats",
        ar: "نقع شوفان الغد",
        fr: "Préparez l’avoine de demain",
        es: "Remoja la avena de mañana",
      },
      rule: { kind: "beforeBed", minutes: 120 },
      days: [0, 2, 4],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 60 g oats, 180 ml soya drink, 1 apple, 20 g raisins, 15 g sunflower seeds and a pinch of cinnamon.",
              ar: "لحصة واحدة: 60 غ من الشوفان، و180 مل من حليب الصويا، وتفاحة، و20 غ من الزبيب، و15 غ من بذور دوّار الشمس، ورشة قرفة.",
              fr: "Pour 1 portion : 60 g de flocons d’avoine, 180 ml de boisson au soja, 1 pomme, 20 g de raisins secs, 15 g de graines de tournesol et une pincée de cannelle.",
              es: "Para 1 porción: 60 g de avena, 180 ml de bebida de soya, 1 manzana, 20 g de pasas, 15 g de semillas de girasol y una pizca de canela.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Grate the apple into a large jar, add everything else and stir well.",
              ar: "بشر التفاحة في برطمان كبير، وإضافة بقية المكونات وتحريكها جيدًا.",
              fr: "Râpez la pomme dans un grand bocal, ajoutez tout le reste et mélangez bien.",
              es: "Ralla la manzana en un frasco grande, añade todo lo demás y mezcla bien.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Close and refrigerate overnight for tomorrow’s breakfast. It keeps for up to 2 days.",
              ar: "إغلاق البرطمان وتركه في الثلاجة طوال الليل لفطور الغد. يُحفظ يومين على الأكثر.",
              fr: "Fermez et laissez la nuit au réfrigérateur pour le petit-déjeuner. Le bocal se garde 2 jours au plus.",
              es: "Tapa y refrigera toda la noche para el desayuno de mañana. Se conserva hasta 2 días.",
            },
            durationSec: null,
          },
        ],
      },
    },
  ],
};
