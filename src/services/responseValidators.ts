import type { ResponseValidator } from './apiClient';

export function hasFields(...fieldNames: string[]): ResponseValidator {
  return ({ data }) =>
    typeof data === 'object' && data !== null && fieldNames.every((name) => name in data);
}

export function hasStatus(expectedStatus: number): ResponseValidator {
  return ({ status }) => status === expectedStatus;
}

export const isList: ResponseValidator = ({ data }) => Array.isArray(data);
export const isNoContent = hasStatus(204);
export const isChanges = hasFields('event', 'items', 'attendees', 'loans');
