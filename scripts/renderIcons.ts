// Renders assets/mark.svg into the PNG files that app.json names. Run with `npx tsx scripts/renderIcons.ts`.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { LIGHT_COLORS } from "@/constants/theme";
import { getChromiumLaunchOptions } from "@/scripts/chromium";

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** The mark's width, in percent of the image's. */
  markPercent: number;
  color: string;
  background?: string;
}

const { band, bandMark, onBand } = LIGHT_COLORS;
// Android's launcher masks keep only the central 61 % of an adaptive icon.
const ADAPTIVE_LAYOUT = { sizePx: 432, markPercent: 50 };

const ICON_VARIANTS: IconVariant[] = [
  {
    fileName: "icon.png",
    sizePx: 1024,
    markPercent: 74,
    color: bandMark,
    background: band,
  },
  { fileName: "adaptive-icon.png", ...ADAPTIVE_LAYOUT, color: bandMark },
  { fileName: "monochrome-icon.png", ...ADAPTIVE_LAYOUT, color: onBand },
  {
    fileName: "notification-icon.png",
    sizePx: 96,
    markPercent: 96,
    color: onBand,
  },
  {
    fileName: "splash-icon.png",
    sizePx: 640,
    markPercent: 100,
    color: bandMark,
  },
];

function createIconHtml({
  markPercent,
  color,
  background = "transparent",
}: IconVariant): string {
  return `<!DOCTYPE html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
      svg { width: ${markPercent}vw; color: ${color}; }
    </style>
    ${readFileSync("assets/mark.svg", "utf8")}`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const variant of ICON_VARIANTS) {
    await page.setViewportSize({
      width: variant.sizePx,
      height: variant.sizePx,
    });
    await page.setContent(createIconHtml(variant));
    await page.screenshot({
      path: `assets/${variant.fileName}`,
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
