export const PRESSED = { opacity: 0.7 };
export const PRESSED_IN_MOTION = { ...PRESSED, transform: [{ scale: 0.98 }] };
export const SHEET_MS = 220;
