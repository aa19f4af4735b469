import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, Text } from "react-native";

import {
  GraphViewport,
  ViewportSection,
} from "@/components/graph/GraphViewport";
import { ServicesProvider } from "@/contexts/ServicesContext";
import { createTestServices } from "@/test/support/testServices";

const VIEWPORT_HEIGHT = 600;
const OFFSCREEN_Y = 2 * VIEWPORT_HEIGHT;

/** Renders a section that shows "old" at `y`, then passes it "new". */
async function updateSectionAt(y: number) {
  const { services, clock } = await createTestServices();
  const createTree = (text: string) => (
    <ServicesProvider services={services}>
      <GraphViewport>
        <ViewportSection isInitiallyVisible>
          <Text>{text}</Text>
        </ViewportSection>
      </GraphViewport>
    </ServicesProvider>
  );
  render(createTree("old"));
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  fireEvent(screen.getByText("old"), "layout", {
    nativeEvent: { layout: { y, height: 300 } },
  });
  screen.rerender(createTree("new"));
  return { clock };
}

test("a visible section updates at once", async () => {
  await updateSectionAt(VIEWPORT_HEIGHT - 1);

  expect(screen.getByText("new")).toBeOnTheScreen();
});

test("an off-screen section postpones its update", async () => {
  await updateSectionAt(OFFSCREEN_Y);

  expect(screen.getByText("old")).toBeOnTheScreen();
});

test("an off-screen section updates once its content stops changing", async () => {
  const { clock } = await updateSectionAt(OFFSCREEN_Y);

  await act(() => clock.advance(1_000));

  expect(screen.getByText("new")).toBeOnTheScreen();
});

test("an off-screen section updates when it is scrolled into view", async () => {
  await updateSectionAt(OFFSCREEN_Y);

  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { y: OFFSCREEN_Y } },
  });

  expect(screen.getByText("new")).toBeOnTheScreen();
});
