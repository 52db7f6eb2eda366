import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}

// Screens are opened with navigate, since push would stack two of them on a double tap.

export function openRoster(classId: string, week?: string): void {
  router.navigate({
    pathname: '/class/[id]',
    params: week ? { id: classId, week } : { id: classId },
  });
}

export function openStudent(id: string, from?: { classId: string; weekKey: string }): void {
  const params = from ? { id, classId: from.classId, week: from.weekKey } : { id };
  router.navigate({ pathname: '/student/[id]', params });
}
