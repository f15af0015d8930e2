import { adoptLifestyle, updateLifestyle } from "../../actions/lifestyles.js";
import { isLocked } from "../../actions/plan.js";
import { setPreference } from "../../actions/preferences.js";
import { purchase, restorePurchases } from "../../actions/purchases.js";
import { createScriptedBilling } from "../../test/fakes/scriptedBilling.js";
import { buildLifestyle } from "../../test/helpers/builders.js";
import {
  editProfile,
  foregroundAppAt,
  getPlan,
  launchAppWithPlan,
  rebuildPendingReminders,
} from "../../test/helpers/testApp.js";
import { parseLocalTime } from "../../test/helpers/time.js";

const AFTER_TRIAL = "2027-01-21T06:00";
const SUBSCRIPTION_END = "2027-02-21T06:00";
const SUBSCRIPTION = {
  kind: "monthly",
  lifestyleId: null,
  expiresAt: parseLocalTime(SUBSCRIPTION_END),
};
const PAID_LIFESTYLE = buildLifestyle({ priceTier: "tier1" });
const OVERLAY = { mode: "overlay" };

async function launchAppAfterTrial(outcome) {
  const app = await launchAppWithPlan({
    billing: createScriptedBilling({
      outcome,
      grantedEntitlements: [SUBSCRIPTION],
    }),
  });
  await foregroundAppAt(app, AFTER_TRIAL);
  return app;
}

test.each([
  ["2027-01-20T23:59", false],
  ["2027-01-21T00:00", true],
])(
  "a trial from 7 January is locked at %s: %s",
  async (localTime, expected) => {
    const app = await launchAppWithPlan();
    await foregroundAppAt(app, localTime);
    expect(isLocked(app)).toBe(expected);
  },
);

describe("after the trial", () => {
  test("a schedule edit is rejected", async () => {
    await expect(
      editProfile(await launchAppAfterTrial(), { bottleMl: 750 }),
    ).rejects.toThrow("locked");
  });

  test("an adoption is rejected", async () => {
    await expect(
      adoptLifestyle(await launchAppAfterTrial(), buildLifestyle(), OVERLAY),
    ).rejects.toThrow("locked");
  });

  test("the tone can still change", async () => {
    const app = await launchAppAfterTrial();
    await setPreference(app, { tone: "firm" });
    expect(getPlan(app).profile.tone).toBe("firm");
  });

  test("reminders are still scheduled", async () => {
    expect(
      await rebuildPendingReminders(await launchAppAfterTrial()),
    ).toHaveLength(46);
  });
});

describe("a subscription", () => {
  test("unlocks editing on purchase", async () => {
    const app = await launchAppAfterTrial();
    await purchase(app, "monthly");
    expect(isLocked(app)).toBe(false);
  });

  test.each(["cancelled", "failed"])(
    "grants nothing when the purchase is %s",
    async (outcome) => {
      const app = await launchAppAfterTrial(outcome);
      await expect(purchase(app, "monthly")).rejects.toThrow(
        `purchase_${outcome}`,
      );
      expect(isLocked(app)).toBe(true);
    },
  );

  test("unlocks editing on restore", async () => {
    const app = await launchAppAfterTrial();
    await restorePurchases(app);
    expect(isLocked(app)).toBe(false);
  });

  test("locks editing again at expiry", async () => {
    const app = await launchAppAfterTrial();
    await purchase(app, "monthly");
    await foregroundAppAt(app, SUBSCRIPTION_END);
    expect(isLocked(app)).toBe(true);
  });

  test("does not unlock a paid lifestyle", async () => {
    const app = await launchAppAfterTrial();
    await purchase(app, "monthly");
    await expect(adoptLifestyle(app, PAID_LIFESTYLE, OVERLAY)).rejects.toThrow(
      "purchase_unconfirmed",
    );
  });
});

describe("a purchased lifestyle", () => {
  const { id } = PAID_LIFESTYLE;

  async function launchAppWithPurchase() {
    const grantedEntitlements = [
      {
        kind: "lifestyle",
        lifestyleId: id,
        expiresAt: null,
        receipt: "receipt-1",
      },
    ];
    const app = await launchAppWithPlan({
      billing: createScriptedBilling({ grantedEntitlements }),
    });
    await purchase(app, `tier1:${id}`);
    return app;
  }

  test("can be adopted", async () => {
    const app = await launchAppWithPurchase();
    await adoptLifestyle(app, PAID_LIFESTYLE, OVERLAY);
    expect(getPlan(app).lifestyles).toMatchObject([{ id }]);
  });

  test("is requested with its receipt for an update", async () => {
    const app = await launchAppWithPurchase();
    await adoptLifestyle(app, PAID_LIFESTYLE, OVERLAY);
    const fetchLifestyle = jest
      .spyOn(app.api, "lifestyle")
      .mockResolvedValue({ ...PAID_LIFESTYLE, version: 2 });
    await updateLifestyle(app, id);
    expect(fetchLifestyle).toHaveBeenCalledWith(id, "receipt-1");
  });
});

test("without a Billing service, a purchase is unavailable and grants nothing", async () => {
  const app = await launchAppWithPlan();
  await expect(purchase(app, "monthly")).rejects.toThrow(
    "purchases_unavailable",
  );
  expect(app.entitlements.get()).toEqual([]);
});
