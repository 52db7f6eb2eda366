import type { JoinOffer, ListedChurch } from '@ministry-records/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { JoinLink } from '@/lib/links';
import { preferenceStorage, usePreferences } from './preferences';
import { session } from './session';

/** A right PIN and what it opened. The PIN is kept to renew a ticket that expires. */
export interface VerifiedPin {
  pin: string;
  invitationKey?: string;
  offer: JoinOffer;
}

/** Why someone was sent back to PIN Entry. */
export type PinPrompt = { departmentName: string } | { problem: string };

interface SignUpSteps {
  /** What was typed on Welcome, for the two forms that it leads to. */
  email: string;
  wantsToSignIn: boolean;
  verified: VerifiedPin | null;
  prompt: PinPrompt | null;
}

const FIRST_STEP: SignUpSteps = { email: '', wantsToSignIn: false, verified: null, prompt: null };

/** What one step hands to the next. It is in memory only: never in a link or on disk. */
export const useSignUpSteps = create<SignUpSteps>(() => FIRST_STEP);

session.state.subscribe(({ account }, before) => {
  useSignUpSteps.setState(FIRST_STEP);
  if (account) usePreferences.setState({ hasSignedIn: true });
  // A language that she chose is not for the next person's account.
  else if (before.account) usePreferences.setState({ localeSent: true });
});

interface PinMemory {
  church: ListedChurch | null;
  /** The link that she opened, until she has joined or chosen another church. */
  link: JoinLink | null;
  /** She has yet to reach the screen that it leads to. */
  isFollowingLink: boolean;
  /** Only for the countdown; the server does the refusing. `until` is on the server's clock. */
  lock: { userId: string; until: number } | null;
}

/** What PIN Entry remembers across a restart. */
export const usePinMemory = create<PinMemory>()(
  persist((): PinMemory => ({ church: null, link: null, isFollowingLink: false, lock: null }), {
    name: 'pin-entry',
    storage: preferenceStorage,
    skipHydration: true,
  }),
);
