/** Joins the first `limit` of `names`, and counts the others: "A-1, A-2 (+3)". */
export function formatNameList(names: readonly string[], limit = 30): string {
  const omittedCount = names.length - limit;
  return names.slice(0, limit).join(', ') + (omittedCount > 0 ? ` (+${omittedCount})` : '');
}
