import { updateLifestyle } from "../../actions/lifestyles.js";
import { confirm } from "./ask.js";

export async function confirmAndUpdateLifestyle(app, id) {
  const isConfirmed = await confirm(app, "updateLifestyle", { kind: "main" });
  if (isConfirmed) await updateLifestyle(app, id);
}
