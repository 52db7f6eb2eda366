import type { EndpointName, ReplyOf, RequestOf, Tokens } from '@ministry-records/core';
import type { Device } from '../session/device';
import { succeeds } from '../session/storage';
import { ApiError, failureCode } from './api-error';
import { readClaims } from './claims';

interface SignedInOptions extends Pick<Device, 'transport' | 'vault' | 'now' | 'alone'> {
  onRefreshRefused: (reason: ApiError['reason']) => void;
  onForbidden: () => void;
}

/** One user's calls. After `end`, nothing more is sent and late replies are dropped. */
export class SignedInApi {
  readonly userId: string;
  private refreshing: Promise<void> | undefined;
  private ended = false;

  constructor(
    private accessToken: string,
    private readonly options: SignedInOptions,
  ) {
    this.userId = readClaims(accessToken).userId;
  }

  async call<Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ReplyOf<Name>> {
    if (readClaims(this.accessToken).expiresAt <= this.options.now()) await this.refresh();
    const tokenUsed = this.accessToken;
    try {
      return await this.send(name, request);
    } catch (error) {
      if (failureCode(error) !== 'unauthenticated') throw error;
      if (tokenUsed === this.accessToken) await this.refresh();
      return this.send(name, request);
    }
  }

  /** For a call that ends this sign-in and starts another. No refresh runs meanwhile. */
  async replaceTokens(get: (call: SignedInApi['call']) => Promise<Tokens>): Promise<void> {
    const { alone, vault, transport } = this.options;
    await this.refresh();
    const replaced = alone(async () => {
      const old = await vault.read();
      await this.keep(await get((name, request) => this.send(name, request)));
      if (old) void succeeds(transport('signOut', { body: { refreshToken: old.refreshToken } }));
    });
    this.refreshing = succeeds(replaced).then(() => (this.refreshing = undefined));
    await replaced;
  }

  end(): void {
    this.ended = true;
  }

  private async send<Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ReplyOf<Name>> {
    this.requireLive();
    try {
      return await this.options
        .transport(name, request, this.accessToken)
        .finally(() => this.requireLive());
    } catch (error) {
      if (error instanceof ApiError && error.status === 403) this.options.onForbidden();
      throw error;
    }
  }

  private refresh(): Promise<void> {
    this.refreshing ??= this.options
      .alone(() => this.tradeRefreshToken())
      .finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  /**
   * The refresh token always comes from the vault, never from memory. One stays good until its
   * successor is used, so a failed write, or a second browser tab, cannot strand this phone.
   */
  private async tradeRefreshToken(): Promise<void> {
    const { vault, transport, now } = this.options;
    const stored = await vault.read();
    this.requireLive();
    if (!this.isOurs(stored)) this.giveUp();
    const { expiresAt } = readClaims(stored.accessToken);
    if (expiresAt > Math.max(now(), readClaims(this.accessToken).expiresAt)) {
      // Another tab has just refreshed.
      this.accessToken = stored.accessToken;
      return;
    }

    const tokens = await transport('refresh', { body: { refreshToken: stored.refreshToken } })
      .finally(() => this.requireLive())
      .catch(async (error: unknown) => {
        if (failureCode(error) !== 'refresh_refused') throw error;
        // She may have signed in again in another tab meanwhile.
        const latest = await vault.read().catch(() => stored);
        if (!this.isOurs(latest) || latest.refreshToken === stored.refreshToken)
          this.giveUp((error as ApiError).reason);
        return latest;
      });
    // Another tab may have signed out meanwhile, and must not find tokens put back.
    if (!this.isOurs(await vault.read().catch(() => stored))) this.giveUp();
    this.requireLive();
    await this.keep(tokens);
  }

  private isOurs(tokens: Tokens | null): tokens is Tokens {
    return !!tokens && readClaims(tokens.accessToken).userId === this.userId;
  }

  private async keep(tokens: Tokens): Promise<void> {
    this.accessToken = tokens.accessToken;
    await succeeds(this.options.vault.write(tokens));
  }

  private giveUp(reason?: ApiError['reason']): never {
    this.end();
    this.options.onRefreshRefused(reason);
    throw new ApiError('session_ended');
  }

  requireLive(): void {
    if (this.ended) throw new ApiError('session_ended');
  }
}
