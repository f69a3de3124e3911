import type { Interest } from '@lcs/contracts/api/identity';
import type { RankReason, VideoTopic } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';

/** Every figure that decides a video's rank. Gifts have none. */
export const WEIGHTS = {
  // What a score is made of. A liking runs from -1 to 1, so a clear taste outweighs any popularity.
  topic: 3,
  creator: 1.5,
  popular: 1.2,
  following: 0.8,
  interest: 0.7,
  city: 0.2,
  recent: 0.3,
  /** For a topic that the viewer has hardly been shown, so that a hidden taste is found. */
  discovery: 0.9,
  /** Taken off for each video of the same topic that is already on the page. */
  sameTopic: 0.2,

  // What the viewer's acts say, beside the share of a video that they watched.
  liked: 0.5,
  /** "Not interested" counts as this many videos skipped at once. */
  dismissed: 3,
  /** A liking starts as if this many videos had been watched with no feeling either way. */
  doubt: 0.7,
  /** An act counts half as much this many videos later. */
  halfLifeVideos: 60,
  halfLifeDays: 3,
};

/** How much of a video people watch when nothing more is known. `videos.appeal` starts here too. */
export const USUAL_PERCENT = 40;

const TOPIC_OF_INTEREST: Partial<Record<string, VideoTopic>> = {
  sports: 'sports',
  reading: 'culture',
  technology: 'skills',
  business: 'business',
  volunteering: 'community',
  arts: 'culture',
  cooking: 'skills',
  farming: 'skills',
  health: 'health',
  travel: 'culture',
  religion: 'religion',
  education: 'education',
} satisfies Record<Interest, VideoTopic>;

/** Something that a viewer did with a video. */
export interface Act {
  topic: VideoTopic;
  authorId: string;
  percent: number;
  isLiked: boolean;
  isDismissed: boolean;
}

type Evidence = Map<string, { feeling: number; weight: number }>;

export interface Taste {
  topics: Evidence;
  creators: Evidence;
  interests: Set<VideoTopic | undefined>;
  city: string | null;
}

export interface Candidate {
  id: string;
  authorId: string;
  topic: VideoTopic;
  city: string | null;
  appeal: number;
  exposure: number;
  isFollowing: boolean;
  liveAt: Date;
}

export interface Scored extends Candidate {
  score: number;
  reason: RankReason;
}

/** From -1 for none of a video, through 0 for the usual share, to 1 for all of it. */
function aboveUsual(percent: number): number {
  return (
    (percent - USUAL_PERCENT) / (percent < USUAL_PERCENT ? USUAL_PERCENT : 100 - USUAL_PERCENT)
  );
}

/** `acts` come newest first. */
export function learnTaste(
  acts: Act[],
  profile: { interests: string[]; city: string | null },
): Taste {
  const topics: Evidence = new Map();
  const creators: Evidence = new Map();
  acts.forEach(({ topic, authorId, percent, isLiked, isDismissed }, age) => {
    const weight = 0.5 ** (age / WEIGHTS.halfLifeVideos) * (isDismissed ? WEIGHTS.dismissed : 1);
    const feeling = isDismissed ? -1 : aboveUsual(percent) + (isLiked ? WEIGHTS.liked : 0);
    for (const [evidence, key] of [
      [topics, topic],
      [creators, authorId],
    ] as const) {
      const known = evidence.get(key) ?? { feeling: 0, weight: 0 };
      evidence.set(key, {
        feeling: known.feeling + feeling * weight,
        weight: known.weight + weight,
      });
    }
  });
  const interests = new Set(profile.interests.map((interest) => TOPIC_OF_INTEREST[interest]));
  return { topics, creators, interests, city: profile.city };
}

export function liking(evidence: Evidence, key: string): number {
  const { feeling = 0, weight = 0 } = evidence.get(key) ?? {};
  return feeling / (weight + WEIGHTS.doubt);
}

/** What a topic alone adds to a score, by reason. Watching soon replaces what was said at sign-up. */
export function topicTerms(
  taste: Taste,
  topic: VideoTopic,
): Record<'topic' | 'interest' | 'discovery', number> {
  const unknown = 1 / Math.sqrt(1 + (taste.topics.get(topic)?.weight ?? 0));
  return {
    topic: WEIGHTS.topic * liking(taste.topics, topic),
    interest: taste.interests.has(topic) ? WEIGHTS.interest * unknown : 0,
    discovery: WEIGHTS.discovery * unknown,
  };
}

export function score(taste: Taste, video: Candidate, now: Date): Scored {
  const ageDays = Math.max(0, now.getTime() - video.liveAt.getTime()) / DAY_MS;
  const { discovery, ...ofTopic } = topicTerms(taste, video.topic);
  const terms = Object.entries({
    recent: WEIGHTS.recent * 0.5 ** (ageDays / WEIGHTS.halfLifeDays),
    ...ofTopic,
    creator: WEIGHTS.creator * liking(taste.creators, video.authorId),
    popular: WEIGHTS.popular * aboveUsual(video.appeal),
    following: video.isFollowing ? WEIGHTS.following : 0,
    city: video.city !== null && video.city === taste.city ? WEIGHTS.city : 0,
  }) as [RankReason, number][];
  const [reason] = terms.reduce((best, term) => (term[1] > best[1] ? term : best));
  return { ...video, reason, score: terms.reduce((sum, [, value]) => sum + value, discovery) };
}
