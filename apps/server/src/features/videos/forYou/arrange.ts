import { maxBy, minBy } from 'es-toolkit';
import { WEIGHTS, type Scored } from './score';

/** Of any `RUN` videos in a row, one creator has at most `PER_CREATOR`, and one is little seen. */
export const RUN = 10;
const PER_CREATOR = 2;
/** The place in each run that goes to a little-seen video. */
const DISCOVERY_PLACE = 4;
/** A video is little seen until this many people were shown it. `videos.exposure` stops here. */
export const FEW_SHOWINGS = 20;

/** What has been sent in one visit to the feed, the page in the making included. */
export interface Sent {
  count: number;
  /** Of the last videos, oldest first. */
  authorIds: string[];
  page: Scored[];
}

function placesOf({ authorIds }: Sent, authorId: string): number {
  return authorIds.slice(1 - RUN).filter((id) => id === authorId).length;
}

function best(videos: Scored[], { page }: Sent): Scored | undefined {
  return maxBy(
    videos,
    ({ score, topic }) =>
      score - WEIGHTS.sameTopic * page.filter((sent) => sent.topic === topic).length,
  );
}

/** The next video, or none if each of these would give its creator too many places. */
export function chooseNext(pool: Scored[], sent: Sent): Scored | undefined {
  const allowed = pool.filter(({ authorId }) => placesOf(sent, authorId) < PER_CREATOR);
  const least = Math.min(...allowed.map(({ exposure }) => exposure));
  if (sent.count % RUN !== DISCOVERY_PLACE || least >= FEW_SHOWINGS) return best(allowed, sent);
  const found = best(
    allowed.filter(({ exposure }) => exposure === least),
    sent,
  );
  return found && { ...found, reason: 'discovery' };
}

/** For when too few creators have anything left: they take turns. */
export function chooseFairest(pool: Scored[], sent: Sent): Scored | undefined {
  return minBy(
    pool.toSorted((one, other) => other.score - one.score),
    ({ authorId }) => placesOf(sent, authorId),
  );
}
