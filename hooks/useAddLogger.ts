import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type Command, useCommand } from "@/hooks/useCommand";
import type { ScanResult } from "@/types/scan.types";
import { throwIfAborted } from "@/utils/errors";

export interface AddLoggerCommand extends Command<ScanResult> {
  /** The scan result that isRunning and errorMessage refer to. */
  bluetoothId: string | null;
  cancel(): void;
}

/** Connects to a scan result and stores its logger. Leaving the screen cancels the attempt. */
export function useAddLogger(
  onAdded: (loggerId: string) => void,
): AddLoggerCommand {
  const { links, device } = useServices();
  const [bluetoothId, setBluetoothId] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const cancel = useCallback(() => abortControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const command = useCommand(async (result: ScanResult) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setBluetoothId(result.bluetoothId);
    const logger = await links.addLogger(result, signal);
    throwIfAborted(signal);
    device.playHaptic("success");
    onAdded(logger.id);
  });

  return { ...command, bluetoothId, cancel };
}
