import { synchronise } from "../../../actions/account.js";
import { editSchedule } from "../../../actions/plan.js";
import { TONES } from "../../../constants/options.js";
import { createUnreliableNetwork } from "../../../test/fakes/unreliableNetwork.js";
import { signInApp, syncApp } from "../../../test/helpers/accounts.js";
import { buildItem } from "../../../test/helpers/builders.js";
import { createRandom } from "../../../test/helpers/random.js";
import {
  answerSlot,
  editProfile,
  getPlan,
  getToday,
  launchAppWithPlan,
  readAllRecords,
} from "../../../test/helpers/testApp.js";
import { startTestServer } from "../../../test/helpers/testServer.js";
import { times } from "../../../utils/common/collections.js";
import { withHabit, withoutHabit } from "../../../utils/plan/edits.js";
import { habitFromItem } from "../../../utils/plan/habits.js";
import { answerKey } from "../../../utils/records/keys.js";
import { layOutDay } from "../../../utils/schedule/layout.js";
import { HOUR_MS, MINUTE_MS } from "../../../utils/time/minutes.js";

const SEEDS = times(12, (index) => index + 1);
const STEP_COUNT = 150;
const CLOCK_SKEWS_MS = [0, -40 * MINUTE_MS, 26 * HOUR_MS];

/** Runs random actions on three devices, then syncs on a reliable network. */
async function runSimulation(server, random) {
  const network = createUnreliableNetwork(server.fetch, random);
  const doneKeys = [];
  const devices = [];
  for (const skewMs of CLOCK_SKEWS_MS) {
    const device = await launchAppWithPlan({
      apiUrl: server.apiUrl,
      fetch: network.fetch,
    });
    device.clock.advanceTime(skewMs);
    await signInApp(device, server);
    devices.push(device);
  }

  async function answerRandomSlot(device) {
    const baseSlots = layOutDay(getPlan(device), 0).slots.filter(
      ({ role }) => role !== "item",
    );
    const slotId = random.pickElement(baseSlots).id;
    await answerSlot(device, slotId);
    doneKeys.push(answerKey(getToday(device), slotId));
  }
  const pickHabitId = () => `custom-${random.nextInteger(1, 3)}`;
  const actions = [
    answerRandomSlot,
    answerRandomSlot,
    (device) => editProfile(device, { tone: random.pickElement(TONES) }),
    (device) =>
      editSchedule(device, (plan) =>
        withHabit(plan, habitFromItem(buildItem({ id: pickHabitId() }))),
      ),
    (device) =>
      editSchedule(device, (plan) => withoutHabit(plan, pickHabitId())),
    (device) => synchronise(device, { pull: true }),
    (device) => synchronise(device, { pull: false }),
    () => network.deliverDelayedRequests(2),
  ];

  network.isFaulty = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const elapsedMs = random.nextInteger(0, HOUR_MS);
    for (const { clock } of [server, ...devices]) clock.advanceTime(elapsedMs);
    const runAction = random.pickElement(actions);
    await runAction(random.pickElement(devices));
  }

  network.isFaulty = false;
  for (let roundIndex = 0; roundIndex < 4; roundIndex++) {
    for (const device of devices) await syncApp(device);
    await network.deliverDelayedRequests(Infinity);
  }
  return { devices, doneKeys };
}

describe.each(SEEDS)(
  "three skewed devices on an unreliable network, seed %d",
  (seed) => {
    let server;
    let simulation;

    beforeAll(async () => {
      server = await startTestServer();
      simulation = await runSimulation(server, createRandom(seed));
    });
    afterAll(() => server.close());

    test("converge on the same records", async () => {
      const [firstRecords, ...otherRecords] = await Promise.all(
        simulation.devices.map(readAllRecords),
      );
      expect(otherRecords).toEqual([firstRecords, firstRecords]);
    });

    test("lose no answer", async () => {
      const records = await readAllRecords(simulation.devices[0]);
      const storedKeys = records
        .filter(({ value }) => value?.status === "done")
        .map(({ key }) => key);
      expect(new Set(storedKeys)).toEqual(new Set(simulation.doneKeys));
    });
  },
);
