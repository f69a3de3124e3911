import { createContext, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves some of the field above it in sight. */
const MARGIN = 24;

/** A scrolling page's faulty fields, and the way to the first of them. */
export class FaultFinder {
  private readonly faulty = new Set<RefObject<View | null>>();

  constructor(
    private readonly scroller: RefObject<ScrollView | null>,
    /** A view at the very top of what scrolls. */
    private readonly top: RefObject<View | null>,
  ) {}

  /** Answers the function that takes the field off again. */
  add(field: RefObject<View | null>): () => void {
    this.faulty.add(field);
    return () => void this.faulty.delete(field);
  }

  async showFirst(): Promise<void> {
    const [top = 0, ...fields] = await Promise.all([this.top, ...this.faulty].map(heightOnScreen));
    if (fields.length > 0)
      this.scroller.current?.scrollTo({ y: Math.max(Math.min(...fields) - top - MARGIN, 0) });
  }
}

function heightOnScreen({ current }: RefObject<View | null>): Promise<number> {
  return new Promise((resolve) => current?.measureInWindow((_x, y) => resolve(y)));
}

export const PageFaults = createContext<FaultFinder | undefined>(undefined);
