import { purchase, restorePurchases } from "../actions/purchases.js";
import { SUBSCRIPTIONS } from "../constants/options.js";
import { useApp } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { accessText } from "../src/i18n/accountText.js";
import { useAccess } from "./common/useAccess.js";
import { useExits } from "./common/useExits.js";
import { useProducts } from "./common/useProducts.js";
import { useTask } from "./common/useTask.js";
import { useLegalLinks } from "./useLegalPage.js";

export function usePaywall() {
  const app = useApp();
  const locale = useLocale();
  const { t, format } = locale;
  const access = useAccess();
  const { products, ...catalogue } = useProducts();
  const [run, isBusy] = useTask();

  async function subscribe(id) {
    await purchase(app, id);
    app.toast.set({ message: t("paywall.thanks") });
  }

  return {
    t,
    exits: useExits(),
    standing: accessText(access, app.present(), locale),
    isSubscribed: access.subscription !== null,
    catalogue,
    isBusy,
    offers: SUBSCRIPTIONS.flatMap((id) =>
      products.filter((product) => product.id === id),
    ).map((product) => ({
      title: t(`paywall.plans.${product.id}`),
      billed: t(`paywall.billed.${product.id}`, {
        price: format.price(product),
      }),
      buy: () => run(() => subscribe(product.id)),
    })),
    restore: () =>
      run(async () =>
        app.toast.set({
          message: t(
            (await restorePurchases(app))
              ? "paywall.restored"
              : "paywall.nothingToRestore",
          ),
        }),
      ),
    links: useLegalLinks(),
  };
}
