export const SCHEDULING_ERROR_MESSAGE =
  "Your phone couldn’t set the reminder, so it’s off. Try turning it on again.";

export const PERMISSION_MESSAGE =
  "Reminders are off because Tuckjar isn’t allowed to send notifications.";
