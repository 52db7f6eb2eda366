import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { session } from '@/stores/session';
import { fill, minister, openApp, tap } from './support/app';

test('the return key adds a name, and a list pasted into Name is previewed and saved', async () => {
  const { call, tokens } = await minister();
  const [{ departmentId }] = (await call('getMe')).memberships;
  const { id } = await call('createClass', { body: { departmentId, name: '열매반' } });
  await session.signIn(tokens);
  openApp();
  await screen.findByText('Admin');
  router.push(`/admin/class/${id}/add-students`);

  await fill('Name', '표지안');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByText('Added: 표지안');
  await fill('Name', '이름\t비고\n탁서우\t"두\n줄"\n표지안\t');
  await tap('Add 1 student');
  await screen.findByText('Saved');
  expect((await call('listStudents', { params: { id }, query: {} })).students).toMatchObject([
    { name: '탁서우', guardianNote: '두\n줄' },
    { name: '표지안' },
  ]);
});
