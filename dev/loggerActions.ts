// The buttons that the simulator panel offers for one logger.
import { HOUR_SECONDS } from "@/constants/time";
import type {
  FaultKind,
  SimulatedLogger,
} from "@/dev/simulator/SimulatedLogger";
import type { TransferFaultKind } from "@/dev/simulator/SimulatedTransmitter";

const LOW_BATTERY_PCT = 8;
const FAULT_POSITION_FRACTION = 0.4;

export interface LoggerAction {
  label: string;
  /** The action is offered only for a logger that can have this fault. */
  fault?: FaultKind;
  run(logger: SimulatedLogger): void;
}

function createTransferFaultAction(
  label: string,
  kind: TransferFaultKind,
): LoggerAction {
  return {
    label,
    fault: kind,
    run: (logger) =>
      logger.armTransferFault({
        kind,
        afterRecordCount: Math.floor(
          logger.log.getRecordCount() * FAULT_POSITION_FRACTION,
        ),
      }),
  };
}

export const LOGGER_ACTION_GROUPS: Record<string, LoggerAction[]> = {
  Connection: [
    { label: "Drop now", run: (logger) => logger.dropLink() },
    { label: "Out of range", run: (logger) => logger.setHidden(true) },
    { label: "Back in range", run: (logger) => logger.setHidden(false) },
    { label: "New Bluetooth id", run: (logger) => logger.changeBluetoothId() },
    {
      label: "Reject next write",
      fault: "rejectedWrite",
      run: (logger) => logger.rejectNextWrite(),
    },
  ],
  Memory: [
    { label: "Hold 1,000 records", run: (logger) => logger.holdRecords(1_000) },
    { label: "Fill the memory", run: (logger) => logger.fillMemory() },
    { label: "Wrap around", run: (logger) => logger.wrapLog() },
    {
      label: "Reset the log",
      fault: "logReset",
      run: (logger) => logger.resetLog(),
    },
  ],
  "Clock and battery": [
    {
      label: "Clock 3 h slow",
      fault: "clockOffset",
      run: (logger) => logger.setClockOffset(-3 * HOUR_SECONDS),
    },
    {
      label: "Clock drift",
      fault: "clockDrift",
      run: (logger) => logger.setClockDrift(logger.maxDriftPpm),
    },
    {
      label: "Change the battery",
      fault: "batteryChange",
      run: (logger) => logger.changeBattery(),
    },
    {
      label: "Low battery",
      run: (logger) => logger.setBatteryPct(LOW_BATTERY_PCT),
    },
  ],
  "After sending 40 % of the log": [
    createTransferFaultAction("Drop mid-download", "drop"),
    createTransferFaultAction("Stall", "stall"),
    createTransferFaultAction("Lose a frame", "lostFrame"),
    createTransferFaultAction("Repeat a frame", "repeatedFrame"),
    createTransferFaultAction("Cut a frame short", "truncatedFrame"),
    createTransferFaultAction("Send an unknown frame", "unknownFrame"),
  ],
};
