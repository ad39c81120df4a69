import type { ReactElement } from 'react';

import { LegalDocument } from '@/components/legal/LegalDocument';

export function PrivacyScreen(): ReactElement {
  return <LegalDocument name="privacy" />;
}
