import { randomUUID } from 'node:crypto';
import { LIMITS } from '@ministry-records/core';
import { eq } from 'drizzle-orm';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { attempts, refreshTokens, signIns, users } from '../../src/db/tables';
import { issuePasswordReset } from '../../src/services/operator';
import { startSignIn } from '../../src/services/sign-ins';
import { pruneExpired } from '../../src/services/upkeep';
import { countOf, DAY, first, MINUTE, onEachEngine, times } from '../support/server';

onEachEngine((server) => {
  const visitor = server.client();
  const password = 'correct horse';
  const holding = ({ accessToken }: { accessToken: string }) =>
    server.client({ authorization: `Bearer ${accessToken}` });
  const trySignIn = (email: string, typed = password) =>
    visitor.outcome('signIn', { body: { email, password: typed } });
  const refresh = ({ refreshToken }: { refreshToken: string }) =>
    visitor.ok('refresh', { body: { refreshToken } });
  const tryRefresh = ({ refreshToken }: { refreshToken: string }) =>
    visitor.outcome('refresh', { body: { refreshToken } });

  async function register(typed = password) {
    const email = `${randomUUID()}@example.org`;
    const body = { email, password: typed, displayName: ' 박지영 '.normalize('NFD') };
    return { email, ...(await visitor.ok('register', { body })) };
  }

  describe('an account', () => {
    test('is named by its email, whatever the case and spaces', async () => {
      const account = await register();
      const shouted = `  ${account.email.toUpperCase()} `;
      expect(await trySignIn(shouted)).toBe('ok');
      const again = { email: shouted, password, displayName: 'Another' };
      expect(await visitor.outcome('register', { body: again })).toBe('email_taken');
      expect(await holding(account).ok('getMe')).toMatchObject({
        id: decodeJwt(account.accessToken).sub,
        email: account.email,
        displayName: '박지영',
        memberships: [],
      });
    });

    test('keeps its password as argon2id, and takes it in either Unicode form', async () => {
      const { email } = await register('주일학교비밀번호');
      expect(await trySignIn(email, '주일학교비밀번호'.normalize('NFD'))).toBe('ok');
      const rows = await server.context.db.asOwnerBypassingRowSecurity((tx) =>
        tx.select().from(users).where(eq(users.email, email)),
      );
      expect(first(rows).passwordHash).toMatch(/^\$argon2id\$/);
    });

    test.each([
      [7, 'invalid_input'],
      [8, 'ok'],
      [128, 'ok'],
      [129, 'invalid_input'],
    ])('with a password of %i characters is answered %s', async (length, outcome) => {
      const body = {
        email: `${length}@example.org`,
        password: '🙏'.repeat(length),
        displayName: 'A',
      };
      expect(await visitor.outcome('register', { body })).toBe(outcome);
    });

    test('keeps its settings on the server', async () => {
      const client = holding(await register());
      const body = { displayName: '지영', locale: 'en', remindersOn: false } as const;
      expect(await client.ok('getMe')).toMatchObject({ localeChosen: false });
      await client.ok('updateMe', { body });
      expect(await client.ok('updateMe', { body: {} })).toMatchObject({
        ...body,
        localeChosen: true,
      });
    });
  });

  describe('wrong passwords', () => {
    test('get the same answers with or without an account, up to the lock', async () => {
      const answersFor = async (email: string) => {
        const answers = [];
        for (let guess = 0; guess < 10; guess += 1) {
          answers.push((await visitor.send('signIn', { body: { email, password: 'no' } })).answer);
        }
        return answers;
      };
      const { email } = await register();
      const answers = await answersFor(email);
      expect(await answersFor('nobody@example.org')).toEqual(answers);
      expect(answers[8].code).toBe('wrong_credentials');
      expect(answers[9]).toMatchObject({
        code: 'too_many_requests',
        lockedUntil: server.time(10 * MINUTE),
      });

      expect(await trySignIn(email)).toBe('too_many_requests');
      server.now += 10 * MINUTE;
      expect(await trySignIn(email)).toBe('ok');
    });

    test('are stopped by the lock when sent all at once, while right ones all pass', async () => {
      const { email } = await register();
      expect(countOf(await times(15, () => trySignIn(email)))).toEqual({ ok: 15 });
      expect(countOf(await times(30, () => trySignIn(email, 'no')))).toEqual({
        wrong_credentials: 9,
        too_many_requests: 21,
      });
    });
  });

  describe('a password reset', () => {
    const tryReset = (email: string, code: string) =>
      visitor.outcome('resetPassword', { body: { email, code, password: 'a new password' } });

    test('works once, as typed, and ends every sign-in at once', async () => {
      const phone = await register();
      const { email } = phone;
      const tablet = await visitor.ok('signIn', { body: { email, password } });
      await holding(phone).ok('getMe');

      const { code } = await issuePasswordReset(server.context, email.toUpperCase());
      expect(await tryReset(email, ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase())).toBe(
        'ok',
      );
      expect(await tryReset(email, code)).toBe('reset_code_invalid');
      for (const tokens of [phone, tablet]) {
        expect(await tryRefresh(tokens)).toBe('refresh_refused');
        expect(await holding(tokens).outcome('getMe')).toBe('unauthenticated');
        expect(await holding(tokens).outcome('listBriefings', { query: {} })).toBe(
          'unauthenticated',
        );
      }
      expect(await trySignIn(email)).toBe('wrong_credentials');
      const renewed = await visitor.ok('signIn', { body: { email, password: 'a new password' } });
      await holding(await refresh(renewed)).ok('getMe');
    });

    test("is refused with another account's code, a replaced code or one a day old", async () => {
      const [{ email }, other] = [await register(), await register()];
      const replaced = await issuePasswordReset(server.context, email);
      const { code } = await issuePasswordReset(server.context, email);
      expect(await tryReset(other.email, code)).toBe('reset_code_invalid');
      expect(await tryReset(email, replaced.code)).toBe('reset_code_invalid');
      server.now += DAY;
      expect(await tryReset(email, code)).toBe('reset_code_invalid');
    });

    test('locks after ten wrong codes', async () => {
      const { email } = await register();
      const { code } = await issuePasswordReset(server.context, email);
      await times(10, () => tryReset(email, '00000000'));
      expect(await tryReset(email, code)).toBe('too_many_requests');
    });
  });

  describe('changing credentials', () => {
    test('needs the password, and a new one ends every other sign-in and reset code', async () => {
      const phone = await register();
      const { email } = phone;
      const { code } = await issuePasswordReset(server.context, email);
      const change = (currentPassword: string) =>
        holding(phone).send('changeCredentials', {
          body: { currentPassword, password: 'a new password' },
        });
      expect((await change('a guess')).outcome).toBe('wrong_credentials');

      const { answer: renewed } = await change(password);
      await holding(await refresh(renewed)).ok('getMe');
      expect(await holding(phone).outcome('getMe')).toBe('unauthenticated');
      expect(await tryRefresh(phone)).toBe('refresh_refused');
      expect(await trySignIn(email)).toBe('wrong_credentials');
      expect(await trySignIn(email, 'a new password')).toBe('ok');
      expect(await visitor.outcome('resetPassword', { body: { email, code, password } })).toBe(
        'reset_code_invalid',
      );
    });

    test('gives a free email to one account only, and ends no sign-in', async () => {
      const both = [await register(), await register()];
      const email = `${randomUUID()}@example.org`;
      const body = { currentPassword: password, email: ` ${email.toUpperCase()}` };
      const outcomes = await Promise.all(
        both.map((account) => holding(account).outcome('changeCredentials', { body })),
      );
      expect(countOf(outcomes)).toEqual({ ok: 1, email_taken: 1 });
      const winner = first(both.filter((_, index) => outcomes[index] === 'ok'));
      expect(await trySignIn(winner.email)).toBe('wrong_credentials');
      expect(await trySignIn(email)).toBe('ok');
      expect(await tryRefresh(winner)).toBe('ok');
    });

    test('locks after ten wrong passwords, and so does erasing', async () => {
      const client = holding(await register());
      const body = { currentPassword: 'no' };
      await times(10, () => client.outcome('changeCredentials', { body }));
      expect(await client.outcome('eraseAccount', { body: { password } })).toBe(
        'too_many_requests',
      );
    });
  });

  describe('tokens', () => {
    test('give access for 15 minutes', async () => {
      const tokens = await register();
      expect(decodeJwt(tokens.accessToken).exp).toBe((server.now + 15 * MINUTE) / 1000);
      server.now += 15 * MINUTE - 1;
      expect(await holding(tokens).outcome('getMe')).toBe('ok');
      server.now += 1;
      expect(await holding(tokens).outcome('getMe')).toBe('unauthenticated');
      expect(await holding(await refresh(tokens)).outcome('getMe')).toBe('ok');
    });

    test('survive any number of lost replies to a refresh', async () => {
      const original = await register();
      await times(3, () => refresh(original));
      const received = await refresh(original);
      expect(received.refreshToken).not.toBe(original.refreshToken);
      await refresh(received);
      expect(await tryRefresh(await refresh(received))).toBe('ok');
    });

    test.each(['its parent', 'its sibling'])(
      'end their chain, and no other, when one is used and then %s',
      async (reused) => {
        const parent = await register();
        const elsewhere = await visitor.ok('signIn', { body: { email: parent.email, password } });
        const sibling = await refresh(parent);
        const newest = await refresh(await refresh(parent));
        expect(await tryRefresh(reused === 'its parent' ? parent : sibling)).toBe(
          'refresh_refused',
        );
        expect(await tryRefresh(newest)).toBe('refresh_refused');
        expect(await tryRefresh(elsewhere)).toBe('ok');
      },
    );

    test('can be refreshed for 90 days from their last use', async () => {
      const tokens = await register();
      server.now += 89 * DAY;
      await refresh(tokens);
      server.now += 89 * DAY;
      await pruneExpired(server.context);
      const latest = await refresh(tokens);
      server.now += 90 * DAY;
      expect(await tryRefresh(latest)).toBe('refresh_refused');
    });

    test('are limited for one account by the hour, and by how many are kept', async () => {
      let tokens = await register();
      const userId = String(decodeJwt(tokens.accessToken).sub);
      const { db } = server.context;
      const asOwner = db.asOwnerBypassingRowSecurity.bind(db);
      const { id: signInId } = first(
        await asOwner((tx) => tx.select().from(signIns).where(eq(signIns.userId, userId))),
      );
      const addSpent = (count: number, minutesAgo: number) => {
        const expiresAt = server.time(90 * DAY - minutesAgo * MINUTE);
        const rows = Array.from({ length: count }, () => ({
          hash: randomUUID(),
          signInId,
          expiresAt,
        }));
        return asOwner((tx) => tx.insert(refreshTokens).values(rows));
      };
      await addSpent(LIMITS.tokensPerSignIn, 120);
      await addSpent(LIMITS.refreshesPerHour - 2, 1);
      tokens = { ...tokens, ...(await refresh(tokens)) };
      expect(await tryRefresh(tokens)).toBe('too_many_requests');
      expect(
        await asOwner(async (tx) => tx.$count(refreshTokens, eq(refreshTokens.signInId, signInId))),
      ).toBe(LIMITS.tokensPerSignIn);

      server.now += 60 * MINUTE;
      expect(await tryRefresh(tokens)).toBe('ok');
    });

    test('end for the idlest sign-in when an account has too many', async () => {
      const idle = await register();
      const caller = { userId: String(decodeJwt(idle.accessToken).sub), passwordVersion: 1 };
      server.now += MINUTE;
      const kept = await startSignIn(server.context, caller);
      server.now += MINUTE;
      for (let count = 1; count < LIMITS.signIns; count += 1) {
        await startSignIn(server.context, caller);
      }
      expect([await tryRefresh(idle), await tryRefresh(kept)]).toEqual(['refresh_refused', 'ok']);
    });

    test('are not stored, and end on signing out', async () => {
      const tokens = await register();
      const successor = await refresh(tokens);
      const stored = await server.context.db.asOwnerBypassingRowSecurity((tx) =>
        tx.select().from(refreshTokens),
      );
      expect(JSON.stringify(stored)).not.toContain(tokens.refreshToken);

      await times(2, () => visitor.ok('signOut', { body: { refreshToken: tokens.refreshToken } }));
      expect(await tryRefresh(successor)).toBe('refresh_refused');
    });

    test('are pruned once expired, as are old failures', async () => {
      await trySignIn((await register()).email, 'no');
      server.now += 1000 * DAY;
      await pruneExpired(server.context);
      for (const table of [attempts, refreshTokens, signIns]) {
        expect(
          await server.context.db.asOwnerBypassingRowSecurity(async (tx) => tx.$count(table)),
        ).toBe(0);
      }
    });
  });
});
