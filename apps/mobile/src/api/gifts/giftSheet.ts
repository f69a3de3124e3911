import { create } from 'zustand';
import { onSignOut } from '../../context/session';

export interface GiftTarget {
  toId: string;
  name: string;
  /** `profile`, `video:ID`, `chat:ID`, … */
  context: string;
}

/** The target outlasts `isOpen`, so that the sheet keeps its content while it slides away. */
export const useGiftSheet = create<{ target?: GiftTarget; isOpen: boolean }>(() => ({
  isOpen: false,
}));

/** Opens the one gift sheet over whatever screen is showing. */
export function openGiftSheet(target: GiftTarget): void {
  useGiftSheet.setState({ target, isOpen: true });
}

export function closeGiftSheet(): void {
  useGiftSheet.setState({ isOpen: false });
}

onSignOut(() => useGiftSheet.setState({ isOpen: false }, true));
