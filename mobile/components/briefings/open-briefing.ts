import { router } from 'expo-router';

export function openBriefing(id: string): void {
  router.push({ pathname: '/briefing/[id]', params: { id } });
}
