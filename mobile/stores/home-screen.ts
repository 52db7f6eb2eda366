import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { preferenceStorage } from './preferences';

/** Whether this phone has been told how to put the web app on its home screen. */
export const useHomeScreenTip = create<{ isDone: boolean }>()(
  persist((): { isDone: boolean } => ({ isDone: false }), {
    name: 'home-screen-tip',
    storage: preferenceStorage,
    skipHydration: true,
  }),
);

/** Android's browsers offer to do it for her. */
export const useInstallOffer = create<{ offer: (Event & { prompt?: () => unknown }) | null }>(
  () => ({ offer: null }),
);

export const finishHomeScreenTip = (): void => void useHomeScreenTip.setState({ isDone: true });

export function watchInstallOffers(): void {
  void useHomeScreenTip.persist.rehydrate();
  addEventListener('beforeinstallprompt', (offer) => useInstallOffer.setState({ offer }));
  addEventListener('appinstalled', finishHomeScreenTip);
}
