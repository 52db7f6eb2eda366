import { router, type Href } from 'expo-router';
import i18next from 'i18next';
import { flashMessage } from './toast';

/** A screen opened by a link has nothing behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}

// Screens are opened with navigate, since push would stack two of them on a double tap.

export type WeekParams = Partial<Record<'week' | 'at', string>>;

/** A week, and when it was chosen by the phone's own clock. `useShownWeek` says why. */
export function weekParams(week: string | undefined): WeekParams {
  return week ? { week, at: String(Date.now()) } : {};
}

export function openRoster(classId: string, week?: string): void {
  router.navigate({ pathname: '/class/[id]', params: { id: classId, ...weekParams(week) } });
}

interface ClassInWeek {
  classId: string;
  weekKey: string;
}

const studentLink = (id: string, from?: ClassInWeek): Href => ({
  pathname: '/student/[id]',
  params: from ? { id, classId: from.classId, ...weekParams(from.weekKey) } : { id },
});

export function openStudent(id: string, from?: ClassInWeek): void {
  router.navigate(studentLink(id, from));
}

/** Another week of the student on screen, on top, so that Back returns to her timeline. */
export function pushStudentWeek(id: string, from: ClassInWeek): void {
  router.push(studentLink(id, from));
}

export function openBriefing(id: string): void {
  router.navigate({ pathname: '/briefing/[id]', params: { id } });
}

export function leaveAsSaved(message: string = i18next.t('common.saved')): void {
  flashMessage('success', message);
  leaveScreen();
}
