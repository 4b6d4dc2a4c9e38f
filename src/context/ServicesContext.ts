import { createContext, use } from 'react';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('The entry point must hand the services to <App>.');
  }
  return services;
}
