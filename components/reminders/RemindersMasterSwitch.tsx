export function RemindersMasterSwitch() {
  return null;
}
