// The state of the simulated phone, which the panel edits and the browser stand-ins read.
import { createStore } from "zustand/vanilla";

import type { MailDraft } from "@/types/ports.types";

interface PhoneState {
  isForeground: boolean;
  hasMailAccount: boolean;
  refusesNotifications: boolean;
  /** Newest first. */
  notifications: { title: string; body: string }[];
  /** The open mail composer. */
  composer: { draft: MailDraft; close(): void } | null;
}

export const phoneStore = createStore<PhoneState>(() => ({
  isForeground: true,
  hasMailAccount: true,
  refusesNotifications: false,
  notifications: [],
  composer: null,
}));
