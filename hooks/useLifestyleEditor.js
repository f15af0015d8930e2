import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { discardDraft, submitLifestyle } from "../actions/studio.js";
import { BLANK_ITEM } from "../constants/defaults.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { priceText, standingText } from "../src/i18n/lifestyleText.js";
import { confirm } from "./common/ask.js";
import { useExits } from "./common/useExits.js";
import { useOnReturn } from "./common/useOnReturn.js";
import { useProducts } from "./common/useProducts.js";
import { useStandings } from "./common/useStandings.js";
import { useSystemBack } from "./common/useSystemBack.js";
import { useTask } from "./common/useTask.js";
import { useDraft } from "./useDraft.js";
import { useDraftValidation } from "./useDraftValidation.js";

/** The handlers keep their identity, so typing in one item redraws no other. */
function useItems(change) {
  const app = useApp();
  const [openId, setOpenId] = useState(null);
  const handlers = useMemo(() => {
    const changeList = (edit) =>
      change((content) => ({ ...content, items: edit(content.items) }));
    function insert(at, itemOf) {
      const id = app.makeId().slice(0, 8);
      changeList((items) => [
        ...items.slice(0, at),
        { ...itemOf(items), id },
        ...items.slice(at),
      ]);
      setOpenId(id);
    }
    return {
      changeList,
      setOpenId,
      add: () => insert(Infinity, () => BLANK_ITEM),
      duplicate: (index) => insert(index + 1, (items) => items[index]),
      remove: async (id, name) =>
        (await confirm(app, "removeItem", { name })) &&
        changeList((items) => items.filter((item) => item.id !== id)),
    };
  }, [app, change]);
  return { openId, handlers };
}

export function useLifestyleEditor() {
  const app = useApp();
  const locale = useLocale();
  const { t } = locale;
  const exits = useExits();
  const { id } = useLocalSearchParams();
  const { stored, content, change, save, loading } = useDraft(id);
  const profile = useStored(({ plan }) => plan.profile);
  const creatorName = useStored(
    ({ docs }) => docs.sync.owner?.creatorName ?? "",
  );
  const standings = useStandings();
  const { products } = useProducts();
  const items = useItems(change);
  const { fieldErrors, validateDraft, scrollRef, handleItemLayout } =
    useDraftValidation(content, items.handlers.setOpenId);
  const [stage, setStage] = useState("editing");
  const [run] = useTask();
  useOnReturn(
    () =>
      stage === "signingIn" &&
      setStage(app.session.isActive() ? "publishing" : "editing"),
  );

  useSystemBack(stage === "previewing", () => setStage("editing"));

  if (!stored) return { t, exits, loading };
  const standing = standings.of(stored);
  const edit = () => setStage("editing");

  async function submit(request) {
    await save();
    await submitLifestyle(app, { id, ...request });
    standings.reload();
    edit();
    app.toast.set({ message: t(`studio.done.${request.action}`) });
  }

  function beginPublishing() {
    validateDraft();
    setStage(standings.isSignedIn ? "publishing" : "signingIn");
    if (!standings.isSignedIn) router.navigate("/sign-in");
  }

  function preview() {
    validateDraft();
    setStage("previewing");
  }

  async function discard() {
    if (!(await confirm(app, "deleteDraft"))) return;
    await save();
    await discardDraft(app, id, standing);
    exits.onBack();
  }

  const keepDraft = () =>
    standings.isSignedIn
      ? submit({ action: "draft", content })
      : save().then(() => app.toast.set({ message: t("studio.savedHere") }));

  return {
    t,
    exits,
    standing: standingText(standing, locale),
    hiddenReason: standing?.hiddenReason && locale.embed(standing.hiddenReason),
    scrollRef,
    form: {
      content,
      problems: fieldErrors,
      products,
      change,
      onItemLayout: handleItemLayout,
      ...items,
    },
    previewProps: stage === "previewing" && {
      lifestyle: {
        ...content,
        creator: { name: creatorName || t("studio.you") },
      },
      price: priceText(content, products, locale),
      profile,
    },
    publishProps: stage === "publishing" && {
      creatorName,
      onPublish: (name) =>
        submit({ action: "publish", content, creatorName: name }),
      onCancel: edit,
    },
    edit,
    preview: () => run(preview),
    publish: () => run(beginPublishing),
    keepDraft: () => run(keepDraft),
    openInStore:
      standing?.status === "published" &&
      (() => router.navigate(`/lifestyle/${id}`)),
    withdraw:
      standing?.status === "published" &&
      (() =>
        run(
          async () =>
            (await confirm(app, "withdraw")) && submit({ action: "withdraw" }),
        )),
    discard: standing?.version === 0 && (() => run(discard)),
  };
}
