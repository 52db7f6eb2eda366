import { Observable } from '@/services/session/observable';
import type { MemoBase, MemoStatus, RecordEditor } from './record-editor';
import type { RecordPlace } from './record-write';

/** The state of one open memo field. */
export class MemoSession extends Observable {
  /** While the field has the focus it shows only this, so no answer can move text or break Hangul. */
  private held: { text: string; base: MemoBase } | undefined;

  constructor(
    private readonly editor: RecordEditor,
    readonly place: RecordPlace,
    private readonly onDiskFailure: () => void,
  ) {
    super();
  }

  get text(): string {
    return this.held?.text ?? this.editor.memoText(this.place);
  }

  get status(): MemoStatus | undefined {
    return this.editor.memoStatus(this.place, this.text);
  }

  /** The text and the status follow the editor as well as this field. */
  readonly watch = (listener: () => void): (() => void) => {
    const stops = [this.subscribe(listener), this.editor.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  };

  readonly focus = (): void => {
    this.held ??= { text: this.text, base: this.editor.memoBase(this.place) };
  };

  /** Resolves to whether the text reached the phone's disk. */
  readonly type = (text: string): Promise<boolean> => {
    const { editor, place } = this;
    const began = this.held?.base ?? editor.memoBase(place);
    // With no draft, whatever the field showed has been queued already.
    const base = editor.hasDraft(place) ? began : { ...began, memo: this.text };
    if (this.held) this.held = { text, base };
    const kept = editor.type(place, base, text);
    // A keyboard may commit its last syllable after the blur.
    if (!this.held) void this.queue();
    this.announce();
    return kept;
  };

  /** Sends what has been typed so far. The field may keep its focus. */
  readonly queue = async (): Promise<boolean> => {
    const stored = await this.editor.queueMemo(this.place);
    if (!stored) this.onDiskFailure();
    return stored;
  };

  readonly blur = (): Promise<boolean> => {
    const stored = this.queue();
    this.held = undefined;
    this.announce();
    return stored;
  };

  /** What was being typed is sent first, so that it too can be had back. */
  readonly putBack = (text: string): void => {
    void this.queue();
    void this.type(text);
    void this.queue();
  };
}
