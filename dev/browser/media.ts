export function createBrowserMediaServices(): object {
  return {};
}
