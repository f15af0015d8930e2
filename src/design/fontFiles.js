import regular from "@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf";
import strong from "@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf";
import { FONTS } from "./typography.js";

export const FONT_FILES = { [FONTS.regular]: regular, [FONTS.strong]: strong };
