import '@fontsource-variable/inter/index.css';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export const mount = (page: ReactNode) =>
  createRoot(document.getElementById('root') as HTMLElement).render(page);
