import type { Tone } from '@lcs/client/tokens';
import type { Decision, Standing } from '@lcs/contracts/api/reports';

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
  restricted: 'red',
  lifted: 'green',
  appealed: 'purple',
  reversed: 'grey',
} satisfies Record<string, Tone>;

export function outcomeOf(made: Decision): keyof typeof OUTCOME_TONES {
  if (made.reversedAt) return 'reversed';
  if (made.appealStatus === 'open') return 'appealed';
  const isRemoval = made.decision === 'remove';
  if (made.targetType === 'profile' || made.targetType === 'driver')
    return isRemoval ? 'restricted' : 'lifted';
  return isRemoval ? 'removed' : 'restored';
}

export function canAppeal(made: Decision): boolean {
  return made.decision === 'remove' && !made.reversedAt && !made.appealStatus;
}
