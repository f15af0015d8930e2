import { sessionOf } from "./checkIns.js";

const GAP_MIN = 5;
const MAX_MOVED_MIN = 3 * GAP_MIN;
const ANCHOR_ORDER = { wake: -1, screensOff: 1 };

const isNewcomer = (slot) => slot.lifestyleId !== null || slot.movedMin > 0;

/** In a tie the newcomer sorts later, but a lifestyle's items keep the order that their creator gave them. */
function dayOrder(lifestyles) {
  const arrival = (slot) =>
    lifestyles.findIndex(({ id }) => id === slot.lifestyleId);
  return (first, second) =>
    first.minute - second.minute ||
    (ANCHOR_ORDER[first.role] ?? 0) - (ANCHOR_ORDER[second.role] ?? 0) ||
    arrival(first) - arrival(second) ||
    (first.movedMin - second.movedMin) * (first.lifestyleId ? -1 : 1);
}

function collidesWithEarlier(slots, index) {
  const slot = slots[index];
  for (
    let at = index - 1;
    at >= 0 && slot.minute - slots[at].minute < GAP_MIN;
    at--
  ) {
    if (isNewcomer(slot) || isNewcomer(slots[at])) return true;
  }
  return false;
}

/** Sorts the slots, and nudges apart those that an adoption made collide. */
export function settleCollisions(wanted, boundary, lifestyles) {
  const order = dayOrder(lifestyles);
  const slots = wanted.map((slot) => ({ ...slot })).sort(order);
  const canMove = ({ role, movedMin, minute }) =>
    !(role in ANCHOR_ORDER) &&
    movedMin < MAX_MOVED_MIN &&
    minute + GAP_MIN < boundary;
  const nextToMove = () =>
    slots.find(
      (slot, index) =>
        collidesWithEarlier(slots, index) &&
        sessionOf(slot, slots).every(canMove),
    );

  for (let mover = nextToMove(); mover; mover = nextToMove()) {
    for (const slot of sessionOf(mover, slots)) {
      slot.minute += GAP_MIN;
      slot.movedMin += GAP_MIN;
    }
    slots.sort(order);
  }
  return slots;
}
