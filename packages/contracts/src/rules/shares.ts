interface Offering {
  status: string;
  visibility: string;
  closesAt: Date | string;
  sharePrice: number;
  totalShares: number;
  soldShares: number;
}

export function sharesLeft({ totalShares, soldShares }: Offering): number {
  return totalShares - soldShares;
}

export function moneyRaised({ soldShares, sharePrice }: Offering): number {
  return soldShares * sharePrice;
}

export function fundingGoal(terms: Pick<Offering, 'sharePrice' | 'totalShares'>): number {
  return terms.totalShares * terms.sharePrice;
}

/** Rounded down, so that 100 means funded. */
export function percentFunded({ soldShares, totalShares }: Offering): number {
  return Math.floor((soldShares * 100) / totalShares);
}

/** Its owner may change or withdraw it: it is not on sale, and nobody ever bought a share. */
export function isProposal({
  status,
  soldShares,
}: Pick<Offering, 'status' | 'soldShares'>): boolean {
  return status !== 'funding' && soldShares === 0;
}

export function isOpenForSubscription(project: Offering, now: Date): boolean {
  return (
    project.status === 'funding' &&
    project.visibility === 'live' &&
    new Date(project.closesAt) > now
  );
}
