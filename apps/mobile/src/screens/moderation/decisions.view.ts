import type { Tone } from '@lcs/client/tokens';
import type { OwnDecision, Standing } from '@lcs/contracts/api/reports';
import { isAboutPerson, isSanction } from '@lcs/contracts/rules/moderation';

export const STANDING_TONES = {
  clear: 'green',
  warned: 'amber',
  suspended: 'red',
  banned: 'red',
} satisfies Record<string, Tone>;

export function standingLevel(standing: Standing): keyof typeof STANDING_TONES {
  if (standing.isBanned) return 'banned';
  if (standing.suspendedUntil) return 'suspended';
  return standing.strikes > 0 ? 'warned' : 'clear';
}

export const OUTCOME_TONES = {
  removed: 'red',
  restored: 'green',
  cleared: 'green',
  warned: 'amber',
  withdrawn: 'green',
  restricted: 'red',
  lifted: 'green',
  appealed: 'purple',
  reversed: 'grey',
} satisfies Record<string, Tone>;

export function outcomeOf(made: OwnDecision): keyof typeof OUTCOME_TONES {
  const { targetType } = made;
  if (made.reversedAt) return 'reversed';
  if (made.appealStatus === 'open') return 'appealed';
  if (made.decision === 'restore') {
    if (isSanction(targetType)) return 'withdrawn';
    if (isAboutPerson(targetType)) return 'lifted';
    return made.isDeleted ? 'cleared' : 'restored';
  }
  if (targetType === 'warning') return 'warned';
  return isAboutPerson(targetType) ? 'restricted' : 'removed';
}
