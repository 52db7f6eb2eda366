import { router } from 'expo-router';

export function openBriefing(id: string): void {
  router.navigate({ pathname: '/briefing/[id]', params: { id } });
}
