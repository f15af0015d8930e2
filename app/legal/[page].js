import { Prose } from "../../components/settings/index.js";
import { DeadEnd } from "../../components/shell/index.js";
import { Heading, Screen } from "../../components/ui/index.js";
import { useLegalPage } from "../../hooks/useLegalPage.js";

export default function LegalPage() {
  const { t, exits, page } = useLegalPage();
  if (!page) return <DeadEnd {...exits} />;
  return (
    <Screen onBack={exits.onBack}>
      <Heading title={t(`legal.${page}.title`)} />
      <Prose name={page} />
    </Screen>
  );
}
