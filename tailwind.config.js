const path = require("node:path");
const plugin = require("tailwindcss/plugin");
const { DARK_COLORS, LIGHT_COLORS, RADII } = require("./constants/theme.ts");

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function mapTokens(tokens, toEntry) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) =>
      toEntry(toKebabCase(name), value),
    ),
  );
}

function toCssVariables(colors) {
  return mapTokens(colors, (name, color) => [`--${name}`, color]);
}

module.exports = {
  content: ["app", "components", "dev/components"].map((directory) =>
    path.join(__dirname, directory, "**/*.{ts,tsx}"),
  ),
  darkMode: "media",
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...mapTokens(LIGHT_COLORS, (name) => [name, `var(--${name})`]),
    },
    extend: {
      borderRadius: mapTokens(RADII, (name, radius) => [name, `${radius}px`]),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toCssVariables(LIGHT_COLORS),
        "@media (prefers-color-scheme: dark)": {
          ":root": toCssVariables(DARK_COLORS),
        },
      }),
    ),
  ],
};
