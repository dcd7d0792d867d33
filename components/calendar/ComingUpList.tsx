export function ComingUpList() {
  return null;
}
