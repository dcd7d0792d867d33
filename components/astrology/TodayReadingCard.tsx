export function TodayReadingCard() {
  return null;
}
