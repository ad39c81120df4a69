import type { DomainErrorCode } from '@/domain/domainError';

export function expectDomainError(action: () => unknown, code: DomainErrorCode) {
  expect(action).toThrow(expect.objectContaining({ code }));
}
