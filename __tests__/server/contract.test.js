import { createFakeBackend } from "../../test/fakes/backend/index.js";
import {
  createApiClient,
  createModeratorClient,
  createSignedInClient,
  listStoreIds,
  publishLifestyle,
  requestSignInCode,
} from "../../test/helpers/apiClient.js";
import {
  buildAnswerRecord,
  buildLifestyleContent,
} from "../../test/helpers/builders.js";
import { startTestServer } from "../../test/helpers/testServer.js";
import { times } from "../../utils/common/collections.js";
import { addDays } from "../../utils/time/dates.js";
import { HOUR_MS, MINUTE_MS } from "../../utils/time/minutes.js";

const EMAIL = "ana@example.com";

const buildAnswerRecords = (recordCount) =>
  times(recordCount, (index) =>
    buildAnswerRecord({ date: addDays("2020-01-01", index) }),
  );

describe.each([
  ["the real server", startTestServer],
  ["the in-memory fake", createFakeBackend],
])("%s", (_backendName, startBackend) => {
  let backend;
  let anonymous;
  let member;

  beforeEach(async () => {
    backend = await startBackend();
    anonymous = createApiClient(backend);
    member = await createSignedInClient(backend);
  });
  afterEach(() => backend.close());

  describe("POST /auth/sign-in", () => {
    const submitCode = (code, email = EMAIL) =>
      anonymous.post("/auth/sign-in", { email, code });

    test.each([EMAIL, "member@example.com"])(
      "returns the same 202 for %s, new or known",
      async (email) => {
        expect(await anonymous.post("/auth/sign-in", { email })).toEqual({
          status: 202,
          body: {},
        });
      },
    );

    test("exchanges the code for a token and a user", async () => {
      const { body } = await submitCode(
        await requestSignInCode(backend, EMAIL),
      );
      expect(body).toMatchObject({
        token: expect.any(String),
        user: { email: EMAIL, role: "member" },
      });
    });

    test("normalises the address", async () => {
      const { body } = await submitCode(
        await requestSignInCode(backend, EMAIL),
        " Ana@Example.com ",
      );
      expect(body.user.email).toBe(EMAIL);
    });

    test.each([
      ["spaces", (code) => ` ${code.slice(0, 3)} ${code.slice(3)} `],
      [
        "Arabic digits",
        (code) => code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]),
      ],
    ])("accepts a code with %s", async (_description, formatCode) => {
      expect(
        (await submitCode(formatCode(await requestSignInCode(backend, EMAIL))))
          .status,
      ).toBe(200);
    });

    test("accepts a code only once", async () => {
      const code = await requestSignInCode(backend, EMAIL);
      await submitCode(code);
      expect((await submitCode(code)).body.error.code).toBe("code_expired");
    });

    test("rejects a code after 10 minutes", async () => {
      const code = await requestSignInCode(backend, EMAIL);
      backend.clock.advanceTime(10 * MINUTE_MS);
      expect((await submitCode(code)).body.error.code).toBe("code_expired");
    });

    test("rejects the correct code after five wrong attempts", async () => {
      const code = await requestSignInCode(backend, EMAIL);
      const wrongCode = code === "111111" ? "222222" : "111111";
      for (let attempt = 0; attempt < 5; attempt++) await submitCode(wrongCode);
      expect((await submitCode(code)).body.error.code).toBe("code_expired");
    });
  });

  test("POST /auth/sign-out revokes the token", async () => {
    await member.post("/auth/sign-out");
    expect((await member.get("/account")).status).toBe(401);
  });

  test("DELETE /account removes the records", async () => {
    await member.put("/sync", { records: [buildAnswerRecord()] });
    await member.delete("/account");
    const returningMember = await createSignedInClient(backend);
    expect((await returningMember.get("/sync")).body.records).toEqual([]);
  });

  describe("/sync", () => {
    const pushRecords = async (...records) =>
      (await member.put("/sync", { records })).body;
    const pullPage = async (cursor = 0) =>
      (await member.get(`/sync?cursor=${cursor}`)).body;

    test("returns a pushed record", async () => {
      await pushRecords(buildAnswerRecord());
      expect(await pullPage()).toMatchObject({
        records: [buildAnswerRecord()],
        more: false,
      });
    });

    test("ignores a repeated batch", async () => {
      const firstReceipt = await pushRecords(buildAnswerRecord());
      expect((await pushRecords(buildAnswerRecord())).cursor).toBe(
        firstReceipt.cursor,
      );
    });

    test("answers an older write with the stored record", async () => {
      await pushRecords(buildAnswerRecord({ updatedAt: 2 }));
      const { corrections } = await pushRecords(
        buildAnswerRecord({ updatedAt: 1, status: "skipped" }),
      );
      expect(corrections).toEqual([buildAnswerRecord({ updatedAt: 2 })]);
    });

    test("replaces a far-future timestamp with the server time", async () => {
      const { corrections } = await pushRecords(
        buildAnswerRecord({ updatedAt: backend.clock.now() + HOUR_MS }),
      );
      expect(corrections).toMatchObject([{ updatedAt: backend.clock.now() }]);
    });

    test("rejects an invalid record and stores the rest of the batch", async () => {
      const { refused } = await pushRecords(
        { key: "profile", value: 7 },
        buildAnswerRecord(),
      );
      expect(refused).toEqual([{ key: "profile", code: "invalid_record" }]);
      expect((await pullPage()).records).toEqual([buildAnswerRecord()]);
    });

    test("rejects a batch of 501 records", async () => {
      expect((await pushRecords(...buildAnswerRecords(501))).error.code).toBe(
        "too_many_records",
      );
    });

    test("pages through every record once", async () => {
      const expectedRecords = buildAnswerRecords(1500);
      for (const offset of [0, 500, 1000])
        await pushRecords(...expectedRecords.slice(offset, offset + 500));

      const pages = [await pullPage()];
      while (pages.at(-1).more) pages.push(await pullPage(pages.at(-1).cursor));

      expect(pages.length).toBeGreaterThan(1);
      expect(pages.flatMap(({ records }) => records)).toEqual(expectedRecords);
    });

    test("keeps accounts separate", async () => {
      const otherMember = await createSignedInClient(backend, EMAIL);
      await otherMember.put("/sync", { records: [buildAnswerRecord()] });
      expect((await pullPage()).records).toEqual([]);
    });
  });

  describe("/lifestyles", () => {
    beforeEach(() =>
      publishLifestyle(member, "summer", {
        title: "L’été dehors",
        tags: ["outdoors"],
      }),
    );

    test.each([
      [{}, ["summer"]],
      [{ query: "ETE" }, ["summer"]],
      [{ query: "winter" }, []],
      [{ tag: "outdoors" }, ["summer"]],
      [{ tag: "food" }, []],
    ])("the filter %j lists %j", async (query, expectedIds) => {
      expect(await listStoreIds(backend, query)).toEqual(expectedIds);
    });

    test("a retried publish keeps one entry at version 1", async () => {
      await publishLifestyle(member, "summer", {
        title: "L’été dehors",
        tags: ["outdoors"],
      });
      expect(
        (await anonymous.get("/lifestyles")).body.lifestyles,
      ).toMatchObject([{ version: 1 }]);
    });

    test("a draft edit stays private", async () => {
      await member.post("/lifestyles", {
        action: "draft",
        id: "summer",
        content: buildLifestyleContent(),
      });
      expect((await anonymous.get("/lifestyles/summer")).body.title).toBe(
        "L’été dehors",
      );
    });

    test("publishing an edit increments the version", async () => {
      await publishLifestyle(member, "summer", { title: "Autumn" });
      expect((await anonymous.get("/lifestyles/summer")).body).toMatchObject({
        title: "Autumn",
        version: 2,
      });
    });

    test("publishing no items is rejected with the field name", async () => {
      expect(
        (await publishLifestyle(member, "empty", { items: [] })).body.error,
      ).toEqual({
        code: "invalid_request",
        field: "content.items",
      });
    });

    test("withdrawing removes the listing", async () => {
      await member.post("/lifestyles", { action: "withdraw", id: "summer" });
      expect(await listStoreIds(backend)).toEqual([]);
    });

    test("a member cannot hide", async () => {
      expect(
        (await member.post("/lifestyles/summer/hide", { reason: "Unsafe" }))
          .status,
      ).toBe(403);
    });

    test("publishing again does not undo a moderator's hide", async () => {
      const moderator = await createModeratorClient(backend);
      await moderator.post("/lifestyles/summer/hide", { reason: "Unsafe" });
      expect((await publishLifestyle(member, "summer")).body.error.code).toBe(
        "lifestyle_hidden",
      );
      expect(await listStoreIds(backend)).toEqual([]);
    });
  });
});
