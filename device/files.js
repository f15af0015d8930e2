import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
  /** The share sheet is where both systems let a person choose a place for a file. */
  async save({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  /** Any type may be picked, since mail and drive apps often mislabel JSON. */
  async pick() {
    const { canceled, result } = await File.pickFileAsync();
    return canceled ? null : result;
  },
};
