import { Prose } from "../components/settings/index.js";
import { Wordmark } from "../components/shell/index.js";
import { Group, Heading, Row, Screen } from "../components/ui/index.js";
import { useAbout } from "../hooks/useLegalPage.js";

export default function About() {
  const { t, exits, version, links } = useAbout();
  return (
    <Screen onBack={exits.onBack}>
      <Heading title={t("legal.about.title")} />
      <Wordmark />
      <Group>
        <Row title={t("settings.version")} value={version} />
        {links.map((link) => (
          <Row key={link.title} {...link} />
        ))}
      </Group>
      <Prose name="about" />
    </Screen>
  );
}
