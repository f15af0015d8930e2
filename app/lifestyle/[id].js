import { Redirect } from "expo-router";
import {
  AdoptSheet,
  LifestyleOverview,
} from "../../components/lifestyle/index.js";
import { DeadEnd } from "../../components/shell/index.js";
import {
  Button,
  Chip,
  Group,
  Heading,
  Notice,
  Problem,
  Row,
  Screen,
  Spinner,
} from "../../components/ui/index.js";
import { useLifestyle } from "../../hooks/useLifestyle.js";

export default function Lifestyle() {
  const {
    t,
    exits,
    needsQuiz,
    error,
    reload,
    overview,
    buy,
    adopt,
    update,
    share,
    safety,
    sheet,
    ...detail
  } = useLifestyle();
  if (needsQuiz) return <Redirect href="/welcome" />;
  if (error?.code === "lifestyle_gone")
    return (
      <DeadEnd
        {...exits}
        title={t("lifestyle.goneTitle")}
        body={t("errors.lifestyle_gone")}
      />
    );
  if (detail.isBlocked)
    return (
      <DeadEnd
        {...exits}
        title={t("lifestyle.blockedTitle")}
        body={t("confirm.block.body")}
      />
    );
  if (!overview) {
    return (
      <Screen onBack={exits.onBack}>
        <Heading title={t("lifestyle.title")} />
        {error ? <Problem error={error} onRetry={reload} /> : <Spinner />}
      </Screen>
    );
  }

  const { locked, status, version } = overview.lifestyle;
  const footer = buy ? (
    <Button
      title={`${t("lifestyle.buy")} · ${overview.price}`}
      disabled={detail.isBusy}
      onPress={buy}
    />
  ) : (
    adopt && (
      <Button
        kind={detail.isAdopted ? "outline" : "main"}
        title={t(detail.isAdopted ? "lifestyle.adoptAgain" : "lifestyle.adopt")}
        onPress={adopt}
      />
    )
  );
  return (
    <Screen
      onBack={exits.onBack}
      corner={
        share && (
          <Chip icon="share" title={t("lifestyle.share")} onPress={share} />
        )
      }
      footer={footer}
    >
      <LifestyleOverview {...overview}>
        {status !== "published" && (
          <Notice title={t(`studio.statuses.${status}`)} />
        )}
        {locked && !detail.isAdopted && (
          <Notice
            icon="lock"
            body={t(buy ? "lifestyle.locked" : "errors.purchase_unconfirmed")}
            actions={[!buy && { title: t("common.retry"), onPress: reload }]}
          />
        )}
        {detail.isAdopted && (
          <Notice
            icon="check"
            color="done"
            title={t("lifestyle.inYourPlan")}
            actions={[
              update && {
                title: t("lifestyle.update", { version }),
                onPress: update,
              },
              { title: t("lifestyle.remove"), onPress: detail.remove },
            ]}
          />
        )}
      </LifestyleOverview>
      {safety && (
        <Group>
          <Row title={t("lifestyle.report")} onPress={safety.report} />
          <Row title={t("confirm.block.action")} onPress={safety.block} />
        </Group>
      )}
      {sheet && <AdoptSheet {...sheet} />}
    </Screen>
  );
}
