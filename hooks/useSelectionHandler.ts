import { useServices } from "@/contexts/ServicesContext";

/** Returns a handler that plays the selection haptic, then calls `onSelect`. */
export function useSelectionHandler<Args extends unknown[]>(
  onSelect: (...args: Args) => void,
): (...args: Args) => void {
  const { device } = useServices();
  return (...args) => {
    device.playHaptic("selection");
    onSelect(...args);
  };
}
