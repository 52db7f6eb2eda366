import { hasText, type MemoText } from '@ministry-records/core';
import type { MemoBase, MemoStatus, RecordEditor } from './record-editor';
import type { RecordTarget } from './record-write';

/** The state of one open memo field. An edit resolves to whether it reached the phone's disk. */
export class MemoSession {
  private isFocused = false;
  /** From her first key until she leaves, so that no answer can move her text or break Hangul. */
  private held: { text: string; base: MemoBase } | undefined;

  constructor(
    private readonly editor: RecordEditor,
    readonly target: RecordTarget,
    private readonly onDiskFailure: () => void,
  ) {}

  get text(): string {
    return this.held?.text ?? this.editor.memoText(this.target);
  }

  get status(): MemoStatus | undefined {
    return this.editor.memoStatus(this.target, this.text);
  }

  readonly focus = (): void => {
    this.isFocused = true;
  };

  /** A keyboard may commit its last syllable after the blur. */
  readonly type = (text: string): Promise<boolean> =>
    this.isFocused ? this.draft(text) : this.save(text);

  /** Sends what has been typed so far. The field may keep its focus. */
  readonly queue = async (): Promise<boolean> => {
    const stored = await this.editor.queueMemo(this.target);
    if (!stored) this.onDiskFailure();
    return stored;
  };

  readonly blur = (): Promise<boolean> => {
    this.isFocused = false;
    this.held = undefined;
    return this.queue();
  };

  /** What was being typed is sent first, so that it too can be had back. */
  readonly putBack = (text: string): void => {
    void this.queue();
    void this.save(text);
  };

  /** "Add to the memo". Over the limit, the whole stays a draft. */
  readonly append = ({ id, memo }: MemoText): Promise<boolean> => {
    if (this.text.includes(memo.trim())) return this.queue();
    return this.save([this.text.trimEnd(), memo.trim()].filter(hasText).join('\n'), id);
  };

  private draft(text: string, addedId?: string): Promise<boolean> {
    const { editor, target } = this;
    const base = { ...(this.held?.base ?? editor.memoBase(target)) };
    // With no draft, whatever the field showed has been queued already.
    if (!editor.hasDraft(target)) base.memo = this.text;
    if (addedId) base.addedMemoIds = [...(base.addedMemoIds ?? []), addedId];
    if (this.isFocused) this.held = { text, base };
    return editor.type(target, base, text);
  }

  private save(text: string, addedId?: string): Promise<boolean> {
    const drafted = this.draft(text, addedId);
    const queued = this.queue();
    return this.editor.hasDraft(this.target) ? drafted : queued;
  }
}
