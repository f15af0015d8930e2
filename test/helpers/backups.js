import {
  chooseBackup,
  exportBackup,
  restoreBackup,
} from "../../actions/backup.js";

export function ignoreProgress() {}

export async function exportBackupText(app) {
  await exportBackup(app, ignoreProgress);
  return app.files.savedFiles.at(-1).text;
}

/** Selects a file with `fileContent`, a string or bytes, and confirms the restore. */
export async function restoreBackupFile(app, fileContent) {
  app.files.selectedFile = new Blob([fileContent]);
  const backup = await chooseBackup(app, ignoreProgress);
  await restoreBackup(app, backup, ignoreProgress);
}
