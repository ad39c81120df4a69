import { joinDetails } from '@/utils/text';

import type { AttendeeFields } from '../schemas/attendeeSchema';

// The repetitions are bounded so that matching stays linear in the length of the text.
const EMAIL = /[^\s<>()[\]",;:@]{1,64}@[^\s<>()[\]",;:@]{1,255}/;
const PHONE = /\+?\(?\d(?:[ ()./-]{0,3}\d){6,14}/;
const CONTACTS = new RegExp(`(?:mailto:)?(${EMAIL.source}|${PHONE.source})`, 'g');
const EMPTY_BRACKETS = /[<([][ ,;/]{0,8}[>)\]]/g;
const OUTER_SEPARATORS = /^[ ,;:|/–—-]{1,8}|[ ,;:|/–—-]{1,8}$/g;
const QUOTED_TEXT = /^["“']([^"“”]*)["”']$/;

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function removeQuotes(text: string): string {
  return text.replace(QUOTED_TEXT, '$1').trim();
}

/** Whether `text` reads as a name, as opposed to an address, a number or "Room 12". */
export function isNameLike(text: string): boolean {
  return /\p{L}/u.test(text) && !/[\d@]/.test(text);
}

/** Separates the email addresses and phone numbers in one person's `text` from their name. */
export function extractContact(text: string): AttendeeFields {
  const contacts = Array.from(text.matchAll(CONTACTS), (match) => match[1]);
  const remainder = collapseSpaces(text.replace(CONTACTS, '').replace(EMPTY_BRACKETS, ''));
  return {
    name: removeQuotes(remainder.replace(OUTER_SEPARATORS, '')),
    contact: joinDetails(...new Set(contacts)),
  };
}
