// The browser's entry: the real app over stand-ins and simulated loggers.
import "@/app/global.css";

import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { App } from "@/app/app";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { BrowserSimulator } from "@/dev/browser/browserSimulator";
import { DevShell } from "@/dev/components/DevShell";

declare global {
  interface Window {
    /** For the browser console, browser tests and benchmarks. */
    simulator: BrowserSimulator;
  }
}

const simulator = new BrowserSimulator();
window.simulator = simulator;

function DevApp(): ReactNode {
  return (
    <ThemeProvider>
      <DevShell simulator={simulator}>
        <App startServices={simulator.startServices} />
      </DevShell>
    </ThemeProvider>
  );
}

registerRootComponent(DevApp);
