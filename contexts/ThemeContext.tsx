import { createContext, type ReactNode } from "react";
import { useColorScheme } from "react-native";

export const ThemeContext = createContext<"light" | "dark">("light");

/** Subscribes to the system's colour scheme once, instead of once in every text and icon. */
export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const theme = useColorScheme() === "dark" ? "dark" : "light";
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
