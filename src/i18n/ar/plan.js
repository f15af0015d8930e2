export const welcome = {
  headline: "يوم أكثر اتزانًا، نقطة بعد نقطة.",
  pitch:
    "تذكيرات للنوم والماء والحركة والأكل الصحي، تأتي على إيقاع يومك وتصمت حين يبدأ استرخاؤك.",
  continueOffline: "المتابعة دون اتصال",
  trial: "مجانًا لمدة 14 يومًا، بلا بطاقة دفع.",
};

export const quiz = {
  progress: "الخطوة {{position}} من {{total}}",
  next: "التالي",
  finish: "إعداد خطتي",
  quickStart: "بدء سريع",
  quickStartHint: "وقتك ضيق؟ نكمل الباقي عنك، ويمكنك تغيير كل شيء لاحقًا.",
  notMedical:
    "هذا الهدف تقدير عام وليس نصيحة طبية. يمكنك تحديد هدفك الخاص في «العادات».",
  levels: {
    low: "جلوس معظم الوقت، مع قليل من الرياضة.",
    moderate: "وقوف وحركة كثيرة، أو رياضة بضع مرات في الأسبوع.",
    high: "عمل بدني، أو تدريب مكثف في معظم الأيام.",
  },
  steps: {
    hours: {
      title: "متى يبدأ يومك ومتى ينتهي؟",
      hint: "استيقاظ مبكر أو عمل ليلي، كلاهما مناسب.",
    },
    weekend: {
      title: "هل تتأخر مواعيدك في عطلة الأسبوع؟",
      hint: "يتأخر موعدا الاستيقاظ والنوم معًا.",
    },
    body: {
      title: "نبذة عنك",
      hint: "لتحديد هدفك من الماء فقط.",
    },
    activity: {
      title: "ما مستوى نشاطك؟",
      hint: "في أسبوع عادي من أسابيعك.",
    },
    bottle: {
      title: "ما سعة زجاجتك؟",
      hint: "يصلك تذكير واحد لكل تعبئة.",
    },
    sitting: {
      title: "كم يدوم جلوسك كل يوم؟",
      hint: "سنضيف إليه استراحات قصيرة للحركة.",
    },
    checkIns: {
      title: "كم مرة يناسبك تصفح مواقع التواصل؟",
      hint: "لكل فترة تصفح بداية ونهاية.",
    },
    tone: {
      title: "بأي أسلوب نذكّرك؟",
      hint: "يمكنك تغييره لكل عادة لاحقًا.",
    },
  },
};

export const fields = {
  wakeTime: "موعد الاستيقاظ",
  bedTime: "موعد النوم",
  inBed: "{{duration}} في السرير",
  weekendShiftMin: "التأخير في العطلة",
  weekendHours: "في العطلة، الاستيقاظ عند {{wake}} والنوم عند {{bed}}.",
  weekendDays: "أيام العطلة",
  shortNight: "هكذا لا يبقى للنوم قبل يوم {{weekday}} إلا {{duration}}.",
  windDownMin: "مدة الاسترخاء",
  weightKg: "الوزن",
  sex: "الجنس",
  activity: "النشاط",
  bottleMl: "سعة الزجاجة",
  ownTargetMl: "هدفك الخاص",
  ownTargetHint:
    "يمكن ترك هدفك الخاص فارغًا لاستخدام المقدار المقترح: {{amount}}.",
  refills_zero: "لا تعبئات لزجاجتك بسعة {{bottle}}",
  refills_one: "تعبئة واحدة لزجاجتك بسعة {{bottle}}",
  refills_two: "تعبئتان لزجاجتك بسعة {{bottle}}",
  refills_few: "{{count}} تعبئات لزجاجتك بسعة {{bottle}}",
  refills_many: "{{count}} تعبئة لزجاجتك بسعة {{bottle}}",
  refills_other: "{{count}} تعبئة لزجاجتك بسعة {{bottle}}",
  sittingStart: "بداية الجلوس",
  followsWaking: "بعد استيقاظك بساعتين",
  followWaking: "البدء بعد استيقاظي بساعتين",
  sittingHours: "ساعات الجلوس",
  sittingDays: "أيام الجلوس",
  intervalMin: "استراحة كل",
  checkIns: "فترات التصفح يوميًا",
  windowMin: "مدة كل فترة",
  cutoffMin: "إنهاء الأكل قبل النوم",
  cutoffHint: "إذا جاء هذا الموعد بعد إطفاء الشاشات، يرن التذكير عند إطفائها.",
  tone: "أسلوب التذكير",
};

export const highWater = {
  title: "{{amount}} كمية كبيرة من الماء",
  body: "قد يضر شرب ما يفوق حاجتك بكثير. عند الشك، يُنصح باختيار الهدف الأقل واستشارة طبيب.",
  lower: "خفض الهدف إلى {{amount}}",
  keep: "إبقاء {{amount}}",
};

export const preview = {
  yourDay: "يومك",
  weekday: "يوم عادي",
  weekend: "يوم عطلة",
  wake: "الاستيقاظ {{time}}",
  quietFrom: "الهدوء من {{time}}",
  count_zero: "لا تذكيرات",
  count_one: "تذكير واحد",
  count_two: "تذكيران",
  count_few: "{{count}} تذكيرات",
  count_many: "{{count}} تذكيرًا",
  count_other: "{{count}} تذكير",
  dropped: "خارج الخطة، حفاظًا على ساعات هدوئك",
};

export const habits = {
  habit: "عادة",
  switchedOff: "عادة · متوقفة",
  new: "عادة جديدة",
  add: "إضافة عادة",
  lifestyleDetails: "التفاصيل والتحديثات",
  today_zero: "لا تذكيرات اليوم",
  today_one: "تذكير واحد اليوم",
  today_two: "تذكيران اليوم",
  today_few: "{{count}} تذكيرات اليوم",
  today_many: "{{count}} تذكيرًا اليوم",
  today_other: "{{count}} تذكير اليوم",
  perDay_zero: "لا تذكيرات يومية",
  perDay_one: "تذكير واحد في اليوم",
  perDay_two: "تذكيران في اليوم",
  perDay_few: "{{count}} تذكيرات في اليوم",
  perDay_many: "{{count}} تذكيرًا في اليوم",
  perDay_other: "{{count}} تذكير في اليوم",
  summaries: {
    sleep: "من {{wake}} إلى {{bed}}",
    hydration_zero: "{{amount}} بلا تعبئات",
    hydration_one: "{{amount}} في تعبئة واحدة",
    hydration_two: "{{amount}} على تعبئتين",
    hydration_few: "{{amount}} على {{count}} تعبئات",
    hydration_many: "{{amount}} على {{count}} تعبئة",
    hydration_other: "{{amount}} على {{count}} تعبئة",
    movement: "الفاصل {{interval}}، والجلوس {{sitting}}",
    screen_zero: "لا فترات تصفح (المدة {{duration}})",
    screen_one: "فترة تصفح واحدة مدتها {{duration}}",
    screen_two: "فترتا تصفح، كل منهما {{duration}}",
    screen_few: "{{count}} فترات تصفح، كل منها {{duration}}",
    screen_many: "{{count}} فترة تصفح، كل منها {{duration}}",
    screen_other: "{{count}} فترة تصفح، كل منها {{duration}}",
    nutrition: "{{duration}} بلا أكل قبل النوم",
  },
};

export const item = {
  name: "الاسم",
  category: "الفئة",
  when: "الموعد",
  time: "الوقت",
  days: "الأيام",
  rules: {
    afterWake: "بعد الاستيقاظ",
    beforeBed: "قبل النوم",
    clock: "وقت محدد",
  },
  onWaking: "عند الاستيقاظ",
  timed: {
    afterWake: "{{duration}} بعد الاستيقاظ",
    beforeBed: "{{duration}} قبل النوم",
  },
  checklist: "قائمة الخطوات",
  step: "الخطوة {{position}}",
  addStep: "إضافة خطوة",
  timer: "المؤقت",
  optional: "اختياري",
  moveUp: "نقل للأعلى: {{name}}",
  moveDown: "نقل للأسفل: {{name}}",
  remove: "إزالة: {{name}}",
};
