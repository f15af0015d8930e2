export const home = {
  title: "اليوم",
  streak_zero: "سلسلة جديدة",
  streak_one: "سلسلة يوم واحد",
  streak_two: "سلسلة يومين",
  streak_few: "سلسلة {{count}} أيام",
  streak_many: "سلسلة {{count}} يومًا",
  streak_other: "سلسلة {{count}} يوم",
  reminders: "التذكيرات",
  doneCount: "تم {{done}} من {{due}}",
  nothingDue: "لا شيء مقرر",
  doneEarlier: "ما تم سابقًا",
  when: { now: "الآن", next: "التالي", tomorrow: "غدًا" },
  rest: {
    closed: {
      title: "هذا كل شيء لليوم",
      body: "يبقى Dotwell صامتًا حتى استيقاظك. نومًا هنيئًا.",
    },
    clear: {
      title: "لا مزيد من التذكيرات اليوم",
      body: "بقية اليوم لك.",
    },
  },
};

export const dots = {
  day: "اليوم {{day}} من 365",
  year: "السنة {{year}}",
  summary:
    "سنة من النقاط، اليوم {{day}} من 365. الأيام المكتملة: {{complete}}. المكتملة جزئيًا: {{partial}}. المتوقفة مؤقتًا: {{paused}}.",
  today: "اليوم: {{state}}.",
  rule: "يكتمل اليوم بإنجاز 80% من تذكيراته.",
  states: {
    complete: "مكتمل",
    partial: "مكتمل جزئيًا",
    empty: "فارغ",
    paused: "متوقف مؤقتًا",
    future: "لم يأتِ بعد",
  },
};

export const slots = {
  refillOf: "التعبئة {{position}} من {{total}}",
  titles: {
    wake: "الاستيقاظ",
    screensOff: "إطفاء الشاشات",
    refill: "التعبئة {{position}}",
    break: "استراحة حركة",
    checkInStart: "بداية التصفح",
    checkInEnd: "نهاية التصفح",
    cutoff: "إنهاء الأكل",
    item: "تذكير",
  },
  hints: {
    wake: "قليل من الضوء يبدأ به يومك",
    screensOff: "حان وقت الاسترخاء",
    cutoff: "مع وصفة شاي",
  },
  kinds: {
    none: "بلا قائمة",
    cardio: "كارديو",
    flexibility: "مرونة",
    strength: "قوة",
    workout: "تمرين",
    recipe: "وصفة",
    todo: "مهام",
  },
  steps_zero: "لا خطوات",
  steps_one: "خطوة واحدة",
  steps_two: "خطوتان",
  steps_few: "{{count}} خطوات",
  steps_many: "{{count}} خطوة",
  steps_other: "{{count}} خطوة",
};

export const outcomes = {
  done: "تم",
  skipped: "تم التخطي",
  missed: "فات موعده",
  open: "بالانتظار",
  paused: "متوقف مؤقتًا",
  notDue: "اختياري",
};

export const reminder = {
  snooze: "تأجيل 10 دقائق",
  skip: "تخطي",
  isDone: "تم الإنجاز",
  snoozedUntil: "مؤجل حتى {{time}}",
  timeLeft: "المتبقي من فترة التصفح",
  timer: { ready: "بدء", running: "إيقاف مؤقت", paused: "استئناف" },
  pastTitle: "انتهى ذلك اليوم",
  pastBody:
    "كان هذا التذكير ليوم {{date}}، لذا لم توضع علامة الإنجاز. إن تم إنجازه، يمكنك وضعها في صفحة ذلك اليوم.",
  openDay: "فتح ذلك اليوم",
  goneTitle: "ليس في قائمة اليوم",
};

export const notifications = {
  title: "الإشعارات",
  offTitle: "الإشعارات متوقفة",
  offBody: "تذكيراتك كلها هنا، لكنها لن ترن إلا بعد السماح بالإشعارات.",
  actions: {
    denied: "فتح إعدادات النظام",
    undetermined: "السماح بالإشعارات",
  },
  states: {
    granted: "مسموح بها",
    denied: "غير مسموح بها",
    undetermined: "بانتظار الإذن",
  },
  exactTitle: "التذكير في موعده",
  exactBody:
    "قد يؤخر أندرويد التذكيرات مدة تصل إلى ساعة، وربما إلى ما بعد بدء الاسترخاء، ما لم يُمنح Dotwell إذن «المنبّهات والتذكيرات».",
  sendTest: "إرسال تذكير تجريبي",
  testSent: "سيرن التذكير خلال ثوانٍ.",
};

export const notices = {
  keepComing: "يُرجى فتح Dotwell لتستمر تذكيراتك.",
  testTitle: "تذكير تجريبي",
  testBody: "نجحت التجربة. هكذا ستظهر تذكيراتك.",
  pauseOverTitle: "انتهى الإيقاف المؤقت",
  pauseOverBody: "يكفي فتح Dotwell حين يناسبك لتعود تذكيراتك.",
};

export const pause = {
  title: "كتم أو إيقاف",
  quietFor: "مدة الكتم",
  restOfDay: "بقية اليوم",
  quietUntil: "كتم حتى {{time}}",
  quietHint: "لن يرن شيء، وتبقى تذكيراتك في القائمة.",
  pauseFor: "إيقاف مؤقت لمرض أو إجازة",
  pickDays: "يُرجى اختيار اليوم الأول، ثم الأخير.",
  pauseHint: "أيام الإيقاف المؤقت لا تقطع سلسلتك.",
  chosen: "محدد",
  pauseDays_zero: "إيقاف مؤقت",
  pauseDays_one: "إيقاف ليوم واحد",
  pauseDays_two: "إيقاف ليومين",
  pauseDays_few: "إيقاف لمدة {{count}} أيام",
  pauseDays_many: "إيقاف لمدة {{count}} يومًا",
  pauseDays_other: "إيقاف لمدة {{count}} يوم",
  pausedThrough: "إيقاف مؤقت حتى نهاية {{to}}",
  planned: "إيقاف مقرر: من {{from}} إلى {{to}}",
  resume: "استئناف",
  callOff: "إلغاء الإيقاف",
};
