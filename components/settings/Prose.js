import { useLocale } from "../../context/ThemeContext.js";
import { Column, SectionTitle, Text } from "../ui/index.js";

/** The titled paragraphs that the catalogues hold under `legal.<name>.sections`. */
export default function Prose({ name }) {
  const sections = useLocale().t(`legal.${name}.sections`, {
    returnObjects: true,
  });
  return sections.map(({ title, body }) => (
    <Column key={title} gap="xs">
      <SectionTitle title={title} />
      <Text color="secondary">{body}</Text>
    </Column>
  ));
}
