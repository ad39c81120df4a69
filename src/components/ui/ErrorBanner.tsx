import type { ReactElement } from 'react';

import { Banner, type BannerProps } from './Banner';

export interface ErrorBannerProps extends Omit<BannerProps, 'message' | 'tone'> {
  /** Nothing is shown while this is null. */
  message: string | null | undefined;
}

export function ErrorBanner({ message, ...bannerProps }: ErrorBannerProps): ReactElement | null {
  return message ? <Banner tone="danger" message={message} {...bannerProps} /> : null;
}
