export function RadioPlayerBar() {
  return null;
}
