import { projectRoutes, staffProjectRoutes } from '@lcs/contracts/api/projects';
import { sum } from 'es-toolkit';
import { DAY, LYD, refuseIf } from './books';
import { nth, onOneOf, type Operation, type Player, type Scene } from './scene';

const SHARE_PRICES = [1_234, 40 * LYD, 1_700 * LYD];

interface Project {
  id: string;
  owner: Player;
  sharePrice: number;
  sharesLeft: number;
  closesAt: number;
  hasEnded: boolean;
  holdings: { buyer: Player; paid: number; at: number }[];
}

export function shareOperations(scene: Scene): Operation[] {
  const { books } = scene;
  const { operator } = scene.world;
  const projects: Project[] = [];
  const isUnended = (project: Project): boolean => !project.hasEnded;
  const isFunding = (project: Project): boolean => !project.hasEnded && project.sharesLeft > 0;
  const isFunded = (project: Project): boolean => !project.hasEnded && project.sharesLeft === 0;

  function refund(project: Project, cause: string): void {
    project.hasEnded = true;
    for (const { buyer, paid, at } of project.holdings) {
      books.free(buyer, paid, at);
      books.change(buyer, paid, 'share_refund');
      books.platform.escrow -= paid;
      scene.reached.add(`share refund: ${cause}`);
    }
  }

  scene.deadlines.push(() => {
    for (const project of projects)
      if (isFunding(project) && project.closesAt <= books.now) refund(project, 'expired');
  });

  const propose: Operation['run'] = async ({ one, other, pick, coin }) => {
    // The first player is the verified one, to whom money can be released.
    const owner = nth(scene.players, coin ? 0 : one);
    const [sharePrice, totalShares] = [nth(SHARE_PRICES, pick), 2 + (other % 3)];
    const closesAt = books.now + 6 * DAY;
    const terms = { sharePrice, totalShares, closesAt: new Date(closesAt).toISOString() };
    const { id } = await owner.actor.call(projectRoutes.create, {
      body: { title: 'معصرة', description: 'معصرة زيتون', ...terms },
    });
    await operator.call(staffProjectRoutes.approve, { params: { id } });
    const fresh = { sharesLeft: totalShares, hasEnded: false, holdings: [] };
    projects.push({ id, owner, sharePrice, closesAt, ...fresh });
  };

  return [
    { weight: 3, run: propose },
    onOneOf(projects, isFunding, 10, (project, { one, other, isWild }) => {
      const buyers = scene.players.filter((player) => isWild || player !== project.owner);
      const [buyer, shares] = [nth(buyers, one), 1 + (other % 3)];
      const paid = shares * project.sharePrice;
      return scene.pay(
        'buy shares',
        buyer,
        () => {
          refuseIf(buyer === project.owner, 'forbidden');
          refuseIf(!isFunding(project), 'closed');
          refuseIf(shares > project.sharesLeft, 'not_enough_shares');
          books.spend(buyer, paid);
          books.change(buyer, -paid, 'share_buy');
          books.platform.escrow += paid;
          project.sharesLeft -= shares;
          project.holdings.push({ buyer, paid, at: books.now });
        },
        (key, pinProof) =>
          buyer.actor.call(projectRoutes.subscribe, {
            key,
            params: project,
            body: { shares, pinProof },
          }),
      );
    }),
    onOneOf(projects, isFunded, 4, (project) =>
      scene.agree(
        'release',
        () => {
          refuseIf(!isFunded(project), 'conflict');
          refuseIf(!project.owner.isVerified, 'owner_unverified');
          const raised = sum(project.holdings.map(({ paid }) => paid));
          books.change(project.owner, raised, 'share_release');
          books.platform.escrow -= raised;
          project.hasEnded = true;
        },
        async () => {
          for (const each of [operator, scene.world.secondOperator])
            await each.call(staffProjectRoutes.release, { params: project });
        },
      ),
    ),
    onOneOf(projects, isUnended, 2, (project) =>
      scene.agree(
        'cancel project',
        () => {
          refuseIf(project.hasEnded, 'conflict');
          refund(project, 'cancelled');
        },
        () =>
          operator.call(staffProjectRoutes.cancel, { params: project, body: { reason: 'سبب' } }),
      ),
    ),
  ];
}
