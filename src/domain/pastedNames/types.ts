import type { AttendeeFields } from '../schemas/attendeeSchema';

export interface PastedEntry extends AttendeeFields {
  /** The line reads as a title or as column headings. */
  isHeading?: boolean;
}
