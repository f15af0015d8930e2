// In memory a month is { date: { key: record } }. On disk, what repeats is named once and
// referred to by position. docs/storage.md describes the format.
import * as v from "valibot";
import { ANSWER_STATUSES } from "../constants/options.js";
import {
  answerKey,
  dueKey,
  idOfKey,
  kindOf,
  pauseKey,
} from "../utils/records/keys.js";
import { SLOT_ID_PATTERN } from "../utils/schedule/slotIds.js";
import { CalendarDate, Id } from "../utils/schemas/basics.js";
import { DueEntry } from "../utils/schemas/record.js";
import { utcMidnight } from "../utils/time/dates.js";

const DELETED = -1;

const Row = v.custom(
  (row) => Array.isArray(row) && row.every(Number.isInteger),
);

const PackedMonth = v.object({
  slots: v.array(v.pipe(v.string(), v.regex(SLOT_ID_PATTERN))),
  entries: v.array(DueEntry),
  stepSets: v.array(Row),
  devices: v.array(Id),
  days: v.record(
    CalendarDate,
    v.object({
      due: v.optional(Row),
      pause: v.optional(Row),
      answers: v.array(Row),
    }),
  ),
});

function createTable(keyOf) {
  const positions = new Map();
  const values = [];
  function positionOf(value) {
    const key = keyOf(value);
    if (!positions.has(key)) positions.set(key, values.push(value) - 1);
    return positions.get(key);
  }
  return { values, positionOf };
}

function lookUp(table, position) {
  if (!(position in table))
    throw new RangeError(`A month refers to entry ${position}, which it lacks`);
  return table[position];
}

function withoutTrailingZeros(row) {
  while (row[row.length - 1] === 0) row.pop();
  return row;
}

export function packMonth(month) {
  const slots = createTable(String);
  const entries = createTable(
    (entry) =>
      `${entry.id} ${entry.minute} ${entry.optional} ${entry.category} ${JSON.stringify(entry.title)}`,
  );
  const stepSets = createTable(String);
  const devices = createTable(String);
  stepSets.positionOf([]);

  function packDay(date, records) {
    const day = { answers: [] };
    const midnight = utcMidnight(date);
    for (const { key, value, updatedAt, device } of Object.values(records)) {
      const writer = devices.positionOf(device);
      const kind = kindOf(key);
      if (kind === "due")
        day.due = [updatedAt, writer, ...value.map(entries.positionOf)];
      else if (kind === "pause") day.pause = [updatedAt, writer, Number(value)];
      else {
        const { at = updatedAt, stepsDone = [] } = value ?? {};
        const status = value ? ANSWER_STATUSES.indexOf(value.status) : DELETED;
        const row = [
          slots.positionOf(idOfKey(key)),
          at - midnight,
          status,
          stepSets.positionOf(stepsDone),
          writer,
          updatedAt - at,
        ];
        day.answers.push(withoutTrailingZeros(row));
      }
    }
    return [date, day];
  }

  const days = Object.fromEntries(
    Object.entries(month).map(([date, records]) => packDay(date, records)),
  );
  return {
    slots: slots.values,
    entries: entries.values,
    stepSets: stepSets.values,
    devices: devices.values,
    days,
  };
}

export function unpackMonth(packed) {
  const { slots, entries, stepSets, devices, days } = v.parse(
    PackedMonth,
    packed,
  );

  function unpackDay(date, { due, pause, answers }) {
    const records = {};
    const midnight = utcMidnight(date);
    const add = (key, value, updatedAt, writer) => {
      records[key] = { key, value, updatedAt, device: lookUp(devices, writer) };
    };
    if (due) {
      const [updatedAt, writer, ...positions] = due;
      add(
        dueKey(date),
        positions.map((position) => lookUp(entries, position)),
        updatedAt,
        writer,
      );
    }
    if (pause) {
      const [updatedAt, writer, paused] = pause;
      add(pauseKey(date), Boolean(paused), updatedAt, writer);
    }
    for (const [
      slot = 0,
      sinceMidnight = 0,
      status = 0,
      steps = 0,
      writer = 0,
      lag = 0,
    ] of answers) {
      const at = midnight + sinceMidnight;
      const value =
        status === DELETED
          ? null
          : {
              status: lookUp(ANSWER_STATUSES, status),
              at,
              stepsDone: lookUp(stepSets, steps),
            };
      add(answerKey(date, lookUp(slots, slot)), value, at + lag, writer);
    }
    return [date, records];
  }

  return Object.fromEntries(
    Object.entries(days).map(([date, day]) => unpackDay(date, day)),
  );
}
