import type { Target } from '@lcs/contracts/api/reports';
import { create } from 'zustand';

/** The target stays after closing, for the sheet to draw while it slides away. */
export const useReportSheet = create<{ target?: Target; isOpen: boolean }>(() => ({
  isOpen: false,
}));

export function openReport({ targetType, targetId }: Target): void {
  useReportSheet.setState({ target: { targetType, targetId }, isOpen: true });
}

export function closeReport(): void {
  useReportSheet.setState({ isOpen: false });
}
