import "@/app/global.css";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";
import { BleManager } from "react-native-ble-plx";

import { App } from "@/app/app";
import { createTransport } from "@/services/bluetooth/createTransport";
import { createServices, type Services } from "@/services/createServices";
import { createDevice } from "@/services/platform/device";
import { filePicker } from "@/services/platform/filePicker";
import { fileStore } from "@/services/platform/fileStore";
import { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import { mailer } from "@/services/platform/mailer";
import { createNotifier } from "@/services/platform/notifier";
import { printer } from "@/services/platform/printer";
import { BlePlxRadio } from "@/services/platform/radio/BlePlxRadio";
import { shareSheet } from "@/services/platform/shareSheet";
import { openSqliteConnection } from "@/services/platform/sqliteConnection";
import { systemClock } from "@/services/platform/systemClock";
import type { Ports } from "@/types/ports.types";

const foreground = new ForegroundMonitor();
const radio = new BlePlxRadio(() => new BleManager(), systemClock, foreground);
const ports: Ports = {
  openSqlConnection: openSqliteConnection,
  transport: createTransport(radio, systemClock),
  clock: systemClock,
  notifier: createNotifier(foreground),
  files: fileStore,
  filePicker,
  printer,
  mailer,
  shareSheet,
  keyValueStore: AsyncStorage,
  device: createDevice(foreground),
};

// Android remounts the root component when it recreates the activity. The services must not start twice.
let servicesPromise: Promise<Services> | null = null;

async function startServices(): Promise<Services> {
  try {
    servicesPromise ??= createServices(ports);
    return await servicesPromise;
  } catch (error) {
    // Lets the error screen's retry start again.
    servicesPromise = null;
    throw error;
  } finally {
    SplashScreen.hide();
  }
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { startServices }));
