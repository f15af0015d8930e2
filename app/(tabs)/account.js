import { SyncStatus } from "../../components/account/index.js";
import {
  Group,
  Heading,
  IconTile,
  Notice,
  Row,
  Screen,
} from "../../components/ui/index.js";
import { useAccount } from "../../hooks/useAccount.js";

export default function Account() {
  const { t, user, ...account } = useAccount();
  return (
    <Screen isTab>
      <Heading title={t("tabs.account")} />
      {user ? (
        <>
          <Group>
            <Row
              strong
              byUser
              leading={<IconTile icon="account" color="done" />}
              title={user.email}
              subtitle={t("account.signedIn")}
            />
          </Group>
          <SyncStatus {...account.syncStatus} />
        </>
      ) : (
        <Notice
          icon="account"
          title={t("account.signedOut")}
          body={t(account.hasExpired ? "errors.unauthorized" : "account.pitch")}
          actions={[
            {
              kind: "main",
              title: t("account.signIn"),
              onPress: account.openSignIn,
            },
          ]}
        />
      )}
      <Group>
        <Row
          title={t("paywall.subscription")}
          subtitle={account.access}
          onPress={account.openPaywall}
        />
        <Row title={t("studio.title")} onPress={account.openStudio} />
        {user?.role === "moderator" && (
          <Row title={t("moderation.title")} onPress={account.openModeration} />
        )}
      </Group>
      {account.boughtLifestyles.length > 0 && (
        <Group title={t("account.purchases")}>
          {account.boughtLifestyles.map(({ id, title, onOpen }) => (
            <Row key={id} byUser title={title} onPress={onOpen} />
          ))}
        </Group>
      )}
      {user && (
        <Group>
          <Row title={t("account.signOut")} onPress={account.signOut} />
          <Row
            color="danger"
            title={t("confirm.deleteAccount.action")}
            onPress={account.deleteAccount}
          />
        </Group>
      )}
    </Screen>
  );
}
