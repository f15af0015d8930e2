export const weeklyMealPrep = {
  id: "weekly-meal-prep",
  tags: ["food", "budget", "focus"],
  title: {
    en: "Weekly Meal Prep",
    ar: "تحضير وجبات الأسبوع",
    fr: "Les repas de la semaine",
    es: "Comidas listas para la semana",
  },
  description: {
    en: "Cook on Sunday and Wednesday, and the week’s meals are ready. It starts with one Saturday shop, sized for one person. No dish waits in the fridge for more than three days, and Saturday’s dinner comes from the freezer.",
    ar: "طبخ يومي الأحد والأربعاء، ووجبات جاهزة طوال الأسبوع. البداية بجولة تسوّق يوم السبت بكميات تكفي شخصًا واحدًا. لا يبقى طبق في الثلاجة أكثر من 3 أيام، وعشاء السبت يأتي من المجمّد.",
    fr: "Cuisinez le dimanche et le mercredi, et la semaine est prête. Tout commence par les courses du samedi, prévues pour une personne. Aucun plat n’attend plus de trois jours au frais, et le dîner du samedi sort du congélateur.",
    es: "Cocina el domingo y el miércoles, y la semana queda resuelta. Todo empieza con la compra del sábado, pensada para una persona. Ningún plato pasa más de tres días en el refrigerador, y la cena del sábado sale del congelador.",
  },
  items: [
    {
      id: "breakfast-jar",
      category: "nutrition",
      title: {
        en: "An oat jar and a piece of fruit",
        ar: "برطمان شوفان وحبة فاكهة",
        fr: "Un bocal d’avoine et un fruit",
        es: "Un frasco de avena y una fruta",
      },
      rule: { kind: "afterWake", minutes: 30 },
      days: [1, 2, 3, 4, 5, 6],
      checklist: null,
    },
    {
      id: "mushroom-omelette",
      category: "nutrition",
      title: {
        en: "Sunday mushroom omelette",
        ar: "عجّة الأحد بالفطر",
        fr: "Omelette aux champignons",
        es: "Omelet de champiñones",
      },
      rule: { kind: "afterWake", minutes: 60 },
      days: [0],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 1 serving: 2 eggs, 100 g mushrooms, 20 g grated cheese, 1 pitta, 10 ml olive oil, salt and pepper.",
              ar: "لحصة واحدة: بيضتان، و100 غ من الفطر، و20 غ من الجبن المبشور، ورغيف، و10 مل من زيت الزيتون، وملح وفلفل.",
              fr: "Pour 1 portion : 2 œufs, 100 g de champignons, 20 g de fromage râpé, 1 pita, 10 ml d’huile d’olive, sel et poivre.",
              es: "Para 1 porción: 2 huevos, 100 g de champiñones, 20 g de queso rallado, 1 pan pita, 10 ml de aceite de oliva, sal y pimienta.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Slice the mushrooms and fry in the oil over a fairly high heat for 5 minutes, until browned.",
              ar: "تقطيع الفطر شرائح وتشويحه في الزيت على نار عالية نسبيًا 5 دقائق حتى يتحمّر.",
              fr: "Émincez les champignons et faites-les dorer 5 minutes dans l’huile, à feu assez vif.",
              es: "Corta los champiñones en láminas y dóralos 5 minutos en el aceite a fuego medio alto.",
            },
            durationSec: 300,
          },
          {
            id: 3,
            text: {
              en: "Lower the heat, pour in the beaten, seasoned eggs and cook for about 3 minutes, drawing in the edges, until set.",
              ar: "تخفيف النار وسكب البيض المخفوق المتبّل، وطهيه نحو 3 دقائق مع سحب الأطراف إلى الوسط حتى يتماسك.",
              fr: "Baissez le feu, versez les œufs battus et assaisonnés et laissez prendre environ 3 minutes, en ramenant les bords vers le centre.",
              es: "Baja el fuego, vierte los huevos batidos con sal y pimienta y deja cuajar unos 3 minutos, llevando los bordes al centro.",
            },
            durationSec: 180,
          },
          {
            id: 4,
            text: {
              en: "Scatter over the cheese, fold in half and serve with the warmed pitta.",
              ar: "نثر الجبن وطيّ العجّة نصفين، ثم تقديمها مع الرغيف الدافئ.",
              fr: "Parsemez de fromage, pliez en deux et servez avec la pita tiédie.",
              es: "Esparce el queso, dobla por la mitad y sirve con el pan pita caliente.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "fridge-check",
      category: "custom",
      title: {
        en: "Ten-minute kitchen check",
        ar: "جرد المطبخ في 10 دقائق",
        fr: "L’inventaire en dix minutes",
        es: "Revisa la cocina en diez minutos",
      },
      rule: { kind: "afterWake", minutes: 150 },
      days: [6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Clear a fridge shelf and throw out cooked food that has been there for more than 3 days. Check the fridge is at 4 °C or below.",
              ar: "إخلاء رف في الثلاجة والتخلص من أي طعام مطبوخ بقي فيها أكثر من 3 أيام، والتأكد من أن حرارتها لا تتجاوز 4 درجات مئوية.",
              fr: "Libérez une étagère du réfrigérateur et jetez les plats qui y sont depuis plus de 3 jours. Vérifiez qu’il est à 4 °C au plus.",
              es: "Despeja un estante del refrigerador y desecha lo cocinado que lleve ahí más de 3 días. Comprueba que esté a 4 °C o menos.",
            },
            durationSec: 240,
          },
          {
            id: 2,
            text: {
              en: "Look through the cupboard and freezer, and note what you can leave off today’s shopping list.",
              ar: "تفقّد خزانة المؤونة والمجمّد، وتدوين ما يمكن حذفه من قائمة مشتريات اليوم.",
              fr: "Passez en revue le placard et le congélateur, et notez ce que vous pouvez rayer de la liste de courses.",
              es: "Revisa la despensa y el congelador, y anota lo que puedes tachar de la lista de hoy.",
            },
            durationSec: 240,
          },
          {
            id: 3,
            text: {
              en: "Set out 6 shallow boxes and 3 jars with lids, plus tape and a pen for dates.",
              ar: "تجهيز 6 علب غير عميقة و3 برطمانات بأغطيتها، مع شريط لاصق وقلم لكتابة التواريخ.",
              fr: "Sortez 6 boîtes peu profondes et 3 bocaux avec leurs couvercles, du ruban adhésif et un feutre pour les dates.",
              es: "Prepara 6 recipientes bajos y 3 frascos con tapa, además de cinta y un marcador para las fechas.",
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
        en: "One shop for both cooks",
        ar: "تسوّق واحد ليومَي الطبخ",
        fr: "Toutes les courses en une fois",
        es: "Una compra para toda la semana",
      },
      rule: { kind: "afterWake", minutes: 180 },
      days: [6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Vegetables: 3 onions, 3 peppers, 2 courgettes, 2 carrots, 400 g sweet potatoes, 250 g cherry tomatoes, 100 g mushrooms, 1 garlic bulb.",
              ar: "الخضار: 3 بصلات، 3 حبات فلفل حلو، حبتا كوسا، جزرتان، 400 غ بطاطا حلوة، 250 غ طماطم كرزية، 100 غ فطر، رأس ثوم.",
              fr: "Légumes : 3 oignons, 3 poivrons, 2 courgettes, 2 carottes, 400 g de patates douces, 250 g de tomates cerises, 100 g de champignons, 1 tête d’ail.",
              es: "Verduras: 3 cebollas, 3 pimientos, 2 calabacines, 2 zanahorias, 400 g de batata (camote), 250 g de tomates cherry, 100 g de champiñones, 1 cabeza de ajo.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Fruit: 2 lemons, 120 g dried apricots and 6 pieces of seasonal fruit for breakfasts.",
              ar: "الفاكهة: ليمونتان، 120 غ مشمش مجفف، 6 حبات من فاكهة الموسم للفطور.",
              fr: "Fruits : 2 citrons, 120 g d’abricots secs et 6 fruits de saison pour le matin.",
              es: "Fruta: 2 limones, 120 g de albaricoques secos (orejones) y 6 frutas de temporada para los desayunos.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Tins: 3 of chopped tomatoes, 2 of kidney beans and 2 of chickpeas (400 g each), 2 of tuna (145 g each), 200 ml coconut milk.",
              ar: "المعلبات: 3 علب طماطم مقطعة وعلبتا فاصولياء حمراء وعلبتا حمص (400 غ للواحدة)، علبتا تونة (145 غ للواحدة)، 200 مل حليب جوز الهند.",
              fr: "Conserves : 3 de tomates concassées, 2 de haricots rouges et 2 de pois chiches (400 g chacune), 2 de thon (145 g chacune), 200 ml de lait de coco.",
              es: "Latas: 3 de tomate troceado, 2 de frijoles rojos y 2 de garbanzos (400 g cada una), 2 de atún (145 g cada una), 200 ml de leche de coco.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Dry goods: 300 g oats, 260 g bulgur, 220 g short pasta, 60 g sunflower seeds, 8 wholemeal pittas (freeze half).",
              ar: "البقالة: 300 غ شوفان، 260 غ برغل، 220 غ معكرونة قصيرة، 60 غ بذور دوّار الشمس، 8 أرغفة عربية سمراء (يُجمَّد نصفها).",
              fr: "Épicerie : 300 g de flocons d’avoine, 260 g de boulgour, 220 g de pâtes courtes, 60 g de graines de tournesol, 8 pitas complètes (congelez-en la moitié).",
              es: "Despensa: 300 g de avena, 260 g de bulgur, 220 g de pasta corta, 60 g de semillas de girasol, 8 panes pita integrales (congela la mitad).",
            },
            durationSec: null,
          },
          {
            id: 5,
            text: {
              en: "Only if running low: olive oil, paprika, cumin, curry powder, chilli flakes, oregano, cinnamon, salt and pepper.",
              ar: "عند الحاجة فقط: زيت زيتون، بابريكا، كمون، كاري، فلفل حار مجروش، أوريغانو، قرفة، ملح، فلفل أسود.",
              fr: "S’il en manque : huile d’olive, paprika, cumin, curry, piment en flocons, origan, cannelle, sel et poivre.",
              es: "Solo si queda poco: aceite de oliva, pimentón, comino, curry, chile seco triturado, orégano, canela, sal y pimienta.",
            },
            durationSec: null,
          },
          {
            id: 6,
            text: {
              en: "Dairy and eggs: 600 ml milk, 2 pots of plain yoghurt (250 g each), 50 g hard cheese, 2 eggs.",
              ar: "الألبان والبيض: 600 مل حليب، عبوتا زبادي (250 غ للواحدة)، 50 غ جبن صلب، بيضتان.",
              fr: "Crèmerie : 600 ml de lait, 2 pots de yaourt nature de 250 g, 50 g de fromage à râper, 2 œufs.",
              es: "Lácteos y huevos: 600 ml de leche, 2 envases de yogur natural de 250 g, 50 g de queso para rallar, 2 huevos.",
            },
            durationSec: null,
          },
          {
            id: 7,
            text: {
              en: "Last, so they stay cold: 600 g boneless chicken thighs and 400 g beef mince for tomorrow, 200 g frozen spinach, 150 g frozen sweetcorn.",
              ar: "في آخر الجولة لتبقى باردة: 600 غ أفخاذ دجاج بلا عظم و400 غ لحم بقر مفروم للغد، 200 غ سبانخ مجمدة، 150 غ ذرة مجمدة.",
              fr: "En dernier, pour les garder au froid : 600 g de hauts de cuisse de poulet désossés et 400 g de bœuf haché pour demain, 200 g d’épinards et 150 g de maïs surgelés.",
              es: "Al final, para que sigan fríos: 600 g de muslos de pollo sin hueso y 400 g de carne molida de res para mañana, 200 g de espinacas y 150 g de maíz congelados.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "chicken-boxes",
      category: "nutrition",
      title: {
        en: "Chicken and bulgur lunch boxes",
        ar: "علب غداء بالدجاج والبرغل",
        fr: "Boîtes poulet-boulgour",
        es: "Almuerzos de pollo con bulgur",
      },
      rule: { kind: "afterWake", minutes: 270 },
      days: [0],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 4 servings: 600 g boneless chicken thighs, 260 g bulgur, 2 peppers, 2 courgettes, 1 onion, 1 lemon, 30 ml olive oil, 6 g paprika and salt.",
              ar: "لأربع حصص: 600 غ من أفخاذ الدجاج بلا عظم، و260 غ من البرغل، وحبتا فلفل حلو، وحبتا كوسا، وبصلة، وليمونة، و30 مل من زيت الزيتون، و6 غ من البابريكا، وملح.",
              fr: "Pour 4 portions : 600 g de hauts de cuisse de poulet désossés, 260 g de boulgour, 2 poivrons, 2 courgettes, 1 oignon, 1 citron, 30 ml d’huile d’olive, 6 g de paprika, sel.",
              es: "Para 4 porciones: 600 g de muslos de pollo sin hueso, 260 g de bulgur, 2 pimientos, 2 calabacines, 1 cebolla, 1 limón, 30 ml de aceite de oliva, 6 g de pimentón y sal.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Heat the oven to 210 °C. Cut the vegetables into chunks and toss on a large tray with the chicken, oil, paprika and salt. Wash your hands and utensils.",
              ar: "تسخين الفرن إلى 210 درجات مئوية، وتقطيع الخضار وتقليبها في صينية واسعة مع الدجاج والزيت والبابريكا والملح، ثم غسل اليدين والأواني.",
              fr: "Préchauffez le four à 210 °C. Sur une grande plaque, mélangez les légumes en morceaux, le poulet, l’huile, le paprika et du sel. Lavez mains et ustensiles.",
              es: "Precalienta el horno a 210 °C. Trocea las verduras y mézclalas en una bandeja grande con el pollo, el aceite, el pimentón y sal. Lávate las manos y lava los utensilios.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Roast for 30 minutes, turning halfway, until the chicken reaches 75 °C in the middle, with no pink left.",
              ar: "الشيّ 30 دقيقة مع التقليب في منتصف المدة، حتى تبلغ حرارة قلب الدجاج 75 درجة مئوية ويزول لونه الوردي.",
              fr: "Enfournez 30 minutes en retournant à mi-cuisson : le poulet doit atteindre 75 °C à cœur, sans trace rosée.",
              es: "Hornea 30 minutos, dando la vuelta a la mitad, hasta que el pollo llegue a 75 °C en el centro, sin partes rosadas.",
            },
            durationSec: 1800,
          },
          {
            id: 4,
            text: {
              en: "Bring the bulgur to the boil in 520 ml salted water, cover and cook on low for 12 minutes, until the water is absorbed.",
              ar: "غلي البرغل في 520 مل من الماء المملّح، ثم تغطيته وطهيه على نار هادئة 12 دقيقة حتى يتشرّب الماء.",
              fr: "Portez le boulgour à ébullition dans 520 ml d’eau salée, couvrez et laissez cuire 12 minutes à feu doux, jusqu’à absorption.",
              es: "Hierve el bulgur en 520 ml de agua con sal, tapa y cocina 12 minutos a fuego bajo, hasta que la absorba.",
            },
            durationSec: 720,
          },
          {
            id: 5,
            text: {
              en: "Slice the chicken. Stir the vegetables, tray juices and lemon juice into the bulgur, then divide it all into 4. One serving is today’s lunch.",
              ar: "تقطيع الدجاج شرائح، وخلط البرغل بالخضار ومرق الصينية وعصير الليمون، ثم تقسيم الكل إلى 4 حصص، إحداها لغداء اليوم.",
              fr: "Tranchez le poulet. Mêlez au boulgour les légumes, le jus de cuisson et le jus du citron, puis faites 4 portions, dont une pour ce midi.",
              es: "Corta el pollo en tiras. Mezcla el bulgur con las verduras, el jugo de la bandeja y el del limón, y reparte en 4 porciones. Una es el almuerzo de hoy.",
            },
            durationSec: null,
          },
          {
            id: 6,
            text: {
              en: "Cool the other 3 in shallow boxes, date them and refrigerate within 1 hour. They keep for 3 days, up to Wednesday’s lunch.",
              ar: "تبريد الحصص الثلاث الباقية في علب غير عميقة وكتابة التاريخ عليها، وإدخالها الثلاجة خلال ساعة. تُحفظ 3 أيام، حتى غداء الأربعاء.",
              fr: "Laissez tiédir les 3 autres en boîtes peu profondes, datez-les et réfrigérez-les dans l’heure. Elles se gardent 3 jours, jusqu’à mercredi midi.",
              es: "Deja templar las otras 3 en recipientes bajos, ponles fecha y refrigéralas antes de 1 hora. Duran 3 días, hasta el almuerzo del miércoles.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "lunch-box",
      category: "nutrition",
      title: {
        en: "Lunch is in the box",
        ar: "الغداء جاهز في العلبة",
        fr: "Le déjeuner est dans la boîte",
        es: "Tu almuerzo te espera",
      },
      rule: { kind: "afterWake", minutes: 330 },
      days: [1, 2, 3, 4, 5, 6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Take a lunch box and check it was made no more than 3 days ago. On the move, keep it in a cool bag with an ice pack.",
              ar: "أخذ علبة غداء والتأكد من أنه لم يمضِ على تحضيرها أكثر من 3 أيام. أثناء التنقل، تُحفظ في حقيبة عازلة مع عبوة ثلج.",
              fr: "Prenez une boîte et vérifiez qu’elle date de 3 jours au plus. En déplacement, gardez-la en sac isotherme avec un pain de glace.",
              es: "Toma un recipiente y comprueba que no tenga más de 3 días. Si sales, llévalo en una bolsa térmica con hielo.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Chicken and bulgur: sprinkle with water and reheat, once only, until steaming hot right through. Pasta salad: stir and eat cold.",
              ar: "الدجاج بالبرغل: يُرشّ بالماء ويُسخَّن مرة واحدة فقط حتى يتصاعد البخار من وسطه. سلطة المعكرونة: تُقلَّب وتؤكل باردة.",
              fr: "Poulet-boulgour : ajoutez un filet d’eau et réchauffez, une seule fois, jusqu’à ce que le plat fume à cœur. Salade de pâtes : mélangez et servez froid.",
              es: "Pollo con bulgur: rocía con agua y recalienta, solo una vez, hasta que el centro humee. Ensalada de pasta: remueve y cómela fría.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Take a proper break to eat, then wash the box so it is ready for the next batch.",
              ar: "أخذ استراحة حقيقية للأكل، ثم غسل العلبة لتكون جاهزة للطبخة التالية.",
              fr: "Accordez-vous une vraie pause, puis lavez la boîte pour la prochaine fournée.",
              es: "Haz una pausa de verdad para comer y luego lava el recipiente para la próxima tanda.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "beef-chilli",
      category: "nutrition",
      title: {
        en: "Big pot of beef chilli",
        ar: "يخنة اللحم والفاصولياء الحارة",
        fr: "Grande cocotte de chili",
        es: "Una olla de chili con carne",
      },
      rule: { kind: "beforeBed", minutes: 315 },
      days: [0],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 4 servings: 400 g beef mince, 1 onion, 2 carrots, 2 garlic cloves, 2 tins each of tomatoes and kidney beans (400 g tins) and 15 ml olive oil.",
              ar: "لأربع حصص: 400 غ من لحم البقر المفروم، وبصلة، وجزرتان، وفصّا ثوم، وعلبتا طماطم وعلبتا فاصولياء حمراء (400 غ للواحدة)، و15 مل من زيت الزيتون.",
              fr: "Pour 4 portions : 400 g de bœuf haché, 1 oignon, 2 carottes, 2 gousses d’ail, 2 boîtes de tomates et 2 de haricots rouges (400 g chacune), 15 ml d’huile d’olive.",
              es: "Para 4 porciones: 400 g de carne molida de res, 1 cebolla, 2 zanahorias, 2 dientes de ajo, 2 latas de tomate y 2 de frijoles rojos (400 g cada una) y 15 ml de aceite de oliva.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Finely chop the onion, carrots and garlic and soften in the oil in a large pot for 6 minutes.",
              ar: "فرم البصلة والجزر والثوم، وتشويحها بالزيت في قدر كبيرة 6 دقائق.",
              fr: "Hachez l’oignon, les carottes et l’ail, puis faites-les suer 6 minutes à l’huile dans une cocotte.",
              es: "Pica la cebolla, las zanahorias y el ajo y sofríelos 6 minutos con el aceite en una olla grande.",
            },
            durationSec: 360,
          },
          {
            id: 3,
            text: {
              en: "Turn up the heat and brown the beef for 7 minutes, breaking it up. Stir in 5 g cumin, 5 g paprika and a pinch of chilli flakes.",
              ar: "رفع النار وتحمير اللحم 7 دقائق مع تفتيته، ثم إضافة 5 غ من الكمون و5 غ من البابريكا ورشة فلفل حار.",
              fr: "Montez le feu et faites dorer la viande 7 minutes en l’égrenant. Ajoutez 5 g de cumin, 5 g de paprika et une pincée de piment.",
              es: "Sube el fuego y dora la carne 7 minutos, desmenuzándola. Añade 5 g de comino, 5 g de pimentón y una pizca de chile.",
            },
            durationSec: 420,
          },
          {
            id: 4,
            text: {
              en: "Add the tomatoes, drained beans and 200 ml water. Simmer half covered for 35 minutes, stirring now and then, and season.",
              ar: "إضافة الطماطم والفاصولياء المصفّاة و200 مل من الماء، وترك القدر نصف مغطاة على نار هادئة 35 دقيقة مع التحريك أحيانًا، ثم ضبط الملح.",
              fr: "Ajoutez les tomates, les haricots égouttés et 200 ml d’eau. Laissez mijoter 35 minutes à demi couvert, en remuant parfois, puis assaisonnez.",
              es: "Agrega el tomate, los frijoles escurridos y 200 ml de agua. Cocina 35 minutos a fuego bajo con la olla medio tapada, removiendo a ratos, y sazona.",
            },
            durationSec: 2100,
          },
          {
            id: 5,
            text: {
              en: "Eat one serving with a warm pitta. Spoon the rest into 3 shallow boxes to cool, and date them.",
              ar: "تناول حصة مع رغيف دافئ، وتوزيع الباقي على 3 علب غير عميقة ليبرد، وكتابة التاريخ عليها.",
              fr: "Servez une portion avec une pita chaude. Laissez tiédir le reste dans 3 boîtes peu profondes et datez-les.",
              es: "Sirve una porción con un pan pita caliente. Deja templar el resto en 3 recipientes bajos y ponles fecha.",
            },
            durationSec: null,
          },
          {
            id: 6,
            text: {
              en: "Within 2 hours, refrigerate 2 boxes for Monday and Tuesday and freeze 1 for Saturday. It keeps for 3 days chilled or 3 months frozen.",
              ar: "خلال ساعتين، وضع علبتين في الثلاجة للاثنين والثلاثاء، وتجميد الثالثة للسبت. تُحفظ اليخنة 3 أيام مبرّدة أو 3 أشهر مجمّدة.",
              fr: "Dans les 2 heures, réfrigérez 2 boîtes pour lundi et mardi, et congelez la dernière pour samedi. Le chili se garde 3 jours au frais ou 3 mois congelé.",
              es: "Antes de 2 horas, refrigera 2 recipientes para el lunes y el martes y congela 1 para el sábado. Dura 3 días refrigerado o 3 meses congelado.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "tuna-pasta-boxes",
      category: "nutrition",
      title: {
        en: "Midweek cook: tuna pasta salad",
        ar: "طبخة الأربعاء: معكرونة بالتونة",
        fr: "Mercredi : salade pâtes-thon",
        es: "Miércoles: pasta fría con atún",
      },
      rule: { kind: "beforeBed", minutes: 315 },
      days: [3],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 3 servings: 220 g short pasta, 2 tins of tuna (145 g each), 250 g cherry tomatoes, 1 pepper, 150 g frozen sweetcorn, 1 lemon, 40 ml olive oil and oregano.",
              ar: "لثلاث حصص: 220 غ من المعكرونة، وعلبتا تونة (145 غ للواحدة)، و250 غ من الطماطم الكرزية، وحبة فلفل حلو، و150 غ من الذرة المجمدة، وليمونة، و40 مل من زيت الزيتون، وأوريغانو.",
              fr: "Pour 3 portions : 220 g de pâtes courtes, 2 boîtes de thon de 145 g, 250 g de tomates cerises, 1 poivron, 150 g de maïs surgelé, 1 citron, 40 ml d’huile d’olive, origan.",
              es: "Para 3 porciones: 220 g de pasta corta, 2 latas de atún de 145 g, 250 g de tomates cherry, 1 pimiento, 150 g de maíz congelado, 1 limón, 40 ml de aceite de oliva y orégano.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Boil the pasta in salted water for about 11 minutes, adding the sweetcorn for the last 4.",
              ar: "سلق المعكرونة في ماء مملّح نحو 11 دقيقة، مع إضافة الذرة في آخر 4 دقائق.",
              fr: "Faites cuire les pâtes environ 11 minutes à l’eau bouillante salée, en ajoutant le maïs 4 minutes avant la fin.",
              es: "Hierve la pasta en agua con sal unos 11 minutos y añade el maíz en los últimos 4.",
            },
            durationSec: 660,
          },
          {
            id: 3,
            text: {
              en: "Rinse under cold water until cool and drain well. Dice the pepper. Wash the tomatoes and leave them whole so they stay firm.",
              ar: "شطف المعكرونة بالماء البارد حتى تبرد وتصفيتها جيدًا، وتقطيع الفلفل مكعبات، وغسل الطماطم وتركها كاملة لتبقى متماسكة.",
              fr: "Rafraîchissez sous l’eau froide et égouttez bien. Coupez le poivron en dés. Lavez les tomates et laissez-les entières pour qu’elles restent fermes.",
              es: "Enfría bajo el chorro de agua y escurre bien. Corta el pimiento en cubos. Lava los tomates y déjalos enteros para que sigan firmes.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "Toss everything with the drained tuna, oil, lemon juice and a good pinch of oregano. Season to taste.",
              ar: "خلط الكل مع التونة المصفّاة والزيت وعصير الليمون ورشة سخية من الأوريغانو، ثم ضبط الملح والفلفل.",
              fr: "Mélangez le tout avec le thon égoutté, l’huile, le jus du citron et une bonne pincée d’origan. Salez et poivrez.",
              es: "Mezcla todo con el atún escurrido, el aceite, el jugo del limón y una buena pizca de orégano. Salpimienta.",
            },
            durationSec: null,
          },
          {
            id: 5,
            text: {
              en: "Divide between 3 dated boxes and refrigerate straight away. They keep for 3 days: lunch for Thursday, Friday and Saturday.",
              ar: "توزيع السلطة على 3 علب مؤرّخة وإدخالها الثلاجة فورًا. تُحفظ 3 أيام، لغداء الخميس والجمعة والسبت.",
              fr: "Répartissez dans 3 boîtes datées et réfrigérez aussitôt. Elles se gardent 3 jours : voilà les déjeuners de jeudi, vendredi et samedi.",
              es: "Reparte en 3 recipientes con fecha y refrigera enseguida. Duran 3 días: son los almuerzos del jueves, el viernes y el sábado.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "chickpea-curry",
      category: "nutrition",
      title: {
        en: "Midweek cook: chickpea curry",
        ar: "طبخة الأربعاء: كاري الحمص",
        fr: "Mercredi : curry de pois chiches",
        es: "Miércoles: curry de garbanzos",
      },
      rule: { kind: "beforeBed", minutes: 280 },
      days: [3],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 3 servings: 2 tins of chickpeas and 1 of tomatoes (400 g each), 400 g sweet potatoes, 200 g frozen spinach, 200 ml coconut milk, 1 onion and 2 garlic cloves.",
              ar: "لثلاث حصص: علبتا حمص وعلبة طماطم (400 غ للواحدة)، و400 غ من البطاطا الحلوة، و200 غ من السبانخ المجمدة، و200 مل من حليب جوز الهند، وبصلة، وفصّا ثوم.",
              fr: "Pour 3 portions : 2 boîtes de pois chiches et 1 de tomates (400 g chacune), 400 g de patates douces, 200 g d’épinards surgelés, 200 ml de lait de coco, 1 oignon, 2 gousses d’ail.",
              es: "Para 3 porciones: 2 latas de garbanzos y 1 de tomate (400 g cada una), 400 g de batata, 200 g de espinacas congeladas, 200 ml de leche de coco, 1 cebolla y 2 dientes de ajo.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Fry the chopped onion in 15 ml olive oil for 6 minutes, adding the crushed garlic and 12 g curry powder for the last minute.",
              ar: "تشويح البصلة المفرومة في 15 مل من زيت الزيتون 6 دقائق، مع إضافة الثوم المهروس و12 غ من الكاري في الدقيقة الأخيرة.",
              fr: "Faites revenir l’oignon haché 6 minutes dans 15 ml d’huile d’olive, en ajoutant l’ail écrasé et 12 g de curry une minute avant la fin.",
              es: "Sofríe la cebolla picada 6 minutos en 15 ml de aceite de oliva y añade el ajo machacado y 12 g de curry en el último minuto.",
            },
            durationSec: 360,
          },
          {
            id: 3,
            text: {
              en: "Add the sweet potatoes in 2 cm cubes, the drained chickpeas, tomatoes, coconut milk and 200 ml water. Cover and simmer for 20 minutes.",
              ar: "إضافة البطاطا الحلوة مكعبات بحجم 2 سم والحمص المصفّى والطماطم وحليب جوز الهند و200 مل من الماء، ثم التغطية والطهي على نار هادئة 20 دقيقة.",
              fr: "Ajoutez les patates douces en dés de 2 cm, les pois chiches égouttés, les tomates, le lait de coco et 200 ml d’eau. Couvrez et laissez mijoter 20 minutes.",
              es: "Agrega la batata en cubos de 2 cm, los garbanzos escurridos, el tomate, la leche de coco y 200 ml de agua. Tapa y cocina 20 minutos a fuego bajo.",
            },
            durationSec: 1200,
          },
          {
            id: 4,
            text: {
              en: "Stir in the spinach and cook for 6 minutes, until bubbling and the sweet potato is soft. Season and eat one serving with a pitta.",
              ar: "إضافة السبانخ والطهي 6 دقائق حتى يعود الغليان وتطرى البطاطا، ثم ضبط الملح وتناول حصة مع رغيف.",
              fr: "Incorporez les épinards et laissez bouillonner 6 minutes, jusqu’à ce que la patate douce soit fondante. Salez et servez une portion avec une pita.",
              es: "Incorpora las espinacas y cocina 6 minutos, hasta que hierva y la batata esté tierna. Sazona y sirve una porción con un pan pita.",
            },
            durationSec: 360,
          },
          {
            id: 5,
            text: {
              en: "Cool the rest in 2 shallow, dated boxes and refrigerate within 2 hours for Thursday and Friday. It keeps for 3 days.",
              ar: "تبريد الباقي في علبتين غير عميقتين مع كتابة التاريخ، وإدخالهما الثلاجة خلال ساعتين للخميس والجمعة. يُحفظ الكاري 3 أيام.",
              fr: "Laissez tiédir le reste dans 2 boîtes peu profondes, datez-les et réfrigérez dans les 2 heures pour jeudi et vendredi. Le curry se garde 3 jours.",
              es: "Deja templar el resto en 2 recipientes bajos con fecha y refrigera antes de 2 horas, para el jueves y el viernes. Dura 3 días.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "reheat-dinner",
      category: "nutrition",
      title: {
        en: "Heat up dinner",
        ar: "تسخين العشاء",
        fr: "Réchauffez le dîner",
        es: "Calienta la cena",
      },
      rule: { kind: "beforeBed", minutes: 255 },
      days: [1, 2, 4, 5],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Take one box from the fridge: chilli on Monday and Tuesday, curry on Thursday and Friday.",
              ar: "إخراج علبة واحدة من الثلاجة: اليخنة يومي الاثنين والثلاثاء، والكاري يومي الخميس والجمعة.",
              fr: "Sortez une boîte du réfrigérateur : chili le lundi et le mardi, curry le jeudi et le vendredi.",
              es: "Saca un recipiente del refrigerador: chili el lunes y el martes, curry el jueves y el viernes.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Heat in a pan with a splash of water for about 7 minutes, stirring, until it bubbles throughout. Reheat each serving only once.",
              ar: "التسخين في قدر مع قليل من الماء نحو 7 دقائق، مع التحريك حتى الغليان. يُعاد تسخين كل حصة مرة واحدة فقط.",
              fr: "Chauffez à la casserole avec un filet d’eau environ 7 minutes, en remuant, jusqu’à ébullition. Ne réchauffez chaque portion qu’une fois.",
              es: "Calienta en una olla con un poco de agua unos 7 minutos, removiendo, hasta que hierva. Recalienta cada porción solo una vez.",
            },
            durationSec: 420,
          },
          {
            id: 3,
            text: {
              en: "Toast a pitta, straight from the freezer if need be, and sit down to eat.",
              ar: "تحميص رغيف، من المجمّد مباشرة إن لزم، ثم الجلوس إلى المائدة.",
              fr: "Grillez une pita, même encore congelée, et passez à table.",
              es: "Tuesta un pan pita, aunque esté congelado, y siéntate a cenar.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "freezer-night",
      category: "nutrition",
      title: {
        en: "Easy leftovers night",
        ar: "عشاء سهل مما تبقّى",
        fr: "Soirée restes, sans effort",
        es: "Cena fácil con lo que quedó",
      },
      rule: { kind: "beforeBed", minutes: 255 },
      days: [6],
      checklist: {
        kind: "todo",
        steps: [
          {
            id: 1,
            text: {
              en: "Take out the chilli that thawed in the fridge. If it is still frozen, defrost it in the microwave. Eat within 24 hours of thawing and do not refreeze.",
              ar: "إخراج اليخنة التي ذابت في الثلاجة، أو إذابتها في الميكروويف إن بقيت مجمّدة. تؤكل خلال 24 ساعة من ذوبانها ولا يُعاد تجميدها.",
              fr: "Sortez le chili décongelé au réfrigérateur. S’il est encore pris, passez-le au micro-ondes. Consommez-le sous 24 heures, sans le recongeler.",
              es: "Saca el chili que se descongeló en el refrigerador. Si sigue congelado, usa el microondas. Cómelo antes de 24 horas y no lo vuelvas a congelar.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Heat in a pan with a splash of water for about 8 minutes, stirring, until it bubbles throughout.",
              ar: "تسخينها في قدر مع قليل من الماء نحو 8 دقائق، مع التحريك حتى تغلي.",
              fr: "Chauffez-le à la casserole avec un filet d’eau environ 8 minutes, en remuant, jusqu’à ébullition.",
              es: "Caliéntalo en una olla con un poco de agua unos 8 minutos, removiendo, hasta que hierva.",
            },
            durationSec: 480,
          },
          {
            id: 3,
            text: {
              en: "Grate 30 g cheese on top and serve with the last pitta, toasted and cut into triangles.",
              ar: "بشر 30 غ من الجبن فوقها، وتقديمها مع الرغيف الأخير محمّصًا ومقطّعًا مثلثات.",
              fr: "Râpez 30 g de fromage par-dessus et servez avec la dernière pita, grillée et coupée en triangles.",
              es: "Ralla encima 30 g de queso y sirve con el último pan pita, tostado y cortado en triángulos.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "oat-jars",
      category: "nutrition",
      title: {
        en: "Three jars of overnight oats",
        ar: "تحضير 3 برطمانات شوفان",
        fr: "Trois bocaux d’avoine d’avance",
        es: "Prepara tres frascos de avena",
      },
      rule: { kind: "beforeBed", minutes: 165 },
      days: [0, 3],
      checklist: {
        kind: "recipe",
        steps: [
          {
            id: 1,
            text: {
              en: "For 3 servings: 150 g oats, 300 ml milk, 250 g plain yoghurt, 60 g dried apricots, 30 g sunflower seeds and a pinch of cinnamon.",
              ar: "لثلاث حصص: 150 غ من الشوفان، و300 مل من الحليب، و250 غ من الزبادي، و60 غ من المشمش المجفف، و30 غ من بذور دوّار الشمس، ورشة قرفة.",
              fr: "Pour 3 portions : 150 g de flocons d’avoine, 300 ml de lait, 250 g de yaourt nature, 60 g d’abricots secs, 30 g de graines de tournesol et une pincée de cannelle.",
              es: "Para 3 porciones: 150 g de avena, 300 ml de leche, 250 g de yogur natural, 60 g de albaricoques secos, 30 g de semillas de girasol y una pizca de canela.",
            },
            durationSec: null,
          },
          {
            id: 2,
            text: {
              en: "Chop the apricots, stir everything together in a bowl and spoon into 3 jars.",
              ar: "تقطيع المشمش وخلط المكونات كلها في وعاء، ثم توزيعها على 3 برطمانات.",
              fr: "Coupez les abricots en dés, mélangez le tout dans un saladier et répartissez dans 3 bocaux.",
              es: "Pica los albaricoques, mezcla todo en un tazón y reparte en 3 frascos.",
            },
            durationSec: null,
          },
          {
            id: 3,
            text: {
              en: "Close, date and refrigerate for the next three breakfasts. They keep for 3 days.",
              ar: "إغلاق البرطمانات وكتابة التاريخ عليها ووضعها في الثلاجة لفطور الأيام التالية. تُحفظ 3 أيام.",
              fr: "Fermez, datez et réfrigérez pour les trois prochains petits-déjeuners. Les bocaux se gardent 3 jours.",
              es: "Tapa, pon la fecha y refrigera para los próximos tres desayunos. Duran 3 días.",
            },
            durationSec: null,
          },
          {
            id: 4,
            text: {
              en: "While the fridge is open, check that tonight’s boxes have all been put away.",
              ar: "التأكد بالمناسبة من أن علب هذا المساء كلها في الثلاجة أو المجمّد.",
              fr: "Profitez-en pour vérifier que toutes les boîtes de ce soir sont bien au froid.",
              es: "Aprovecha para comprobar que todos los recipientes de esta noche ya están guardados en frío.",
            },
            durationSec: null,
          },
        ],
      },
    },
    {
      id: "thaw-chilli",
      category: "nutrition",
      title: {
        en: "Thaw the chilli in the fridge",
        ar: "نقل اليخنة من المجمّد للثلاجة",
        fr: "Décongelez le chili au frigo",
        es: "Pasa el chili al refrigerador",
      },
      rule: { kind: "beforeBed", minutes: 105 },
      days: [5],
      checklist: null,
    },
  ],
};
