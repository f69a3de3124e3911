import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { usePostingBar } from '../../api/posts/usePostingBar';
import { Banner } from '../common/Banner';

/** Puts the reason in place of a box or a button while its user is suspended or banned. */
export function MayPost({ children }: { children: ReactNode }): ReactNode {
  const bar = usePostingBar();
  return bar ? <Banner tone="amber" icon={ShieldAlert} text={bar} /> : children;
}
