export const common = {
  back: "رجوع",
  cancel: "إلغاء",
  close: "إغلاق",
  continue: "متابعة",
  done: "تم",
  everyDay: "كل يوم",
  listSeparator: "، ",
  loading: "جارٍ التحميل",
  notNow: "ليس الآن",
  offline: "لا اتصال بالإنترنت",
  offlineHint: "يحتاج هذا إلى اتصال. أما خطتك وتذكيراتك فتعمل من دونه.",
  quoted: "«{{text}}»",
  retry: "إعادة المحاولة",
  save: "حفظ",
  undo: "تراجع",
};

export const tabs = {
  today: "اليوم",
  habits: "العادات",
  store: "المتجر",
  settings: "الإعدادات",
  account: "الحساب",
};

export const shell = {
  faultTitle: "حدث أمر غير متوقع",
  goHome: "إلى صفحة اليوم",
  notFoundTitle: "لا شيء هنا",
  notFoundBody: "هذا الرابط لا يؤدي إلى أي صفحة في Dotwell.",
};

// The dual forms are nominative, so every sentence must place a formatted
// duration in a nominative position, never directly after a preposition.
export const units = {
  kg: "كغ",
  lb: "رطل",
  ml: "مل",
  oz: "أونصة",
  h: "س",
  min: "د",
  s: "ث",
  minutes_zero: "{{count}} دقيقة",
  minutes_one: "دقيقة",
  minutes_two: "دقيقتان",
  minutes_few: "{{count}} دقائق",
  minutes_many: "{{count}} دقيقة",
  minutes_other: "{{count}} دقيقة",
  hours_zero: "{{count}} ساعة",
  hours_one: "ساعة",
  hours_two: "ساعتان",
  hours_few: "{{count}} ساعات",
  hours_many: "{{count}} ساعة",
  hours_other: "{{count}} ساعة",
  hoursAndMinutes: "{{hours}} و{{minutes}}",
};

export const categories = {
  sleep: "النوم",
  hydration: "الماء",
  movement: "الحركة",
  screen: "الشاشات",
  nutrition: "التغذية",
  custom: "مخصصة",
};

export const options = {
  default: "افتراضي",
  firm: "حازم",
  balanced: "متوازن",
  gentle: "لطيف",
  female: "أنثى",
  male: "ذكر",
  unspecified: "بلا تحديد",
  low: "منخفض",
  moderate: "متوسط",
  high: "مرتفع",
  metric: "كغ · مل",
  imperial: "رطل · أونصة",
  system: "النظام",
  light: "فاتح",
  dark: "داكن",
};

export const settings = {
  language: "اللغة",
  units: "الوحدات",
  theme: "المظهر",
  windDown: "فترة الاسترخاء",
  windDownHint:
    "إطفاء الشاشات آخر تذكير في يومك. بعده يبقى Dotwell صامتًا حتى استيقاظك.",
  retake: "إعادة الاستبيان",
  toneSample: "مثال: {{sample}}",
  blocked: "الحسابات المحظورة",
  unblock: "إلغاء الحظر",
  version: "الإصدار",
};
