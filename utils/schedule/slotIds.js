// A slot id is "<habit>.<role>.<position>". A Done that an edit left behind adds "@<minute>".
export const SLOT_ID_PATTERN =
  /^[a-z0-9_-]{1,80}\.(wake|screensOff|refill|break|checkInStart|checkInEnd|cutoff|item)\.\d{1,3}(@\d{1,4})?$/;

export const slotIdOf = (habitId, role, position) =>
  `${habitId}.${role}.${position}`;

export const earlierIdOf = ({ id, minute }) => `${id}@${minute}`;

export const isEarlierId = (id) => id.includes("@");

export function readSlotId(id) {
  const [habitId, role, position] = id.split(/[.@]/);
  return { habitId, role, position: Number(position) };
}
