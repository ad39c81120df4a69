import type { ReactElement } from 'react';

import { LegalDocument } from '@/components/legal/LegalDocument';

export function TermsScreen(): ReactElement {
  return <LegalDocument name="terms" />;
}
