export const eatWellDaily = {
  id: "eat-well-daily",
  tags: ["food"],
  title: {
    en: "Eat Well Daily",
    ar: "أكل متوازن كل يوم",
    fr: "Bien manger au quotidien",
    es: "Come bien cada día",
  },
  description: {
    en: "Simple home cooking, with a recipe for every day. Most dinners make tomorrow’s lunch too, and Friday night is for leftovers. One Saturday shop covers the week for one person.",
    ar: "طبخ منزلي بسيط، ووصفة لكل يوم. تكفي معظم أطباق العشاء لغداء الغد أيضًا، ومساء الجمعة لما تبقّى من طعام. جولة تسوّق واحدة يوم السبت تكفي شخصًا واحدًا طوال الأسبوع.",
    fr: "Une cuisine maison toute simple, avec une recette par jour. La plupart des dîners assurent le déjeuner du lendemain, et le vendredi soir, place aux restes. Les courses du samedi couvrent la semaine pour une personne.",
    es: "Cocina casera y sencilla, con una receta para cada día. Casi todas las cenas resuelven el almuerzo siguiente, y el viernes se cena lo que quedó. La compra del sábado cubre la semana de una persona.",
  },
  items: [
    {
      id: "porridge",
      category: "nutrition",
      title: {
        en: "Apple and cinnamon porridge",
        ar: "شوفان بالتفاح والقرفة",
        fr: "Porridge pomme-cannelle",
        es: "Avena con manzana y canela",
      },
      rule: { kind: "afterWake", minutes: 40 },
      days: [1, 3, 5],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 50 g oats, 250 ml milk, 1 apple, 15 g walnuts and a pinch of cinnamon.",
              ar: "لحصة واحدة: 50 غ من الشوفان، و250 مل من الحليب، وتفاحة، و15 غ من الجوز، ورشة قرفة.",
              fr: "Pour 1 portion : 50 g de flocons d’avoine, 250 ml de lait, 1 pomme, 15 g de noix et une pincée de cannelle.",
              es: "Para 1 porción: 50 g de avena, 250 ml de leche, 1 manzana, 15 g de nueces y una pizca de canela.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Grate half the apple into a small pan. Add the oats, milk and cinnamon and bring to a simmer.",
              ar: "بشر نصف التفاحة في قدر صغيرة، وإضافة الشوفان والحليب والقرفة، ثم التسخين حتى بدء الغليان.",
              fr: "Râpez la moitié de la pomme dans une casserole. Ajoutez l’avoine, le lait et la cannelle, puis portez à frémissement.",
              es: "Ralla media manzana en una olla pequeña. Añade la avena, la leche y la canela y calienta hasta que empiece a hervir.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Cook over a low heat for 5 minutes, stirring, until creamy.",
              ar: "الطهي على نار هادئة 5 دقائق مع التحريك حتى يصبح القوام كريميًا.",
              fr: "Laissez épaissir 5 minutes à feu doux, en remuant.",
              es: "Cocina 5 minutos a fuego bajo, removiendo, hasta que quede cremosa.",
            },
            durationSec: 300,
          },
          {
            id: 4,
            text: {
              en: "Slice the rest of the apple and scatter it on top with the walnuts.",
              ar: "تقطيع بقية التفاحة شرائح وتوزيعها على الوجه مع الجوز.",
              fr: "Garnissez du reste de la pomme en lamelles et des noix.",
              es: "Sirve con el resto de la manzana en láminas y las nueces.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "yoghurt-bowl",
      category: "nutrition",
      title: {
        en: "Banana and yoghurt bowl",
        ar: "زبادي بالموز والشوفان",
        fr: "Bol de yaourt à la banane",
        es: "Tazón de yogur con plátano",
      },
      rule: { kind: "afterWake", minutes: 40 },
      days: [2, 4],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 200 g plain yoghurt, 1 banana, 30 g oats, 15 g walnuts and 5 ml honey.",
              ar: "لحصة واحدة: 200 غ من الزبادي، وموزة، و30 غ من الشوفان، و15 غ من الجوز، و5 مل من العسل.",
              fr: "Pour 1 portion : 200 g de yaourt nature, 1 banane, 30 g de flocons d’avoine, 15 g de noix et 5 ml de miel.",
              es: "Para 1 porción: 200 g de yogur natural, 1 plátano, 30 g de avena, 15 g de nueces y 5 ml de miel.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Toast the oats and broken walnuts in a dry pan over a medium heat for 3 minutes, shaking often.",
              ar: "تحميص الشوفان والجوز المجروش في مقلاة جافة على نار متوسطة 3 دقائق مع التقليب.",
              fr: "Faites dorer l’avoine et les noix concassées à sec, 3 minutes à feu moyen, en secouant la poêle.",
              es: "Tuesta la avena y las nueces troceadas en una sartén sin aceite, 3 minutos a fuego medio, removiendo.",
            },
            durationSec: 180,
          },
          {
            id: 3,
            text: {
              en: "Slice the banana over the yoghurt, then add the toasted mixture and the honey.",
              ar: "تقطيع الموزة فوق الزبادي، ثم إضافة الخليط المحمّص والعسل.",
              fr: "Coupez la banane en rondelles sur le yaourt, puis ajoutez le mélange grillé et le miel.",
              es: "Corta el plátano en rodajas sobre el yogur y añade la mezcla tostada y la miel.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "tomato-eggs",
      category: "nutrition",
      title: {
        en: "Tomato scrambled eggs",
        ar: "بيض مخفوق بالطماطم",
        fr: "Œufs brouillés à la tomate",
        es: "Huevos revueltos con tomate",
      },
      rule: { kind: "afterWake", minutes: 60 },
      days: [0, 6],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 2 eggs, 1 tomato, 2 slices of wholemeal bread, 5 ml olive oil, salt and pepper.",
              ar: "لحصة واحدة: بيضتان، وحبة طماطم، وشريحتان من الخبز الأسمر، و5 مل من زيت الزيتون، وملح وفلفل.",
              fr: "Pour 1 portion : 2 œufs, 1 tomate, 2 tranches de pain complet, 5 ml d’huile d’olive, sel et poivre.",
              es: "Para 1 porción: 2 huevos, 1 tomate, 2 rebanadas de pan integral, 5 ml de aceite de oliva, sal y pimienta.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Dice the tomato and soften it in the oil over a medium heat for 3 minutes. Toast the bread meanwhile.",
              ar: "تقطيع الطماطم مكعبات وتشويحها في الزيت على نار متوسطة 3 دقائق، وتحميص الخبز في الأثناء.",
              fr: "Faites fondre la tomate en dés dans l’huile, 3 minutes à feu moyen. Pendant ce temps, grillez le pain.",
              es: "Sofríe el tomate en cubos en el aceite, 3 minutos a fuego medio. Mientras, tuesta el pan.",
            },
            durationSec: 180,
          },
          {
            id: 3,
            text: {
              en: "Beat and season the eggs, pour them in and stir over a low heat for about 3 minutes, until set. Spoon onto the toast.",
              ar: "خفق البيض وتتبيله وسكبه في المقلاة، ثم تحريكه على نار هادئة نحو 3 دقائق حتى يتماسك، وتقديمه فوق الخبز.",
              fr: "Versez les œufs battus et assaisonnés. Remuez environ 3 minutes à feu doux, jusqu’à ce qu’ils soient pris, et servez sur le pain.",
              es: "Añade los huevos batidos, salpimienta y remueve unos 3 minutos a fuego bajo, hasta que cuajen. Sirve sobre el pan.",
            },
            durationSec: 180,
          },
        ],
      },
    },
    {
      id: "weekly-shop",
      category: "custom",
      title: {
        en: "Shop for the week",
        ar: "مشتريات الأسبوع",
        fr: "Les courses de la semaine",
        es: "La compra de la semana",
      },
      rule: { kind: "afterWake", minutes: 180 },
      days: [6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Vegetables: 700 g potatoes, 400 g sweet potatoes, 300 g broccoli, 4 tomatoes, 3 onions, 2 courgettes, 2 carrots, 1 red pepper, 1 cucumber, 1 garlic bulb.",
              ar: "الخضار: 700 غ بطاطس، 400 غ بطاطا حلوة، 300 غ بروكلي، 4 حبات طماطم، 3 بصلات، حبتا كوسا، جزرتان، حبة فلفل حلو، خيارة، رأس ثوم.",
              fr: "Légumes : 700 g de pommes de terre, 400 g de patates douces, 300 g de brocoli, 4 tomates, 3 oignons, 2 courgettes, 2 carottes, 1 poivron rouge, 1 concombre, 1 tête d’ail.",
              es: "Verduras: 700 g de papas, 400 g de batata (camote), 300 g de brócoli, 4 tomates, 3 cebollas, 2 calabacines, 2 zanahorias, 1 pimiento rojo, 1 pepino, 1 cabeza de ajo.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Fruit: 3 apples, 3 lemons, 2 bananas and 7 pieces of seasonal fruit for the afternoons.",
              ar: "الفاكهة: 3 تفاحات، 3 ليمونات، موزتان، 7 حبات من فاكهة الموسم لوجبة العصر.",
              fr: "Fruits : 3 pommes, 3 citrons, 2 bananes et 7 fruits de saison pour le goûter.",
              es: "Fruta: 3 manzanas, 3 limones, 2 plátanos y 7 frutas de temporada para las tardes.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Dairy and eggs: 750 ml milk, 400 g plain yoghurt, 180 g feta, 9 eggs.",
              ar: "الألبان والبيض: 750 مل حليب، 400 غ زبادي، 180 غ جبن فيتا، 9 بيضات.",
              fr: "Crèmerie : 750 ml de lait, 400 g de yaourt nature, 180 g de feta, 9 œufs.",
              es: "Lácteos y huevos: 750 ml de leche, 400 g de yogur natural, 180 g de queso feta, 9 huevos.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Tins, 400 g each: 2 of chopped tomatoes, 2 of white beans, 1 of chickpeas.",
              ar: "معلبات بوزن 400 غ: علبتا طماطم مقطعة، علبتا فاصولياء بيضاء، علبة حمص.",
              fr: "Conserves de 400 g : 2 de tomates concassées, 2 de haricots blancs, 1 de pois chiches.",
              es: "Latas de 400 g: 2 de tomate troceado, 2 de frijoles blancos (alubias), 1 de garbanzos.",
            },
            durationSec: null,
          },
          {
            id: 5,
            text: {
              en: "Dry goods: 300 g wholemeal pasta, 210 g oats, 150 g red lentils, 140 g almonds, 75 g walnuts, 10 slices of wholemeal bread (freeze half).",
              ar: "البقالة: 300 غ معكرونة قمح كامل، 210 غ شوفان، 150 غ عدس أحمر، 140 غ لوز، 75 غ جوز، 10 شرائح خبز أسمر (يُجمَّد نصفها).",
              fr: "Épicerie : 300 g de pâtes complètes, 210 g de flocons d’avoine, 150 g de lentilles corail, 140 g d’amandes, 75 g de noix, 10 tranches de pain complet (congelez-en la moitié).",
              es: "Despensa: 300 g de pasta integral, 210 g de avena, 150 g de lentejas rojas, 140 g de almendras, 75 g de nueces, 10 rebanadas de pan integral (congela la mitad).",
            },
            durationSec: null,
          },
          {
            id: 6,
            text: {
              en: "Only if running low: olive oil, honey, vegetable stock cubes, cinnamon, cumin, paprika, oregano, salt and pepper.",
              ar: "عند الحاجة فقط: زيت زيتون، عسل، مكعبات مرق خضار، قرفة، كمون، بابريكا، أوريغانو، ملح، فلفل أسود.",
              fr: "S’il en manque : huile d’olive, miel, bouillon de légumes en cubes, cannelle, cumin, paprika, origan, sel et poivre.",
              es: "Solo si queda poco: aceite de oliva, miel, cubitos de caldo de verduras, canela, comino, pimentón, orégano, sal y pimienta.",
            },
            durationSec: null,
          },
          {
            id: 7,
            text: {
              en: "Last, so they stay cold: 2 salmon fillets (130 g each) for tonight, 350 g boneless chicken thighs for tomorrow, 150 g frozen peas.",
              ar: "في آخر الجولة لتبقى باردة: شريحتا سلمون (130 غ للواحدة) لهذا المساء، 350 غ أفخاذ دجاج بلا عظم للغد، 150 غ بازلاء مجمدة.",
              fr: "En dernier, pour les garder au froid : 2 pavés de saumon de 130 g pour ce soir, 350 g de hauts de cuisse de poulet désossés pour demain, 150 g de petits pois surgelés.",
              es: "Al final, para que sigan fríos: 2 filetes de salmón de 130 g para hoy, 350 g de muslos de pollo sin hueso para mañana, 150 g de guisantes (arvejas) congelados.",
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
        en: "Lunch from last night",
        ar: "غداء من عشاء الأمس",
        fr: "Le déjeuner est déjà prêt",
        es: "El almuerzo ya está hecho",
      },
      rule: { kind: "afterWake", minutes: 330 },
      days: [0, 1, 2, 3, 4],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Take last night’s spare serving from the fridge. If it travels with you, keep it beside an ice pack.",
              ar: "إخراج حصة الأمس من الثلاجة، وحفظها مع عبوة ثلج عند حملها خارج البيت.",
              fr: "Sortez du réfrigérateur la portion d’hier soir. Si vous l’emportez, gardez-la contre un pain de glace.",
              es: "Saca del refrigerador la porción de anoche. Si la llevas contigo, mantenla junto a un bloque de hielo.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Microwave for about 3 minutes, stirring or turning halfway, until steaming hot right through. Reheat only once. Frittata is also good cold.",
              ar: "التسخين في الميكروويف نحو 3 دقائق مع التقليب مرة، حتى يتصاعد البخار من الوسط. يُعاد التسخين مرة واحدة فقط، ويمكن تناول العجّة باردة.",
              fr: "Réchauffez environ 3 minutes au micro-ondes en remuant à mi-temps : le plat doit fumer à cœur. Ne le réchauffez qu’une fois. La frittata se mange aussi froide.",
              es: "Calienta unos 3 minutos en el microondas, removiendo a la mitad, hasta que el centro humee. Recalienta solo una vez. La frittata también es rica fría.",
            },
            durationSec: 180,
          },
          {
            id: 3,
            text: {
              en: "Pour a glass of water and sit down to eat, away from work if you can.",
              ar: "صبّ كوب ماء والجلوس للأكل بعيدًا عن العمل إن أمكن.",
              fr: "Servez-vous un verre d’eau et attablez-vous, loin du travail si possible.",
              es: "Sírvete un vaso de agua y siéntate a comer, lejos del trabajo si puedes.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "chickpea-salad",
      category: "nutrition",
      title: {
        en: "Chickpea and feta salad",
        ar: "سلطة الحمص والفيتا",
        fr: "Salade de pois chiches et feta",
        es: "Ensalada de garbanzos y feta",
      },
      rule: { kind: "afterWake", minutes: 330 },
      days: [5, 6],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 120 g drained chickpeas (half a tin), 1 tomato, half a cucumber, 40 g feta, half a lemon, 10 ml olive oil, oregano and 1 slice of bread.",
              ar: "لحصة واحدة: 120 غ من الحمص المصفّى (نصف علبة)، وحبة طماطم، ونصف خيارة، و40 غ من الفيتا، ونصف ليمونة، و10 مل من زيت الزيتون، وأوريغانو، وشريحة خبز.",
              fr: "Pour 1 portion : 120 g de pois chiches égouttés (une demi-boîte), 1 tomate, un demi-concombre, 40 g de feta, un demi-citron, 10 ml d’huile d’olive, origan, 1 tranche de pain.",
              es: "Para 1 porción: 120 g de garbanzos escurridos (media lata), 1 tomate, medio pepino, 40 g de feta, medio limón, 10 ml de aceite de oliva, orégano y 1 rebanada de pan.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Rinse the chickpeas and dice the vegetables. Spare chickpeas keep for 2 days in a covered bowl in the fridge.",
              ar: "شطف الحمص وتقطيع الخضار مكعبات. يُحفظ الحمص الزائد في وعاء مغطى في الثلاجة يومين.",
              fr: "Rincez les pois chiches et coupez les légumes en dés. Le reste de la boîte se garde 2 jours au réfrigérateur, dans un bol couvert.",
              es: "Enjuaga los garbanzos y corta las verduras en cubos. Los garbanzos que sobren duran 2 días en el refrigerador, en un recipiente tapado.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Toss with the oil, lemon juice and a pinch of oregano. Crumble the feta over and eat with the bread.",
              ar: "تقليب المكونات مع الزيت وعصير الليمون ورشة أوريغانو، ثم تفتيت الفيتا فوقها وتقديمها مع الخبز.",
              fr: "Assaisonnez d’huile, de jus de citron et d’une pincée d’origan. Émiettez la feta et servez avec le pain.",
              es: "Mezcla con el aceite, el limón exprimido y una pizca de orégano. Desmenuza el feta encima y acompaña con el pan.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "afternoon-fruit",
      category: "nutrition",
      title: {
        en: "Fruit and a few almonds",
        ar: "حبة فاكهة وقليل من اللوز",
        fr: "Un fruit et quelques amandes",
        es: "Una fruta y unas almendras",
      },
      rule: { kind: "afterWake", minutes: 540 },
      days: [0, 1, 2, 3, 4, 5, 6],
      checklist: null,
    },
    {
      id: "chicken-traybake",
      category: "nutrition",
      title: {
        en: "Paprika chicken traybake",
        ar: "صينية دجاج بالبابريكا",
        fr: "Poulet au paprika au four",
        es: "Pollo al horno con pimentón",
      },
      rule: { kind: "beforeBed", minutes: 300 },
      days: [0],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 350 g boneless chicken thighs, 400 g sweet potatoes, 1 red pepper, 1 onion, 20 ml olive oil, 5 g paprika and salt.",
              ar: "لحصتين: 350 غ من أفخاذ الدجاج بلا عظم، و400 غ من البطاطا الحلوة، وحبة فلفل حلو، وبصلة، و20 مل من زيت الزيتون، و5 غ من البابريكا، وملح.",
              fr: "Pour 2 portions : 350 g de hauts de cuisse de poulet désossés, 400 g de patates douces, 1 poivron rouge, 1 oignon, 20 ml d’huile d’olive, 5 g de paprika, sel.",
              es: "Para 2 porciones: 350 g de muslos de pollo sin hueso, 400 g de batata, 1 pimiento rojo, 1 cebolla, 20 ml de aceite de oliva, 5 g de pimentón y sal.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Heat the oven to 200 °C. Cut the vegetables into 3 cm chunks and spread them on a baking tray.",
              ar: "تسخين الفرن إلى 200 درجة مئوية، وتقطيع الخضار قطعًا بحجم 3 سم وتوزيعها في صينية.",
              fr: "Préchauffez le four à 200 °C. Coupez les légumes en morceaux de 3 cm et étalez-les sur une plaque.",
              es: "Precalienta el horno a 200 °C. Corta las verduras en trozos de 3 cm y repártelas en una bandeja.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Add the chicken and coat everything in the oil, paprika and a little salt. Wash your hands and anything the raw chicken touched.",
              ar: "إضافة الدجاج وتقليب الكل مع الزيت والبابريكا وقليل من الملح، ثم غسل اليدين وكل ما لامس الدجاج النيء.",
              fr: "Ajoutez le poulet et enrobez le tout d’huile, de paprika et de sel. Lavez-vous les mains et nettoyez ce qui a touché le poulet cru.",
              es: "Añade el pollo y mezcla todo con el aceite, el pimentón y sal. Lávate las manos y lava lo que haya tocado el pollo crudo.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Roast for 35 minutes, turning halfway, until the vegetables are tender and the chicken reaches 75 °C in the middle, with no pink left.",
              ar: "الشيّ 35 دقيقة مع التقليب في منتصف المدة، حتى تطرى الخضار وتبلغ حرارة قلب الدجاج 75 درجة مئوية ويزول لونه الوردي.",
              fr: "Enfournez 35 minutes en retournant à mi-cuisson. Les légumes doivent être tendres et le poulet à 75 °C à cœur, sans trace rosée.",
              es: "Hornea 35 minutos, dando la vuelta a la mitad, hasta que las verduras estén tiernas y el pollo llegue a 75 °C en el centro, sin partes rosadas.",
            },
            durationSec: 2100,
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
      id: "bean-pasta",
      category: "nutrition",
      title: {
        en: "Tomato and white bean pasta",
        ar: "معكرونة بالطماطم والفاصولياء",
        fr: "Pâtes tomate et haricots blancs",
        es: "Pasta con tomate y frijoles",
      },
      rule: { kind: "beforeBed", minutes: 270 },
      days: [1, 3],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 150 g wholemeal pasta, 1 courgette, 2 garlic cloves, a 400 g tin each of tomatoes and white beans, 15 ml olive oil and oregano.",
              ar: "لحصتين: 150 غ من معكرونة القمح الكامل، وحبة كوسا، وفصّا ثوم، وعلبة طماطم وعلبة فاصولياء بيضاء (400 غ لكل منهما)، و15 مل من زيت الزيتون، وأوريغانو.",
              fr: "Pour 2 portions : 150 g de pâtes complètes, 1 courgette, 2 gousses d’ail, 1 boîte de tomates et 1 de haricots blancs (400 g chacune), 15 ml d’huile d’olive, origan.",
              es: "Para 2 porciones: 150 g de pasta integral, 1 calabacín, 2 dientes de ajo, 1 lata de tomate y 1 de frijoles blancos (400 g cada una), 15 ml de aceite de oliva y orégano.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Put a pan of salted water on to boil. In a frying pan, cook the diced courgette and sliced garlic in the oil for 5 minutes.",
              ar: "وضع قدر من الماء المملّح على النار، وتشويح مكعبات الكوسا وشرائح الثوم بالزيت في مقلاة 5 دقائق.",
              fr: "Mettez de l’eau salée à bouillir. Dans une poêle, faites revenir 5 minutes à l’huile la courgette en dés et l’ail émincé.",
              es: "Pon a hervir agua con sal. En una sartén, sofríe en el aceite el calabacín en cubos y el ajo en láminas durante 5 minutos.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Add the tomatoes, drained beans and a good pinch of oregano to the frying pan and bring to a gentle simmer.",
              ar: "إضافة الطماطم والفاصولياء المصفّاة ورشة سخية من الأوريغانو إلى المقلاة، وتركها على نار هادئة.",
              fr: "Ajoutez dans la poêle les tomates, les haricots égouttés et une bonne pincée d’origan, puis portez à frémissement.",
              es: "Agrega a la sartén el tomate, los frijoles escurridos y una buena pizca de orégano, y deja a fuego bajo.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "While the sauce simmers, boil the pasta for about 11 minutes. Drain, stir into the sauce with a splash of the cooking water and season.",
              ar: "سلق المعكرونة نحو 11 دقيقة ريثما تتسبّك الصلصة، ثم تصفيتها وخلطها بالصلصة مع قليل من ماء السلق وضبط الملح.",
              fr: "Pendant que la sauce mijote, faites cuire les pâtes environ 11 minutes. Égouttez, mêlez à la sauce avec un peu d’eau de cuisson et assaisonnez.",
              es: "Mientras se hace la salsa, hierve la pasta unos 11 minutos. Escúrrela, mézclala con la salsa y un poco del agua de cocción, y sazona.",
            },
            durationSec: 660,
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
      id: "pea-frittata",
      category: "nutrition",
      title: {
        en: "Pea and potato frittata",
        ar: "عجّة البطاطس والبازلاء",
        fr: "Frittata aux petits pois",
        es: "Frittata de papa y guisantes",
      },
      rule: { kind: "beforeBed", minutes: 270 },
      days: [2],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 5 eggs, 300 g potatoes, 150 g frozen peas, 1 onion, 60 g feta, 15 ml olive oil and pepper.",
              ar: "لحصتين: 5 بيضات، و300 غ من البطاطس، و150 غ من البازلاء المجمدة، وبصلة، و60 غ من الفيتا، و15 مل من زيت الزيتون، وفلفل أسود.",
              fr: "Pour 2 portions : 5 œufs, 300 g de pommes de terre, 150 g de petits pois surgelés, 1 oignon, 60 g de feta, 15 ml d’huile d’olive, poivre.",
              es: "Para 2 porciones: 5 huevos, 300 g de papas, 150 g de guisantes congelados, 1 cebolla, 60 g de feta, 15 ml de aceite de oliva y pimienta.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Cut the potatoes into 2 cm cubes and boil for 10 minutes, adding the peas for the last 3. Drain well.",
              ar: "تقطيع البطاطس مكعبات بحجم 2 سم وسلقها 10 دقائق، مع إضافة البازلاء في آخر 3 دقائق، ثم التصفية جيدًا.",
              fr: "Faites cuire les pommes de terre en dés de 2 cm 10 minutes à l’eau bouillante, en ajoutant les petits pois 3 minutes avant la fin. Égouttez.",
              es: "Hierve las papas en cubos de 2 cm durante 10 minutos y añade los guisantes en los últimos 3. Escurre bien.",
            },
            durationSec: 600,
          },
          {
            id: 3,
            text: {
              en: "Slice the onion and soften it in the oil in a 24 cm non-stick frying pan for 5 minutes.",
              ar: "تقطيع البصلة شرائح وتشويحها بالزيت 5 دقائق في مقلاة غير لاصقة قطرها 24 سم.",
              fr: "Faites fondre l’oignon émincé 5 minutes dans l’huile, dans une poêle antiadhésive de 24 cm.",
              es: "Sofríe la cebolla en tiras con el aceite durante 5 minutos, en una sartén antiadherente de 24 cm.",
            },
            durationSec: 300,
          },
          {
            id: 4,
            text: {
              en: "Add the vegetables, beaten eggs, crumbled feta and pepper. Cover and cook on low for about 12 minutes, until the centre is firm.",
              ar: "إضافة الخضار والبيض المخفوق والفيتا المفتتة والفلفل، ثم التغطية والطهي على نار هادئة نحو 12 دقيقة حتى يتماسك الوسط.",
              fr: "Ajoutez les légumes, les œufs battus et la feta émiettée. Poivrez, couvrez et laissez cuire environ 12 minutes à feu doux, jusqu’à ce que le centre soit pris.",
              es: "Añade las verduras, los huevos batidos, el feta desmenuzado y pimienta. Tapa y cocina unos 12 minutos a fuego bajo, hasta que cuaje el centro.",
            },
            durationSec: 720,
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
      id: "lentil-soup",
      category: "nutrition",
      title: {
        en: "Lemony red lentil soup",
        ar: "شوربة العدس بالليمون",
        fr: "Soupe de lentilles au citron",
        es: "Sopa de lentejas al limón",
      },
      rule: { kind: "beforeBed", minutes: 270 },
      days: [4],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 150 g red lentils, 2 carrots, 1 onion, 800 ml vegetable stock, 15 ml olive oil, 3 g cumin and half a lemon, plus 2 slices of bread for tonight.",
              ar: "لحصتين: 150 غ من العدس الأحمر، وجزرتان، وبصلة، و800 مل من مرق الخضار، و15 مل من زيت الزيتون، و3 غ من الكمون، ونصف ليمونة، وشريحتا خبز لهذا المساء.",
              fr: "Pour 2 portions : 150 g de lentilles corail, 2 carottes, 1 oignon, 800 ml de bouillon de légumes, 15 ml d’huile d’olive, 3 g de cumin, un demi-citron et 2 tranches de pain pour ce soir.",
              es: "Para 2 porciones: 150 g de lentejas rojas, 2 zanahorias, 1 cebolla, 800 ml de caldo de verduras, 15 ml de aceite de oliva, 3 g de comino, medio limón y 2 rebanadas de pan para hoy.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Finely chop the onion and carrots and soften them in the oil with the cumin for 6 minutes.",
              ar: "فرم البصلة والجزر وتشويحهما في الزيت مع الكمون 6 دقائق.",
              fr: "Hachez l’oignon et les carottes, puis faites-les suer 6 minutes dans l’huile avec le cumin.",
              es: "Pica la cebolla y las zanahorias y sofríelas 6 minutos en el aceite con el comino.",
            },
            durationSec: 360,
          },
          {
            id: 3,
            text: {
              en: "Add the rinsed lentils and the stock. Bring to the boil, then simmer half covered for 20 minutes, until the lentils fall apart.",
              ar: "إضافة العدس المغسول والمرق، وبعد الغليان تُترك القدر نصف مغطاة على نار هادئة 20 دقيقة حتى يذوب العدس.",
              fr: "Ajoutez les lentilles rincées et le bouillon. Portez à ébullition, puis laissez mijoter 20 minutes à demi couvert, jusqu’à ce qu’elles se défassent.",
              es: "Añade las lentejas enjuagadas y el caldo. Cuando hierva, cocina 20 minutos a fuego bajo, con la olla medio tapada, hasta que se deshagan.",
            },
            durationSec: 1200,
          },
          {
            id: 4,
            text: {
              en: "Mash or blend, squeeze in the lemon and season to taste. Serve with the bread.",
              ar: "هرس الشوربة أو خلطها، ثم عصر الليمون فوقها وضبط الملح وتقديمها مع الخبز.",
              fr: "Écrasez ou mixez, pressez le citron et rectifiez l’assaisonnement. Accompagnez du pain.",
              es: "Tritura, exprime el limón y ajusta la sal. Acompaña con el pan.",
            },
            durationSec: null,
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
        en: "Easy leftovers night",
        ar: "عشاء سهل مما تبقّى",
        fr: "Soirée restes, sans effort",
        es: "Cena fácil con lo que quedó",
      },
      rule: { kind: "beforeBed", minutes: 255 },
      days: [5],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Warm yesterday’s soup with a splash of water for about 5 minutes, stirring, until it bubbles throughout.",
              ar: "تسخين شوربة الأمس مع قليل من الماء نحو 5 دقائق، مع التحريك حتى تغلي.",
              fr: "Réchauffez la soupe d’hier avec un peu d’eau environ 5 minutes, en remuant, jusqu’à ébullition.",
              es: "Calienta la sopa de ayer con un poco de agua unos 5 minutos, removiendo, hasta que hierva.",
            },
            durationSec: 300,
          },
          {
            id: 2,
            text: {
              en: "Toast 2 slices of bread and top with 40 g feta. Squeeze the spare lemon half into the soup.",
              ar: "تحميص شريحتي خبز وتغطيتهما بـ40 غ من الفيتا، وعصر نصف الليمونة المتبقي فوق الشوربة.",
              fr: "Grillez 2 tranches de pain et garnissez-les de 40 g de feta. Pressez le demi-citron restant dans la soupe.",
              es: "Tuesta 2 rebanadas de pan y cúbrelas con 40 g de feta. Exprime en la sopa el medio limón que quedó.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "After dinner, see what is left before tomorrow’s shop. Throw out cooked food that is more than 2 days old.",
              ar: "بعد العشاء، تفقّد الثلاجة استعدادًا لتسوّق الغد، والتخلص من أي طعام مطبوخ مضى عليه أكثر من يومين.",
              fr: "Après le dîner, regardez ce qu’il reste avant les courses de demain. Jetez les plats cuits depuis plus de 2 jours.",
              es: "Después de cenar, mira qué queda antes de la compra de mañana. Desecha lo cocinado hace más de 2 días.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "lemon-salmon",
      category: "nutrition",
      title: {
        en: "Lemon salmon with broccoli",
        ar: "سلمون بالليمون والبروكلي",
        fr: "Saumon au citron et brocoli",
        es: "Salmón al limón con brócoli",
      },
      rule: { kind: "beforeBed", minutes: 285 },
      days: [6],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 2 servings: 2 salmon fillets (130 g each), 400 g potatoes, 300 g broccoli, 1 lemon, 20 ml olive oil, salt and pepper. Heat the oven to 200 °C.",
              ar: "لحصتين: شريحتا سلمون (130 غ للواحدة)، و400 غ من البطاطس، و300 غ من البروكلي، وليمونة، و20 مل من زيت الزيتون، وملح وفلفل. يُسخَّن الفرن إلى 200 درجة مئوية.",
              fr: "Pour 2 portions : 2 pavés de saumon de 130 g, 400 g de pommes de terre, 300 g de brocoli, 1 citron, 20 ml d’huile d’olive, sel et poivre. Préchauffez le four à 200 °C.",
              es: "Para 2 porciones: 2 filetes de salmón de 130 g, 400 g de papas, 300 g de brócoli, 1 limón, 20 ml de aceite de oliva, sal y pimienta. Precalienta el horno a 200 °C.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Cut the potatoes into 2 cm cubes, toss on a tray with half the oil and roast for 20 minutes.",
              ar: "تقطيع البطاطس مكعبات بحجم 2 سم، وتقليبها في صينية مع نصف الزيت، ثم شيّها 20 دقيقة.",
              fr: "Coupez les pommes de terre en dés de 2 cm, enrobez-les de la moitié de l’huile sur une plaque et enfournez 20 minutes.",
              es: "Corta las papas en cubos de 2 cm, mézclalas en una bandeja con la mitad del aceite y hornea 20 minutos.",
            },
            durationSec: 1200,
          },
          {
            id: 3,
            text: {
              en: "Add the salmon and the broccoli in small florets. Drizzle with the remaining oil, season and top with half the lemon, sliced.",
              ar: "إضافة السلمون وزهرات البروكلي الصغيرة وبقية الزيت والملح والفلفل، ثم توزيع شرائح نصف الليمونة فوقها.",
              fr: "Ajoutez le saumon et le brocoli en petits bouquets. Arrosez du reste d’huile, assaisonnez et couvrez d’un demi-citron en rondelles.",
              es: "Añade el salmón y el brócoli en ramitos. Rocía con el resto del aceite, salpimienta y cubre con medio limón en rodajas.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Roast for 14 minutes more, until the fish is opaque and flakes easily. Squeeze over the rest of the lemon.",
              ar: "الشيّ 14 دقيقة أخرى حتى ينضج السمك ويتفتت بسهولة بالشوكة، ثم عصر بقية الليمونة فوقه.",
              fr: "Poursuivez la cuisson 14 minutes : la chair doit être opaque et s’effeuiller facilement. Pressez le reste du citron.",
              es: "Hornea 14 minutos más, hasta que el pescado esté opaco y se separe con facilidad. Exprime encima el resto del limón.",
            },
            durationSec: 840,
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
  ],
};
