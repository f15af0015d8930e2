import * as v from "valibot";
import { createStudio } from "../../server/lifestyles/studio.js";
import {
  buildPublishRequest,
  createApiClient,
  createModeratorClient,
  createSignedInClient,
  listStoreIds,
  publishLifestyle,
} from "../../test/helpers/apiClient.js";
import { buildItem, buildLifestyle } from "../../test/helpers/builders.js";
import { startTestServer } from "../../test/helpers/testServer.js";
import { times } from "../../utils/common/collections.js";
import { StudioRequest } from "../../utils/schemas/api.js";

const VALID_RECEIPT = { "X-Receipt": "valid" };
let server;
let creator;
let anonymous;

beforeEach(async () => {
  server = await startTestServer({
    checkReceipt: async (receipt, productId) =>
      receipt === "valid" && productId === "tier1:paid",
  });
  creator = await createSignedInClient(server, "creator@example.com");
  anonymous = createApiClient(server);
});
afterEach(() => server.close());

function syncAdoption(client, id, updatedAt = 1) {
  const value = { ...buildLifestyle({ id }), adoptedAt: 1, switchedOff: [] };
  return client.put("/sync", {
    records: [{ key: `lifestyle/${id}`, value, updatedAt, device: "device-a" }],
  });
}

describe("search", () => {
  test.each([
    ["Cœur léger", "COEUR leger"],
    ["No-Gym week", "no-gym"],
    ["Tout l’été", "l'été"],
    ["Mañana tranquila", "manan"],
    ["رِيَاضَة الصَّبَاح", "رياضه صباح"],
    ["أكل صحي", "اكل"],
  ])("finds %s by %s", async (title, query) => {
    await publishLifestyle(creator, "match", { title });
    await publishLifestyle(creator, "other");
    expect(await listStoreIds(server, { query })).toEqual(["match"]);
  });

  test.each([
    '"unclosed',
    "slow OR missing",
    "NEAR(slow sundays)",
    "words:slow",
    "'; DROP TABLE lifestyles; --",
  ])("treats %s as plain text", async (query) => {
    await publishLifestyle(creator, "other");
    expect(await listStoreIds(server, { query })).toEqual([]);
  });
});

test.each([
  ["newest", ""],
  ["newest", "slow"],
  ["adopted", ""],
  ["adopted", "slow"],
])(
  "paging in order %s with query %j lists every lifestyle once",
  async (order, query) => {
    const ids = times(45, (index) => `routine-${index}`);
    const studio = createStudio(server);
    for (const id of ids)
      studio.submit(1, v.parse(StudioRequest, buildPublishRequest(id)));

    const listedIds = [];
    let cursorParameter = "";
    do {
      const { body } = await anonymous.get(
        `/lifestyles?order=${order}&query=${query}${cursorParameter}`,
      );
      listedIds.push(...body.lifestyles.map(({ id }) => id));
      cursorParameter = body.cursor && `&cursor=${body.cursor}`;
    } while (cursorParameter);

    expect(listedIds).toEqual(ids.toReversed());
  },
);

describe("adoptCount", () => {
  test("counts distinct accounts other than the creator", async () => {
    await publishLifestyle(creator, "popular");
    const member = await createSignedInClient(server);
    await syncAdoption(creator, "popular");
    await syncAdoption(member, "popular", 1);
    await syncAdoption(member, "popular", 2);
    expect((await anonymous.get("/lifestyles/popular")).body.adoptCount).toBe(
      1,
    );
  });

  test.each(["", "slow"])(
    "orders the Most adopted list for query %j",
    async (query) => {
      await publishLifestyle(creator, "popular");
      await publishLifestyle(creator, "newer");
      await syncAdoption(await createSignedInClient(server), "popular");
      expect(await listStoreIds(server, { order: "adopted", query })).toEqual([
        "popular",
        "newer",
      ]);
    },
  );
});

describe("a paid lifestyle", () => {
  beforeEach(() => publishLifestyle(creator, "paid", { priceTier: "tier1" }));

  test.each([{}, { "X-Receipt": "invalid" }])(
    "omits its steps for headers %j",
    async (headers) => {
      const { body } = await anonymous.get("/lifestyles/paid", headers);
      expect(body).toMatchObject({
        locked: true,
        items: [{ title: "Stretch", checklist: null }],
      });
    },
  );

  test("includes its steps for an accepted receipt", async () => {
    expect(
      (await anonymous.get("/lifestyles/paid", VALID_RECEIPT)).body.items[0]
        .checklist.steps,
    ).toHaveLength(2);
  });

  test("includes its steps for the creator", async () => {
    expect(
      (await creator.get("/lifestyles/paid")).body.items[0].checklist.steps,
    ).toHaveLength(2);
  });

  test("stays available to a buyer after withdrawal", async () => {
    await creator.post("/lifestyles", { action: "withdraw", id: "paid" });
    expect(
      (await anonymous.get("/lifestyles/paid", VALID_RECEIPT)).body,
    ).toMatchObject({ status: "withdrawn", locked: false });
  });
});

describe("moderation", () => {
  let moderator;
  const hideLifestyle = () =>
    moderator.post("/lifestyles/routine/hide", { reason: "Unsafe advice" });

  beforeEach(async () => {
    moderator = await createModeratorClient(server);
    await publishLifestyle(creator, "routine");
  });

  test.each([
    ["hiding", hideLifestyle],
    [
      "withdrawal",
      () => creator.post("/lifestyles", { action: "withdraw", id: "routine" }),
    ],
    ["account deletion", () => creator.delete("/account")],
  ])(
    "%s removes a lifestyle from search and from its link",
    async (_description, removeLifestyle) => {
      await removeLifestyle();
      expect(await listStoreIds(server, { query: "slow" })).toEqual([]);
      expect((await anonymous.get("/l/routine")).status).toBe(404);
    },
  );

  test("the creator sees the reason for hiding", async () => {
    await hideLifestyle();
    expect((await creator.get("/studio")).body.lifestyles).toMatchObject([
      { status: "hidden", hiddenReason: "Unsafe advice" },
    ]);
  });

  test("restoring lists the lifestyle again", async () => {
    await hideLifestyle();
    await moderator.post("/lifestyles/routine/restore");
    expect(await listStoreIds(server)).toEqual(["routine"]);
  });

  test("repeated reports from one account count once", async () => {
    await moderator.post("/lifestyles/routine/report", { reason: "spam" });
    await moderator.post("/lifestyles/routine/report", { reason: "spam" });
    expect((await moderator.get("/moderation")).body.lifestyles).toMatchObject([
      { reports: { spam: 1 } },
    ]);
  });

  test("dismissing clears the reports", async () => {
    await moderator.post("/lifestyles/routine/report", { reason: "spam" });
    await moderator.post("/lifestyles/routine/dismiss");
    expect((await moderator.get("/moderation")).body.lifestyles).toEqual([]);
  });

  test.each([
    ["publish", () => publishLifestyle(moderator, "repeated")],
    [
      "report",
      () => moderator.post("/lifestyles/routine/report", { reason: "spam" }),
    ],
  ])(
    "the 21st %s within an hour is rate-limited",
    async (_description, sendRequest) => {
      for (let requestIndex = 0; requestIndex < 20; requestIndex++)
        await sendRequest();
      expect((await sendRequest()).status).toBe(429);
    },
  );
});

describe("the share page", () => {
  test("has link-preview tags and a link into the app", async () => {
    await publishLifestyle(creator, "routine");
    const { body } = await anonymous.get("/l/routine");
    expect(body).toContain('<meta property="og:title" content="Slow Sundays">');
    expect(body).toContain(
      '<a href="dotwell://lifestyle/routine">Open in Dotwell</a>',
    );
  });

  test("escapes the creator's text", async () => {
    const markup = '"><i>x</i>';
    const content = {
      title: markup,
      description: markup,
      tags: [markup],
      items: [buildItem({ title: markup })],
    };
    await creator.post("/lifestyles", {
      ...buildPublishRequest("routine", content),
      creatorName: markup,
    });
    const { body } = await anonymous.get("/l/routine");
    expect(body).toContain("&quot;&gt;&lt;i&gt;");
    expect(body).not.toContain("<i>");
  });

  test.each(["$t(common.done)", "{{name}}", "$& $1"])(
    "does not interpret the creator name %s as a template",
    async (creatorName) => {
      await creator.post("/lifestyles", {
        ...buildPublishRequest("routine"),
        creatorName,
      });
      expect((await anonymous.get("/l/routine")).body).toContain(
        `By ${creatorName.replace("&", "&amp;")}`,
      );
    },
  );
});

test.each(["/lifestyles", "/lifestyles/routine", "/l/routine"])(
  "%s never shows the creator's email",
  async (path) => {
    await publishLifestyle(creator, "routine");
    const responseText = JSON.stringify((await anonymous.get(path)).body);
    expect(responseText).toContain("Test Studio");
    expect(responseText).not.toContain("creator@example.com");
  },
);
