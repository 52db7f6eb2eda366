/** Where the server's lead over the phone, in milliseconds, is kept between launches. */
export interface OffsetStore {
  get(): number;
  set(offset: number): void;
}

/** The phone's clock, corrected by the server's. All times are milliseconds since 1970. */
export class ServerClock {
  constructor(
    readonly phoneNow: () => number,
    private readonly offset: OffsetStore,
  ) {}

  readonly now = (): number => this.phoneNow() + this.offset.get();

  /**
   * The server read its clock at some moment between our sending and our receiving. Moving no
   * further than that proves keeps a slow reply from spoiling a good estimate.
   */
  observe(serverTime: number, sentAt: number): void {
    const least = serverTime - this.phoneNow();
    const most = serverTime - sentAt;
    const corrected = Math.min(Math.max(this.offset.get(), least), most);
    if (corrected !== this.offset.get()) this.offset.set(corrected);
  }
}
