const API_URL_PATTERN = /^https:\/\/[a-z\d.-]+(:\d+)?(\/[^\s?#]*)?$/i;

/** Returns the value of EXPO_PUBLIC_API_URL, and throws unless it is an https base URL. */
export function parseApiUrl(value: string | undefined): string {
  if (value === undefined || !API_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL without a query; received ${JSON.stringify(value)}`,
    );
  }
  return value;
}
