import { ACTIVITIES, SEXES } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { Segmented } from "../ui/index.js";

const OPTIONS = { sex: SEXES, activity: ACTIVITIES };

export default function ProfileChoice({ form: { draft, setProfile }, name }) {
  const { t } = useLocale();
  return (
    <Segmented
      label={t(`fields.${name}`)}
      options={OPTIONS[name]}
      nameOf={(option) => t(`options.${option}`)}
      value={draft.profile[name]}
      onChange={(value) => setProfile({ [name]: value })}
    />
  );
}
