import { router } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { loadTemplates } from "../actions/lifestyles.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { searchableTexts } from "../src/i18n/lifestyleText.js";
import { matchesSearch } from "../utils/lifestyles/search.js";
import { goTo } from "./common/navigation.js";
import { useLoaded } from "./common/useLoaded.js";
import { useOnReturn } from "./common/useOnReturn.js";
import { useProducts } from "./common/useProducts.js";

const TYPING_PAUSE_MS = 250;

const open = ({ id }) => router.navigate(`/lifestyle/${id}`);

function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function useCommunity({ query, tag, order }) {
  const { api } = useApp();
  const [wanted, setWanted] = useState({});
  const first = useLoaded(
    useCallback(
      () => api.browse({ query, tag, order }),
      [api, query, tag, order],
    ),
  );
  // Later pages stay for as long as they still follow on from the first.
  const thread = JSON.stringify([query, tag, order, first.data?.cursor]);
  const {
    pages = [],
    error,
    isLoading,
  } = wanted.thread === thread ? wanted : {};
  const { cursor } = pages[pages.length - 1] ?? first.data ?? {};
  useOnReturn(first.reload);

  async function loadMore() {
    if (!cursor || isLoading) return;
    const request = { thread, pages, isLoading: true };
    setWanted(request);
    const outcome = await api.browse({ query, tag, order, cursor }).then(
      (page) => ({ pages: [...pages, page] }),
      (refusal) => ({ pages, error: refusal }),
    );
    setWanted((latest) =>
      latest === request ? { thread, ...outcome } : latest,
    );
  }

  const listed =
    first.data && !first.error
      ? [first.data, ...pages].flatMap((page) => page.lifestyles)
      : [];
  return {
    // An adoption can move a lifestyle from one page to another while they load.
    lifestyles: [...new Map(listed.map((each) => [each.id, each])).values()],
    first,
    more: { error, isLoading, load: loadMore },
  };
}

export function useStore() {
  const locale = useLocale();
  const [filter, setFilter] = useState({ query: "", tag: "", order: "newest" });
  const { blockedCreators } = useStored(({ plan }) => plan.notes);
  const adoptions = useStored(({ plan }) => plan.lifestyles);
  const templates = useLoaded(loadTemplates);
  const community = useCommunity({
    ...filter,
    query: useSettled(filter.query.trim()),
  });

  const isMatch = (template) =>
    (!filter.tag || template.tags.includes(filter.tag)) &&
    (!filter.query ||
      matchesSearch(searchableTexts(template, [locale]), filter.query));
  const isAllowed = ({ creator }) =>
    blockedCreators.every(({ id }) => id !== creator.id);

  return {
    t: locale.t,
    filter,
    changeFilter: (fields) =>
      setFilter((current) => ({ ...current, ...fields })),
    templates: templates.data?.filter(isMatch) ?? [],
    community: community.lifestyles.filter(isAllowed),
    adoptions,
    products: useProducts().products,
    error: community.first.error,
    isLoading:
      (community.first.isLoading && !community.first.data) ||
      community.more.isLoading ||
      templates.isLoading,
    retry: community.first.reload,
    more: community.more,
    open,
    openStudio: goTo("/studio"),
  };
}
