import type { Tokens } from '@ministry-records/core';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/api-error';
import { readClaims } from '../api/claims';
import { wipeCaches } from '../cache/disk-cache';
import { UnsentWork } from '../records/write/unsent-work';
import { Account } from './account';
import type { Device } from './device';
import { succeeds, withRoomMade } from './storage';

function failOnStorage(): never {
  throw new ApiError('storage_failed');
}

interface SessionState {
  account: Account | null;
  /** Why the server ended the last sign-in, if the user did not. */
  endedBy: NonNullable<ApiError['reason']> | 'expired' | null;
}

/** Who is signed in on this phone. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ account: null, endedBy: null }));
  /** Outlives a sign-out only while it holds a write that the disk would not take. */
  private readonly unsentByUser = new Map<string, UnsentWork>();
  private readonly workStorage: ReturnType<typeof withRoomMade>;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly device: Device) {
    const makeRoom = async (): Promise<boolean> => this.account?.cache.giveWay() ?? false;
    this.workStorage = withRoomMade(device.storage, makeRoom);
  }

  get account(): Account | null {
    return this.state.getState().account;
  }

  /** Something that a user wrote exists only in memory, and would not survive a reload. */
  get hasUnstoredWork(): boolean {
    return this.workStorage.hasUnstored();
  }

  /** Picks up the stored sign-in, with no request in the way. */
  resume(): Promise<void> {
    return this.inTurn(async () => {
      if (this.account) return;
      const tokens = await this.device.vault.read();
      if (!tokens) await succeeds(wipeCaches(this.device.storage));
      this.show(tokens && (await this.openAccount(tokens)));
    });
  }

  /** Follows what another tab has done to the disk, which includes signing in and out. */
  followOtherTab(key: string, text: string | null): void {
    for (const work of this.unsentByUser.values()) work.followOtherTab(key, text);
    this.account?.followOtherTab(key, text);
    // Every key that has to do with records names its user after a colon.
    if (!key.includes(':')) void succeeds(this.inTurn(() => this.followVault()));
  }

  /** Resolves once the memberships have been asked for, so that the first screen is the right one. */
  signIn(tokens: Tokens): Promise<void> {
    return this.inTurn(async () => {
      if (this.account) await this.end(this.account);
      await this.device.vault.write(tokens);
      const account = await this.openAccount(tokens);
      await Promise.all([account.poller.firstPoll, account.me.refetch({ cancelRefetch: false })]);

      this.show(account);
    }).catch(failOnStorage);
  }

  /** Rejects, still signed in, when the tokens cannot be removed: the next launch would use them. */
  signOut(unsentWrites: 'keep' | 'discard'): Promise<void> {
    return this.inTurn(async () => {
      const { account } = this;
      if (!account) return;
      if (unsentWrites === 'discard') await account.work.discard(() => true);
      await this.dropTokens(account);
      await Promise.all([this.end(account), account.work.confirmed.discard(() => true)]);
    }).catch(failOnStorage);
  }

  /** Two changes at once could leave two accounts open, each sending and refreshing. */
  private inTurn(change: () => Promise<void>): Promise<void> {
    const done = this.lastChange.then(change);
    this.lastChange = succeeds(done);
    return done;
  }

  private async followVault(): Promise<void> {
    const tokens = await this.device.vault.read();
    const { account } = this;
    if (account?.api.userId === (tokens ? readClaims(tokens.accessToken).userId : undefined))
      return;

    this.show(null);
    await account?.close();
    if (tokens) this.show(await this.openAccount(tokens));
  }

  private async loadUnsentWork(userId: string): Promise<UnsentWork> {
    const work = new UnsentWork(this.workStorage, userId, this.device.newId);
    // Another tab may write while this one is reading.
    this.unsentByUser.set(userId, work);
    await work.load().catch((error: unknown) => {
      this.unsentByUser.delete(userId);
      throw error;
    });
    return work;
  }

  private async openAccount({ accessToken }: Tokens): Promise<Account> {
    const { userId } = readClaims(accessToken);
    const unsent = this.unsentByUser.get(userId) ?? (await this.loadUnsentWork(userId));
    const account = new Account(accessToken, this.device, unsent, (reason) => {
      void this.inTurn(async () => {
        if (this.account !== account) return;
        await this.end(account, reason ?? 'expired');
        // Nobody can ever sign in to send them.
        if (reason === 'accountErased') await succeeds(unsent.discard(() => true));
      });
    });
    await account.open().catch((error: unknown) => {
      // The next attempt shares the outbox, which must have only one sender.
      account.sender.stop();
      throw error;
    });
    return account;
  }

  private async end(account: Account, endedBy?: SessionState['endedBy']): Promise<void> {
    // Closing stops any refresh first, so that none can put tokens back afterwards.
    const ended = Promise.all([account.close(), succeeds(this.dropTokens(account))]);
    this.show(null, endedBy);
    await ended;
    if (!this.hasUnstoredWork) this.unsentByUser.delete(account.api.userId);
  }

  private async dropTokens(account: Account): Promise<void> {
    const { vault, transport } = this.device;
    const tokens = await vault.read();
    // In a browser, another tab may have signed someone else in since.
    if (!tokens || readClaims(tokens.accessToken).userId !== account.api.userId) return;
    await vault.clear();
    void succeeds(transport('signOut', { body: { refreshToken: tokens.refreshToken } }));
  }

  private show(account: Account | null, endedBy: SessionState['endedBy'] = null): void {
    this.state.setState({ account, endedBy });
  }
}
