import { joinDetails } from '@/utils/text';

import { extractContact } from './contacts';
import { COMMAS, SEMICOLONS, splitFields } from './splitFields';
import type { PastedEntry } from './types';

const HEADING_LINE = /:$|^((full )?names?|attendees?|participants?|guests|people)$/i;
const LEADING_LABEL = /^(to|cc|bcc|names|attendees|participants|guests|people):/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|ph\.?d|m\.?d|esq|[alf]rps)\.?$/i;
const ROOM = /^((room|rm|cabin|tent|lodge|suite|seat)\.? ?)?#?\d+[a-z]?$/i;
const CONJUNCTION = /(?:^| )(?:and|&) /;
/** Far past what can be stored. Without a bound, merging fields takes quadratic time. */
const MAX_MERGED_LENGTH = 1000;

function isPersonName(name: string): boolean {
  return name !== '' && !ROOM.test(name) && !NAME_SUFFIX.test(name);
}

/** Tells "Dana Reyes, Lee Park" from a list with one "Reyes, Dana" on each line. */
function areCommasSeparators(lines: string[]): boolean {
  if (lines.length === 1) return true;
  const nameGroups = lines
    .map((line) => splitFields(line, COMMAS).map((field) => extractContact(field).name))
    .map((names) => names.filter(isPersonName))
    .filter((names) => names.length > 1);
  return (
    nameGroups.some((names) => names.length > 2) ||
    nameGroups.flat().every((name) => name.includes(' '))
  );
}

function splitIntoFields(line: string, isCommaSeparated: boolean): string[] {
  const fields = splitFields(line, COMMAS).filter(Boolean);
  const lastField = fields.at(-1);
  if (!isCommaSeparated || !lastField || fields.length === 1) return fields;
  return [...fields.slice(0, -1), ...lastField.split(CONJUNCTION).filter(Boolean)];
}

function startsNextPerson(
  person: PastedEntry,
  field: PastedEntry,
  areNamesSeparate: boolean,
): boolean {
  if (person.name.length + person.contact.length > MAX_MERGED_LENGTH) return true;
  if (person.contact.includes('@') && field.contact.includes('@')) return true;
  return areNamesSeparate && person.name !== '' && isPersonName(field.name);
}

function mergeField(person: PastedEntry, field: PastedEntry): void {
  if (ROOM.test(field.name)) {
    person.contact = joinDetails(person.contact, field.name, field.contact);
  } else {
    person.name = [person.name, field.name].filter(Boolean).join(', ');
    person.contact = joinDetails(person.contact, field.contact);
  }
}

function groupIntoPeople(fields: PastedEntry[], areNamesSeparate: boolean): PastedEntry[] {
  const people: PastedEntry[] = [];
  for (const field of fields) {
    const person = people.at(-1);
    if (!person || startsNextPerson(person, field, areNamesSeparate)) people.push(field);
    else mergeField(person, field);
  }
  return people;
}

function parseCommaFields(text: string, isCommaSeparated: boolean): PastedEntry[] {
  const fields = splitIntoFields(text, isCommaSeparated).map(extractContact);
  return groupIntoPeople(fields, isCommaSeparated);
}

function parseLine(line: string, isCommaSeparated: boolean): PastedEntry[] {
  const segments = splitFields(line.replace(LEADING_LABEL, ''), SEMICOLONS);
  // Between semicolons a comma is part of the name, as in "Reyes, Dana; Park, Lee".
  const splitsAtCommas = isCommaSeparated && segments.length === 1;
  const fields = segments.flatMap((segment) => parseCommaFields(segment, splitsAtCommas));
  return groupIntoPeople(fields, true);
}

/** Parses lines that each hold one person, or several between commas or semicolons. */
export function parseList(lines: string[]): PastedEntry[] {
  const isCommaSeparated = areCommasSeparators(lines.filter((line) => !HEADING_LINE.test(line)));
  return lines.flatMap((line) =>
    HEADING_LINE.test(line)
      ? { name: line, contact: '', isHeading: true }
      : parseLine(line, isCommaSeparated),
  );
}
