export const errors = {
  unexpected: "Something went wrong. Your data is safe, so please try again.",
  check_fields: "Some fields need another look.",
  number_range: "Enter a number from {{min}} to {{max}}.",
  whole_range: "Enter a whole number from {{min}} to {{max}}.",
  day_too_short: "Leave at least 4 hours between waking and wind-down.",
  night_too_short: "Leave at least 3 hours in bed.",
  too_many_slots:
    "That would bring a day’s reminders to {{total}}, and the limit is {{max}}. Switch some habits off first.",
  no_days: "Choose at least one day.",
  title_length: "A title needs {{min}} to {{max}} characters.",
  item_title_length: "A name needs {{min}} to {{max}} characters.",
  description_length: "A description can have up to {{max}} characters.",
  step_length: "A step needs {{min}} to {{max}} characters.",
  tag_length: "A tag can have up to {{max}} characters.",
  name_length: "A creator name needs {{min}} to {{max}} characters.",
  name_is_email: "This name is public, so it can’t be an email address.",
  name_reserved: "Choose a name without “Dotwell” in it.",
  reason_length: "A reason needs {{min}} to {{max}} characters.",
  item_count: "A lifestyle needs {{min}} to {{max}} items.",
  step_count: "A checklist needs {{min}} to {{max}} steps.",
  tag_count: "Choose up to {{max}} tags.",

  snooze_after_boundary:
    "Snooze is off, because it would ring after wind-down begins.",
  snooze_before_wake: "Snooze is off, because it would ring before you wake.",
  reminder_gone:
    "This reminder is no longer part of your plan, so nothing has been ticked.",
  reminders_unscheduled:
    "Your phone didn’t accept some reminders. Dotwell will try again when you next open it.",

  storage_unreadable:
    "Dotwell couldn’t read its data just now. Nothing has been changed.",
  storage_unwritable: "That couldn’t be saved. Your phone may be out of space.",
  storage_damaged:
    "Part of your saved data is damaged. Nothing has been overwritten.",
  storage_newer:
    "This data was saved by a newer Dotwell. Update the app to open it.",

  backup_encoding:
    "This file isn’t UTF-8 text. Choose a Dotwell backup, or save it again as UTF-8.",
  backup_foreign: "This file isn’t a Dotwell backup.",
  backup_truncated:
    "This backup is incomplete or no longer valid JSON. Try copying the file again.",
  backup_damaged:
    "This backup holds values that Dotwell can’t accept, so nothing was restored.",
  backup_newer:
    "This backup was made by a newer Dotwell. Update the app to restore it.",
  backup_too_large: "This file is over 50 MB, which is too large for a backup.",

  offline: "You're offline. Try again when you have a connection.",
  no_server: "This version of Dotwell isn’t connected to a server.",
  server_error: "The server had a problem. Please try again shortly.",
  invalid_request:
    "The server didn’t accept that. Check for an update to Dotwell.",
  not_found: "The server doesn’t offer that. Check for an update to Dotwell.",
  too_large: "That’s too large to send. Try shortening it.",
  rate_limited: "Too many tries. Please wait {{duration}}.",
  invalid_email: "Enter an email address, such as name@example.com.",
  invalid_code: "Enter the six digits from the email.",
  wrong_code: "That code isn’t right. Check the latest email.",
  code_expired: "That code no longer works. Ask for a new one.",
  mail_failed:
    "The email couldn’t be sent. Check the address, or try again shortly.",
  unauthorized:
    "Please sign in again. Your data and reminders are still on this phone.",
  forbidden: "Your account isn’t allowed to do that. Nothing has changed.",
  invalid_record: "It holds a value that can’t be accepted.",
  account_full: "Your account has no storage left.",

  lifestyle_gone:
    "This lifestyle isn’t in the Store. If you adopted it earlier, it stays in your plan.",
  lifestyle_malformed: "This lifestyle can’t be read, so it can’t be adopted.",
  lifestyle_hidden:
    "A moderator hid this lifestyle, so it can’t be published again.",
  too_many_lifestyles: "An account can hold up to {{max}} lifestyles.",
  purchases_unavailable:
    "Purchases are unavailable in this version of Dotwell.",
  purchase_cancelled: "The purchase was cancelled. Nothing has changed.",
  purchase_failed: "The app store couldn’t complete that. Nothing has changed.",
  purchase_unconfirmed:
    "Your purchase couldn’t be confirmed, so the steps are still locked.",
};
