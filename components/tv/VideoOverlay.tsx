export function VideoOverlay() {
  return null;
}
