import type { Tokens } from '@ministry-records/core';
import { Account, type Device } from './account';
import { ApiError } from './api/api-error';
import { readClaims } from './api/claims';
import { wipeCaches } from './cache/disk-cache';
import { Observable } from './observable';
import { succeeds } from './storage';

/** Who is signed in on this phone. */
export class Session extends Observable {
  account: Account | null = null;
  /** The server ended the last sign-in; the user did not. */
  expired = false;
  private closing: Promise<void> = Promise.resolve();

  constructor(private readonly device: Device) {
    super();
  }

  /** Picks up the stored sign-in, with no request in the way. */
  async resume(): Promise<void> {
    const tokens = await this.device.vault.read();
    if (!tokens) await wipeCaches(this.device.storage);
    this.show(tokens && (await this.openAccount(tokens)));
  }

  /** Resolves once the memberships have been asked for, so that the first screen is the right one. */
  async signIn(tokens: Tokens): Promise<void> {
    await this.closing;
    try {
      await this.device.vault.write(tokens);
      const account = await this.openAccount(tokens);
      await account.me.refetch({ cancelRefetch: false });
      this.expired = false;
      this.show(account);
    } catch {
      throw new ApiError('storage_failed');
    }
  }

  async signOut(unsentWrites: 'keep' | 'discard'): Promise<void> {
    const { account } = this;
    if (!account) return;
    if (unsentWrites === 'discard') {
      await Promise.all([account.drafts.discardAll(), account.outbox.removeAll()]);
    }
    await this.end(account);
  }

  private async openAccount({ accessToken }: Tokens): Promise<Account> {
    const account = new Account(accessToken, this.device, () => {
      this.expired = true;
      void this.end(account);
    });
    await account.open();
    return account;
  }

  private end(account: Account): Promise<void> {
    this.closing = Promise.all([account.close(), succeeds(this.dropTokens(account))]).then(
      () => {},
    );
    this.show(null);
    return this.closing;
  }

  private async dropTokens(account: Account): Promise<void> {
    const { vault, transport } = this.device;
    const tokens = await vault.read().catch(() => null);
    // In a browser, another tab may have signed someone else in since.
    if (tokens && readClaims(tokens.accessToken).userId !== account.api.userId) return;
    if (tokens)
      void succeeds(transport('signOut', { body: { refreshToken: tokens.refreshToken } }));
    await vault.clear();
  }

  private show(account: Account | null): void {
    this.account = account;
    this.announce();
  }
}
