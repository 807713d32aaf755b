import type { ReactNode } from 'react';

export interface OfferProps {
  title: string;
  message: string;
  /** This screen's own path, to which Account returns. */
  paywallPath: string;
  /** Shown above the benefits. */
  children?: ReactNode;
}
