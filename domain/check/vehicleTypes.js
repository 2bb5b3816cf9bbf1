/** What the vehicle may be, given what is known. The first is the assumed one: an ordinary personal scooter. */
export function possibleTypes({ category, selfBalancing }) {
  const categories = category ? [category] : ['A', 'B'];
  const balancing = typeof selfBalancing === 'boolean' ? [selfBalancing] : [false, true];
  return categories.flatMap((each) =>
    balancing.map((balances) => ({ category: each, selfBalancing: balances })),
  );
}

export function appliesToType({ appliesTo }, type) {
  const fitsCategory = appliesTo?.categories?.includes(type.category) ?? true;
  return fitsCategory && (appliesTo?.selfBalancing ?? type.selfBalancing) === type.selfBalancing;
}
