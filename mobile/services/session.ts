import type { Tokens } from '@ministry-records/core';
import { Account, type Device } from './account';
import { ApiError } from './api/api-error';
import { readClaims } from './api/claims';
import { wipeCaches } from './cache/disk-cache';
import { Observable } from './observable';
import { loadUnsentWork, type UnsentWork } from './records/unsent-work';
import { succeeds } from './storage';

function failOnStorage(): never {
  throw new ApiError('storage_failed');
}

/** Who is signed in on this phone. */
export class Session extends Observable {
  account: Account | null = null;
  /** The server ended the last sign-in; the user did not. */
  expired = false;
  /** Outlives a sign-out, because a write that the disk would not take exists only here. */
  private readonly unsentByUser = new Map<string, UnsentWork>();
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly device: Device) {
    super();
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

  /** Resolves once the memberships have been asked for, so that the first screen is the right one. */
  signIn(tokens: Tokens): Promise<void> {
    return this.inTurn(async () => {
      if (this.account) await this.end(this.account);
      await this.device.vault.write(tokens);
      const account = await this.openAccount(tokens);
      await account.me.refetch({ cancelRefetch: false });
      this.expired = false;
      this.show(account);
    }).catch(failOnStorage);
  }

  /** Rejects, still signed in, when the tokens cannot be removed: the next launch would use them. */
  signOut(unsentWrites: 'keep' | 'discard'): Promise<void> {
    return this.inTurn(async () => {
      const { account } = this;
      if (!account) return;
      if (unsentWrites === 'discard') {
        await Promise.all([
          account.drafts.discardAll(),
          account.messages.discardAll(),
          account.outbox.removeAll(),
        ]);
      }
      await this.dropTokens(account);
      await this.end(account);
    }).catch(failOnStorage);
  }

  /** Two changes at once could leave two accounts open, each sending and refreshing. */
  private inTurn(change: () => Promise<void>): Promise<void> {
    const done = this.lastChange.then(change);
    this.lastChange = succeeds(done);
    return done;
  }

  private async openAccount({ accessToken }: Tokens): Promise<Account> {
    const { storage, newId } = this.device;
    const { userId } = readClaims(accessToken);
    const unsent = this.unsentByUser.get(userId) ?? (await loadUnsentWork(storage, userId, newId));
    this.unsentByUser.set(userId, unsent);
    const account = new Account(accessToken, this.device, unsent, () => {
      void this.inTurn(async () => {
        if (this.account !== account) return;
        this.expired = true;
        await this.end(account);
      });
    });
    await account.open().catch((error: unknown) => {
      // The next attempt shares the outbox, which must have only one courier.
      account.courier.stop();
      throw error;
    });
    return account;
  }

  private async end(account: Account): Promise<void> {
    // Closing stops any refresh first, so that none can put tokens back afterwards.
    const ended = Promise.all([account.close(), succeeds(this.dropTokens(account))]);
    this.show(null);
    await ended;
  }

  private async dropTokens(account: Account): Promise<void> {
    const { vault, transport } = this.device;
    const tokens = await vault.read();
    // In a browser, another tab may have signed someone else in since.
    if (!tokens || readClaims(tokens.accessToken).userId !== account.api.userId) return;
    await vault.clear();
    void succeeds(transport('signOut', { body: { refreshToken: tokens.refreshToken } }));
  }

  private show(account: Account | null): void {
    this.account = account;
    this.announce();
  }
}
