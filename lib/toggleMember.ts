/** A copy of `set` with `member` removed if it is present, and added if it is not. */
export function toggleMember<Member>(set: ReadonlySet<Member>, member: Member): Set<Member> {
  const nextSet = new Set(set);
  if (!nextSet.delete(member)) nextSet.add(member);
  return nextSet;
}
