import { StoreFilters, StoreList } from "../../components/store/index.js";
import { Chip, Heading, Problem, Screen } from "../../components/ui/index.js";
import { useStore } from "../../hooks/useStore.js";

export default function Store() {
  const { t, error, retry, openStudio, ...store } = useStore();
  const header = (
    <>
      <Heading title={t("tabs.store")}>
        <Chip icon="edit" title={t("studio.title")} onPress={openStudio} />
      </Heading>
      <StoreFilters filter={store.filter} onChange={store.changeFilter} />
      <Problem error={error} onRetry={retry} />
    </>
  );
  return <Screen isTab list={<StoreList header={header} {...store} />} />;
}
