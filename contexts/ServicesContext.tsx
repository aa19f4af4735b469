import { createContext, type ReactNode, use } from "react";

import type { Services } from "@/services/createServices";

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices was called outside ServicesProvider");
  return services;
}
