import {
  Button,
  Card,
  Column,
  Heading,
  Icon,
  Line,
  Notice,
  Problem,
  Screen,
  Spinner,
  Text,
} from "../components/ui/index.js";
import { usePaywall } from "../hooks/usePaywall.js";

const BENEFITS = ["edit", "adopt", "tune"];

export default function Paywall() {
  const {
    t,
    exits,
    standing,
    isSubscribed,
    catalogue,
    isBusy,
    offers,
    restore,
    links,
  } = usePaywall();
  const isUnavailable =
    !catalogue.isLoading && !catalogue.error && offers.length === 0;
  return (
    <Screen onBack={exits.onBack}>
      <Heading
        title={t(isSubscribed ? "paywall.subscribedTitle" : "paywall.title")}
        subtitle={standing}
      />
      <Card>
        {BENEFITS.map((benefit) => (
          <Line key={benefit}>
            <Icon name="check" color="done" />
            <Text>{t(`paywall.benefits.${benefit}`)}</Text>
          </Line>
        ))}
      </Card>
      <Text color="secondary">{t("paywall.staysFree")}</Text>
      <Column gap="md" style={{ marginTop: "auto" }}>
        {catalogue.isLoading && <Spinner />}
        <Problem error={catalogue.error} onRetry={catalogue.reload} />
        {isUnavailable && <Notice body={t("errors.purchases_unavailable")} />}
        {!isSubscribed &&
          offers.map(({ title, billed, buy }, index) => (
            <Button
              key={title}
              kind={index === 0 ? "main" : "outline"}
              title={`${title} · ${billed}`}
              disabled={isBusy}
              onPress={buy}
            />
          ))}
        {offers.length > 0 && (
          <Text variant="label" color="muted" centered>
            {t("paywall.renewal")}
          </Text>
        )}
        <Line wrap gap={null} style={{ justifyContent: "center" }}>
          {offers.length > 0 && (
            <Button
              kind="plain"
              title={t("paywall.restore")}
              onPress={restore}
            />
          )}
          {links.map((link) => (
            <Button key={link.title} kind="plain" {...link} />
          ))}
        </Line>
      </Column>
    </Screen>
  );
}
