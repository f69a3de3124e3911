import type { Tone } from '@lcs/client/tokens';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Glyph } from '../../components/common/Icon';

type Look = { icon: Glyph; tone: Tone };

/** A notice's kind begins with its subject, and takes the icon that the subject has elsewhere. */
const LOOKS: [kinds: RegExp, Look][] = [
  [/^money_sent/, { icon: ArrowUpRight, tone: 'accent' }],
  [/^(money_held|hold_)/, { icon: Undo, tone: 'amber' }],
  [/^money_/, { icon: ArrowDownLeft, tone: 'green' }],
  [/^topup_/, { icon: CirclePlus, tone: 'blue' }],
  [/^cashout_/, { icon: Banknote, tone: 'purple' }],
  [/^gift_/, { icon: Gift, tone: 'pink' }],
  [/^payment_/, { icon: HandCoins, tone: 'amber' }],
  [/^mistake_/, { icon: Undo, tone: 'amber' }],
  [/^wallet_unfrozen_by_staff/, { icon: ShieldCheck, tone: 'green' }],
  [/^(wallet_|pin_|phone_|email_|new_sign_in)/, { icon: ShieldAlert, tone: 'red' }],
  [/^verification_/, { icon: BadgeCheck, tone: 'teal' }],
  [/^(video|comment)_/, { icon: Clapperboard, tone: 'pink' }],
  [/^(content|appeal|posting|report)_/, { icon: Scale, tone: 'purple' }],
  [/^application_/, { icon: Briefcase, tone: 'blue' }],
  [/^(project|shares)_/, { icon: Sprout, tone: 'green' }],
  [/^trip_/, { icon: Bus, tone: 'amber' }],
];

export function noticeLook(kind: string): Look {
  return LOOKS.find(([kinds]) => kinds.test(kind))?.[1] ?? { icon: Bell, tone: 'accent' };
}
