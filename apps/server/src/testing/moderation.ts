import { commentRoutes } from '@lcs/contracts/api/comments';
import {
  moderationRoutes,
  type CaseFile,
  type LoggedDecision,
  type ModerationCase,
  type QueueFilter,
} from '@lcs/contracts/api/moderation';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import {
  reportRoutes,
  type ReportReason,
  type Target,
  type Verdict,
} from '@lcs/contracts/api/reports';
import { videoRoutes, type Video } from '@lcs/contracts/api/videos';
import { notFound } from '@lcs/contracts/refusal';
import type { ReplyOf } from '@lcs/contracts/route';
import { expect } from 'vitest';
import { findCase } from '../core/moderation/cases';
import type { Actor } from '../demo/cast';
import { makeClip } from '../demo/clips';
import type { World } from './world';

export const TRANSCODING_WAIT = { timeout: 50_000 };

/** Posts, reports and decisions through the real routes. Comments are the cheap kind of post. */
export class ModerationDesk {
  private stage?: Promise<Video>;
  private clips = 0;

  constructor(private readonly world: World) {}

  /** Each differs from the last, or the same-file hold would catch it. */
  newClip(): Promise<Buffer> {
    return makeClip({ seconds: 1, width: 90, height: 160, look: this.clips++ });
  }

  /** Waits until it can be played, whatever its status then is. */
  async video(author: Actor, clip?: Buffer, caption = 'مقطع'): Promise<Video & Target> {
    const { id: mediaId } = await author.upload('video', clip ?? (await this.newClip()));
    const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption } });
    const read = (): Promise<Video> => author.call(videoRoutes.one, { params: { id } });
    await expect.poll(async () => (await read()).url, TRANSCODING_WAIT).not.toBeNull();
    return { ...(await read()), targetType: 'video', targetId: id };
  }

  async comment(author: Actor, text = 'تعليق'): Promise<Target> {
    this.stage ??= this.world.citizen().then((host) => this.video(host));
    const params = { id: (await this.stage).id };
    const { id } = await author.call(commentRoutes.create, { params, body: { text } });
    return { targetType: 'comment', targetId: id };
  }

  report(
    reporter: Actor,
    { targetType, targetId }: Target,
    reason: ReportReason = 'spam',
  ): Promise<ReplyOf<typeof reportRoutes.create>> {
    return reporter.call(reportRoutes.create, { body: { targetType, targetId, reason } });
  }

  /** That many new people report it, all at once. */
  async crowdReport(count: number, target: Target, reason?: ReportReason): Promise<Actor[]> {
    const crowd = await Promise.all(Array.from({ length: count }, () => this.world.citizen()));
    await Promise.all(crowd.map((reporter) => this.report(reporter, target, reason)));
    return crowd;
  }

  decide(
    { targetType, targetId }: Target,
    decision: Verdict,
    { by = this.world.operator, revision }: { by?: Actor; revision?: number } = {},
  ): Promise<LoggedDecision> {
    return by.call(moderationRoutes.decide, {
      params: { targetType, targetId },
      body: { decision, reason: `سبب ${decision}`, revision },
    });
  }

  async file(target: Target, reader = this.world.operator): Promise<CaseFile> {
    const item = await findCase(this.world.context.db, target);
    if (!item) throw notFound();
    return reader.call(moderationRoutes.case, { params: { id: item.id } });
  }

  /** Every page of the queue. */
  async queue(filter: QueueFilter = {}, reader = this.world.operator): Promise<ModerationCase[]> {
    const items = [];
    let cursor: string | undefined;
    do {
      const page = await reader.call(moderationRoutes.queue, { query: { ...filter, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  /** The kinds of their notices, newest first. */
  async told(person: Actor): Promise<string[]> {
    const { items } = await person.call(noticeRoutes.list);
    return items.map(({ kind }) => kind).filter((kind) => kind !== 'video_live');
  }
}
