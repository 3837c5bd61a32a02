/** Joins the details that are present. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return details.filter(Boolean).join(separator);
}
