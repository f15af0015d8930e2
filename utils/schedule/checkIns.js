const isCheckIn = ({ role }) =>
  role === "checkInStart" || role === "checkInEnd";

/** The slots that stand or fall with this one: both ends of a check-in, or the slot alone. */
export const sessionOf = (slot, slots) =>
  isCheckIn(slot)
    ? slots.filter(
        (other) => isCheckIn(other) && other.position === slot.position,
      )
    : [slot];
