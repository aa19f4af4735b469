// Decodes captured bytes with the drivers' codecs. The bytes alone select the family.
import type { CaptureBytes } from "@/dev/replay/captureFile";
import * as pvvxAdvertisement from "@/services/bluetooth/drivers/pvvx/advertisementCodec";
import * as pvvx from "@/services/bluetooth/drivers/pvvx/commandCodec";
import * as ruuviAdvertisement from "@/services/bluetooth/drivers/ruuvi/advertisementCodec";
import * as ruuvi from "@/services/bluetooth/drivers/ruuvi/logCodec";
import * as sensirion from "@/services/bluetooth/drivers/sensirion/codec";
import type { EpochSeconds } from "@/types/common.types";
import type { Measurement } from "@/types/reading.types";

interface DecodedHistory {
  model: "ruuviTag" | "sensirion" | "pvvx";
  /** In wire order. */
  records: (Measurement & { time?: EpochSeconds; ageMs?: number })[];
  isComplete: boolean;
}

/** Null when no driver knows the format. The result also has the codec's other fields. */
export function decodeAdvertisementCapture({
  manufacturerData,
  serviceData,
}: CaptureBytes): { measurement: Measurement } | null {
  const bytes = manufacturerData ?? new Uint8Array();
  return (
    ruuviAdvertisement.decodeManufacturerData(bytes) ??
    sensirion.decodeManufacturerData(bytes) ??
    pvvxAdvertisement.decodeServiceData(serviceData)
  );
}

function decodeSensirionHistory(frames: Uint8Array[]): DecodedHistory | null {
  const framesByNumber = new Map(
    frames.map((frame) => [sensirion.decodeFrameNumber(frame), frame]),
  );
  const headerFrame = framesByNumber.get(0);
  if (!headerFrame) return null;
  const header = sensirion.decodeTransferHeader(headerFrame);
  const samples: sensirion.LogSample[] = [];
  for (let frameNumber = 1; ; frameNumber++) {
    const frame = framesByNumber.get(frameNumber);
    if (!frame) break;
    samples.push(
      ...sensirion.decodeDataFrame(
        frame,
        header.layout,
        header.sampleCount - samples.length,
      ),
    );
  }
  return {
    model: "sensirion",
    records: samples.map(({ measurement }, index) => ({
      ...measurement,
      ageMs: sensirion.getSampleAgeMs(header, index),
    })),
    isComplete: samples.length === header.sampleCount,
  };
}

function decodeRuuviHistory(frames: Uint8Array[]): DecodedHistory | null {
  const logFrames = frames.flatMap(
    (frame) => ruuvi.decodeLogFrame(frame) ?? [],
  );
  if (logFrames.length === 0) return null;
  const samples = logFrames.flatMap((frame) =>
    frame.kind === "value" ? frame.sample : [],
  );
  return {
    model: "ruuviTag",
    records: ruuvi
      .joinSamples(samples)
      .map(({ time, tempC = null, rh = null }) => ({ time, tempC, rh })),
    isComplete: logFrames.some(({ kind }) => kind === "end"),
  };
}

function decodePvvxHistory(frames: Uint8Array[]): DecodedHistory | null {
  const logFrames = frames.flatMap((frame) => pvvx.decodeLogFrame(frame) ?? []);
  if (logFrames.length === 0) return null;
  return {
    model: "pvvx",
    records: logFrames.flatMap((frame) =>
      frame.kind === "record"
        ? { ...frame.entry.measurement, time: frame.entry.time }
        : [],
    ),
    isComplete: logFrames.some(({ kind }) => kind === "end"),
  };
}

/** Null when no driver knows the frames. Throws LoggerError for a Sensirion header that cannot be decoded. */
export function decodeHistoryCapture({
  frames,
}: CaptureBytes): DecodedHistory | null {
  // Sensirion is first, because its frame numbers can equal another family's first byte.
  return (
    decodeSensirionHistory(frames) ??
    decodeRuuviHistory(frames) ??
    decodePvvxHistory(frames)
  );
}
