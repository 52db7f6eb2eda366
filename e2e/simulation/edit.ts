import { fieldIdOf, type RecordWrite } from '../../mobile/services/records/write/record-write';
import type { Person } from './church';

/** One tap or keystroke, and what became of it. */
export interface Edit {
  number: number;
  person: Person;
  phone: string;
  tab: string;
  write: RecordWrite;
  /** The true time, or undefined when the phone had no way to know it. */
  madeAt: number | undefined;
  /** The stamp of the value that was on screen. */
  replacedStamp: string | null;
  onDisk?: boolean;
  diskFailureReported?: boolean;
  /** The app was killed while this was not known to be on disk. */
  excused?: boolean;
  /** Its author threw it away. */
  discarded?: boolean;
  inNotSaved?: boolean;
  wasRefused?: boolean;
  /** The record's revision when the server took it, unless a restore has since undone that. */
  accepted?: number;
  everAccepted?: boolean;
  /** A sign-out, a removal or a failing disk may have taken the phone's copy of it as confirmed. */
  mayBeForgotten?: boolean;
}

export const slotOf = ({ write }: Edit) => fieldIdOf(write);

export const isBulk = ({ write }: Edit) => write.field === 'attendance' && !!write.bulk;

export const sameHands = (a: Edit, b: Edit) => a.person === b.person && a.tab === b.tab;

export const describe = (edit: Edit) =>
  `#${edit.number} by ${edit.person} on ${edit.tab}: ${edit.write.studentName} ${isBulk(edit) ? 'bulk ' : ''}"${edit.write.value.slice(0, 60)}" @${edit.write.updatedAt}`;
