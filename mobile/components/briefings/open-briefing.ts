import { router } from 'expo-router';
import { chooseDepartment } from '@/stores/preferences';

export function openBriefing(id: string, departmentId: string): void {
  chooseDepartment(departmentId);
  router.navigate({ pathname: '/briefing/[id]', params: { id } });
}
