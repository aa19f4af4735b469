import {
  createContext,
  type ReactNode,
  startTransition,
  use,
  useEffect,
  useState,
} from "react";
import { type LayoutRectangle, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import { ScrollBody } from "@/components/shared/Screen";
import { useServices } from "@/contexts/ServicesContext";

// Covers ScrollBody's padding, and the distance scrolled before an event arrives.
const VISIBILITY_MARGIN = 48;
// Longer than the time between two moves of a drag.
const OFFSCREEN_DEBOUNCE_MS = 150;

interface Viewport {
  scrollY: number;
  height: number;
  contentWidth: number;
}

const ViewportContext = createContext<StoreApi<Viewport> | null>(null);

function useViewport<T>(select: (viewport: Viewport) => T): T {
  const store = use(ViewportContext);
  if (!store) throw new Error("useViewport was called outside GraphViewport");
  return useStore(store, select);
}

/** The width of a card, or 0 before the first layout. */
export function useContentWidth(): number {
  return useViewport(({ contentWidth }) => contentWidth);
}

/** Graph's scrolling body. It is measured while the data loads, so the charts need no layout pass of their own. */
export function GraphViewport({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [store] = useState(() =>
    createStore<Viewport>(() => ({ scrollY: 0, height: 0, contentWidth: 0 })),
  );
  return (
    <ScrollBody
      onLayout={({ nativeEvent }) =>
        store.setState({ height: nativeEvent.layout.height })
      }
      onScroll={({ nativeEvent }) =>
        store.setState({ scrollY: nativeEvent.contentOffset.y })
      }
      scrollEventThrottle={16}
    >
      <View
        testID="graph-content"
        className="grow gap-3"
        onLayout={({ nativeEvent }) =>
          store.setState({ contentWidth: nativeEvent.layout.width })
        }
      >
        <ViewportContext value={store}>{children}</ViewportContext>
      </View>
    </ScrollBody>
  );
}

function isInViewport(
  { y, height }: LayoutRectangle,
  viewport: Viewport,
): boolean {
  return (
    y + height > viewport.scrollY - VISIBILITY_MARGIN &&
    y < viewport.scrollY + viewport.height + VISIBILITY_MARGIN
  );
}

interface ViewportSectionProps {
  /** Applies until the section is measured. */
  isInitiallyVisible: boolean;
  children: ReactNode;
}

/** Renders new `children` at once while visible. Off screen, it waits until they stop changing. */
export function ViewportSection({
  isInitiallyVisible,
  children,
}: ViewportSectionProps): ReactNode {
  const { clock } = useServices();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const isVisible = useViewport((viewport) =>
    layout ? isInViewport(layout, viewport) : isInitiallyVisible,
  );
  const [renderedChildren, setRenderedChildren] = useState<ReactNode>(null);
  const isStale = renderedChildren !== children;
  if (isStale && isVisible) setRenderedChildren(children);
  useEffect(() => {
    if (!isStale) return;
    return clock.startTimer(OFFSCREEN_DEBOUNCE_MS, () =>
      startTransition(() => setRenderedChildren(children)),
    );
  }, [isStale, children, clock]);

  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {renderedChildren}
    </View>
  );
}
