import { StyleSheet } from "react-native";
import { STORE_ORDERS } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { priceText } from "../../src/i18n/lifestyleText.js";
import { LifestyleCard } from "../lifestyle/index.js";
import {
  Column,
  List,
  Notice,
  Problem,
  Segmented,
  Spinner,
} from "../ui/index.js";

const ORDER_ROW = { id: "order row" };
const DRAW_DISTANCE = 2000;
const getRowType = (row) => (row === ORDER_ROW ? "order" : "card");

export default function StoreList({
  header,
  templates,
  community,
  adoptions,
  products,
  filter,
  changeFilter,
  isLoading,
  more,
  open,
}) {
  const locale = useLocale();
  const { t } = locale;
  const rows =
    community.length > 0 ? [...templates, ORDER_ROW, ...community] : templates;
  const badgeOf = (lifestyle) =>
    adoptions.some(({ id }) => id === lifestyle.id)
      ? t("store.adopted")
      : priceText(lifestyle, products, locale);

  const renderRow = ({ item }) => (
    <Column style={styles.row}>
      {item === ORDER_ROW ? (
        <Segmented
          label={t("store.community")}
          options={STORE_ORDERS}
          nameOf={(order) => t(`store.orders.${order}`)}
          value={filter.order}
          onChange={(order) => changeFilter({ order })}
        />
      ) : (
        <LifestyleCard lifestyle={item} badge={badgeOf(item)} onOpen={open} />
      )}
    </Column>
  );

  const footer = (
    <Column style={styles.row}>
      {isLoading && <Spinner />}
      <Problem error={more.error} onRetry={more.load} />
      {!isLoading && rows.length === 0 && (
        <Notice
          role="status"
          icon="search"
          title={t("store.emptyTitle")}
          body={t("store.emptyBody")}
        />
      )}
    </Column>
  );

  return (
    <List
      data={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}

      ListHeaderComponent={<Column gap="md">{header}</Column>}
      ListFooterComponent={footer}
      onEndReached={more.error ? undefined : more.load}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.md },
});
